import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { deriveId } from '@pet-records/domain/tables/derive-id';
import { HOUSEHOLD_SETTINGS_ID } from '@pet-records/domain/tables/definitions/household-settings';
import { createRow } from '@pet-records/domain/sync/row-versions';

import { buildAppointment, buildEntry, buildLog, buildPet } from '../support/row-builders';
import { fillFields, getVisibleText, openApp, pressControl } from './support/app-driver';
import { expect, test } from './support/fixtures';

/** A diabetic cat whose last marked dose is that of January 6 at 08:00, and a litter of three. */
function createRows(timeZone = 'UTC') {
  const insulin = buildEntry({
    details: 'Insulin',
    start: '2027-01-05T08:00',
    additionalTimes: ['20:00'],
    doseUnit: 'unit',
    doseAmounts: { '08:00': 3, '20:00': 3 },
    supplyAmount: 90,
    supplyCountedAt: '2027-01-06T00:00:00.000Z',
  });
  const kittens = ['Acorn', 'Bramble', 'Ember'].map((name) =>
    buildPet({ id: deriveId(name), name }),
  );
  const rowsByTable = {
    householdSettings: [
      createRow('householdSettings', HOUSEHOLD_SETTINGS_ID, { timeZone, currency: '$' }, 0),
    ],
    pets: [buildPet(), ...kittens],
    appointments: [buildAppointment({ start: '2027-01-12T15:00' })],
    healthEntries: [
      insulin,
      ...kittens.map(({ id }) =>
        buildEntry({
          petId: id,
          typeId: getDefaultItemId('healthType', 'Parasite control'),
          details: 'Wormer',
          start: '2027-01-07T21:00',
          repeat: 'none',
        }),
      ),
    ],
    healthLogs: [
      buildLog(insulin, '2027-01-06T08:00', {
        completedLocalDateTime: '2027-01-06T08:04',
        caregiverName: 'Sam',
      }),
    ],
  };
  return Object.entries(rowsByTable).flatMap(([table, rows]) =>
    rows.map((row) => ({ table, row })),
  );
}

test('Upcoming: a late dose warns of the next, and missed doses and a litter are marked together', async ({
  page,
}) => {
  await openApp(page, { path: '/upcoming', rows: createRows(), time: '2027-01-07T19:00Z' });
  await pressControl(page, /^Done: Insulin.*Today, 8:00 AM/);
  await expect(page.getByRole('status')).toContainText(
    'Insulin · 3 units for Miso: Done at 7:00 PM',
  );

  await page.clock.fastForward('01:02:00');
  await expect(getVisibleText(page, /Check before giving\s+Last given 1 h ago/)).toBeVisible();
  await pressControl(page, '1 done');
  await pressControl(page, /^Each pet: Wormer/);
  await pressControl(page, /^Done: Insulin.*Today, 8:00 PM/);
  await expect(page.getByRole('dialog')).toContainText('only 1 hour 2 minutes earlier');
  await pressControl(page, 'Cancel');

  await pressControl(page, /^Skip or add details: Insulin.*Today, 8:00 PM/);
  await fillFields(page, { 'Time given': '22:00' });
  await pressControl(page, 'Save dose');
  await expect(getVisibleText(page, /^That time hasn’t come yet/)).toBeVisible();
  await pressControl(page, 'Skipped', 'radio');
  await pressControl(page, 'Save dose');

  await expect(getVisibleText(page, '3 earlier doses not marked')).toBeVisible();
  await pressControl(page, 'Review');
  await pressControl(page, 'All doses', 'checkbox');
  await pressControl(page, 'Mark as given');
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeHidden();

  await pressControl(page, /^Done: Wormer · 3 pets/);
  await expect(page.getByRole('button', { name: '4 done · 1 skipped' })).toBeVisible();
  await pressControl(page, 'Undo');
  await expect(page.getByRole('button', { name: '1 done · 1 skipped' })).toBeVisible();
});

test('Upcoming: marking an overtaken dose asks for its time', async ({ page }) => {
  await openApp(page, { path: '/upcoming', rows: createRows(), time: '2027-01-07T20:02Z' });
  await expect(getVisibleText(page, 'Miso · 8:00 AM · Not marked')).toBeVisible();
  await pressControl(page, /^Done: Insulin.*Today, 8:00 AM/);
  await pressControl(page, 'Save dose');
  await expect(getVisibleText(page, 'Choose a time.')).toBeVisible();
  await pressControl(page, 'Time not recorded', 'checkbox');
  await pressControl(page, 'Save dose');
  await expect(page.getByRole('status')).toContainText('Done (time not recorded)');
});

test('Upcoming: a device in another zone asks once, and says whose the times are', async ({
  page,
}) => {
  await openApp(page, {
    path: '/upcoming',
    rows: createRows('America/New_York'),
    time: '2027-01-06T19:04Z',
  });
  await expect(page.getByRole('dialog')).toContainText(
    'New York time: next dose 11 hours 56 minutes after the last',
  );
  await expect(page.getByRole('dialog')).toContainText(
    'UTC time: next dose 6 hours 56 minutes after the last',
  );
  await pressControl(page, 'Keep New York time');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(
    getVisibleText(page, /8:00 PM \(New York time\)\s+Last given 6 h ago by Sam/),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressControl(page, 'Change');
  await pressControl(page, 'Switch to UTC time');
  await expect(
    getVisibleText(page, /8:00 PM\s+Check before giving\s+Last given 6 h ago/),
  ).toBeVisible();
});
