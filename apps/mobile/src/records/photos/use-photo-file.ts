import type { Photo } from '@pet-records/domain/schemas/tables';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PhotoHandle, PhotoSize } from '../../services/photo-storage';
import { useAppDispatch } from '../../store/hooks';
import { ensurePhotoDownloaded } from '../../store/sync/download-photo';
import { useServices } from '../services-context';

interface FileState {
  status: 'opening' | 'downloading' | 'missing' | 'ready';
  uri?: string;
}

/**
 * Opens the photo's file, downloading it if needed, and releases it on unmount. A missing file is
 * tried again when `remoteKey` changes. The calling component must be keyed by the photo's id.
 */
export function usePhotoFile(photo: Photo, size: PhotoSize): FileState & { retry: () => void } {
  const dispatch = useAppDispatch();
  const { photoStorage } = useServices();
  const [state, setState] = useState<FileState>({ status: 'opening' });
  const retryKey = photo.remoteKey;
  const [attempt, setAttempt] = useState({ retryKey });
  const downloadFile = useEffectEvent(() => dispatch(ensurePhotoDownloaded(photo)));
  if (state.status === 'missing' && attempt.retryKey !== retryKey) setAttempt({ retryKey });

  useEffect(() => {
    let isActive = true;

    async function openFile(): Promise<PhotoHandle | null> {
      const handle = await photoStorage.open(photo.id, size);
      if (handle || !isActive) return handle;
      setState({ status: 'downloading' });
      return (await downloadFile()) ? photoStorage.open(photo.id, size) : null;
    }

    const opening = openFile().catch((error: unknown) => {
      console.warn(`Opening photo ${photo.id} failed`, error);
      return null;
    });
    void opening.then((handle) => {
      if (isActive) setState(handle ? { status: 'ready', uri: handle.uri } : { status: 'missing' });
    });
    return () => {
      isActive = false;
      void opening.then((handle) => handle?.release());
    };
  }, [photoStorage, photo.id, size, attempt]);

  return { ...state, retry: () => setAttempt({ retryKey }) };
}
