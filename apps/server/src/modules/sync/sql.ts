import { MAX_PULL_CHANGE_COUNT } from '@pet-records/domain/api/sync';
import { TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';

import { type Column, listColumns, toSqlIdentifier } from './columns';

// Rows leave PostgreSQL as JSON. The driver therefore never converts a date, whose result
// would depend on the time zone of the process, and a pull forwards the text without parsing it.

function buildValueJsonExpression({ identifier, type }: Column): string {
  switch (type) {
    case 'timestamptz':
      return `'"' || to_char(${identifier} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS') || 'Z"'`;
    case 'timestamp':
      return `'"' || to_char(${identifier}, 'YYYY-MM-DD"T"HH24:MI') || '"'`;
    case 'uuid':
      return `'"' || ${identifier}::text || '"'`;
    case 'bigint':
    case 'boolean':
    case 'json':
    case 'numeric':
      return `${identifier}::text`;
    default:
      return `to_json(${identifier})::text`;
  }
}

/** JSON text. `row_to_json` would look up the type of each column again for every row. */
function buildRowJsonExpression(columns: readonly Column[]): string {
  const entries = columns.map(
    (column) => `"${column.field}":', coalesce(${buildValueJsonExpression(column)}, 'null'), '`,
  );
  return `concat('{${entries.join()}}')`;
}

/** Returns the `id` and `row` of user $1 for each id in $2. After $3 bytes, `row` is null. */
export function buildSelectRowsSql(table: TableName, columns: readonly Column[]): string {
  return `
    WITH stored AS MATERIALIZED (
      SELECT id, ${buildRowJsonExpression(columns)} AS row_json FROM ${toSqlIdentifier(table)}
      WHERE user_id = $1 AND id = ANY($2)
    )
    SELECT id, CASE
      WHEN sum(octet_length(row_json)) OVER (ROWS UNBOUNDED PRECEDING) <= $3 THEN row_json::json
    END AS row
    FROM stored`;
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
