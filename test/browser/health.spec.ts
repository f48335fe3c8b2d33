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
  const occurrenceRows = page.getByRole('button', { name: /^Ear drops/ });
  await expect(occurrenceRows).toContainText([
    'Miso · 8:00 PM',
    'Miso · Thu, Jan 14, 8:00 PM',
    'Miso · Thu, Jan 21, 8:00 PM',
    'Miso · Thu, Jan 28, 8:00 PM',
  ]);
  await expect(occurrenceRows).toHaveCount(4);
  await occurrenceRows.last().click();
  await expect(getField(page, 'End date')).toHaveValue('2027-01-28');
});

test('daily care: a marked dose stays marked after its time is edited and after a reload', async ({
  page,
}) => {
  const household = createHousehold(INSULIN);
  await openApp(page, household);
  await pressControl(page, 'Done: Insulin, Miso, Today, 8:00 AM');
  await pressControl(page, 'Correct a mistake', 'radio');
  await fillFields(page, { Time: '07:30' });
  await saveEditor(page);
  await page.goto(`${household.path}/history`);
  await pressControl(page, 'Change: Insulin, Miso, Today, 7:30 AM');
  await expect(getField(page, 'Time given')).toHaveValue('09:00');
  expect(await listAxeViolations(page)).toEqual([]);
  await pressControl(page, 'Unmark');
  await expect(page.getByText('Overdue since Jan 5')).toBeVisible();
});

test('daily care: an open editor keeps a moved schedule, and so does a copy', async ({ page }) => {
  const household = createHousehold(FLEA_TREATMENT);
  await openApp(page, household);
  await fillFields(page, { Time: '07:30' });
  await pressControl(page, 'Done: Flea treatment, Miso, Jan 3, 9:00 AM');
  await pressControl(page, 'Move to Apr 1');
  await expect(page.getByText('Next dose: Apr 1, 7:30 AM')).toBeVisible();
  await saveEditor(page);

  await page.goto(household.path);
  await expect(page.getByText('Apr 1, 7:30 AM', { exact: true })).toBeVisible();
  await pressControl(page, 'Duplicate');
  await expect(getVisibleText(page, 'Next: Apr 1 · Jun 24 · Sep 16')).toBeVisible();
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
