import type { Formatter } from '../formatting/formatter';
import { formatDecimalInput, parseDecimal, roundToDecimals } from '../numbers/decimal';
import { DOSE_AMOUNT_DECIMAL_COUNT } from '../schemas/schedule-fields';

/** The stored `doseUnit` values that are translated. Any other value is shown as it was typed. */
export const NAMED_DOSE_UNITS = [
  'unit',
  'tablet',
  'capsule',
  'drop',
  'puff',
  'pipette',
  'sachet',
] as const;
type NamedDoseUnit = (typeof NAMED_DOSE_UNITS)[number];

const FRACTION_VALUES = { '¼': 1 / 4, '⅓': 1 / 3, '½': 1 / 2, '⅔': 2 / 3, '¾': 3 / 4, '⅛': 1 / 8 };
/** Groups: whole number, numerator, denominator. */
const FRACTION_PATTERN = /^(?:(\d{1,6})\s+)?(\d{1,2})\s*[/⁄]\s*(\d{1,2})$/;

/** Parses "2", "0,5", "½", "1½" or "1 1/2". Returns `null` for any other text. */
export function parseDoseAmount(text: string, locale: string): number | null {
  // NFKC turns "½" into "1⁄2", which the space keeps apart from a whole number before it.
  const normalizedText = text
    .replace(/[¼-¾⅐-⅞]/, ' $&')
    .normalize('NFKC')
    .trim();
  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(normalizedText) ?? [];
  if (numerator === undefined) return parseDecimal(normalizedText, locale);
  const fraction = Number(numerator) / Number(denominator);
  // "11/2" is more likely a mistyped 1 1/2 than 5.5.
  return fraction < 1 ? roundToDecimals(Number(whole) + fraction, DOSE_AMOUNT_DECIMAL_COUNT) : null;
}

/** The text of an amount field, which `parseDoseAmount` reads back. A third stays a fraction. */
export function formatDoseInput(value: number | null, locale: string): string {
  if (value === null) return '';
  const whole = Math.floor(value);
  const fraction = `${whole || ''} ${Math.round((value - whole) * 3)}/3`.trim();
  const isThird = value !== whole && parseDoseAmount(fraction, locale) === value;
  return isThird ? fraction : formatDecimalInput(value, locale);
}

function findNamedUnit(unit: string | null): NamedDoseUnit | undefined {
  return NAMED_DOSE_UNITS.find((name) => name === unit);
}

/** "3.5", or "1½" for tablets. A third is always a fraction, since no decimal is exact. */
export function formatDoseValue(
  value: number,
  unit: string | null,
  { formatNumber }: Formatter,
): string {
  const [glyph] =
    Object.entries(FRACTION_VALUES).find(([, part]) => Math.abs((value % 1) - part) < 1e-6) ?? [];
  if (!glyph || (unit !== 'tablet' && !'⅓⅔'.includes(glyph))) return formatNumber(value);
  return value < 1 ? glyph : formatNumber(Math.floor(value)) + glyph;
}

/** "3 units", "½ tablet" or "10 mg". */
export function formatDoseAmount(
  { value, unit }: { value: number; unit: string | null },
  formatter: Formatter,
): string {
  const amount = formatDoseValue(value, unit, formatter);
  const namedUnit = findNamedUnit(unit);
  if (!namedUnit) return unit ? `${amount} ${unit}` : amount;
  // A proper fraction, written as one, takes the singular. In Polish, it takes the form of a decimal.
  const isProperFraction = value < 1 && amount.length === 1;
  const count = isProperFraction && formatter.options.catalog.language !== 'pl' ? 1 : value;
  return formatter.formatMessage(`schedule.amounts.${namedUnit}`, { amount, count });
}

/** The unit beside an amount field: "units" or "mg". */
export function formatDoseUnit(unit: string, { formatMessage }: Formatter): string {
  const namedUnit = findNamedUnit(unit);
  return namedUnit ? formatMessage(`schedule.units.${namedUnit}`) : unit;
}
