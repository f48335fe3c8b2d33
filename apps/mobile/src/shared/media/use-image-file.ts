import type { MediaRow } from '@pet-records/domain/tables/media-rows';
import { useEffect, useEffectEvent, useState } from 'react';

import type { FileHandle, FileVariant } from '../../services/media-storage';
import { selectSession } from '../../store/account/account-selectors';
import { selectNow } from '../../store/household/household-time';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/root-reducer';
import { ensureMediaDownloaded } from '../../store/media/download-media';
import { useServices } from '../../services/services-context';

interface FileState {
  status: 'opening' | 'downloading' | 'missing' | 'ready';
  uri?: string;
}

/** Changes when a missing file may have become available, and each minute. */
function selectRetryKey(state: RootState, { remoteKey, updatedAt }: MediaRow): string {
  const canDownload = state.sync.isConnected && Boolean(selectSession(state));
  return [remoteKey, updatedAt, canDownload, selectNow(state)].join();
}

/**
 * Opens the row's file, downloading it if needed, and releases it on unmount. The calling
 * component must be keyed by the row's id.
 */
export function useImageFile(row: MediaRow, variant: FileVariant): FileState {
  const dispatch = useAppDispatch();
  const { mediaStorage } = useServices();
  const [file, setFile] = useState<FileState>({ status: 'opening' });
  const retryKey = useAppSelector((state) => selectRetryKey(state, row));
  const [attempt, setAttempt] = useState({ retryKey });
  const downloadFile = useEffectEvent(() => dispatch(ensureMediaDownloaded(row)));
  if (file.status === 'missing' && attempt.retryKey !== retryKey) setAttempt({ retryKey });

  useEffect(() => {
    let isActive = true;

    async function openFile(): Promise<FileHandle | null> {
      const handle = await mediaStorage.openFile(row.id, variant);
      if (handle || !isActive) return handle;
      setFile((current) => (current.status === 'opening' ? { status: 'downloading' } : current));
      return (await downloadFile()) ? mediaStorage.openFile(row.id, variant) : null;
    }

    const opening = openFile().catch((error: unknown) => {
      console.warn(`Opening file ${row.id} failed`, error);
      return null;
    });
    void opening.then((handle) => {
      if (isActive) setFile(handle ? { status: 'ready', uri: handle.uri } : { status: 'missing' });
    });
    return () => {
      isActive = false;
      void opening.then((handle) => handle?.releaseUri());
    };
  }, [mediaStorage, row.id, variant, attempt]);

  return file;
}
