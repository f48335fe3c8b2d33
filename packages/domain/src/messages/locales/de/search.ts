export default {
  title: 'Suche',
  placeholder: 'Tiere und Einträge suchen',
  searching: 'Suche läuft …',
  results_one: '{{count}} Treffer',
  results_other: '{{count}} Treffer',
  records: 'Einträge',
  archivedPet: 'In deinem Archiv',
  microchip: 'Mikrochip {{number}}',
  prompt: {
    title: 'Alles finden',
    message:
      'Gib einen Namen, eine Rasse, einen Teil der Mikrochip-Nummer oder Wörter aus einem Eintrag ein.',
  },
  noResults: {
    title: 'Nichts gefunden',
    message: 'Prüfe die Schreibweise oder versuche es mit weniger Wörtern.',
  },
};
