import { expect, it } from 'vitest';

import {
  buildEntry,
  buildEntryRecords,
  buildLocalTime,
  formatter,
} from '../../../../test/support/row-builders';
import { formatEntryTiming } from './entry-text';
import { formatNextDates } from './schedule-text';

const time = buildLocalTime('2027-01-07T12:00');

it.each([
  [{ repeat: 'none' }, 'Jan 1, 2027'],
  [{ repeat: 'none', end: '2027-01-04' }, 'Jan 1, 2027 to Jan 4, 2027'],
  [{ additionalTimes: ['20:00'] }, 'Daily, 8:00 AM and 8:00 PM'],
  [{ start: '2027-01-09T08:00', end: '2027-01-14' }, 'Daily, 8:00 AM · From Jan 9 · Until Jan 14'],
  [{ end: '2027-01-03' }, 'Ended Jan 3'],
  [{ repeat: 'yearly', repeatInterval: 3 }, 'Next on Jan 1, 2030'],
])('formatEntryTiming formats %j as %s', (fields, expected) => {
  const entry = buildEntry(fields);
  expect(formatEntryTiming(buildEntryRecords(entry), entry, time, formatter)).toBe(expected);
});

it.each([
  [{ additionalTimes: ['14:00', '20:00'] }, 'Next: Jan 7 · Jan 8 · Jan 9'],
  [{ start: '2027-01-31T08:00', repeat: 'monthly' }, 'Next: Jan 31 · Feb 28 · Mar 31'],
  [{ end: '2027-01-07' }, 'Nothing more is due before the end date.'],
  [
    { repeat: 'weekly', recurrenceStart: '2027-01-04T08:00', end: '2027-01-11' },
    'Next: Jan 11\nCounted from the dose given on Jan 4',
  ],
])('formatNextDates formats %j as %j', (fields, expected) => {
  expect(formatNextDates(buildEntry(fields), time.now, formatter)).toBe(expected);
});
