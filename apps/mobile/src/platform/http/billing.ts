import {
  linkResponseSchema,
  productListSchema,
  type SubscriptionStatus,
  subscriptionStatusSchema,
} from '@pet-records/domain/api/billing';

import type { Billing } from '../../services/billing';
import { createJsonReader, type SendRequest, toJsonBody } from './http-client';

const POLL_INTERVAL_MS = 3000;
/** 30 minutes. A later payment is found by the next entitlement check. */
const MAX_POLL_COUNT = 600;

/**
 * Shows a web page while the app keeps running, and resolves when the user has closed it. It takes
 * `loadUrl` in place of a URL, because a browser must open its tab before any request is awaited.
 */
export type ShowPage = (loadUrl: () => Promise<string>) => Promise<void>;

/** The server starts a checkout only while nothing renews, so a renewing status is its payment. */
function isPaid({ active, willRenew, pendingPayment }: SubscriptionStatus): boolean {
  return (active && willRenew) || pendingPayment === 'processing';
}

export function createBilling(sendRequest: SendRequest, showPage: ShowPage): Billing {
  const readStatus = createJsonReader(subscriptionStatusSchema);
  const getStatus: Billing['getStatus'] = () =>
    sendRequest({ method: 'GET', path: '/billing/subscription', readResponse: readStatus });
  const restore: Billing['restore'] = () =>
    sendRequest({ method: 'POST', path: '/billing/restore', readResponse: readStatus });

  function showLinkedPage(path: string, fields: object = {}): Promise<void> {
    const body = toJsonBody(fields);
    const readResponse = createJsonReader(linkResponseSchema);
    return showPage(
      async () => (await sendRequest({ method: 'POST', path, body, readResponse })).url,
    );
  }

  /**
   * Resolves to the paid status, or to `null` if the page closes first. A user can pay and return to
   * the app without closing the page.
   */
  async function pollForPayment(pageClosing: Promise<void>): Promise<SubscriptionStatus | null> {
    let timer: ReturnType<typeof setInterval> | undefined;
    const polling = new Promise<SubscriptionStatus | null>((resolve) => {
      let pollCount = 0;
      timer = setInterval(() => {
        pollCount += 1;
        if (pollCount > MAX_POLL_COUNT) return resolve(null);
        // A failed poll is followed by the next one.
        getStatus().then(
          (status) => isPaid(status) && resolve(status),
          () => undefined,
        );
      }, POLL_INTERVAL_MS);
    });
    return Promise.race([pageClosing.then(() => null), polling]).finally(() =>
      clearInterval(timer),
    );
  }

  return {
    getProducts: () =>
      sendRequest({
        method: 'GET',
        path: '/billing/products',
        token: null,
        readResponse: createJsonReader(productListSchema),
      }),
    getStatus,
    async purchase(plan) {
      const polledStatus = await pollForPayment(showLinkedPage('/billing/checkout', { plan }));
      // The provider's event may not have reached the server yet, so the server must refetch.
      const status = polledStatus ?? (await restore());
      return isPaid(status) ? status : null;
    },
    restore,
    openManagement: () => showLinkedPage('/billing/management-link'),
  };
}
