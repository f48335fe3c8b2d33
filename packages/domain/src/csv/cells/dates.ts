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

interface DateTimeCell {
  date: CalendarDate;
  time: ClockTime | null;
}

/** Two-digit years below it are in the 2000s, the others in the 1900s. */
const CENTURY_PIVOT = 50;
const MIN_YEAR_SPAN_DIFFERENCE = 10;
const ESTIMATE_PATTERN =
  /^(~|c\.|ca\.?|circa|about|approx\.?|est\.?) ?|(\?|\((est|approx)[a-z.]*\))$/i;
/** Groups: month, year. */
const PARTIAL_DATE_PATTERN = /^(?:(\d\d?|[^\d\s./-]+)[\s./-]{1,2})?(\d{4})$/;
const ORDER_DEPENDENT_PATTERN =
  /^(?:[a-z]{3,9}day,? |[a-z]{3},? )?(\d\d?)([-/ ])(\d\d?)\2(\d{4}|\d\d)\b/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
/** Groups: time, UTC offset. A zone's abbreviation, such as CST, is ambiguous and is dropped. */
const TIME_SUFFIX_PATTERN =
  /(?:T|\s(?:at )?)(\d\d?:\d\d[\d:.]*(?:\s?[ap]\.?m\.?)?|\d\d?\s?[ap]\.?m\.?)\s?(?:(Z|UTC|GMT|(?:(?:UTC|GMT)[+-]\d|(?:UTC|GMT)?[+-](?:0\d|1[0-4]))(?::?[0-5]\d)?)|[A-Z]{2,3}T)?$/i;

function buildDate(year: string, month: string, day: string): CalendarDate | null {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const date = `${year.length === 2 ? century : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

/** The order in which `cell` is a valid date, if there is only one. */
export function detectDateOrder(cell: string): DateOrder | null {
  const match = ORDER_DEPENDENT_PATTERN.exec(cell.trim());
  if (!match) return null;
  const [, first = '', , second = '', year = ''] = match;
  if (Number(first) > 12) return buildDate(year, second, first) ? 'dayFirst' : null;
  return Number(second) > 12 && buildDate(year, first, second) ? 'monthFirst' : null;
}

/**
 * Whether dates such as 26/01/05 and 26/02/17 lie far closer together with the year first. Each of
 * them alone would be detected as day first.
 */
export function isYearFirstLikely(cells: Iterable<string>): boolean {
  const [firstParts, lastParts] = [new Set<number>(), new Set<number>()];
  for (const cell of cells) {
    const [, first, last] = /^\s*(\d\d)[-/]\d\d?[-/](\d+)/.exec(cell) ?? [];
    if (!first || !last) continue;
    if (Number(last) > 31) return false;
    firstParts.add(Number(first));
    lastParts.add(Number(last));
  }
  const getSpan = (parts: Set<number>): number => Math.max(...parts) - Math.min(...parts);
  return getSpan(lastParts) - getSpan(firstParts) >= MIN_YEAR_SPAN_DIFFERENCE;
}

function findDate(text: string, context: DateContext): CalendarDate | null {
  const { locale } = context;
  const dateOrder = /\d\./.test(text) ? context.dottedDateOrder : context.dateOrder;
  const parts = text
    .replace(WEEKDAY_PATTERN, '')
    .replaceAll(' de ', ' ')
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
    `Choose whether ${third.length === 4 ? 'the day or the month' : 'the day, the month or the year'} comes first in dates such as ${quoteText(text)}.`,
    'dateOrder',
  );
}

function splitDateTime(text: string, context: DateContext): DateTimeCell & { offset?: string } {
  if (isCalendarDate(text)) return { date: text, time: null };
  const timeMatch = TIME_SUFFIX_PATTERN.exec(text);
  const date = findDate(text.slice(0, timeMatch?.index), context);
  if (date === null) {
    // A serial number counts from 1900 or from 1904, and the file does not say which.
    const hint = /^\d{5}([.,]\d+)?$/.test(text)
      ? 'Format the column as dates in your spreadsheet and save it again.'
      : 'Check the day, month and year, or write it like 2020-05-27.';
    throw new CsvInputError(`${quoteText(text)} isn’t a date. ${hint}`);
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
  const [, sign = '+', hours = '0', minutes = '00'] = /([+-])(\d\d?):?(\d\d)?$/.exec(offset) ?? [];
  const isoOffset = `${sign}${hours.padStart(2, '0')}:${minutes}`;
  const dateTime = toLocalDateTime(Date.parse(`${date}T${time}:00${isoOffset}`), context.timeZone);
  return { date: getDatePart(dateTime), time: getTimePart(dateTime) };
}

/** Reads a date and drops its time. Midnight with an offset is how programs write a plain date. */
export function parseDate(text: string, context: DateContext): CalendarDate {
  const { date, time, offset } = splitDateTime(text, context);
  return offset && context.timeZone && time !== '00:00' ? parseDateTime(text, context).date : date;
}

/** Also reads estimates: "2019" and "March 2019" as their first day, and "~2019-03-15". */
export function parseBirthDate(
  text: string,
  context: DateContext,
): { date: CalendarDate; isEstimated: boolean } {
  const dateText = text.replace(ESTIMATE_PATTERN, '').trim();
  const [, month = '1', year] =
    PARTIAL_DATE_PATTERN.exec(dateText.replace(/^(\d{4})-(\d\d)$/, '$2-$1')) ?? [];
  const firstDate = year && findDate(`${year} ${month} 1`, context);
  return firstDate
    ? { date: firstDate, isEstimated: true }
    : { date: parseDate(dateText, context), isEstimated: dateText !== text };
}
