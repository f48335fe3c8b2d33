import { memoizeByValue } from '../utilities/memoize';

/** `YYYY-MM-DD` with no time zone. String order is chronological order. */
export type CalendarDate = string;
/** `HH:mm` on the 24-hour clock. */
export type ClockTime = string;
/** `YYYY-MM-DDTHH:mm` with no time zone. String order is chronological order. */
export type LocalDateTime = string;
/** ISO 8601 UTC timestamp with milliseconds. String order is chronological order. */
export type Instant = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const MIN_DATE: CalendarDate = '1800-01-01';
export const MAX_DATE: CalendarDate = '2199-12-31';
export const MIN_DATE_TIME: LocalDateTime = `${MIN_DATE}T00:00`;
export const MAX_DATE_TIME: LocalDateTime = `${MAX_DATE}T23:59`;
/** Contains every date that the schemas accept. */
export const UNBOUNDED_RANGE: DateRange = { startDate: MIN_DATE, endDate: MAX_DATE };

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const MINUTES_PER_DAY = 24 * 60;
export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the month in [1, 12]. */
export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

/** Returns the weekday in [1, 7], where 1 is Monday. */
export function getIsoWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || DAYS_PER_WEEK;
}

/** The 7 weekdays in the order of a week that starts on `firstWeekday`. */
export function listWeekdaysFrom(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_value, index) => ((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1,
  );
}

// Both conversions are memoized, because `Date` is slow and all schedules list the same few dates.

/** Days since 1970-01-01. `Date` serves as a zone-free day counter: no offset is ever applied. */
export const toDayNumber = memoizeByValue((date: CalendarDate) => Date.parse(date) / MS_PER_DAY);

export const fromDayNumber = memoizeByValue((dayNumber: number): CalendarDate =>
  new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10),
);

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** The day of the month is clamped to the last day of the resulting month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const year = getYear(date);
  const monthIndex = getMonth(date) - 1 + monthCount;
  const sameDayMs = Date.UTC(year, monthIndex, getDayOfMonth(date));
  const lastDayMs = Date.UTC(year, monthIndex + 1, 0);
  return fromDayNumber(Math.min(sameDayMs, lastDayMs) / MS_PER_DAY);
}

/** Negative if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** The greatest n for which `addMonths(startDate, n) <= endDate`. */
export function countMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  const monthCount =
    (getYear(endDate) - getYear(startDate)) * 12 + getMonth(endDate) - getMonth(startDate);
  return addMonths(startDate, monthCount) <= endDate ? monthCount : monthCount - 1;
}

export function isInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** The years are those of [MIN_DATE, MAX_DATE]. */
const DATE_SOURCE = /(?:1[89]|2[01])\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/.source;
const TIME_SOURCE = /(?:[01]\d|2[0-3]):[0-5]\d/.source;
const SECONDS_SOURCE = /[0-5]\d\.\d\d\d/.source;
const TIME_PATTERN = new RegExp(`^${TIME_SOURCE}$`);

function isWithinMonth(date: CalendarDate): boolean {
  const year = getYear(date);
  const month = getMonth(date);
  return Date.UTC(year, month - 1, getDayOfMonth(date)) < Date.UTC(year, month, 1);
}

/** The predicate accepts an existing date that is followed by a match of `suffixSource`. */
function createDatePredicate(suffixSource: string): (text: string) => boolean {
  const pattern = new RegExp(`^${DATE_SOURCE}${suffixSource}$`);
  return (text) => pattern.test(text) && (text.slice(8, 10) <= '28' || isWithinMonth(text));
}

export const isCalendarDate = createDatePredicate('');
export const isLocalDateTime = createDatePredicate(`T${TIME_SOURCE}`);
export const isInstant = createDatePredicate(`T${TIME_SOURCE}:${SECONDS_SOURCE}Z`);

export function isClockTime(text: string): boolean {
  return TIME_PATTERN.test(text);
}

export function getDatePart(dateTime: LocalDateTime): CalendarDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): ClockTime {
  return dateTime.slice(11);
}

export function joinDateTime(date: CalendarDate, time: ClockTime): LocalDateTime {
  return `${date}T${time}`;
}

/** Milliseconds on a clock with no zone offset, for arithmetic that needs no `Intl` call. */
export function toWallClockMs(dateTime: LocalDateTime): number {
  return Date.parse(`${dateTime}:00Z`);
}

/** Truncates to the minute. */
export function fromWallClockMs(wallClockMs: number): LocalDateTime {
  return new Date(wallClockMs).toISOString().slice(0, 16);
}

/** Adds on the wall clock, disregarding daylight saving. */
export function addMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  return fromWallClockMs(toWallClockMs(dateTime) + minuteCount * MS_PER_MINUTE);
}

/** Counts on the wall clock, disregarding daylight saving. Negative if `end` precedes `start`. */
export function countMinutesBetween(start: LocalDateTime, end: LocalDateTime): number {
  return (toWallClockMs(end) - toWallClockMs(start)) / MS_PER_MINUTE;
}

export function pickLater(first: string, second: string): string {
  return first > second ? first : second;
}

export function pickEarlier(first: string, second: string): string {
  return first < second ? first : second;
}

/** Ascending comparator for two dates, local date-times or instants. */
export function compareChronologically(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
