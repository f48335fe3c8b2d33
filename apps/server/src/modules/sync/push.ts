import {
  MAX_ROWS_PER_ACCOUNT,
  type PushChange,
  type PushResult,
  type UnvalidatedChange,
} from '@pet-records/domain/api/sync';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';
import type { Row, TableName } from '@pet-records/domain/tables/tables';

import type { Queryable } from '../../database/database';
import type { ServerContext } from '../../dependencies';
import { lockUser } from '../auth/users';
import { deleteTombstonedPhotoFiles } from '../media/photo-files';
import { parseChange, rejectChange } from './parse-change';
import {
  buildDeleteRowsSql,
  buildSelectRowsSql,
  encodeChanges,
  getUpsertStatement,
  RECORD_PUSH_STATEMENT,
} from './sql';

/** The state of one push transaction, which the write to each table updates. */
interface PushState {
  readonly transaction: Queryable;
  readonly userId: string;
  readonly nowMs: number;
  readonly results: Map<PushChange, PushResult>;
  syncCursorMs: number;
  rowCount: number;
}

/** The changes of one push to one table. */
interface TableBatch {
  table: TableName;
  changes: readonly PushChange[];
  latestChangesById: Map<string, PushChange>;
  encodedChanges: [string, string];
}

interface WrittenRow {
  id: string;
  cursorMs: number;
  isInserted: boolean;
}

const ROW_LIMIT_MESSAGE = `An account holds at most ${MAX_ROWS_PER_ACCOUNT} rows.`;

/** One upsert cannot write a row twice. Of equal versions the first wins, as in separate pushes. */
function indexLatestChanges(changes: readonly PushChange[]): Map<string, PushChange> {
  const changesById = new Map<string, PushChange>();
  for (const change of changes) {
    const previousChange = changesById.get(change.id);
    if (!previousChange || change.row.updatedAt > previousChange.row.updatedAt) {
      changesById.set(change.id, change);
    }
  }
  return changesById;
}

function listTableBatches(allChanges: readonly PushChange[]): TableBatch[] {
  return [...groupByKey(allChanges, ({ table }) => table)].map(([table, changes]) => {
    const latestChangesById = indexLatestChanges(changes);
    const encodedChanges = encodeChanges(table, latestChangesById.values());
    return { table, changes, latestChangesById, encodedChanges };
  });
}

async function applyChanges(
  state: PushState,
  { table, latestChangesById, encodedChanges }: TableBatch,
): Promise<void> {
  const { transaction, userId } = state;
  const firstCursorMs = Math.max(state.nowMs, state.syncCursorMs + 1);
  const writtenRows = await transaction.query<WrittenRow>(getUpsertStatement(table), [
    userId,
    firstCursorMs,
    ...encodedChanges,
  ]);

  // Only the upsert knows which rows are new, so those past the limit are deleted after it.
  const excessIds: string[] = [];
  for (const { id, cursorMs, isInserted } of writtenRows) {
    if (isInserted && state.rowCount >= MAX_ROWS_PER_ACCOUNT) {
      excessIds.push(id);
      continue;
    }
    if (isInserted) state.rowCount += 1;
    state.syncCursorMs = Math.max(state.syncCursorMs, cursorMs);
    const change = latestChangesById.get(id);
    if (change) state.results.set(change, { table, id, status: 'applied' });
  }
  if (excessIds.length > 0) await transaction.query(buildDeleteRowsSql(table), [userId, excessIds]);
}

async function reportStaleChanges(
  { transaction, userId, results }: PushState,
  { table, changes }: TableBatch,
): Promise<void> {
  const unappliedChanges = changes.filter((change) => !results.has(change));
  if (unappliedChanges.length === 0) return;
  const storedRows = await transaction.query<{ row: Row }>(buildSelectRowsSql(table), [
    userId,
    unappliedChanges.map(({ id }) => id),
  ]);
  const rowsById = new Map(storedRows.map(({ row }) => [row.id, row]));
  for (const change of unappliedChanges) {
    const row = rowsById.get(change.id);
    if (row) results.set(change, { table, id: change.id, status: 'stale', row });
  }
}

/**
 * The user's lock is held until commit, so cursors become visible in increasing order and a client
 * that keeps pulling misses none. A change that exceeds the account's row limit gets no result.
 */
function commitChanges(
  { database, clock }: ServerContext,
  userId: string,
  changes: readonly PushChange[],
): Promise<Map<PushChange, PushResult>> {
  // Before the lock, for which the user's other pushes wait.
  const batches = listTableBatches(changes);
  return database.runTransaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const nowMs = clock.getNowMs();
    const state: PushState = { ...user, transaction, userId, nowMs, results: new Map() };
    for (const batch of batches) {
      await applyChanges(state, batch);
      await reportStaleChanges(state, batch);
    }
    await transaction.query(RECORD_PUSH_STATEMENT, [userId, state.syncCursorMs, state.rowCount]);
    return state.results;
  });
}

/** Returns one result per change, in the same order. */
export async function pushChanges(
  context: ServerContext,
  userId: string,
  changes: readonly UnvalidatedChange[],
): Promise<PushResult[]> {
  const parsedChanges = changes.map(parseChange);
  const validChanges = parsedChanges.filter((change) => 'row' in change);
  const results = await commitChanges(context, userId, validChanges);

  // Files go after the commit, which could fail. Stale tombstones count too, so that the retry of a
  // push that was interrupted here completes it.
  const deletedPhotoIds = validChanges
    .filter(({ table, row }) => table === 'photos' && row.deleted)
    .map(({ id }) => id);
  await deleteTombstonedPhotoFiles(context, userId, deletedPhotoIds);

  return parsedChanges.map((change) =>
    'row' in change ? (results.get(change) ?? rejectChange(change, ROW_LIMIT_MESSAGE)) : change,
  );
}
