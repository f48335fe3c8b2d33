import {
  chooseOption,
  fillFields,
  getField,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { expect, test } from './support/fixtures';
import { addPet } from './support/pet-list-driver';
import { printReport } from './support/printing';

async function fillNewEntry(page, type, repeat, valuesByLabel) {
  await pressControl(page, 'Add health entry');
  await chooseOption(page, 'Type', type);
  await pressControl(page, repeat, 'radio');
  await fillFields(page, valuesByLabel);
}

async function openUpcomingAt(page, dateTime) {
  await page.clock.setSystemTime(`${dateTime}Z`);
  await page.goto('/');
  await pressControl(page, 'Upcoming', 'tab');
}

async function markInsulinDone(page, dateTime, dueTime) {
  await openUpcomingAt(page, dateTime);
  await pressControl(page, `Done: Insulin, Miso, Today, ${dueTime}`);
  await expect(page.getByRole('status')).toContainText('Insulin for Miso: Done at');
}

test('daily care: three days with a diabetic cat end in a vet summary', async ({ page }) => {
  await test.step('add the cat and its treatments', async () => {
    await openApp(page, { time: '2027-01-07T07:00Z' });
    await addPet(page, 'Miso', 'Cat');
    await pressControl(page, /^Miso/);
    await pressControl(page, 'Health', 'tab');

    await fillNewEntry(page, 'Medication', 'Daily', { Details: 'Insulin', Time: '08:00' });
    await pressControl(page, 'Add another time');
    await expect(getField(page, 'Time 2')).toHaveValue('20:00');
    await saveEditor(page);
    await fillNewEntry(page, 'Parasite control', 'Weekly', {
      Details: 'Flea treatment',
      Time: '09:00',
      Every: '12',
    });
    await saveEditor(page);
    await fillNewEntry(page, 'Vaccination', 'Yearly', {
      Details: 'Rabies',
      'Start date': '2025-05-14',
      Time: '10:00',
      Every: '3',
    });
    await pressControl(page, 'May 14, 2025', 'radio');
    await saveEditor(page);
    await expect(getVisibleText(page, 'Next: May 14, 2028')).toBeVisible();
  });

  await test.step('mark doses, and miss the second evening', async () => {
    await markInsulinDone(page, '2027-01-07T08:04', '8:00 AM');
    await markInsulinDone(page, '2027-01-07T19:55', '8:00 PM');
    await markInsulinDone(page, '2027-01-08T08:10', '8:00 AM');
    await openUpcomingAt(page, '2027-01-09T07:50');
    await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Overdue');
    await pressControl(page, 'Skip or add details: Insulin, Miso, Yesterday, 8:00 PM');
    await pressControl(page, 'Skipped', 'radio');
    await fillFields(page, { Note: 'Home late' });
    await pressControl(page, 'Save dose');
    await expect(page.getByRole('status')).toContainText('Insulin for Miso: Skipped');
    await markInsulinDone(page, '2027-01-09T08:02', '8:00 AM');
  });

  await test.step('give the flea treatment late', async () => {
    await expect(getVisibleText(page, 'Overdue since Jan 7')).toBeVisible();
    await pressControl(page, /^Done: Flea treatment/);
    await pressControl(page, 'Move to Apr 3');
    await expect(page.getByRole('heading', { name: 'Overdue' })).toBeHidden();
  });

  await test.step('print the vet summary', async () => {
    await pressControl(page, 'Reports', 'tab');
    await pressControl(page, /^Vet summary/, 'radio');
    await pressControl(page, 'Preview report');
    await expect(page.getByRole('main')).toContainText(/Last given\s*Jan 9, 2027, 8:02\sAM/);
    const html = await printReport(page);
    const printPage = await page.context().newPage();
    await printPage.setContent(html);
    const rowTexts = await printPage.getByRole('row').allInnerTexts();
    const text = rowTexts.map((rowText) => rowText.replace(/\s+/g, ' ')).join('\n');
    expect(text).toMatch(/Insulin .* Jan 9, 2027, 8:02 AM 4 of 5 doses .* Jan 9, 2027, 8:00 PM$/m);
    expect(text).toMatch(/Flea treatment Every 12 weeks .* Jan 9, 2027 Apr 3, 2027$/m);
    expect(text).toMatch(/Rabies Every 3 years .* May 14, 2028$/m);
    expect(text).toContain('Insulin: skipped · Home late');
  });
});
