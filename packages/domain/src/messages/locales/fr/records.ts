export default {
  events: {
    add: 'Ajouter un événement',
    empty: 'Notez les toilettages, les achats et les moments clés.',
  },
  appointments: {
    add: 'Ajouter un rendez-vous',
    empty:
      'Ajoutez les visites chez le vétérinaire ou le toiletteur, et recevez un rappel à temps.',
    location: 'Lieu',
    duration: 'Durée',
    minutes: 'minutes',
  },
  training: {
    add: 'Ajouter une séance',
    empty: 'Évaluez chaque séance ou cours pour suivre les progrès.',
    typePlaceholder: 'Rappel, agility…',
    rating: 'Évaluation',
    score: 'Score',
    scoreValue: 'Score\u00A0{{score}}',
    comments: 'Commentaires',
  },
};
