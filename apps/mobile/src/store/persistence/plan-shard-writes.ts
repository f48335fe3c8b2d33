import type { TableName } from '@pet-records/domain/tables/tables';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';

import {
  findShard,
  getRowsById,
  type Partition,
  type Shard,
  type StoredRow,
} from '../tables/partition';
import { serializeShard } from './shard-format';

/** A save serializes one shard, so this bounds its time. */
export const MAX_SHARD_BYTES = 36_000;
/** A split leaves room, so that the next edit does not split a shard again. */
const SPLIT_SHARD_BYTES = 30_000;

interface ShardWrite {
  shard: Shard;
  value: string;
  isNew: boolean;
}

const textEncoder = new TextEncoder();

/** Serializes `rows` as one value, or as several if one would exceed the size limit. */
function serializeWithinLimit(
  table: TableName,
  rows: StoredRow[],
): { rows: StoredRow[]; value: string }[] {
  const value = serializeShard(table, rows);
  const byteCount = textEncoder.encode(value).length;
  if (byteCount <= MAX_SHARD_BYTES || rows.length === 1) return [{ rows, value }];
  const rowsPerShard = Math.max(1, Math.floor((rows.length * SPLIT_SHARD_BYTES) / byteCount));
  return splitIntoBatches(rows, rowsPerShard).flatMap((part) => serializeWithinLimit(table, part));
}

/**
 * The shards to write so that `partition` holds `storedRows`. An existing row stays in its shard, a
 * new one joins the last, and a shard past the size limit is split.
 *
 * @param isIndexReserved Whether an index belongs to an unreadable shard, which must stay untouched.
 */
export function planShardWrites(
  table: TableName,
  partition: Partition,
  storedRows: readonly StoredRow[],
  isIndexReserved: (index: number) => boolean,
): ShardWrite[] {
  let maxIndex = partition.at(-1)?.index ?? -1;
  function allocateIndex(): number {
    do maxIndex += 1;
    while (isIndexReserved(maxIndex));
    return maxIndex;
  }

  const lastShard = partition.at(-1) ?? { index: allocateIndex(), rows: [] };
  const editedShards = new Map<Shard, Map<string, StoredRow>>();
  for (const storedRow of storedRows) {
    const shard = findShard(partition, storedRow.row.id) ?? lastShard;
    const rowsById = editedShards.get(shard) ?? new Map(getRowsById(shard));
    editedShards.set(shard, rowsById.set(storedRow.row.id, storedRow));
  }

  return [...editedShards].flatMap(([{ index }, rowsById]) =>
    serializeWithinLimit(table, [...rowsById.values()]).map(({ rows, value }, partIndex) => ({
      shard: { index: partIndex === 0 ? index : allocateIndex(), rows },
      value,
      isNew: partIndex > 0,
    })),
  );
}
