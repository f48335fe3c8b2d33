import { cpSync } from 'node:fs';

import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { startTestServer } from '../support/server/test-server';
import {
  chooseOption,
  fillFields,
  getField,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { downloadFile, pickFile } from './support/files';
import { expect, test, WEB_EXPORT_DIRECTORY } from './support/fixtures';
import { expectCardOrder, getCardCenter, startTouchDrag } from './support/pet-list-driver';
import { printReport } from './support/printing';
import { clearHttpCache, publishNextRelease, waitForServiceWorker } from './support/service-worker';

test.use({ serviceWorkers: 'allow' });

const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
const pet = addPet('Miso', 'Cat');
addPet('Biscuit', 'Dog');
addRow('healthEntries', {
  petId: pet.id,
  typeId: getLookupId('healthType', 'Medication'),
  details: 'Insulin',
  start: '2027-01-07T20:00',
  repeat: 'daily',
  reminderOffsetMin: 0,
});

function listCachedPaths(page) {
  return page.evaluate(async () => {
    const allCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(allCaches.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
}

/** Polling `getNotifications` instead would make Chromium lose the one that it is showing. */
async function recordShownTitles(page) {
  await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const showNotification = registration.showNotification.bind(registration);
    window.shownTitles = [];
    registration.showNotification = (title, options) =>
      showNotification(title, options).then(() => void window.shownTitles.push(title));
  });
}

function waitForReminder(page) {
  return expect
    .poll(() => page.evaluate(() => window.shownTitles.splice(0)))
    .toEqual(['Miso: Insulin']);
}

function dispatchNotificationClick(worker, action, nowMs) {
  return worker.evaluate(
    async ({ action, nowMs }) => {
      const [notification] = await self.registration.getNotifications();
      const event = new NotificationEvent('notificationclick', { notification, action });
      // Only a real press may extend the event or focus a window, and only pages get the test's clock.
      event.waitUntil = (promise) => promise.catch(() => {});
      Date.now = () => nowMs;
      self.dispatchEvent(event);
    },
    { action, nowMs },
  );
}

test('offline: a reload and deep links open the app, and a record, a drag, a report, an import and a backup work', async ({
  page,
  context,
}) => {
  await openApp(page, { rows, settings: { petSortMode: 'custom' } });
  await waitForServiceWorker(page);
  await clearHttpCache(page);
  await context.setOffline(true);

  await page.reload();
  const drag = await startTouchDrag(page, 'Biscuit');
  await drag.moveToY((await getCardCenter(page, 'Miso')).y - 10);
  await drag.endTouch();
  await expectCardOrder(page, ['Biscuit', 'Miso']);

  await page.goto(`/pets/${pet.id}/events/new`);
  await chooseOption(page, 'Type', 'Grooming');
  await saveEditor(page);
  await page.goto(`/pets/${pet.id}?tab=events`);
  await pressControl(page, 'Print a report');
  expect(await printReport(page)).toContain('Grooming');

  await page.goto('/settings/import');
  await pickFile(page, /^Choose/, 'weights.csv', 'Pet,Date,Weight,Unit\nMiso,2027-01-02,4.25,kg');
  await pressControl(page, /^Import 1 /);
  await expect(page.getByRole('button', { name: 'Import another file' })).toBeVisible();

  await page.goto('/settings/backup');
  expect((await downloadFile(page, 'Back up now')).name).toBe('pet-records-backup-2027-01-07.zip');
});

test('offline: the app is installable, and neither the API nor a page of the server is cached', async ({
  page,
  context,
}) => {
  await openApp(page);
  await waitForServiceWorker(page);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // A test's browser context counts as a private window.
  expect(installabilityErrors.map(({ errorId }) => errorId)).toEqual(['in-incognito']);

  const cachedPaths = await listCachedPaths(page);
  for (const path of ['/health', '/page-assets/page.css']) {
    expect((await page.goto(path)).fromServiceWorker()).toBe(false);
  }
  expect(await listCachedPaths(page)).toEqual(cachedPaths);
});

test('offline: a new release serves the next load, and leaves an open page its input and its chunks', async ({
  page,
  context,
}, testInfo) => {
  const directory = testInfo.outputPath('export');
  cpSync(WEB_EXPORT_DIRECTORY, directory, { recursive: true });
  const server = await startTestServer({ webExportDirectory: directory });
  const getScriptPath = (tab) => tab.locator('script[defer]').first().getAttribute('src');
  try {
    await page.goto(`${server.url}/pets/new`);
    await waitForServiceWorker(page);
    await fillFields(page, { Name: 'Miso' });
    const firstScriptPath = await getScriptPath(page);
    const firstCachedPaths = await listCachedPaths(page);

    publishNextRelease(directory);
    await page.evaluate(
      () =>
        new Promise((resolve) => {
          navigator.serviceWorker.oncontrollerchange = () => resolve();
          document.dispatchEvent(new Event('visibilitychange'));
        }),
    );
    const secondTab = await context.newPage();
    await secondTab.goto(server.url);
    await expect(secondTab.getByText('Already open in another tab')).toBeVisible();
    expect(await getScriptPath(secondTab)).not.toBe(firstScriptPath);
    await secondTab.close();

    await clearHttpCache(page);
    await expect(getField(page, 'Name')).toHaveValue('Miso');
    await chooseOption(page, 'Species', 'Cat');
    await saveEditor(page);
    const statuses = await page.evaluate(
      (paths) => Promise.all(paths.map(async (path) => (await fetch(path)).status)),
      firstCachedPaths,
    );
    expect(new Set(statuses)).toEqual(new Set([200]));

    await page.reload();
    await expect(getVisibleText(page, 'Miso').first()).toBeVisible();
    expect(await getScriptPath(page)).not.toBe(firstScriptPath);
    // A load keeps the earlier release if the browser still lists the page that it replaced.
    await expect(async () => {
      await page.reload();
      await expect
        .poll(() => listCachedPaths(page), { timeout: 3000 })
        .toHaveLength(firstCachedPaths.length);
    }).toPass({ timeout: 45_000 });
  } finally {
    await page.close();
    await server.close();
  }
});

test('offline: Done on a notification with no tab open launches the app and marks the dose', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await openApp(page, { path: '/settings/reminders', rows });
  await expect(page.getByText('Next reminders')).toBeVisible();
  const worker = await waitForServiceWorker(page);
  await recordShownTitles(page);
  await page.clock.fastForward('11:00:00');
  await waitForReminder(page);
  const nowMs = await page.evaluate(() => Date.now());
  await page.goto('about:blank');
  await context.setOffline(true);

  // Only a real press may open a window. This stand-in resolves as soon as the test's page exists.
  await worker.evaluate(() => {
    self.clients.openWindow = async (path) => {
      self.openedPath = path;
      let client;
      while (!client) [client] = await self.clients.matchAll();
      return client;
    };
  });
  await dispatchNotificationClick(worker, 'done', nowMs);
  await expect.poll(() => worker.evaluate(() => self.openedPath)).toBe('/upcoming');
  await page.goto('/upcoming');
  await expect(getVisibleText(page, /Done at 8:0\d PM/).first()).toBeVisible();
});

test('offline: the service worker shows a reminder, whose buttons snooze and mark the dose', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await openApp(page, { path: '/settings/reminders', rows });
  await expect(page.getByText('Next reminders')).toBeVisible();
  const worker = await waitForServiceWorker(page);
  await recordShownTitles(page);

  async function pressNotification(action) {
    await waitForReminder(page);
    await dispatchNotificationClick(worker, action, await page.evaluate(() => Date.now()));
  }

  await page.clock.fastForward('11:00:00');
  await pressNotification('snooze');
  await expect(page.getByText('Snoozed · Today, 8:15 PM')).toBeVisible();
  await page.clock.fastForward('15:00');
  await pressNotification('');
  await expect(getVisibleText(page, 'Overdue since 8:00 PM')).toBeVisible();
  await page.clock.fastForward('15:00');
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Already open in another tab')).toBeVisible();
  await pressNotification('done');
  await expect(getVisibleText(page, /Done at 8:3\d PM/).first()).toBeVisible();
});
