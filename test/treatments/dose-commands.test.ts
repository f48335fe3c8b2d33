import { findNextDose } from '@pet-records/domain/treatments/treatment-status';
import { describe, expect, it, vi } from 'vitest';

import { refreshEnvironment } from '../../apps/mobile/src/store/environment/track-environment';
import { enqueueWrite } from '../../apps/mobile/src/store/persistence/write-queue';
import { deleteRecords } from '../../apps/mobile/src/store/tables/delete-records';
import { selectStoredRow } from '../../apps/mobile/src/store/tables/row-selectors';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import {
  correctDoseLog,
  getLogStatement,
  removeDoseLogs,
  restartSchedule,
} from '../../apps/mobile/src/store/treatments/mark-doses';
import { launchTreatment } from '../support/treatment-device';

it('keeps the identity of the local time within a minute', async () => {
  const device = await launchTreatment();
  const { time } = device;
  device.services.clock.epochMs += 59_000;
  device.store.dispatch(refreshEnvironment());
  expect(device.time).toBe(time);
});

it('keeps the instant of a corrected log unless its time changes', async () => {
  const device = await launchTreatment({ doseUnit: 'unit', doseAmounts: { '08:00': 2 } });
  const log = await device.markDose('2027-01-01T08:00', '2027-01-01T09:00');
  const correctLog = async (changes) => {
    await device.store.dispatch(
      correctDoseLog(log, {
        status: 'done',
        givenAt: '2027-01-01T09:00',
        amount: 1,
        notes: 'Ate half',
        cost: 5,
        reimbursedAmount: null,
        ...changes,
      }),
    );
    return device.listDoses()[0].logs;
  };
  expect(await correctLog({})).toMatchObject([
    { completedAt: log.completedAt, amount: 1, doseUnit: 'unit', notes: 'Ate half' },
  ]);
  expect(await correctLog({ givenAt: '2027-01-01T08:30' })).toMatchObject([
    { completedAt: '2027-01-01T13:30:00.000Z' },
  ]);
  expect(await correctLog({ status: 'skipped' })).toMatchObject([
    { completedAt: null, amount: null, cost: 5 },
  ]);
});

it('keeps what arrives for a log while it is being corrected', async () => {
  const device = await launchTreatment({ doseUnit: 'unit', doseAmounts: { '08:00': 2 } });
  const { dispatch, getState } = device.store;
  const log = await device.markDose('2027-01-01T08:00');
  await dispatch(updateRow('healthLogs', log, { amount: 1, notes: 'Ate half' }));
  await dispatch(correctDoseLog(log, { ...getLogStatement(log), notes: 'Left flank' }));
  expect(selectStoredRow(getState(), 'healthLogs', log)).toMatchObject({
    row: { amount: 1, notes: 'Left flank' },
    textConflicts: [{ field: 'notes', text: 'Ate half' }],
  });
});

it('writes no log for a deleted entry', async () => {
  const device = await launchTreatment();
  const { id, petId } = device.treatment.entry;
  await device.store.dispatch(deleteRecords([{ table: 'healthEntries', id, petId }]));
  await expect(device.markDose('2027-01-01T08:00')).rejects.toMatchObject({
    reason: { key: 'schedule.treatmentDeleted' },
  });
  expect(device.store.getState().tables.healthLogs).toEqual({});
});

it('leaves a dose overdue if its log cannot be written', async () => {
  const device = await launchTreatment();
  vi.spyOn(device.services.storage, 'writeEntry').mockRejectedValue(new Error('ENOSPC'));
  await expect(device.markDose('2027-01-01T08:00', '2027-01-01T09:00')).rejects.toThrow('ENOSPC');
  expect(device.describeDoses()).toEqual(['01-01T08:00 overdue']);
});

describe('a monthly schedule that was restarted from two late doses', () => {
  async function restartTwice() {
    const device = await launchTreatment({ repeat: 'monthly' });
    const firstLog = await device.markDose('2027-01-01T08:00', '2027-01-05T10:00');
    await device.store.dispatch(restartSchedule(firstLog));
    const secondLog = await device.markDose('2027-02-05T08:00', '2027-02-09T10:00');
    await device.store.dispatch(restartSchedule(secondLog));
    return { device, firstLog, secondLog };
  }

  it('returns to the first restart when the second dose is unmarked', async () => {
    const { device, secondLog } = await restartTwice();
    await device.store.dispatch(removeDoseLogs([secondLog]));
    expect(findNextDose(device.treatment, device.time).start).toBe('2027-03-05T08:00');
  });

  it('keeps the later doses when the first is unmarked', async () => {
    const { device, firstLog } = await restartTwice();
    await device.store.dispatch(removeDoseLogs([firstLog]));
    expect(device.describeDoses('2027-01-01', '2027-03-31')).toEqual([
      '01-01T08:00 unmarked',
      '02-05T08:00 done',
      '03-09T08:00 upcoming',
    ]);
  });
});

it('restarts no schedule from a dose that precedes a marked one', async () => {
  const device = await launchTreatment({ repeat: 'monthly' });
  await device.markDose('2027-02-01T08:00');
  const log = await device.markDose('2027-01-01T08:00', '2027-02-02T08:00', {
    givenAt: '2027-01-05T10:00',
  });
  await device.store.dispatch(restartSchedule(log));
  expect(findNextDose(device.treatment, device.time).start).toBe('2027-03-01T08:00');
});

it('keeps the last dose of a series that late doses move', async () => {
  const device = await launchTreatment({ repeat: 'weekly', repeatInterval: 3, end: '2027-02-12' });
  for (const [dueDay, givenDay] of [
    ['01', '04'],
    ['25', '27'],
  ]) {
    const log = await device.markDose(`2027-01-${dueDay}T08:00`, `2027-01-${givenDay}T10:00`);
    await device.store.dispatch(restartSchedule(log));
  }
  expect(device.describeDoses('2027-01-01', '2027-12-31')).toEqual([
    '01-01T08:00 done',
    '01-25T08:00 done',
    '02-17T08:00 upcoming',
  ]);
});

it('keeps trackedFrom while the clock is set years back', async () => {
  const device = await launchTreatment({ trackedFrom: '2027-01-08T09:00' });
  device.setTime('2001-01-01T00:00');
  await device.store.dispatch(enqueueWrite(async () => {}));
  expect(device.treatment.entry.trackedFrom).toBe('2027-01-08T09:00');
});
