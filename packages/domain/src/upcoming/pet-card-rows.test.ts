import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  buildAppointment,
  buildEntry,
  buildLocalTime,
  buildLog,
  buildPetRecords,
  buildPhase,
} from '../../../../test/support/row-builders';
import { addMinutes, getDatePart, MAX_DATE_TIME } from '../calendar/calendar-date';
import { REPEATS } from '../calendar/recurrence';
import { PHASE_KINDS } from '../tables/definitions/schedule-phases';
import { listPhaseOccurrences } from '../treatments/occurrences';
import { listPhases } from '../treatments/phases';
import { findMostUrgentItem } from './due-items';
import { pickPetCardRows } from './pet-card-rows';

const START = '2027-01-01T08:00';

const dateTimeArbitrary = fc
  .integer({ min: 0, max: 40 * 24 })
  .map((hours) => addMinutes(START, hours * 60));
const scheduleArbitrary = fc.record({
  repeat: fc.constantFrom(...REPEATS, 'daily', 'daily'),
  repeatInterval: fc.integer({ min: 1, max: 3 }),
});
const historyArbitrary = fc.record({
  schedule: scheduleArbitrary,
  end: fc.option(dateTimeArbitrary.map(getDatePart), { freq: 2 }),
  changes: fc.array(
    fc.tuple(fc.constantFrom(...PHASE_KINDS), dateTimeArbitrary, scheduleArbitrary),
    { maxLength: 3 },
  ),
  // Per occurrence: no log, its own log, or one that an edit of the schedule has displaced.
  logOffsets: fc.array(fc.constantFrom(null, 0, 0, 0, -180, 180), { minLength: 40, maxLength: 40 }),
  appointmentStart: dateTimeArbitrary,
});

function buildHistory({ schedule, end, changes, logOffsets, appointmentStart }) {
  const entry = buildEntry({ start: START, end, ...schedule });
  const schedulePhases = changes.map(([kind, start, fields]) =>
    buildPhase(entry, { kind, start, effectiveFrom: start, firstDose: start, ...fields }),
  );
  const records = buildPetRecords({ healthEntries: [entry], schedulePhases });
  const healthLogs = listPhaseOccurrences(
    listPhases(records, entry),
    START,
    MAX_DATE_TIME,
    logOffsets.length,
  ).flatMap(({ start }, index) =>
    logOffsets[index] === null ? [] : buildLog(entry, addMinutes(start, logOffsets[index])),
  );
  return { ...records, healthLogs, appointments: [buildAppointment({ start: appointmentStart })] };
}

function describeItem(records, now) {
  const item = findMostUrgentItem(records, buildLocalTime(now));
  return (
    item && [item.start, item.state, item.phase?.id, item.appointment?.id, item.otherOverdueCount]
  );
}

it('gives the same urgent item as all rows do, at any later time', () => {
  fc.assert(
    fc.property(historyArbitrary, dateTimeArbitrary, dateTimeArbitrary, (history, ...times) => {
      const [pickedAt, laterTime] = times.sort();
      const records = buildHistory(history);
      const pickedRecords = buildPetRecords(pickPetCardRows(records, buildLocalTime(pickedAt)));
      for (const now of [pickedAt, laterTime]) {
        expect(describeItem(pickedRecords, now)).toEqual(describeItem(records, now));
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
