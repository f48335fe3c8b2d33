import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import { describe, expect, it } from 'vitest';

import { FIRST_PERIOD, SECOND_PERIOD, useStripeServer } from './use-stripe-server';
import { expectError, START_INSTANT } from './use-test-server';

const {
  clock,
  stripe,
  user,
  requestCheckout,
  submitCheckout,
  expectStatus,
  deliverEvent,
  payInvoice,
  purchasePlan,
} = await useStripeServer();

const NO_PURCHASE = { productId: null, expiresAt: null, active: false, willRenew: false };

const setDaysAfterPeriod = (dayCount) =>
  clock.setNowMs(Date.parse(FIRST_PERIOD.expiresAt) + dayCount * MS_PER_DAY);

async function readPage() {
  const { url } = (await user.request('POST', '/billing/management-link')).body;
  return (await fetch(url)).text();
}

describe('a bank debit', () => {
  async function startRenewalDebit() {
    const invoice = stripe.startPeriod((await purchasePlan()).subscription);
    await deliverEvent('charge.pending', stripe.startPayment(invoice));
    return invoice;
  }

  it('keeps access while a renewal is processing', async () => {
    const invoice = await startRenewalDebit();
    setDaysAfterPeriod(20);
    expect(await user.getSubscription()).toEqual({ ...FIRST_PERIOD, pendingPayment: 'processing' });
    expect(await user.pushChanges([])).toEqual([]);
    expect(await readPage()).toContain('Payment processing');
    await payInvoice(invoice);
    expect(await user.getSubscription()).toEqual(SECOND_PERIOD);
  });

  it('ends access when a renewal fails', async () => {
    const invoice = await startRenewalDebit();
    setDaysAfterPeriod(6);
    stripe.failPayment(invoice);
    await deliverEvent('invoice.payment_failed', invoice);
    await expectStatus({ ...FIRST_PERIOD, active: false, pendingPayment: 'overdue' });
  });

  it('ends access after 25 days without an outcome', async () => {
    await startRenewalDebit();
    setDaysAfterPeriod(25);
    await expectStatus({ active: false, pendingPayment: 'processing' });
  });

  it('sells no second plan for the period that it pays for', async () => {
    await startRenewalDebit();
    setDaysAfterPeriod(2);
    await user.manageSubscription('cancel');
    await expectStatus({ active: true, willRenew: false });
    expectError(await requestCheckout('yearly'), 409, 'already_subscribed');
  });

  it('grants nothing for a first payment, and allows another purchase if that fails', async () => {
    const { subscription, invoice } = await submitCheckout();
    await deliverEvent('charge.pending', stripe.startPayment(invoice));
    expect(await user.getSubscription()).toEqual({ ...NO_PURCHASE, pendingPayment: 'processing' });
    expect(await readPage()).toContain('Your bank is processing');

    stripe.failPayment(invoice);
    await purchasePlan();
    expect(await user.getSubscription()).toEqual(FIRST_PERIOD);
    expect(subscription.status).toBe('canceled');
  });
});

it('reports a declined renewal as overdue before access ends', async () => {
  const invoice = stripe.startPeriod((await purchasePlan()).subscription);
  setDaysAfterPeriod(0.1);
  stripe.failPayment(invoice);
  await deliverEvent('invoice.payment_failed', invoice);
  expect(await user.getSubscription()).toEqual({ ...FIRST_PERIOD, pendingPayment: 'overdue' });
});

it.each([
  ['won', FIRST_PERIOD, 'active'],
  ['warning_closed', FIRST_PERIOD, 'active'],
  ['lost', { expiresAt: START_INSTANT, active: false, willRenew: false }, 'canceled'],
])(
  'keeps the period during a dispute, and follows the outcome %s',
  async (outcome, expected, expectedStatus) => {
    const { subscription, charge } = await purchasePlan();
    const dispute = stripe.openDispute(charge);
    await deliverEvent('charge.dispute.created', dispute);
    await expectStatus(FIRST_PERIOD);
    await deliverEvent('charge.dispute.closed', Object.assign(dispute, { status: outcome }));
    await expectStatus(expected);
    expect(subscription.status).toBe(expectedStatus);
  },
);

describe.each([
  ['from test mode', stripe.hideCustomer],
  ['deleted in the dashboard', stripe.deleteCustomer],
])('a customer %s', (_description, removeCustomer) => {
  it('can buy again', async () => {
    removeCustomer((await purchasePlan('yearly')).subscription.customer);
    await purchasePlan();
    await expectStatus(FIRST_PERIOD);
  });

  it('has no purchase to restore, and can delete the account', async () => {
    removeCustomer((await purchasePlan()).subscription.customer);
    expect((await user.manageSubscription('change-payment-method')).status).toBe(303);
    expect((await user.request('POST', '/billing/restore')).body).toEqual(NO_PURCHASE);
    expect((await user.request('DELETE', '/account')).status).toBe(204);
  });
});
