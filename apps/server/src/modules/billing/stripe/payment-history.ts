import type Stripe from 'stripe';

import { getObjectId, listAllPages, PAGE_SIZE } from './stripe-objects';

interface PaidPeriod {
  subscriptionId: string | undefined;
  startMs: number;
  endMs: number;
  /** Whether the payment was refunded in full, or lost in a dispute. */
  isReversed: boolean;
}

interface PaymentHistory {
  /** Newest first. */
  paidPeriods: PaidPeriod[];
  isPaymentProcessing: boolean;
  /** After a first bank debit fails, Stripe voids its invoice and leaves the subscription active. */
  unstartedSubscriptionIds: (string | undefined)[];
}

function getSubscriptionId(invoice: Stripe.Invoice): string | undefined {
  return getObjectId(invoice.parent?.subscription_details?.subscription);
}

async function isChargeReversed(stripe: Stripe, charge: Stripe.Charge): Promise<boolean> {
  if (charge.refunded || !charge.disputed) return charge.refunded;
  const disputes = await listAllPages(stripe.disputes.list({ charge: charge.id }));
  return disputes.some(({ status }) => status === 'lost');
}

/** An invoice stays `paid` after a reversal, and a charge refers to it only through InvoicePayments. */
async function listReversedInvoiceIds(
  stripe: Stripe,
  charges: readonly Stripe.Charge[],
): Promise<string[]> {
  const invoiceIds: string[] = [];
  for (const charge of charges) {
    const paymentIntentId = getObjectId(charge.payment_intent);
    if (!paymentIntentId || !(await isChargeReversed(stripe, charge))) continue;
    const payments = await stripe.invoicePayments.list({
      payment: { type: 'payment_intent', payment_intent: paymentIntentId },
    });
    invoiceIds.push(...payments.data.flatMap((payment) => getObjectId(payment.invoice) ?? []));
  }
  return invoiceIds;
}

function listInvoicePeriods(invoice: Stripe.Invoice, isReversed: boolean): PaidPeriod[] {
  // A deferred start produces a line with amount 0, which pays for nothing.
  const paidLines = invoice.lines.data.filter((line) => line.amount > 0);
  return paidLines.map(({ period }) => ({
    subscriptionId: getSubscriptionId(invoice),
    startMs: period.start * 1000,
    endMs: period.end * 1000,
    isReversed,
  }));
}

export async function fetchPaymentHistory(
  stripe: Stripe,
  customer: string,
): Promise<PaymentHistory> {
  // In this order, a payment that completes between the requests is read as pending or as paid.
  const charges = await listAllPages(stripe.charges.list({ customer, limit: PAGE_SIZE }));
  const invoices = await listAllPages(stripe.invoices.list({ customer, limit: PAGE_SIZE }));
  const reversedInvoiceIds = await listReversedInvoiceIds(stripe, charges);
  return {
    paidPeriods: invoices
      .filter(({ status }) => status === 'paid')
      .flatMap((invoice) => listInvoicePeriods(invoice, reversedInvoiceIds.includes(invoice.id))),
    isPaymentProcessing: charges.some(({ status }) => status === 'pending'),
    unstartedSubscriptionIds: invoices
      .filter(
        (invoice) => invoice.billing_reason === 'subscription_create' && invoice.status === 'void',
      )
      .map(getSubscriptionId),
  };
}
