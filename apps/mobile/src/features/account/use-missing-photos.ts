import { useEffect, useState } from 'react';

import { selectAccount } from '../../store/account/account-selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { downloadMissingPhotos, listMissingPhotos } from '../../store/media/download-media';

export interface MissingPhotos {
  missingCount: number;
  /** In [0, 1] while `downloadAll` runs, and otherwise `null`. */
  downloadedFraction: number | null;
  /** Resolves to the number of photos that are still missing. */
  downloadAll: () => Promise<number>;
}

/** Tracks the photos whose files are not on this device. */
export function useMissingPhotos(): MissingPhotos {
  const dispatch = useAppDispatch();
  const { lastSyncedAt } = useAppSelector(selectAccount);
  const [missingCount, setMissingCount] = useState(0);
  const [downloadedFraction, setDownloadedFraction] = useState<number | null>(null);

  useEffect(() => {
    dispatch(listMissingPhotos()).then(
      (photos) => setMissingCount(photos.length),
      (error: unknown) => console.warn('Listing the missing photos failed', error),
    );
  }, [dispatch, lastSyncedAt]);

  async function downloadAll(): Promise<number> {
    const remainingCount = await dispatch(
      downloadMissingPhotos((count, totalCount) => setDownloadedFraction(count / totalCount)),
    ).finally(() => setDownloadedFraction(null));
    setMissingCount(remainingCount);
    return remainingCount;
  }

  return { missingCount, downloadedFraction, downloadAll };
}
