export const CHECKOUT_COMPLETE_PATH = '/billing/checkout/complete';
export const CHECKOUT_CANCELLED_PATH = '/billing/checkout/cancelled';
export const SUBSCRIPTION_PAGE_PATH = '/billing/manage';

export function getSubscriptionPageUrl(publicUrl: string, token: string): string {
  return `${publicUrl}${SUBSCRIPTION_PAGE_PATH}?token=${token}`;
}
