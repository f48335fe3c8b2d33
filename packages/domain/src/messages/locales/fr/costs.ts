export default {
  reimbursed: 'Remboursé',
  reimbursedHint: 'Par une assurance ou par le vendeur.',
  addReimbursement: 'Ajouter un remboursement',
  amountRequired: 'Saisissez un montant, par exemple {{example}}.',
  title: 'Frais',
  allPetsTitle: 'Frais de tous les animaux',
  total: 'Total',
  totalForPet: 'Total pour {{name}}',
  totalForAllPets: 'Total pour tous les animaux',
  reimbursedAmount: 'Remboursé\u00A0: {{amount}}',
  remainder: 'Reste à charge',
  surplus: 'Excédent remboursé',
  period: 'Période',
  ranges: { allTime: 'Tout', twelveMonths: '12 mois', thisYear: 'Cette année' },
  breakdown: 'Répartition',
  byType: 'Par type',
  byPet: 'Par animal',
  empty: {
    allTime: {
      title: 'Rien pour le moment',
      message:
        'Les frais saisis dans les événements, les rendez-vous, la santé et l’éducation s’additionnent ici.',
    },
    period: {
      title: 'Pas de frais sur cette période',
      message: 'Choisissez «\u00A0Tout\u00A0» pour voir tous les frais.',
    },
  },
};
