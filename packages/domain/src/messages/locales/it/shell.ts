export default {
  tabs: { index: 'Animali', upcoming: 'Agenda', reports: 'Report', settings: 'Impostazioni' },
  controls: {
    clear: 'Cancella',
    clearField: 'Cancella: {{label}}',
    clearSearch: 'Cancella la ricerca',
    done: 'Fine',
    loading: 'Caricamento',
    stars_one: '{{count}} stella',
    stars_many: '{{count}} stelle',
    stars_other: '{{count}} stelle',
    suggestions: 'Suggerimenti: {{label}}',
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
  },
  notFound: {
    header: 'Non trovato',
    title: 'Qui non c’è nulla',
    message: 'Forse è stato eliminato, oppure il link è errato.',
    action: 'Vai ai tuoi animali',
  },
  recovery: {
    header: 'Si è verificato un errore',
    title: 'I dati salvati sono al sicuro',
    message: 'Impossibile mostrare questa schermata. Riprova e, se succede ancora, fai un backup.',
    details: 'Dettagli tecnici: {{details}}',
  },
  storage: {
    blocked: {
      title: 'Già aperta in un’altra scheda',
      message:
        'I tuoi dati si aprono in una sola scheda alla volta. Chiudi l’altra scheda per continuare qui.',
    },
    newerFormat: {
      title: 'Aggiorna l’app',
      message:
        'I tuoi dati sono stati salvati da una versione più recente. Sono al sicuro e si apriranno dopo l’aggiornamento.',
    },
    failed: {
      title: 'Impossibile aprire i tuoi dati',
      message:
        'Non è stato eliminato nulla. Controlla che ci sia spazio libero su questo dispositivo e riprova.',
    },
  },
};
