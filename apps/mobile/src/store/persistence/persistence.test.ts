import fc from 'fast-check';
import { beforeEach, expect, it, vi } from 'vitest';

import { createMemoryStorage } from '../../../../../dev/fakes/memory-storage';
import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { launchStore } from '../../../../../test/support/store';
import { deletePet } from '../pets/delete-pet';
import { selectPet, selectRecordsNewestFirst } from '../pets/pet-selectors';
import { listStoredRows, selectRow } from '../tables/row-selectors';
import { createRecords, updateRow } from '../tables/row-thunks';
import { ignoreProgress } from '../tasks/time-slicer';
import { readMigratedEntries } from './migrations';
import { MAX_SHARD_BYTES } from './plan-shard-writes';

beforeEach(() => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

function buildEvents(eventCount, details = 'Bath') {
  const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
  const pet = addPet('Miso', 'Cat');
  const fields = {
    petId: pet.id,
    date: '2027-01-07',
    typeId: getLookupId('eventType', 'Grooming'),
    details,
    cost: null,
  };
  const events = Array.from({ length: eventCount }, () => addRow('events', fields));
  return { rows, pet, events, fields };
}

function listEvents(store, pet) {
  return selectRecordsNewestFirst(store.getState(), 'events', pet.id);
}

it('keeps 20,000 rows in bounded shards, and rewrites one of them for an edit', async () => {
  const { rows, pet, events } = buildEvents(20_000, '洗澡和修剪');
  const { services } = await launchStore({ rows });
  const { store } = await launchStore(services);
  expect(listEvents(store, pet)).toHaveLength(20_000);

  const writeEntry = vi.spyOn(services.storage, 'writeEntry');
  await store.dispatch(updateRow('events', events[7000], { cost: 5 }));
  expect(writeEntry).toHaveBeenCalledTimes(1);
  const byteCounts = [...services.storage.entries]
    .filter(([key]) => key.startsWith('rows/'))
    .map(([, value]) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_SHARD_BYTES);
});

it('limits a shard by its bytes, although its characters would fit', async () => {
  const { rows, fields } = buildEvents(0, '猫'.repeat(10_000));
  const { store, services } = await launchStore({ rows });
  for (let index = 0; index < 2; index += 1) {
    await store.dispatch(createRecords('events', [{ id: services.generateId(), fields }]));
  }
  const keys = [...services.storage.entries.keys()].filter((key) => key.startsWith('rows/events/'));
  expect(keys).toHaveLength(2);
});

it.each([0, 2])('skips truncated shard %d and never overwrites it', async (shardIndex) => {
  const { rows, pet, fields } = buildEvents(9, 'x'.repeat(9000));
  const { services } = await launchStore({ rows });
  const key = `rows/events/${pet.id}/${shardIndex}`;
  const truncatedValue = services.storage.entries.get(key).slice(0, 100);
  services.storage.entries.set(key, truncatedValue);

  const { store } = await launchStore(services);
  expect(store.getState().storage).toMatchObject({ status: 'ready', unreadableKeys: [key] });
  expect(listEvents(store, pet)).toHaveLength(6);
  for (let count = 0; count < 10; count += 1) {
    await store.dispatch(createRecords('events', [{ id: services.generateId(), fields }]));
  }
  expect(services.storage.entries.get(key)).toBe(truncatedValue);
  expect(listEvents((await launchStore(services)).store, pet)).toHaveLength(16);
});

it('refuses a newer format without writing', async () => {
  const storage = createMemoryStorage([['formatVersion', '3']]);
  const { store } = await launchStore({ storage });
  expect(store.getState().storage.status).toBe('newerFormat');
  expect([...storage.entries]).toEqual([['formatVersion', '3']]);
});

it('runs migrations in order from the stored version', async () => {
  const storage = createMemoryStorage([
    ['formatVersion', '2'],
    ['log', ''],
  ]);
  const migrations = ['a', 'b', 'c'].map(
    (name) => () => storage.writeEntry('log', storage.entries.get('log') + name),
  );
  expect(
    Object.fromEntries(await readMigratedEntries({ storage }, ignoreProgress, migrations)),
  ).toEqual({
    formatVersion: '4',
    log: 'bc',
  });
});

/** Saves `edits`, then optionally deletes the pet, while `shouldFail` rejects writes by index. */
async function runWithFailures({ edits, deletesPet }, shouldFail) {
  const { rows, pet, events, fields } = buildEvents(5, 'x'.repeat(9000));
  const { store, services } = await launchStore({ rows });
  const ids = [...events.map(({ id }) => id), ...events.map(() => services.generateId())];
  const { writeEntry } = services.storage;
  let writeCount = 0;
  services.storage.writeEntry = (key, value) =>
    shouldFail(writeCount++) ? Promise.reject(new Error('Interrupted')) : writeEntry(key, value);

  // The acknowledged text of each row, followed by the texts of later saves that were rejected.
  const allowedTexts = ids.map((_id, index) => [events[index]?.details]);
  for (const [step, { index, length }] of edits.entries()) {
    const details = `${step}`.padEnd(length, '猫');
    await store
      .dispatch(createRecords('events', [{ id: ids[index], fields: { ...fields, details } }]))
      .then(
        () => (allowedTexts[index] = [details]),
        () => allowedTexts[index].push(details),
      );
  }
  const liveEvents = listEvents(store, pet);
  for (const id of ids) {
    const expectedRow = liveEvents.find((row) => row.id === id);
    expect(selectRow(store.getState(), 'events', { id, petId: pet.id })).toBe(expectedRow);
  }
  const isDeleted =
    deletesPet &&
    (await store.dispatch(deletePet(pet.id)).then(
      () => true,
      () => false,
    ));

  services.storage.writeEntry = writeEntry;
  const state = (await launchStore(services)).store.getState();
  const storedEvents = listStoredRows(state, 'events').map(({ row }) => row);
  expect(new Set(storedEvents.map(({ id }) => id)).size).toBe(storedEvents.length);
  expect(selectPet(state, pet.id) === undefined).toBe(isDeleted);
  expect(storedEvents.every(({ deleted }) => deleted === isDeleted)).toBe(true);
  ids.forEach((id, index) => {
    const text = storedEvents.find((row) => row.id === id)?.details;
    // The text of a tombstone is null.
    const expectedTexts = allowedTexts[index].map((allowed) =>
      isDeleted ? allowed && null : allowed,
    );
    expect(expectedTexts.includes(text)).toBe(true);
  });
  return writeCount;
}

it('loses no acknowledged save when any one write fails or ends the process', async () => {
  const editArbitrary = fc.record({ index: fc.nat(9), length: fc.constantFrom(10, 4000, 10_000) });
  const scenarioArbitrary = fc.record({
    edits: fc.array(editArbitrary, { minLength: 4, maxLength: 10 }),
    deletesPet: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const writeCount = await runWithFailures(scenario, () => false);
      for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
        await runWithFailures(scenario, (index) => index === failingIndex);
        await runWithFailures(scenario, (index) => index >= failingIndex);
      }
    }),
    { seed: 1, numRuns: 12 },
  );
});
