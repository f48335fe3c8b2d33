import { beforeEach, expect, it, vi } from 'vitest';

import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { failWrites } from '../../../../../test/support/fail-writes';
import { launchStore } from '../../../../../test/support/store';
import { deletePet } from '../pets/delete-pet';
import { deleteRecords, restoreRecords } from './delete-records';
import { listLiveRows, listStoredRows, selectPartition, selectRow } from './row-selectors';
import { updateRow } from './row-thunks';

beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(() => {}));

async function launchWithLogs(logCount) {
  const { rows, addPet, addRow, addDoseLog, getLookupId } = createHouseholdBuilder();
  const [pet, otherPet] = [addPet('Miso', 'Cat'), addPet('Pip', 'Cat')];
  const start = '2020-01-01T08:00';
  const typeId = getLookupId('healthType', 'Medication');
  const entry = addRow('healthEntries', { petId: pet.id, typeId, start, repeat: 'asNeeded' });
  const logs = Array.from({ length: logCount }, () =>
    addDoseLog(entry, start, { id: crypto.randomUUID(), occurrenceStart: null }),
  );
  const photo = addRow('photos', { petId: pet.id, takenAt: '2020-01-01T00:00:00.000Z' });
  return { ...(await launchStore({ rows })), pet, otherPet, entry, logs, photo };
}

const countStoredBytes = ({ storage }) =>
  [...storage.entries.values()].reduce((count, value) => count + value.length, 0);
const listLogs = (store, pet) =>
  listLiveRows(selectPartition(store.getState(), 'healthLogs', pet.id));

/** From now on the storage is full. As on a device, a write needs room beside the old value. */
function fillStorage(services) {
  const capacity = countStoredBytes(services);
  const { writeEntry } = services.storage;
  services.storage.writeEntry = async (key, value) => {
    if (countStoredBytes(services) + value.length > capacity) throw new Error('The disk is full');
    await writeEntry(key, value);
  };
  return capacity;
}

it('frees most of the space of 37,000 rows on a full device, in steps between which a save fits', async () => {
  const { store, services, pet, otherPet } = await launchWithLogs(37_000);
  const capacity = fillStorage(services);
  const fractions = [];
  await store.dispatch(
    deletePet(pet.id, async () => {
      fractions.push(store.getState().storage.deletionFraction);
      if (fractions.length === 50)
        await store.dispatch(updateRow('pets', otherPet, { notes: 'Shy' }));
    }),
  );
  expect(new Set(fractions).size).toBeGreaterThan(100);
  expect(store.getState().storage.deletionFraction).toBeNull();
  expect(countStoredBytes(services)).toBeLessThan(capacity / 2);

  const restartedState = (await launchStore(services)).store.getState();
  expect(listStoredRows(restartedState, 'healthLogs').at(-1)).toEqual(
    listStoredRows(store.getState(), 'healthLogs').at(-1),
  );
  expect(selectRow(restartedState, 'pets', otherPet).notes).toBe('Shy');
});

it('deletes a photo and its file on a device that is too full for an edit', async () => {
  const { store, services, photo } = await launchWithLogs(0);
  await services.mediaStorage.writeBytes(photo.id, Uint8Array.of(1));
  fillStorage(services);
  await expect(store.dispatch(updateRow('photos', photo, { caption: 'Nap' }))).rejects.toThrow(
    'full',
  );
  await store.dispatch(deleteRecords([{ table: 'photos', ...photo }]));
  await vi.waitFor(() => expect(services.mediaStorage.files.size).toBe(0));
});

it('restores every log of an entry on Undo', async () => {
  const { store, pet, entry, logs } = await launchWithLogs(700);
  const deletedRecords = await store.dispatch(
    deleteRecords([{ table: 'healthEntries', ...entry }]),
  );
  expect(listLogs(store, pet)).toEqual([]);
  await store.dispatch(restoreRecords(deletedRecords));
  expect(listLogs(store, pet)).toMatchObject(logs.map(({ updatedAt, ...content }) => content));
});

it('keeps all logs of an entry or none when the process ends after any write of its deletion', async () => {
  let failingIndex = 0;
  for (let isInterrupted = true; isInterrupted; failingIndex += 1) {
    const { store, services, pet, entry } = await launchWithLogs(400);
    const writeEntry = failWrites({ services }, (_key, index) => index >= failingIndex);
    await store.dispatch(deleteRecords([{ table: 'healthEntries', ...entry }])).catch(() => {});
    isInterrupted = writeEntry.mock.calls.length > failingIndex;
    writeEntry.mockRestore();

    const { store: restartedStore } = await launchStore(services);
    const isKept = selectRow(restartedStore.getState(), 'healthEntries', entry) !== undefined;
    expect([isKept, listLogs(restartedStore, pet).length]).toEqual(
      failingIndex === 0 ? [true, 400] : [false, 0],
    );
  }
  expect(failingIndex).toBeGreaterThan(5);
});
