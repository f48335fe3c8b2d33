import { EPOCH } from '../schemas/fields';
import { overwriteFields } from './row-versions';
import type { MediaTableName } from '../tables/tables';
import type { MediaRow } from '../tables/media-rows';

/**
 * Whether the server may lack the file of a live row. A tombstone deletes the file, so a `remoteKey`
 * counts only if it was set after the row was last restored.
 */
export function isUploadNeeded({ remoteKey, fieldUpdatedAt }: MediaRow): boolean {
  if (remoteKey === null) return true;
  const restoredAt = fieldUpdatedAt?.deleted;
  return restoredAt !== undefined && restoredAt >= (fieldUpdatedAt?.remoteKey ?? EPOCH);
}

/**
 * The next version of `currentRow` after an upload that began at version `uploadedRow`, or `null` if
 * the row was deleted in between.
 */
export function markUploaded(
  table: MediaTableName,
  currentRow: MediaRow,
  uploadedRow: MediaRow,
  remoteKey: string,
): MediaRow | null {
  if (currentRow.fieldUpdatedAt?.deleted !== uploadedRow.fieldUpdatedAt?.deleted) return null;
  // A `nowMs` of 0 gives the earliest possible version. A concurrent restore on another device is
  // then later than `remoteKey` even if this device's clock is fast.
  return overwriteFields(table, currentRow, { remoteKey }, 0);
}
