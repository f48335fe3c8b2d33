import { MAX_PUSH_BYTES, type PushChange } from '@pet-records/domain/api/sync';
import { getDeletedTimestamp } from '@pet-records/domain/sync/cascade-tombstones';
import { mergeRows } from '@pet-records/domain/sync/row-versions';
import { isRecordTable, type Row, type TableRow } from '@pet-records/domain/tables/tables';

import type { Session } from '../auth/authentication';
import { toSqlIdentifier } from './columns';
import type { ValidChange } from './newer-fields';
import type { StoredChange } from './pull';
import type { PushState } from './push-state';
import { selectStoredRows } from './stored-rows';

// A version 1 app undoes its last deletion from the content in its own tombstone, which a merge with
// the erased one would replace. Its session therefore never receives that tombstone, even if it has
// missed the response that acknowledged it.

function isLastDeletion({ lastDeletion }: Session, row: Row): boolean {
  return (
    row.deleted &&
    row.id === lastDeletion?.id &&
    getDeletedTimestamp(row) === lastDeletion.deletedAt
  );
}

/** A tombstone that the app has merged and pushes back was already deleted in its base version. */
function isUndoableDeletion({ table, row, baseUpdatedAt }: PushChange): boolean {
  if (!row.deleted || !isRecordTable(table) || baseUpdatedAt === undefined) return false;
  return baseUpdatedAt === null || getDeletedTimestamp(row) > baseUpdatedAt;
}

/** Stores the latest of the push's applied tombstones that a version 1 app can undo. */
export async function recordLastDeletion(state: PushState): Promise<void> {
  const { connection, session, schemaVersion, results } = state;
  if (schemaVersion > 1) return;
  const change = [...results]
    .filter(([change, { status }]) => status === 'applied' && isUndoableDeletion(change))
    .map(([change]) => change)
    .sort((a, b) => Date.parse(getDeletedTimestamp(a.row)) - Date.parse(getDeletedTimestamp(b.row)))
    .at(-1);
  if (!change) return;
  await connection.query(
    `UPDATE tokens SET last_deletion = (
       SELECT json_build_object(
         'id', id, 'deletedAt', field_updated_at -> 'deleted', 'baseUpdatedAt', $3::text
       )
       FROM ${toSqlIdentifier(change.table)} WHERE user_id = tokens.user_id AND id = $2
     ) WHERE token_hash = $1`,
    [session.tokenHash, change.id, change.baseUpdatedAt],
  );
}

/** Returns the changes to write, having merged the one for the session's last deletion on its behalf. */
export async function mergeLastDeletion(
  state: PushState,
  changes: readonly ValidChange[],
): Promise<readonly ValidChange[]> {
  const change = changes.find(({ id }) => id === state.session.lastDeletion?.id);
  if (!change || state.schemaVersion > 1) return changes;
  const { table, id, row } = change;
  const storedRow = (await selectStoredRows(state, table, [change], MAX_PUSH_BYTES)).get(id);
  if (!storedRow || !isLastDeletion(state.session, storedRow)) return changes;
  if (change.baseUpdatedAt === storedRow.updatedAt) return changes;

  // A repeated tombstone is acknowledged whether or not it is later than the stored one.
  if (row.deleted) state.results.set(change, { table, id, status: 'applied' });
  return changes.with(changes.indexOf(change), {
    ...change,
    row: row.deleted ? row : mergeRows(row, storedRow),
    baseUpdatedAt: undefined,
  });
}

function parseStoredChange({ changeJson }: StoredChange): TableRow {
  return JSON.parse(changeJson) as TableRow;
}

export function omitLastDeletion(
  session: Session,
  sinceMs: number,
  changes: readonly StoredChange[],
): readonly StoredChange[] {
  const { lastDeletion } = session;
  if (!lastDeletion) return changes;
  const tombstone = changes.find(
    (change) =>
      change.changeJson.includes(lastDeletion.id) &&
      isLastDeletion(session, parseStoredChange(change).row),
  );
  if (!tombstone) return changes;
  // An app that had synced the row has a cursor, unless it cannot read a row of the first page. Every
  // later app pushes such a row to `householdSettings`.
  const isFullDownload =
    sinceMs === 0 &&
    lastDeletion.baseUpdatedAt !== null &&
    changes.every((change) => parseStoredChange(change).table !== 'householdSettings');
  return isFullDownload ? changes : changes.filter((change) => change !== tombstone);
}
