import * as v from 'valibot';

import { PLANS, type SubscriptionStatus } from './api/billing';
import { MS_PER_DAY } from './calendar/calendar-date';
import { toInstant } from './calendar/time-zone';
import { allowNull, instantSchema } from './schemas/fields';

export const FREE_PET_LIMIT = 4;
const GRACE_PERIOD_MS = 3 * MS_PER_DAY;

/** The last subscription status that the device received. */
export const entitlementSchema = v.object({
  plan: v.optional(v.picklist(['none', ...PLANS]), 'none'),
  expiresAt: allowNull(instantSchema),
  active: v.optional(v.boolean(), false),
  willRenew: v.optional(v.boolean(), false),
  lastChecked: allowNull(instantSchema),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export function toEntitlement(status: SubscriptionStatus, nowMs: number): Entitlement {
  const { productId, expiresAt, active, willRenew } = status;
  return { plan: productId ?? 'none', expiresAt, active, willRenew, lastChecked: toInstant(nowMs) };
}

/**
 * A reachable server reports a lapse by clearing `active`, so the grace period after `expiresAt`
 * applies only for as long as the status cannot be refreshed.
 */
export function isEntitled({ active, expiresAt }: Entitlement, nowMs: number): boolean {
  return active && expiresAt !== null && nowMs < Date.parse(expiresAt) + GRACE_PERIOD_MS;
}

/** How many pets can be added to `petCount` existing ones, archived pets included. */
export function countAvailablePetSlots(petCount: number, isSubscriber: boolean): number {
  return isSubscriber ? Infinity : Math.max(0, FREE_PET_LIMIT - petCount);
}
