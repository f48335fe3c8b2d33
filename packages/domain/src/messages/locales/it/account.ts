export default {
  title: 'Account e sincronizzazione',
  heading: 'Account',
  signedIn: 'Accesso eseguito',
  signIn: {
    title: 'Accedi',
    introTitle: 'I tuoi animali su ogni dispositivo',
    intro:
      'L’account conserva il tuo abbonamento e sincronizza i tuoi dispositivi. Che tu ne abbia già uno o no, inserisci la tua email e ti invieremo un codice.',
    email: 'Email',
    sendCode: 'Invia codice',
    emailRejected: 'Non riusciamo a scrivere a questo indirizzo. Controlla che sia corretto.',
    codeSentTitle: 'Controlla la tua email',
    codeSent:
      'Abbiamo inviato un codice di {{length}} cifre a {{email}}. È valido per {{minutes}} minuti.',
    code: 'Codice',
    wrongCode: 'Il codice è errato o scaduto. Controllalo o richiedine uno nuovo.',
    resendCode: 'Invia un nuovo codice',
    codeResent: 'È in arrivo un nuovo codice.',
    useAnotherEmail: 'Usa un’altra email',
    retryInMinutes_one: 'Troppi tentativi. Riprova tra {{count}} minuto.',
    retryInMinutes_many: 'Troppi tentativi. Riprova tra {{count}} minuti.',
    retryInMinutes_other: 'Troppi tentativi. Riprova tra {{count}} minuti.',
    retryInHours_one: 'Troppi tentativi. Riprova tra {{count}} ora.',
    retryInHours_many: 'Troppi tentativi. Riprova tra {{count}} ore.',
    retryInHours_other: 'Troppi tentativi. Riprova tra {{count}} ore.',
    unavailable:
      'Al momento non è possibile accedere. Su questo dispositivo tutto continua a funzionare: riprova più tardi.',
    done: 'Accesso eseguito come {{email}}',
    sessionExpired:
      'La sessione è terminata. I tuoi dati sono ancora su questo dispositivo. Accedi di nuovo per continuare a sincronizzare.',
    accountDeleted:
      'Questo account è stato eliminato. I dati su questo dispositivo restano qui. Le foto e i documenti non ancora scaricati non si possono più scaricare.',
    staySignedOut: 'Continua senza accedere',
  },
  change: {
    title: 'Questo dispositivo ha i dati di un altro account',
    message: 'Appartengono a {{ownerEmail}} e stai accedendo come {{email}}.',
    titleUnknownOwner: 'I dati su questo dispositivo sono tuoi?',
    messageUnknownOwner:
      'Qualcuno ha già effettuato l’accesso qui e stai accedendo come {{email}}. Se i dati sono tuoi, copiali nel tuo account.',
    messageDeletedOwner: 'Appartengono a un account eliminato e stai accedendo come {{email}}.',
    remove: 'Usa solo i dati del mio account',
    removeSynced: 'Gli altri dati vengono rimossi da questo dispositivo. Restano nel loro account.',
    removeUnsynced:
      'Gli altri dati vengono rimossi da questo dispositivo. Alcuni esistono solo qui: prima fai un backup.',
    copy: 'Copiali nel mio account',
    copyDetail:
      'Tutti gli animali, i dati e i file di questo dispositivo vengono aggiunti al tuo account. Gli altri account non cambiano.',
    missingFiles_one:
      'Mancherà {{count}} foto o documento che questo dispositivo non ha scaricato.',
    missingFiles_many:
      'Mancheranno {{count}} foto o documenti che questo dispositivo non ha scaricato.',
    missingFiles_other:
      'Mancheranno {{count}} foto o documenti che questo dispositivo non ha scaricato.',
  },
  removal: {
    title: 'Rimuovere senza backup?',
    unsynced:
      'Alcuni dati o file esistono solo su questo dispositivo. Senza un backup andranno persi per sempre.',
    needsSubscription: 'Questi dati sono nel tuo account, ma per recuperarli serve un abbonamento.',
    makeBackup: 'Fai un backup',
    confirm: 'Rimuovi comunque',
  },
  signOut: {
    action: 'Esci',
    title: 'Uscire dall’account?',
    message:
      'Sincronizzazione e animali illimitati restano disattivati qui finché non accedi di nuovo. L’account e l’abbonamento non cambiano.\n\nChiunque usi questo dispositivo può vedere i dati che vi lasci. Rimuoverli non elimina nulla dal tuo account.',
    missingFiles_one:
      'Finché non accedi di nuovo, non vedrai {{count}} foto o documento che questo dispositivo non ha scaricato.',
    missingFiles_many:
      'Finché non accedi di nuovo, non vedrai {{count}} foto o documenti che questo dispositivo non ha scaricato.',
    missingFiles_other:
      'Finché non accedi di nuovo, non vedrai {{count}} foto o documenti che questo dispositivo non ha scaricato.',
    keepRecords: 'Esci e mantieni i dati',
    removeRecords: 'Esci e rimuovi i dati',
  },
  deletion: {
    action: 'Elimina account',
    title: 'Eliminare l’account?',
    message:
      'L’account e la sua copia di dati, foto e documenti saranno eliminati definitivamente. L’eventuale abbonamento termina subito e non si rinnova. Prima vengono scaricati i file mancanti, e ti resta solo ciò che è sui tuoi dispositivi.',
    confirm: 'Elimina definitivamente',
    incompleteTitle: 'Eliminare senza una copia completa?',
    unsynced:
      'Questo dispositivo non è riuscito a sincronizzarsi, quindi potrebbero mancare modifiche fatte su altri dispositivi.',
    lostFiles_one:
      'Non è stato possibile scaricare su questo dispositivo {{count}} foto o documento, che andrebbe perso.',
    lostFiles_many:
      'Non è stato possibile scaricare su questo dispositivo {{count}} foto o documenti, che andrebbero persi.',
    lostFiles_other:
      'Non è stato possibile scaricare su questo dispositivo {{count}} foto o documenti, che andrebbero persi.',
    confirmIncomplete: 'Elimina comunque',
    done: 'L’account è stato eliminato. I tuoi dati sono ancora su questo dispositivo.',
    unconfirmed:
      'Il server non ha confermato l’eliminazione dell’account. Controlla la connessione e riprova.',
  },
  files: {
    download_one: 'Scarica {{count}} file',
    download_many: 'Scarica {{count}} file',
    download_other: 'Scarica {{count}} file',
    downloadDetail: 'Tieni tutte le foto e i documenti su questo dispositivo.',
    downloading: 'Download dei file',
    downloaded: 'Tutte le foto e i documenti sono su questo dispositivo.',
    failed_one:
      'Impossibile scaricare {{count}} file. Sincronizza gli altri dispositivi e riprova.',
    failed_many:
      'Impossibile scaricare {{count}} file. Sincronizza gli altri dispositivi e riprova.',
    failed_other:
      'Impossibile scaricare {{count}} file. Sincronizza gli altri dispositivi e riprova.',
  },
  unconfirmedDeletion: {
    message:
      'La cartella di {{name}} è stata eliminata da questo dispositivo mentre non si sincronizzava ed è ancora nel tuo account.',
    review: 'Elimina o mantieni',
    title: 'Eliminare {{name}} dal tuo account?',
    detail:
      'L’animale sarà eliminato definitivamente da ogni dispositivo, con tutti i suoi dati e file.',
    confirm: 'Elimina ovunque',
    keep: 'Mantieni {{name}}',
  },
};
