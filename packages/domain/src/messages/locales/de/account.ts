export default {
  title: 'Konto & Sync',
  heading: 'Konto',
  signedIn: 'Angemeldet',
  signIn: {
    title: 'Anmelden',
    introTitle: 'Deine Tiere auf jedem Gerät',
    intro:
      'Dein Konto enthält dein Abo und hält deine Geräte synchron. Ob neu oder schon dabei: Gib deine E-Mail-Adresse ein, und wir schicken dir einen Code.',
    email: 'E-Mail-Adresse',
    sendCode: 'Code senden',
    emailRejected: 'An diese Adresse können wir keine E-Mail senden. Prüfe die Schreibweise.',
    codeSentTitle: 'Sieh in dein Postfach',
    codeSent:
      'Wir haben einen {{length}}-stelligen Code an {{email}} gesendet. Er gilt {{minutes}} Minuten.',
    code: 'Code',
    wrongCode: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    resendCode: 'Neuen Code senden',
    codeResent: 'Ein neuer Code ist unterwegs.',
    useAnotherEmail: 'Andere Adresse verwenden',
    retryInMinutes_one: 'Zu viele Versuche. Probiere es in {{count}} Minute wieder.',
    retryInMinutes_other: 'Zu viele Versuche. Probiere es in {{count}} Minuten wieder.',
    retryInHours_one: 'Zu viele Versuche. Probiere es in {{count}} Stunde wieder.',
    retryInHours_other: 'Zu viele Versuche. Probiere es in {{count}} Stunden wieder.',
    unavailable:
      'Die Anmeldung ist gerade nicht möglich. Auf diesem Gerät funktioniert weiterhin alles. Versuche es später erneut.',
    done: 'Angemeldet als {{email}}',
    sessionExpired:
      'Du wurdest abgemeldet. Deine Einträge sind noch auf diesem Gerät. Melde dich wieder an, um weiter zu synchronisieren.',
    accountDeleted:
      'Dieses Konto wurde gelöscht. Die Einträge auf diesem Gerät bleiben erhalten. Fotos und Dokumente, die noch nicht auf dem Gerät waren, lassen sich nicht mehr herunterladen.',
    staySignedOut: 'Abgemeldet bleiben',
  },
  change: {
    title: 'Auf diesem Gerät sind Einträge eines anderen Kontos',
    message: 'Sie gehören zu {{ownerEmail}}, und du meldest dich als {{email}} an.',
    titleUnknownOwner: 'Sind die Einträge auf diesem Gerät deine?',
    messageUnknownOwner:
      'Hier war schon einmal jemand angemeldet, und du meldest dich als {{email}} an. Wenn es deine Einträge sind, kopiere sie in dein Konto.',
    messageDeletedOwner:
      'Sie gehören zu einem gelöschten Konto, und du meldest dich als {{email}} an.',
    remove: 'Nur Einträge meines Kontos nutzen',
    removeSynced:
      'Die anderen Einträge werden von diesem Gerät entfernt. In ihrem Konto bleiben sie erhalten.',
    removeUnsynced:
      'Die anderen Einträge werden von diesem Gerät entfernt. Einige gibt es nur hier. Erstelle deshalb zuerst ein Backup.',
    copy: 'In mein Konto kopieren',
    copyDetail:
      'Alle Tiere, Einträge und Dateien auf diesem Gerät werden deinem Konto hinzugefügt. Andere Konten bleiben unverändert.',
    missingFiles_one:
      'Ausgenommen ist {{count}} Foto oder Dokument, das dieses Gerät nicht heruntergeladen hat.',
    missingFiles_other:
      'Ausgenommen sind {{count}} Fotos oder Dokumente, die dieses Gerät nicht heruntergeladen hat.',
  },
  removal: {
    title: 'Ohne Backup entfernen?',
    unsynced:
      'Einige Einträge oder Dateien gibt es nur auf diesem Gerät. Ohne Backup gehen sie für immer verloren.',
    needsSubscription:
      'Diese Einträge liegen in deinem Konto. Um sie von dort zurückzuholen, brauchst du aber ein Abo.',
    makeBackup: 'Backup erstellen',
    confirm: 'Trotzdem entfernen',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Bis du dich wieder anmeldest, wird hier nicht synchronisiert, und die Zahl der Tiere ist begrenzt. Konto und Abo bleiben unverändert.\n\nEinträge, die du auf diesem Gerät behältst, sind für alle sichtbar, die es benutzen. Entfernst du sie, wird in deinem Konto nichts gelöscht.',
    missingFiles_one:
      'Solange du abgemeldet bist, fehlt {{count}} Foto oder Dokument, das dieses Gerät nicht heruntergeladen hat.',
    missingFiles_other:
      'Solange du abgemeldet bist, fehlen {{count}} Fotos oder Dokumente, die dieses Gerät nicht heruntergeladen hat.',
    keepRecords: 'Abmelden, Einträge behalten',
    removeRecords: 'Abmelden, Einträge entfernen',
  },
  deletion: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Dein Konto und die darin gespeicherten Einträge, Fotos und Dokumente werden endgültig gelöscht. Ein Abo endet sofort und verlängert sich nicht. Fehlende Dateien werden zuvor heruntergeladen. Du behältst nur, was auf deinen Geräten ist.',
    confirm: 'Endgültig löschen',
    incompleteTitle: 'Ohne vollständige Kopie löschen?',
    unsynced:
      'Dieses Gerät konnte gerade nicht synchronisieren. Änderungen von deinen anderen Geräten können deshalb fehlen.',
    lostFiles_one:
      '{{count}} Foto oder Dokument konnte nicht auf dieses Gerät geladen werden und ginge verloren.',
    lostFiles_other:
      '{{count}} Fotos oder Dokumente konnten nicht auf dieses Gerät geladen werden und gingen verloren.',
    confirmIncomplete: 'Trotzdem löschen',
    done: 'Dein Konto ist gelöscht. Deine Einträge sind noch auf diesem Gerät.',
    unconfirmed:
      'Der Server hat nicht bestätigt, dass dein Konto gelöscht ist. Prüfe deine Verbindung und versuche es erneut.',
  },
  files: {
    download_one: '{{count}} Datei herunterladen',
    download_other: '{{count}} Dateien herunterladen',
    downloadDetail: 'Speichere alle Fotos und Dokumente auf diesem Gerät.',
    downloading: 'Dateien werden geladen',
    downloaded: 'Alle Fotos und Dokumente sind auf diesem Gerät.',
    failed_one:
      '{{count}} Datei konnte nicht geladen werden. Synchronisiere deine anderen Geräte und versuche es erneut.',
    failed_other:
      '{{count}} Dateien konnten nicht geladen werden. Synchronisiere deine anderen Geräte und versuche es erneut.',
  },
  unconfirmedDeletion: {
    message:
      '{{name}} wurde auf diesem Gerät gelöscht, als es nicht synchronisiert hat, und ist noch in deinem Konto.',
    review: 'Löschen oder behalten',
    title: '{{name}} aus deinem Konto löschen?',
    detail: 'Das Tier wird mit allen Einträgen und Dateien auf allen Geräten endgültig gelöscht.',
    confirm: 'Überall löschen',
    keep: '{{name}} behalten',
  },
};
