import { deleteRow, reviveRow } from '@pet-records/domain/sync/row-versions';
import {
  getFieldValue,
  getTableDefinition,
  RECORD_TABLE_NAMES,
  type RecordTableName,
  type TableRow,
} from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import { listLiveRows, selectPartition, selectRow, selectStoredRow } from './row-selectors';
import { assertPetExists } from './row-thunks';

export interface RecordReference {
  table: RecordTableName;
  id: string;
  petId: string;
}

/** The content that a delete erased. It exists only in memory, for Undo. */
export type DeletedRecords = readonly TableRow<RecordTableName>[];

function listChildRows(
  state: RootState,
  { table: parentTable, id, petId }: RecordReference,
): DeletedRecords {
  return RECORD_TABLE_NAMES.flatMap((table) => {
    const { parent } = getTableDefinition(table);
    if (parent?.table !== parentTable) return [];
    return listLiveRows(selectPartition(state, table, petId))
      .filter((row) => getFieldValue(row, parent.idField) === id)
      .map((row) => ({ table, row }) as TableRow<RecordTableName>);
  });
}

export function buildTombstones({ nowMs }: Writer, rows: readonly TableRow[]): TableRow[] {
  return rows.map(({ table, row }) => ({ table, row: deleteRow(table, row, nowMs) }) as TableRow);
}

/** Erases the records that exist among `references`, and the rows that are part of them. */
export function deleteRecords(
  references: readonly RecordReference[],
): AppThunk<Promise<DeletedRecords>> {
  return enqueueWrite(async (writer) => {
    const state = writer.getState();
    const rows = references.flatMap(({ table, ...reference }) => {
      const row = selectRow(state, table, reference);
      return row ? [{ table, row } as TableRow<RecordTableName>] : [];
    });
    const childRows = references.flatMap((reference) => listChildRows(state, reference));
    // Parents first: a treatment that had lost only its logs would show given doses as missed.
    await writer.writeRows(buildTombstones(writer, rows));
    await writer.writeRows(buildTombstones(writer, childRows));
    return [...childRows, ...rows];
  });
}

/** Undoes `deleteRecords`. */
export function restoreRecords(deletedRecords: DeletedRecords): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    for (const { row } of deletedRecords) assertPetExists(writer, row.petId);
    const rows = deletedRecords.map(({ table, row }) => {
      const tombstone = selectStoredRow(writer.getState(), table, row)?.row;
      return { table, row: reviveRow(row, tombstone, writer.nowMs) } as TableRow;
    });
    await writer.writeRows(rows.filter(({ table }) => getTableDefinition(table).parent));
    await writer.writeRows(rows.filter(({ table }) => !getTableDefinition(table).parent));
  });
}
