import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { FIELD_ARBITRARIES, labelArbitrary } from '../../../../../test/support/field-arbitraries';
import { buildHousehold } from '../../../../../test/support/household-rows';
import { createTestFormatter } from '../../../../../test/support/test-formatter';
import { parseSpreadsheetImport } from '../../index';
import { countRecords } from '../../records/count-records';
import { runToCompletion } from '../../utilities/incremental-task';
import { writeWorkbook } from '../files/workbook/write-workbook';
import { writeCsv } from '../files/write-csv';
import { exportTable } from './export-table';

const TIME_ZONE = 'Europe/Berlin';
const CREATED_AT = '2020-01-01T00:00:00.000Z';
const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG');

/** One lookup item and, unless `rowsByTable` has pets, one pet; both are called `name`. */
function createHousehold(name, rowsByTable) {
  const references = {
    pets: { speciesId: 'lookupItems0', groupId: 'lookupItems0' },
    weights: { petId: 'pets0' },
  };
  const recordReferences = { petId: 'pets0', typeId: 'lookupItems0' };
  const tables = {
    lookupItems: [{ kind: 'healthType', label: name }],
    pets: [{ name }],
    ...rowsByTable,
  };
  return buildHousehold(
    Object.entries(tables).flatMap(([table, rows]) =>
      rows.map((row, index) => ({
        table,
        row: {
          id: `${table}${index}`,
          createdAt: CREATED_AT,
          ...(references[table] ?? recordReferences),
          ...row,
        },
      })),
    ),
  );
}

function exportSheet(table, household, formatter) {
  return runToCompletion(exportTable(table, household, { formatter, timeZone: TIME_ZONE }));
}

function exportCsv(sheet, formatter) {
  const chunks = [];
  runToCompletion(writeCsv(sheet, formatter, (chunk) => chunks.push(chunk)));
  return chunks.join('');
}

function exportCsvTable(table, household, settings) {
  const formatter = createTestFormatter(settings);
  return exportCsv(exportSheet(table, household, formatter), formatter);
}

async function exportWorkbook(sheet) {
  const chunks = [];
  await writeWorkbook(
    [sheet],
    (chunk) => void chunks.push(chunk),
    () => Promise.resolve(),
  );
  return Buffer.concat(chunks);
}

describe('exportTable', () => {
  it.each(
    ['pets', 'weights', 'events', 'appointments', 'healthEntries', 'trainingEntries'].flatMap(
      (table) => [
        [table, 'csv', 150],
        [table, 'xlsx', 40],
      ],
    ),
  )('round-trips %s between locales as %s, without formulas', async (table, format, numRuns) => {
    const rowLists = fc.array(fc.record(FIELD_ARBITRARIES[table]), { maxLength: 4 });
    const property = fc.asyncProperty(
      rowLists,
      labelArbitrary,
      locale,
      locale,
      fc.constantFrom('kg', 'lb'),
      async (rows, name, exportLocale, importLocale, weightUnit) => {
        const formatter = createTestFormatter({ locale: exportLocale, weightUnit });
        const sheet = exportSheet(table, createHousehold(name, { [table]: rows }), formatter);
        const text = exportCsv(sheet, formatter);
        const labels = table === 'pets' ? { species: name, group: name } : { pet: name };
        const bytes = format === 'csv' ? Buffer.from(text) : await exportWorkbook(sheet);
        const parsed = await parseSpreadsheetImport(bytes, { table, locale: importLocale });
        expect(parsed.errors).toEqual([]);
        expect(parsed.rows).toHaveLength(rows.length);
        for (const row of rows) {
          expect(parsed.rows).toContainEqual(expect.objectContaining({ ...row, ...labels }));
        }
        const delimiter = /[,;]/.exec(text)[0];
        const cells = Papa.parse(text, { delimiter, newline: '\r\n' }).data.flat();
        expect(cells.filter((cell) => /^\s*[=+@-]/.test(cell) && !/^-[\d.,]+$/.test(cell))).toEqual(
          [],
        );
      },
    );
    await fc.assert(property, { seed: 6, numRuns });
  });

  it('neither writes nor counts the doses of a deleted entry', () => {
    const household = createHousehold('Rex', {
      healthEntries: [{ details: 'Insulin' }],
      healthLogs: ['healthEntries0', 'deletedEntry'].map((healthEntryId) => ({
        healthEntryId,
        occurrenceStart: '2020-05-07T08:00',
        status: 'skipped',
        notes: null,
        cost: 2.5,
      })),
    });
    const [, ...lines] = exportCsvTable('healthLogs', household).trim().split('\r\n');

    expect(lines).toEqual(['Rex,Insulin,2020-05-07,08:00,skipped,,,,,,2.5,,,healthEntries0']);
    expect(countRecords(household.pets[0], 'healthLogs')).toBe(1);
  });

  it('writes markup and a formula as text, and imports them unchanged', async () => {
    const name = '<img src=x onerror=alert(1)>';
    const household = createHousehold(name, {
      events: [{ date: '2020-05-07', details: '=1+1', cost: null }],
    });
    const file = exportCsvTable('events', household);

    expect(file.split('\r\n')[1]).toBe(`${name},2020-05-07,${name},'=1+1,,`);
    expect(
      await parseSpreadsheetImport(new TextEncoder().encode(file), {
        table: 'events',
        locale: 'en-US',
      }),
    ).toMatchObject({ rows: [{ pet: name, details: '=1+1' }], errors: [] });
  });

  it.each([
    ['en-US', 'Pet,Date,Weight,Unit\r\nRex,2020-05-07,26.5,lb'],
    ['de-DE', 'Pet;Date;Weight;Unit\r\nRex;2020-05-07;26,5;lb'],
  ])('writes a BOM and the separators of %s', (exportLocale, expectedText) => {
    const household = createHousehold('Rex', {
      weights: [{ date: '2020-05-07', valueKg: 12.020212 }],
    });
    expect(exportCsvTable('weights', household, { locale: exportLocale, weightUnit: 'lb' })).toBe(
      `\uFEFF${expectedText}\r\n`,
    );
  });

  it.each([
    [[4.25, 0.9], 'lb', ['4.25,kg', '0.9,kg']],
    [[0.035, 0.031], 'kg', ['35,g', '31,g']],
    [[12.020212], 'kg', ['26.5,lb']],
  ])('writes %j kg as typed, with the setting %s', (values, weightUnit, expectedCells) => {
    const weights = values.map((valueKg) => ({ date: '2020-05-07', valueKg }));
    const text = exportCsvTable('weights', createHousehold('Rex', { weights }), {
      weightUnit,
    });
    expect(text.match(/[\d.]+,[a-z]+/g)).toEqual(expectedCells);
  });

  it.each([
    [
      'healthLogs',
      "Rex,Insulin,2020-05-07,08:00,done,2020-05-07 08:10,,,,'=1+1,2.5,,,healthEntries0",
    ],
    ['photos', 'Rex,Asleep,2020-05-08 00:30'],
    ['lookupItems', 'Health types,Rex,lookupItems0'],
  ])('writes %s with labels in place of ids', (table, expectedLine) => {
    const household = createHousehold('Rex', {
      healthEntries: [{ details: 'Insulin' }],
      healthLogs: [
        {
          healthEntryId: 'healthEntries0',
          occurrenceStart: '2020-05-07T08:00',
          status: 'done',
          completedLocalDateTime: '2020-05-07T08:10',
          notes: '=1+1',
          cost: 2.5,
        },
      ],
      photos: [{ caption: 'Asleep', takenAt: '2020-05-07T22:30:00.000Z' }],
    });
    expect(exportCsvTable(table, household).split('\r\n')[1]).toBe(expectedLine);
  });
});
