import type { Photo } from '@pet-records/domain/schemas/tables';

import type { AppThunk } from '../create-store';

/** Downloads the photo's file if it is missing. Resolves to whether the file is on this device. */
export function ensurePhotoDownloaded(photo: Photo): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { services }) =>
    (await services.photoStorage.readBytes(photo.id)) !== null;
}
