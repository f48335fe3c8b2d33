import { expect, it } from 'vitest';

import { formatter } from '../../../../test/support/row-builders';
import {
  formatDayHeading,
  formatDuration,
  formatRelativeDay,
  formatTimeAgo,
} from './relative-time';

const TODAY = '2027-01-07';

it.each([
  ['2027-01-07', 'Today', 'today'],
  ['2027-01-08', 'Tomorrow', 'tomorrow'],
  ['2027-01-03', 'Sunday, Jan 3', '4 days ago'],
  ['2027-01-19', 'Tuesday, Jan 19', 'in 12 days'],
  ['2027-04-07', 'Wednesday, Apr 7', 'in 3 months'],
  ['2030-01-07', 'Monday, Jan 7, 2030', 'in 3 years'],
])('formats the date %s', (date, expectedHeading, expectedPhrase) => {
  expect(formatDayHeading(date, TODAY, formatter)).toBe(expectedHeading);
  expect(formatRelativeDay(date, TODAY, formatter)).toBe(expectedPhrase);
});

it.each([
  [0, 'just now', '0 minutes'],
  [59, '59 min ago', '59 minutes'],
  [719, '11 h ago', '11 hours 59 minutes'],
  [840, '14 h ago', '14 hours'],
  [5760, '4 days ago', '4 days'],
])('formats %d minutes', (minuteCount, expectedTimeAgo, expectedDuration) => {
  expect(formatTimeAgo(minuteCount, '2027-01-03', TODAY, formatter)).toBe(expectedTimeAgo);
  expect(formatDuration(minuteCount, formatter)).toBe(expectedDuration);
});
