import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { createBackup } from '../../apps/mobile/src/store/backup/create-backup';
import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import { deleteRecords } from '../../apps/mobile/src/store/tables/delete-records';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { createBackupBytes, restoreBytes } from '../support/backup';
import { buildFullHousehold, createPhotoBytes } from '../support/backup-household';
import { createSinglePetBuilder, setClock, syncInOrder, useSyncServer } from './use-sync-server';

const { addDevice, startSyncedPair } = await useSyncServer();

it('backs up a photo that is only on the server, and reports one that is nowhere', async () => {
  const { rows, addPhoto } = createSinglePetBuilder();
  const [uploadedPhoto, missingPhoto] = [addPhoto(), addPhoto()];
  const { deviceA, deviceB } = await startSyncedPair(rows);
  const expectedBytes = createPhotoBytes('Uploaded');
  await deviceA.services.mediaStorage.writeBytes(uploadedPhoto.id, expectedBytes);
  await syncInOrder(deviceA, deviceA, deviceB);
  expect(deviceB.services.mediaStorage.files.size).toBe(0);

  const { omittedFileIds } = await deviceB.dispatch(createBackup());
  const entries = unzipSync(deviceB.services.files.sharedFiles[0].bytes);
  expect(entries[`photos/${uploadedPhoto.id}.jpg`]).toEqual(expectedBytes);
  expect(omittedFileIds).toEqual([missingPhoto.id]);
});

describe('an old backup on a new phone that then signs in', () => {
  async function restoreAfter(listChanges) {
    const household = buildFullHousehold();
    const { user, deviceA } = await startSyncedPair(household.rows);
    const bytes = await createBackupBytes(deviceA);
    setClock(deviceA, '2027-01-07T10:00Z');
    for (const change of listChanges(household)) await deviceA.dispatch(change);
    await deviceA.sync();

    const newDevice = await addDevice(null);
    setClock(newDevice, '2027-01-07T11:00Z');
    await restoreBytes(newDevice, bytes);
    await newDevice.signIn(user.email);
    await syncInOrder(newDevice, deviceA, newDevice);
    expect(newDevice.getRowsById()).toEqual(deviceA.getRowsById());
    return { ...household, getRow: newDevice.getRow };
  }

  it('keeps later edits, and a dose that was unmarked later stays unmarked', async () => {
    const { event, log, getRow } = await restoreAfter(({ event, log }) => [
      updateRow('events', event, { details: 'First prize' }),
      deleteRecords([{ table: 'healthLogs', ...log }]),
    ]);
    expect(getRow('events', event).details).toBe('First prize');
    expect(getRow('healthLogs', log)).toBeUndefined();
  });

  it.each([
    ['entry', ({ entry }) => [deleteRecords([{ table: 'healthEntries', ...entry }])]],
    ['pet', ({ pet }) => [deletePet(pet.id)]],
  ])('brings back logs and phases with their deleted %s', async (_name, listChanges) => {
    const { entry, log, phase, getRow } = await restoreAfter(listChanges);
    expect(getRow('healthEntries', entry).details).toBe('Insulin');
    expect(getRow('healthLogs', log).occurrenceStart).toBe(log.occurrenceStart);
    expect(getRow('schedulePhases', phase).kind).toBe('step');
  });
});
