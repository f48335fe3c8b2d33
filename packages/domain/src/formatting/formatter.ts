import { combineLocale } from '../messages/languages';
import { createMessageFormatter, type MessageFormatter } from '../messages/message-formatter';
import type { Catalog } from '../messages/message-types';
import { chooseAmountDecimalCount, getCurrencyDecimalCount } from '../numbers/currency-decimals';
import { getLocaleConventions } from '../numbers/locale-conventions';
import {
  chooseDecimalCount,
  chooseDisplayUnit,
  fromKilograms,
  type MassUnit,
} from '../numbers/mass-units';
import type { DisplaySettings } from '../schemas/settings';
import { memoizeByValue } from '../utilities/memoize';
import { createDateFormatter, type DateFormatter } from './date-formatter';

export interface FormatOptions extends DisplaySettings {
  /** Supplies the words. */
  catalog: Catalog;
  /** The device's BCP 47 tag, which selects separators and field order. */
  locale: string;
  /** The weekday that calendars start with: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
}

/** Formats values for screens, notifications and reports alike. */
export interface Formatter extends DateFormatter {
  options: FormatOptions;
  formatMessage: MessageFormatter;
  /** "a, b and c". Items past `maxCount` are counted, as in "a, b and 3 more". */
  formatList: (items: readonly string[], maxCount?: number) => string;
  /** Exactly `decimalCount` decimals; without it, as many as `value` has, up to 6. */
  formatNumber: (value: number, decimalCount?: number) => string;
  formatCost: (cost: number, decimalCount?: number) => string;
  /** Without a `unit`, such as a pet's, it uses one that suits the magnitude and the device. */
  formatWeight: (valueKg: number, unit?: MassUnit | null) => string;
}

export function createFormatter(options: FormatOptions): Formatter {
  const { catalog, locale, clock, weightUnit, currency } = options;
  const { isCurrencyLast } = getLocaleConventions(locale);
  const currencyPrefix = /[a-z.]$/i.test(currency) ? `${currency} ` : currency;
  const currencyDecimalCount = getCurrencyDecimalCount(currency, locale);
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

  const formatMessage = createMessageFormatter(catalog, formatNumber);

  function formatList(allItems: readonly string[], maxCount = Infinity): string {
    if (allItems.length < 2) return allItems.join('');
    const items = allItems
      .slice(0, Math.min(maxCount, allItems.length - 1))
      .reduce((text, item) => formatMessage('common.list.middle', { items: text, item }));
    return allItems.length > maxCount
      ? formatMessage('common.list.truncated', { items, count: allItems.length - maxCount })
      : formatMessage('common.list.end', { items, item: allItems.at(-1) ?? '' });
  }

  return {
    ...createDateFormatter(combineLocale(catalog.language, locale), clock, formatMessage),
    options,
    formatMessage,
    formatList,
    formatNumber,
    formatCost(cost, decimalCount = chooseAmountDecimalCount(cost, currencyDecimalCount)) {
      const amount = formatNumber(cost, decimalCount);
      return isCurrencyLast ? `${amount} ${currency}` : currencyPrefix + amount;
    },
    formatWeight(valueKg, chosenUnit) {
      const unit = chosenUnit ?? chooseDisplayUnit(valueKg, weightUnit);
      const decimalCount = chooseDecimalCount(valueKg, unit);
      const roundedValue = fromKilograms(valueKg, unit, decimalCount);
      // Grams omit trailing zeros: a kitchen scale reads 35 g, not 35.0 g.
      return `${formatNumber(roundedValue, unit === 'g' ? undefined : decimalCount)} ${unit}`;
    },
  };
}
