import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { findNextDose } from '@pet-records/domain/treatments/treatment-status';
import { listVaccinations } from '@pet-records/domain/vaccinations/vaccinations';
import { expect, it } from 'vitest';

import { selectRecordsByPetId } from '../../apps/mobile/src/store/pets/pet-selectors';
import { removeDoseLogs, restartSchedule } from '../../apps/mobile/src/store/treatments/mark-doses';
import { lookupIndex } from '../support/row-builders';
import { launchTreatment } from '../support/treatment-device';

it('counts the next booster from an early one, in the schedule as in the vaccination record', async () => {
  const typeId = getDefaultItemId('healthType', 'Vaccination');
  const device = await launchTreatment({ typeId, start: '2026-03-02T08:00', repeat: 'yearly' });
  await device.markDose('2026-03-02T08:00');
  const log = await device.markDose('2027-03-02T08:00', '2027-02-10T10:00');
  await device.store.dispatch(restartSchedule(log));
  expect(device.describeDoses('2027-01-01', '2028-12-31')).toEqual([
    '03-02T08:00 done',
    '02-10T08:00 upcoming',
  ]);
  const records = selectRecordsByPetId(device.store.getState(), log.petId);
  expect(listVaccinations(records, device.time, lookupIndex)).toMatchObject([
    { status: 'upToDate', dueDate: '2028-02-10' },
  ]);

  await device.store.dispatch(removeDoseLogs([log]));
  expect(findNextDose(device.treatment, device.time).start).toBe('2027-03-02T08:00');
});

it('adds no dose to a series that an early dose moves', async () => {
  const device = await launchTreatment({ repeat: 'weekly', repeatInterval: 3, end: '2027-03-04' });
  await device.markDose('2027-01-01T08:00');
  const log = await device.markDose('2027-01-22T08:00', '2027-01-19T10:00');
  await device.store.dispatch(restartSchedule(log));
  expect(device.describeDoses('2027-01-01', '2027-12-31')).toEqual([
    '01-01T08:00 done',
    '01-22T08:00 done',
    '02-09T08:00 upcoming',
  ]);
});

it('restarts no schedule from a dose that is more than an interval early', async () => {
  const device = await launchTreatment({ repeat: 'weekly', trackedFrom: '2026-12-01T08:00' });
  const log = await device.markDose('2027-01-01T08:00', '2026-12-20T10:00');
  await device.store.dispatch(restartSchedule(log));
  expect(findNextDose(device.treatment, device.time).start).toBe('2027-01-08T08:00');
});
