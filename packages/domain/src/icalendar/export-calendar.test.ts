import fc from 'fast-check';
import { rrulestr } from 'rrule';
import { describe, expect, it } from 'vitest';

import { expandEvents, parseEvents } from '../../../../test/support/calendar-file';
import {
  buildAppointment,
  buildEntry,
  buildLocalTime,
  buildPetRecords,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { addDays } from '../calendar/calendar-date';
import { listOccurrences, REPEATS } from '../calendar/recurrence';
import { toEpochMs } from '../calendar/time-zone';
import { getDefaultItemId } from '../lookups/default-items';
import { runToCompletion } from '../utilities/incremental-task';
import { exportCalendar } from './export-calendar';

function exportRecords(records, time = buildLocalTime('2027-01-07T10:00', 'UTC')) {
  const household = { pets: [buildPetRecords(records)], lookupIndex };
  return runToCompletion(exportCalendar(household, { formatter, time, exportedStarts: {} })).text;
}

/** Shares no code with the export. The file's zone is UTC, which is rrule's default. */
function expandWithRrule(file, endDate) {
  return file
    .replaceAll('\r\n ', '')
    .split('BEGIN:VEVENT')
    .slice(1)
    .flatMap((event) => {
      const rule = /^RRULE:.*/m.exec(event)?.[0] ?? 'RRULE:FREQ=DAILY;COUNT=1';
      return rrulestr(`DTSTART:${/^DTSTART;TZID=UTC:(.*)/m.exec(event)[1]}\n${rule}`)
        .between(new Date(0), new Date(`${endDate}T23:59:59Z`))
        .map((date) => date.toISOString().slice(0, 16));
    });
}

function expectSameOccurrences(schedule) {
  const startDate = schedule.start.slice(0, 10);
  const endDate = addDays(startDate, { daily: 90, weekly: 400 }[schedule.repeat] ?? 3300);
  const file = exportRecords({
    healthEntries: [{ ...buildEntry({ start: schedule.start }), ...schedule }],
  });
  const expectedOccurrences = listOccurrences(schedule, { startDate, endDate });
  expect(expandWithRrule(file, endDate).sort()).toEqual(expectedOccurrences);
  expect(expandEvents(file, endDate).map(({ start }) => start)).toEqual(expectedOccurrences);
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
    repeat: fc.constantFrom(...REPEATS, 'monthly', 'weekly'),
    repeatInterval: fc.oneof(fc.constant(1), fc.integer({ min: 2, max: 18 })),
    additionalTimes: fc.array(time, { maxLength: 2 }),
    weekdays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }), { freq: 3 }),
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

  it('writes an appointment in the zone of the household, with its alarm and escaped text', () => {
    const details = `Fasting; no food,\r\nEND:VEVENT ${'🐕'.repeat(40)} C:\\new`;
    const file = exportRecords(
      {
        appointments: [
          {
            ...buildAppointment(),
            start: '2027-03-28T23:30',
            durationMin: 45,
            location: 'Main St, 4',
            details,
            reminderOffsetMin: 1440,
          },
        ],
      },
      buildLocalTime(),
    );
    expect(file.split('\r\n')).toEqual(
      expect.arrayContaining([
        'SUMMARY:Miso: Check-up',
        'DTSTART;TZID=Europe/Berlin:20270328T233000',
        'DTEND;TZID=Europe/Berlin:20270329T001500',
        'LOCATION:Main St\\, 4',
        'TRIGGER:-P1D',
      ]),
    );
    expect(parseEvents(file).map((event) => event.getFirstPropertyValue('description'))).toEqual([
      details.replace('\r', ''),
    ]);
  });

  it('keeps the UIDs and raises the sequence after an edit', () => {
    const entry = buildEntry({ additionalTimes: ['20:00'] });
    const listVersions = (start, now) =>
      parseEvents(exportRecords({ healthEntries: [{ ...entry, start }] }, buildLocalTime(now))).map(
        (event) => ['uid', 'sequence'].map((name) => event.getFirstPropertyValue(name)),
      );
    const versions = listVersions('2027-01-07T08:00', '2027-01-07T10:00');
    expect(versions.map(([uid]) => uid)).toEqual([entry.id, `${entry.id}-1`]);
    expect(listVersions('2027-01-08T07:30', '2027-01-07T10:01')).toEqual(
      versions.map(([uid, sequence]) => [uid, sequence + 60]),
    );
  });

  it.each(['America/New_York', 'Australia/Lord_Howe', 'Africa/Casablanca', 'Asia/Kathmandu'])(
    'gives doses the instants that they have in %s',
    (timeZone) => {
      const entry = buildEntry({
        start: '2026-06-01T00:00',
        additionalTimes: ['08:00', '23:59'],
        end: '2027-06-30',
      });
      const file = exportRecords({ healthEntries: [entry] }, buildLocalTime(undefined, timeZone));
      const starts = listOccurrences(entry, { startDate: '2026-01-01', endDate: '2028-01-01' });
      expect(expandEvents(file, '2028-01-01').map(({ epochMs }) => epochMs)).toEqual(
        starts.map((start) => toEpochMs(start, timeZone)),
      );
    },
  );

  it('writes a symptom as one event without an alarm', () => {
    const entry = buildEntry({
      typeId: getDefaultItemId('healthType', 'Symptom'),
      reminderOffsetMin: 0,
    });
    expect(expandEvents(exportRecords({ healthEntries: [entry] }), '2027-12-31')).toMatchObject([
      { start: entry.start, hasAlarm: false },
    ]);
  });
});
