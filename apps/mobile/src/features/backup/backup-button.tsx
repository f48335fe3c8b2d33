import type { BackupOmissions } from '@pet-records/domain/backup/write-backup';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';

import { TaskStatus } from '../../shared/actions/task-status';
import { useTask } from '../../shared/actions/use-task';
import { createBackup } from '../../store/backup/create-backup';
import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { VStack } from '../../ui/layout';
import { useShowToast } from '../../ui/overlays/toast';

function listWarnings(
  { omittedPhotoIds, invalidRows }: BackupOmissions,
  hasUnreadableShards: boolean,
  { formatCount }: Formatter,
): string[] {
  const photos = formatCount(omittedPhotoIds.length, 'photo that isn’t', 'photos that aren’t');
  const records = formatCount(invalidRows.length, 'record is', 'records are');
  return [
    omittedPhotoIds.length > 0 &&
      `This backup lacks ${photos} on this device. Sign in, go online and back up again for a complete one.`,
    invalidRows.length > 0 && `${records} damaged on this device and won’t be restored.`,
    hasUnreadableShards &&
      'Some records on this device can’t be read, so this backup lacks them. Keep your earlier backups too.',
  ].filter((warning) => warning !== false);
}

/** Also shown on the recovery screen, so it must not use the router. */
export function BackupButton(): ReactNode {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const { status, unreadableKeys } = useAppSelector((state) => state.storage);
  const [warnings, setWarnings] = useState<string[]>([]);
  const task = useTask({
    failureMessage:
      'Couldn’t make the backup. Check that this device has free storage, then try again.',
    isCancelable: true,
  });

  function startBackup(): void {
    setWarnings([]);
    task.startRun(async (reportProgressAndYield) => {
      const omissions = await dispatch(createBackup(reportProgressAndYield));
      setWarnings(listWarnings(omissions, unreadableKeys.length > 0, formatter));
      showToast({ message: 'Backup made. Keep the file somewhere other than this device.' });
    });
  }

  // The backup of a store that has not loaded would be empty.
  if (status !== 'ready') return null;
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
