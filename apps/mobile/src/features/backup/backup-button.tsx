import type { BackupOmissions } from '@pet-records/domain/backup/write-backup';
import { formatCount } from '@pet-records/domain/formatting/text';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';

import { TaskStatus } from '../../records/task-status';
import { useTask } from '../../records/use-task';
import { createBackup } from '../../store/backup/create-backup';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { VStack } from '../../ui/layout';
import { useShowToast } from '../../ui/overlays/toast';

function listWarnings({ omittedPhotoIds, invalidRows }: BackupOmissions): string[] {
  const photos = formatCount(omittedPhotoIds.length, 'photo that isn’t', 'photos that aren’t');
  const records = formatCount(invalidRows.length, 'record is', 'records are');
  return [
    omittedPhotoIds.length > 0 &&
      `This backup lacks ${photos} on this device. Sign in, go online and back up again for a complete one.`,
    invalidRows.length > 0 && `${records} damaged on this device and won’t be restored.`,
  ].filter((warning) => warning !== false);
}

/** Also shown on the recovery screen, so it must not use the router. */
export function BackupButton(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isStoreLoaded = useAppSelector((state) => state.storage.status === 'ready');
  const [warnings, setWarnings] = useState<string[]>([]);
  const task = useTask({
    failureMessage:
      'Couldn’t make the backup. Check that this device has free storage, then try again.',
    isCancellable: true,
  });

  function startBackup(): void {
    setWarnings([]);
    task.start(async (checkpoint) => {
      setWarnings(listWarnings(await dispatch(createBackup(checkpoint))));
      showToast({ message: 'Backup made. Keep the file somewhere other than this device.' });
    });
  }

  // The backup of a store that has not loaded would be empty.
  if (!isStoreLoaded) return null;
  return (
    <VStack gap="md">
      <Button label="Back up now" icon={Download} isBusy={task.isRunning} onPress={startBackup} />
      <TaskStatus task={task} />
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
    </VStack>
  );
}
