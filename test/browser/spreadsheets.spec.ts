import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { createSampleHousehold } from '../../dev/sample-data/sample-household';
import { buildCompleteHousehold } from '../support/complete-household';
import { chooseOption, getVisibleText, NOW, openApp, pressControl } from './support/app-driver';
import { downloadFile, pickFile } from './support/files';
import { expect, test } from './support/fixtures';

async function openPreview(page, content) {
  const { rows, addPet } = createHouseholdBuilder();
  addPet('Miso', 'Cat');
  await openApp(page, { path: '/settings/import', rows });
  await pickFile(page, 'Choose file', 'sheet.csv', content);
}

async function exportLines(page, title) {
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
  await pressControl(page, 'Import 2 rows');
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
    'Pet,Bicho,Date',
    ...['Ni\x96o', 'B', 'C', 'D'].map((name) => `${name},Huron,2020-05-07`),
  ];
  await openPreview(page, Buffer.from(lines.join('\r'), 'latin1'));
  await chooseOption(page, 'Import as', 'Pets');
  await pressControl(page, 'Change columns and formats');
  await chooseOption(page, 'Column for “Species”', 'Bicho');
  await chooseOption(page, 'Column for “Date of birth”', 'Date');
  await chooseOption(page, 'Text encoding', 'Western (Mac)');
  await expect(getVisibleText(page, 'Subscribe to add “D”')).toBeVisible();
  await pressControl(page, 'Import 3 rows');
  await expect(getVisibleText(page, 'Imported 3 rows')).toBeVisible();

  const exportedLines = await exportLines(page, 'Pets');
  expect(exportedLines).toHaveLength(5);
  expect(exportedLines[2]).toContain('Niño,Huron,,unknown,No,2020-05-07');
});

test('a workbook is exported, imported on another device and undone', async ({ page, browser }) => {
  await openApp(page, { path: '/settings/export', rows: buildCompleteHousehold().rows });
  const { name, bytes } = await downloadFile(page, /^Workbook/);
  expect(name).toBe('pet-records-2027-01-07.xlsx');

  const otherPage = await browser.newPage();
  await openApp(otherPage, { path: '/settings/import' });
  await pickFile(otherPage, 'Choose file', name, bytes.subarray(0, 2000));
  await expect(otherPage.getByRole('alert')).toContainText('damaged or incomplete');
  await pickFile(otherPage, 'Choose file', name, bytes);
  await pressControl(otherPage, /^Import \d+ rows/);
  await expect(getVisibleText(otherPage, '3 pets')).toBeVisible();
  await pressControl(otherPage, 'Undo import');
  await expect(getVisibleText(otherPage, 'The import is undone.')).toBeVisible();
  await chooseOption(otherPage, 'Sheet', 'Weights');
  await expect(getVisibleText(otherPage, 'Add or import your pets first.')).toBeVisible();
  await otherPage.close();
});

test('export: archived pets are in the spreadsheets and not in the calendar', async ({ page }) => {
  const { rows, pets } = createSampleHousehold(NOW);
  Object.assign(pets.pip, { name: '=1+1', archivedOn: '2027-01-01' });
  await openApp(page, { path: '/settings/export', rows });

  const calendar = await downloadFile(page, 'Calendar file');
  expect(calendar.name).toBe('pet-calendar-2027-01-07.ics');
  expect(calendar.bytes.toString()).toContain('SUMMARY:Biscuit: Check-up');
  expect(calendar.bytes.toString()).not.toContain('=1+1');
  const sheet = await downloadFile(page, /^Appointments/);
  expect(sheet.name).toBe('Appointments-2027-01-07.csv');
  expect(sheet.bytes.toString()).toMatch(/^\uFEFFPet,.*\r\n'=1\+1,2027-01-19,10:15,Grooming/s);
});
