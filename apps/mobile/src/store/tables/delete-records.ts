import { reviveRow } from '@pet-records/domain/sync/row-versions';
import {
  getTableDefinition,
  type RecordTableName,
  type TableRow,
} from '@pet-records/domain/tables/tables';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';

import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import { createTimeSlicer, type TimeSlicer } from '../tasks/time-slicer';
import { deleteWithChildren, ROWS_PER_BATCH } from './cascade';
import { selectStoredRow } from './row-selectors';
import { assertPetExists } from './row-thunks';

export interface RecordReference {
  table: RecordTableName;
  id: string;
  petId: string;
}

/** The content that a delete erased. It exists only in memory, for Undo. */
export type DeletedRecords = readonly TableRow<RecordTableName>[];

/** Erases the records that exist among `references`, and the rows that are part of them. */
export function deleteRecords(
  references: readonly RecordReference[],
  reportProgressAndYield?: TimeSlicer,
): AppThunk<Promise<DeletedRecords>> {
  return deleteWithChildren(references, reportProgressAndYield) as AppThunk<
    Promise<DeletedRecords>
  >;
}

/** Undoes `deleteRecords`. It leaves alone a row that another device has restored since. */
export function restoreRecords(
  deletedRecords: DeletedRecords,
  reportProgressAndYield = createTimeSlicer(),
): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    function reviveRecords(records: DeletedRecords): Promise<void> {
      return writer.writeRows(
        records.flatMap(({ table, row }) => {
          const storedRow = selectStoredRow(writer.getState(), table, row)?.row;
          if (!storedRow?.deleted) return [];
          // Like the cascade, so that a dose that was unmarked on another device stays unmarked.
          const nowMs = getTableDefinition(table).parent ? 0 : writer.nowMs;
          return { table, row: reviveRow(row, storedRow, nowMs) } as TableRow;
        }),
      );
    }

    const petIds = new Set(deletedRecords.map(({ row }) => row.petId));
    for (const petId of petIds) assertPetExists(writer, petId);
    const childRecords = deletedRecords.filter(({ table }) => getTableDefinition(table).parent);
    const batches = splitIntoBatches(childRecords, ROWS_PER_BATCH);
    for (const [index, batch] of batches.entries()) {
      if (index > 0) await reportProgressAndYield('sync.updatingRecords', index / batches.length);
      await reviveRecords(batch);
    }
    // Parents last: a treatment without its logs would show given doses as missed.
    await reviveRecords(deletedRecords.filter(({ table }) => !getTableDefinition(table).parent));
  });
}
