import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildEntry,
  buildEntryRecords,
  buildLocalTime,
  buildPet,
} from '../../../../test/support/row-builders';
import { addDays } from '../calendar/calendar-date';
import { listOccurrences } from '../calendar/recurrence';
import { listCurrentDoses, listDoseHistory } from './dose-history';
import { findDoseLog } from './doses';

const time = buildLocalTime('2027-01-07T12:00');

function formatDoses(doses) {
  return doses.map(
    ({ occurrenceStart, log }) => `${occurrenceStart.slice(5)} ${log?.status ?? 'unmarked'}`,
  );
}

describe('listDoseHistory', () => {
  it('lists only the latest doses of a long schedule', () => {
    const entry = buildEntry({ start: '1800-01-01T08:00', additionalTimes: ['20:00'] });
    const records = buildEntryRecords(entry, '2027-01-07T08:00');
    expect(formatDoses(listDoseHistory(records, entry, time.now, 2))).toEqual([
      '01-07T08:00 done',
      '01-06T20:00 unmarked',
    ]);
  });

  it('lists each log and each past occurrence once, in descending order', () => {
    const clockTime = fc.constantFrom('07:30', '08:00', '12:00', '20:00');
    const dateTime = fc
      .tuple(fc.integer({ min: -15, max: 3 }), clockTime)
      .map(([dayCount, value]) => `${addDays(time.today, dayCount)}T${value}`);
    const schedule = fc.record({
      start: dateTime,
      repeat: fc.constantFrom('none', 'daily', 'weekly'),
      additionalTimes: fc.uniqueArray(clockTime),
    });
    fc.assert(
      fc.property(schedule, fc.uniqueArray(dateTime), (fields, markedOccurrences) => {
        const entry = buildEntry(fields);
        const records = buildEntryRecords(entry, ...markedOccurrences);
        const doses = listDoseHistory(records, entry, time.now, Infinity);
        const starts = doses.map((dose) => dose.occurrenceStart);
        const pastOccurrences = listOccurrences(entry, {
          startDate: '2026-01-01',
          endDate: time.today,
        }).filter((occurrence) => occurrence < time.now);

        expect(starts).toEqual([...new Set([...starts, ...pastOccurrences])].sort().reverse());
        expect(doses.flatMap(({ log }) => log?.id ?? []).sort()).toEqual(
          records.healthLogs.map(({ id }) => id).sort(),
        );
        expect(doses.map(({ log }) => log)).toEqual(
          starts.map((start) => findDoseLog(records, entry, start)),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('listCurrentDoses', () => {
  it.each([
    [{}, [], ['01-07T08:00 unmarked', '01-08T08:00 unmarked']],
    [
      {},
      ['2027-01-07T08:00', '2027-01-08T08:00'],
      ['01-07T08:00 done', '01-08T08:00 done', '01-09T08:00 unmarked'],
    ],
    [
      { repeat: 'weekly', recurrenceStart: '2027-01-04T08:00' },
      ['2027-01-01T08:00'],
      ['01-01T08:00 done', '01-11T08:00 unmarked'],
    ],
    [{ repeat: 'weekly' }, ['2027-01-04T08:00'], ['01-01T08:00 unmarked', '01-08T08:00 unmarked']],
    [{ repeat: 'none', createdAt: '2027-01-05T00:00:00.000Z' }, [], []],
  ])('for entry %j with logs %j', (fields, markedOccurrences, expected) => {
    const entry = buildEntry(fields);
    expect(
      formatDoses(listCurrentDoses(buildEntryRecords(entry, ...markedOccurrences), entry, time)),
    ).toEqual(expected);
  });

  it('lists nothing as due for an archived pet', () => {
    const entry = buildEntry();
    const records = { ...buildEntryRecords(entry), pet: buildPet({ archivedOn: '2027-01-02' }) };
    expect(listCurrentDoses(records, entry, time)).toEqual([]);
    expect(formatDoses(listDoseHistory(records, entry, time.now, 9))).toEqual([
      '01-01T08:00 unmarked',
    ]);
  });
});
