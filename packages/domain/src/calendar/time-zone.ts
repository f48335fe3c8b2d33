import { tzOffset } from '@date-fns/tz/tzOffset';

import {
  fromWallClockMs,
  type Instant,
  type LocalDateTime,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toWallClockMs,
} from './calendar-date';

/**
 * `tzOffset` returns NaN for a zone name that `Intl` rejects, as Hermes does with some valid ones,
 * such as Asia/Kolkata. `timeZone` is always the device's zone, so the engine's own offset applies.
 */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const date = new Date(epochMs);
  const offsetMinutes = tzOffset(timeZone, date);
  return (Number.isNaN(offsetMinutes) ? -date.getTimezoneOffset() : offsetMinutes) * MS_PER_MINUTE;
}

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

/** The wall-clock time in the IANA `timeZone` at `epochMs`, truncated to the minute. */
export function toLocalDateTime(epochMs: number, timeZone: string): LocalDateTime {
  return fromWallClockMs(epochMs + getOffsetMs(epochMs, timeZone));
}

/**
 * The instant at which clocks in `timeZone` show `dateTime`. A time that a daylight saving
 * transition skips moves forward by the gap; a repeated time resolves to its first instant.
 */
export function toEpochMs(dateTime: LocalDateTime, timeZone: string): number {
  const wallClockMs = toWallClockMs(dateTime);
  const offsetBeforeMs = getOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const candidateMs = wallClockMs - offsetBeforeMs;
  const offsetAfterMs = getOffsetMs(candidateMs, timeZone);
  if (offsetAfterMs === offsetBeforeMs) return candidateMs;

  const isSkipped = getOffsetMs(wallClockMs - offsetAfterMs, timeZone) !== offsetAfterMs;
  return isSkipped ? candidateMs : wallClockMs - offsetAfterMs;
}
