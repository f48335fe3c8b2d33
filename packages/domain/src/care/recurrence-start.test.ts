import { describe, expect, it } from 'vitest';

import { buildEntry, buildLog } from '../../../../test/support/row-builders';
import { listNextOccurrences } from '../calendar/recurrence';
import { getRecurrenceStartAfterEdit, getRecurrenceStartForLateDose } from './recurrence-start';

const entry = buildEntry({ start: '2026-10-11T09:00', repeat: 'weekly', repeatInterval: 12 });
const lateLog = buildLog(entry, '2027-01-03T09:00', { completedLocalDateTime: '2027-01-07T18:30' });

describe('getRecurrenceStartForLateDose', () => {
  it('counts the next dose from the date of the late one', () => {
    const recurrenceStart = getRecurrenceStartForLateDose(entry, lateLog);
    expect(listNextOccurrences({ ...entry, recurrenceStart }, '2027-01-07T00:00', 1)).toEqual([
      '2027-04-01T09:00',
    ]);
  });

  it.each([
    [{ repeat: 'daily', repeatInterval: 7 }, {}, '2027-01-07T09:00'],
    [{ repeat: 'daily', repeatInterval: 6 }, {}, null],
    [{ repeat: 'none' }, {}, null],
    [{ end: '2027-03-30' }, {}, null],
    [{ recurrenceStart: '2027-02-01T09:00' }, {}, null],
    [{}, { status: 'skipped' }, null],
    [{}, { completedLocalDateTime: '2027-01-03T23:00' }, null],
  ])('for entry %j and log %j returns %s', (entryFields, logFields, expected) => {
    expect(
      getRecurrenceStartForLateDose({ ...entry, ...entryFields }, { ...lateLog, ...logFields }),
    ).toBe(expected);
  });
});

describe('getRecurrenceStartAfterEdit', () => {
  it.each([
    ['2026-10-11T09:00', '2027-01-07T09:00'],
    ['2026-10-11T07:30', '2027-01-07T07:30'],
    ['2026-10-12T09:00', '2026-10-12T09:00'],
  ])('for start %s returns %s', (start, expected) => {
    expect(
      getRecurrenceStartAfterEdit({ ...entry, recurrenceStart: '2027-01-07T09:00' }, start),
    ).toBe(expected);
  });
});
