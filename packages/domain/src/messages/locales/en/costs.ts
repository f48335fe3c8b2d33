export default {
  // Money that the owner got back.
  reimbursed: 'Paid back',
  reimbursedHint: 'By an insurer, or as a refund.',
  addReimbursement: 'Add an amount paid back',
  amountRequired: 'Enter an amount, such as {{example}}.',
  title: 'Costs',
  allPetsTitle: 'Costs for all pets',
  total: 'Total',
  // `name` is a pet's.
  totalForPet: 'Total for {{name}}',
  totalForAllPets: 'Total for all pets',
  reimbursedAmount: '{{amount}} paid back',
  // The total, less what was paid back.
  remainder: 'Out of pocket',
  // By how much more was paid back than was spent in the period.
  surplus: 'More than spent',
  period: 'Period',
  ranges: { allTime: 'All time', twelveMonths: '12 months', thisYear: 'This year' },
  breakdown: 'Breakdown',
  byType: 'By type',
  byPet: 'By pet',
  empty: {
    allTime: {
      title: 'Nothing recorded yet',
      message: 'Costs that you enter on events, appointments, health and training add up here.',
    },
    period: { title: 'No costs in this period', message: 'Choose All time to see every cost.' },
  },
} as const;
