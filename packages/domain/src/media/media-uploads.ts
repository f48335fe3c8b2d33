import type { Photo } from '../tables/tables';
import { overwriteFields } from '../sync/row-versions';
import { EPOCH } from '../schemas/fields';

/**
 * Whether the server may lack the file of a live photo. A tombstone deletes the file, so a
 * `remoteKey` counts only if it was set after the photo was last restored.
 */
export function isUploadNeeded({ remoteKey, fieldUpdatedAt }: Photo): boolean {
  if (remoteKey === null) return true;
  const restoredAt = fieldUpdatedAt?.deleted;
  return restoredAt !== undefined && restoredAt >= (fieldUpdatedAt?.remoteKey ?? EPOCH);
}

/**
 * The next version of `currentPhoto` after an upload that began at version `uploadedPhoto`, or `null`
 * if the photo was deleted in between.
 */
export function markPhotoUploaded(
  currentPhoto: Photo,
  uploadedPhoto: Photo,
  remoteKey: string,
): Photo | null {
  if (currentPhoto.fieldUpdatedAt?.deleted !== uploadedPhoto.fieldUpdatedAt?.deleted) return null;
  // A `nowMs` of 0 gives the earliest possible version. A concurrent restore on another device is
  // then later than `remoteKey` even if this device's clock is fast.
  return overwriteFields('photos', currentPhoto, { remoteKey }, 0);
}
