import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  buildAppointment,
  buildEvent,
  buildLocalTime,
  buildObservation,
  buildPetRecords,
  summaryContext,
} from '../../../../test/support/row-builders';
import { addDays } from '../calendar/calendar-date';
import { listRecentRecords } from './recent-records';
import { createRowSpan, listNewestRows } from './row-spans';

it('lists the latest past records, without one table displacing the others', () => {
  const records = buildPetRecords({
    observations: [1, 2, 3, 4, 5].map((value) =>
      buildObservation({ start: `2027-01-0${value}T08:00`, value }),
    ),
    appointments: [buildAppointment({ start: '2027-01-08T15:00' })],
    events: [buildEvent({ date: '2026-06-01' })],
  });
  const summaries = listRecentRecords(records, buildLocalTime(), summaryContext);
  expect(summaries.map(({ title }) => title)).toEqual(['5', '4', 'Grooming']);
});

it('finds the same newest rows in any chunks as a full sort does', () => {
  const dateArbitrary = fc.nat(30).map((dayCount) => addDays('2027-01-01', dayCount));
  const property = fc.property(
    fc.array(fc.array(dateArbitrary)),
    fc.integer({ min: 1, max: 6 }),
    dateArbitrary,
    (chunks, maxCount, maxDate) => {
      const getDate = ({ date }) => date;
      const spans = chunks.map((dates) =>
        createRowSpan(
          dates.map((date) => ({ date, createdAt: '' })),
          getDate,
        ),
      );
      const expectedDates = chunks
        .flat()
        .filter((date) => date <= maxDate)
        .sort()
        .reverse()
        .slice(0, maxCount);
      expect(listNewestRows(spans, getDate, maxCount, maxDate).map(getDate)).toEqual(expectedDates);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
