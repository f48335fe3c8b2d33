import {
  MAX_PAYMENT_PROCESSING_MS,
  type Plan,
  type SubscriptionStatus,
} from '@pet-records/domain/api/billing';
import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import { toInstant } from '@pet-records/domain/calendar/time-zone';

/** The provider charges a renewal some time after the paid period ends. */
const RENEWAL_GRACE_PERIOD_MS = MS_PER_DAY;

export interface SubscriptionRecord {
  /** `null` before the first confirmed payment. */
  plan: Plan | null;
  /** The end of the latest period whose payment is confirmed and not reversed. */
  expiresAtMs: number | null;
  willRenew: boolean;
  pendingPayment: NonNullable<SubscriptionStatus['pendingPayment']> | null;
}

export const NO_SUBSCRIPTION: SubscriptionRecord = {
  plan: null,
  expiresAtMs: null,
  willRenew: false,
  pendingPayment: null,
};

function getGracePeriodMs({ willRenew, pendingPayment }: SubscriptionRecord): number {
  if (pendingPayment === 'processing') return MAX_PAYMENT_PROCESSING_MS;
  return willRenew ? RENEWAL_GRACE_PERIOD_MS : 0;
}

export function isSubscriptionActive(record: SubscriptionRecord, nowMs: number): boolean {
  return record.expiresAtMs !== null && nowMs < record.expiresAtMs + getGracePeriodMs(record);
}

export function toSubscriptionStatus(
  record: SubscriptionRecord,
  nowMs: number,
): SubscriptionStatus {
  const { plan, expiresAtMs, willRenew, pendingPayment } = record;
  const active = isSubscriptionActive(record, nowMs);
  return {
    productId: plan,
    expiresAt: expiresAtMs === null ? null : toInstant(expiresAtMs),
    active,
    willRenew,
    pendingPayment: pendingPayment ?? (willRenew && !active ? 'overdue' : undefined),
  };
}
