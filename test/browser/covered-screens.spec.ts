import { addDays } from '@pet-records/domain/calendar/calendar-date';

import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import {
  fillFields,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { expect, test } from './support/fixtures';

const TAB_PRESS_COUNT = 30;

test.beforeEach(async ({ page }) => {
  const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
  const petId = addPet('Biscuit', 'Dog').id;
  const typeId = getLookupId('eventType', 'Grooming');
  for (let index = 1; index <= 30; index += 1) {
    const date = addDays('2027-01-01', -index);
    addRow('events', { petId, date, typeId, details: `Bath ${index}` });
  }
  await openApp(page, { rows });
});

/** The headings of the screens in which the Tab key focuses a control. */
async function listFocusableScreens(page) {
  const headings = new Set();
  for (let pressCount = 0; pressCount < TAB_PRESS_COUNT; pressCount += 1) {
    await page.keyboard.press('Tab');
    headings.add(
      await page.evaluate(
        () => document.activeElement.closest('[role=main]')?.querySelector('h1').textContent,
      ),
    );
  }
  return [...headings].filter(Boolean);
}

test('covered screens: the keyboard reaches neither another tab nor a lower screen', async ({
  page,
}) => {
  await pressControl(page, 'Upcoming', 'tab');
  expect(await listFocusableScreens(page)).toEqual(['Upcoming']);

  await pressControl(page, 'Pets', 'tab');
  await pressControl(page, 'Search');
  await expect(page.getByRole('searchbox')).toBeFocused();
  expect(await listFocusableScreens(page)).toEqual(['Search']);
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('covered screens: a list keeps its scroll offset, and shows an edit and a new width', async ({
  page,
}) => {
  await pressControl(page, /^Biscuit/);
  await pressControl(page, 'Events', 'tab');
  const row = page.getByRole('button', { name: /^Bath 20 / });
  await row.scrollIntoViewIfNeeded();
  const { y, width } = await row.boundingBox();

  await row.click();
  await fillFields(page, { Cost: '12' });
  await page.setViewportSize({ width: 430, height: 844 });
  await saveEditor(page);

  await expect(getVisibleText(page, '$12.00')).toBeInViewport();
  expect(await row.boundingBox()).toMatchObject({ y, width: width + 40 });
});
