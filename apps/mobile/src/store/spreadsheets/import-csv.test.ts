import { IMPORT_TABLE_NAMES } from '@pet-records/domain/csv/columns';
import { expect, it, vi } from 'vitest';

import { createFakeClock } from '../../../../../dev/fakes/fake-device';
import { createPickedFile } from '../../../../../dev/fakes/fake-file-exchange';
import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { createSampleHousehold } from '../../../../../dev/sample-data/sample-household';
import { launchStore } from '../../../../../test/support/store';
import { shareCsvTable } from '../../features/export/export-files';
import { deletePet } from '../pets/delete-pet';
import { selectPetRecords, selectPets } from '../pets/pet-selectors';
import { previewImport, readCsvFile, saveImport } from './import-csv';

async function previewFile(store, content, choices = {}, name = 'sheet.csv') {
  return store.dispatch(previewImport(await readCsvFile(createPickedFile(name, content)), choices));
}

async function launchWithPet(serviceOverrides) {
  const { rows, addPet } = createHouseholdBuilder();
  const pet = addPet('Miso', 'Cat');
  const { store, services } = await launchStore({ rows, ...serviceOverrides });
  return { store, services, pet, getRecords: () => selectPetRecords(store.getState(), pet) };
}

it('imports every exported table into a fresh store, which then exports the same files', async () => {
  const source = await launchStore({ rows: createSampleHousehold('2027-01-07T09:00').rows });
  const target = await launchStore();
  for (const table of IMPORT_TABLE_NAMES) {
    await source.store.dispatch(shareCsvTable(table));
    const preview = await previewFile(target.store, source.services.files.sharedFiles.at(-1).bytes);
    expect(preview).toMatchObject({ parsed: { table }, questions: [], rowErrors: [] });
    expect(await target.store.dispatch(saveImport(preview))).toBe(preview.sheet.rows.length);
    expect(await target.store.dispatch(saveImport(preview))).toBe(0);
    await target.store.dispatch(shareCsvTable(table));
  }
  expect(target.services.files.sharedFiles).toEqual(source.services.files.sharedFiles);
});

it.each([
  ['Name,Type,Breed', 'sheet.csv', 'pets'],
  ['Name,Breed,DOB', 'sheet.csv', 'pets'],
  ['Date,kg,Notes', 'sheet.csv', 'weights'],
  ['Pet,Date,Type,Notes', 'sheet.csv', 'events'],
  ['Pet,Date,Type,Notes', 'Vet visits.csv', 'appointments'],
  ['Pet,Date,Vaccine', 'sheet.csv', 'healthEntries'],
  ['Pet,Vaccine,Date given,Vet', 'sheet.csv', 'healthEntries'],
  ['Date of visit,Reason,Total charge', 'sheet.csv', 'appointments'],
  ['Name,Species,Weight,Vaccinated', 'sheet.csv', 'pets'],
  ['Date,Skill,Notes', 'sheet.csv', 'trainingEntries'],
])('classifies the header %s in %s as %s', async (header, name, expectedTable) => {
  const { store } = await launchStore();
  expect((await previewFile(store, header, {}, name)).parsed.table).toBe(expectedTable);
});

it('reads a weight log with a column for each pet', async () => {
  const { rows, addPet } = createHouseholdBuilder();
  for (const name of ['Miso', 'Mr Pip']) addPet(name, 'Cat');
  const { store } = await launchStore({ rows });
  const text =
    'Date,Miso (kg),Mr Pip g,Bo\n2020-01-01,4.2,35,1\n2020-02-01,,0.036 kg,\n2020-03-01,ill,,';
  expect(await previewFile(store, text)).toMatchObject({
    parsed: {
      table: 'weights',
      rows: [
        { pet: 'Miso', date: '2020-01-01', valueKg: 4.2 },
        { pet: 'Mr Pip', date: '2020-01-01', valueKg: 0.035 },
        { pet: 'Mr Pip', date: '2020-02-01', valueKg: 0.036 },
      ],
    },
    unmappedHeaders: ['Bo'],
    rowErrors: [{ lineNumber: 4 }],
  });
});

it.each([
  ['Dose', {}, 'Insulin\nDose: 2'],
  ['Dose', { keepsOtherColumns: false }, 'Insulin'],
  ['Row id', {}, 'Insulin'],
  ['Row id', { keepsOtherColumns: true }, 'Insulin\nRow id: 2'],
])('handles the unmapped column %s with the choices %j', async (header, choices, details) => {
  const { store, getRecords } = await launchWithPet();
  const text = `Pet,Date,Medication,${header},Empty\nMiso,2020-01-01,Insulin,2,`;
  const preview = await previewFile(store, text, choices);
  expect(preview.unmappedHeaders).toEqual([header]);
  await store.dispatch(saveImport(preview));
  expect(getRecords().healthEntries).toMatchObject([{ details }]);
});

it('asks for the species of a file without that column', async () => {
  const { store } = await launchStore();
  const preview = await previewFile(store, 'Name,Breed\nRex,Labrador\nBo,Collie');
  expect(preview.questions).toMatchObject([{ question: 'species' }]);
  expect(await store.dispatch(previewImport(preview, { species: 'Dog' }))).toMatchObject({
    questions: [],
    parsed: { rows: [{ species: 'Dog' }, { species: 'Dog' }] },
  });
});

it.each([
  ['Rex', 'latin1', false],
  ['Zoé', 'utf8', false],
  ['Zoé', 'latin1', true],
])('reports whether the encoding of %s in %s is uncertain', async (name, encoding, expected) => {
  const { store } = await launchStore();
  const { decoding } = await previewFile(store, Buffer.from(`Name,Species\n${name},Dog`, encoding));
  expect(decoding.isEncodingUncertain).toBe(expected);
});

it('saves nothing while a question is open', async () => {
  const { store, pet, getRecords } = await launchWithPet();
  const text = 'Date,Weight\n2020-01-01,4 kg\n03/04/2020,4.2 kg';
  const preview = await previewFile(store, text, { petId: pet.id });
  await expect(store.dispatch(saveImport(preview))).rejects.toThrow(/day or the month/);
  expect(getRecords().weights).toEqual([]);

  const choices = { petId: pet.id, dateOrder: 'dayFirst' };
  await store.dispatch(saveImport(await store.dispatch(previewImport(preview, choices))));
  expect(getRecords().weights.map(({ date }) => date)).toEqual(['2020-01-01', '2020-04-03']);
});

it("converts a time with an offset to the device's zone", async () => {
  const clock = createFakeClock(undefined, 'Europe/Berlin');
  const { store, getRecords } = await launchWithPet({ clock });
  const preview = await previewFile(store, 'Pet,Date,Location\nMiso,2027-07-01T12:00:00Z,Clinic');
  await store.dispatch(saveImport(preview));
  expect(getRecords().appointments).toMatchObject([{ start: '2027-07-01T14:00' }]);
});

it('enforces the pet limit when pets are added after the preview', async () => {
  const { store } = await launchWithPet();
  const previews = [
    await previewFile(store, 'Name,Species\nA,Cat\nB,Cat'),
    await previewFile(store, 'Name,Species\nC,Cat\nD,Cat'),
  ];
  const counts = await Promise.all(previews.map((preview) => store.dispatch(saveImport(preview))));
  expect(counts).toEqual([2, 1]);
  expect(selectPets(store.getState()).map(({ name }) => name)).toEqual(['Miso', 'A', 'B', 'C']);
});

it('refuses to save for a pet that was deleted after the preview', async () => {
  const { store, pet, getRecords } = await launchWithPet();
  const preview = await previewFile(store, 'Date,kg\n2020-01-01,4', { petId: pet.id });
  await store.dispatch(deletePet(pet.id));
  await expect(store.dispatch(saveImport(preview))).rejects.toThrow(/has been deleted/);
  expect(getRecords().weights).toEqual([]);
});

it('refuses a file over 20 MB without reading it', async () => {
  const file = { byteCount: 20 * 1024 ** 2 + 1, readRange: vi.fn(), releaseCopy: vi.fn() };
  await expect(readCsvFile(file)).rejects.toThrow(/larger than 20 MB/);
  expect(file.readRange).not.toHaveBeenCalled();
  expect(file.releaseCopy).toHaveBeenCalled();
});

it.each(['\n', '\r\n', '\r'])(
  'keeps cells and line numbers across steps, with newline %j',
  async (newline) => {
    const { store } = await launchWithPet();
    const expectedRows = Array.from({ length: 10_000 }, (_, index) => ({
      lineNumber: 2 + 2 * index,
      cells: ['\uFEFFMiso', '2020-01-01', `Bath${newline}${index}`],
      syntaxError: null,
    }));
    const lines = expectedRows.map(
      ({ cells: [pet, date, details] }) => `${pet},${date},"${details}"`,
    );
    const { sheet } = await previewFile(store, ['Pet,Date,Details', ...lines].join(newline));
    expect(sheet.rows).toEqual(expectedRows);
  },
);

it('saves each row once when an import is repeated after a failed write', async () => {
  const { store, services, getRecords } = await launchWithPet();
  const preview = await previewFile(store, `Pet,Date,kg\n${'Miso,2020-01-01,4\n'.repeat(5000)}`);
  const { writeEntry } = services.storage;
  let writeCount = 0;
  services.storage.writeEntry = (...args) =>
    (writeCount += 1) === 20 ? Promise.reject(new Error('Disk full')) : writeEntry(...args);

  await expect(store.dispatch(saveImport(preview))).rejects.toThrow('Disk full');
  expect(getRecords().weights.length).toBeLessThan(5000);
  await store.dispatch(saveImport(preview));
  expect(getRecords().weights).toHaveLength(5000);
});
