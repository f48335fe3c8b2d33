import { compareChronologically } from '../../calendar/calendar-date';
import { listLookupOptions } from '../../lookups/labels';
import type { Household } from '../../records/household';
import { findParentRecord } from '../../records/parent-records';
import type { ColumnName } from '../../tables/column-definition';
import { LOOKUP_KINDS } from '../../tables/definitions/lookup-items';
import { compareBySortIndex } from '../../tables/sort-index';
import {
  getTableDefinition,
  isRecordTable,
  type PetRecords,
  type RecordTableName,
  type Row,
  TABLE_NAMES,
  type TableName,
} from '../../tables/tables';
import { groupByKey } from '../../utilities/group-by-key';
import {
  type IncrementalTask,
  nestTask,
  visitIncrementally,
} from '../../utilities/incremental-task';
import { formatHeader, ID_COLUMNS, listSheetFields, listWrittenColumns } from '../columns';
import type { OutputCell, OutputSheet } from '../files/sheet';
import { getNameKey } from '../name-key';
import { writeCells, type WriteContext } from './cell-writers';

export type ExportOptions = Pick<WriteContext, 'formatter' | 'timeZone'>;

const LEADING_COLUMNS: ColumnName[] = ['pet', 'date', 'time', 'type'];
/** These are for an import, and not for a person. */
const TRAILING_COLUMNS: ColumnName[] = ['exactTime', ...ID_COLUMNS];

/** In the order of the table's fields, except that ids come last and an amount precedes its unit. */
function listExportColumns(table: TableName): ColumnName[] {
  const columns = listSheetFields(table).flatMap(listWrittenColumns);
  const middleColumns = columns
    .filter((column) => !TRAILING_COLUMNS.includes(column))
    .flatMap((column): ColumnName[] => (column === 'doseUnit' ? ['dose', column] : [column]));
  const orderedColumns = new Set([...LEADING_COLUMNS, ...middleColumns, ...TRAILING_COLUMNS]);
  return [...orderedColumns].filter((column) => columns.includes(column));
}

/** Visits the visible rows by time, and then by creation, which orders the phases of one minute. */
function* visitChronologically(
  records: PetRecords,
  table: RecordTableName,
  visitRow: (row: Row) => void,
): IncrementalTask<void> {
  const definition = getTableDefinition(table);
  // One sort of a lifetime's rows would block the thread.
  const entriesByYear = new Map<string, { key: string; row: Row }[]>();
  const grouping = visitIncrementally<Row<RecordTableName>>(records[table], (row) => {
    if (definition.parent && !findParentRecord(records, table, row)) return;
    const key = definition.getTime(row) + row.createdAt + row.id;
    const entries = entriesByYear.get(key.slice(0, 4)) ?? [];
    entriesByYear.set(key.slice(0, 4), entries);
    entries.push({ key, row });
  });
  yield* nestTask(grouping, 0, Infinity);
  for (const [index, year] of [...entriesByYear.keys()].sort().entries()) {
    const entries = entriesByYear.get(year) ?? [];
    entries.sort((first, second) => compareChronologically(first.key, second.key));
    const visit = visitIncrementally(entries, ({ row }) => visitRow(row));
    yield* nestTask(visit, index, entriesByYear.size);
  }
}

function listHouseholdRows(
  table: Exclude<TableName, RecordTableName>,
  { pets, lookupIndex }: Household,
  { formatter, timeZone }: ExportOptions,
): object[] {
  switch (table) {
    case 'householdSettings':
      return [{ timeZone, currency: formatter.options.currency }];
    case 'lookupItems':
      return LOOKUP_KINDS.flatMap((kind) => listLookupOptions(lookupIndex, kind));
    case 'pets':
      return pets.map(({ pet }) => pet).sort(compareBySortIndex);
  }
}

/** Records are grouped by pet, the oldest first. */
export function* exportTable(
  table: TableName,
  household: Household,
  options: ExportOptions,
): IncrementalTask<OutputSheet> {
  const { pets, lookupIndex } = household;
  const { formatMessage } = options.formatter;
  const petsByName = groupByKey(pets, ({ pet }) => getNameKey(pet.name));
  const needsPetId = !isRecordTable(table) || petsByName.size < pets.length;
  const columns = listExportColumns(table).filter((column) => column !== 'petId' || needsPetId);
  const fields = listSheetFields(table).map((field) => ({
    field,
    indexes: listWrittenColumns(field).map((column) => columns.indexOf(column)),
  }));
  const rows: OutputCell[][] = [];

  function addRow(row: object, context: WriteContext): void {
    const cells = new Array<OutputCell>(columns.length).fill(null);
    for (const { field, indexes } of fields) {
      writeCells(field, row, context).forEach((cell, index) => {
        if (cell !== null) cells[indexes[index] ?? 0] = cell;
      });
    }
    rows.push(cells);
  }

  if (isRecordTable(table)) {
    for (const [index, records] of pets.entries()) {
      const isPetNameShared = petsByName.get(getNameKey(records.pet.name))?.length !== 1;
      const context = { ...options, lookupIndex, records, isPetNameShared };
      const visit = visitChronologically(records, table, (row) => addRow(row, context));
      yield* nestTask(visit, index, pets.length);
    }
  } else {
    yield* visitIncrementally(listHouseholdRows(table, household, options), (row) =>
      addRow(row, { ...options, lookupIndex }),
    );
  }
  const headers = columns.map((column) => formatHeader(column, formatMessage));
  return { name: formatMessage(`tables.${table}.title`), headers, rows };
}

/** The pets and their records come first, and the household's lists and settings last. */
const EXPORT_TABLE_NAMES = [
  ...new Set<TableName>(['pets', ...TABLE_NAMES.filter(isRecordTable), ...TABLE_NAMES]),
];

/** One sheet for each table. */
export function* exportTables(
  household: Household,
  options: ExportOptions,
): IncrementalTask<OutputSheet[]> {
  const sheets: OutputSheet[] = [];
  for (const [index, table] of EXPORT_TABLE_NAMES.entries()) {
    const task = exportTable(table, household, options);
    sheets.push(yield* nestTask(task, index, EXPORT_TABLE_NAMES.length));
  }
  return sheets;
}
