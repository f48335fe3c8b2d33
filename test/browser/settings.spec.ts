import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import {
  chooseOption,
  fillFields,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { expect, test } from './support/fixtures';

const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
const pet = addPet('Clover', 'Cat');
addRow('appointments', {
  petId: pet.id,
  typeId: getLookupId('apptType', 'Dental'),
  start: '2027-01-09T15:00',
  durationMin: 30,
});

async function openPetFromSettings(page) {
  await pressControl(page, 'Pets', 'tab');
  await pressControl(page, /^Clover/);
}

test.beforeEach(({ page }) => openApp(page, { path: '/settings', rows }));

test('acceptance check 5: an appointment at 3 pm follows the clock setting', async ({ page }) => {
  for (const [clockLabel, expectedTime] of [
    ['24-hour', '15:00'],
    ['12-hour', '3:00 PM'],
  ]) {
    await pressControl(page, 'Settings', 'tab');
    await pressControl(page, clockLabel, 'radio');
    await openPetFromSettings(page);
    await pressControl(page, 'Appointments', 'tab');
    await pressControl(page, new RegExp(`^Dental Jan 9, 2027, ${expectedTime}`));
    await expect(getVisibleText(page, new RegExp(`^${expectedTime}$`))).toBeVisible();
    await pressControl(page, 'Cancel');
    await pressControl(page, 'Back');
  }
});

test('acceptance check 10: a species added in Settings is offered in the pet editor', async ({
  page,
}) => {
  await pressControl(page, 'Species');
  await pressControl(page, 'Add');
  await page.keyboard.type('Rabbit');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Rename Rabbit' })).toBeVisible();
  await pressControl(page, 'Back');

  await openPetFromSettings(page);
  await pressControl(page, 'Edit pet');
  await chooseOption(page, 'Species', 'Rabbit');
  await saveEditor(page);
  await expect(getVisibleText(page, /Rabbit/).first()).toBeVisible();
});

test('settings: records show the new name of a type, then "(removed)"', async ({ page }) => {
  await pressControl(page, 'Appointment types');
  await pressControl(page, 'Rename Dental');
  await fillFields(page, { Name: 'Teeth' });
  await pressControl(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressControl(page, 'Remove Teeth');
  await expect(page.getByText('Teeth removed')).toBeVisible();

  await page.goto(`/pets/${pet.id}?tab=appointments`);
  await pressControl(page, /^Teeth \(removed\) Jan 9/);
  await expect(page.getByRole('button', { name: 'Type: Teeth (removed)' })).toBeVisible();
});

test('settings: the last species cannot be removed', async ({ page }) => {
  await pressControl(page, 'Species');
  const removeButtons = page.getByRole('button', { name: /^Remove / });
  for (let rowCount = 8; rowCount >= 1; rowCount -= 1) {
    await expect(removeButtons).toHaveCount(rowCount);
    await removeButtons.first().click();
  }
  await expect(page.getByText(/Every pet needs a species/)).toBeVisible();
  await expect(removeButtons).toHaveCount(1);
});

test('settings: a language that fails to load says so, and loads on the next try', async ({
  page,
}) => {
  await page.route('**/*.js', (route) => route.abort('aborted'), { times: 1 });
  await pressControl(page, /^Language/);
  await pressControl(page, 'Deutsch', 'radio');
  await expect(getVisibleText(page, /Deutsch couldn’t be loaded/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await pressControl(page, 'Try again');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});
