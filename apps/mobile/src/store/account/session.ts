import type { User } from '@pet-records/domain/api/auth';
import { NO_ENTITLEMENT } from '@pet-records/domain/billing/entitlement';

import { hasStatus, isAccountDeletedError } from '../../services/api-client';
import type { AppThunk } from '../create-store';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { cancelSync } from '../sync/sync-control';
import type { Account } from './account-schema';
import { selectSession } from './account-selectors';

export function updateAccount(changes: Partial<Account>): AppThunk<Promise<void>> {
  return enqueueWrite(({ writeDocument }) => writeDocument('account', changes));
}

/** Never rejects: a token without a session is only ever sent to revoke it. */
export function clearToken({ services }: Writer): Promise<void> {
  return services.tokenStorage
    .clearToken()
    .catch((error: unknown) => console.warn('Clearing the session token failed', error));
}

/** Signs out on this device. The entitlement goes with the account; the rows and the token stay. */
export async function endSession(writer: Writer, changes: Partial<Account> = {}): Promise<void> {
  // First, because an entitlement without a session would never be checked again.
  await writer.writeDocument('entitlement', NO_ENTITLEMENT);
  await writer.writeDocument('account', { session: null, expiredEmail: null, ...changes });
  writer.dispatch(cancelSync());
}

function endRejectedSession(session: User, isOwnerDeleted: boolean): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    // A late response to an earlier session says nothing about the current one.
    if (session !== selectSession(writer.getState())) return;
    await endSession(writer, { expiredEmail: session.email, isOwnerDeleted });
    await clearToken(writer);
  });
}

/** Runs requests that need the token. If the server rejects it, ends the session and rethrows. */
export function runAuthenticated<Result>(
  sendRequests: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    try {
      return await sendRequests();
    } catch (error) {
      if (hasStatus(error, 401) && session)
        await dispatch(endRejectedSession(session, isAccountDeletedError(error)));
      throw error;
    }
  };
}
