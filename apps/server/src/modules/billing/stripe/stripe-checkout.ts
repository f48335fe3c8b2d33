import { MS_PER_HOUR } from '@pet-records/domain/calendar/calendar-date';
import type Stripe from 'stripe';

import { ApiError } from '../../../http/api-error';
import type { CheckoutOptions } from '../payment-provider';
import { listAllPages } from './stripe-objects';
import { hasRenewingSubscription } from './stripe-subscriptions';

/** Checkout rejects a `trial_end` that is less than 48 hours away. */
const MIN_TRIAL_DURATION_MS = 49 * MS_PER_HOUR;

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

export async function createCheckout(
  stripe: Stripe,
  options: CheckoutOptions,
  priceId: string,
  nowMs: number,
): Promise<string> {
  const { customerId, plan, startsAtMs } = options;
  // A subscription can exist before its first charge does.
  if (await hasRenewingSubscription(stripe, customerId)) {
    throw new ApiError('already_subscribed', 'The account has a payment in progress.');
  }
  const session = await stripe.checkout.sessions.create({
    mode: 'subscription',
    // Some accounts default to it. It needs tax codes, and forbids a change of payment method.
    managed_payments: { enabled: false },
    customer: customerId,
    line_items: [{ price: priceId, quantity: 1 }],
    subscription_data: {
      metadata: { plan },
      ...getDeferralOptions(startsAtMs, nowMs),
    },
    locale: options.language,
    success_url: options.successUrl,
    cancel_url: options.cancelUrl,
  });
  if (session.url === null) throw new Error(`Checkout session ${session.id} has no url`);
  return session.url;
}

export async function expireCheckouts(stripe: Stripe, customer: string): Promise<void> {
  const sessions = await listAllPages(stripe.checkout.sessions.list({ customer, status: 'open' }));
  for (const { id } of sessions) await stripe.checkout.sessions.expire(id);
}
