import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import type { ServerClock } from '@pet-records/domain/sync/clock-skew';
import pLimit, { type LimitFunction } from 'p-limit';

import type { AppThunk } from '../create-store';
import { syncReset } from './sync-slice';

/** What the last complete pull has shown. */
export interface ServerState {
  schemaVersion: number;
  /** Unknown for a server of version 1. */
  clock?: ServerClock;
  /** Unlike the stored cursor, it has also passed the rows that this app cannot read. */
  cursor: Instant;
}

/** The part of the engine's state that cannot live in Redux. */
export interface SyncRuntime {
  /** Serializes cycles, with their uploads. */
  cycleQueue: LimitFunction;
  /** Serializes pushes and pulls, inside and outside cycles, so that none waits for an upload. */
  exchangeQueue: LimitFunction;
  /** The cycle that is queued and has not started. Further requests share it. */
  queuedCycle: Promise<void> | null;
  /** Aborts all work that has been requested so far. */
  controller: AbortController;
  /** `null` whenever the server may have been replaced, so that a pull precedes the next push. */
  serverState: ServerState | null;
  /** The retry timer while `failureCount` is positive, and otherwise the debounce timer. */
  timer?: ReturnType<typeof setTimeout>;
  failureCount: number;
}

export function createSyncRuntime(): SyncRuntime {
  return {
    cycleQueue: pLimit(1),
    exchangeQueue: pLimit(1),
    queuedCycle: null,
    controller: new AbortController(),
    serverState: null,
    failureCount: 0,
  };
}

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
