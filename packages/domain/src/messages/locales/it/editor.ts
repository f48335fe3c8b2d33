export default {
  copyTitle: '{{title}} (copia)',
  forPet: 'Per {{name}}',
  forPets: 'Per',
  savedForPets_one: 'Salvato per {{count}} animale',
  savedForPets_many: 'Salvato per {{count}} animali',
  savedForPets_other: 'Salvato per {{count}} animali',
  invalidFields: 'Non ancora salvato. Controlla i campi evidenziati.',
  futureDate: 'La data non può essere nel futuro.',
  duplicate: 'Duplica',
  discard: {
    title: 'Scartare le modifiche?',
    message: 'Ciò che hai inserito qui non è stato salvato.',
    confirm: 'Scarta',
    cancel: 'Continua a modificare',
  },
};
