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

const { rows, pets } = createSampleHousehold(NOW);

test.beforeEach(async ({ page }) => {
  await openApp(page, { path: `/pets/${pets.clover.id}?tab=events`, rows });
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();
  await pressControl(page, 'Add event');
});

/** `page.goBack` would wait for a navigation that the editor cancels. */
async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

async function saveEvent(page) {
  await chooseOption(page, 'Type', 'Supplies');
  await fillFields(page, { Details: 'Hay rack', Date: '2026-12-24', Cost: '12,5' });
  await saveEditor(page);
  return page.getByRole('button', { name: 'Hay rack Supplies · Dec 24, 2026 $12.50' });
}

test('editor: a saved event persists after a reload', async ({ page }) => {
  const row = await saveEvent(page);
  await page.reload();
  await expect(row).toBeVisible();
});

test('editor: Delete offers Undo, and Duplicate adds a record for today', async ({ page }) => {
  const row = await saveEvent(page);
  await row.click();
  await pressControl(page, 'Delete');
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();
  await pressControl(page, 'Undo');
  await row.click();
  await pressControl(page, 'Duplicate');
  await expect(page.getByRole('heading', { name: 'Event (copy)' })).toBeVisible();
  await saveEditor(page);
  await expect(page.getByRole('button', { name: /^Hay rack/ })).toHaveText([
    /Jan 7, 2027/,
    /Dec 24, 2026/,
  ]);
});

test('editor: invalid input gets a message at its field and stays', async ({ page }) => {
  await fillFields(page, { Cost: '12abc', Date: '' });
  await pressControl(page, 'Save');
  for (const message of ['Choose a type.', 'Choose a date.', 'Enter an amount, such as 12.50.']) {
    await expect(page.getByText(message)).toBeVisible();
  }
  await expect(getField(page, 'Cost')).toHaveValue('12abc');
});

test('editor: leaving with changes asks first, by Cancel and by the browser', async ({ page }) => {
  await fillFields(page, { Details: 'Unsaved' });
  await pressBrowserBack(page);
  await pressControl(page, 'Keep editing');
  await expect(getField(page, 'Details')).toHaveValue('Unsaved');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Discard');
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();
});

test('editor: the browser’s Back button closes a sheet and keeps the editor', async ({ page }) => {
  await pressControl(page, 'Type: Choose');
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressBrowserBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getField(page, 'Details')).toBeVisible();
});

test('editor: a double click on Cancel does not press the Back button beneath it', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Cancel' }).click({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await pressControl(page, 'Add event');
  await expect(getField(page, 'Details')).toBeVisible();
});

test('editor: a type added inline is selected, and a double tap saves one row', async ({
  page,
}) => {
  await pressControl(page, 'Type: Choose');
  await fillFields(page, { 'New event type': 'Adoption' });
  await pressControl(page, 'Add event type');
  await expect(page.getByRole('button', { name: 'Type: Adoption' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(page.getByRole('button', { name: 'Add event' })).toBeVisible();
  await expect(getVisibleText(page, 'Adoption')).toHaveCount(1);
});
