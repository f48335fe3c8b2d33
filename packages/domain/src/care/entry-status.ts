import type { LocalDateTime } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { findPreviousOccurrence } from '../calendar/recurrence';
import type { HealthEntry, PetRecords } from '../tables/tables';
import type { HealthLog } from './dose-logs';
import { canBeOverdue } from './active-records';
import { findLastDoneLog } from './dose-logs';
import { findDoseLog, iterateUnmarkedOccurrences } from './doses';

interface EntryStatus {
  overdueOccurrence: LocalDateTime | null;
  nextOccurrence: LocalDateTime | null;
  lastDoneLog: HealthLog | null;
}

/** The latest occurrence before the current minute, if it is unmarked and can be overdue. */
export function findOverdueOccurrence(
  records: PetRecords,
  entry: HealthEntry,
  time: LocalTime,
): LocalDateTime | null {
  if (records.pet.archivedOn !== null) return null;
  const occurrence = findPreviousOccurrence(entry, time.now);
  if (occurrence === null || !canBeOverdue(entry, occurrence, time)) return null;
  return findDoseLog(records, entry, occurrence) ? null : occurrence;
}

/** The first unmarked occurrence at or after the current minute. */
export function findNextOccurrence(
  records: PetRecords,
  entry: HealthEntry,
  time: LocalTime,
): LocalDateTime | null {
  return iterateUnmarkedOccurrences(records, entry, time.now).next().value ?? null;
}

export function getEntryStatus(
  records: PetRecords,
  entry: HealthEntry,
  time: LocalTime,
): EntryStatus {
  return {
    overdueOccurrence: findOverdueOccurrence(records, entry, time),
    nextOccurrence: findNextOccurrence(records, entry, time),
    lastDoneLog: findLastDoneLog(records, entry),
  };
}
