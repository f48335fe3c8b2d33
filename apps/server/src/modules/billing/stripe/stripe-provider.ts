import type { IncomingHttpHeaders } from 'node:http';

import { type Plan, PLANS, type Product } from '@pet-records/domain/api/billing';
import Stripe from 'stripe';
import * as v from 'valibot';

import type { Clock } from '../../../clock';
import type { StripeConfiguration } from '../../../configuration';
import { ApiError } from '../../../http/api-error';
import type { PaymentMethodLinkOptions, PaymentProvider } from '../payment-provider';
import { NO_SUBSCRIPTION } from '../subscription-status';
import { createCheckout, expireCheckouts } from './stripe-checkout';
import { getObjectId } from './stripe-objects';
import {
  cancelRenewal,
  movePaymentMethodToCustomer,
  reconcileSubscription,
  resumeRenewal,
} from './stripe-subscriptions';

const REQUEST_TIMEOUT_MS = 10_000;

const customerObjectSchema = v.object({ customer: v.string() });
/** A dispute names its charge and no customer. */
const disputeSchema = v.object({ object: v.literal('dispute'), charge: v.string() });

function throwProviderError(cause: unknown): never {
  if (!(cause instanceof Stripe.errors.StripeError)) throw cause;
  throw new ApiError('service_unavailable', 'The payment provider is unavailable.', { cause });
}

/**
 * Returns a rejection handler that gives `result` for a customer that was deleted, or created under
 * other keys, as in test mode. Such a customer has nothing to read, stop or change.
 */
function createUnknownCustomerHandler<Result>(
  result: Result,
  parameterName = 'customer',
): (cause: unknown) => Result {
  return (cause) =>
    cause instanceof Stripe.errors.StripeError &&
    cause.code === 'resource_missing' &&
    cause.param === parameterName
      ? result
      : throwProviderError(cause);
}

export function createStripeProvider(
  configuration: StripeConfiguration,
  clock: Clock,
  clientOptions: Stripe.StripeConfig = {},
): PaymentProvider {
  const stripe = new Stripe(configuration.STRIPE_SECRET_KEY, {
    timeout: REQUEST_TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
    ...clientOptions,
  });
  const priceIds: Record<Plan, string> = {
    monthly: configuration.STRIPE_PRICE_MONTHLY,
    sixMonthly: configuration.STRIPE_PRICE_SIX_MONTHLY,
    yearly: configuration.STRIPE_PRICE_YEARLY,
  };

  async function fetchProduct(plan: Plan): Promise<Product> {
    const { unit_amount: priceMinorUnits, currency } = await stripe.prices.retrieve(priceIds[plan]);
    if (priceMinorUnits === null) {
      throw new ApiError('billing_not_configured', `The price of plan ${plan} has no unit_amount.`);
    }
    return { productId: plan, priceMinorUnits, currency: currency.toUpperCase() };
  }

  async function createPaymentMethodLink(
    customer: string,
    { returnUrl, language }: PaymentMethodLinkOptions,
  ): Promise<string> {
    await movePaymentMethodToCustomer(stripe, customer);
    const { url } = await stripe.billingPortal.sessions.create({
      customer,
      locale: language,
      return_url: returnUrl,
      flow_data: {
        type: 'payment_method_update',
        after_completion: { type: 'redirect', redirect: { return_url: returnUrl } },
      },
    });
    return url;
  }

  function verifyEvent(body: Buffer, headers: IncomingHttpHeaders): Stripe.Event {
    try {
      const signature = headers['stripe-signature'] ?? '';
      return stripe.webhooks.constructEvent(body, signature, configuration.STRIPE_WEBHOOK_SECRET);
    } catch {
      throw new ApiError('invalid_request', 'Stripe-Signature is missing, expired or invalid.');
    }
  }

  return {
    listProducts: () => Promise.all(PLANS.map(fetchProduct)).catch(throwProviderError),
    createCustomer: (userId, email) =>
      stripe.customers
        .create({ email, metadata: { userId } })
        .then(({ id }) => id, throwProviderError),
    hasCustomer: (customerId) =>
      stripe.customers
        .retrieve(customerId)
        .then(({ deleted }) => deleted !== true, createUnknownCustomerHandler(false, 'id')),
    createCheckout: (options) =>
      createCheckout(stripe, options, priceIds[options.plan], clock.getNowMs()).catch(
        throwProviderError,
      ),
    expireCheckouts: (customerId) =>
      expireCheckouts(stripe, customerId).catch(createUnknownCustomerHandler(undefined)),
    fetchSubscription: (customerId) =>
      reconcileSubscription(stripe, customerId).catch(
        createUnknownCustomerHandler(NO_SUBSCRIPTION),
      ),
    setRenewal: (customerId, willRenew) =>
      (willRenew ? resumeRenewal : cancelRenewal)(stripe, customerId).catch(
        createUnknownCustomerHandler(undefined),
      ),
    createPaymentMethodLink: (customerId, options) =>
      createPaymentMethodLink(customerId, options).catch(createUnknownCustomerHandler(null)),
    async verifyWebhook(body, headers) {
      const eventObject: unknown = verifyEvent(body, headers).data.object;
      if (v.is(customerObjectSchema, eventObject)) return eventObject.customer;
      if (!v.is(disputeSchema, eventObject)) return null;
      const charge = await stripe.charges.retrieve(eventObject.charge).catch(throwProviderError);
      return getObjectId(charge.customer) ?? null;
    },
  };
}
