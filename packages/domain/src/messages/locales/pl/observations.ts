export default {
  add: 'Dodaj obserwację',
  addReading: 'Dodaj pomiar',
  emptyMessage:
    'Dodawaj pomiary, objawy lub napady drgawek, aby widzieć, jak zmieniają się podczas leczenia.',
  emptyPeriod: 'Brak wpisów w tym okresie. Wybierz dłuższy.',
  lastTime: 'Ostatnio: {{when}}',
  period: 'Okres',
  periods: { day: 'Dzień', month: 'Miesiąc', year: 'Rok', all: 'Całość' },
  pager: { previousDate: 'Poprzedni dzień z wpisami', nextDate: 'Następny dzień z wpisami' },
  statistics: {
    min: 'Minimum',
    mean: 'Średnia',
    max: 'Maksimum',
    count: 'Razem',
    maxCount: { week: 'Najwięcej w tygodniu', month: 'Najwięcej w miesiącu' },
    longest: 'Najdłużej',
  },
  editor: {
    value: 'Wartość',
    unit: 'Jednostka',
    minutes: 'Minuty',
    seconds: 'Sekundy',
    addValue: 'Dodaj wartość',
    addDuration: 'Dodaj czas trwania',
    durationTooLong: 'Wpisz czas trwania nie dłuższy niż 7 dni.',
    futureTime: 'Wybierz godzinę, która nie jest w przyszłości.',
    valueRequired: 'Wpisz liczbę albo wyjaśnij w notatkach, dlaczego jej nie ma.',
  },
  timer: {
    start: 'Włącz stoper',
    startSeizure: 'Zmierz czas napadu',
    stop: 'Zatrzymaj',
    stopFirst: 'Zatrzymaj stoper, a potem zapisz.',
    notSaved: 'Jeszcze nie zapisano',
    review: 'Przejrzyj',
    discard: 'Odrzuć',
    discardTitle: 'Odrzucić ten pomiar czasu?',
    discardMessage: 'Godzina i czas trwania nie zostaną zapisane.',
  },
  afterDose: {
    sameTime: 'W chwili podania leku {{name}}',
    minutes: '{{minutes}} min po leku {{name}}',
    hours: '{{hours}} godz. po leku {{name}}',
  },
  changes: {
    amount: '{{name}} {{amount}}',
    start: '{{name}}: początek',
    change: 'Zmiana na: {{name}}',
    pause: '{{name}}: wstrzymano',
    stop: '{{name}}: przerwano',
    end: '{{name}}: koniec',
  },
  chart: {
    bucket: 'Od {{start}} do {{end}}: {{total}}',
    change: '{{label}} ({{date}})',
    changes: 'Zmiany leczenia: {{changes}}.',
    otherChanges: 'Pozostałe zmiany leczenia: {{changes}}.',
    singleReading: '{{type}}, wykres: 1 pomiar, {{last}} w dniu {{lastDate}}.',
    readings_one:
      '{{type}}, wykres: {{count}} pomiar, od {{first}} w dniu {{firstDate}} do {{last}} w dniu {{lastDate}}. Minimum {{lowest}}, maksimum {{highest}}.',
    readings_few:
      '{{type}}, wykres: {{count}} pomiary, od {{first}} w dniu {{firstDate}} do {{last}} w dniu {{lastDate}}. Minimum {{lowest}}, maksimum {{highest}}.',
    readings_many:
      '{{type}}, wykres: {{count}} pomiarów, od {{first}} w dniu {{firstDate}} do {{last}} w dniu {{lastDate}}. Minimum {{lowest}}, maksimum {{highest}}.',
    readings_other:
      '{{type}}, wykres: {{count}} pomiaru, od {{first}} w dniu {{firstDate}} do {{last}} w dniu {{lastDate}}. Minimum {{lowest}}, maksimum {{highest}}.',
    singleWeight: 'Wykres wagi: 1 pomiar, {{last}} w dniu {{lastDate}}.',
    weights_one:
      'Wykres wagi: {{count}} pomiar, od {{first}} w dniu {{firstDate}} do {{last}} w dniu {{lastDate}}. Minimum {{lowest}}, maksimum {{highest}}.',
    weights_few:
      'Wykres wagi: {{count}} pomiary, od {{first}} w dniu {{firstDate}} do {{last}} w dniu {{lastDate}}. Minimum {{lowest}}, maksimum {{highest}}.',
    weights_many:
      'Wykres wagi: {{count}} pomiarów, od {{first}} w dniu {{firstDate}} do {{last}} w dniu {{lastDate}}. Minimum {{lowest}}, maksimum {{highest}}.',
    weights_other:
      'Wykres wagi: {{count}} pomiaru, od {{first}} w dniu {{firstDate}} do {{last}} w dniu {{lastDate}}. Minimum {{lowest}}, maksimum {{highest}}.',
    counts: {
      week: '{{type}}, wykres: łącznie {{total}} od {{firstDate}} do {{lastDate}}, najwyżej {{highest}} w jednym tygodniu.',
      month:
        '{{type}}, wykres: łącznie {{total}} od {{firstDate}} do {{lastDate}}, najwyżej {{highest}} w jednym miesiącu.',
    },
  },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  },
};
