export default {
  title: 'Backup',
  records: 'Einträge',
  create: {
    button: 'Jetzt sichern',
    description:
      'Eine Datei enthält alles. Lege sie in deiner Cloud oder auf einem Computer ab und nutze sie für den Umzug auf ein neues Handy.',
    failed:
      'Das Backup konnte nicht erstellt werden. Prüfe den freien Speicher dieses Geräts und versuche es erneut.',
    fileName: 'Tierakten-Backup-{{date}}',
    heading: 'Sichern',
    lastBackup: 'Letztes Backup: {{time}}',
    none: 'Noch kein Backup',
    saved: 'Backup gespeichert. Bewahre eine Kopie außerhalb dieses Geräts auf.',
    savedAnswer: 'Ja, gespeichert',
    savedQuestion: 'Wurde die Datei gespeichert? Die App sieht nicht, wo sie gelandet ist.',
    sendButton: 'An andere App senden',
  },
  locations: {
    android:
      'Deine Einträge liegen auf diesem Handy. Ist die Google-Sicherung an, enthält sie die Einträge, solange diese zusammen unter 25 MB bleiben, aber keine Fotos oder Dokumente.',
    heading: 'Wo deine Einträge liegen',
    ios: 'Deine Einträge, Fotos und Dokumente liegen auf diesem Gerät und, falls eingeschaltet, in seinem iCloud- oder Computer-Backup.',
    synced: 'Was synchronisiert wurde, liegt auch in deinem Konto.',
    web: 'Deine Einträge, Fotos und Dokumente liegen in diesem Browser. Löschst du seine Websitedaten, gehen sie verloren.',
  },
  omissions: {
    files_one:
      'In der Datei fehlt {{count}} Foto oder Dokument, das nicht auf diesem Gerät ist. Melde dich an, geh online und versuche es erneut, damit sie vollständig wird.',
    files_other:
      'In der Datei fehlen {{count}} Fotos oder Dokumente, die nicht auf diesem Gerät sind. Melde dich an, geh online und versuche es erneut, damit sie vollständig wird.',
    rows_one: '{{count}} Eintrag ist auf diesem Gerät beschädigt und wird nicht wiederhergestellt.',
    rows_other:
      '{{count}} Einträge sind auf diesem Gerät beschädigt und werden nicht wiederhergestellt.',
    shards:
      'Einige Einträge auf diesem Gerät sind nicht lesbar und fehlen in diesem Backup. Behalte auch deine früheren Backups.',
  },
  restore: {
    button: 'Wiederherstellen',
    chooseFile: 'Backup-Datei wählen',
    createdAt: 'Gesichert am {{time}}',
    description:
      'Hole den Inhalt eines Backups zurück oder füge ein Tier hinzu, dessen Akte dir jemand geschickt hat. Bevor sich etwas ändert, siehst du, was in der Datei ist.',
    done: 'Backup wiederhergestellt',
    effect:
      'Tiere und Einträge, die du seit diesem Backup gelöscht hast, kommen zurück. Was du hinzugefügt oder geändert hast, bleibt. Eine Gabe, deren Eintrag du entfernt hast, wird nicht wieder eingetragen.',
    failed:
      'Die Wiederherstellung konnte nicht abgeschlossen werden. Es ging nichts verloren. Prüfe den freien Speicher dieses Geräts und versuche es erneut.',
    heading: 'Wiederherstellen',
    noPets: 'Keine Tiere',
    omittedFiles_one:
      '{{count}} Foto oder Dokument fehlt in dieser Datei. Liegt es in deinem Konto, wird es nach der Anmeldung geladen.',
    omittedFiles_other:
      '{{count}} Fotos oder Dokumente fehlen in dieser Datei. Was davon in deinem Konto liegt, wird nach der Anmeldung geladen.',
    petLimit:
      'Die Datei und dieses Gerät enthalten zusammen {{petCount}} Tiere, im Gratistarif sind {{limit}} möglich. Schließe ein Abo ab, um sie zusammenzuführen, oder nutze ein Gerät ohne andere Tiere.',
    petLimitTitle: 'Zu viele Tiere zum Wiederherstellen',
    seePlans: 'Tarife ansehen',
    title: 'Dieses Backup wiederherstellen?',
  },
  receive: {
    archived: '{{name}} war beim Senden archiviert. Sieh deshalb im Archiv nach.',
    button: 'Zu meinen Tieren hinzufügen',
    createdAt: 'Geteilt am {{time}}',
    done: 'Die Akte von {{name}} wurde hinzugefügt',
    effect: 'Deine eigenen Tiere, Listen und Einstellungen bleiben, wie sie sind.',
    omittedFiles_one:
      '{{count}} Foto oder Dokument fehlt in dieser Datei. Bitte den Absender um eine vollständige.',
    omittedFiles_other:
      '{{count}} Fotos oder Dokumente fehlen in dieser Datei. Bitte den Absender um eine vollständige.',
    title: 'Akte dieses Tiers hinzufügen?',
  },
  share: {
    button: 'Datei teilen',
    contents:
      'Die Datei enthält Profil, Notizen, Einträge, Fotos und Dokumente sowie zu jeder Gabe, wer sie gegeben hat. Über deine anderen Tiere enthält sie nichts.',
    costsInDocuments: 'Beträge, die in Notizen oder Dokumenten stehen, sind immer enthalten.',
    failed:
      'Die Datei konnte nicht erstellt werden. Prüfe den freien Speicher dieses Geräts und versuche es erneut.',
    fileName: '{{name}} Tierakte {{date}}',
    includeCosts: 'Mit Kosten und Erstattungen',
    instructions:
      'Wer das Tier übernimmt, fügt die Datei in der App unter „Einstellungen“, „Backup“ hinzu. Es ist eine Kopie: Spätere Änderungen werden nicht geteilt.',
    title: 'Tierakte teilen',
  },
  errors: {
    compression:
      'Die App kann die Komprimierung dieser ZIP-Datei nicht lesen. Entpacke sie und packe sie mit den Standardeinstellungen neu.',
    corruptEntry: 'Dieses Backup ist beschädigt. „{{name}}“ ist fehlerhaft.',
    empty: 'Dieses Backup ist beschädigt. Die Datei ist leer.',
    invalidDocument: 'Dieses Backup ist beschädigt. {{cause}}',
    invalidEncoding: 'Dieses Backup ist beschädigt. „{{name}}“ ist kein UTF-8-Text.',
    invalidFile: 'Dieses Backup ist beschädigt. „{{name}}“ ist keine .{{extension}}-Datei.',
    invalidJson: 'Dieses Backup ist beschädigt. „{{name}}“ ist kein gültiges JSON. {{cause}}',
    invalidRow:
      'Dieses Backup ist beschädigt. Zeile {{rowNumber}} von „{{table}}“ ist ungültig. {{cause}}',
    missingDocument: 'Das ist kein Backup von Pet Record Manager. „{{name}}“ ist nicht enthalten.',
    missingEntry: 'Dieses Backup ist beschädigt. „{{name}}“ fehlt.',
    newerVersion:
      'Dieses Backup stammt von einer neueren Version der App. Aktualisiere die App, um es wiederherzustellen.',
    notZip:
      'Das ist kein Backup von Pet Record Manager. Wähle die .zip-Datei. Wurde sie entpackt, packe ihren Ordner neu.',
    otherApp: 'Das ist kein Backup von Pet Record Manager. Es stammt von einer anderen App.',
    password: 'Diese ZIP-Datei hat ein Passwort. Entpacke sie und packe sie ohne Passwort neu.',
    severalBackups:
      'Diese ZIP-Datei enthält mehrere Backups. Packe eines davon in eine eigene ZIP-Datei.',
    truncated:
      'Dieses Backup ist beschädigt. Das Ende der Datei fehlt oder ist nicht lesbar. Kopiere sie noch einmal oder lade sie neu herunter.',
    unknownTable: 'Dieses Backup ist beschädigt. Es gibt keine Tabelle namens „{{table}}“.',
    unreadable:
      'Die Datei konnte nicht gelesen werden. Kopiere sie auf dieses Gerät und wähle sie erneut.',
  },
  rowFaults: {
    duplicateId: 'Eine frühere Zeile hat dieselbe ID.',
    missingPet: 'Das zugehörige Tier ist nicht im Backup.',
  },
  limits: {
    documentBytes: 'Dieses Backup ist zu groß. Erlaubt sind 200 MB an Einträgen.',
    entryCount: 'Dieses Backup ist zu groß. Erlaubt sind 50.000 Dateien.',
    fileBytes: 'Dieses Backup ist zu groß. Erlaubt sind 32 MB pro Foto oder Dokument.',
    fileCount: 'Dieses Backup ist zu groß. Erlaubt sind 20.000 Fotos und Dokumente.',
    outlineLength: 'Dieses Backup ist zu groß. Erlaubt sind 4 MB Text außerhalb der Einträge.',
    rowLength: 'Dieses Backup ist zu groß. Erlaubt sind 500 kB pro Eintrag.',
    rowContainerCount:
      'Dieses Backup ist zu groß. Erlaubt sind 20 Listen oder Objekte pro Eintrag.',
    unpackedBytes: 'Dieses Backup ist zu groß. Erlaubt sind entpackt 16 GB.',
  },
  progress: {
    downloading: 'Fotos und Dokumente werden geladen',
    writing: 'Datei wird erstellt',
    checking: 'Backup wird geprüft',
    restoringFiles: 'Fotos und Dokumente werden wiederhergestellt',
    comparing: 'Einträge werden verglichen',
    restoringRecords: 'Einträge werden wiederhergestellt',
  },
};
