import { formatFileName } from '@pet-records/domain/media/file-names';
import { getMediaType, type MediaTableRow } from '@pet-records/domain/tables/media-rows';
import { FILE_EXTENSIONS } from '@pet-records/domain/media/media-types';
import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';

import type { AppThunk } from '../create-store';
import { ensureMediaDownloaded } from './download-media';

/** Hands a row's file to the share sheet or the viewer, after downloading it if needed. */
export function exportMedia(
  method: 'shareFile' | 'viewFile',
  media: MediaTableRow,
  baseName: string,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services: { files, mediaStorage } }) => {
    const { row } = media;
    const mimeType = getMediaType(media);
    const name = formatFileName(baseName, FILE_EXTENSIONS[mimeType]);
    return files[method]({ name, mimeType }, async (writeChunk) => {
      await dispatch(ensureMediaDownloaded(row));
      const bytes = await mediaStorage.readBytes(row.id);
      if (bytes) return writeChunk(bytes);
      const isUploaded = row.remoteKey !== null;
      throw new UserFacingError(
        createMessage(isUploaded ? 'documents.notDownloaded' : 'documents.notUploaded'),
      );
    });
  };
}
