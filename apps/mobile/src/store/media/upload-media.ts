import {
  getMediaType,
  type MediaRow,
  type MediaTableRow,
} from '@pet-records/domain/tables/media-rows';
import { isUploadNeeded, markUploaded } from '@pet-records/domain/sync/media-uploads';

import { type ApiError, hasStatus } from '../../services/api-client';
import { selectSession } from '../account/account-selectors';
import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import { runConcurrently } from '../sync/run-concurrently';
import { selectRow } from '../tables/row-selectors';
import { listLiveMedia } from './media-selectors';

const UPLOAD_CONCURRENCY = 2;
const UPLOAD_BATCH_SIZE = 8;
const COMPARISON_LIFETIME_MS = 6 * 3_600_000;

interface UploadOptions {
  signal: AbortSignal;
  /** Called after each batch, so that other devices need not wait for a whole album. */
  syncRows: () => Promise<void>;
  /** Whether the server has already rejected this version's file. */
  isRejected: (row: MediaRow) => boolean;
  onRejected: (media: MediaTableRow, error: ApiError) => void;
  onProgress: (completedCount: number, totalCount: number) => void;
}

/** Makes the next `uploadMedia` ask the server which files it holds. */
export function invalidateServerFiles(): AppThunk {
  return (_dispatch, _getState, { mediaRuntime }) => {
    mediaRuntime.serverComparison = null;
  };
}

/** A `remoteKey` outlives its file if the server is restored from a dump, or the account changes. */
function compareWithServer(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { api, clock }, mediaRuntime }) => {
    const userId = selectSession(getState())?.userId;
    const comparedAtMs = clock.getEpochMs();
    const previous = mediaRuntime.serverComparison;
    const ageMs = previous ? Math.abs(comparedAtMs - previous.comparedAtMs) : Infinity;
    if (previous?.userId === userId && ageMs < COMPARISON_LIFETIME_MS) return;

    const uploadedMedia = listLiveMedia(getState()).filter(({ row }) => !isUploadNeeded(row));
    const missingIds = new Set(uploadedMedia.map(({ row }) => row.id));
    if (missingIds.size > 0) for (const id of await api.listMediaIds(signal)) missingIds.delete(id);
    mediaRuntime.serverComparison = { userId, comparedAtMs, missingIds };
  };
}

/** The rows whose file is on this device and, as far as is known, not on the server. */
export function listMediaToUpload(): AppThunk<Promise<MediaTableRow[]>> {
  return async (_dispatch, getState, { services, mediaRuntime }) => {
    const candidates = listLiveMedia(getState()).filter(
      ({ row }) => isUploadNeeded(row) || mediaRuntime.serverComparison?.missingIds.has(row.id),
    );
    if (candidates.length === 0) return candidates;
    const localIds = new Set(await services.mediaStorage.listIds());
    return candidates.filter(({ row }) => localIds.has(row.id));
  };
}

function storeRemoteKey(
  { table, row: uploadedRow }: MediaTableRow,
  remoteKey: string,
): AppThunk<Promise<void>> {
  return enqueueWrite(async ({ getState, writeRows }) => {
    const currentRow = selectRow(getState(), table, uploadedRow);
    const row = currentRow && markUploaded(table, currentRow, uploadedRow, remoteKey);
    if (row) await writeRows([{ table, row } as MediaTableRow]);
  });
}

/** Rejects only if another attempt can succeed. */
function uploadFile(
  media: MediaTableRow,
  { signal, onRejected }: UploadOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { api, mediaStorage }, mediaRuntime }) => {
    const { id } = media.row;
    const bytes = await mediaStorage.readBytes(id);
    if (!bytes) return;
    try {
      const remoteKey = await api.uploadMedia(id, bytes, getMediaType(media), signal);
      mediaRuntime.serverComparison?.missingIds.delete(id);
      await dispatch(storeRemoteKey(media, remoteKey));
    } catch (error) {
      // Another device deleted the row, and the next pull brings its tombstone.
      if (hasStatus(error, 409)) return;
      if (!hasStatus(error, 413, 415)) throw error;
      onRejected(media, error);
    }
  };
}

/**
 * Uploads the local files that the server lacks. It must follow a push, since the server refuses the
 * file of a restored row while it holds the tombstone.
 */
export function uploadMedia(options: UploadOptions): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { signal, syncRows, isRejected, onProgress } = options;
    await dispatch(compareWithServer(signal));
    const queue = (await dispatch(listMediaToUpload())).filter(({ row }) => !isRejected(row));
    const totalCount = queue.length;
    const errors: unknown[] = [];
    let completedCount = 0;

    onProgress(completedCount, totalCount);
    // One file that keeps failing must not block the rest. An outage ends the loop after a batch.
    while (queue.length > 0 && errors.length < UPLOAD_BATCH_SIZE) {
      await runConcurrently(
        queue.splice(0, UPLOAD_BATCH_SIZE),
        UPLOAD_CONCURRENCY,
        async (media) => {
          try {
            await dispatch(uploadFile(media, options));
            completedCount += 1;
            onProgress(completedCount, totalCount);
          } catch (error) {
            errors.push(error);
          }
        },
      );
      await syncRows();
    }
    if (errors.length > 0) throw errors[0];
  };
}
