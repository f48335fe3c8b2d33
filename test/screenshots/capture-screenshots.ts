// Regenerates docs/screenshots from the production web export and the demo household.
import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';

import { createSampleHousehold } from '../../dev/sample-data/sample-household';
import { getVisibleText, NOW, openApp } from '../browser/support/app-driver';
import { expect, test } from '../browser/support/fixtures';

const { rows, pets } = createSampleHousehold(NOW);
const petPath = `/pets/${pets.miso.id}`;
const insulinId = rows.find(
  ({ table, row }) => table === 'healthEntries' && row.details === 'Insulin',
).row.id;
const glucosePath = `${petPath}/observations/types/${getDefaultItemId('observationType', 'Glucose')}`;

const SCREENSHOTS = [
  { name: 'pets', path: '/', expectedText: 'Clover' },
  { name: 'overview', path: petPath, expectedText: 'Vaccinations' },
  { name: 'upcoming', path: '/upcoming', expectedText: 'Tomorrow' },
  {
    name: 'treatment',
    path: `${petPath}/health/${insulinId}/treatment`,
    expectedText: 'Runs out on',
    isDark: true,
  },
  { name: 'glucose', path: glucosePath, expectedText: 'Average', isDark: true },
  { name: 'vet-summary', path: `${petPath}/report?section=vetSummary`, expectedText: 'Next due' },
  { name: 'sitter-sheet', path: `${petPath}/report?section=sitterSheet`, expectedText: 'Insulin' },
];

for (const { name, path, expectedText, isDark } of SCREENSHOTS) {
  test(name, async ({ page }) => {
    await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
    await openApp(page, { path, rows, settings: { weightUnit: 'kg' } });
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
    for (const tab of await page.getByRole('tab', { selected: true }).all()) {
      await expect(tab).toBeInViewport({ ratio: 1 });
    }
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  });
}
