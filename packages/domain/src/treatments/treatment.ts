import isDeepEqual from 'fast-deep-equal';

import {
  addMinutes,
  countDaysBetween,
  getDatePart,
  type LocalDateTime,
} from '../calendar/calendar-date';
import { toLocalDateTime } from '../calendar/time-zone';
import { getDefaultItemId } from '../lookups/default-items';
import type { HealthEntry, HealthLog, Pet, PetRecords } from '../tables/tables';
import { memoizeWeakly } from '../utilities/memoize';
import { findLatestLog, indexLogGroups, type LogGroup } from './dose-logs';
import { listPhases, type Phases } from './phases';

/** A health entry with its phases and its logs. */
export interface Treatment {
  pet: Pet;
  entry: HealthEntry;
  phases: Phases;
  /** By ascending `latest`. */
  logGroups: readonly LogGroup[];
}

const SYMPTOM_TYPE_ID = getDefaultItemId('healthType', 'Symptom');

const latestTreatments = new WeakMap<HealthEntry, Treatment>();

function resolveTreatment(records: PetRecords, entry: HealthEntry): Treatment {
  const treatment = {
    pet: records.pet,
    entry,
    phases: listPhases(records, entry),
    logGroups: indexLogGroups(records).get(entry.id) ?? [],
  };
  const latestTreatment = latestTreatments.get(entry);
  // The comparison is quick, because stored rows and unchanged log groups keep their identity.
  if (latestTreatment && isDeepEqual(latestTreatment, treatment)) return latestTreatment;
  latestTreatments.set(entry, treatment);
  return treatment;
}

const getTreatmentLookup = memoizeWeakly((records: PetRecords) =>
  memoizeWeakly((entry: HealthEntry) => resolveTreatment(records, entry)),
);

/** Keeps its identity until the pet, the entry, or one of its phases or logs changes. */
export function getTreatment(records: PetRecords, entry: HealthEntry): Treatment {
  return getTreatmentLookup(records)(entry);
}

export function isSymptom({ typeId }: Pick<HealthEntry, 'typeId'>): boolean {
  return typeId === SYMPTOM_TYPE_ID;
}

/** Whether `occurrence` precedes the time from which the doses of `entry` count as given or missed. */
export function isBeforeTracking(
  entry: HealthEntry,
  occurrence: LocalDateTime,
  timeZone: string,
): boolean {
  if (entry.trackedFrom !== null) return occurrence < entry.trackedFrom;
  const dayCount = countDaysBetween(getDatePart(entry.createdAt), getDatePart(occurrence));
  // The zone conversion is slow, and changes the date by at most a day.
  if (Math.abs(dayCount) > 1) return dayCount < 0;
  return occurrence <= toLocalDateTime(Date.parse(entry.createdAt), timeZone);
}

/** Whether `entry` does not repeat and was saved for a time that had come. */
export function isPastOneOff(entry: HealthEntry, timeZone: string): boolean {
  if (entry.repeat !== 'none') return false;
  // The minute of `trackedFrom` has begun, so a start in it has passed.
  const start = entry.trackedFrom === null ? entry.start : addMinutes(entry.start, -1);
  return isBeforeTracking(entry, start, timeZone);
}

/** Whether the entry has one date and no later phase. */
export function isOneOff({ entry, phases }: Treatment): boolean {
  return (
    entry.repeat === 'none' && phases.every(({ kind }) => kind === 'first' || kind === 'archive')
  );
}

/** Whether the entry is a course of doses, which has phases, a history and a supply to show. */
export function hasPlan(treatment: Treatment): boolean {
  return !isOneOff(treatment) && !isSymptom(treatment.entry);
}

/** Whether the entry only records something that happened, and so has no dose. */
export function isHistoryOnly(treatment: Treatment, timeZone: string): boolean {
  const { entry } = treatment;
  return isSymptom(entry) || (isOneOff(treatment) && isPastOneOff(entry, timeZone));
}

export const findLastGivenLog = memoizeWeakly(({ logGroups }: Treatment): HealthLog | null =>
  findLatestLog(logGroups, (log) => log.status === 'done'),
);
