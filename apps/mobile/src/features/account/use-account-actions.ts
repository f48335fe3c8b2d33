import { useExclusiveAction } from '../../shared/actions/use-exclusive-action';
import { WRITE_ERROR_MESSAGE } from '../../shared/actions/use-run-command';
import { ApiError } from '../../services/api-client';
import { deleteAccount, syncBeforeAccountDeletion } from '../../store/account/delete-account';
import { signOut } from '../../store/account/session';
import { useAppDispatch, useFormatter } from '../../store/hooks';
import { useConfirm } from '../../ui/overlays/confirm';
import { useShowToast } from '../../ui/overlays/toast';
import type { MissingPhotos } from './use-missing-photos';

type ActionName = 'downloadPhotos' | 'signOut' | 'deleteAccount';

const SIGN_OUT_MESSAGE =
  'Your pets and records stay on this device. Sync and unlimited pets are off here until you sign in again. Signing out doesn’t cancel a subscription.';
const DELETE_MESSAGE =
  'This permanently deletes your account and its copy of your records and photos. Any subscription ends now and won’t renew. Missing photos are downloaded first, and you keep only what is on your devices.';
const UNSYNCED_WARNING =
  'This device couldn’t sync just now, so it may lack changes that you made on other devices.';

export function useAccountActions({ missingCount, downloadAll }: MissingPhotos): {
  runningAction: ActionName | null;
  runAction: (name: ActionName) => void;
} {
  const dispatch = useAppDispatch();
  const { formatCount } = useFormatter();
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();
  const { runningAction, runAction } = useExclusiveAction<ActionName>((error) => {
    // Deleting the account is the only action that a server failure rejects.
    const serverMessage = 'Can’t delete your account right now. Try again later.';
    showToast({ message: error instanceof ApiError ? serverMessage : WRITE_ERROR_MESSAGE });
  });

  /** Resolves to whether this device has everything, or the user accepts the loss of the rest. */
  async function copyAccountToDevice(): Promise<boolean> {
    const hasAllRows = await dispatch(syncBeforeAccountDeletion());
    const lostPhotoCount = await downloadAll();
    const warnings = [
      !hasAllRows && UNSYNCED_WARNING,
      lostPhotoCount > 0 &&
        `${formatCount(lostPhotoCount, 'photo')} couldn’t be downloaded to this device and would be lost.`,
    ].filter(Boolean);
    if (warnings.length === 0) return true;
    return requestConfirmation({
      title: 'Delete without a full copy?',
      message: warnings.join('\n\n'),
      confirmLabel: 'Delete anyway',
      isDestructive: true,
    });
  }

  const actions: Record<ActionName, () => Promise<void>> = {
    async downloadPhotos() {
      const failedCount = await downloadAll();
      const failureMessage = `${formatCount(failedCount, 'photo')} couldn’t be downloaded. Sync your other devices, then try again.`;
      showToast({ message: failedCount > 0 ? failureMessage : 'All photos are on this device.' });
    },
    async signOut() {
      const photoWarning = `\n\nWhile signed out, you won’t see ${formatCount(missingCount, 'photo')} that this device hasn’t downloaded.`;
      const isConfirmed = await requestConfirmation({
        title: 'Sign out?',
        message: SIGN_OUT_MESSAGE + (missingCount > 0 ? photoWarning : ''),
        confirmLabel: 'Sign out',
      });
      if (isConfirmed) await dispatch(signOut());
    },
    async deleteAccount() {
      const isConfirmed = await requestConfirmation({
        title: 'Delete your account?',
        message: DELETE_MESSAGE,
        confirmLabel: 'Delete permanently',
        isDestructive: true,
      });
      if (!isConfirmed || !(await copyAccountToDevice())) return;
      await dispatch(deleteAccount());
      showToast({ message: 'Your account is deleted.' });
    },
  };

  return { runningAction, runAction: (name) => runAction(name, actions[name]) };
}
