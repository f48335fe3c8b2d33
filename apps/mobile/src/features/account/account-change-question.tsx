import type { ReactNode } from 'react';

import type { AccountChange, AccountChangeChoice } from '../../store/account/sign-in';
import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { UsersRound } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { EmptyState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { openBackup, useConfirmRemoval } from './use-confirm-removal';

export interface AccountChangeRequest {
  change: AccountChange;
  onChoose: (choice: AccountChangeChoice | 'cancel') => void;
}

/** Part of the screen and not a dialog, so that it is still there after the user has made a backup. */
export function AccountChangeQuestion({ change, onChoose }: AccountChangeRequest): ReactNode {
  const { formatMessage } = useFormatter();
  const confirmRemoval = useConfirmRemoval();
  const { ownerEmail, isOwnerUnknown, email, hasUnsyncedRecords, missingFileCount } = change;

  async function chooseRemoval(): Promise<void> {
    if (!hasUnsyncedRecords || (await confirmRemoval('unsynced'))) onChoose('remove');
  }

  return (
    <VStack gap="md">
      <EmptyState
        icon={UsersRound}
        title={formatMessage(
          isOwnerUnknown ? 'account.change.titleUnknownOwner' : 'account.change.title',
        )}
        message={
          ownerEmail === null
            ? formatMessage(
                isOwnerUnknown
                  ? 'account.change.messageUnknownOwner'
                  : 'account.change.messageDeletedOwner',
                { email },
              )
            : formatMessage('account.change.message', { ownerEmail, email })
        }
      />
      <Card>
        <VStack gap="sm">
          <Button
            variant="tonal"
            label={formatMessage('account.change.remove')}
            onPress={() => void chooseRemoval()}
          />
          <Text variant="caption" color="textMuted">
            {formatMessage(
              hasUnsyncedRecords ? 'account.change.removeUnsynced' : 'account.change.removeSynced',
            )}
          </Text>
          {hasUnsyncedRecords && (
            <Button
              variant="text"
              label={formatMessage('account.removal.makeBackup')}
              onPress={openBackup}
            />
          )}
        </VStack>
      </Card>
      <Card>
        <VStack gap="sm">
          <Button
            variant="tonal"
            label={formatMessage('account.change.copy')}
            onPress={() => onChoose('copy')}
          />
          <Text variant="caption" color="textMuted">
            {formatMessage('account.change.copyDetail')}
          </Text>
          {missingFileCount > 0 && (
            <Text variant="caption" color="warning">
              {formatMessage('account.change.missingFiles', { count: missingFileCount })}
            </Text>
          )}
        </VStack>
      </Card>
      <Button
        variant="text"
        label={formatMessage('common.cancel')}
        onPress={() => onChoose('cancel')}
      />
    </VStack>
  );
}
