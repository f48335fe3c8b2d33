import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import type { ServerClock } from '@pet-records/domain/sync/clock-skew';
import pLimit, { type LimitFunction } from 'p-limit';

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
  /** `null` after a launch, a disconnect or a failure, so that a pull precedes the next push. */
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
