import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildEntry,
  buildEntryRecords,
  buildLog,
  buildPetRecords,
} from '../../../../test/support/row-builders';
import { deriveDoseLogId, findLastDoneLog, listEntryHistory } from './dose-logs';
import { listDoses } from './doses';

function listMatchedTimes([time, ...additionalTimes], loggedTimes) {
  const entry = buildEntry({ start: `2027-01-01T${time}`, additionalTimes });
  const records = buildEntryRecords(entry, ...loggedTimes.map((value) => `2027-01-07T${value}`));
  return listDoses(records, entry, { startDate: '2027-01-07', endDate: '2027-01-07' }).map(
    ({ log }) => log?.occurrenceStart.slice(11) ?? null,
  );
}

describe('listDoses', () => {
  it.each([
    [['07:30'], ['08:00'], ['08:00']],
    [['07:30', '20:00'], ['08:00'], ['08:00', null]],
    [['08:00', '19:00'], ['20:00'], [null, '20:00']],
    [
      ['08:00', '20:00'],
      ['09:00', '08:00'],
      ['08:00', '09:00'],
    ],
    [['08:00'], ['07:00', '08:00'], ['08:00']],
    [['07:00', '09:00'], ['08:00'], ['08:00', null]],
  ])('matches times %j and logs %j as %j', (times, loggedTimes, expected) => {
    expect(listMatchedTimes(times, loggedTimes)).toEqual(expected);
  });

  it('marks one occurrence per log after any edit of the times', () => {
    const times = fc
      .uniqueArray(fc.integer({ min: 10, max: 23 }), { minLength: 1, maxLength: 5 })
      .map((hours) => hours.map((hour) => `${hour}:00`));
    const property = fc.property(times, times, (entryTimes, loggedTimes) => {
      const matches = listMatchedTimes(entryTimes, loggedTimes).filter(Boolean);
      expect(matches).toHaveLength(Math.min(entryTimes.length, loggedTimes.length));
      expect(new Set(matches).size).toBe(matches.length);
    });
    fc.assert(property, { seed: 1 });
  });

  it('finds the log of an earlier date after a query for a later one', () => {
    const entry = buildEntry();
    const records = buildEntryRecords(entry, '2027-01-02T08:00');
    const findLog = (date) => listDoses(records, entry, { startDate: date, endDate: date })[0].log;
    expect(findLog('2027-01-03')).toBeNull();
    expect(findLog('2027-01-02')).toBe(records.healthLogs[0]);
  });
});

describe('dose logs', () => {
  it('derives one id per entry and occurrence', () => {
    const id = deriveDoseLogId('a', '2027-01-07T08:00');
    expect(deriveDoseLogId('a', '2027-01-07T08:00')).toBe(id);
    expect(deriveDoseLogId('a', '2027-01-07T20:00')).not.toBe(id);
    expect(deriveDoseLogId('b', '2027-01-07T08:00')).not.toBe(id);
  });

  it('keeps the history of a previous schedule, newest first', () => {
    const entry = buildEntry({ start: '2027-02-01T08:00' });
    const lateLog = buildLog(entry, '2027-01-01T08:00', {
      completedLocalDateTime: '2027-01-03T09:00',
    });
    const doneLog = buildLog(entry, '2027-01-02T08:00');
    const skippedLog = buildLog(entry, '2027-01-04T08:00', { status: 'skipped' });
    const unrelatedLog = buildLog(buildEntry(), '2027-01-05T08:00');
    const records = buildPetRecords({ healthLogs: [lateLog, doneLog, skippedLog, unrelatedLog] });
    expect(listEntryHistory(records, entry)).toEqual([skippedLog, lateLog, doneLog]);
    expect(findLastDoneLog(records, entry)).toBe(lateLog);
  });
});
