import { PLAN_LABELS, type SubscriptionStatus } from '@pet-records/domain/api/billing';
import { html, type Html } from '@pet-records/domain/formatting/html';

export const SUBSCRIPTION_ACTIONS = ['cancel', 'resume', 'change-payment-method'] as const;

const utcDateFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone: 'UTC' });

function describeStatus(
  { active, willRenew }: SubscriptionStatus,
  hasPaidPeriodEnded: boolean,
): { label: string; explanation: string } {
  if (!willRenew && active) {
    return {
      label: 'Canceled',
      explanation:
        'You won’t be charged again. Unlimited pets and sync stay on until the paid period ends.',
    };
  }
  if (!willRenew) {
    return {
      label: 'Expired',
      explanation: 'All your pets and records are still in the app, where you can subscribe again.',
    };
  }
  if (!active) {
    return {
      label: 'Payment overdue',
      explanation:
        'We haven’t received your renewal. Change your payment method to get unlimited pets and sync back.',
    };
  }
  if (hasPaidPeriodEnded) {
    return { label: 'Renewing', explanation: 'Your next payment is being collected.' };
  }
  return {
    label: 'Active',
    explanation:
      'Renews automatically. If you cancel, you keep everything until the paid period ends.',
  };
}

export function renderSubscription(email: string, status: SubscriptionStatus, nowMs: number): Html {
  const { productId, expiresAt, active, willRenew } = status;
  if (productId === null || expiresAt === null) {
    return html`<p>${email} has no subscription yet. You can choose a plan in the app.</p>`;
  }
  const expiresAtMs = Date.parse(expiresAt);
  const { label, explanation } = describeStatus(status, expiresAtMs <= nowMs);
  const renewalButtons = html`
    <button name="action" value="change-payment-method">Change payment method</button>
    <button name="action" value="cancel" class="destructive">Cancel subscription</button>
  `;
  const resumeButton = html`
    <button name="action" value="resume" class="primary">Resume subscription</button>
  `;
  return html`
    <p>${email}</p>
    <dl>
      <div>
        <dt>Plan</dt>
        <dd>${PLAN_LABELS[productId]}</dd>
      </div>
      <div>
        <dt>Status</dt>
        <dd>${label}</dd>
      </div>
      <div>
        <dt>Paid until</dt>
        <dd><time datetime="${expiresAt}">${utcDateFormat.format(expiresAtMs)}</time></dd>
      </div>
    </dl>
    <p>${explanation}</p>
    <form method="post">${willRenew ? renewalButtons : active && resumeButton}</form>
  `;
}
