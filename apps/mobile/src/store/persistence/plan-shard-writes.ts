import {
  findShard,
  getRowsById,
  type Partition,
  type Shard,
  type StoredRow,
} from '../tables/partition';
import { serializeShard } from './shard-format';

export const MAX_SHARD_BYTES = 64_000;
/** A split fills shards halfway, so that the next edit does not split them again. */
const SPLIT_SHARD_BYTES = MAX_SHARD_BYTES / 2;

interface ShardWrite {
  shard: Shard;
  value: string;
  isNew: boolean;
}

const textEncoder = new TextEncoder();

function countBytes(text: string): number {
  return textEncoder.encode(text).length;
}

function splitRows(rows: readonly StoredRow[]): StoredRow[][] {
  const chunks: StoredRow[][] = [];
  let chunk: StoredRow[] = [];
  let chunkBytes = Infinity;
  for (const storedRow of rows) {
    const rowBytes = countBytes(JSON.stringify(storedRow));
    if (chunkBytes + rowBytes > SPLIT_SHARD_BYTES) {
      chunk = [];
      chunkBytes = 0;
      chunks.push(chunk);
    }
    chunk.push(storedRow);
    chunkBytes += rowBytes;
  }
  return chunks;
}

/**
 * The shards to write so that `partition` holds `storedRows`. An existing row stays in its shard, a
 * new one joins the last, and a shard past the size limit is split.
 *
 * @param isIndexReserved Whether an index belongs to an unreadable shard, which must stay untouched.
 */
export function planShardWrites(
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

  return [...editedShards].flatMap(([{ index }, rowsById]) => {
    const rows = [...rowsById.values()];
    const value = serializeShard(rows);
    if (countBytes(value) <= MAX_SHARD_BYTES)
      return { shard: { index, rows }, value, isNew: false };
    return splitRows(rows).map((chunk, chunkIndex) => ({
      shard: { index: chunkIndex === 0 ? index : allocateIndex(), rows: chunk },
      value: serializeShard(chunk),
      isNew: chunkIndex > 0,
    }));
  });
}
