import { type Plan, PLANS } from '@pet-records/domain/api/billing';
import type Stripe from 'stripe';

import { NO_SUBSCRIPTION, type SubscriptionRecord } from '../subscription-status';
import { fetchPaymentHistory } from './payment-history';
import { getObjectId, listAllPages, PAGE_SIZE } from './stripe-objects';

/** The statuses in which Stripe still attempts to charge. */
const BILLABLE_STATUSES: Stripe.Subscription.Status[] = ['active', 'trialing', 'past_due'];

/**
 * Checkout stores the plan in the subscription's metadata. Unlike a price id, it stays valid when
 * the operator configures a new price.
 */
function getPlan(subscription: Stripe.Subscription): Plan | undefined {
  return PLANS.find((plan) => plan === subscription.metadata.plan);
}

function isBillable(subscription: Stripe.Subscription): boolean {
  return BILLABLE_STATUSES.includes(subscription.status);
}

/** A cancellation can set `cancel_at` and leave `cancel_at_period_end` false. */
function isRenewing(subscription: Stripe.Subscription): boolean {
  return (
    isBillable(subscription) &&
    !subscription.cancel_at_period_end &&
    subscription.cancel_at === null
  );
}

/** Newest first. */
function listSubscriptions(stripe: Stripe, customer: string): Promise<Stripe.Subscription[]> {
  return listAllPages(stripe.subscriptions.list({ customer, status: 'all', limit: PAGE_SIZE }));
}

/**
 * Derives the paid period from invoices, because Stripe advances a subscription's own period before
 * it is paid. Also cancels a subscription whose first payment failed or whose latest one was
 * reversed: Stripe would renew it.
 */
export async function reconcileSubscription(
  stripe: Stripe,
  customer: string,
): Promise<SubscriptionRecord> {
  // Invoices are read first, so that the subscription of each is in the second list.
  const history = await fetchPaymentHistory(stripe, customer);
  const subscriptions = await listSubscriptions(stripe, customer);

  const record = { ...NO_SUBSCRIPTION };
  let renewingPlan: Plan | null = null;
  for (const subscription of subscriptions) {
    const plan = getPlan(subscription);
    if (!plan) continue;
    const periods = history.paidPeriods.filter(
      (period) => period.subscriptionId === subscription.id,
    );
    for (const { startMs, endMs, isReversed } of periods) {
      const expiresAtMs = isReversed ? startMs : endMs;
      if (expiresAtMs > (record.expiresAtMs ?? 0)) Object.assign(record, { plan, expiresAtMs });
    }
    if (!isBillable(subscription)) continue;
    if (periods[0]?.isReversed ?? history.unstartedSubscriptionIds.includes(subscription.id)) {
      await stripe.subscriptions.cancel(subscription.id);
      continue;
    }
    if (isRenewing(subscription)) renewingPlan ??= plan;
    if (history.isPaymentProcessing) record.pendingPayment = 'processing';
    else if (subscription.status === 'past_due') record.pendingPayment = 'overdue';
  }
  return record.plan && renewingPlan ? { ...record, plan: renewingPlan, willRenew: true } : record;
}

export async function hasRenewingSubscription(stripe: Stripe, customer: string): Promise<boolean> {
  return (await listSubscriptions(stripe, customer)).some(isRenewing);
}

export async function cancelRenewal(stripe: Stripe, customer: string): Promise<void> {
  for (const subscription of await listSubscriptions(stripe, customer)) {
    if (subscription.status === 'past_due') {
      // Its current period is unpaid, and only an immediate cancellation stops the retries.
      await stripe.subscriptions.cancel(subscription.id);
    } else if (isRenewing(subscription)) {
      await stripe.subscriptions.update(subscription.id, { cancel_at_period_end: true });
    }
  }
}

/** Resumes only the newest subscription: an older one was replaced by it. */
export async function resumeRenewal(stripe: Stripe, customer: string): Promise<void> {
  const subscription = (await listSubscriptions(stripe, customer)).find(isBillable);
  if (!subscription || isRenewing(subscription)) return;
  await stripe.subscriptions.update(
    subscription.id,
    subscription.cancel_at_period_end ? { cancel_at_period_end: false } : { cancel_at: '' },
  );
}

/**
 * Checkout stores the payment method on the subscription, where it overrides the customer's default,
 * which is the one that the portal changes.
 */
export async function movePaymentMethodToCustomer(stripe: Stripe, customer: string): Promise<void> {
  const subscription = (await listSubscriptions(stripe, customer)).find(isBillable);
  const paymentMethodId = getObjectId(subscription?.default_payment_method);
  if (!subscription || !paymentMethodId) return;
  // In this order, the subscription has a payment method at every moment.
  await stripe.customers.update(customer, {
    invoice_settings: { default_payment_method: paymentMethodId },
  });
  await stripe.subscriptions.update(subscription.id, { default_payment_method: '' });
}
