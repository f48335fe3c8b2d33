import { type CalendarDate, getDatePart, type LocalDateTime } from './calendar-date';
import { toLocalDateTime } from './time-zone';

/** The current time on the wall clock of `timeZone`. */
export interface LocalTime {
  nowMs: number;
  now: LocalDateTime;
  today: CalendarDate;
  timeZone: string;
}

export function createLocalTime(nowMs: number, timeZone: string): LocalTime {
  const now = toLocalDateTime(nowMs, timeZone);
  return { nowMs, now, today: getDatePart(now), timeZone };
}
