import { EPOCH } from '@pet-records/domain/schemas/fields';
import { TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { beforeEach, expect, it, vi } from 'vitest';

import { createUserClient } from '../support/server/http-client';
import { createChange, createChanges } from '../support/server/sample-changes';
import { startTestServer } from '../support/server/test-server';
import { expectError, useTestServer } from './use-test-server';

// A pull that nothing wakes ends with an empty page, so a page with changes proves the notification.

const server = await useTestServer();
const { storage, clock } = server;
const secondInstance = await useTestServer({ storage });
const changes = createChanges(2);
let user;
beforeEach(async () => {
  user = await server.signInSubscriber();
});

/** Resolves once the server has answered two later requests, by when the pulls are waiting. */
async function startPulls(client, count = 1, { since = EPOCH, ...options } = {}) {
  const responses = Array.from({ length: count }, () =>
    client.request('GET', `/sync/pull?wait=25&since=${since}`, options),
  );
  await client.pullPage();
  await client.pullPage();
  return responses;
}

it('answers at once if a change exists, and with an empty page after `wait` seconds', async () => {
  await user.pushChanges(changes);
  const { body: page } = await user.request('GET', '/sync/pull?wait=25');
  expect(page.changes).toEqual(changes);
  const { body } = await user.request('GET', `/sync/pull?wait=1&since=${page.nextCursor}`);
  expect(body).toEqual({ ...page, changes: [] });
});

it.each(['26', '-1', '0.5', 'soon', ''])('refuses wait=%s', async (wait) => {
  const response = await user.request('GET', `/sync/pull?wait=${wait}`);
  expectError(response, 400, 'invalid_request');
  expect(response.body.error.message).toBe('wait: Expected an integer in [0, 25].');
});

it('wakes more pulls than the pool has connections, for a push on another instance', async () => {
  const otherUser = await server.signInSubscriber();
  const responses = await startPulls(user, 40);
  await otherUser.pushChanges(createChanges(1));
  await createUserClient(secondInstance.url, user).pushChanges(changes);
  for (const { body } of await Promise.all(responses)) expect(body.changes).toEqual(changes);
});

it('answers a waiting pull for a single row as it answers a later pull', async () => {
  const singleChanges = [
    ...createChanges(TABLE_NAMES.length),
    createChange('pets', { name: 'Miso 🐈 "\\', unknown: 1 }),
    createChange('pets', { deleted: true }),
    createChange('pets', { notes: '語'.repeat(2600) }),
    createChange('pets', { updatedAt: '2150-01-01T00:00:00.000Z' }),
  ];
  let since = EPOCH;
  for (const change of singleChanges) {
    const [response] = await startPulls(user, 1, { since });
    await user.pushChanges([change], { schemaVersion: 2 });
    const { body } = await response;
    expect(body.changes).toHaveLength(1);
    expect(body).toEqual(await user.pullPage(since));
    since = body.nextCursor;
  }
});

it('delivers a change that was pushed while the LISTEN connection was lost, and later ones', async () => {
  const listeners = `pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`;
  const [response] = await startPulls(user);
  expect(
    await storage.query(`SELECT pg_terminate_backend(pid, 10000) FROM ${listeners}`),
  ).toHaveLength(2);
  await user.pushChanges(changes);
  expect((await response).body.changes).toEqual(changes);

  await vi.waitUntil(
    async () => (await storage.query(`SELECT FROM ${listeners}`)).length === 2,
    30_000,
  );
  const nextUser = await server.signInSubscriber();
  const [nextResponse] = await startPulls(nextUser);
  await nextUser.pushChanges(changes);
  expect((await nextResponse).body.changes).toEqual(changes);
});

it('holds 128 pulls per account, and frees those whose client has disconnected', async () => {
  const controller = new AbortController();
  const responses = await startPulls(user, 127, { signal: controller.signal });
  const extraResponses = [0, 1].map(() =>
    user.request('GET', '/sync/pull?wait=25', { signal: controller.signal }),
  );
  expectError(await Promise.race([...responses, ...extraResponses]), 429, 'rate_limited');
  controller.abort();
  await vi.waitFor(() => user.pullPage(), 20_000);
  await user.pushChanges(changes);
  expect(await user.pullAllChanges()).toEqual(changes);
});

it('ends a waiting pull at shutdown with a cursor that skips nothing', async () => {
  const closingInstance = await startTestServer({ storage, clock });
  const [response] = await startPulls(createUserClient(closingInstance.url, user));
  await closingInstance.close();
  const { status, body } = await response;
  expect([status, body.changes]).toEqual([200, []]);
  await user.pushChanges(changes);
  expect((await user.pullPage(body.nextCursor)).changes).toEqual(changes);
});

it.each([
  ['POST', '/auth/signout', undefined],
  ['DELETE', '/account', 'account_deleted'],
])('ends a waiting pull after %s %s on another instance', async (method, path, reason) => {
  const [response] = await startPulls(user);
  await createUserClient(secondInstance.url, user).request(method, path);
  const { status, body } = await response;
  expect([status, body.error.code, body.error.reason]).toEqual([401, 'unauthorized', reason]);
});

it.each([1, 2])(
  'gives none of %i rows to a waiting pull whose token was deleted in the database',
  async (count) => {
    const [response] = await startPulls(user);
    await storage.query('DELETE FROM tokens WHERE user_id = $1', [user.userId]);
    await (await server.signIn(user.email)).pushChanges(createChanges(count), { schemaVersion: 2 });
    expectError(await response, 401, 'unauthorized');
  },
);
