import { countDoses } from '@pet-records/domain/treatments/dose-counts';
import { formatDoseTitle } from '@pet-records/domain/treatments/dose-text';
import { findNextDose, findOverdueDose } from '@pet-records/domain/treatments/treatment-status';
import { expect, it } from 'vitest';

import { removeDoseLogs, restartSchedule } from '../../apps/mobile/src/store/treatments/mark-doses';
import { formatter, lookupIndex } from '../support/row-builders';
import { buildTimes, launchTreatment } from '../support/treatment-device';

const TWICE_DAILY = buildTimes('08:00', '20:00');

it('keeps the details and amounts of the doses before a change', async () => {
  const device = await launchTreatment({ details: 'Insulin 2 units' });
  await device.markDose('2027-01-01T08:00');
  await device.changeFromNow('2027-01-02T09:00', {
    details: 'Insulin',
    doseUnit: 'unit',
    doseAmounts: { '08:00': 3 },
  });
  expect(
    device
      .listDoses('2027-01-01', '2027-01-03')
      .map((dose) => formatDoseTitle(dose, lookupIndex, formatter)),
  ).toEqual(['Insulin 2 units', 'Insulin 2 units', 'Insulin · 3 units']);
});

it('keeps the details of a dose that was given early, just before a change', async () => {
  const device = await launchTreatment({ details: '2 units' });
  await device.markDose('2027-01-02T08:00', '2027-01-02T07:50');
  await device.changeFromNow('2027-01-02T07:55', { details: '3 units' });
  expect(
    device.listDoses('2027-01-02', '2027-01-03').map(({ phase }) => phase.prescription.details),
  ).toEqual(['2 units', '3 units']);
});

it('counts a weekly injection that becomes monthly from the last dose', async () => {
  const device = await launchTreatment({ start: '2026-12-04T08:00', repeat: 'weekly' });
  await device.markDose('2027-01-08T08:00');
  await device.changeFromNow('2027-01-08T09:00', { repeat: 'monthly' });
  expect(findOverdueDose(device.treatment, device.time)).toBeNull();
  expect(findNextDose(device.treatment, device.time).start).toBe('2027-02-08T08:00');
});

it('keeps a missed dose and the counts when a time is removed', async () => {
  const device = await launchTreatment(TWICE_DAILY);
  await device.markDose('2027-01-01T20:00');
  device.setTime('2027-01-03T21:00');
  const history = device.describeDoses();
  await device.changeFromNow('2027-01-03T21:00', buildTimes('08:00'));
  expect(device.describeDoses()).toEqual(history);
  expect(history[0]).toBe('01-01T08:00 unmarked');
  expect(countDoses(device.listDoses(), device.time.now)).toMatchObject({
    givenCount: 1,
    dueCount: 6,
  });
});

it('invents no past dose when a time is added', async () => {
  const device = await launchTreatment();
  await device.changeFromNow('2027-01-05T09:00', TWICE_DAILY);
  expect(device.describeDoses('2027-01-04')).toEqual([
    '01-04T08:00 unmarked',
    '01-05T08:00 overdue',
    '01-05T20:00 upcoming',
  ]);
});

it('invents no past dose when a finished course is extended', async () => {
  const device = await launchTreatment({ end: '2027-01-02' });
  await device.changeFromNow('2027-01-08T09:00', { end: '2027-01-09' });
  expect(device.describeDoses('2027-01-02', '2027-01-31')).toEqual([
    '01-02T08:00 unmarked',
    '01-09T08:00 upcoming',
  ]);
});

// Columns: the old times, when today's first dose is given, the time of the edit, the new times.
it.each([
  [
    ['08:00', '20:00'],
    '08:00',
    '09:00',
    ['20:00'],
    ['08T08:00 done', '08T20:00 upcoming', '09T20:00 upcoming'],
  ],
  [['08:00'], '08:00', '09:00', ['10:00'], ['08T08:00 done', '09T10:00 upcoming']],
  [['08:00'], '08:00', '09:00', ['07:30'], ['08T08:00 done', '09T07:30 upcoming']],
  [['08:00'], null, '07:45', ['07:30'], ['08T07:30 overdue', '09T07:30 upcoming']],
  [['23:45'], '23:45', '23:50', ['00:15'], ['08T23:45 done']],
  [['08:00'], '19:00', '19:05', ['20:00'], ['08T08:00 done', '09T20:00 upcoming']],
  [
    ['20:00'],
    null,
    '15:00',
    ['08:00', '20:00'],
    ['08T20:00 upcoming', '09T08:00 upcoming', '09T20:00 upcoming'],
  ],
  [
    ['08:00', '18:00'],
    '08:00',
    '15:00',
    ['18:00'],
    ['08T08:00 done', '08T18:00 upcoming', '09T18:00 upcoming'],
  ],
])(
  'changes %j, given at %s, at %s to %j',
  async (oldTimes, givenTime, editTime, newTimes, expectedDoses) => {
    const device = await launchTreatment(buildTimes(...oldTimes));
    if (givenTime) await device.markDose(`2027-01-08T${oldTimes[0]}`, `2027-01-08T${givenTime}`);
    await device.changeFromNow(`2027-01-08T${editTime}`, buildTimes(...newTimes));
    expect(device.describeDoses('2027-01-08', '2027-01-09').map((text) => text.slice(3))).toEqual(
      expectedDoses,
    );
    expect(device.listDoses('2027-01-10', '2027-01-10')[0].start).toBe(`2027-01-10T${newTimes[0]}`);
  },
);

it.each([
  ['08:00', '07:45', '07:30', 'daily'],
  ['23:45', '23:45', '20:00', 'weekly'],
])(
  'keeps a very first dose at %s due if at %s it moves to %s, %s',
  async (oldTime, editTime, newTime, repeat) => {
    const device = await launchTreatment({
      ...buildTimes(oldTime),
      trackedFrom: '2027-01-01T07:40',
    });
    await device.changeFromNow(`2027-01-01T${editTime}`, { ...buildTimes(newTime), repeat });
    expect(device.describeDoses()).toEqual([`01-01T${newTime} overdue`]);
  },
);

it('keeps the day of the month when only the amount changes after a short month', async () => {
  const device = await launchTreatment({ start: '2027-01-31T08:00', repeat: 'monthly' });
  await device.changeFromNow('2027-02-10T09:00', { doseAmounts: { '08:00': 2 } });
  expect(device.describeDoses('2027-02-01', '2027-03-31')).toEqual([
    '02-28T08:00 upcoming 2',
    '03-31T08:00 upcoming 2',
  ]);
});

it('keeps today’s monthly dose when its time moves to one that has passed', async () => {
  const device = await launchTreatment({ start: '2026-12-08T20:00', repeat: 'monthly' });
  await device.markDose('2026-12-08T20:00');
  await device.changeFromNow('2027-01-08T15:00', buildTimes('08:00'));
  expect(device.describeDoses('2027-01-01')).toEqual(['01-08T08:00 overdue']);
});

it('takes the next listed weekday', async () => {
  const device = await launchTreatment();
  await device.markDose('2027-01-08T08:00');
  await device.changeFromNow('2027-01-08T09:00', {
    ...buildTimes('18:00'),
    repeat: 'weekly',
    weekdays: [1, 5],
  });
  expect(findNextDose(device.treatment, device.time).start).toBe('2027-01-11T18:00');
});

it('keeps earlier doses when a late vaccine moves the schedule, and undoes the move with its log', async () => {
  const device = await launchTreatment({ start: '2025-12-08T08:00', repeat: 'yearly' });
  await device.markDose('2025-12-08T08:00');
  const log = await device.markDose('2026-12-08T08:00', '2027-01-08T10:00');
  await device.store.dispatch(restartSchedule(log));
  const listStarts = () =>
    device.listDoses('2025-01-01', '2028-06-01').map(({ start, state }) => `${start} ${state}`);
  expect(listStarts()).toEqual([
    '2025-12-08T08:00 done',
    '2026-12-08T08:00 done',
    '2028-01-08T08:00 upcoming',
  ]);

  await device.store.dispatch(removeDoseLogs([log]));
  expect(listStarts()).toEqual([
    '2025-12-08T08:00 done',
    '2026-12-08T08:00 overdue',
    '2027-12-08T08:00 upcoming',
  ]);
});

it('lets a log of a time that another device moved mark the moved dose', async () => {
  const device = await launchTreatment();
  await device.changeFromNow('2027-01-08T07:00', buildTimes('09:00'));
  await device.markDose('2027-01-08T08:00');
  expect(device.describeDoses('2027-01-08')).toEqual(['01-08T09:00 done']);
});

it('does not let a dose that was skipped ahead and then removed mark a missed one', async () => {
  const device = await launchTreatment(buildTimes('08:00', '10:00'));
  await device.markDose('2027-01-08T10:00', '2027-01-08T09:00', { status: 'skipped' });
  await device.changeFromNow('2027-01-08T09:05', buildTimes('08:00'));
  expect(device.describeDoses('2027-01-08')).toEqual([
    '01-08T08:00 overdue',
    '01-08T10:00 skipped',
  ]);
});

it('makes at most one passed time due when a rarer schedule gains several', async () => {
  const device = await launchTreatment({ start: '2027-01-01T20:00', repeat: 'weekly' });
  await device.markDose('2027-01-01T20:00');
  await device.changeFromNow('2027-01-08T15:00', buildTimes('08:00', '12:00'));
  expect(device.describeDoses('2027-01-08')).toEqual(['01-08T12:00 overdue']);
});

it('keeps a moved dose marked by the log of its old time through a later change', async () => {
  const device = await launchTreatment(buildTimes('09:00'));
  await device.changeFromNow('2027-01-02T07:00', buildTimes('08:00'));
  await device.markDose('2027-01-02T09:00', '2027-01-02T08:10');
  await device.changeFromNow('2027-01-02T08:30', { details: 'With food' });
  expect(device.describeDoses('2027-01-02')).toEqual(['01-02T08:00 done']);
});
