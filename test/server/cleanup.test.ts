import { readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import { expect, it } from 'vitest';

import { createChange, createJpegBytes } from '../support/server/sample-changes';
import { createEmail, startTestServer } from '../support/server/test-server';
import { useTestServer } from './use-test-server';

const server = await useTestServer();
const { storage, clock } = server;

it('deletes expired rows and abandoned uploads at start, and keeps the rest', async () => {
  await server.signIn();
  await server.request('POST', '/auth/request-code', { json: { email: createEmail() } });
  clock.advanceByMs(90 * MS_PER_DAY);
  const { userId } = await server.signIn();
  const stagingDirectory = path.join(storage.mediaDirectory, '.staging');
  for (const fileName of ['abandoned', 'in-progress']) {
    await writeFile(path.join(stagingDirectory, fileName), '');
  }
  await utimes(path.join(stagingDirectory, 'abandoned'), 0, 0);

  await (await startTestServer({ storage, clock })).close();

  expect(await storage.query('SELECT user_id FROM tokens')).toEqual([{ user_id: userId }]);
  expect(await storage.query('SELECT FROM sign_in_codes')).toHaveLength(0);
  expect(await storage.query('SELECT FROM rate_limit_events')).toHaveLength(2);
  expect(await readdir(stagingDirectory)).toEqual(['in-progress']);
});

it('deletes the file of a tombstone whose push was interrupted after its commit', async () => {
  const user = await server.signInSubscriber();
  const [deletedPhoto, livePhoto] = [createChange('photos'), createChange('photos')];
  await user.pushChanges([deletedPhoto, livePhoto]);
  for (const { id } of [deletedPhoto, livePhoto]) await user.uploadPhoto(id, createJpegBytes());
  await storage.query(`UPDATE photos SET deleted = true WHERE id = '${deletedPhoto.id}'`);

  await (await startTestServer({ storage, clock })).close();

  expect((await user.downloadPhoto(deletedPhoto.id)).status).toBe(404);
  expect((await user.downloadPhoto(livePhoto.id)).status).toBe(200);
  expect(await storage.query('SELECT row_id FROM media_files')).toEqual([{ row_id: livePhoto.id }]);
});
