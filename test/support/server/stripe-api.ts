import formBody from '@fastify/formbody';
import type { Clock } from '@pet-records/server/clock';
import Fastify, { type FastifyError } from 'fastify';
import type Stripe from 'stripe';

import type { StripeObjects, Subset } from './stripe-objects';

// The part of Stripe's HTTP API that the server calls, for an account with Managed Payments on.

export const STRIPE_CONFIGURATION = {
  STRIPE_SECRET_KEY: 'sk_test_loopback',
  STRIPE_WEBHOOK_SECRET: 'whsec_loopback',
  STRIPE_PRICE_MONTHLY: 'price_1',
  STRIPE_PRICE_SIX_MONTHLY: 'price_6',
  STRIPE_PRICE_YEARLY: 'price_12',
};

/** Form fields, with keys such as `line_items[0][price]`. */
type FormFields = Partial<Record<string, string>>;
type Route = { Params: { id: string }; Querystring: FormFields; Body: FormFields };

/** Smaller than any `limit`, so that every list in a test has several pages. */
const PAGE_SIZE = 2;
const HOUR_SECONDS = 3600;

function rejectRequest(message: string, statusCode = 400): never {
  throw Object.assign(new Error(message), { statusCode });
}

function toPage<Item extends { id: string }>(
  items: Item[],
  query: FormFields,
): Omit<Stripe.ApiList<Item>, 'url'> {
  const remainingItems = items.slice(items.findIndex(({ id }) => id === query.starting_after) + 1);
  return {
    object: 'list',
    data: remainingItems.slice(0, PAGE_SIZE),
    has_more: remainingItems.length > PAGE_SIZE,
  };
}

export function createStripeApi(objects: StripeObjects, clock: Clock) {
  const api = Fastify({ forceCloseConnections: true });
  const checkoutFieldsById = new Map<string, FormFields>();
  const deletedCustomerIds = new Set<string>();

  api.register(formBody);
  api.setErrorHandler<FastifyError & { param?: string }>(
    ({ statusCode = 500, code, param, message }, _request, reply) =>
      reply
        .code(statusCode)
        .send({ error: { type: 'invalid_request_error', code, param, message } }),
  );
  api.addHook<Route>('preHandler', async ({ headers, query, body }) => {
    if (headers.authorization !== `Bearer ${STRIPE_CONFIGURATION.STRIPE_SECRET_KEY}`) {
      rejectRequest('Invalid API key', 401);
    }
    const customerId = query.customer ?? body?.customer;
    if (customerId)
      objects.get('customer', deletedCustomerIds.has(customerId) ? null : customerId, 'customer');
  });

  for (const object of [
    'charge',
    'checkout.session',
    'dispute',
    'invoice',
    'subscription',
  ] as const) {
    api.get<Route>(`/v1/${object.replace('.', '/')}s`, ({ query }) => {
      const { customer, charge, status } = query;
      return toPage(
        objects.list(object, { customer, charge, ...(status !== 'all' && { status }) }),
        query,
      );
    });
  }
  api.get<Route>('/v1/invoice_payments', ({ query }) => {
    const payments = objects
      .list('invoice_payment')
      .filter(({ payment }) => payment.payment_intent === query['payment[payment_intent]']);
    return toPage(payments, query);
  });
  api.get<Route>('/v1/prices/:id', ({ params }) => objects.get('price', params.id));
  api.get<Route>('/v1/charges/:id', ({ params }) => objects.get('charge', params.id));

  api.get<Route>('/v1/customers/:id', ({ params: { id } }) =>
    deletedCustomerIds.has(id)
      ? ({ id, object: 'customer', deleted: true } satisfies Stripe.DeletedCustomer)
      : objects.get('customer', id),
  );
  api.post<Route>('/v1/customers', ({ body }) => objects.create('customer', { email: body.email }));
  api.post<Route>('/v1/customers/:id', ({ params, body }) => {
    const customer = objects.get('customer', params.id);
    customer.invoice_settings = {
      default_payment_method: body['invoice_settings[default_payment_method]'],
    };
    return customer;
  });

  api.post<Route>('/v1/checkout/sessions', ({ body }) => {
    if (body['managed_payments[enabled]'] !== 'false') rejectRequest('The product has no tax code');
    const getDelayHours = (name: string) =>
      (Number(body[`subscription_data[${name}]`]) - clock.getNowMs() / 1000) / HOUR_SECONDS;
    if (getDelayHours('trial_end') < 48) rejectRequest('trial_end is too near');
    const anchorDelayHours = getDelayHours('billing_cycle_anchor');
    if (anchorDelayHours <= 0 || anchorDelayHours > 28 * 24) {
      rejectRequest('billing_cycle_anchor is outside the first interval');
    }
    const { customer = '', locale, success_url, cancel_url } = body;
    const session = objects.create('checkout.session', {
      customer,
      locale,
      success_url,
      cancel_url,
      status: 'open',
    });
    session.url = `${api.listeningOrigin}/pay/${session.id}`;
    checkoutFieldsById.set(session.id, body);
    return session;
  });
  api.post<Route>('/v1/checkout/sessions/:id/expire', ({ params }) => {
    const session = objects.get('checkout.session', params.id);
    if (session.status !== 'open') rejectRequest('The session is not open');
    session.status = 'expired';
    return session;
  });
  api.post<Route>(
    '/v1/billing_portal/sessions',
    ({ body }): Subset<Stripe.BillingPortal.Session> => ({
      url: `${api.listeningOrigin}/portal/${body.customer}/${body['flow_data[type]']}?locale=${body.locale}`,
    }),
  );

  api.post<Route>('/v1/subscriptions/:id', ({ params, body }) => {
    const subscription = objects.get('subscription', params.id);
    if (subscription.status === 'canceled') rejectRequest('Already canceled');
    if (body.default_payment_method === '') subscription.default_payment_method = null;
    if (body.cancel_at === '') subscription.cancel_at = null;
    if (body.cancel_at_period_end) {
      subscription.cancel_at_period_end = body.cancel_at_period_end === 'true';
    }
    return subscription;
  });
  api.delete<Route>('/v1/subscriptions/:id', ({ params }) => {
    const subscription = objects.get('subscription', params.id);
    if (subscription.status === 'canceled') rejectRequest('No such subscription', 404);
    subscription.status = 'canceled';
    return subscription;
  });
  return { api, checkoutFieldsById, deletedCustomerIds };
}
