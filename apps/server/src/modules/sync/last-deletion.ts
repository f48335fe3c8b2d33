import { MAX_PUSH_BYTES, type PushChange } from '@pet-records/domain/api/sync';
import { compareChronologically } from '@pet-records/domain/calendar/calendar-date';
import { getDeletedTimestamp } from '@pet-records/domain/sync/cascade-tombstones';
import { mergeRows } from '@pet-records/domain/sync/row-versions';
import {
  isRecordTable,
  type Row,
  type TableName,
  type TableRow,
} from '@pet-records/domain/tables/tables';

import type { Session } from '../auth/authentication';
import { listColumns, toSqlIdentifier } from './columns';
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

/**
 * The deletions in `changes` that a version 1 app may undo. It must precede their write. A tombstone
 * of a row that is already deleted is another device's, which the app has merged and pushes back.
 */
export async function listUndoableDeletions(
  state: PushState,
  table: TableName,
  changes: readonly PushChange[],
): Promise<PushChange[]> {
  if (state.schemaVersion > 1 || !isRecordTable(table)) return [];
  const deletions = changes.filter(
    ({ row, baseUpdatedAt }) => row.deleted && baseUpdatedAt !== undefined,
  );
  if (deletions.length === 0) return [];
  const columns = listColumns(table).filter(({ field }) => field === 'deleted');
  const storedRows = await selectStoredRows(state, table, deletions, MAX_PUSH_BYTES, columns);
  return deletions.filter(
    ({ id }) => !storedRows.get(id)?.deleted || id === state.session.lastDeletion?.id,
  );
}

/** Stores the latest of `deletions` that was applied. */
export async function recordLastDeletion(
  { connection, session, results }: PushState,
  deletions: readonly PushChange[],
): Promise<void> {
  const change = deletions
    .filter((deletion) => results.get(deletion)?.status === 'applied')
    .sort((first, second) =>
      compareChronologically(getDeletedTimestamp(first.row), getDeletedTimestamp(second.row)),
    )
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
  if (row.deleted) state.results.set(change, { status: 'applied' });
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
