import {
  MAX_ROWS_PER_ACCOUNT,
  type PushRequest,
  type PushResponse,
} from '@pet-records/domain/api/sync';
import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { createMessage } from '@pet-records/domain/messages/message';
import { MEDIA_TABLE_NAMES } from '@pet-records/domain/tables/tables';

import type { ServerContext } from '../../dependencies';
import type { Session } from '../auth/authentication';
import { lockUser } from '../auth/users';
import { deleteTombstoneFiles } from '../media/media-files';
import { assertKnownCheckpoint, recordPush } from './checkpoints';
import { recordLastDeletion } from './last-deletion';
import { parseChanges, rejectChange } from './parse-changes';
import type { PushState } from './push-state';
import {
  applyChanges,
  listTableBatches,
  reportStaleChanges,
  type TableBatch,
} from './table-batches';

interface Push extends PushRequest {
  session: Session;
  maxResponseBytes: number;
}

const ROW_LIMIT_MESSAGE = `An account holds at most ${MAX_ROWS_PER_ACCOUNT} rows.`;
const ROW_LIMIT_ISSUE = {
  path: null,
  reason: createMessage('server.validation.rowLimit', { max: MAX_ROWS_PER_ACCOUNT }),
};

/**
 * The user's lock is held until commit, so cursors become visible in increasing order and a client
 * that keeps pulling misses none. A change that exceeds the account's row limit gets no result.
 */
function commitBatches(
  { database, clock }: ServerContext,
  push: Push,
  batches: readonly TableBatch[],
): Promise<Pick<PushState, 'results'> & Pick<PushResponse, 'checkpoint' | 'cursorRange'>> {
  const { session, schemaVersion } = push;
  const { userId } = session;
  return database.runTransaction(async (transaction) => {
    const { checkpoint, syncCursorMs, rowCount } = await lockUser(transaction, userId);
    await assertKnownCheckpoint(transaction, { userId, checkpoint }, push.checkpoint);
    const state: PushState = {
      transaction,
      userId,
      session,
      schemaVersion,
      syncCursorMs,
      rowCount,
      nowMs: clock.getNowMs(),
      results: new Map(),
      remainingResponseBytes: push.maxResponseBytes,
    };
    for (const batch of batches) {
      await applyChanges(state, batch);
      await reportStaleChanges(state, batch);
    }
    await recordLastDeletion(state);
    const hasWritten = state.syncCursorMs > syncCursorMs;
    return {
      results: state.results,
      cursorRange: [toInstant(syncCursorMs), toInstant(state.syncCursorMs)],
      checkpoint: hasWritten ? await recordPush(state) : checkpoint,
    };
  });
}

export async function pushChanges(context: ServerContext, push: Push): Promise<PushResponse> {
  const parsedChanges = await parseChanges(push);
  const validChanges = parsedChanges.filter((change) => 'row' in change);
  // The batches are encoded before the lock, for which the user's other pushes wait.
  const { results, cursorRange, checkpoint } = await commitBatches(
    context,
    push,
    listTableBatches(validChanges),
  );

  // Files go after the commit, which could fail. Stale tombstones count too, so that the retry of a
  // push that was interrupted here completes it.
  const deletedFileIds = validChanges
    .filter(({ table, row }) => row.deleted && MEDIA_TABLE_NAMES.some((name) => name === table))
    .map(({ id }) => id);
  await deleteTombstoneFiles(context, push.session.userId, deletedFileIds);

  return {
    results: parsedChanges.map((change) =>
      'row' in change
        ? (results.get(change) ?? rejectChange(change, ROW_LIMIT_MESSAGE, ROW_LIMIT_ISSUE))
        : change,
    ),
    cursorRange,
    serverTime: toInstant(context.clock.getNowMs()),
    checkpoint,
  };
}
