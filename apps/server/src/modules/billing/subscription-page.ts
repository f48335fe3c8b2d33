import type { SubscriptionStatus } from '@pet-records/domain/api/billing';
import { html, type Html } from '@pet-records/domain/formatting/html';
import type { Language } from '@pet-records/domain/messages/languages';
import type { MessageFormatter } from '@pet-records/domain/messages/message-formatter';

import { loadMessageFormatter } from '../../http/language';
import type { Page } from '../../http/page';
import type { Session } from '../auth/authentication';
import { toSubscriptionStatus } from './subscription-status';

export const SUBSCRIPTION_ACTIONS = ['cancel', 'resume', 'change-payment-method'] as const;

type SubscriptionState =
  'active' | 'renewing' | 'processing' | 'awaitingPayment' | 'overdue' | 'canceled' | 'expired';

function getSubscriptionState(
  { active, willRenew, pendingPayment }: SubscriptionStatus,
  hasPaidPeriodEnded: boolean,
): SubscriptionState {
  if (pendingPayment === 'processing') return active ? 'processing' : 'awaitingPayment';
  if (pendingPayment === 'overdue') return 'overdue';
  if (!willRenew) return active ? 'canceled' : 'expired';
  return hasPaidPeriodEnded ? 'renewing' : 'active';
}

function renderButtons(
  { active, willRenew }: SubscriptionStatus,
  formatMessage: MessageFormatter,
): Html | false {
  if (!willRenew) {
    return (
      active &&
      html`<button name="action" value="resume" class="primary">
        ${formatMessage('server.subscriptionPage.resume')}
      </button>`
    );
  }
  return html`
    <button name="action" value="change-payment-method">
      ${formatMessage('server.subscriptionPage.changePaymentMethod')}
    </button>
    <button name="action" value="cancel" class="destructive">
      ${formatMessage('server.subscriptionPage.cancel')}
    </button>
  `;
}

export async function renderSubscriptionPage(
  { email, subscription: record }: Session,
  language: Language,
  nowMs: number,
): Promise<Page> {
  const formatMessage = await loadMessageFormatter(language);
  const title = formatMessage('server.subscriptionPage.title');
  const subscription = toSubscriptionStatus(record, nowMs);
  const { productId, expiresAt, pendingPayment } = subscription;
  if (productId === null || expiresAt === null) {
    const message =
      pendingPayment === 'processing'
        ? formatMessage('server.subscriptionPage.states.awaitingPayment.explanation')
        : formatMessage('server.subscriptionPage.noSubscription', { email });
    return { language, title, content: html`<p>${message}</p>` };
  }

  const expiresAtMs = Date.parse(expiresAt);
  const state = getSubscriptionState(subscription, expiresAtMs <= nowMs);
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
  const content = html`
    <p>${email}</p>
    <dl>
      <div>
        <dt>${formatMessage('server.subscriptionPage.plan')}</dt>
        <dd>${formatMessage(`server.subscriptionPage.plans.${productId}`)}</dd>
      </div>
      <div>
        <dt>${formatMessage('server.subscriptionPage.status')}</dt>
        <dd>${formatMessage(`server.subscriptionPage.states.${state}.label`)}</dd>
      </div>
      <div>
        <dt>${formatMessage('server.subscriptionPage.paidUntil')}</dt>
        <dd><time datetime="${expiresAt}">${dateFormat.format(expiresAtMs)}</time></dd>
      </div>
    </dl>
    <p>${formatMessage(`server.subscriptionPage.states.${state}.explanation`)}</p>
    <form method="post">${renderButtons(subscription, formatMessage)}</form>
  `;
  return { language, title, content };
}
