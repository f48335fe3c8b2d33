import { expect, it } from 'vitest';

import { suggestAdditionalTime } from './daily-times';

it.each([
  [[], '12:00'],
  [['08:00'], '20:00'],
  [['19:30'], '07:30'],
  [['20:00', '08:00'], '14:00'],
])('suggestAdditionalTime(%j) returns %s', (times, expected) => {
  expect(suggestAdditionalTime(times)).toBe(expected);
});
