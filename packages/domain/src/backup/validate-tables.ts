import * as v from 'valibot';

import { formatEnglishMessage } from '../messages/catalogs';
import { formatIssue, getFirstIssue } from '../schemas/issues';
import { type Row, TABLE_NAMES, type TableName } from '../tables/tables';
import { rowSchemas } from '../tables/row-schemas';
import { type BackupTables, type ProgressListener, ROW_BATCH_SIZE } from './format';

type UnvalidatedTables = Partial<Record<TableName, readonly unknown[]>>;

export interface InvalidRow {
  table: TableName;
  /** 1-based, within the table. */
  rowNumber: number;
  cause: string;
  row: unknown;
}

export function countRows(tables: UnvalidatedTables): number {
  return TABLE_NAMES.reduce((count, table) => count + (tables[table]?.length ?? 0), 0);
}

/** The rows that match their schema, have a unique id and belong to a valid pet, with defaults. */
export async function validateTables(
  input: UnvalidatedTables,
  onInvalidRow: (invalidRow: InvalidRow) => void,
  onProgress: ProgressListener,
): Promise<BackupTables> {
  const totalCount = countRows(input);
  const tables: Partial<Record<TableName, Row[]>> = {};
  const petIds = new Set<string>();
  let visitedCount = 0;

  function parseRowOrCause(table: TableName, value: unknown, ids: Set<string>): Row | string {
    const result = v.safeParse(rowSchemas[table], value);
    if (!result.success) return formatIssue(getFirstIssue(result.issues), formatEnglishMessage);
    const row = result.output;
    if (ids.has(row.id)) return 'An earlier row has the same id.';
    if ('petId' in row && !petIds.has(row.petId)) return 'Its pet isn’t in the backup.';
    ids.add(row.id);
    return row;
  }

  for (const table of TABLE_NAMES) {
    const rows: Row[] = (tables[table] = []);
    const ids = table === 'pets' ? petIds : new Set<string>();
    for (const [index, row] of (input[table] ?? []).entries()) {
      const result = parseRowOrCause(table, row, ids);
      if (typeof result === 'object') rows.push(result);
      else onInvalidRow({ table, rowNumber: index + 1, cause: result, row });
      visitedCount += 1;
      if (visitedCount % ROW_BATCH_SIZE === 0) await onProgress(visitedCount / totalCount);
    }
  }
  return tables as BackupTables;
}
