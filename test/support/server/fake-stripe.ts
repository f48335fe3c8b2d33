import { createStripeProvider } from '@pet-records/server/modules/billing/stripe/stripe-provider';
import Stripe from 'stripe';

import { createStripeApi, createStripeObjects, STRIPE_CONFIGURATION } from './stripe-api';

const CUSTOMER_PAYMENT_METHOD_KEY = 'invoice_settings[default_payment_method]';

/** The body and headers of a webhook request about `object`. */
export function signEvent(type, object, signatureOptions = {}) {
  const body = JSON.stringify({ id: 'evt_1', object: 'event', type, data: { object } }, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({
    payload: body,
    secret: STRIPE_CONFIGURATION.STRIPE_WEBHOOK_SECRET,
    ...signatureOptions,
  });
  return {
    body,
    headers: { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature },
  };
}

/** The production provider on a loopback API, with functions that do what Stripe does by itself. */
export async function startFakeStripe(clock) {
  const objects = createStripeObjects();
  const api = createStripeApi(objects, clock);
  const controls = { isAvailable: true, beforeResponse: async () => {} };
  api.addHook('onRequest', async (_request, reply) => {
    if (controls.isAvailable) return;
    return reply
      .code(500)
      .header('stripe-should-retry', 'false')
      .send({ error: { type: 'api_error', message: 'Outage' } });
  });
  api.addHook('onSend', async (request) => void (await controls.beforeResponse(request.url)));
  const { hostname, port } = new URL(await api.listen({ host: '127.0.0.1', port: 0 }));

  /** Advances the subscription's period, which Stripe does before it charges the invoice. */
  function startPeriod(subscription, trialEnd) {
    const [item] = subscription.items.data;
    const endDate = new Date(item.current_period_end * 1000);
    endDate.setUTCMonth(endDate.getUTCMonth() + item.price.recurring.interval_count);
    const period = { start: item.current_period_end, end: trialEnd ?? endDate.getTime() / 1000 };
    item.current_period_end = period.end;
    return objects.create('invoice', {
      customer: subscription.customer,
      status: trialEnd ? 'paid' : 'open',
      parent: { subscription_details: { subscription: subscription.id } },
      lines: { data: [{ amount: trialEnd ? 0 : item.price.unit_amount, period }] },
    });
  }

  /** Returns the charge. */
  function payInvoice(invoice) {
    invoice.status = 'paid';
    objects.get(invoice.parent.subscription_details.subscription).status = 'active';
    const payment = { type: 'payment_intent', payment_intent: `pi_${invoice.id}` };
    objects.create('invoice_payment', { invoice: invoice.id, payment });
    return objects.create('charge', {
      customer: invoice.customer,
      payment_intent: payment.payment_intent,
      refunded: false,
    });
  }

  /** Creates the subscription and its first invoice, which is still to be paid. */
  function submitCheckout(url) {
    const [session] = objects.list('checkout.session', { url });
    if (session.status !== 'open') throw new Error(`Checkout session is ${session.status}`);
    session.status = 'complete';
    const trialEnd = Number(session['subscription_data[trial_end]']) || undefined;
    // Without prorations, Stripe creates no invoice until the anchor.
    const anchor =
      session['subscription_data[proration_behavior]'] === 'none' &&
      Number(session['subscription_data[billing_cycle_anchor]']);
    const item = {
      price: objects.get(session['line_items[0][price]']),
      current_period_end: anchor || clock.getNowMs() / 1000,
    };
    const subscription = objects.create('subscription', {
      customer: session.customer,
      status: trialEnd ? 'trialing' : 'incomplete',
      default_payment_method: 'pm_checkout',
      cancel_at: null,
      cancel_at_period_end: false,
      metadata: { plan: session['subscription_data[metadata][plan]'] },
      items: { data: [item] },
    });
    if (anchor) return { session, subscription: Object.assign(subscription, { status: 'active' }) };
    return { session, subscription, invoice: startPeriod(subscription, trialEnd) };
  }

  return {
    provider: createStripeProvider(STRIPE_CONFIGURATION, clock, {
      protocol: 'http',
      host: hostname,
      port,
    }),
    controls,
    submitCheckout,
    startPeriod,
    payInvoice,
    submitPortal(customerId, paymentMethodId) {
      objects.get(customerId)[CUSTOMER_PAYMENT_METHOD_KEY] = paymentMethodId;
    },
    getChargedPaymentMethod: (subscription) =>
      subscription.default_payment_method ??
      objects.get(subscription.customer)[CUSTOMER_PAYMENT_METHOD_KEY],
    close: () => api.close(),
  };
}
