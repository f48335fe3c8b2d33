import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import {
  fillFields,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { listAxeViolations } from './support/axe-violations';
import { expect, test } from './support/fixtures';

const INSULIN = {
  details: 'Insulin',
  start: '2027-01-05T08:00',
  repeat: 'daily',
  additionalTimes: ['20:00'],
  doseUnit: 'unit',
  doseAmounts: { '08:00': 2, '20:00': 2 },
};

async function openPet(page, entryFields) {
  const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
  const petId = addPet('Miso', 'Cat').id;
  const typeId = getLookupId('healthType', 'Medication');
  if (entryFields) addRow('healthEntries', { petId, typeId, ...entryFields });
  await openApp(page, { rows, path: `/pets/${petId}`, time: '2027-01-07T07:00Z' });
}

/** A tap is `[role, name]` or `['field', label, text]`. Of several matches, it takes the last. */
async function performTaps(page, maxTapCount, taps) {
  expect(taps.length).toBeLessThanOrEqual(maxTapCount);
  for (const [role, name, text] of taps) {
    if (role === 'field') await page.getByLabel(name, { exact: true }).last().fill(text);
    else await page.getByRole(role, { name, exact: true }).last().click();
  }
}

test('twice-daily insulin with its reminder takes 8 taps', async ({ page }) => {
  await openPet(page);
  await performTaps(page, 8, [
    ['tab', 'Health'],
    ['button', 'Add health entry'],
    ['radio', 'Medication'],
    ['field', 'Details', 'Insulin 2 units'],
    ['radio', 'Daily'],
    ['field', 'Time', '08:00'],
    ['button', 'Add another time'],
    ['button', 'Save'],
  ]);
  await pressControl(page, /^Insulin 2 units Daily · 8:00 AM and 8:00 PM/);
  await pressControl(page, 'Edit');
  await expect(page.getByRole('button', { name: 'Reminder: At time' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Remind again/ })).toBeChecked();
});

test('a three-step taper takes 18 taps, and moves as a whole after a pause', async ({ page }) => {
  await openPet(page);
  await performTaps(page, 18, [
    ['tab', 'Health'],
    ['button', 'Add health entry'],
    ['radio', 'Medication'],
    ['field', 'Details', 'Prednisone'],
    ['radio', 'Daily'],
    ['field', 'End date', '2027-01-11'],
    ['field', 'Time', '08:00'],
    ['button', 'Add amount'],
    ['field', 'Amount', '20'],
    ['radio', 'mg'],
    ['button', 'Add a step'],
    ['field', 'Amount', '10'],
    ['field', 'Number of days', '5'],
    ['button', 'Add a step'],
    ['field', 'Every', '2'],
    ['field', 'Number of days', '6'],
    ['button', 'Save'],
  ]);
  await pressControl(page, /^Prednisone/);
  const stepRows = page.getByRole('button', { name: /mg at 8:00 AM/ });
  await expect(stepRows).toContainText(['Jan 17 to Jan 21', 'Jan 12 to Jan 16', 'Jan 7 to Jan 11']);

  await pressControl(page, 'Pause');
  await expect(getVisibleText(page, 'On hold until you resume')).toHaveCount(3);
  await page.clock.setSystemTime('2027-01-09T07:00Z');
  await page.reload();
  await pressControl(page, 'Resume');
  await pressControl(page, 'Move the rest of the course');
  await expect(stepRows).toContainText(['Jan 19 to Jan 23', 'Jan 14 to Jan 18', 'Jan 9 to Jan 13']);
  await stepRows.first().click();
  await pressControl(page, 'Remove');
  await expect(stepRows).toHaveCount(2);
});

test('a dose change takes 5 taps, and leaves the earlier doses as they were', async ({ page }) => {
  await openPet(page, INSULIN);
  await performTaps(page, 5, [
    ['button', /^Insulin · 2 units/],
    ['button', 'Change'],
    ['field', 'Amount', '3'],
    ['field', 'Amount 2', '3'],
    ['button', 'Save change'],
  ]);
  await expect(page.getByRole('button', { name: /units at 8:00 AM and 8:00 PM/ })).toHaveText([
    /^3 units.*Since Jan 7$/,
    /^2 units.*Jan 5 to Jan 6$/,
  ]);
  expect(await listAxeViolations(page)).toEqual([]);
  await pressControl(page, 'Tuesday, Jan 5: 8:00 AM · Not marked and 8:00 PM · Not marked');
  await expect(page.getByRole('dialog').getByText('Insulin · 2 units')).toHaveCount(2);
});

test('a correction says how many given doses it changes before it is saved', async ({ page }) => {
  await openPet(page, INSULIN);
  await pressControl(page, 'Health', 'tab');
  await pressControl(page, /^Insulin/);
  await pressControl(page, 'Done: Insulin · 2 units, Miso, Today, 8:00 AM');
  await pressControl(page, 'Edit');
  await pressControl(page, 'Correct a mistake', 'radio');
  await fillFields(page, { Amount: '2 1/2' });
  await pressControl(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('The amount of 1 dose already given');
  await pressControl(page, 'Save change');
  // The weeks of en-US start on Sunday.
  await expect(getVisibleText(page, 'Jan 3 to Jan 23')).toBeVisible();
  await pressControl(page, 'History');
  await expect(page.getByRole('button', { name: /^Insulin · 2.5 units.*Done/ })).toBeVisible();
});

test('a supply is refilled, and returns with its treatment after a delete', async ({ page }) => {
  await openPet(page, {
    ...INSULIN,
    supplyAmount: 10,
    supplyCountedAt: '2027-01-05T00:00:00.000Z',
  });
  await pressControl(page, 'Health', 'tab');
  await pressControl(page, /^Insulin/);
  await pressControl(page, 'Refill');
  await fillFields(page, { 'Amount added': '40' });
  await pressControl(page, 'Save supply');
  await expect(getVisibleText(page, 'Runs out on Jan 19')).toBeVisible();

  await pressControl(page, 'Edit');
  await pressControl(page, 'Delete');
  await expect(getVisibleText(page, 'Nothing recorded yet')).toBeVisible();
  await pressControl(page, 'Undo');
  await pressControl(page, /^Insulin/);
  await expect(getVisibleText(page, '50 units left')).toBeVisible();
});

test('a course with steps is saved for a litter, with the type that the link names', async ({
  page,
}) => {
  const { rows, addPet, getLookupId } = createHouseholdBuilder();
  const groupId = getLookupId('group', 'Litter');
  const [acorn, ember] = ['Acorn', 'Ember'].map((name) => addPet(name, 'Cat', { groupId }));
  const typeId = getLookupId('healthType', 'Parasite control');
  await openApp(page, { rows, path: `/pets/${acorn.id}/health/new?typeId=${typeId}` });
  await pressControl(page, /^For: /);
  await pressControl(page, 'Litter', 'checkbox');
  await pressControl(page, 'Choose 2 pets');
  await pressControl(page, 'Daily', 'radio');
  await fillFields(page, { Time: '10:00', 'End date': '2027-01-09' });
  await pressControl(page, 'Add a step');
  await page.getByRole('group', { name: 'Step 2' }).getByRole('radio', { name: 'Weekly' }).click();
  await saveEditor(page);

  await page.goto('/upcoming');
  await pressControl(page, /^Done: Parasite control · 2 pets/);
  await expect(page.getByRole('status')).toContainText('2 doses marked as given');
  for (const { id } of [acorn, ember]) {
    await page.goto(`/pets/${id}?tab=health`);
    await pressControl(page, /^Parasite control/);
    await expect(getVisibleText(page, '1 of 1 dose given')).toBeVisible();
    await expect(getVisibleText(page, 'From Jan 16')).toBeVisible();
  }
});
