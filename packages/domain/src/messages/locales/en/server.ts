export default {
  validation: {
    email: 'Enter an email address, such as name@example.com.',
    code: 'Enter the {{length}}-digit code from the email.',
    rowLimit: 'Your account is full. It holds up to {{max}} records.',
    erasedRow: 'This record was deleted on another device. Check its date and type, or delete it.',
  },
  signInMail: {
    subject: 'Your Pet Record Manager sign-in code',
    // No punctuation may touch the code, so that it is easy to copy.
    code: 'Your sign-in code is {{code}}',
    lifetime_one: 'Enter it in the app within {{count}} minute. It works only once.',
    lifetime_other: 'Enter it in the app within {{count}} minutes. It works only once.',
    unrequested: 'If you did not ask for a code, you can ignore this email.',
  },
  // Web pages that the app opens in a browser.
  pages: {
    close: 'Close this page to go back to the app.',
    linkExpired: {
      title: 'This link has expired',
      // "Manage subscription" is a button in the app.
      message: 'To get a new one, choose Manage subscription in the app.',
    },
    failure: {
      title: 'That didn’t work',
      message:
        'We couldn’t finish that just now. Check your subscription in the app, and try again in a few minutes.',
    },
    checkoutComplete: {
      title: 'Thank you!',
      message:
        'Unlimited pets and sync turn on as soon as your payment is confirmed. That takes seconds by card, and several days by bank debit.',
    },
    checkoutCanceled: {
      title: 'Purchase canceled',
      message: 'You haven’t been charged, and nothing has changed.',
    },
  },
  subscriptionPage: {
    title: 'Your subscription',
    noSubscription: '{{email}} has no subscription yet. You can choose a plan in the app.',
    plan: 'Plan',
    plans: { monthly: 'Monthly', sixMonthly: '6 months', yearly: 'Yearly' },
    status: 'Status',
    // The label of a date.
    paidUntil: 'Paid until',
    changePaymentMethod: 'Change payment method',
    cancel: 'Cancel subscription',
    resume: 'Resume subscription',
    // Each label describes the subscription.
    states: {
      active: {
        label: 'Active',
        explanation:
          'Renews automatically. If you cancel, you keep everything until the paid period ends.',
      },
      renewing: { label: 'Renewing', explanation: 'Your next payment is being collected.' },
      processing: {
        label: 'Payment processing',
        explanation:
          'Your bank is processing your payment, which can take up to three weeks. Unlimited pets and sync stay on.',
      },
      awaitingPayment: {
        label: 'Waiting for payment',
        explanation:
          'Your bank is processing your payment. Unlimited pets and sync turn on as soon as it is confirmed.',
      },
      overdue: {
        label: 'Payment overdue',
        explanation:
          'We haven’t received your renewal. Change your payment method to continue with unlimited pets and sync.',
      },
      canceled: {
        label: 'Canceled',
        explanation:
          'You won’t be charged again. Unlimited pets and sync stay on until the paid period ends.',
      },
      expired: {
        label: 'Expired',
        explanation:
          'All your pets and records are still in the app, where you can subscribe again.',
      },
    },
  },
} as const;
