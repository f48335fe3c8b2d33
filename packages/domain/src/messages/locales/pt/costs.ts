export default {
  reimbursed: 'Reembolsado',
  reimbursedHint: 'Pelo seguro ou como devolução.',
  addReimbursement: 'Adicionar um reembolso',
  amountRequired: 'Digite um valor, como {{example}}.',
  title: 'Gastos',
  allPetsTitle: 'Gastos de todos os pets',
  total: 'Total',
  totalForPet: 'Total de {{name}}',
  totalForAllPets: 'Total de todos os pets',
  reimbursedAmount: 'Reembolsado: {{amount}}',
  remainder: 'Do seu bolso',
  surplus: 'Saldo a favor',
  period: 'Período',
  ranges: { allTime: 'Tudo', twelveMonths: '12 meses', thisYear: 'Este ano' },
  breakdown: 'Detalhamento',
  byType: 'Por tipo',
  byPet: 'Por pet',
  empty: {
    allTime: {
      title: 'Nada registrado ainda',
      message:
        'Os gastos que você informa em eventos, consultas, saúde e treinos são somados aqui.',
    },
    period: {
      title: 'Nenhum gasto neste período',
      message: 'Escolha Tudo para ver todos os gastos.',
    },
  },
};
