import {
  compareChronologically,
  countMinutesBetween,
  type LocalDateTime,
} from '../calendar/calendar-date';
import { listNextOccurrences } from '../calendar/recurrence';
import { getLogDateTime } from '../tables/definitions/health-logs';
import type { HealthLog } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';
import { compareByTimeGiven, getLogDueTime } from './dose-logs';
import { findLastOccurrence, findNextOccurrence, getGapMinutes } from './occurrences';
import type { Phase } from './phases';

/** The statements about one dose. The first decides: `done` outranks `skipped`, then the earliest. */
type DoseLogs = [HealthLog, ...HealthLog[]];

interface LogMatches {
  logsByOccurrence: Map<LocalDateTime, DoseLogs>;
  /** As-needed and extra doses, and those whose occurrence is gone and has no successor. */
  unscheduledLogs: DoseLogs[];
}

interface Candidate {
  logs: DoseLogs;
  start: LocalDateTime;
  distance: number;
}

function compareByRank(first: HealthLog, second: HealthLog): number {
  return (
    Number(second.status === 'done') - Number(first.status === 'done') ||
    Number(first.completedLocalDateTime === null) -
      Number(second.completedLocalDateTime === null) ||
    compareByTimeGiven(first, second)
  );
}

/**
 * The occurrences on either side of the vanished one of `logs` that are under half a gap away from
 * it, or within a quarter of the time given, as when 08:00 is corrected to 20:00.
 */
function listCandidates(phases: readonly Phase[], logs: DoseLogs): Candidate[] {
  const dueTime = getLogDueTime(logs[0]);
  const givenTime = getLogDateTime(logs[0]);
  // A dose that a later phase removed cannot change the history before that phase.
  const originIndex = phases.findLastIndex(
    ({ prescription, firstDose }) =>
      firstDose <= dueTime && listNextOccurrences(prescription, dueTime, 1)[0] === dueTime,
  );
  return [findLastOccurrence(phases, dueTime), findNextOccurrence(phases, dueTime)].flatMap(
    (occurrence) => {
      if (!occurrence || phases.indexOf(occurrence.phase) <= originIndex) return [];
      const gap = getGapMinutes(phases, occurrence);
      const dueDistance = Math.abs(countMinutesBetween(dueTime, occurrence.start));
      const givenDistance = Math.abs(countMinutesBetween(givenTime, occurrence.start));
      const isNear = dueDistance < gap / 2 || givenDistance <= gap / 4;
      const distance = Math.min(dueDistance, givenDistance);
      return isNear ? [{ logs, start: occurrence.start, distance }] : [];
    },
  );
}

/**
 * A log marks its own occurrence. If that no longer exists, it marks the nearest unmarked one, one
 * to one, so that an edit never makes a given dose due again.
 *
 * @param knownStarts Occurrences that are known to exist, which saves searching for them.
 */
export function matchLogs(
  phases: readonly Phase[],
  allLogs: readonly HealthLog[],
  knownStarts: ReadonlySet<LocalDateTime>,
): LogMatches {
  const logsByOccurrence = new Map<LocalDateTime, DoseLogs>();
  const unmatchedLogs = new Set<DoseLogs>();
  const candidates: Candidate[] = [];
  groupByKey(allLogs, (log) => log.occurrenceStart ?? log.id).forEach((logs, key) => {
    logs.sort(compareByRank);
    const isScheduled = logs[0].occurrenceStart !== null;
    if (isScheduled && (knownStarts.has(key) || findNextOccurrence(phases, key)?.start === key)) {
      logsByOccurrence.set(key, logs);
      return;
    }
    unmatchedLogs.add(logs);
    if (isScheduled) candidates.push(...listCandidates(phases, logs));
  });

  candidates.sort(
    (first, second) =>
      first.distance - second.distance ||
      compareChronologically(first.start, second.start) ||
      compareByRank(first.logs[0], second.logs[0]),
  );
  for (const { logs, start } of candidates) {
    if (!logsByOccurrence.has(start) && unmatchedLogs.delete(logs))
      logsByOccurrence.set(start, logs);
  }
  return { logsByOccurrence, unscheduledLogs: [...unmatchedLogs] };
}
