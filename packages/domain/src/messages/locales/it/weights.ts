export default {
  amountRequired: 'Inserisci un peso, ad esempio {{example}}.',
  unlikely: {
    title: 'Controlla il numero e l’unità',
    higher: 'In data {{date}}, {{name}} pesava {{lastWeight}}. {{weight}} è più del doppio.',
    lower: 'In data {{date}}, {{name}} pesava {{lastWeight}}. {{weight}} è meno della metà.',
    confirm: 'Salva comunque',
  },
  noChange: 'Invariato',
  change: {
    since: {
      up: '{{amount}} in più dal {{date}}',
      down: '{{amount}} in meno dal {{date}}',
      unchanged: 'Invariato dal {{date}}',
    },
    on: {
      up: '{{amount}} in più in data {{date}}',
      down: '{{amount}} in meno in data {{date}}',
      unchanged: 'Invariato in data {{date}}',
    },
  },
  add: 'Aggiungi peso',
  empty: 'Aggiungi il peso ogni tanto per vederne l’andamento in un grafico.',
  addAnother: 'Aggiungi un’altra pesata per vedere la variazione.',
  unit: 'Unità',
  last: 'Ultimo peso: {{weight}} ({{date}})',
  group: {
    open: 'Pesa il gruppo {{group}}',
    firstUnit: 'Unità per gli animali mai pesati',
    noWeights: 'Inserisci il peso di almeno un animale.',
  },
};
