import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { createSampleHousehold } from '../../dev/sample-data/sample-household';
import { chooseOption, getVisibleText, NOW, openApp, pressControl } from './support/app-driver';
import { downloadFile, pickFile } from './support/files';
import { expect, test } from './support/fixtures';

async function openPreview(page, content) {
  const { rows, addPet } = createHouseholdBuilder();
  addPet('Miso', 'Cat');
  await openApp(page, { path: '/settings/import', rows });
  await page.context().setOffline(true);
  await pickFile(page, 'Choose CSV file', 'sheet.csv', content);
}

async function exportLines(page, title) {
  await page.context().setOffline(false);
  await page.goto('/settings/export');
  const { bytes } = await downloadFile(page, new RegExp(`^${title} \\d`));
  return bytes.toString().trim().split('\r\n');
}

test('import: prompts for ambiguous formats, lists unreadable rows and skips duplicates', async ({
  page,
}) => {
  const text = 'Date;Weight;Mood\n03/04/2020;4,250;calm\nsoon;4;calm\n05/06/2020;4,300;cross';
  await openPreview(page, text);
  const answers = {
    'Date order': 'Day first',
    'Decimal mark': 'Comma (4,25)',
    'Weight unit': 'kg',
    Pet: 'Miso (Cat)',
  };
  async function answerQuestions() {
    for (const [label, answer] of Object.entries(answers)) {
      await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
      await chooseOption(page, label, answer);
    }
  }

  await answerQuestions();
  for (const expectedText of ['won’t be imported: “Mood”', 'Line 3', '“soon”', 'Apr 3, 2020']) {
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }
  await pressControl(page, 'Import 2 weights');
  await pickFile(page, 'Import another file', 'sheet.csv', text);
  await answerQuestions();
  await expect(getVisibleText(page, 'Already saved, so skipped2')).toBeVisible();
  expect(await exportLines(page, 'Weights')).toEqual([
    'Pet,Date,Weight,Unit',
    'Miso,2020-04-03,4.25,kg',
    'Miso,2020-06-05,4.3,kg',
  ]);
});

test('import: takes the chosen table, columns and encoding, within the pet limit', async ({
  page,
}) => {
  const lines = [
    'Pet,Especie,Date',
    ...['Ni\x96o', 'B', 'C', 'D'].map((name) => `${name},Gato,2020-05-07`),
  ];
  await openPreview(page, Buffer.from(lines.join('\r'), 'latin1'));
  await chooseOption(page, 'Import as', 'Pets');
  await pressControl(page, 'Change columns and formats');
  await chooseOption(page, 'Species column', 'Especie');
  await chooseOption(page, 'Date of birth column', 'Date');
  await chooseOption(page, 'Text encoding', 'Western (Mac)');
  await expect(getVisibleText(page, 'Subscribe to add “D”')).toBeVisible();
  await pressControl(page, 'Import 3 pets');
  await expect(getVisibleText(page, 'Imported 3 pets')).toBeVisible();

  const exportedLines = await exportLines(page, 'Pets');
  expect(exportedLines).toHaveLength(5);
  expect(exportedLines[4]).toContain('Niño,Gato,,unknown,No,2020-05-07');
});

test('import: a workbook is refused with conversion instructions', async ({ page }) => {
  await openPreview(page, 'PK\x03\x04');
  await expect(page.getByRole('alert')).toContainText('save the sheet as CSV');
});

test('export: archived pets are in the spreadsheets and not in the calendar', async ({ page }) => {
  const { rows, pets } = createSampleHousehold(NOW);
  Object.assign(pets.pip, { name: '=1+1', archivedOn: '2027-01-01' });
  await openApp(page, { path: '/settings/export', rows });
  await page.context().setOffline(true);

  const calendar = await downloadFile(page, 'Calendar file');
  expect(calendar.name).toBe('pet-calendar-2027-01-07.ics');
  expect(calendar.bytes.toString()).toContain('SUMMARY:Biscuit: Check-up');
  expect(calendar.bytes.toString()).not.toContain('=1+1');
  const sheet = await downloadFile(page, /^Appointments/);
  expect(sheet.name).toBe('appointments-2027-01-07.csv');
  expect(sheet.bytes.toString()).toMatch(/^\uFEFFPet,.*\r\n'=1\+1,2027-01-19,10:15,Grooming/s);
});
