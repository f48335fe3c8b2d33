import { createSampleHousehold } from '../../dev/sample-data/sample-household';
import {
  getField,
  getVisibleText,
  NOW,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { pickFile } from './support/files';
import { expect, test } from './support/fixtures';

// As of 7:55, so that Miso's 8:00 dose is not marked yet.
const { rows, pets } = createSampleHousehold(NOW.replace('09:00', '07:55'));

/** Launches the app again, and counts the taps that the page receives during `performTask`. */
async function countTapsFromLaunch(page, performTask) {
  await page.goto('/');
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  await performTask();
  return page.evaluate(() => window.tapCount);
}

test('overview: from launch, a dose takes 2 taps, and a reading or a weight 3 plus the number', async ({
  page,
}) => {
  await openApp(page, { rows, settings: { weightUnit: 'kg' } });
  const doseTapCount = await countTapsFromLaunch(page, async () => {
    await pressControl(page, /^Miso/);
    await pressControl(page, /^Done: Insulin · 3 units.*8:00 AM/);
    await expect(page.getByRole('button', { name: /^Insulin.*Done at 9:0/ })).toBeVisible();
  });
  expect(doseTapCount).toBe(2);

  for (const [type, number, expectedTrend] of [
    ['Glucose', '176', /^Glucose.* 176 mg\/dL$/],
    ['Weight', '4.3', /^Weight · Today 4\.30 kg$/],
  ]) {
    const tapCount = await countTapsFromLaunch(page, async () => {
      await pressControl(page, /^Miso/);
      await pressControl(page, `Add: ${type}`);
      await page.locator('input:focus').pressSequentially(number);
      await saveEditor(page);
      await expect(page.getByRole('button', { name: expectedTrend })).toBeVisible();
    });
    expect(tapCount).toBe(3);
  }
});

test('overview: a seizure timer runs after 3 taps, and survives leaving the app', async ({
  page,
}) => {
  await openApp(page, { rows });
  const tapCount = await countTapsFromLaunch(page, async () => {
    await pressControl(page, /^Biscuit/);
    await pressControl(page, 'Add: Seizure');
    await pressControl(page, 'Start timer');
    await expect(page.getByRole('timer')).toHaveText(/^0:0/);
  });
  expect(tapCount).toBe(3);

  await page.clock.fastForward('02:00');
  await page.goto(`/pets/${pets.biscuit.id}`);
  await expect(page.getByRole('timer')).toHaveText(/^2:/);
  await pressControl(page, 'Stop');
  await expect(getField(page, 'Minutes')).toHaveValue('2');
  await saveEditor(page);
  await expect(page.getByRole('timer')).toBeHidden();
  await pressControl(page, /^Seizure.* 3 in 12 weeks$/);
  await expect(page.getByRole('button', { name: /^2 min.* Today, 9:00 AM/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /8 recorded.*Phenobarbital 60 mg/ })).toBeVisible();
});

test('observations: Print opens the report of the day whose curve is shown', async ({ page }) => {
  await openApp(page, { rows, path: `/pets/${pets.miso.id}` });
  await pressControl(page, /^Glucose/);
  await pressControl(page, 'Day', 'radio');
  await pressControl(page, 'Previous day with records');
  await pressControl(page, 'Previous day with records');
  await pressControl(page, /^Print/);
  await expect(getVisibleText(page, /^Jan 3, 2027, \d/)).toHaveCount(6);
  await expect(getVisibleText(page, /^Jan [157], 2027, \d/)).toHaveCount(0);
});

test('vaccinations: a missing date is added, and the rabies certificate opens in 3 taps', async ({
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'pdfViewerEnabled', { value: true }),
  );
  await openApp(page, { rows, path: `/pets/${pets.miso.id}/vaccinations` });
  await pressControl(page, 'Add date: FeLV');
  await page.getByRole('dialog').getByRole('textbox').fill('2025-12-08');
  await pressControl(page, /^Save/);
  await expect(getVisibleText(page, 'Was due Dec 8, 2026')).toBeVisible();

  await pressControl(page, /^Rabies booster/);
  await pressControl(page, 'Attach a document');
  await pickFile(page, 'Choose file', 'Rabies certificate.pdf', '%PDF-1.4\n%%EOF\n');
  await expect(page.getByRole('button', { name: 'Share Rabies certificate' })).toBeVisible();

  const tapCount = await countTapsFromLaunch(page, async () => {
    await pressControl(page, /^Miso/);
    await pressControl(page, /^Vaccinations FeLV overdue since Dec 8/);
    await Promise.all([page.waitForEvent('popup'), pressControl(page, 'Rabies certificate')]);
  });
  expect(tapCount).toBe(3);
});
