import pLimit, { type LimitFunction } from 'p-limit';

import type { AppThunk } from '../create-store';
import { syncReset } from './sync-slice';

/** The part of the engine's state that cannot live in Redux. */
export interface SyncRuntime {
  /** Serializes cycles and account changes, so that no cycle spans two accounts. */
  runExclusively: LimitFunction;
  /** The cycle that is queued and has not started. Further requests share it. */
  queuedCycle: Promise<void> | null;
  /** Aborts the running cycle. */
  controller: AbortController | null;
  /** The retry timer while `failureCount` is positive, and otherwise the debounce timer. */
  timer?: ReturnType<typeof setTimeout>;
  failureCount: number;
}

export function createSyncRuntime(): SyncRuntime {
  return {
    runExclusively: pLimit(1),
    queuedCycle: null,
    controller: null,
    failureCount: 0,
  };
}

/** Aborts the running cycle and cancels the scheduled one. Pending rows stay pending. */
export function cancelSync(): AppThunk {
  return (dispatch, _getState, context) => {
    const runtime = context.syncRuntime;
    runtime.controller?.abort();
    clearTimeout(runtime.timer);
    runtime.failureCount = 0;
    dispatch(syncReset());
  };
}
