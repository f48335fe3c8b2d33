import { tzOffset } from '@date-fns/tz/tzOffset';

import {
  fromWallClockMs,
  type Instant,
  type LocalDateTime,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toWallClockMs,
} from './calendar-date';

/** Zones that IANA has renamed. A device can report one name while another knows only the other. */
const RENAMED_ZONES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Argentina/Catamarca', 'America/Catamarca'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Jujuy', 'America/Jujuy'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

/**
 * `tzOffset` returns NaN for a name that `Intl` rejects, as Hermes does with some valid ones, such as
 * Asia/Kolkata. The household's zone need not be the device's, so its other name is tried first. A
 * zone that is newer than the system has none, and only the engine's own offset is left.
 */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const date = new Date(epochMs);
  const offsetMinutes = tzOffset(timeZone, date);
  if (!Number.isNaN(offsetMinutes)) return offsetMinutes * MS_PER_MINUTE;
  const aliasOffset = RENAMED_ZONES.find((names) => names.includes(timeZone))
    ?.filter((name) => name !== timeZone)
    .map((name) => tzOffset(name, date))
    .find(Number.isFinite);
  return (aliasOffset ?? -date.getTimezoneOffset()) * MS_PER_MINUTE;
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
