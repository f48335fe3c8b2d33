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
import { MS_PER_DAY } from '../calendar/calendar-date';
import { listNextOccurrences } from '../calendar/recurrence';
import { formatReminderOffset, REMINDER_OFFSETS } from './offset-options';
import { planReminders } from './plan-reminders';
import { getLongestIdleMs, summarizePlan } from './plan-summary';
import { parseReminderPayload } from './reminder-data';
import { getTriggerMs } from './reminder-offsets';

const NOW = '2027-01-07T11:00Z';
const BERLIN = 'Europe/Berlin';

function createPlan(tables, { now = NOW, timeZone = BERLIN, ...options } = {}) {
  const defaults = { capacity: 60, deviceTimeZone: timeZone, snoozes: [], lookupIndex, formatter };
  return planReminders([buildPetRecords(tables)], {
    ...defaults,
    ...options,
    nowMs: Date.parse(now),
    timeZone,
  });
}

function listTriggers(tables, options) {
  return createPlan(tables, options).map(
    ({ triggerMs }) => `${new Date(triggerMs).toISOString().slice(0, 16)}Z`,
  );
}

function createEntry(fields) {
  return buildEntry({ reminderOffsetMin: 0, hasFollowUp: false, ...fields });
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
      subjectType: 'appointment',
      kind: 'initial',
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
        reminders: [data],
      },
    ]);
    const { subjectType, kind, ...occurrence } = data;
    expect(parseReminderPayload({ reminders: [data], triggerMs: 1 })).toEqual([data]);
    expect(parseReminderPayload({ ...occurrence, table: 'appointments' })).toEqual([data]);
    expect(parseReminderPayload({ ...occurrence, table: 'pets' })).toEqual([]);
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
      createPlan({ healthEntries }).map(({ triggerMs, reminders }) => [
        triggerMs,
        reminders.length === 0,
      ]),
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
    expect(plan.filter(({ reminders }) => reminders.length > 0)).toHaveLength(4);
  });

  it('keeps 14 days of twice-daily insulin with follow-ups beside 5 yearly vaccines', () => {
    const insulin = createEntry({ additionalTimes: ['20:00'], hasFollowUp: true });
    const vaccines = [3, 4, 5, 6, 7].map((month) =>
      createEntry({ start: `2027-0${month}-01T09:00`, repeat: 'yearly', hasFollowUp: true }),
    );
    const plan = createPlan({ healthEntries: [insulin, ...vaccines] });
    const reminders = plan.flatMap((notification) => notification.reminders);
    expect(plan).toHaveLength(60);
    expect(summarizePlan(plan).completeUntilMs).toBeGreaterThan(Date.parse('2027-01-21T11:00Z'));
    expect(
      reminders.filter(({ recordId, kind }) => recordId === insulin.id && kind === 'initial')
        .length,
    ).toBeGreaterThanOrEqual(28);
    expect(reminders.filter(({ kind }) => kind === 'followUp')).toHaveLength(4);
    expect(reminders.map(({ recordId }) => recordId)).toEqual(
      expect.arrayContaining(vaccines.map(({ id }) => id)),
    );
  });

  it('ends the plan with the notice where 30 doses share each notification', () => {
    const plan = createPlan({ healthEntries: Array.from({ length: 30 }, () => createEntry()) });
    expect(plan.map(({ reminders }) => reminders.length)).toEqual([...Array(20).fill(30), 0]);
    expect(plan[20].triggerMs).toBe(Date.parse('2027-01-28T07:00Z'));
  });

  it('reads only the latest chunk of logs again after a mark', () => {
    const entry = createEntry({ start: '2020-01-01T08:00', hasFollowUp: true });
    let readCount = 0;
    const oldChunk = [
      new Proxy(buildLog(entry, entry.start), { get: (log, key) => ((readCount += 1), log[key]) }),
    ];
    const planAfterMark = (start) =>
      createPlan({
        healthEntries: [entry],
        listChunks: () => [oldChunk, [buildLog(entry, start)]],
      });
    planAfterMark('2027-01-06T08:00');
    readCount = 0;
    expect(planAfterMark('2027-01-07T08:00')).toHaveLength(60);
    expect(readCount).toBe(0);
  });

  it('measures the longest time without a notification', () => {
    const appointments = ['2027-01-08T12:00', '2027-03-09T12:00'].map((start) =>
      buildAppointment({ start, reminderOffsetMin: 0 }),
    );
    expect(getLongestIdleMs(createPlan({ appointments }), Date.parse(NOW))).toBe(60 * MS_PER_DAY);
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
        const triggersByNotification = new Map(
          healthEntries.flatMap((entry) =>
            listNextOccurrences(entry, `${now.slice(0, 10)}T00:00`, 32).map((start) => {
              const triggerMs = getTriggerMs(start, entry.reminderOffsetMin, BERLIN);
              return [`${start}/${triggerMs}`, triggerMs];
            }),
          ),
        );
        const allTriggers = [...triggersByNotification.values()]
          .filter((triggerMs) => triggerMs > Date.parse(now))
          .sort((first, second) => first - second);
        const plan = createPlan({ healthEntries }, { now, capacity });
        expect(plan.map(({ triggerMs }) => triggerMs)).toEqual(allTriggers.slice(0, capacity));
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('follow-ups', () => {
  function listFollowUps(fieldsList, now = '2027-01-07T08:10Z') {
    const healthEntries = fieldsList.map((fields) => createEntry({ hasFollowUp: true, ...fields }));
    return createPlan({ healthEntries }, { now, timeZone: 'UTC' })
      .filter(({ reminders }) => reminders[0]?.kind === 'followUp')
      .map(({ triggerMs }) => new Date(triggerMs).toISOString().slice(8, 16));
  }

  it.each([
    [{}, ['07T08:30', '08T08:30']],
    [{ reminderOffsetMin: 60 }, ['07T08:30', '08T08:30']],
    [{ additionalTimes: ['08:20'] }, ['07T08:50', '08T08:50']],
    [{ trackedFrom: '2027-01-07T08:05' }, ['08T08:30']],
    [{ hasFollowUp: false }, []],
    [{ reminderOffsetMin: null }, []],
  ])('of a daily 08:00 entry with %j are at %j', (fields, expectedTimes) => {
    expect(listFollowUps([fields])).toEqual(expectedTimes);
  });

  it('take a quarter of the capacity at most', () => {
    const fieldsList = Array.from({ length: 12 }, (_, index) => ({
      start: `2027-01-01T${10 + index}:00`,
    }));
    expect(listFollowUps(fieldsList)).toHaveLength(15);
  });
});

describe('reminder offsets', () => {
  it('labels the options', () => {
    expect(
      REMINDER_OFFSETS.map((offsetMin) => formatReminderOffset(offsetMin, formatter)).join(),
    ).toBe('None,At time,15 minutes before,1 hour before,1 day before,1 week before');
  });
});
