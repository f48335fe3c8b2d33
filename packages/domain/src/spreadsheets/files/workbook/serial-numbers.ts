import { MS_PER_DAY } from '../../../calendar/calendar-date';

// A workbook holds a date and time as a serial number: the days since its epoch, without a zone.

/** The serial number of 1970-01-01 in each date system. */
const UNIX_EPOCH_SERIALS = { 1900: 25_569, 1904: 24_107 };
export type DateSystem = keyof typeof UNIX_EPOCH_SERIALS;

export function toSerialNumber(wallClockMs: number): number {
  return wallClockMs / MS_PER_DAY + UNIX_EPOCH_SERIALS[1900];
}

/** The ISO 8601 form, rounded to seconds; `null` outside the range of dates. */
export function formatSerialNumber(serialNumber: number, dateSystem: DateSystem): string | null {
  const wallClockMs = (serialNumber - UNIX_EPOCH_SERIALS[dateSystem]) * MS_PER_DAY;
  return new Date(Math.round(wallClockMs / 1000) * 1000).toJSON();
}
