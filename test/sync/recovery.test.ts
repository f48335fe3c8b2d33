import { rm } from 'node:fs/promises';
import path from 'node:path';

import { expect, it, vi } from 'vitest';

import { syncBeforeAccountDeletion } from '../../apps/mobile/src/store/account/delete-account';
import { enqueueWrite } from '../../apps/mobile/src/store/persistence/write-queue';
import { createRecords, updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { createJpegBytes } from '../support/server/sample-changes';
import {
  createSinglePetBuilder,
  dropResponse,
  getDose,
  setClock,
  syncInOrder,
  useSyncServer,
} from './use-sync-server';

const { server, addDevice, startSyncedPair } = await useSyncServer();
const { rows, pet, addEvent, addDailyEntry } = createSinglePetBuilder();
const event = addEvent({ details: 'Bath' });
const entry = addDailyEntry();

const editPet = (device, changes) => device.dispatch(updateRow('pets', pet, changes));

async function createRecord(device, table, fields) {
  const id = device.services.generateId();
  await device.dispatch(createRecords(table, [{ id, fields: { ...fields, petId: pet.id } }]));
  return device.getRow(table, { id, petId: pet.id });
}

it('pulls the rows of an unreadable shard again, once, and leaves the shard untouched', async () => {
  const { deviceA } = await startSyncedPair(rows);
  const key = `rows/events/${pet.id}/0`;
  deviceA.services.storage.entries.set(key, '{"rows":[');
  await deviceA.restart();
  expect(deviceA.getState().storage.unreadableKeys).toEqual([key]);

  expect(await deviceA.dispatch(syncBeforeAccountDeletion())).toBe(true);
  const { pullCursor } = deviceA.getState().documents.account;
  await deviceA.restart();
  expect(deviceA.getRow('events', event)).toEqual(event);
  expect(deviceA.getState()).toMatchObject({
    storage: { unreadableKeys: [] },
    documents: { account: { pullCursor } },
  });
  expect(deviceA.services.storage.entries.get(key)).toBe('{"rows":[');
});

/** Copies the account's rows in every table. Resolves to a function that puts them back. */
async function dumpAccount({ userId }) {
  const { query, mediaDirectory } = server.storage;
  const columns = await query(
    "SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'",
  );
  const tables = ['users', ...columns.map((column) => column.table_name)];
  const formatSource = (table) =>
    `${table} WHERE ${table === 'users' ? 'id' : 'user_id'} = '${userId}'`;
  await query('CREATE SCHEMA dump');
  for (const table of tables)
    await query(`CREATE TABLE dump.${table} AS SELECT * FROM ${formatSource(table)}`);
  return async () => {
    for (const table of tables.toReversed()) await query(`DELETE FROM ${formatSource(table)}`);
    for (const table of tables) await query(`INSERT INTO ${table} SELECT * FROM dump.${table}`);
    await rm(path.join(mediaDirectory, userId), { recursive: true });
  };
}

it('sends the rows and files that a restored server lacks, also after another device has pushed', async () => {
  const { user, deviceA, deviceB } = await startSyncedPair(rows);
  const restoreDump = await dumpAccount(user);
  const photo = await createRecord(deviceA, 'photos', { takenAt: '2027-01-07T09:00:00.000Z' });
  const photoBytes = createJpegBytes();
  await deviceA.services.mediaStorage.writeBytes(photo.id, photoBytes);
  await editPet(deviceA, { notes: 'After the dump' });
  await deviceA.sync();

  await restoreDump();
  server.clock.advanceByMs(60_000);
  await editPet(deviceB, { name: 'After the restore' });
  const newDevice = await addDevice(user);
  await syncInOrder(deviceB, deviceA, newDevice);
  expect(newDevice.getRow('pets', pet)).toMatchObject({
    notes: 'After the dump',
    name: 'After the restore',
  });
  expect(newDevice.getRowsById()).toEqual(deviceA.getRowsById());
  expect((await user.request('GET', `/media/${photo.id}`)).body).toEqual(photoBytes);
});

it('behaves normally after a clock that was 5 years ahead is right again', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  setClock(deviceA, '2032-01-07T09:00Z');
  await editPet(deviceA, { name: 'Ahead', breed: 'Siamese' });
  const newEntry = await createRecord(deviceA, 'healthEntries', entry);
  setClock(deviceB, '2027-01-07T09:30Z');
  await editPet(deviceB, { name: 'Later' });
  setClock(deviceA, '2027-01-07T10:00Z');
  await syncInOrder(deviceB, deviceA, deviceB);
  expect(deviceB.getRow('pets', pet)).toMatchObject({ name: 'Later', breed: 'Siamese' });

  await editPet(deviceA, { breed: 'Earlier' });
  setClock(deviceB, '2027-01-07T11:00Z');
  await editPet(deviceB, { breed: 'Latest' });
  await syncInOrder(deviceA, deviceB, deviceA);
  expect(deviceA.getRow('pets', pet).breed).toBe('Latest');
  setClock(deviceB, '2027-01-07T20:01Z');
  await vi.waitFor(() => expect(getDose(deviceB, newEntry).state).toBe('overdue'));
});

it('keeps the last edit of a device whose clock stays a week ahead, across a lost response', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  setClock(deviceA, '2027-01-14T09:00Z');
  await editPet(deviceA, { name: 'First' });
  deviceA.interceptRequests('POST /sync/push', dropResponse);
  await deviceA.trySync();
  await editPet(deviceA, { name: 'Second' });
  await syncInOrder(deviceA, deviceB);
  expect(deviceB.getRow('pets', pet).name).toBe('Second');
  expect(deviceA.getPendingCount()).toBe(0);
});

it('keeps only the unsent edit of a row whose future timestamps the server has replaced', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  const updatedAt = '2032-01-01T00:00:00.000Z';
  const row = {
    ...pet,
    name: 'Ahead',
    breed: 'Ahead',
    updatedAt,
    fieldUpdatedAt: { name: updatedAt, breed: updatedAt },
  };
  const rowWrite = { table: 'pets', storedRow: { row, serverUpdatedAt: updatedAt } };
  await deviceB.dispatch(enqueueWrite(({ writeStoredRows }) => writeStoredRows([rowWrite])));
  await editPet(deviceA, { name: 'Later', breed: 'Ahead' });
  await editPet(deviceB, { breed: 'Unsent' });
  await syncInOrder(deviceA, deviceB, deviceA);
  expect(deviceA.getRow('pets', pet)).toMatchObject({ name: 'Later', breed: 'Unsent' });
});
