import type { PushChange } from '@pet-records/domain/api/sync';
import type { FieldIssue } from '@pet-records/domain/schemas/issues';
import { type Row, TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';
import { concatArrays } from '@pet-records/domain/utilities/concat-arrays';

import type { RootState } from '../root-reducer';
import { hasParentAmong, PARENT_TABLE_NAMES } from '../tables/child-rows';
import {
  isPending,
  isPendingRevival,
  type RowReference,
  type StoredRow,
} from '../tables/partition';
import { createChunkFilter, createRowFilter } from '../tables/row-selectors';
import type { RejectedChange } from './sync-slice';

const selectPendingChunks = createChunkFilter(isPending);

/** The number of rows whose current version the server has not acknowledged. */
export function selectPendingCount(
  state: RootState,
  tables: readonly TableName[] = TABLE_NAMES,
): number {
  return tables
    .flatMap((table) => selectPendingChunks(state, table))
    .reduce((count, chunk) => count + chunk.length, 0);
}

export function listPendingRows(state: RootState, table: TableName): StoredRow[] {
  return concatArrays(selectPendingChunks(state, table));
}

export function createRejectedChange(
  table: TableName,
  row: Row,
  reason: RejectedChange['reason'],
  issue?: FieldIssue,
): RejectedChange {
  const { id, petId }: RowReference = row;
  return { table, id, petId, updatedAt: row.updatedAt, reason, issue };
}

export function isRejected(state: RootState, row: Row): boolean {
  return state.sync.rejectedChanges[row.id]?.updatedAt === row.updatedAt;
}

const selectPossiblyDeletedRows = createRowFilter(
  (storedRow) => storedRow.row.deleted || isPendingRevival(storedRow),
);

/**
 * The parents of which the server may hold a tombstone. Their live children wait, since a device
 * that received one before the restored parent would erase it.
 */
export function getBlockingParentIds(state: RootState): Set<string> {
  const storedRows = PARENT_TABLE_NAMES.flatMap((table) => selectPossiblyDeletedRows(state, table));
  return new Set(storedRows.map(({ row }) => row.id));
}

/** The pending rows that can be sent, in storage order so that a batch's results rewrite few shards. */
export function listPushChanges(state: RootState): PushChange[] {
  const parentIds = getBlockingParentIds(state);
  const hasRejections = Object.keys(state.sync.rejectedChanges).length > 0;
  const changes: PushChange[] = [];
  for (const table of TABLE_NAMES) {
    for (const { row, serverUpdatedAt = null } of listPendingRows(state, table)) {
      const isBlocked = parentIds.size > 0 && !row.deleted && hasParentAmong(table, row, parentIds);
      if (isBlocked || (hasRejections && isRejected(state, row))) continue;
      changes.push({ table, id: row.id, row, baseUpdatedAt: serverUpdatedAt });
    }
  }
  return changes;
}
