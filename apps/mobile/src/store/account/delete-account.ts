import type { AppThunk } from '../create-store';
import { selectEntitlement } from '../entitlement/entitlement-selectors';
import { enqueueWrite } from '../persistence/write-queue';
import { forceSync } from '../sync/sync-scheduler';
import { selectSyncStatus } from '../sync/sync-selectors';
import { detachSyncedAccount } from './reset-sync-metadata';
import { endSession, runAuthenticated } from './session';

/** Resolves to whether this device is known to hold every row of the account. */
export function syncBeforeAccountDeletion(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(forceSync());
    const state = getState();
    // An account that never subscribed holds no rows.
    return selectSyncStatus(state) === 'idle' || selectEntitlement(state).plan === 'none';
  };
}

/** Deletes the account on the server. Everything on this device stays. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await dispatch(runAuthenticated(context.services.api.deleteAccount));
    await dispatch(endSession());
    await context.syncRuntime.runExclusively(() => dispatch(enqueueWrite(detachSyncedAccount)));
  };
}
