import { concatArrays } from '@pet-records/domain/utilities/concat-arrays';
import { memoizeWeakly } from '@pet-records/domain/utilities/memoize';
import type { Row, TableName } from '@pet-records/domain/tables/tables';

import type { RootState } from '../root-reducer';
import {
  findRowLocation,
  getPartitionKey,
  type Partition,
  type RowReference,
  type Shard,
  SHARED_PARTITION_KEY,
  type StoredRow,
} from './partition';

const EMPTY_PARTITION: Partition = [];

/** `partitionKey` is the pet's id for a record table. */
export function selectPartition<Table extends TableName>(
  state: Pick<RootState, 'tables'>,
  table: Table,
  partitionKey = SHARED_PARTITION_KEY,
): Partition<Table> {
  const partitions = state.tables[table];
  // A key from a link can name an inherited property, such as `constructor`.
  const partition = Object.hasOwn(partitions, partitionKey)
    ? partitions[partitionKey]
    : EMPTY_PARTITION;
  return partition as Partition<Table>;
}

/** Includes tombstones. */
export function selectStoredRow<Table extends TableName>(
  state: RootState,
  table: Table,
  reference: RowReference,
): StoredRow<Table> | undefined {
  const partition = selectPartition(state, table, getPartitionKey(table, reference));
  const location = findRowLocation(partition, reference.id);
  return location && partition[location.shardOffset]?.rows[location.rowOffset];
}

/** `undefined` if the row is absent or deleted. */
export function selectRow<Table extends TableName>(
  state: RootState,
  table: Table,
  reference: RowReference,
): Row<Table> | undefined {
  const row = selectStoredRow(state, table, reference)?.row;
  return row?.deleted ? undefined : row;
}

/** Every row of `table`, including tombstones and the records of absent pets. Not memoized. */
export function listStoredRows<Table extends TableName>(
  state: RootState,
  table: Table,
): StoredRow<Table>[] {
  const shards = Object.keys(state.tables[table]).flatMap((partitionKey) =>
    selectPartition(state, table, partitionKey),
  );
  return concatArrays(shards.map(({ rows }) => rows));
}

const listShardRows = memoizeWeakly((shard: Shard) =>
  shard.rows.map(({ row }) => row).filter((row) => !row.deleted),
);

/** The rows that are not tombstones, by shard. A chunk keeps its identity until its shard changes. */
export const listLiveChunks = memoizeWeakly((partition: Partition) =>
  partition.map(listShardRows),
) as <Table extends TableName>(partition: Partition<Table>) => readonly (readonly Row<Table>[])[];

/** The rows that are not tombstones. The array keeps its identity until the partition changes. */
export const listLiveRows = memoizeWeakly((partition: Partition) =>
  concatArrays(partition.map(listShardRows)),
) as <Table extends TableName>(partition: Partition<Table>) => readonly Row<Table>[];

type RowPredicate = (storedRow: StoredRow) => boolean;
type TableSelector<Item> = (state: Pick<RootState, 'tables'>, table: TableName) => readonly Item[];

/**
 * Creates a selector of the rows of a table that satisfy `predicate`, in one chunk per shard that has
 * any. After a write, it reads only the rows of the written shards.
 */
export function createChunkFilter(predicate: RowPredicate): TableSelector<readonly StoredRow[]> {
  const filterShard = memoizeWeakly((shard: Shard) => shard.rows.filter(predicate));
  const filterPartition = memoizeWeakly((partition: Partition) =>
    partition.map(filterShard).filter((chunk) => chunk.length > 0),
  );
  const filterTable = memoizeWeakly((partitions: Record<string, Partition>) =>
    Object.values(partitions).flatMap(filterPartition),
  );
  return (state, table) => filterTable(state.tables[table]);
}

/** Like `createChunkFilter`, for a `predicate` that few rows satisfy. */
export function createRowFilter(predicate: RowPredicate): TableSelector<StoredRow> {
  const selectChunks = createChunkFilter(predicate);
  return (state, table) => selectChunks(state, table).flat();
}
