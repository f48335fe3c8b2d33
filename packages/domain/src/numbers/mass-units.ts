import { countDecimals, roundToDecimals } from './decimal';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const MASS_UNITS = ['kg', 'g', 'lb', 'oz'] as const;
export type MassUnit = (typeof MASS_UNITS)[number];

export const MAX_WEIGHT_KG = 1000;
export const WEIGHT_DECIMAL_COUNT = 6;

const POUNDS_PER_KILOGRAM = 2.20462;

/** `decimalCount` is the precision that survives a round trip through `valueKg`. */
const CONVERSIONS: Record<MassUnit, { unitsPerKilogram: number; decimalCount: number }> = {
  kg: { unitsPerKilogram: 1, decimalCount: WEIGHT_DECIMAL_COUNT },
  g: { unitsPerKilogram: 1000, decimalCount: 3 },
  lb: { unitsPerKilogram: POUNDS_PER_KILOGRAM, decimalCount: 4 },
  oz: { unitsPerKilogram: POUNDS_PER_KILOGRAM * 16, decimalCount: 3 },
};

export function toKilograms(value: number, unit: MassUnit): number {
  return roundToDecimals(value / CONVERSIONS[unit].unitsPerKilogram, WEIGHT_DECIMAL_COUNT);
}

export function fromKilograms(
  valueKg: number,
  unit: MassUnit,
  decimalCount = CONVERSIONS[unit].decimalCount,
): number {
  const { unitsPerKilogram, decimalCount: exactCount } = CONVERSIONS[unit];
  const value = valueKg * unitsPerKilogram;
  const scaledValue = Math.round(value * 10 ** exactCount);
  const wasTypedInUnit = toKilograms(scaledValue / 10 ** exactCount, unit) === valueKg;
  // The typed number is rounded as an integer, so that a half rounds up despite the conversion.
  return wasTypedInUnit
    ? Math.round(scaledValue / 10 ** (exactCount - decimalCount)) / 10 ** decimalCount
    : roundToDecimals(value, decimalCount);
}

/** Grams under 1 kg and ounces under 1 lb; otherwise `weightUnit`. */
export function chooseDisplayUnit(valueKg: number, weightUnit: WeightUnit): MassUnit {
  if (fromKilograms(valueKg, weightUnit) >= 1) return weightUnit;
  return weightUnit === 'kg' ? 'g' : 'oz';
}

/** The decimals with which a weight is shown: 1 from 10 up, and 2 below. */
export function chooseDecimalCount(valueKg: number, unit: MassUnit): number {
  return fromKilograms(valueKg, unit, 2) >= 10 ? 1 : 2;
}

/**
 * The unit in which `valueKg` was typed, which no row stores: the one that gives it exactly with
 * the fewest decimals. A tie goes to `petUnit`, and then to `weightUnit`.
 */
export function inferInputUnit(
  valueKg: number,
  weightUnit: WeightUnit,
  petUnit?: MassUnit | null,
): MassUnit {
  const shownUnit = petUnit ?? chooseDisplayUnit(valueKg, weightUnit);
  const otherUnit = chooseDisplayUnit(
    valueKg,
    shownUnit === 'kg' || shownUnit === 'g' ? 'lb' : 'kg',
  );
  function countDecimalsIn(unit: MassUnit): number {
    const value = fromKilograms(valueKg, unit);
    return toKilograms(value, unit) === valueKg ? countDecimals(value) : Infinity;
  }
  return countDecimalsIn(otherUnit) < countDecimalsIn(shownUnit) ? otherUnit : shownUnit;
}
