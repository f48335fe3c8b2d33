import { createMessage } from '../../messages/message';
import {
  fromKilograms,
  MASS_UNITS,
  type MassUnit,
  MAX_WEIGHT_KG,
  toKilograms,
} from '../../numbers/mass-units';
import { getExcerpt, InputError } from '../errors';
import { findWord, type Vocabulary } from '../vocabulary';
import { type DecimalSeparator, parseNumber, parseUngroupedNumber, splitQuantity } from './numbers';

const OUNCES_PER_POUND = 16;
const POUNDS_AND_OUNCES_PATTERN = /^(\d+) ?(?:lb|pound)s?[., ]*(\d[\d.,]*) ?(?:oz|ounces?)\.?$/i;

export function parseMassUnit(text: string, vocabulary: Vocabulary): MassUnit {
  const unit = findWord(text, MASS_UNITS, vocabulary);
  if (unit) return unit;
  throw new InputError(createMessage('spreadsheets.cell.notMassUnit', { text: getExcerpt(text) }));
}

interface WeightCell {
  amount: number;
  unit: MassUnit | null;
}

export function parseWeight(
  text: string,
  separator: DecimalSeparator | null,
  columnUnit: MassUnit | null,
  vocabulary: Vocabulary,
): WeightCell {
  const [, pounds, ounces] = POUNDS_AND_OUNCES_PATTERN.exec(text) ?? [];
  if (ounces) {
    return {
      amount: Number(pounds) + parseNumber(ounces, separator) / OUNCES_PER_POUND,
      unit: 'lb',
    };
  }
  const { amountText, unit: unitText } = splitQuantity(text);
  const unit = unitText ? parseMassUnit(unitText, vocabulary) : columnUnit;
  // No pet weighs thousands of kilograms, so the separator of 4,250 kg is a decimal one.
  const amount =
    unit === 'kg' ? parseUngroupedNumber(amountText) : parseNumber(amountText, separator);
  return { amount, unit };
}

/** The weight in pounds. An ounces column holds the rest (9 and 8) or the whole again (9.5 and 152). */
export function addOunces(pounds: number, ounces: number): number {
  if (Number.isInteger(pounds) && (pounds === 0 || ounces < OUNCES_PER_POUND)) {
    return pounds + ounces / OUNCES_PER_POUND;
  }
  if (ounces === 0 || Math.abs(pounds * OUNCES_PER_POUND - ounces) <= 1) return pounds;
  throw new InputError(createMessage('spreadsheets.cell.poundsAndOunces', { pounds, ounces }));
}

/** Converts to `valueKg`. A `unit` of `null` raises a question. */
export function convertWeight(amount: number, unit: MassUnit | null): number {
  if (!unit) {
    throw new InputError(createMessage('spreadsheets.questions.unit', { amount }), {
      question: 'unit',
    });
  }
  const valueKg = toKilograms(amount, unit);
  if (valueKg <= 0 || valueKg > MAX_WEIGHT_KG) {
    const max = fromKilograms(MAX_WEIGHT_KG, unit);
    throw new InputError(createMessage('spreadsheets.cell.weightRange', { max, amount, unit }));
  }
  return valueKg;
}
