import {
  type CalendarDate,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
} from '../calendar/calendar-date';
import { listOccurrences, type Schedule } from '../calendar/recurrence';
import type { HealthEntry } from '../tables/tables';
import { findPhaseAt } from './phases';
import { createPhasePlan } from './plan-change';
import { isWeeklyOrRarer } from './prescriptions';
import type { Revision } from './revision';
import type { Treatment } from './treatment';

/** The date of a treatment's last dose, or why there is none. */
export type LastGivenAnswer = { date: CalendarDate } | 'never' | 'unknown';

/** Whether a new entry with `schedule`, whose editor opened at `openedAt`, needs an answer. */
export function needsLastGivenDate(schedule: Schedule, openedAt: LocalDateTime): boolean {
  return isWeeklyOrRarer(schedule) && schedule.start < openedAt;
}

/**
 * The fields that count and track `schedule` from a dose given on `givenDate`. That dose's log has
 * `trackedFrom` as its occurrence, and no time.
 */
export function countFromLastGiven(
  schedule: Schedule,
  givenDate: CalendarDate,
): Pick<HealthEntry, 'start' | 'recurrenceStart'> & { trackedFrom: LocalDateTime } {
  const { start, recurrenceStart } = schedule;
  const scheduledDose = listOccurrences(schedule, { startDate: givenDate, endDate: givenDate })[0];
  if (scheduledDose) {
    return { start, recurrenceStart: recurrenceStart ?? start, trackedFrom: scheduledDose };
  }
  const givenDose = joinDateTime(givenDate, getTimePart(start));
  return {
    start: givenDate < getDatePart(start) ? givenDose : start,
    recurrenceStart: givenDose,
    trackedFrom: givenDose,
  };
}

/** Counts `treatment` from a dose given on `givenDate`. A series with steps keeps its dates. */
export function planLastGiven(
  { entry, phases }: Treatment,
  givenDate: CalendarDate,
): Revision & { givenDose: LocalDateTime } {
  const { prescription } = findPhaseAt(phases, joinDateTime(givenDate, '23:59'));
  const givenDose = countFromLastGiven(prescription, givenDate).trackedFrom;
  if (phases.some(({ kind }) => kind === 'step')) {
    return { givenDose, entryChanges: {}, phaseWrites: [] };
  }
  const { start, recurrenceStart } = countFromLastGiven(entry, givenDate);
  const phaseWrites = phases.flatMap(({ id, kind, effectiveFrom, prescription: stored }) => {
    if (kind === 'first' || kind === 'archive') return [];
    const recounted = { ...stored, ...countFromLastGiven(stored, givenDate) };
    return [{ id, plan: createPhasePlan(kind, recounted, effectiveFrom) }];
  });
  return { givenDose, entryChanges: { start, recurrenceStart }, phaseWrites };
}
