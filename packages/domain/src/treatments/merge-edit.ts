import type { Prescription } from '../schemas/schedule-fields';
import { hasEqualDosing, normalizePrescription } from './prescriptions';

interface EditVersions {
  /** What the form showed when it opened. */
  original: Prescription;
  edited: Prescription;
  /** What is stored now, which sync may have changed. */
  stored: Prescription;
}

export interface MergedEdit {
  prescription: Prescription;
  isScheduleChanged: boolean;
}

/**
 * Merges the schedule and the details separately, so that an edit of one cannot revert the other.
 * Returns `null` if both sides changed the same one.
 *
 * @param comparesStart Whether the form offered the start date.
 */
export function mergeEdit(
  { original, edited, stored }: EditVersions,
  comparesStart: boolean,
): MergedEdit | null {
  function pickVersion(
    isEqual: (first: Prescription, second: Prescription) => boolean,
  ): Prescription | null {
    if (isEqual(original, edited) || isEqual(stored, edited)) return stored;
    return isEqual(original, stored) ? edited : null;
  }
  const scheduleSource = pickVersion(
    (first, second) =>
      hasEqualDosing(first, second) && (!comparesStart || first.start === second.start),
  );
  const detailsSource = pickVersion(
    (first, second) => (first.details ?? '').trim() === (second.details ?? '').trim(),
  );
  if (!scheduleSource || !detailsSource) return null;
  return {
    prescription: { ...normalizePrescription(scheduleSource), details: detailsSource.details },
    isScheduleChanged: scheduleSource !== stored,
  };
}
