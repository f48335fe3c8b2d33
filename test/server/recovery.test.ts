import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, it, vi } from 'vitest';

import { runMaintenanceStatement } from '../../dev/server/databases';
import { createUserClient } from '../support/server/http-client';
import { createChanges, createJpegBytes } from '../support/server/sample-changes';
import { startServerProcess } from '../support/server/server-process';
import { createTestStorage } from '../support/server/test-storage';
import {
  expectError,
  holdDatabaseLock,
  listSortedIds,
  waitForBlockedQuery,
} from './use-test-server';

const storage = await createTestStorage();
let server = await startServerProcess('dev', storage);
afterAll(async () => {
  await server.stop();
  await storage.delete();
});

let user;
let acknowledgedChanges;
beforeEach(async () => {
  user = await server.signIn(`${randomUUID()}@example.com`);
  await user.subscribe();
  acknowledgedChanges = createChanges(90);
  await user.pushChanges(acknowledgedChanges);
});

async function restartServer() {
  server = await startServerProcess('dev', storage);
  user = createUserClient(server.url, user);
}

/**
 * Makes a push wait after most of its tables, and an upload just before its rename, until the returned
 * connection ends.
 */
function blockPhotoWrites() {
  return holdDatabaseLock(storage, 'LOCK TABLE photos, media_files IN EXCLUSIVE MODE');
}

async function expectStoredChanges(expectedChanges) {
  expect(listSortedIds(await user.pullAllChanges())).toEqual(listSortedIds(expectedChanges));
}

async function expectRetryToApply(changes) {
  await expectStoredChanges(acknowledgedChanges);
  const results = await user.pushChanges(changes);
  expect(new Set(results.map(({ status }) => status))).toEqual(new Set(['applied']));
  await expectStoredChanges([...acknowledgedChanges, ...changes]);
}

async function killServerDuring(sendRequest) {
  const lockingConnection = await blockPhotoWrites();
  const failure = sendRequest().catch((error) => error);
  await waitForBlockedQuery(storage);
  await server.stop('SIGKILL');
  expect(await failure).toBeInstanceOf(TypeError);
  await lockingConnection.end();
  await restartServer();
}

it('keeps acknowledged rows and the subscription when killed during a push', async () => {
  const changes = createChanges(90);
  await killServerDuring(() => user.pushChanges(changes));
  expect((await user.request('POST', '/billing/restore')).body.active).toBe(true);
  await expectRetryToApply(changes);
});

it('keeps the acknowledged file when killed during an upload', async () => {
  const [photoId, acknowledgedBytes, nextBytes] = [
    randomUUID(),
    createJpegBytes(),
    createJpegBytes(),
  ];
  await user.uploadPhoto(photoId, acknowledgedBytes);
  await killServerDuring(() => user.uploadPhoto(photoId, nextBytes));
  expect((await user.downloadPhoto(photoId)).body).toEqual(acknowledgedBytes);
  await user.uploadPhoto(photoId, nextBytes);
  expect((await user.downloadPhoto(photoId)).body).toEqual(nextBytes);
});

it('answers 503 while its database connections are terminated, and recovers without a restart', async () => {
  const allowConnections = (isAllowed) =>
    runMaintenanceStatement(
      storage.databaseUrl,
      (name) => `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  const changes = createChanges(90);
  const lockingConnection = await blockPhotoWrites();
  const interruptedPush = user.request('POST', '/sync/push', { json: { changes } });
  await waitForBlockedQuery(storage);
  expect((await server.request('GET', '/health')).status).toBe(200);

  await allowConnections(false);
  await lockingConnection.query(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await lockingConnection.end();
  expectError(await interruptedPush, 503, 'service_unavailable');
  expectError(await server.request('GET', '/health'), 503, 'service_unavailable');
  expectError(await user.request('GET', '/auth/session'), 503, 'service_unavailable');

  await allowConnections(true);
  await expectRetryToApply(changes);
});

it('finishes a push in progress on SIGTERM, then exits with code 0', async () => {
  const lockingConnection = await blockPhotoWrites();
  const results = user.pushChanges(createChanges(90));
  await waitForBlockedQuery(storage);
  const exitCode = server.stop('SIGTERM');
  await vi.waitFor(() => expect(server.request('GET', '/health')).rejects.toThrow(), 30_000);
  await lockingConnection.end();
  expect(await results).toHaveLength(90);
  expect(await exitCode).toBe(0);
  await restartServer();
});
