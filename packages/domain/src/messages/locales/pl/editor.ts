export default {
  copyTitle: '{{title}} (kopia)',
  forPet: 'Dotyczy: {{name}}',
  forPets: 'Dotyczy',
  savedForPets_one: 'Zapisano dla {{count}} zwierzęcia',
  savedForPets_few: 'Zapisano dla {{count}} zwierząt',
  savedForPets_many: 'Zapisano dla {{count}} zwierząt',
  savedForPets_other: 'Zapisano dla {{count}} zwierzęcia',
  invalidFields: 'Jeszcze nie zapisano. Sprawdź zaznaczone pola.',
  futureDate: 'Data nie może być w przyszłości.',
  duplicate: 'Duplikuj',
  discard: {
    title: 'Odrzucić zmiany?',
    message: 'Wpisane tu dane nie zostały zapisane.',
    confirm: 'Odrzuć',
    cancel: 'Edytuj dalej',
  },
};
