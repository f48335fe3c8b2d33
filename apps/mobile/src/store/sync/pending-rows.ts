import type { PushChange } from '@pet-records/domain/api/sync';
import { memoizeWeakly } from '@pet-records/domain/utilities/memoize';
import { type Row, TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';

import type { RootState } from '../root-reducer';
import type { Partition, RowReference, Shard, StoredRow } from '../tables/partition';
import type { Refusal } from './sync-slice';

function isPending({ row, serverUpdatedAt }: StoredRow): boolean {
  return row.updatedAt !== serverUpdatedAt;
}

// Each level is memoized by identity, so after an edit only the rows of one shard are read again.

const countPendingInShard = memoizeWeakly((shard: Shard) => shard.rows.filter(isPending).length);

export const countPendingInPartition = memoizeWeakly((partition: Partition) =>
  partition.reduce((count, shard) => count + countPendingInShard(shard), 0),
);

const listPendingPartitions = memoizeWeakly((partitions: Record<string, Partition>) =>
  Object.values(partitions).filter((partition) => countPendingInPartition(partition) > 0),
);

/** The number of rows whose current version the server has not acknowledged. */
export function selectPendingCount(state: RootState): number {
  return TABLE_NAMES.flatMap((table) => listPendingPartitions(state.tables[table])).reduce(
    (count, partition) => count + countPendingInPartition(partition),
    0,
  );
}

export function createRefusal(
  table: TableName,
  row: Row,
  reason: Refusal['reason'],
  message: string,
): Refusal {
  const { id, petId }: RowReference = row;
  return { table, id, petId, updatedAt: row.updatedAt, reason, message };
}

export function isRefused(state: RootState, row: Row): boolean {
  return state.sync.refusals[row.id]?.updatedAt === row.updatedAt;
}

/** In storage order, so that acknowledging a batch rewrites few shards. Omits refused rows. */
export function listPushChanges(state: RootState): PushChange[] {
  const changes: PushChange[] = [];
  for (const table of TABLE_NAMES) {
    for (const shard of listPendingPartitions(state.tables[table]).flat()) {
      if (countPendingInShard(shard) === 0) continue;
      for (const storedRow of shard.rows) {
        const { row, serverUpdatedAt = null } = storedRow;
        if (!isPending(storedRow) || isRefused(state, row)) continue;
        changes.push({ table, id: row.id, row, baseUpdatedAt: serverUpdatedAt });
      }
    }
  }
  return changes;
}
