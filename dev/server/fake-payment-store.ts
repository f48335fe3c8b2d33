import type { Plan } from '@pet-records/domain/api/billing';
import { MONTH_COUNT_BY_PLAN } from '@pet-records/domain/billing/entitlement';
import type { CheckoutOptions } from '@pet-records/server/modules/billing/payment-provider';
import {
  NO_SUBSCRIPTION,
  type SubscriptionRecord,
} from '@pet-records/server/modules/billing/subscription-status';

import { queryOnce } from './databases';

/** The lock serializes instances that start at the same time. */
const CREATE_TABLES_SQL = `
  SELECT pg_advisory_xact_lock(hashtext('fake_payments'));
  CREATE SCHEMA IF NOT EXISTS fake_payments;
  CREATE TABLE IF NOT EXISTS fake_payments.checkouts (id text PRIMARY KEY, options jsonb NOT NULL);
  CREATE TABLE IF NOT EXISTS fake_payments.subscriptions (
    customer_id text PRIMARY KEY,
    plan text NOT NULL,
    expires_at timestamptz NOT NULL,
    will_renew boolean NOT NULL
  )`;

/** The fake provider's records. They are in PostgreSQL, so they survive a restart of the server. */
export class FakePaymentStore {
  private constructor(private readonly databaseUrl: string) {}

  static async open(databaseUrl: string): Promise<FakePaymentStore> {
    await queryOnce(databaseUrl, CREATE_TABLES_SQL);
    return new FakePaymentStore(databaseUrl);
  }

  async insertCheckout(id: string, options: CheckoutOptions): Promise<void> {
    await queryOnce(this.databaseUrl, 'INSERT INTO fake_payments.checkouts VALUES ($1, $2)', [
      id,
      options,
    ]);
  }

  async findCheckout(id: string): Promise<CheckoutOptions | undefined> {
    const [checkout] = await queryOnce<{ options: CheckoutOptions }>(
      this.databaseUrl,
      'SELECT options FROM fake_payments.checkouts WHERE id = $1',
      [id],
    );
    return checkout?.options;
  }

  async deleteCheckouts(customerId: string): Promise<void> {
    await queryOnce(
      this.databaseUrl,
      `DELETE FROM fake_payments.checkouts WHERE options ->> 'customerId' = $1`,
      [customerId],
    );
  }

  /** Replaces the checkout with one paid period. A repeated payment changes nothing. */
  async payCheckout(id: string, plan: Plan, startsAtMs: number): Promise<void> {
    await queryOnce(
      this.databaseUrl,
      `WITH checkout AS (DELETE FROM fake_payments.checkouts WHERE id = $1 RETURNING options)
       INSERT INTO fake_payments.subscriptions
       SELECT options ->> 'customerId', $2,
         ($3::timestamp + make_interval(months => $4)) AT TIME ZONE 'UTC', true
       FROM checkout
       ON CONFLICT (customer_id) DO UPDATE
       SET plan = excluded.plan, expires_at = excluded.expires_at, will_renew = true`,
      [id, plan, new Date(startsAtMs).toISOString(), MONTH_COUNT_BY_PLAN[plan]],
    );
  }

  async findSubscription(customerId: string): Promise<SubscriptionRecord> {
    const [subscription] = await queryOnce<SubscriptionRecord>(
      this.databaseUrl,
      `SELECT plan, (extract(epoch FROM expires_at) * 1000)::float8 AS "expiresAtMs",
         will_renew AS "willRenew", NULL AS "pendingPayment"
       FROM fake_payments.subscriptions WHERE customer_id = $1`,
      [customerId],
    );
    return subscription ?? NO_SUBSCRIPTION;
  }

  /** A subscription that has ended cannot be resumed. */
  async setRenewal(customerId: string, willRenew: boolean, nowMs: number): Promise<void> {
    await queryOnce(
      this.databaseUrl,
      `UPDATE fake_payments.subscriptions SET will_renew = $2 AND expires_at > $3
       WHERE customer_id = $1`,
      [customerId, willRenew, new Date(nowMs)],
    );
  }
}
