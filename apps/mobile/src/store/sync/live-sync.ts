import { MAX_PULL_WAIT_SECONDS } from '@pet-records/domain/api/sync';
import type { TableName } from '@pet-records/domain/tables/tables';

import { addAppListener, type AppThunk } from '../create-store';
import type { RootState } from '../root-reducer';
import { type Exchange, pullRows, pushAndPullRows } from './exchange-rows';
import { fetchPage } from './page-requests';
import { listPushChanges, selectPendingCount } from './pending-rows';
import type { FetchedPage } from './pull-changes';
import { attemptExchange } from './sync-scheduler';
import { selectIsAutoSyncEnabled } from './sync-selectors';

/** Limits the rate of pulls that a proxy, or a server that cannot wait, ends at once. */
const MIN_EMPTY_PULL_INTERVAL_MS = 5000;

/** Another caregiver may be about to give the same dose. */
const UNDEBOUNCED_TABLE: TableName = 'healthLogs';

function selectIsLive(state: RootState): boolean {
  return state.sync.isActive && state.sync.isCurrent && selectIsAutoSyncEnabled(state);
}

function createPageExchange(fetchedPage: FetchedPage): Exchange {
  return (signal) =>
    async (dispatch, _getState, { syncRuntime }) => {
      // Otherwise a later pull has overtaken the page.
      if (fetchedPage.cursor === syncRuntime.serverState?.cursor)
        await dispatch(pullRows(signal, fetchedPage));
    };
}

/** Resolves to whether the server had changes. */
function waitForChanges(signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { syncRuntime }) => {
    const cursor = syncRuntime.serverState?.cursor;
    const page =
      cursor &&
      (await dispatch(fetchPage(cursor, { signal, waitSeconds: MAX_PULL_WAIT_SECONDS })).catch(
        () => null,
      ));
    if (signal.aborted) return false;
    // A proxy can end an idle request, so only the failure of an ordinary pull counts as one.
    await dispatch(attemptExchange(page ? createPageExchange({ cursor, page }) : pullRows));
    return page ? page.changes.length > 0 : false;
  };
}

/** Sends nothing if an exchange before it has sent the rows, or has failed and scheduled a retry. */
function createPromptPush(failureCount: number): Exchange {
  return (signal) =>
    async (dispatch, getState, { syncRuntime }) => {
      if (syncRuntime.failureCount > failureCount || !selectIsAutoSyncEnabled(getState())) return;
      if (listPushChanges(getState()).length > 0) await dispatch(pushAndPullRows(signal));
    };
}

function needsPromptPush(state: RootState, previousState: RootState): boolean {
  // A phone stops the debounce timer of an app that has left the foreground.
  if (previousState.sync.isActive && !state.sync.isActive) return selectPendingCount(state) > 0;
  return (
    state.tables[UNDEBOUNCED_TABLE] !== previousState.tables[UNDEBOUNCED_TABLE] &&
    selectPendingCount(state, [UNDEBOUNCED_TABLE]) > 0
  );
}

/** Keeps a waiting pull open while the app is active, and pushes the rows that cannot wait. */
export function startLiveSync(): AppThunk {
  return (dispatch, getState, { syncRuntime }) => {
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectIsLive(state) !== selectIsLive(previousState),
        async effect(_action, listener) {
          listener.cancelActiveListeners();
          while (!listener.signal.aborted && selectIsLive(getState())) {
            const startMs = performance.now();
            if (await dispatch(waitForChanges(listener.signal))) continue;
            const remainingMs = MIN_EMPTY_PULL_INTERVAL_MS - (performance.now() - startMs);
            if (remainingMs > 0 && !listener.signal.aborted) await listener.delay(remainingMs);
          }
        },
      }),
    );
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectIsAutoSyncEnabled(state) && needsPromptPush(state, previousState),
        effect: () => dispatch(attemptExchange(createPromptPush(syncRuntime.failureCount))),
      }),
    );
  };
}
