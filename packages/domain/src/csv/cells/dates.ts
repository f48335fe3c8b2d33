import {
  type CalendarDate,
  type ClockTime,
  getDatePart,
  getTimePart,
  isCalendarDate,
} from '../../calendar/calendar-date';
import { toLocalDateTime } from '../../calendar/time-zone';
import { CsvInputError, quoteText } from '../errors';
import { findMonth } from './month-names';
import { parseTime } from './times';

/** `yearFirst` matters only for two-digit years, as in 20/05/07, and is never detected. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface DateContext {
  /** With `null`, a date that depends on the order raises a question. */
  dateOrder: DateOrder | null;
  /** The order of dates such as 07.05.2020. */
  dottedDateOrder: DateOrder | null;
  locale: string;
  timeZone: string | undefined;
}

export interface DateTimeCell {
  date: CalendarDate;
  time: ClockTime | null;
}

/** Two-digit years below it are in the 2000s, the others in the 1900s. */
const CENTURY_PIVOT = 50;
const ORDER_DEPENDENT_PATTERN =
  /^(?:[a-z]{3,9}day,? |[a-z]{3},? )?(\d\d?)([-/ ])(\d\d?)\2(\d{4}|\d\d)\b/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
/** Groups: time, UTC offset. */
const TIME_SUFFIX_PATTERN =
  /(?:T|\s(?:at )?)(\d\d?:\d\d[\d:.]*(?:\s?[ap]\.?m\.?)?|\d\d?\s?[ap]\.?m\.?)\s?(Z|UTC|GMT|[+-](?:0\d|1[0-4]):?[0-5]\d)?$/i;

function buildDate(year: string, month: string, day: string): CalendarDate | null {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const date = `${year.length === 2 ? century : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

/** The order that `cell` proves, by being a date in that order only. */
export function detectDateOrder(cell: string): DateOrder | null {
  const match = ORDER_DEPENDENT_PATTERN.exec(cell.trim());
  if (!match) return null;
  const [, first = '', , second = '', year = ''] = match;
  if (Number(first) > 12) return buildDate(year, second, first) ? 'dayFirst' : null;
  return Number(second) > 12 && buildDate(year, first, second) ? 'monthFirst' : null;
}

function findDate(text: string, context: DateContext): CalendarDate | null {
  const { locale } = context;
  const dateOrder = /\d\./.test(text) ? context.dottedDateOrder : context.dateOrder;
  const parts = text
    .replace(WEEKDAY_PATTERN, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(?:st|nd|rd|th)(?: of)?\b/i, '$1')
    .match(/\d+|[^\d\s,./'’年月日–-]+/g);
  if (parts?.length !== 3) return null;
  const [first, second = '', third = ''] = parts;
  const toMonth = (part: string): string =>
    /\d/.test(part) ? part : String(findMonth(part, locale) ?? '');

  if (!/\d/.test(first)) return buildDate(third, toMonth(first), second);
  if (first.length === 4 || (dateOrder === 'yearFirst' && third.length <= 2)) {
    return buildDate(first, toMonth(second), third);
  }
  const dayFirstDate = buildDate(third, toMonth(second), first);
  if (dateOrder === 'dayFirst' || !/\d/.test(second)) return dayFirstDate;
  const monthFirstDate = buildDate(third, first, second);
  if (dateOrder === 'monthFirst' || dayFirstDate === monthFirstDate) return monthFirstDate;
  throw new CsvInputError(
    `Choose whether the day or the month comes first in dates such as ${quoteText(text)}.`,
    'dateOrder',
  );
}

function splitDateTime(text: string, context: DateContext): DateTimeCell & { offset?: string } {
  if (isCalendarDate(text)) return { date: text, time: null };
  const timeMatch = TIME_SUFFIX_PATTERN.exec(text);
  const date = findDate(text.slice(0, timeMatch?.index), context);
  if (date === null) {
    // A serial number counts from 1900 or from 1904, and the file does not say which.
    const advice = /^\d{5}([.,]\d+)?$/.test(text)
      ? 'Format the column as dates in your spreadsheet and save it again.'
      : 'Check the day, month and year, or write it like 2020-05-27.';
    throw new CsvInputError(`${quoteText(text)} isn’t a date. ${advice}`);
  }
  return { date, time: timeMatch?.[1] ? parseTime(timeMatch[1]) : null, offset: timeMatch?.[2] };
}

/** Reads a date with an optional time. A time with a UTC offset is converted to `timeZone`. */
export function parseDateTime(text: string, context: DateContext): DateTimeCell {
  const { date, time, offset } = splitDateTime(text, context);
  if (!offset) return { date, time };
  if (!context.timeZone) {
    throw new CsvInputError(`${quoteText(text)} has a time zone. Write the local time without it.`);
  }
  const isoOffset = /\d/.test(offset) ? `${offset.slice(0, 3)}:${offset.slice(-2)}` : 'Z';
  const dateTime = toLocalDateTime(Date.parse(`${date}T${time}:00${isoOffset}`), context.timeZone);
  return { date: getDatePart(dateTime), time: getTimePart(dateTime) };
}

/** Reads a date and drops its time. Midnight with an offset is how programs write a plain date. */
export function parseDate(text: string, context: DateContext): CalendarDate {
  const { date, time, offset } = splitDateTime(text, context);
  return offset && context.timeZone && time !== '00:00' ? parseDateTime(text, context).date : date;
}
