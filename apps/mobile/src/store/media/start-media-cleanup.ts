import type { Photo } from '@pet-records/domain/tables/tables';

import { addAppListener, type AppThunk } from '../create-store';
import { formatShardKeyPrefix } from '../persistence/shard-format';
import { storeLoaded } from '../persistence/storage-slice';
import { enqueueWrite } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import {
  listLiveRows,
  listStoredRows,
  selectPartition,
  selectStoredRow,
} from '../tables/row-selectors';
import { partitionsWritten } from '../tables/tables-reducer';

/**
 * Only the photo's own tombstone proves that its file is unused: an absent row or pet can still
 * arrive. An unreadable shard of the same album may hold a later version of the row.
 */
function selectIsFileUnused(state: RootState, photo: Photo): boolean {
  if (!selectStoredRow(state, 'photos', photo)?.row.deleted) return false;
  const albumKeyPrefix = formatShardKeyPrefix('photos', photo.petId);
  return !state.storage.unreadableKeys.some((key) => key.startsWith(albumKeyPrefix));
}

/**
 * Decides and removes inside the write queue, where a restore writes its files and then its rows in
 * one task. Each photo is a task of its own, so a save waits for at most one removal.
 */
function removeUnusedFiles(photos: readonly Photo[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { photoStorage } }) => {
    const deletedPhotos = photos.filter((photo) => selectIsFileUnused(getState(), photo));
    if (deletedPhotos.length === 0) return;
    try {
      const storedIds = new Set(await photoStorage.listIds());
      for (const photo of deletedPhotos.filter(({ id }) => storedIds.has(id))) {
        await dispatch(
          enqueueWrite(async () => {
            if (selectIsFileUnused(getState(), photo)) await photoStorage.removePhoto(photo.id);
          }),
        );
      }
    } catch (error) {
      console.warn('Removing unused photo files failed; the next launch retries', error);
    }
  };
}

/** Removes a photo's files when its row becomes a tombstone, and any that remain at launch. */
export function startPhotoCleanup(): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      addAppListener({
        actionCreator: storeLoaded,
        effect: () => {
          const tombstones = listStoredRows(getState(), 'photos').filter(({ row }) => row.deleted);
          return dispatch(removeUnusedFiles(tombstones.map(({ row }) => row)));
        },
      }),
    );
    dispatch(
      addAppListener({
        actionCreator: partitionsWritten,
        effect: ({ payload: updates }, listener) => {
          const previousState = listener.getOriginalState();
          const previousPhotos = updates
            .filter(({ table }) => table === 'photos')
            .flatMap(({ partitionKey }) =>
              listLiveRows(selectPartition(previousState, 'photos', partitionKey)),
            );
          return dispatch(removeUnusedFiles(previousPhotos));
        },
      }),
    );
  };
}
