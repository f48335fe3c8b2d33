import { FREE_PET_LIMIT } from '../billing/entitlement';
import type { Pet, Row } from '../tables/tables';
import { mergeRows, reviveRow } from '../sync/row-versions';

/** Why a user without a subscription cannot restore `backupPets`, or `null` if they can. */
export function describePetLimitRefusal(
  devicePets: readonly Pet[],
  backupPets: readonly Pet[],
): string | null {
  const petCount = new Set([...devicePets, ...backupPets].map((pet) => pet.id)).size;
  const excessCount = petCount - Math.max(FREE_PET_LIMIT, devicePets.length, backupPets.length);
  if (excessCount <= 0) return null;
  return `This backup and this device have ${petCount} pets between them, and the free plan holds ${FREE_PET_LIMIT}. Subscribe to combine them, or restore on a device that has no other pets.`;
}

/**
 * The version to store for a row of a backup. Each field keeps its later value, and a tie goes to
 * the device. A live row is undeleted as a new edit even if the device has no tombstone for it,
 * since the server may hold one.
 *
 * @param hasLocalFile Whether the row is a photo whose file is on the device. Clearing its
 * `remoteKey` makes sync upload the file again, which the server may have deleted.
 */
export function restoreRow(
  backupRow: Row,
  deviceRow: Row | undefined,
  hasLocalFile: boolean,
  nowMs: number,
): Row {
  let row = deviceRow ? mergeRows(backupRow, deviceRow) : backupRow;
  // A record never changes its pet: rows are stored by pet, so it would exist twice.
  if (deviceRow && 'petId' in deviceRow) row = { ...row, petId: deviceRow.petId };
  if (backupRow.deleted) return row;
  const liveRow = reviveRow(row.deleted ? backupRow : row, deviceRow, nowMs);
  return hasLocalFile ? { ...liveRow, remoteKey: null } : liveRow;
}
