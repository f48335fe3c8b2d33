import { type ApiClient, isAccountDeletedError, isTransientError } from '../../services/api-client';
import type { AppThunk } from '../create-store';
import { selectEntitlement } from '../entitlement/entitlement-selectors';
import { enqueueWrite } from '../persistence/write-queue';
import { forceSync } from '../sync/sync-scheduler';
import { selectSyncStatus } from '../sync/sync-selectors';
import { clearToken, endSession, runAuthenticated } from './session';

/** Resolves to whether this device is known to hold every row of the account. */
export function syncBeforeAccountDeletion(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(forceSync());
    const { plan, lastChecked } = selectEntitlement(getState());
    // An account that never subscribed holds no rows.
    return selectSyncStatus(getState()) === 'idle' || (plan === 'none' && lastChecked !== null);
  };
}

/** If the response is lost, that of a second request tells whether the first one succeeded. */
async function requestDeletion(api: ApiClient): Promise<void> {
  try {
    await api.deleteAccount().catch((error: unknown) => {
      if (!isTransientError(error)) throw error;
      return api.deleteAccount();
    });
  } catch (error) {
    if (!isAccountDeletedError(error)) throw error;
  }
}

/** Deletes the account on the server. The records stay on this device, and no other account's. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(runAuthenticated(() => requestDeletion(services.api)));
    await dispatch(
      enqueueWrite(async (writer) => {
        await endSession(writer, { isOwnerDeleted: true });
        await clearToken(writer);
      }),
    );
  };
}
