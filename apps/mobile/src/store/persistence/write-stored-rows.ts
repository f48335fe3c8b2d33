import type { TableName } from '@pet-records/domain/tables/tables';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';

import { selectAccount } from '../account/account-selectors';
import type { AppThunk } from '../create-store';
import {
  getPartitionKey,
  removeDuplicateRows,
  replaceShards,
  type Shard,
  type StoredRow,
} from '../tables/partition';
import { selectPartition } from '../tables/row-selectors';
import { partitionsWritten } from '../tables/tables-reducer';
import { planShardWrites } from './plan-shard-writes';
import { formatShardKey } from './shard-format';

export interface StoredRowWrite {
  table: TableName;
  storedRow: StoredRow;
}

interface PartitionBatch {
  table: TableName;
  partitionKey: string;
  storedRows: StoredRow[];
  writtenShards: Shard[];
}

function groupByPartition(rowWrites: readonly StoredRowWrite[]): PartitionBatch[] {
  return [...groupByKey(rowWrites, ({ table }) => table)].flatMap(([table, tableWrites]) => {
    const tableRows = tableWrites.map(({ storedRow }) => storedRow);
    return [...groupByKey(tableRows, ({ row }) => getPartitionKey(table, row))].map(
      ([partitionKey, storedRows]) => ({ table, partitionKey, storedRows, writtenShards: [] }),
    );
  });
}

/**
 * Writes the affected shards, then updates the state. After a failure the state holds exactly what
 * a restart would load. Only the write queue may call this.
 */
export function writeStoredRows(rowWrites: readonly StoredRowWrite[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const batches = groupByPartition(rowWrites);
    const shardWrites = batches.flatMap(({ table, partitionKey, storedRows, writtenShards }) =>
      planShardWrites(
        table,
        selectPartition(state, table, partitionKey),
        storedRows,
        (index) => formatShardKey(table, partitionKey, index) in selectAccount(state).shardRecovery,
      ).map(({ shard, value, isNew }) => ({
        isNew,
        async storeShard() {
          await services.storage.writeEntry(
            formatShardKey(table, partitionKey, shard.index),
            value,
          );
          writtenShards.push(shard);
        },
      })),
    );

    async function executeWrites(isNew: boolean): Promise<PromiseRejectedResult | undefined> {
      const results = await Promise.allSettled(
        shardWrites.filter((write) => write.isNew === isNew).map((write) => write.storeShard()),
      );
      return results.find((result) => result.status === 'rejected');
    }

    // A split drops rows from the old shard, so their new shards must be stored first.
    const failure = (await executeWrites(true)) ?? (await executeWrites(false));

    const updates = batches
      .filter(({ writtenShards }) => writtenShards.length > 0)
      .map(({ table, partitionKey, writtenShards }) => {
        const partition = replaceShards(selectPartition(state, table, partitionKey), writtenShards);
        return {
          table,
          partitionKey,
          partition: failure ? removeDuplicateRows(partition) : partition,
        };
      });
    if (updates.length > 0) dispatch(partitionsWritten(updates));
    if (failure) throw failure.reason;
  };
}
