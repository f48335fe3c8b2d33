import formBody from '@fastify/formbody';
import Fastify from 'fastify';

// The part of Stripe's HTTP API that the server calls, written from the SDK's types.

export const STRIPE_CONFIGURATION = {
  STRIPE_SECRET_KEY: 'sk_test_loopback',
  STRIPE_WEBHOOK_SECRET: 'whsec_loopback',
  STRIPE_PRICE_MONTHLY: 'price_1',
  STRIPE_PRICE_SIX_MONTHLY: 'price_6',
  STRIPE_PRICE_YEARLY: 'price_12',
};

export function createStripeObjects() {
  const objects = [1, 6, 12].map((monthCount) => ({
    id: `price_${monthCount}`,
    object: 'price',
    currency: 'eur',
    unit_amount: 250 * monthCount,
    recurring: { interval: 'month', interval_count: monthCount },
  }));
  return {
    get: (id) => objects.find((candidate) => candidate.id === id),
    /** Newest first, as in Stripe's lists. */
    list: (object, filter = {}) =>
      objects.filter((candidate) =>
        Object.entries({ object, ...filter }).every(([key, value]) => candidate[key] === value),
      ),
    create(object, fields) {
      objects.unshift({ id: `${object}_${objects.length}`, object, ...fields });
      return objects[0];
    },
  };
}

/** Smaller than any `limit`, so that every list in a test has several pages. */
const PAGE_SIZE = 2;

const HOUR_SECONDS = 3600;

export function createStripeApi(objects, clock) {
  const api = Fastify({ forceCloseConnections: true }).register(formBody);
  const sendError = (reply, statusCode, message) =>
    reply.code(statusCode).send({ error: { type: 'invalid_request_error', message } });

  api.addHook('onRequest', async ({ headers }, reply) => {
    if (headers.authorization !== `Bearer ${STRIPE_CONFIGURATION.STRIPE_SECRET_KEY}`) {
      return sendError(reply, 401, 'Invalid API key');
    }
  });

  for (const object of ['charge', 'checkout.session', 'invoice', 'subscription']) {
    api.get(
      `/v1/${object.replace('.', '/')}s`,
      ({ query: { customer, status = 'all', starting_after } }) => {
        const matches = objects.list(object, { customer, ...(status !== 'all' && { status }) });
        const remainingMatches = matches.slice(
          matches.findIndex(({ id }) => id === starting_after) + 1,
        );
        return {
          object: 'list',
          data: remainingMatches.slice(0, PAGE_SIZE),
          has_more: remainingMatches.length > PAGE_SIZE,
        };
      },
    );
  }
  api.get('/v1/invoice_payments', ({ query }) => ({
    object: 'list',
    data: objects
      .list('invoice_payment')
      .filter(({ payment }) => payment.payment_intent === query['payment[payment_intent]']),
    has_more: false,
  }));
  api.get('/v1/prices/:id', ({ params }) => objects.get(params.id));
  api.post('/v1/customers', ({ body }) => objects.create('customer', body));
  api.post('/v1/customers/:id', ({ params, body }) => Object.assign(objects.get(params.id), body));

  api.post('/v1/checkout/sessions', ({ body }, reply) => {
    const getDelayHours = (name) =>
      (body[`subscription_data[${name}]`] - clock.getNowMs() / 1000) / HOUR_SECONDS;
    if (getDelayHours('trial_end') < 48) return sendError(reply, 400, 'trial_end is too near');
    const anchorDelayHours = getDelayHours('billing_cycle_anchor');
    if (anchorDelayHours <= 0 || anchorDelayHours > 28 * 24) {
      return sendError(reply, 400, 'billing_cycle_anchor is outside the first interval');
    }
    const session = objects.create('checkout.session', { ...body, status: 'open' });
    return Object.assign(session, { url: `${api.listeningOrigin}/pay/${session.id}` });
  });
  api.post('/v1/checkout/sessions/:id/expire', ({ params }, reply) => {
    const session = objects.get(params.id);
    if (session.status !== 'open') return sendError(reply, 400, 'The session is not open');
    return Object.assign(session, { status: 'expired' });
  });
  api.post('/v1/billing_portal/sessions', ({ body }) => ({
    url: `${api.listeningOrigin}/portal/${body.customer}/${body['flow_data[type]']}`,
  }));

  api.post('/v1/subscriptions/:id', ({ params, body }, reply) => {
    const subscription = objects.get(params.id);
    if (subscription.status === 'canceled') return sendError(reply, 400, 'Already canceled');
    if (body.default_payment_method === '') subscription.default_payment_method = null;
    if (body.cancel_at === '') subscription.cancel_at = null;
    if (body.cancel_at_period_end) {
      subscription.cancel_at_period_end = body.cancel_at_period_end === 'true';
    }
    return subscription;
  });
  api.delete('/v1/subscriptions/:id', ({ params }, reply) => {
    const subscription = objects.get(params.id);
    if (subscription.status === 'canceled') return sendError(reply, 404, 'No such subscription');
    return Object.assign(subscription, { status: 'canceled' });
  });
  return api;
}
