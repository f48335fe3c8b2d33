import { getDatePart, isInRange } from '../calendar/calendar-date';
import { describeChart } from '../charts/annotations';
import type { Annotation, TimeSeries } from '../charts/chart-model';
import type { Formatter } from '../formatting/formatter';
import { chooseDisplayUnit, fromKilograms, type MassUnit } from '../numbers/mass-units';
import type { WeightSample } from './weight-change';

interface WeightSeriesOptions {
  /** The pet's unit. Without one, the unit suits the magnitude and the device. */
  weightUnit?: MassUnit | null;
  /** Those between the oldest and the newest weight are marked. */
  treatmentChanges?: readonly Annotation[];
}

/** The chart data of `weights`, which are newest first. `null` if there are none. */
export function createWeightSeries(
  weights: readonly WeightSample[],
  formatter: Formatter,
  { weightUnit, treatmentChanges = [] }: WeightSeriesOptions = {},
): TimeSeries | null {
  const { options, formatDate, formatMessage, formatWeight } = formatter;
  const newestWeight = weights[0];
  const oldestWeight = weights.at(-1);
  if (!newestWeight || !oldestWeight) return null;

  const minKg = weights.reduce((min, { valueKg }) => Math.min(min, valueKg), Infinity);
  const maxKg = weights.reduce((max, { valueKg }) => Math.max(max, valueKg), 0);
  const unit = weightUnit ?? chooseDisplayUnit(maxKg, options.weightUnit);
  const range = { startDate: oldestWeight.date, endDate: newestWeight.date };
  const annotations = treatmentChanges
    .map(({ time, label }) => ({ time: getDatePart(time), label }))
    .filter(({ time }) => isInRange(time, range));
  const last = formatWeight(newestWeight.valueKg, weightUnit);
  const lastDate = formatDate(newestWeight.date);
  const summary =
    weights.length === 1
      ? formatMessage('observations.chart.singleWeight', { last, lastDate })
      : formatMessage('observations.chart.weights', {
          count: weights.length,
          first: formatWeight(oldestWeight.valueKg, weightUnit),
          firstDate: formatDate(oldestWeight.date),
          last,
          lastDate,
          lowest: formatWeight(minKg, weightUnit),
          highest: formatWeight(maxKg, weightUnit),
        });
  return {
    unit,
    annotations,
    description: describeChart(summary, annotations, formatter),
    samples: weights
      .map(({ date, valueKg }) => ({ time: date, value: fromKilograms(valueKg, unit) }))
      .reverse(),
  };
}
