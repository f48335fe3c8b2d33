export default {
  events: { add: 'Añadir evento', empty: 'Lleva el registro de peluquería, compras e hitos.' },
  appointments: {
    add: 'Añadir cita',
    empty: 'Añade las citas del veterinario y la peluquería, y recibe un recordatorio a tiempo.',
    location: 'Lugar',
    duration: 'Duración',
    minutes: 'minutos',
  },
  training: {
    add: 'Añadir entrenamiento',
    empty: 'Valora cada sesión o clase para ver el progreso.',
    typePlaceholder: 'Llamada, agility…',
    rating: 'Valoración',
    score: 'Puntuación',
    scoreValue: 'Puntuación:\u00A0{{score}}',
    comments: 'Comentarios',
  },
};
