import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import type { TextConflict } from '@pet-records/domain/sync/text-conflicts';
import { memoizeWeakly } from '@pet-records/domain/utilities/memoize';
import { isRecordTable, type Row, type TableName } from '@pet-records/domain/tables/tables';

/** A row with its device-only metadata. They share one stored value, so they change atomically. */
export interface StoredRow<Table extends TableName = TableName> {
  row: Row<Table>;
  /** `updatedAt` of the last server version seen. The row is pending while its own differs. */
  serverUpdatedAt?: Instant;
  /** Set on a locally deleted pet until the tombstones of its records are written. */
  cascadePending?: true;
  /** The texts that lost a merge on this device, until the user keeps or discards them. */
  textConflicts?: readonly TextConflict[];
}

/** The rows under one storage key. */
export interface Shard<Table extends TableName = TableName> {
  index: number;
  rows: readonly StoredRow<Table>[];
}

/** The shards of one table for one pet, by ascending index. An id occurs once in a partition. */
export type Partition<Table extends TableName = TableName> = readonly Shard<Table>[];

/** Locates a row: `petId` is required in the record tables. Every row is its own reference. */
export interface RowReference {
  id: string;
  petId?: string;
}

/** The key of the only partition of a table whose rows belong to no pet. */
export const SHARED_PARTITION_KEY = 'all';

export function getPartitionKey(table: TableName, { id, petId }: RowReference): string {
  if (!isRecordTable(table)) return SHARED_PARTITION_KEY;
  if (petId === undefined) throw new TypeError(`petId is required for row ${id} of ${table}`);
  return petId;
}

/** Built on first use, so that loading indexes nothing. */
export const getRowsById = memoizeWeakly((shard: Shard): ReadonlyMap<string, StoredRow> => {
  const rowsById = new Map<string, StoredRow>();
  shard.rows.forEach((storedRow) => rowsById.set(storedRow.row.id, storedRow));
  return rowsById;
});

function indexShardsByRowId(partition: Partition): Map<string, Shard> {
  const shardsById = new Map<string, Shard>();
  for (const shard of partition) shard.rows.forEach(({ row }) => shardsById.set(row.id, shard));
  return shardsById;
}

/** About the rows per shard: past this many lookups, indexing the partition costs less. */
const MAX_UNINDEXED_LOOKUPS = 100;

/** A single edit searches the shards linearly; a bulk operation switches to one index of all rows. */
const getShardFinder = memoizeWeakly((partition: Partition) => {
  let lookupCount = 0;
  let shardsById: Map<string, Shard> | undefined;
  return (id: string): Shard | undefined => {
    lookupCount += 1;
    if (lookupCount <= MAX_UNINDEXED_LOOKUPS) {
      return partition.findLast((shard) => getRowsById(shard).has(id));
    }
    shardsById ??= indexShardsByRowId(partition);
    return shardsById.get(id);
  };
});

export function findShard(partition: Partition, id: string): Shard | undefined {
  return getShardFinder(partition)(id);
}

/**
 * An interrupted split leaves a row in two shards. Keeps its later version, and of equal versions
 * the one in the newer shard.
 */
export function removeDuplicateRows(partition: Partition): Partition {
  if (partition.length < 2) return partition;
  const rowCount = partition.reduce((count, { rows }) => count + rows.length, 0);
  if (indexShardsByRowId(partition).size === rowCount) return partition;

  const latestVersions = new Map<string, { shardIndex: number; updatedAt: Instant }>();
  for (const { index: shardIndex, rows } of partition) {
    for (const { id, updatedAt } of rows.map(({ row }) => row)) {
      const latestVersion = latestVersions.get(id);
      if (!latestVersion || latestVersion.updatedAt <= updatedAt)
        latestVersions.set(id, { shardIndex, updatedAt });
    }
  }
  return partition.map(({ index, rows }) => ({
    index,
    rows: rows.filter(({ row }) => latestVersions.get(row.id)?.shardIndex === index),
  }));
}
