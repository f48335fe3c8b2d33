import { deriveId } from '@pet-records/domain/tables/derive-id';

import {
  createHouseholdRows,
  createLongTextRows,
  createRecordlessRows,
} from '../support/screen-households';
import { resolveScreenUrl, SCREEN_PATTERNS } from '../support/screens';
import { getScreenHeading, navigateWithinApp, openApp, pressControl } from './support/app-driver';
import { listAxeViolations } from './support/axe-violations';
import { downloadFile } from './support/files';
import { expect, test } from './support/fixtures';
import { listLayoutViolations } from './support/layout-violations';

const VARIANTS = [
  {
    name: 'with records',
    rows: createHouseholdRows(),
    colorScheme: 'light',
    width: 390,
    openScreen: loadScreen,
  },
  { name: 'without records', rows: createRecordlessRows(), colorScheme: 'dark', width: 1280 },
  {
    name: 'with long texts at 200%',
    rows: createLongTextRows(),
    colorScheme: 'dark',
    width: 320,
    fontSize: 32,
  },
];

async function loadScreen(page, url) {
  await page.goto(url);
  await expect(getScreenHeading(page)).toBeVisible();
}

for (const {
  name,
  rows,
  colorScheme,
  width,
  fontSize = 16,
  openScreen = navigateWithinApp,
} of VARIANTS) {
  test(`every screen: is accessible and unclipped ${name}, ${colorScheme}, ${width} wide`, async ({
    context,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height: 800 });
    await page.emulateMedia({ colorScheme });
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    await openApp(page, { rows });
    for (const url of new Set(SCREEN_PATTERNS.map((pattern) => resolveScreenUrl(pattern, rows)))) {
      await openScreen(page, url);
      expect.soft(await listAxeViolations(page), url).toEqual([]);
      expect.soft(await listLayoutViolations(page), url).toEqual([]);
    }
  });
}

test('every screen: an unknown or deleted id in a link shows "Not found"', async ({ page }) => {
  const rows = createHouseholdRows().map(({ table, row }) => ({
    table,
    row: { ...row, deleted: 'petId' in row },
  }));
  await openApp(page, { rows });
  const urls = SCREEN_PATTERNS.filter((pattern) => pattern.includes('[')).map((pattern) =>
    pattern.includes('[recordId]')
      ? resolveScreenUrl(pattern, rows)
      : pattern.replace(/\[\w+\]/, deriveId('unknown')),
  );
  for (const url of [...urls, '/no/such/page', '/pets/constructor', '/pets/__proto__/events/new']) {
    await page.goto(url);
    await expect(page.getByRole('heading', { level: 1 }), url).toHaveText('Not found');
  }
  await pressControl(page, 'Go to your pets');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Pets');
});

test('every screen: a render error leads to a recovery screen that makes a backup', async ({
  context,
}) => {
  // Not the `page` fixture, which fails on the error that React logs.
  const page = await context.newPage();
  const rows = createHouseholdRows();
  rows.find(({ table }) => table === 'pets').row.name = { isRenderable: false };
  await openApp(page, { rows });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Something went wrong');
  expect(await listAxeViolations(page)).toEqual([]);

  const { name } = await downloadFile(page, 'Back up now');
  expect(name).toMatch(/2027-01-07.*\.zip$/);
});
