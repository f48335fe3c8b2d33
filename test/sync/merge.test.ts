import { expect, it, vi } from 'vitest';

import {
  selectCurrency,
  updateHouseholdSettings,
} from '../../apps/mobile/src/store/household/household-settings';
import { selectLocalTime } from '../../apps/mobile/src/store/household/household-time';
import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import { selectAllPetRecords } from '../../apps/mobile/src/store/pets/pet-selectors';
import { restoreRecords } from '../../apps/mobile/src/store/tables/delete-records';
import { createRecords, updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { createBackupBytes, restoreBytes } from '../support/backup';
import { buildEditCommand } from '../support/treatment-device';
import {
  createSinglePetBuilder,
  deleteRecord,
  dropResponse,
  getDose,
  listTriggerTimes,
  markDose,
  runBeforeRequest,
  setClock,
  syncInOrder,
  useSyncServer,
} from './use-sync-server';

const { server, addDevice, startSyncedPair } = await useSyncServer();
const { rows, pet, addEvent, addDailyEntry, getLookupId } = createSinglePetBuilder();
const event = addEvent({ cost: 20 });
const entry = addDailyEntry({ end: '2027-01-08', hasFollowUp: false });

const editPet = (device, changes) => device.dispatch(updateRow('pets', pet, changes));

function expectPet(devices, expectedFields) {
  for (const device of devices) {
    expect(device.getRow('pets', pet)).toMatchObject(expectedFields);
    expect(device.getPendingCount()).toBe(0);
  }
}

function expectTriggers(device, expectedTimes) {
  return vi.waitFor(() => expect(listTriggerTimes(device)).toEqual(expectedTimes), 10_000);
}

it('delivers an edit that is pushed after a later sync of another device', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  setClock(deviceA, '2027-01-08T09:00Z');
  await editPet(deviceA, { notes: 'Offline edit' });
  for (const [device, instant] of [
    [deviceB, '2027-01-08T10:00Z'],
    [deviceA, '2027-01-08T11:00Z'],
  ]) {
    setClock(device, instant);
    server.clock.setNowMs(Date.parse(instant));
    await device.dispatch(updateRow('events', event, { details: instant }));
    await syncInOrder(device, device);
  }
  await deviceB.sync();
  expectPet([deviceB], { notes: 'Offline edit' });
});

it('keeps concurrent edits of different fields', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await editPet(deviceA, { notes: 'Shy' });
  await editPet(deviceB, { sortIndex: -5 });
  await syncInOrder(deviceA, deviceB, deviceA);
  expectPet([deviceA, deviceB], { notes: 'Shy', sortIndex: -5 });
});

it.each(['first', 'last'])('keeps the later edit of one field if it syncs %s', async (order) => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await editPet(deviceA, { name: 'Earlier' });
  setClock(deviceB, '2027-01-07T09:01Z');
  await editPet(deviceB, { name: 'Later' });
  if (order === 'first') await deviceB.sync();
  await syncInOrder(deviceA, deviceB, deviceA);
  expectPet([deviceA, deviceB], { name: 'Later' });
});

it("merges a push that arrives between another device's pull and push", async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await editPet(deviceA, { notes: 'Shy' });
  setClock(deviceB, '2027-01-07T10:00Z');
  await editPet(deviceB, { breed: 'Siamese' });
  deviceB.interceptRequests('POST /sync/push', runBeforeRequest(deviceA.sync));
  await syncInOrder(deviceB, deviceA);
  expectPet([deviceA, deviceB], { notes: 'Shy', breed: 'Siamese' });
});

it('undoes a delete whose response was lost', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  const deletedRecords = await deleteRecord(deviceA, 'events', event);
  deviceA.interceptRequests('POST /sync/push', dropResponse);
  expect(await deviceA.trySync()).toBe('unreachable');
  await deviceB.sync();
  expect(deviceB.getRow('events', event)).toBeUndefined();

  await deviceA.dispatch(restoreRecords(deletedRecords));
  await syncInOrder(deviceA, deviceB);
  expect(deviceA.getRow('events', event)).toMatchObject({ cost: 20 });
  expect(deviceB.getRowsById()).toEqual(deviceA.getRowsById());
});

it('lets a device whose clock is a day slow overwrite what it has pulled', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await editPet(deviceA, { name: 'First' });
  await syncInOrder(deviceA, deviceB);
  setClock(deviceB, '2027-01-06T09:00Z');
  await editPet(deviceB, { name: 'Second' });
  await syncInOrder(deviceB, deviceA);
  expectPet([deviceA, deviceB], { name: 'Second' });
});

it('keeps a row pending that is edited while its push is in flight', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await editPet(deviceA, { name: 'Sent' });
  const editPetAgain = () => editPet(deviceA, { name: 'Edited in flight' });
  deviceA.interceptRequests('POST /sync/push', runBeforeRequest(editPetAgain));
  await deviceA.sync();
  await deviceA.restart();
  expect(deviceA.getPendingCount()).toBe(1);

  await syncInOrder(deviceA, deviceB);
  expectPet([deviceA, deviceB], { name: 'Edited in flight' });
});

it('neither duplicates nor reverts a renamed default species on a fresh install', async () => {
  const { user, deviceA } = await startSyncedPair(rows);
  const species = { id: getLookupId('species', 'Cat') };
  await deviceA.dispatch(updateRow('lookupItems', species, { label: 'Feline' }));
  await deviceA.sync();
  const expectedRows = deviceA.getRowsById();

  const freshDevice = await addDevice(user);
  await syncInOrder(freshDevice, deviceA);
  expect(freshDevice.getRow('lookupItems', species).label).toBe('Feline');
  expect(freshDevice.getRowsById()).toEqual(expectedRows);
  expect(deviceA.getRowsById()).toEqual(expectedRows);
});

it('hides records that are added to a pet while another device deletes it', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await deviceA.dispatch(deletePet(pet.id));
  for (const [table, fields] of Object.entries({
    events: event,
    healthEntries: { ...entry, reminderOffsetMin: 60 },
  })) {
    await deviceB.dispatch(createRecords(table, [{ id: deviceB.services.generateId(), fields }]));
  }
  await vi.waitFor(() => expect(deviceB.services.notifications.pending.size).toBe(4));

  await syncInOrder(deviceA, deviceB, deviceA);
  for (const device of [deviceA, deviceB]) {
    // Costs and Upcoming read records only through this selector.
    expect(selectAllPetRecords(device.getState())).toEqual([]);
    await expectTriggers(device, []);
  }
});

it('keeps both logs of a dose that two devices mark offline', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  const logA = await markDose(deviceA, entry, { notes: 'With food' });
  const logB = await markDose(deviceB, entry, { cost: 2 });
  await syncInOrder(deviceA, deviceB, deviceA);
  for (const device of [deviceA, deviceB]) {
    const { state, logs } = getDose(device, entry);
    expect([state, new Set(logs)]).toEqual(['done', new Set([logA, logB])]);
  }
});

it.each([
  [
    'marks it and undoes',
    async (device) => deleteRecord(device, 'healthLogs', await markDose(device, entry)),
  ],
  ['skips it', (device) => markDose(device, entry, { status: 'skipped' })],
])('keeps a given dose when an offline device %s later', async (_description, changeDose) => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  const log = await markDose(deviceA, entry);
  setClock(deviceB, '2027-01-07T09:05Z');
  await changeDose(deviceB);
  await syncInOrder(deviceA, deviceB, deviceA);
  for (const device of [deviceA, deviceB]) {
    expect(getDose(device, entry)).toMatchObject({
      state: 'done',
      logs: expect.arrayContaining([log]),
    });
  }
});

it('counts a dose that one device marks while another moves it', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  const start = '2027-01-07T21:00';
  setClock(deviceA, '2027-01-07T19:00Z');
  const time = selectLocalTime(deviceA.getState());
  await deviceA.dispatch(buildEditCommand(getDose(deviceA, entry).treatment, time, { start }));
  setClock(deviceB, '2027-01-07T20:00Z');
  await markDose(deviceB, entry);
  await syncInOrder(deviceA, deviceB, deviceA);
  for (const device of [deviceA, deviceB]) {
    expect(getDose(device, entry, start).state).toBe('done');
    await expectTriggers(device, ['01-08T21:00']);
  }
});

it('keeps later edits when a new phone restores an old backup and then signs in', async () => {
  const { user, deviceA } = await startSyncedPair(rows);
  await editPet(deviceA, { notes: 'Old' });
  const backupBytes = await createBackupBytes(deviceA);
  setClock(deviceA, '2027-01-07T10:00Z');
  await editPet(deviceA, { notes: 'Later' });
  await deviceA.sync();

  const newPhone = await addDevice(null);
  setClock(newPhone, '2027-01-07T11:00Z');
  await restoreBytes(newPhone, backupBytes);
  await newPhone.signIn(user.email);
  await syncInOrder(newPhone, deviceA);
  expectPet([deviceA, newPhone], { notes: 'Later' });
});

it('gives the chosen currency to a second device, and to one that restores a backup', async () => {
  const { user, deviceA } = await startSyncedPair(rows);
  await deviceA.dispatch(updateHouseholdSettings({ currency: '€' }));
  const [syncedDevice, restoredDevice] = [await addDevice(user), await addDevice(null)];
  await syncInOrder(deviceA, syncedDevice, deviceA);
  await restoreBytes(restoredDevice, await createBackupBytes(deviceA));
  for (const device of [deviceA, syncedDevice, restoredDevice]) {
    expect(selectCurrency(device.getState())).toBe('€');
  }
});

it('replaces and cancels notifications after a synced edit and delete', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await expectTriggers(deviceB, ['01-07T20:00', '01-08T20:00']);

  await deviceA.dispatch(updateRow('healthEntries', entry, { reminderOffsetMin: 60 }));
  await syncInOrder(deviceA, deviceB);
  await expectTriggers(deviceB, ['01-07T19:00', '01-08T19:00']);

  await deleteRecord(deviceA, 'healthEntries', entry);
  await syncInOrder(deviceA, deviceB);
  await expectTriggers(deviceB, []);
});
