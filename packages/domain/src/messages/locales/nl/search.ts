export default {
  title: 'Zoeken',
  placeholder: 'Zoek huisdieren en gegevens',
  searching: 'Zoeken…',
  results_one: '{{count}} resultaat',
  results_other: '{{count}} resultaten',
  records: 'Registraties',
  archivedPet: 'In je archief',
  microchip: 'Chip {{number}}',
  prompt: {
    title: 'Vind alles terug',
    message: 'Typ een naam, een ras, een deel van een chipnummer of woorden uit een registratie.',
  },
  noResults: {
    title: 'Niets gevonden',
    message: 'Controleer de spelling of gebruik minder woorden.',
  },
};
