import {
  addMinutes,
  type LocalDateTime,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '../calendar/calendar-date';
import { toEpochMs } from '../calendar/time-zone';

/** Exceeds the largest daylight saving shift, 2 hours, plus the seconds that `LocalTime` omits. */
export const MAX_CLOCK_SHIFT_MINUTES = 121;

/** An offset of whole days is in calendar days; any other is elapsed time. */
export function getTriggerMs(
  occurrenceStart: LocalDateTime,
  offsetMin: number,
  timeZone: string,
): number {
  return offsetMin % MINUTES_PER_DAY === 0
    ? toEpochMs(addMinutes(occurrenceStart, -offsetMin), timeZone)
    : toEpochMs(occurrenceStart, timeZone) - offsetMin * MS_PER_MINUTE;
}
