import type { SubscriptionStatus } from '@pet-records/domain/api/billing';
import { addMonths, getDatePart } from '@pet-records/domain/calendar/calendar-date';
import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { MONTH_COUNT_BY_PLAN } from '@pet-records/domain/billing/entitlement';

import type { Billing } from '../../apps/mobile/src/services/billing';
import { FAKE_PRODUCTS } from './fake-products';

export interface FakeBilling extends Billing {
  /** Assign it to simulate a renewal, a lapse or a purchase on another device. */
  status: SubscriptionStatus;
}

/** Every purchase succeeds at once. Managing the subscription cancels or resumes its renewal. */
export function createFakeBilling(getEpochMs: () => number): FakeBilling {
  const billing: FakeBilling = {
    status: { productId: null, expiresAt: null, active: false, willRenew: false },
    getProducts: () => Promise.resolve(FAKE_PRODUCTS),
    getStatus: () => Promise.resolve(billing.status),
    purchase(plan) {
      const now = toInstant(getEpochMs());
      const today = getDatePart(now);
      const expiresAt = now.replace(today, addMonths(today, MONTH_COUNT_BY_PLAN[plan]));
      billing.status = { productId: plan, expiresAt, active: true, willRenew: true };
      return Promise.resolve(billing.status);
    },
    restore: () => Promise.resolve(billing.status),
    openManagement() {
      const { active, willRenew } = billing.status;
      billing.status = { ...billing.status, willRenew: active && !willRenew };
      return Promise.resolve();
    },
  };
  return billing;
}
