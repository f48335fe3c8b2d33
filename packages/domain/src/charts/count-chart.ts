import type { Formatter } from '../formatting/formatter';
import { createCountAxis, type Interval } from './axes';
import { layoutChartFrame, toTimeDomain } from './chart-frame';
import type { ChartGeometry, ChartSize, CountBucket, CountSeries } from './chart-model';

/** The share of a bucket's width that stays empty on each side of its bar. */
const BAR_MARGIN_FRACTION = 0.15;
/** Shows the position of an empty bucket in a chart that has no axis. */
const MIN_SPARK_BAR_HEIGHT = 1;

function drawBar([left, right]: Interval, top: number, bottom: number): string {
  const margin = (right - left) * BAR_MARGIN_FRACTION;
  return `M${(left + margin).toFixed(1)},${bottom}V${top.toFixed(1)}H${(right - margin).toFixed(1)}V${bottom}Z`;
}

/** Each bar is as wide as its bucket is long, so a partial week or month looks partial. */
export function layoutCountChart(
  { buckets, range, annotations }: CountSeries,
  size: ChartSize,
  formatter: Formatter,
): ChartGeometry {
  const counts = buckets.map(({ count }) => count);
  const { geometry, getX, getY } = layoutChartFrame(
    {
      valueAxis: createCountAxis(counts, formatter),
      timeDomain: toTimeDomain(range),
      annotations,
      // On the boundary between two bars, a month's name could be read as that of either.
      getTickInterval(tick) {
        const bucket = buckets.find(({ startDate }) => startDate === tick);
        return bucket && toTimeDomain(bucket);
      },
    },
    size,
    formatter,
  );
  const bars = buckets.map((bucket) => {
    const [start, end] = toTimeDomain(bucket);
    return { left: getX(start), right: getX(end), count: bucket.count };
  });
  return {
    ...geometry,
    points: bars.map(({ left, right, count }) => ({ x: (left + right) / 2, y: getY(count) })),
    markers: [],
    linePath: '',
    barPath: bars
      .filter(({ count }) => count > 0)
      .map(({ left, right, count }) => drawBar([left, right], getY(count), getY(0)))
      .join(''),
  };
}

/** The SVG path data of bars without axes. */
export function drawSparkBars(
  buckets: readonly CountBucket[],
  width: number,
  height: number,
): string {
  const maxCount = Math.max(1, ...buckets.map(({ count }) => count));
  const step = width / buckets.length;
  return buckets
    .map(({ count }, index) => {
      const barHeight = Math.max(MIN_SPARK_BAR_HEIGHT, (count / maxCount) * height);
      return drawBar([index * step, (index + 1) * step], height - barHeight, height);
    })
    .join('');
}
