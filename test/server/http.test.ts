import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { submitForm } from '../support/server/http-client';
import { createChange } from '../support/server/sample-changes';
import { startTestServer } from '../support/server/test-server';
import { expectError, useTestServer } from './use-test-server';

const INDEX_HTML = '<!doctype html><div id="root"></div>';
const BUNDLE_PATH = `/_expo/index-${'0a'.repeat(16)}.js`;
const APP_ORIGIN = 'http://localhost:8081';
const ACCEPT_HTML = { headers: { accept: 'text/html' } };

const webExportDirectory = await mkdtemp(path.join(tmpdir(), 'pet-records-export-'));
await mkdir(path.join(webExportDirectory, '_expo'));
await writeFile(path.join(webExportDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(webExportDirectory, BUNDLE_PATH), 'void 0;'.repeat(1000));
afterAll(() => rm(webExportDirectory, { recursive: true }));

const server = await useTestServer({
  webExportDirectory,
  environment: { CORS_ORIGINS: APP_ORIGIN },
});

it('serves the app at each of its routes, to be revalidated', async () => {
  const routeDirectory = new URL('../../apps/mobile/src/app', import.meta.url);
  const routes = (await readdir(routeDirectory, { recursive: true }))
    .filter((filePath) => /^[^_+]+\.tsx$/.test(filePath))
    .map((filePath) => `/${filePath.replace(/\(\w+\).|(index)?\.tsx$|[[\]]/g, '')}`);
  expect(routes).toContain('/pets/petId/weights/recordId');
  for (const route of [...routes, '/search?q=dr.lee']) {
    const { status, headers, body } = await server.request('GET', route);
    expect([status, body, headers.get('cache-control')], route).toEqual([
      200,
      INDEX_HTML,
      'no-cache',
    ]);
  }
});

it('leaves an unknown page to the app, but never an API path or a missing file', async () => {
  expect((await server.request('GET', '/unknown', ACCEPT_HTML)).body).toBe(INDEX_HTML);
  for (const apiPath of ['/account', '/auth/verify', '/billing/x', '/media/a/b', '/sync/push?x']) {
    expectError(await server.request('GET', apiPath, ACCEPT_HTML), 404, 'not_found');
  }
  expectError(await server.request('GET', '/_expo/missing.js'), 404, 'not_found');
  expectError(await server.request('POST', '/settings'), 404, 'not_found');
});

it.each(['/%00', '/%E0', '/_expo/', '/_expo/..%2Findex.html%00', `/${'a'.repeat(5000)}`])(
  'answers the invalid path %# with a 4xx error',
  async (invalidPath) => {
    const { status, body } = await server.request('GET', invalidPath);
    expect([400, 404]).toContain(status);
    expect(body.error.message).not.toContain(webExportDirectory);
  },
);

it('serves a hashed file compressed and immutable', async () => {
  const { headers } = await server.request('GET', BUNDLE_PATH, {
    headers: { 'accept-encoding': 'br' },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

it('sets security headers, and requires HTTPS only where PUBLIC_URL has it', async () => {
  const { headers } = await server.request('GET', '/');
  expect(headers.get('content-security-policy')).toContain("script-src 'self';");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
  expect(headers.has('strict-transport-security')).toBe(false);

  const httpsServer = await startTestServer({
    storage: server.storage,
    environment: { PUBLIC_URL: 'https://pets.example.com' },
  });
  onTestFinished(() => httpsServer.close());
  for (const routePath of ['/health', '/sync/pull']) {
    const response = await httpsServer.request('GET', routePath);
    expect(response.headers.has('strict-transport-security')).toBe(true);
  }
});

it('sends a sync response without the headers that only restrict pages', async () => {
  const user = await server.signInSubscriber();
  const headers = Object.fromEntries((await user.request('GET', '/sync/pull')).headers);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-type': 'application/json; charset=utf-8',
    'cross-origin-resource-policy': 'same-origin',
    'x-content-type-options': 'nosniff',
  });
  expect(headers).not.toHaveProperty('content-security-policy');
});

it('allows cross-origin requests only from CORS_ORIGINS', async () => {
  const sendPreflight = async (origin) => {
    const headers = {
      origin,
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'authorization',
    };
    return Object.fromEntries((await server.request('OPTIONS', '/media/1', { headers })).headers);
  };
  expect(await sendPreflight(APP_ORIGIN)).toMatchObject({
    'access-control-allow-origin': APP_ORIGIN,
    'access-control-allow-methods': 'GET, POST, PUT, DELETE',
    'access-control-allow-headers': 'authorization',
    'access-control-expose-headers': 'retry-after, next-cursor',
  });
  expect(await sendPreflight('http://localhost:1')).not.toHaveProperty(
    'access-control-allow-origin',
  );
});

it('allows no cross-origin request by default', async () => {
  const defaultServer = await startTestServer({ storage: server.storage });
  onTestFinished(() => defaultServer.close());
  const { status, headers } = await defaultServer.request('GET', '/health', {
    headers: { origin: APP_ORIGIN },
  });
  expect(status).toBe(200);
  expect(headers.has('access-control-allow-origin')).toBe(false);
});

it('refuses a body of another type or an oversized one', async () => {
  const postBody = (options) => server.request('POST', '/auth/request-code', options);
  expectError(await postBody({ body: 'email=a@example.com' }), 415, 'unsupported_media_type');
  expectError(await postBody({ json: { email: 'a'.repeat(20_000) } }), 413, 'payload_too_large');
});

it('logs no code, token or record content, not even from a failed statement', async () => {
  const user = await server.signInSubscriber();
  const { url } = (await user.request('POST', '/billing/management-link')).body;
  await submitForm(url, { action: 'cancel' });
  await server.storage.query(`ALTER TABLE pets ADD CONSTRAINT always_violated CHECK (false)`);
  const changes = [createChange('lookupItems'), createChange('pets', { name: 'Confidential' })];
  expectError(
    await user.request('POST', '/sync/push', { json: { changes } }),
    500,
    'internal_error',
  );
  expect(await server.storage.query('SELECT FROM lookup_items')).toEqual([]);

  await vi.waitUntil(() => server.logLines.some((line) => JSON.parse(line).statusCode === 500));
  const log = server.logLines.join('');
  expect(log).toContain('always_violated');
  const secrets = [
    server.getLatestCode(user.email),
    user.token,
    url.split('token=')[1],
    'Confidential',
  ];
  for (const secret of secrets) expect(log).not.toMatch(new RegExp(`(?<!\\d)${secret}(?!\\d)`));
});
