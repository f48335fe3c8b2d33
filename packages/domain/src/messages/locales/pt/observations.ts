export default {
  add: 'Adicionar observação',
  addReading: 'Adicionar medição',
  emptyMessage: 'Adicione medições, sintomas ou convulsões para ver como mudam com o tratamento.',
  emptyPeriod: 'Nada registrado neste período. Escolha um mais longo.',
  lastTime: 'Última vez: {{when}}',
  period: 'Período',
  periods: { day: 'Dia', month: 'Mês', year: 'Ano', all: 'Tudo' },
  pager: { previousDate: 'Dia anterior com registros', nextDate: 'Próximo dia com registros' },
  statistics: {
    min: 'Mínimo',
    mean: 'Média',
    max: 'Máximo',
    count: 'Total',
    maxCount: { week: 'Máx. em uma semana', month: 'Máx. em um mês' },
    longest: 'Maior duração',
  },
  editor: {
    value: 'Valor',
    unit: 'Unidade',
    minutes: 'Minutos',
    seconds: 'Segundos',
    addValue: 'Adicionar um valor',
    addDuration: 'Adicionar uma duração',
    durationTooLong: 'Digite uma duração de até 7 dias.',
    futureTime: 'Escolha um horário que não esteja no futuro.',
    valueRequired: 'Digite um número ou explique nas notas por que não há um.',
  },
  timer: {
    start: 'Iniciar cronômetro',
    startSeizure: 'Cronometrar convulsão',
    stop: 'Parar',
    stopFirst: 'Pare o cronômetro e depois salve.',
    notSaved: 'Ainda não salvo',
    review: 'Revisar',
    discard: 'Descartar',
    discardTitle: 'Descartar este cronômetro?',
    discardMessage: 'O horário e a duração não serão registrados.',
  },
  afterDose: {
    sameTime: 'No mesmo horário de {{name}}',
    minutes: '{{minutes}} min após {{name}}',
    hours: '{{hours}} h após {{name}}',
  },
  changes: {
    amount: '{{name}} {{amount}}',
    start: 'Início de {{name}}',
    change: 'Troca para {{name}}',
    pause: 'Pausa de {{name}}',
    stop: '{{name}}: uso encerrado',
    end: 'Fim de {{name}}',
  },
  chart: {
    bucket: 'De {{start}} a {{end}}: {{total}}',
    change: '{{label}} ({{date}})',
    changes: 'Alterações de tratamento: {{changes}}.',
    otherChanges: 'Outras alterações de tratamento: {{changes}}.',
    singleReading: 'Gráfico de {{type}}: 1 medição, {{last}} ({{lastDate}}).',
    readings_one:
      'Gráfico de {{type}}: {{count}} medição, de {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Mínimo: {{lowest}}; máximo: {{highest}}.',
    readings_many:
      'Gráfico de {{type}}: {{count}} medições, de {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Mínimo: {{lowest}}; máximo: {{highest}}.',
    readings_other:
      'Gráfico de {{type}}: {{count}} medições, de {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Mínimo: {{lowest}}; máximo: {{highest}}.',
    singleWeight: 'Gráfico de peso: 1 pesagem, {{last}} ({{lastDate}}).',
    weights_one:
      'Gráfico de peso: {{count}} pesagem, de {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Mínimo: {{lowest}}; máximo: {{highest}}.',
    weights_many:
      'Gráfico de peso: {{count}} pesagens, de {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Mínimo: {{lowest}}; máximo: {{highest}}.',
    weights_other:
      'Gráfico de peso: {{count}} pesagens, de {{first}} ({{firstDate}}) a {{last}} ({{lastDate}}). Mínimo: {{lowest}}; máximo: {{highest}}.',
    counts: {
      week: 'Gráfico de {{type}}: {{total}} no total de {{firstDate}} a {{lastDate}}, com no máximo {{highest}} em uma semana.',
      month:
        'Gráfico de {{type}}: {{total}} no total de {{firstDate}} a {{lastDate}}, com no máximo {{highest}} em um mês.',
    },
  },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  },
};
