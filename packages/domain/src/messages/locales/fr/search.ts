export default {
  title: 'Rechercher',
  placeholder: 'Animaux et entrées',
  searching: 'Recherche…',
  results_one: '{{count}} résultat',
  results_many: '{{count}} résultats',
  results_other: '{{count}} résultats',
  records: 'Entrées',
  archivedPet: 'Dans vos archives',
  microchip: 'Puce électronique {{number}}',
  prompt: {
    title: 'Retrouvez tout',
    message:
      'Saisissez un nom, une race, une partie d’un numéro de puce ou des mots de n’importe quelle entrée.',
  },
  noResults: {
    title: 'Aucun résultat',
    message: 'Vérifiez l’orthographe, ou essayez avec moins de mots.',
  },
};
