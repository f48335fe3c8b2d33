import * as v from 'valibot';

import {
  MAX_PAYMENT_PROCESSING_MS,
  type Plan,
  PLANS,
  type SubscriptionStatus,
  subscriptionStatusSchema,
} from '../api/billing';
import { MS_PER_DAY, MS_PER_HOUR } from '../calendar/calendar-date';
import { toInstant } from '../calendar/time-zone';
import { allowNull, instantSchema } from '../schemas/fields';

export const FREE_PET_LIMIT = 4;
const GRACE_PERIOD_MS = 3 * MS_PER_DAY;
const CHECK_INTERVAL_MS = MS_PER_HOUR;

export const MONTH_COUNT_BY_PLAN: Record<Plan, number> = { monthly: 1, sixMonthly: 6, yearly: 12 };

/** The last subscription status that the device received. */
export const entitlementSchema = v.object({
  plan: v.optional(v.picklist(['none', ...PLANS]), 'none'),
  expiresAt: allowNull(instantSchema),
  active: v.optional(v.boolean(), false),
  willRenew: v.optional(v.boolean(), false),
  pendingPayment: allowNull(v.unwrap(subscriptionStatusSchema.entries.pendingPayment)),
  lastChecked: allowNull(instantSchema),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = v.parse(entitlementSchema, {});

export function toEntitlement(status: SubscriptionStatus, nowMs: number): Entitlement {
  const { productId, expiresAt, active, willRenew, pendingPayment = null } = status;
  return {
    plan: productId ?? 'none',
    expiresAt,
    active,
    willRenew,
    pendingPayment,
    lastChecked: toInstant(nowMs),
  };
}

/**
 * A reachable server reports a lapse by clearing `active`, so the grace period after `expiresAt`
 * applies only for as long as the status cannot be refreshed.
 */
export function isEntitled(
  { active, expiresAt, pendingPayment }: Entitlement,
  nowMs: number,
): boolean {
  const gracePeriodMs =
    pendingPayment === 'processing' ? MAX_PAYMENT_PROCESSING_MS : GRACE_PERIOD_MS;
  return active && expiresAt !== null && nowMs < Date.parse(expiresAt) + gracePeriodMs;
}

/** Whether the paid period has ended, and no renewal, lapse or processing payment has been received. */
export function isInGracePeriod(entitlement: Entitlement, nowMs: number): boolean {
  const { expiresAt, pendingPayment } = entitlement;
  if (pendingPayment === 'processing') return false;
  return expiresAt !== null && Date.parse(expiresAt) <= nowMs && isEntitled(entitlement, nowMs);
}

/** A server of version 1 reports it only as a subscription that renews without being active. */
export function isPaymentOverdue({ active, willRenew, pendingPayment }: Entitlement): boolean {
  return !active && (pendingPayment === null ? willRenew : pendingPayment === 'overdue');
}

/** Always due without an entitlement, since a purchase can complete elsewhere at any time. */
export function isEntitlementCheckDue(entitlement: Entitlement, nowMs: number): boolean {
  if (entitlement.lastChecked === null || !isEntitled(entitlement, nowMs)) return true;
  // The absolute value covers a clock that was set back.
  const elapsedMs = Math.abs(nowMs - Date.parse(entitlement.lastChecked));
  return elapsedMs >= CHECK_INTERVAL_MS || isInGracePeriod(entitlement, nowMs);
}

/** How many pets can be added to `petCount` existing ones, archived pets included. */
export function countAvailablePetSlots(petCount: number, isSubscriber: boolean): number {
  return isSubscriber ? Infinity : Math.max(0, FREE_PET_LIMIT - petCount);
}
