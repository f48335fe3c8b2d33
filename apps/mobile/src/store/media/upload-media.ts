import type { Photo } from '@pet-records/domain/tables/tables';
import { isUploadNeeded, markPhotoUploaded } from '@pet-records/domain/media/media-uploads';

import { hasStatus } from '../../services/api-client';
import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import { selectRow } from '../tables/row-selectors';
import { listLivePhotos } from './media-selectors';
import { createRefusal, isRefused } from '../sync/pending-rows';
import { runConcurrently } from '../sync/run-concurrently';
import { changesRefused, cycleProgressed, pendingPhotosCounted } from '../sync/sync-slice';

const UPLOAD_CONCURRENCY = 2;
const UPLOAD_BATCH_SIZE = 8;

export function listPhotosToUpload(): AppThunk<Promise<Photo[]>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const photos = listLivePhotos(state).filter(
      (photo) => isUploadNeeded(photo) && !isRefused(state, photo),
    );
    if (photos.length === 0) return photos;
    const localIds = new Set(await services.photoStorage.listIds());
    return photos.filter(({ id }) => localIds.has(id));
  };
}

function storeRemoteKey(uploadedPhoto: Photo, remoteKey: string): AppThunk<Promise<void>> {
  return enqueueWrite(async ({ getState, writeRows }) => {
    const currentPhoto = selectRow(getState(), 'photos', uploadedPhoto);
    const row = currentPhoto && markPhotoUploaded(currentPhoto, uploadedPhoto, remoteKey);
    if (row) await writeRows([{ table: 'photos', row }]);
  });
}

/** Rejects only if another attempt can succeed. */
function uploadPhoto(photo: Photo, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const bytes = await services.photoStorage.readBytes(photo.id);
    if (!bytes) return;
    try {
      const remoteKey = await services.api.uploadPhoto(photo.id, bytes, signal);
      await dispatch(storeRemoteKey(photo, remoteKey));
    } catch (error) {
      // Another device deleted the photo, and the next pull brings its tombstone.
      if (hasStatus(error, 409)) return;
      if (!hasStatus(error, 413, 415)) throw error;
      const reason = error.code === 'quota_exceeded' ? 'quotaExceeded' : 'invalidFile';
      dispatch(changesRefused([createRefusal('photos', photo, reason, error.message)]));
    }
  };
}

/**
 * Uploads the local files that the server lacks. It must follow a push, since the server refuses the
 * file of a restored photo while it holds the tombstone.
 *
 * @param syncRows Called after each batch, so that a large album delays no edit.
 */
export function uploadPhotos(
  signal: AbortSignal,
  syncRows: () => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const photos = await dispatch(listPhotosToUpload());
    const totalCount = photos.length;
    const errors: unknown[] = [];
    let completedCount = 0;

    function reportProgress(): void {
      dispatch(pendingPhotosCounted(totalCount - completedCount));
      if (totalCount > 0)
        dispatch(cycleProgressed({ phase: 'upload', completedCount, totalCount }));
    }

    reportProgress();
    // One file that keeps failing must not block the rest. An outage ends the loop in `syncRows`.
    while (photos.length > 0 && errors.length < UPLOAD_BATCH_SIZE) {
      const batch = photos.splice(0, UPLOAD_BATCH_SIZE);
      await runConcurrently(batch, UPLOAD_CONCURRENCY, async (photo) => {
        try {
          await dispatch(uploadPhoto(photo, signal));
          completedCount += 1;
          reportProgress();
        } catch (error) {
          errors.push(error);
        }
      });
      await syncRows();
    }
    if (errors.length > 0) throw errors[0];
  };
}
