export default {
  amountRequired: 'Vul een gewicht in, zoals {{example}}.',
  unlikely: {
    title: 'Controleer het getal en de eenheid',
    higher: '{{name}} woog {{lastWeight}} op {{date}}. {{weight}} is meer dan het dubbele.',
    lower: '{{name}} woog {{lastWeight}} op {{date}}. {{weight}} is minder dan de helft.',
    confirm: 'Toch opslaan',
  },
  noChange: 'Onveranderd',
  change: {
    since: {
      up: '{{amount}} erbij sinds {{date}}',
      down: '{{amount}} eraf sinds {{date}}',
      unchanged: 'Onveranderd sinds {{date}}',
    },
    on: {
      up: '{{amount}} erbij op {{date}}',
      down: '{{amount}} eraf op {{date}}',
      unchanged: 'Onveranderd op {{date}}',
    },
  },
  add: 'Gewicht toevoegen',
  empty: 'Voeg af en toe een gewicht toe om het verloop in een grafiek te zien.',
  addAnother: 'Voeg nog een gewicht toe om het verschil te zien.',
  unit: 'Eenheid',
  last: 'Laatste: {{weight}} op {{date}}',
  group: {
    open: 'Iedereen in ‘{{group}}’ wegen',
    firstUnit: 'Eenheid voor nog niet gewogen huisdieren',
    noWeights: 'Vul voor minstens één huisdier een gewicht in.',
  },
};
