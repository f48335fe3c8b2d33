import { checkoutRequestSchema, type Product } from '@pet-records/domain/api/billing';
import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import type { FastifyInstance, FastifyPluginCallback } from 'fastify';

import { createAccountQueue } from '../../capacity/task-queue';
import type { ServerContext } from '../../dependencies';
import { parseInput } from '../../http/api-error';
import { getRequestLanguage } from '../../http/language';
import { createSessionHandler } from '../auth/authentication';
import { issueToken } from '../auth/tokens';
import { getPageUrl, SUBSCRIPTION_PAGE_PATH } from './page-paths';
import { registerPageRoutes } from './page-routes';
import { toSubscriptionStatus } from './subscription-status';
import {
  refreshCustomer,
  refreshSubscription,
  requireProvider,
  startCheckout,
} from './subscriptions';

const PRODUCT_CACHE_LIFETIME_MS = 5 * MS_PER_MINUTE;
const MAX_WEBHOOK_BYTES = 1024 ** 2;

/** The route needs no token, so without a cache anyone could exhaust the provider's rate limit. */
function createProductLoader(context: ServerContext): () => Promise<Product[]> {
  let cache: { products: Promise<Product[]>; expiresAtMs: number } | null = null;
  return () => {
    const nowMs = context.clock.getNowMs();
    if (cache === null || cache.expiresAtMs <= nowMs) {
      const products = requireProvider(context).listProducts();
      cache = { products, expiresAtMs: nowMs + PRODUCT_CACHE_LIFETIME_MS };
      products.catch(() => (cache = null));
    }
    return cache.products;
  };
}

const registerWebhookRoute: FastifyPluginCallback<ServerContext> = (server, context, done) => {
  // The signature covers the exact bytes of the body.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, next) =>
    next(null, body),
  );
  server.post<{ Body: Buffer | undefined }>(
    '/billing/webhook',
    { bodyLimit: MAX_WEBHOOK_BYTES },
    async ({ body = Buffer.alloc(0), headers }, reply) => {
      const customerId = await requireProvider(context).verifyWebhook(body, headers);
      if (customerId !== null) await refreshCustomer(context, customerId);
      return reply.code(204).send();
    },
  );
  done();
};

export async function registerBillingRoutes(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { database, clock, configuration } = context;
  const enqueueProviderCall = createAccountQueue(1);

  server.get('/billing/products', createProductLoader(context));

  server.post(
    '/billing/checkout',
    createSessionHandler(context, async (session, request) => {
      const { plan } = parseInput(checkoutRequestSchema, request.body);
      const url = await enqueueProviderCall(session.userId, () =>
        startCheckout(context, session, plan, getRequestLanguage(request)),
      );
      return { url };
    }),
  );

  server.get(
    '/billing/subscription',
    createSessionHandler(context, ({ subscription }) =>
      toSubscriptionStatus(subscription, clock.getNowMs()),
    ),
  );

  server.post(
    '/billing/restore',
    createSessionHandler(context, ({ userId }) =>
      enqueueProviderCall(userId, () => refreshSubscription(context, userId)),
    ),
  );

  server.post(
    '/billing/management-link',
    createSessionHandler(context, async ({ userId }, request) => {
      const token = await issueToken(database, userId, 'subscription_page', clock.getNowMs());
      const query = { lang: getRequestLanguage(request), token };
      return { url: getPageUrl(configuration, SUBSCRIPTION_PAGE_PATH, query) };
    }),
  );

  await server.register(registerWebhookRoute, context);
  await server.register(registerPageRoutes, context);
}
