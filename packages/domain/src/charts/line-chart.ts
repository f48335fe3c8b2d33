import { scaleLinear } from 'd3-scale';

import { MIN_DATE } from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';
import { groupByKey } from '../utilities/group-by-key';
import { createValueAxis, getValueDomain, type Interval, toAxisMs } from './axes';
import { layoutChartFrame, toTimeDomain } from './chart-frame';
import type { ChartGeometry, ChartSize, ChartTime, Point, TimeSeries } from './chart-model';

type Samples = TimeSeries['samples'];

const MIN_MARKER_SPACING = 10;
/** Keeps a sparkline's stroke inside its bounds. */
const SPARKLINE_INSET = 2;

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

function drawLine(points: readonly Point[]): string {
  return `M${downsamplePoints(points)
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join('L')}`;
}

function getSampleDomain(samples: Samples): Interval<ChartTime> {
  return [samples[0]?.time ?? MIN_DATE, samples.at(-1)?.time ?? MIN_DATE];
}

export function layoutLineChart(
  { samples, unit, range, annotations }: TimeSeries,
  size: ChartSize,
  formatter: Formatter,
): ChartGeometry {
  const values = samples.map(({ value }) => value);
  const valueAxis = createValueAxis(values, unit, formatter);
  const timeDomain = range ? toTimeDomain(range) : getSampleDomain(samples);
  const { geometry, getX, getY } = layoutChartFrame(
    { valueAxis, timeDomain, annotations },
    size,
    formatter,
  );
  const points = samples.map(({ time, value }) => ({ x: getX(time), y: getY(value) }));
  return {
    ...geometry,
    points,
    markers: points.length * MIN_MARKER_SPACING <= size.width ? points : points.slice(-1),
    linePath: drawLine(points),
    barPath: '',
  };
}

/** The SVG path data of a line without axes. */
export function drawSparkline(samples: Samples, width: number, height: number): string {
  const values = samples.map(({ value }) => value);
  const getX = scaleLinear(getSampleDomain(samples).map(toAxisMs), [
    SPARKLINE_INSET,
    width - SPARKLINE_INSET,
  ]);
  const getY = scaleLinear(getValueDomain(values), [height - SPARKLINE_INSET, SPARKLINE_INSET]);
  return drawLine(samples.map(({ time, value }) => ({ x: getX(toAxisMs(time)), y: getY(value) })));
}

/** Horizontal distance dominates, so a tap above or below a point selects it. */
export function findNearestPointIndex(points: readonly Point[], target: Point): number {
  const distances = points.map(({ x, y }) => Math.hypot(x - target.x, (y - target.y) / 4));
  return distances.indexOf(distances.reduce((min, distance) => Math.min(min, distance), Infinity));
}
