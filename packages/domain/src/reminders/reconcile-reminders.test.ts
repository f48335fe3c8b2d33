import { describe, expect, it } from 'vitest';

import {
  buildAppointment,
  buildEntry,
  buildEntryRecords,
  buildLog,
  buildPet,
  buildPetRecords,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { planReminders } from './plan-reminders';
import { reconcileDisplay, reconcileSchedule } from './reconcile-reminders';

const entry = buildEntry({
  start: '2027-01-07T08:00',
  repeat: 'none',
  reminderOffsetMin: 0,
  hasFollowUp: false,
});
const records = buildEntryRecords(entry);
const options = {
  timeZone: 'UTC',
  deviceTimeZone: 'UTC',
  capacity: 60,
  maxDeliveryDelayMs: 3_600_000,
  snoozes: [],
  lookupIndex,
  formatter,
};

function countChanges(editedRecords, time, reschedulesAll = false, originalRecords = records) {
  const scheduled = planReminders([originalRecords], {
    ...options,
    nowMs: Date.parse('2027-01-07'),
  });
  const pets = [editedRecords];
  const nowMs = Date.parse(`2027-01-07T${time}Z`);
  const changes = reconcileSchedule(planReminders(pets, { ...options, nowMs }), scheduled, {
    ...options,
    pets,
    nowMs,
    reschedulesAll,
  });
  return [
    changes.identifiersToCancel.length,
    changes.notificationsToSchedule.length,
    changes.notificationsToDisplay.length,
  ];
}

describe('reconcileSchedule', () => {
  const editEntry = (fields) => buildEntryRecords({ ...entry, ...fields });

  it.each([
    ['nothing changed', records, '06:00', [0, 0, 0]],
    ['the text changed', editEntry({ details: 'Half a tablet' }), '06:00', [0, 1, 0]],
    ['the offset changed', editEntry({ reminderOffsetMin: 15 }), '06:00', [0, 1, 0]],
    ['the time changed', editEntry({ start: '2027-01-07T09:00' }), '08:30', [1, 1, 0]],
    ['the entry is deleted', buildPetRecords(), '08:30', [1, 0, 0]],
    ['delivery may be delayed', records, '08:30', [0, 0, 0]],
    ['the occurrence is marked', buildEntryRecords(entry, entry.start), '08:30', [1, 0, 0]],
    [
      'the pet is archived',
      { ...records, pet: buildPet({ archivedOn: '2027-01-07' }) },
      '08:30',
      [1, 0, 0],
    ],
    ['the trigger is over an hour old', records, '09:01', [1, 0, 1]],
    ['a missed occurrence is marked', buildEntryRecords(entry, entry.start), '09:01', [1, 0, 0]],
    [
      'the offset is moved into the past',
      editEntry({ reminderOffsetMin: 1440 }),
      '06:00',
      [1, 0, 0],
    ],
  ])(
    'counts cancellations, requests and late deliveries when %s',
    (_, editedRecords, time, expectedCounts) => {
      expect(countChanges(editedRecords, time)).toEqual(expectedCounts);
    },
  );

  it('reschedules unchanged notifications on request', () => {
    expect(countChanges(records, '06:00', true)).toEqual([0, 1, 0]);
  });

  it('keeps the delayed notification of an appointment unless it is deleted', () => {
    const originalRecords = buildPetRecords({
      appointments: [buildAppointment({ start: entry.start, reminderOffsetMin: 0 })],
    });
    expect(countChanges(originalRecords, '08:30', false, originalRecords)).toEqual([0, 0, 0]);
    expect(countChanges(buildPetRecords(), '08:30', false, originalRecords)).toEqual([1, 0, 0]);
  });
});

describe('notifications whose time has come', () => {
  const insulin = buildEntry({ details: 'Insulin', reminderOffsetMin: 0 });
  const apoquel = buildEntry({ details: 'Apoquel', reminderOffsetMin: 0 });
  const tables = { healthEntries: [insulin, apoquel] };
  const healthLogs = [buildLog(insulin, '2027-01-07T08:00')];
  const identifier = `${insulin.id}@2027-01-07T08:00`;

  /** Passes `reconcile` what was planned on January 7 at midnight and is due by `now`. */
  function reconcileDue(reconcile, now, changedTables, originalTables = tables) {
    const nowMs = Date.parse(`2027-${now}Z`);
    const dueNotifications = planReminders([buildPetRecords(originalTables)], {
      ...options,
      nowMs: Date.parse('2027-01-07'),
    }).filter(({ triggerMs }) => triggerMs <= nowMs);
    const pets = [buildPetRecords({ ...originalTables, ...changedTables })];
    return reconcile([], dueNotifications, { ...options, pets, nowMs });
  }

  it('delivers the rest of a delayed shared notification once one of its doses is marked', () => {
    expect(reconcileDue(reconcileSchedule, '01-07T08:10', { healthLogs })).toMatchObject({
      identifiersToCancel: [identifier],
      notificationsToDisplay: [{ title: 'Miso: Apoquel' }],
    });
  });

  it.each([
    ['nothing changed', '01-07T08:10', {}, [], []],
    [
      'one dose is marked',
      '01-07T08:10',
      { healthLogs },
      [],
      [{ identifier, title: 'Miso: Apoquel' }],
    ],
    [
      'an amount changed',
      '01-07T08:10',
      { healthEntries: [{ ...insulin, details: 'Insulin 3 units' }, apoquel] },
      [],
      [{ identifier, title: '2 doses: Insulin 3 units and Apoquel' }],
    ],
    ['the follow-up has arrived', '01-07T08:30', {}, [identifier], []],
    ['the next doses are due', '01-08T08:01', {}, [`${identifier}/followUp`, identifier], []],
  ])(
    'corrects the display when %s',
    (_, now, changes, identifiersToDismiss, notificationsToUpdate) => {
      expect(reconcileDue(reconcileDisplay, now, changes)).toMatchObject({
        identifiersToDismiss,
        notificationsToUpdate,
      });
    },
  );

  it('dismisses the oldest of more than 25', () => {
    const appointments = Array.from({ length: 26 }, (_, index) =>
      buildAppointment({ start: `2027-01-07T09:${10 + index}`, reminderOffsetMin: 0 }),
    );
    expect(
      reconcileDue(reconcileDisplay, '01-07T10:00', {}, { appointments }).identifiersToDismiss,
    ).toEqual([`${appointments[0].id}@2027-01-07T09:10`]);
  });
});
