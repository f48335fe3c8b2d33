import { afterAll, beforeEach, expect } from 'vitest';

import { signEvent, startFakeStripe } from '../support/server/fake-stripe';
import { createManualClock } from '../support/server/test-server';
import { START_INSTANT, useTestServer } from './use-test-server';

export const FIRST_PERIOD = {
  productId: 'monthly',
  expiresAt: '2027-02-07T12:00:00.000Z',
  active: true,
  willRenew: true,
};
export const SECOND_PERIOD = { ...FIRST_PERIOD, expiresAt: '2027-03-07T12:00:00.000Z' };

/** One server with the Stripe provider for a test file. `user` is a new account in each test. */
export async function useStripeServer() {
  const clock = createManualClock(START_INSTANT);
  const stripe = await startFakeStripe(clock);
  const server = await useTestServer({ clock, paymentProvider: stripe.provider });
  afterAll(() => stripe.close());

  const user = {};
  beforeEach(async () => {
    stripe.controls.isAvailable = true;
    Object.assign(user, await server.signIn());
  });

  const requestCheckout = (plan = 'monthly') =>
    user.request('POST', '/billing/checkout', { json: { plan } });
  const submitCheckout = async (plan) =>
    stripe.submitCheckout((await requestCheckout(plan)).body.url);
  const postWebhook = (event) => server.request('POST', '/billing/webhook', event);
  const expectStatus = async (expected) =>
    expect(await user.getSubscription()).toMatchObject(expected);

  async function deliverEvent(type, object) {
    expect((await postWebhook(signEvent(type, object))).status).toBe(204);
  }

  async function payInvoice(invoice) {
    const charge = stripe.payInvoice(invoice);
    await deliverEvent('invoice.paid', invoice);
    return charge;
  }

  async function purchasePlan(plan) {
    const { subscription, invoice } = await submitCheckout(plan);
    return { subscription, invoice, charge: await payInvoice(invoice) };
  }

  return {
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
  };
}
