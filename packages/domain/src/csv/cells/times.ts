import {
  type ClockTime,
  isClockTime,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
} from '../../calendar/calendar-date';
import { CsvInputError, quoteText } from '../errors';
import { type DecimalSeparator, parseNumber } from './numbers';

/** Groups: hour, minute, "a" or "p". */
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h](\d\d)(?::\d\d(?:[.,]\d+)?)?)?\s*(?:([ap])\.?(?: ?m\.?)?)?$/i;

/** Reads "15:00", "15.00", "1500", "15h", "noon", "3 PM" and "3:00:00 p.m.". Seconds are dropped. */
export function parseTime(text: string): ClockTime {
  const plainText = text
    .replace(/^(12 ?)?(noon|midday)$/i, '12:00')
    .replace(
      /^(\d\d?)([:.]\d\d)? ?(?:h|uhr)$/i,
      (_, hour: string, minute?: string) => hour + (minute ?? ':00'),
    )
    .replace(/^(\d\d?)(\d\d)$/, '$1:$2');
  const [, hourText, minute, period] = TIME_PATTERN.exec(plainText) ?? [];
  const writtenHour = Number(hourText);
  const hour = period ? (writtenHour % 12) + (/p/i.test(period) ? 12 : 0) : writtenHour;
  const time = `${String(hour).padStart(2, '0')}:${minute ?? '00'}`;
  // "3" could be morning or afternoon, and "0.25" is a spreadsheet's unformatted 06:00.
  const isUnambiguous = period ? writtenHour <= 12 : minute !== undefined && !text.startsWith('0.');
  if (!isUnambiguous || !isClockTime(time)) {
    throw new CsvInputError(`${quoteText(text)} isn’t a time. Write it like 8:30 AM or 20:30.`);
  }
  return time;
}

export function parseTimeList(text: string): ClockTime[] {
  const parts = text.split(/[,;|/&]|\band\b|\s(?=\d)/).map((part) => part.trim());
  return parts.filter(Boolean).map(parseTime);
}

const MINUTES_BY_UNIT: [RegExp, number][] = [
  [/^(m|mins?|minutes?)$/, 1],
  [/^(h|hrs?|hours?)$/, 60],
  [/^(d|days?)$/, MINUTES_PER_DAY],
  [/^(w|wks?|weeks?)$/, MINUTES_PER_WEEK],
];

export function findMinutesPerUnit(word: string): number | null {
  return MINUTES_BY_UNIT.find(([pattern]) => pattern.test(word))?.[1] ?? null;
}

/** Reads "90", "1:30", "1.5 hours", "1 h 30 min" and "1 day before" as minutes. */
export function parseDuration(
  text: string,
  separator: DecimalSeparator | null,
  defaultMinutesPerUnit: number,
): number {
  const [, hours, minutes] = /^(\d+):([0-5]\d)(?::00)?$/.exec(text) ?? [];
  if (minutes) return Number(hours) * 60 + Number(minutes);

  const terms =
    text
      .toLowerCase()
      .replace(/ before$/, '')
      .match(/[^a-z]+[a-z]*|[a-z]+/g) ?? [];
  let minuteCount = 0;
  for (const term of terms) {
    const unit = term.replace(/^[^a-z]+/, '');
    const minutesPerUnit = unit ? findMinutesPerUnit(unit) : defaultMinutesPerUnit;
    if (minutesPerUnit === null || unit === term) {
      throw new CsvInputError(
        `${quoteText(text)} isn’t a length of time. Write it like 30 min or 1 day.`,
      );
    }
    minuteCount += parseNumber(term.replace(unit, '').trim(), separator) * minutesPerUnit;
  }
  return Math.round(minuteCount);
}
