import { createHash, createHmac } from 'node:crypto';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { beforeEach, expect, it } from 'vitest';

import { createEmail } from '../support/server/test-server';
import { countStatuses, expectError, useTestServer } from './use-test-server';

const CODE_HMAC_KEY = 'k'.repeat(32);
const server = await useTestServer({ environment: { CODE_HMAC_KEY } });
const { clock, storage } = server;
const proxiedServer = await useTestServer({
  clock,
  storage,
  environment: { CODE_HMAC_KEY, TRUST_PROXY: 'true' },
});
const getInstance = (index) => [server, proxiedServer][index % 2];

let email;
beforeEach(() => {
  email = createEmail();
});

const requestCode = (instance, address, headers) =>
  instance.request('POST', '/auth/request-code', { json: { email: address }, headers });
const verifyCode = (code, instance = server) =>
  instance.request('POST', '/auth/verify', { json: { email, code } });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function receiveCode() {
  expect((await requestCode(server, email)).status).toBe(204);
  return server.getLatestCode(email);
}

it('signs in to one account however the address is cased or padded', async () => {
  const { body } = await verifyCode(await receiveCode());
  expect(body).toEqual({ token: expect.any(String), userId: expect.any(String), email });
  expect(await server.signIn(` ${email.toUpperCase()} `)).toMatchObject({
    userId: body.userId,
    email,
  });
});

it.each([
  '',
  'name',
  'name@localhost',
  'a@example.com, b@example.com',
  'Name <a@example.com>',
  'a@example.com\r\nBcc: b@example.com',
  'a\u0000@example.com',
  `${'a'.repeat(250)}@example.com`,
  null,
])('refuses the invalid address %#', async (address) => {
  expectError(await requestCode(server, address), 400, 'invalid_request');
});

it('stores only a keyed HMAC of a code and a hash of a 32-byte token', async () => {
  const code = await receiveCode();
  expect(
    await storage.query('SELECT code_hmac FROM sign_in_codes WHERE email = $1', [email]),
  ).toEqual([
    { code_hmac: createHmac('sha256', CODE_HMAC_KEY).update(`${email}:${code}`).digest() },
  ]);
  const { token, userId } = (await verifyCode(code)).body;
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  expect(await storage.query('SELECT token_hash FROM tokens WHERE user_id = $1', [userId])).toEqual(
    [{ token_hash: createHash('sha256').update(token).digest() }],
  );
});

it('accepts a code once, under concurrent requests to two instances', async () => {
  const code = await receiveCode();
  expect(await countStatuses(4, (index) => verifyCode(code, getInstance(index)))).toEqual({
    200: 1,
    401: 3,
  });
});

it('accepts a code for 10 minutes', async () => {
  const firstCode = await receiveCode();
  clock.advanceByMs(10 * MS_PER_MINUTE - 1);
  expect((await verifyCode(firstCode)).status).toBe(200);
  const secondCode = await receiveCode();
  clock.advanceByMs(10 * MS_PER_MINUTE);
  expectError(await verifyCode(secondCode), 401, 'invalid_code');
});

it('replaces a code with the next one', async () => {
  const firstCode = await receiveCode();
  let nextCode = await receiveCode();
  if (nextCode === firstCode) nextCode = await receiveCode();
  expectError(await verifyCode(firstCode), 401, 'invalid_code');
  expect((await verifyCode(nextCode)).status).toBe(200);
});

it('refuses a code that was sent to another address', async () => {
  const code = await receiveCode();
  email = createEmail();
  expectError(await verifyCode(code), 401, 'invalid_code');
});

it.each([
  [4, 200],
  [5, 401],
])(
  'after %i concurrent wrong attempts, answers the right code with %i',
  async (attemptCount, expectedStatus) => {
    const code = await receiveCode();
    await countStatuses(attemptCount, (index) =>
      verifyCode(getWrongCode(code), getInstance(index)),
    );
    expect((await verifyCode(code)).status).toBe(expectedStatus);
  },
);

it('allows 20 failures per address per day, across codes', async () => {
  for (let codeIndex = 0; codeIndex < 4; codeIndex += 1) {
    const wrongCode = getWrongCode(await receiveCode());
    expect(await countStatuses(5, (index) => verifyCode(wrongCode, getInstance(index)))).toEqual({
      401: 5,
    });
  }
  clock.advanceByMs(MS_PER_DAY - MS_PER_MINUTE);
  const code = await receiveCode();
  const response = await verifyCode(code);
  expectError(response, 429, 'rate_limited');
  expect(response.headers.get('retry-after')).toBe('60');
  clock.advanceByMs(MS_PER_MINUTE);
  expect((await verifyCode(code)).status).toBe(200);
});

it('sends 5 codes per address per hour', async () => {
  expect(await countStatuses(12, (index) => requestCode(getInstance(index), email))).toEqual({
    204: 5,
    429: 7,
  });
  expect((await requestCode(server, email)).headers.get('retry-after')).toBe('3600');
  clock.advanceByMs(MS_PER_HOUR);
  expect((await requestCode(server, email)).status).toBe(204);
});

it('sends 60 codes per client address per hour, which only a trusted proxy can state', async () => {
  expect(
    await countStatuses(64, (index) => requestCode(getInstance(index), createEmail())),
  ).toEqual({ 204: 60, 429: 4 });
  const getStatus = async (instance, addresses) =>
    (await requestCode(instance, createEmail(), { 'x-forwarded-for': addresses })).status;
  expect(await getStatus(server, '192.0.2.1')).toBe(429);
  expect(await getStatus(proxiedServer, '192.0.2.1, 127.0.0.1')).toBe(429);
  expect(await getStatus(proxiedServer, '192.0.2.1')).toBe(204);
});
