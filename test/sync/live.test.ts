import { expect, it, vi } from 'vitest';

import { selectSyncSummary } from '../../apps/mobile/src/store/sync/sync-summary';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { createJpegBytes } from '../support/server/sample-changes';
import {
  createSinglePetBuilder,
  getDose,
  listTriggerTimes,
  markDose,
  runBeforeRequest,
  useSyncServer,
} from './use-sync-server';

const { startSyncedPair } = await useSyncServer();
const { rows, pet, addDailyEntry, addPhoto } = createSinglePetBuilder();
const entry = addDailyEntry({ end: '2027-01-07' });
const photo = addPhoto();

const waitUntil = (isSatisfied) => vi.waitUntil(isSatisfied, 10_000);

async function startLivePair() {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  for (const { services, getState } of [deviceA, deviceB]) {
    services.network.setActive(true);
    services.network.setConnected(true);
    await waitUntil(() => selectSyncSummary(getState()) === 'upToDate');
  }
  return { deviceA, deviceB };
}

it('shows each change on an untouched device, and cancels the reminders of a given dose', async () => {
  const { deviceA, deviceB } = await startLivePair();
  await waitUntil(() => listTriggerTimes(deviceB).includes('01-07T20:00'));
  await markDose(deviceA, entry);
  await waitUntil(() => getDose(deviceB, entry).state === 'done');
  await waitUntil(() => listTriggerTimes(deviceB).length === 0);

  await deviceB.dispatch(updateRow('pets', pet, { notes: 'Shy' }));
  await vi.waitFor(() => expect(deviceA.getRow('pets', pet).notes).toBe('Shy'), 10_000);
});

it('sends and receives doses while a file is being uploaded', async () => {
  const { deviceA, deviceB } = await startLivePair();
  const exchangeDoses = vi.fn(async () => {
    for (const device of [deviceA, deviceB]) await markDose(device, entry);
    await waitUntil(() =>
      [deviceA, deviceB].every((device) => getDose(device, entry).logs.length === 2),
    );
  });
  await deviceA.services.mediaStorage.writeBytes(photo.id, createJpegBytes());
  deviceA.interceptRequests('PUT /media', runBeforeRequest(exchangeDoses));
  await deviceA.sync();
  expect(exchangeDoses).toHaveResolved();
});

it('pushes before it pulls', async () => {
  const { deviceA } = await startSyncedPair(rows);
  await deviceA.dispatch(updateRow('pets', pet, { notes: 'Shy' }));
  deviceA.requests.length = 0;
  await deviceA.sync();
  expect(deviceA.requests).toEqual(['POST /sync/push', 'GET /sync/pull']);
});

it('pushes first after a return to the foreground, and pulls first after a disconnect', async () => {
  const { deviceA } = await startSyncedPair(rows);
  async function getFirstRequest(notes) {
    await deviceA.dispatch(updateRow('pets', pet, { notes }));
    deviceA.requests.length = 0;
    await deviceA.sync();
    return deviceA.requests[0];
  }
  deviceA.services.network.setActive(true);
  expect(await getFirstRequest('Shy')).toBe('POST /sync/push');
  deviceA.services.network.setConnected(false);
  expect(await getFirstRequest('Bold')).toBe('GET /sync/pull');
});

it('pushes a debounced edit when the app leaves the foreground', async () => {
  const { deviceA, deviceB } = await startLivePair();
  await deviceA.dispatch(updateRow('healthEntries', entry, { details: '3 units' }));
  // As on a phone, the debounce timer does not fire.
  deviceA.dispatch((_dispatch, _getState, { syncRuntime }) => clearTimeout(syncRuntime.timer));
  deviceA.services.network.setActive(false);
  await vi.waitFor(
    () => expect(deviceB.getRow('healthEntries', entry).details).toBe('3 units'),
    10_000,
  );
});
