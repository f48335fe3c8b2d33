import { act, screen } from 'expo-router/testing-library';

import { documentsChanged } from '../../apps/mobile/src/store/documents-slice';
import { createPet } from '../../apps/mobile/src/store/pets/create-pets';
import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import {
  selectPet,
  selectPetRecords,
  selectPets,
} from '../../apps/mobile/src/store/pets/pet-selectors';
import { createSampleHousehold } from '../../dev/sample-data/sample-household';
import { createSeededStorage } from '../../dev/sample-data/seeded-storage';
import { advanceTimers, enterText, pressControl, renderApp } from './support/render-app';
import { failNextWrite } from './support/storage-failure';

// The router's testing library installs Reanimated's mock, which lacks what the sortable grid calls.
jest.dontMock('react-native-reanimated');

const { rows, pets } = createSampleHousehold('2027-01-07T09:00');

function listCardNames() {
  return screen.queryAllByTestId('pet-card-name').map(({ props }) => props.children);
}

afterEach(() => jest.restoreAllMocks());

it('adds a pet with an avatar when the camera is denied, then gives it a photo', async () => {
  const { store, services } = await renderApp();
  services.photoPicker.hasCameraPermission = false;
  await pressControl('Add pet');
  await pressControl('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a species.')).toBeOnTheScreen();

  await enterText('Name', ' Clover ');
  await pressControl(/^Species: /);
  await pressControl('Hamster', 'radio');
  await pressControl('Take photo');
  expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  await pressControl('squirrel avatar', 'radio');
  await pressControl('Alerts, vet and care');
  await enterText('Medical alerts', 'No nuts');
  await pressControl('Save');
  expect(selectPets(store.getState())).toMatchObject([
    { name: 'Clover', avatar: 'squirrel', medicalAlerts: 'No nuts', breed: null, photoId: null },
  ]);

  await pressControl(/^Clover/);
  await pressControl('Edit pet');
  await pressControl('Choose photo');
  await pressControl('Save');
  const [pet] = selectPets(store.getState());
  expect(selectPetRecords(store.getState(), pet).photos).toMatchObject([{ id: pet.photoId }]);
  expect(pet).not.toHaveProperty('photo');
});

it('shows urgent items, and moves a pet under a filter without reordering hidden pets', async () => {
  // Reanimated warns that the preset's ScrollView has no native node.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await renderApp({ rows });
  expect(screen.getByRole('button', { name: 'Flea treatment' })).toHaveTextContent(
    /Flea treatmentoverdue$/,
  );
  expect(screen.getByRole('button', { name: 'Nail trim' })).toHaveTextContent(
    /Nail trimin 12 days$/,
  );
  await pressControl(/^Sort by/);
  await pressControl('Custom', 'radio');
  await pressControl('Indoor', 'radio');
  expect(screen.getByTestId('sortable-pet-grid')).toBeOnTheScreen();
  await pressControl('Move down: Miso');
  expect(listCardNames()).toEqual(['Pip', 'Miso']);
  await pressControl('All', 'radio');
  expect(listCardNames()).toEqual(['Biscuit', 'Pip', 'Miso', 'Clover']);
});

it('stores a dropped card, and reverts the order if the write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { services } = await renderApp({ rows });
  await pressControl(/^Sort by/);
  await pressControl('Custom', 'radio');
  async function dropAtTop({ id }) {
    const grid = screen.UNSAFE_getByProps({ overDrag: 'vertical' });
    act(() => grid.props.onDragEnd({ key: id, indexToKey: [id] }));
    await advanceTimers();
  }

  await dropAtTop(pets.pip);
  jest.spyOn(services.storage, 'writeEntry').mockRejectedValueOnce(new Error('Disk full'));
  await dropAtTop(pets.clover);
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(listCardNames()).toEqual(['Pip', 'Miso', 'Biscuit', 'Clover']);
});

it('reports an unreadable shard above the pets', async () => {
  const storage = createSeededStorage(rows);
  await storage.openStorage();
  storage.entries.set(
    [...storage.entries.keys()].find((key) => key.includes('events')),
    '{"rows":[',
  );
  await renderApp({ storage });
  expect(screen.getByText(/^Some saved records couldn’t be read/)).toBeOnTheScreen();
  expect(listCardNames()).toHaveLength(4);
});

it('summarizes a pet, and shows its care notes outside the editor', async () => {
  await renderApp({ rows, url: `/pets/${pets.miso.id}` });
  expect(screen.getByText('Siamese · Female · 11 years 4 months')).toBeOnTheScreen();
  expect(screen.getByText(pets.miso.medicalAlerts)).toBeOnTheScreen();
  await pressControl('Profile and care notes');
  expect(screen.getByText(pets.miso.careInstructions)).toBeOnTheScreen();
  expect(screen.getByText('Spayed female')).toBeOnTheScreen();
});

it('archives a pet together with unsaved notes, and unarchives it', async () => {
  const { store } = await renderApp({ rows, url: `/pets/${pets.pip.id}/edit` });
  await enterText('Notes', 'Lives with Sam now');
  await pressControl('Archive');
  await pressControl('Move to archive');
  expect(listCardNames()).toEqual(['Miso', 'Biscuit', 'Clover']);
  expect(selectPet(store.getState(), pets.pip.id)).toMatchObject({
    archivedOn: '2027-01-07',
    notes: 'Lives with Sam now',
  });
  await pressControl('Archive (1)');
  await pressControl('Bring back Pip');
  expect(screen.getByText('No one in the archive')).toBeOnTheScreen();
  await pressControl('Back');
  expect(listCardNames()).toContain('Pip');
});

it('does not archive a pet on Save after archiving has failed', async () => {
  const { store, services } = await renderApp({ rows, url: `/pets/${pets.pip.id}/edit` });
  await pressControl('Archive');
  failNextWrite(services);
  await pressControl('Move to archive');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  await enterText('Notes', 'Staying');
  await pressControl('Save');
  expect(selectPet(store.getState(), pets.pip.id)).toMatchObject({
    archivedOn: null,
    notes: 'Staying',
  });
});

it('keeps the input, and revives nothing, when the edited pet has been deleted', async () => {
  const { store } = await renderApp({ rows, url: `/pets/${pets.pip.id}/edit` });
  await enterText('Notes', 'Typed');
  await act(() => store.dispatch(deletePet(pets.pip.id)));
  await pressControl('Save');
  expect(screen.getByText(/this pet has been deleted/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed');
  expect(selectPet(store.getState(), pets.pip.id)).toBeUndefined();
});

it('leads to Subscriptions when the last slot goes, and keeps the input', async () => {
  const { store, services } = await renderApp({
    rows: rows.filter(({ row }) => row !== pets.pip),
    url: '/pets/new',
  });
  await enterText('Name', 'Fifth');
  await pressControl(/^Species: /);
  await pressControl('Hamster', 'radio');
  const fields = { name: 'Fourth', speciesId: pets.pip.speciesId };
  await act(() => store.dispatch(createPet({ id: services.generateId(), fields })));
  await pressControl('Save');
  await pressControl('See plans');
  expect(screen).toHavePathname('/subscriptions');

  const entitlement = { active: true, plan: 'monthly', expiresAt: '2027-02-07T09:00:00.000Z' };
  act(() => void store.dispatch(documentsChanged({ entitlement })));
  await pressControl('Back');
  expect(screen.queryByText(/needs a subscription/)).toBeNull();
  await pressControl('Save');
  expect(listCardNames()).toContain('Fifth');
});

it('counts the records that a delete removes, then removes them', async () => {
  const { store } = await renderApp({ rows, url: `/pets/${pets.pip.id}` });
  await pressControl('Edit pet');
  await pressControl('Delete');
  expect(
    screen.getByText(/the profile, 1 event, 1 appointment, 1 training entry and 5 weights/),
  ).toBeOnTheScreen();
  await pressControl('Delete permanently');
  expect(listCardNames()).toEqual(['Miso', 'Biscuit', 'Clover']);
  expect(selectPetRecords(store.getState(), pets.pip).weights).toEqual([]);
});

it('opens a search result, and removes it once it is deleted', async () => {
  await renderApp({ rows });
  await pressControl('Search');
  await enterText('Search pets and records', 'KENNELS');
  await pressControl(/^Ten nights at Hilltop Kennels/);
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Ten nights at Hilltop Kennels');
  await pressControl('Delete');
  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});
