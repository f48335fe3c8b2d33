import { NO_ENTITLEMENT } from '@pet-records/domain/billing/entitlement';

import { hasStatus } from '../../services/api-client';
import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import { cancelSync } from '../sync/sync-runtime';
import type { Account } from './account-schema';
import { selectSession } from './account-selectors';

export function updateAccount(changes: Partial<Account>): AppThunk<Promise<void>> {
  return enqueueWrite(({ writeDocument }) => writeDocument('account', changes));
}

/** A token without a session is never sent, and the next launch tries again after a failure. */
export function clearToken(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    services.tokenStorage
      .clearToken()
      .catch((error: unknown) => console.warn('Clearing the session token failed', error));
}

/** Signs out on this device. The entitlement goes with the account; every row stays. */
export function endSession(expiredEmail: string | null = null): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      enqueueWrite(async ({ writeDocument }) => {
        // First, because an entitlement without a session would never be checked again.
        await writeDocument('entitlement', NO_ENTITLEMENT);
        await writeDocument('account', { session: null, expiredEmail });
      }),
    );
    dispatch(cancelSync());
    await dispatch(clearToken());
  };
}

/** Runs requests that need the token. If the server refuses it, ends the session and rethrows. */
export function runAuthenticated<Result>(
  sendRequests: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    try {
      return await sendRequests();
    } catch (error) {
      // A late response to an earlier session says nothing about the current one.
      if (hasStatus(error, 401) && session && session === selectSession(getState())) {
        await dispatch(endSession(session.email));
      }
      throw error;
    }
  };
}

/** Best effort: a token that cannot be revoked now is stored nowhere and expires by itself. */
export function revokeToken(token: string): AppThunk {
  return (_dispatch, _getState, { services }) => {
    services.api
      .revokeToken(token)
      .catch((error: unknown) => console.warn('Revoking the session token failed', error));
  };
}

/** Works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const token = await services.tokenStorage.readToken().catch(() => null);
    await dispatch(endSession());
    if (token !== null) dispatch(revokeToken(token));
  };
}
