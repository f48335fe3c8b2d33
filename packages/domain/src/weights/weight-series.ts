import type { TimeSeries } from '../charts/line-chart';
import type { Formatter } from '../formatting/formatter';
import { chooseDisplayUnit, fromKilograms } from '../numbers/mass-units';
import type { WeightSample } from './weight-change';

/** The chart data of `weights`, which are newest first. `null` if there are none. */
export function createWeightSeries(
  weights: readonly WeightSample[],
  { options, formatDate, formatNumber, formatWeight }: Formatter,
): TimeSeries | null {
  const newestWeight = weights[0];
  const oldestWeight = weights.at(-1);
  if (!newestWeight || !oldestWeight) return null;

  const minKg = weights.reduce((min, { valueKg }) => Math.min(min, valueKg), Infinity);
  const maxKg = weights.reduce((max, { valueKg }) => Math.max(max, valueKg), 0);
  const unit = chooseDisplayUnit(maxKg, options.weightUnit);
  const formatSample = ({ valueKg, date }: WeightSample): string =>
    `${formatWeight(valueKg)} on ${formatDate(date)}`;
  const summary =
    weights.length === 1
      ? `1 weight, ${formatSample(newestWeight)}`
      : `${formatNumber(weights.length)} weights, from ${formatSample(oldestWeight)} to ` +
        `${formatSample(newestWeight)}. Lowest ${formatWeight(minKg)}, highest ${formatWeight(maxKg)}`;
  return {
    unit,
    description: `Weight chart: ${summary}.`,
    samples: weights
      .map(({ date, valueKg }) => ({ date, value: fromKilograms(valueKg, unit) }))
      .reverse(),
  };
}
