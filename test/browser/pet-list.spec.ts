import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { createSampleHousehold } from '../../dev/sample-data/sample-household';
import {
  chooseOption,
  fillFields,
  getVisibleText,
  NOW,
  openApp,
  pressControl,
} from './support/app-driver';
import { expect, test } from './support/fixtures';
import {
  addPet,
  expectCardOrder,
  getCardCenter,
  getCardName,
  getCardNames,
  startTouchDrag,
  waitForDragState,
} from './support/pet-list-driver';

const NUMBERED_NAMES = Array.from({ length: 200 }, (_, index) => `Cat ${index + 1}`);

const { rows } = createSampleHousehold(NOW);

function buildPetRows(names) {
  const builder = createHouseholdBuilder();
  for (const name of names) builder.addPet(name, 'Cat');
  return builder.rows;
}

test('acceptance check 1: a fresh install shows an empty list with an add prompt', async ({
  page,
}) => {
  await openApp(page);
  await expect(getVisibleText(page, 'No pets yet – add your first pet')).toBeVisible();
  await addPet(page, 'Miso', 'Cat');
  await page.reload();
  await expectCardOrder(page, ['Miso']);
});

test('acceptance check 2: a fifth pet opens Subscriptions, from a deep link too', async ({
  page,
}) => {
  const subscriptionsHeading = page.getByRole('heading', { level: 1, name: /^Subscription/ });
  await openApp(page, { rows: buildPetRows(['Ada', 'Bo', 'Cy']) });
  await addPet(page, 'Dot', 'Dog');
  await pressControl(page, 'Add pet');
  await expect(subscriptionsHeading).toBeVisible();

  await page.goto('/pets/new');
  await expect(subscriptionsHeading).toBeVisible();
  await pressControl(page, 'Back');
  await expectCardOrder(page, ['Ada', 'Bo', 'Cy', 'Dot']);
});

test('acceptance check 8: a dragged order persists after a reload', async ({ page }) => {
  await openApp(page, { rows: buildPetRows(['Miso', 'Biscuit', 'Pip']), time: null });
  await chooseOption(page, 'Sort by', 'Name');
  await expectCardOrder(page, ['Biscuit', 'Miso', 'Pip']);
  await chooseOption(page, 'Sort by', 'Custom');
  await expectCardOrder(page, ['Miso', 'Biscuit', 'Pip']);

  const target = await getCardCenter(page, 'Miso');
  const drag = await startTouchDrag(page, 'Pip');
  await drag.moveToY(target.y - 10);
  await expectCardOrder(page, ['Pip', 'Miso', 'Biscuit']);
  await drag.endTouch();
  await expect(page.getByRole('button', { name: 'Move up: Pip' })).toBeDisabled();

  await page.reload();
  await expectCardOrder(page, ['Pip', 'Miso', 'Biscuit']);
  const { x, y } = await getCardCenter(page, 'Miso');
  await page.touchscreen.tap(x, y);
  await expect(page.getByRole('heading', { name: 'Miso' })).toBeVisible();
});

test('acceptance check 9: the group filter lists only its pets, and persists', async ({ page }) => {
  await openApp(page, { rows: buildPetRows(['Stray']) });
  await addPet(page, 'Rex', 'Dog', { newGroup: 'Dogs' });
  await addPet(page, 'Tom', 'Cat', { newGroup: 'Cats' });
  await pressControl(page, 'Group pets', 'switch');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Dogs', 'Cats', 'No group']);
  await pressControl(page, 'Dogs', 'radio');
  await expectCardOrder(page, ['Rex']);

  await addPet(page, 'Fido', 'Dog');
  await page.reload();
  await expectCardOrder(page, ['Rex', 'Fido']);
  await pressControl(page, 'All', 'radio');
  await expectCardOrder(page, ['Rex', 'Fido', 'Tom', 'Stray']);
});

test('pet list: 200 pets mount only the first cards, in the custom order too', async ({ page }) => {
  await openApp(page, { rows: buildPetRows(NUMBERED_NAMES), time: null });
  await expect(getCardName(page, 'Cat 1')).toBeVisible();
  expect(await getCardNames(page).count()).toBeLessThan(40);
  await chooseOption(page, 'Sort by', 'Custom');

  const drag = await startTouchDrag(page, 'Cat 1');
  expect(await getCardNames(page).count()).toBeLessThan(20);
  await drag.moveToY(770);
  await expect(getCardName(page, 'Cat 20')).toBeVisible();
  // A browser reports a lost pointer capture only with the next pointer event.
  await drag.moveToY(400, 2);
  await drag.moveToY(770, 2);
  await expect(getCardName(page, 'Cat 40')).toBeVisible();
  await drag.endTouch();
  await expect(page.getByRole('button', { name: 'Move up: Cat 2', exact: true })).toBeDisabled();
  expect((await getCardNames(page).allTextContents()).indexOf('Cat 1')).toBeGreaterThan(10);
});

test('pet list: a card that is held still keeps its index while further cards mount', async ({
  page,
}) => {
  const settings = { petSortMode: 'custom' };
  await openApp(page, { rows: buildPetRows(NUMBERED_NAMES), settings, time: null });
  const expectedNames = ['Cat 2', 'Cat 3', 'Cat 1', ...NUMBERED_NAMES.slice(3)];
  const target = await getCardCenter(page, 'Cat 3');
  const drag = await startTouchDrag(page, 'Cat 1');
  await drag.moveToY(target.y);
  const mountedCount = await getCardNames(page).count();
  await expectCardOrder(page, expectedNames.slice(0, mountedCount));

  // Unlike a scroll, a taller viewport mounts cards without moving the pointer within the grid.
  await page.setViewportSize({ width: 390, height: 1200 });
  await expect(getCardNames(page)).not.toHaveCount(mountedCount);
  await drag.endTouch();
  await expect(getCardNames(page).nth(2)).toHaveText('Cat 1');
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  test('pet list: the grid reorders by mouse and keyboard without opening a pet', async ({
    page,
  }) => {
    await openApp(page, { rows, settings: { petSortMode: 'custom' }, time: null });
    const start = await getCardCenter(page, 'Pip');
    const target = await getCardCenter(page, 'Miso');
    expect(start.x).toBeGreaterThan(target.x + 500);
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await waitForDragState(page, 'Pip', true);
    await page.mouse.move(target.x, target.y, { steps: 12 });
    await page.mouse.up();
    await expectCardOrder(page, ['Pip', 'Miso', 'Biscuit', 'Clover']);

    await page.getByRole('button', { name: 'Move down: Pip' }).press('Enter');
    await expectCardOrder(page, ['Miso', 'Pip', 'Biscuit', 'Clover']);
    await page.keyboard.press('Enter');
    await expectCardOrder(page, ['Miso', 'Biscuit', 'Pip', 'Clover']);

    await page.getByRole('radio', { name: 'Indoor' }).press('Space');
    await expectCardOrder(page, ['Miso', 'Pip']);
  });
});

test('pet editor: a future date of birth is refused, and the input is kept', async ({ page }) => {
  await openApp(page, { path: '/pets/new' });
  await fillFields(page, { Name: 'Pip', 'Date of birth': '2027-01-08' });
  await chooseOption(page, 'Species', 'Bird');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'The date of birth can’t be in the future.')).toBeVisible();
  await fillFields(page, { 'Date of birth': '2024-11-01' });
  await pressControl(page, 'Estimated date', 'checkbox');
  await pressControl(page, 'Save');
  await expect(page.getByRole('button', { name: 'Pip Bird · about 2 years' })).toBeVisible();
});
