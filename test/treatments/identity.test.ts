import { expect, it } from 'vitest';

import { createRecords, updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { markDoses, removeDoseLogs } from '../../apps/mobile/src/store/treatments/mark-doses';
import { buildEntry } from '../support/row-builders';
import { launchTreatment } from '../support/treatment-device';

it('keeps the identity of a treatment when another one of its pet is added and marked', async () => {
  const device = await launchTreatment();
  await device.markDose('2027-01-01T08:00');
  const { treatment, store, reference } = device;
  const { id, ...fields } = buildEntry({ details: 'Drops' });
  await store.dispatch(createRecords('healthEntries', [{ id, fields }]));
  await store.dispatch(
    markDoses([{ ...reference, healthEntryId: id, occurrenceStart: null, status: 'done' }]),
  );
  expect(device.treatment).toBe(treatment);
});

it('replaces a treatment after each change of its entry, logs, phases or pet', async () => {
  const device = await launchTreatment();
  const { dispatch } = device.store;
  const listLogs = () => device.treatment.logGroups.flatMap(({ logs }) => logs);
  const log = await device.markDose('2027-01-01T08:00');
  expect(listLogs()).toEqual([log]);
  await dispatch(updateRow('healthLogs', log, { notes: 'With food' }));
  expect(listLogs()).toMatchObject([{ notes: 'With food' }]);
  await device.changeFromNow('2027-01-02T09:00', { details: 'Insulin 3 units' });
  expect(device.treatment.phases).toHaveLength(2);
  await dispatch(updateRow('pets', device.treatment.pet, { name: 'Mia' }));
  expect(device.treatment.pet.name).toBe('Mia');
  await dispatch(updateRow('healthEntries', device.treatment.entry, { cost: 5 }));
  expect(device.treatment.entry.cost).toBe(5);
  await dispatch(removeDoseLogs([log]));
  expect(listLogs()).toEqual([]);
});
