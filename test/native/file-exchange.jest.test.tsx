import { isRunningInExpoGo } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { render, screen } from 'expo-router/testing-library';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createFileExchange } from '../../apps/mobile/src/platform/native/file-exchange';
import { createMediaStorage } from '../../apps/mobile/src/platform/native/media-storage';
import { AppProviders } from '../../apps/mobile/src/shell/app-providers';
import { RecoveryScreen } from '../../apps/mobile/src/shell/recovery-screen';
import { signOut } from '../../apps/mobile/src/store/account/sign-out';
import { unreadableShardsFound } from '../../apps/mobile/src/store/persistence/storage-slice';
import { selectPets } from '../../apps/mobile/src/store/pets/pet-selectors';
import { updateSettings } from '../../apps/mobile/src/store/settings/settings';
import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { createBackupBytes, launchDevice, listContentRows } from '../support/backup';
import {
  buildFullHousehold,
  buildSmallHousehold,
  indexRowContents,
  PDF_BYTES,
} from '../support/backup-household';
import { launchStore } from '../support/store';
import {
  cancelDirectoryPicker,
  createNativeError,
  getDocumentAsync,
  queuePickedFile,
  shareAsync,
  sharedFiles,
  viewDocument,
  viewedFiles,
} from './doubles/file-dialogs';
import { listFilePaths, resetFileSystem, simulateFullDisk } from './doubles/file-system';
import { pressControl, renderApp } from './support/render-app';
import { failNextWrite } from './support/storage-failure';

jest.mock('expo-document-picker', () => jest.requireActual('./doubles/file-dialogs'));
jest.mock('expo-sharing', () => jest.requireActual('./doubles/file-dialogs'));
jest.mock('@react-native-documents/viewer', () => jest.requireActual('./doubles/file-dialogs'));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const files = createFileExchange();
const silenceWarnings = () => jest.spyOn(console, 'warn').mockImplementation(() => {});

beforeEach(() => {
  resetFileSystem();
  sharedFiles.length = viewedFiles.length = 0;
});
// `jest.restoreAllMocks` would also remove the implementations of the dialogs' doubles.
afterEach(() => [console.warn, Date.now].forEach((method) => method.mockRestore?.()));

describe('file exchange', () => {
  const outputFile = { name: 'a.csv', mimeType: 'text/csv' };

  it('resolves to null when the picker is canceled', async () => {
    expect(await files.pickFile()).toBeNull();
  });

  it('shares nothing and leaves no file when writing fails', async () => {
    const sharing = files.shareFile(outputFile, (writeChunk) => {
      writeChunk('partial');
      throw new Error('Disk full');
    });
    await expect(sharing).rejects.toThrow('Disk full');
    expect(sharedFiles).toEqual([]);
    expect(listFilePaths(Paths.cache)).toEqual([]);
  });

  it('replaces a file of the same name, and deletes others after a day', async () => {
    // The in-memory file system dates its files at the epoch.
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(3_600_000);
    await files.shareFile(outputFile, (writeChunk) => writeChunk('A longer text'));
    await files.shareFile(outputFile, (writeChunk) => writeChunk('é'));
    expect([...sharedFiles[1].bytes]).toEqual([0xc3, 0xa9]);
    await files.shareFile({ ...outputFile, name: 'b.csv' }, () => {});
    expect(listFilePaths(Paths.cache)).toEqual(['shared/a.csv', 'shared/b.csv']);
    nowSpy.mockReturnValue(25 * 3_600_000);
    await files.shareFile({ ...outputFile, name: 'c.csv' }, () => {});
    expect(listFilePaths(Paths.cache)).toEqual(['shared/c.csv']);
  });
});

it.each([
  ['every cached copy', null, []],
  ['no copy of a backup that was just sent', '2027-01-07T09:00:00.000Z', ['shared/backup.zip']],
])('removes %s with the records of the device', async (_name, lastBackupAt, expectedPaths) => {
  jest.spyOn(Date, 'now').mockReturnValue(60_000);
  const { store } = await launchStore({ files });
  await files.shareFile({ name: 'backup.zip', mimeType: 'application/zip' }, () => {});
  await store.dispatch(updateSettings({ lastBackupAt }));
  await store.dispatch(signOut({ removesRecords: true }));
  expect(listFilePaths(Paths.cache)).toEqual(expectedPaths);
});

it('removes a day-old copy and a printed PDF at launch', async () => {
  await files.shareFile({ name: 'a.csv', mimeType: 'text/csv' }, () => {});
  new Directory(Paths.cache, 'Print').create();
  new File(Paths.cache, 'Print', 'report.pdf').create();
  await launchStore({ files });
  expect(listFilePaths(Paths.cache)).toEqual([]);
});

it('moves a household to another phone through the share sheet and the picker', async () => {
  const { rows, photoFiles } = buildSmallHousehold();
  const source = await launchDevice({ rows, photoFiles });
  await renderApp({ ...source.services, url: '/settings/backup', files });
  await pressControl('Send to another app');
  expect(sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
  // The user may have canceled the share sheet.
  expect(screen.getByText('No backup yet')).toBeVisible();
  await pressControl('Yes, it’s saved');
  expect(screen.getByText('Last backup Jan 7, 2027, 9:00 AM')).toBeVisible();
  screen.unmount();
  resetFileSystem();

  const target = await renderApp({ url: '/settings/backup', files });
  queuePickedFile(sharedFiles[0].name, sharedFiles[0].bytes);
  await pressControl('Choose backup file');
  expect(screen.getByText('Miso')).toBeVisible();
  expect(selectPets(target.store.getState())).toEqual([]);

  failNextWrite(target.services);
  await pressControl('Restore');
  expect(screen.getByText(/Couldn’t finish restoring/)).toBeVisible();
  await pressControl('Restore');
  expect(indexRowContents(listContentRows(target))).toEqual(indexRowContents(rows));
  expect(target.services.mediaStorage.files).toEqual(photoFiles);
  // The appointment, the dose and its follow-up.
  expect(target.services.notifications.pending.size).toBe(3);
  expect(target.services.notifications.pending).toEqual(source.services.notifications.pending);
  expect(listFilePaths(Paths.cache)).toEqual([]);
});

it('records a backup only once it is in the chosen directory, and replaces no earlier one', async () => {
  silenceWarnings();
  await renderApp({ url: '/settings/backup', files });
  cancelDirectoryPicker();
  await pressControl('Back up now');
  expect(screen.queryByRole('alert')).toBeNull();

  const directory = new Directory(Paths.document, 'drive');
  directory.create();
  Directory.pickDirectoryAsync.mockResolvedValue(directory);
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('ENOSPC'));
  shareAsync.mockRejectedValueOnce(createNativeError('ERR_SHARING_FAILED'));
  for (const label of ['Back up now', 'Send to another app']) {
    await pressControl(label);
    expect(screen.getByText(/Couldn’t make the backup/)).toBeVisible();
    expect(screen.getByText('No backup yet')).toBeVisible();
  }

  await pressControl('Back up now');
  expect(screen.getByText('Last backup Jan 7, 2027, 9:00 AM')).toBeVisible();
  await pressControl('Back up now');
  expect(listFilePaths(directory)).toEqual([
    'pet-records-backup-2027-01-07-2.zip',
    'pet-records-backup-2027-01-07.zip',
  ]);
  expect(listFilePaths(Paths.cache)).toEqual([]);
});

it('reports a corrupt backup and one that exceeds the pet limit', async () => {
  const bytes = await createBackupBytes(await launchDevice(buildSmallHousehold()));
  const { rows, addPet } = createHouseholdBuilder(1);
  for (const name of 'ABCD') addPet(name, 'Dog');
  await renderApp({ url: '/settings/backup', rows, files });

  queuePickedFile('backup.zip', bytes.slice(0, -1));
  await pressControl('Choose backup file');
  expect(screen.getByText(/The end of the file is missing/)).toBeVisible();
  expect(listFilePaths(Paths.cache)).toEqual([]);

  queuePickedFile('backup.zip', bytes);
  await pressControl('Choose backup file');
  expect(screen.getByText(/5 pets between them/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

it('backs up from the recovery screen, and says what the backup lacks', async () => {
  jest.useFakeTimers();
  const device = await launchDevice({ rows: buildSmallHousehold().rows });
  device.store.dispatch(unreadableShardsFound(['rows/weights/unreadable/0']));
  render(
    <SafeAreaProvider
      initialMetrics={{
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      }}
    >
      <AppProviders {...device}>
        <RecoveryScreen error={new Error('Render failed')} retry={jest.fn()} />
      </AppProviders>
    </SafeAreaProvider>,
  );
  await pressControl('Back up now');
  expect(device.services.files.sharedFiles).toHaveLength(1);
  expect(screen.getByText(/lacks 2 photos/)).toBeVisible();
  expect(screen.getByText(/can’t be read, so this backup lacks them/)).toBeVisible();
});

it('stores a PDF, and nothing after a canceled, failed or rejected pick or a full disk', async () => {
  silenceWarnings();
  const { rows, pet } = buildSmallHousehold();
  await renderApp({
    url: `/pets/${pet.id}/documents`,
    rows,
    files,
    mediaStorage: createMediaStorage(),
  });
  await pressControl('Add document');
  await pressControl('Choose file');
  expect(screen.queryByRole('alert')).toBeNull();
  getDocumentAsync.mockRejectedValueOnce(createNativeError('ERR_FAILED_TO_READ_DOCUMENT'));
  await pressControl('Choose file');
  expect(screen.getByText(/Couldn’t get that file/)).toBeVisible();
  queuePickedFile('letter.docx', 'PK');
  await pressControl('Choose file');
  expect(screen.getByText(/“letter.docx” isn’t a PDF/)).toBeVisible();
  expect(listFilePaths(Paths.cache)).toEqual([]);

  queuePickedFile('Blood panel.pdf', PDF_BYTES);
  await pressControl('Choose file');
  const fullDisk = simulateFullDisk();
  await pressControl('Save');
  fullDisk.mockRestore();
  expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  expect(listFilePaths(Paths.document)).toEqual([]);
  await pressControl('Save');
  expect(listFilePaths(Paths.document)).toEqual([
    expect.stringMatching(/^photos\/full\/.{36}\.pdf$/),
  ]);
  expect(listFilePaths(Paths.cache)).toEqual([]);

  await pressControl(/^Blood panel/);
  await pressControl('Share Blood panel');
  const expectedFile = { name: 'Blood panel.pdf', mimeType: 'application/pdf', bytes: PDF_BYTES };
  expect([viewedFiles, sharedFiles]).toEqual([[expectedFile], [expectedFile]]);
  isRunningInExpoGo.mockReturnValueOnce(true);
  await pressControl(/^Blood panel/);
  expect(sharedFiles).toEqual([expectedFile, expectedFile]);
});

it('reports a missing viewer and a failed share sheet', async () => {
  silenceWarnings();
  const household = buildFullHousehold();
  const { services } = await launchDevice(household);
  await renderApp({ ...services, url: `/pets/${household.pet.id}/documents`, files });
  viewDocument.mockRejectedValueOnce(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));
  await pressControl(/^Blood panel/);
  expect(screen.getByText(/No viewer opened/)).toBeVisible();
  shareAsync.mockRejectedValueOnce(createNativeError('ERR_SHARING_FAILED'));
  await pressControl('Share Blood panel');
  expect(screen.getByText(/Couldn’t share this file/)).toBeVisible();
});
