import { router } from 'expo-router';

import { isBackupCurrent } from '../../store/account/device-records';
import { useAppStore, useFormatter } from '../../store/hooks';
import { useChoice } from '../../ui/overlays/confirm';

export function openBackup(): void {
  router.navigate('/settings/backup');
}

/** Returns a function that offers a backup, and resolves to whether to remove the records without one. */
export function useConfirmRemoval(): (
  reason: 'unsynced' | 'needsSubscription',
) => Promise<boolean> {
  const { formatMessage } = useFormatter();
  const requestChoice = useChoice();
  const store = useAppStore();
  return async (reason) => {
    if (isBackupCurrent(store.getState())) return true;
    const choice = await requestChoice({
      title: formatMessage('account.removal.title'),
      message: formatMessage(`account.removal.${reason}`),
      choices: [
        { value: 'backup', label: formatMessage('account.removal.makeBackup') },
        {
          value: 'remove',
          label: formatMessage('account.removal.confirm'),
          variant: 'destructive',
        },
      ],
    });
    if (choice === 'backup') openBackup();
    return choice === 'remove';
  };
}
