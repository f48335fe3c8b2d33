import { parseDecimal, roundToDecimals } from '../../numbers/decimal';
import { CsvInputError, quoteText } from '../errors';

export type DecimalSeparator = '.' | ',';

/** For each decimal separator, a locale that groups digits with the other one. */
const LOCALE_BY_SEPARATOR = { '.': 'en-US', ',': 'de-DE' };
const AMBIGUOUS_NUMBER_PATTERN = /^[-−+]?[1-9]\d{0,2}[.,]\d{3}$/;
/** A spreadsheet's scientific format, as in 3.5E-02. */
export const SCIENTIFIC_PATTERN = /^-?\d([.,]\d+)?E[+-]\d\d$/i;
/** Enough to keep every typed digit, and to drop a formula's error, as in 0.30000000000000004. */
const SIGNIFICANT_DECIMAL_COUNT = 6;

const CURRENCY = String.raw`(?:[A-Z]{0,2}[$¢£¥￥円元\u20A0-\u20BF]|[A-Z]{3}|[Ee]uros?|[Kk]r\.?|S?Fr\.?|Rs?\.?|zł|Kč|Ft|lei)`;
const CURRENCY_PATTERN = new RegExp(`^(-?)${CURRENCY}\\s*|${CURRENCY}$`);

/** The decimal separator of the first number in `cell`; `null` if it is absent or ambiguous. */
export function detectDecimalSeparator(cell: string): DecimalSeparator | null {
  const digits = /\d[\d.,'’\s]*\d/.exec(cell)?.[0] ?? '';
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (index === -1 || AMBIGUOUS_NUMBER_PATTERN.test(digits)) return null;
  const [lastSeparator, otherSeparator] =
    digits[index] === '.' ? (['.', ','] as const) : ([',', '.'] as const);
  // A separator that occurs twice groups digits.
  return digits.indexOf(lastSeparator) === index ? lastSeparator : otherSeparator;
}

/** With a `separator` of `null`, a number that depends on it raises a question. */
export function parseNumber(text: string, separator: DecimalSeparator | null): number {
  if (separator === null && AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    throw new CsvInputError(
      `${quoteText(text)} could be ${text.replace(/[.,]/, '')} or a number with decimals. Choose the decimal mark that this file uses.`,
      'decimalSeparator',
    );
  }
  const value = SCIENTIFIC_PATTERN.test(text)
    ? Number(text.replace(',', '.'))
    : parseDecimal(text, LOCALE_BY_SEPARATOR[separator ?? '.']);
  if (value === null) throw new CsvInputError(`${quoteText(text)} isn’t a number.`);
  return roundToDecimals(value, SIGNIFICANT_DECIMAL_COUNT);
}

/** Also reads the dash that accounting formats write for zero, as in "$ -" and "12,-". */
function stripCurrency(text: string): string {
  const amount = text.replace(CURRENCY_PATTERN, '$1').trim();
  return amount.replace(/(^|[.,])[-–]{1,2}$/, (_, separator: string) => `${separator}0`) || text;
}

export function isAmount(cell: string): boolean {
  return parseDecimal(stripCurrency(cell.trim()), LOCALE_BY_SEPARATOR['.']) !== null;
}

export function parseCost(text: string, separator: DecimalSeparator | null): number {
  return /^free$/i.test(text) ? 0 : parseNumber(stripCurrency(text), separator);
}

export function parseScore(text: string, separator: DecimalSeparator | null): number {
  return parseNumber(text.replace(/\s*(%|pts?|points?)$/i, ''), separator);
}

/** Reads "4", "4/5", "4 stars" and "★★★★☆". */
export function parseRating(text: string): number {
  if (/^[★⭐]+☆*$/.test(text)) return text.replaceAll('☆', '').length;
  return parseNumber(text.replace(/(\/ ?5|(out )?of 5|stars?)$/i, ''), '.');
}
