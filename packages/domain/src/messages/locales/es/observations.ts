export default {
  add: 'Añadir observación',
  addReading: 'Añadir medición',
  emptyMessage:
    'Añade mediciones, síntomas o convulsiones para ver cómo cambian con el tratamiento.',
  emptyPeriod: 'No hay registros en este periodo. Elige uno más largo.',
  lastTime: 'Última vez: {{when}}',
  period: 'Periodo',
  periods: { day: 'Día', month: 'Mes', year: 'Año', all: 'Todo' },
  pager: { previousDate: 'Día anterior con registros', nextDate: 'Día siguiente con registros' },
  statistics: {
    min: 'Mínimo',
    mean: 'Promedio',
    max: 'Máximo',
    count: 'Total',
    maxCount: { week: 'Máx. en una semana', month: 'Máx. en un mes' },
    longest: 'Duración máx.',
  },
  editor: {
    value: 'Valor',
    unit: 'Unidad',
    minutes: 'Minutos',
    seconds: 'Segundos',
    addValue: 'Añadir un valor',
    addDuration: 'Añadir una duración',
    durationTooLong: 'Escribe una duración de hasta 7 días.',
    futureTime: 'Elige una hora que no sea futura.',
    valueRequired: 'Escribe un número o explica en las notas por qué no lo hay.',
  },
  timer: {
    start: 'Iniciar cronómetro',
    startSeizure: 'Cronometrar convulsión',
    stop: 'Detener',
    stopFirst: 'Detén el cronómetro y luego guarda.',
    notSaved: 'Aún sin guardar',
    review: 'Revisar',
    discard: 'Descartar',
    discardTitle: '¿Descartar este cronómetro?',
    discardMessage: 'No se registrarán su hora ni su duración.',
  },
  afterDose: {
    sameTime: 'A la misma hora que {{name}}',
    minutes: '{{minutes}} min tras {{name}}',
    hours: '{{hours}} h tras {{name}}',
  },
  changes: {
    amount: '{{name}} {{amount}}',
    start: 'Inicio de {{name}}',
    change: 'Cambio a {{name}}',
    pause: 'Pausa de {{name}}',
    stop: 'Se interrumpió {{name}}',
    end: 'Fin de {{name}}',
  },
  chart: {
    bucket: 'Del {{start}} al {{end}}: {{total}}',
    change: '{{label}} ({{date}})',
    changes: 'Cambios de tratamiento: {{changes}}.',
    otherChanges: 'Otros cambios de tratamiento: {{changes}}.',
    singleReading: 'Gráfico de {{type}}: 1 medición, {{last}} ({{lastDate}}).',
    readings_one:
      'Gráfico de {{type}}: {{count}} medición, de {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Mínimo: {{lowest}}; máximo: {{highest}}.',
    readings_many:
      'Gráfico de {{type}}: {{count}} mediciones, de {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Mínimo: {{lowest}}; máximo: {{highest}}.',
    readings_other:
      'Gráfico de {{type}}: {{count}} mediciones, de {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Mínimo: {{lowest}}; máximo: {{highest}}.',
    singleWeight: 'Gráfico de peso: 1 registro, {{last}} el {{lastDate}}.',
    weights_one:
      'Gráfico de peso: {{count}} registro, de {{first}} el {{firstDate}} a {{last}} el {{lastDate}}. Mínimo: {{lowest}}; máximo: {{highest}}.',
    weights_many:
      'Gráfico de peso: {{count}} registros, de {{first}} el {{firstDate}} a {{last}} el {{lastDate}}. Mínimo: {{lowest}}; máximo: {{highest}}.',
    weights_other:
      'Gráfico de peso: {{count}} registros, de {{first}} el {{firstDate}} a {{last}} el {{lastDate}}. Mínimo: {{lowest}}; máximo: {{highest}}.',
    counts: {
      week: 'Gráfico de {{type}}: {{total}} en total del {{firstDate}} al {{lastDate}}, con un máximo de {{highest}} en una semana.',
      month:
        'Gráfico de {{type}}: {{total}} en total del {{firstDate}} al {{lastDate}}, con un máximo de {{highest}} en un mes.',
    },
  },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  },
};
