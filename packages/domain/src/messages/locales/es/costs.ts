export default {
  reimbursed: 'Reembolsado',
  reimbursedHint: 'Por un seguro o como devolución.',
  addReimbursement: 'Añadir un reembolso',
  amountRequired: 'Escribe un importe, como {{example}}.',
  title: 'Gastos',
  allPetsTitle: 'Gastos de todas las mascotas',
  total: 'Total',
  totalForPet: 'Total de {{name}}',
  totalForAllPets: 'Total de todas las mascotas',
  reimbursedAmount: 'Reembolsado: {{amount}}',
  remainder: 'De tu bolsillo',
  surplus: 'Saldo a favor',
  period: 'Periodo',
  ranges: { allTime: 'Todo', twelveMonths: '12 meses', thisYear: 'Este año' },
  breakdown: 'Desglose',
  byType: 'Por tipo',
  byPet: 'Por mascota',
  empty: {
    allTime: {
      title: 'Aún no hay registros',
      message: 'Aquí se suman los gastos que anotes en eventos, citas, salud y entrenamiento.',
    },
    period: {
      title: 'Sin gastos en este periodo',
      message: 'Elige Todo para ver todos los gastos.',
    },
  },
};
