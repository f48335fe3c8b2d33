import { expect, it } from 'vitest';

import { classifyPassedReminders } from './passed-reminders';

const NOW_MS = Date.parse('2027-01-07T11:00Z');
const record = { start: '2027-01-07T14:00', reminderOffsetMin: 1440 };

it.each([
  [{}, 'all'],
  [{ reminderOffsetMin: null }, 'none'],
  [{ reminderOffsetMin: 60 }, 'none'],
  [{ start: '2027-01-01T08:00', reminderOffsetMin: 0 }, 'all'],
  [{ start: '2027-01-01T08:00', repeat: 'daily', reminderOffsetMin: 0 }, 'none'],
  [{ repeat: 'daily' }, 'next'],
  [{ repeat: 'daily', end: '2027-01-10', reminderOffsetMin: 10_080 }, 'all'],
])('for a new record with %j reports %s as passed', (fields, expected) => {
  const editedRecord = { ...record, ...fields };
  expect(classifyPassedReminders(editedRecord, undefined, NOW_MS, 'Europe/Berlin')).toBe(expected);
});

it.each([
  [{}, 'none'],
  [{ repeat: 'daily' }, 'none'],
  [{ start: '2027-01-07T15:00' }, 'all'],
  [{ reminderOffsetMin: 10_080 }, 'all'],
])('after the edit %j of a record whose reminder is past reports %s', (changes, expected) => {
  const editedRecord = { ...record, ...changes };
  expect(classifyPassedReminders(editedRecord, record, NOW_MS, 'Europe/Berlin')).toBe(expected);
});
