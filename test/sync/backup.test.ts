import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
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

function setFormatVersion(bytes, formatVersion) {
  const entries = unzipSync(bytes);
  const document = { ...JSON.parse(strFromU8(entries['backup.json'])), formatVersion };
  return zipSync({ ...entries, 'backup.json': strToU8(JSON.stringify(document)) });
}

describe.each([1, 2])(
  'a backup of format %i on a new phone that then signs in',
  (formatVersion) => {
    async function restoreAfter(listChanges) {
      const household = buildFullHousehold();
      const { user, deviceA } = await startSyncedPair(household.rows);
      const bytes = setFormatVersion(await createBackupBytes(deviceA), formatVersion);
      setClock(deviceA, '2027-01-07T10:00Z');
      for (const change of listChanges(household)) {
        deviceA.services.clock.epochMs += 60_000;
        await deviceA.dispatch(change);
      }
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
      [
        'pet, though they were edited after the backup',
        ({ pet, log, phase }) => [
          updateRow('healthLogs', log, { notes: 'With food' }),
          updateRow('schedulePhases', phase, { details: 'Half' }),
          deletePet(pet.id),
        ],
      ],
      [
        'entry, whose timestamp they have as in version 1',
        ({ entry, log, phase }) => [
          deleteRecords([
            { table: 'healthEntries', ...entry },
            { table: 'healthLogs', ...log },
            { table: 'schedulePhases', ...phase },
          ]),
        ],
      ],
    ])('brings back logs and phases with their deleted %s', async (_name, listChanges) => {
      const { entry, log, phase, getRow } = await restoreAfter(listChanges);
      expect(getRow('healthEntries', entry).details).toBe('Insulin');
      expect(getRow('healthLogs', log).occurrenceStart).toBe(log.occurrenceStart);
      expect(getRow('schedulePhases', phase).kind).toBe('step');
    });

    it('leaves a dose unmarked that was unmarked before its pet was deleted', async () => {
      const { entry, log, getRow } = await restoreAfter(({ pet, log }) => [
        deleteRecords([{ table: 'healthLogs', ...log }]),
        deletePet(pet.id),
      ]);
      expect(getRow('healthEntries', entry).details).toBe('Insulin');
      expect(getRow('healthLogs', log)).toBeUndefined();
    });
  },
);
