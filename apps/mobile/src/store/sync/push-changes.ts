import {
  MAX_PUSH_CHANGE_COUNT,
  type PushChange,
  type PushResult,
} from '@pet-records/domain/api/sync';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';

import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import type { StoredRowWrite } from '../persistence/write-stored-rows';
import { selectStoredRow } from '../tables/row-selectors';
import { createRefusal, listPushChanges } from './pending-rows';
import { buildMergeWrite, parseRemoteRow } from './remote-rows';
import { runConcurrently } from './run-concurrently';
import { changesRefused, cycleProgressed, type Refusal } from './sync-slice';

/** The server validates one batch and commits another while the device stores a third's results. */
const PUSH_CONCURRENCY = 3;
/** Rows that are still stale after this many passes wait for the next cycle. */
const MAX_PASS_COUNT = 3;

function storeResults(
  changes: readonly PushChange[],
  results: readonly PushResult[],
): AppThunk<Promise<Refusal[]>> {
  return enqueueWrite(async ({ getState, writeStoredRows }) => {
    const state = getState();
    const rowWrites: StoredRowWrite[] = [];
    const refusals: Refusal[] = [];
    changes.forEach(({ table, row }, index) => {
      const result = results[index];
      if (result?.status === 'applied') {
        // Acknowledges the version that was sent, so a row that was edited since stays pending.
        const storedRow = selectStoredRow(state, table, row) ?? { row };
        rowWrites.push({ table, storedRow: { ...storedRow, serverUpdatedAt: row.updatedAt } });
        return;
      }
      const remoteRow = result?.status === 'stale' && parseRemoteRow(table, result.row);
      if (remoteRow) {
        rowWrites.push(buildMergeWrite(state, table, remoteRow));
      } else {
        const message = result?.status === 'invalid' ? result.message : '';
        refusals.push(createRefusal(table, row, 'invalidRow', message));
      }
    });
    await writeStoredRows(rowWrites);
    return refusals;
  });
}

/** Resolves to whether any change was stale. */
function pushInBatches(
  changes: readonly PushChange[],
  signal: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const totalCount = changes.length;
    const batches = splitIntoBatches(changes, MAX_PUSH_CHANGE_COUNT);

    let completedCount = 0;
    let hasStaleChange = false;
    await runConcurrently(batches, PUSH_CONCURRENCY, async (batch) => {
      const results = await services.api.pushChanges(batch, signal);
      const refusals = await dispatch(storeResults(batch, results));
      if (refusals.length > 0) dispatch(changesRefused(refusals));
      hasStaleChange ||= results.some(({ status }) => status === 'stale');
      completedCount += batch.length;
      if (batches.length > 1) {
        dispatch(cycleProgressed({ phase: 'push', completedCount, totalCount }));
      }
    });
    return hasStaleChange;
  };
}

/** Pushes the pending rows, then those that a merge with a `stale` result has left pending. */
export function pushChanges(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
      const changes = listPushChanges(getState());
      if (changes.length === 0 || !(await dispatch(pushInBatches(changes, signal)))) return;
    }
  };
}
