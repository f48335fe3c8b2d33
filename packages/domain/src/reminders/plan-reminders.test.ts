import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildAppointment,
  buildEntry,
  buildLog,
  buildPet,
  buildPetRecords,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { listNextOccurrences } from '../calendar/recurrence';
import { parseReminderData } from './notifications';
import { planReminders } from './plan-reminders';
import { getTriggerMs, REMINDER_OFFSET_OPTIONS } from './reminder-offsets';

const NOW = '2027-01-07T11:00Z';
const BERLIN = 'Europe/Berlin';

function createPlan(tables, { now = NOW, timeZone = BERLIN, capacity = 60 } = {}) {
  const options = { nowMs: Date.parse(now), timeZone, capacity, lookupIndex, formatter };
  return planReminders([buildPetRecords(tables)], options);
}

function listTriggers(tables, options) {
  return createPlan(tables, options).map(
    ({ triggerMs }) => `${new Date(triggerMs).toISOString().slice(0, 16)}Z`,
  );
}

function createEntry(fields) {
  return buildEntry({ reminderOffsetMin: 0, ...fields });
}

describe('planReminders', () => {
  it('reminds of an appointment one calendar day before, across daylight saving', () => {
    const row = buildAppointment({
      start: '2027-03-28T10:00',
      reminderOffsetMin: 1440,
      details: 'Teeth\nBring the card',
      location: 'Riverside',
    });
    const data = {
      table: 'appointments',
      petId: row.petId,
      recordId: row.id,
      occurrenceStart: row.start,
      offsetMin: 1440,
    };
    expect(createPlan({ appointments: [row] })).toEqual([
      {
        identifier: `${row.id}@2027-03-28T10:00`,
        triggerMs: Date.parse('2027-03-27T09:00Z'),
        title: 'Miso: Check-up',
        body: 'Tomorrow at 10:00 AM · Teeth · Riverside',
        data,
      },
    ]);
    expect(parseReminderData({ ...data, triggerMs: 1 })).toEqual(data);
    expect(parseReminderData({ ...data, table: 'pets' })).toBeNull();
  });

  it.each([
    ['weekly', '2027-03-21T20:00', '2027-03-28', ['2027-03-21T19:00Z', '2027-03-28T18:00Z']],
    ['daily', '2027-03-28T02:30', '2027-03-29', ['2027-03-28T01:30Z', '2027-03-29T00:30Z']],
    ['daily', '2027-10-31T02:30', '2027-11-01', ['2027-10-31T00:30Z', '2027-11-01T01:30Z']],
  ])('keeps the local time of a %s entry from %s', (repeat, start, end, expected) => {
    expect(listTriggers({ healthEntries: [createEntry({ repeat, start, end })] })).toEqual(
      expected,
    );
  });

  it('truncates long details between code points, and keeps the location', () => {
    const fields = { reminderOffsetMin: 0, details: '💊'.repeat(5000), location: 'Riverside' };
    const [{ body }] = createPlan({ appointments: [buildAppointment(fields)] });
    expect(body).toBe(`Today at 3:00 PM · ${'💊'.repeat(119)}… · Riverside`);
  });

  it('follows a change of time zone', () => {
    const tables = { healthEntries: [createEntry({ start: '2027-01-08T08:00' })] };
    expect(listTriggers(tables)[0]).toBe('2027-01-08T07:00Z');
    expect(listTriggers(tables, { timeZone: 'America/New_York' })[0]).toBe('2027-01-08T13:00Z');
  });

  it('omits past triggers, marked occurrences, archived pets and records with no reminder', () => {
    const entry = createEntry({ end: '2027-01-09' });
    const tables = {
      appointments: [buildAppointment({ start: '2027-01-07T14:00', reminderOffsetMin: 1440 })],
      healthEntries: [entry, buildEntry()],
      healthLogs: [buildLog(entry, '2027-01-08T08:00')],
    };
    expect(listTriggers(tables)).toEqual(['2027-01-09T07:00Z']);
    expect(listTriggers({ ...tables, pet: buildPet({ archivedOn: '2027-01-07' }) })).toEqual([]);
  });

  it('plans the 59 soonest of 7 daily entries, and the notice at the 60th trigger', () => {
    const healthEntries = [1, 2, 3, 4, 5, 6, 7].map((hour) =>
      createEntry({ start: `2027-01-01T0${hour}:00` }),
    );
    expect(
      createPlan({ healthEntries }).map(({ triggerMs, data }) => [triggerMs, data === null]),
    ).toEqual(
      Array.from({ length: 60 }, (_, index) => [
        Date.UTC(2027, 0, 8 + Math.floor(index / 7), index % 7),
        index === 59,
      ]),
    );
  });

  it('adds no notice when the reminders fill the capacity exactly', () => {
    const plan = createPlan(
      { healthEntries: [createEntry({ end: '2027-01-11' })] },
      { capacity: 4 },
    );
    expect(plan.filter(({ data }) => data)).toHaveLength(4);
  });

  it('keeps 14 days of twice-daily insulin beside 5 yearly vaccines', () => {
    const insulin = createEntry({ additionalTimes: ['20:00'] });
    const vaccines = [3, 4, 5, 6, 7].map((month) =>
      createEntry({ start: `2027-0${month}-01T09:00`, repeat: 'yearly' }),
    );
    const recordIds = createPlan({ healthEntries: [insulin, ...vaccines] }).map(
      ({ data }) => data?.recordId,
    );
    expect(recordIds.filter((id) => id === insulin.id).length).toBeGreaterThanOrEqual(28);
    expect(recordIds).toEqual(expect.arrayContaining(vaccines.map(({ id }) => id)));
  });

  it('omits no reminder before the notice, around daylight saving transitions', () => {
    const entries = fc
      .tuple(
        fc.integer({ min: 0, max: 5 }),
        fc.constantFrom('00', '30', '45'),
        fc.constantFrom(0, 15, 60, 180, 1440, 10_080),
      )
      .map(([hour, minute, reminderOffsetMin]) =>
        createEntry({
          start: `2027-01-01T0${hour}:${minute}`,
          additionalTimes: ['05:50'],
          reminderOffsetMin,
        }),
      );
    const instants = fc.constantFrom(
      '2027-03-27T00:10Z',
      '2027-03-28T00:40Z',
      '2027-03-28T01:10Z',
      '2027-10-30T23:50Z',
      '2027-10-31T01:10Z',
    );
    const property = fc.property(
      fc.array(entries, { minLength: 1, maxLength: 5 }),
      instants,
      fc.integer({ min: 1, max: 12 }),
      (healthEntries, now, capacity) => {
        const allTriggers = healthEntries
          .flatMap((entry) =>
            listNextOccurrences(entry, `${now.slice(0, 10)}T00:00`, 32).map((start) =>
              getTriggerMs(start, entry.reminderOffsetMin, BERLIN),
            ),
          )
          .filter((triggerMs) => triggerMs > Date.parse(now))
          .sort((first, second) => first - second);
        const plan = createPlan({ healthEntries }, { now, capacity });
        expect(plan.map(({ triggerMs }) => triggerMs)).toEqual(allTriggers.slice(0, capacity));
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('reminder offsets', () => {
  it('labels the options', () => {
    expect(REMINDER_OFFSET_OPTIONS.map(({ label }) => label).join()).toBe(
      'None,At time,15 minutes before,1 hour before,1 day before,1 week before',
    );
  });
});
