export default {
  title: 'Szukaj',
  placeholder: 'Szukaj zwierząt i wpisów',
  searching: 'Wyszukiwanie…',
  results_one: '{{count}} wynik',
  results_few: '{{count}} wyniki',
  results_many: '{{count}} wyników',
  results_other: '{{count}} wyniku',
  records: 'Wpisy',
  archivedPet: 'W archiwum',
  microchip: 'Mikroczip {{number}}',
  prompt: {
    title: 'Znajdź, co chcesz',
    message: 'Wpisz imię, rasę, część numeru mikroczipa lub słowa z dowolnego wpisu.',
  },
  noResults: { title: 'Nic nie znaleziono', message: 'Sprawdź pisownię albo wpisz mniej słów.' },
};
