import { listOccurrences } from '@pet-records/domain';
import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { countDoses } from '@pet-records/domain/treatments/dose-counts';
import { formatDoseState, formatLastGiven } from '@pet-records/domain/treatments/dose-text';
import { isOvertaken, listDoseWarnings } from '@pet-records/domain/treatments/dose-warnings';
import { findDose } from '@pet-records/domain/treatments/doses';
import { countFromLastGiven } from '@pet-records/domain/treatments/last-given';
import { findRunOutDate, getSupply } from '@pet-records/domain/treatments/supply';
import { findLastGivenLog } from '@pet-records/domain/treatments/treatment';
import {
  findOverdueDose,
  findOverdueSince,
  getTreatmentStatus,
  isLastDoseUnknown,
} from '@pet-records/domain/treatments/treatment-status';
import { expect, it, vi } from 'vitest';

import { updateSettings } from '../../apps/mobile/src/store/settings/settings';
import { removeDoseLogs } from '../../apps/mobile/src/store/treatments/mark-doses';
import { formatter } from '../support/row-builders';
import { buildTimes, launchTreatment } from '../support/treatment-device';

const TWICE_DAILY = buildTimes('08:00', '20:00');

function listWarningKinds({ treatment, time }, occurrence) {
  const dose = occurrence && findDose(treatment, occurrence, time);
  return listDoseWarnings(treatment, dose, time.nowMs, time.timeZone).map(({ kind }) => kind);
}

it('lists Monday, Wednesday and Friday from a Thursday', () => {
  const schedule = { start: '2027-01-07T08:00', repeat: 'weekly', weekdays: [1, 3, 5] };
  expect(listOccurrences(schedule, { startDate: '2027-01-01', endDate: '2027-01-14' })).toEqual([
    '2027-01-08T08:00',
    '2027-01-11T08:00',
    '2027-01-13T08:00',
  ]);
});

it('tracks the dose at an entry’s default time, and records the time of the tap', async () => {
  const device = await launchTreatment({ start: '2027-01-08T07:00' });
  device.setTime('2027-01-08T13:00');
  expect(device.describeDoses()).toEqual(['01-08T07:00 overdue']);
  await device.store.dispatch(updateSettings({ caregiverName: 'Sam' }));
  await device.markDose('2027-01-08T07:00', '2027-01-08T13:00');
  expect(formatDoseState(device.listDoses()[0], formatter)).toBe('Done at 1:00 PM by Sam');
});

it('needs a time for a dose that a later one has overtaken', async () => {
  const device = await launchTreatment(TWICE_DAILY);
  device.setTime('2027-01-08T20:02');
  const doses = device.listDoses('2027-01-08');
  expect(
    doses.map((dose) => [formatDoseState(dose, formatter), isOvertaken(dose, device.time)]),
  ).toEqual([
    ['Not marked', true],
    ['Overdue', false],
  ]);
});

it('warns of a dose an hour after a late one', async () => {
  const device = await launchTreatment(TWICE_DAILY);
  await device.markDose('2027-01-08T08:00', '2027-01-08T19:00');
  device.setTime('2027-01-08T20:00');
  expect(listWarningKinds(device, '2027-01-08T20:00')).toEqual(['tooSoon']);
  expect(listWarningKinds(device, '2027-01-08T08:00')).toEqual(['alreadyDone']);
  device.setTime('2027-01-09T08:00');
  expect(listWarningKinds(device, '2027-01-09T08:00')).toEqual([]);
});

it('warns of a dose marked far ahead, and refuses a time in the future', async () => {
  const device = await launchTreatment(TWICE_DAILY);
  device.setTime('2027-01-08T09:10');
  expect(listWarningKinds(device, '2027-01-08T20:00')).toEqual(['tooEarly']);
  await expect(
    device.markDose('2027-01-08T08:00', '2027-01-08T09:10', { givenAt: '2027-01-08T09:11' }),
  ).rejects.toMatchObject({ reason: { key: 'schedule.futureTime' } });
});

it('warns of an as-needed dose within minIntervalHours', async () => {
  const device = await launchTreatment({
    repeat: 'asNeeded',
    minIntervalHours: 24,
    doseAmounts: { '08:00': 16 },
  });
  await device.markDose(null, '2027-01-07T10:00');
  device.setTime('2027-01-08T09:59');
  expect(listWarningKinds(device, null)).toEqual(['tooSoon']);
  device.setTime('2027-01-08T10:00');
  expect(listWarningKinds(device, null)).toEqual([]);
  expect(device.describeDoses()).toEqual(['01-07T10:00 done 16']);
});

it('keeps the instants of doses on a device in another zone', async () => {
  const device = await launchTreatment(buildTimes('07:00', '19:00'));
  await device.markDose('2027-01-07T19:00', '2027-01-07T19:02');
  device.services.clock.timeZone = 'Europe/Berlin';
  device.setTime('2027-01-08T01:02');
  expect(findOverdueDose(device.treatment, device.time)).toBeNull();
  expect(formatLastGiven(findLastGivenLog(device.treatment), device.time, formatter)).toBe(
    'Last given 6 h ago',
  );
});

it('counts a dose once, ranks done over skipped, and undoes only one log', async () => {
  const device = await launchTreatment();
  const marks = ['done', 'skipped', 'done'];
  const logs = [];
  for (const status of marks)
    logs.push(await device.markDose('2027-01-01T08:00', undefined, { status }));
  expect(countDoses(device.listDoses(), device.time.now)).toMatchObject({
    dueCount: 1,
    givenCount: 1,
  });
  await device.store.dispatch(removeDoseLogs([logs[2]]));
  expect(device.listDoses()).toMatchObject([{ state: 'done', logs: logs.slice(0, 2) }]);
});

it('tracks a vaccine from when it was last given, and otherwise calls that dose unknown', async () => {
  const schedule = { start: '2025-12-08T08:00', repeat: 'yearly' };
  const device = await launchTreatment({
    ...schedule,
    ...countFromLastGiven(schedule, '2025-12-08'),
  });
  await device.markDose('2025-12-08T08:00', '2027-01-08T09:00', { givenAt: null });
  expect(findOverdueDose(device.treatment, device.time).start).toBe('2026-12-08T08:00');
  expect(isLastDoseUnknown(device.treatment, device.time)).toBe(false);

  const { treatment, time } = await launchTreatment({
    ...schedule,
    trackedFrom: '2027-01-08T09:00',
  });
  expect(isLastDoseUnknown(treatment, time)).toBe(true);
});

it('names the first of an unbroken run as overdue since', async () => {
  const device = await launchTreatment({ repeat: 'monthly' });
  await device.markDose('2027-01-01T08:00');
  device.setTime('2027-03-02T09:00');
  expect(findOverdueSince(findOverdueDose(device.treatment, device.time), device.time)).toBe(
    '2027-02-01T08:00',
  );
});

it.each([
  ['a symptom', { typeId: getDefaultItemId('healthType', 'Symptom') }],
  ['a one-off entry for a time that has passed', { repeat: 'none' }],
])('gives no dose to %s', async (_name, fields) => {
  const device = await launchTreatment(fields);
  device.setTime('2027-01-08T09:00');
  expect(device.describeDoses()).toEqual([]);
  expect(getTreatmentStatus(device.treatment, device.time)).toBe('history');
});

it.each([
  [{ end: '2027-01-05' }, '2027-01-06T23:00', 'overdue', 'finished'],
  [{ end: '2027-01-05' }, '2027-01-07T00:00', 'unmarked', 'finished'],
  [{ end: '2027-01-08', repeat: 'weekly' }, '2027-06-01T00:00', 'overdue', 'current'],
  [{ repeat: 'none', trackedFrom: '2026-12-01T08:00' }, '2027-06-01T00:00', 'overdue', 'current'],
])('shows the final dose of %j on %s as %s', async (fields, now, expectedState, expectedStatus) => {
  const device = await launchTreatment(fields);
  device.setTime(now);
  expect(device.listDoses().at(-1).state).toBe(expectedState);
  expect(getTreatmentStatus(device.treatment, device.time)).toBe(expectedStatus);
});

it('tracks an entry that was created with the clock 5 years ahead once the clock is right', async () => {
  const device = await launchTreatment({ trackedFrom: '2032-01-08T09:00' });
  device.setTime('2027-01-08T09:00');
  await vi.waitFor(() => expect(device.treatment.entry.trackedFrom).toBe('2027-01-08T09:00'));
  device.setTime('2027-01-09T09:00');
  expect(device.describeDoses('2027-01-08')).toEqual([
    '01-08T08:00 untracked',
    '01-09T08:00 overdue',
  ]);
});

it('subtracts each dose since the count once, and runs out by the later amounts', async () => {
  const device = await launchTreatment({
    doseUnit: 'unit',
    doseAmounts: { '08:00': 2 },
    supplyAmount: 10,
    supplyCountedAt: '2027-01-01T17:00:00.000Z',
  });
  await device.markDose('2027-01-01T08:00');
  await device.markDose('2027-01-02T08:00');
  await device.markDose('2027-01-02T08:00');
  await device.changeFromNow('2027-01-02T12:00', { doseAmounts: { '08:00': 3 } });
  expect(getSupply(device.treatment, device.time)).toEqual({
    value: 8,
    unit: 'unit',
    needsRecount: false,
  });
  expect(findRunOutDate(device.treatment, device.time)).toBe('2027-01-05');
});
