export default {
  labeledText: '{{header}}: {{text}}',
  quotedText: '„{{text}}“',
  unnamedColumn: 'Spalte {{number}}',
  progress: {
    comparing: 'Duplikate werden gesucht',
    reading: 'Datei wird gelesen',
    checking: 'Zeilen werden geprüft',
    saving: 'Wird gespeichert',
    undoing: 'Import wird rückgängig gemacht',
    collecting: 'Einträge werden gesammelt',
    writing: 'Datei wird geschrieben',
  },
  export: {
    title: 'Export',
    failed:
      'Export fehlgeschlagen. Prüfe den freien Speicher dieses Geräts und versuche es erneut.',
    nothing: 'Noch nichts zu exportieren',
    workbookHeading: 'Alles in einer Datei',
    workbook: 'Arbeitsmappe (.xlsx)',
    workbookContents: 'Ein Blatt pro Eintragsart',
    workbookHint:
      'Für dein Tabellenprogramm oder zum Import in diese App. Fotos und Dokumente werden nur aufgelistet: Ihre Dateien sicherst du mit einem Backup.',
    calendarHeading: 'Kalender',
    calendar: 'Kalenderdatei (.ics)',
    calendarHint:
      'Für deine Kalender-App, mit Wiederholungen und Erinnerungen. Archivierte Tiere sind nicht enthalten.',
    calendarHintIos:
      'Auf iPhone und iPad steht „Kalender“ beim Teilen nicht zur Wahl. Schick dir die Datei per E-Mail, öffne sie in „Mail“ und tippe auf „Alle hinzufügen“.',
    csvHeading: 'Eine Eintragsart (.csv)',
    listsContents: 'Tierarten, Arten und Gruppen',
    workbookName: 'Tierakten-{{date}}',
    calendarName: 'Tierkalender-{{date}}',
    csvName: '{{table}}-{{date}}',
  },
  import: {
    title: 'Import',
    introductionTitle: 'Tabelle importieren',
    introduction:
      'Wähle eine Excel-Arbeitsmappe (.xlsx) oder CSV-Datei mit Tieren, Gewichten, Messwerten, Impfungen, Terminen oder anderen Einträgen. Bevor etwas gespeichert wird, siehst du eine Vorschau.',
    chooseFile: 'Datei wählen',
    change: 'Ändern',
    changeFile: 'Datei ändern',
    rowCount_one: '{{count}} Zeile',
    rowCount_other: '{{count}} Zeilen',
    readFailed:
      'Die Datei konnte nicht gelesen werden. Kopiere sie auf dieses Gerät und versuche es erneut.',
    saveFailed:
      'Nicht alle Zeilen konnten gespeichert werden. Prüfe den freien Speicher dieses Geräts und versuche es erneut. Keine Zeile wird doppelt gespeichert.',
    petDeleted: 'Dieses Tier wurde gelöscht. Wähle ein anderes.',
    save: 'Importieren',
    saveRows_one: '{{count}} Zeile importieren',
    saveRows_other: '{{count}} Zeilen importieren',
    imported_one: '{{count}} Zeile importiert',
    imported_other: '{{count}} Zeilen importiert',
    done: 'Fertig',
    undo: 'Import rückgängig machen',
    undone: 'Der Import wurde rückgängig gemacht.',
    anotherFile: 'Weitere Datei importieren',
    anotherSheet: 'Weiteres Blatt importieren',
  },
  options: {
    sheet: 'Blatt',
    allSheets: 'Alle Blätter',
    table: 'Importieren als',
    fromFile: 'Wie in der Datei',
    petWithSpecies: '{{name}} ({{species}})',
    noPets: 'Lege zuerst deine Tiere an oder importiere sie.',
    showDetails: 'Spalten und Formate ändern',
    hideDetails: 'Spalten und Formate ausblenden',
    columnFor: 'Spalte für „{{header}}“',
    columnExample: 'Zum Beispiel „{{text}}“',
    columnMissing: 'Wähle eine Spalte oder ergänze eine in der Datei.',
    automatic: 'Automatisch',
    dateOrder: 'Datumsreihenfolge',
    dateOrders: { dayFirst: 'Tag zuerst', monthFirst: 'Monat zuerst', yearFirst: 'Jahr zuerst' },
    decimalSeparator: 'Dezimalzeichen',
    decimalPoint: 'Punkt (4.25)',
    decimalComma: 'Komma (4,25)',
    unit: 'Gewichtseinheit',
    encoding: 'Zeichenkodierung',
    encodingHint: 'Ändere sie, wenn Buchstaben falsch aussehen.',
    encodings: {
      'utf-8': 'Unicode (UTF-8)',
      'utf-16le': 'Unicode (UTF-16)',
      'windows-1252': 'Westlich (Windows)',
      macintosh: 'Westlich (Mac)',
      'windows-1250': 'Mitteleuropäisch',
      'windows-1251': 'Kyrillisch',
      'windows-1253': 'Griechisch',
      'windows-1254': 'Türkisch',
      shift_jis: 'Japanisch',
      gb18030: 'Chinesisch (vereinfacht)',
      big5: 'Chinesisch (traditionell)',
      'euc-kr': 'Koreanisch',
    },
    differencePolicy: 'Wenn die Datei abweicht',
    differencePolicies: {
      keep: 'Gespeichertes behalten',
      update: 'Werte der Datei übernehmen',
      add: 'Beides behalten',
    },
  },
  notices: {
    columnsDropped_one: 'Diese Spalte wird nicht importiert: {{headers}}.',
    columnsDropped_other: 'Diese Spalten werden nicht importiert: {{headers}}.',
    keepColumns: 'Als Notizen behalten',
    columnsKept_one: 'Diese Spalte wird als Notiz übernommen: {{headers}}.',
    columnsKept_other: 'Diese Spalten werden als Notizen übernommen: {{headers}}.',
    dropColumns: 'Weglassen',
    petMissing_one: '{{count}} Zeile nennt kein Tier.',
    petMissing_other: '{{count}} Zeilen nennen kein Tier.',
    fillPetDown: 'Tier der Zeile darüber verwenden',
    petFilled_one: '{{count}} Zeile übernimmt das Tier der Zeile darüber.',
    petFilled_other: '{{count}} Zeilen übernehmen das Tier der Zeile darüber.',
    omitRows: 'Solche Zeilen weglassen',
    cellsMoved_one:
      '{{count}} Zelle ist nicht lesbar und wird in die Notizen ihrer Zeile übernommen.',
    cellsMoved_other:
      '{{count}} Zellen sind nicht lesbar und werden in die Notizen ihrer Zeilen übernommen.',
    partialRowsOmitted: 'Zeilen mit einer nicht lesbaren Zelle werden weggelassen.',
    keepPartialRows: 'Mit der Zelle als Notiz importieren',
    sheetsSkipped_one:
      'Dieses Blatt wird weggelassen: {{names}}. Wähle es unter „Blatt“, um es zu importieren.',
    sheetsSkipped_other:
      'Diese Blätter werden weggelassen: {{names}}. Wähle eines unter „Blatt“, um es zu importieren.',
    mediaOnly:
      'Eine Tabelle listet Fotos und Dokumente ohne ihre Dateien auf. Sie lassen sich deshalb nicht importieren. Mit einem Backup kannst du sie wiederherstellen.',
    currencyAdopted: 'Als Währung wird {{currency}} verwendet, wie in der Datei.',
    timeZoneAdopted: 'Die Uhrzeiten gelten dann in der Zeitzone der Datei: {{timeZone}}.',
    overLimit_one:
      'Im Gratistarif sind {{max}} Tiere möglich. Deshalb wird {{count}} Tier weggelassen.',
    overLimit_other:
      'Im Gratistarif sind {{max}} Tiere möglich. Deshalb werden {{count}} Tiere weggelassen.',
    seePlans: 'Tarife ansehen',
  },
  summary: {
    heading: 'Zusammenfassung',
    nothingNew: 'Nichts Neues',
    newItems: 'Neue Listeneinträge',
    duplicates: 'Schon gespeichert, wird übersprungen',
    differing: 'Mit anderen Werten gespeichert',
    leftOut: 'Weggelassen',
    sampleHeading: 'So werden die ersten Zeilen gelesen',
    born: 'Geboren am {{date}}',
    bornAbout: 'Geboren etwa am {{date}}',
    nextDue: 'Wieder fällig am {{date}}',
    paidBack: '{{amount}} erstattet',
    reviewHeading: 'Zu prüfende Zeilen',
    line: 'Zeile {{number}}',
    sheetLine: '{{sheet}}, Zeile {{number}}',
    cellInNotes: 'In den Notizen',
    differs: 'Weicht ab',
    difference: '{{header}}: Gespeichert ist {{saved}}, in der Datei steht {{file}}.',
    addition: '{{header}}: Gespeichert ist nichts, in der Datei steht {{file}}.',
  },
  questions: {
    table: 'Die Überschriften verraten nicht, was dieses Blatt enthält. Wähle die Eintragsart.',
    mapping:
      'Für {{header}} wurde keine Spalte gefunden. Wähle eine oder ergänze sie in der Datei.',
    pet: 'Diese Datei nennt kein Tier. Wähle das Tier, zu dem sie gehört.',
    species: 'Diese Datei hat keine Spalte „Tierart“. Wähle eine Tierart für alle Tiere darin.',
    type: 'Diese Datei hat keine Spalte „Art“. Wähle eine Art für alle Zeilen.',
    dayOrMonthFirst: 'Wähle, ob in einem Datum wie „{{text}}“ der Tag oder der Monat zuerst steht.',
    dayMonthOrYearFirst:
      'Wähle, ob in einem Datum wie „{{text}}“ der Tag, der Monat oder das Jahr zuerst steht.',
    decimalSeparator:
      '„{{text}}“ kann {{integer}} oder eine Zahl mit Nachkommastellen sein. Wähle das Dezimalzeichen dieser Datei.',
    unit: 'Das Gewicht {{amount}} hat keine Einheit. Wähle die Einheit dieser Datei.',
  },
  file: {
    empty: 'Diese Datei ist leer.',
    nullCharacter:
      'Diese Datei enthält ein Nullzeichen, ist also beschädigt oder keine CSV-Datei. Speichere deine Tabelle erneut als .xlsx oder CSV und wähle diese Datei.',
    unknownFormat:
      'Das ist weder eine CSV-Datei noch eine Excel-Arbeitsmappe. Speichere deine Tabelle als .xlsx oder CSV und wähle diese Datei.',
    damaged:
      'Diese Excel-Arbeitsmappe ist beschädigt oder unvollständig. Öffne sie, speichere sie erneut und wähle die neue Datei.',
    encrypted:
      'Diese Arbeitsmappe hat ein Passwort. Speichere eine Kopie ohne Passwort und wähle diese.',
    xls: 'Das ist eine Excel-Datei im Format .xls oder .xlsb. Öffne sie, speichere sie als .xlsx und wähle die neue Datei.',
    ods: 'Das ist eine OpenDocument-Datei (.ods). Öffne sie, speichere sie als .xlsx und wähle die neue Datei.',
    numbers:
      'Das ist eine Numbers-Datei. Exportiere sie in Numbers für Excel und wähle die neue Datei.',
    backup:
      'Das ist ein Backup und keine Tabelle. Stelle es in den Einstellungen unter „Backup“ wieder her.',
    tooLarge: 'Diese Datei ist größer als {{max}} MB. Teile sie in kleinere Dateien auf.',
    unpackedTooLarge:
      'Diese Arbeitsmappe ist entpackt größer als {{max}} MB. Teile sie in kleinere Dateien auf.',
    tooManyCells:
      'Diese Arbeitsmappe umfasst mehr als {{max}} Zellen. Lösche verstreute Zellen weit außerhalb der Tabellen oder teile die Mappe auf.',
    tooManyRows: 'Diese Datei hat mehr als {{max}} Zeilen. Teile sie in kleinere Dateien auf.',
  },
  row: {
    quoteInLine:
      'Ein Anführungszeichen (") fehlt oder steht falsch. Diese Zeile ist deshalb nicht lesbar.',
    quoteInLines:
      'Ein Anführungszeichen (") fehlt oder steht falsch. Die Zeilen {{first}} bis {{last}} sind deshalb nicht lesbar.',
    extraCells:
      'Diese Zeile hat mehr Werte, als es Spalten gibt. Setze Werte, die das Trennzeichen der Datei enthalten, in Anführungszeichen.',
    undecodable:
      'Einige Buchstaben in dieser Zeile sind nicht lesbar. Wähle eine andere Zeichenkodierung oder tippe sie neu.',
    petLimit:
      'Im Gratistarif sind {{max}} Tiere möglich. Schließe ein Abo ab, um „{{name}}“ hinzuzufügen.',
    leftOut: 'Diese Zeile gehört zu „{{name}}“, und dieser Eintrag wird weggelassen.',
    unknownPet:
      'Du hast kein Tier namens „{{name}}“, oder es ist ein anderes. Lege das Tier zuerst an oder importiere es.',
    ambiguousPet:
      '{{total}} Tiere heißen „{{name}}“. Benenne eines um oder wähle es für diese Datei.',
    unknownTreatment:
      'Die Behandlung „{{name}}“ gibt es bei diesem Tier nicht. Importiere sie zuerst.',
    ambiguousTreatment:
      'Dieses Tier hat {{total}} Behandlungen namens „{{name}}“, und die Zeile sagt nicht, welche gemeint ist.',
  },
  cell: {
    empty: 'Das darf nicht leer sein.',
    tooLong: '„{{text}}“ ist zu lang für diese Spalte.',
    notNumber: '„{{text}}“ ist keine Zahl.',
    notDate: '„{{text}}“ ist kein Datum. Prüfe Tag, Monat und Jahr oder schreib es so: 2020-05-27.',
    serialDate:
      '„{{text}}“ ist kein Datum. Formatiere die Spalte in deiner Tabelle als Datum und speichere erneut.',
    futureDate: 'Dieses Datum darf nicht in der Zukunft liegen.',
    dueTooEarly: 'Die nächste Gabe muss nach dieser fällig sein.',
    hasOffset: '„{{text}}“ enthält eine Zeitzone. Schreib die Ortszeit ohne sie.',
    notTime: '„{{text}}“ ist keine Uhrzeit. Schreib sie so: 8:30 oder 20:30.',
    timeMissing: 'Zu diesem Datum fehlt die Uhrzeit.',
    endBeforeStart: 'Die Endzeit darf nicht vor der Startzeit liegen.',
    notDuration: '„{{text}}“ ist keine Dauer. Schreib sie so: 45 s, 30 min oder 1 Tag.',
    notRepeat:
      'Schreib „täglich“, „wöchentlich“, „monatlich“, „jährlich“ oder etwa „alle 3 Monate“ statt „{{text}}“.',
    timesMissing:
      'Nenne alle {{total}} Uhrzeiten in einer Spalte „Uhrzeit“, zum Beispiel 8:00, 14:00, 20:00.',
    notWeekdays: 'Nenne Wochentage wie Mo, Mi, Fr statt „{{text}}“.',
    notBoolean: 'Schreib „Ja“ oder „Nein“ statt „{{text}}“.',
    notSex: 'Schreib „männlich“, „weiblich“ oder „unbekannt“ statt „{{text}}“.',
    notChoice: '„{{text}}“ ist in dieser Spalte kein zulässiger Wert.',
    notMassUnit: '„{{text}}“ ist keine Einheit. Verwende kg, g, lb oder oz.',
    poundsAndOunces:
      '{{pounds}} lb und {{ounces}} oz ergeben kein Gewicht. Verwende ganze lb und weniger als 16 oz.',
    weightRange: 'Verwende ein Gewicht über 0 und bis {{max}} {{unit}} statt {{amount}} {{unit}}.',
    rounded:
      'Das Tabellenprogramm hat diese Zahl zu „{{text}}“ gekürzt. Formatiere die Spalte als Text und gib die Zahl neu ein.',
  },
};
