export default {
  reimbursed: 'Rimborsato',
  reimbursedHint: 'Da un’assicurazione o dal venditore.',
  addReimbursement: 'Aggiungi un rimborso',
  amountRequired: 'Inserisci un importo, ad esempio {{example}}.',
  title: 'Spese',
  allPetsTitle: 'Spese di tutti gli animali',
  total: 'Totale',
  totalForPet: 'Totale per {{name}}',
  totalForAllPets: 'Totale per tutti gli animali',
  reimbursedAmount: 'Rimborsato: {{amount}}',
  remainder: 'Spesa netta',
  surplus: 'Rimborso eccedente',
  period: 'Periodo',
  ranges: { allTime: 'Tutto', twelveMonths: '12 mesi', thisYear: 'Quest’anno' },
  breakdown: 'Ripartizione',
  byType: 'Per tipo',
  byPet: 'Per animale',
  empty: {
    allTime: {
      title: 'Ancora nessuna spesa',
      message: 'Qui si sommano i costi inseriti in eventi, appuntamenti, salute e addestramento.',
    },
    period: {
      title: 'Nessuna spesa in questo periodo',
      message: 'Scegli “Tutto” per vedere tutte le spese.',
    },
  },
};
