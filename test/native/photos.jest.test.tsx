import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { act, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { createPhotoPicker } from '../../apps/mobile/src/platform/native/photo-picker';
import { createMediaStorage } from '../../apps/mobile/src/platform/native/media-storage';
import {
  selectPet,
  selectRecordsNewestFirst,
} from '../../apps/mobile/src/store/pets/pet-selectors';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { listFilePaths, resetFileSystem, simulateFullDisk } from './doubles/file-system';
import { writeImageFile } from './doubles/image-manipulator';
import { advanceTimers, enterText, pressControl, renderApp } from './support/render-app';

jest.mock('expo-image-manipulator', () => jest.requireActual('./doubles/image-manipulator'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const IMAGE = { width: 4000, height: 3000 };

function createPickerResult(...exifTimes) {
  const assets = exifTimes.map((time) => ({
    uri: writeImageFile(IMAGE),
    exif: { DateTimeOriginal: time },
  }));
  return { canceled: false, assets };
}

/** `suffix` follows the pet's path. The album has one row, without a file, for each caption. */
async function renderPet(suffix, captions = []) {
  const { rows, addPet, addRow } = createHouseholdBuilder();
  const { id: petId, createdAt: takenAt } = addPet('Miso', 'Cat');
  for (const caption of captions) addRow('photos', { petId, caption, takenAt });
  const { store, services } = await renderApp({
    url: `/pets/${petId}${suffix}`,
    rows,
    photoPicker: createPhotoPicker(),
    mediaStorage: createMediaStorage(),
  });
  const listRecords = (table) => selectRecordsNewestFirst(store.getState(), table, petId);
  return { store, services, listRecords, getPet: () => selectPet(store.getState(), petId) };
}

async function choosePhotos(...exifTimes) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(createPickerResult(...exifTimes));
  await pressControl('Add photos');
  await pressControl('Choose photos');
}

function listCachedImages() {
  return listFilePaths(Paths.cache).filter((path) => path.startsWith('image'));
}

afterEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
});

describe('adding photos', () => {
  it('stores each with its caption and EXIF date, and removes the temporary copies', async () => {
    const { listRecords } = await renderPet('?tab=photos');
    await choosePhotos('2025:06:15 12:00:00', '0000:00:00 00:00:00');
    await enterText('Caption 1', 'In the garden');
    await pressControl('Save');

    expect(listRecords('photos')).toMatchObject([
      { caption: null, takenAt: expect.stringMatching(/^2027-01/) },
      { caption: 'In the garden', takenAt: new Date(2025, 5, 15, 12).toISOString() },
    ]);
    expect(screen.getByRole('button', { name: /^In the garden, Jun/ })).toBeVisible();
    expect(listFilePaths(Paths.document)).toHaveLength(4);
    expect(listCachedImages()).toEqual([]);
  });

  it('keeps the unsaved ones when the disk fills, and adds each once on retry', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { listRecords } = await renderPet('?tab=photos');
    await choosePhotos(undefined, undefined);
    await enterText('Caption 2', 'Second');
    const fullDisk = simulateFullDisk(2);
    await pressControl('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Second');
    fullDisk.mockRestore();
    await pressControl('Save');
    expect(listRecords('photos')).toMatchObject([{ caption: null }, { caption: 'Second' }]);
  });

  it('shows progress, and stops after the current photo', async () => {
    const { services, listRecords } = await renderPet('?tab=photos');
    await choosePhotos(undefined, undefined, undefined);
    jest
      .spyOn(services.mediaStorage, 'importImage')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    await pressControl('Save');
    await advanceTimers(1000);
    expect(screen.getByText('Photo 2 of 3')).toBeVisible();

    await pressControl('Stop');
    await advanceTimers(2000);
    expect(listRecords('photos')).toHaveLength(2);
    expect(screen.getByText(/haven’t been added yet/)).toBeVisible();
  });

  it('reports a failed picker, and not a canceled one', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await renderPet('/photos/new');
    ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Cannot load the asset'));
    await pressControl('Choose photos');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t get that from your library/);
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await pressControl('Choose photos');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('leaves nothing when canceled', async () => {
    await renderPet('?tab=photos');
    await choosePhotos(undefined);
    await pressControl('Cancel');
    await pressControl('Discard');
    expect([...listFilePaths(Paths.document), ...listCachedImages()]).toEqual([]);
  });
});

describe('the profile photo', () => {
  it('points to the avatars and the settings if the camera permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    const { getPet } = await renderPet('/edit');
    await pressControl('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t allowed.*pick an avatar/);
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
    await pressControl('Open settings');
    expect(openSettings).toHaveBeenCalled();
    await pressControl(/rabbit/i, 'radio');
    await pressControl('Save');
    expect(getPet()).toMatchObject({ avatar: 'rabbit', photoId: null });
  });

  it('comes from the camera, on Android even after the system terminated the app', async () => {
    const result = createPickerResult(undefined);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
    const isTerminated = Platform.OS === 'android';
    ImagePicker.launchCameraAsync.mockResolvedValueOnce(
      isTerminated ? new Promise(() => {}) : result,
    );
    let app = await renderPet('/edit');
    await pressControl('Take photo');
    if (isTerminated) {
      screen.unmount();
      ImagePicker.getPendingResultAsync.mockResolvedValueOnce(result);
      app = await renderPet('');
    }
    await pressControl('Save');

    expect(await app.services.mediaStorage.listIds()).toEqual([app.getPet().photoId]);
  });
});

describe('the viewer', () => {
  it('edits, sets as profile photo and deletes the photo that it shows', async () => {
    const { listRecords, getPet } = await renderPet('?tab=photos', ['Third', 'Second', 'First']);
    await pressControl(/^First/);
    await act(async () => screen.UNSAFE_getByType(Gallery).props.onIndexChange(1));
    await pressControl('Next photo');
    expect(screen.getByText('3 of 3')).toBeVisible();

    await pressControl('Edit photo');
    await enterText('Caption', 'Portrait');
    await pressControl('Save');
    await pressControl('Use as profile photo', 'switch');
    expect(listRecords('photos')[2]).toMatchObject({ id: getPet().photoId, caption: 'Portrait' });

    await pressControl('Delete photo');
    expect(screen.getByText(/album and profile/)).toBeVisible();
    await pressControl('Delete');
    expect(screen.getByText('2 of 2')).toBeVisible();
    expect(listRecords('photos')).toMatchObject([{ caption: 'First' }, { caption: 'Second' }]);
  });

  it('explains a missing file, and tries again when its remoteKey arrives', async () => {
    const { store, services, listRecords } = await renderPet('?tab=photos', ['Remote']);
    const [photo] = listRecords('photos');
    await pressControl(/^Remote/);
    expect(screen.getByText(/isn’t on this device yet/)).toBeOnTheScreen();

    await services.mediaStorage.importImage(photo.id, writeImageFile(IMAGE));
    await act(() => store.dispatch(updateRow('photos', photo, { remoteKey: 'user/photo.jpg' })));
    await advanceTimers();
    expect(screen.getByRole('img', { name: 'Remote' })).toBeOnTheScreen();
  });
});
