import { type DateRange, getDatePart, isInRange } from '../calendar/calendar-date';
import { describeChart } from '../charts/annotations';
import type { Annotation, CountSeries, TimeSeries } from '../charts/chart-model';
import type { Formatter } from '../formatting/formatter';
import type { Observation } from '../tables/tables';
import { chooseCountPeriod, countByPeriod } from './observation-counts';
import { formatReading } from './observation-text';
import type { ReadingSeries } from './readings';

export interface ObservationChartContext {
  typeLabel: string;
  /** The time axis. It contains the observations, and is not `UNBOUNDED_RANGE`. */
  range: DateRange;
  /** Those within `range` are marked. */
  treatmentChanges: readonly Annotation[];
  formatter: Formatter;
}

function createChartBase(
  summary: string,
  { range, treatmentChanges, formatter }: ObservationChartContext,
): Omit<CountSeries, 'buckets'> {
  const annotations = treatmentChanges.filter(({ time }) => isInRange(getDatePart(time), range));
  return { range, annotations, description: describeChart(summary, annotations, formatter) };
}

/** The value axis has no unit, so the chart's heading must name it. */
export function createReadingChart(
  { readings, unit, min, max }: ReadingSeries,
  context: ObservationChartContext,
): TimeSeries {
  const { typeLabel: type, formatter } = context;
  const { formatMessage, formatDateTime } = formatter;
  const [newest] = readings;
  const oldest = readings.at(-1) ?? newest;
  const last = formatReading(newest, formatter);
  const lastDate = formatDateTime(newest.start);
  const summary =
    readings.length === 1
      ? formatMessage('observations.chart.singleReading', { type, last, lastDate })
      : formatMessage('observations.chart.readings', {
          type,
          count: readings.length,
          first: formatReading(oldest, formatter),
          firstDate: formatDateTime(oldest.start),
          last,
          lastDate,
          lowest: formatReading({ value: min, unit }, formatter),
          highest: formatReading({ value: max, unit }, formatter),
        });
  return {
    ...createChartBase(summary, context),
    samples: readings.map(({ start, value }) => ({ time: start, value })).reverse(),
  };
}

/** Counts per week or per month, as `chooseCountPeriod` decides for the range. */
export function createCountChart(
  observations: readonly Observation[],
  context: ObservationChartContext,
): CountSeries {
  const { typeLabel, range, formatter } = context;
  const period = chooseCountPeriod(range);
  const buckets = countByPeriod(observations, range, period, formatter.options.firstWeekday);
  const summary = formatter.formatMessage(`observations.chart.counts.${period}`, {
    type: typeLabel,
    firstDate: formatter.formatDate(range.startDate),
    lastDate: formatter.formatDate(range.endDate),
    total: observations.length,
    highest: Math.max(0, ...buckets.map(({ count }) => count)),
  });
  return { ...createChartBase(summary, context), buckets };
}
