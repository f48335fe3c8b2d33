import { getBackoffDelayMs } from '@pet-records/domain/sync/backoff';

import { ApiError, hasStatus } from '../../services/api-client';
import { runAuthenticated } from '../account/session';
import type { AppThunk } from '../create-store';
import { checkEntitlement } from '../entitlement/check-entitlement';
import { listPushChanges } from './pending-rows';
import { runSyncCycle } from './sync-cycle';
import { selectCanSync, selectIsAutoSyncEnabled } from './sync-selectors';
import { cycleEnded, cycleStarted, refusalsCleared, type SyncFailure } from './sync-slice';
import { listPhotosToUpload } from '../media/upload-media';

const DEBOUNCE_DELAY_MS = 1000;

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage';
  if (error.status === null) return 'unreachable';
  return hasStatus(error, 402, 403) ? 'denied' : 'server';
}

function handleFailure(error: unknown): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const runtime = context.syncRuntime;
    const failure = classifyFailure(error);
    if (failure === 'storage') console.warn('A sync cycle failed', error);
    dispatch(cycleEnded(failure));
    clearTimeout(runtime.timer);
    if (failure === 'denied') return dispatch(checkEntitlement());

    runtime.failureCount += 1;
    const delayMs = Math.max(
      getBackoffDelayMs(runtime.failureCount, Math.random()),
      error instanceof ApiError ? error.retryAfterMs : 0,
    );
    runtime.timer = setTimeout(() => dispatch(requestAutoSync()), delayMs);
  };
}

/** Reports its outcome through `state.sync` and never rejects. */
function attemptCycle(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    if (!selectCanSync(getState())) return;
    const runtime = context.syncRuntime;
    clearTimeout(runtime.timer);
    const { signal } = (runtime.controller = new AbortController());
    dispatch(cycleStarted());
    try {
      const areAllRowsValid = await dispatch(
        runAuthenticated(() => dispatch(runSyncCycle(signal))),
      );
      const wasRetry = runtime.failureCount > 0;
      runtime.failureCount = 0;
      dispatch(cycleEnded(areAllRowsValid ? null : 'outdated'));
      // Edits during a retry schedule nothing, and may have come after its push.
      if (wasRetry) dispatch(scheduleSyncAfterEdit());
    } catch (error) {
      if (!signal.aborted) await dispatch(handleFailure(error));
    }
  };
}

/** Resolves after a cycle that starts later than this call. Cycles run one at a time. */
function enqueueCycle(): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) => {
    const runtime = context.syncRuntime;
    return (runtime.queuedCycle ??= runtime.runExclusively(() => {
      runtime.queuedCycle = null;
      return dispatch(attemptCycle());
    }));
  };
}

/** Tries even while offline, switched off or backing off, and sends refused changes again. */
export function forceSync(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(refusalsCleared());
    return dispatch(enqueueCycle());
  };
}

export function requestAutoSync(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsAutoSyncEnabled(getState())) void dispatch(enqueueCycle());
  };
}

function syncUnsentChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const runtime = context.syncRuntime;
    // Waits for the running cycle, which may send the changes or fail and schedule a retry.
    await runtime.runExclusively(() => undefined);
    if (runtime.failureCount > 0) return;
    // If the photos cannot be listed, a cycle reports it.
    const hasUnsentChanges =
      listPushChanges(getState()).length > 0 ||
      (await dispatch(listPhotosToUpload()).then(
        (photos) => photos.length > 0,
        () => true,
      ));
    if (hasUnsentChanges) dispatch(requestAutoSync());
  };
}

/** Debounced. While a retry is scheduled, the edit waits for it. */
export function scheduleSyncAfterEdit(): AppThunk {
  return (dispatch, _getState, context) => {
    const runtime = context.syncRuntime;
    if (runtime.failureCount > 0) return;
    clearTimeout(runtime.timer);
    runtime.timer = setTimeout(() => void dispatch(syncUnsentChanges()), DEBOUNCE_DELAY_MS);
  };
}
