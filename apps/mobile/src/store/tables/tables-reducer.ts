import { TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Partition } from './partition';

/** The state mirrors the stored shards, so loading is parsing and an edit replaces one shard. */
export type TablesState = Record<TableName, Record<string, Partition>>;

interface PartitionUpdate {
  table: TableName;
  partitionKey: string;
  partition: Partition;
}

export const tablesLoaded = createAction<TablesState>('tables/loaded');
export const partitionsWritten = createAction<PartitionUpdate[]>('tables/partitionsWritten');

export function createEmptyTables(): TablesState {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, {}])) as TablesState;
}

/** A plain reducer: Immer would traverse and freeze every row of each payload. */
export function tablesReducer(state = createEmptyTables(), action: UnknownAction): TablesState {
  if (tablesLoaded.match(action)) return action.payload;
  if (!partitionsWritten.match(action)) return state;

  const tables = { ...state };
  for (const { table, partitionKey, partition } of action.payload) {
    if (tables[table] === state[table]) tables[table] = { ...state[table] };
    tables[table][partitionKey] = partition;
  }
  return tables;
}
