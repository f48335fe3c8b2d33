import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, expect, it } from 'vitest';

import {
  createChange,
  createJpegBytes,
  createPdfBytes,
  editChange,
} from '../support/server/sample-changes';
import { countStatuses, expectError, useTestServer } from './use-test-server';

const server = await useTestServer();
const { mediaDirectory, query } = server.storage;
const photo = createChange('photos');
const attachment = createChange('attachments');
const photoBytes = createJpegBytes(1000);
let user;
beforeEach(async () => {
  user = await server.signInSubscriber();
});

const uploadPdf = (id, bytes = createPdfBytes()) => user.uploadFile(id, 'application/pdf', bytes);

it('stores a photo as userId/photoId.jpg and returns its bytes', async () => {
  const remoteKey = `${user.userId}/${photo.id}.jpg`;
  expect((await user.uploadPhoto(photo.id, photoBytes)).body).toEqual({ remoteKey });
  expect(await readFile(path.join(mediaDirectory, remoteKey))).toEqual(photoBytes);
  const { body, headers } = await user.downloadPhoto(photo.id);
  expect(body).toEqual(photoBytes);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'content-length': String(photoBytes.length),
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

it('keeps one whole file after concurrent uploads under one id', async () => {
  const versions = Array.from({ length: 4 }, () => createJpegBytes(600_000));
  expect(await countStatuses(4, (index) => user.uploadPhoto(photo.id, versions[index]))).toEqual({
    200: 4,
  });
  const { body } = await user.downloadPhoto(photo.id);
  expect(versions.some((version) => version.equals(body))).toBe(true);
});

it('refuses an unknown type, and leading bytes of another type', async () => {
  for (const [contentType, body] of [
    ['image/png', photoBytes],
    ['application/json', '{}'],
    ['image/jpeg', '<svg></svg>'],
    ['image/jpeg', ''],
    ['image/jpeg', createPdfBytes(1_000_000)],
    ['application/pdf', photoBytes],
    ['application/pdf', '<html>%PDF-'],
  ]) {
    const options = { body, headers: { 'content-type': contentType } };
    expectError(
      await user.request('PUT', `/media/${photo.id}`, options),
      415,
      'unsupported_media_type',
    );
  }
  expectError(await user.downloadPhoto(photo.id), 404, 'not_found');
});

it('refuses a photoId that is not a UUID', async () => {
  for (const photoId of ['photo', `..%2F${photo.id}`, `${photo.id}%00`, `${photo.id}%0A`, '%E0']) {
    expectError(await user.uploadPhoto(photoId, photoBytes), 400, 'invalid_request');
    expectError(await user.downloadPhoto(photoId), 400, 'invalid_request');
  }
});

it('accepts 10 MB per photo', async () => {
  expect((await user.uploadPhoto(photo.id, createJpegBytes(10 * 1024 ** 2))).status).toBe(200);
  expectError(
    await user.uploadPhoto(photo.id, createJpegBytes(10 * 1024 ** 2 + 1)),
    413,
    'payload_too_large',
  );
});

it('accepts 5 GB per account, counting a repeated upload once and a deleted photo not at all', async () => {
  await query('INSERT INTO media_files VALUES ($1, $2, $3)', [
    user.userId,
    randomUUID(),
    5 * 1024 ** 3 - 3 * photoBytes.length,
  ]);
  await user.uploadPhoto(photo.id, photoBytes);
  expect(await countStatuses(6, () => user.uploadPhoto(randomUUID(), photoBytes))).toEqual({
    200: 2,
    413: 4,
  });
  expect((await user.uploadPhoto(photo.id, photoBytes)).status).toBe(200);
  expectError(await user.uploadPhoto(photo.id, createJpegBytes(1001)), 413, 'quota_exceeded');
  expect((await user.downloadPhoto(photo.id)).body).toEqual(photoBytes);
  expect(await readdir(path.join(mediaDirectory, '.staging'))).toEqual([]);

  await user.pushChanges([editChange(photo, { deleted: true })]);
  expect((await user.uploadPhoto(randomUUID(), photoBytes)).status).toBe(200);
});

it('deletes the file with its tombstone, and refuses an upload until the photo is restored', async () => {
  await user.uploadPhoto(photo.id, photoBytes);
  await user.pushChanges([editChange(photo, { deleted: true })]);
  expect(await readdir(path.join(mediaDirectory, user.userId))).toEqual([]);
  expectError(await user.uploadPhoto(photo.id, photoBytes), 409, 'photo_deleted');
  await user.pushChanges([editChange(photo, {}, 2)]);
  expect((await user.uploadPhoto(photo.id, photoBytes)).status).toBe(200);
});

it('keeps the file when a tombstone is stale', async () => {
  await user.pushChanges([photo]);
  await user.uploadPhoto(photo.id, photoBytes);
  await user.pushChanges([editChange(photo, { deleted: true }, -1)]);
  expect((await user.downloadPhoto(photo.id)).body).toEqual(photoBytes);
});

it('stores a PDF of up to 25 MB unchanged, and serves it as a download', async () => {
  const bytes = createPdfBytes(25 * 1024 ** 2);
  expect((await uploadPdf(attachment.id, bytes)).body).toEqual({
    remoteKey: `${user.userId}/${attachment.id}.pdf`,
  });
  const { body, headers } = await user.request('GET', `/media/${attachment.id}`);
  expect(body.equals(bytes)).toBe(true);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-length': String(bytes.length),
    'content-disposition': `attachment; filename="${attachment.id}.pdf"`,
  });
  expectError(
    await uploadPdf(attachment.id, createPdfBytes(bytes.length + 1)),
    413,
    'payload_too_large',
  );
});

it('keeps one file per id, whatever its type, and deletes it with the tombstone of an attachment', async () => {
  const listFileNames = () => readdir(path.join(mediaDirectory, user.userId));
  await user.uploadPhoto(attachment.id, photoBytes);
  await uploadPdf(attachment.id);
  expect(await listFileNames()).toEqual([`${attachment.id}.pdf`]);
  await user.pushChanges([editChange(attachment, { deleted: true })]);
  expect(await listFileNames()).toEqual([]);
  expectError(await uploadPdf(attachment.id), 409, 'photo_deleted');
});

it('lists the ids of the files that it can serve', async () => {
  const listIds = async () => (await user.request('GET', '/media')).body.ids.sort();
  expect(await listIds()).toEqual([]);
  await uploadPdf(attachment.id);
  const { remoteKey } = (await user.uploadPhoto(photo.id, photoBytes)).body;
  expect(await listIds()).toEqual([attachment.id, photo.id].sort());
  await rm(path.join(mediaDirectory, remoteKey));
  expect(await listIds()).toEqual([attachment.id]);
});
