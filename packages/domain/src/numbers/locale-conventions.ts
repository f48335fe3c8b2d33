import { memoizeByValue } from '../utilities/memoize';

interface LocaleConventions {
  decimalSeparator: string;
  groupSeparator: string;
  isDayFirst: boolean;
  isCurrencyLast: boolean;
}

const ARABIC_GROUP_SEPARATOR = '\u066C';

function findFirstDifference(text: string, otherText: string): number {
  return text.split('').findIndex((character, index) => character !== otherText[index]);
}

/**
 * Derived from formatted samples, since Hermes on iOS lacks `NumberFormat.formatToParts`. It also
 * ignores `numberingSystem`, so the samples can have the digits of any script.
 */
function deriveConventions(locale: string): LocaleConventions {
  const numberingSystem = 'latn';
  const numberSample = new Intl.NumberFormat(locale, { numberingSystem }).format(1234567.8);
  const separators = numberSample.replaceAll(ARABIC_GROUP_SEPARATOR, ',').match(/\P{Nd}/gu) ?? [];
  const currencyFormat = new Intl.NumberFormat(locale, {
    numberingSystem,
    style: 'currency',
    currency: 'EUR',
  });
  const dateFormat = new Intl.DateTimeFormat(locale, { month: 'numeric', day: 'numeric' });
  const findChange = (month: number, day: number): number =>
    findFirstDifference(
      dateFormat.format(new Date(2000, 9, 12)),
      dateFormat.format(new Date(2000, month, day)),
    );
  return {
    decimalSeparator: separators.at(-1) === ',' ? ',' : '.',
    groupSeparator: separators[0] ?? ',',
    isDayFirst: findChange(9, 13) <= findChange(10, 12),
    isCurrencyLast: findFirstDifference(currencyFormat.format(1), currencyFormat.format(2)) === 0,
  };
}

export const getLocaleConventions = memoizeByValue(deriveConventions);
