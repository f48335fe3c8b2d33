export default {
  add: 'Neue Beobachtung',
  addReading: 'Neuer Messwert',
  emptyMessage:
    'Erfasse Messwerte, Symptome oder Anfälle, um zu sehen, wie sie sich unter der Behandlung verändern.',
  emptyPeriod: 'In diesem Zeitraum wurde nichts erfasst. Wähle einen längeren.',
  lastTime: 'Zuletzt: {{when}}',
  period: 'Zeitraum',
  periods: { day: 'Tag', month: 'Monat', year: 'Jahr', all: 'Alle' },
  pager: { previousDate: 'Voriger Tag mit Einträgen', nextDate: 'Nächster Tag mit Einträgen' },
  statistics: {
    min: 'Minimum',
    mean: 'Mittelwert',
    max: 'Maximum',
    count: 'Gesamt',
    maxCount: { week: 'Max. pro Woche', month: 'Max. pro Monat' },
    longest: 'Längste Dauer',
  },
  editor: {
    value: 'Wert',
    unit: 'Einheit',
    minutes: 'Minuten',
    seconds: 'Sekunden',
    addValue: 'Wert hinzufügen',
    addDuration: 'Dauer hinzufügen',
    durationTooLong: 'Gib eine Dauer von höchstens 7 Tagen ein.',
    futureTime: 'Wähle eine Uhrzeit, die nicht in der Zukunft liegt.',
    valueRequired: 'Gib eine Zahl ein oder schreib in die Notizen, warum es keine gibt.',
  },
  timer: {
    start: 'Stoppuhr starten',
    startSeizure: 'Anfallsdauer messen',
    stop: 'Stopp',
    stopFirst: 'Halte die Stoppuhr an und speichere dann.',
    notSaved: 'Noch nicht gespeichert',
    review: 'Prüfen',
    discard: 'Verwerfen',
    discardTitle: 'Diese Zeitmessung verwerfen?',
    discardMessage: 'Uhrzeit und Dauer werden nicht erfasst.',
  },
  afterDose: {
    sameTime: 'Zeitgleich mit {{name}}',
    minutes: '{{minutes}} Min. nach {{name}}',
    hours: '{{hours}} Std. nach {{name}}',
  },
  changes: {
    amount: '{{name}} {{amount}}',
    start: '{{name}} begonnen',
    change: 'Geändert auf {{name}}',
    pause: '{{name}} pausiert',
    stop: '{{name}} beendet',
    end: '{{name}} abgeschlossen',
  },
  chart: {
    bucket: '{{start}} bis {{end}}: {{total}}',
    change: '{{label}} ({{date}})',
    changes: 'Behandlungsänderungen: {{changes}}.',
    otherChanges: 'Weitere Behandlungsänderungen: {{changes}}.',
    singleReading: 'Diagramm „{{type}}“: 1 Messwert, am {{lastDate}} mit {{last}}.',
    readings_one:
      'Diagramm „{{type}}“: {{count}} Messwert, von {{first}} am {{firstDate}} bis {{last}} am {{lastDate}}, Minimum {{lowest}}, Maximum {{highest}}.',
    readings_other:
      'Diagramm „{{type}}“: {{count}} Messwerte, von {{first}} am {{firstDate}} bis {{last}} am {{lastDate}}, Minimum {{lowest}}, Maximum {{highest}}.',
    singleWeight: 'Gewichtsdiagramm: 1 Wiegung, am {{lastDate}} mit {{last}}.',
    weights_one:
      'Gewichtsdiagramm: {{count}} Wiegung, von {{first}} am {{firstDate}} bis {{last}} am {{lastDate}}, Minimum {{lowest}}, Maximum {{highest}}.',
    weights_other:
      'Gewichtsdiagramm: {{count}} Wiegungen, von {{first}} am {{firstDate}} bis {{last}} am {{lastDate}}, Minimum {{lowest}}, Maximum {{highest}}.',
    counts: {
      week: 'Diagramm „{{type}}“: {{total}}-mal erfasst vom {{firstDate}} bis {{lastDate}}, höchstens {{highest}}-mal in einer Woche.',
      month:
        'Diagramm „{{type}}“: {{total}}-mal erfasst vom {{firstDate}} bis {{lastDate}}, höchstens {{highest}}-mal in einem Monat.',
    },
  },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  },
};
