import type { Plan, SubscriptionStatus } from '@pet-records/domain/api/billing';
import type { Language } from '@pet-records/domain/messages/languages';

import { acquireAdvisoryLock, type Queryable } from '../../database/database';
import type { ServerContext } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { Session } from '../auth/authentication';
import { lockUser } from '../auth/users';
import { CHECKOUT_CANCELED_PATH, CHECKOUT_COMPLETE_PATH, getPageUrl } from './page-paths';
import type { PaymentMethodLinkOptions, PaymentProvider } from './payment-provider';
import {
  NO_SUBSCRIPTION,
  type SubscriptionRecord,
  toSubscriptionStatus,
} from './subscription-status';

interface Customer {
  customerId: string;
  willRenew: boolean;
}

export function requireProvider({ paymentProvider }: ServerContext): PaymentProvider {
  if (paymentProvider) return paymentProvider;
  throw new ApiError('billing_not_configured', 'The server has no payment provider.');
}

/**
 * Serializes one user's calls to the provider until `transaction` ends, so that an older response
 * cannot overwrite a newer one. The lock is not `lockUser`: a slow provider must not block sync.
 */
async function lockCustomer(transaction: Queryable, userId: string): Promise<Customer | undefined> {
  await acquireAdvisoryLock(transaction, `billing:${userId}`);
  const [customer] = await transaction.query<Customer>(
    `SELECT customer_id AS "customerId", will_renew AS "willRenew"
     FROM subscriptions WHERE user_id = $1`,
    [userId],
  );
  return customer;
}

/** Runs `callback` under `lockCustomer`. Returns `null` for a user who never started a checkout. */
function runWithCustomer<Result>(
  { database }: ServerContext,
  userId: string,
  callback: (customerId: string, transaction: Queryable) => Promise<Result>,
): Promise<Result | null> {
  return database.runLongTransaction(async (transaction) => {
    const customer = await lockCustomer(transaction, userId);
    return customer ? callback(customer.customerId, transaction) : null;
  });
}

/** The only write to a paid period: it copies what the provider confirms. */
async function copyProviderSubscription(
  provider: PaymentProvider,
  transaction: Queryable,
  customerId: string,
): Promise<SubscriptionRecord> {
  const record = await provider.fetchSubscription(customerId);
  const expiresAt = record.expiresAtMs === null ? null : new Date(record.expiresAtMs);
  await transaction.query(
    `UPDATE subscriptions SET plan = $2, expires_at = $3, will_renew = $4, pending_payment = $5
     WHERE customer_id = $1`,
    [customerId, record.plan, expiresAt, record.willRenew, record.pendingPayment],
  );
  return record;
}

/** Commits before any checkout exists, so that every payment's event finds its user. */
async function ensureCustomer(context: ServerContext, { userId, email }: Session): Promise<void> {
  const provider = requireProvider(context);
  await context.database.runLongTransaction(async (transaction) => {
    const customer = await lockCustomer(transaction, userId);
    if (customer && (await provider.hasCustomer(customer.customerId))) return;
    const customerId = await provider.createCustomer(userId, email);
    await lockUser(transaction, userId);
    await transaction.query(
      `INSERT INTO subscriptions (user_id, customer_id) VALUES ($1, $2)
       ON CONFLICT (user_id) DO UPDATE SET customer_id = $2`,
      [userId, customerId],
    );
  });
}

/** Returns the URL of the user's only payable checkout. */
export async function startCheckout(
  context: ServerContext,
  session: Session,
  plan: Plan,
  language: Language,
): Promise<string> {
  const provider = requireProvider(context);
  const { configuration, clock } = context;
  await ensureCustomer(context, session);
  const url = await runWithCustomer(context, session.userId, async (customerId, transaction) => {
    // In this order, an earlier checkout is either expired or visible as a subscription.
    await provider.expireCheckouts(customerId);
    const { expiresAtMs, willRenew, pendingPayment } = await copyProviderSubscription(
      provider,
      transaction,
      customerId,
    );
    if (willRenew || pendingPayment === 'processing') return null;
    return provider.createCheckout({
      customerId,
      plan,
      startsAtMs: (expiresAtMs ?? 0) > clock.getNowMs() ? expiresAtMs : null,
      successUrl: getPageUrl(configuration, CHECKOUT_COMPLETE_PATH, { lang: language }),
      cancelUrl: getPageUrl(configuration, CHECKOUT_CANCELED_PATH, { lang: language }),
      language,
    });
  });
  if (url === null) {
    throw new ApiError(
      'already_subscribed',
      'The account has a subscription that renews or a payment in progress.',
    );
  }
  return url;
}

export async function refreshSubscription(
  context: ServerContext,
  userId: string,
): Promise<SubscriptionStatus> {
  const provider = requireProvider(context);
  const record = await runWithCustomer(context, userId, (customerId, transaction) =>
    copyProviderSubscription(provider, transaction, customerId),
  );
  return toSubscriptionStatus(record ?? NO_SUBSCRIPTION, context.clock.getNowMs());
}

/** Ignores a customer of a deleted account or of another product. */
export async function refreshCustomer(context: ServerContext, customerId: string): Promise<void> {
  const [owner] = await context.database.query<{ userId: string }>(
    'SELECT user_id AS "userId" FROM subscriptions WHERE customer_id = $1',
    [customerId],
  );
  if (owner) await refreshSubscription(context, owner.userId);
}

export async function setRenewal(
  context: ServerContext,
  userId: string,
  willRenew: boolean,
): Promise<void> {
  const provider = requireProvider(context);
  await runWithCustomer(context, userId, async (customerId, transaction) => {
    await provider.expireCheckouts(customerId);
    await provider.setRenewal(customerId, willRenew);
    await copyProviderSubscription(provider, transaction, customerId);
  });
}

export function createPaymentMethodLink(
  context: ServerContext,
  userId: string,
  options: PaymentMethodLinkOptions,
): Promise<string | null> {
  return runWithCustomer(context, userId, (customerId) =>
    requireProvider(context).createPaymentMethodLink(customerId, options),
  );
}

/** Ensures that the provider never charges the user again. */
export async function terminateBilling(
  context: ServerContext,
  transaction: Queryable,
  userId: string,
): Promise<void> {
  const customer = await lockCustomer(transaction, userId);
  if (!customer || (!customer.willRenew && !context.paymentProvider)) return;
  const provider = requireProvider(context);
  await provider.expireCheckouts(customer.customerId);
  await provider.setRenewal(customer.customerId, false);
}
