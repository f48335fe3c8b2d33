import { expect, it, vi } from 'vitest';

import { deleteMedia } from '../../apps/mobile/src/store/media/delete-media';
import {
  downloadMissingMedia,
  ensureMediaDownloaded,
} from '../../apps/mobile/src/store/media/download-media';
import { exportMedia } from '../../apps/mobile/src/store/media/export-media';
import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import { listRejectedChanges } from '../../apps/mobile/src/store/sync/sync-selectors';
import { deleteRecords, restoreRecords } from '../../apps/mobile/src/store/tables/delete-records';
import { createBackupBytes, restoreBytes } from '../support/backup';
import { buildFullHousehold, PDF_BYTES } from '../support/backup-household';
import {
  createSinglePetBuilder,
  dropRequest,
  respondWithError,
  runBeforeRequest,
  setClock,
  syncInOrder,
  useSyncServer,
} from './use-sync-server';

const { addDevice, startSyncedPair } = await useSyncServer();

const createJpeg = (marker) => Uint8Array.of(0xff, 0xd8, 0xff, marker);
const getFiles = (device) => device.services.mediaStorage.files;
const countRequests = (device, prefix) =>
  device.requests.filter((request) => request.startsWith(prefix)).length;

/** Both devices have the rows. Device A has the files, and has not uploaded them. */
async function startWithPhotos(photoCount) {
  const { rows, pet, addPhoto, addEvent } = createSinglePetBuilder();
  const event = addEvent();
  const photos = Array.from({ length: photoCount }, addPhoto);
  const pair = await startSyncedPair(rows);
  photos.forEach(({ id }, index) => getFiles(pair.deviceA).set(id, createJpeg(index)));
  return { ...pair, pet, event, photos };
}

it('uploads each file once, and downloads it once when it is needed', async () => {
  const { user, deviceA, deviceB, photos } = await startWithPhotos(12);
  await syncInOrder(deviceA, deviceA, deviceB);
  expect(countRequests(deviceA, 'PUT /media')).toBe(12);
  expect(deviceA.getPendingCount()).toBe(0);
  expect(deviceB.getRow('photos', photos[0]).remoteKey).toBe(`${user.userId}/${photos[0].id}.jpg`);
  expect(getFiles(deviceB).size).toBe(0);

  let activeCount = 0;
  let maxActiveCount = 0;
  function countConcurrency(sendRequest) {
    maxActiveCount = Math.max(maxActiveCount, (activeCount += 1));
    return sendRequest().finally(() => (activeCount -= 1));
  }
  deviceB.interceptRequests('GET /media', countConcurrency, Infinity);
  const downloadPhoto = (photo) =>
    deviceB.dispatch(ensureMediaDownloaded(deviceB.getRow('photos', photo)));
  expect(await Promise.all([...photos, ...photos].map(downloadPhoto))).not.toContain(false);
  expect(await downloadPhoto(photos[0])).toBe(true);
  expect(getFiles(deviceB)).toEqual(getFiles(deviceA));
  expect(countRequests(deviceB, 'GET /media')).toBe(12);
  expect(maxActiveCount).toBe(4);
});

it('uploads the other files while one fails, and retries that one', async () => {
  const { user, deviceA, photos } = await startWithPhotos(10);
  deviceA.interceptRequests(`PUT /media/${photos[0].id}`, dropRequest);
  expect(await deviceA.trySync()).toBe('unreachable');
  expect(deviceA.getState().sync.pendingFileCount).toBe(1);
  expect((await user.downloadPhoto(photos[9].id)).status).toBe(200);

  await deviceA.sync();
  expect(deviceA.getState().sync.pendingFileCount).toBe(0);
  expect((await user.downloadPhoto(photos[0].id)).status).toBe(200);
});

it('reports files that the server refuses, and keeps them', async () => {
  const { deviceA, photos } = await startWithPhotos(3);
  getFiles(deviceA).set(photos[0].id, Uint8Array.of(1, 2, 3));
  deviceA.interceptRequests(`PUT /media/${photos[1].id}`, respondWithError(413, 'quota_exceeded'));
  await deviceA.sync();
  const reasons = listRejectedChanges(deviceA.getState()).map(({ id, reason }) => [id, reason]);
  expect(Object.fromEntries(reasons)).toEqual({
    [photos[0].id]: 'invalidFile',
    [photos[1].id]: 'quotaExceeded',
  });
  expect(getFiles(deviceA).size).toBe(3);
});

it('accepts that a photo is deleted elsewhere during its upload', async () => {
  const { deviceA, deviceB, photos } = await startWithPhotos(1);
  await deviceB.dispatch(deleteMedia({ table: 'photos', row: photos[0] }));
  deviceA.interceptRequests('PUT /media', runBeforeRequest(deviceB.sync));
  await deviceA.sync();
  expect(deviceA.getRow('photos', photos[0])).toBeUndefined();
});

it('uploads a photo again that is restored after its tombstone deleted the file', async () => {
  const { user, deviceA, deviceB, photos } = await startWithPhotos(1);
  await syncInOrder(deviceA, deviceB);
  const deletedRecords = await deviceB.dispatch(deleteRecords([{ table: 'photos', ...photos[0] }]));
  await deviceB.sync();
  await deviceB.dispatch(restoreRecords(deletedRecords));
  await deviceB.sync();
  expect((await user.downloadPhoto(photos[0].id)).status).toBe(404);

  await syncInOrder(deviceA, deviceA);
  expect((await user.downloadPhoto(photos[0].id)).body).toEqual(Buffer.from(createJpeg(0)));
  expect(countRequests(deviceA, 'PUT /media')).toBe(2);
});

it('keeps a deleted pet that a new phone restores from a backup before it signs in', async () => {
  const { user, deviceA, deviceB, pet, event, photos } = await startWithPhotos(2);
  await deviceA.sync();
  const expectedFiles = new Map(getFiles(deviceA));
  const backupBytes = await createBackupBytes(deviceA);
  await deviceA.dispatch(deletePet(pet.id));
  await syncInOrder(deviceA, deviceB);
  expect((await user.downloadPhoto(photos[0].id)).status).toBe(404);

  const newDevice = await addDevice(null);
  setClock(newDevice, '2027-01-08T09:00Z');
  await restoreBytes(newDevice, backupBytes);
  await newDevice.signIn(user.email);
  for (const device of [newDevice, deviceA, deviceB, newDevice]) {
    await device.sync();
    expect(device.getRow('pets', pet).name).toBe(pet.name);
    expect(device.getRow('events', event).date).toBe(event.date);
    expect(await device.dispatch(downloadMissingMedia())).toBe(0);
    expect(getFiles(device)).toEqual(expectedFiles);
  }
});

it('downloads all missing photos with progress, and counts those that remain', async () => {
  const { deviceA, deviceB, photos } = await startWithPhotos(9);
  getFiles(deviceA).delete(photos[8].id);
  await syncInOrder(deviceA, deviceB);

  const sendPortalPage = async () => new Response('<html>');
  const stopIntercepting = deviceB.interceptRequests('GET /media', sendPortalPage, Infinity);
  expect(await deviceB.dispatch(downloadMissingMedia())).toBe(9);
  expect(countRequests(deviceB, 'GET /media')).toBe(3);
  stopIntercepting();

  const cancelAfterFirstBatch = (count) =>
    count > 0 ? Promise.reject(new Error('Canceled')) : null;
  await expect(deviceB.dispatch(downloadMissingMedia(cancelAfterFirstBatch))).rejects.toThrow(
    'Canceled',
  );
  expect(getFiles(deviceB).size).toBe(3);

  const onProgress = vi.fn();
  expect(await deviceB.dispatch(downloadMissingMedia(onProgress))).toBe(1);
  expect(onProgress.mock.calls).toEqual([0, 1, 2, 3, 4, 5, 6].map((count) => [count, 6]));
  expect(getFiles(deviceB)).toEqual(getFiles(deviceA));
});

it('syncs a PDF unchanged, and removes it everywhere once it is deleted', async () => {
  const { rows, document } = buildFullHousehold();
  const { user, deviceA, deviceB } = await startSyncedPair(rows);
  getFiles(deviceA).set(document.id, PDF_BYTES);
  await syncInOrder(deviceA, deviceB);
  const media = { table: 'attachments', row: deviceB.getRow('attachments', document) };
  await deviceB.dispatch(exportMedia('viewFile', media, document.title));
  expect(deviceB.services.files.viewedFiles[0].bytes).toEqual(PDF_BYTES);

  await deviceB.dispatch(deleteMedia(media));
  await syncInOrder(deviceB, deviceA);
  await expect.poll(() => getFiles(deviceA).size + getFiles(deviceB).size).toBe(0);
  expect((await user.downloadPhoto(document.id)).status).toBe(404);
});

it('uploads a file again that the server has lost', async () => {
  const { deviceA, photos } = await startWithPhotos(2);
  await deviceA.sync();
  deviceA.requests.length = 0;
  deviceA.interceptRequests('GET /media', async () => Response.json({ ids: [photos[0].id] }));
  await deviceA.restart();
  await syncInOrder(deviceA, deviceA);
  expect(deviceA.requests.filter((request) => request.includes('/media'))).toEqual([
    'GET /media',
    `PUT /media/${photos[1].id}`,
  ]);
});
