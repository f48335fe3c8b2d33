import type { AppThunk } from '../create-store';
import { pullRows, pushAndPullRows } from './exchange-rows';
import { attemptExchange } from './sync-scheduler';

function waitAtMost(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.then(() => resolve(clearTimeout(timer)));
  });
}

// Neither thunk rejects, or sends anything unless the device syncs. After `timeoutMs` each resolves,
// and its requests continue.

/** Stores the changes that other devices have pushed. */
export function pullOnce(timeoutMs: number): AppThunk<Promise<void>> {
  return (dispatch) => waitAtMost(dispatch(attemptExchange(pullRows)), timeoutMs);
}

/** Sends the pending rows, for a caller after which the system suspends the process. */
export function pushOnce(timeoutMs: number): AppThunk<Promise<void>> {
  return (dispatch) => waitAtMost(dispatch(attemptExchange(pushAndPullRows)), timeoutMs);
}
