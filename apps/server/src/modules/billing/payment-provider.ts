import type { IncomingHttpHeaders } from 'node:http';

import type { Plan, Product } from '@pet-records/domain/api/billing';
import type { Language } from '@pet-records/domain/messages/languages';

import type { SubscriptionRecord } from './subscription-status';

export interface CheckoutOptions {
  customerId: string;
  plan: Plan;
  /** When the first period starts, if the customer has paid until then. With `null`, at once. */
  startsAtMs: number | null;
  successUrl: string;
  cancelUrl: string;
  language: Language;
}

export interface PaymentMethodLinkOptions {
  returnUrl: string;
  language: Language;
}

/** While the provider is unreachable, each method rejects with a 503 `ApiError`. */
export interface PaymentProvider {
  listProducts(): Promise<Product[]>;
  /** Returns the customer's id. */
  createCustomer(userId: string, email: string): Promise<string>;
  /** False for a customer that was deleted at the provider, or created under other credentials. */
  hasCustomer(customerId: string): Promise<boolean>;
  /** Returns the URL of the payment page. */
  createCheckout(options: CheckoutOptions): Promise<string>;
  /** Makes the customer's open payment pages unpayable. */
  expireCheckouts(customerId: string): Promise<void>;
  fetchSubscription(customerId: string): Promise<SubscriptionRecord>;
  /** Cancels or resumes renewal at the end of the paid period. */
  setRenewal(customerId: string, willRenew: boolean): Promise<void>;
  /** Returns the URL of a page on which the customer changes the payment method, if any. */
  createPaymentMethodLink(
    customerId: string,
    options: PaymentMethodLinkOptions,
  ): Promise<string | null>;
  /**
   * Returns the id of the customer that an event concerns, or `null` if it concerns none. Throws a
   * 400 `ApiError` unless the provider signed `body`.
   */
  verifyWebhook(body: Buffer, headers: IncomingHttpHeaders): Promise<string | null>;
}
