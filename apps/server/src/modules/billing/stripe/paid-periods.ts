import type Stripe from 'stripe';

import { getObjectId, listAllPages, PAGE_SIZE } from './stripe-objects';

interface PaidPeriod {
  subscriptionId: string | undefined;
  startMs: number;
  endMs: number;
  /** Whether the payment was refunded in full. */
  isRefunded: boolean;
}

/** An invoice stays `paid` after a refund, and a charge refers to it only through InvoicePayments. */
async function listRefundedInvoiceIds(stripe: Stripe, customer: string): Promise<string[]> {
  const invoiceIds: string[] = [];
  for (const charge of await listAllPages(stripe.charges.list({ customer, limit: PAGE_SIZE }))) {
    const paymentIntentId = getObjectId(charge.payment_intent);
    if (!charge.refunded || !paymentIntentId) continue;
    const payments = await stripe.invoicePayments.list({
      payment: { type: 'payment_intent', payment_intent: paymentIntentId },
    });
    invoiceIds.push(...payments.data.flatMap((payment) => getObjectId(payment.invoice) ?? []));
  }
  return invoiceIds;
}

/** Newest first. */
export async function listPaidPeriods(stripe: Stripe, customer: string): Promise<PaidPeriod[]> {
  const [invoices, refundedInvoiceIds] = await Promise.all([
    listAllPages(stripe.invoices.list({ customer, status: 'paid', limit: PAGE_SIZE })),
    listRefundedInvoiceIds(stripe, customer),
  ]);
  return invoices.flatMap((invoice) =>
    invoice.lines.data
      // A deferred start produces a line with amount 0, which pays for nothing.
      .filter((line) => line.amount > 0)
      .map(({ period }) => ({
        subscriptionId: getObjectId(invoice.parent?.subscription_details?.subscription),
        startMs: period.start * 1000,
        endMs: period.end * 1000,
        isRefunded: refundedInvoiceIds.includes(invoice.id),
      })),
  );
}
