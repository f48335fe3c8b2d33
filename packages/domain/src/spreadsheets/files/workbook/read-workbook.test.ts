import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { parseSpreadsheetImport } from '../../../index';

const WORKBOOK = await writeXlsxFile([
  {
    sheet: 'Animals',
    data: [
      ['Name', 'Species', 'Neutered', 'Chip', 'Born', 'Notes'],
      ['Rex', 'Dog', true, 985112004567891, 2019, '1/2'],
    ],
  },
  {
    sheet: 'Visits',
    data: [
      ['Our visits'],
      [],
      [null, 'Pet', 'Date', 'Time', 'Duration', 'Cost', 'Location'],
      [
        ...[null, 'Rex', { value: new Date('2020-03-04'), format: 'dd/mm/yy' }],
        ...[
          { value: 14.5 / 24, format: 'h:mm AM/PM' },
          { value: 1.25 / 24, format: '[h]:mm' },
          1.234,
        ],
      ],
      [
        null,
        'Rex',
        { value: new Date('2020-03-05T08:10Z'), format: 'm/d/yy h:mm' },
        null,
        20,
        0.1 + 0.2,
      ],
      [null, 'Rex', 43958],
      [null, 'Total', null, null, null, 1.534],
    ],
  },
]).toBuffer();

function editWorkbook(path, editText) {
  const entries = unzipSync(WORKBOOK);
  return zipSync({ ...entries, [path]: strToU8(editText(strFromU8(entries[path]))) });
}

const parseVisits = (bytes) =>
  parseSpreadsheetImport(bytes, { table: 'appointments', locale: 'de-DE' });

it('reads dates, times and numbers as their type, whatever the locale', async () => {
  expect(await parseVisits(WORKBOOK)).toMatchObject({
    rows: [
      { start: '2020-03-04T14:30', durationMin: 75, cost: 1.234 },
      { start: '2020-03-05T08:10', durationMin: 20, cost: 0.3 },
    ],
    errors: [{ lineNumber: 6, message: expect.stringContaining('Format the column as dates') }],
  });
});

it('reads truth values, long numbers and text in the named sheet', async () => {
  const options = { table: 'pets', locale: 'en-US', sheetName: 'Animals' };
  expect(await parseSpreadsheetImport(WORKBOOK, options)).toMatchObject({
    rows: [{ neutered: true, microchip: '985112004567891', birthDate: '2019-01-01', notes: '1/2' }],
    errors: [],
  });
});

it('reads the 1904 date system', async () => {
  const bytes = editWorkbook('xl/workbook.xml', (text) =>
    text.replace('<workbookPr', '$& date1904="1"'),
  );
  expect((await parseVisits(bytes)).rows[0].start).toBe('2024-03-05T14:30');
});

async function parseCell(
  table,
  header,
  cell,
  otherCells = { Pet: 'Rex', Date: '2020-03-04', Type: 'Other' },
) {
  const data = [
    [...Object.keys(otherCells), header],
    [...Object.values(otherCells), cell],
  ];
  const options = { table, locale: 'de-DE' };
  return parseSpreadsheetImport(await writeXlsxFile(data).toBuffer(), options);
}

it.each([
  ['events', 'Notes', 0.8, '0%', { details: '80%' }],
  ['events', 'Notes', 0.5, '# ?/?', { details: '1/2' }],
  ['events', 'Cost', 1.234, '#,##0.00\\ "EUR"', { cost: 1.234 }],
  ['trainingEntries', 'Score', 0.575, '0.0%', { score: 57.5 }],
  ['weights', 'Weight', 1.125, '0.000 "lb"', { valueKg: 0.510292 }],
  ['healthEntries', 'Dose', 2.5, '0.0\\ "mg"', { doseUnit: 'mg', doseAmounts: { '09:00': 2.5 } }],
  ['observations', 'Duration', 1.5 / 24, 'h:mm', { durationSec: 90 }],
  ['observations', 'Duration', 90 / 86_400, 'mm:ss', { durationSec: 90 }],
  ['appointments', 'Duration', 26 / 24, '[h]:mm', { durationMin: 1560 }],
])('reads in %s the %s %d as its format %s shows it', async (table, header, value, format, row) => {
  expect(await parseCell(table, header, { value, format })).toMatchObject({
    rows: [row],
    errors: [],
  });
});

it('reads a birth date that shows no day as an estimate', async () => {
  const cell = { value: new Date('2019-03-01'), format: 'mmm-yy' };
  const { rows } = await parseCell('pets', 'Born', cell, { Name: 'Rex', Species: 'Dog' });
  expect(rows).toMatchObject([{ birthDate: '2019-03-01', birthDateEstimated: true }]);
});

it('does not take the serial number 0 for a date', async () => {
  const cell = { value: 0, format: 'dd/mm/yy' };
  expect(await parseCell('events', 'Date', cell, { Pet: 'Rex' })).toMatchObject({
    rows: [],
    errors: [{ message: expect.stringContaining('isn’t a date') }],
  });
});

it('does not take a date for a dose at midnight', async () => {
  const cell = { value: new Date('2020-03-04'), format: 'dd/mm/yy' };
  const otherCells = { Pet: 'Rex', Treatment: 'Insulin', Status: 'given' };
  expect(await parseCell('healthLogs', 'Given at', cell, otherCells)).toMatchObject({
    rows: [],
    errors: [{ lineNumber: 2 }],
  });
});

it.each([
  ['a pronunciation', 't="inlineStr"><is><t>注射</t><rPh><t>チュウシャ</t></rPh></is>', '注射'],
  ['styled runs', 't="inlineStr"><is><r><t>not </t></r> <r><t>given</t></r></is>', 'not given'],
  ['escapes', 't="inlineStr"><is><t>&#128021;&amp;_x000A__x005F_x0041_</t></is>', '🐕&\n_x0041_'],
  ['the result of a formula', 't="str"><f>A1</f><v>ok</v>', 'ok'],
  ['the empty result of a formula', 't="str"><f>""</f><v></v>', null],
  ['a formula without a result', '><f>A1*2</f><v/>', '=A1*2'],
  ['an error', 't="e"><v>#DIV/0!</v>', '#DIV/0!'],
])('reads a cell with %s', async (_, xml, notes) => {
  const bytes = editWorkbook('xl/worksheets/sheet1.xml', (text) =>
    text.replace(/<c r="F2".*?<\/c>/, `<c r="F2" ${xml}</c>`),
  );
  const { rows } = await parseSpreadsheetImport(bytes, { table: 'pets', locale: 'en-US' });
  expect(rows).toMatchObject([{ notes }]);
});

function createCompoundFile(streamName) {
  const bytes = Buffer.alloc(2048);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.write(streamName, 1152, 'utf16le');
  return bytes;
}

it.each([
  ['.xls', () => createCompoundFile('Workbook')],
  ['has a password', () => createCompoundFile('EncryptedPackage')],
  ['.ods', () => zipSync({ mimetype: strToU8('ods'), 'content.xml': strToU8('<a/>') })],
  ['Numbers file', () => zipSync({ 'Index/Document.iwa': strToU8('a') })],
  ['is a backup', () => zipSync({ 'backup.json': strToU8('{}') })],
  [
    'isn’t a CSV file or an Excel workbook',
    () => zipSync({ 'word/document.xml': strToU8('<a/>') }),
  ],
  ['damaged', () => WORKBOOK.subarray(0, WORKBOOK.length / 2)],
  [
    'damaged or incomplete',
    () => {
      const bytes = Buffer.from(zipSync(unzipSync(WORKBOOK), { level: 0 }));
      bytes.write('9', bytes.indexOf('1.234'));
      return bytes;
    },
  ],
  [
    'unpacks to more than 100 MB',
    () => zipSync({ 'xl/workbook.xml': new Uint8Array(101 * 1024 ** 2) }, { level: 1 }),
  ],
  [
    'spans more than 5,000,000 cells',
    () =>
      editWorkbook('xl/worksheets/sheet1.xml', (text) =>
        text.replace('</sheetData>', `${'<row><c r="XFD1"><v>1</v></c></row>'.repeat(306)}$&`),
      ),
  ],
])('names the cause: %s', async (cause, createBytes) => {
  expect(await parseVisits(createBytes())).toEqual({
    rows: [],
    errors: [{ lineNumber: null, message: expect.stringContaining(cause) }],
  });
});
