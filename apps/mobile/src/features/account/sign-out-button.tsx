import type { ReactNode } from 'react';

import { useAction } from '../../shared/actions/use-action';
import { checkForUnsyncedRecords, hasRecords } from '../../store/account/device-records';
import { signOut } from '../../store/account/sign-out';
import { useAppStore, useFormatter } from '../../store/hooks';
import { pushOnce } from '../../store/sync/sync-once';
import { selectCanSync } from '../../store/sync/sync-selectors';
import { Button } from '../../ui/button';
import { useChoice } from '../../ui/overlays/confirm';
import { useConfirmRemoval } from './use-confirm-removal';

const LAST_PUSH_TIMEOUT_MS = 5000;

export function SignOutButton({ missingFileCount }: { missingFileCount: number }): ReactNode {
  const store = useAppStore();
  const { formatMessage } = useFormatter();
  const requestChoice = useChoice();
  const confirmRemoval = useConfirmRemoval();
  const { isRunning, runAction } = useAction();

  async function checkCanRemoveRecords(): Promise<boolean> {
    if (await store.dispatch(checkForUnsyncedRecords())) return confirmRemoval('unsynced');
    const state = store.getState();
    return selectCanSync(state) || !hasRecords(state) || confirmRemoval('needsSubscription');
  }

  async function confirmAndSignOut(): Promise<void> {
    const paragraphs = [formatMessage('account.signOut.message')];
    if (missingFileCount > 0)
      paragraphs.push(formatMessage('account.signOut.missingFiles', { count: missingFileCount }));
    const removesRecords = await requestChoice({
      title: formatMessage('account.signOut.title'),
      message: paragraphs.join('\n\n'),
      choices: [
        { value: false, label: formatMessage('account.signOut.keepRecords') },
        {
          value: true,
          label: formatMessage('account.signOut.removeRecords'),
          variant: 'destructive',
        },
      ],
    });
    if (removesRecords === undefined) return;
    await store.dispatch(pushOnce(LAST_PUSH_TIMEOUT_MS));
    if (removesRecords && !(await checkCanRemoveRecords())) return;
    await store.dispatch(signOut({ removesRecords }));
  }

  return (
    <Button
      variant="tonal"
      label={formatMessage('account.signOut.action')}
      isBusy={isRunning}
      onPress={() => runAction(confirmAndSignOut)}
    />
  );
}
