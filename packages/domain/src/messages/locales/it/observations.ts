export default {
  add: 'Aggiungi osservazione',
  addReading: 'Aggiungi misurazione',
  emptyMessage: 'Aggiungi misurazioni, sintomi o crisi per vedere come cambiano con la terapia.',
  emptyPeriod: 'Nessun dato in questo periodo. Scegline uno più lungo.',
  lastTime: 'Ultima volta: {{when}}',
  period: 'Periodo',
  periods: { day: 'Giorno', month: 'Mese', year: 'Anno', all: 'Tutto' },
  pager: { previousDate: 'Giorno precedente con dati', nextDate: 'Giorno successivo con dati' },
  statistics: {
    min: 'Minimo',
    mean: 'Media',
    max: 'Massimo',
    count: 'Totale',
    maxCount: { week: 'Max in una settimana', month: 'Max in un mese' },
    longest: 'Durata max',
  },
  editor: {
    value: 'Valore',
    unit: 'Unità',
    minutes: 'Minuti',
    seconds: 'Secondi',
    addValue: 'Aggiungi un valore',
    addDuration: 'Aggiungi una durata',
    durationTooLong: 'Inserisci una durata di 7 giorni al massimo.',
    futureTime: 'Scegli un orario che non sia nel futuro.',
    valueRequired: 'Inserisci un numero o spiega nelle note perché manca.',
  },
  timer: {
    start: 'Avvia cronometro',
    startSeizure: 'Cronometra una crisi',
    stop: 'Ferma',
    stopFirst: 'Ferma il cronometro, poi salva.',
    notSaved: 'Non ancora salvato',
    review: 'Controlla',
    discard: 'Scarta',
    discardTitle: 'Scartare questo cronometraggio?',
    discardMessage: 'L’ora e la durata non verranno registrate.',
  },
  afterDose: {
    sameTime: 'Alla stessa ora di {{name}}',
    minutes: '{{minutes}} min dopo {{name}}',
    hours: '{{hours}} h dopo {{name}}',
  },
  changes: {
    amount: '{{name}} {{amount}}',
    start: '{{name}}: inizio',
    change: 'Passaggio a {{name}}',
    pause: '{{name}} in pausa',
    stop: '{{name}}: interruzione',
    end: '{{name}}: fine',
  },
  chart: {
    bucket: 'Dal {{start}} al {{end}}: {{total}}',
    change: '{{label}} ({{date}})',
    changes: 'Modifiche della terapia: {{changes}}.',
    otherChanges: 'Altre modifiche della terapia: {{changes}}.',
    singleReading: 'Grafico {{type}}: 1 misurazione, {{last}} ({{lastDate}}).',
    readings_one:
      'Grafico {{type}}: {{count}} misurazione, da {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Minimo {{lowest}}, massimo {{highest}}.',
    readings_many:
      'Grafico {{type}}: {{count}} misurazioni, da {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Minimo {{lowest}}, massimo {{highest}}.',
    readings_other:
      'Grafico {{type}}: {{count}} misurazioni, da {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Minimo {{lowest}}, massimo {{highest}}.',
    singleWeight: 'Grafico del peso: 1 pesata, {{last}} ({{lastDate}}).',
    weights_one:
      'Grafico del peso: {{count}} pesata, da {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Minimo {{lowest}}, massimo {{highest}}.',
    weights_many:
      'Grafico del peso: {{count}} pesate, da {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Minimo {{lowest}}, massimo {{highest}}.',
    weights_other:
      'Grafico del peso: {{count}} pesate, da {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Minimo {{lowest}}, massimo {{highest}}.',
    counts: {
      week: 'Grafico {{type}}: {{total}} in totale dal {{firstDate}} al {{lastDate}}, e al massimo {{highest}} in una settimana.',
      month:
        'Grafico {{type}}: {{total}} in totale dal {{firstDate}} al {{lastDate}}, e al massimo {{highest}} in un mese.',
    },
  },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  },
};
