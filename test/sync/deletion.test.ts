import { expect, it } from 'vitest';

import { checkEntitlement } from '../../apps/mobile/src/store/entitlement/check-entitlement';
import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import { restoreRecords } from '../../apps/mobile/src/store/tables/delete-records';
import { createRecords, updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import {
  createSinglePetBuilder,
  deleteRecord,
  dropResponse,
  getDose,
  markDose,
  readStoredText,
  setClock,
  syncInOrder,
  useSyncServer,
} from './use-sync-server';

const { server, addDevice, startSyncedPair } = await useSyncServer();
const { rows, pet, addEvent, addDailyEntry } = createSinglePetBuilder();
pet.microchip = 'Private chip';
const event = addEvent({ details: 'Private event' });
const entry = addDailyEntry({ details: 'Private medicine' });

async function expectErased(pattern, user, ...devices) {
  expect(JSON.stringify(await user.pullAllChanges())).not.toMatch(pattern);
  for (const device of devices) expect(readStoredText(device)).not.toMatch(pattern);
}

it('sends only ids and times of a pet that was deleted before its owner subscribed', async () => {
  const user = await server.signIn();
  const device = await addDevice(user, { rows });
  await device.dispatch(deletePet(pet.id));
  await user.subscribe('monthly');
  await device.dispatch(checkEntitlement());
  await device.sync();
  expect(await user.pullAllChanges()).toHaveLength(rows.length);
  await expectErased(/Private|Miso/, user, device);
});

it.each(['before', 'after'])(
  'erases a record that syncs %s the deletion of its pet',
  async (order) => {
    const { user, deviceA, deviceB } = await startSyncedPair(rows);
    await deviceA.dispatch(deletePet(pet.id));
    await deviceB.dispatch(
      createRecords('events', [{ id: deviceB.services.generateId(), fields: event }]),
    );
    if (order === 'before') await deviceB.sync();
    await syncInOrder(deviceA, deviceB, deviceA, deviceB);
    await expectErased(/Private|Miso/, user, deviceA, deviceB);
  },
);

it('refuses the save of an editor whose pet another device has deleted', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await deviceA.dispatch(deletePet(pet.id));
  await syncInOrder(deviceA, deviceB);
  await expect(deviceB.dispatch(updateRow('pets', pet, { notes: 'Shy' }))).rejects.toMatchObject({
    reason: { key: 'common.petDeleted' },
  });
  expect(deviceB.getRow('pets', pet)).toBeUndefined();
});

async function deleteEntryDuringDose() {
  const pair = await startSyncedPair(rows);
  const deletedRecords = await deleteRecord(pair.deviceA, 'healthEntries', entry);
  await markDose(pair.deviceB, entry, { notes: 'With food' });
  await syncInOrder(pair.deviceA, pair.deviceB, pair.deviceA);
  return { ...pair, deletedRecords };
}

it('erases a log that arrives for a deleted entry, once Undo is no longer possible', async () => {
  const { user, deviceA, deviceB } = await deleteEntryDuringDose();
  setClock(deviceA, '2027-01-07T09:11Z');
  await syncInOrder(deviceA, deviceA, deviceB);
  await expectErased(/With food|medicine/, user, deviceA, deviceB);
});

it('keeps a dose that was given while another device deleted its entry and undid that', async () => {
  const { deviceA, deviceB, deletedRecords } = await deleteEntryDuringDose();
  await deviceA.dispatch(restoreRecords(deletedRecords));
  await syncInOrder(deviceA, deviceB);
  for (const device of [deviceA, deviceB]) expect(getDose(device, entry).state).toBe('done');
});

it('sends no log before the server has its restored entry', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  const deletedRecords = await deleteRecord(deviceA, 'healthEntries', entry);
  await deleteRecord(deviceB, 'healthEntries', entry);
  await deviceB.sync();
  await deviceA.dispatch(restoreRecords(deletedRecords));
  await markDose(deviceA, entry);
  // The entry is stale, and the connection breaks before it is sent again.
  deviceA.interceptRequests('POST /sync/push', dropResponse);
  await deviceA.trySync();

  setClock(deviceB, '2027-01-07T10:00Z');
  await syncInOrder(deviceB, deviceB, deviceA, deviceB);
  for (const device of [deviceA, deviceB]) expect(getDose(device, entry).state).toBe('done');
});
