import { randomUUID } from 'node:crypto';

import { MS_PER_DAY, MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { beforeEach, expect, it } from 'vitest';

import { sendRequest, submitForm } from '../support/server/http-client';
import { createChanges, createJpegBytes } from '../support/server/sample-changes';
import { countStatuses, expectError, useTestServer } from './use-test-server';

const server = await useTestServer();
const { clock } = server;
let user;
beforeEach(async () => {
  user = await server.signIn();
});

const NO_PURCHASE = { productId: null, expiresAt: null, active: false, willRenew: false };
const MONTH_END = '2027-02-07T12:00:00.000Z';

const requestCheckout = (plan = 'monthly') =>
  user.request('POST', '/billing/checkout', { json: { plan } });
const createPageUrl = async () => (await user.request('POST', '/billing/management-link')).body.url;
const readPage = async () => (await sendRequest('GET', await createPageUrl())).body;

it.each([
  ['monthly', MONTH_END],
  ['sixMonthly', '2027-07-07T12:00:00.000Z'],
  ['yearly', '2028-01-07T12:00:00.000Z'],
])('sells the %s plan', async (productId, expiresAt) => {
  expect(await user.getSubscription()).toEqual(NO_PURCHASE);
  await user.subscribe(productId);
  expect(await user.getSubscription()).toEqual({
    productId,
    expiresAt,
    active: true,
    willRenew: true,
  });
});

it('refuses an unknown plan', async () => {
  expectError(await requestCheckout('lifetime'), 400, 'invalid_request');
});

it.each(['declined', 'canceled'])('changes nothing after a %s payment', async (outcome) => {
  await submitForm((await requestCheckout()).body.url, { outcome });
  expect((await user.request('POST', '/billing/restore')).body).toEqual(NO_PURCHASE);
});

it('leaves one of several concurrent checkouts payable', async () => {
  const checkouts = await Promise.all([requestCheckout(), requestCheckout(), requestCheckout()]);
  expect(
    await countStatuses(3, (index) => submitForm(checkouts[index].body.url, { outcome: 'paid' })),
  ).toEqual({ 303: 1, 404: 2 });
});

it('sells another plan only after a cancellation, and starts it when the paid period ends', async () => {
  await user.subscribe();
  expectError(await requestCheckout('yearly'), 409, 'already_subscribed');
  await user.manageSubscription('cancel');
  await user.subscribe('yearly');
  expect((await user.getSubscription()).expiresAt).toBe('2028-02-07T12:00:00.000Z');
});

it.each([
  ['cancel', 0],
  ['resume', MS_PER_DAY],
])('after %s, stays active until %i ms past expiresAt', async (action, gracePeriodMs) => {
  await user.subscribe();
  await user.manageSubscription('cancel');
  await user.manageSubscription(action);
  clock.setNowMs(Date.parse(MONTH_END) + gracePeriodMs - 1);
  expect(await user.getSubscription()).toMatchObject({ expiresAt: MONTH_END, active: true });
  clock.advanceByMs(1);
  expect(await user.getSubscription()).toMatchObject({ expiresAt: MONTH_END, active: false });
});

it('needs an active subscription to sync and upload, and keeps the data through a lapse', async () => {
  const [changes, photoId, photoBytes] = [createChanges(3), randomUUID(), createJpegBytes()];
  async function expectPaymentRequired() {
    expectError(await user.request('GET', '/sync/pull'), 402, 'subscription_required');
    expectError(
      await user.request('POST', '/sync/push', { json: { changes } }),
      402,
      'subscription_required',
    );
    expectError(await user.uploadPhoto(photoId, photoBytes), 402, 'subscription_required');
  }
  await expectPaymentRequired();
  await user.subscribe();
  await user.pushChanges(changes);
  await user.uploadPhoto(photoId, photoBytes);
  await user.manageSubscription('cancel');

  clock.setNowMs(Date.parse(MONTH_END));
  await user.manageSubscription('resume');
  await expectPaymentRequired();
  expect((await user.downloadPhoto(photoId)).body).toEqual(photoBytes);
  await user.subscribe();
  expect(await user.pullAllChanges()).toEqual(changes);
});

it('shows the plan, the paid period and the possible actions on the subscription page', async () => {
  const listActions = async () => (await readPage()).match(/(?<=name="action" value=")[\w-]+/g);
  expect(await readPage()).toContain('has no subscription yet');
  await user.subscribe();
  expect(await readPage()).toMatch(/Monthly.*Active.*February 7, 2027/s);
  expect(await listActions()).toEqual(['change-payment-method', 'cancel']);
  await user.manageSubscription('cancel');
  expect(await listActions()).toEqual(['resume']);
  await user.manageSubscription('resume');
  clock.setNowMs(Date.parse(MONTH_END) + MS_PER_DAY);
  expect(await readPage()).toContain('Payment overdue');
  await user.manageSubscription('cancel');
  expect(await readPage()).toContain('Expired');
  expect(await listActions()).toBeNull();
});

it('escapes the address on the subscription page', async () => {
  user = await server.signIn("o'neil&lt@example.com");
  expect(await readPage()).toContain('o&#39;neil&amp;lt@example.com');
});

it('accepts a management link for 15 minutes', async () => {
  await user.subscribe();
  const url = await createPageUrl();
  clock.advanceByMs(15 * MS_PER_MINUTE - 1);
  expect((await sendRequest('GET', url)).status).toBe(200);
  clock.advanceByMs(1);
  expect(await sendRequest('GET', url)).toMatchObject({
    status: 401,
    body: expect.stringContaining('This link has expired'),
  });
  expect((await submitForm(url, { action: 'cancel' })).status).toBe(401);
  expect((await user.getSubscription()).willRenew).toBe(true);
});

it('does not exchange the tokens of a link and a session', async () => {
  const url = new URL(await createPageUrl());
  const token = url.searchParams.get('token');
  expectError(await server.request('GET', '/auth/session', { token }), 401, 'unauthorized');
  url.searchParams.set('token', user.token);
  expect((await sendRequest('GET', url.href)).status).toBe(401);
});
