import { act, screen } from 'expo-router/testing-library';

import { selectRecordsByPetId } from '../../apps/mobile/src/store/pets/pet-selectors';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { enterText, pressControl, renderApp } from './support/render-app';
import { failNextWrite } from './support/storage-failure';

const INSULIN = { details: 'Insulin', start: '2027-01-05T08:00', repeat: 'daily' };

async function renderHealthTab(...entries) {
  const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
  const petId = addPet('Miso', 'Cat').id;
  const typeId = getLookupId('healthType', 'Medication');
  for (const fields of entries) addRow('healthEntries', { petId, typeId, ...fields });
  const { store, services } = await renderApp({ url: `/pets/${petId}?tab=health`, rows });
  return { store, services, getRecords: () => selectRecordsByPetId(store.getState(), petId) };
}

async function openUpcoming() {
  await pressControl('Back');
  await pressControl('Upcoming', 'tab');
}

afterEach(() => jest.restoreAllMocks());

it('saves an entry that repeats every 2 days at two times', async () => {
  const { getRecords } = await renderHealthTab();
  await pressControl('Add health entry');
  await pressControl('Medication', 'radio');
  await pressControl('Daily', 'radio');
  await enterText('Every', '2');
  await pressControl('Add another time');
  await pressControl('Add another time');
  await pressControl('Remove time 2');
  await pressControl('Add amount');
  // A decimal keypad could not type a fraction.
  expect(screen.getByLabelText('Amount')).toHaveProp('keyboardType', 'numbers-and-punctuation');
  await enterText('Amount', '1/2');
  await enterText('Amount 2', '1');
  await pressControl('Unit: Choose');
  await pressControl('tablets', 'radio');
  expect(screen.getByText('Next: Jan 7 · Jan 9 · Jan 11')).toBeVisible();
  await pressControl('Save');

  expect(getRecords().healthEntries).toMatchObject([
    { start: '2027-01-07T09:00', repeatInterval: 2, additionalTimes: ['15:00'] },
  ]);
  expect(
    screen.getByText(/^Every 2 days · ½ tablet at 9:00 AM and 1 tablet at 3:00 PM/),
  ).toBeVisible();
});

it('undoes a late dose together with the schedule that it moved', async () => {
  const { getRecords } = await renderHealthTab({ start: '2027-01-03T09:00', repeat: 'monthly' });
  expect(screen.getByText('Overdue since Jan 3')).toBeVisible();
  await openUpcoming();
  await pressControl('Done: Medication, Miso, Jan 3, 9:00 AM');
  await pressControl('Move to Feb 7');
  expect(screen.getByText('Medication for Miso: Done Jan 7 at 9:00 AM')).toBeVisible();
  expect(getRecords().schedulePhases).toMatchObject([{ firstDose: '2027-02-07T09:00' }]);

  await pressControl('Undo');
  expect(screen.getByText('Overdue since Jan 3')).toBeVisible();
  expect(screen.getByText('Miso · Wed, Feb 3, 9:00 AM')).toBeVisible();
});

it('keeps the note of a skipped dose when the sheet is closed and when the write fails', async () => {
  const { services, getRecords } = await renderHealthTab(INSULIN);
  await openUpcoming();
  await pressControl('Skip or add details: Insulin, Miso, Today, 8:00 AM');
  await pressControl('Skipped', 'radio');
  await enterText('Note', 'Not eating');
  await pressControl('Close');
  await pressControl('Keep editing');
  failNextWrite(services);
  await pressControl('Save dose');
  expect(screen.getByText(/Couldn’t save/)).toBeVisible();

  await pressControl('Save dose');
  expect(getRecords().healthLogs).toMatchObject([{ status: 'skipped', notes: 'Not eating' }]);
  expect(screen.getByText('Insulin for Miso: Skipped')).toBeVisible();
});

it('marks a missed dose from the history, without inventing its time', async () => {
  const { getRecords } = await renderHealthTab(INSULIN);
  await pressControl(/^Insulin/);
  await pressControl('History');
  expect(screen.getAllByText(/Not marked$/)).toHaveLength(2);
  await pressControl('Done: Insulin, Miso, Jan 5, 8:00 AM');
  await pressControl('Time not recorded', 'checkbox');
  await pressControl('Save dose');
  expect(getRecords().healthLogs).toMatchObject([
    { occurrenceStart: '2027-01-05T08:00', completedLocalDateTime: null },
  ]);
  expect(screen.getByText('1 of 3 doses given · 2 not marked')).toBeVisible();
});

it('promises no doses or reminders in the editor of an archived pet', async () => {
  const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
  const petId = addPet('Miso', 'Cat', { archivedOn: '2027-01-06' }).id;
  const typeId = getLookupId('healthType', 'Medication');
  const entry = addRow('healthEntries', { petId, typeId, ...INSULIN, reminderOffsetMin: 0 });
  await renderApp({ url: `/pets/${petId}/health/${entry.id}`, rows });

  expect(screen.getByText('Reminders are off while this pet is in your archive.')).toBeVisible();
  expect(screen.queryByText(/^Next/)).toBeNull();
});

it('refuses a change until the user has loaded one that arrived meanwhile', async () => {
  const { store, getRecords } = await renderHealthTab({
    ...INSULIN,
    doseUnit: 'unit',
    doseAmounts: { '08:00': 2 },
  });
  await pressControl(/^Insulin/);
  await pressControl('Change');
  await pressControl('More options');
  await enterText('Every', '2');
  const [entry] = getRecords().healthEntries;
  await act(() =>
    store.dispatch(updateRow('healthEntries', entry, { doseAmounts: { '08:00': 4 } })),
  );
  await pressControl('Save change');
  expect(getRecords().schedulePhases).toEqual([]);

  await pressControl('Show the latest values');
  await enterText('Every', '2');
  await pressControl('Save change');
  expect(getRecords().schedulePhases).toMatchObject([
    { repeatInterval: 2, doseAmounts: { '08:00': 4 } },
  ]);
});

it('logs an as-needed dose from its page', async () => {
  const { getRecords } = await renderHealthTab({
    ...INSULIN,
    details: 'Cerenia',
    repeat: 'asNeeded',
    minIntervalHours: 24,
  });
  await pressControl(/^Cerenia/);
  await pressControl('Give now');
  await pressControl('Save dose');
  expect(getRecords().healthLogs).toMatchObject([{ occurrenceStart: null, status: 'done' }]);
  expect(screen.getByText('1 dose given')).toBeVisible();
  expect(screen.getByText(/^Check before giving/)).toBeVisible();
});
