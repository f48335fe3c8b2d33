import type { TableName } from '@pet-records/domain/tables/tables';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';

import { findRowLocation, type Partition, type Shard, type StoredRow } from '../tables/partition';
import { serializeShard } from './shard-format';

/** A save serializes one shard, so this bounds its time. */
export const MAX_SHARD_BYTES = 36_000;
/** A split leaves room, so that the next edit does not split a shard again. */
const SPLIT_SHARD_BYTES = 30_000;
const BULK_ROW_COUNT = 80;
const SAMPLE_ROW_COUNT = 5;

interface ShardWrite {
  shard: Shard;
  value: string;
  isNew: boolean;
}

interface SerializedRows {
  rows: StoredRow[];
  value: string;
}

const textEncoder = new TextEncoder();
/** Only measures: its bytes are never read. */
const shardBuffer = new Uint8Array(MAX_SHARD_BYTES);

/** Serializes `rows` as one value, or as several if one would exceed the size limit. */
function serializeWithinLimit(table: TableName, rows: StoredRow[]): SerializedRows[] {
  const value = serializeShard(table, rows);
  const fittingFraction = textEncoder.encodeInto(value, shardBuffer).read / value.length;
  if (fittingFraction === 1 || rows.length === 1) return [{ rows, value }];
  return serializeInParts(table, rows, MAX_SHARD_BYTES / fittingFraction / rows.length);
}

function serializeInParts(
  table: TableName,
  rows: StoredRow[],
  bytesPerRow: number,
): SerializedRows[] {
  const rowsPerShard = Math.max(1, Math.floor(SPLIT_SHARD_BYTES / bytesPerRow));
  return splitIntoBatches(rows, rowsPerShard).flatMap((part) => serializeWithinLimit(table, part));
}

/** Many new rows are split by the size of a sample, so that they are not serialized twice. */
function serializeEditedShard(table: TableName, shard: Shard, rows: StoredRow[]): SerializedRows[] {
  if (rows.length - shard.rows.length < BULK_ROW_COUNT) return serializeWithinLimit(table, rows);
  const sample = serializeShard(table, rows.slice(-SAMPLE_ROW_COUNT));
  return serializeInParts(table, rows, sample.length / SAMPLE_ROW_COUNT);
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
  const editedShards = new Map<Shard, StoredRow[]>();
  // Of several versions of one row, the last is stored.
  const rowsById = new Map<string, StoredRow>();
  storedRows.forEach((storedRow) => rowsById.set(storedRow.row.id, storedRow));
  rowsById.forEach((storedRow, id) => {
    const location = findRowLocation(partition, id);
    const shard = (location && partition[location.shardOffset]) ?? lastShard;
    const rows = editedShards.get(shard) ?? [...shard.rows];
    rows[location?.rowOffset ?? rows.length] = storedRow;
    editedShards.set(shard, rows);
  });

  return [...editedShards].flatMap(([shard, editedRows]) =>
    serializeEditedShard(table, shard, editedRows).map(({ rows, value }, partIndex) => ({
      shard: { index: partIndex === 0 ? shard.index : allocateIndex(), rows },
      value,
      isNew: partIndex > 0,
    })),
  );
}
