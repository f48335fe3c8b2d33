import { normalizeLabel } from '../lookups/labels';
import { countDecimals, roundToDecimals } from '../numbers/decimal';
import type { Observation } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';

/** An observation that has a value. */
export type Reading = Observation & { value: number };

/** Readings in one unit. Those in different units are never converted, compared or joined. */
export interface ReadingSeries {
  unit: string | null;
  /** Newest first. */
  readings: readonly [Reading, ...Reading[]];
  min: number;
  /** Rounded to about the precision of the readings. */
  mean: number;
  max: number;
}

export function isReading(observation: Observation): observation is Reading {
  return observation.value !== null;
}

function createReadingSeries(readings: [Reading, ...Reading[]]): ReadingSeries {
  let [min, max, sum, decimalCount] = [Infinity, -Infinity, 0, 0];
  for (const { value } of readings) {
    min = Math.min(min, value);
    max = Math.max(max, value);
    sum += value;
    decimalCount = Math.max(decimalCount, countDecimals(value));
  }
  const mean = sum / readings.length;
  // A whole number would misstate the mean of small scores, such as 1 and 2.
  const minDecimalCount = Math.abs(mean) < 10 ? 1 : 0;
  return {
    unit: readings[0].unit,
    readings,
    min,
    mean: roundToDecimals(mean, Math.max(decimalCount, minDecimalCount)),
    max,
  };
}

/** One series per unit, the most recently used first. `observations` are newest first. */
export function listReadingSeries(observations: readonly Observation[]): ReadingSeries[] {
  const readings = observations.filter(isReading);
  // "mg/dl" and "mg/dL" are one unit.
  const units = [...new Set(readings.map(({ unit }) => unit))];
  const keysByUnit = new Map(units.map((unit) => [unit, normalizeLabel(unit ?? '')]));
  return [...groupByKey(readings, ({ unit }) => keysByUnit.get(unit)).values()].map(
    createReadingSeries,
  );
}
