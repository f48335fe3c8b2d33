import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import {
  chooseOption,
  fillFields,
  getField,
  getVisibleText,
  openApp,
  pressControl,
} from './support/app-driver';
import { expect, test } from './support/fixtures';
import { seedStorage } from './support/seed-storage';

test('storage: a second tab waits until the first closes', async ({ page, context }) => {
  await openApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await expect(secondPage.getByRole('heading', { name: 'Pets', exact: true })).toBeVisible();
});

test('storage: a newer format is refused', async ({ page }) => {
  await seedStorage(page, [['formatVersion', '999']]);
  await openApp(page);
  await expect(page.getByText('Update the app')).toBeVisible();
});

test('storage: a save past the quota fails, keeps the input, and succeeds with more space', async ({
  page,
  baseURL,
}) => {
  const session = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
  await setQuota(1_000_000);
  await openApp(page, { path: '/pets/new' });
  await fillFields(page, { Name: 'Miso' });
  await chooseOption(page, 'Species', 'Cat');
  await page.evaluate(async () => {
    const request = indexedDB.open('filler');
    request.onupgradeneeded = () =>
      request.result.createObjectStore('values', { autoIncrement: true });
    await new Promise((resolve) => (request.onsuccess = resolve));
    for (let byteCount = 65_536; byteCount >= 1;) {
      const transaction = request.result.transaction('values', 'readwrite');
      transaction.objectStore('values').add(crypto.getRandomValues(new Uint8Array(byteCount)));
      await new Promise((resolve) => (transaction.oncomplete = transaction.onabort = resolve));
      if (transaction.error) byteCount /= 4;
    }
  });
  await pressControl(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await expect(getField(page, 'Name')).toHaveValue('Miso');

  await setQuota(undefined);
  await pressControl(page, 'Save');
  await expect(getField(page, 'Name')).toBeHidden();
  await page.reload();
  await expect(getVisibleText(page, 'Miso')).toBeVisible();
});

test('storage: Pet List opens before the shards are read, and a pet only after', async ({
  page,
}) => {
  const { rows, addPet, addRow } = createHouseholdBuilder();
  addRow('trainingEntries', {
    petId: addPet('Miso', 'Cat').id,
    date: '2027-01-06',
    type: 'Recall',
  });
  await openApp(page, { rows });
  await expect(getVisibleText(page, 'Miso')).toBeVisible();
  await page.clock.runFor(1000);
  // Its transaction completes after the one that stores the launch snapshot.
  await seedStorage(await page.context().newPage(), []);

  await page.addInitScript(() => {
    const { getAll } = IDBObjectStore.prototype;
    const unblocked = new Promise((resolve) => (window.unblockReads = resolve));
    IDBObjectStore.prototype.getAll = function () {
      const request = getAll.call(this);
      request.addEventListener('success', (event) => {
        event.stopImmediatePropagation();
        void unblocked.then(() => request.onsuccess(event));
      });
      return request;
    };
  });
  await page.reload();
  await page.getByRole('button', { name: /^Miso/ }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeHidden();
  await page.evaluate(() => window.unblockReads());
  await expect(getVisibleText(page, 'Recall')).toBeVisible();
});
