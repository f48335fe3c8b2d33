export default {
  reimbursed: 'Zwrócono',
  reimbursedHint: 'Z ubezpieczenia lub jako zwrot zapłaty.',
  addReimbursement: 'Dodaj zwróconą kwotę',
  amountRequired: 'Wpisz kwotę, np. {{example}}.',
  title: 'Koszty',
  allPetsTitle: 'Koszty wszystkich zwierząt',
  total: 'Razem',
  totalForPet: 'Razem: {{name}}',
  totalForAllPets: 'Razem: wszystkie zwierzęta',
  reimbursedAmount: 'Zwrócono {{amount}}',
  remainder: 'Z własnej kieszeni',
  surplus: 'Nadwyżka zwrotów',
  period: 'Okres',
  ranges: { allTime: 'Całość', twelveMonths: '12 mies.', thisYear: 'Ten rok' },
  breakdown: 'Podział',
  byType: 'Wg rodzaju',
  byPet: 'Wg zwierzęcia',
  empty: {
    allTime: {
      title: 'Nie ma jeszcze wpisów',
      message: 'Tu sumują się koszty wpisane przy zdarzeniach, wizytach, zdrowiu i treningach.',
    },
    period: {
      title: 'Brak kosztów w tym okresie',
      message: 'Wybierz „Całość”, aby zobaczyć wszystkie koszty.',
    },
  },
};
