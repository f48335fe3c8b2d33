export default {
  copyTitle: '{{title}} (copie)',
  forPet: 'Pour {{name}}',
  forPets: 'Pour',
  savedForPets_one: 'Enregistré pour {{count}} animal',
  savedForPets_many: 'Enregistré pour {{count}} animaux',
  savedForPets_other: 'Enregistré pour {{count}} animaux',
  invalidFields: 'Pas encore enregistré. Vérifiez les champs signalés.',
  futureDate: 'La date ne peut pas être dans le futur.',
  duplicate: 'Dupliquer',
  discard: {
    title: 'Abandonner les modifications\u00A0?',
    message: 'Ce que vous avez saisi ici n’a pas été enregistré.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
};
