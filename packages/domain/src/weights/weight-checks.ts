import type { CalendarDate } from '../calendar/calendar-date';
import { chooseDisplayUnit, type MassUnit, type WeightUnit } from '../numbers/mass-units';
import type { PetRecords, Weight } from '../tables/tables';

/** A larger change is more often a wrong unit or a slipped decimal than growth or illness. */
const MAX_PLAUSIBLE_RATIO = 2;
/** Covers the rounding of both weights to kilograms, so that exactly twice is still plausible. */
const TOLERANCE_KG = 2e-6;

function isLater(weight: Weight, other: Weight): boolean {
  return weight.date === other.date ? weight.createdAt > other.createdAt : weight.date > other.date;
}

export function findNewestWeight(weights: readonly Weight[]): Weight | undefined {
  return weights.reduce(
    (newest, weight) => (newest && isLater(newest, weight) ? newest : weight),
    weights[0],
  );
}

/** The pet's own unit. Until it has one, the unit in which the device shows its newest weight. */
export function getPetWeightUnit(
  records: Pick<PetRecords, 'pet' | 'weights'>,
  deviceUnit: WeightUnit,
): MassUnit {
  if (records.pet.weightUnit) return records.pet.weightUnit;
  const newestWeight = findNewestWeight(records.weights);
  return newestWeight ? chooseDisplayUnit(newestWeight.valueKg, deviceUnit) : deviceUnit;
}

/** The last of `weights` up to `date`, if `valueKg` is over twice or under half of it. */
export function findContradictedWeight(
  weights: readonly Weight[],
  { date, valueKg }: { date: CalendarDate; valueKg: number },
): Weight | undefined {
  const lastWeight = findNewestWeight(weights.filter((weight) => weight.date <= date));
  if (!lastWeight) return undefined;
  const maxPlausibleKg = Math.min(valueKg, lastWeight.valueKg) * MAX_PLAUSIBLE_RATIO + TOLERANCE_KG;
  return Math.max(valueKg, lastWeight.valueKg) > maxPlausibleKg ? lastWeight : undefined;
}
