import { expect, it, vi } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { importFile, previewFile } from '../../../../../test/support/spreadsheets';
import { launchStore } from '../../../../../test/support/store';
import { readPickedFile } from './import-source';

// A preview changes nothing, so the tests share one store.
const device = await launchStore();
await importFile(device, 'Name,Species\nMiso,Cat\nMr Pip,Bird');

async function previewSheet(...parameters) {
  const { selectedSheet } = await previewFile(device, ...parameters);
  return { ...selectedSheet, values: selectedSheet.parsed?.rows.map(({ values }) => values) };
}

it.each([
  ['Name,Type,Breed', 'sheet.csv', 'pets'],
  ['Name,Breed,DOB', 'sheet.csv', 'pets'],
  ['Date,kg,Notes', 'sheet.csv', 'weights'],
  ['Pet,Date,Type,Notes', 'sheet.csv', 'events'],
  ['Pet,Date,Type,Notes', 'Vet visits.csv', 'appointments'],
  ['Pet,Date,Start,End', 'sheet.csv', 'appointments'],
  ['Pet,Date,Time,Duration', 'Vet visits.csv', 'appointments'],
  ['Pet,Medication,Start,End', 'sheet.csv', 'healthEntries'],
  ['Pet,Date,Vaccine', 'sheet.csv', 'healthEntries'],
  ['Pet,Vaccine,Date given,Vet', 'sheet.csv', 'healthEntries'],
  ['Pet,Vaccine,Date given,Next due', 'sheet.csv', 'healthEntries'],
  ['Date of visit,Reason,Total charge', 'sheet.csv', 'appointments'],
  ['Name,Species,Weight,Vaccinated', 'sheet.csv', 'pets'],
  ['Date,Skill,Notes', 'sheet.csv', 'trainingEntries'],
  ['Pet,Date,Time,Value,Unit', 'sheet.csv', 'observations'],
  ['Date,Time,Duration,Notes', 'Seizures.csv', 'observations'],
  ['Pet,Date,Time,Type,Details,Status,Completed,Notes,Cost', 'sheet.csv', 'healthLogs'],
  ['Tier;Datum;Gewicht (kg)', 'sheet.csv', 'weights'],
  ['Tier;Impfung;Impfdatum', 'sheet.csv', 'healthEntries'],
  ['Nom;Espèce;Race', 'sheet.csv', 'pets'],
  ['日付,体重（kg）', 'sheet.csv', 'weights'],
  ['Pet,Date,Time,Caption', 'sheet.csv', null],
  ['Date,Time,Insulin (units),Given by', 'sheet.csv', null],
  ['Name,Phone,Email', 'sheet.csv', null],
  ['Date,Steps,Distance', 'sheet.csv', null],
])('classifies the header %s in %s as %s', async (header, name, expectedTable) => {
  expect((await previewSheet(header, {}, name)).table).toBe(expectedTable);
});

it('reads a weight log with a column for each pet', async () => {
  const text =
    'Date,Miso (kg),Mr Pip g,Bo\n2020-01-01,4.2,35,1\n2020-02-01,,0.036 kg,\n2020-03-01,ill,,';
  expect(await previewSheet(text)).toMatchObject({
    table: 'weights',
    values: [
      { petId: { label: 'Miso' }, date: '2020-01-01', valueKg: 4.2 },
      { petId: { label: 'Mr Pip' }, date: '2020-01-01', valueKg: 0.035 },
      { petId: { label: 'Mr Pip' }, date: '2020-02-01', valueKg: 0.036 },
    ],
    sheet: { headers: { 4: 'Bo' } },
    unmappedIndexes: [4],
    parsed: { issues: [{ lineNumber: 4 }] },
  });
});

it('reads a log with a column for each kind of reading', async () => {
  const text = 'Pet,Date,Time,Glucose (mg/dL),Temperature\nMiso,2020-01-01,7:50,190,38.5 °C';
  expect(await previewSheet(text)).toMatchObject({
    table: 'observations',
    values: [
      { typeId: { label: 'Glucose' }, start: '2020-01-01T07:50', value: 190, unit: 'mg/dL' },
      { typeId: { label: 'Temperature' }, value: 38.5, unit: '°C' },
    ],
  });
});

it('makes no observation of a cell that says there was none', async () => {
  const lines = ['1', '-', 'no', 'none'].map((cell) => `\nMiso,2020-01-01,${cell}`);
  expect((await previewSheet(`Pet,Date,Seizure${lines.join('')}`)).values).toMatchObject([
    { value: 1 },
  ]);
});

it.each([
  ['Batch', {}, 'Insulin\nBatch: 2'],
  ['Batch', { keepsOtherColumns: false }, 'Insulin'],
  ['Row id', {}, 'Insulin'],
  ['Row id', { keepsOtherColumns: true }, 'Insulin\nRow id: 2'],
  ['Pet ID', { keepsOtherColumns: true }, 'Insulin\nPet ID: 2'],
])('handles the unmapped column %s with the choices %j', async (header, choices, details) => {
  const text = `Pet,Date,Medication,${header},Empty\nMiso,2020-01-01,Insulin,2,`;
  expect(await previewSheet(text, choices)).toMatchObject({
    unmappedIndexes: [3],
    values: [{ details }],
  });
});

it.each([
  ['Name,Breed\nRex,Labrador\nBo,Collie', 'species', 'Dog'],
  ['Pet,Date,Time,Value\nMiso,2020-01-01,8:00,5\nMiso,2020-01-02,8:00,6', 'type', 'Glucose'],
])('asks about %j for its %s', async (text, question, label) => {
  expect((await previewFile(device, text)).questions).toMatchObject([{ question }]);
  const expectedValues = { [`${question}Id`]: { label } };
  expect(await previewSheet(text, { [question]: label })).toMatchObject({
    parsed: { issues: [] },
    values: [expectedValues, expectedValues],
  });
});

it('offers to fill the pet down', async () => {
  const text = 'Pet,Date,kg\nMiso,2020-01-01,4\n,2020-02-01,4\nMr Pip,2020-01-01,1\n,2020-02-01,1';
  expect(await previewSheet(text)).toMatchObject({
    parsed: { fillableRowCount: 2 },
    values: [{}, {}],
  });
  const { values } = await previewSheet(text, { fillsPetDown: true });
  expect(values.map(({ petId }) => petId.label)).toEqual(['Miso', 'Miso', 'Mr Pip', 'Mr Pip']);
});

it('previews the chosen sheet of a workbook, whose name can be that of its pet', async () => {
  const bytes = await writeXlsxFile([
    { sheet: 'Blank', data: [] },
    {
      sheet: 'Shopping',
      data: [
        ['Shop', 'Aisle'],
        ['Pets R Us', 4],
      ],
    },
    {
      sheet: 'Miso',
      data: [
        ['Date', 'kg'],
        ['2020-01-01', 4],
      ],
    },
    {
      sheet: 'Kitten',
      data: [
        ['Date', 'kg'],
        ['2020-01-01', 1],
      ],
    },
  ]).toBuffer();
  expect(await previewSheet(bytes)).toMatchObject({ sheet: { name: 'Shopping' }, table: null });
  expect((await previewSheet(bytes, { sheetIndex: 1 })).values).toMatchObject([
    { petId: { label: 'Miso' } },
  ]);
  expect(await previewFile(device, bytes, { sheetIndex: 'all' })).toMatchObject({
    skippedSheets: [{ sheet: { name: 'Shopping' } }, { sheet: { name: 'Kitten' } }],
    plan: { outcomes: [{ table: 'weights', addedCount: 1 }] },
  });
});

it.each([
  ['Rex', 'latin1', false],
  ['Zoé', 'utf8', false],
  ['Zoé', 'latin1', true],
])('reports whether the encoding of %s in %s is uncertain', async (name, encoding, expected) => {
  const { source } = await previewFile(device, Buffer.from(`Name,Species\n${name},Dog`, encoding));
  expect(source.decoding.isEncodingUncertain).toBe(expected);
});

it('refuses a file over 20 MB without reading it', async () => {
  const file = { byteCount: 20 * 1024 ** 2 + 1, readRange: vi.fn(), releaseCopy: vi.fn() };
  await expect(readPickedFile(file)).rejects.toThrow('spreadsheets.file.tooLarge');
  expect(file.readRange).not.toHaveBeenCalled();
  expect(file.releaseCopy).toHaveBeenCalled();
});

it.each(['\n', '\r\n', '\r'])(
  'keeps cells and line numbers across steps, with newline %j',
  async (newline) => {
    const expectedRows = Array.from({ length: 10_000 }, (_, index) => ({
      lineNumber: 2 + 2 * index,
      cells: ['\uFEFFMiso', '2020-01-01', `Bath${newline}${index}`],
      syntaxError: null,
    }));
    const lines = expectedRows.map(
      ({ cells: [pet, date, details] }) => `${pet},${date},"${details}"`,
    );
    const { sheet } = await previewSheet(['Pet,Date,Details', ...lines].join(newline));
    expect(sheet.rows).toEqual(expectedRows);
  },
);
