import { TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';

import type { Shard, StoredRow } from '../tables/partition';
import { partitionsWritten } from '../tables/tables-reducer';
import { createTimeSlicer } from '../tasks/time-slicer';
import { formatShardKey, serializeShard } from './shard-format';
import type { Writer } from './write-queue';

/**
 * Replaces every stored row by the result of `mapRow`, or drops it for `null`, in time slices. It
 * writes only the shards that change, and splits none, so `mapRow` must not enlarge a row.
 */
export async function rewriteShards(
  { dispatch, getState, services: { storage } }: Writer,
  mapRow: (storedRow: StoredRow, table: TableName) => StoredRow | null,
): Promise<void> {
  const reportProgressAndYield = createTimeSlicer();

  async function rewriteShard(
    table: TableName,
    partitionKey: string,
    shard: Shard,
  ): Promise<Shard> {
    const mappedRows = shard.rows.map((storedRow) => mapRow(storedRow, table));
    if (mappedRows.every((storedRow, index) => storedRow === shard.rows[index])) return shard;
    const rows = mappedRows.filter((storedRow) => storedRow !== null);
    await storage.writeEntry(
      formatShardKey(table, partitionKey, shard.index),
      serializeShard(table, rows),
    );
    await reportProgressAndYield('sync.updatingRecords', 0);
    return { index: shard.index, rows };
  }

  // Children first, so that an interruption leaves no row without its parent.
  for (const table of [...TABLE_NAMES].reverse()) {
    for (const [partitionKey, shards] of Object.entries(getState().tables[table])) {
      const partition = [...shards];
      try {
        for (const [index, shard] of shards.entries()) {
          partition[index] = await rewriteShard(table, partitionKey, shard);
        }
      } finally {
        const hasChanged = partition.some((shard, index) => shard !== shards[index]);
        if (hasChanged) dispatch(partitionsWritten([{ table, partitionKey, partition }]));
      }
    }
  }
}
