import { readFileSync } from 'node:fs';

import { deleteRow } from '@pet-records/domain/sync/row-versions';
import { SCHEMA_VERSION } from '@pet-records/domain/tables/tables';
import { describe, expect, it } from 'vitest';

import { selectSyncNotice } from '../../apps/mobile/src/store/sync/sync-notices';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { createChange, editChange } from '../support/server/sample-changes';
import {
  getDose,
  markDose,
  readStoredText,
  respondWithError,
  setClock,
  syncInOrder,
  useSyncServer,
} from './use-sync-server';

// The fixtures are what the app and the server of schema version 1 sent for one household.

const readFixture = (name) =>
  JSON.parse(readFileSync(new URL(`../fixtures/sync/v1/${name}`, import.meta.url)));
const pushes = readFixture('app-pushes.json');
const pulls = readFixture('server-pulls.json');

const { server, addDevice } = await useSyncServer();
const findRow = (table) => pushes.firstSync[0].changes.find((change) => change.table === table).row;
const [pet, event, entry] = ['pets', 'events', 'healthEntries'].map(findRow);

it('loses nothing when an app of version 1 edits, deletes and undoes beside this one', async () => {
  const user = await server.signInSubscriber();
  const device = await addDevice(user);
  async function replayPushes(name) {
    for (const json of pushes[name]) {
      const { results } = (await user.request('POST', '/sync/push', { json })).body;
      expect(results.filter(({ status }) => status !== 'applied')).toEqual([]);
    }
    // As in the recording, since the next push is based on this device's versions.
    device.services.clock.epochMs += 60_000;
    await syncInOrder(device, device);
  }

  await replayPushes('firstSync');
  for (const { table, row } of pushes.firstSync[0].changes)
    expect(device.getRow(table, row)).toMatchObject(row);
  await device.dispatch(updateRow('pets', pet, { weightUnit: 'lb' }));
  await device.dispatch(updateRow('events', event, { reimbursedAmount: 5 }));
  await device.sync();

  for (const name of ['edit', 'deleteEntry', 'undoDelete', 'deletePet']) await replayPushes(name);
  expect(device.getRow('pets', pet)).toMatchObject({ notes: 'Shy', weightUnit: 'lb' });
  expect(device.getRow('events', event)).toMatchObject({ cost: 25, reimbursedAmount: 5 });
  expect(getDose(device, entry)).toMatchObject({ state: 'done', logs: [{ notes: 'With food' }] });
  expect(readStoredText(device)).not.toContain('Pip');
});

describe('the logs of an entry that an app of version 1 has deleted', () => {
  async function syncDeletionAt(instant) {
    const user = await server.signInSubscriber();
    for (const { changes } of [...pushes.firstSync, ...pushes.deleteEntry])
      await user.pushChanges(changes);
    const device = await addDevice(user);
    setClock(device, instant);
    await syncInOrder(device, device);
    return { user, device };
  }

  it('return with an Undo that syncs days later', async () => {
    const { user, device } = await syncDeletionAt('2027-01-10T09:00Z');
    await user.pushChanges(pushes.undoDelete[0].changes);
    await device.sync();
    expect(getDose(device, entry).state).toBe('done');
  });

  it('are erased after 30 days', async () => {
    const { user } = await syncDeletionAt('2027-02-06T09:04Z');
    const logs = (await user.pullAllChanges()).filter(({ table }) => table === 'healthLogs');
    expect(logs).toMatchObject([{ row: { deleted: true, notes: null } }]);
  });
});

describe('an app of version 1 that has missed the response to a deletion', () => {
  const [deletion] = pushes.deleteEntry[0].changes;
  const undo = { ...pushes.undoDelete[0].changes[0], baseUpdatedAt: deletion.baseUpdatedAt };
  const pullRows = async (user, cursor) =>
    (await user.pullPage(cursor)).changes.map(({ row }) => row);

  async function pushDeletion() {
    const user = await server.signInSubscriber();
    await user.pushChanges(pushes.firstSync[0].changes);
    const { nextCursor } = await user.pullPage();
    await user.pushChanges([deletion]);
    return { user, otherSession: await server.signIn(user.email), nextCursor };
  }

  it('receives no erased copy, and undoes the deletion with its content', async () => {
    const { user, otherSession, nextCursor } = await pushDeletion();
    const tombstone = { id: entry.id, deleted: true, details: null };
    expect(await pullRows(otherSession, nextCursor)).toMatchObject([tombstone]);
    expect((await pullRows(user)).at(-1)).toMatchObject(tombstone);
    expect(await pullRows(user, nextCursor)).toEqual([]);
    expect(await user.pushChanges([deletion])).toMatchObject([{ status: 'applied' }]);

    expect(await user.pushChanges([undo])).toMatchObject([{ status: 'applied' }]);
    for (const session of [user, otherSession]) {
      expect(await pullRows(session, nextCursor)).toMatchObject([
        { deleted: false, details: 'Insulin' },
      ]);
    }
  });

  it('receives no erased copy of a row that it deleted before its first sync', async () => {
    const user = await server.signInSubscriber();
    await user.pushChanges([{ ...deletion, baseUpdatedAt: null }]);
    expect(await pullRows(user)).toEqual([]);
  });

  it('receives no erased copy when the rows of a later app have left it without a cursor', async () => {
    const { user } = await pushDeletion();
    await (await addDevice(user)).sync();
    const pulledIds = (await pullRows(user)).map(({ id }) => id);
    expect(pulledIds).toContain(event.id);
    expect(pulledIds).not.toContain(entry.id);
  });

  it('receives no erased copy after it has pushed back the tombstone of another device', async () => {
    const { user, otherSession, nextCursor } = await pushDeletion();
    const otherDeletion = createChange('healthLogs', { deleted: true });
    await otherSession.pushChanges([otherDeletion]);
    await user.pushChanges([
      { ...editChange(otherDeletion), baseUpdatedAt: otherDeletion.row.updatedAt },
    ]);
    expect(await pullRows(user, nextCursor)).toMatchObject([{ id: otherDeletion.id }]);
  });

  it('has its second deletion of the row stored, as the base of its next push', async () => {
    const { user, otherSession, nextCursor } = await pushDeletion();
    const row = deleteRow('healthEntries', undo.row, Date.parse('2027-01-07T10:00Z'));
    expect(await user.pushChanges([{ ...deletion, row }])).toMatchObject([{ status: 'applied' }]);
    expect(await pullRows(otherSession, nextCursor)).toEqual([row]);
    expect(await pullRows(user, nextCursor)).toEqual([]);
  });

  it('receives no erased copy if it merged a later edit before it sent the deletion', async () => {
    const user = await server.signInSubscriber();
    const editedAt = '2027-01-07T09:03:01.000Z';
    await user.pushChanges([{ ...deletion, row: { ...entry, cost: 5, updatedAt: editedAt } }]);
    const { nextCursor } = await user.pullPage();
    const row = { ...deletion.row, cost: 5, updatedAt: '2027-01-07T09:03:01.001Z' };
    expect(await user.pushChanges([{ ...deletion, row, baseUpdatedAt: editedAt }])).toMatchObject([
      { status: 'applied' },
    ]);
    expect(await pullRows(user, nextCursor)).toEqual([]);
  });

  it('does not revive the row by a delayed earlier push', async () => {
    const { user } = await pushDeletion();
    expect(await user.pushChanges([{ ...deletion, row: entry }])).toMatchObject([
      { status: 'stale', row: { deleted: true } },
    ]);
  });

  it('receives a later deletion of the same row by another device', async () => {
    const { user, otherSession, nextCursor } = await pushDeletion();
    await user.pushChanges([undo]);
    const row = deleteRow('healthEntries', undo.row, Date.parse('2027-01-07T10:00Z'));
    await otherSession.pushChanges([{ table: 'healthEntries', id: row.id, row }]);
    expect(await pullRows(user, nextCursor)).toEqual([row]);
  });
});

async function pullFromVersion1(device, page) {
  device.interceptRequests('GET /sync/pull', async () => Response.json(page));
  expect(await device.trySync()).toBe('serverOutdated');
}

it('pushes nothing to a server of version 1, and everything once it is updated', async () => {
  const user = await server.signInSubscriber();
  const device = await addDevice(user);
  await pullFromVersion1(device, pulls.firstPull);
  expect(JSON.stringify(pulls.firstPull)).toContain('Pip');
  expect(readStoredText(device)).not.toContain('Pip');

  await device.dispatch(updateRow('events', event, { reimbursedAmount: 5 }));
  const log = await markDose(device, entry, { amount: 2 });
  await pullFromVersion1(device, pulls.pullAfterEdit);
  expect(selectSyncNotice(device.getState())).toBe('serverOutdated');
  expect(device.requests).not.toContain('POST /sync/push');

  const otherDevice = await addDevice(user);
  await syncInOrder(device, otherDevice);
  expect(otherDevice.getRow('events', event)).toMatchObject({ cost: 25, reimbursedAmount: 5 });
  expect(otherDevice.getRow('healthLogs', log)).toEqual(log);
});

it('keeps a synced field that the server omits after a downgrade', async () => {
  const user = await server.signInSubscriber();
  await user.pushChanges([
    { table: 'events', id: event.id, row: { ...event, reimbursedAmount: 5 } },
  ]);
  const device = await addDevice(user);
  await device.sync();
  await pullFromVersion1(device, pulls.pullAfterEdit);
  expect(device.getRow('events', event)).toMatchObject({ cost: 25, reimbursedAmount: 5 });
});

it('keeps an edit pending that the server rejects for its schema version', async () => {
  const user = await server.signInSubscriber();
  await user.request('POST', '/sync/push', { json: pushes.firstSync[0] });
  const device = await addDevice(user);
  await device.sync();
  await device.dispatch(updateRow('pets', pet, { weightUnit: 'lb' }));
  device.interceptRequests('POST /sync/push', respondWithError(409, 'unsupported_schema_version'));
  await pullFromVersion1(device, { ...pulls.firstPull, changes: [] });
  expect(device.getPendingCount()).toBe(1);
});

it('says that its doses may be out of date if the server is newer', async () => {
  const device = await addDevice(await server.signInSubscriber());
  const raiseVersion = async (sendRequest) =>
    Response.json({ ...(await (await sendRequest()).json()), schemaVersion: SCHEMA_VERSION + 1 });
  device.interceptRequests('GET /sync/pull', raiseVersion, Infinity);
  await device.trySync();
  expect(selectSyncNotice(device.getState())).toBe('appOutdated');
  expect(device.getPendingCount()).toBe(0);
});
