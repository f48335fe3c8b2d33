import { MS_PER_DAY, MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { deleteRow, editRow, mergeRows } from '@pet-records/domain/sync/row-versions';
import { beforeEach, expect, it } from 'vitest';

import { createChange, editChange } from '../support/server/sample-changes';
import { START_INSTANT, useTestServer } from './use-test-server';

const FUTURE_INSTANT = '2032-01-07T12:00:00.000Z';
const FUTURE_MS = Date.parse(FUTURE_INSTANT);

const server = await useTestServer();
const { clock } = server;
let user;
beforeEach(async () => {
  user = await server.signInSubscriber();
});

const pullRow = async () => (await user.pullAllChanges())[0].row;
const createPetAt = (instant) =>
  createChange('pets', {
    createdAt: instant,
    updatedAt: instant,
    fieldUpdatedAt: { name: instant },
  });

/** Applies `edit` to the stored pet a minute later, as a device with the right clock does. */
async function pushLaterEdit(edit) {
  clock.advanceByMs(MS_PER_MINUTE);
  const row = edit(await pullRow(), clock.getNowMs());
  expect(await user.pushChanges([createChange('pets', row)], { schemaVersion: 2 })).toMatchObject([
    { status: 'applied' },
  ]);
  return row;
}
const renamePet = (name) => (row, nowMs) => editRow('pets', row, { name }, nowMs);

/** Follows the version 1 protocol, which never corrects a timestamp. */
function createVersion1Device(row) {
  let serverUpdatedAt = row.updatedAt;
  let pulledUpdatedAt = row.updatedAt;
  return {
    editPet: (fields, nowMs) => void (row = editRow('pets', row, fields, nowMs)),
    /** Returns the number of pushes in five cycles. */
    async runSyncCycles() {
      let pushCount = 0;
      for (let cycleIndex = 0; cycleIndex < 5; cycleIndex += 1) {
        const remoteRow = await pullRow();
        if (remoteRow.updatedAt !== pulledUpdatedAt) {
          row = mergeRows(row, remoteRow);
          serverUpdatedAt = pulledUpdatedAt = remoteRow.updatedAt;
        }
        if (row.updatedAt === serverUpdatedAt) continue;
        const [result] = await user.pushChanges([
          { ...createChange('pets', row), baseUpdatedAt: serverUpdatedAt },
        ]);
        serverUpdatedAt = (result.row ?? row).updatedAt;
        if (result.status === 'stale') row = mergeRows(row, result.row);
        pushCount += 1;
      }
      return pushCount;
    },
  };
}

it('stores future timestamps as its own time, and returns the stored row to correct the device', async () => {
  const change = createPetAt(FUTURE_INSTANT);
  const expectedRow = { ...createPetAt(START_INSTANT).row, id: change.id };
  expect(await user.pushChanges([change], { schemaVersion: 2 })).toEqual([
    { ...change, status: 'stale', row: expectedRow },
  ]);
  expect(await pullRow()).toEqual(expectedRow);
});

it('replaces a timestamp only past 24 hours, also beside rows that it keeps', async () => {
  await user.pushChanges([
    createPetAt('2027-01-08T12:00:00.001Z'),
    createPetAt('2027-01-08T12:00:00.000Z'),
  ]);
  expect((await user.pullAllChanges()).map(({ row }) => row.updatedAt)).toEqual([
    '2027-01-08T12:00:00.000Z',
    START_INSTANT,
  ]);
});

it.each([{}, null])(
  'lets no repeated push with fieldUpdatedAt %j undo a later edit',
  async (fieldUpdatedAt) => {
    const change = createChange('pets', { updatedAt: FUTURE_INSTANT, fieldUpdatedAt });
    await user.pushChanges([change]);
    const expectedRow = await pushLaterEdit(renamePet('Mia'));
    await user.pushChanges([change]);
    expect(await pullRow()).toEqual(expectedRow);
  },
);

it('lets later edits win over a version 1 device that keeps its future timestamps', async () => {
  const change = createChange('pets');
  await user.pushChanges([change]);
  const device = createVersion1Device(change.row);
  device.editPet({ name: 'Future' }, FUTURE_MS);
  expect(await device.runSyncCycles()).toBe(2);
  expect(await pullRow()).toMatchObject({ name: 'Future', updatedAt: START_INSTANT });

  const renamedRow = await pushLaterEdit(renamePet('Mia'));
  expect(await device.runSyncCycles()).toBe(1);
  expect(await pullRow()).toEqual(renamedRow);

  device.editPet({ breed: 'Siamese' }, clock.getNowMs());
  expect(await device.runSyncCycles()).toBe(3);
  expect(await pullRow()).toMatchObject({ name: 'Mia', breed: 'Siamese' });
  expect(JSON.stringify(await pullRow())).not.toContain('2032-01');
});

it('keeps a row that was revived after a deletion with a future timestamp', async () => {
  const change = createChange('pets');
  const deletion = createChange('pets', deleteRow('pets', change.row, FUTURE_MS));
  await user.pushChanges([deletion]);
  const revival = editChange(change, { updatedAt: '2027-01-07T12:01:00.000Z' });
  await user.pushChanges([revival]);
  await user.pushChanges([editChange(deletion)]);
  expect(await pullRow()).toEqual(revival.row);
});

it('accepts an earlier version of a row that it stored while its own clock was ahead', async () => {
  clock.advanceByMs(20 * MS_PER_DAY);
  const change = createPetAt('2027-01-27T12:00:00.000Z');
  await user.pushChanges([change]);
  clock.advanceByMs(-20 * MS_PER_DAY);
  const row = { ...createPetAt(START_INSTANT).row, id: change.id };
  await user.pushChanges([{ ...change, row, baseUpdatedAt: change.row.updatedAt }]);
  expect(await pullRow()).toEqual(row);
});
