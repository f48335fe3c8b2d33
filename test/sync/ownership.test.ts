import { readFileSync } from 'node:fs';

import { expect, it, vi } from 'vitest';

import { deleteAccount } from '../../apps/mobile/src/store/account/delete-account';
import { signOut } from '../../apps/mobile/src/store/account/sign-out';
import {
  cancelUnconfirmedDeletion,
  listUnconfirmedDeletions,
} from '../../apps/mobile/src/store/account/unconfirmed-deletions';
import {
  selectTimeZone,
  updateHouseholdSettings,
} from '../../apps/mobile/src/store/household/household-settings';
import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import { selectSettings, updateSettings } from '../../apps/mobile/src/store/settings/settings';
import { deleteWithChildren } from '../../apps/mobile/src/store/tables/cascade';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { createMemoryStorage } from '../../dev/fakes/memory-storage';
import { createJpegBytes } from '../support/server/sample-changes';
import {
  createSinglePetBuilder,
  deleteRecord,
  listTriggerTimes,
  readStoredText,
  setClock,
  syncInOrder,
  useSyncServer,
} from './use-sync-server';

const { server, addDevice } = await useSyncServer();
const { rows, pet, addEvent, addPhoto, addDailyEntry, getLookupId } = createSinglePetBuilder();
const [event, photo] = [addEvent(), addPhoto(), addDailyEntry()];
const photoBytes = createJpegBytes();

async function addOwnedDevice(owner) {
  const device = await addDevice(owner, { rows });
  await device.services.mediaStorage.writeBytes(photo.id, photoBytes);
  await device.trySync();
  return device;
}

/** Resolves to the question that the sign-in asked, if any. */
async function switchAccount(device, user, choice) {
  const chooseAccountChange = vi.fn(async () => choice);
  await device.dispatch(signOut());
  await device.signIn(user.email, chooseAccountChange);
  await device.trySync();
  return chooseAccountChange.mock.lastCall?.[0];
}

async function expectWholePet(user) {
  const liveIds = (await user.pullAllChanges())
    .filter(({ row }) => !row.deleted)
    .map(({ id }) => id);
  expect(liveIds.sort()).toEqual(rows.map(({ row }) => row.id).sort());
  expect((await user.request('GET', `/media/${photo.id}`)).body).toEqual(photoBytes);
}

async function expectNoRecords(device) {
  expect(readStoredText(device)).not.toContain(pet.id);
  expect(device.services.mediaStorage.files.size).toBe(0);
  await vi.waitFor(() => expect(listTriggerTimes(device)).toEqual([]), 10_000);
}

it("asks before a free user's records enter a subscriber's account, and then copies them", async () => {
  const [freeUser, subscriber] = [await server.signIn(), await server.signInSubscriber()];
  const device = await addOwnedDevice(freeUser);
  expect(await switchAccount(device, subscriber, 'cancel')).toEqual({
    ownerEmail: freeUser.email,
    isOwnerUnknown: false,
    email: subscriber.email,
    hasUnsyncedRecords: true,
    missingFileCount: 0,
  });
  expect(device.getState().documents.account).toMatchObject({
    session: null,
    owner: { email: freeUser.email },
  });
  expect(await subscriber.pullAllChanges()).toEqual([]);

  await switchAccount(device, subscriber, 'copy');
  await expectWholePet(subscriber);
});

it('asks before the records of a deleted account enter the next one', async () => {
  const device = await addOwnedDevice(await server.signInSubscriber());
  await device.dispatch(deleteAccount());
  const nextUser = await server.signInSubscriber();
  expect(await switchAccount(device, nextUser, 'copy')).toMatchObject({
    ownerEmail: null,
    hasUnsyncedRecords: true,
  });
  await expectWholePet(nextUser);
});

it.each([
  ['asks once', 'someone has signed out', [['documents/account', '{"session":null}']], 1],
  ['does not ask', 'nobody has signed in', [], 0],
])('%s if %s under format 1', async (_outcome, _history, accountEntries, expectedCount) => {
  const entries = Object.entries(
    JSON.parse(readFileSync(new URL('../fixtures/device/v1/storage.json', import.meta.url))),
  ).filter(([key]) => !/^documents\/(account|entitlement)/.test(key));
  const device = await addDevice(null, {
    storage: createMemoryStorage([...entries, ...accountEntries]),
  });
  const user = await server.signInSubscriber();
  const chooseAccountChange = vi.fn(async () => 'copy');
  await device.signIn(user.email, chooseAccountChange);
  expect(chooseAccountChange.mock.calls).toMatchObject(
    Array(expectedCount).fill([
      { ownerEmail: null, isOwnerUnknown: true, hasUnsyncedRecords: true },
    ]),
  );
  expect(await switchAccount(device, user, 'cancel')).toBeUndefined();
});

it("removes another account's records from the device, and from neither account", async () => {
  const [userA, userB] = [await server.signInSubscriber(), await server.signInSubscriber()];
  const device = await addOwnedDevice(userA);
  expect(await switchAccount(device, userB, 'remove')).toMatchObject({ hasUnsyncedRecords: false });
  await expectNoRecords(device);
  expect(JSON.stringify(await userB.pullAllChanges())).not.toContain(pet.id);
  await expectWholePet(userA);

  // A device without records has nothing to ask about.
  expect(await switchAccount(device, userA, 'cancel')).toBeUndefined();
  expect(device.getRow('pets', pet)).toEqual(pet);
});

it('leaves a pet whole in its account when a copy of it is deleted in another', async () => {
  const [userA, userB] = [await server.signInSubscriber(), await server.signInSubscriber()];
  const device = await addOwnedDevice(userA);
  await switchAccount(device, userB, 'copy');
  await device.dispatch(deletePet(pet.id));
  await device.dispatch(updateHouseholdSettings({ currency: '€' }));
  await device.sync();
  expect(await switchAccount(device, userA, 'copy')).toBeDefined();
  await expectWholePet(userA);
  expect(device.getRow('events', event)).toEqual(event);
});

it("records no dose of the next account under the previous caregiver's name", async () => {
  const device = await addOwnedDevice(await server.signIn());
  await device.dispatch(updateSettings({ caregiverName: 'Ana' }));
  await switchAccount(device, await server.signIn(), 'copy');
  expect(selectSettings(device.getState()).caregiverName).toBeNull();
});

it('counts the losing text of a conflict among what exists only on the device', async () => {
  const user = await server.signInSubscriber();
  const devices = [await addOwnedDevice(user), await addOwnedDevice(user)];
  for (const [index, device] of devices.entries())
    await device.dispatch(updateRow('pets', pet, { medicalAlerts: `Alert ${index}` }));
  await syncInOrder(...devices);
  expect(devices[1].getPendingCount()).toBe(0);
  expect(await switchAccount(devices[1], await server.signIn(), 'cancel')).toMatchObject({
    hasUnsyncedRecords: true,
  });
});

it('copies no tombstone, and replaces no setting of the other account', async () => {
  const [userA, userB] = [await server.signInSubscriber(), await server.signInSubscriber()];
  const [deviceA, deviceB] = [await addOwnedDevice(userA), await addDevice(userB)];
  await deviceB.sync();
  await deviceA.dispatch(updateHouseholdSettings({ timeZone: 'Asia/Tokyo' }));
  await deleteRecord(deviceA, 'events', event);
  const species = ['Cat', 'Dog'].map((name) => ({
    table: 'lookupItems',
    id: getLookupId('species', name),
  }));
  await deviceA.dispatch(deleteWithChildren(species));

  await switchAccount(deviceA, userB, 'copy');
  expect((await userB.pullAllChanges()).filter(({ row }) => row.deleted)).toEqual([]);
  expect(selectTimeZone(deviceA.getState())).toBe('UTC');
});

it.each([false, true])(
  'removes the records at sign-out, interrupted: %s',
  async (isInterrupted) => {
    const user = await server.signInSubscriber();
    const device = await addOwnedDevice(user);
    const removeEntries = vi.spyOn(device.services.storage, 'removeEntries');
    if (isInterrupted) removeEntries.mockRejectedValueOnce(new Error('Interrupted'));
    await device.dispatch(signOut({ removesRecords: true })).catch(device.restart);
    await expectNoRecords(device);
    expect(readStoredText(device)).not.toContain(user.email);
    await expectWholePet(user);
  },
);

async function deletePetWhileSignedOut() {
  const user = await server.signInSubscriber();
  const [device, otherDevice] = [await addOwnedDevice(user), await addDevice(user)];
  await device.dispatch(signOut());
  setClock(device, '2027-01-07T10:00Z');
  await device.dispatch(deletePet(pet.id));
  await otherDevice.sync();
  await otherDevice.dispatch(updateRow('pets', pet, { name: 'Renamed' }));
  await device.signIn(user.email);
  await syncInOrder(otherDevice, device);
  await device.restart();
  return { user, device };
}

it("deletes a pet that was deleted while signed out only once confirmed, by the server's name", async () => {
  const { user, device } = await deletePetWhileSignedOut();
  expect(listUnconfirmedDeletions(device.getState())).toMatchObject([{ name: 'Renamed' }]);
  await expectWholePet(user);

  await device.dispatch(deletePet(pet.id));
  await device.sync();
  expect(listUnconfirmedDeletions(device.getState())).toEqual([]);
  expect((await user.pullAllChanges()).filter(({ row }) => row.deleted)).toHaveLength(4);
});

it('keeps such a pet, with its records, if the user declines', async () => {
  const { device } = await deletePetWhileSignedOut();
  await device.dispatch(cancelUnconfirmedDeletion(pet.id));
  expect(listUnconfirmedDeletions(device.getState())).toEqual([]);
  expect(device.getRow('events', event)).toEqual(event);
});
