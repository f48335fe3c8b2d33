import { expect, it, vi } from 'vitest';

import { markDose } from '../../apps/mobile/src/store/care/dose-thunks';
import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import { selectAllPetRecords } from '../../apps/mobile/src/store/pets/pet-selectors';
import { listStoredRows } from '../../apps/mobile/src/store/tables/row-selectors';
import { createRecords, updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import {
  createSinglePetBuilder,
  dropResponse,
  runBeforeRequest,
  setClock,
  syncInOrder,
  useSyncServer,
} from './use-sync-server';

const { server, addDevice, startSyncedPair } = await useSyncServer();
const { rows, pet, addEvent, addDailyEntry, getLookupId } = createSinglePetBuilder();
const event = addEvent({ cost: 20 });
const entry = addDailyEntry({ end: '2027-01-08' });

const editPet = (device, changes) => device.dispatch(updateRow('pets', pet, changes));

function expectPet(devices, expectedFields) {
  for (const device of devices) {
    expect(device.getRow('pets', pet)).toMatchObject(expectedFields);
    expect(device.getPendingCount()).toBe(0);
  }
}

function expectTriggers(device, expectedInstants) {
  const { pending } = device.services.notifications;
  return vi.waitFor(() =>
    expect([...pending.values()].map(({ triggerMs }) => triggerMs).sort()).toEqual(
      expectedInstants.map(Date.parse),
    ),
  );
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
  await deviceA.dispatch(updateRow('events', event, { deleted: true }));
  deviceA.interceptRequests('POST /sync/push', dropResponse);
  expect(await deviceA.trySync()).toBe('unreachable');
  await deviceB.sync();
  expect(deviceB.getRow('events', event)).toBeUndefined();

  await deviceA.dispatch(updateRow('events', event, { deleted: false }));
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
  for (const [table, fields] of Object.entries({ events: event, healthEntries: entry })) {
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

it('stores one log for a dose that two devices mark offline', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  const dose = { petId: pet.id, healthEntryId: entry.id, occurrenceStart: entry.start };
  await deviceA.dispatch(markDose(dose, { status: 'done', notes: 'With food' }));
  setClock(deviceB, '2027-01-07T09:05Z');
  await deviceB.dispatch(markDose(dose, { status: 'done', cost: 2 }));
  await syncInOrder(deviceA, deviceB, deviceA);
  for (const device of [deviceA, deviceB]) {
    expect(listStoredRows(device.getState(), 'healthLogs')).toMatchObject([
      { row: { status: 'done', notes: 'With food', cost: 2, deleted: false } },
    ]);
  }
});

it('replaces and cancels notifications after a synced edit and delete', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await expectTriggers(deviceB, ['2027-01-07T20:00Z', '2027-01-08T20:00Z']);

  await deviceA.dispatch(updateRow('healthEntries', entry, { reminderOffsetMin: 60 }));
  await syncInOrder(deviceA, deviceB);
  await expectTriggers(deviceB, ['2027-01-07T19:00Z', '2027-01-08T19:00Z']);

  await deviceA.dispatch(updateRow('healthEntries', entry, { deleted: true }));
  await syncInOrder(deviceA, deviceB);
  await expectTriggers(deviceB, []);
});
