import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { getSupply } from '@pet-records/domain/treatments/supply';
import { getTreatmentStatus } from '@pet-records/domain/treatments/treatment-status';
import { expect, it } from 'vitest';

import { formatStatus } from '../../apps/mobile/src/features/health/format-status';
import { recordLastDose } from '../../apps/mobile/src/store/treatments/record-last-dose';
import { launchEmptyDevice, openEditor } from '../support/health-editor';
import { formatter } from '../support/row-builders';

const NOW = '2027-01-08T07:00';
const YEARLY_VACCINE = { startDate: '2025-12-08', step: { repeat: 'yearly' } };

function buildDoses(amount, ...times) {
  return times.map((time) => ({ time, amount }));
}

function describeStatus({ treatment, time }) {
  const status = getTreatmentStatus(treatment, time);
  return `${status}: ${formatStatus(treatment, status, time, formatter).text}`;
}

/** The editor opens at `NOW` and saves two minutes later. */
async function saveNewEntry(input) {
  const device = await launchEmptyDevice(NOW);
  const editor = openEditor(device);
  device.setTime('2027-01-08T07:02');
  await editor.saveInput(input);
  return device;
}

it.each([
  [
    { step: { repeat: 'daily', repeatInterval: '' } },
    'steps.0.repeatInterval',
    'Enter a number from 1 to 999.',
  ],
  [
    { step: { repeat: 'daily', repeatInterval: '0' } },
    'steps.0.repeatInterval',
    'Enter a number from 1 to 999.',
  ],
  [
    { step: { repeat: 'daily', repeatInterval: '1.5' } },
    'steps.0.repeatInterval',
    'Enter a whole number.',
  ],
  [
    { end: '2026-12-31', cost: 'x', step: { doses: buildDoses('', null) } },
    'end',
    'The end date can’t be before the start date.',
  ],
  [{ startDate: null }, 'startDate', 'Choose a date.'],
  [
    { step: { repeat: 'daily', doses: buildDoses('', '08:00', null) } },
    'steps.0.doses.1.time',
    'Choose a time.',
  ],
  [
    { step: { repeat: 'daily', doses: buildDoses('2', '08:00', '08:00') } },
    'steps.0.doses.1.time',
    'This time is listed twice.',
  ],
  [
    { step: { doses: buildDoses('11/2', '08:00') } },
    'steps.0.doses.0.amount',
    'Enter an amount above 0, such as 2 or ½.',
  ],
  [{ step: { doses: buildDoses('2', '08:00') } }, 'doseUnit', 'Choose a unit.'],
  [
    { steps: [{ repeat: 'daily' }, { repeat: 'daily' }] },
    'steps.0.length',
    'Enter a number from 1 to 999.',
  ],
  [YEARLY_VACCINE, 'lastGivenChoice', 'Choose an answer.'],
  [
    { ...YEARLY_VACCINE, lastGivenChoice: 'other', lastGivenDate: '2027-01-09' },
    'lastGivenDate',
    'The date can’t be in the future.',
  ],
])('rejects %j at %s', async (input, path, expectedMessage) => {
  expect(openEditor(await launchEmptyDevice(NOW)).getErrors(input)[path]).toBe(expectedMessage);
});

it.each([
  [
    { repeat: 'none', repeatInterval: 'x', doses: buildDoses('', '08:00', '20:00') },
    { repeatInterval: 1, additionalTimes: [] },
  ],
  [
    { repeat: 'daily', doses: buildDoses('', '08:00', '20:00', '08:00', '14:00') },
    { additionalTimes: ['14:00', '20:00'] },
  ],
  [
    { repeat: 'daily', weekdays: [1], minIntervalHours: '8' },
    { weekdays: null, minIntervalHours: null },
  ],
  [{ repeat: 'asNeeded', minIntervalHours: '8' }, { minIntervalHours: 8 }],
])('saves only the visible input of %j', async (step, expectedFields) => {
  expect((await saveNewEntry({ step })).treatment.entry).toMatchObject(expectedFields);
});

it.each([
  [{}, 'history: Jan 8, 2027, 7:00 AM', null],
  [{ startDate: '2027-01-09' }, 'planned: Jan 9, 2027, 7:00 AM', 0],
  [
    { startDate: '2027-01-09', typeId: getDefaultItemId('healthType', 'Symptom') },
    'history: Jan 9, 2027, 7:00 AM',
    null,
  ],
  [{ step: { repeat: 'daily' } }, 'current: Overdue since 7:00 AM', 0],
  [{ step: { repeat: 'monthly' } }, 'current: Overdue since 7:00 AM', 0],
  [
    { startDate: '2026-12-01', end: '2026-12-10', step: { repeat: 'daily' } },
    'finished: Finished on Dec 10, 2026',
    0,
  ],
  [{ ...YEARLY_VACCINE, lastGivenChoice: '2025-12-08' }, 'current: Overdue since Dec 8, 2026', 0],
  [{ ...YEARLY_VACCINE, lastGivenChoice: '2026-12-08' }, 'current: Next: Dec 8', 0],
  [
    { ...YEARLY_VACCINE, lastGivenChoice: 'other', lastGivenDate: '2026-12-20' },
    'current: Next: Dec 20',
    0,
  ],
  [{ ...YEARLY_VACCINE, lastGivenChoice: 'never' }, 'current: Overdue since Dec 8, 2025', 0],
  [{ ...YEARLY_VACCINE, lastGivenChoice: 'unknown' }, 'current: Last dose not recorded', 0],
])('saves %j as %s', async (input, expectedStatus, expectedOffset) => {
  const device = await saveNewEntry(input);
  expect(describeStatus(device)).toBe(expectedStatus);
  expect(device.treatment.entry.reminderOffsetMin).toBe(expectedOffset);
});

it('counts a vaccine from a last dose that is added later', async () => {
  const device = await saveNewEntry({ ...YEARLY_VACCINE, lastGivenChoice: 'unknown' });
  await openEditor(device).saveInput({ details: 'Rabies' });
  await device.store.dispatch(recordLastDose(device.reference, '2025-12-20'));
  expect(describeStatus(device)).toBe('current: Overdue since Dec 20, 2026');
});

it('invents no missed dose when a past one-off entry is given a repeat', async () => {
  const device = await saveNewEntry({});
  device.setTime('2027-01-10T12:00');
  await openEditor(device).saveInput({ step: { repeat: 'daily' } });
  expect(device.listDoses().map(({ state }) => state)).toEqual(Array(3).fill('untracked'));
});

it('dates the steps of a taper one after the other, and counts its supply', async () => {
  const device = await saveNewEntry({
    doseUnit: 'tablet',
    supplyAmount: '10 1/2',
    steps: [
      { repeat: 'daily', length: '2', doses: buildDoses('1½', '08:00') },
      { repeat: 'daily', repeatInterval: '2', length: '4', doses: buildDoses('1/2', '09:00') },
    ],
  });
  await device.markDose('2027-01-08T08:00', '2027-01-08T08:00', { amount: null });
  expect(device.describeDoses('2027-01-01', '2027-12-31')).toEqual([
    '01-08T08:00 done 1.5',
    '01-09T08:00 upcoming 1.5',
    '01-10T09:00 upcoming 0.5',
    '01-12T09:00 upcoming 0.5',
  ]);
  expect(getSupply(device.treatment, device.time)).toEqual({
    value: 9,
    unit: 'tablet',
    needsRecount: false,
  });
});

it('starts each step of a vaccine series one interval after the last dose', async () => {
  const device = await saveNewEntry({
    steps: [
      { repeat: 'weekly', repeatInterval: '3', length: '2' },
      { repeat: 'yearly', length: '1' },
      { repeat: 'yearly', repeatInterval: '3' },
    ],
  });
  expect(
    device.listDoses('2027-01-01', '2032-01-01').map(({ start }) => start.slice(0, 10)),
  ).toEqual(['2027-01-08', '2027-01-29', '2028-01-29', '2031-01-29']);
});
