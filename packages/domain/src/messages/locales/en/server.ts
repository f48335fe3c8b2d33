export default {
  validation: {
    email: 'Enter an email address, such as name@example.com.',
    code: 'Enter the {{length}}-digit code from the email.',
    rowLimit: 'Your account is full. It holds up to {{max}} records.',
  },
} as const;
