import {
  compareChronologically,
  type DateRange,
  getDatePart,
  type LocalDateTime,
  toWallClockMs,
} from '../calendar/calendar-date';
import { listNextOccurrences, listOccurrences } from '../calendar/recurrence';
import type { HealthEntry, PetRecords } from '../tables/tables';
import type { HealthLog } from './dose-logs';
import { getLogLookup } from './dose-logs';

/** An occurrence and the log that marks it, whose `occurrenceStart` differs after a time edit. */
export interface Dose {
  occurrenceStart: LocalDateTime;
  log: HealthLog | null;
}

/** Pairs the occurrences and logs of one date, nearest pair first, so exact matches always hold. */
export function matchLogs(
  occurrences: readonly LocalDateTime[],
  logs: readonly HealthLog[],
): Map<LocalDateTime, HealthLog> {
  const pairs = logs.flatMap((log) =>
    occurrences.map((occurrence) => ({
      log,
      occurrence,
      distanceMs: Math.abs(toWallClockMs(occurrence) - toWallClockMs(log.occurrenceStart)),
    })),
  );
  pairs.sort(
    (first, second) =>
      first.distanceMs - second.distanceMs ||
      compareChronologically(first.occurrence, second.occurrence) ||
      compareChronologically(first.log.occurrenceStart, second.log.occurrenceStart),
  );
  const logsByOccurrence = new Map<LocalDateTime, HealthLog>();
  const unmatchedLogs = new Set(logs);
  for (const { log, occurrence } of pairs) {
    if (!logsByOccurrence.has(occurrence) && unmatchedLogs.delete(log)) {
      logsByOccurrence.set(occurrence, log);
    }
  }
  return logsByOccurrence;
}

function createLogFinder(
  records: PetRecords,
  entry: HealthEntry,
): (occurrenceStart: LocalDateTime) => HealthLog | null {
  const listLogsOnDate = getLogLookup(records, entry);
  return (occurrenceStart) => {
    const date = getDatePart(occurrenceStart);
    const logs = listLogsOnDate(date);
    if (logs.length === 0) return null;
    const exactLog = logs.find((log) => log.occurrenceStart === occurrenceStart);
    if (exactLog) return exactLog;
    const occurrences = listOccurrences(entry, { startDate: date, endDate: date });
    return matchLogs(occurrences, logs).get(occurrenceStart) ?? null;
  };
}

/**
 * The log that marks an occurrence of `entry`. A log whose own occurrence was edited away marks
 * the nearest unmarked one of the same date, so that a given dose never becomes due again.
 */
export function findDoseLog(
  records: PetRecords,
  entry: HealthEntry,
  occurrenceStart: LocalDateTime,
): HealthLog | null {
  return createLogFinder(records, entry)(occurrenceStart);
}

/** The occurrences of `entry` within `range` with their logs, in ascending order. */
export function listDoses(records: PetRecords, entry: HealthEntry, range: DateRange): Dose[] {
  const occurrences = listOccurrences(entry, range);
  if (occurrences.length === 0) return [];
  const findLog = createLogFinder(records, entry);
  return occurrences.map((occurrenceStart) => ({ occurrenceStart, log: findLog(occurrenceStart) }));
}

/** Yields the occurrences at or after `earliest` that no log marks, in ascending order. */
export function* iterateUnmarkedOccurrences(
  records: PetRecords,
  entry: HealthEntry,
  earliest: LocalDateTime,
): Generator<LocalDateTime, undefined> {
  const findLog = createLogFinder(records, entry);
  for (let startIndex = 0, maxCount = 1; ; startIndex = maxCount, maxCount *= 3) {
    const occurrences = listNextOccurrences(entry, earliest, maxCount);
    yield* occurrences.slice(startIndex).filter((occurrence) => !findLog(occurrence));
    if (occurrences.length < maxCount) return;
  }
}
