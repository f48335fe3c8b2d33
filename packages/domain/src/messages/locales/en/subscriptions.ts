export default {
  title: 'Subscriptions',
  petLimit: 'The free plan holds {{limit}} pets, including archived ones. Subscribe to add more.',
  benefits: {
    heading: 'Every subscription includes',
    pets: 'Unlimited pets',
    devices: 'Records and photos on every device',
    cloudCopy: 'A cloud copy if you lose your phone',
  },
  plan: { none: 'Free', monthly: 'Monthly', sixMonthly: '6 months', yearly: 'Yearly' },
  // Labels the list of subscription plans for screen readers.
  planList: 'Plan',
  loadingPlans: 'Loading plans',
  monthlyPrice: '{{price}} a month',
  // A discount.
  saving: 'Save {{percent}}%',
  terms: {
    monthly: '{{price}} every month until you cancel.',
    sixMonthly: '{{price}} every 6 months until you cancel.',
    yearly: '{{price}} every year until you cancel.',
  },
  startsLater: 'It starts when the time you’ve paid for ends.',
  keepsPaidTime: 'If you cancel, you keep the time you’ve paid for.',
  buy: 'Buy',
  finishCheckout: 'Finish paying on the checkout page, or close it to cancel.',
  manage: 'Manage subscription',
  // Looks for a subscription that the account has already paid for.
  restore: 'Restore',
  yourPlan: 'Your plan',
  badge: {
    active: 'Active',
    canceled: 'Canceled',
    expired: 'Expired',
    overdue: 'Payment overdue',
    processing: 'Payment in progress',
  },
  status: {
    free: 'Up to {{limit}} pets, kept on this device and in its backups.',
    renews: 'Renews on {{date}}.',
    canceled: 'Stays active until {{date}}.',
    awaitingRenewal: 'Paid until {{date}}. Checking for a renewal.',
    unverified: 'Paid until {{date}}. If it has renewed, go online and choose Restore.',
    overdue: 'Paid until {{date}}. Update your payment method in Manage subscription.',
    ended: 'Your subscription ended on {{date}}. You can still view and edit all your pets.',
    renewalProcessing:
      'Your bank is processing the payment. Your subscription stays active meanwhile.',
    purchaseProcessing:
      'Your bank is processing the payment, which can take several days. Unlimited pets and sync start when it arrives.',
  },
  result: {
    purchased: 'Thank you! Unlimited pets and sync are on.',
    notPurchased: 'The purchase wasn’t completed, and your plan hasn’t changed.',
    restored: 'Your subscription is restored.',
    notRestored: 'This account has no active subscription.',
  },
  error: {
    alreadySubscribed:
      'This account already has a subscription or a payment in progress, so you weren’t charged again.',
    pageBlocked: 'The page couldn’t open. Check that your browser allows pop-ups, then try again.',
    signedOut: 'You’ve been signed out. Sign in and try again.',
    unreachable: 'Subscriptions can’t be reached right now. Check your connection and try again.',
  },
} as const;
