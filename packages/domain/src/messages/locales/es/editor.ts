export default {
  copyTitle: '{{title}} (copia)',
  forPet: 'Para {{name}}',
  forPets: 'Para',
  savedForPets_one: 'Se guardó para {{count}} mascota',
  savedForPets_many: 'Se guardó para {{count}} mascotas',
  savedForPets_other: 'Se guardó para {{count}} mascotas',
  invalidFields: 'Aún no se ha guardado. Revisa los campos señalados.',
  futureDate: 'La fecha no puede ser futura.',
  duplicate: 'Duplicar',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que escribiste aquí no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
