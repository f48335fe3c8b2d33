import { MEDIA_TABLE_NAMES } from '@pet-records/domain/tables/tables';

import { CACHED_FILE_RETENTION_MS } from '../../services/file-exchange';
import { addAppListener, type AppThunk } from '../create-store';
import { formatShardKeyPrefix } from '../persistence/shard-format';
import { storeLoaded } from '../persistence/storage-slice';
import { enqueueWrite } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import { listLiveRows, selectPartition, selectStoredRow } from '../tables/row-selectors';
import { createTimeSlicer } from '../tasks/time-slicer';
import { listLiveMedia } from './media-selectors';

/** A file is unused if no live row has its id, and no unreadable shard can hold such a row. */
function selectIsFileUnused(state: RootState, id: string): boolean {
  const { status, unreadableKeys } = state.storage;
  if (status !== 'ready') return false;
  for (const table of MEDIA_TABLE_NAMES) {
    for (const petId of Object.keys(state.tables[table])) {
      const row = selectStoredRow(state, table, { id, petId })?.row;
      const keyPrefix = formatShardKeyPrefix(table, petId);
      if (row) return row.deleted && !unreadableKeys.some((key) => key.startsWith(keyPrefix));
    }
  }
  return unreadableKeys.length === 0;
}

/**
 * Removes the stored files that match `isCandidate` and are unused. It decides and removes inside
 * the write queue, where a restore writes its files and then its rows in one task. Each file is a
 * task of its own, so a save waits for at most one removal.
 */
export function removeUnusedFiles(isCandidate: (id: string) => boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { mediaStorage }, mediaRuntime }) => {
    async function removeIfUnused(id: string): Promise<void> {
      const isRetained = [...mediaRuntime.retentions].some((retention) => retention.id === id);
      if (!isRetained && selectIsFileUnused(getState(), id)) await mediaStorage.removeFile(id);
    }

    try {
      const reportProgressAndYield = createTimeSlicer();
      for (const id of (await mediaStorage.listIds()).filter(isCandidate)) {
        await dispatch(enqueueWrite(() => removeIfUnused(id)));
        await reportProgressAndYield('common.delete', 0);
      }
    } catch (error) {
      console.warn('Removing unused files failed; the next launch retries', error);
    }
  };
}

/** Keeps the file `id` until the returned function is called, which removes it if it is unused. */
export function retainFile(id: string): AppThunk<() => Promise<void>> {
  return (dispatch, getState, { mediaRuntime: { retentions } }) => {
    const retention = { id };
    retentions.add(retention);
    return async () => {
      retentions.delete(retention);
      if (!selectIsFileUnused(getState(), id)) return;
      await dispatch(removeUnusedFiles((storedId) => storedId === id));
    };
  };
}

/** For a device whose records have been removed. It does not use the write queue. */
export function removeAllMedia(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { mediaStorage } }) => {
    for (const id of await mediaStorage.listIds()) await mediaStorage.removeFile(id);
  };
}

/** The ids of the rows that are live in `previousState`, and deleted or absent in `state`. */
function listRemovedIds(previousState: RootState, state: RootState): string[] {
  return MEDIA_TABLE_NAMES.flatMap((table) =>
    Object.entries(previousState.tables[table]).flatMap(([petId, previousPartition]) => {
      const partition = selectPartition(state, table, petId);
      if (partition === previousPartition) return [];
      const liveIds = new Set(listLiveRows(partition).map(({ id }) => id));
      return listLiveRows(previousPartition).flatMap(({ id }) => (liveIds.has(id) ? [] : id));
    }),
  );
}

/** Removes a file when its row stops being live, and at launch any that an interruption left. */
export function startMediaCleanup(): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(
      addAppListener({
        actionCreator: storeLoaded,
        effect: () => {
          services.files.removeCachedFiles?.(CACHED_FILE_RETENTION_MS);
          const liveIds = new Set(listLiveMedia(getState()).map(({ row }) => row.id));
          return dispatch(removeUnusedFiles((id) => !liveIds.has(id)));
        },
      }),
    );
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          MEDIA_TABLE_NAMES.some((table) => state.tables[table] !== previousState.tables[table]),
        effect: async (_action, listener) => {
          const removedIds = new Set(listRemovedIds(listener.getOriginalState(), getState()));
          if (removedIds.size > 0) await dispatch(removeUnusedFiles((id) => removedIds.has(id)));
        },
      }),
    );
  };
}
