export default {
  events: {
    add: 'Gebeurtenis toevoegen',
    empty: 'Houd vachtverzorging, aankopen en mijlpalen bij.',
  },
  appointments: {
    add: 'Afspraak toevoegen',
    empty: 'Voeg bezoeken aan de dierenarts of trimsalon toe en krijg op tijd een herinnering.',
    location: 'Locatie',
    duration: 'Duur',
    minutes: 'minuten',
  },
  training: {
    add: 'Training toevoegen',
    empty: 'Beoordeel elke oefening of les om de vooruitgang te zien.',
    typePlaceholder: 'Hierkomen, behendigheid…',
    rating: 'Beoordeling',
    score: 'Score',
    scoreValue: 'Score\u00A0{{score}}',
    comments: 'Opmerkingen',
  },
};
