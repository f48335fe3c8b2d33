import type { Backup } from '@pet-records/domain/backup/read-backup';
import { formatTruncatedList } from '@pet-records/domain/formatting/text';
import type { Pet } from '@pet-records/domain/tables/tables';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TaskStatus } from '../../shared/actions/task-status';
import { useTask } from '../../shared/actions/use-task';
import { restoreBackup, selectRestoreRefusal } from '../../store/backup/restore-backup';
import {
  useAppDispatch,
  useAppSelector,
  useFormatter,
  useInstantFormatter,
} from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { VStack } from '../../ui/layout';
import { Sheet } from '../../ui/overlays/sheet';
import { useShowToast } from '../../ui/overlays/toast';
import { Text } from '../../ui/text';
import { BackupContents } from './backup-contents';

const MAX_NAME_COUNT = 6;

function formatPetNames(pets: readonly Pet[]): string {
  const names = pets.map((pet) => pet.name);
  return formatTruncatedList(names, MAX_NAME_COUNT) || 'No pets';
}

/** Shows what `backup` holds and restores it. It stays open while the restore runs. */
export function RestoreSheet({
  backup,
  onClose,
}: {
  backup: Backup;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const refusal = useAppSelector((state) => selectRestoreRefusal(state, backup));
  const { formatCount } = useFormatter();
  const { formatDateTime } = useInstantFormatter();
  const omittedPhotoCount = backup.tables.photos.length - backup.photoFiles.length;
  const task = useTask({
    failureMessage:
      'Couldn’t finish restoring. Nothing was lost. Check that this device has free storage, then try again.',
    isCancelable: false,
  });

  function startRestore(): void {
    task.startRun(async (reportProgressAndYield) => {
      await dispatch(restoreBackup(backup, reportProgressAndYield));
      onClose();
      showToast({ message: 'Backup restored' });
    });
  }

  function openSubscriptions(): void {
    onClose();
    router.navigate('/subscriptions');
  }

  const footer = (
    <>
      <TaskStatus task={task} />
      {refusal ? (
        <Button label="See plans" onPress={openSubscriptions} />
      ) : (
        <Button label="Restore" isBusy={task.isRunning} onPress={startRestore} />
      )}
    </>
  );
  return (
    <Sheet
      title={refusal ? 'Too many pets to restore' : 'Restore this backup?'}
      footer={footer}
      onClose={() => task.isRunning || onClose()}
    >
      <VStack>
        <Text variant="medium" numberOfLines={4}>
          {formatPetNames(backup.tables.pets)}
        </Text>
        {backup.createdAt !== null && (
          <Text
            variant="caption"
            color="textMuted"
          >{`Backed up ${formatDateTime(backup.createdAt)}`}</Text>
        )}
      </VStack>
      <Card>
        <BackupContents tables={backup.tables} />
      </Card>
      {omittedPhotoCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(omittedPhotoCount, 'photo isn’t', 'photos aren’t')} in this file. Photos that are in your account download once you sign in.`}
        />
      )}
      {refusal ? (
        <Banner tone="error" message={refusal} />
      ) : (
        <Text color="textMuted">
          Anything you deleted since this backup comes back. Anything you added or changed stays.
        </Text>
      )}
    </Sheet>
  );
}
