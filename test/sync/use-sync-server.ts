import { findDose } from '@pet-records/domain/treatments/doses';
import { afterEach, beforeEach, vi } from 'vitest';

import { refreshEnvironment } from '../../apps/mobile/src/store/environment/track-environment';
import { createHouseholdSettings } from '../../apps/mobile/src/store/household/household-settings';
import { selectLocalTime } from '../../apps/mobile/src/store/household/household-time';
import { deleteRecords } from '../../apps/mobile/src/store/tables/delete-records';
import { markDoses } from '../../apps/mobile/src/store/treatments/mark-doses';
import { selectTreatment } from '../../apps/mobile/src/store/treatments/treatment-selectors';
import { createFakeServices } from '../../dev/fakes/fake-services';
import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { useTestServer } from '../server/use-test-server';
import { startDevice } from '../support/device';

/** A builder that holds one pet, with functions that add its records. */
export function createSinglePetBuilder(createdAtMs) {
  const builder = createHouseholdBuilder(createdAtMs);
  builder.addRow('householdSettings', createHouseholdSettings(createFakeServices()));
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
  device.dispatch(refreshEnvironment());
}

export async function markDose(device, entry, statement) {
  const dose = { petId: entry.petId, healthEntryId: entry.id, occurrenceStart: entry.start };
  const [log] = await device.dispatch(markDoses([{ ...dose, status: 'done', ...statement }]));
  return log;
}

export function getDose(device, entry, start = entry.start) {
  const state = device.getState();
  const treatment = selectTreatment(state, { petId: entry.petId, healthEntryId: entry.id });
  return findDose(treatment, start, selectLocalTime(state));
}

export function deleteRecord(device, table, { id, petId }) {
  return device.dispatch(deleteRecords([{ table, id, petId }]));
}

/** The times of the scheduled notifications, as in "01-07T20:00". */
export function listTriggerTimes({ services }) {
  return [...services.notifications.pending.values()]
    .map(({ triggerMs }) => new Date(triggerMs).toISOString().slice(5, 16))
    .sort();
}

export function readStoredText({ services }) {
  return [...services.storage.entries.values()].join();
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
