import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { json as readJson } from 'node:stream/consumers';

import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import {
  createChange,
  createChanges,
  createJpegBytes,
  createLongChange,
  editChange,
} from '../support/server/sample-changes';
import { expectError, holdDatabaseLock, useTestServer } from './use-test-server';

const MB = 1024 ** 2;
const JSON_HEADERS = { 'content-type': 'application/json' };

const server = await useTestServer();
const stagingDirectory = path.join(server.storage.mediaDirectory, '.staging');
let user;
beforeEach(async () => {
  user = await server.signInSubscriber();
});

/** Sends only the headers. The test writes the body. */
function openRequest({ token }, method, urlPath, headers) {
  const request = http.request(server.url + urlPath, {
    method,
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  request.on('error', () => {}).flushHeaders();
  onTestFinished(() => request.destroy());
  const response = once(request, 'response').then(
    async ([message]) => ({
      status: message.statusCode,
      headers: message.headers,
      body: await readJson(message),
    }),
    () => null,
  );
  return { request, response };
}

async function listStagedSizes() {
  const fileNames = await fs.readdir(stagingDirectory);
  return Promise.all(
    fileNames.map(async (name) => (await fs.stat(path.join(stagingDirectory, name))).size),
  );
}

it.each([
  ['POST', '/sync/push', 'application/json', 8 * MB, 2, 4],
  ['PUT', `/media/${randomUUID()}`, 'application/pdf', 25 * MB, 5, 40],
])(
  'limits the bytes of %s requests per account and in all, before it reads one',
  async (method, urlPath, contentType, byteCount, accountLimit, totalLimit) => {
    const headers = { 'content-type': contentType, 'content-length': byteCount };
    const openRequests = (client, count) =>
      Array.from({ length: count }, () => openRequest(client, method, urlPath, headers));
    async function expectRejection(requests, status, code) {
      const response = await Promise.race(requests.map(({ response }) => response));
      expectError(response, status, code);
      expect(response.headers['retry-after']).toBe('2');
    }

    const ownRequests = openRequests(user, accountLimit + 1);
    await expectRejection(ownRequests, 429, 'rate_limited');
    const otherRequests = [];
    while (otherRequests.length < totalLimit) {
      otherRequests.push(...openRequests(await server.signInSubscriber(), accountLimit));
    }
    await expectRejection(otherRequests, 503, 'service_unavailable');
    expect(await user.pushChanges([createChange('healthLogs')])).toMatchObject([
      { status: 'applied' },
    ]);

    for (const { request } of [...ownRequests, ...otherRequests]) request.destroy();
    const body = (method === 'PUT' ? '%PDF-' : '{"changes":[]}').padEnd(4 * MB);
    const options = { body, headers: { 'content-type': contentType } };
    await vi.waitUntil(
      async () => (await user.request(method, urlPath, options)).status === 200,
      30_000,
    );
  },
);

it('serves other accounts while 150 pushes of one wait for its lock', async () => {
  const otherUser = await server.signInSubscriber();
  const lockingConnection = await holdDatabaseLock(
    server.storage,
    `SELECT FROM users WHERE id = '${user.userId}' FOR UPDATE`,
  );
  const statuses = [];
  const pushes = createChanges(150).map(async (change) =>
    statuses.push(
      (await user.request('POST', '/sync/push', { json: { changes: [change] } })).status,
    ),
  );
  await vi.waitUntil(() => statuses.length === 118, 30_000);
  const changes = createChanges(3);
  await otherUser.pushChanges(changes);
  expect(await otherUser.pullAllChanges()).toEqual(changes);

  await lockingConnection.end();
  await Promise.all(pushes);
  expect(statuses).toEqual([...Array(118).fill(429), ...Array(32).fill(200)]);
});

it.each([
  ['nested arrays', `${'['.repeat(4 * MB - 50)}${']'.repeat(4 * MB - 50)}`],
  ['empty arrays', `[${'[],'.repeat(2.5 * MB)}0]`],
  ['numbers', `[${'0,'.repeat(4 * MB - 50)}0]`],
])('refuses 8 MB of %s without parsing them', async (_description, row) => {
  const body = `{"changes":[{"table":"pets","id":"\\\\","row":${row}}]}`;
  const response = await user.request('POST', '/sync/push', { body, headers: JSON_HEADERS });
  expectError(response, 400, 'invalid_request');
  expect(response.body.error.message).toBe(
    'The body must have at most 250000 values in 32 levels.',
  );
});

it('does not count brackets in text as structure', async () => {
  const change = createChange('pets', { notes: `\\"${'[{'.repeat(100)}\\` });
  await user.pushChanges([change]);
  expect(await user.pullAllChanges()).toEqual([change]);
});

it('returns at most 8 MB of rows to small stale changes, repeated ones included', async () => {
  const changes = Array.from({ length: 40 }, () => createLongChange('\u0001'));
  await user.pushChanges(changes.slice(0, 20));
  await user.pushChanges(changes.slice(20));
  for (const staleChanges of [changes, Array(40).fill(changes[0])]) {
    const results = await user.pushChanges(
      staleChanges.map(({ id }) => editChange(createChange('pets', { id }), {}, -1)),
    );
    expect(results.filter(({ status }) => status === 'stale')).toHaveLength(40);
    expect(results.filter(({ row }) => row !== null)).toHaveLength(34);
  }
});

it('writes an upload to disk as it arrives, and deletes it when the client disconnects', async () => {
  const { request } = openRequest(user, 'PUT', `/media/${randomUUID()}`, {
    'content-type': 'image/jpeg',
  });
  request.write(createJpegBytes(MB));
  await vi.waitFor(async () => expect(await listStagedSizes()).toEqual([MB]), 30_000);
  request.destroy();
  await vi.waitFor(async () => expect(await listStagedSizes()).toEqual([]), 30_000);
});

it.each([
  ['POST', '/sync/push', 'application/json', 8 * MB],
  ['PUT', `/media/${randomUUID()}`, 'image/jpeg', 10 * MB],
])(
  'limits a %s body that has no Content-Length',
  async (method, urlPath, contentType, limitBytes) => {
    const { request, response } = openRequest(user, method, urlPath, {
      'content-type': contentType,
    });
    request.write(createJpegBytes(limitBytes + 1));
    expectError(await response, 413, 'payload_too_large');
    expect(await listStagedSizes()).toEqual([]);
  },
);

it('deletes the partial file at once when the disk is full', async () => {
  const { writeFile } = fs;
  const writeSpy = vi.spyOn(fs, 'writeFile').mockImplementationOnce(async (filePath, chunks) => {
    for await (const chunk of chunks) {
      await writeFile(filePath, chunk);
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    }
  });
  onTestFinished(() => writeSpy.mockRestore());
  expectError(await user.uploadPhoto(randomUUID(), createJpegBytes(MB)), 500, 'internal_error');
  expect(await listStagedSizes()).toEqual([]);
});
