import { type Plan, PLANS, type Product } from '@pet-records/domain/api/billing';
import { MS_PER_HOUR } from '@pet-records/domain/calendar/calendar-date';
import Stripe from 'stripe';
import * as v from 'valibot';

import type { Clock } from '../../../clock';
import type { StripeConfiguration } from '../../../configuration';
import { ApiError } from '../../../http/api-error';
import type { CheckoutOptions, PaymentProvider } from '../payment-provider';
import { listAllPages } from './stripe-objects';
import {
  cancelRenewal,
  hasRenewingSubscription,
  movePaymentMethodToCustomer,
  reconcileSubscription,
  resumeRenewal,
} from './stripe-subscriptions';

const REQUEST_TIMEOUT_MS = 10_000;
/** Checkout rejects a `trial_end` that is less than 48 hours away. */
const MIN_TRIAL_DURATION_MS = 49 * MS_PER_HOUR;

const customerObjectSchema = v.object({ customer: v.string() });

function throwProviderError(cause: unknown): never {
  if (!(cause instanceof Stripe.errors.StripeError)) throw cause;
  throw new ApiError('service_unavailable', 'The payment provider is unavailable.', { cause });
}

/**
 * Defers the first charge to `startsAtMs`. Stripe limits an anchor to one billing interval ahead, so
 * it serves only for the starts that are too near for a trial.
 */
function getDeferralOptions(
  startsAtMs: number | null,
  nowMs: number,
): Stripe.Checkout.SessionCreateParams['subscription_data'] {
  if (startsAtMs === null) return {};
  const startsAtSeconds = Math.ceil(startsAtMs / 1000);
  return startsAtMs - nowMs > MIN_TRIAL_DURATION_MS
    ? { trial_end: startsAtSeconds }
    : { billing_cycle_anchor: startsAtSeconds, proration_behavior: 'none' };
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

  async function createCheckout(options: CheckoutOptions): Promise<string> {
    const { customerId, plan, startsAtMs } = options;
    // A first payment by bank debit takes days, during which the server has no record of it.
    if (await hasRenewingSubscription(stripe, customerId)) {
      throw new ApiError('already_subscribed', 'The account has a payment in progress.');
    }
    const session = await stripe.checkout.sessions.create({
      mode: 'subscription',
      customer: customerId,
      line_items: [{ price: priceIds[plan], quantity: 1 }],
      subscription_data: {
        metadata: { plan },
        ...getDeferralOptions(startsAtMs, clock.getNowMs()),
      },
      success_url: options.successUrl,
      cancel_url: options.cancelUrl,
    });
    if (session.url === null) throw new Error(`Checkout session ${session.id} has no url`);
    return session.url;
  }

  async function expireCheckouts(customer: string): Promise<void> {
    const sessions = await listAllPages(
      stripe.checkout.sessions.list({ customer, status: 'open' }),
    );
    for (const { id } of sessions) await stripe.checkout.sessions.expire(id);
  }

  async function createPaymentMethodLink(customer: string, returnUrl: string): Promise<string> {
    await movePaymentMethodToCustomer(stripe, customer);
    const { url } = await stripe.billingPortal.sessions.create({
      customer,
      return_url: returnUrl,
      flow_data: {
        type: 'payment_method_update',
        after_completion: { type: 'redirect', redirect: { return_url: returnUrl } },
      },
    });
    return url;
  }

  return {
    listProducts: () => Promise.all(PLANS.map(fetchProduct)).catch(throwProviderError),
    createCustomer: (userId, email) =>
      stripe.customers
        .create({ email, metadata: { userId } })
        .then(({ id }) => id, throwProviderError),
    createCheckout: (options) => createCheckout(options).catch(throwProviderError),
    expireCheckouts: (customerId) => expireCheckouts(customerId).catch(throwProviderError),
    fetchSubscription: (customerId) =>
      reconcileSubscription(stripe, customerId).catch(throwProviderError),
    setRenewal: (customerId, willRenew) =>
      (willRenew ? resumeRenewal : cancelRenewal)(stripe, customerId).catch(throwProviderError),
    createPaymentMethodLink: (customerId, returnUrl) =>
      createPaymentMethodLink(customerId, returnUrl).catch(throwProviderError),
    verifyWebhook(body, headers) {
      try {
        const { data } = stripe.webhooks.constructEvent(
          body,
          headers['stripe-signature'] ?? '',
          configuration.STRIPE_WEBHOOK_SECRET,
        );
        const eventObject: unknown = data.object;
        return v.is(customerObjectSchema, eventObject) ? eventObject.customer : null;
      } catch {
        throw new ApiError('invalid_request', 'Stripe-Signature is missing, expired or invalid.');
      }
    },
  };
}
