import { addDays } from '@pet-records/domain/calendar/calendar-date';
import { LANGUAGE_NAMES } from '@pet-records/domain/messages/languages';

import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { createSampleHousehold } from '../../dev/sample-data/sample-household';
import {
  chooseOption,
  fillFields,
  getVisibleText,
  NOW,
  openApp,
  pressControl,
} from './support/app-driver';
import { downloadFile } from './support/files';
import { expect, test } from './support/fixtures';
import { printReport, readPdfPages } from './support/printing';

const { rows, pets } = createSampleHousehold(NOW);

test('acceptance check 12: a Health report is previewed and printed', async ({ page }) => {
  await openApp(page, { rows });
  await pressControl(page, 'Reports', 'tab');
  await pressControl(page, 'Health', 'radio');
  await chooseOption(page, 'Pet', 'Miso');
  await pressControl(page, 'Preview report');

  const expectedTexts = [
    'Insulin',
    'Flea treatment',
    'Rabies booster',
    'Dental cleaning',
    '$555.50',
    'Treatment history',
    '100 of 100 doses given',
  ];
  for (const text of expectedTexts) await expect(getVisibleText(page, text).first()).toBeVisible();
  const [firstPage] = await readPdfPages(page, await printReport(page));
  for (const text of [...expectedTexts, '900 000 123 456 789']) expect(firstPage).toContain(text);

  await pressControl(page, 'Report options');
  await pressControl(page, 'List every dose', 'checkbox');
  await pressControl(page, 'Update preview');
  await expect(getVisibleText(page, 'Dose history').first()).toBeVisible();
});

test('reports: a sitter sheet starts with every pet, also from one pet’s report', async ({
  page,
}) => {
  await openApp(page, { path: `/pets/${pets.pip.id}/report?section=costs`, rows });
  await pressControl(page, 'Report options');
  await pressControl(page, 'Sitter sheet', 'radio');
  await pressControl(page, 'Update preview');
  for (const { name } of Object.values(pets)) {
    await expect(getVisibleText(page, new RegExp(`^${name} · `))).toBeVisible();
  }
  const asNeededTitle = await page.getByText('Medication: Cerenia').boundingBox();
  expect(asNeededTitle.width).toBeGreaterThan(200);
});

test('reports: costs are printed for the period that was on screen', async ({ page }) => {
  await openApp(page, { path: `/pets/${pets.miso.id}?tab=costs`, rows });
  await pressControl(page, 'This year', 'radio');
  await pressControl(page, 'Print a report');
  const [text] = await readPdfPages(page, await printReport(page, /^Print$/));
  expect(text).toContain('Jan 1, 2027 – Dec 31, 2027');
  expect(text).toContain('Total $54.90');
});

test('reports: German and Japanese pages break where the preview says', async ({ page }) => {
  const builder = createHouseholdBuilder(Date.UTC(2021, 0));
  const texts = [
    'Bauchspeicheldrüsenentzündungsmedikament nach der Blutzuckertagesprofilmessung verabreichen. ',
    '朝と夜に「インスリン」を2単位（食後）注射する。食べない場合は、獣医師に連絡してください。',
  ];
  for (let index = 0; index < 40; index += 1) {
    builder.addRow('healthEntries', {
      petId: pets.biscuit.id,
      typeId: builder.getLookupId('healthType', 'Supplement'),
      start: '2027-01-01T08:00',
      repeat: 'daily',
      details: texts[index % 2].repeat(1 + (index % 3)),
    });
  }
  const entries = builder.rows.filter(({ table }) => table === 'healthEntries');
  await openApp(page, { path: `/pets/${pets.biscuit.id}/report`, rows: [...rows, ...entries] });
  for (const language of ['de', 'ja']) {
    await pressControl(page, 'Report options');
    await chooseOption(page, 'Report language', LANGUAGE_NAMES[language]);
    await pressControl(page, 'Update preview');
    await expect(getVisibleText(page, language === 'de' ? /^Hund · / : /^犬 · /)).toBeVisible();
    const html = await printReport(page);
    expect(html).toContain(`<html lang="${language}">`);
    // WebKit has fewer pixels on a page than Chromium, and the page breaks must hold there too.
    const webKitHtml = html
      .replace('<body>', `<body style="zoom: ${4 / 3 / 1.25}">`)
      .replace('99vh', '0');
    expect(await readPdfPages(page, webKitHtml)).toHaveLength(html.match(/class="page"/g).length);
  }
});

test('reports: 300 rows and 5,000 characters reach the PDF as plain text', async ({ page }) => {
  const name = '<img src=x onerror=alert(1)>';
  const words = Array.from(
    { length: 1000 },
    (_value, index) => `w${String(index).padStart(3, '0')}`,
  );
  const labels = Array.from({ length: 300 }, (_value, index) => `=1+${index};`);
  const builder = createHouseholdBuilder();
  const pet = builder.addPet(name, 'Cat');
  labels.forEach((label, index) =>
    builder.addRow('healthEntries', {
      petId: pet.id,
      typeId: builder.getLookupId('healthType', 'Medication'),
      start: `${addDays('2027-01-01', -index)}T15:00`,
      repeat: 'none',
      details: index === 20 ? `${label} ${words.join(' ')}` : label,
      cost: 0.1,
    }),
  );
  await openApp(page, { path: `/pets/${pet.id}/report?section=health`, rows: builder.rows });
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByText('Page 2 of')).toBeAttached();
  await expect(page.getByText('Page 10 of')).not.toBeAttached();

  const pdfPages = await readPdfPages(page, await printReport(page, 'Save PDF'));
  const pdfText = pdfPages.join(' ');
  expect(pdfText.match(/=1\+\d+;/g)).toEqual(labels);
  expect(pdfText.match(/w\d{3}/g)).toEqual(words);
  expect(pdfText).toContain('Total $30.00');
  pdfPages.forEach((pageText, index) => {
    expect(pageText).toContain('Start Type Details Cost');
    expect(pageText).toContain(`Page ${index + 1} of ${pdfPages.length}`);
  });
  expect(pdfPages[0]).toContain(name);
});

test("reports: the printer button opens the tab's report, whose dates can be changed", async ({
  page,
}) => {
  await openApp(page, { path: `/pets/${pets.miso.id}?tab=events`, rows });
  await pressControl(page, 'Print a report');
  await expect(getVisibleText(page, '$254.70')).toBeVisible();

  await pressControl(page, 'Report options');
  await pressControl(page, 'Custom', 'radio');
  await fillFields(page, { 'First day': '2026-12-01', 'Last day': '2026-11-30' });
  await pressControl(page, 'Update preview');
  await expect(getVisibleText(page, 'Choose a date on or after the first day.')).toBeVisible();
  await fillFields(page, { 'Last day': '2027-01-07' });
  await pressControl(page, 'Update preview');
  await expect(getVisibleText(page, '$109.80')).toBeVisible();
  await expect(getVisibleText(page, 'Summer clip')).toBeHidden();

  await page.context().setOffline(true);
  const { name, bytes: png } = await downloadFile(page, 'Share page 1 as an image');
  expect(name).toBe('Miso Events report 2027-01-07 page 1.png');
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  expect(width / height).toBeCloseTo(8.5 / 11);
});
