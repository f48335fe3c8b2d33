import { useEffect, useState } from 'react';

import { selectAccount } from '../../store/account/account-selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { downloadMissingMedia, listMissingMedia } from '../../store/media/download-media';

export interface MissingFiles {
  missingCount: number;
  /** In [0, 1] while `downloadAll` runs, and otherwise `null`. */
  downloadedFraction: number | null;
  /** Resolves to the number of files that are still missing. */
  downloadAll: () => Promise<number>;
}

/** Tracks the photos and documents whose files are not on this device. */
export function useMissingFiles(): MissingFiles {
  const dispatch = useAppDispatch();
  const { pullCursor } = useAppSelector(selectAccount);
  const [missingCount, setMissingCount] = useState(0);
  const [downloadedFraction, setDownloadedFraction] = useState<number | null>(null);

  useEffect(() => {
    dispatch(listMissingMedia()).then(
      (media) => setMissingCount(media.length),
      (error: unknown) => console.warn('Listing the missing files failed', error),
    );
  }, [dispatch, pullCursor]);

  async function downloadAll(): Promise<number> {
    const remainingCount = await dispatch(
      downloadMissingMedia((count, totalCount) => setDownloadedFraction(count / totalCount)),
    ).finally(() => setDownloadedFraction(null));
    setMissingCount(remainingCount);
    return remainingCount;
  }

  return { missingCount, downloadedFraction, downloadAll };
}
