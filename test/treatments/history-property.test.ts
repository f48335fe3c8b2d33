import { addDays, MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { mergeRows } from '@pet-records/domain/sync/row-versions';
import { TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { getDoseAmount } from '@pet-records/domain/treatments/doses';
import {
  findCurrentPhase,
  findNextDose,
  findOverdueDose,
} from '@pet-records/domain/treatments/treatment-status';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { refreshEnvironment } from '../../apps/mobile/src/store/environment/track-environment';
import { updateHouseholdSettings } from '../../apps/mobile/src/store/household/household-settings';
import { enqueueWrite } from '../../apps/mobile/src/store/persistence/write-queue';
import { listStoredRows, selectStoredRow } from '../../apps/mobile/src/store/tables/row-selectors';
import { archivePet, unarchivePet } from '../../apps/mobile/src/store/treatments/archive-pet';
import {
  resumeTreatment,
  suspendTreatment,
} from '../../apps/mobile/src/store/treatments/edit-phases';
import { markDoses } from '../../apps/mobile/src/store/treatments/mark-doses';
import { buildEditCommand, buildTimes, launchTreatment } from '../support/treatment-device';
import { expectViewsToAgree } from './view-agreement';

const TIMES = ['00:15', '07:30', '08:00', '10:00', '20:00', '23:45'];

const prescriptionArbitrary = fc
  .record({
    times: fc.shuffledSubarray(TIMES, { minLength: 1, maxLength: 3 }),
    amount: fc.integer({ min: 1, max: 4 }),
    cadence: fc.constantFrom(
      {},
      {},
      {},
      { repeatInterval: 2 },
      { repeat: 'weekly' },
      { repeat: 'weekly', weekdays: [1, 3, 5] },
    ),
  })
  .map(({ times, amount, cadence }) => ({
    ...{ repeat: 'daily', repeatInterval: 1, weekdays: null, details: 'Insulin', doseUnit: 'unit' },
    ...cadence,
    ...buildTimes(...times),
    doseAmounts: Object.fromEntries(times.map((time) => [time, amount])),
  }));

const operationArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  elapsedMinutes: fc.constantFrom(0, 10, 95, 7 * 60, 13 * 60, 30 * 60),
  kind: fc.constantFrom(
    'change',
    'change',
    'change',
    'done',
    'done',
    'done',
    'skipped',
    'pause',
    'archive',
    'zone',
    'sync',
    'sync',
  ),
  prescription: prescriptionArbitrary,
  timeZone: fc.constantFrom('America/New_York', 'Europe/Berlin', 'Asia/Tokyo'),
});

function createCommand({ treatment, time, reference }, { kind, prescription, timeZone }) {
  const { suspendedBy } = findCurrentPhase(treatment, time);
  if (kind === 'zone') return updateHouseholdSettings({ timeZone });
  if (treatment.pet.archivedOn !== null) return unarchivePet(reference.petId);
  if (kind === 'archive') return archivePet(reference.petId);
  if (kind === 'change')
    return buildEditCommand(treatment, time, { ...treatment.entry, ...prescription });
  if (suspendedBy) return resumeTreatment(reference, false);
  if (kind === 'pause') return suspendTreatment(reference, 'pause');
  const dose = findOverdueDose(treatment, time) ?? findNextDose(treatment, time);
  return markDoses(dose ? [{ ...reference, occurrenceStart: dose.start, status: kind }] : []);
}

/** Merges the rows of `source` into `target`, as a push and a pull would. */
function copyRows(source, target) {
  const rows = TABLE_NAMES.flatMap((table) =>
    listStoredRows(source.store.getState(), table).map(({ row }) => {
      const localRow = selectStoredRow(target.store.getState(), table, row)?.row;
      return { table, row: localRow ? mergeRows(localRow, row) : row };
    }),
  );
  return target.store.dispatch(enqueueWrite(({ writeRows }) => writeRows(rows)));
}

/** An overdue dose becomes unmarked when it is overtaken or paused, so the two count as one state. */
function describePastDoses(device) {
  return device
    .listDoses()
    .filter(({ start, isScheduled }) => isScheduled && start < device.time.now)
    .map(
      (dose) =>
        `${dose.start} ${getDoseAmount(dose).value} ${dose.state.replace('overdue', 'unmarked')}`,
    );
}

function expectGivenDosesToStayGiven(device) {
  const doses = device.listDoses(undefined, addDays(device.time.today, 200));
  for (const { row: log } of listStoredRows(device.store.getState(), 'healthLogs')) {
    if (log.status !== 'done') continue;
    expect(doses.filter(({ logs }) => logs.includes(log))).toMatchObject([{ state: 'done' }]);
    expect(
      doses.filter(({ start, state }) => start === log.occurrenceStart && state !== 'done'),
    ).toEqual([]);
  }
}

async function applyOperation(devices, operation) {
  const device = devices[operation.deviceIndex];
  const otherDevice = devices[1 - operation.deviceIndex];
  if (operation.kind === 'sync') {
    await copyRows(otherDevice, device);
    await copyRows(device, otherDevice);
    const range = ['2027-01-01', '2027-04-01'];
    expect(device.describeDoses(...range)).toEqual(otherDevice.describeDoses(...range));
    return;
  }

  const pastDoses = describePastDoses(device);
  const hadNextDose = findNextDose(device.treatment, device.time) !== null;
  await device.store.dispatch(createCommand(device, operation));
  if (!['change', 'pause', 'archive'].includes(operation.kind)) return;
  // A change can move the pending dose to a time that has just passed, and adds no other.
  const newPastDoses = describePastDoses(device);
  expect(newPastDoses.slice(0, pastDoses.length)).toEqual(pastDoses);
  expect(newPastDoses.length - pastDoses.length).toBeLessThanOrEqual(
    operation.kind === 'change' ? 1 : 0,
  );
  const isActive = !findCurrentPhase(device.treatment, device.time).suspendedBy;
  if (hadNextDose && isActive) expect(findNextDose(device.treatment, device.time)).not.toBeNull();
}

it('keeps the record true through random edits, marks, pauses, archives and zone changes on two devices', async () => {
  await fc.assert(
    fc.asyncProperty(
      prescriptionArbitrary,
      fc.array(operationArbitrary, { minLength: 5, maxLength: 20 }),
      async (prescription, operations) => {
        const firstDevice = await launchTreatment({ ...prescription, reminderOffsetMin: 0 });
        const devices = [firstDevice, await launchTreatment(firstDevice.treatment.entry)];
        for (const operation of operations) {
          for (const { services, store } of devices) {
            services.clock.epochMs += operation.elapsedMinutes * MS_PER_MINUTE + 1;
            store.dispatch(refreshEnvironment());
          }
          await applyOperation(devices, operation);
          expectGivenDosesToStayGiven(devices[operation.deviceIndex]);
        }
        for (const device of devices) await expectViewsToAgree(device);
      },
    ),
    { seed: 11, numRuns: 80 },
  );
});
