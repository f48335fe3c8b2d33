import {
  parseRow,
  type RecordTableName,
  type Row,
  type RowFields,
  type TableName,
  type TableRow,
} from '@pet-records/domain/schemas/tables';
import { createRow, editRow, type RowChanges } from '@pet-records/domain/sync/row-versions';

import type { AppThunk } from '../create-store';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import type { RowReference } from './partition';
import { selectStoredRow } from './row-selectors';

function validateRow<Table extends TableName>(table: Table, row: Row<Table>): TableRow {
  return { table, row: parseRow(table, row) } as TableRow;
}

/** Builds a new row, or a new version if `id` exists, so that repeating a save adds no row. */
export function buildUpsert<Table extends TableName>(
  { getState, nowMs }: Writer,
  table: Table,
  id: string,
  fields: RowFields<Table>,
): TableRow {
  const newRow = createRow(table, id, fields, nowMs);
  const existingRow = selectStoredRow(getState(), table, newRow)?.row;
  const changes = { ...fields, deleted: false } as RowChanges<Row<Table>>;
  return validateRow(table, existingRow ? editRow(existingRow, changes, nowMs) : newRow);
}

interface NewRecord<Table extends RecordTableName> {
  id: string;
  fields: RowFields<Table>;
}

export function createRecords<Table extends RecordTableName>(
  table: Table,
  records: readonly NewRecord<Table>[],
): AppThunk<Promise<void>> {
  return enqueueWrite((writer) =>
    writer.writeRows(records.map(({ id, fields }) => buildUpsert(writer, table, id, fields))),
  );
}

/** Applies `changes` to the row's current version. Setting `deleted` deletes or restores it. */
export function updateRow<Table extends TableName>(
  table: Table,
  reference: RowReference,
  changes: RowChanges<Row<Table>> | { deleted: boolean },
): AppThunk<Promise<void>> {
  return enqueueWrite(async ({ getState, nowMs, writeRows }) => {
    const row = selectStoredRow(getState(), table, reference)?.row;
    if (!row) throw new Error(`${table} has no row with id ${reference.id}`);
    const editedRow = editRow(row, changes as RowChanges<Row<Table>>, nowMs);
    if (editedRow !== row) await writeRows([validateRow(table, editedRow)]);
  });
}
