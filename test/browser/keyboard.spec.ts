import { getVisibleText, openApp } from './support/app-driver';
import { expect, test } from './support/fixtures';

const MAX_TAB_PRESS_COUNT = 60;

async function focusByTab(page, role, name) {
  const control = page.getByRole(role, { name, exact: true });
  await expect(control).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await control.evaluate((element) => element.matches(':focus-visible'))) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_PRESS_COUNT} presses of Tab did not focus the ${role} "${name}"`);
}

test('keyboard: a pet and its treatment are added, and a dose is marked, without a pointer', async ({
  page,
}) => {
  async function activateControl(role, name, key = 'Space') {
    await focusByTab(page, role, name);
    await page.keyboard.press(key);
  }

  await openApp(page);
  await activateControl('button', 'Add pet', 'Enter');
  await focusByTab(page, 'textbox', 'Name');
  await page.keyboard.type('Miso');
  await activateControl('button', 'Species: Choose');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Species: Choose' })).toBeFocused();
  await page.keyboard.press('Enter');
  await activateControl('radio', 'Hamster');
  await activateControl('radio', 'Female');
  await activateControl('checkbox', 'Neutered or spayed');
  await expect(page.getByRole('checkbox', { name: 'Neutered or spayed' })).toBeChecked();
  await activateControl('button', 'Save');

  await activateControl('button', /^Miso/);
  await activateControl('tab', 'Health');
  await activateControl('button', 'Add health entry');
  await activateControl('button', 'Type: Choose');
  await activateControl('radio', 'Medication');
  await focusByTab(page, 'textbox', 'Time');
  await page.keyboard.type('0800P');
  await activateControl('button', 'Save');

  await activateControl('button', 'Back');
  await activateControl('tab', 'Upcoming');
  await activateControl('button', /^Done/);
  await activateControl('button', 'Record as given');
  await expect(getVisibleText(page, /Done at 9:0\d AM/)).toBeVisible();
});
