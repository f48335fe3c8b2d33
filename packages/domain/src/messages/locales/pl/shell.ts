export default {
  tabs: { index: 'Zwierzęta', upcoming: 'Terminy', reports: 'Raporty', settings: 'Ustawienia' },
  controls: {
    clear: 'Wyczyść',
    clearField: 'Wyczyść: {{label}}',
    clearSearch: 'Wyczyść wyszukiwanie',
    done: 'Gotowe',
    loading: 'Wczytywanie',
    zoomIn: 'Powiększ',
    zoomOut: 'Pomniejsz',
    stars_one: '{{count}} gwiazdka',
    stars_few: '{{count}} gwiazdki',
    stars_many: '{{count}} gwiazdek',
    stars_other: '{{count}} gwiazdki',
    suggestions: 'Podpowiedzi: {{label}}',
  },
  notFound: {
    header: 'Nie znaleziono',
    title: 'Nic tu nie ma',
    message: 'Ta pozycja mogła zostać usunięta albo link jest błędny.',
    action: 'Przejdź do zwierząt',
  },
  recovery: {
    header: 'Coś poszło nie tak',
    title: 'Zapisane dane są bezpieczne',
    message:
      'Nie udało się wyświetlić tego ekranu. Spróbuj ponownie, a jeśli to się powtarza, utwórz kopię zapasową.',
    details: 'Szczegóły techniczne: {{details}}',
  },
  storage: {
    blocked: {
      title: 'Otwarto już w innej karcie',
      message:
        'Wpisy można otworzyć tylko w jednej karcie naraz. Zamknij tamtą kartę, aby kontynuować tutaj.',
    },
    newerFormat: {
      title: 'Zaktualizuj aplikację',
      message: 'Twoje wpisy zapisała nowsza wersja. Są bezpieczne i otworzą się po aktualizacji.',
    },
    failed: {
      title: 'Nie udało się otworzyć wpisów',
      message: 'Niczego nie usunięto. Sprawdź wolne miejsce na urządzeniu i spróbuj ponownie.',
    },
  },
};
