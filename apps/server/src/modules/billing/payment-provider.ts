import type { IncomingHttpHeaders } from 'node:http';

import type { Plan, Product } from '@pet-records/domain/api/billing';

export interface ProviderSubscription {
  plan: Plan;
  /** The end of the latest period that is paid for and not refunded. */
  expiresAtMs: number;
  willRenew: boolean;
}

export interface CheckoutOptions {
  customerId: string;
  plan: Plan;
  /** When the first period starts, if the customer has paid until then. With `null`, at once. */
  startsAtMs: number | null;
  successUrl: string;
  cancelUrl: string;
}

/** While the provider is unreachable, each asynchronous method rejects with a 503 `ApiError`. */
export interface PaymentProvider {
  listProducts(): Promise<Product[]>;
  /** Returns the customer's id. */
  createCustomer(userId: string, email: string): Promise<string>;
  /** Returns the URL of the payment page. */
  createCheckout(options: CheckoutOptions): Promise<string>;
  /** Makes the customer's open payment pages unpayable. */
  expireCheckouts(customerId: string): Promise<void>;
  /** Returns `null` before the first confirmed payment. */
  fetchSubscription(customerId: string): Promise<ProviderSubscription | null>;
  /** Cancels or resumes renewal at the end of the paid period. */
  setRenewal(customerId: string, willRenew: boolean): Promise<void>;
  /** Returns the URL of a page on which the customer changes the payment method. */
  createPaymentMethodLink(customerId: string, returnUrl: string): Promise<string>;
  /**
   * Returns the id of the customer that an event concerns, or `null` if it concerns none. Throws a
   * 400 `ApiError` unless the provider signed `body`.
   */
  verifyWebhook(body: Buffer, headers: IncomingHttpHeaders): string | null;
}
