import { readFileSync } from 'node:fs';

import { indexRowContents } from '../support/backup-household';
import { getVisibleText, openApp, pressControl } from './support/app-driver';
import { downloadFile, pickFile } from './support/files';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker } from './support/service-worker';

// Offline, the service worker supplies the chunk of the ZIP library.
test.use({ serviceWorkers: 'allow' });

const FIXTURE_DIRECTORY = new URL('../fixtures/backup/v1/', import.meta.url);
const fixtureBytes = readFileSync(new URL('backup.zip', FIXTURE_DIRECTORY));
const household = JSON.parse(readFileSync(new URL('expected.json', FIXTURE_DIRECTORY)));
const path = '/settings/backup';

/** Every entry of a database's only object store. A Blob is returned as an array of bytes. */
function readDatabase(page, databaseName) {
  return page.evaluate(async (name) => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open(name));
    const [storeName] = database.objectStoreNames;
    const store = database.transaction(storeName).objectStore(storeName);
    const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(getResult));
    return Promise.all(
      values.map(async (value, index) => [
        keys[index],
        value instanceof Blob ? [...new Uint8Array(await value.arrayBuffer())] : value,
      ]),
    );
  }, databaseName);
}

async function readProfile(page) {
  const rows = (await readDatabase(page, 'pet-records'))
    .filter(([key]) => key.startsWith('rows/'))
    .flatMap(([key, value]) =>
      JSON.parse(value).rows.map(({ row }) => ({ table: key.split('/')[1], row })),
    );
  const photoFiles = (await readDatabase(page, 'pet-record-photos'))
    .filter(([[size]]) => size === 'full')
    .map(([[, id], bytes]) => [id, Buffer.from(bytes).toString('base64')]);
  return { rows: indexRowContents(rows), photoFiles: Object.fromEntries(photoFiles) };
}

/** Resolves to a function that lists `[title, body]` of each notification. */
async function openProfile(page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.notifications = [];
    ServiceWorkerRegistration.prototype.showNotification = async (title, { body }) =>
      void window.notifications.push([title, body]);
  });
  await openApp(page, { path });
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  return () => page.evaluate(() => window.notifications);
}

async function restoreFile(page, bytes) {
  await pickFile(page, 'Choose backup file', 'backup.zip', bytes);
  await expect(page.getByRole('dialog')).toContainText(/Miso.*Jan 7, 2027.*Pets1Records6Photos2/);
  await pressControl(page, 'Restore');
  await expect(getVisibleText(page, 'Backup restored')).toBeVisible();
}

async function deliverReminders(page, listNotifications) {
  // Scheduling is debounced, and must run before the clock passes the trigger times.
  await page.clock.runFor(1000);
  await page.clock.fastForward('29:30:00');
  await expect.poll(listNotifications).toHaveLength(2);
  return listNotifications();
}

test('backup: offline, a fresh profile gets the same rows, photo bytes and reminders', async ({
  page,
  browser,
}) => {
  const sourcePage = await browser.newPage();
  const listSourceNotifications = await openProfile(sourcePage);
  await restoreFile(sourcePage, fixtureBytes);
  await expect(getVisibleText(sourcePage, 'No backup yet')).toBeVisible();
  const { name, bytes } = await downloadFile(sourcePage, 'Back up now');
  expect(name).toBe('pet-records-backup-2027-01-07.zip');
  await expect(getVisibleText(sourcePage, 'No backup yet')).toBeVisible();
  await pressControl(sourcePage, 'Yes, it’s saved');
  await expect(getVisibleText(sourcePage, 'Last backup Jan 7, 2027')).toBeVisible();
  const expectedReminders = await deliverReminders(sourcePage, listSourceNotifications);
  expect(expectedReminders.join()).toMatch(/Insulin.*Check-up/s);
  const expectedProfile = await readProfile(sourcePage);
  expect(expectedProfile).toMatchObject({ ...household, rows: indexRowContents(household.rows) });
  await sourcePage.close();

  const listNotifications = await openProfile(page);
  await restoreFile(page, bytes);
  expect(await readProfile(page)).toEqual(expectedProfile);
  expect(await deliverReminders(page, listNotifications)).toEqual(expectedReminders);
});

test('backup: a truncated file names the cause and changes nothing', async ({ page }) => {
  await openApp(page, { path });
  // The launch snapshot is the last write of a launch.
  await expect
    .poll(() => readDatabase(page, 'pet-records'))
    .toContainEqual(['launchSnapshot', expect.any(String)]);
  const expectedEntries = await readDatabase(page, 'pet-records');
  await pickFile(page, 'Choose backup file', 'backup.zip', fixtureBytes.subarray(0, -100));
  await expect(page.getByRole('alert')).toContainText('The end of the file is missing');
  expect(await readDatabase(page, 'pet-records')).toEqual(expectedEntries);
});
