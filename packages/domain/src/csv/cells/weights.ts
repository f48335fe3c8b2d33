import {
  fromKilograms,
  MASS_UNITS,
  type MassUnit,
  MAX_WEIGHT_KG,
  toKilograms,
} from '../../numbers/mass-units';
import { CsvInputError, quoteText } from '../errors';
import { type DecimalSeparator, parseNumber } from './numbers';

const OUNCES_PER_POUND = 16;
const UNIT_PATTERNS: Record<MassUnit, RegExp> = {
  kg: /^(kg|kilo|kilogram(me)?)s?\.?$/i,
  g: /^(g|gr|gm|gram(me)?)s?\.?$/i,
  lb: /^(lb|pound)s?\.?$/i,
  oz: /^(oz|ounce)s?\.?$/i,
};
/** Groups: amount, unit. */
const WEIGHT_PATTERN = /^([^a-z]+)([a-z]+\.?)?$/i;
const POUNDS_AND_OUNCES_PATTERN = /^(\d+) ?(?:lb|pound)s?[., ]*(\d[\d.,]*) ?(?:oz|ounces?)\.?$/i;

export function findMassUnit(word: string): MassUnit | null {
  return MASS_UNITS.find((unit) => UNIT_PATTERNS[unit].test(word)) ?? null;
}

export function parseMassUnit(text: string): MassUnit {
  const unit = findMassUnit(text);
  if (!unit) throw new CsvInputError(`${quoteText(text)} isn’t a unit. Use kg, g, lb or oz.`);
  return unit;
}

interface WeightCell {
  amount: number;
  unit: MassUnit | null;
}

export function parseWeight(
  text: string,
  separator: DecimalSeparator | null,
  columnUnit: MassUnit | null = null,
): WeightCell {
  const [, pounds, ounces] = POUNDS_AND_OUNCES_PATTERN.exec(text) ?? [];
  if (ounces) {
    return {
      amount: Number(pounds) + parseNumber(ounces, separator) / OUNCES_PER_POUND,
      unit: 'lb',
    };
  }
  const [, amount = text, unitText] = WEIGHT_PATTERN.exec(text) ?? [];
  const unit = unitText ? parseMassUnit(unitText) : columnUnit;
  // No pet weighs thousands of kilograms, so the separator of 4,250 kg is a decimal one.
  const kilogramSeparator = amount.includes(',') ? ',' : '.';
  return {
    amount: parseNumber(amount.trim(), unit === 'kg' ? kilogramSeparator : separator),
    unit,
  };
}

/** The weight in pounds. An ounces column holds the rest (9 and 8) or the whole again (9.5 and 152). */
export function addOunces(pounds: number, ounces: number): number {
  if (Number.isInteger(pounds) && (pounds === 0 || ounces < OUNCES_PER_POUND)) {
    return pounds + ounces / OUNCES_PER_POUND;
  }
  if (ounces === 0 || Math.abs(pounds * OUNCES_PER_POUND - ounces) <= 1) return pounds;
  throw new CsvInputError(
    `${pounds} lb and ${ounces} oz don’t make one weight. Use whole pounds and under 16 ounces.`,
  );
}

/** Converts to `valueKg`. A `unit` of `null` raises a question. */
export function convertWeight(amount: number, unit: MassUnit | null): number {
  if (!unit) {
    throw new CsvInputError(
      `The weight ${amount} has no unit. Choose the unit that this file uses.`,
      'unit',
    );
  }
  const valueKg = toKilograms(amount, unit);
  if (valueKg <= 0 || valueKg > MAX_WEIGHT_KG) {
    throw new CsvInputError(
      `Use a weight above 0 and up to ${fromKilograms(MAX_WEIGHT_KG, unit)} ${unit}, not ${amount} ${unit}.`,
    );
  }
  return valueKg;
}
