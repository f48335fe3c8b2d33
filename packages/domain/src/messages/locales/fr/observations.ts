export default {
  add: 'Ajouter une observation',
  addReading: 'Ajouter une mesure',
  emptyMessage:
    'Ajoutez des mesures, des symptômes ou des crises pour suivre leur évolution sous traitement.',
  emptyPeriod: 'Rien n’a été noté sur cette période. Choisissez-en une plus longue.',
  lastTime: 'Dernière fois\u00A0: {{when}}',
  period: 'Période',
  periods: { day: 'Jour', month: 'Mois', year: 'Année', all: 'Tout' },
  pager: {
    previousDate: 'Jour précédent avec des entrées',
    nextDate: 'Jour suivant avec des entrées',
  },
  statistics: {
    min: 'Minimum',
    mean: 'Moyenne',
    max: 'Maximum',
    count: 'Total',
    maxCount: { week: 'Max. en une semaine', month: 'Max. en un mois' },
    longest: 'Durée max.',
  },
  editor: {
    value: 'Valeur',
    unit: 'Unité',
    minutes: 'Minutes',
    seconds: 'Secondes',
    addValue: 'Ajouter une valeur',
    addDuration: 'Ajouter une durée',
    durationTooLong: 'Saisissez une durée de 7 jours au plus.',
    futureTime: 'Choisissez une heure qui n’est pas dans le futur.',
    valueRequired: 'Saisissez un nombre, ou expliquez son absence dans les notes.',
  },
  timer: {
    start: 'Lancer le chrono',
    startSeizure: 'Chronométrer une crise',
    stop: 'Arrêter',
    stopFirst: 'Arrêtez le chrono, puis enregistrez.',
    notSaved: 'Pas encore enregistré',
    review: 'Vérifier',
    discard: 'Abandonner',
    discardTitle: 'Abandonner ce chrono\u00A0?',
    discardMessage: 'Son heure et sa durée ne seront pas enregistrées.',
  },
  afterDose: {
    sameTime: 'À la même heure\u00A0: {{name}}',
    minutes: '{{minutes}} min après {{name}}',
    hours: '{{hours}} h après {{name}}',
  },
  changes: {
    amount: '{{name}} {{amount}}',
    start: '{{name}}\u00A0: début',
    change: 'Passage à {{name}}',
    pause: '{{name}}\u00A0: mise en pause',
    stop: '{{name}}\u00A0: arrêt',
    end: '{{name}}\u00A0: fin',
  },
  chart: {
    bucket: 'Du {{start}} au {{end}}\u00A0: {{total}}',
    change: '{{label}} ({{date}})',
    changes: 'Changements de traitement\u00A0: {{changes}}.',
    otherChanges: 'Autres changements de traitement\u00A0: {{changes}}.',
    singleReading: 'Graphique {{type}}\u00A0: 1 mesure, {{last}} ({{lastDate}}).',
    readings_one:
      'Graphique {{type}}\u00A0: {{count}} mesure, de {{first}} ({{firstDate}}) à {{last}} ({{lastDate}}). Minimum {{lowest}}, maximum {{highest}}.',
    readings_many:
      'Graphique {{type}}\u00A0: {{count}} mesures, de {{first}} ({{firstDate}}) à {{last}} ({{lastDate}}). Minimum {{lowest}}, maximum {{highest}}.',
    readings_other:
      'Graphique {{type}}\u00A0: {{count}} mesures, de {{first}} ({{firstDate}}) à {{last}} ({{lastDate}}). Minimum {{lowest}}, maximum {{highest}}.',
    singleWeight: 'Courbe de poids\u00A0: 1 pesée, {{last}} ({{lastDate}}).',
    weights_one:
      'Courbe de poids\u00A0: {{count}} pesée, de {{first}} ({{firstDate}}) à {{last}} ({{lastDate}}). Minimum {{lowest}}, maximum {{highest}}.',
    weights_many:
      'Courbe de poids\u00A0: {{count}} pesées, de {{first}} ({{firstDate}}) à {{last}} ({{lastDate}}). Minimum {{lowest}}, maximum {{highest}}.',
    weights_other:
      'Courbe de poids\u00A0: {{count}} pesées, de {{first}} ({{firstDate}}) à {{last}} ({{lastDate}}). Minimum {{lowest}}, maximum {{highest}}.',
    counts: {
      week: 'Graphique {{type}}\u00A0: {{total}} au total du {{firstDate}} au {{lastDate}}, et au plus {{highest}} en une semaine.',
      month:
        'Graphique {{type}}\u00A0: {{total}} au total du {{firstDate}} au {{lastDate}}, et au plus {{highest}} en un mois.',
    },
  },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  },
};
