export default {
  amountRequired: 'Escribe un peso, como {{example}}.',
  unlikely: {
    title: 'Revisa el número y la unidad',
    higher: '{{name}} pesaba {{lastWeight}} el {{date}}. {{weight}} es más del doble.',
    lower: '{{name}} pesaba {{lastWeight}} el {{date}}. {{weight}} es menos de la mitad.',
    confirm: 'Guardar de todos modos',
  },
  noChange: 'Sin cambios',
  change: {
    since: {
      up: 'Subió {{amount}} desde el {{date}}',
      down: 'Bajó {{amount}} desde el {{date}}',
      unchanged: 'Sin cambios desde el {{date}}',
    },
    on: {
      up: 'Subió {{amount}} el {{date}}',
      down: 'Bajó {{amount}} el {{date}}',
      unchanged: 'Sin cambios el {{date}}',
    },
  },
  add: 'Añadir peso',
  empty: 'Añade el peso de vez en cuando para ver la tendencia en un gráfico.',
  addAnother: 'Añade otro peso para ver la variación.',
  unit: 'Unidad',
  last: 'Último: {{weight}} el {{date}}',
  group: {
    open: 'Pesar a todo el grupo {{group}}',
    firstUnit: 'Unidad para las mascotas aún sin peso',
    noWeights: 'Escribe el peso de al menos una mascota.',
  },
};
