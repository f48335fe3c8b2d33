import { expect, it } from 'vitest';

import {
  addDays,
  countDaysBetween,
  isCalendarDate,
  isInstant,
  isLocalDateTime,
  MAX_DATE,
  MIN_DATE,
} from './calendar-date';

const listNumerals = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => String(first + index).padStart(2, '0'));

it('accepts exactly the existing dates from MIN_DATE to MAX_DATE', () => {
  const candidates = listNumerals(1799, 2200).flatMap((year) =>
    listNumerals(0, 13).flatMap((month) =>
      listNumerals(0, 32).map((day) => `${year}-${month}-${day}`),
    ),
  );
  const expectedDates = Array.from(
    { length: countDaysBetween(MIN_DATE, MAX_DATE) + 1 },
    (_, index) => addDays(MIN_DATE, index),
  );
  expect(candidates.filter(isCalendarDate).join()).toBe(expectedDates.join());
});

it.each([
  ['2028-02-29T23:59', true, false],
  ['2028-02-29T23:59:59.999Z', false, true],
  ['2027-02-29T08:00', false, false],
  ['2027-04-31T08:00:00.000Z', false, false],
  ['2027-01-07T24:00', false, false],
  ['2027-01-07T08:00:60.000Z', false, false],
  ['2027-01-07T08:00:00Z', false, false],
  ['2027-01-07 08:00', false, false],
  ['2027-01-07', false, false],
])('classifies %s as local date-time: %s, instant: %s', (text, ...expectedResults) => {
  expect([isLocalDateTime(text), isInstant(text)]).toEqual(expectedResults);
});
