import { LANGUAGES } from '../../messages/languages';
import { type IncrementalTask, mapIncrementally } from '../../utilities/incremental-task';
import { memoizeByValue } from '../../utilities/memoize';
import { normalizeTerm } from '../vocabulary';

const MIN_PREFIX_LENGTH = 3;
/** Abbreviations that spreadsheet programs write, and that neither `Intl` nor a prefix gives. */
const IRREGULAR_MONTHS = new Map([['mrz', 3]]);

const MONTH_DATES = Array.from({ length: 12 }, (_value, index) => Date.UTC(2001, index, 15));
/** January 1, 2001 was a Monday. */
const WEEKDAY_DATES = Array.from({ length: 7 }, (_value, index) => Date.UTC(2001, 0, index + 1));

/** For each of `dates`, its name in each of `styles`. */
function listNames(
  locale: string,
  dates: readonly number[],
  styles: readonly Intl.DateTimeFormatOptions[],
): string[][] {
  const formats = styles.map(
    (style) => new Intl.DateTimeFormat(locale, { ...style, calendar: 'gregory', timeZone: 'UTC' }),
  );
  return dates.map((date) =>
    formats.map((format) => normalizeTerm(format.format(date).replace('15', ''))),
  );
}

// Some languages, such as Polish, inflect a month that follows a day.
const listMonthNames = memoizeByValue((locale: string) =>
  listNames(locale, MONTH_DATES, [
    { month: 'long' },
    { month: 'short' },
    { month: 'long', day: 'numeric' },
  ]),
);

const listWeekdayNames = memoizeByValue((locale: string) =>
  listNames(locale, WEEKDAY_DATES, [{ weekday: 'long' }, { weekday: 'short' }]),
);

/** Lists the names in steps. The first search for an unknown word otherwise lists them all in one. */
export function* indexCalendarNames(): IncrementalTask<void> {
  yield* mapIncrementally(LANGUAGES, listMonthNames, 1);
  yield* mapIncrementally(LANGUAGES, listWeekdayNames, 1);
}

/** The 1-based index of the names that `text` equals or abbreviates, in the first locale with one. */
function findOrdinal(
  text: string,
  deviceLocale: string,
  listLocaleNames: (locale: string) => string[][],
): number | undefined {
  const term = normalizeTerm(text);
  const isMatch = (name: string): boolean =>
    term.length < MIN_PREFIX_LENGTH ? name === term : name.startsWith(term);
  for (const locale of [deviceLocale, ...LANGUAGES]) {
    const [ordinal, otherOrdinal] = listLocaleNames(locale).flatMap((names, index) =>
      names.some(isMatch) ? index + 1 : [],
    );
    if (ordinal && !otherOrdinal) return ordinal;
  }
  return undefined;
}

/** The month in [1, 12] that `name` denotes in `locale` or in a language of the app. */
export function findMonth(name: string, locale: string): number | undefined {
  return IRREGULAR_MONTHS.get(name.toLowerCase()) ?? findOrdinal(name, locale, listMonthNames);
}

/** The weekday in [1, 7], where 1 is Monday. */
export function findWeekday(name: string, locale: string): number | undefined {
  return findOrdinal(name, locale, listWeekdayNames);
}
