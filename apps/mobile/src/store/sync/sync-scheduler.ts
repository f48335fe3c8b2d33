import { getBackoffDelayMs } from '@pet-records/domain/sync/backoff';

import { ApiError, hasStatus } from '../../services/api-client';
import { runAuthenticated } from '../account/session';
import type { AppThunk } from '../create-store';
import { checkEntitlement } from '../entitlement/check-entitlement';
import { listMediaToUpload } from '../media/upload-media';
import { enqueueExchange, type Exchange } from './exchange-rows';
import { isRejected, listPushChanges } from './pending-rows';
import { runSyncCycle } from './sync-cycle';
import { selectCanSync, selectIsAutoSyncEnabled } from './sync-selectors';
import {
  attemptEnded,
  cycleEnded,
  cycleStarted,
  rejectedChangesCleared,
  type SyncFailure,
} from './sync-slice';

const DEBOUNCE_DELAY_MS = 1000;

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage';
  if (error.status === null) return 'unreachable';
  return hasStatus(error, 402, 403) ? 'denied' : 'server';
}

function handleFailure(error: unknown): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { syncRuntime: runtime }) => {
    const failure = classifyFailure(error);
    if (failure === 'storage') console.warn('A sync attempt failed', error);
    dispatch(attemptEnded(failure));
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

// Both attempts report their outcome through `state.sync`, and never reject.

function attemptCycle(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { syncRuntime: runtime }) => {
    if (!selectCanSync(getState())) return;
    clearTimeout(runtime.timer);
    dispatch(cycleStarted());
    try {
      const versionMismatch = await dispatch(
        runAuthenticated(() => dispatch(runSyncCycle(signal))),
      );
      if (signal.aborted) return;
      const wasRetry = runtime.failureCount > 0;
      runtime.failureCount = 0;
      dispatch(attemptEnded(versionMismatch));
      // Edits during a retry schedule nothing, and may have come after its push.
      if (wasRetry) dispatch(scheduleSyncAfterEdit());
    } catch (error) {
      if (!signal.aborted) await dispatch(handleFailure(error));
    } finally {
      dispatch(cycleEnded());
    }
  };
}

/** Runs `exchange` outside any cycle, so that it waits for no upload, debounce or retry delay. */
export function attemptExchange(exchange: Exchange): AppThunk<Promise<void>> {
  return async (dispatch, getState, { syncRuntime: runtime }) => {
    if (!selectCanSync(getState())) return;
    const { signal } = runtime.controller;
    try {
      const versionMismatch = await dispatch(
        runAuthenticated(() => dispatch(enqueueExchange(exchange, signal))),
      );
      // A failure can be that of an upload, so only its retry ends it.
      const canReport = runtime.failureCount === 0 && getState().sync.isCurrent;
      if (canReport) dispatch(attemptEnded(versionMismatch));
    } catch (error) {
      if (!signal.aborted) await dispatch(handleFailure(error));
    }
  };
}

/** Resolves after a cycle that starts later than this call. Cycles run one at a time. */
function enqueueCycle(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncRuntime: runtime }) => {
    const { signal } = runtime.controller;
    return (runtime.queuedCycle ??= runtime.cycleQueue(async () => {
      if (signal.aborted) return;
      runtime.queuedCycle = null;
      await dispatch(attemptCycle(signal));
    }));
  };
}

/** Tries even while offline, switched off or backing off, and sends rejected changes again. */
export function forceSync(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(rejectedChangesCleared());
    return dispatch(enqueueCycle());
  };
}

export function requestAutoSync(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsAutoSyncEnabled(getState())) void dispatch(enqueueCycle());
  };
}

function syncUnsentChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { syncRuntime: runtime }) => {
    // Waits for the running cycle, which may send the changes or fail and schedule a retry.
    await runtime.cycleQueue(() => undefined);
    if (runtime.failureCount > 0) return;
    // If the files cannot be listed, a cycle reports it.
    const isCycleNeeded =
      !getState().sync.isCurrent ||
      listPushChanges(getState()).length > 0 ||
      (await dispatch(listMediaToUpload()).then(
        (media) => media.some(({ row }) => !isRejected(getState(), row)),
        () => true,
      ));
    if (isCycleNeeded) dispatch(requestAutoSync());
  };
}

/** Debounced. While a retry is scheduled, the edit waits for it. */
export function scheduleSyncAfterEdit(): AppThunk {
  return (dispatch, _getState, { syncRuntime: runtime }) => {
    if (runtime.failureCount > 0) return;
    clearTimeout(runtime.timer);
    runtime.timer = setTimeout(() => void dispatch(syncUnsentChanges()), DEBOUNCE_DELAY_MS);
  };
}
