export default {
  title: 'Cerca',
  placeholder: 'Cerca animali e voci',
  searching: 'Ricerca…',
  results_one: '{{count}} risultato',
  results_many: '{{count}} risultati',
  results_other: '{{count}} risultati',
  records: 'Voci',
  archivedPet: 'Nel tuo archivio',
  microchip: 'Microchip {{number}}',
  prompt: {
    title: 'Trova qualsiasi cosa',
    message:
      'Scrivi un nome, una razza, parte di un numero di microchip o parole di una voce qualsiasi.',
  },
  noResults: {
    title: 'Nessun risultato',
    message: 'Controlla l’ortografia o prova con meno parole.',
  },
};
