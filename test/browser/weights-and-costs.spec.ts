import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { createSampleHousehold } from '../../dev/sample-data/sample-household';
import {
  chooseOption,
  fillFields,
  getField,
  getVisibleText,
  NOW,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { expect, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function openEmptyPet(page) {
  const { rows, addPet } = createHouseholdBuilder();
  addPet('Biscuit', 'Dog');
  await openApp(page, { rows, settings: { weightUnit: 'kg' } });
  await pressControl(page, /^Biscuit/);
}

test('acceptance check 6: an event and an appointment of one type share a bar', async ({
  page,
}) => {
  await openEmptyPet(page);
  for (const [tab, addLabel, fields] of [
    ['Events', 'Add event', { Cost: '20' }],
    ['Appointments', 'Add appointment', { Cost: '30', Date: '2027-01-14' }],
  ]) {
    await pressControl(page, tab, 'tab');
    await pressControl(page, addLabel);
    await chooseOption(page, 'Type', 'Grooming');
    await fillFields(page, fields);
    await saveEditor(page);
  }

  await pressControl(page, 'Costs', 'tab');
  await pressControl(page, 'Grooming $50.00');
  await expect(getButton(page, 'Grooming Appointment · Jan 14, 2027 $30.00')).toBeVisible();
  await pressControl(page, 'Grooming Event · Jan 7, 2027 $20.00');
  await fillFields(page, { Cost: '25' });
  await saveEditor(page);
  await expect(getVisibleText(page, '$55.00')).toBeVisible();

  await pressControl(page, '12 months', 'radio');
  await expect(page.getByRole('button', { name: /^Grooming/ })).toHaveText([/\$25\.00/]);
});

test('acceptance check 7: two weights are charted, and convert to pounds', async ({ page }) => {
  await openEmptyPet(page);
  await pressControl(page, 'Weights', 'tab');
  await pressControl(page, 'Add weight');
  await fillFields(page, { Weight: '10', Date: '2027-01-01' });
  await saveEditor(page);
  await pressControl(page, 'Add weight');
  await expect(getField(page, 'Weight')).toBeFocused();
  await page.keyboard.type('12');
  await saveEditor(page);

  const chart = page.getByRole('img', { name: /^Weight chart: 2 weights/ });
  await expect(chart.locator('circle')).toHaveCount(2);
  await expect(getVisibleText(page, 'Up 2.0 kg since Jan 1')).toBeVisible();

  await pressControl(page, 'lb', 'radio');
  await expect(getButton(page, '22.0 lb Jan 1, 2027')).toBeVisible();
  await expect(getButton(page, '26.5 lb Jan 7, 2027 +4.5 lb')).toBeVisible();
  await chart.tap({ position: { x: 70, y: 60 } });
  await expect(getVisibleText(page, 'Jan 1, 2027 · 22.0 lb')).toBeVisible();
});

test('costs: all pets add up by type and by pet', async ({ page }) => {
  await openApp(page, { path: '/reports', rows: createSampleHousehold(NOW).rows });
  await pressControl(page, /^Costs for all pets/);
  await pressControl(page, 'Surgery $730.00');
  await expect(page.getByRole('button', { name: /\$/ })).toHaveText([
    /Dental cleaning.*Miso.*\$410/,
    /Neutering.*Biscuit.*\$320/,
  ]);

  await pressControl(page, 'Back');
  await pressControl(page, 'By pet', 'radio');
  await pressControl(page, 'Pip $149.00');
  await pressControl(page, /^Flight cage/);
  await expect(getField(page, 'Cost')).toHaveValue('149.00');
});

test('costs: the range is printed, reimbursements are totaled, and a dose’s cost opens it', async ({
  page,
}) => {
  const { rows, addPet, addRow, addDoseLog, getLookupId } = createHouseholdBuilder();
  const petId = addPet('Biscuit', 'Dog').id;
  const typeId = getLookupId('healthType', 'Medication');
  const entry = addRow('healthEntries', {
    petId,
    typeId,
    start: '2026-12-02T08:00',
    repeat: 'monthly',
    details: 'Librela',
    cost: 5,
  });
  const log = addDoseLog(entry, '2027-01-02T08:00', { cost: 90, reimbursedAmount: 72 });
  await openApp(page, { path: `/pets/${petId}?tab=costs`, rows });
  await pressControl(page, 'This year', 'radio');
  await pressControl(page, 'Print a report');
  await expect(page).toHaveURL(/report\?.*period=thisYear/);
  await pressControl(page, 'Back');
  await expect(getVisibleText(page, 'Paid back$72.00Out of pocket$18.00')).toBeVisible();
  await pressControl(page, 'Medication $90.00 $72.00 paid back');
  await pressControl(page, /^Librela Dose/);
  await expect(page).toHaveURL(`/pets/${petId}/doses/${log.id}`);
});

test('weights: a litter is weighed on one form, which asks about an unlikely weight', async ({
  page,
}) => {
  const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
  const groupId = getLookupId('group', 'Litter');
  const ash = addPet('Ash', 'Cat', { groupId, weightUnit: 'g' });
  const [birch, cedar] = ['Birch', 'Cedar'].map((name) => addPet(name, 'Cat', { groupId }));
  addRow('weights', { petId: ash.id, date: '2027-01-06', valueKg: 0.41 });
  await openApp(page, { rows, settings: { weightUnit: 'lb' } });
  await pressControl(page, 'Litter', 'radio');
  await pressControl(page, 'Weigh all in Litter');
  await fillFields(page, { Ash: '42', Birch: 'x' });
  await pressControl(page, 'Save');
  await expect(page.getByText('Enter a weight, such as 4.25.')).toBeVisible();
  await fillFields(page, { Birch: '395' });
  await pressControl(page, 'Save');
  await expect(page.getByText(/^Ash weighed 410 g .* 42 g is less than half/)).toBeVisible();
  await pressControl(page, 'Keep editing');
  await fillFields(page, { Ash: '420' });
  await saveEditor(page);

  for (const [pet, expectedText] of [
    [ash, '+10 g'],
    [birch, '395 g'],
    [cedar, 'Nothing recorded yet'],
  ]) {
    await page.goto(`/pets/${pet.id}?tab=weights`);
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  }
});
