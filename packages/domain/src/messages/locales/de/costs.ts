export default {
  reimbursed: 'Erstattet',
  reimbursedHint: 'Von einer Versicherung oder als Rückzahlung.',
  addReimbursement: 'Erstattung hinzufügen',
  amountRequired: 'Gib einen Betrag ein, zum Beispiel {{example}}.',
  title: 'Kosten',
  allPetsTitle: 'Kosten aller Tiere',
  total: 'Gesamt',
  totalForPet: 'Gesamt für {{name}}',
  totalForAllPets: 'Gesamt für alle Tiere',
  reimbursedAmount: '{{amount}} erstattet',
  remainder: 'Eigenanteil',
  surplus: 'Überschuss',
  period: 'Zeitraum',
  ranges: { allTime: 'Alle Daten', twelveMonths: '12 Monate', thisYear: 'Dieses Jahr' },
  breakdown: 'Aufteilung',
  byType: 'Nach Art',
  byPet: 'Nach Tier',
  empty: {
    allTime: {
      title: 'Noch nichts erfasst',
      message:
        'Kosten, die du bei Ereignissen, Terminen, Gesundheit und Training einträgst, werden hier addiert.',
    },
    period: {
      title: 'Keine Kosten in diesem Zeitraum',
      message: 'Wähle „Alle Daten“, um alle Kosten zu sehen.',
    },
  },
};
