export default {
  amountRequired: 'Gib ein Gewicht ein, zum Beispiel {{example}}.',
  unlikely: {
    title: 'Prüfe Zahl und Einheit',
    higher: 'Am {{date}} wog {{name}} {{lastWeight}}. {{weight}} ist mehr als das Doppelte.',
    lower: 'Am {{date}} wog {{name}} {{lastWeight}}. {{weight}} ist weniger als die Hälfte.',
    confirm: 'Trotzdem speichern',
  },
  noChange: 'Unverändert',
  change: {
    since: {
      up: '{{amount}} mehr seit {{date}}',
      down: '{{amount}} weniger seit {{date}}',
      unchanged: 'Unverändert seit {{date}}',
    },
    on: {
      up: '{{amount}} mehr am {{date}}',
      down: '{{amount}} weniger am {{date}}',
      unchanged: 'Unverändert am {{date}}',
    },
  },
  add: 'Gewicht hinzufügen',
  empty: 'Trage ab und zu das Gewicht ein, um den Verlauf im Diagramm zu sehen.',
  addAnother: 'Trage ein weiteres Gewicht ein, um die Veränderung zu sehen.',
  unit: 'Einheit',
  last: 'Zuletzt: {{weight}} am {{date}}',
  group: {
    open: 'Alle in „{{group}}“ wiegen',
    firstUnit: 'Einheit für noch nicht gewogene Tiere',
    noWeights: 'Gib für mindestens ein Tier ein Gewicht ein.',
  },
};
