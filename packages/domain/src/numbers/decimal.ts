import { getLocaleConventions } from './locale-conventions';

const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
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

/** Parses a number typed with either decimal separator. Returns `null` for any other text. */
export function parseDecimal(text: string, locale: string): number | null {
  const trimmedText = text.trim();
  const magnitude = parseUnsignedDecimal(trimmedText.replace(/^[-−+]/, ''), locale);
  if (magnitude === null || !Number.isFinite(magnitude)) return null;
  return magnitude > 0 && /^[-−]/.test(trimmedText) ? -magnitude : magnitude;
}

/** Formats `value` for a text input, such that `parseDecimal` returns it. */
export function formatDecimalInput(value: number, locale: string, decimalCount?: number): string {
  const text = decimalCount === undefined ? String(value) : value.toFixed(decimalCount);
  return text.replace('.', getLocaleConventions(locale).decimalSeparator);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}
