import { describe, expect, it } from 'vitest';

import {
  buildAppointment,
  buildEntry,
  buildEntryRecords,
  buildPet,
  buildPetRecords,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { planReminders } from './plan-reminders';
import { reconcileReminders } from './reconcile-reminders';

const entry = buildEntry({ start: '2027-01-07T08:00', repeat: 'none', reminderOffsetMin: 0 });
const records = buildEntryRecords(entry);

function countChanges(editedRecords, time, reschedulesAll = false, originalRecords = records) {
  const options = { timeZone: 'UTC', capacity: 60, lookupIndex, formatter };
  const scheduled = planReminders([originalRecords], {
    ...options,
    nowMs: Date.parse('2027-01-07'),
  });
  const pets = [editedRecords];
  const nowMs = Date.parse(`2027-01-07T${time}Z`);
  const changes = reconcileReminders(planReminders(pets, { ...options, nowMs }), scheduled, {
    pets,
    nowMs,
    timeZone: 'UTC',
    reschedulesAll,
  });
  return [
    changes.identifiersToCancel.length,
    changes.notificationsToSchedule.length,
    changes.notificationsToDisplay.length,
  ];
}

describe('reconcileReminders', () => {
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
