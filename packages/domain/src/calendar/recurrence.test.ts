import fc from 'fast-check';
import { RRule } from 'rrule';
import { describe, expect, it } from 'vitest';

import { listOccurrences } from '../index';
import { addDays, fromDayNumber, toDayNumber } from './calendar-date';
import { findPreviousOccurrence, listNextOccurrences, REPEATS } from './recurrence';

function listDates(fields, startDate, endDate) {
  const schedule = { end: null, repeatInterval: 1, additionalTimes: [], ...fields };
  return listOccurrences(schedule, { startDate, endDate }).map((value) => value.slice(0, 10));
}

describe('listOccurrences', () => {
  it('clamps a monthly repeat to the last day without drifting', () => {
    expect(
      listDates({ start: '2027-01-31T09:00', repeat: 'monthly' }, '2027-01-01', '2027-04-30'),
    ).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('returns to February 29 in leap years', () => {
    expect(
      listDates({ start: '2024-02-29T09:00', repeat: 'yearly' }, '2027-01-01', '2028-12-31'),
    ).toEqual(['2027-02-28', '2028-02-29']);
  });

  it('repeats every 12 weeks', () => {
    const schedule = { start: '2026-10-11T09:00', repeat: 'weekly', repeatInterval: 12 };
    expect(listDates(schedule, '2027-01-01', '2027-06-30')).toEqual([
      '2027-01-03',
      '2027-03-28',
      '2027-06-20',
    ]);
  });

  it('includes the end date', () => {
    const schedule = { start: '2027-01-07T20:00', end: '2027-01-28', repeat: 'weekly' };
    expect(listDates(schedule, '2027-01-07', '2027-02-06')).toEqual([
      '2027-01-07',
      '2027-01-14',
      '2027-01-21',
      '2027-01-28',
    ]);
  });

  it('omits additional times before start on the first day only', () => {
    const schedule = { start: '2027-01-07T20:00', repeat: 'daily', additionalTimes: ['08:00'] };
    expect(listOccurrences(schedule, { startDate: '2027-01-01', endDate: '2027-01-08' })).toEqual([
      '2027-01-07T20:00',
      '2027-01-08T08:00',
      '2027-01-08T20:00',
    ]);
  });

  it('counts from recurrenceStart, which is not itself due', () => {
    const schedule = {
      start: '2026-10-11T09:00',
      recurrenceStart: '2027-01-07T09:00',
      repeat: 'weekly',
      repeatInterval: 12,
    };
    expect(listDates(schedule, '2026-01-01', '2027-06-30')).toEqual(['2027-04-01', '2027-06-24']);
  });

  it('rejects an interval of 0', () => {
    const schedule = { start: '2027-01-07T09:00', repeat: 'daily', repeatInterval: 0 };
    expect(() => listDates(schedule, '2027-01-01', '2027-01-31')).toThrow(
      'repeatInterval must be an integer in [1, 999], received 0',
    );
  });
});

describe('against a day-by-day reference implementation', () => {
  const dateArbitrary = fc.integer({ min: 19_700, max: 21_300 }).map(fromDayNumber);
  const timeArbitrary = fc.constantFrom('00:00', '08:00', '12:30', '23:59');
  const scheduleArbitrary = fc
    .record({
      date: dateArbitrary,
      time: timeArbitrary,
      dayCount: fc.integer({ min: 0, max: 1500 }),
      repeat: fc.constantFrom(...REPEATS),
      repeatInterval: fc.integer({ min: 1, max: 14 }),
      additionalTimes: fc.array(timeArbitrary, { maxLength: 3 }),
    })
    .map(({ date, time, dayCount, ...rest }) => ({
      ...rest,
      start: `${date}T${time}`,
      end: addDays(date, dayCount),
    }));

  function listExpectedOccurrences({ start, end, repeat, repeatInterval, additionalTimes }) {
    const [startDate, startTime] = start.split('T');
    const [startYear, startMonth, startDay] = startDate.split('-').map(Number);
    const occurrences = [];
    for (let offset = 0; offset <= toDayNumber(end) - toDayNumber(startDate); offset += 1) {
      const date = new Date(Date.UTC(startYear, startMonth - 1, startDay + offset));
      const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + 1];
      const monthOffset = (year - startYear) * 12 + month - startMonth;
      const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
      const isMatchingDay = date.getUTCDate() === Math.min(startDay, lastDay);
      const isOccurrenceDay = {
        none: offset === 0,
        daily: offset % repeatInterval === 0,
        weekly: offset % (7 * repeatInterval) === 0,
        monthly: isMatchingDay && monthOffset % repeatInterval === 0,
        yearly: isMatchingDay && monthOffset % (12 * repeatInterval) === 0,
      }[repeat];
      if (!isOccurrenceDay) continue;
      for (const time of new Set([startTime, ...additionalTimes])) {
        occurrences.push(`${date.toISOString().slice(0, 10)}T${time}`);
      }
    }
    return occurrences.filter((occurrence) => occurrence >= start).sort();
  }

  it('agrees on ranges, next occurrences and the previous occurrence', () => {
    fc.assert(
      fc.property(scheduleArbitrary, dateArbitrary, timeArbitrary, (schedule, date, time) => {
        const expected = listExpectedOccurrences(schedule);
        const endDate = addDays(date, 400);
        const now = `${date}T${time}`;
        expect(listOccurrences(schedule, { startDate: date, endDate })).toEqual(
          expected.filter((value) => value >= date && value.slice(0, 10) <= endDate),
        );
        expect(listNextOccurrences(schedule, now, 5)).toEqual(
          expected.filter((value) => value >= now).slice(0, 5),
        );
        expect(findPreviousOccurrence(schedule, now)).toBe(
          expected.findLast((value) => value < now) ?? null,
        );
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

it('agrees with rrule on weekdays', () => {
  const dateArbitrary = fc.integer({ min: 20_700, max: 21_000 }).map(fromDayNumber);
  const toDate = (dateTime) => new Date(`${dateTime}:00Z`);
  const toDateTime = (date) => date?.toISOString().slice(0, 16) ?? null;
  fc.assert(
    fc.property(
      dateArbitrary,
      dateArbitrary,
      fc.integer({ min: 1, max: 5 }),
      fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      (startDate, date, repeatInterval, weekdays) => {
        const end = addDays(startDate, 200);
        const schedule = {
          start: `${startDate}T08:00`,
          end,
          repeat: 'weekly',
          repeatInterval,
          weekdays,
        };
        const rule = new RRule({
          freq: RRule.WEEKLY,
          wkst: RRule.MO,
          interval: repeatInterval,
          byweekday: weekdays.map((weekday) => weekday - 1),
          dtstart: toDate(schedule.start),
          until: toDate(`${end}T23:59`),
        });
        const endDate = addDays(date, 90);
        expect(listOccurrences(schedule, { startDate: date, endDate })).toEqual(
          rule.between(toDate(`${date}T00:00`), toDate(`${endDate}T23:59`)).map(toDateTime),
        );
        expect(findPreviousOccurrence(schedule, `${date}T08:00`)).toBe(
          toDateTime(rule.before(toDate(`${date}T08:00`))),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
