export default {
  amountRequired: 'Saisissez un poids, par exemple {{example}}.',
  unlikely: {
    title: 'Vérifiez le nombre et l’unité',
    higher: 'Le {{date}}, {{name}} pesait {{lastWeight}}. {{weight}}, c’est plus du double.',
    lower: 'Le {{date}}, {{name}} pesait {{lastWeight}}. {{weight}}, c’est moins de la moitié.',
    confirm: 'Enregistrer quand même',
  },
  noChange: 'Inchangé',
  change: {
    since: {
      up: 'Hausse de {{amount}} depuis le {{date}}',
      down: 'Baisse de {{amount}} depuis le {{date}}',
      unchanged: 'Inchangé depuis le {{date}}',
    },
    on: {
      up: 'Hausse de {{amount}} le {{date}}',
      down: 'Baisse de {{amount}} le {{date}}',
      unchanged: 'Inchangé le {{date}}',
    },
  },
  add: 'Ajouter une pesée',
  empty: 'Ajoutez une pesée de temps en temps pour suivre la courbe de poids.',
  addAnother: 'Ajoutez une autre pesée pour voir la variation.',
  unit: 'Unité',
  last: 'Dernier poids\u00A0: {{weight}} le {{date}}',
  group: {
    open: 'Peser le groupe {{group}}',
    firstUnit: 'Unité pour les animaux jamais pesés',
    noWeights: 'Saisissez le poids d’au moins un animal.',
  },
};
