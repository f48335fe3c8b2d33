import { expect, it, vi } from 'vitest';

import { checkDoseAction } from '../../apps/mobile/src/store/reminders/check-dose-action';
import { markDoses } from '../../apps/mobile/src/store/treatments/mark-doses';
import {
  createSinglePetBuilder,
  getDose,
  markDose,
  runBeforeRequest,
  useSyncServer,
} from './use-sync-server';

const { startSyncedPair } = await useSyncServer();
const { rows, pet, addDailyEntry } = createSinglePetBuilder();
const entry = addDailyEntry();
const identifier = `${entry.id}@${entry.start}`;

/** Resolves to a device that has scheduled the first dose, and has not pulled its log. */
async function markOnOtherDevice() {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  const { pending } = deviceB.services.notifications;
  await vi.waitFor(() => expect(pending.has(`${identifier}/followUp`)).toBe(true));
  const mark = { petId: pet.id, healthEntryId: entry.id, occurrenceStart: entry.start };
  await deviceA.dispatch(markDoses([{ ...mark, status: 'done' }]));
  await deviceA.sync();
  return deviceB;
}

it('pulls before the background task plans', async () => {
  const { notifications } = (await markOnOtherDevice()).services;
  await notifications.runBackgroundTask();
  expect([...notifications.pending.keys()].filter((key) => key.startsWith(identifier))).toEqual([]);
});

it('pulls before a notification’s button marks a dose', async () => {
  const { services, dispatch } = await markOnOtherDevice();
  const [data] = services.notifications.pending.get(identifier).reminders;
  const { outcome } = await dispatch(checkDoseAction(data, 'skipped', services.clock.epochMs));
  expect(outcome).toBe('alreadyMarked');
});

it('pulls before a notification’s button marks a dose on a cold start', async () => {
  const device = await markOnOtherDevice();
  const { network, notifications, clock } = device.services;
  const [data] = notifications.pending.get(identifier).reminders;
  network.addConnectivityListener = (listener) => listener(true);
  await device.restart();
  const { dose } = await device.dispatch(checkDoseAction(data, 'done', clock.epochMs));
  expect(dose.state).toBe('done');
});

it('accepts a notification’s button when the pull times out, and still stores its page', async () => {
  const device = await markOnOtherDevice();
  const { notifications, clock } = device.services;
  const [data] = notifications.pending.get(identifier).reminders;
  let releaseRequest;
  const release = new Promise((resolve) => (releaseRequest = resolve));
  device.interceptRequests(
    'GET /sync/pull',
    runBeforeRequest(() => release),
  );
  const check = await device.dispatch(checkDoseAction(data, 'done', clock.epochMs));
  expect(check).toMatchObject({ outcome: 'accepted', dose: { logs: [] } });
  releaseRequest();
  await vi.waitUntil(() => getDose(device, entry).state === 'done', 10_000);
});

it('pushes a dose that was marked offline in the background task', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await markDose(deviceA, entry);
  await deviceA.services.notifications.runBackgroundTask();
  await deviceB.sync();
  expect(getDose(deviceB, entry).state).toBe('done');
});

it('pushes a dose that a notification marks on a cold start with the next request', async () => {
  const { deviceA } = await startSyncedPair(rows);
  const { network, notifications, clock } = deviceA.services;
  await vi.waitUntil(() => notifications.pending.has(identifier));
  const [data] = notifications.pending.get(identifier).reminders;
  network.addConnectivityListener = (listener) => listener(true);
  await deviceA.restart();
  await deviceA.dispatch(checkDoseAction(data, 'done', clock.epochMs));
  await vi.waitUntil(() => deviceA.getSyncStatus() === 'idle', 10_000);

  deviceA.requests.length = 0;
  await markDose(deviceA, entry);
  deviceA.dispatch((_dispatch, _getState, { syncRuntime }) => clearTimeout(syncRuntime.timer));
  await vi.waitUntil(() => deviceA.getPendingCount() === 0, 10_000);
  expect(deviceA.requests[0]).toBe('POST /sync/push');
});
