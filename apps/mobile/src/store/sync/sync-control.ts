import type { AppThunk } from '../create-store';
import { createSyncRuntime } from './sync-runtime';
import { syncReset } from './sync-slice';

/** Aborts the running, queued and scheduled work. Pending rows stay pending. */
export function cancelSync(): AppThunk {
  return (dispatch, _getState, { syncRuntime: runtime }) => {
    runtime.controller.abort();
    clearTimeout(runtime.timer);
    const { cycleQueue, exchangeQueue } = runtime;
    Object.assign(runtime, createSyncRuntime(), { cycleQueue, exchangeQueue });
    dispatch(syncReset());
  };
}

/** Runs `thunk` while no row or file is in transit, so that no transfer spans two accounts. */
export function runBetweenCycles(thunk: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncRuntime: { cycleQueue, exchangeQueue } }) =>
    cycleQueue(() => exchangeQueue(() => dispatch(thunk)));
}
