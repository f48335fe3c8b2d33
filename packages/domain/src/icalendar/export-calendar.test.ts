import fc from 'fast-check';
import ICAL from 'ical.js';
import { rrulestr } from 'rrule';
import { describe, expect, it } from 'vitest';

import { addDays } from '../calendar/calendar-date';
import { listOccurrences, REPEATS } from '../calendar/recurrence';
import { exportCalendar } from './export-calendar';

const BASE_RECORD = {
  id: 'record',
  typeId: 'type',
  createdAt: '2027-01-07T10:00:00.000Z',
  updatedAt: '2027-01-07T10:00:00.000Z',
  details: null,
  reminderOffsetMin: null,
};

function exportRecord(table, fields) {
  const records = { appointments: [], healthEntries: [], [table]: [{ ...BASE_RECORD, ...fields }] };
  return exportCalendar({
    pets: [{ pet: { name: 'Rex' }, ...records }],
    lookupIndex: new Map([['type', { label: 'Dental' }]]),
  });
}

const parseEvents = (file) => ICAL.Component.fromString(file).getAllSubcomponents('vevent');

/** Shares no code with the export. rrule represents floating times as UTC. */
function expandWithRrule(file, endDate) {
  return file
    .replaceAll('\r\n ', '')
    .split('BEGIN:VEVENT')
    .slice(1)
    .flatMap((event) => {
      const rule = /^RRULE:.*/m.exec(event)?.[0] ?? 'RRULE:FREQ=DAILY;COUNT=1';
      return rrulestr(`${/^DTSTART:.*/m.exec(event)[0]}\n${rule}`)
        .between(new Date(0), new Date(`${endDate}T23:59:59Z`))
        .map((date) => date.toISOString().slice(0, 16));
    });
}

function expandWithIcalJs(file, endDate) {
  return parseEvents(file).flatMap((event) => {
    const iterator = new ICAL.Event(event).iterator();
    const occurrences = [];
    for (
      let time = iterator.next();
      time && String(time).slice(0, 10) <= endDate;
      time = iterator.next()
    ) {
      occurrences.push(String(time).slice(0, 16));
    }
    return occurrences;
  });
}

function expectSameOccurrences(schedule) {
  const startDate = schedule.start.slice(0, 10);
  const endDate = addDays(startDate, { daily: 90, weekly: 400 }[schedule.repeat] ?? 3300);
  const file = exportRecord('healthEntries', schedule);
  const expectedOccurrences = listOccurrences(schedule, { startDate, endDate });
  expect(expandWithRrule(file, endDate).sort()).toEqual(expectedOccurrences);
  expect(expandWithIcalJs(file, endDate).sort()).toEqual(expectedOccurrences);
}

const time = fc.constantFrom('00:00', '02:30', '08:00', '23:59');
const schedules = fc
  .record({
    date: fc
      .tuple(
        fc.constantFrom('2024-01-28', '2024-02-27', '2027-01-28', '2027-04-28', '2096-02-26'),
        fc.nat(3),
      )
      .map(([date, dayCount]) => addDays(date, dayCount)),
    startTime: time,
    delayDays: fc.oneof(fc.constant(0), fc.integer({ min: 28, max: 33 }), fc.nat(3)),
    lengthDays: fc.option(fc.nat(2000), { freq: 2 }),
    repeat: fc.constantFrom(...REPEATS, 'monthly'),
    repeatInterval: fc.oneof(fc.constant(1), fc.integer({ min: 2, max: 18 })),
    additionalTimes: fc.array(time, { maxLength: 2 }),
  })
  .map(({ date, startTime, delayDays, lengthDays, ...fields }) => ({
    ...fields,
    start: `${date}T${startTime}`,
    recurrenceStart: `${addDays(date, delayDays)}T${startTime}`,
    end: lengthDays === null ? null : addDays(date, lengthDays),
  }));

describe('exportCalendar', () => {
  it.each([
    { start: '2027-01-31T08:00', repeat: 'monthly' },
    { start: '2027-01-30T08:00', repeat: 'monthly' },
    { start: '2027-01-29T08:00', repeat: 'monthly' },
    { start: '2024-02-29T08:00', repeat: 'yearly' },
    { start: '2027-01-07T20:00', repeat: 'weekly', end: '2027-01-28', additionalTimes: ['08:00'] },
  ])('expands %j to the occurrences of the app', expectSameOccurrences);

  it('expands random schedules to the occurrences of the app', () => {
    fc.assert(fc.property(schedules, expectSameOccurrences), { seed: 6, numRuns: 150 });
  });

  it('writes an appointment in floating time, with its alarm and escaped text', () => {
    const details = `Fasting; no food,\r\nEND:VEVENT ${'🐕'.repeat(40)} C:\\new`;
    const file = exportRecord('appointments', {
      start: '2027-03-28T23:30',
      durationMin: 45,
      location: 'Main St, 4',
      details,
      reminderOffsetMin: 1440,
    });
    expect(file.split('\r\n')).toEqual(
      expect.arrayContaining([
        'SUMMARY:Rex: Dental',
        'DTSTART:20270328T233000',
        'DTEND:20270329T001500',
        'LOCATION:Main St\\, 4',
        'TRIGGER:-P1D',
      ]),
    );
    expect(parseEvents(file).map((event) => event.getFirstPropertyValue('description'))).toEqual([
      details.replace('\r', ''),
    ]);
  });

  it('keeps the UIDs and raises the sequence after an edit', () => {
    const listVersions = (fields) =>
      parseEvents(
        exportRecord('healthEntries', { repeat: 'daily', additionalTimes: ['20:00'], ...fields }),
      ).map((event) => ['uid', 'sequence'].map((name) => event.getFirstPropertyValue(name)));
    expect(listVersions({ start: '2027-01-07T08:00' })).toEqual([
      ['record', 0],
      ['record-1', 0],
    ]);
    expect(
      listVersions({ start: '2027-01-08T07:30', updatedAt: '2027-01-07T10:01:00.000Z' }),
    ).toEqual([
      ['record', 60],
      ['record-1', 60],
    ]);
  });
});
