export default {
  add: 'Aggiungi documento',
  attach: 'Allega un documento',
  attachedRecord: 'Allegato a questa voce',
  chooseFile: 'Scegli file',
  deleted: 'Documento eliminato',
  edit: 'Modifica {{title}}',
  emptyMessage: 'Conserva qui referti, certificati e fatture, come PDF o immagini.',
  emptyTitle: 'Ancora nessun documento',
  limits: 'PDF fino a {{maxMegabytes}} MB e immagini.',
  noCamera:
    'L’app non è autorizzata a usare la fotocamera. Puoi comunque scegliere un file o una foto.',
  noneChosen: 'Nessun file scelto',
  notDownloaded:
    'Questo file non è ancora su questo dispositivo. Connettiti a Internet e accedi per scaricarlo.',
  notUploaded:
    'Questo file non è ancora qui. Arriverà quando il dispositivo che l’ha aggiunto si sarà sincronizzato.',
  openFailed:
    'Impossibile aprire questo file. Controlla che ci sia spazio libero su questo dispositivo e riprova.',
  oversizedFile: '“{{name}}” supera {{maxMegabytes}} MB. Dividilo o salvane una copia più piccola.',
  pickFailed: 'Impossibile ottenere il file. Copialo su questo dispositivo e sceglilo di nuovo.',
  remove: 'Rimuovi documento {{number}}',
  share: 'Condividi {{title}}',
  shareFailed:
    'Impossibile condividere questo file. Controlla che ci sia spazio libero su questo dispositivo e riprova.',
  title: 'Titolo del documento',
  numberedTitle: 'Titolo del documento {{number}}',
  unreadableImage:
    '“{{name}}” non è un’immagine che questo dispositivo può aprire. Scegli un JPEG o un PNG.',
  unsupportedFile: '“{{name}}” non è un PDF né un’immagine. Salvalo come PDF e sceglilo di nuovo.',
  viewerUnavailable:
    'Nessuna app ha aperto questo file. Usa “Condividi” per salvarlo o aprirlo altrove.',
};
