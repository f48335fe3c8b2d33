export default {
  title: 'Buscar',
  placeholder: 'Buscar pets e registros',
  searching: 'Buscando…',
  results_one: '{{count}} resultado',
  results_many: '{{count}} resultados',
  results_other: '{{count}} resultados',
  records: 'Registros',
  archivedPet: 'Em Arquivados',
  microchip: 'Microchip {{number}}',
  prompt: {
    title: 'Encontre o que precisar',
    message:
      'Digite um nome, uma raça, parte do número de um microchip ou palavras de qualquer registro.',
  },
  noResults: { title: 'Nada encontrado', message: 'Confira a grafia ou tente com menos palavras.' },
};
