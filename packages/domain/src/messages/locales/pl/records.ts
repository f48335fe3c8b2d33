export default {
  events: { add: 'Dodaj zdarzenie', empty: 'Zapisuj pielęgnację, zakupy i ważne chwile.' },
  appointments: {
    add: 'Dodaj wizytę',
    empty: 'Dodawaj wizyty u weterynarza i groomera, a przypomnimy o nich na czas.',
    location: 'Miejsce',
    duration: 'Czas trwania',
    minutes: 'min',
  },
  training: {
    add: 'Dodaj trening',
    empty: 'Oceniaj każdą lekcję lub zajęcia, aby widzieć postępy.',
    typePlaceholder: 'Przywołanie, agility…',
    rating: 'Ocena',
    score: 'Punkty',
    scoreValue: 'Punkty:\u00A0{{score}}',
    comments: 'Komentarze',
  },
};
