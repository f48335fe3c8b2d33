import {
  type CalendarDate,
  type ClockTime,
  getDatePart,
  getDayOfMonth,
  getMonth,
  getTimePart,
  getWeekday,
  getYear,
  type LocalDateTime,
} from '../calendar/calendar-date';
import { memoizeByValue } from '../memoize';
import type { ClockFormat, DisplaySettings } from '../schemas/settings';
import {
  chooseDecimalCount,
  chooseDisplayUnit,
  fromKilograms,
  type MassUnit,
} from '../weights/units';
import { getLocaleConventions } from './locale-conventions';
import { pluralizeNoun } from './text';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
/** Yen, won and dong have no minor unit. */
const WHOLE_UNIT_CURRENCY_PATTERN = /[¥￥円₩₫]/;

export interface FormatOptions extends DisplaySettings {
  /** BCP 47 tag. It selects separators and field order; words are English. */
  locale: string;
}

/** Formats values for screens, notifications and reports alike. */
export interface Formatter {
  options: FormatOptions;
  /** "Jan 7, 2027". */
  formatDate: (date: CalendarDate) => string;
  /** "Jan 7", with the year if it differs from that of `today`. */
  formatShortDate: (date: CalendarDate, today: CalendarDate) => string;
  formatTime: (time: ClockTime) => string;
  /** "Jan 7, 2027, 3:00 PM". */
  formatDateTime: (dateTime: LocalDateTime) => string;
  /** Exactly `decimalCount` decimals; without it, as many as `value` has, up to 6. */
  formatNumber: (value: number, decimalCount?: number) => string;
  /** "1 change" or "20,000 changes". */
  formatCount: (count: number, singular: string, plural?: string) => string;
  formatCost: (cost: number, decimalCount?: number) => string;
  /** `unit` defaults to the one that suits the magnitude and the chosen weight unit. */
  formatWeight: (valueKg: number, unit?: MassUnit) => string;
}

export function formatMonthName(date: CalendarDate): string {
  return MONTH_NAMES[getMonth(date) - 1] ?? '';
}

export function formatWeekdayName(date: CalendarDate): string {
  return WEEKDAY_NAMES[getWeekday(date)] ?? '';
}

/** Uses a fixed pattern, since `Intl` hour formats differ between platforms. */
function formatClockTime(time: ClockTime, clock: ClockFormat): string {
  if (clock === '24h') return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function createFormatter(options: FormatOptions): Formatter {
  const { locale, clock, weightUnit, currency } = options;
  const { isDayFirst, isCurrencyLast } = getLocaleConventions(locale);
  const currencyPrefix = /[a-z.]$/i.test(currency) ? `${currency} ` : currency;
  const isWholeUnitCurrency = WHOLE_UNIT_CURRENCY_PATTERN.test(currency);
  const getNumberFormat = memoizeByValue(
    (decimalCount: number | undefined) =>
      new Intl.NumberFormat(locale, {
        numberingSystem: 'latn',
        minimumFractionDigits: decimalCount ?? 0,
        maximumFractionDigits: decimalCount ?? 6,
      }),
  );

  function formatNumber(value: number, decimalCount?: number): string {
    return getNumberFormat(decimalCount).format(value);
  }

  function formatMonthAndDay(date: CalendarDate): string {
    const day = getDayOfMonth(date);
    return isDayFirst ? `${day} ${formatMonthName(date)}` : `${formatMonthName(date)} ${day}`;
  }

  function formatDate(date: CalendarDate): string {
    return `${formatMonthAndDay(date)}${isDayFirst ? '' : ','} ${getYear(date)}`;
  }

  return {
    options,
    formatDate,
    formatNumber,
    formatShortDate: (date, today) =>
      getYear(date) === getYear(today) ? formatMonthAndDay(date) : formatDate(date),
    formatTime: (time) => formatClockTime(time, clock),
    formatDateTime: (dateTime) =>
      `${formatDate(getDatePart(dateTime))}, ${formatClockTime(getTimePart(dateTime), clock)}`,
    formatCount: (count, singular, plural) =>
      `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`,
    formatCost(cost, decimalCount = isWholeUnitCurrency && Number.isInteger(cost) ? 0 : 2) {
      const amount = formatNumber(cost, decimalCount);
      return isCurrencyLast ? `${amount} ${currency}` : currencyPrefix + amount;
    },
    formatWeight(valueKg, unit = chooseDisplayUnit(valueKg, weightUnit)) {
      const decimalCount = chooseDecimalCount(valueKg, unit);
      const roundedValue = fromKilograms(valueKg, unit, decimalCount);
      // Grams omit trailing zeros: a kitchen scale reads 35 g, not 35.0 g.
      return `${formatNumber(roundedValue, unit === 'g' ? undefined : decimalCount)} ${unit}`;
    },
  };
}
