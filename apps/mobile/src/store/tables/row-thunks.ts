import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import {
  createRow,
  editRow,
  reviveRow,
  type RowChanges,
} from '@pet-records/domain/sync/row-versions';
import { parseRow } from '@pet-records/domain/tables/row-schemas';
import type {
  NewRowFields,
  RecordTableName,
  Row,
  TableName,
  TableRow,
} from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import type { RowReference } from './partition';
import { selectRow, selectStoredRow } from './row-selectors';

/** The row, or its pet, has been deleted, as by another device while an editor was open. */
export class DeletedRowError extends UserFacingError {
  constructor(table: TableName) {
    super(createMessage(table === 'pets' ? 'common.petDeleted' : 'common.recordDeleted'));
  }
}

/** Builds a new row, or a new version if `id` exists, so that repeating a save adds no row. */
export function buildUpsert<Table extends TableName>(
  { getState, nowMs }: Writer,
  table: Table,
  id: string,
  fields: NewRowFields<Table>,
): TableRow {
  const newRow = createRow(table, id, fields, nowMs);
  const storedRow = selectStoredRow(getState(), table, newRow)?.row;
  if (!storedRow) return { table, row: newRow } as TableRow;
  const row = storedRow.deleted
    ? reviveRow(newRow, storedRow, nowMs)
    : parseRow(table, editRow(table, storedRow, fields as RowChanges<Row<Table>>, nowMs));
  return { table, row } as TableRow;
}

/** The row's next version, or nothing if `changes` equal its values. Throws `DeletedRowError`. */
export function buildUpdate<Table extends TableName>(
  { getState, nowMs }: Writer,
  table: Table,
  reference: RowReference,
  changes: RowChanges<Row<Table>>,
): TableRow[] {
  const row = selectRow(getState(), table, reference);
  if (!row) throw new DeletedRowError(table);
  const editedRow = editRow(table, row, changes, nowMs);
  return editedRow === row ? [] : [{ table, row: parseRow(table, editedRow) } as TableRow];
}

interface NewRecord<Table extends RecordTableName> {
  id: string;
  fields: NewRowFields<Table> & { petId: string };
}

export function assertPetExists({ getState }: Writer, petId: string): void {
  if (!selectRow(getState(), 'pets', { id: petId })) throw new DeletedRowError('pets');
}

export function createRecords<Table extends RecordTableName>(
  table: Table,
  records: readonly NewRecord<Table>[],
): AppThunk<Promise<void>> {
  return enqueueWrite((writer) => {
    for (const { fields } of records) assertPetExists(writer, fields.petId);
    return writer.writeRows(
      records.map(({ id, fields }) => buildUpsert(writer, table, id, fields)),
    );
  });
}

/** Applies `changes` to the row's current version. An editor also passes the version that it read. */
export function updateRow<Table extends TableName>(
  table: Table,
  reference: RowReference,
  changes: RowChanges<Row<Table>>,
  openedRow?: Row<Table>,
): AppThunk<Promise<void>> {
  return enqueueWrite((writer) =>
    writer.writeRows(buildUpdate(writer, table, reference, changes), openedRow),
  );
}
