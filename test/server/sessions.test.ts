import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import { SCHEMA_VERSION, TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { expect, it, vi } from 'vitest';

import { createChanges, createJpegBytes, editChange } from '../support/server/sample-changes';
import { expectError, holdDatabaseLock, useTestServer } from './use-test-server';

const server = await useTestServer();
const getSession = (user) => user.request('GET', '/auth/session');

it.each([
  ['GET', '/auth/session'],
  ['POST', '/auth/signout'],
  ['DELETE', '/account'],
  ['POST', '/billing/checkout'],
  ['GET', '/billing/subscription'],
  ['POST', '/billing/restore'],
  ['POST', '/billing/management-link'],
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
  ['GET', '/media'],
  ['PUT', '/media/11111111-1111-4111-8111-111111111111'],
  ['GET', '/media/11111111-1111-4111-8111-111111111111'],
])('%s %s needs a valid token', async (method, path) => {
  expectError(await server.request(method, path), 401, 'unauthorized');
  expectError(await server.request(method, path, { token: 'unknown' }), 401, 'unauthorized');
});

it('expires a token 90 days after it was issued or last extended', async () => {
  const extendedUser = await server.signIn();
  const { userId, email } = extendedUser;
  const idleUser = await server.signIn(email);
  server.clock.advanceByMs(90 * MS_PER_DAY - 1);
  expect((await getSession(extendedUser)).body).toEqual({ userId, email, schemaVersion: 2 });
  server.clock.advanceByMs(1);
  expectError(await getSession(idleUser), 401, 'unauthorized');
  expect((await getSession(extendedUser)).status).toBe(200);
  server.clock.advanceByMs(90 * MS_PER_DAY);
  expectError(await getSession(extendedUser), 401, 'unauthorized');
});

it('revokes one token and the subscription page links on sign-out', async () => {
  const user = await server.signIn();
  const otherDevice = await server.signIn(user.email);
  const { url } = (await user.request('POST', '/billing/management-link')).body;
  expect((await user.request('POST', '/auth/signout')).status).toBe(204);
  expectError(await getSession(user), 401, 'unauthorized');
  expect((await fetch(url)).status).toBe(401);
  expect((await getSession(otherDevice)).status).toBe(200);
});

it('accepts a JSON content type on a request that has no body', async () => {
  const user = await server.signIn();
  const headers = { 'content-type': 'application/json' };
  expect((await user.request('POST', '/auth/signout', { headers })).status).toBe(204);
});

async function createSubscriberWithData() {
  const user = await server.signInSubscriber();
  const changes = createChanges(TABLE_NAMES.length);
  const photoId = changes.find(({ table }) => table === 'photos').id;
  const photoBytes = createJpegBytes();
  await user.pushChanges(changes);
  await user.uploadPhoto(photoId, photoBytes);
  return { user, changes, photoId, photoBytes };
}

async function countUserRows({ userId }) {
  const { query } = server.storage;
  const tables = await query(
    `SELECT table_name FROM information_schema.columns WHERE column_name = 'user_id'`,
  );
  expect(tables.length).toBeGreaterThan(TABLE_NAMES.length);
  const selects = tables.map((table) => `SELECT FROM ${table.table_name} WHERE user_id = $1`);
  return (await query(selects.join(' UNION ALL '), [userId])).length;
}

it('deletes every row and file of an account, voids its tokens and cancels its renewal', async () => {
  const { user } = await createSubscriberWithData();
  const otherDevice = await server.signIn(user.email);
  expect((await user.request('DELETE', '/account')).status).toBe(204);

  const { query, mediaDirectory } = server.storage;
  expect(await countUserRows(user)).toBe(0);
  expect(
    await query('SELECT will_renew FROM fake_payments.subscriptions WHERE customer_id = $1', [
      `fake_${user.userId}`,
    ]),
  ).toEqual([{ will_renew: false }]);
  expect(await readdir(mediaDirectory)).not.toContain(user.userId);
  expect(await getSession(otherDevice)).toMatchObject({
    status: 401,
    body: { error: { code: 'unauthorized', reason: 'account_deleted' } },
  });
  expect((await server.signIn(user.email)).userId).not.toBe(user.userId);
});

it.each([
  [
    ['push', 'deletion'],
    [200, 204],
  ],
  [
    ['deletion', 'push'],
    [204, 401],
  ],
])('leaves no row if %j get the lock of their user in that order', async (names, statuses) => {
  const user = await server.signInSubscriber();
  const senders = {
    push: () =>
      user.request('POST', '/sync/push', {
        json: { schemaVersion: SCHEMA_VERSION, changes: createChanges(1) },
      }),
    deletion: () => user.request('DELETE', '/account'),
  };
  const lock = await holdDatabaseLock(
    server.storage,
    `SELECT FROM users WHERE id = '${user.userId}' FOR NO KEY UPDATE`,
  );
  const listBlockedStatements = () =>
    server.storage.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  const responses = [];
  for (const name of names) {
    responses.push(senders[name]());
    await vi.waitUntil(
      async () => (await listBlockedStatements()).length === responses.length,
      10_000,
    );
  }
  await lock.end();
  expect((await Promise.all(responses)).map(({ status }) => status)).toEqual(statuses);
  expect(await countUserRows(user)).toBe(0);
});

it('isolates the rows, photos and subscriptions of two users who use the same ids', async () => {
  const { user: owner, changes, photoId, photoBytes } = await createSubscriberWithData();
  const otherUser = await server.signIn();
  expect((await otherUser.request('POST', '/billing/restore')).body.active).toBe(false);
  await otherUser.subscribe();
  expect(await otherUser.pullAllChanges()).toEqual([]);
  expectError(await otherUser.downloadPhoto(photoId), 404, 'not_found');
  expectError(
    await otherUser.downloadPhoto(`..%2F${owner.userId}%2F${photoId}`),
    400,
    'invalid_request',
  );

  const ownerFields = { userId: owner.userId, user_id: owner.userId };
  const earlierChanges = changes.map((change) => editChange(change, {}, -1));
  await otherUser.pushChanges(earlierChanges);
  expect(await otherUser.pushChanges(earlierChanges)).toEqual(
    earlierChanges.map((change) => ({ ...change, status: 'stale' })),
  );
  expect(await otherUser.pullAllChanges()).toEqual(earlierChanges);
  await otherUser.uploadPhoto(photoId, createJpegBytes());
  await otherUser.uploadPhoto(randomUUID(), createJpegBytes());
  await otherUser.pushChanges(
    changes.map((change) => editChange(change, { ...ownerFields, deleted: true })),
  );
  await otherUser.manageSubscription('cancel');
  await otherUser.request('DELETE', '/account');

  expect(await owner.pullAllChanges()).toEqual(changes);
  expect((await owner.downloadPhoto(photoId)).body).toEqual(photoBytes);
  expect((await owner.request('POST', '/billing/restore')).body).toMatchObject({
    active: true,
    willRenew: true,
  });
});
