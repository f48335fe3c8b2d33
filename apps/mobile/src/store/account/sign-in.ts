import type { AppThunk } from '../create-store';
import { checkEntitlement } from '../entitlement/check-entitlement';
import { enqueueWrite } from '../persistence/write-queue';
import { listMissingPhotos } from '../media/download-media';
import { selectAccount } from './account-selectors';
import { detachSyncedAccount, prepareFullMerge } from './reset-sync-metadata';
import { revokeToken } from './session';

export interface AccountChange {
  previousEmail: string;
  email: string;
  /** Photos whose files are not on this device, and so cannot reach the new account. */
  missingPhotoCount: number;
}

/**
 * Signs in and starts a full merge. If the device last synced with another account, it first calls
 * `confirmAccountChange`, and resolves to `false` with nothing changed if that is declined.
 */
export function signIn(
  email: string,
  code: string,
  confirmAccountChange: (change: AccountChange) => Promise<boolean>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    const { api, tokenStorage } = context.services;
    const { token, ...session } = await api.verifyCode(email, code);

    const { syncedUser } = selectAccount(getState());
    const isAccountChange = syncedUser !== null && syncedUser.userId !== session.userId;
    if (isAccountChange) {
      const isConfirmed = await confirmAccountChange({
        previousEmail: syncedUser.email,
        email: session.email,
        missingPhotoCount: (await dispatch(listMissingPhotos())).length,
      });
      if (!isConfirmed) {
        dispatch(revokeToken(token));
        return false;
      }
    }

    const storeSession = enqueueWrite(async (writer) => {
      await prepareFullMerge(writer);
      if (isAccountChange) await detachSyncedAccount(writer);
      await tokenStorage.writeToken(token);
      // Last, so that an interruption leaves the user signed out and the next sign-in starts over.
      await writer.writeDocument('account', { session, expiredEmail: null });
    });
    await context.syncRuntime.runExclusively(() => dispatch(storeSession));
    await dispatch(checkEntitlement());
    return true;
  };
}
