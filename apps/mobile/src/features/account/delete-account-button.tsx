import { createMessage } from '@pet-records/domain/messages/message';
import type { ReactNode } from 'react';

import { ApiError } from '../../services/api-client';
import { useAction } from '../../shared/actions/use-action';
import { deleteAccount, syncBeforeAccountDeletion } from '../../store/account/delete-account';
import { useAppDispatch, useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/overlays/confirm';
import { useShowToast } from '../../ui/overlays/toast';
import type { MissingFiles } from './use-missing-files';

export function DeleteAccountButton({ downloadAll }: Pick<MissingFiles, 'downloadAll'>): ReactNode {
  const dispatch = useAppDispatch();
  const { formatMessage } = useFormatter();
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();
  const { isRunning, runAction } = useAction({
    describeError: (error) =>
      error instanceof ApiError ? createMessage('account.deletion.unconfirmed') : undefined,
  });

  /** Resolves to whether this device has everything, or the user accepts the loss of the rest. */
  async function copyAccountToDevice(): Promise<boolean> {
    const hasAllRows = await dispatch(syncBeforeAccountDeletion());
    const count = await downloadAll();
    const warnings = [
      !hasAllRows && formatMessage('account.deletion.unsynced'),
      count > 0 && formatMessage('account.deletion.lostFiles', { count }),
    ].filter(Boolean);
    if (warnings.length === 0) return true;
    return requestConfirmation({
      title: formatMessage('account.deletion.incompleteTitle'),
      message: warnings.join('\n\n'),
      confirmLabel: formatMessage('account.deletion.confirmIncomplete'),
      isDestructive: true,
    });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: formatMessage('account.deletion.title'),
      message: formatMessage('account.deletion.message'),
      confirmLabel: formatMessage('account.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await copyAccountToDevice())) return;
    await dispatch(deleteAccount());
    showToast({ message: formatMessage('account.deletion.done') });
  }

  return (
    <Button
      variant="destructive"
      label={formatMessage('account.deletion.action')}
      isBusy={isRunning}
      onPress={() => runAction(confirmAndDelete)}
    />
  );
}
