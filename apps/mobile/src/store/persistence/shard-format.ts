import { isRecordTable, TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';
import type { IncrementalTask } from '@pet-records/domain/utilities/incremental-task';

import {
  indexPartition,
  removeDuplicateRows,
  type Shard,
  type StoredRow,
} from '../tables/partition';
import { createEmptyTables, type TablesState } from '../tables/tables-reducer';
import { type CompactRow, compactTombstones, expandTombstones } from './compact-tombstones';

const SHARD_KEY_PATTERN = new RegExp(`^rows/(${TABLE_NAMES.join('|')})/([^/]+)/(\\d+)$`);

export function formatShardKeyPrefix(table: TableName, partitionKey: string): string {
  return `rows/${table}/${partitionKey}/`;
}

export function formatShardKey(table: TableName, partitionKey: string, index: number): string {
  return `${formatShardKeyPrefix(table, partitionKey)}${index}`;
}

interface ShardLocation {
  table: TableName;
  partitionKey: string;
  index: number;
}

/** `null` if `key` is not that of a shard. */
export function parseShardKey(key: string): ShardLocation | null {
  const match = SHARD_KEY_PATTERN.exec(key) as [string, TableName, string, string] | null;
  return match && { table: match[1], partitionKey: match[2], index: Number(match[3]) };
}

export function serializeShard(table: TableName, rows: readonly StoredRow[]): string {
  return JSON.stringify({ rows: isRecordTable(table) ? compactTombstones(table, rows) : rows });
}

/** Checks the envelope only: rows were validated on entering the store. */
export function parseShard(
  { table, partitionKey }: ShardLocation,
  value: string | null,
): StoredRow[] | null {
  try {
    const { rows } = JSON.parse(value ?? '') as { rows: unknown };
    if (!Array.isArray(rows)) return null;
    return isRecordTable(table)
      ? expandTombstones(table, partitionKey, rows as CompactRow[])
      : (rows as StoredRow[]);
  } catch {
    return null;
  }
}

export interface ParsedTables {
  tables: TablesState;
  unreadableKeys: string[];
}

export function* parseTables(
  entries: ReadonlyMap<string, string | null>,
): IncrementalTask<ParsedTables> {
  const tables = createEmptyTables();
  const unreadableKeys: string[] = [];
  for (const [entryIndex, [key, value]] of [...entries].entries()) {
    const location = parseShardKey(key);
    if (!location) continue;
    yield entryIndex / entries.size;
    const { table, partitionKey, index } = location;
    const rows = parseShard(location, value);
    if (rows) ((tables[table][partitionKey] ??= []) as Shard[]).push({ index, rows });
    else unreadableKeys.push(key);
  }

  for (const partitions of Object.values(tables)) {
    for (const [partitionKey, shards] of Object.entries(partitions)) {
      yield 1;
      const sortedShards = [...shards].sort((first, second) => first.index - second.index);
      if (shards.length > 1) yield* indexPartition(sortedShards);
      partitions[partitionKey] = removeDuplicateRows(sortedShards);
    }
  }
  return { tables, unreadableKeys };
}
