import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import type { TextBases, TextConflict } from '@pet-records/domain/sync/text-conflicts';
import { isRecordTable, type Row, type TableName } from '@pet-records/domain/tables/tables';
import {
  type IncrementalTask,
  mapIncrementally,
  runToCompletion,
} from '@pet-records/domain/utilities/incremental-task';

/** A row with its device-only metadata. They share one stored value, so they change atomically. */
export interface StoredRow<Table extends TableName = TableName> {
  row: Row<Table>;
  /** `updatedAt` of the last server version seen. The row is pending while its own differs. */
  serverUpdatedAt?: Instant;
  /** When that server version was deleted, if the row has been restored over it. */
  serverDeletedAt?: Instant;
  /** `updatedAt` after a reset of future timestamps, until the server has answered its push. */
  resetUpdatedAt?: Instant;
  /** Set on a locally deleted row until the tombstones of its child rows are written. */
  cascadePending?: true;
  textBases?: TextBases;
  /** The texts that lost a merge on this device, until the user keeps or discards them. */
  textConflicts?: readonly TextConflict[];
}

export function isPending({ row, serverUpdatedAt }: StoredRow): boolean {
  return row.updatedAt !== serverUpdatedAt;
}

/** Whether the row is live and may replace a tombstone that the server still holds. */
export function isPendingRevival(storedRow: StoredRow): boolean {
  const { deleted, fieldUpdatedAt } = storedRow.row;
  return !deleted && isPending(storedRow) && fieldUpdatedAt?.deleted !== undefined;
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

/** Array indexes into a partition, and into the rows of that shard. An edit changes neither. */
interface RowLocation {
  shardOffset: number;
  rowOffset: number;
}

type RowIndex = Map<string, RowLocation>;

const rowIndexCache = new WeakMap<Partition, RowIndex>();

/** Adds the rows of a shard that follow its first `indexedCount`. */
function indexShard(
  rowIndex: RowIndex,
  { rows }: Shard,
  shardOffset: number,
  indexedCount = 0,
): void {
  for (let rowOffset = indexedCount; rowOffset < rows.length; rowOffset += 1) {
    rowIndex.set((rows[rowOffset] as StoredRow).row.id, { shardOffset, rowOffset });
  }
}

/** Builds the row index in steps. The first lookup in `partition` otherwise builds it in one. */
export function* indexPartition(partition: Partition): IncrementalTask<RowIndex> {
  const rowIndex: RowIndex = new Map();
  yield* mapIncrementally(partition, (shard, offset) => indexShard(rowIndex, shard, offset));
  rowIndexCache.set(partition, rowIndex);
  return rowIndex;
}

function getRowIndex(partition: Partition): RowIndex {
  return rowIndexCache.get(partition) ?? runToCompletion(indexPartition(partition));
}

export function findRowLocation(partition: Partition, id: string): RowLocation | undefined {
  return getRowIndex(partition).get(id);
}

/**
 * `partition` with `shards`, in which each of its rows must keep its offset or move to a new shard.
 * The result takes over the row index, so a write does not cost as much as the partition.
 */
export function replaceShards(partition: Partition, shards: readonly Shard[]): Partition {
  const nextPartition = [...partition];
  for (const shard of shards) {
    const offset = nextPartition.findLastIndex(({ index }) => index < shard.index) + 1;
    nextPartition.splice(offset, nextPartition[offset]?.index === shard.index ? 1 : 0, shard);
  }
  const rowIndex = rowIndexCache.get(partition);
  if (!rowIndex) return nextPartition;
  nextPartition.forEach((shard, offset) =>
    indexShard(rowIndex, shard, offset, partition[offset]?.rows.length),
  );
  rowIndexCache.delete(partition);
  rowIndexCache.set(nextPartition, rowIndex);
  return nextPartition;
}

/** Whether both hold the same row versions in the same positions. Their metadata can differ. */
export function haveSameRows(partition: Partition, otherPartition: Partition): boolean {
  if (partition === otherPartition) return true;
  if (partition.length !== otherPartition.length) return false;
  return partition.every(({ rows }, shardIndex) => {
    const otherRows = otherPartition[shardIndex]?.rows;
    if (rows === otherRows) return true;
    return (
      rows.length === otherRows?.length &&
      rows.every(({ row }, rowIndex) => row === otherRows[rowIndex]?.row)
    );
  });
}

/**
 * An interrupted split leaves a row in two shards. Keeps its later version, and of equal versions
 * the one in the newer shard.
 */
export function removeDuplicateRows(partition: Partition): Partition {
  if (partition.length < 2) return partition;
  const rowCount = partition.reduce((count, { rows }) => count + rows.length, 0);
  if (getRowIndex(partition).size === rowCount) return partition;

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
