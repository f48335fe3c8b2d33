import { isCalendarDate } from '../../calendar/calendar-date';

/** `yearFirst` matters only for two-digit years, as in 20/05/07, and is never detected. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

const MIN_YEAR_SPAN_DIFFERENCE = 10;
/** Groups: first number, separator, second number. A weekday can precede them. */
const ORDER_DEPENDENT_PATTERN = /^(?:\D{1,20} )?(\d\d?)([-/ ])(\d\d?)\2(?:\d{4}|\d\d)\b/;

function isDayOfMonth(day: string, month: string): boolean {
  return isCalendarDate(`2000-${month.padStart(2, '0')}-${day}`);
}

/** The order in which `cell` is a valid date, if there is only one. */
export function detectDateOrder(cell: string): DateOrder | null {
  const [, first = '', , second = ''] = ORDER_DEPENDENT_PATTERN.exec(cell.trim()) ?? [];
  if (Number(first) > 12) return isDayOfMonth(first, second) ? 'dayFirst' : null;
  return Number(second) > 12 && isDayOfMonth(second, first) ? 'monthFirst' : null;
}

/** The first and the last number of a date such as 26/01/05, either of which can be its year. */
export function findOuterNumbers(cell: string): [number, number] | null {
  const [, first, last] = /^\s*(\d\d)[-/]\d\d?[-/](\d+)/.exec(cell) ?? [];
  return first && last ? [Number(first), Number(last)] : null;
}

/**
 * Whether dates such as 26/01/05 and 26/02/17 lie far closer together with the year first. Each of
 * them alone would be detected as day first.
 */
export function isYearFirstLikely(firstNumbers: Set<number>, lastNumbers: Set<number>): boolean {
  const getSpan = (numbers: Set<number>): number => Math.max(...numbers) - Math.min(...numbers);
  return (
    [...lastNumbers].every((number) => number <= 31) &&
    getSpan(lastNumbers) - getSpan(firstNumbers) >= MIN_YEAR_SPAN_DIFFERENCE
  );
}
