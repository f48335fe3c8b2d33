import type { Plan, Product, SubscriptionStatus } from '@pet-records/domain/api/billing';

/** The browser refused to open the checkout or subscription page. */
export class PageBlockedError extends Error {}

/**
 * `purchase` and `openManagement` open a page, which a browser allows only if they are called
 * synchronously from a user gesture.
 */
export interface Billing {
  getProducts: () => Promise<Product[]>;
  /** The recorded status. Unlike `restore`, it does not contact the payment provider. */
  getStatus: () => Promise<SubscriptionStatus>;
  /** Resolves to `null` if the checkout ended without a payment. */
  purchase: (plan: Plan) => Promise<SubscriptionStatus | null>;
  restore: () => Promise<SubscriptionStatus>;
  /** Resolves when the user has closed the page. */
  openManagement: () => Promise<void>;
}
