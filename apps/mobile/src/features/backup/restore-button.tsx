import type { Backup } from '@pet-records/domain/backup/read-backup';
import { createMessage } from '@pet-records/domain/messages/message';
import { type ReactNode, useState } from 'react';

import type { PickedFile } from '../../services/file-exchange';
import { useServices } from '../../services/services-context';
import { ActionStatus } from '../../shared/actions/action-status';
import { useAction } from '../../shared/actions/use-action';
import { openBackup } from '../../store/backup/restore-backup';
import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { FolderOpen } from '../../ui/icons';
import { RestoreSheet } from './restore-sheet';

/** Picks and verifies a backup file, then offers to restore it. */
export function RestoreButton(): ReactNode {
  const { files } = useServices();
  const [selection, setSelection] = useState<{ file: PickedFile; backup: Backup }>();
  const { formatMessage } = useFormatter();
  const action = useAction({
    describeError: () => createMessage('backup.errors.unreadable'),
    showsErrorInline: true,
    isCancelable: true,
  });

  function chooseFile(): void {
    action.runAction(async ({ reportProgressAndYield }) => {
      const file = await files.pickFile();
      if (!file) return;
      try {
        setSelection({
          file,
          backup: await openBackup(file, reportProgressAndYield, formatMessage),
        });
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
        label={formatMessage('backup.restore.chooseFile')}
        icon={FolderOpen}
        isBusy={action.isRunning}
        onPress={chooseFile}
      />
      <ActionStatus action={action} />
      {selection && <RestoreSheet backup={selection.backup} onClose={closeSheet} />}
    </>
  );
}
