export default {
  // Money that the owner got back.
  reimbursed: 'Paid back',
  reimbursedHint: 'By an insurer, or as a refund.',
  addReimbursement: 'Add an amount paid back',
} as const;
