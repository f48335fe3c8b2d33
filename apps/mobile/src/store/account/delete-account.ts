import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import { getSyncRuntime } from '../sync/sync-runtime';
import { detachSyncedAccount } from './reset-sync-metadata';
import { endSession, runAuthenticated } from './session';

/** Deletes the account on the server. Everything on this device stays. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await dispatch(runAuthenticated(context.services.api.deleteAccount));
    await dispatch(endSession());
    await getSyncRuntime(context).queue(() => dispatch(enqueueWrite(detachSyncedAccount)));
  };
}
