import {
  compareChronologically,
  getDatePart,
  joinDateTime,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import {
  findPreviousOccurrence,
  listNextOccurrences,
  listOccurrences,
} from '../calendar/recurrence';
import { groupByKey } from '../utilities/group-by-key';
import { memoizeWeakly } from '../utilities/memoize';
import type { HealthEntry, PetRecords } from '../tables/tables';
import type { HealthLog } from './dose-logs';
import { listEntryLogs } from './dose-logs';
import { type Dose, findDoseLog, matchLogs } from './doses';
import { findNextOccurrence, findOverdueOccurrence } from './entry-status';

const groupLogsByDate = memoizeWeakly((logs: readonly HealthLog[]) =>
  groupByKey(logs, (log) => getDatePart(log.occurrenceStart)),
);

/** The doses of one date, latest first. A log that marks no occurrence is a dose of its own. */
function mergeDoses(occurrences: readonly LocalDateTime[], logs: readonly HealthLog[]): Dose[] {
  const logsByOccurrence = matchLogs(occurrences, logs);
  const matchedLogs = new Set(logsByOccurrence.values());
  return [
    ...occurrences.map((occurrenceStart) => ({
      occurrenceStart,
      log: logsByOccurrence.get(occurrenceStart) ?? null,
    })),
    ...logs
      .filter((log) => !matchedLogs.has(log))
      .map((log) => ({ occurrenceStart: log.occurrenceStart, log })),
  ].sort((first, second) => compareChronologically(second.occurrenceStart, first.occurrenceStart));
}

function* iterateDoseHistory(
  records: PetRecords,
  entry: HealthEntry,
  now: LocalDateTime,
): Generator<Dose, undefined> {
  const logsByDate = groupLogsByDate(listEntryLogs(records, entry));
  const logDates = [...logsByDate.keys()].sort();
  const { archivedOn } = records.pet;
  const cutoff = archivedOn !== null && archivedOn < now ? joinDateTime(archivedOn, '00:00') : now;
  let occurrence = findPreviousOccurrence(entry, cutoff);
  while (occurrence !== null || logDates.length > 0) {
    const logDate = logDates.at(-1) ?? '';
    const occurrenceDate = getDatePart(occurrence ?? '');
    const date = logDate > occurrenceDate ? logDate : occurrenceDate;
    if (date === logDate) logDates.pop();
    if (date === occurrenceDate) {
      occurrence = findPreviousOccurrence(entry, joinDateTime(date, '00:00'));
    }
    const occurrences = listOccurrences(entry, { startDate: date, endDate: date });
    yield* mergeDoses(occurrences, logsByDate.get(date) ?? []).filter(
      ({ occurrenceStart, log }) => log !== null || occurrenceStart < cutoff,
    );
  }
}

/**
 * The latest `maxCount` doses of `entry` that are marked or past, in descending order. Unmarked
 * doses stop at the date on which the pet was archived.
 */
export function listDoseHistory(
  records: PetRecords,
  entry: HealthEntry,
  now: LocalDateTime,
  maxCount: number,
): Dose[] {
  const doses: Dose[] = [];
  for (const dose of iterateDoseHistory(records, entry, now)) {
    if (doses.push(dose) >= maxCount) break;
  }
  return doses;
}

function findLatestPastDose(
  records: PetRecords,
  entry: HealthEntry,
  now: LocalDateTime,
): Dose | null {
  for (const dose of iterateDoseHistory(records, entry, now)) {
    if (dose.occurrenceStart < now) return dose;
  }
  return null;
}

/**
 * In ascending order: the overdue dose, or else the latest past one if it is marked or of today;
 * the next dose if it was marked early; and the next unmarked dose, unless the pet is archived.
 */
export function listCurrentDoses(records: PetRecords, entry: HealthEntry, time: LocalTime): Dose[] {
  const doses: Dose[] = [];
  const overdueOccurrence = findOverdueOccurrence(records, entry, time);
  if (overdueOccurrence) {
    doses.push({ occurrenceStart: overdueOccurrence, log: null });
  } else {
    const pastDose = findLatestPastDose(records, entry, time.now);
    if (pastDose && (pastDose.log || pastDose.occurrenceStart >= time.today)) doses.push(pastDose);
  }

  for (const occurrenceStart of listNextOccurrences(entry, time.now, 1)) {
    const log = findDoseLog(records, entry, occurrenceStart);
    if (log) doses.push({ occurrenceStart, log });
  }
  const nextOccurrence = findNextOccurrence(records, entry, time);
  if (nextOccurrence && records.pet.archivedOn === null) {
    doses.push({ occurrenceStart: nextOccurrence, log: null });
  }
  return doses;
}
