import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { signIn, test } from './support/account-driver';
import { getVisibleText, openApp, pressControl } from './support/app-driver';
import { expect } from './support/fixtures';
import { recordNotifications } from './support/notifications';

const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
const pet = addPet('Miso', 'Cat');
for (const [details, start] of Object.entries({
  Insulin: '2027-01-07T09:10',
  Drops: '2027-01-07T09:20',
})) {
  const typeId = getLookupId('healthType', 'Medication');
  addRow('healthEntries', {
    petId: pet.id,
    typeId,
    details,
    start,
    repeat: 'daily',
    reminderOffsetMin: 0,
  });
}

test('sync: a dose appears on an untouched second device, and its reminder does not fire', async ({
  accountServer: server,
  browser,
  page: pageA,
}) => {
  const { email } = await server.signInSubscriber();
  const pageB = await (await browser.newContext()).newPage();
  const listNotifications = await recordNotifications(pageB);
  for (const page of [pageA, pageB]) {
    await openApp(page, { path: '/settings/account', rows: page === pageA ? rows : undefined });
    await signIn(page, server, email);
    await expect(getVisibleText(page, 'Up to date')).toBeVisible();
    await page.goto('/upcoming');
  }
  const doneButtonName = /^Done: .*Insulin/;
  await expect(pageB.getByRole('button', { name: doneButtonName })).toBeVisible();

  await pressControl(pageA, doneButtonName);
  await expect(pageB.getByRole('button', { name: doneButtonName })).toBeHidden();

  await pageB.clock.fastForward('25:00');
  await expect.poll(async () => (await listNotifications()).join()).toContain('Drops');
  expect((await listNotifications()).join()).not.toContain('Insulin');

  await pageB.context().setOffline(true);
  await expect(getVisibleText(pageB, 'Doses marked on other devices since then')).toBeVisible();
  await pageB.context().close();
});
