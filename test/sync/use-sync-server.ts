import { afterEach, beforeEach, vi } from 'vitest';

import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { useTestServer } from '../server/use-test-server';
import { startDevice } from '../support/device';

/** A builder that holds one pet, with functions that add its records. */
export function createSinglePetBuilder() {
  const builder = createHouseholdBuilder();
  const pet = builder.addPet('Miso', 'Cat');
  const addRecord = (table, fields) => builder.addRow(table, { petId: pet.id, ...fields });
  const eventTypeId = builder.getLookupId('eventType', 'Grooming');
  const healthTypeId = builder.getLookupId('healthType', 'Medication');
  return {
    ...builder,
    pet,
    addEvent: (fields) =>
      addRecord('events', { date: '2027-01-05', typeId: eventTypeId, ...fields }),
    addPhoto: () => addRecord('photos', { takenAt: '2027-01-05T10:00:00.000Z' }),
    addDailyEntry: (fields) =>
      addRecord('healthEntries', {
        typeId: healthTypeId,
        start: '2027-01-07T20:00',
        repeat: 'daily',
        reminderOffsetMin: 0,
        ...fields,
      }),
  };
}

/** One real server for a test file. Devices are stopped after each test. */
export async function useSyncServer() {
  const server = await useTestServer({ logOptions: { level: 'error' } });
  const startedDevices = [];
  beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => startedDevices.splice(0).forEach((device) => device.stop()));

  /** Signs in as `user`, if given, without syncing. */
  async function addDevice(user, options) {
    const device = await startDevice(server, options);
    startedDevices.push(device);
    if (user) await device.signIn(user.email);
    return device;
  }

  /** Two devices of a new subscriber, both of which have synced `rows`. */
  async function startSyncedPair(rows) {
    const user = await server.signInSubscriber();
    const deviceA = await addDevice(user, { rows });
    const deviceB = await addDevice(user);
    await syncInOrder(deviceA, deviceB);
    return { user, deviceA, deviceB };
  }

  return { server, addDevice, startSyncedPair };
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

export function setClock(device, instant) {
  device.services.clock.epochMs = Date.parse(instant);
}

// Handlers for `interceptRequests`.

export async function dropRequest() {
  throw new TypeError('Network request failed');
}

export async function dropResponse(sendRequest) {
  await (await sendRequest()).arrayBuffer();
  return dropRequest();
}

export async function repeatRequest(sendRequest) {
  await (await sendRequest()).arrayBuffer();
  return sendRequest();
}

export function respondWithError(status, code = 'error') {
  return async () => Response.json({ error: { code, message: 'Refused' } }, { status });
}

export function runBeforeRequest(task) {
  return async (sendRequest) => {
    await task();
    return sendRequest();
  };
}
