import { scaleLinear, scaleUtc } from 'd3-scale';

import {
  type CalendarDate,
  type DateRange,
  fromDayNumber,
  getYear,
  MS_PER_DAY,
} from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';

interface Tick {
  position: number;
  label: string;
}

interface Axis<Value> {
  getPosition: (value: Value) => number;
  ticks: Tick[];
}

type Interval = [number, number];

const VALUE_TICK_COUNT = 3;
/** The least span of the value axis relative to its maximum, so that noise does not look like a trend. */
const MIN_RELATIVE_SPAN = 0.05;

/** An axis that begins and ends on round values around `[min, max]`, which must be positive. */
export function createValueAxis(
  [min, max]: Interval,
  pixelRange: Interval,
  formatter: Formatter,
): Axis<number> {
  const padding = Math.max(0, max * MIN_RELATIVE_SPAN - (max - min)) / 2;
  const scale = scaleLinear([min - padding, max + padding], pixelRange).nice(VALUE_TICK_COUNT);
  const values = scale.ticks(VALUE_TICK_COUNT);
  const [firstValue = 0, secondValue = 1] = values;
  // The epsilon absorbs the rounding error of the subtraction when the step is a power of ten.
  const decimalCount = Math.max(0, -Math.floor(Math.log10(secondValue - firstValue) + 1e-6));
  return {
    getPosition: scale,
    ticks: values.map((value) => ({
      position: scale(value),
      label: formatter.formatNumber(value, decimalCount),
    })),
  };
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

/** An axis proportional to time, with ticks on calendar boundaries at least `minTickSpacing` apart. */
export function createTimeAxis(
  { startDate, endDate }: DateRange,
  pixelRange: Interval,
  minTickSpacing: number,
  formatter: Formatter,
): Axis<CalendarDate> {
  const scale = scaleUtc([Date.parse(startDate), Date.parse(endDate)], pixelRange);
  const getPosition = (date: CalendarDate): number => scale(Date.parse(date));
  const candidateDates = scale
    .ticks(Math.max(4, (pixelRange[1] - pixelRange[0]) / minTickSpacing))
    .map((tick) => tick.getTime() / MS_PER_DAY)
    .filter(Number.isInteger)
    .map(fromDayNumber);
  const [firstPosition = 0, secondPosition = Infinity] = candidateDates.map(getPosition);
  const stride = Math.max(1, Math.ceil(minTickSpacing / (secondPosition - firstPosition)));
  const dates = candidateDates.filter((_date, index) => index % stride === 0);
  const labels = formatDateLabels(dates, formatter);
  return {
    getPosition,
    ticks: dates.map((date, index) => ({
      position: getPosition(date),
      label: labels[index] ?? '',
    })),
  };
}
