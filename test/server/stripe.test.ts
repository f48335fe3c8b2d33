import { expect, it, vi } from 'vitest';

import { signEvent } from '../support/server/fake-stripe';
import { FIRST_PERIOD, SECOND_PERIOD, useStripeServer } from './use-stripe-server';
import { expectError, START_INSTANT, waitForBlockedQuery } from './use-test-server';

const {
  clock,
  stripe,
  server,
  user,
  requestCheckout,
  submitCheckout,
  postWebhook,
  expectStatus,
  deliverEvent,
  payInvoice,
  purchasePlan,
} = await useStripeServer();

it('lists the configured prices, and caches a success but not a failure', async () => {
  stripe.controls.isAvailable = false;
  expectError(await server.request('GET', '/billing/products'), 503, 'service_unavailable');
  stripe.controls.isAvailable = true;
  const expectedProducts = [
    { productId: 'monthly', priceMinorUnits: 250, currency: 'EUR' },
    { productId: 'sixMonthly', priceMinorUnits: 1500, currency: 'EUR' },
    { productId: 'yearly', priceMinorUnits: 3000, currency: 'EUR' },
  ];
  expect((await server.request('GET', '/billing/products')).body).toEqual(expectedProducts);
  stripe.controls.isAvailable = false;
  expect((await server.request('GET', '/billing/products')).body).toEqual(expectedProducts);
});

it('grants a purchase only once its invoice is paid', async () => {
  const { session, invoice } = await submitCheckout();
  expect((await fetch(session.success_url)).status).toBe(200);
  await deliverEvent('checkout.session.completed', session);
  await expectStatus({ productId: null, active: false });
  await payInvoice(invoice);
  await expectStatus(FIRST_PERIOD);
});

it('finds a purchase whose event was lost, and sells no second one', async () => {
  stripe.payInvoice((await submitCheckout()).invoice);
  expectError(await requestCheckout(), 409, 'already_subscribed');
  await expectStatus(FIRST_PERIOD);
});

it('sells no second subscription while a bank debit is in progress', async () => {
  (await submitCheckout()).subscription.status = 'active';
  expectError(await requestCheckout(), 409, 'already_subscribed');
  await expectStatus({ active: false });
});

it('expires an open checkout when another starts', async () => {
  const { body } = await requestCheckout();
  await requestCheckout('yearly');
  expect(() => stripe.submitCheckout(body.url)).toThrow('expired');
});

it('extends the period with each paid renewal, by event or by restore', async () => {
  const { subscription } = await purchasePlan();
  await payInvoice(stripe.startPeriod(subscription));
  await expectStatus(SECOND_PERIOD);
  stripe.payInvoice(stripe.startPeriod(subscription));
  expect((await user.request('POST', '/billing/restore')).body.expiresAt).toBe(
    '2027-04-07T12:00:00.000Z',
  );
});

it('lapses after a failed renewal, and recovers when the retry is paid', async () => {
  const { subscription } = await purchasePlan();
  const invoice = stripe.startPeriod(subscription);
  subscription.status = 'past_due';
  clock.setNowMs(Date.parse('2027-02-08T12:00:00.000Z'));
  await deliverEvent('invoice.payment_failed', invoice);
  await expectStatus({ ...FIRST_PERIOD, active: false });

  const { headers } = await user.manageSubscription('change-payment-method');
  expect(headers.get('location')).toContain(
    `/portal/${subscription.customer}/payment_method_update`,
  );
  await payInvoice(invoice);
  await expectStatus(SECOND_PERIOD);
});

it('stops the retries of a failed renewal when the user cancels', async () => {
  const { subscription } = await purchasePlan();
  subscription.status = 'past_due';
  await user.manageSubscription('cancel');
  expect(subscription.status).toBe('canceled');
});

it('cancels at the end of the period, and resumes', async () => {
  const { subscription } = await purchasePlan();
  await user.manageSubscription('cancel');
  expect(subscription).toMatchObject({ status: 'active', cancel_at_period_end: true });
  await expectStatus({ ...FIRST_PERIOD, willRenew: false });
  await user.manageSubscription('resume');
  await expectStatus(FIRST_PERIOD);
});

it('reads and resumes a cancellation that sets only cancel_at', async () => {
  const { subscription } = await purchasePlan();
  subscription.cancel_at = Date.parse(FIRST_PERIOD.expiresAt) / 1000;
  await deliverEvent('customer.subscription.updated', subscription);
  await expectStatus({ ...FIRST_PERIOD, willRenew: false });
  await user.manageSubscription('resume');
  await expectStatus(FIRST_PERIOD);
});

it('charges for a new plan only when the canceled one ends', async () => {
  await purchasePlan();
  await user.manageSubscription('cancel');
  const { subscription, invoice } = await submitCheckout('yearly');
  await deliverEvent('invoice.paid', invoice);
  await expectStatus({ ...FIRST_PERIOD, productId: 'yearly' });
  await payInvoice(stripe.startPeriod(subscription));
  await expectStatus({ productId: 'yearly', expiresAt: '2028-02-07T12:00:00.000Z' });
});

it('loses no paid time when a new plan is bought on the last day', async () => {
  await purchasePlan();
  await user.manageSubscription('cancel');
  clock.setNowMs(Date.parse('2027-02-06T12:00:00.000Z'));
  const { session, subscription } = await submitCheckout('yearly');
  await deliverEvent('checkout.session.completed', session);
  await expectStatus({ ...FIRST_PERIOD, productId: 'yearly' });
  await payInvoice(stripe.startPeriod(subscription));
  await expectStatus({ productId: 'yearly', expiresAt: '2028-02-07T12:00:00.000Z' });
});

it('charges the first payment method until the user changes it, then the new one', async () => {
  const { subscription } = await purchasePlan();
  await user.manageSubscription('change-payment-method');
  expect(stripe.getChargedPaymentMethod(subscription)).toBe('pm_checkout');
  stripe.submitPortal(subscription.customer, 'pm_new');
  await user.manageSubscription('change-payment-method');
  expect(stripe.getChargedPaymentMethod(subscription)).toBe('pm_new');
});

it('ends the period and the subscription on a full refund, but not on a partial one', async () => {
  const { subscription, charge } = await purchasePlan('yearly');
  await deliverEvent('charge.refunded', Object.assign(charge, { amount_refunded: 100 }));
  await expectStatus({ active: true });
  await deliverEvent('charge.refunded', Object.assign(charge, { refunded: true }));
  await expectStatus({ expiresAt: START_INSTANT, active: false, willRenew: false });
  expect(subscription.status).toBe('canceled');
  await purchasePlan();
  await expectStatus(FIRST_PERIOD);
});

it('keeps the current period when an earlier one is refunded', async () => {
  const { subscription, charge } = await purchasePlan();
  await payInvoice(stripe.startPeriod(subscription));
  await deliverEvent('charge.refunded', Object.assign(charge, { refunded: true }));
  await expectStatus(SECOND_PERIOD);
});

it('ignores the content of repeated and reordered events', async () => {
  const { subscription, invoice } = await purchasePlan();
  const outdatedSubscription = structuredClone(subscription);
  await deliverEvent(
    'customer.subscription.deleted',
    Object.assign(subscription, { status: 'canceled' }),
  );
  await deliverEvent('customer.subscription.created', outdatedSubscription);
  await Promise.all([deliverEvent('invoice.paid', invoice), deliverEvent('invoice.paid', invoice)]);
  await expectStatus({ ...FIRST_PERIOD, willRenew: false });
});

it('lets a slow response neither overwrite a newer one nor block sync', async () => {
  const { subscription } = await purchasePlan();
  let sendDelayedResponse;
  stripe.controls.beforeResponse = async (url) => {
    if (!url.startsWith('/v1/subscriptions') || sendDelayedResponse) return;
    await new Promise((resolve) => (sendDelayedResponse = resolve));
  };
  const deliveries = [deliverEvent('customer.subscription.updated', subscription)];
  await vi.waitUntil(() => sendDelayedResponse, 30_000);
  subscription.cancel_at_period_end = true;
  deliveries.push(deliverEvent('customer.subscription.updated', subscription));
  await waitForBlockedQuery(server.storage);
  expect(await user.pushChanges([])).toEqual([]);
  sendDelayedResponse();
  await Promise.all(deliveries);
  await expectStatus({ willRenew: false });
});

it('refuses unsigned, wrongly signed, altered and expired events', async () => {
  const { invoice } = await submitCheckout();
  stripe.payInvoice(invoice);
  const event = signEvent('invoice.paid', invoice);
  for (const invalidEvent of [
    {},
    { ...event, headers: { 'content-type': 'application/json' } },
    { ...event, body: `${event.body} ` },
    signEvent('invoice.paid', invoice, { secret: 'whsec_other' }),
    signEvent('invoice.paid', invoice, { timestamp: Math.floor(Date.now() / 1000) - 600 }),
  ]) {
    expectError(await postWebhook(invalidEvent), 400, 'invalid_request');
  }
  await expectStatus({ active: false });
});

it('acknowledges events that concern no user', async () => {
  await deliverEvent('invoice.paid', { customer: 'customer_unknown' });
  await deliverEvent('price.updated', { id: 'price_1' });
});

it('changes nothing during an outage, and deletes an account only after canceling', async () => {
  const { subscription, invoice } = await purchasePlan();
  stripe.controls.isAvailable = false;
  expectError(await postWebhook(signEvent('invoice.paid', invoice)), 503, 'service_unavailable');
  expectError(await user.request('DELETE', '/account'), 503, 'service_unavailable');
  expect((await user.manageSubscription('cancel')).status).toBe(503);
  await expectStatus(FIRST_PERIOD);

  stripe.controls.isAvailable = true;
  expect((await user.request('DELETE', '/account')).status).toBe(204);
  expect(subscription.cancel_at_period_end).toBe(true);
});
