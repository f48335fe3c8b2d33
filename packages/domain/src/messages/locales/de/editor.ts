export default {
  copyTitle: '{{title}} (Kopie)',
  forPet: 'Für {{name}}',
  forPets: 'Für',
  savedForPets_one: 'Für {{count}} Tier gespeichert',
  savedForPets_other: 'Für {{count}} Tiere gespeichert',
  invalidFields: 'Noch nicht gespeichert. Prüfe die markierten Felder.',
  futureDate: 'Das Datum darf nicht in der Zukunft liegen.',
  duplicate: 'Duplizieren',
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben hier sind nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
};
