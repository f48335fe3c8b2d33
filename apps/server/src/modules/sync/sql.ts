import { MAX_PULL_CHANGE_COUNT, type PushChange } from '@pet-records/domain/api/sync';
import { memoizeByValue } from '@pet-records/domain/utilities/memoize';
import { type Row, TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';

import { type Column, listColumns, toSqlIdentifier } from './columns';

// Rows enter and leave PostgreSQL as JSON. The driver therefore never converts a date, whose result
// would depend on the time zone of the process, and a pull forwards the text without parsing it.

function formatColumn({ identifier, type }: Column): string {
  switch (type) {
    case 'timestamptz':
      return `to_char(${identifier} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
    case 'timestamp':
      return `to_char(${identifier}, 'YYYY-MM-DD"T"HH24:MI')`;
    default:
      return identifier;
  }
}

function buildRowJsonExpression(columns: readonly Column[]): string {
  const fields = columns.map((column) => `${formatColumn(column)} AS "${column.field}"`);
  return `(SELECT row_to_json(fields) FROM (SELECT ${fields.join(', ')}) AS fields)`;
}

/** The rows and their base versions, as parameters of the upsert. */
export type EncodedChanges = [rowsJson: string, baseVersionsJson: string];

/** `changes` must have distinct ids. */
export function encodeChanges(table: TableName, changes: readonly PushChange[]): EncodedChanges {
  const fields = listColumns(table).map(({ field }) => field as keyof Row);
  const rows: Record<string, unknown>[] = [];
  // V8 would create a hidden class for each id that is added to an ordinary object.
  const baseUpdatedAtById = Object.create(null) as Record<string, unknown>;
  for (const { id, row, baseUpdatedAt } of changes) {
    // Keys that are not columns are unvalidated, and PostgreSQL rejects some valid JSON.
    const storedFields: Record<string, unknown> = {};
    for (const field of fields) storedFields[field] = row[field] ?? undefined;
    rows.push(storedFields);
    if (baseUpdatedAt !== undefined) baseUpdatedAtById[id] = baseUpdatedAt;
  }
  return [JSON.stringify(rows), JSON.stringify(baseUpdatedAtById)];
}

/**
 * Writes each row that is new, or that is later than the stored one and not based on another version.
 * Takes the user $1, the first cursor $2, the result of `encodeChanges` as $3 and $4, and the latest
 * valid instant $5. A stored version after $5, from a server whose clock was wrong, counts as earlier.
 * Returns the `id`, `cursorMs` and `isInserted` of each written row.
 */
function buildUpsertSql(table: TableName): string {
  const columns = listColumns(table);
  const identifiers = columns.map(({ identifier }) => identifier);
  const fields = columns.map(({ field }) => `"${field}"`);
  const fieldDefinitions = columns.map(({ field, type }) => `"${field}" ${type}`);
  const assignments = ['sync_cursor', ...identifiers.filter((name) => name !== '"id"')].map(
    (name) => `${name} = excluded.${name}`,
  );
  return `
    INSERT INTO ${toSqlIdentifier(table)} AS stored (user_id, sync_cursor, ${identifiers.join(', ')})
    SELECT $1, $2::bigint + ordinality - 1, ${fields.join(', ')}
    FROM ROWS FROM (json_to_recordset($3) AS (${fieldDefinitions.join(', ')})) WITH ORDINALITY
    ON CONFLICT (user_id, id) DO UPDATE SET ${assignments.join(', ')}
    WHERE (excluded.updated_at > stored.updated_at OR stored.updated_at > $5) AND (
      NOT $4::jsonb ? stored.id::text OR ($4 ->> stored.id::text)::timestamptz = stored.updated_at
    )
    RETURNING id, sync_cursor::float8 AS "cursorMs", xmax = 0 AS "isInserted"`;
}

export const getUpsertStatement = memoizeByValue((table: TableName) => ({
  name: `upsert_${table}`,
  text: buildUpsertSql(table),
}));

/** Returns the `id` and `row` of user $1 for each id in $2. After $3 bytes, `row` is null. */
export function buildSelectRowsSql(table: TableName, columns: readonly Column[]): string {
  return `
    WITH stored AS MATERIALIZED (
      SELECT id, ${buildRowJsonExpression(columns)} AS row_json FROM ${toSqlIdentifier(table)}
      WHERE user_id = $1 AND id = ANY($2)
    )
    SELECT id, CASE
      WHEN sum(octet_length(row_json::text)) OVER (ROWS UNBOUNDED PRECEDING) <= $3 THEN row_json
    END AS row
    FROM stored`;
}

/** Deletes the row of user $1 for each id in $2. */
export function buildDeleteRowsSql(table: TableName): string {
  return `DELETE FROM ${toSqlIdentifier(table)} WHERE user_id = $1 AND id = ANY($2)`;
}

/**
 * The limit is a subquery so that the planner reads the index in order. With a constant above its
 * estimate of one user's rows, it reads and sorts all of a large account for every page.
 */
function buildTableChangesSql(table: TableName): string {
  return `(
    SELECT sync_cursor,
      concat('{"table":"${table}","id":"', id, '","row":', ${buildRowJsonExpression(listColumns(table))}, '}') AS "changeJson"
    FROM (
      SELECT * FROM ${toSqlIdentifier(table)} WHERE user_id = $1 AND sync_cursor > $2
      ORDER BY sync_cursor LIMIT (SELECT ${MAX_PULL_CHANGE_COUNT})
    ) AS stored
    ORDER BY sync_cursor)`;
}

/**
 * Returns the `cursorMs`, `changeJson` and `endOffset` of the next changes of user $1 after cursor
 * $2, up to $3 bytes. It is one statement, so it reads all tables in one snapshot.
 */
export const LIST_CHANGES_SQL = `
  SELECT sync_cursor::float8 AS "cursorMs", "changeJson", end_offset::integer AS "endOffset"
  FROM (
    SELECT *,
      sum(octet_length("changeJson") + 1) OVER (ORDER BY sync_cursor ROWS UNBOUNDED PRECEDING) AS end_offset
    FROM (${TABLE_NAMES.map(buildTableChangesSql).join(' UNION ALL ')}) AS changes
    ORDER BY sync_cursor LIMIT ${MAX_PULL_CHANGE_COUNT}
  ) AS page
  WHERE end_offset <= $3 ORDER BY sync_cursor`;
