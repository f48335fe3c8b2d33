import { addMinutes } from '@pet-records/domain/calendar/calendar-date';
import { findMostUrgentItem } from '@pet-records/domain/upcoming/due-items';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createFakeClock } from '../../../../../dev/fakes/fake-device';
import { createFakeServices } from '../../../../../dev/fakes/fake-services';
import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { createSeededStorage } from '../../../../../dev/sample-data/seeded-storage';
import { removeDeviceRecords } from '../account/device-records';
import { selectLocalTime } from '../household/household-time';
import { selectRecordsByPetId } from '../pets/pet-selectors';
import { startStore } from '../start-store';
import { listStoredRows } from '../tables/row-selectors';
import { markDoses } from '../treatments/mark-doses';
import { addSnapshotInvalidation, SNAPSHOT_KEY, startSnapshotWrites } from './launch-snapshot';
import { enqueueWrite } from './write-queue';

const LOG_COUNT = 300;
const OVERDUE_START = '2027-01-08T08:00';

let device;

beforeEach(async () => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const { rows, addPet, addRow, addDoseLog, getLookupId } = createHouseholdBuilder();
  const petId = addPet('Miso', 'Cat').id;
  const start = addMinutes(OVERDUE_START, -LOG_COUNT * 1440);
  const typeId = getLookupId('healthType', 'Medication');
  const entry = addRow('healthEntries', { petId, typeId, start, repeat: 'daily' });
  for (let index = 0; index < LOG_COUNT; index += 1)
    addDoseLog(entry, addMinutes(start, index * 1440));
  device = {
    storage: createSeededStorage(rows),
    clock: createFakeClock('2027-01-08T09:00:00Z', 'UTC'),
    mark: { petId, healthEntryId: entry.id, occurrenceStart: OVERDUE_START, status: 'done' },
  };
  await (await launchToFirstFrame()).finishLoading();
});

afterEach(() => vi.useRealTimers());

async function launchToFirstFrame() {
  vi.clearAllTimers();
  const storage = addSnapshotInvalidation(device.storage);
  const services = createFakeServices({ storage, clock: device.clock });
  const { store } = startStore(services, () => new Promise((resolve) => setTimeout(resolve, 100)));
  startSnapshotWrites(store);
  await vi.advanceTimersByTimeAsync(0);
  return { store, finishLoading: () => vi.advanceTimersByTimeAsync(1000) };
}

function countLogs(store) {
  return listStoredRows(store.getState(), 'healthLogs').length;
}

function getUrgentItem(store) {
  const records = selectRecordsByPetId(store.getState(), device.mark.petId);
  return findMostUrgentItem(records, selectLocalTime(store.getState()));
}

it('shows the urgent dose from a few rows, and is ready only with all of them', async () => {
  const { store, finishLoading } = await launchToFirstFrame();
  expect(store.getState().storage).toMatchObject({ status: 'loading', isSnapshotLoaded: true });
  expect(countLogs(store)).toBe(2);
  expect(getUrgentItem(store)).toMatchObject({ start: OVERDUE_START, state: 'overdue' });

  await finishLoading();
  expect(store.getState().storage).toMatchObject({ status: 'ready', isSnapshotLoaded: false });
  expect(countLogs(store)).toBe(LOG_COUNT);
});

it.each([
  [0, false],
  [1000, true],
])(
  'shows no given dose as overdue if the process ends %d ms after',
  async (delayMs, isSnapshotLoaded) => {
    const firstLaunch = await launchToFirstFrame();
    await firstLaunch.finishLoading();
    await firstLaunch.store.dispatch(markDoses([device.mark]));
    await vi.advanceTimersByTimeAsync(delayMs);

    const { store } = await launchToFirstFrame();
    expect(store.getState().storage.isSnapshotLoaded).toBe(isSnapshotLoaded);
    expect(getUrgentItem(store)).toMatchObject({ start: '2027-01-09T08:00', state: 'upcoming' });
  },
);

it('defers a write until every row is loaded', async () => {
  const { store, finishLoading } = await launchToFirstFrame();
  await Promise.all([store.dispatch(markDoses([device.mark])), finishLoading()]);
  const nextLaunch = await launchToFirstFrame();
  await nextLaunch.finishLoading();
  expect(countLogs(nextLaunch.store)).toBe(LOG_COUNT + 1);
});

it('rejects a deferred write if the shards cannot be read', async () => {
  const { store, finishLoading } = await launchToFirstFrame();
  const expectedEntries = new Map(device.storage.entries);
  device.storage.entries.set('formatVersion', 'x');
  await Promise.all([
    expect(store.dispatch(markDoses([device.mark]))).rejects.toThrow(),
    finishLoading(),
  ]);
  expect(store.getState().storage).toMatchObject({ status: 'failed', isSnapshotLoaded: false });
  expect(device.storage.entries).toEqual(expectedEntries.set('formatVersion', 'x'));
});

it('changes no shard until the snapshot has been removed', async () => {
  const { store, finishLoading } = await launchToFirstFrame();
  await finishLoading();
  vi.spyOn(device.storage, 'removeEntries').mockRejectedValueOnce(new Error('EIO'));
  await expect(store.dispatch(markDoses([device.mark]))).rejects.toThrow('EIO');
  expect(countLogs(store)).toBe(LOG_COUNT);
  await store.dispatch(markDoses([device.mark]));
  expect(device.storage.entries.has(SNAPSHOT_KEY)).toBe(false);
});

it('keeps no copy of the records that are removed from the device', async () => {
  const { store, finishLoading } = await launchToFirstFrame();
  await finishLoading();
  await store.dispatch(enqueueWrite(removeDeviceRecords));
  expect([...device.storage.entries.values()].join()).not.toContain('Miso');
});

it.each([
  ['is truncated', ({ storage }) => storage.entries.set(SNAPSHOT_KEY, '{"schemaVersion":')],
  [
    'cannot be read',
    ({ storage }) => vi.spyOn(storage, 'readEntries').mockRejectedValueOnce(new Error('EIO')),
  ],
  ['is ahead of the clock', ({ clock }) => (clock.epochMs = Date.parse('2027-01-01T09:00:00Z'))],
])('ignores a snapshot that %s', async (_description, changeDevice) => {
  changeDevice(device);
  const { store } = await launchToFirstFrame();
  expect(store.getState().storage.status).toBe('ready');
  expect(countLogs(store)).toBe(LOG_COUNT);
});
