import { createMessage } from '../../messages/message';
import { parseDecimal, roundToDecimals } from '../../numbers/decimal';
import { parseDoseAmount } from '../../treatments/dose-amounts';
import { getExcerpt, InputError } from '../errors';

export type DecimalSeparator = '.' | ',';

/** For each decimal separator, a locale that groups digits with the other one. */
const LOCALE_BY_SEPARATOR = { '.': 'en-US', ',': 'de-DE' };
const AMBIGUOUS_NUMBER_PATTERN = /^[-−+]?[1-9]\d{0,2}[.,]\d{3}$/;
/** A spreadsheet's scientific format, as in 3.5E-02. */
export const SCIENTIFIC_PATTERN = /^-?\d([.,]\d+)?E[+-]\d\d?$/i;
/** Enough to keep every typed digit, and to drop a formula's error, as in 0.30000000000000004. */
const SIGNIFICANT_DECIMAL_COUNT = 6;
/** Groups: amount, unit. As in "190 mg/dL" and "1½ tablets". */
const QUANTITY_PATTERN = /^([-−+]?[\d.,'’/¼-¾⅐-⅞\s]*[\d¼-¾⅐-⅞])\s*([^\d\s¼-¾⅐-⅞.,][^\d\s]*)$/;

/** Shift_JIS has the yen sign at the code of the backslash. */
const CURRENCY = String.raw`(?:[A-Z]{0,2}[\\$¢£¥￥円元฿\u20A0-\u20BF]|[A-Z]{3}|KD|[Ee]uros?|[Kk]r\.?|S?Fr\.?|Rs?\.?|zł|Kč|Ft|lei)`;
const CURRENCY_PATTERN = new RegExp(`^([-−+]?)${CURRENCY}\\s*|${CURRENCY}$`);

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

function createNumberError(text: string): InputError {
  return new InputError(createMessage('spreadsheets.cell.notNumber', { text: getExcerpt(text) }));
}

/** With a `separator` of `null`, a number that depends on it raises a question. */
export function parseNumber(text: string, separator: DecimalSeparator | null): number {
  if (separator === null && AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    const parameters = { text, integer: text.replace(/[.,]/, '') };
    throw new InputError(createMessage('spreadsheets.questions.decimalSeparator', parameters), {
      question: 'decimalSeparator',
    });
  }
  const value = SCIENTIFIC_PATTERN.test(text)
    ? Number(text.replace(',', '.'))
    : parseDecimal(text, LOCALE_BY_SEPARATOR[separator ?? '.']);
  if (value === null) throw createNumberError(text);
  return roundToDecimals(value, SIGNIFICANT_DECIMAL_COUNT);
}

/** For an amount that is never in the thousands, so that either separator is a decimal one. */
export function parseUngroupedNumber(text: string): number {
  return parseNumber(text, text.includes(',') ? ',' : '.');
}

export function splitQuantity(text: string): { amountText: string; unit: string | null } {
  const [, amountText = text, unit = null] = QUANTITY_PATTERN.exec(text) ?? [];
  return { amountText, unit };
}

/** Also reads fractions, and ignores a unit. */
export function parseDose(text: string, separator: DecimalSeparator | null): number {
  const { amountText } = splitQuantity(text);
  if (!/[/¼-¾⅐-⅞]/.test(amountText)) return parseNumber(amountText, separator);
  const amount = parseDoseAmount(amountText, LOCALE_BY_SEPARATOR['.']);
  if (amount === null) throw createNumberError(text);
  return amount;
}

/** Also reads what accounting formats write: "($12.50)", and a dash for zero, as in "12,-". */
function stripCurrency(text: string): string {
  const amount = text
    .replace(/^([^\d(]*)\(([^()]+)\)(\D*)$/, '-$1$2$3')
    .replace(CURRENCY_PATTERN, '$1')
    .trim()
    .replace(/^(\d[\d.,]*[.,]\d\d)-$/, '-$1');
  return amount.replace(/(^|[.,])[-–]{1,2}$/, (_match, prefix: string) => `${prefix}0`) || text;
}

/** Whether `cell` is a number, with or without a currency or a unit. */
export function isAmount(cell: string): boolean {
  const { amountText } = splitQuantity(stripCurrency(getExcerpt(cell.trim())));
  return parseDecimal(amountText, LOCALE_BY_SEPARATOR['.']) !== null;
}

/** Negative for a refund. */
export function parseMoney(text: string, separator: DecimalSeparator | null): number {
  return parseNumber(stripCurrency(text), separator);
}

export function parseScore(text: string, separator: DecimalSeparator | null): number {
  return parseNumber(text.replace(/\s*(%|点|p[a-z]*)$/i, ''), separator);
}

/** Reads "4", "4/5", "4 of 5", "4 stars" and "★★★★☆". */
export function parseRating(text: string): number {
  if (/^[★⭐]+☆*$/.test(text)) return text.replaceAll('☆', '').length;
  return parseNumber(text.replace(/(\/ ?5| [a-z ]+ 5| ?[a-zé]+)$/i, ''), '.');
}
