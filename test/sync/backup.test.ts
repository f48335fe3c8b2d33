import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { createBackup } from '../../apps/mobile/src/store/backup/create-backup';
import { createPhotoBytes } from '../support/backup-household';
import { createSinglePetBuilder, syncInOrder, useSyncServer } from './use-sync-server';

const { startSyncedPair } = await useSyncServer();

it('backs up a photo that is only on the server, and reports one that is nowhere', async () => {
  const { rows, addPhoto } = createSinglePetBuilder();
  const [uploadedPhoto, missingPhoto] = [addPhoto(), addPhoto()];
  const { deviceA, deviceB } = await startSyncedPair(rows);
  const expectedBytes = createPhotoBytes('Uploaded');
  await deviceA.services.mediaStorage.writeBytes(uploadedPhoto.id, expectedBytes);
  await syncInOrder(deviceA, deviceA, deviceB);
  expect(deviceB.services.mediaStorage.files.size).toBe(0);

  const { omittedPhotoIds } = await deviceB.dispatch(createBackup());
  const entries = unzipSync(deviceB.services.files.sharedFiles[0].bytes);
  expect(entries[`photos/${uploadedPhoto.id}.jpg`]).toEqual(expectedBytes);
  expect(omittedPhotoIds).toEqual([missingPhoto.id]);
});
