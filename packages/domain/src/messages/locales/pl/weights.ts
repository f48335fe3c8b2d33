export default {
  amountRequired: 'Wpisz wagę, np. {{example}}.',
  unlikely: {
    title: 'Sprawdź liczbę i jednostkę',
    higher:
      '{{name}}: waga z dnia {{date}} to {{lastWeight}}. {{weight}} to ponad dwa razy więcej.',
    lower:
      '{{name}}: waga z dnia {{date}} to {{lastWeight}}. {{weight}} to mniej niż połowa tej wagi.',
    confirm: 'Zapisz mimo to',
  },
  noChange: 'Bez zmian',
  change: {
    since: {
      up: 'Wzrost o {{amount}} od {{date}}',
      down: 'Spadek o {{amount}} od {{date}}',
      unchanged: 'Bez zmian od {{date}}',
    },
    on: {
      up: 'Wzrost o {{amount}} w dniu {{date}}',
      down: 'Spadek o {{amount}} w dniu {{date}}',
      unchanged: 'Bez zmian w dniu {{date}}',
    },
  },
  add: 'Dodaj wagę',
  empty: 'Dodawaj wagę od czasu do czasu, aby widzieć trend na wykresie.',
  addAnother: 'Dodaj kolejny pomiar, aby zobaczyć zmianę.',
  unit: 'Jednostka',
  last: 'Ostatnio: {{weight}} ({{date}})',
  group: {
    open: 'Zważ całą grupę {{group}}',
    firstUnit: 'Jednostka dla jeszcze nieważonych zwierząt',
    noWeights: 'Wpisz wagę co najmniej jednego zwierzęcia.',
  },
};
