import { openApp } from './support/app-driver';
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
