import { MAX_ROWS_PER_ACCOUNT, type PushChange } from '@pet-records/domain/api/sync';
import { getFieldValue, type TableName } from '@pet-records/domain/tables/tables';
import { memoizeByValue } from '@pet-records/domain/utilities/memoize';

import { ACCOUNT_CHANNEL } from '../../database/account-listener';
import { CHECKPOINT_RETENTION_MS, createCheckpointNonce } from './checkpoints';
import { getLatestValidInstant } from './clamp-row';
import { type Column, listColumns, toSqlIdentifier } from './columns';
import type { PushState } from './push-state';

export interface WriteResult {
  previousCursorMs: number;
  cursorMs: number;
  checkpoint: string;
  /** The indexes of the written changes. */
  writtenIndexes: number[] | null;
}

/** The parameters from this one on are arrays, one for each column. The first holds the ids. */
const FIRST_COLUMN_PARAMETER = 8;

function buildColumnParameter({ type }: Column, index: number): string {
  return `$${FIRST_COLUMN_PARAMETER + index}::${type === 'text[]' ? 'text' : type}[]`;
}

type Scalar = string | number | boolean | null | undefined;

/** An array literal of validated values that have no special character. The driver would escape each. */
function toUnquotedArray(values: readonly Scalar[]): string {
  return `{${values.map((value) => value ?? 'NULL').join()}}`;
}

/** An array cannot hold arrays, so those values are sent as text. */
function encodeColumn({ type }: Column, values: unknown[]): unknown {
  switch (type) {
    case 'text':
      return values;
    case 'json':
      return values.map((value) => value && JSON.stringify(value));
    case 'text[]':
      return values.map((times) => times && toUnquotedArray(times as string[]));
    default:
      return toUnquotedArray(values as Scalar[]);
  }
}

/**
 * Locks the account, upserts its rows, and records and announces its new state. In one statement,
 * PostgreSQL parses the rows while an earlier push holds the lock.
 *
 * It takes the user $1, the time $2, the latest valid instant $3, the new checkpoint's nonce $4, the
 * old one's expiry $5, the base versions $6 and the notified change $7.
 *
 * `excess` has the new rows past the account's limit. It uses EXCEPT, since an anti-join that was
 * planned for an empty table takes quadratic time.
 */
function buildWriteSql(table: TableName): string {
  const tableIdentifier = toSqlIdentifier(table);
  const columns = listColumns(table);
  const identifiers = columns.map(({ identifier }) => identifier);
  const ids = `$${FIRST_COLUMN_PARAMETER}::uuid[]`;
  const assignments = ['sync_cursor', ...identifiers.slice(1)].map(
    (name) => `${name} = excluded.${name}`,
  );
  return `
    WITH account AS (
      SELECT sync_cursor, greatest(sync_cursor, $2::bigint - 1) AS cursor_offset, checkpoint,
        greatest(${MAX_ROWS_PER_ACCOUNT} - row_count, 0) AS free_count
      FROM users WHERE id = $1 FOR NO KEY UPDATE
    ), excess AS (
      SELECT id FROM unnest(${ids}) WITH ORDINALITY AS change (id)
      WHERE cardinality(${ids}) > (SELECT free_count FROM account)
        AND id = ANY(ARRAY(
          SELECT unnest(${ids}) EXCEPT SELECT id FROM ${tableIdentifier} WHERE user_id = $1
        ))
      ORDER BY ordinality OFFSET (SELECT free_count FROM account)
    ), written AS (
      INSERT INTO ${tableIdentifier} AS stored (user_id, sync_cursor, ${identifiers.join()})
      SELECT $1, cursor_offset + ordinality,
        ${columns.map(({ identifier, type }) => `change.${identifier}::${type}`).join()}
      FROM account, unnest(${columns.map(buildColumnParameter).join()})
        WITH ORDINALITY AS change (${identifiers.join()})
      WHERE id NOT IN (SELECT id FROM excess)
      ON CONFLICT (user_id, id) DO UPDATE SET ${assignments.join()}
      WHERE (excluded.updated_at > stored.updated_at OR stored.updated_at > $3) AND (
        ($6::timestamptz[])[excluded.sync_cursor - (SELECT cursor_offset FROM account)]
          = stored.updated_at
      ) IS NOT FALSE
      RETURNING sync_cursor, xmax = 0 AS is_inserted
    ), summary AS (
      SELECT json_agg(written.sync_cursor - cursor_offset - 1) AS indexes,
        max(written.sync_cursor) AS last_cursor, count(*) FILTER (WHERE is_inserted) AS inserted_count
      FROM account, written HAVING count(*) > 0
    ), superseded AS (
      INSERT INTO superseded_checkpoints SELECT $1, checkpoint, $5 FROM account, summary
    ), updated AS (
      UPDATE users SET sync_cursor = last_cursor, row_count = row_count + inserted_count,
        checkpoint = lpad(last_cursor::text, 15, '0') || '-' || $4
      FROM summary WHERE id = $1
      RETURNING sync_cursor, checkpoint, indexes, pg_notify(
        '${ACCOUNT_CHANNEL}',
        concat_ws(' ', id, (
          SELECT json_build_object(
            'supersededCheckpoint', account.checkpoint, 'checkpoint', users.checkpoint,
            'cursorMs', last_cursor, 'change', $7::json
          ) FROM account WHERE $7 IS NOT NULL
        ))
      )
    )
    SELECT account.sync_cursor::float8 AS "previousCursorMs", indexes AS "writtenIndexes",
      coalesce(updated.sync_cursor, account.sync_cursor)::float8 AS "cursorMs",
      coalesce(updated.checkpoint, account.checkpoint) AS checkpoint
    FROM account LEFT JOIN updated ON true`;
}

export const getWriteStatement = memoizeByValue((table: TableName) => ({
  name: `write_${table}`,
  text: buildWriteSql(table),
}));

/** The parameters of the write statement. `changes` must have distinct ids. */
export function listWriteParameters(
  { userId, nowMs, notifiedChange }: Pick<PushState, 'userId' | 'nowMs' | 'notifiedChange'>,
  table: TableName,
  changes: readonly PushChange[],
): unknown[] {
  return [
    userId,
    nowMs,
    getLatestValidInstant(nowMs),
    createCheckpointNonce(),
    new Date(nowMs + CHECKPOINT_RETENTION_MS),
    // An absent base version matches every stored one, and `null` matches none.
    toUnquotedArray(
      changes.map(({ baseUpdatedAt }) => (baseUpdatedAt === null ? '-infinity' : baseUpdatedAt)),
    ),
    notifiedChange,
    ...listColumns(table).map((column) =>
      encodeColumn(
        column,
        changes.map(({ row }) => getFieldValue(row, column.field)),
      ),
    ),
  ];
}
