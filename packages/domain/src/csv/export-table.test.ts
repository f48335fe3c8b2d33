import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { FIELD_ARBITRARIES, labelArbitrary } from '../../../../test/support/field-arbitraries';
import { buildHousehold } from '../../../../test/support/household-rows';
import { runToCompletion } from '../utilities/incremental-task';
import { parseCsvImport } from '../index';
import { countRecords } from '../records/count-records';
import { IMPORT_TABLE_NAMES } from './columns';
import { decodeCsv } from './decode';
import { exportCsvTable } from './export-table';
import { parseCsvRows } from './parse-rows';
import { planCsvImport } from './plan-import';
import { readCsvSheet } from './read-sheet';

const OPTIONS = { locale: 'en-US', weightUnit: 'kg', timeZone: 'Europe/Berlin' };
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
        row: { id: `${table}${index}`, ...(references[table] ?? recordReferences), ...row },
      })),
    ),
  );
}

describe('exportCsvTable', () => {
  it.each(IMPORT_TABLE_NAMES)(
    'round-trips %s between locales without formulas or duplicates',
    (table) => {
      const rowLists = fc.array(fc.record(FIELD_ARBITRARIES[table]), { maxLength: 4 });
      const property = fc.property(
        rowLists,
        labelArbitrary,
        locale,
        locale,
        fc.constantFrom('kg', 'lb'),
        (rows, name, exportLocale, importLocale, weightUnit) => {
          const household = createHousehold(name, { [table]: rows });
          const file = exportCsvTable(table, household, {
            ...OPTIONS,
            locale: exportLocale,
            weightUnit,
          });
          const sheet = runToCompletion(
            readCsvSheet(decodeCsv(new TextEncoder().encode(file)).text),
          );
          const parsed = runToCompletion(parseCsvRows(sheet, { table, locale: importLocale }));

          const labels = table === 'pets' ? { species: name, group: name } : { pet: name };
          expect(parsed.errors).toEqual([]);
          for (const row of rows) {
            expect(parsed.rows).toContainEqual(expect.objectContaining({ ...row, ...labels }));
          }
          expect(runToCompletion(planCsvImport(parsed, household, {}))).toMatchObject({
            rows: [],
            errors: [],
            duplicateCount: rows.length,
          });
          const cells = Papa.parse(file, {
            delimiter: sheet.delimiter,
            newline: '\r\n',
          }).data.flat();
          expect(
            cells.filter((cell) => /^\s*[=+@-]/.test(cell) && !/^-[\d.,]+$/.test(cell)),
          ).toEqual([]);
        },
      );
      fc.assert(property, { seed: 6, numRuns: 150 });
    },
  );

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
    const [, ...lines] = exportCsvTable('healthLogs', household, OPTIONS).trim().split('\r\n');

    expect(lines).toEqual(['Rex,2020-05-07,08:00,Rex,Insulin,skipped,,,2.5']);
    expect(countRecords(household.pets[0], 'healthLogs')).toBe(1);
  });

  it('writes markup and a formula as text, and imports them unchanged', () => {
    const name = '<img src=x onerror=alert(1)>';
    const household = createHousehold(name, {
      events: [{ date: '2020-05-07', details: '=1+1', cost: null }],
    });
    const file = exportCsvTable('events', household, OPTIONS);

    expect(file.split('\r\n')[1]).toBe(`${name},2020-05-07,${name},'=1+1,`);
    expect(
      parseCsvImport(new TextEncoder().encode(file), { table: 'events', locale: 'en-US' }),
    ).toMatchObject({ rows: [{ pet: name, details: '=1+1' }], errors: [] });
  });

  it.each([
    ['en-US', 'Pet,Date,Weight,Unit\r\nRex,2020-05-07,26.5,lb'],
    ['de-DE', 'Pet;Date;Weight;Unit\r\nRex;2020-05-07;26,5;lb'],
  ])('writes a BOM and the separators of %s', (exportLocale, expectedText) => {
    const household = createHousehold('Rex', {
      weights: [{ date: '2020-05-07', valueKg: 12.020212 }],
    });
    expect(
      exportCsvTable('weights', household, { ...OPTIONS, locale: exportLocale, weightUnit: 'lb' }),
    ).toBe(`\uFEFF${expectedText}\r\n`);
  });

  it.each([
    [[4.25, 0.9], 'lb', ['4.25,kg', '0.9,kg']],
    [[0.035, 0.031], 'kg', ['35,g', '31,g']],
    [[12.020212], 'kg', ['26.5,lb']],
  ])('writes %j kg as typed, with the setting %s', (values, weightUnit, expectedCells) => {
    const weights = values.map((valueKg) => ({ date: '2020-05-07', valueKg }));
    const text = exportCsvTable('weights', createHousehold('Rex', { weights }), {
      ...OPTIONS,
      weightUnit,
    });
    expect(text.match(/[\d.]+,[a-z]+/g)).toEqual(expectedCells);
  });

  it.each([
    ['healthLogs', "Rex,2020-05-07,08:00,Rex,Insulin,done,2020-05-07 08:10,'=1+1,2.5"],
    ['photos', 'Rex,2020-05-08,00:30,Asleep'],
    ['lookupItems', 'Health types,Rex'],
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
    expect(exportCsvTable(table, household, OPTIONS).split('\r\n')[1]).toBe(expectedLine);
  });
});
