import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { createMemoryStorage } from '../../dev/fakes/memory-storage';
import { launchDevice, listTableRows, restoreBytes } from '../support/backup';
import { indexRowContents } from '../support/backup-household';
import { launchStore } from '../support/store';

// The fixtures are what an installed app has written. A format change adds new ones beside them.

const readFixture = (path) => readFileSync(new URL(`../fixtures/${path}`, import.meta.url));
const readJsonFixture = (path) => JSON.parse(readFixture(path));

it('loads a device state of format 1 whole', async () => {
  const storage = createMemoryStorage(Object.entries(readJsonFixture('device/v1/storage.json')));
  const { store } = await launchStore({ storage });
  const { tables, documents } = readJsonFixture('device/v1/expected.json');
  expect(store.getState().storage).toMatchObject({ status: 'ready', unreadableKeys: [] });
  expect(store.getState().tables).toEqual(tables);
  expect(store.getState().documents).toMatchObject(documents);
});

it('restores a backup of format 1 whole', async () => {
  const device = await launchDevice();
  await restoreBytes(device, readFixture('backup/v1/backup.zip'));
  const { rows, photoFiles } = readJsonFixture('backup/v1/expected.json');
  expect(indexRowContents(listTableRows(device))).toEqual(indexRowContents(rows));
  const restoredFiles = [...device.services.photoStorage.files];
  expect(restoredFiles.map(([id, bytes]) => [id, Buffer.from(bytes).toString('base64')])).toEqual(
    Object.entries(photoFiles),
  );
});
