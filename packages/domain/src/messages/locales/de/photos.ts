export default {
  add: 'Fotos hinzufügen',
  adding: {
    progress: 'Foto {{number}} von {{total}}',
    stop: 'Anhalten',
    stopped: 'Die Fotos unten wurden noch nicht hinzugefügt.',
    title: 'Fotos werden hinzugefügt',
  },
  caption: 'Bildunterschrift',
  numberedCaption: 'Bildunterschrift {{number}}',
  dateTaken: 'Aufgenommen am',
  delete: {
    button: 'Foto löschen',
    message:
      'Foto und Bildunterschrift werden aus dem Album von {{name}} entfernt. Das lässt sich nicht rückgängig machen.',
    profileMessage:
      'Foto und Bildunterschrift werden aus dem Album und dem Profil von {{name}} entfernt. Das lässt sich nicht rückgängig machen.',
    title: 'Dieses Foto löschen?',
  },
  edit: 'Foto bearbeiten',
  emptyAlbum: 'Füge Fotos hinzu, um ein Album anzulegen.',
  noneChosenMessage: 'Wähle so viele, wie du möchtest. Der Aufnahmeort wird nicht gespeichert.',
  noneChosenTitle: 'Keine Fotos gewählt',
  picker: {
    cameraFailed:
      'Das Foto konnte nicht aufgenommen werden. Versuche es erneut oder wähle eines aus deiner Mediathek.',
    choosePhoto: 'Foto wählen',
    choosePhotos: 'Fotos wählen',
    libraryFailed:
      'Das Laden aus deiner Mediathek ist fehlgeschlagen. Prüfe deine Verbindung und den freien Speicher.',
    noCameraForAlbum:
      'Die App darf die Kamera nicht verwenden. Du kannst aber Fotos aus deiner Mediathek wählen.',
    noCameraForProfile:
      'Die App darf die Kamera nicht verwenden. Du kannst aber ein Foto oder einen Avatar wählen.',
    openSettings: 'Einstellungen öffnen',
    takePhoto: 'Foto aufnehmen',
  },
  profile: {
    cleared: 'Nicht mehr das Profilfoto',
    remove: 'Foto entfernen',
    set: 'Als Profilfoto festgelegt',
    use: 'Als Profilfoto verwenden',
  },
  removeNumbered: 'Foto {{number}} entfernen',
  share: 'Foto teilen',
  unreadable_one:
    '{{count}} Datei ist kein Foto, das dieses Gerät öffnen kann. Wähle ein JPEG oder PNG.',
  unreadable_other:
    '{{count}} Dateien sind keine Fotos, die dieses Gerät öffnen kann. Wähle ein JPEG oder PNG.',
  unreadableNamed:
    '„{{name}}“ ist kein Foto, das dieses Gerät öffnen kann. Wähle ein JPEG oder PNG.',
  viewer: {
    damaged: 'Die Datei dieses Fotos ist beschädigt',
    downloading: 'Foto wird geladen',
    empty: 'Keine Fotos',
    missing: 'Das Foto ist noch nicht auf diesem Gerät',
    next: 'Nächstes Foto',
    notDownloaded: 'Es wird geladen, sobald du online und angemeldet bist.',
    notUploaded: 'Es erscheint, sobald das Gerät synchronisiert hat, auf dem es hinzugefügt wurde.',
    position: '{{number}} von {{total}}',
    previous: 'Voriges Foto',
  },
};
