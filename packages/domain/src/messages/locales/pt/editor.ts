export default {
  copyTitle: '{{title}} (cópia)',
  forPet: 'Para {{name}}',
  forPets: 'Para',
  savedForPets_one: 'Salvo para {{count}} pet',
  savedForPets_many: 'Salvo para {{count}} pets',
  savedForPets_other: 'Salvo para {{count}} pets',
  invalidFields: 'Ainda não foi salvo. Confira os campos destacados.',
  futureDate: 'A data não pode estar no futuro.',
  duplicate: 'Duplicar',
  discard: {
    title: 'Descartar alterações?',
    message: 'O que você preencheu aqui não foi salvo.',
    confirm: 'Descartar',
    cancel: 'Continuar editando',
  },
};
