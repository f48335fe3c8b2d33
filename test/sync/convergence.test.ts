import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { eraseIfDeleted } from '@pet-records/domain/tables/tombstones';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { signOut } from '../../apps/mobile/src/store/account/sign-out';
import { createStepsArbitrary, pickItem, runSteps } from './random-steps';
import { createSinglePetBuilder, setClock, syncInOrder, useSyncServer } from './use-sync-server';

const { server, addDevice } = await useSyncServer();

/** Each clock is within this distance of the true time. */
const MAX_CLOCK_OFFSET_MS = 3 * MS_PER_MINUTE;
const RECORD_STEP_KINDS = ['create', 'markDose', 'delete', 'undo', 'deletePet', 'restart'];
const RUN_OPTIONS = { seed: 1, numRuns: 10, unbiased: true, endOnFailure: true };

const offsetArbitrary = fc.integer({ min: -MAX_CLOCK_OFFSET_MS, max: MAX_CLOCK_OFFSET_MS });
const offsetsArbitrary = fc.tuple(offsetArbitrary, offsetArbitrary, offsetArbitrary);

async function startAccount(deviceCount, createdAtMs) {
  const { rows, pet, addEvent, addDailyEntry } = createSinglePetBuilder(createdAtMs);
  for (const addRecord of [addEvent, addEvent, addDailyEntry]) addRecord();
  await server.resetRateLimits();
  const user = await server.signInSubscriber();
  const devices = [await addDevice(user, { rows })];
  while (devices.length < deviceCount) devices.push(await addDevice(user));
  await syncInOrder(...devices);
  return { user, pet, devices };
}

/** Resolves to the account's rows by id, once `devices` hold exactly those. */
async function expectConvergence(user, devices) {
  // Past the time in which a deletion can be undone.
  for (const device of devices) setClock(device, '2027-01-07T12:00Z');
  await syncInOrder(...devices, ...devices, ...devices);
  const changes = await user.pullAllChanges();
  const serverRows = Object.fromEntries(changes.map(({ id, row }) => [id, row]));
  for (const device of devices) {
    expect(device.getRowsById()).toEqual(serverRows);
    expect(device.getPendingCount()).toBe(0);
  }
  for (const { table, row } of changes) {
    expect(row).toEqual(eraseIfDeleted(table, row));
    const isOrphan = [row.petId, row.healthEntryId].some((id) => serverRows[id]?.deleted);
    expect(isOrphan && !row.deleted, `${table} ${row.id} outlives its parent`).toBe(false);
  }
  return serverRows;
}

/** Whether `laterWrite` had seen `write`, or follows it by more than any two clocks can differ. */
function isSupersededBy(write, laterWrite, canTimeDecide) {
  // Every value is unique, except those of `deleted`.
  const wasSeen =
    laterWrite.device === write.device ||
    (write.field !== 'deleted' && laterWrite.previousValue === write.value);
  const elapsedMs = laterWrite.timeMs - write.timeMs;
  return wasSeen ? elapsedMs > 0 : canTimeDecide && elapsedMs > 2 * MAX_CLOCK_OFFSET_MS;
}

it('converges on three devices, and loses an edit only to a later one or to a deletion', async () => {
  const property = fc.asyncProperty(
    offsetsArbitrary,
    createStepsArbitrary(RECORD_STEP_KINDS),
    async (clockOffsetsMs, steps) => {
      const { user, devices } = await startAccount(3);
      const writes = await runSteps(devices, clockOffsetsMs, steps);
      const serverRows = await expectConvergence(user, devices);

      const wasDeleted = (id) => writes.some((write) => write.id === id && write.value === true);
      for (const { id, field } of writes) {
        const { petId, healthEntryId, [field]: value } = serverRows[id];
        if (
          wasDeleted(petId) ||
          wasDeleted(healthEntryId) ||
          (field !== 'deleted' && wasDeleted(id))
        )
          continue;
        // The Undo of a log supersedes only the deletion that it has seen.
        const canTimeDecide = field !== 'deleted' || healthEntryId === undefined;
        const fieldWrites = writes.filter((write) => write.id === id && write.field === field);
        const allowedValues = fieldWrites
          .filter(
            (write) => !fieldWrites.some((other) => isSupersededBy(write, other, canTimeDecide)),
          )
          .map((write) => write.value);
        expect(allowedValues, `${field} of ${id}`).toContain(value);
      }
    },
  );
  await fc.assert(property, { ...RUN_OPTIONS, numRuns: 15 });
});

it('converges across restores and account changes, and moves a row between accounts only on request', async () => {
  const stepsArbitrary = createStepsArbitrary([
    ...RECORD_STEP_KINDS,
    'backUp',
    'restore',
    'changeAccount',
  ]);
  const property = fc.asyncProperty(
    offsetsArbitrary,
    stepsArbitrary,
    async (clockOffsetsMs, steps) => {
      const accounts = [await startAccount(2, 1000), await startAccount(1, 2000)];
      const devices = accounts.flatMap((account) => account.devices);
      const copiedIds = new Map(accounts.map(({ user }) => [user, new Set()]));
      const getEmail = (device) => device.getState().documents.account.session?.email;

      async function changeAccount(device, { rowIndex, optionIndex }) {
        const { user } = pickItem(accounts, rowIndex);
        const choice = pickItem(['copy', 'remove', 'cancel'], optionIndex);
        const isOwner = device.getState().documents.account.owner.email === user.email;
        await server.resetRateLimits();
        await device.dispatch(signOut());
        await device.signIn(user.email, async () => {
          if (choice === 'copy') for (const id in device.getRowsById()) copiedIds.get(user).add(id);
          return choice;
        });
        if (!isOwner && getEmail(device))
          expect(Object.values(device.getRowsById()).filter((row) => row.deleted)).toEqual([]);
      }

      await runSteps(devices, clockOffsetsMs, steps, { changeAccount });
      for (const { user, pet } of accounts) {
        const accountDevices = devices.filter((device) => getEmail(device) === user.email);
        const serverRows = await expectConvergence(user, [
          ...accountDevices,
          await addDevice(user),
        ]);
        const petIds = Object.values(serverRows).flatMap(
          (row) => row.petId ?? ('speciesId' in row ? row.id : []),
        );
        expect(petIds.filter((id) => id !== pet.id && !copiedIds.get(user).has(id))).toEqual([]);
      }
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});
