import { expect, it } from 'vitest';

import { buildEntry, formatter } from '../../../../test/support/row-builders';
import { createTestFormatter } from '../../../../test/support/test-formatter';
import { loadCatalog } from '../messages/catalogs';
import { formatDoseAmount, parseDoseAmount } from './dose-amounts';
import { formatPrescription } from './prescription-text';

const twiceDaily = { additionalTimes: ['20:00'], doseUnit: 'unit' };

it.each([
  [{}, 'Daily · 8:00 AM'],
  [{ ...twiceDaily, doseAmounts: { '08:00': 3, '20:00': 3 } }, '3 units at 8:00 AM and 8:00 PM'],
  [
    { ...twiceDaily, doseAmounts: { '08:00': 3.5, '20:00': 1 } },
    '3.5 units at 8:00 AM and 1 unit at 8:00 PM',
  ],
  [
    { repeatInterval: 2, doseUnit: 'tablet', doseAmounts: { '08:00': 0.5 } },
    'Every 2 days · ½ tablet at 8:00 AM',
  ],
  [{ repeat: 'weekly', weekdays: [5, 1, 3] }, 'Weekly on Mon, Wed and Fri · 8:00 AM'],
  [
    { repeat: 'monthly', doseUnit: 'tablet', doseAmounts: { '08:00': 1.5 } },
    'Monthly · 1½ tablets',
  ],
  [
    { repeat: 'asNeeded', minIntervalHours: 24, doseUnit: 'mg', doseAmounts: { '08:00': 16 } },
    'As needed · 16 mg · At least 24 hours apart',
  ],
])('formats %j', (fields, expectedText) => {
  expect(formatPrescription(buildEntry(fields), formatter)).toBe(expectedText);
});

it.each([
  ['2', 2],
  ['0,5', 0.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1 1/2', 1.5],
  ['⅓', 0.333333],
  ['１／４', 0.25],
  ['11/2', null],
  ['1/0', null],
  ['two', null],
])('parses the amount %s as %s', (text, expectedAmount) => {
  expect(parseDoseAmount(text, 'en-US')).toBe(expectedAmount);
});

it.each([
  [0.5, '½ tabletki'],
  [1, '1 tabletka'],
  [2, '2 tabletki'],
  [5, '5 tabletek'],
  [5.5, '5½ tabletki'],
])('formats %d tablets in Polish as %s', async (value, expected) => {
  const polishFormatter = createTestFormatter({ catalog: await loadCatalog('pl') });
  expect(formatDoseAmount({ value, unit: 'tablet' }, polishFormatter)).toBe(expected);
});
