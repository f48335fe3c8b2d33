import {
  addDays,
  addMinutes,
  compareChronologically,
  type DateRange,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
  MAX_DATE_TIME,
  MIN_DATE_TIME,
  MINUTES_PER_DAY,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { Repeat } from '../calendar/recurrence';
import type { HealthLog } from '../tables/tables';
import { getLogDueTime, listLogsBetween } from './dose-logs';
import { type DoseState, findOverdueCandidate, getDoseState } from './dose-state';
import { matchLogs } from './match-logs';
import { findLastOccurrence, listPhaseOccurrences, type Occurrence } from './occurrences';
import { findPhaseAt, type Phase } from './phases';
import { getScheduledAmount } from './prescriptions';
import { isHistoryOnly, isSymptom, type Treatment } from './treatment';

/** An occurrence with its logs, or a logged dose that has no occurrence. */
export interface Dose extends Occurrence {
  treatment: Treatment;
  /** False for an as-needed or extra dose, whose `start` is the time at which it was given. */
  isScheduled: boolean;
  state: DoseState;
  /** Every statement about the dose. The first decides its state, time and amount. */
  logs: readonly HealthLog[];
}

export interface DoseAmount {
  value: number;
  unit: string | null;
}

const NO_LOGS: readonly HealthLog[] = [];
const MAX_DAYS_BY_REPEAT: Record<Repeat, number> = {
  none: 1,
  asNeeded: 1,
  daily: 1,
  weekly: 7,
  monthly: 31,
  yearly: 366,
};
/** How many occurrences an iterator lists at first, and at most, in one step. */
const MIN_PAGE_SIZE = 2;
const MAX_PAGE_SIZE = 256;

/** The amount that was given, or else the one that is due. */
export function getDoseAmount({ logs: [log], phase, start, isScheduled }: Dose): DoseAmount | null {
  if (log && log.amount !== null) return { value: log.amount, unit: log.doseUnit };
  const value = isScheduled ? getScheduledAmount(phase.prescription, getTimePart(start)) : null;
  return value === null ? null : { value, unit: phase.prescription.doseUnit };
}

/** Unique within a household, and unchanged when a scheduled dose is marked. */
export function getDoseKey({ treatment, start, isScheduled, logs }: Dose): string {
  return isScheduled ? `${treatment.entry.id}/${start}` : (logs[0]?.id ?? '');
}

/** The phases from which the doses of `treatment` come. */
export function listDosePhases(treatment: Treatment, { timeZone }: LocalTime): readonly Phase[] {
  return isHistoryOnly(treatment, timeZone) ? [] : treatment.phases;
}

/** The logs that can mark an occurrence in [`from`, `until`), and those that compete with them. */
export function listNearbyLogs(
  { phases, logGroups }: Treatment,
  from: LocalDateTime,
  until: LocalDateTime,
): HealthLog[] {
  if (logGroups.length === 0) return [];
  const maxGapDays = Math.max(
    ...phases.map(
      ({ prescription }) => MAX_DAYS_BY_REPEAT[prescription.repeat] * prescription.repeatInterval,
    ),
  );
  const margin = maxGapDays * MINUTES_PER_DAY;
  return listLogsBetween(
    logGroups,
    addMinutes(from, -margin),
    addMinutes(until, margin),
    getLogDueTime,
  );
}

/** The doses that start in [`from`, `until`), in ascending order. */
export function listDosesBetween(
  treatment: Treatment,
  from: LocalDateTime,
  until: LocalDateTime,
  time: LocalTime,
): Dose[] {
  if (isSymptom(treatment.entry)) return [];
  const phases = listDosePhases(treatment, time);
  const occurrences = listPhaseOccurrences(phases, from, until);
  const nearbyLogs = listNearbyLogs(treatment, from, until);
  const knownStarts = new Set(nearbyLogs.length > 0 ? occurrences.map(({ start }) => start) : []);
  const { logsByOccurrence, unscheduledLogs } = matchLogs(phases, nearbyLogs, knownStarts);
  const hasPastDose = (occurrences[0]?.start ?? time.now) < time.now;
  const overdueCandidate = hasPastDose ? findOverdueCandidate(treatment, time) : null;

  const doses = occurrences.map(({ start, phase }): Dose => {
    const logs = logsByOccurrence.get(start) ?? NO_LOGS;
    const state = getDoseState(treatment, start, logs[0], overdueCandidate, time);
    return { treatment, start, phase, isScheduled: true, state, logs };
  });
  const unscheduledDoses = unscheduledLogs.flatMap((logs): Dose[] => {
    const start = getLogDueTime(logs[0]);
    if (start < from || start >= until) return [];
    const phase = findPhaseAt(treatment.phases, start);
    return [{ treatment, start, phase, isScheduled: false, state: logs[0].status, logs }];
  });
  if (unscheduledDoses.length === 0) return doses;
  return [...doses, ...unscheduledDoses].sort((first, second) =>
    compareChronologically(first.start, second.start),
  );
}

/** The doses on the dates of `range`, in ascending order. */
export function listDoses(
  treatment: Treatment,
  { startDate, endDate }: DateRange,
  time: LocalTime,
): Dose[] {
  const until = joinDateTime(addDays(endDate, 1), '00:00');
  return listDosesBetween(treatment, joinDateTime(startDate, '00:00'), until, time);
}

/** The scheduled dose at `start`, or `null` if none is due then. */
export function findDose(treatment: Treatment, start: LocalDateTime, time: LocalTime): Dose | null {
  const doses = listDosesBetween(treatment, start, addMinutes(start, 1), time);
  return doses.find((dose) => dose.isScheduled) ?? null;
}

/** Yields the doses at or after `from`, in ascending order. It ends only if the treatment does. */
export function* iterateDoses(
  treatment: Treatment,
  from: LocalDateTime,
  time: LocalTime,
): Generator<Dose, undefined> {
  const phases = listDosePhases(treatment, time);
  let pageStart = from;
  for (
    let size = MIN_PAGE_SIZE;
    pageStart < MAX_DATE_TIME;
    size = Math.min(size * 4, MAX_PAGE_SIZE)
  ) {
    const occurrences = listPhaseOccurrences(phases, pageStart, MAX_DATE_TIME, size + 1);
    const pageEnd = occurrences[size]?.start ?? MAX_DATE_TIME;
    yield* listDosesBetween(treatment, pageStart, pageEnd, time);
    pageStart = pageEnd;
  }
}

/** Yields the doses before `until`, in descending order. */
export function* iterateDosesBackward(
  treatment: Treatment,
  until: LocalDateTime,
  time: LocalTime,
): Generator<Dose, undefined> {
  const phases = listDosePhases(treatment, time);
  let pageEnd = until;
  for (
    let dayCount = 0;
    pageEnd > MIN_DATE_TIME;
    dayCount = Math.min(dayCount * 4 + 1, MAX_PAGE_SIZE / 4)
  ) {
    const latest = findLastOccurrence(phases, pageEnd);
    const pageStart = latest
      ? addMinutes(latest.start, -dayCount * MINUTES_PER_DAY)
      : MIN_DATE_TIME;
    yield* listDosesBetween(treatment, pageStart, pageEnd, time).reverse();
    pageEnd = pageStart;
  }
}

/** The dose that `log` marks. Its occurrence differs from the log's own after some edits. */
export function findLoggedDose(treatment: Treatment, log: HealthLog, time: LocalTime): Dose | null {
  const dueTime = getLogDueTime(log);
  const from = findLastOccurrence(treatment.phases, dueTime)?.start ?? dueTime;
  const [next] = listPhaseOccurrences(treatment.phases, dueTime, MAX_DATE_TIME, 1);
  const doses = listDosesBetween(treatment, from, addMinutes(next?.start ?? dueTime, 1), time);
  return doses.find(({ logs }) => logs.some(({ id }) => id === log.id)) ?? null;
}
