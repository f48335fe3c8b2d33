import {
  MAX_PUSH_CHANGE_COUNT,
  type PushChange,
  type PushResponse,
} from '@pet-records/domain/api/sync';
import { EPOCH } from '@pet-records/domain/schemas/fields';
import type { ServerClock } from '@pet-records/domain/sync/clock-skew';
import { TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';

import { selectAccount } from '../account/account-selectors';
import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import type { StoredRowWrite } from '../persistence/write-stored-rows';
import { selectStoredRow } from '../tables/row-selectors';
import { applyAcknowledgment, applyServerClock } from '../tables/stored-row-versions';
import {
  createRejectedChange,
  getBlockingParentIds,
  listPendingRows,
  listPushChanges,
} from './pending-rows';
import { buildMergeWrite, parseRemoteRow, storeCheckpoint } from './remote-rows';
import { runConcurrently } from './run-concurrently';
import type { ServerState } from './sync-runtime';
import { changesRejected, cycleProgressed, type RejectedChange } from './sync-slice';

/** The server works on three batches while the device stores a fourth's results. */
const PUSH_CONCURRENCY = 4;
/** Rows that are still unsent after this many passes wait for the next cycle. */
const MAX_PASS_COUNT = 5;

type CursorRange = NonNullable<PushResponse['cursorRange']>;

function resetPendingTimestamps(serverClock: ServerClock): AppThunk<Promise<void>> {
  return enqueueWrite(({ getState, writeStoredRows }) =>
    writeStoredRows(
      TABLE_NAMES.flatMap((table) =>
        listPendingRows(getState(), table).flatMap((storedRow) => {
          const resetRow = applyServerClock(storedRow, serverClock);
          return resetRow === storedRow ? [] : { table, storedRow: resetRow };
        }),
      ),
    ),
  );
}

function storeResults(
  changes: readonly PushChange[],
  { results, checkpoint }: PushResponse,
  { schemaVersion, clock }: ServerState,
): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    const state = writer.getState();
    const rowWrites: StoredRowWrite[] = [];
    const rejectedChanges: RejectedChange[] = [];
    changes.forEach(({ table, row }, index) => {
      const result = results[index];
      const storedRow = selectStoredRow(state, table, row);
      if (result?.status === 'applied') {
        rowWrites.push({ table, storedRow: applyAcknowledgment(table, storedRow ?? { row }, row) });
      } else if (result?.status !== 'stale') {
        rejectedChanges.push(createRejectedChange(table, row, 'invalidRow', result?.issue));
      } else if (result.row !== null) {
        // A full response omits the row, which the next pull delivers.
        const remoteRow = parseRemoteRow(table, result.row, schemaVersion, row);
        if (remoteRow) rowWrites.push(buildMergeWrite(state, table, storedRow, remoteRow, clock));
        else rejectedChanges.push(createRejectedChange(table, row, 'invalidRow'));
      }
    });
    await storeCheckpoint(writer, checkpoint);
    await writer.writeStoredRows(rowWrites);
    if (rejectedChanges.length > 0) writer.dispatch(changesRejected(rejectedChanges));
  });
}

/**
 * Moves the pull cursor past each of `cursorRanges` that starts at it, so that the next pull does not
 * return the rows that the device has just pushed.
 */
function skipPushedRows(
  cursorRanges: readonly CursorRange[],
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return enqueueWrite(async ({ getState, writeDocument }) => {
    const storedCursor = selectAccount(getState()).pullCursor ?? EPOCH;
    let pullCursor = storedCursor;
    for (const [start, end] of [...cursorRanges].sort()) if (start === pullCursor) pullCursor = end;
    // After an abort, the stored cursor can be that of another account.
    if (pullCursor !== storedCursor && !signal.aborted)
      await writeDocument('account', { pullCursor });
  });
}

/** A table's batch joins the previous one only if it fits whole. A push to one table is one statement. */
function listBatches(changes: readonly PushChange[]): PushChange[][] {
  const batches: PushChange[][] = [];
  for (const tableChanges of groupByKey(changes, ({ table }) => table).values()) {
    for (const batch of splitIntoBatches(tableChanges, MAX_PUSH_CHANGE_COUNT)) {
      const lastBatch = batches.at(-1);
      if (lastBatch && lastBatch.length + batch.length <= MAX_PUSH_CHANGE_COUNT)
        lastBatch.push(...batch);
      else batches.push(batch);
    }
  }
  return batches;
}

/** Resolves to whether any change was stale. */
function pushInBatches(
  changes: readonly PushChange[],
  serverState: ServerState,
  signal: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const totalCount = changes.length;
    const batches = listBatches(changes);

    const appliedRanges: CursorRange[] = [];
    let completedCount = 0;
    let hasStaleChange = false;
    await runConcurrently(batches, PUSH_CONCURRENCY, async (batch) => {
      const { checkpoint } = selectAccount(getState());
      const response = await services.api.pushChanges(batch, { checkpoint, signal });
      await dispatch(storeResults(batch, response, serverState));
      const { results, cursorRange } = response;
      hasStaleChange ||= results.some(({ status }) => status === 'stale');
      if (cursorRange && results.every(({ status }) => status === 'applied')) {
        appliedRanges.push(cursorRange);
      }
      completedCount += batch.length;
      if (batches.length > 1) {
        dispatch(cycleProgressed({ phase: 'push', completedCount, totalCount }));
      }
    });
    await dispatch(skipPushedRows(appliedRanges, signal));
    return hasStaleChange;
  };
}

/**
 * Pushes the pending rows, then those that a `stale` result has left pending or that waited for
 * their parent. Resolves to whether it sent any.
 */
export function pushChanges(
  serverState: ServerState,
  signal: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { clock } = serverState;
    for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
      let changes = listPushChanges(getState());
      if (changes.length === 0) return passIndex > 0;
      if (clock && changes.some(({ row }) => row.updatedAt > clock.maxTimestamp)) {
        await dispatch(resetPendingTimestamps(clock));
        changes = listPushChanges(getState());
      }
      const blockingCount = getBlockingParentIds(getState()).size;
      const hasStaleChange = await dispatch(pushInBatches(changes, serverState, signal));
      if (!hasStaleChange && getBlockingParentIds(getState()).size === blockingCount) break;
    }
    return true;
  };
}
