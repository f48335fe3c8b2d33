import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addDays } from '../calendar/calendar-date';
import { splitIntoBatches } from '../utilities/split-into-batches';
import { findLatestLog, getLogDueTime, indexLogGroups, listLogsBetween } from './dose-logs';

const logs = Array.from({ length: 12 }, (_value, index) => ({
  id: `log-${index}`,
  healthEntryId: 'entry',
  occurrenceStart: `${addDays('2027-01-01', index)}T08:00`,
  completedLocalDateTime: `${addDays('2027-01-01', index)}T08:05`,
  completedAt: null,
}));

it('finds the same logs in whatever order they are stored', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(logs, { minLength: logs.length }), (storedLogs) => {
      const records = { listChunks: () => splitIntoBatches(storedLogs, 2) };
      const groups = indexLogGroups(records).get('entry');
      expect(new Set(listLogsBetween(groups, '2027-01-05', '2027-01-09', getLogDueTime))).toEqual(
        new Set(logs.slice(4, 8)),
      );
      expect(findLatestLog(groups, (log) => log !== logs.at(-1))).toBe(logs.at(-2));
    }),
    { seed: 1 },
  );
});
