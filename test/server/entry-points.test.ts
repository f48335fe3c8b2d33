import { afterAll, expect, it, onTestFinished } from 'vitest';

import { startSmtpMailbox } from '../support/server/mailbox';
import { createServerEnvironment, reservePort } from '../support/server/server-environment';
import { spawnServerProcess, startServerProcess } from '../support/server/server-process';
import { createTestStorage } from '../support/server/test-storage';
import { expectError } from './use-test-server';

const storage = await createTestStorage();
const mailbox = await startSmtpMailbox();
const mailEnvironment = { SMTP_URL: mailbox.smtpUrl, MAIL_FROM: 'codes@example.com' };
afterAll(() => Promise.all([storage.delete(), mailbox.close()]));

it('production signs in over SMTP, and neither reveals a code nor grants a subscription', async () => {
  const server = await startServerProcess('production', storage, {
    ...mailEnvironment,
    NODE_ENV: 'development',
  });
  onTestFinished(() => server.stop());
  const user = await server.signIn('owner@example.com', () => mailbox.messages);

  for (const [method, path] of [
    ['GET', '/dev/mail'],
    ['POST', '/dev/checkout/1'],
    ['GET', '/dev/payment-method'],
  ]) {
    expectError(await user.request(method, path), 404, 'not_found');
  }
  expectError(await user.request('GET', '/billing/products'), 503, 'billing_not_configured');
  for (const path of ['/billing/checkout', '/billing/restore', '/billing/webhook']) {
    expectError(
      await user.request('POST', path, { json: { plan: 'monthly' } }),
      503,
      'billing_not_configured',
    );
  }
  expect((await user.getSubscription()).active).toBe(false);
  expect((await user.request('DELETE', '/account')).status).toBe(204);

  expect(await server.stop()).toBe(0);
  const logEntries = server
    .getOutput()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(logEntries).toContainEqual(
    expect.objectContaining({ route: '/auth/verify', statusCode: 200 }),
  );
  expect(server.getOutput()).not.toContain('sign-in code');
});

it('production exits with the name of a missing variable', async () => {
  const { exitCode, getOutput } = spawnServerProcess('production', {
    ...createServerEnvironment(storage, 0),
    ...mailEnvironment,
    STRIPE_PRICE_MONTHLY: 'price_1',
  });
  expect(await exitCode).toBe(1);
  expect(getOutput()).toMatch(/^Invalid configuration: STRIPE_SECRET_KEY is required;.*\n$/);
});

it('dev prints the cause and the fix in one line if PostgreSQL is unreachable', async () => {
  const { port, release } = await reservePort();
  await release();
  const { exitCode, getOutput } = spawnServerProcess('dev', {
    DATABASE_URL: `postgres://127.0.0.1:${port}/pets`,
  });
  expect(await exitCode).toBe(1);
  expect(getOutput()).toMatch(
    /^Cannot connect to PostgreSQL \(.*ECONNREFUSED.*set DATABASE_URL.*\n$/,
  );
});
