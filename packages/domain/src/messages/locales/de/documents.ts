export default {
  add: 'Dokument hinzufügen',
  attach: 'Dokument anhängen',
  attachedRecord: 'An diesen Eintrag angehängt',
  chooseFile: 'Datei wählen',
  deleted: 'Dokument gelöscht',
  edit: '{{title}} bearbeiten',
  emptyMessage: 'Bewahre hier Laborbefunde, Bescheinigungen und Rechnungen als PDF oder Bild auf.',
  emptyTitle: 'Noch keine Dokumente',
  limits: 'PDFs bis {{maxMegabytes}} MB und Bilder.',
  noCamera:
    'Die App darf die Kamera nicht verwenden. Du kannst aber eine Datei oder ein Foto wählen.',
  noneChosen: 'Keine Datei gewählt',
  notDownloaded:
    'Die Datei ist noch nicht auf diesem Gerät. Geh online und melde dich an, um sie zu laden.',
  notUploaded:
    'Die Datei ist noch nicht da. Sie kommt, sobald das Gerät synchronisiert hat, auf dem sie hinzugefügt wurde.',
  openFailed:
    'Die Datei konnte nicht geöffnet werden. Prüfe den freien Speicher dieses Geräts und versuche es erneut.',
  oversizedFile:
    '„{{name}}“ ist größer als {{maxMegabytes}} MB. Teile die Datei auf oder speichere eine kleinere Kopie.',
  pickFailed:
    'Die Datei konnte nicht abgerufen werden. Kopiere sie auf dieses Gerät und wähle sie erneut.',
  remove: 'Dokument {{number}} entfernen',
  share: '{{title}} teilen',
  shareFailed:
    'Die Datei konnte nicht geteilt werden. Prüfe den freien Speicher dieses Geräts und versuche es erneut.',
  title: 'Dokumenttitel',
  numberedTitle: 'Dokumenttitel {{number}}',
  unreadableImage:
    '„{{name}}“ ist kein Bild, das dieses Gerät öffnen kann. Wähle ein JPEG oder PNG.',
  unsupportedFile:
    '„{{name}}“ ist weder ein PDF noch ein Bild. Speichere die Datei als PDF und wähle sie erneut.',
  viewerUnavailable:
    'Die Datei ließ sich nicht anzeigen. Mit „Teilen“ kannst du sie speichern oder in einer anderen App öffnen.',
};
