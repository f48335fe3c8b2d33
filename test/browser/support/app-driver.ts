import { expect } from '@playwright/test';

import { createSeededStorage } from '../../../dev/sample-data/seeded-storage';
import { seedStorage } from './seed-storage';

/** The local time at which browser tests start, in the default test zone, UTC. */
export const NOW = '2027-01-07T09:00';

/**
 * Opens the app at `path`, with `rows` and `settings` already stored. The page's clock starts at the
 * instant `time` and runs; `null` leaves it real.
 */
export async function openApp(page, { path = '/', rows, settings, time = `${NOW}Z` } = {}) {
  if (time !== null) await page.clock.install({ time });
  if (rows || settings) {
    const storage = createSeededStorage(rows ?? []);
    await storage.openStorage();
    if (settings) storage.entries.set('documents/settings', JSON.stringify(settings));
    await seedStorage(page, storage.entries);
  }
  await page.goto(path);
  await expect(getScreenHeading(page)).toBeVisible();
}

/** Unlike `page.getByText`, ignores the hidden screens beneath the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function pressControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

export async function chooseOption(page, fieldLabel, optionLabel) {
  await pressControl(page, new RegExp(`^${fieldLabel}: `));
  await page.getByRole('dialog').getByRole('radio', { name: optionLabel, exact: true }).click();
}

/** Presses Save and waits until the editor has closed. */
export async function saveEditor(page) {
  const editorUrl = page.url();
  await pressControl(page, 'Save');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeHidden();
  // The history goes back asynchronously, and a reload before then would reopen the editor.
  await expect(page).not.toHaveURL(editorUrl);
}

export function getScreenHeading(page) {
  return page.getByRole('heading', { level: 1 }).first();
}

/** Opens `url` through the history, which is faster than a page load, and waits for its content. */
export async function navigateWithinApp(page, url) {
  const previousHeading = await getScreenHeading(page).elementHandle();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await previousHeading.waitForElementState('hidden');
  await expect(getScreenHeading(page)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}
