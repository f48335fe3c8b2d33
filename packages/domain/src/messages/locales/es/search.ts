export default {
  title: 'Buscar',
  placeholder: 'Buscar mascotas y registros',
  searching: 'Buscando…',
  results_one: '{{count}} resultado',
  results_many: '{{count}} resultados',
  results_other: '{{count}} resultados',
  records: 'Registros',
  archivedPet: 'En Archivadas',
  microchip: 'Microchip {{number}}',
  prompt: {
    title: 'Encuentra lo que buscas',
    message:
      'Escribe un nombre, una raza, parte de un número de microchip o palabras de cualquier registro.',
  },
  noResults: {
    title: 'Sin resultados',
    message: 'Revisa la ortografía o prueba con menos palabras.',
  },
};
