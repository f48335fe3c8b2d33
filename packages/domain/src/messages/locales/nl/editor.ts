export default {
  copyTitle: '{{title}} (kopie)',
  forPet: 'Voor {{name}}',
  forPets: 'Voor',
  savedForPets_one: 'Opgeslagen voor {{count}} huisdier',
  savedForPets_other: 'Opgeslagen voor {{count}} huisdieren',
  invalidFields: 'Nog niet opgeslagen. Controleer de gemarkeerde velden.',
  futureDate: 'De datum mag niet in de toekomst liggen.',
  duplicate: 'Dupliceren',
  discard: {
    title: 'Wijzigingen weggooien?',
    message: 'Wat je hier hebt ingevuld, is niet opgeslagen.',
    confirm: 'Weggooien',
    cancel: 'Verder bewerken',
  },
};
