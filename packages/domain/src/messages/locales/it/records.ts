export default {
  events: { add: 'Aggiungi evento', empty: 'Tieni traccia di toelettature, acquisti e traguardi.' },
  appointments: {
    add: 'Aggiungi appuntamento',
    empty: 'Aggiungi le visite dal veterinario o dal toelettatore e ricevi un promemoria in tempo.',
    location: 'Luogo',
    duration: 'Durata',
    minutes: 'minuti',
  },
  training: {
    add: 'Aggiungi sessione',
    empty: 'Valuta ogni sessione o lezione per vedere i progressi.',
    typePlaceholder: 'Richiamo, agility…',
    rating: 'Valutazione',
    score: 'Punteggio',
    scoreValue: 'Punteggio\u00A0{{score}}',
    comments: 'Commenti',
  },
};
