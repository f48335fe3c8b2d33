import type { Backup } from '@pet-records/domain/backup/read-backup';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useState } from 'react';

import { useServices } from '../../services/services-context';
import { TaskStatus } from '../../shared/actions/task-status';
import { useTask } from '../../shared/actions/use-task';
import type { PickedFile } from '../../services/file-exchange';
import { openBackup } from '../../store/backup/restore-backup';
import { Button } from '../../ui/button';
import { RestoreSheet } from './restore-sheet';

/** Picks and verifies a backup file, then offers to restore it. */
export function RestoreButton(): ReactNode {
  const { files } = useServices();
  const [selection, setSelection] = useState<{ file: PickedFile; backup: Backup }>();
  const task = useTask({
    failureMessage: 'Couldn’t read this file. Copy it to this device, then try again.',
    isCancelable: true,
  });

  function chooseFile(): void {
    task.startRun(async (reportProgressAndYield) => {
      const file = await files.pickFile();
      if (!file) return;
      try {
        setSelection({ file, backup: await openBackup(file, reportProgressAndYield) });
      } catch (error) {
        file.releaseCopy();
        throw error;
      }
    });
  }

  function closeSheet(): void {
    setSelection(undefined);
    selection?.file.releaseCopy();
  }

  return (
    <>
      <Button
        variant="tonal"
        label="Choose backup file"
        icon={FolderOpen}
        isBusy={task.isRunning}
        onPress={chooseFile}
      />
      <TaskStatus task={task} />
      {selection && <RestoreSheet backup={selection.backup} onClose={closeSheet} />}
    </>
  );
}
