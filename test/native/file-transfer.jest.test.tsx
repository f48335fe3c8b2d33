import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { render, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createFileExchange } from '../../apps/mobile/src/platform/native/file-exchange';
import { AppProviders } from '../../apps/mobile/src/shell/app-providers';
import { RecoveryScreen } from '../../apps/mobile/src/shell/recovery-screen';
import { unreadableShardsFound } from '../../apps/mobile/src/store/persistence/storage-slice';
import { selectPetRecords, selectPets } from '../../apps/mobile/src/store/pets/pet-selectors';
import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { createBackupBytes, launchDevice, listTableRows } from '../support/backup';
import { buildSmallHousehold, indexRowContents } from '../support/backup-household';
import { listFilePaths, resetFileSystem } from './doubles/file-system';
import { pressControl, renderApp } from './support/render-app';
import { failNextWrite } from './support/storage-failure';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createFileExchange();
let sharedFiles;

beforeEach(() => {
  resetFileSystem();
  sharedFiles = [];
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    if (!uri.startsWith('file://'))
      throw new Error(`Only file URIs can be shared, received ${uri}`);
    const file = new File(uri);
    sharedFiles.push({ name: file.name, mimeType, bytes: await file.bytes() });
  });
});
afterEach(() => jest.restoreAllMocks());

/** The picker copies the chosen file into the cache directory. */
function queuePickedFile(name, content) {
  getDocumentAsync.mockImplementationOnce(async () => {
    const file = new File(Paths.cache, 'picked-copy');
    file.write(content);
    return { canceled: false, assets: [{ name, uri: file.uri }] };
  });
}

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

it('moves a household to another phone through the share sheet and the picker', async () => {
  const { rows, photoFiles } = buildSmallHousehold();
  const source = await launchDevice({ rows, photoFiles });
  await renderApp({ ...source.services, url: '/settings/backup', files });
  await pressControl('Back up now');
  expect(sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
  expect(screen.getByText('Last backup Jan 7, 2027, 9:00 AM')).toBeVisible();
  screen.unmount();

  const target = await renderApp({ url: '/settings/backup', files });
  queuePickedFile(sharedFiles[0].name, sharedFiles[0].bytes);
  await pressControl('Choose backup file');
  expect(screen.getByText('Miso')).toBeVisible();
  expect(selectPets(target.store.getState())).toEqual([]);

  failNextWrite(target.services);
  await pressControl('Restore');
  expect(screen.getByText(/Couldn’t finish restoring/)).toBeVisible();
  await pressControl('Restore');
  expect(indexRowContents(listTableRows(target))).toEqual(indexRowContents(rows));
  expect(target.services.mediaStorage.files).toEqual(photoFiles);
  expect(target.services.notifications.pending.size).toBe(2);
  expect(target.services.notifications.pending).toEqual(source.services.notifications.pending);
  expect(listFilePaths(Paths.cache)).not.toContain('picked-copy');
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

it('imports a UTF-16 file once its questions are answered', async () => {
  const { rows, pet } = buildSmallHousehold();
  const { store } = await renderApp({ url: '/settings/import', rows, files });
  const text = '\uFEFFDate\tType\tCost\n03/04/2020\tCafé\t5\n03/04/2020\tFood\tfree lunch';
  queuePickedFile('diary.txt', new Uint8Array(Buffer.from(text, 'utf16le')));
  await pressControl('Choose CSV file');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await pressControl('Date order: Automatic');
  await pressControl('Month first', 'radio');
  await pressControl('Pet: Choose');
  await pressControl('Miso (Cat)', 'radio');
  expect(screen.getByText('Line 3')).toBeVisible();
  await pressControl('Import 1 event');
  expect(screen.getByText('Imported 1 event')).toBeVisible();
  expect(selectPetRecords(store.getState(), pet).events[1]).toMatchObject({ date: '2020-03-04' });
  expect(listTableRows({ store }).map(({ row }) => row.label)).toContain('Café');
});

it('shares a table and the calendar', async () => {
  await renderApp({ url: '/settings/export', rows: buildSmallHousehold().rows, files });
  await pressControl(/^Weights/);
  await pressControl(/^Calendar file/);
  expect(
    sharedFiles.map(({ mimeType, bytes }) => [mimeType, Buffer.from(bytes).toString()]),
  ).toEqual([
    ['text/csv', '\uFEFFPet,Date,Weight,Unit\r\nMiso,2027-01-04,4.25,kg\r\n'],
    ['text/calendar', expect.stringContaining('RRULE:FREQ=DAILY')],
  ]);
});
