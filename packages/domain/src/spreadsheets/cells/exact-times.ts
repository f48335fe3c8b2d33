import {
  type Instant,
  type LocalDateTime,
  MS_PER_MINUTE,
  toWallClockMs,
} from '../../calendar/calendar-date';
import { toInstant } from '../../calendar/time-zone';

// A date cell has no zone, so an instant is text in the form of ISO 8601.

const EXACT_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}[+-]\d\d:\d\d$/;

/** `instant` with the UTC offset at which it is `localDateTime`: "2027-01-02T08:10:05.250-05:00". */
export function formatExactTime(instant: Instant, localDateTime: LocalDateTime): string {
  const offsetMin = Math.ceil((toWallClockMs(localDateTime) - Date.parse(instant)) / MS_PER_MINUTE);
  const offset = toInstant(Math.abs(offsetMin) * MS_PER_MINUTE).slice(11, 16);
  return `${localDateTime}${instant.slice(16, -1)}${offsetMin < 0 ? '-' : '+'}${offset}`;
}

/** `null` if `text` has another form. */
export function findExactTime(text: string): Instant | null {
  const epochMs = EXACT_TIME_PATTERN.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(epochMs) ? null : toInstant(epochMs);
}
