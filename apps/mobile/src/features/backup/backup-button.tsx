import { createMessage } from '@pet-records/domain/messages/message';
import { type ReactNode, useState } from 'react';

import type { FileExchange } from '../../services/file-exchange';
import { useServices } from '../../services/services-context';
import { ActionStatus } from '../../shared/actions/action-status';
import { useAction } from '../../shared/actions/use-action';
import {
  type BackupResult,
  createBackup,
  recordSavedBackup,
} from '../../store/backup/create-backup';
import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Download, Share } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { useShowToast } from '../../ui/overlays/toast';
import { OmissionWarnings } from './omission-warnings';

/** Also shown on the recovery screen, so it must not use the router. */
export function BackupButton(): ReactNode {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { formatMessage } = useFormatter();
  const showToast = useShowToast();
  const isStoreReady = useAppSelector((state) => state.storage.status === 'ready');
  const [result, setResult] = useState<(BackupResult & { isSaved?: boolean }) | null>(null);
  const action = useAction({
    describeError: () => createMessage('backup.create.failed'),
    showsErrorInline: true,
    isCancelable: true,
  });

  async function markSaved(backup: BackupResult): Promise<void> {
    setResult({ ...backup, isSaved: true });
    await dispatch(recordSavedBackup(backup));
    showToast({ message: formatMessage('backup.create.saved') });
  }

  /** Only `saveFile` proves that the file was saved. After a share sheet or a download, the user says. */
  function startBackup(saveFile?: FileExchange['saveFile']): void {
    setResult(null);
    action.runAction(async ({ reportProgressAndYield }) => {
      const backup = await dispatch(createBackup(reportProgressAndYield, saveFile));
      if (backup && saveFile) await markSaved(backup);
      else setResult(backup);
    });
  }

  // The backup of a store that has not loaded would be empty.
  if (!isStoreReady) return null;
  return (
    <VStack gap="md">
      <Button
        label={formatMessage('backup.create.button')}
        icon={Download}
        isBusy={action.isRunning}
        onPress={() => startBackup(files.saveFile)}
      />
      {files.saveFile && (
        <Button
          variant="tonal"
          label={formatMessage('backup.create.sendButton')}
          icon={Share}
          isDisabled={action.isRunning}
          onPress={startBackup}
        />
      )}
      <ActionStatus action={action} />
      {result && !result.isSaved && (
        <Banner
          tone="info"
          message={formatMessage('backup.create.savedQuestion')}
          action={{
            label: formatMessage('backup.create.savedAnswer'),
            onPress: () => void markSaved(result),
          }}
        />
      )}
      {result && <OmissionWarnings omissions={result} />}
    </VStack>
  );
}
