import type { Clock } from '@pet-records/server/clock';
import { createStripeProvider } from '@pet-records/server/modules/billing/stripe/stripe-provider';
import Stripe from 'stripe';

import { createStripeApi, STRIPE_CONFIGURATION } from './stripe-api';
import {
  type Charge,
  createStripeObjects,
  type Invoice,
  type Subscription,
} from './stripe-objects';

/** The body and headers of a webhook request about `object`. */
export function signEvent(type: Stripe.Event.Type, object: object, signatureOptions = {}) {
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
export async function startFakeStripe(clock: Clock) {
  const objects = createStripeObjects();
  const { api, checkoutFieldsById, deletedCustomerIds } = createStripeApi(objects, clock);
  const controls: { isAvailable: boolean; beforeResponse?: (url: string) => Promise<void> } = {
    isAvailable: true,
  };
  api.addHook('onRequest', async (_request, reply) => {
    if (controls.isAvailable) return;
    return reply
      .code(500)
      .header('stripe-should-retry', 'false')
      .send({ error: { type: 'api_error', message: 'Outage' } });
  });
  api.addHook('onSend', async (request) => void (await controls.beforeResponse?.(request.url)));
  const { hostname, port } = new URL(await api.listen({ host: '127.0.0.1', port: 0 }));

  const getSubscription = (invoice: Invoice) =>
    objects.get('subscription', invoice.parent?.subscription_details?.subscription);

  /** Advances the subscription's period, which Stripe does before it charges the invoice. */
  function startPeriod(subscription: Subscription, trialEnd?: number) {
    const item = subscription.items!.data![0]!;
    const price = objects.get('price', item.price?.id);
    const endDate = new Date(item.current_period_end! * 1000);
    endDate.setUTCMonth(endDate.getUTCMonth() + price.recurring!.interval_count!);
    const period = { start: item.current_period_end, end: trialEnd ?? endDate.getTime() / 1000 };
    item.current_period_end = period.end;
    return objects.create('invoice', {
      customer: subscription.customer,
      status: trialEnd ? 'paid' : 'open',
      billing_reason: 'subscription_cycle',
      parent: { subscription_details: { subscription: subscription.id } },
      lines: { data: [{ amount: trialEnd ? 0 : price.unit_amount!, period }] },
    });
  }

  /** Returns a pending charge. The subscription is active while a bank processes it. */
  function startPayment(invoice: Invoice) {
    getSubscription(invoice).status = 'active';
    const payment_intent = `pi_${invoice.id}`;
    if (objects.list('invoice_payment', { invoice: invoice.id }).length === 0) {
      objects.create('invoice_payment', {
        invoice: invoice.id,
        payment: { type: 'payment_intent', payment_intent },
      });
    }
    const { customer } = invoice;
    const [pendingCharge] = objects.list('charge', { payment_intent, status: 'pending' });
    return (
      pendingCharge ??
      objects.create('charge', {
        customer,
        payment_intent,
        status: 'pending',
        refunded: false,
        disputed: false,
      })
    );
  }

  /** Returns the charge. */
  function payInvoice(invoice: Invoice) {
    const charge = startPayment(invoice);
    charge.status = 'succeeded';
    invoice.status = 'paid';
    return charge;
  }

  /** After a first bank debit fails, Stripe voids the invoice and leaves the subscription active. */
  function failPayment(invoice: Invoice) {
    startPayment(invoice).status = 'failed';
    if (invoice.billing_reason === 'subscription_create') invoice.status = 'void';
    else getSubscription(invoice).status = 'past_due';
  }

  /** The charge is not marked as refunded, whatever the outcome. */
  function openDispute(charge: Charge) {
    charge.disputed = true;
    return objects.create('dispute', { charge: charge.id, status: 'needs_response' });
  }

  /** Creates the subscription and its first invoice, which is still to be paid. */
  function submitCheckout(url: string) {
    const [session] = objects.list('checkout.session', { url: String(url) });
    if (session?.status !== 'open') throw new Error(`Checkout session is ${session?.status}`);
    session.status = 'complete';
    const fields = checkoutFieldsById.get(session.id)!;
    const trialEnd = Number(fields['subscription_data[trial_end]']) || undefined;
    // Without prorations, Stripe creates no invoice until the anchor.
    const anchor =
      fields['subscription_data[proration_behavior]'] === 'none' &&
      Number(fields['subscription_data[billing_cycle_anchor]']);
    const subscription = objects.create('subscription', {
      customer: session.customer,
      status: trialEnd ? 'trialing' : 'incomplete',
      default_payment_method: 'pm_checkout',
      cancel_at: null,
      cancel_at_period_end: false,
      metadata: { plan: fields['subscription_data[metadata][plan]']! },
      items: {
        data: [
          {
            price: objects.get('price', fields['line_items[0][price]']),
            current_period_end: anchor || clock.getNowMs() / 1000,
          },
        ],
      },
    });
    if (anchor) {
      subscription.status = 'active';
      return { session, subscription };
    }
    const invoice = startPeriod(subscription, trialEnd);
    invoice.billing_reason = 'subscription_create';
    return { session, subscription, invoice };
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
    startPayment,
    payInvoice,
    failPayment,
    openDispute,
    /** As a change from test keys to live keys does. */
    hideCustomer: (id: string) => void (objects.get('customer', id).id = `test_${id}`),
    deleteCustomer: (id: string) => void deletedCustomerIds.add(id),
    submitPortal(customerId: string, paymentMethodId: string) {
      objects.get('customer', customerId).invoice_settings = {
        default_payment_method: paymentMethodId,
      };
    },
    getChargedPaymentMethod: (subscription: Subscription) =>
      subscription.default_payment_method ??
      objects.get('customer', subscription.customer).invoice_settings?.default_payment_method,
    close: () => api.close(),
  };
}
