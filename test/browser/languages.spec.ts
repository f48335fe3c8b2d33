import { ENGLISH_CATALOG } from '@pet-records/domain/messages/catalogs';
import { LANGUAGES } from '@pet-records/domain/messages/languages';

import { createHouseholdRows } from '../support/screen-households';
import { resolveScreenUrl, SCREEN_PATTERNS } from '../support/screens';
import { getScreenHeading, navigateWithinApp, openApp } from './support/app-driver';
import { findCatalogChunk, replaceCatalogChunk } from './support/catalog-chunks';
import { expect, test } from './support/fixtures';
import { listLayoutViolations, listWordBreakViolations } from './support/layout-violations';
import {
  listUntranslatedTexts,
  pseudoTranslateMessages,
  pseudoTranslateText,
} from './support/pseudo-locale';

test.use({ viewport: { width: 320, height: 800 } });

async function checkEveryScreen(page, rows, checks) {
  for (const pattern of SCREEN_PATTERNS) {
    await navigateWithinApp(page, resolveScreenUrl(pattern, rows));
    for (const listViolations of checks)
      expect.soft(await listViolations(page), pattern).toEqual([]);
  }
}

for (const { locale, expectedHeading } of [
  { locale: 'de-DE', expectedHeading: 'Tiere' },
  { locale: 'ja-JP', expectedHeading: 'ペット' },
]) {
  test.describe(() => {
    test.use({ locale });

    test(`every screen: is unclipped in ${locale}, 320 wide`, async ({ page }) => {
      const rows = createHouseholdRows();
      await openApp(page, { rows });
      await expect(getScreenHeading(page)).toHaveText(expectedHeading);
      await checkEveryScreen(page, rows, [listLayoutViolations, listWordBreakViolations]);
    });
  });
}

test.describe(() => {
  // The pseudo-locale replaces Japanese, whose dates from `Intl` have no ASCII letters.
  test.use({ locale: 'ja-JP' });

  test('every screen: has no untranslated text in a pseudo-locale', async ({ page }) => {
    const { messages } = ENGLISH_CATALOG;
    // Default list items keep their stored English labels, which the app must translate.
    const rows = createHouseholdRows((text) =>
      text in messages.lists.defaults ? text : pseudoTranslateText(text),
    );
    await replaceCatalogChunk(page, 'ja', pseudoTranslateMessages(messages));
    await openApp(page, { rows });
    await expect(getScreenHeading(page)).toHaveText('Ｐｅｔｓ');
    await checkEveryScreen(page, rows, [listUntranslatedTexts]);
  });
});

test.describe(() => {
  test.use({ locale: 'de-DE' });

  test("languages: a German launch loads no other language's chunk", async ({ page }) => {
    const requestedFileNames = new Set();
    page.on('request', (request) => requestedFileNames.add(request.url().split('/').at(-1)));
    await openApp(page, { rows: createHouseholdRows() });
    await page.waitForLoadState('networkidle');

    for (const language of LANGUAGES.filter((language) => language !== 'en')) {
      const fileName = await findCatalogChunk(language);
      expect(requestedFileNames.has(fileName), language).toBe(language === 'de');
    }
  });
});
