import type Stripe from 'stripe';

/** Stripe's maximum. */
export const PAGE_SIZE = 100;
/** The SDK's maximum. */
const MAX_LIST_LENGTH = 10_000;

export function listAllPages<Item>(list: Stripe.ApiListPromise<Item>): Promise<Item[]> {
  return list.autoPagingToArray({ limit: MAX_LIST_LENGTH });
}

/** Reads an expandable field, which holds either an id or an object. */
export function getObjectId(field: string | { id: string } | null | undefined): string | undefined {
  return typeof field === 'string' ? field : field?.id;
}
