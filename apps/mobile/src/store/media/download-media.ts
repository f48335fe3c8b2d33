import type { MediaRow, MediaTableRow } from '@pet-records/domain/tables/media-rows';
import { getBackoffDelayMs } from '@pet-records/domain/sync/backoff';

import { hasStatus, isTransientError } from '../../services/api-client';
import { hasFile } from '../../services/media-storage';
import { selectSession } from '../account/account-selectors';
import { runAuthenticated } from '../account/session';
import type { AppThunk } from '../create-store';
import { runConcurrently } from '../sync/run-concurrently';
import { DOWNLOAD_CONCURRENCY } from './media-runtime';
import { listLiveMedia } from './media-selectors';
import { retainFile } from './start-media-cleanup';

const MAX_ATTEMPT_COUNT = 3;

function downloadWithRetries(id: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { api, mediaStorage }, mediaRuntime }) => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await mediaRuntime.downloadQueue(async () => {
          if (!selectSession(getState())) return false;
          const bytes = await dispatch(runAuthenticated(() => api.downloadMedia(id)));
          // The release removes the file if its row was deleted during the download.
          const releaseFile = dispatch(retainFile(id));
          await mediaStorage.writeBytes(id, bytes).finally(releaseFile);
          return true;
        });
      } catch (error) {
        if (hasStatus(error, 404)) return false;
        const canRetry = isTransientError(error) && getState().sync.isConnected;
        if (!canRetry || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
      const delayMs = getBackoffDelayMs(attemptCount, Math.random());
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  };
}

/** Like `ensureMediaDownloaded`, but rejects if the server or the device's storage fails. */
function downloadIfMissing({ id, remoteKey }: MediaRow): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services, mediaRuntime: { downloadsById } }) => {
    if (await hasFile(services.mediaStorage, id)) return true;
    if (remoteKey === null) return false;
    const download =
      downloadsById.get(id) ??
      dispatch(downloadWithRetries(id)).finally(() => downloadsById.delete(id));
    downloadsById.set(id, download);
    return download;
  };
}

function logDownloadFailure(error: unknown): false {
  console.warn('Downloading a file failed', error);
  return false;
}

/** Downloads the row's file if it is missing. Resolves to whether the file is on this device. */
export function ensureMediaDownloaded(row: MediaRow): AppThunk<Promise<boolean>> {
  return (dispatch) => dispatch(downloadIfMissing(row)).catch(logDownloadFailure);
}

/** The rows whose files are not on this device: of the pet `petId`, or of every pet. */
export function listMissingMedia(petId?: string): AppThunk<Promise<MediaTableRow[]>> {
  return async (_dispatch, getState, { services }) => {
    const localIds = new Set(await services.mediaStorage.listIds());
    return listLiveMedia(getState(), petId).filter(({ row }) => !localIds.has(row.id));
  };
}

/**
 * Downloads the files of `listMissingMedia`, and resolves to the number that are still missing. It
 * stops early if the server or the device's storage fails, and rejects if `onProgress` does.
 */
export function downloadMissingMedia(
  onProgress?: (completedCount: number, totalCount: number) => Promise<void> | void,
  petId?: string,
): AppThunk<Promise<number>> {
  return async (dispatch) => {
    const missingMedia = await dispatch(listMissingMedia(petId));
    const totalCount = missingMedia.length;
    let missingCount = totalCount;
    let completedCount = 0;
    let hasFailed = false;
    if (totalCount > 0) await onProgress?.(0, totalCount);
    // Leaves one download free for a file on the screen.
    await runConcurrently(missingMedia, DOWNLOAD_CONCURRENCY - 1, async ({ row }) => {
      if (hasFailed) return;
      const isDownloaded = await dispatch(downloadIfMissing(row)).catch((error: unknown) => {
        hasFailed = true;
        return logDownloadFailure(error);
      });
      if (isDownloaded) missingCount -= 1;
      completedCount += 1;
      await onProgress?.(completedCount, totalCount);
    });
    return missingCount;
  };
}
