import {
  chooseOption,
  fillFields,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { expect, test } from './support/fixtures';
import { printReport, readPdfPages } from './support/printing';

test.use({ locale: 'de-DE' });

test("daily care: a 35 g budgie in de-DE gets weights with commas and a week's sitter sheet", async ({
  page,
}) => {
  await openApp(page);
  // In English, the device's region still selects the formats.
  await pressControl(page, 'Einstellungen', 'tab');
  await pressControl(page, /^Sprache/);
  await pressControl(page, 'English', 'radio');
  await pressControl(page, 'Pets', 'tab');

  await pressControl(page, 'Add pet');
  await pressControl(page, 'Alerts, vet and care');
  await fillFields(page, {
    Name: 'Bubi',
    'Care instructions': 'Täglich frisches Wasser.',
    'Vet contact': 'Dr. Weiß, 030 555 0142',
  });
  await chooseOption(page, 'Species', 'Bird');
  await saveEditor(page);
  await pressControl(page, /^Bubi/);

  await pressControl(page, 'Weights', 'tab');
  // The pet keeps the unit of its first weight.
  for (const [weight, date, unit] of [
    ['35', '2026-12-24', 'g'],
    ['31', '2027-01-01'],
    ['34,5', '2027-01-07'],
  ]) {
    await pressControl(page, 'Add weight');
    if (unit) await pressControl(page, unit, 'radio');
    await fillFields(page, { Weight: weight, Date: date });
    await saveEditor(page);
  }
  await expect(page.getByRole('button', { name: '31 g 1 Jan 2027 −4 g' })).toBeVisible();
  await expect(getVisibleText(page, 'Up 3,5 g since 1 Jan')).toBeVisible();

  await pressControl(page, 'Health', 'tab');
  await pressControl(page, 'Add health entry');
  await chooseOption(page, 'Type', 'Medication');
  await fillFields(page, { Details: 'Vitamine, 2 Tropfen', Time: '18:30' });
  await pressControl(page, 'Daily', 'radio');
  await saveEditor(page);

  await pressControl(page, 'Back');
  await pressControl(page, 'Reports', 'tab');
  await pressControl(page, 'Sitter sheet', 'radio');
  await pressControl(page, 'Preview report');
  await expect(page.getByRole('img', { name: 'Not due yet' })).toHaveCount(7);

  const html = await printReport(page);
  expect(html).toContain('size: 595pt 842pt');
  expect(html.match(/class="emptyBox"/g)).toHaveLength(7);
  const pdfPages = await readPdfPages(page, html);
  expect(pdfPages).toHaveLength(1);
  for (const text of [
    '7 Jan 2027 – 13 Jan 2027',
    '34,5 g',
    'Täglich frisches Wasser.',
    'Dr. Weiß',
    'Vitamine, 2 Tropfen 18:30',
  ]) {
    expect(pdfPages[0]).toContain(text);
  }
});
