// Regenerates docs/screenshots from the production web export and the demo household.
import { createSampleHousehold } from '../../dev/sample-data/sample-household';
import { getVisibleText, NOW, openApp } from '../browser/support/app-driver';
import { expect, test } from '../browser/support/fixtures';

const { rows, pets } = createSampleHousehold(NOW);
const petPath = `/pets/${pets.miso.id}`;

const SCREENSHOTS = [
  { name: 'pets', path: '/', expectedText: 'Clover' },
  { name: 'health', path: `${petPath}?tab=health`, expectedText: 'Rabies booster' },
  { name: 'upcoming', path: '/upcoming', expectedText: 'Tomorrow' },
  { name: 'weights', path: `${petPath}?tab=weights`, expectedText: 'Up 0.05 kg', isDark: true },
  { name: 'costs', path: `${petPath}?tab=costs`, expectedText: 'Grooming', isDark: true },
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
