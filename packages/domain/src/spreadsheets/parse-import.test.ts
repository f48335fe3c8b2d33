import { describe, expect, it } from 'vitest';

import { parseSpreadsheetImport } from '../index';

const parseFile = (content, options = {}) =>
  parseSpreadsheetImport(new Uint8Array(Buffer.from(content)), {
    table: 'events',
    locale: 'en-US',
    ...options,
  });

const CLEAN_FILE =
  'Pet,Date,Type,Details,Cost\nZoé,2020-05-07,Food,"Pâté, 2 tins",12.5\nRex,2020-05-27,Grooming,,30\n';
const EUROPEAN_FILE =
  'Pet;Date;Type;Details;Cost\r\nZoé;07.05.2020;Food;Pâté, 2 tins;12,50 €\r\nRex;27.05.20;Grooming;;30,-\r\n';
const EXPECTED_ROWS = [
  { pet: 'Zoé', date: '2020-05-07', type: 'Food', details: 'Pâté, 2 tins', cost: 12.5 },
  { pet: 'Rex', date: '2020-05-27', type: 'Grooming', details: null, cost: 30 },
];

describe('file forms', () => {
  it.each([
    ['UTF-8', CLEAN_FILE],
    ['UTF-8 with a BOM', `\uFEFF${CLEAN_FILE}`],
    ['UTF-16LE', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le')],
    ['UTF-16LE without a BOM', Buffer.from(CLEAN_FILE, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le').swap16()],
    ['UTF-16BE without a BOM', Buffer.from(CLEAN_FILE, 'utf16le').swap16()],
    ['Japanese UTF-16 without a BOM', Buffer.from(CLEAN_FILE.replace('Pet', 'ペット'), 'utf16le')],
    ['Windows-1252', Buffer.from(CLEAN_FILE, 'latin1')],
    ['semicolons and decimal commas', EUROPEAN_FILE],
    ['tabs', EUROPEAN_FILE.replaceAll(';', '\t')],
    ['a sep= line', `sep=;\r\n${EUROPEAN_FILE}`],
    ['CR line endings', CLEAN_FILE.replaceAll('\n', '\r')],
    ['mixed line endings', CLEAN_FILE.replace('\n', '\r\n')],
    ['empty rows', `\n${CLEAN_FILE.replaceAll('\n', '\n,,,,\n\n')}`],
    ['title rows', `Pet costs, by date;;;;\r\nExported;2020-06-01\r\n\r\n${EUROPEAN_FILE}`],
    ['a total row', `${CLEAN_FILE}Total,,,,$42.50\n`],
    ['a repeated header', CLEAN_FILE.replace('Rex', 'Pet,Date,Type,Details,Cost\nRex')],
    ['spaces after delimiters', CLEAN_FILE.replace(/,(?! )/g, ', ')],
    [
      'other header names',
      CLEAN_FILE.replace(/.*/, ' PET NAME ,event_date,Category,notes,Price ($)'),
    ],
  ])('reads %s like the clean file', async (_, content) => {
    expect(await parseFile(content)).toEqual({ rows: EXPECTED_ROWS, errors: [] });
  });

  it.each(['utf8', 'latin1'])(
    'reads English prose in %s whose only accent ends the file',
    async (encoding) => {
      const details = 'And then he went to the vet for the annual vaccination and to the café';
      expect(
        (await parseFile(Buffer.from(`Pet,Date,Details\nRex,2020-05-07,${details}`, encoding)))
          .rows,
      ).toMatchObject([{ details }]);
    },
  );

  it('reads one accent in a Windows-1252 file of one row', async () => {
    const content = Buffer.from('Name,Species\nPiña,Dog', 'latin1');
    expect((await parseFile(content, { table: 'pets' })).rows).toMatchObject([{ name: 'Piña' }]);
  });

  it.each([
    ['pl-PL', 'a361746b61', 'Łatka'],
    ['th-TH', 'e1c1c7', 'แมว'],
    ['ko-KR', 'b3aabaf1', '나비'],
    ['ja-JP', '837c8360', 'ポチ'],
    ['ja-JP', 'e3839de38381', 'ポチ'],
  ])('reads UTF-8 and the code page of %s', async (locale, nameBytes, pet) => {
    const content = Buffer.concat([
      Buffer.from('Date,Pet\n2020-05-07,'),
      Buffer.from(nameBytes, 'hex'),
    ]);
    expect((await parseFile(content, { locale })).rows).toMatchObject([{ pet }]);
  });

  it.each(['utf8', 'latin1'])('detects %s from a character far into the file', async (encoding) => {
    const content = `Pet,Date\n${'Rex,2020-05-07\n'.repeat(30_000)}Zoé,2020-05-07\n`;
    expect((await parseFile(Buffer.from(content, encoding))).rows.at(-1).pet).toBe('Zoé');
  });

  it.each([
    ['UTF-8', 'e3839d'],
    ['Shift_JIS', '837c'],
  ])('reads the %s characters that span two decoding steps', async (_, characterBytes) => {
    const row = [Buffer.from('\nRex,2020-05-07,x'), Buffer.from(characterBytes.repeat(999), 'hex')];
    const content = Buffer.concat([
      Buffer.from('Pet,Date,Details'),
      ...Array(100).fill(row).flat(),
    ]);
    const { rows } = await parseFile(content, { locale: 'ja-JP' });
    expect(rows.map(({ details }) => details)).toEqual(Array(100).fill(`x${'ポ'.repeat(999)}`));
  });

  it('reads a UTF-8 file that holds an ESC byte as UTF-8', async () => {
    const { rows } = await parseFile('Pet,Date,Details\nZoé,2020-05-07,\x1B[1m50 µg');
    expect(rows).toMatchObject([{ pet: 'Zoé', details: '\x1B[1m50 µg' }]);
  });

  it('reads UTF-16 without a BOM whose only ASCII characters are separators', async () => {
    const content = Buffer.from('名前,種類\nポチ,犬', 'utf16le');
    expect((await parseFile(content, { table: 'pets' })).rows).toMatchObject([{ name: 'ポチ' }]);
  });

  it('takes no data row for the header when the headers are unknown', async () => {
    const content = 'Datum,Wer,Was,\n2020-05-07,Rex,Food,\n2020-05-08,Cat,Medication,x\n';
    expect(await parseFile(content, { mapping: { date: 0, pet: 1 } })).toMatchObject({
      rows: [{ pet: 'Rex' }, { pet: 'Cat' }],
      errors: [],
    });
  });

  it('applies the chosen encoding, mapping and pet to a file without a header', async () => {
    const options = { encoding: 'macintosh', mapping: { date: 0, details: 1 }, pet: 'Rex' };
    expect((await parseFile(Buffer.from('2020-05-07,Caf\x8E\n', 'latin1'), options)).rows).toEqual([
      { pet: 'Rex', date: '2020-05-07', type: 'Other', details: 'Café', cost: null },
    ]);
  });
});

describe('refused files', () => {
  it.each(
    [
      ['Excel', 'PK\x03\x04\x14\x00'],
      ['Excel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
      ['isn’t a CSV file', '%PDF-1.7'],
      ['isn’t a CSV file', '%PDF-1.7\nstream\n\0'],
      ['isn’t a CSV file', Buffer.from('00000018667479706865696300000000', 'hex')],
      ['isn’t a CSV file', Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
      ['isn’t a CSV file', 'SQLite format 3\0\x10\0\x01\x01\0@  \0\0\0\x01'],
      ['empty', ''],
      ['No column was found for Date', 'Pet,Cost\nRex,1\n'],
      ['20 MB', Buffer.alloc(20 * 1024 * 1024 + 1)],
      ['100,000 rows', `Pet,Date\n${'Rex,2020-05-07\n'.repeat(100_001)}`],
    ].map(([cause, content]) => ({ cause, getContent: () => content })),
  )('names the cause: $cause', async ({ cause, getContent }) => {
    expect(await parseFile(getContent())).toMatchObject({
      rows: [],
      errors: [{ lineNumber: null, message: expect.stringContaining(cause) }],
    });
  });

  it('names a stray NUL byte at any offset', async () => {
    const longFile = CLEAN_FILE.repeat(500);
    for (const offset of [...Array(CLEAN_FILE.length).keys(), longFile.length]) {
      expect(await parseFile(`${longFile.slice(0, offset)}\0${longFile.slice(offset)}`)).toEqual({
        rows: [],
        errors: [{ lineNumber: null, message: expect.stringContaining('null character') }],
      });
    }
  });
});

describe('invalid rows', () => {
  it('reports the row of a NUL byte in a file that declares its encoding', async () => {
    expect(await parseFile(`\uFEFF${CLEAN_FILE.replace('05-07', '05\0-07')}`)).toEqual({
      rows: [EXPECTED_ROWS[1]],
      errors: [
        { lineNumber: 2, message: expect.stringContaining('character that can’t be saved') },
      ],
    });
  });

  it('reports a row with bytes that are invalid in the encoding', async () => {
    const content = Buffer.from(CLEAN_FILE, 'latin1');
    expect(await parseFile(content, { encoding: 'utf-8' })).toEqual({
      rows: [EXPECTED_ROWS[1]],
      errors: [{ lineNumber: 2, message: expect.stringContaining('text encoding') }],
    });
  });

  it('reports the line in the file and the cause, and keeps the valid rows', async () => {
    const { rows, errors } = await parseFile(
      [
        'sep=,',
        'Pet,Date,Details,Cost',
        'Rex,2020-05-07,"two\r\nlines",1',
        '',
        'Rex,2020-02-30,,1',
        'Rex,2020-05-07,,12,50',
        ',2020-05-07,,1',
        'Rex,2020-05-07,"open,1',
        'Rex,2020-05-08,,1',
        '',
      ].join('\r\n'),
    );
    expect(rows).toHaveLength(1);
    expect(errors).toEqual([
      { lineNumber: 6, message: expect.stringContaining('Date: “2020-02-30” isn’t a date') },
      { lineNumber: 7, message: expect.stringContaining('more values than there are columns') },
      { lineNumber: 8, message: 'Pet: This can’t be empty.' },
      { lineNumber: 9, message: expect.stringContaining('lines 9 to 10') },
    ]);
  });
});
