import {
  type CalendarDate,
  type ClockTime,
  getDatePart,
  getTimePart,
  isCalendarDate,
  isLocalDateTime,
} from '../../calendar/calendar-date';
import { toLocalDateTime } from '../../calendar/time-zone';
import { createMessage } from '../../messages/message';
import { getExcerpt, InputError } from '../errors';
import { findWord, type Vocabulary } from '../vocabulary';
import { findMonth, findWeekday } from './calendar-names';
import type { DateOrder } from './date-order';
import { parseTime } from './times';
import { parseYear, replaceEraYear } from './years';

export interface DateContext {
  /** With `null`, a date that depends on the order raises a question. */
  dateOrder: DateOrder | null;
  /** The order of dates such as 07.05.2020. */
  dottedDateOrder: DateOrder | null;
  locale: string;
  timeZone: string | undefined;
  vocabulary: Vocabulary;
}

interface DateTimeCell {
  date: CalendarDate;
  time: ClockTime | null;
}

/** Groups: month, year. The year can have two digits only after a month's name, as in Mar-19. */
const PARTIAL_DATE_PATTERNS = [
  /^(?:(\d\d?)[\s./-]{1,2})?(\d{4})年?$/,
  /^([^\d\s./-]+)(?: de)?[\s./'’-]{1,2}(\d\d|\d{4})$/,
];
/** Groups: time, UTC offset. A zone's abbreviation, such as CST, is ambiguous and is dropped. */
const TIME_SUFFIX_PATTERN =
  /(?:T|\s(?:(?:at|um|om|o|alle|a las|às?) )?)((?:午[前後])?\d\d?(?:[:時]| ?h ?)\d\d[\d:.分]*(?:\s?(?:[ap]\.?\s?m\.?|uhr|uur))?|\d\d?\s?[ap]\.?m\.?)\s?(?:(Z|UTC|GMT|(?:(?:UTC|GMT)[+-]\d|(?:UTC|GMT)?[+-](?:0\d|1[0-4]))(?::?[0-5]\d)?)|[A-Z]{2,3}T)?$/i;

/** The day, the month and the year in their written order, without a weekday or a particle. */
function splitDate(text: string, locale: string): string[] {
  const parts: string[] =
    replaceEraYear(text)
      .replace(/ del? |-feira| r\.?$/gi, ' ')
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .replace(/(\d)(?:st|nd|rd|th|er)(?: of)?\b/i, '$1')
      .replace(/\(\D+\)$|.曜日$/, '')
      .match(/\d+|[^\d\s,./'’º年月日–-]+(?:\.[^\d\s,./-]+)*/g) ?? [];
  if (parts.length !== 4) return parts;
  if (findWeekday(parts[0] ?? '', locale)) return parts.slice(1);
  return findWeekday(parts[3] ?? '', locale) ? parts.slice(0, 3) : parts;
}

function findDate(text: string, context: DateContext): CalendarDate | null {
  const { locale } = context;
  const dateOrder = /\d\./.test(text) ? context.dottedDateOrder : context.dateOrder;
  const parts = splitDate(text, locale);
  if (parts.length !== 3) return null;
  const [first = '', second = '', third = ''] = parts;

  function buildDate(year: string, month: string, day: string): CalendarDate | null {
    const monthDigits = /\d/.test(month) ? month : String(findMonth(month, locale) ?? '');
    const date = `${parseYear(year, locale)}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return isCalendarDate(date) ? date : null;
  }

  if (!/\d/.test(first)) return buildDate(third, first, second);
  if (first.length === 4 || text.includes('年') || (dateOrder === 'yearFirst' && !third[2])) {
    return buildDate(first, second, third);
  }
  const dayFirstDate = buildDate(third, second, first);
  if (dateOrder === 'dayFirst' || !/\d/.test(second)) return dayFirstDate;
  const monthFirstDate = buildDate(third, first, second);
  if (dateOrder === 'monthFirst' || dayFirstDate === monthFirstDate) return monthFirstDate;
  const key = third.length === 4 ? 'dayOrMonthFirst' : 'dayMonthOrYearFirst';
  throw new InputError(createMessage(`spreadsheets.questions.${key}`, { text: getExcerpt(text) }), {
    question: 'dateOrder',
  });
}

function splitDateTime(text: string, context: DateContext): DateTimeCell & { offset?: string } {
  if (isCalendarDate(text)) return { date: text, time: null };
  if (isLocalDateTime(text.replace(' ', 'T'))) {
    return { date: getDatePart(text), time: getTimePart(text) };
  }
  const timeMatch = TIME_SUFFIX_PATTERN.exec(text);
  const date = findDate(text.slice(0, timeMatch?.index), context);
  if (date === null) {
    // A serial number counts from 1900 or from 1904, and the cell does not say which.
    const key = /^\d{5}([.,]\d+)?$/.test(text) ? 'serialDate' : 'notDate';
    throw new InputError(createMessage(`spreadsheets.cell.${key}`, { text: getExcerpt(text) }));
  }
  return { date, time: timeMatch?.[1] ? parseTime(timeMatch[1]) : null, offset: timeMatch?.[2] };
}

/** Reads a date with an optional time. A time with a UTC offset is converted to `timeZone`. */
export function parseDateTime(text: string, context: DateContext): DateTimeCell {
  const { date, time, offset } = splitDateTime(text, context);
  if (!offset) return { date, time };
  if (!context.timeZone) {
    throw new InputError(createMessage('spreadsheets.cell.hasOffset', { text: getExcerpt(text) }));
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

/** Without a mark of an estimate at either end, such as "~", "about" and "(est.)". */
function stripEstimateMark(text: string, vocabulary: Vocabulary): string {
  const stripWord = (word: string): string =>
    findWord(word, ['estimate'], vocabulary) ? '' : word;
  return text
    .replace(/^~|\?$/, '')
    .replace(/^[^\d\s.]+(\.| de)?/, stripWord)
    .replace(/[^\d\s年月日]+$/, stripWord)
    .trim();
}

/** Also reads estimates: "2019", "March 2019" and "Mar-19" as their first day, and "~2019-03-15". */
export function parseBirthDate(
  text: string,
  context: DateContext,
): { date: CalendarDate; isEstimated: boolean } {
  const dateText = stripEstimateMark(text, context.vocabulary);
  const monthFirstText = replaceEraYear(dateText).replace(/^(\d{4})[-/年](\d\d?)月?$/, '$2-$1');
  const [, month = '1', year] =
    PARTIAL_DATE_PATTERNS.map((pattern) => pattern.exec(monthFirstText)).find(Boolean) ?? [];
  const firstDate = year && findDate(`${parseYear(year, context.locale)} ${month} 1`, context);
  return firstDate
    ? { date: firstDate, isEstimated: true }
    : { date: parseDate(dateText, context), isEstimated: dateText !== text };
}
