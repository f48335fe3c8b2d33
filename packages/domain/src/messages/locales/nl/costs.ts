export default {
  reimbursed: 'Vergoed',
  reimbursedHint: 'Door een verzekeraar of als terugbetaling.',
  addReimbursement: 'Vergoeding toevoegen',
  amountRequired: 'Vul een bedrag in, zoals {{example}}.',
  title: 'Kosten',
  allPetsTitle: 'Kosten van alle huisdieren',
  total: 'Totaal',
  totalForPet: 'Totaal voor {{name}}',
  totalForAllPets: 'Totaal voor alle huisdieren',
  reimbursedAmount: '{{amount}} vergoed',
  remainder: 'Zelf betaald',
  surplus: 'Overschot',
  period: 'Periode',
  ranges: { allTime: 'Alle datums', twelveMonths: '12 maanden', thisYear: 'Dit jaar' },
  breakdown: 'Verdeling',
  byType: 'Per soort',
  byPet: 'Per huisdier',
  empty: {
    allTime: {
      title: 'Nog niets vastgelegd',
      message:
        'Kosten die je bij gebeurtenissen, afspraken, gezondheid en training invult, worden hier opgeteld.',
    },
    period: {
      title: 'Geen kosten in deze periode',
      message: 'Kies ‘Alle datums’ om alle kosten te zien.',
    },
  },
};
