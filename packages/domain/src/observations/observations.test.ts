import { expect, it } from 'vitest';

import {
  buildObservation,
  buildPetRecords,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { UNBOUNDED_RANGE } from '../calendar/calendar-date';
import { getDefaultItemId } from '../lookups/default-items';
import { createLookupIndex } from '../lookups/labels';
import { deriveId } from '../tables/derive-id';
import { createCountChart, createReadingChart } from './observation-charts';
import { countByPeriod } from './observation-counts';
import {
  findAdjacentDates,
  findLastUnit,
  listObservationHistories,
  listObservations,
} from './observation-history';
import { formatDurationSec } from './observation-text';
import { getCustomaryUnit } from './observation-types';
import { listReadingSeries } from './readings';

const getTypeId = (name) => getDefaultItemId('observationType', name);
const buildReading = (day, value, unit = 'mg/dL') =>
  buildObservation({ start: `2027-01-0${day}T08:00`, value, unit });
const buildSeizure = (date) =>
  buildObservation({ typeId: getTypeId('Seizure'), start: `${date}T23:59` });

function createHistory(...chunks) {
  return listObservationHistories(buildPetRecords({ listChunks: () => chunks }), lookupIndex)[0];
}

it('keeps each unit in a series of its own, with its own statistics', () => {
  const history = createHistory(
    [buildReading(1, 372), buildReading(4, 10.5, 'mmol/L'), buildReading(5, null, null)],
    [buildReading(3, 0, 'mg/dl'), buildReading(2, 191)],
  );
  const series = listReadingSeries(listObservations(history, UNBOUNDED_RANGE));
  expect(series.map(({ min, mean, max }) => [min, mean, max])).toEqual([
    [10.5, 10.5, 10.5],
    [0, 188, 372],
  ]);
  expect(findLastUnit(history)).toBe('mmol/L');
});

it('finds the days with observations on each side of a date, across chunks', () => {
  const history = createHistory(
    [buildReading(1, 1), buildReading(4, 1), buildReading(9, 1)],
    [buildReading(6, 1), buildReading(7, 1)],
  );
  expect(findAdjacentDates(history, '2027-01-04')).toEqual({
    previousDate: '2027-01-01',
    nextDate: '2027-01-06',
  });
  expect(findAdjacentDates(history, '2027-01-09')).toEqual({ previousDate: '2027-01-07' });
});

it('joins the types that two devices added under one label', () => {
  const items = ['Ketones', 'ketones'].map((label) => ({
    id: deriveId(label),
    kind: 'observationType',
    label,
  }));
  const observations = items.map(({ id }) => buildObservation({ typeId: id, value: 1 }));
  const histories = listObservationHistories(
    buildPetRecords({ observations }),
    createLookupIndex(items, formatter.formatMessage),
  );
  expect(histories).toMatchObject([{ count: 2, isMeasured: true }]);
});

it('still counts a symptom of which one observation has a value', () => {
  const seizures = ['2027-01-01', '2027-01-02', '2027-01-03'].map(buildSeizure);
  expect(createHistory([...seizures, { ...seizures[0], value: 2 }]).isMeasured).toBe(false);
});

it.each([
  [1, ['2026-12-30 2027-01-03 1', '2027-01-04 2027-01-08 1']],
  [7, ['2026-12-30 2027-01-02 0', '2027-01-03 2027-01-08 2']],
])('counts by weeks that start on weekday %i', (firstWeekday, expectedBuckets) => {
  const range = { startDate: '2026-12-30', endDate: '2027-01-08' };
  const seizures = listObservations(
    createHistory(['2026-12-29', '2027-01-03', '2027-01-08'].map(buildSeizure)),
    range,
  );
  const buckets = countByPeriod(seizures, range, 'week', firstWeekday);
  expect(buckets.map((bucket) => Object.values(bucket).join(' '))).toEqual(expectedBuckets);
});

it('describes both kinds of chart, with the treatment changes in their range', () => {
  const context = {
    range: { startDate: '2026-09-01', endDate: '2027-01-08' },
    treatmentChanges: [
      { time: '2026-08-31T08:00', label: 'Insulin 2 units' },
      { time: '2026-12-28T08:00', label: 'Insulin 3 units' },
    ],
    formatter,
  };
  const [series] = listReadingSeries([buildReading(7, 190), buildReading(1, 240)]);
  expect(createReadingChart(series, { ...context, typeLabel: 'Glucose' }).description).toBe(
    'Glucose chart: 2 readings, from 240 mg/dL on Jan 1, 2027, 8:00 AM to 190 mg/dL on Jan 7, 2027, 8:00 AM. ' +
      'Lowest 190 mg/dL, highest 240 mg/dL. Treatment changes: Insulin 3 units (Dec 28, 2026).',
  );
  const seizures = ['2026-09-30', '2026-11-01', '2026-11-01'].map(buildSeizure);
  const chart = createCountChart(seizures, { ...context, typeLabel: 'Seizure' });
  expect(chart.buckets.map(({ count }) => count)).toEqual([1, 0, 2, 0, 0]);
  expect(chart.description).toContain(
    '3 recorded from Sep 1, 2026 to Jan 8, 2027, and at most 2 in one month. Treatment changes:',
  );
});

it.each([
  ['Glucose', 'en-US', 'mg/dL'],
  ['Glucose', 'en-GB', 'mmol/L'],
  ['Temperature', 'en-US', '°F'],
  ['Temperature', 'de-DE', '°C'],
  ['Seizure', 'en-US', null],
])('opens the first %s in %s with the unit %s', (name, locale, expectedUnit) => {
  expect(getCustomaryUnit(getTypeId(name), locale)).toBe(expectedUnit);
});

it('formats durations', () => {
  expect([0, 60, 125, 3900].map((seconds) => formatDurationSec(seconds, formatter))).toEqual([
    '0 s',
    '1 min',
    '2 min 5 s',
    '1 hour 5 minutes',
  ]);
});
