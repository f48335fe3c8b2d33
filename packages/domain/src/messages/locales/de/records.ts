export default {
  events: {
    add: 'Ereignis hinzufügen',
    empty: 'Halte Fellpflege, Einkäufe und Meilensteine fest.',
  },
  appointments: {
    add: 'Termin hinzufügen',
    empty:
      'Trage Termine beim Tierarzt oder zur Fellpflege ein und lass dich rechtzeitig erinnern.',
    location: 'Ort',
    duration: 'Dauer',
    minutes: 'Minuten',
  },
  training: {
    add: 'Training hinzufügen',
    empty: 'Bewerte jede Übung oder Kursstunde, um Fortschritte zu sehen.',
    typePlaceholder: 'Rückruf, Agility …',
    rating: 'Bewertung',
    score: 'Punkte',
    scoreValue: 'Punkte:\u00A0{{score}}',
    comments: 'Kommentare',
  },
};
