import { readFileSync } from 'node:fs';

import { isRevivedWithoutContent } from '@pet-records/domain/sync/blank-rows';
import { reviveRow } from '@pet-records/domain/sync/row-versions';
import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { createMemoryStorage } from '../../dev/fakes/memory-storage';
import { restoreBytes } from '../support/backup';
import {
  createSinglePetBuilder,
  getDose,
  setClock,
  syncInOrder,
  useSyncServer,
} from './use-sync-server';

// The storage is that of a version 1 app after it restored the backup over the erased tombstones of
// its pet. The dates of the weight and the training entry had been edited, and so are not blank.

const readFixture = (name) =>
  readFileSync(new URL(`../fixtures/sync/v1/restored-over-tombstones/${name}`, import.meta.url));
const entries = Object.entries(JSON.parse(readFixture('storage.json')));
const blankChanges = ['pets', 'healthEntries', 'weights', 'events', 'trainingEntries'].map(
  (table) => {
    const [, shard] = entries.find(([key]) => key.startsWith(`rows/${table}/`));
    const [{ row }] = JSON.parse(shard).rows;
    return { table, id: row.id, row };
  },
);
const [pet, entry, weight] = blankChanges.map(({ row }) => row);
const listBlankRows = (device) =>
  blankChanges.flatMap(({ table, row }) => device.getRow(table, row) ?? []);

const { server, addDevice } = await useSyncServer();

it('refuses every blank row on the server', async () => {
  const results = await (await server.signInSubscriber()).pushChanges(blankChanges);
  expect(results.map(({ status }) => status)).toEqual(blankChanges.map(() => 'invalid'));
});

it('removes the blank rows when the app is updated, and restores their content from the same backup', async () => {
  const user = await server.signInSubscriber();
  const device = await addDevice(null, { storage: createMemoryStorage(entries) });
  expect(listBlankRows(device)).toEqual([]);

  setClock(device, '2027-01-07T11:30Z');
  await restoreBytes(device, readFixture('backup.zip'));
  await device.signIn(user.email);
  const otherDevice = await addDevice(user);
  await syncInOrder(device, otherDevice);
  expect(otherDevice.getRow('pets', pet).name).toBe('Miso');
  expect(otherDevice.getRow('weights', weight).valueKg).toBe(4.2);
  expect(getDose(otherDevice, entry, '2027-01-05T08:00').state).toBe('done');
});

it('omits the blank rows of a backup', async () => {
  const tables = Object.fromEntries(blankChanges.map(({ table, row }) => [table, [row]]));
  const json = JSON.stringify({ format: 'pet-record-manager-backup', formatVersion: 1, tables });
  const device = await addDevice(null);
  await restoreBytes(device, zipSync({ 'backup.json': strToU8(json) }));
  expect(listBlankRows(device)).toEqual([]);
});

it('does not take a restored row for a blank one because one of its values is blank', () => {
  const { addPet, addEvent } = createSinglePetBuilder();
  const rows = { pets: addPet('-', 'Cat'), events: addEvent({ date: '1970-01-01' }) };
  for (const [table, row] of Object.entries(rows))
    expect(isRevivedWithoutContent(table, reviveRow(row, undefined, 0))).toBe(false);
});
