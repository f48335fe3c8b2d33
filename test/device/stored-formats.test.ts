import { readFileSync } from 'node:fs';

import { createDefaultLookupItems } from '@pet-records/domain/lookups/default-items';
import { parseRow } from '@pet-records/domain/tables/row-schemas';
import { eraseIfDeleted } from '@pet-records/domain/tables/tombstones';
import { afterEach, expect, it, vi } from 'vitest';

import { selectCurrency } from '../../apps/mobile/src/store/household/household-settings';
import { startStore } from '../../apps/mobile/src/store/start-store';
import { listStoredRows } from '../../apps/mobile/src/store/tables/row-selectors';
import { createFakeServices } from '../../dev/fakes/fake-services';
import { createMemoryStorage } from '../../dev/fakes/memory-storage';
import { failWrites } from '../support/fail-writes';
import { launchStore } from '../support/store';

// The fixtures are what an installed app has written. A format change adds new ones beside them.

const readFixture = (path) =>
  JSON.parse(readFileSync(new URL(`../fixtures/device/${path}`, import.meta.url)));
const openFixture = (version) =>
  createMemoryStorage(Object.entries(readFixture(`${version}/storage.json`)));

afterEach(() => void vi.restoreAllMocks());

function expectFormat1Content(state) {
  const { tables, documents } = readFixture('v1/expected.json');
  expect(state.storage).toMatchObject({ status: 'ready', unreadableKeys: [] });
  for (const [table, partitions] of Object.entries(tables)) {
    // Later fields have their defaults, a tombstone has no content, and no timestamp changes.
    const expectedRows = Object.values(partitions)
      .flat()
      .flatMap((shard) => shard.rows)
      .map((storedRow) => ({
        ...storedRow,
        row: eraseIfDeleted(table, parseRow(table, storedRow.row)),
      }));
    const addedRows = table === 'lookupItems' ? createDefaultLookupItems(['observationType']) : [];
    expect(listStoredRows(state, table)).toEqual([
      ...expectedRows,
      ...addedRows.map((row) => ({ row })),
    ]);
  }

  // The app asks the system about exact alarms, and stores nothing about them.
  const { currency, hasOpenedExactAlarmSettings, ...settings } = documents.settings;
  const { syncedUser, ...account } = documents.account;
  expect(state.documents).toMatchObject({
    ...documents,
    settings,
    account: { ...account, owner: syncedUser },
  });
  expect(selectCurrency(state)).toBe(currency);
}

it('loads format 1 whole, also when the process ends after any write of its migration', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  let writeCount = 0;
  for (let isInterrupted = true; isInterrupted; writeCount += 1) {
    const storage = openFixture('v1');
    const writeEntry = failWrites({ services: { storage } }, (_key, index) => index >= writeCount);
    await launchStore({ storage });
    isInterrupted = writeEntry.mock.calls.length > writeCount;
    const { store } = await launchStore({ storage: createMemoryStorage(storage.entries) });
    expectFormat1Content(store.getState());
  }
  expect(writeCount).toBeGreaterThan(12);
});

it('reports the progress of the migration once per time slice', async () => {
  let nowMs = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => (nowMs += 20));
  const { store, loading } = startStore(createFakeServices({ storage: openFixture('v1') }));
  const fractions = new Set();
  store.subscribe(() => fractions.add(store.getState().storage.loadingFraction));
  await loading;
  expect(fractions.size).toBeGreaterThan(8);
  expect(store.getState().storage.loadingFraction).toBeNull();
});

/** Applies `changes` to the first row of `table` as an unsent edit of format 1. */
function editStoredRow({ entries }, table, changes) {
  const key = [...entries.keys()].find((candidate) => candidate.startsWith(`rows/${table}/`));
  const shard = JSON.parse(entries.get(key));
  const updatedAt = '2027-01-07T08:00:00.000Z';
  const fieldUpdatedAt = Object.fromEntries(
    Object.keys(changes).map((field) => [field, updatedAt]),
  );
  Object.assign(shard.rows[0].row, changes, { updatedAt, fieldUpdatedAt });
  entries.set(key, JSON.stringify(shard));
}

it('erases the logs of an entry that was deleted under format 1', async () => {
  const storage = openFixture('v1');
  editStoredRow(storage, 'healthEntries', { deleted: true });
  const { store } = await launchStore({ storage });
  expect(listStoredRows(store.getState(), 'healthLogs')).toMatchObject([
    { row: { deleted: true, completedLocalDateTime: null, notes: null } },
  ]);
});

it('tracks an unsent text of format 1, so that a merge cannot lose it', async () => {
  const storage = openFixture('v1');
  editStoredRow(storage, 'pets', { medicalAlerts: 'Unsent' });
  const [{ textBases, serverUpdatedAt }] = listStoredRows(
    (await launchStore({ storage })).store.getState(),
    'pets',
  );
  expect(textBases).toEqual({ medicalAlerts: serverUpdatedAt });
});

it('loads format 2 whole', async () => {
  const state = (await launchStore({ storage: openFixture('v2') })).store.getState();
  const { documents, ...tables } = readFixture('v2/expected.json');
  expect(state.storage).toMatchObject({ status: 'ready', unreadableKeys: [] });
  expect(state.tables).toEqual(tables);
  expect(state.documents).toMatchObject(documents);
});
