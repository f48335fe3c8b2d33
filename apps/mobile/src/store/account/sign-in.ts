import type { User } from '@pet-records/domain/api/auth';

import type { AppThunk } from '../create-store';
import { checkEntitlement } from '../entitlement/check-entitlement';
import { listMissingMedia } from '../media/download-media';
import { enqueueWrite } from '../persistence/write-queue';
import { prepareFullMerge } from '../sync/full-merge';
import { runBetweenCycles } from '../sync/sync-control';
import { selectAccount } from './account-selectors';
import {
  checkForUnsyncedRecords,
  hasRecords,
  prepareRecordsForCopy,
  removeDeviceRecords,
} from './device-records';
import { revokeSignedOutToken } from './sign-out';
import { withdrawUnsentDeletions } from './unconfirmed-deletions';

export interface AccountChange {
  /** `null` if the account that owns the device's records has been deleted, or is unknown. */
  ownerEmail: string | null;
  isOwnerUnknown: boolean;
  email: string;
  /** Whether some of the records exist only on this device. */
  hasUnsyncedRecords: boolean;
  /** Files that are not on this device, and so cannot be copied. */
  missingFileCount: number;
}

/** What happens to the records of another account. */
export type AccountChangeChoice = 'remove' | 'copy';

export type ChooseAccountChange = (
  change: AccountChange,
) => Promise<AccountChangeChoice | 'cancel'>;

/** Resolves to `null` if the records belong to `user`, or to nobody yet. */
function requestChoice(
  user: User,
  chooseAccountChange: ChooseAccountChange,
): AppThunk<Promise<AccountChangeChoice | 'cancel' | null>> {
  return async (dispatch, getState) => {
    const { owner, isOwnerDeleted, isOwnerUnknown, isRemovalPending } = selectAccount(getState());
    if (isRemovalPending) return 'remove';
    if (owner ? owner.userId === user.userId : !isOwnerUnknown) return null;
    if (!hasRecords(getState())) return 'remove';
    return chooseAccountChange({
      ownerEmail: owner && !isOwnerDeleted ? owner.email : null,
      isOwnerUnknown,
      email: user.email,
      hasUnsyncedRecords: await dispatch(checkForUnsyncedRecords()),
      missingFileCount: (await dispatch(listMissingMedia())).length,
    });
  };
}

function storeSession(
  session: User,
  token: string,
  choice: AccountChangeChoice | null,
): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    if (choice === 'remove') {
      await removeDeviceRecords(writer);
    } else if (choice === 'copy') {
      await prepareRecordsForCopy(writer);
      // Otherwise the new user's doses would be recorded under the previous user's name.
      await writer.writeDocument('settings', { caregiverName: null });
      await writer.writeDocument('account', { lastSyncedAt: null, unconfirmedDeletionIds: [] });
    } else {
      await withdrawUnsentDeletions(writer);
    }
    await prepareFullMerge(writer);
    await writer.services.tokenStorage.writeToken(token);
    // Last, so that an interruption leaves the user signed out and the next sign-in starts over.
    await writer.writeDocument('account', {
      session,
      expiredEmail: null,
      owner: session,
      isOwnerDeleted: false,
      isOwnerUnknown: false,
    });
  });
}

/**
 * Signs in and starts a full merge. If the device holds another account's records, it first calls
 * `chooseAccountChange`, and resolves to `false` with nothing changed if that cancels.
 */
export function signIn(
  email: string,
  code: string,
  chooseAccountChange: ChooseAccountChange,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { api } }) => {
    const { token, ...user } = await api.verifyCode(email, code);
    // The new token is about to replace it.
    await dispatch(revokeSignedOutToken());
    const choice = await dispatch(requestChoice(user, chooseAccountChange));
    if (choice === 'cancel') {
      // Best effort: the token is stored nowhere.
      api
        .revokeToken(token)
        .catch((error: unknown) => console.warn('Revoking an unused token failed', error));
      return false;
    }
    await dispatch(runBetweenCycles(storeSession(user, token, choice)));
    await dispatch(checkEntitlement());
    return true;
  };
}
