import type { Photo } from '@pet-records/domain/tables/tables';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PhotoHandle, PhotoSize } from '../../services/media-storage';
import { selectSession } from '../../store/account/account-selectors';
import { selectNow } from '../../store/household/household-time';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/root-reducer';
import { ensurePhotoDownloaded } from '../../store/media/download-media';
import { useServices } from '../../services/services-context';

interface FileState {
  status: 'opening' | 'downloading' | 'missing' | 'ready';
  uri?: string;
}

/** Changes when a missing file may have become available, and each minute. */
function selectRetryKey(state: RootState, { remoteKey, updatedAt }: Photo): string {
  const canDownload = state.sync.isConnected && Boolean(selectSession(state));
  return [remoteKey, updatedAt, canDownload, selectNow(state)].join();
}

/**
 * Opens the photo's file, downloading it if needed, and releases it on unmount. The calling
 * component must be keyed by the photo's id.
 */
export function usePhotoFile(photo: Photo, size: PhotoSize): FileState {
  const dispatch = useAppDispatch();
  const { photoStorage } = useServices();
  const [file, setFile] = useState<FileState>({ status: 'opening' });
  const retryKey = useAppSelector((state) => selectRetryKey(state, photo));
  const [attempt, setAttempt] = useState({ retryKey });
  const downloadFile = useEffectEvent(() => dispatch(ensurePhotoDownloaded(photo)));
  if (file.status === 'missing' && attempt.retryKey !== retryKey) setAttempt({ retryKey });

  useEffect(() => {
    let isActive = true;

    async function openFile(): Promise<PhotoHandle | null> {
      const handle = await photoStorage.openPhoto(photo.id, size);
      if (handle || !isActive) return handle;
      setFile((current) => (current.status === 'opening' ? { status: 'downloading' } : current));
      return (await downloadFile()) ? photoStorage.openPhoto(photo.id, size) : null;
    }

    const opening = openFile().catch((error: unknown) => {
      console.warn(`Opening photo ${photo.id} failed`, error);
      return null;
    });
    void opening.then((handle) => {
      if (isActive) setFile(handle ? { status: 'ready', uri: handle.uri } : { status: 'missing' });
    });
    return () => {
      isActive = false;
      void opening.then((handle) => handle?.releaseUri());
    };
  }, [photoStorage, photo.id, size, attempt]);

  return file;
}
