import { getLocaleConventions } from './locale-conventions';

/** Longer text is no number that a double holds, and would make the patterns slow. */
const MAX_NUMBER_LENGTH = 400;
/** Arabic-Indic, Persian and full-width. Each run of ten starts at a multiple of 16. */
const NON_ASCII_DIGIT_PATTERN = /[٠-٩۰-۹０-９]/g;
const UNGROUPED_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
/** Groups: integer part, group separator, decimal separator, fraction. */
const THOUSANDS_PATTERN = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;
const INDIAN_GROUPING_PATTERN = /^([1-9]\d?(,)(?:\d{2},)+\d{3})(?:(\.)(\d*))?$/;

function parseUnsignedDecimal(text: string, locale: string): number | null {
  const groupedMatch = THOUSANDS_PATTERN.exec(text) ?? INDIAN_GROUPING_PATTERN.exec(text);
  const [, integerPart = '', groupSeparator, decimalSeparator, fraction = ''] = groupedMatch ?? [];

  // "1,234" matches both patterns: it is grouped only where the locale groups with that separator.
  const isUngrouped = UNGROUPED_PATTERN.test(text);
  if (isUngrouped && groupSeparator !== getLocaleConventions(locale).groupSeparator) {
    return Number(text.replace(',', '.'));
  }
  if (!groupedMatch || groupSeparator === decimalSeparator) return null;
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}

export function toAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Parses a number typed with either decimal separator. Returns `null` for any other text. */
export function parseDecimal(text: string, locale: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_NUMBER_LENGTH) return null;
  const asciiText = toAsciiDigits(trimmedText)
    .replace(/[＋，－．]/g, (sign) => sign.normalize('NFKC'))
    .replaceAll('٬', ' ')
    .replace('٫', '.');
  // The Arabic decimal separator never groups digits, whatever the locale.
  const separatorLocale = trimmedText.includes('٫') ? 'en-US' : locale;
  const magnitude = parseUnsignedDecimal(asciiText.replace(/^[-−+]/, ''), separatorLocale);
  if (magnitude === null || !Number.isFinite(magnitude)) return null;
  return magnitude > 0 && /^[-−]/.test(asciiText) ? -magnitude : magnitude;
}

/** Formats `value` for a text input, such that `parseDecimal` returns it. */
export function formatDecimalInput(value: number, locale: string, decimalCount?: number): string {
  const text = decimalCount === undefined ? String(value) : value.toFixed(decimalCount);
  return text.replace('.', getLocaleConventions(locale).decimalSeparator);
}

export function countDecimals(value: number): number {
  return Number.isInteger(value) ? 0 : (String(value).split('.')[1]?.length ?? 0);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}
