import { toAxisMs } from '../../charts/axes';
import type { TimeSeries } from '../../charts/chart-model';
import { type IncrementalTask, visitIncrementally } from '../../utilities/incremental-task';
import type { ChartBlock } from '../report-model';

type Sample = TimeSeries['samples'][number];

/** About one for every two pixels of a printed chart. */
const BUCKET_COUNT = 300;

/** Keeps the outermost samples, and the lowest and highest of each time bucket. */
function* downsampleSeries(samples: Sample[]): IncrementalTask<Sample[]> {
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last || samples.length <= 2 * BUCKET_COUNT) return samples;
  const startMs = toAxisMs(first.time);
  const bucketMs = (toAxisMs(last.time) - startMs + 1) / BUCKET_COUNT;
  const extremesByBucket = new Map<number, [Sample, Sample]>();
  yield* visitIncrementally(samples, (sample) => {
    const bucketIndex = Math.floor((toAxisMs(sample.time) - startMs) / bucketMs);
    const [lowest, highest] = extremesByBucket.get(bucketIndex) ?? [sample, sample];
    extremesByBucket.set(bucketIndex, [
      sample.value < lowest.value ? sample : lowest,
      sample.value > highest.value ? sample : highest,
    ]);
  });
  const keptSamples = new Set([first, last, ...[...extremesByBucket.values()].flat()]);
  return samples.filter((sample) => keptSamples.has(sample));
}

/** A renderer lays the chart out in one step, so a long series is downsampled here. */
export function* createLineChartBlock(
  heading: string,
  series: TimeSeries,
): IncrementalTask<ChartBlock> {
  const samples = yield* downsampleSeries(series.samples);
  return { kind: 'chart', heading, series: { ...series, samples } };
}
