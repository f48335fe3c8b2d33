export default {
  heading: 'Sincronizzazione',
  syncNow: 'Sincronizza ora',
  summary: {
    signedOut: 'Accesso non eseguito',
    sessionExpired: 'Accedi di nuovo per sincronizzare',
    paymentOverdue: 'Pagamento in ritardo',
    off: 'Sincronizzazione disattivata',
    syncing: 'Sincronizzazione…',
    offline: 'Offline',
    needsAttention: 'Da controllare',
    aboutToSync: 'Sincronizzazione a breve',
    upToDate: 'Aggiornato',
  },
  lastSynced: 'Ultima sincronizzazione: {{time}}',
  neverSynced: 'Ultima sincronizzazione: mai',
  pending: {
    none: 'Da sincronizzare: nulla',
    changes_one: 'Da sincronizzare: {{count}} modifica',
    changes_many: 'Da sincronizzare: {{count}} modifiche',
    changes_other: 'Da sincronizzare: {{count}} modifiche',
    files_one: 'Da caricare: {{count}} file',
    files_many: 'Da caricare: {{count}} file',
    files_other: 'Da caricare: {{count}} file',
  },
  progress: {
    pull: 'Ricezione delle modifiche: finora {{completed}}',
    push: 'Invio delle modifiche: {{completed}} di {{total}}',
    upload: 'Caricamento dei file: {{completed}} di {{total}}',
  },
  needsSubscription:
    'Per sincronizzare serve un abbonamento. Fino ad allora questo dispositivo non invia alcuna voce al tuo account.',
  seePlans: 'Vedi i piani',
  offline: 'Sei offline. Le modifiche verranno sincronizzate quando tornerai online.',
  failure: {
    unreachable:
      'Il server non è raggiungibile. Le modifiche sono al sicuro su questo dispositivo e la sincronizzazione verrà ritentata.',
    server:
      'Il server ha un problema. Le modifiche sono al sicuro su questo dispositivo e la sincronizzazione verrà ritentata.',
    storage:
      'La sincronizzazione non è riuscita a salvare su questo dispositivo. Controlla che ci sia spazio libero.',
    denied:
      'Il server ha disattivato la sincronizzazione per questo account. Le modifiche sono al sicuro su questo dispositivo. Controlla l’abbonamento, poi scegli “Sincronizza ora”.',
    appOutdated:
      'Il server è più recente di questa app, quindi alcune voci di altri dispositivi potrebbero mancare. Aggiorna l’app per riceverle.',
    serverOutdated:
      'Il server è meno recente di questa app e perderebbe parte dei tuoi dati. Le modifiche restano su questo dispositivo finché il server non viene aggiornato.',
  },
  rejected: {
    heading: 'Non sincronizzati',
    reason: {
      invalidRow: 'Il server ha rifiutato questa voce.',
      invalidFile: 'Il file è danneggiato o troppo grande.',
      quotaExceeded: 'Lo spazio del tuo account per foto e documenti è esaurito.',
    },
    withReason: 'Il server ha rifiutato questa voce. {{reason}}',
    more_one: 'E {{count}} altro',
    more_many: 'E altri {{count}}',
    more_other: 'E altri {{count}}',
    hint: 'Questi elementi restano su questo dispositivo. Per riprovare, modificane uno o scegli “Sincronizza ora”.',
  },
  conflict: {
    heading: 'Modifiche su due dispositivi',
    notice_one:
      '{{count}} voce è stata modificata su due dispositivi. Ci sono ancora entrambe le versioni.',
    notice_many:
      '{{count}} voci sono state modificate su due dispositivi. Ci sono ancora entrambe le versioni.',
    notice_other:
      '{{count}} voci sono state modificate su due dispositivi. Ci sono ancora entrambe le versioni.',
    review: 'Confronta le versioni',
    title: {
      careInstructions: 'Le istruzioni per la cura sono state modificate su due dispositivi',
      medicalAlerts: 'Gli avvisi medici sono stati modificati su due dispositivi',
      notes: 'Le note sono state modificate su due dispositivi',
      text: 'Questo testo è stato modificato su due dispositivi',
      vetContact: 'Il contatto del veterinario è stato modificato su due dispositivi',
    },
    savedText: 'Versione salvata',
    otherText: 'Altra versione',
    emptyText: '(Vuota)',
    keep: 'Mantieni entrambe',
    discard: 'Scarta l’altra',
    tooLong:
      'Insieme, le due versioni sono troppo lunghe. Copia ciò che ti serve, poi scarta l’altra versione.',
  },
  outOfContactSince:
    'Ultima sincronizzazione: {{time}}. Qui mancano le dosi registrate da allora su altri dispositivi.',
  openDetails: 'Dettagli sincronizzazione',
  openSubscription: 'Vedi abbonamento',
  notice: {
    accountDeleted:
      'Il tuo account è stato eliminato, quindi questo dispositivo non si sincronizza più.',
    connecting:
      'Sincronizzazione in corso. Le dosi registrate su altri dispositivi potrebbero mancare.',
    rejectedChanges:
      'Alcune modifiche non sono state sincronizzate, quindi mancano sugli altri dispositivi.',
    serverOutdated:
      'Il server va aggiornato. Fino ad allora le dosi che registri qui non compariranno sugli altri dispositivi.',
    subscriptionEnded:
      'L’abbonamento è terminato, quindi la sincronizzazione è disattivata. Le dosi registrate su altri dispositivi non compariranno qui.',
    appOutdated:
      'Aggiorna questa app. Fino ad allora le dosi e le voci degli altri dispositivi potrebbero non essere aggiornate qui.',
    outOfContact:
      'Non ancora sincronizzato. Le dosi registrate su altri dispositivi potrebbero mancare.',
    paymentOverdue:
      'Il pagamento dell’abbonamento è in ritardo, quindi la sincronizzazione è disattivata. Le dosi registrate su altri dispositivi non compariranno qui.',
    sessionExpired:
      'La sessione è terminata, quindi la sincronizzazione è disattivata. Le dosi registrate su altri dispositivi non compariranno qui.',
  },
  erasing: 'Eliminazione dei dati…',
  updatingRecords: 'Aggiornamento dei dati…',
};
