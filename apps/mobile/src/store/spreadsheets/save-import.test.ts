import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { formatEnglishMessage } from '@pet-records/domain/messages/catalogs';
import { formatImportIssue } from '@pet-records/domain/spreadsheets/errors';
import { describe, expect, it } from 'vitest';

import { createFakeClock } from '../../../../../dev/fakes/fake-device';
import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { describeDoses, importFile, previewFile } from '../../../../../test/support/spreadsheets';
import { launchStore } from '../../../../../test/support/store';
import { loadLanguage } from '../language/load-language';
import { selectStoredLookupItems } from '../lookups/lookup-selectors';
import { deletePet } from '../pets/delete-pet';
import { selectPetRecords, selectPets } from '../pets/pet-selectors';
import { updateSettings } from '../settings/settings';
import { deleteWithChildren } from '../tables/cascade';
import { updateRow } from '../tables/row-thunks';
import { countImportedRows } from './preview-import';
import { saveImport, undoImport } from './save-import';

async function launchWithPets(names = ['Rex'], serviceOverrides = {}) {
  const { rows, addPet } = createHouseholdBuilder();
  const pets = names.map((name) => addPet(name, 'Dog'));
  const { store, services } = await launchStore({ rows, ...serviceOverrides });
  const getRecords = (index = 0) => selectPetRecords(store.getState(), pets[index]);
  return { store, services, pets, getRecords };
}

function describeIssues({ issues }) {
  return issues.map(
    (issue) => `${issue.lineNumber} ${formatImportIssue(issue, formatEnglishMessage)}`,
  );
}

describe('list items', () => {
  it('writes each missing or removed type once, and no translated label', async () => {
    const device = await launchWithPets();
    const foodId = getDefaultItemId('eventType', 'Food');
    await device.store.dispatch(deleteWithChildren([{ table: 'lookupItems', id: foodId }]));
    await device.store.dispatch(updateSettings({ language: 'de' }));
    await device.store.dispatch(loadLanguage());
    const types = ['Toys', 'TOYS', 'food', 'Futter'];
    const plan = await importFile(
      device,
      `Pet,Date,Type${types.map((type) => `\nrex,2020-05-07,${type}`).join('')}`,
    );

    const [toys, food] = plan.newRows.lookupItems.map(({ id }) =>
      selectStoredLookupItems(device.store.getState()).find((item) => item.id === id),
    );
    expect([toys, food]).toMatchObject([
      { label: 'Toys' },
      { id: foodId, label: 'Food', deleted: false },
    ]);
    expect(device.getRecords().events.map(({ typeId }) => typeId)).toEqual([
      toys.id,
      toys.id,
      foodId,
      foodId,
    ]);
  });

  it('finds a default item under its name in another language', async () => {
    const plan = await importFile(await launchStore(), 'Name;Tierart\nBello;Hund');
    expect(plan.newRows.lookupItems).toBeUndefined();
    expect(plan.newRows.pets[0].fields.speciesId).toBe(getDefaultItemId('species', 'Dog'));
  });

  it('gives a vaccine the default type, however it has been renamed', async () => {
    const device = await launchWithPets();
    const id = getDefaultItemId('healthType', 'Vaccination');
    await device.store.dispatch(updateRow('lookupItems', { id }, { label: 'Shots' }));
    await importFile(device, 'Pet,Date,Vaccine\nRex,2020-05-07,Rabies');
    expect(device.getRecords().healthEntries).toMatchObject([{ typeId: id }]);
  });
});

describe('pets', () => {
  it('reports unknown and ambiguous names, and creates no type for their rows', async () => {
    const device = await launchWithPets(['Max', 'Max']);
    const plan = await importFile(
      device,
      'Pet,Date,Type\nBo,2020-05-07,Toys\n\nMax,2020-05-07,Toys',
    );
    expect(plan.newRows).toEqual({});
    expect(describeIssues(plan)).toEqual([
      expect.stringContaining('2 You have no pet named “Bo”'),
      expect.stringContaining('4 2 pets are named “Max”'),
    ]);
  });

  it('gives the chosen pet the rows of its name, and not those of other pets', async () => {
    const device = await launchWithPets(['Rex', 'Max', 'Max']);
    await importFile(device, 'Pet,Date,kg\nRex,2020-05-07,30\nMax,2020-05-07,4', {
      petId: device.pets[2].id,
    });
    expect([0, 1, 2].map((index) => device.getRecords(index).weights)).toMatchObject([
      [{ valueKg: 30 }],
      [],
      [{ valueKg: 4 }],
    ]);
  });

  it.each(['REX', 'Ｒｅｘ', 'Rex.'])('finds the pet Rex under the name %s', async (name) => {
    const device = await launchWithPets();
    await importFile(device, `Pet,Date,kg\n${name},2020-05-07,4`);
    expect(device.getRecords().weights).toHaveLength(1);
  });

  it('takes the column that holds their names for the pet column', async () => {
    const device = await launchWithPets(['Rex', 'Miso']);
    await importFile(device, 'Furball,Date,Weight (kg)\nRex,2020-05-07,30\nMiso,2020-05-07,4');
    expect([0, 1].map((index) => device.getRecords(index).weights)).toMatchObject([
      [{ valueKg: 30 }],
      [{ valueKg: 4 }],
    ]);
  });

  it('asks for the pet of a file without a pet column', async () => {
    const preview = await previewFile(await launchWithPets(), 'Date,Weight (kg)\n2020-05-07,4.2');
    expect([preview.plan.newRows, preview.questions]).toMatchObject([{}, [{ question: 'pet' }]]);
  });

  it('enforces the pet limit, to which duplicates do not count', async () => {
    const device = await launchWithPets(['Rex', 'A', 'B']);
    const plan = await importFile(
      device,
      'Name,Species,Born\nRex,dog,\nSoon,Dog,2027-01-08\nHop,Rabbit,',
    );
    expect(Object.keys(plan.newRows)).toEqual(['pets']);
    expect(plan).toMatchObject({
      newRows: { pets: [{ fields: { name: 'Soon', birthDate: null, notes: 'Born: 2027-01-08' } }] },
      outcomes: [{ duplicateCount: 1, overLimitCount: 1 }],
    });
    expect(describeIssues(plan)).toEqual([
      '3 Born: This date can’t be in the future.',
      expect.stringMatching(/^4 .*Subscribe to add “Hop”/),
    ]);
  });

  it('enforces the pet limit when pets are added after the preview', async () => {
    const device = await launchWithPets();
    const previews = [
      await previewFile(device, 'Name,Species\nA,Cat\nB,Cat'),
      await previewFile(device, 'Name,Species\nC,Cat\nD,Cat'),
    ];
    const plans = await Promise.all(
      previews.map((preview) => device.store.dispatch(saveImport(preview))),
    );
    expect(plans.map(countImportedRows)).toEqual([2, 1]);
    expect(selectPets(device.store.getState()).map(({ name }) => name)).toEqual([
      'Rex',
      'A',
      'B',
      'C',
    ]);
  });

  it('refuses to save for a pet that was deleted after the preview', async () => {
    const device = await launchWithPets();
    const petId = device.pets[0].id;
    const preview = await previewFile(device, 'Date,kg\n2020-01-01,4', { petId });
    await device.store.dispatch(deletePet(petId));
    await expect(device.store.dispatch(saveImport(preview))).rejects.toThrow('petDeleted');
    expect(device.getRecords().weights).toEqual([]);
  });
});

describe('saved records', () => {
  it('keeps equal rows of one file, and adds nothing the second time', async () => {
    const device = await launchWithPets();
    const text = 'Pet,Date,Type,Cost\nRex,2020-05-07,Toys,5\nRex,2020-05-07,Toys,5';
    expect((await importFile(device, text)).count).toBe(2);
    expect(await importFile(device, text)).toMatchObject({
      count: 0,
      outcomes: [{ duplicateCount: 2 }],
    });
  });

  it.each([
    [undefined, [80]],
    ['update', [95]],
    ['add', [80, 95]],
  ])(
    'shows another cost of a visit, applies the policy %s and undoes it',
    async (differencePolicy, expectedCosts) => {
      const device = await launchWithPets();
      const listCosts = () => device.getRecords().appointments.map(({ cost }) => cost);
      const text = 'Pet,Visit date,Reason,Cost\nRex,2020-05-07,Limp,';
      await importFile(device, `${text}80`);
      const plan = await importFile(device, `${text}95`, { differencePolicy });

      expect(plan.outcomes).toMatchObject([
        {
          duplicateCount: 0,
          differences: [
            { lineNumber: 2, cells: [{ column: 'cost', savedCells: [80], fileCells: [95] }] },
          ],
        },
      ]);
      expect(listCosts()).toEqual(expectedCosts);
      await device.store.dispatch(undoImport(plan));
      expect(listCosts()).toEqual([80]);
    },
  );

  it('saves each row once when an import is repeated after a failed write', async () => {
    const device = await launchWithPets();
    const text = `Pet,Date,kg\n${'Rex,2020-01-01,4\n'.repeat(5000)}`;
    const { writeEntry } = device.services.storage;
    let writeCount = 0;
    device.services.storage.writeEntry = (...args) =>
      (writeCount += 1) === 20 ? Promise.reject(new Error('Disk full')) : writeEntry(...args);

    await expect(importFile(device, text)).rejects.toThrow('Disk full');
    expect(device.getRecords().weights.length).toBeLessThan(5000);
    await importFile(device, text);
    expect(device.getRecords().weights).toHaveLength(5000);
  });
});

it.each([
  ['2026-03-01,2029-03-01', [['2026-03-01T09:00 done', '2029-03-01T09:00 upcoming']]],
  ['2026-12-01,2026-12-22', [['2026-12-01T09:00 done', '2026-12-22T09:00 overdue']]],
  [
    '2025-03-01,2026-03-01\nRex,Rabies,2026-03-05,2029-03-04',
    [[], ['2026-03-05T09:00 done', '2029-03-04T09:00 upcoming']],
  ],
])('imports a vaccine given and next due on %j', async (dates, expectedDoses) => {
  const device = await launchWithPets();
  const text = `Pet,Vaccine,Date given,Next due\nRex,Rabies,${dates}`;
  await importFile(device, text);
  const records = device.getRecords();
  expect(
    records.healthEntries.map((entry) => describeDoses(device, records, entry, '2030-01-01')),
  ).toEqual(expectedDoses);
  expect((await importFile(device, text, { differencePolicy: 'add' })).count).toBe(0);
});

it('saves nothing while a question is open', async () => {
  const device = await launchWithPets();
  const text = 'Pet,Date,Weight\nRex,2020-01-01,4 kg\nRex,03/04/2020,4.2 kg';
  await expect(importFile(device, text)).rejects.toThrow('dayOrMonthFirst');
  expect(device.getRecords().weights).toEqual([]);

  await importFile(device, text, { dateOrder: 'dayFirst' });
  expect(device.getRecords().weights.map(({ date }) => date)).toEqual(['2020-01-01', '2020-04-03']);
});

it('refuses a weight in the future', async () => {
  const plan = await importFile(await launchWithPets(), 'Pet,Date,kg\nRex,2027-12-01,4');
  expect([plan.count, describeIssues(plan)]).toEqual([
    0,
    ['2 Date: This date can’t be in the future.'],
  ]);
});

it("converts a time with an offset to the household's zone", async () => {
  const device = await launchWithPets(['Rex'], {
    clock: createFakeClock(undefined, 'Europe/Berlin'),
  });
  await importFile(device, 'Pet,Date,Location\nRex,2027-07-01T12:00:00Z,Clinic');
  expect(device.getRecords().appointments).toMatchObject([{ start: '2027-07-01T14:00' }]);
});
