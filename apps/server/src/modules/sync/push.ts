import {
  MAX_ROWS_PER_ACCOUNT,
  type PushChange,
  type PushRequest,
  type PushResponse,
} from '@pet-records/domain/api/sync';
import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { createMessage } from '@pet-records/domain/messages/message';
import { MEDIA_TABLE_NAMES, SCHEMA_VERSION } from '@pet-records/domain/tables/tables';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';

import type { Queryable } from '../../database/database';
import type { ServerContext } from '../../dependencies';
import type { Session } from '../auth/authentication';
import { lockUser } from '../auth/users';
import { deleteTombstoneFiles } from '../media/media-files';
import { encodeNotifiedChange } from './change-notification';
import { assertKnownCheckpoint } from './checkpoints';
import { getLatestValidInstant, hasTimestampAfter } from './clamp-row';
import { listUndoableDeletions, recordLastDeletion } from './last-deletion';
import type { ValidChange } from './newer-fields';
import { parseChanges, rejectChange } from './parse-changes';
import type { PushState } from './push-state';
import { applyChanges, reportStaleChanges } from './table-batches';

interface Push extends PushRequest {
  session: Session;
  maxResponseBytes: number;
}

const ROW_LIMIT_MESSAGE = `An account holds at most ${MAX_ROWS_PER_ACCOUNT} rows.`;
const ROW_LIMIT_ISSUE = {
  path: null,
  reason: createMessage('server.validation.rowLimit', { max: MAX_ROWS_PER_ACCOUNT }),
};

/** A change that exceeds the account's row limit gets no result. */
function commitChanges(
  { database, clock }: ServerContext,
  { session, schemaVersion, maxResponseBytes }: Push,
  changes: readonly ValidChange[],
): Promise<PushState> {
  const nowMs = clock.getNowMs();
  const limit = getLatestValidInstant(nowMs);
  // Such changes are combined with stored rows, which must not change until they are written.
  const needsLock =
    schemaVersion < SCHEMA_VERSION || changes.some(({ row }) => hasTimestampAfter(row, limit));
  const changesByTable = groupByKey(changes, ({ table }) => table);

  async function writeChanges(connection: Queryable): Promise<PushState> {
    const state: PushState = {
      connection,
      userId: session.userId,
      session,
      schemaVersion,
      endCursorMs: session.syncCursorMs,
      checkpoint: session.checkpoint,
      nowMs,
      notifiedChange: needsLock ? null : encodeNotifiedChange(changes),
      results: new Map(),
      remainingResponseBytes: maxResponseBytes,
    };
    if (needsLock) await lockUser(connection, state.userId);
    const deletions: PushChange[] = [];
    for (const [table, tableChanges] of changesByTable) {
      deletions.push(...(await listUndoableDeletions(state, table, tableChanges)));
      await applyChanges(state, table, tableChanges);
      await reportStaleChanges(state, table, tableChanges);
    }
    await recordLastDeletion(state, deletions);
    return state;
  }

  // Otherwise a single statement writes, which is atomic.
  return needsLock || changesByTable.size > 1
    ? database.runTransaction(writeChanges)
    : writeChanges(database);
}

export async function pushChanges(context: ServerContext, push: Push): Promise<PushResponse> {
  const [, parsedChanges] = await Promise.all([
    assertKnownCheckpoint(context.database, push.session, push.checkpoint),
    parseChanges(push),
  ]);
  const validChanges = parsedChanges.filter((change) => 'row' in change);
  const {
    results,
    checkpoint,
    endCursorMs,
    startCursorMs = endCursorMs,
  } = await commitChanges(context, push, validChanges);

  // Files go after the commit, which could fail. Stale tombstones count too, so that the retry of a
  // push that was interrupted here completes it.
  const deletedFileIds = validChanges
    .filter(({ table, row }) => row.deleted && MEDIA_TABLE_NAMES.some((name) => name === table))
    .map(({ id }) => id);
  await deleteTombstoneFiles(context, push.session.userId, deletedFileIds);

  return {
    results: parsedChanges.map((change) => {
      if (!('row' in change)) return change;
      const { table, id } = change;
      const result =
        results.get(change) ?? rejectChange(change, ROW_LIMIT_MESSAGE, ROW_LIMIT_ISSUE);
      return push.resultFormat === 'full' ? { table, id, ...result } : result;
    }),
    cursorRange: [toInstant(startCursorMs), toInstant(endCursorMs)],
    serverTime: toInstant(context.clock.getNowMs()),
    checkpoint,
  };
}
