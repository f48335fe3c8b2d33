import { SCHEMA_VERSION } from '@pet-records/domain/tables/tables';
import { expect, it, vi } from 'vitest';

import { enqueueWrite } from '../../apps/mobile/src/store/persistence/write-queue';
import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import { listRejectedChanges } from '../../apps/mobile/src/store/sync/sync-selectors';
import { listStoredRows } from '../../apps/mobile/src/store/tables/row-selectors';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { failWrites } from '../support/fail-writes';
import {
  createSinglePetBuilder,
  dropRequest,
  listTriggerTimes,
  syncInOrder,
  useSyncServer,
} from './use-sync-server';

const { server, addDevice, startSyncedPair } = await useSyncServer();

function buildEvents(eventCount, fields) {
  const { rows, pet, addEvent } = createSinglePetBuilder();
  return { rows, pet, events: Array.from({ length: eventCount }, () => addEvent(fields)) };
}

it('pulls each of 2,500 rows with one updatedAt exactly once, across a lost page', async () => {
  const { rows } = buildEvents(2500, { updatedAt: '2027-01-01T00:00:00.000Z' });
  const { user, deviceA } = await startSyncedPair(rows);
  const device = await addDevice(user);
  const pulledIds = [];
  async function recordPage(sendRequest) {
    const page = await (await sendRequest()).json();
    pulledIds.push(...page.changes.map(({ id }) => id));
    return Response.json(page);
  }
  device.interceptRequests('GET /sync/pull', recordPage);
  device.interceptRequests('GET /sync/pull', dropRequest);
  device.interceptRequests('GET /sync/pull', recordPage, Infinity);

  expect(await device.trySync()).toBe('unreachable');
  await device.restart();
  await syncInOrder(device, device);
  expect(pulledIds.sort()).toEqual(rows.map(({ row }) => row.id).sort());
  expect(device.getRowsById()).toEqual(deviceA.getRowsById());
});

it('splits a push that exceeds the byte limit', async () => {
  const { rows, events } = buildEvents(300, { details: '猫'.repeat(10_000) });
  const { deviceA, deviceB } = await startSyncedPair(rows);
  expect(deviceA.getPendingCount()).toBe(0);
  expect(events.map((event) => deviceB.getRow('events', event))).toEqual(events);
});

it('starts a new push for a table that does not fit into the previous one', async () => {
  const device = await addDevice(await server.signInSubscriber(), { rows: buildEvents(1500).rows });
  const pushedTables = [];
  function recordTables(sendRequest, { body }) {
    pushedTables.push([...new Set(JSON.parse(body).changes.map(({ table }) => table))]);
    return sendRequest();
  }
  device.interceptRequests('POST /sync/push', recordTables, Infinity);
  await device.sync();
  expect(pushedTables).toEqual([
    ['householdSettings', 'lookupItems', 'pets'],
    ['events'],
    ['events'],
  ]);
});

function recordPulledIds(device) {
  const pulledIds = [];
  async function recordPage(sendRequest) {
    const response = await sendRequest();
    pulledIds.push(...(await response.clone().json()).changes.map(({ id }) => id));
    return response;
  }
  device.interceptRequests('GET /sync/pull', recordPage, Infinity);
  return pulledIds;
}

it('does not download its own pushes, unless another device has pushed before them', async () => {
  const { rows, pet, events } = buildEvents(2500);
  const user = await server.signInSubscriber();
  const deviceA = await addDevice(user, { rows });
  const pulledIds = recordPulledIds(deviceA);
  await deviceA.sync();
  expect(deviceA.getPendingCount()).toBe(0);
  expect(pulledIds).toEqual([]);

  const deviceB = await addDevice(user);
  await deviceB.sync();
  await deviceB.dispatch(updateRow('pets', pet, { name: 'Renamed' }));
  await deviceA.dispatch(updateRow('events', events[0], { cost: 7 }));
  await syncInOrder(deviceB, deviceA);
  expect(pulledIds).toEqual([pet.id, events[0].id]);
});

it('requests a page before it reads the previous one, and skips neither if that fails', async () => {
  const { user, deviceA } = await startSyncedPair(buildEvents(2500).rows);
  const device = await addDevice(user);
  let bodyController;
  device.interceptRequests('GET /sync/pull', async (sendRequest) => {
    const response = await sendRequest();
    await response.arrayBuffer();
    const body = new ReadableStream({ start: (controller) => void (bodyController = controller) });
    return new Response(body, { headers: response.headers });
  });
  device.interceptRequests('GET /sync/pull', (sendRequest) =>
    sendRequest().finally(() => bodyController.error(new TypeError('Network request failed'))),
  );
  expect(await device.trySync()).toBe('unreachable');
  await device.sync();
  expect(device.getRowsById()).toEqual(deviceA.getRowsById());
});

it('plans the reminders once a pull of several pages has ended', async () => {
  const { rows, addDailyEntry, addEvent } = createSinglePetBuilder();
  addDailyEntry({ end: '2027-01-07' });
  for (let index = 0; index < 1500; index += 1) addEvent();
  const { deviceB } = await startSyncedPair(rows);
  await vi.waitFor(() => expect(listTriggerTimes(deviceB)).toContain('01-07T20:00'), 10_000);
});

it('stores a page with many rows per partition before the next page arrives', async () => {
  const { user, deviceA } = await startSyncedPair(buildEvents(1500).rows);
  const device = await addDevice(user);
  const countEvents = () => listStoredRows(device.getState(), 'events').length;
  device.interceptRequests('GET /sync/pull', (sendRequest) => sendRequest());
  device.interceptRequests('GET /sync/pull', async (sendRequest) => {
    await vi.waitUntil(() => countEvents() > 0, 10_000);
    return sendRequest();
  });
  await device.sync();
  expect(device.getRowsById()).toEqual(deviceA.getRowsById());
});

it('rewrites no shard when a pull returns only its own pushes', async () => {
  const { deviceA } = await startSyncedPair(buildEvents(50).rows);
  const writeEntry = vi.spyOn(deviceA.services.storage, 'writeEntry');
  await deviceA.sync();
  expect(new Set(writeEntry.mock.calls.map(([key]) => key))).toEqual(
    new Set(['documents/account']),
  );
});

it.each([
  ['fails', (index, failingIndex) => index === failingIndex],
  ['ends the process', (index, failingIndex) => index >= failingIndex],
])('completes a pull after any one of its writes %s', async (_description, shouldFail) => {
  const { rows, pet, events } = buildEvents(20);
  const { deviceA, deviceB } = await startSyncedPair(rows);
  // The longer texts split the shard that also holds the unsent edit of device B.
  for (const event of events) {
    await deviceA.dispatch(updateRow('events', event, { details: 'x'.repeat(10_000) }));
  }
  await deviceA.dispatch(updateRow('pets', pet, { name: 'Renamed' }));
  await deviceA.sync();
  await deviceB.dispatch(updateRow('events', events[19], { cost: 7 }));
  deviceB.interceptRequests('POST /sync/push', dropRequest, Infinity);
  // The entitlement check at launch would add a write at an arbitrary moment.
  deviceB.interceptRequests('GET /billing', dropRequest, Infinity);
  const { entries } = deviceB.services.storage;
  const initialEntries = [...entries];

  let failingIndex = 0;
  for (let failure = 'storage'; failure === 'storage'; failingIndex += 1) {
    entries.clear();
    for (const [key, value] of initialEntries) entries.set(key, value);
    await deviceB.restart();
    const writeEntry = failWrites(deviceB, (_key, index) => shouldFail(index, failingIndex));
    failure = await deviceB.trySync();
    writeEntry.mockRestore();

    await deviceB.restart();
    await deviceB.trySync();
    const { [events[19].id]: editedEvent, ...otherRows } = deviceB.getRowsById();
    expect(editedEvent).toMatchObject({ cost: 7, details: 'x'.repeat(10_000) });
    expect(deviceA.getRowsById()).toMatchObject(otherRows);
    expect(listStoredRows(deviceB.getState(), 'events')).toHaveLength(20);
    expect(deviceB.getPendingCount()).toBe(1);
  }
  expect(failingIndex).toBeGreaterThan(8);
});

it('completes an interrupted cascade after the tombstone of its pet was acknowledged', async () => {
  const { rows, pet, events } = buildEvents(1);
  const { deviceA } = await startSyncedPair(rows);
  const writeEntry = failWrites(deviceA, (key) => key.startsWith('rows/events/'));
  await deviceA.dispatch(deletePet(pet.id));
  writeEntry.mockRestore();
  await deviceA.sync();
  await deviceA.restart();
  expect(deviceA.getRowsById()[events[0].id].deleted).toBe(true);
});

it('reports a row that the server calls invalid, and syncs the others', async () => {
  const { rows, events } = buildEvents(2);
  const user = await server.signInSubscriber();
  const device = await addDevice(user, { rows });
  const row = { ...events[0], cost: -1 };
  await device.dispatch(enqueueWrite(({ writeRows }) => writeRows([{ table: 'events', row }])));
  await device.sync();
  expect(listRejectedChanges(device.getState())).toMatchObject([
    { id: row.id, reason: 'invalidRow', issue: { path: 'cost' } },
  ]);
  expect(device.getPendingCount()).toBe(1);
  expect(await user.pullAllChanges()).toHaveLength(rows.length - 1);

  await device.dispatch(updateRow('events', row, { cost: 1 }));
  expect(listRejectedChanges(device.getState())).toEqual([]);
  await device.sync();
  expect(await user.pullAllChanges()).toHaveLength(rows.length);
});

it('keeps unknown keys of a pulled row, and pulls an invalid row again', async () => {
  const { rows, pet, events } = buildEvents(1);
  const { user } = await startSyncedPair(rows);
  const device = await addDevice(user);
  device.interceptRequests('GET /sync/pull', async (sendRequest) => {
    const page = await (await sendRequest()).json();
    page.changes.find(({ id }) => id === pet.id).row.color = 'Tabby';
    page.changes.find(({ id }) => id === events[0].id).row.date = 'sometime';
    return Response.json({ ...page, schemaVersion: SCHEMA_VERSION + 1 });
  });
  expect(await device.trySync()).toBe('appOutdated');
  expect(device.getRow('events', events[0])).toBeUndefined();

  await device.dispatch(updateRow('pets', pet, { name: 'Renamed' }));
  await device.sync();
  expect(device.getRow('pets', pet)).toMatchObject({ name: 'Renamed', color: 'Tabby' });
  expect(device.getRow('events', events[0])).toEqual(events[0]);
});

it('syncs the tables that it knows when a page also holds another', async () => {
  const { rows, pet } = buildEvents(0);
  const { user, deviceA } = await startSyncedPair(rows);
  await deviceA.dispatch(updateRow('pets', pet, { name: 'Renamed' }));
  deviceA.interceptRequests('GET /sync/pull', async (sendRequest) => {
    const page = await (await sendRequest()).json();
    page.changes.push({ table: 'meals', id: pet.id, row: {} });
    return Response.json({ ...page, schemaVersion: SCHEMA_VERSION + 1 });
  });
  expect(await deviceA.trySync()).toBe('appOutdated');
  expect((await user.pullAllChanges()).at(-1).row.name).toBe('Renamed');
});
