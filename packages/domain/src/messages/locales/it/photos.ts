export default {
  add: 'Aggiungi foto',
  adding: {
    progress: 'Foto {{number}} di {{total}}',
    stop: 'Interrompi',
    stopped: 'Le foto qui sotto non sono ancora state aggiunte.',
    title: 'Aggiunta delle foto',
  },
  caption: 'Didascalia',
  numberedCaption: 'Didascalia {{number}}',
  dateTaken: 'Data dello scatto',
  delete: {
    button: 'Elimina foto',
    message:
      'La foto e la sua didascalia saranno rimosse dall’album di {{name}}. L’azione è irreversibile.',
    profileMessage:
      'La foto e la sua didascalia saranno rimosse dall’album e dal profilo di {{name}}. L’azione è irreversibile.',
    title: 'Eliminare questa foto?',
  },
  edit: 'Modifica foto',
  emptyAlbum: 'Aggiungi delle foto per iniziare un album.',
  noneChosenMessage: 'Scegline quante vuoi. Il luogo dello scatto non viene salvato.',
  noneChosenTitle: 'Nessuna foto scelta',
  picker: {
    cameraFailed: 'Impossibile scattare la foto. Riprova o scegline una dalla libreria.',
    choosePhoto: 'Scegli una foto',
    choosePhotos: 'Scegli le foto',
    libraryFailed:
      'Impossibile ottenere l’elemento dalla libreria. Controlla la connessione e lo spazio libero.',
    noCameraForAlbum:
      'L’app non è autorizzata a usare la fotocamera. Puoi comunque scegliere le foto dalla libreria.',
    noCameraForProfile:
      'L’app non è autorizzata a usare la fotocamera. Puoi comunque scegliere una foto o un avatar.',
    openSettings: 'Apri le impostazioni',
    takePhoto: 'Scatta una foto',
  },
  profile: {
    cleared: 'Non è più la foto del profilo',
    remove: 'Rimuovi foto',
    set: 'Impostata come foto del profilo',
    use: 'Usa come foto del profilo',
  },
  removeNumbered: 'Rimuovi foto {{number}}',
  share: 'Condividi foto',
  unreadable_one:
    '{{count}} file non è una foto che questo dispositivo può aprire. Scegli un JPEG o un PNG.',
  unreadable_many:
    '{{count}} file non sono foto che questo dispositivo può aprire. Scegli un JPEG o un PNG.',
  unreadable_other:
    '{{count}} file non sono foto che questo dispositivo può aprire. Scegli un JPEG o un PNG.',
  unreadableNamed:
    '“{{name}}” non è una foto che questo dispositivo può aprire. Scegli un JPEG o un PNG.',
  viewer: {
    damaged: 'Il file di questa foto è danneggiato',
    downloading: 'Download della foto',
    empty: 'Nessuna foto',
    missing: 'Questa foto non è ancora su questo dispositivo',
    next: 'Foto successiva',
    notDownloaded: 'Verrà scaricata quando sarai online e avrai eseguito l’accesso.',
    notUploaded: 'Comparirà quando il dispositivo che l’ha aggiunta si sarà sincronizzato.',
    position: '{{number}} di {{total}}',
    previous: 'Foto precedente',
  },
};
