import type { Language } from '@pet-records/domain/messages/languages';

import type { ServerConfiguration } from '../../configuration';

export const CHECKOUT_COMPLETE_PATH = '/billing/checkout/complete';
export const CHECKOUT_CANCELED_PATH = '/billing/checkout/canceled';
export const SUBSCRIPTION_PAGE_PATH = '/billing/manage';

export function getPageUrl(
  { PUBLIC_URL }: ServerConfiguration,
  path: string,
  query: { lang: Language; token?: string },
): string {
  return `${PUBLIC_URL}${path}?${new URLSearchParams(query).toString()}`;
}
