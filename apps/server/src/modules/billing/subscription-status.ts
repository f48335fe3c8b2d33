import type { Plan, SubscriptionStatus } from '@pet-records/domain/api/billing';
import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import { toInstant } from '@pet-records/domain/calendar/time-zone';

/** The provider charges a renewal some time after the paid period ends. */
const RENEWAL_GRACE_PERIOD_MS = MS_PER_DAY;

export interface SubscriptionRecord {
  plan: Plan | null;
  expiresAtMs: number | null;
  willRenew: boolean;
}

export const NO_SUBSCRIPTION: SubscriptionRecord = {
  plan: null,
  expiresAtMs: null,
  willRenew: false,
};

export function toSubscriptionStatus(
  { plan, expiresAtMs, willRenew }: SubscriptionRecord,
  nowMs: number,
): SubscriptionStatus {
  const gracePeriodMs = willRenew ? RENEWAL_GRACE_PERIOD_MS : 0;
  return {
    productId: plan,
    expiresAt: expiresAtMs === null ? null : toInstant(expiresAtMs),
    active: expiresAtMs !== null && nowMs < expiresAtMs + gracePeriodMs,
    willRenew,
  };
}
