import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTestFormatter } from '../../../../test/support/test-formatter';
import { addDays } from '../calendar/calendar-date';
import { createWeightSeries } from '../weights/weight-series';
import { formatChartCaption } from './annotations';
import { layoutBars } from './bar-chart';
import { layoutCountChart } from './count-chart';
import { drawSparkline, findNearestPointIndex, layoutLineChart } from './line-chart';

const MIN_LABEL_GAP = 8;

const formatter = createTestFormatter();

function layoutSeries(series, size) {
  const geometry = layoutLineChart(series, size, formatter);
  const listLabels = (anchor) => geometry.labels.filter((label) => label.anchor === anchor);
  return { ...geometry, valueLabels: listLabels('end'), timeLabels: listLabels('middle') };
}

/** `samples` are `[dayOffset, valueKg]`, oldest first. */
function layoutWeights(samples, width = 320) {
  const weights = samples.map(([dayOffset, valueKg]) => ({
    date: addDays('2026-01-01', dayOffset),
    valueKg,
  }));
  const series = createWeightSeries(weights.reverse(), formatter);
  return { ...layoutSeries(series, { width, height: 170, fontSize: 12 }), series };
}

const listTexts = (labels) => labels.map(({ text }) => text);

function expectReadableChart({ points, valueLabels, timeLabels, width, height }) {
  expect(points.filter(({ x, y }) => !(x > 0 && x < width && y > 0 && y < height))).toEqual([]);
  expect(valueLabels.length).toBeGreaterThan(1);
  expect(new Set(listTexts(valueLabels)).size).toBe(valueLabels.length);
  expect(timeLabels.length).toBeGreaterThan(0);
  timeLabels.slice(1).forEach((label, index) => {
    const previousLabel = timeLabels[index];
    const halfWidthSum = (label.text.length + previousLabel.text.length) * 3.3;
    expect(label.x - previousLabel.x - halfWidthSum).toBeGreaterThan(MIN_LABEL_GAP);
  });
}

it.each([
  ['one weight', [[0, 4.2]], ['Jan 1, 2026']],
  [
    'two weights on one date',
    [
      [0, 4.2],
      [0, 4.4],
    ],
    ['Jan 1, 2026'],
  ],
  [
    'weights on consecutive days',
    [
      [0, 4.2],
      [1, 4.4],
    ],
    ['Jan 1', 'Jan 2'],
  ],
  [
    'equal weights',
    [
      [0, 5],
      [100, 5],
      [365, 5],
    ],
    ['Jan 2026', 'Jul', 'Jan 2027'],
  ],
  [
    'weights over three years',
    [
      [0, 5],
      [1100, 30],
    ],
    ['2026', '2027', '2028', '2029'],
  ],
])('draws a readable chart of %s', (_name, samples, expectedTimeLabels) => {
  const chart = layoutWeights(samples);
  expectReadableChart(chart);
  expect(chart.markers).toHaveLength(samples.length);
  expect(listTexts(chart.timeLabels)).toEqual(expectedTimeLabels);
});

it('draws a readable chart of any weights at any width', () => {
  const samplesArbitrary = fc.constantFrom(5, 60, 400, 2000, 20_000).chain((maxDayOffset) =>
    fc.array(
      fc.tuple(
        fc.nat(maxDayOffset),
        fc.integer({ min: 1, max: 1e6 }).map((grams) => grams / 1000),
      ),
      { minLength: 1 },
    ),
  );
  const property = fc.property(
    samplesArbitrary,
    fc.integer({ min: 250, max: 700 }),
    (samples, width) => {
      expectReadableChart(
        layoutWeights(
          samples.sort(([first], [second]) => first - second),
          width,
        ),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it('spaces points by elapsed time', () => {
  const [first, second, third] = layoutWeights([
    [0, 4],
    [10, 5],
    [100, 6],
  ]).points;
  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

it('shows 35 g and 31 g in grams, far apart', () => {
  const { points, valueLabels, series } = layoutWeights([
    [0, 0.035],
    [7, 0.031],
  ]);
  expect(points[1].y - points[0].y).toBeGreaterThan(100);
  expect(listTexts(valueLabels)).toEqual(['31 g', '32 g', '33 g', '34 g', '35 g']);
  expect(series.description).toBe(
    'Weight chart: 2 weights, from 35 g on Jan 1, 2026 to 31 g on Jan 8, 2026. Lowest 31 g, highest 35 g.',
  );
});

it('bounds the path of 5,000 weights by the width, and keeps an outlier', () => {
  const { linePath, points, markers, width } = layoutWeights(
    Array.from({ length: 5000 }, (_value, index) => [
      index,
      index === 2501 ? 9 : 4 + (index % 7) / 10,
    ]),
  );
  expect(linePath.split('L').length).toBeLessThan(4 * width);
  expect(linePath).toContain(`${points[2501].x.toFixed(1)},${points[2501].y.toFixed(1)}`);
  expect(markers).toHaveLength(1);
  expect(findNearestPointIndex(points, points[2501])).toBe(2501);
});

it('selects the point above a tap, and the nearer of two on one date', () => {
  const { points, height } = layoutWeights([
    [0, 6],
    [30, 4],
    [30, 5],
  ]);
  expect(findNearestPointIndex(points, { x: points[0].x + 20, y: height })).toBe(0);
  expect(findNearestPointIndex(points, { x: points[2].x, y: points[2].y + 5 })).toBe(2);
});

it('scales bars to the largest total, and keeps a small one visible', () => {
  const listFractions = (totals) =>
    layoutBars(totals.map((total) => ({ total }))).map(({ fraction }) => fraction);
  expect(listFractions([1000, 250, 0.5, 0])).toEqual([1, 0.25, 0.01, 0]);
  expect(listFractions([0])).toEqual([0]);
});

const SIZE = { width: 320, height: 180, fontSize: 12 };
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

function layoutSamples(samples, fields = {}) {
  return layoutSeries({ samples, annotations: [], ...fields }, SIZE);
}

it.each([[[0]], [[0, 0]], [[0, 7]], [[-3, 2]], [[-5, -5]], [[-0.4, 0]]])(
  'draws a readable chart of the values %j',
  (values) => {
    const samples = values.map((value, index) => ({ time: addDays('2027-01-01', index), value }));
    const chart = layoutSamples(samples);
    expectReadableChart(chart);
    expect(listTexts(chart.valueLabels).join(' ')).not.toMatch(/-0(\.0+)?( |$)/);
    expect(drawSparkline(samples, 140, 28)).not.toContain('NaN');
  },
);

it('labels the curve of one day by the hour, and spaces its points by their times', () => {
  const samples = ['06:00', '09:00', '18:00'].map((time) => ({
    time: `2027-01-07T${time}`,
    value: 5,
  }));
  const chart = layoutSamples(samples, {
    range: { startDate: '2027-01-07', endDate: '2027-01-07' },
  });
  expectReadableChart(chart);
  expect(listTexts(chart.timeLabels)).toEqual(['12:00 AM', '6:00 AM', '12:00 PM', '6:00 PM']);
  expect(chart.points[0].x).toBeCloseTo(chart.timeLabels[1].x);
  expect(chart.points[1].x).toBeCloseTo((chart.timeLabels[1].x + chart.timeLabels[2].x) / 2);
});

it('draws a line for every annotation, and hands back those whose label has no room', () => {
  const annotations = [10, 11, 12, 13, 14, 15, 16].map((day) => ({
    time: `2027-01-${day}`,
    label: `Prednisone ${day} mg`,
  }));
  const chart = layoutSamples([{ time: '2027-01-05', value: 1 }], { range: JANUARY, annotations });
  expect(chart.annotationPath.match(/M/g)).toHaveLength(7);
  expect(chart.annotationLabels[0].text).toBe('Prednisone 16 mg');
  expect(chart.unlabeledAnnotations).toEqual(
    annotations.slice(0, 7 - chart.annotationLabels.length),
  );
  const lowestLabelY = Math.max(...chart.annotationLabels.map(({ y }) => y));
  expect(lowestLabelY).toBeLessThan(Math.min(...chart.valueLabels.map(({ y }) => y)) - 12);
});

it('says in its caption whether other treatment changes have a label', () => {
  const longChange = { time: '2027-01-10', label: 'Prednisone '.repeat(10).trim() };
  const shortChange = { time: '2027-01-20', label: 'Insulin 3 units' };
  const formatCaption = (...annotations) =>
    formatChartCaption(
      layoutSamples([{ time: '2027-01-05', value: 1 }], { range: JANUARY, annotations }),
      formatter,
    );
  const expectedList = `${longChange.label} (Jan 10, 2027).`;
  expect(formatCaption(longChange)).toBe(`Treatment changes: ${expectedList}`);
  expect(formatCaption(longChange, shortChange)).toBe(`Other treatment changes: ${expectedList}`);
});

it('draws counts from 0 on an axis of whole numbers, with no bar for an empty bucket', () => {
  const buckets = [
    { startDate: '2027-01-01', endDate: '2027-01-15', count: 1 },
    { startDate: '2027-01-16', endDate: '2027-01-31', count: 0 },
  ];
  const chart = layoutCountChart({ buckets, range: JANUARY, annotations: [] }, SIZE, formatter);
  expect(listTexts(chart.labels.filter(({ anchor }) => anchor === 'end'))).toEqual([
    '0',
    '1',
    '2',
    '3',
  ]);
  expect(chart.barPath.match(/M/g)).toHaveLength(1);
});

it('names each month under the middle of its bar', () => {
  const buckets = ['09-30', '10-31', '11-30', '12-31'].map((end) => ({
    startDate: `2026-${end.slice(0, 2)}-01`,
    endDate: `2026-${end}`,
    count: 1,
  }));
  const range = { startDate: '2026-09-01', endDate: '2026-12-31' };
  const { labels, points } = layoutCountChart({ buckets, range, annotations: [] }, SIZE, formatter);
  expect(labels.filter(({ anchor }) => anchor === 'middle')).toMatchObject(
    ['Sep 2026', 'Oct', 'Nov', 'Dec'].map((text, index) => ({ text, x: points[index].x })),
  );
});

it('draws weights in the unit of the pet, with the treatment changes between them', () => {
  const weights = [
    { date: '2027-01-07', valueKg: 10 },
    { date: '2027-01-01', valueKg: 9 },
  ];
  const treatmentChanges = [
    { time: '2026-12-31T08:00', label: 'Insulin 2 units' },
    { time: '2027-01-07T08:00', label: 'Insulin 3 units' },
  ];
  const series = createWeightSeries(weights, formatter, { weightUnit: 'lb', treatmentChanges });
  expect(series.samples[1].value).toBeCloseTo(22.05, 1);
  expect(series.annotations).toEqual([{ time: '2027-01-07', label: 'Insulin 3 units' }]);
  expect(series.description).toMatch(/ lb\. Treatment changes: Insulin 3 units \(Jan 7, 2027\)\.$/);
});
