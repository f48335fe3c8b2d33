import { scaleLinear, scaleUtc } from 'd3-scale';

import {
  type CalendarDate,
  fromDayNumber,
  getDatePart,
  getYear,
  joinDateTime,
  MS_PER_DAY,
  toWallClockMs,
} from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';
import type { ChartTime } from './chart-model';

export type Interval<Bound = number> = [Bound, Bound];

interface Tick<Value> {
  value: Value;
  label: string;
}

export interface ValueAxis {
  domain: Interval;
  ticks: Tick<number>[];
}

interface TimeAxis {
  getPosition: (time: ChartTime) => number;
  ticks: Tick<ChartTime>[];
}

const VALUE_TICK_COUNT = 3;
/** The least span of the value axis relative to its magnitude, so that noise does not look like a trend. */
const MIN_RELATIVE_SPAN = 0.05;
const CLOCK_TICKS = ['00:00', '03:00', '06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];

/** The interval from the least to the greatest of `values`, widened to the least span. */
export function getValueDomain(values: readonly number[]): Interval {
  const min = values.reduce((least, value) => Math.min(least, value));
  const max = values.reduce((greatest, value) => Math.max(greatest, value));
  if (min === 0 && max === 0) return [0, 1];
  const padding = Math.max(0, Math.max(-min, max) * MIN_RELATIVE_SPAN - (max - min)) / 2;
  return [min - padding, max + padding];
}

/** An axis that begins and ends on round values around `values`. */
export function createValueAxis(
  values: readonly number[],
  unit: string | undefined,
  { formatNumber }: Formatter,
): ValueAxis {
  const scale = scaleLinear().domain(getValueDomain(values)).nice(VALUE_TICK_COUNT);
  const tickValues = scale.ticks(VALUE_TICK_COUNT);
  const [firstValue = 0, secondValue = 1] = tickValues;
  // The epsilon absorbs the rounding error of the subtraction when the step is a power of ten.
  const decimalCount = Math.max(0, -Math.floor(Math.log10(secondValue - firstValue) + 1e-6));
  return {
    domain: scale.domain() as Interval,
    ticks: tickValues.map((value) => ({
      value,
      label: formatNumber(value, decimalCount) + (unit ? ` ${unit}` : ''),
    })),
  };
}

/** An axis from 0 whose ticks are integers. */
export function createCountAxis(counts: readonly number[], formatter: Formatter): ValueAxis {
  return createValueAxis([0, VALUE_TICK_COUNT, ...counts], undefined, formatter);
}

/** Labels by year, month or day, whichever is the coarsest that tells `dates` apart. */
function formatDateLabels(dates: readonly CalendarDate[], formatter: Formatter): string[] {
  if (dates.length === 1) return dates.map(formatter.formatDate);
  if (dates.every((date) => date.endsWith('-01-01'))) {
    return dates.map((date) => String(getYear(date)));
  }
  if (!dates.every((date) => date.endsWith('-01'))) {
    return dates.map((date) => formatter.formatShortDate(date, date));
  }
  return dates.map((date, index) => {
    const previousDate = dates[index - 1];
    const isSameYear = previousDate !== undefined && getYear(previousDate) === getYear(date);
    return formatter.formatDateAs(date, isSameYear ? 'month' : 'monthYear');
  });
}

export function toAxisMs(time: ChartTime): number {
  return time.includes('T') ? toWallClockMs(time) : Date.parse(time);
}

/**
 * An axis proportional to time, with ticks at least `minTickSpacing` apart: on hours if the domain
 * is one day, and otherwise on calendar boundaries.
 */
export function createTimeAxis(
  [start, end]: Interval<ChartTime>,
  pixelRange: Interval,
  minTickSpacing: number,
  formatter: Formatter,
): TimeAxis {
  const scale = scaleUtc([toAxisMs(start), toAxisMs(end)], pixelRange);
  const getPosition = (time: ChartTime): number => scale(toAxisMs(time));

  function subsampleTicks(candidates: string[], getTime = (tick: string) => tick): string[] {
    const [first = 0, second = Infinity] = candidates.map(getTime).map(getPosition);
    const stride = Math.max(1, Math.ceil(minTickSpacing / (second - first)));
    return candidates.filter((_tick, index) => index % stride === 0);
  }

  if (start !== end && getDatePart(start) === getDatePart(end)) {
    const getTime = (tick: string): ChartTime => joinDateTime(getDatePart(start), tick);
    const ticks = subsampleTicks(CLOCK_TICKS, getTime).map((tick) => ({
      value: getTime(tick),
      label: formatter.formatTime(tick),
    }));
    return { getPosition, ticks };
  }
  const dates = subsampleTicks(
    scale
      .ticks(Math.max(4, (pixelRange[1] - pixelRange[0]) / minTickSpacing))
      .map((tick) => tick.getTime() / MS_PER_DAY)
      .filter(Number.isInteger)
      .map(fromDayNumber),
  );
  const labels = formatDateLabels(dates, formatter);
  return {
    getPosition,
    ticks: dates.map((value, index) => ({ value, label: labels[index] ?? '' })),
  };
}
