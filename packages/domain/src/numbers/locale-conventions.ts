import { memoizeByValue } from '../utilities/memoize';

interface LocaleConventions {
  decimalSeparator: string;
  groupSeparator: string;
  isDayFirst: boolean;
  isCurrencyLast: boolean;
}

/** Derived from formatted samples, since Hermes on iOS lacks `NumberFormat.formatToParts`. */
function deriveConventions(locale: string): LocaleConventions {
  const numberingSystem = 'latn';
  const numberSample = new Intl.NumberFormat(locale, { numberingSystem }).format(1234567.8);
  const currencySample = new Intl.NumberFormat(locale, {
    numberingSystem,
    style: 'currency',
    currency: 'EUR',
  }).format(1);
  const dateSample = new Intl.DateTimeFormat(locale, {
    numberingSystem,
    month: 'numeric',
    day: 'numeric',
  }).format(new Date(2000, 10, 22));
  return {
    decimalSeparator: numberSample.endsWith(',8') ? ',' : '.',
    groupSeparator: /\D/.exec(numberSample)?.[0] ?? ',',
    isDayFirst: dateSample.indexOf('22') < dateSample.indexOf('11'),
    isCurrencyLast: currencySample.startsWith('1'),
  };
}

export const getLocaleConventions = memoizeByValue(deriveConventions);
