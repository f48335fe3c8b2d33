import { getPlainLabel } from '@pet-records/domain/lookups/labels';
import { IMPORT_TABLE_NAMES, listSheetFields } from '@pet-records/domain/spreadsheets/columns';
import { compareBySortIndex } from '@pet-records/domain/tables/sort-index';
import { isRecordTable } from '@pet-records/domain/tables/tables';
import { getDoseAmount, listDoses } from '@pet-records/domain/treatments/doses';
import { getTreatment } from '@pet-records/domain/treatments/treatment';

import { selectLocalTime } from '../../apps/mobile/src/store/household/household-time';
import {
  shareCsvTable,
  shareWorkbook,
} from '../../apps/mobile/src/store/spreadsheets/export-files';
import { selectHousehold } from '../../apps/mobile/src/store/spreadsheets/household';
import { openImportSource } from '../../apps/mobile/src/store/spreadsheets/import-source';
import {
  countImportedRows,
  previewImport,
} from '../../apps/mobile/src/store/spreadsheets/preview-import';
import { saveImport } from '../../apps/mobile/src/store/spreadsheets/save-import';

export async function previewFile({ store }, content, choices = {}, name = 'sheet.csv') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const source = await store.dispatch(openImportSource({ name, bytes }));
  return store.dispatch(previewImport(source, choices));
}

/** Resolves to the plan that was saved, with the number of imported rows and every issue. */
export async function importFile(device, content, choices) {
  const preview = await previewFile(device, content, choices);
  const plan = await device.store.dispatch(saveImport(preview));
  const sheets = [...preview.includedSheets.map(({ parsed }) => parsed), ...plan.outcomes];
  return {
    ...plan,
    count: countImportedRows(plan),
    issues: sheets.flatMap(({ issues }) => issues),
  };
}

/** The CSV file of `table`; without a table, the workbook. */
export async function exportFile({ store, services }, table) {
  await store.dispatch(table ? shareCsvTable(table) : shareWorkbook());
  return services.files.sharedFiles.at(-1).bytes;
}

export function listPetRecords({ store }) {
  return selectHousehold(store.getState()).pets;
}

/** Each dose of `entry` up to `endDate`, as "2027-01-08T20:00 upcoming 3". */
export function describeDoses({ store }, records, entry, endDate = '2027-01-31') {
  const range = { startDate: '2000-01-01', endDate };
  return listDoses(getTreatment(records, entry), range, selectLocalTime(store.getState())).map(
    (dose) => `${dose.start} ${dose.state} ${getDoseAmount(dose)?.value ?? ''}`.trim(),
  );
}

/** What a spreadsheet holds of a household, without ids, and the state of every dose. */
export function describeHousehold(device) {
  const { pets, lookupIndex } = selectHousehold(device.store.getState());
  const sortValues = (values) =>
    values
      .map((value) => JSON.stringify(value))
      .sort()
      .map((text) => JSON.parse(text));

  function describeRow(records, table, row) {
    const entries = listSheetFields(table).flatMap(({ name, format }) => {
      if (format === 'id' || format === 'pet') return [];
      if (format === 'listItem')
        return [[name, row[name] && getPlainLabel(lookupIndex, row[name])]];
      if (format === 'trackingStart') return [['doses', describeDoses(device, records, row)]];
      const parent = records.healthEntries.find(({ id }) => id === row[name]);
      return [[name, parent ? [parent.details, parent.start] : row[name]]];
    });
    return Object.fromEntries(entries);
  }

  const comparePets = (first, second) => compareBySortIndex(first.pet, second.pet);
  return [...pets]
    .sort(comparePets)
    .map((records) => [
      describeRow(records, 'pets', records.pet),
      ...IMPORT_TABLE_NAMES.filter(isRecordTable).map((table) =>
        sortValues(records[table].map((row) => describeRow(records, table, row))),
      ),
    ]);
}
