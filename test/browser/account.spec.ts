import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';

import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { createEmail } from '../support/server/test-server';
import { signIn, test } from './support/account-driver';
import {
  chooseOption,
  fillFields,
  getField,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { expect } from './support/fixtures';
import { pickPhotos } from './support/photo-driver';

const { rows, addPet } = createHouseholdBuilder();
const [miso] = ['Miso', 'Biscuit', 'Pip', 'Clover'].map((name) => addPet(name, 'Cat'));

const expectText = (page, text) => expect(getVisibleText(page, text)).toBeVisible();

async function openPopup(page, buttonName) {
  const popup = page.context().waitForEvent('page');
  await pressControl(page, buttonName);
  return popup;
}

async function pressSyncNow(page) {
  const pullResponse = page.waitForResponse(/\/sync\/pull/);
  await pressControl(page, 'Sync now');
  await pullResponse;
  await expectText(page, 'Up to date');
}

test('acceptance check 11: a fifth pet reaches a second device, and stays after a lapse', async ({
  accountServer: server,
  browser,
  page: pageA,
}) => {
  const email = createEmail();
  const pageB = await (await browser.newContext()).newPage();

  await test.step('buying leads through sign-in and checkout', async () => {
    await openApp(pageA, { rows });
    await pressControl(pageA, 'Add pet');
    await expectText(pageA, 'The free plan holds 4 pets');
    await pressControl(pageA, /^Monthly/, 'radio');
    await pressControl(pageA, 'Buy');
    await signIn(pageA, server, email);
    await expect(pageA.getByRole('radio', { name: /^Monthly/ })).toBeChecked();
    const checkout = await openPopup(pageA, 'Buy');
    await pressControl(checkout, 'Pay');
    // The checkout is still open.
    await expectText(pageA, 'Renews on Feb 7, 2027');
    await checkout.close();
  });

  await test.step('the second device gets the pet and its photo after Sync now', async () => {
    await openApp(pageB, { path: '/settings/account' });
    await signIn(pageB, server, email);
    await expectText(pageB, 'Up to date');

    await pressControl(pageA, 'Back');
    await pressControl(pageA, 'Add pet');
    await fillFields(pageA, { Name: 'Juniper' });
    await chooseOption(pageA, 'Species', 'Dog');
    const buffer = await pageA.screenshot({ type: 'jpeg' });
    await pickPhotos(pageA, 'Choose photo', [
      { name: 'juniper.jpg', mimeType: 'image/jpeg', buffer },
    ]);
    await expectText(pageA, 'Remove photo');
    await saveEditor(pageA);
    await pageA.goto('/settings/account');
    await pressSyncNow(pageA);

    await pressSyncNow(pageB);
    await pressControl(pageB, 'Back');
    const photo = pageB.getByRole('button', { name: /Juniper/ }).locator('img');
    await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  });

  await test.step('a canceled subscription stays active', async () => {
    await pageA.goto('/subscriptions');
    const management = await openPopup(pageA, 'Manage subscription');
    await pressControl(management, 'Cancel subscription');
    await expectText(management, 'Resume subscription');
    await management.close();
    await expectText(pageA, 'Stays active until Feb 7, 2027');
    await pageA.goto('/pets/new');
    await expect(getField(pageA, 'Name')).toBeVisible();
    await pageA.goto('about:blank');
  });

  await test.step('after the lapse five pets are editable and a sixth is blocked', async () => {
    server.clock.advanceByMs(32 * MS_PER_DAY);
    await pageB.clock.setSystemTime(server.clock.getNowMs());
    await pageB.goto('/settings/account');
    await expectText(pageB, 'Sync needs a subscription');
    await pageB.goto(`/pets/${miso.id}/edit`);
    await fillFields(pageB, { Name: 'Mochi' });
    await saveEditor(pageB);
    for (const name of ['Mochi', 'Biscuit', 'Pip', 'Clover', 'Juniper'])
      await expectText(pageB, name);
    await pressControl(pageB, 'Add pet');
    await expectText(pageB, 'Your subscription ended on Feb 7, 2027');
  });
  await pageB.context().close();
});

test('subscriptions: a canceled or blocked checkout shows a message and changes nothing', async ({
  accountServer: server,
  page,
}) => {
  const productsRoute = new Promise(
    (resolve) => void page.route(/\/products$/, resolve, { times: 1 }),
  );
  await openApp(page, { path: '/subscriptions', rows });
  await test.step('no button is shown where the plans will appear', async () => {
    const route = await productsRoute;
    await expect(page.getByRole('button', { name: 'Restore' })).toBeHidden();
    await route.continue();
  });
  await pressControl(page, 'Restore');
  await signIn(page, server, createEmail());
  const checkout = await openPopup(page, 'Buy');
  await pressControl(checkout, 'Cancel');
  await expectText(checkout, 'Purchase canceled');
  expect(await checkout.evaluate(() => window.opener)).toBeNull();
  await checkout.close();
  await expectText(page, 'The purchase wasn’t completed');

  await page.evaluate(() => void (window.open = () => null));
  await pressControl(page, 'Buy');
  await expectText(page, 'allows pop-ups');
  await expectText(page, 'The free plan holds 4 pets');
});

test('account: a wrong code can be corrected without leaving the keyboard', async ({
  accountServer: server,
  context,
}) => {
  // The `page` fixture would fail on the error that Chromium logs for the 401 response.
  const page = await context.newPage();
  const email = createEmail();
  await openApp(page, { path: '/settings/account' });
  const getWrongCode = () => (server.getLatestCode(email) === '000000' ? '111111' : '000000');
  await signIn(page, { getLatestCode: getWrongCode }, email);
  await expectText(page, 'That code is wrong');
  await expect(getField(page, 'Code')).toBeFocused();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type(`${server.getLatestCode(email)}\n`);
  await expectText(page, 'Sync needs a subscription');
});

test('sync: an offline edit is counted as pending, and is sent on reconnect', async ({
  accountServer: server,
  context,
}) => {
  // The `page` fixture would fail on the error that Chromium logs for its favicon while offline.
  const page = await context.newPage();
  const user = await server.signInSubscriber();
  await openApp(page, { path: '/settings/account' });
  await signIn(page, server, user.email);
  await expectText(page, 'Up to date');
  await pressControl(page, 'Back');
  await pressControl(page, 'Add pet');
  await fillFields(page, { Name: 'Juniper' });
  await chooseOption(page, 'Species', 'Dog');

  const requestedUrls = [];
  await context.setOffline(true);
  // The waiting pull that was open fails, and no request may follow it.
  page.on('request', (request) => requestedUrls.push(request.url()));
  await saveEditor(page);
  await page.getByRole('navigation').getByText('Settings').click();
  await pressControl(page, /^Account & Sync/);
  await expectText(page, 'You’re offline');
  await expectText(page, 'Waiting to sync: 1 change');
  expect(requestedUrls.filter((url) => !url.endsWith('favicon.ico'))).toEqual([]);

  await context.setOffline(false);
  await expectText(page, 'Up to date');
  expect((await user.pullAllChanges()).at(-1).row.name).toBe('Juniper');
});
