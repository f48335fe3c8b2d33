import { randomUUID } from 'node:crypto';

import type { Clock } from '@pet-records/server/clock';
import type { ServerConfiguration } from '@pet-records/server/configuration';
import { ApiError } from '@pet-records/server/http/api-error';
import type { PaymentProvider } from '@pet-records/server/modules/billing/payment-provider';
import type { FastifyInstance } from 'fastify';

import { FAKE_PRODUCTS } from '../fakes/fake-products';
import { CHECKOUT_PATH, PAYMENT_METHOD_PATH, registerFakePaymentPages } from './fake-payment-pages';
import { FakePaymentStore } from './fake-payment-store';

const SIGNATURE_HEADER = 'fake-signature';

interface FakePaymentProvider extends PaymentProvider {
  /** Adds the provider's own pages to `server`. */
  registerRoutes(server: FastifyInstance): Promise<void>;
}

/** Sells one period per checkout for no money. It never charges a renewal. */
export async function createFakePaymentProvider(
  { DATABASE_URL, PUBLIC_URL }: ServerConfiguration,
  clock: Clock,
): Promise<FakePaymentProvider> {
  const store = await FakePaymentStore.open(DATABASE_URL);
  const webhookSecret = randomUUID();

  return {
    listProducts: () => Promise.resolve(FAKE_PRODUCTS),
    createCustomer: (userId) => Promise.resolve(`fake_${userId}`),
    hasCustomer: () => Promise.resolve(true),
    async createCheckout(options) {
      const checkoutId = randomUUID();
      await store.insertCheckout(checkoutId, options);
      return `${PUBLIC_URL}${CHECKOUT_PATH}/${checkoutId}`;
    },
    expireCheckouts: (customerId) => store.deleteCheckouts(customerId),
    fetchSubscription: (customerId) => store.findSubscription(customerId),
    setRenewal: (customerId, willRenew) =>
      store.setRenewal(customerId, willRenew, clock.getNowMs()),
    createPaymentMethodLink: () => Promise.resolve(PUBLIC_URL + PAYMENT_METHOD_PATH),
    verifyWebhook: (body, headers) =>
      headers[SIGNATURE_HEADER] === webhookSecret
        ? Promise.resolve(JSON.parse(body.toString()) as string)
        : Promise.reject(
            new ApiError('invalid_request', `${SIGNATURE_HEADER} is missing or invalid.`),
          ),
    async registerRoutes(server) {
      const sendWebhook = async (customerId: string): Promise<void> => {
        await server.inject({
          method: 'POST',
          url: '/billing/webhook',
          headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: webhookSecret },
          body: JSON.stringify(customerId),
        });
      };
      await server.register(registerFakePaymentPages, { store, clock, sendWebhook });
    },
  };
}
