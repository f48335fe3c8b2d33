import { addDays } from '@pet-records/domain/calendar/calendar-date';

import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { openApp, pressControl } from './support/app-driver';
import { expect, test } from './support/fixtures';

const ROW_COUNT = 60;

async function scrollToText(page, text) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText(text, { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('pet detail: a tab opened from a scrolled list shows all its rows, and survives a reload', async ({
  page,
}) => {
  const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
  const petId = addPet('Biscuit', 'Dog').id;
  const typeId = getLookupId('eventType', 'Grooming');
  for (let index = 1; index <= ROW_COUNT; index += 1) {
    const date = addDays('2027-01-01', -index);
    addRow('events', { petId, date, typeId, details: `Bath ${index}` });
    addRow('trainingEntries', { petId, date, type: `Lesson ${index}` });
  }
  await openApp(page, { path: `/pets/${petId}?tab=events`, rows });
  await scrollToText(page, `Bath ${ROW_COUNT}`);

  await pressControl(page, 'Training', 'tab');
  const firstRow = page.getByText('Lesson 1', { exact: true });
  await expect(firstRow).toBeInViewport();
  await expect(page.getByLabel('Profile and care notes')).not.toBeInViewport();
  await scrollToText(page, `Lesson ${ROW_COUNT}`);

  await page.reload();
  await expect(firstRow).toBeInViewport();
});
