import { scaleLinear } from 'd3-scale';

import { type DateRange, joinDateTime } from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';
import { layoutAnnotations } from './annotations';
import { createTimeAxis, type Interval, type ValueAxis } from './axes';
import {
  type Annotation,
  type ChartGeometry,
  type ChartLabel,
  type ChartSize,
  type ChartTime,
  estimateTextWidth,
} from './chart-model';

interface FrameContent {
  valueAxis: ValueAxis;
  timeDomain: Interval<ChartTime>;
  annotations: readonly Annotation[];
  /** The time that the label of `tick` names, under whose middle it stands. By default, an instant. */
  getTickInterval?: (tick: ChartTime) => Interval<ChartTime> | undefined;
}

/** The axes, grid and annotations of a chart, and the scales with which to draw its data. */
interface ChartFrame {
  geometry: Omit<ChartGeometry, 'points' | 'markers' | 'linePath' | 'barPath'>;
  getX: (time: ChartTime) => number;
  getY: (value: number) => number;
}

const TIME_TICK_SPACING_EM = 5.4;
const PLOT_INSET = 10;

/** From the first to the last minute of `range`. */
export function toTimeDomain({ startDate, endDate }: DateRange): Interval<ChartTime> {
  return [startDate, joinDateTime(endDate, '23:59')];
}

export function layoutChartFrame(
  { valueAxis, timeDomain, annotations, getTickInterval }: FrameContent,
  size: ChartSize,
  formatter: Formatter,
): ChartFrame {
  const { width, height, fontSize } = size;
  const labelWidth = Math.max(
    ...valueAxis.ticks.map(({ label }) => estimateTextWidth(label, fontSize)),
  );
  const gridLeft = labelWidth + fontSize / 2;
  const plotBottom = height - fontSize * 2.5;
  const { getPosition: getX, ticks: timeTicks } = createTimeAxis(
    timeDomain,
    [gridLeft + PLOT_INSET, width - PLOT_INSET],
    fontSize * TIME_TICK_SPACING_EM,
    formatter,
  );
  const { labelsHeight, ...annotationGeometry } = layoutAnnotations(
    annotations,
    getX,
    plotBottom,
    size,
  );
  const getY = scaleLinear(valueAxis.domain, [plotBottom, labelsHeight + fontSize]);

  const valueLabels = valueAxis.ticks.map(({ value, label }): ChartLabel => ({
    x: labelWidth,
    y: getY(value) + fontSize / 3,
    text: label,
    anchor: 'end',
  }));
  const timeLabels: ChartLabel[] = [];
  let minLeft = 0;
  for (const { value, label } of timeTicks) {
    const halfWidth = estimateTextWidth(label, fontSize) / 2;
    const [start, end] = getTickInterval?.(value) ?? [value, value];
    const x = Math.max(halfWidth, Math.min((getX(start) + getX(end)) / 2, width - halfWidth));
    if (x - halfWidth < minLeft) continue;
    minLeft = x + halfWidth;
    timeLabels.push({ x, y: height - fontSize / 2, text: label, anchor: 'middle' });
  }
  return {
    getX,
    getY,
    geometry: {
      ...size,
      ...annotationGeometry,
      gridPath: valueAxis.ticks.map(({ value }) => `M${gridLeft},${getY(value)}H${width}`).join(''),
      labels: [...valueLabels, ...timeLabels],
    },
  };
}
