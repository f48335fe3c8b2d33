import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';

import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import {
  chooseOption,
  fillFields,
  getField,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { expect, test } from './support/fixtures';
import { recordNotifications } from './support/notifications';

const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
const pet = addPet('Biscuit', 'Dog');
const rowsWithoutReminders = [...rows];
addRow('healthEntries', {
  petId: pet.id,
  typeId: getLookupId('healthType', 'Supplement'),
  start: '2027-01-07T20:00',
  repeat: 'daily',
  reminderOffsetMin: 0,
  hasFollowUp: false,
});

async function openNewAppointment(page) {
  await openApp(page, { path: `/pets/${pet.id}?tab=appointments`, rows: rowsWithoutReminders });
  await pressControl(page, 'Add appointment');
  await chooseOption(page, 'Type', 'Check-up');
  await chooseOption(page, 'Reminder', '1 day before');
}

async function expectScheduledText(page, expectedText) {
  await pressControl(page, 'Back');
  await pressControl(page, 'Settings', 'tab');
  await expect(page.getByRole('button', { name: `Reminders ${expectedText}` })).toBeVisible();
}

test('reminders: one that is 40 days away arrives on time and opens its appointment', async ({
  page,
}) => {
  const listNotifications = await recordNotifications(page);
  await openNewAppointment(page);
  await fillFields(page, { Date: '2027-02-17', Time: '15:00', Location: 'Riverside Vets' });
  await expect(page.getByText(/only while the app is open/)).toBeVisible();
  await saveEditor(page);
  await expectScheduledText(page, '1 scheduled');

  await page.clock.fastForward(40 * MS_PER_DAY);
  expect(await listNotifications()).toEqual([]);
  await page.clock.fastForward('06:00:00');
  await expect
    .poll(listNotifications)
    .toEqual([['Biscuit: Check-up', 'Tomorrow at 3:00 PM · Riverside Vets']]);

  await page.evaluate(() => window.createdNotifications[0].dispatchEvent(new Event('click')));
  await expect(getField(page, 'Location')).toHaveValue('Riverside Vets');
  await expect(page.getByText(/already passed/)).toBeHidden();
});

test('reminders: an appointment in 2 hours with a 1-day reminder is saved, and the editor says that none is sent', async ({
  page,
}) => {
  await openNewAppointment(page);
  await fillFields(page, { Time: '11:00' });
  await expect(page.getByText(/already passed, so it won’t be sent/)).toBeVisible();
  await saveEditor(page);
  await expect(getVisibleText(page, /Jan 7, 2027, 11:00 AM/)).toBeVisible();
  await page.goto('/settings/reminders');
  await expect(page.getByText('0', { exact: true })).toBeVisible();
});

test('reminders: after a sleep of three days, the latest missed one arrives', async ({ page }) => {
  const listNotifications = await recordNotifications(page);
  await openApp(page, { path: '/settings/reminders', rows });
  await expect(page.getByText('Mar 7, 2027')).toBeVisible();

  // During sleep the wall clock advances and timers do not.
  await page.clock.setSystemTime('2027-01-10T09:00Z');
  await page.clock.runFor('01:01');
  await expect(page.getByText('Mar 10, 2027')).toBeVisible();
  expect(await listNotifications()).toEqual([['Biscuit: Supplement', 'Yesterday at 8:00 PM']]);
});

const INIT_SCRIPTS_BY_FAILURE = {
  'lacks permission': () => {},
  'is missing': () => delete window.Notification,
  throws: () => {
    window.Notification = class {
      static permission = 'granted';
      constructor() {
        throw new TypeError('Illegal constructor');
      }
    };
  },
};

for (const [description, initScript] of Object.entries(INIT_SCRIPTS_BY_FAILURE)) {
  test(`reminders: the app shows them itself if the Notification constructor ${description}`, async ({
    page,
  }) => {
    await page.addInitScript(initScript);
    await openApp(page, { path: '/settings/reminders', rows });
    await expect(page.getByText('Next reminders')).toBeVisible();
    await page.clock.fastForward('11:00:00');
    await pressControl(page.getByRole('dialog'), 'Biscuit: Supplement Today at 8:00 PM');
    await expect(
      page.getByRole('button', { name: /^Done: Supplement, Biscuit, Today, 8:00 PM/ }),
    ).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}
