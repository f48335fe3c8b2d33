import { hasFile, type MediaStorage } from '../../services/media-storage';
import type { AppThunk } from '../create-store';
import { retainFile } from './start-media-cleanup';

/**
 * Stores the file `id`, then runs `writeRow`. A failure leaves neither, and the next launch removes a
 * file that a killed process left without its row. Repeating a call stores nothing twice.
 */
export function addMedia(
  id: string,
  writeFile: (mediaStorage: MediaStorage) => Promise<void>,
  writeRow: AppThunk<Promise<void>>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { mediaStorage } }) => {
    const releaseFile = dispatch(retainFile(id));
    try {
      if (!(await hasFile(mediaStorage, id))) await writeFile(mediaStorage);
      await dispatch(writeRow);
    } finally {
      await releaseFile();
    }
  };
}
