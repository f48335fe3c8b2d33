import { addMinutes } from '@pet-records/domain/calendar/calendar-date';
import { buildCourse } from '@pet-records/domain/treatments/course';
import { countDoses } from '@pet-records/domain/treatments/dose-counts';
import { getDoseAmount } from '@pet-records/domain/treatments/doses';
import { planStep } from '@pet-records/domain/treatments/plan-change';
import { normalizePrescription } from '@pet-records/domain/treatments/prescriptions';
import {
  findCurrentPhase,
  getTreatmentStatus,
} from '@pet-records/domain/treatments/treatment-status';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { archivePet, unarchivePet } from '../../apps/mobile/src/store/treatments/archive-pet';
import {
  resumeTreatment,
  suspendTreatment,
} from '../../apps/mobile/src/store/treatments/edit-phases';
import { buildEntry } from '../support/row-builders';
import { launchTreatment } from '../support/treatment-device';

function launchTaper() {
  const buildStep = (startDay, endDay, repeatInterval) =>
    planStep(
      buildEntry({
        start: `2027-01-${startDay}T08:00`,
        end: `2027-01-${endDay}`,
        repeatInterval,
        doseAmounts: { '08:00': 10 },
      }),
    );
  return launchTreatment(
    { end: '2027-01-05', doseAmounts: { '08:00': 20 } },
    { steps: [buildStep('06', '10', 1), buildStep('11', '16', 2)] },
  );
}

async function suspendOnThirdDay(kind) {
  const device = await launchTaper();
  device.setTime('2027-01-03T12:00');
  await device.store.dispatch(suspendTreatment(device.reference, kind));
  return device;
}

it('treats a taper as one treatment', async () => {
  const device = await launchTaper();
  for (const day of [1, 2, 3, 4, 6, 7]) await device.markDose(`2027-01-0${day}T08:00`);
  device.setTime('2027-01-07T12:00');
  const doses = device.listDoses('2027-01-01', '2027-12-31');
  expect(doses).toHaveLength(13);
  expect(doses[4].state).toBe('unmarked');
  expect(countDoses(doses, device.time.now)).toMatchObject({ givenCount: 6, unmarkedCount: 1 });
  expect(findCurrentPhase(device.treatment, device.time).prescription.doseAmounts).toEqual({
    '08:00': 10,
  });
});

it('starts no later step of a stopped taper, even after a change', async () => {
  const device = await suspendOnThirdDay('stop');
  await device.changeFromNow('2027-01-03T13:00', { details: 'With food' });
  expect(device.describeDoses('2027-01-03', '2027-12-31')).toEqual(['01-03T08:00 unmarked 20']);
  expect(getTreatmentStatus(device.treatment, device.time)).toBe('stopped');
});

it.each([
  [true, ['01-08T08:00 upcoming 20', '01-09T08:00 upcoming 20', '01-10T08:00 upcoming 10'], 13],
  [false, ['01-08T08:00 upcoming 10', '01-09T08:00 upcoming 10', '01-10T08:00 upcoming 10'], 9],
])('resumes a taper with shiftsCourse %s', async (shiftsCourse, expectedDoses, expectedCount) => {
  const device = await suspendOnThirdDay('pause');
  device.setTime('2027-01-07T12:00');
  await device.store.dispatch(resumeTreatment(device.reference, shiftsCourse));
  expect(device.describeDoses('2027-01-04', '2027-01-10')).toEqual(expectedDoses);
  expect(device.listDoses('2027-01-01', '2027-12-31')).toHaveLength(expectedCount);
});

it('has no dose from a month in the archive, and keeps that morning’s', async () => {
  const device = await launchTreatment();
  device.setTime('2027-01-02T15:00');
  await device.store.dispatch(archivePet(device.reference.petId));
  device.setTime('2027-02-02T15:00');
  await device.store.dispatch(unarchivePet(device.reference.petId));
  expect(device.describeDoses('2027-01-02', '2027-02-03')).toEqual([
    '01-02T08:00 unmarked',
    '02-03T08:00 upcoming',
  ]);
});

it('resumes a treatment whose pet is archived and brought back within a minute', async () => {
  for (const minute of [10, 11, 12, 13, 14, 15]) {
    const device = await launchTreatment();
    device.setTime(`2027-01-02T15:${minute}`);
    await device.store.dispatch(archivePet(device.reference.petId));
    await device.store.dispatch(unarchivePet(device.reference.petId));
    expect(getTreatmentStatus(device.treatment, device.time)).toBe('current');
  }
});

it('applies edits within one minute in their order, whatever the clock says', async () => {
  const device = await launchTreatment();
  for (const amount of [1, 2, 3, 4, 5, 6]) {
    await device.changeFromNow('2027-01-02T15:00', { doseAmounts: { '08:00': amount } });
    expect(device.describeDoses('2027-01-03', '2027-01-03')).toEqual([
      `01-03T08:00 upcoming ${amount}`,
    ]);
  }
});

it.each([
  ['2027-01-03T07:00', '2027-01-06T09:00'],
  ['2027-01-03T09:00', '2027-01-06T07:00'],
  ['2027-01-05T09:00', '2027-01-06T09:00'],
  ['2027-01-05T09:00', '2027-01-07T08:00'],
  ['2027-01-11T09:00', '2027-01-14T07:00'],
])('keeps each dose of a taper that is paused from %s to %s', async (pauseTime, resumeTime) => {
  const device = await launchTaper();
  device.setTime(pauseTime);
  await device.store.dispatch(suspendTreatment(device.reference, 'pause'));
  device.setTime(resumeTime);
  await device.store.dispatch(resumeTreatment(device.reference, true));
  const amounts = device.describeDoses('2027-01-01', '2027-12-31').map((dose) => dose.slice(-2));
  expect(amounts).toEqual([...Array(5).fill('20'), ...Array(8).fill('10')]);
});

it('shifts the rest of a step that is changed during a pause which outlasts it', async () => {
  const device = await suspendOnThirdDay('pause');
  await device.changeFromNow('2027-01-07T12:00', { doseAmounts: { '08:00': 15 } });
  await device.store.dispatch(resumeTreatment(device.reference, true));
  expect(device.describeDoses('2027-01-04', '2027-01-10')).toEqual([
    '01-08T08:00 upcoming 15',
    '01-09T08:00 upcoming 15',
    '01-10T08:00 upcoming 10',
  ]);
});

it('resumes at once with times that were changed during the pause', async () => {
  const device = await launchTreatment({ end: '2027-01-10' });
  device.setTime('2027-01-03T12:00');
  await device.store.dispatch(suspendTreatment(device.reference, 'pause'));
  await device.changeFromNow('2027-01-07T12:00', { start: '2027-01-01T09:00' });
  await device.store.dispatch(resumeTreatment(device.reference, true));
  expect(device.describeDoses('2027-01-04', '2027-01-08')).toEqual(['01-08T09:00 upcoming']);
  expect(device.listDoses('2027-01-01', '2027-12-31')).toHaveLength(10);
});

it('continues with the step that the calendar has reached, after a change to an earlier one', async () => {
  const device = await suspendOnThirdDay('pause');
  await device.changeFromNow('2027-01-07T12:00', { doseAmounts: { '08:00': 15 } });
  await device.store.dispatch(resumeTreatment(device.reference, false));
  expect(device.describeDoses('2027-01-04', '2027-01-08')).toEqual(['01-08T08:00 upcoming 10']);
});

it('invents no past dose by a change to a resumed treatment that has had none', async () => {
  const device = await launchTreatment({ repeat: 'weekly' });
  await device.store.dispatch(suspendTreatment(device.reference, 'pause'));
  device.setTime('2027-01-02T12:00');
  await device.store.dispatch(resumeTreatment(device.reference, false));
  await device.changeFromNow('2027-01-06T12:00', { repeat: 'daily' });
  expect(device.describeDoses('2027-01-01', '2027-01-07')).toEqual(['01-07T08:00 upcoming']);
});

it('keeps each dose of any course that is paused and moved', async () => {
  const cadenceArbitrary = fc.constantFrom(
    { repeat: 'daily', repeatInterval: 3 },
    { repeat: 'daily', additionalTimes: ['20:00'] },
    { repeat: 'weekly', weekdays: [1, 3, 5], additionalTimes: ['20:00'] },
    { repeat: 'weekly', repeatInterval: 2, weekdays: [2, 7] },
    { repeat: 'monthly' },
  );
  const hourArbitrary = fc.integer({ min: 1, max: 60 * 24 });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('2027-01-15T08:00', '2027-01-28T08:00', '2027-01-31T08:00'),
      fc.array(cadenceArbitrary, { minLength: 1, maxLength: 3 }),
      hourArbitrary,
      hourArbitrary,
      async (start, cadences, activeHours, pausedHours) => {
        const [fields, ...steps] = buildCourse(
          cadences.map((cadence, index) => ({
            prescription: normalizePrescription(
              buildEntry({ start, ...cadence, doseAmounts: { '08:00': index + 1, '20:00': 9 } }),
            ),
            length: 6,
          })),
        );
        const device = await launchTreatment(fields, {
          steps: steps.map((step) => planStep(step)),
        });
        const listAmounts = () => device.listDoses('2027-01-01', '2030-12-31').map(getDoseAmount);
        const expectedAmounts = listAmounts();
        device.setTime(addMinutes(start, activeHours * 60));
        await device.store.dispatch(suspendTreatment(device.reference, 'pause'));
        device.setTime(addMinutes(start, (activeHours + pausedHours) * 60));
        await device.store.dispatch(resumeTreatment(device.reference, true));
        expect(listAmounts()).toEqual(expectedAmounts);
      },
    ),
    { seed: 11, numRuns: 60 },
  );
});
