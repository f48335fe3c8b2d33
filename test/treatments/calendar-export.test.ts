import { expect, it } from 'vitest';

import { archivePet } from '../../apps/mobile/src/store/treatments/archive-pet';
import {
  resumeTreatment,
  suspendTreatment,
} from '../../apps/mobile/src/store/treatments/edit-phases';
import { expandEvents, exportCalendarText, parseEvents } from '../support/calendar-file';
import { buildEditCommand, buildTimes, launchTreatment } from '../support/treatment-device';

const launchInsulin = (fields) =>
  launchTreatment({
    ...buildTimes('08:00', '20:00'),
    details: 'Insulin',
    reminderOffsetMin: 0,
    ...fields,
  });

async function listAlarms(device, endDate) {
  return expandEvents(await exportCalendarText(device), endDate)
    .filter(({ hasAlarm }) => hasAlarm)
    .map(({ start }) => start.slice(8));
}

async function indexEvents(device) {
  const events = parseEvents(await exportCalendarText(device));
  return new Map(events.map((event) => [event.getFirstPropertyValue('uid'), String(event)]));
}

it('has no alarm for a dose that is given or skipped ahead of its time', async () => {
  const device = await launchInsulin();
  await device.markDose('2027-01-01T20:00', '2027-01-01T19:00');
  await device.markDose('2027-01-02T08:00', '2027-01-01T19:00', { status: 'skipped' });
  expect(await listAlarms(device, '2027-01-02')).toEqual(['01T08:00', '02T20:00']);
});

it('keeps the event of a single dose that is given early, without its alarm', async () => {
  const device = await launchInsulin({
    repeat: 'none',
    additionalTimes: [],
    trackedFrom: '2026-12-30T08:00',
  });
  await device.markDose('2027-01-01T08:00', '2026-12-31T10:00');
  expect(expandEvents(await exportCalendarText(device), '2027-12-31')).toMatchObject([
    { summary: 'Miso: Medication · Insulin (given)', hasAlarm: false },
  ]);
});

it('ends the series of a time that is removed from now on', async () => {
  const device = await launchInsulin();
  const [, eveningUid] = (await indexEvents(device)).keys();
  await device.changeFromNow('2027-01-02T12:00', buildTimes('08:00'));
  expect((await indexEvents(device)).get(eveningUid)).toContain('UNTIL=20270102T045959Z');
  expect(await listAlarms(device, '2027-01-03')).toEqual([
    '01T08:00',
    '01T20:00',
    '02T08:00',
    '03T08:00',
  ]);
});

it.each([
  [
    'a correction removes',
    ({ treatment, time }) =>
      buildEditCommand(treatment, time, buildTimes('08:00'), { scope: 'correction' }),
  ],
  ['belongs to an archived pet', ({ reference }) => archivePet(reference.petId)],
])(
  'cancels an exported series that %s, in every later export',
  async (_description, createCommand) => {
    const device = await launchInsulin();
    const [, eveningUid] = (await indexEvents(device)).keys();
    await device.store.dispatch(createCommand(device));
    for (const events of [await indexEvents(device), await indexEvents(device)]) {
      expect(events.get(eveningUid)).toContain('STATUS:CANCELLED');
      expect(events.get(eveningUid)).not.toMatch(/RRULE|VALARM|Miso|Insulin/);
    }
  },
);

it('follows amounts, weekdays and a pause', async () => {
  const device = await launchInsulin({
    ...buildTimes('08:00'),
    doseUnit: 'mg',
    doseAmounts: { '08:00': 20 },
  });
  await device.changeFromNow('2027-01-02T12:00', {
    repeat: 'weekly',
    weekdays: [1, 3, 5],
    doseAmounts: { '08:00': 10 },
  });
  device.setTime('2027-01-05T12:00');
  await device.store.dispatch(suspendTreatment(device.reference, 'pause'));
  device.setTime('2027-01-09T12:00');
  await device.store.dispatch(resumeTreatment(device.reference, false));
  const occurrences = expandEvents(await exportCalendarText(device), '2027-01-13');
  expect(
    occurrences.map(({ start, summary }) => `${start.slice(8, 10)} ${summary.slice(-5)}`),
  ).toEqual(['01 20 mg', '02 20 mg', '04 10 mg', '11 10 mg', '13 10 mg']);
});
