export const CHECKOUT_COMPLETE_PATH = '/billing/checkout/complete';
export const CHECKOUT_CANCELED_PATH = '/billing/checkout/canceled';
export const SUBSCRIPTION_PAGE_PATH = '/billing/manage';

export function getSubscriptionPageUrl(publicUrl: string, token: string): string {
  return `${publicUrl}${SUBSCRIPTION_PAGE_PATH}?token=${token}`;
}
