export default {
  events: { add: 'Adicionar evento', empty: 'Acompanhe banho e tosa, compras e marcos.' },
  appointments: {
    add: 'Adicionar consulta',
    empty: 'Adicione idas ao veterinário e ao banho e tosa e receba lembretes a tempo.',
    location: 'Local',
    duration: 'Duração',
    minutes: 'minutos',
  },
  training: {
    add: 'Adicionar treino',
    empty: 'Avalie cada sessão ou aula para ver o progresso.',
    typePlaceholder: 'Vir quando chamado, agility…',
    rating: 'Avaliação',
    score: 'Pontuação',
    scoreValue: 'Pontuação:\u00A0{{score}}',
    comments: 'Comentários',
  },
};
