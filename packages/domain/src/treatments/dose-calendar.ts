import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getDatePart,
  getIsoWeekday,
  pickLater,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { iterateDosesBackward } from './doses';
import type { Treatment } from './treatment';
import { getTreatmentStatus } from './treatment-status';

export const CALENDAR_DAY_COUNT = 3 * DAYS_PER_WEEK;

function getWeekStart(date: CalendarDate, firstWeekday: number): CalendarDate {
  return addDays(date, -((getIsoWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/**
 * The first date of the weeks that a treatment's calendar opens on. They end with the current week,
 * or that of the last dose if the treatment is over, and begin no earlier than the treatment.
 */
export function getCalendarStart(
  treatment: Treatment,
  time: LocalTime,
  firstWeekday: number,
): CalendarDate {
  const isRunning = getTreatmentStatus(treatment, time) === 'current';
  const lastDose = isRunning ? null : iterateDosesBackward(treatment, time.now, time).next().value;
  const lastWeekStart = getWeekStart(getDatePart(lastDose?.start ?? time.now), firstWeekday);
  return pickLater(
    addDays(lastWeekStart, DAYS_PER_WEEK - CALENDAR_DAY_COUNT),
    getWeekStart(getDatePart(treatment.entry.start), firstWeekday),
  );
}
