import type { Row, TableName } from '@pet-records/domain/tables/tables';

import { listColumns } from './columns';
import type { PushState } from './push-state';
import { buildSelectRowsSql } from './sql';

/**
 * Reads the stored versions of `changes`, by id. They can be far larger than the changes, so those
 * past `maxByteCount` are `null`.
 */
export async function selectStoredRows(
  { connection, userId }: PushState,
  table: TableName,
  changes: readonly { id: string }[],
  maxByteCount: number,
  columns = listColumns(table),
): Promise<Map<string, Row | null>> {
  const records = await connection.query<{ id: string; row: Row | null }>(
    buildSelectRowsSql(table, columns),
    [userId, changes.map(({ id }) => id), maxByteCount],
  );
  return new Map(records.map(({ id, row }) => [id, row]));
}
