import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { parseSpreadsheetImport } from '../../index';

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
    'unpacks to more than 100 MB',
    () => zipSync({ 'xl/a.xml': new Uint8Array(101 * 1024 ** 2) }, { level: 1 }),
  ],
  [
    'spans more than 5,000,000 cells',
    () =>
      editWorkbook('xl/worksheets/sheet1.xml', (text) =>
        text.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&'),
      ),
  ],
])('names the cause: %s', async (cause, createBytes) => {
  expect(await parseVisits(createBytes())).toEqual({
    rows: [],
    errors: [{ lineNumber: null, message: expect.stringContaining(cause) }],
  });
});
