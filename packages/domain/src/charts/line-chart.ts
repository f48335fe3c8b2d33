import { type CalendarDate, MIN_DATE } from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';
import { groupByKey } from '../utilities/group-by-key';
import { createTimeAxis, createValueAxis } from './axes';

export interface TimeSeries {
  unit: string;
  /** The chart's text alternative. */
  description: string;
  /** At least one, oldest first. */
  samples: { date: CalendarDate; value: number }[];
}

export interface Point {
  x: number;
  y: number;
}

interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

/** Everything that a renderer draws, in pixels from the top left corner. */
interface LineChartGeometry extends ChartSize {
  /** One per sample, in the same order. */
  points: Point[];
  /** The points to draw as circles. */
  markers: Point[];
  /** SVG path data. */
  linePath: string;
  gridPath: string;
  /** `y` is the baseline. */
  labels: (Point & { text: string; anchor: 'middle' | 'end' })[];
}

const CHARACTER_WIDTH_EM = 0.6;
const TIME_TICK_SPACING_EM = 5.4;
const PLOT_INSET = 10;
const MIN_MARKER_SPACING = 10;

/** Keeps the first, last, lowest and highest point of each pixel column, which draw the same line. */
function downsamplePoints(points: readonly Point[]): Point[] {
  return [...groupByKey(points, ({ x }) => Math.round(x)).values()].flatMap((column) => {
    const top = column.reduce((best, point) => (point.y < best.y ? point : best));
    const bottom = column.reduce((best, point) => (point.y > best.y ? point : best));
    return column.filter(
      (point, index) =>
        index === 0 || index === column.length - 1 || point === top || point === bottom,
    );
  });
}

export function layoutLineChart(
  { samples, unit }: TimeSeries,
  size: ChartSize,
  formatter: Formatter,
): LineChartGeometry {
  const { width, height, fontSize } = size;
  const estimateWidth = (text: string): number => text.length * fontSize * CHARACTER_WIDTH_EM;

  const valueAxis = createValueAxis(
    [
      samples.reduce((min, { value }) => Math.min(min, value), Infinity),
      samples.reduce((max, { value }) => Math.max(max, value), 0),
    ],
    [height - fontSize * 2.5, fontSize],
    formatter,
  );
  const valueTicks = valueAxis.ticks.map((tick) => ({ ...tick, label: `${tick.label} ${unit}` }));
  const labelWidth = Math.max(...valueTicks.map(({ label }) => estimateWidth(label)));
  const gridLeft = labelWidth + fontSize / 2;
  const timeAxis = createTimeAxis(
    { startDate: samples[0]?.date ?? MIN_DATE, endDate: samples.at(-1)?.date ?? MIN_DATE },
    [gridLeft + PLOT_INSET, width - PLOT_INSET],
    fontSize * TIME_TICK_SPACING_EM,
    formatter,
  );
  const points = samples.map(({ date, value }) => ({
    x: timeAxis.getPosition(date),
    y: valueAxis.getPosition(value),
  }));

  return {
    ...size,
    points,
    markers: points.length * MIN_MARKER_SPACING <= width ? points : points.slice(-1),
    linePath: `M${downsamplePoints(points)
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join('L')}`,
    gridPath: valueTicks.map(({ position }) => `M${gridLeft},${position}H${width}`).join(''),
    labels: [
      ...valueTicks.map(({ position, label }) => ({
        x: labelWidth,
        y: position + fontSize / 3,
        text: label,
        anchor: 'end' as const,
      })),
      ...timeAxis.ticks.map(({ position, label }) => ({
        x: Math.min(position, width - estimateWidth(label) / 2),
        y: height - fontSize / 2,
        text: label,
        anchor: 'middle' as const,
      })),
    ],
  };
}

/** Horizontal distance dominates, so a tap above or below a point selects it. */
export function findNearestPointIndex(points: readonly Point[], target: Point): number {
  const distances = points.map(({ x, y }) => Math.hypot(x - target.x, (y - target.y) / 4));
  return distances.indexOf(distances.reduce((min, distance) => Math.min(min, distance), Infinity));
}
