import { memoizeWeakly } from '@pet-records/domain/utilities/memoize';
import type { Photo } from '@pet-records/domain/tables/tables';
import { getBackoffDelayMs } from '@pet-records/domain/sync/backoff';
import pLimit from 'p-limit';

import { hasStatus, isTransientError } from '../../services/api-client';
import { selectSession } from '../account/account-selectors';
import { runAuthenticated } from '../account/session';
import type { AppThunk } from '../create-store';
import { listLivePhotos } from './media-selectors';
import { runConcurrently } from '../sync/run-concurrently';

const DOWNLOAD_CONCURRENCY = 4;
const MAX_ATTEMPT_COUNT = 3;

/** Takes the extra argument of a thunk, of which each store has one. */
const getDownloads = memoizeWeakly(() => ({
  limitConcurrency: pLimit(DOWNLOAD_CONCURRENCY),
  promisesByPhotoId: new Map<string, Promise<boolean>>(),
}));

function downloadWithRetries(photoId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    const { api, photoStorage } = context.services;
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await getDownloads(context).limitConcurrency(async () => {
          if (!selectSession(getState())) return false;
          const bytes = await dispatch(runAuthenticated(() => api.downloadPhoto(photoId)));
          await photoStorage.writeBytes(photoId, bytes);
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

/** Like `ensurePhotoDownloaded`, but rejects if the server or the device's storage fails. */
function downloadIfMissing({ id, remoteKey }: Photo): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, context) => {
    const handle = await context.services.photoStorage.openPhoto(id, 'full');
    handle?.releaseUri();
    if (handle || remoteKey === null) return handle !== null;

    const { promisesByPhotoId } = getDownloads(context);
    const download =
      promisesByPhotoId.get(id) ??
      dispatch(downloadWithRetries(id)).finally(() => promisesByPhotoId.delete(id));
    promisesByPhotoId.set(id, download);
    return download;
  };
}

function logDownloadFailure(error: unknown): false {
  console.warn('Downloading a photo failed', error);
  return false;
}

/** Downloads the photo's file if it is missing. Resolves to whether the file is on this device. */
export function ensurePhotoDownloaded(photo: Photo): AppThunk<Promise<boolean>> {
  return (dispatch) => dispatch(downloadIfMissing(photo)).catch(logDownloadFailure);
}

/** The photos whose files are not on this device. */
export function listMissingPhotos(): AppThunk<Promise<Photo[]>> {
  return async (_dispatch, getState, { services }) => {
    const localIds = new Set(await services.photoStorage.listIds());
    return listLivePhotos(getState()).filter(({ id }) => !localIds.has(id));
  };
}

/**
 * Downloads every missing photo, and resolves to the number that are still missing. It stops early
 * if the server or the device's storage fails. If `onProgress` rejects, it stops and rejects too.
 */
export function downloadMissingPhotos(
  onProgress?: (completedCount: number, totalCount: number) => Promise<void> | void,
): AppThunk<Promise<number>> {
  return async (dispatch) => {
    const photos = await dispatch(listMissingPhotos());
    let missingCount = photos.length;
    let completedCount = 0;
    let hasFailed = false;
    if (photos.length > 0) await onProgress?.(0, photos.length);
    // Leaves one download free for a photo on the screen.
    await runConcurrently(photos, DOWNLOAD_CONCURRENCY - 1, async (photo) => {
      if (hasFailed) return;
      const isDownloaded = await dispatch(downloadIfMissing(photo)).catch((error: unknown) => {
        hasFailed = true;
        return logDownloadFailure(error);
      });
      if (isDownloaded) missingCount -= 1;
      completedCount += 1;
      await onProgress?.(completedCount, photos.length);
    });
    return missingCount;
  };
}
