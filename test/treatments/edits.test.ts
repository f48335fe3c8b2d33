import { countAllDoses } from '@pet-records/domain/treatments/dose-history';
import { listPhaseSpans } from '@pet-records/domain/treatments/phase-spans';
import { EditConflictError } from '@pet-records/domain/treatments/plan-edit';
import { runToCompletion } from '@pet-records/domain/utilities/incremental-task';
import { expect, it } from 'vitest';

import { openEditor } from '../support/health-editor';
import { buildEditCommand, launchTreatment } from '../support/treatment-device';

/** Insulin at 08:00 and 20:00, given three times, at 09:00 on January 2. */
async function launchInsulin(fields) {
  const device = await launchTreatment({
    details: 'Insulin',
    additionalTimes: ['20:00'],
    doseUnit: 'unit',
    doseAmounts: { '08:00': 2, '20:00': 2 },
    ...fields,
  });
  await device.markDose('2027-01-01T08:00');
  await device.markDose('2027-01-01T20:00', '2027-01-01T20:00', { amount: 1 });
  await device.markDose('2027-01-02T08:00');
  device.setTime('2027-01-02T09:00');
  return device;
}

function buildStep(amountsByTime) {
  return { doses: Object.entries(amountsByTime).map(([time, amount]) => ({ time, amount })) };
}

const THREE_UNITS = buildStep({ '08:00': '3', '20:00': '3' });

function addStep(device, changes) {
  return device.store.dispatch(
    buildEditCommand(device.treatment, device.time, changes, { scope: 'newStep' }),
  );
}

it('writes nothing if the editor is saved unchanged', async () => {
  const device = await launchInsulin({ doseAmounts: { '08:00': 0.333333, '20:00': 1.25 } });
  const { treatment } = device;
  await openEditor(device).saveInput();
  await openEditor(device).saveInput({ scope: 'correction' });
  expect(device.treatment).toBe(treatment);
});

it('names an overdue dose that keeps its earlier amount', async () => {
  const device = await launchInsulin();
  device.setTime('2027-01-02T21:00');
  expect(openEditor(device).describeInput({ step: THREE_UNITS })).toEqual([
    'Still overdue: Today, 8:00 PM · 2 units',
    'Next dose: Tomorrow, 8:00 AM · 3 units',
    'That is 24 hours after the last one given.',
    'Earlier doses stay as they were.',
  ]);
});

it('names the next dose and its distance from the last one, and moves it on request', async () => {
  const device = await launchInsulin();
  const editor = openEditor(device);
  const step = buildStep({ '10:00': '3.5', '22:00': '3' });
  expect(editor.describeInput({ step })).toEqual([
    'Next dose: Today, 10:00 PM · 3 units',
    'That is 14 hours after the last one given.',
    'Earlier doses stay as they were.',
  ]);
  await expect(
    editor.saveInput({ step, nextDoseDate: '2027-01-01', nextDoseTime: '22:00' }),
  ).rejects.toThrow('nextDosePassed');
  await editor.saveInput({ step, nextDoseDate: '2027-01-03', nextDoseTime: '22:00' });
  expect(device.describeDoses('2027-01-02', '2027-01-03')).toEqual([
    '01-02T08:00 done 2',
    '01-03T22:00 upcoming 3',
  ]);
});

it('corrects the copied amounts of one phase, and keeps a stated amount', async () => {
  const device = await launchInsulin();
  const input = { scope: 'correction', step: buildStep({ '07:30': '3', '20:00': '3' }) };
  expect(openEditor(device).describeInput(input)).toContain(
    'The amounts of 2 doses already given will be corrected too.',
  );
  await openEditor(device).saveInput(input);
  expect(device.treatment.phases).toHaveLength(1);
  expect(device.describeDoses()).toEqual([
    '01-01T07:30 done 3',
    '01-01T20:00 done 1',
    '01-02T07:30 done 3',
    '01-02T20:00 upcoming 3',
  ]);
});

it('corrects a later phase without touching the one before it', async () => {
  const device = await launchInsulin();
  await openEditor(device).saveInput({ step: buildStep({ '10:00': '2', '22:00': '2' }) });
  await device.markDose('2027-01-02T22:00');
  await openEditor(device).saveInput({
    scope: 'correction',
    step: buildStep({ '09:30': '3', '21:30': '3' }),
  });
  expect(device.describeDoses('2027-01-02')).toEqual(['01-02T08:00 done 2', '01-02T21:30 done 3']);
});

it.each(['20:00', '21:00'])(
  'keeps evening doses given when 08:00 is corrected to %s',
  async (time) => {
    const device = await launchTreatment();
    await device.markDose('2027-01-01T08:00', '2027-01-01T20:05');
    await device.markDose('2027-01-02T08:00', '2027-01-02T19:50');
    await openEditor(device).saveInput({ scope: 'correction', step: buildStep({ [time]: '' }) });
    expect(device.describeDoses()).toEqual([`01-01T${time} done`, `01-02T${time} done`]);
  },
);

it('voids a supply that was counted in doses when a correction gives it a unit', async () => {
  const device = await launchInsulin({
    doseAmounts: null,
    supplyAmount: 30,
    supplyCountedAt: '2027-01-01T00:00:00.000Z',
  });
  const input = { scope: 'correction', step: THREE_UNITS };
  expect(openEditor(device).describeInput(input).join()).toContain('need a new count');
  await openEditor(device).saveInput(input);
  expect(device.treatment.entry.supplyAmount).toBeNull();
});

it.each(['fromNow', 'correction'])(
  'reverts no %s edit that arrives while the editor is open',
  async (scope) => {
    const device = await launchInsulin();
    const editor = openEditor(device);
    await openEditor(device).saveInput({ scope, step: THREE_UNITS });
    await expect(
      editor.saveInput({ scope, step: buildStep({ '09:00': '2', '21:00': '2' }) }),
    ).rejects.toThrow(EditConflictError);
    await editor.saveInput({ scope, details: 'Caninsulin' });
    expect(device.listDoses().at(-1).phase.prescription).toMatchObject({
      details: 'Caninsulin',
      doseAmounts: { '08:00': 3, '20:00': 3 },
    });
  },
);

it.each(['fromNow', 'correction'])(
  'overwrites no details that arrive while a %s edit of them is open',
  async (scope) => {
    const device = await launchInsulin();
    const editor = openEditor(device);
    await openEditor(device).saveInput({ scope, details: 'Insulin\nAfter food' });
    await expect(editor.saveInput({ scope, details: 'Caninsulin' })).rejects.toThrow(
      EditConflictError,
    );
    await editor.saveInput({ scope, step: THREE_UNITS });
    expect(device.listDoses().at(-1).phase.prescription.details).toBe('Insulin\nAfter food');
  },
);

it('keeps a planned step through a change, and passes on a new name', async () => {
  const device = await launchInsulin();
  await expect(addStep(device, { start: '2027-01-02T08:00' })).rejects.toThrow('stepTooEarly');
  await addStep(device, { start: '2027-01-05T08:00', doseAmounts: { '08:00': 1, '20:00': 1 } });
  await expect(addStep(device, { start: '2027-01-05T08:00' })).rejects.toThrow('stepDateTaken');
  await openEditor(device).saveInput({ details: 'Caninsulin', step: THREE_UNITS });
  expect(
    listPhaseSpans(device.treatment, device.time).map(({ phase: { prescription }, ...span }) => [
      span.state,
      span.startDate,
      span.endDate,
      prescription.details,
      prescription.doseAmounts['08:00'],
    ]),
  ).toEqual([
    ['past', '2027-01-01', '2027-01-02', 'Insulin', 2],
    ['current', '2027-01-02', '2027-01-04', 'Caninsulin', 3],
    ['planned', '2027-01-05', null, 'Caninsulin', 1],
  ]);
});

it('says that a step stays when a course that has not begun is postponed', async () => {
  const device = await launchTreatment({ end: '2027-01-05', trackedFrom: '2026-12-30T08:00' });
  await addStep(device, { start: '2027-01-06T08:00', end: '2027-01-10' });
  expect(openEditor(device).describeInput({ scope: 'correction' })).toEqual([]);
  expect(
    openEditor(device).describeInput({
      scope: 'correction',
      startDate: '2027-01-03',
      end: '2027-01-07',
    }),
  ).toEqual(['The next step still starts on Jan 6, 2027.']);
});

it('shows a change that another replaced before its first dose', async () => {
  const device = await launchInsulin();
  await openEditor(device).saveInput({ step: THREE_UNITS });
  await openEditor(device).saveInput({ step: buildStep({ '08:00': '2', '21:00': '2' }) });
  expect(listPhaseSpans(device.treatment, device.time)).toMatchObject([
    { state: 'past' },
    { state: 'replaced', phase: { prescription: { doseAmounts: { '08:00': 3 } } } },
    { state: 'current' },
  ]);
});

it('refuses a change from now on to a course that has no doses left', async () => {
  const device = await launchInsulin({ end: '2027-01-02' });
  device.setTime('2027-01-08T09:00');
  await expect(openEditor(device).saveInput({ step: THREE_UNITS })).rejects.toThrow('noDosesLeft');
});

it('moves an overdue one-off dose, rather than adding a second', async () => {
  const device = await launchTreatment({ repeat: 'none', trackedFrom: '2026-12-31T08:00' });
  device.setTime('2027-01-02T09:00');
  await openEditor(device).saveInput({ startDate: '2027-01-05' });
  expect(device.describeDoses('2026-01-01', '2027-12-31')).toEqual(['01-05T08:00 upcoming']);
});

it('duplicates the current prescription', async () => {
  const device = await launchInsulin();
  await openEditor(device).saveInput({ step: buildStep({ '08:00': '3', '20:00': '4' }) });
  expect(openEditor(device, { isCopy: true }).initialValues).toMatchObject({
    startDate: '2027-01-02',
    steps: [buildStep({ '20:00': '4', '08:00': '3' })],
  });
});

it('counts the doses of the whole history', async () => {
  const device = await launchInsulin();
  device.setTime('2028-01-01T07:00');
  expect(runToCompletion(countAllDoses(device.treatment, device.time))).toMatchObject({
    dueCount: 730,
    givenCount: 3,
    unmarkedCount: 727,
  });
});
