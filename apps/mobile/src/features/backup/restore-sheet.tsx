import { listMediaRows } from '@pet-records/domain/backup/format';
import type { Backup } from '@pet-records/domain/backup/read-backup';
import { createMessage } from '@pet-records/domain/messages/message';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionStatus } from '../../shared/actions/action-status';
import { useAction } from '../../shared/actions/use-action';
import { openPet } from '../../shared/navigation/routes';
import { restoreBackup, selectPetLimitExcess } from '../../store/backup/restore-backup';
import { useAppSelector, useFormatter, useInstantFormatter } from '../../store/hooks';
import { revealPet } from '../../store/pets/group-filter';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { VStack } from '../../ui/layout';
import { Sheet } from '../../ui/overlays/sheet';
import { useShowToast } from '../../ui/overlays/toast';
import { Text } from '../../ui/text';
import { BackupContents } from './backup-contents';

const MAX_NAME_COUNT = 6;

const MESSAGE_KEYS = {
  household: {
    title: 'backup.restore.title',
    createdAt: 'backup.restore.createdAt',
    effect: 'backup.restore.effect',
    omittedFiles: 'backup.restore.omittedFiles',
    button: 'backup.restore.button',
  },
  pet: {
    title: 'backup.receive.title',
    createdAt: 'backup.receive.createdAt',
    effect: 'backup.receive.effect',
    omittedFiles: 'backup.receive.omittedFiles',
    button: 'backup.receive.button',
  },
} as const;

/** Shows what `backup` holds and restores it. It stays open while the restore runs. */
export function RestoreSheet({
  backup,
  onClose,
}: {
  backup: Backup;
  onClose: () => void;
}): ReactNode {
  const { scope, tables, createdAt } = backup;
  const showToast = useShowToast();
  const { formatMessage, formatList } = useFormatter();
  const { formatDateTime } = useInstantFormatter();
  const petLimitMessage = useAppSelector((state) => {
    const excess = selectPetLimitExcess(state, backup);
    return excess && formatMessage(excess);
  });
  const action = useAction({
    describeError: () => createMessage('backup.restore.failed'),
    showsErrorInline: true,
  });
  const keys = MESSAGE_KEYS[scope];
  const isSharedPet = scope === 'pet';
  const name = formatList(
    tables.pets.map((pet) => pet.name),
    MAX_NAME_COUNT,
  );
  const omittedCount = listMediaRows(tables).length - backup.files.length;

  function startRestore(): void {
    action.runAction(async ({ dispatch, reportProgressAndYield }) => {
      await dispatch(restoreBackup(backup, reportProgressAndYield));
      const sharedPet = isSharedPet ? tables.pets[0] : undefined;
      if (sharedPet) await dispatch(revealPet(sharedPet.id));
      onClose();
      if (sharedPet) openPet(sharedPet.id);
      showToast({
        message: isSharedPet
          ? formatMessage('backup.receive.done', { name })
          : formatMessage('backup.restore.done'),
      });
    });
  }

  function openSubscriptions(): void {
    onClose();
    router.navigate('/subscriptions');
  }

  const footer = (
    <>
      <ActionStatus action={action} />
      {petLimitMessage ? (
        <Button label={formatMessage('backup.restore.seePlans')} onPress={openSubscriptions} />
      ) : (
        <Button
          label={formatMessage(keys.button)}
          isBusy={action.isRunning}
          onPress={startRestore}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={formatMessage(petLimitMessage ? 'backup.restore.petLimitTitle' : keys.title)}
      footer={footer}
      onClose={() => action.isRunning || onClose()}
    >
      <VStack>
        <Text variant="medium" numberOfLines={4}>
          {name || formatMessage('backup.restore.noPets')}
        </Text>
        {createdAt !== null && (
          <Text variant="caption" color="textMuted">
            {formatMessage(keys.createdAt, { time: formatDateTime(createdAt) })}
          </Text>
        )}
      </VStack>
      <Card>
        <BackupContents
          petCount={isSharedPet ? undefined : tables.pets.length}
          tableSets={[tables]}
        />
      </Card>
      {omittedCount > 0 && (
        <Banner
          tone="warning"
          message={formatMessage(keys.omittedFiles, { count: omittedCount })}
        />
      )}
      {isSharedPet && tables.pets.some((pet) => pet.archivedOn !== null) && (
        <Banner tone="info" message={formatMessage('backup.receive.archived', { name })} />
      )}
      {petLimitMessage ? (
        <Banner tone="error" message={petLimitMessage} />
      ) : (
        <Text color="textMuted">{formatMessage(keys.effect)}</Text>
      )}
    </Sheet>
  );
}
