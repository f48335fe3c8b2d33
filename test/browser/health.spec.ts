import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import {
  chooseOption,
  fillFields,
  getField,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { listAxeViolations } from './support/axe-violations';
import { expect, test } from './support/fixtures';

/** `path` leads to the editor of the first of `entries`, or of a new entry if there is none. */
function createHousehold(...entries) {
  const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
  const petId = addPet('Miso', 'Cat').id;
  const typeId = getLookupId('healthType', 'Medication');
  const [entryId = 'new'] = entries.map(
    (fields) => addRow('healthEntries', { petId, typeId, ...fields }).id,
  );
  return { rows, path: `/pets/${petId}/health/${entryId}` };
}

const INSULIN = {
  details: 'Insulin',
  start: '2027-01-05T08:00',
  repeat: 'daily',
  additionalTimes: ['20:00'],
};
const FLEA_TREATMENT = {
  details: 'Flea treatment',
  start: '2026-10-11T09:00',
  repeat: 'weekly',
  repeatInterval: 12,
};

test('acceptance check 4: a weekly entry appears in Upcoming until its end date', async ({
  page,
}) => {
  await openApp(page, createHousehold());
  await chooseOption(page, 'Type', 'Medication');
  await pressControl(page, 'Weekly', 'radio');
  await fillFields(page, { Details: 'Ear drops', Time: '20:00', 'End date': '2027-01-06' });
  await pressControl(page, 'Save');
  await expect(page.getByText('The end date can’t be before the start date.')).toBeVisible();
  await fillFields(page, { 'End date': '2027-01-28' });
  await expect(page.getByText('Next: Jan 7 · Jan 14 · Jan 21')).toBeVisible();
  await saveEditor(page);

  await pressControl(page, 'Upcoming', 'tab');
  const occurrenceRows = page.getByRole('button', { name: 'Ear drops Miso · 8:00 PM' });
  await expect(occurrenceRows).toHaveCount(4);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Today',
    'Thursday, Jan 14',
    'Thursday, Jan 21',
    'Thursday, Jan 28',
  ]);
  await occurrenceRows.last().click();
  await expect(getField(page, 'End date')).toHaveValue('2027-01-28');
});

test('daily care: a marked dose stays marked after its time is edited and after a reload', async ({
  page,
}) => {
  await openApp(page, { rows: createHousehold(INSULIN).rows });
  await pressControl(page, 'Upcoming', 'tab');
  await pressControl(page, 'Done: Insulin, Miso, Today, 8:00 AM');
  await pressControl(page, 'Insulin Miso · Done at 9:00 AM');
  await fillFields(page, { Time: '07:30' });
  await saveEditor(page);
  await expect(page).toHaveURL('/upcoming');
  await page.reload();
  await pressControl(page, 'Change: Insulin, Miso, Today, 7:30 AM');
  await expect(getField(page, 'Time given')).toHaveValue('09:00');
  expect(await listAxeViolations(page)).toEqual([]);
  await pressControl(page, 'Unmark');
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
});

test('daily care: an open editor keeps a moved schedule, and a copy resets it', async ({
  page,
}) => {
  const household = createHousehold(FLEA_TREATMENT);
  await openApp(page, household);
  await fillFields(page, { Time: '07:30' });
  await pressControl(page, 'Done: Jan 3, 9:00 AM');
  await pressControl(page, 'Move to Apr 1');
  await expect(page.getByText('Next: Apr 1 · Jun 24 · Sep 16')).toBeVisible();
  await saveEditor(page);

  await page.goto(household.path);
  await expect(page.getByText('Apr 1, 7:30 AM')).toBeVisible();
  await pressControl(page, 'Duplicate');
  await expect(getVisibleText(page, 'Next: Mar 28 · Jun 20 · Sep 12')).toBeVisible();
});

test('daily care: a double tap on Done does not mark the dose that moves beneath it', async ({
  page,
}) => {
  await openApp(page, {
    rows: createHousehold(FLEA_TREATMENT, {
      ...INSULIN,
      start: '2027-01-01T08:00',
      repeat: 'none',
      additionalTimes: [],
    }).rows,
    path: '/upcoming',
  });
  const doneButtons = page.getByRole('button', { name: /^Done: / });
  await expect(doneButtons).toHaveCount(2);
  const { x, y } = await doneButtons.first().boundingBox();
  await page.clock.pauseAt('2027-01-07T09:30Z');
  await page.mouse.click(x + 20, y + 20);
  await expect(doneButtons).toHaveCount(1);
  expect(await doneButtons.boundingBox()).toMatchObject({ x, y });
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();

  await pressControl(page, 'Undo');
  await expect(doneButtons).toHaveCount(2);
});
