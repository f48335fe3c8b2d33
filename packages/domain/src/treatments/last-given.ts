import {
  type CalendarDate,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { Schedule } from '../calendar/recurrence';
import type { HealthEntry } from '../tables/tables';
import { isWeeklyOrRarer } from './prescriptions';

/** Whether saving a new entry with `schedule` must ask when it was last given. */
export function needsLastGivenDate(schedule: Schedule, now: LocalDateTime): boolean {
  return isWeeklyOrRarer(schedule) && schedule.start <= now;
}

/**
 * The fields that count and track `schedule` from a dose given on `givenDate`. That dose's log has
 * `trackedFrom` as its occurrence, and no time.
 */
export function countFromLastGiven(
  schedule: Schedule,
  givenDate: CalendarDate,
): Pick<HealthEntry, 'start' | 'recurrenceStart'> & { trackedFrom: LocalDateTime } {
  const givenDose = joinDateTime(givenDate, getTimePart(schedule.start));
  const start = givenDate < getDatePart(schedule.start) ? givenDose : schedule.start;
  return { start, recurrenceStart: givenDose, trackedFrom: givenDose };
}
