import { act, screen } from 'expo-router/testing-library';

import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import { selectRecordsNewestFirst } from '../../apps/mobile/src/store/pets/pet-selectors';
import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { pickDateTime } from './support/date-time-picker';
import { advanceTimers, enterText, pressControl, renderApp } from './support/render-app';
import { failNextWrite } from './support/storage-failure';

async function openNewEvent() {
  const { rows, addPet } = createHouseholdBuilder();
  const pet = addPet('Miso', 'Cat');
  const { store, services } = await renderApp({ url: `/pets/${pet.id}?tab=events`, rows });
  await pressControl('Add event');
  await pressControl('Grooming', 'radio');
  return {
    services,
    deletePet: () => act(() => store.dispatch(deletePet(pet.id))),
    listEvents: () => selectRecordsNewestFirst(store.getState(), 'events', pet.id),
  };
}

/** Opens Miso, whose one event is of a type that two devices have each added. */
async function openPetWithEvent() {
  const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
  const pets = [addPet('Miso', 'Cat'), addPet('Bo', 'Cat'), addPet('Bo', 'Dog')];
  const typeId = getLookupId('eventType', 'grooming');
  addRow('events', { petId: pets[0].id, typeId, date: '2026-12-24', details: 'Bath' });
  const { store, services } = await renderApp({ url: `/pets/${pets[0].id}?tab=events`, rows });
  const countEvents = ({ id }) => selectRecordsNewestFirst(store.getState(), 'events', id).length;
  return { services, listEventCounts: () => pets.map(countEvents) };
}

/** Delays the next write until the returned function is called. */
function blockNextWrite({ storage }) {
  const { writeEntry } = storage;
  let unblockWrite;
  const writeUnblocked = new Promise((resolve) => (unblockWrite = resolve));
  jest
    .spyOn(storage, 'writeEntry')
    .mockImplementationOnce((...entry) => writeUnblocked.then(() => writeEntry(...entry)));
  return async () => {
    unblockWrite();
    await advanceTimers();
  };
}

afterEach(() => jest.restoreAllMocks());

it("saves the date chosen in the platform's picker", async () => {
  const { listEvents } = await openNewEvent();
  const pickerProps = await pickDateTime('Date: Jan 7, 2027', '2026-12-24T12:00Z');
  expect(pickerProps).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-01-07T12:00Z') });
  await pressControl('Save');

  expect(listEvents()).toMatchObject([{ date: '2026-12-24' }]);
  expect(screen.getByText('Dec 24, 2026')).toBeVisible();
});

it('keeps the input after a failed write, and saves one row on retry', async () => {
  const { services, listEvents } = await openNewEvent();
  await enterText('Details', 'Summer clip');
  failNextWrite(services);

  await pressControl('Save');
  expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Summer clip');
  expect(listEvents()).toEqual([]);

  await pressControl('Save');
  expect(listEvents()).toMatchObject([{ details: 'Summer clip' }]);
});

it('says that the pet has been deleted, and keeps the input', async () => {
  const editor = await openNewEvent();
  await enterText('Details', 'Summer clip');
  await editor.deletePet();
  await pressControl('Save');
  expect(screen.getByText(/this pet has been deleted/)).toBeVisible();
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Summer clip');
  expect(editor.listEvents()).toEqual([]);
});

it('names the pet of a saved record, and checks the option whose label equals its type', async () => {
  await openPetWithEvent();
  await pressControl('Bath');
  expect(screen.getByText('For Miso')).toBeVisible();
  await pressControl('Type: Grooming');
  expect(screen.getByRole('radio', { name: 'Grooming' })).toBeChecked();
});

it('distinguishes pets with equal names, and asks before discarding a choice of pets', async () => {
  const { listEventCounts } = await openPetWithEvent();
  await pressControl('Bath');
  await pressControl('Duplicate');
  await pressControl('For: Miso');
  await pressControl('Dog', 'checkbox');
  await pressControl('Choose 2 pets');
  await pressControl('Cancel');
  await pressControl('Keep editing');
  await pressControl('Save');
  expect(listEventCounts()).toEqual([2, 0, 1]);
});

it('does not offer to discard a save that is running', async () => {
  const { services } = await openNewEvent();
  const completeWrite = blockNextWrite(services);
  await pressControl('Save');
  await pressControl('Cancel');
  expect(screen.queryByText('Discard changes?')).toBeNull();
  await completeWrite();
  expect(screen.getByRole('button', { name: 'Add event' })).toBeVisible();
  expect(screen.getByText('Grooming')).toBeVisible();
});

it('closes no other screen when a slow delete resolves after Cancel', async () => {
  const { services } = await openPetWithEvent();
  await pressControl('Bath');
  const completeWrite = blockNextWrite(services);
  await pressControl('Delete');
  await pressControl('Cancel');
  await completeWrite();
  expect(screen.getByText('Nothing recorded yet')).toBeVisible();
});
