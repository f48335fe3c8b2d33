export default {
  add: 'Observatie toevoegen',
  addReading: 'Meting toevoegen',
  emptyMessage:
    'Voeg metingen, symptomen of aanvallen toe om te zien hoe ze tijdens de behandeling veranderen.',
  emptyPeriod: 'Niets vastgelegd in deze periode. Kies een langere.',
  lastTime: 'Laatste: {{when}}',
  period: 'Periode',
  periods: { day: 'Dag', month: 'Maand', year: 'Jaar', all: 'Alles' },
  pager: { previousDate: 'Vorige dag met registraties', nextDate: 'Volgende dag met registraties' },
  statistics: {
    min: 'Laagste',
    mean: 'Gemiddeld',
    max: 'Hoogste',
    count: 'Totaal',
    maxCount: { week: 'Meeste in een week', month: 'Meeste in een maand' },
    longest: 'Langste',
  },
  editor: {
    value: 'Waarde',
    unit: 'Eenheid',
    minutes: 'Minuten',
    seconds: 'Seconden',
    addValue: 'Waarde toevoegen',
    addDuration: 'Duur toevoegen',
    durationTooLong: 'Vul een duur van maximaal 7 dagen in.',
    futureTime: 'Kies een tijd die niet in de toekomst ligt.',
    valueRequired: 'Vul een getal in, of schrijf in de notities waarom er geen is.',
  },
  timer: {
    start: 'Stopwatch starten',
    startSeizure: 'Aanval timen',
    stop: 'Stop',
    stopFirst: 'Stop de stopwatch en sla daarna op.',
    notSaved: 'Nog niet opgeslagen',
    review: 'Bekijken',
    discard: 'Weggooien',
    discardTitle: 'Deze tijdmeting weggooien?',
    discardMessage: 'Het tijdstip en de duur worden niet vastgelegd.',
  },
  afterDose: {
    sameTime: 'Tegelijk met {{name}}',
    minutes: '{{minutes}} min na {{name}}',
    hours: '{{hours}} uur na {{name}}',
  },
  changes: {
    amount: '{{name}} {{amount}}',
    start: '{{name}} gestart',
    change: 'Gewijzigd naar {{name}}',
    pause: '{{name}} gepauzeerd',
    stop: '{{name}} gestopt',
    end: '{{name}} afgerond',
  },
  chart: {
    bucket: '{{start}} tot en met {{end}}: {{total}}',
    change: '{{label}} ({{date}})',
    changes: 'Behandelwijzigingen: {{changes}}.',
    otherChanges: 'Overige behandelwijzigingen: {{changes}}.',
    singleReading: 'Grafiek ‘{{type}}’: 1 meting, {{last}} op {{lastDate}}.',
    readings_one:
      'Grafiek ‘{{type}}’: {{count}} meting, van {{first}} op {{firstDate}} tot {{last}} op {{lastDate}}. Laagste {{lowest}}, hoogste {{highest}}.',
    readings_other:
      'Grafiek ‘{{type}}’: {{count}} metingen, van {{first}} op {{firstDate}} tot {{last}} op {{lastDate}}. Laagste {{lowest}}, hoogste {{highest}}.',
    singleWeight: 'Gewichtsgrafiek: 1 weging, {{last}} op {{lastDate}}.',
    weights_one:
      'Gewichtsgrafiek: {{count}} weging, van {{first}} op {{firstDate}} tot {{last}} op {{lastDate}}. Laagste {{lowest}}, hoogste {{highest}}.',
    weights_other:
      'Gewichtsgrafiek: {{count}} wegingen, van {{first}} op {{firstDate}} tot {{last}} op {{lastDate}}. Laagste {{lowest}}, hoogste {{highest}}.',
    counts: {
      week: 'Grafiek ‘{{type}}’: {{total}} keer vastgelegd van {{firstDate}} tot en met {{lastDate}}, en hoogstens {{highest}} keer in één week.',
      month:
        'Grafiek ‘{{type}}’: {{total}} keer vastgelegd van {{firstDate}} tot en met {{lastDate}}, en hoogstens {{highest}} keer in één maand.',
    },
  },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  },
};
