import { type CalendarDate, getDatePart, type LocalDateTime } from '../calendar/calendar-date';
import { toInstant, toLocalDateTime } from '../calendar/time-zone';

/** The current time on the wall clock of `timeZone`. */
export interface LocalTime {
  now: LocalDateTime;
  today: CalendarDate;
  timeZone: string;
}

export function createLocalTime(nowMs: number, timeZone: string): LocalTime {
  const now = toLocalDateTime(nowMs, timeZone);
  return { now, today: getDatePart(now), timeZone };
}

/** Milliseconds on a clock with no zone offset, for arithmetic that needs no `Intl` call. */
export function toWallClockMs(dateTime: LocalDateTime): number {
  return Date.parse(`${dateTime}:00Z`);
}

export function fromWallClockMs(wallClockMs: number): LocalDateTime {
  return toInstant(wallClockMs).slice(0, 16);
}
