export default {
  amountRequired: 'Digite um peso, como {{example}}.',
  unlikely: {
    title: 'Confira o número e a unidade',
    higher: 'Em {{date}}, {{name}} pesava {{lastWeight}}. {{weight}} é mais que o dobro disso.',
    lower: 'Em {{date}}, {{name}} pesava {{lastWeight}}. {{weight}} é menos da metade disso.',
    confirm: 'Salvar mesmo assim',
  },
  noChange: 'Sem variação',
  change: {
    since: {
      up: 'Ganhou {{amount}} desde {{date}}',
      down: 'Perdeu {{amount}} desde {{date}}',
      unchanged: 'Sem variação desde {{date}}',
    },
    on: {
      up: 'Ganhou {{amount}} em {{date}}',
      down: 'Perdeu {{amount}} em {{date}}',
      unchanged: 'Sem variação em {{date}}',
    },
  },
  add: 'Adicionar peso',
  empty: 'Adicione o peso de vez em quando para ver a tendência em um gráfico.',
  addAnother: 'Adicione outra pesagem para ver a variação.',
  unit: 'Unidade',
  last: 'Último: {{weight}} em {{date}}',
  group: {
    open: 'Pesar todos do grupo {{group}}',
    firstUnit: 'Unidade para pets ainda sem pesagem',
    noWeights: 'Digite o peso de pelo menos um pet.',
  },
};
