import formBody from '@fastify/formbody';
import type { Plan } from '@pet-records/domain/api/billing';
import { html } from '@pet-records/domain/formatting/html';
import { formatEnglishMessage } from '@pet-records/domain/messages/catalogs';
import type { Clock } from '@pet-records/server/clock';
import { parseInput } from '@pet-records/server/http/api-error';
import { sendPage } from '@pet-records/server/http/page';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as v from 'valibot';

import { PRICE_CENTS_BY_PLAN } from '../fakes/fake-products';
import type { FakePaymentStore } from './fake-payment-store';

export const CHECKOUT_PATH = '/dev/checkout';
export const PAYMENT_METHOD_PATH = '/dev/payment-method';

const outcomeFormSchema = v.object({ outcome: v.picklist(['paid', 'declined', 'canceled']) });

interface FakePaymentPagesOptions {
  store: FakePaymentStore;
  clock: Clock;
  sendWebhook: (customerId: string) => Promise<void>;
}

function sendCheckoutPage(
  reply: FastifyReply,
  plan: Plan,
  isDeclined: boolean,
): Promise<FastifyReply> {
  const declinedNotice = html`<p class="notice warning" role="alert">Your card was declined.</p>`;
  const content = html`
    <p>This page stands in for the payment provider. No money changes hands.</p>
    <dl>
      <div>
        <dt>Plan</dt>
        <dd>${formatEnglishMessage(`server.subscriptionPage.plans.${plan}`)}</dd>
      </div>
      <div>
        <dt>Price</dt>
        <dd>$${(PRICE_CENTS_BY_PLAN[plan] / 100).toFixed(2)}</dd>
      </div>
    </dl>
    ${isDeclined && declinedNotice}
    <form method="post">
      <button name="outcome" value="paid" class="primary">Pay</button>
      <button name="outcome" value="declined">Decline</button>
      <button name="outcome" value="canceled" class="destructive">Cancel</button>
    </form>
  `;
  return sendPage(reply, { language: 'en', title: 'Test checkout', content });
}

export async function registerFakePaymentPages(
  server: FastifyInstance,
  { store, clock, sendWebhook }: FakePaymentPagesOptions,
): Promise<void> {
  await server.register(formBody);

  server.route<{ Params: { checkoutId: string } }>({
    method: ['GET', 'POST'],
    url: `${CHECKOUT_PATH}/:checkoutId(^[\\w-]+$)`,
    async handler({ method, params: { checkoutId }, body }, reply) {
      const checkout = await store.findCheckout(checkoutId);
      if (!checkout) {
        return sendPage(reply.code(404), {
          language: 'en',
          title: 'This checkout is closed',
          content: html`<p>Go back to the app.</p>`,
        });
      }
      if (method !== 'POST') return sendCheckoutPage(reply, checkout.plan, false);

      switch (parseInput(outcomeFormSchema, body).outcome) {
        case 'declined':
          return sendCheckoutPage(reply, checkout.plan, true);
        case 'canceled':
          return reply.redirect(checkout.cancelUrl, 303);
        case 'paid':
          await store.payCheckout(
            checkoutId,
            checkout.plan,
            checkout.startsAtMs ?? clock.getNowMs(),
          );
          await sendWebhook(checkout.customerId);
          return reply.redirect(checkout.successUrl, 303);
      }
    },
  });

  server.get(PAYMENT_METHOD_PATH, (_request, reply) =>
    sendPage(reply, {
      language: 'en',
      title: 'Payment method',
      content: html`<p>The test provider has no card to change.</p>`,
    }),
  );
}
