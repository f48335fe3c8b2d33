import {
  deleteParentRow,
  deleteRowInCascade,
  getDeletedTimestamp,
  getOrphanRetentionMs,
} from '@pet-records/domain/sync/cascade-tombstones';
import { deleteRow } from '@pet-records/domain/sync/row-versions';
import {
  getTableDefinition,
  isRecordTable,
  type Row,
  type TableName,
  type TableRow,
} from '@pet-records/domain/tables/tables';
import { concatArrays } from '@pet-records/domain/utilities/concat-arrays';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';

import type { AppThunk } from '../create-store';
import { retryWithReserve } from '../persistence/reserved-space';
import { deletionProgressed } from '../persistence/storage-slice';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import { createTimeSlicer, type TimeSlicer } from '../tasks/time-slicer';
import { listChildRows, PARENT_TABLE_NAMES } from './child-rows';
import type { RowReference, StoredRow } from './partition';
import { createRowFilter, selectRow, selectStoredRow } from './row-selectors';

export const ROWS_PER_BATCH = 150;

interface TableRowReference extends RowReference {
  table: TableName;
}

const selectTombstones = createRowFilter(({ row }) => row.deleted);

function listDeletedParents(state: RootState): (StoredRow & { table: TableName })[] {
  return PARENT_TABLE_NAMES.flatMap((table) =>
    selectTombstones(state, table).map((storedRow) => ({ ...storedRow, table })),
  );
}

function getDeletionTimeMs(tombstone: Row): number {
  return Date.parse(getDeletedTimestamp(tombstone));
}

function readLiveRow(state: RootState, table: TableName, reference: RowReference): TableRow[] {
  const row = selectRow(state, table, reference);
  return row ? [{ table, row } as TableRow] : [];
}

function writeTombstones(
  writer: Writer,
  rows: readonly TableRow[],
  createTombstone: (table: TableName, row: Row) => Row,
): Promise<void> {
  const rowWrites = rows.map(({ table, row }) => {
    const storedRow: StoredRow = {
      ...selectStoredRow(writer.getState(), table, row),
      row: createTombstone(table, row),
      cascadePending: PARENT_TABLE_NAMES.includes(table) || undefined,
      textConflicts: undefined,
    };
    return { table, storedRow };
  });
  return retryWithReserve(writer.services.storage, () => writer.writeStoredRows(rowWrites));
}

/**
 * Erases the children of `parent`, and resolves to their content. Each batch is a write task of its
 * own, so that no save waits for the whole. It never rejects: the children are already hidden, and
 * the next launch or pull tries again.
 */
function eraseChildRows(
  table: TableName,
  parent: RowReference,
  reportProgressAndYield: TimeSlicer,
): AppThunk<Promise<TableRow[]>> {
  return async (dispatch, getState) => {
    const erasedRows: TableRow[] = [];

    async function eraseBatch(writer: Writer, batch: readonly TableRow[]): Promise<void> {
      const tombstone = selectStoredRow(getState(), table, parent)?.row;
      if (!tombstone?.deleted) return;
      const rows = batch.flatMap((child) => readLiveRow(getState(), child.table, child.row));
      erasedRows.push(...rows);
      // No later than the parent, so that whatever restores it wins over these too.
      const deletedAtMs = getDeletionTimeMs(tombstone);
      await writeTombstones(writer, rows, (childTable, row) =>
        getTableDefinition(childTable).parent
          ? deleteRowInCascade(childTable, row)
          : deleteRow(childTable, row, deletedAtMs),
      );
    }

    async function clearFlag({ writeStoredRows }: Writer): Promise<void> {
      const storedRow = selectStoredRow(getState(), table, parent);
      if (!storedRow?.cascadePending) return;
      await writeStoredRows([{ table, storedRow: { ...storedRow, cascadePending: undefined } }]);
    }

    const batches = splitIntoBatches(listChildRows(getState(), table, parent), ROWS_PER_BATCH);
    try {
      for (const [index, batch] of batches.entries()) {
        if (index > 0) {
          dispatch(deletionProgressed(index / batches.length));
          await reportProgressAndYield('sync.erasing', index / batches.length);
        }
        await dispatch(enqueueWrite((writer) => eraseBatch(writer, batch)));
      }
      await dispatch(enqueueWrite(clearFlag));
    } catch (error) {
      console.warn(`Erasing the child rows of row ${parent.id} of ${table} failed`, error);
    }
    if (batches.length > 1) dispatch(deletionProgressed(null));
    return erasedRows;
  };
}

/** Erases the rows that exist among `references`, and their children. Resolves to their content. */
export function deleteWithChildren(
  references: readonly TableRowReference[],
  reportProgressAndYield = createTimeSlicer(),
): AppThunk<Promise<readonly TableRow[]>> {
  return async (dispatch, getState) => {
    // Parents first: a treatment that had lost only its logs would show given doses as missed.
    const rows = await dispatch(
      enqueueWrite(async (writer) => {
        const liveRows = references.flatMap((reference) =>
          readLiveRow(getState(), reference.table, reference),
        );
        await writeTombstones(writer, liveRows, (table, row) =>
          PARENT_TABLE_NAMES.includes(table)
            ? deleteParentRow(table, row, writer.nowMs)
            : deleteRow(table, row, writer.nowMs),
        );
        return liveRows;
      }),
    );
    const childRows: TableRow[][] = [];
    for (const { table, row } of rows.filter(({ table }) => PARENT_TABLE_NAMES.includes(table))) {
      childRows.push(await dispatch(eraseChildRows(table, row, reportProgressAndYield)));
    }
    return concatArrays([...childRows, rows]);
  };
}

/** Completes the local deletions that a failure or the end of the process has interrupted. */
export function completePendingCascades(
  reportProgressAndYield: TimeSlicer,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { table, row, cascadePending } of listDeletedParents(getState())) {
      if (cascadePending) await dispatch(eraseChildRows(table, row, reportProgressAndYield));
    }
  };
}

/**
 * Erases the rows that were added to a parent while another device deleted it. It must follow a
 * complete pull, since a later page can restore the parent.
 */
export function eraseOrphanedRows(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const nowMs = services.clock.getEpochMs();
    for (const { table, row } of listDeletedParents(getState())) {
      const ageMs = nowMs - getDeletionTimeMs(row);
      if (isRecordTable(table) && ageMs < getOrphanRetentionMs(row)) continue;
      if (listChildRows(getState(), table, row).length === 0) continue;
      await dispatch(eraseChildRows(table, row, createTimeSlicer()));
    }
  };
}
