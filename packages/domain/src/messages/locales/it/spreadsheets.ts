export default {
  labeledText: '{{header}}: {{text}}',
  quotedText: '“{{text}}”',
  unnamedColumn: 'Colonna {{number}}',
  progress: {
    comparing: 'Ricerca dei duplicati',
    reading: 'Lettura del file',
    checking: 'Verifica di ogni riga',
    saving: 'Salvataggio',
    undoing: 'Annullamento dell’importazione',
    collecting: 'Raccolta dei dati',
    writing: 'Scrittura del file',
  },
  export: {
    title: 'Esporta',
    failed:
      'Impossibile esportare. Controlla che ci sia spazio libero su questo dispositivo e riprova.',
    nothing: 'Ancora nulla da esportare',
    workbookHeading: 'Tutto in un solo file',
    workbook: 'Cartella di lavoro (.xlsx)',
    workbookContents: 'Un foglio per ogni categoria',
    workbookHint:
      'Per il tuo programma di fogli di calcolo o da importare in questa app. Foto e documenti sono solo elencati: i loro file sono inclusi nei backup.',
    calendarHeading: 'Calendario',
    calendar: 'File di calendario (.ics)',
    calendarHint:
      'Per la tua app di calendario, con ripetizioni e promemoria. Gli animali archiviati sono esclusi.',
    calendarHintIos:
      'Su iPhone o iPad, Calendario non è tra le app di condivisione. Inviati il file via email, aprilo in Mail e tocca “Aggiungi tutti”.',
    csvHeading: 'Una sola categoria (.csv)',
    listsContents: 'Specie, tipi e gruppi',
    workbookName: 'dati-animali-{{date}}',
    calendarName: 'calendario-animali-{{date}}',
    csvName: '{{table}}-{{date}}',
  },
  import: {
    title: 'Importa',
    introductionTitle: 'Importa un foglio di calcolo',
    introduction:
      'Scegli un file Excel (.xlsx) o CSV con animali, pesate, misurazioni, vaccinazioni, visite o altri dati. Vedrai un’anteprima prima di salvare.',
    chooseFile: 'Scegli file',
    change: 'Cambia',
    changeFile: 'Cambia file',
    rowCount_one: '{{count}} riga',
    rowCount_many: '{{count}} righe',
    rowCount_other: '{{count}} righe',
    readFailed: 'Impossibile leggere questo file. Copialo su questo dispositivo e riprova.',
    saveFailed:
      'Non è stato possibile salvare tutte le righe. Controlla che ci sia spazio libero su questo dispositivo e riprova. Nessuna riga viene salvata due volte.',
    petDeleted: 'Quell’animale è stato eliminato. Scegline un altro.',
    save: 'Importa',
    saveRows_one: 'Importa {{count}} riga',
    saveRows_many: 'Importa {{count}} righe',
    saveRows_other: 'Importa {{count}} righe',
    imported_one: '{{count}} riga importata',
    imported_many: '{{count}} righe importate',
    imported_other: '{{count}} righe importate',
    done: 'Fine',
    undo: 'Annulla importazione',
    undone: 'Importazione annullata.',
    anotherFile: 'Importa un altro file',
    anotherSheet: 'Importa un altro foglio',
  },
  options: {
    sheet: 'Foglio',
    allSheets: 'Tutti i fogli',
    table: 'Importa come',
    fromFile: 'Come nel file',
    petWithSpecies: '{{name}} ({{species}})',
    noPets: 'Prima aggiungi o importa i tuoi animali.',
    showDetails: 'Modifica colonne e formati',
    hideDetails: 'Nascondi colonne e formati',
    columnFor: 'Colonna per “{{header}}”',
    columnExample: 'Ad esempio “{{text}}”',
    columnMissing: 'Scegli una colonna o aggiungine una al file.',
    automatic: 'Automatico',
    dateOrder: 'Formato della data',
    dateOrders: {
      dayFirst: 'Prima il giorno',
      monthFirst: 'Prima il mese',
      yearFirst: 'Prima l’anno',
    },
    decimalSeparator: 'Separatore decimale',
    decimalPoint: 'Punto (4.25)',
    decimalComma: 'Virgola (4,25)',
    unit: 'Unità di peso',
    encoding: 'Codifica del testo',
    encodingHint: 'Cambiala se le lettere non si vedono correttamente.',
    encodings: {
      'utf-8': 'Unicode (UTF-8)',
      'utf-16le': 'Unicode (UTF-16)',
      'windows-1252': 'Occidentale (Windows)',
      macintosh: 'Occidentale (Mac)',
      'windows-1250': 'Europa centrale',
      'windows-1251': 'Cirillico',
      'windows-1253': 'Greco',
      'windows-1254': 'Turco',
      shift_jis: 'Giapponese',
      gb18030: 'Cinese semplificato',
      big5: 'Cinese tradizionale',
      'euc-kr': 'Coreano',
    },
    differencePolicy: 'Se il file è diverso',
    differencePolicies: {
      keep: 'Mantieni i valori salvati',
      update: 'Usa i valori del file',
      add: 'Mantieni entrambi',
    },
  },
  notices: {
    columnsDropped_one: 'Questa colonna non sarà importata: {{headers}}.',
    columnsDropped_many: 'Queste colonne non saranno importate: {{headers}}.',
    columnsDropped_other: 'Queste colonne non saranno importate: {{headers}}.',
    keepColumns: 'Conserva nelle note',
    columnsKept_one: 'Questa colonna sarà conservata nelle note: {{headers}}.',
    columnsKept_many: 'Queste colonne saranno conservate nelle note: {{headers}}.',
    columnsKept_other: 'Queste colonne saranno conservate nelle note: {{headers}}.',
    dropColumns: 'Escludi',
    petMissing_one: '{{count}} riga non indica l’animale.',
    petMissing_many: '{{count}} righe non indicano l’animale.',
    petMissing_other: '{{count}} righe non indicano l’animale.',
    fillPetDown: 'Usa l’animale della riga precedente',
    petFilled_one: '{{count}} riga usa l’animale della riga precedente.',
    petFilled_many: '{{count}} righe usano l’animale della riga precedente.',
    petFilled_other: '{{count}} righe usano l’animale della riga precedente.',
    omitRows: 'Escludi queste righe',
    cellsMoved_one: '{{count}} cella è illeggibile e sarà conservata nelle note della sua riga.',
    cellsMoved_many:
      '{{count}} celle sono illeggibili e saranno conservate nelle note della loro riga.',
    cellsMoved_other:
      '{{count}} celle sono illeggibili e saranno conservate nelle note della loro riga.',
    partialRowsOmitted: 'Le righe con una cella illeggibile saranno escluse.',
    keepPartialRows: 'Importale con la cella nelle note',
    sheetsSkipped_one:
      'Questo foglio sarà escluso: {{names}}. Sceglilo in “Foglio” per importarlo.',
    sheetsSkipped_many:
      'Questi fogli saranno esclusi: {{names}}. Scegline uno in “Foglio” per importarlo.',
    sheetsSkipped_other:
      'Questi fogli saranno esclusi: {{names}}. Scegline uno in “Foglio” per importarlo.',
    mediaOnly:
      'Un foglio di calcolo elenca foto e documenti senza i loro file, quindi non si possono importare. Per recuperarli, ripristina un backup.',
    currencyAdopted: 'La valuta sarà {{currency}}, come nel file.',
    timeZoneAdopted: 'Gli orari seguiranno il fuso orario del file, {{timeZone}}.',
    overLimit_one:
      'Il piano gratuito include {{max}} animali, quindi {{count}} animale sarà escluso.',
    overLimit_many:
      'Il piano gratuito include {{max}} animali, quindi {{count}} animali saranno esclusi.',
    overLimit_other:
      'Il piano gratuito include {{max}} animali, quindi {{count}} animali saranno esclusi.',
    seePlans: 'Vedi i piani',
  },
  summary: {
    heading: 'Riepilogo',
    nothingNew: 'Niente di nuovo',
    newItems: 'Nuovi elementi degli elenchi',
    duplicates: 'Già salvate, quindi ignorate',
    differing: 'Salvate con altri valori',
    leftOut: 'Da non importare',
    sampleHeading: 'Anteprima delle prime righe',
    born: 'Nascita: {{date}}',
    bornAbout: 'Nascita stimata: {{date}}',
    nextDue: 'Prossima scadenza: {{date}}',
    paidBack: 'Rimborsato: {{amount}}',
    reviewHeading: 'Righe da controllare',
    line: 'Riga {{number}}',
    sheetLine: '{{sheet}}, riga {{number}}',
    cellInNotes: 'Nelle note',
    differs: 'Diversa',
    difference: '{{header}}: il valore salvato è {{saved}}, mentre nel file è {{file}}.',
    addition: '{{header}}: non è salvato nulla, mentre nel file c’è {{file}}.',
  },
  questions: {
    table: 'Le intestazioni non dicono cosa contiene questo foglio. Scegli la sua categoria.',
    mapping: 'Nessuna colonna trovata per {{header}}. Scegline una o aggiungila al file.',
    pet: 'Questo file non indica un animale. Scegli quello a cui si riferisce.',
    species: 'Questo file non ha la colonna Specie. Scegli una specie per tutti i suoi animali.',
    type: 'Questo file non ha la colonna Tipo. Scegli un tipo per tutte le sue righe.',
    dayOrMonthFirst: 'Indica se viene prima il giorno o il mese in date come “{{text}}”.',
    dayMonthOrYearFirst:
      'Indica se viene prima il giorno, il mese o l’anno in date come “{{text}}”.',
    decimalSeparator:
      '“{{text}}” può essere {{integer}} o un numero con decimali. Scegli il separatore decimale usato in questo file.',
    unit: 'Il peso {{amount}} non ha unità. Scegli l’unità usata in questo file.',
  },
  file: {
    empty: 'Questo file è vuoto.',
    nullCharacter:
      'Questo file contiene un carattere nullo, quindi è danneggiato o non è un CSV. Salva di nuovo il foglio di calcolo come .xlsx o CSV e scegli quel file.',
    unknownFormat:
      'Questo non è un file CSV né una cartella di lavoro Excel. Salva il foglio di calcolo come .xlsx o CSV e scegli quel file.',
    damaged:
      'Questa cartella di lavoro Excel è danneggiata o incompleta. Aprila, salvala di nuovo e scegli quel file.',
    encrypted:
      'Questa cartella di lavoro ha una password. Salvane una copia senza password e scegli quel file.',
    xls: 'Questo è un file Excel in formato .xls o .xlsb. Aprilo, salvalo come .xlsx e scegli quel file.',
    ods: 'Questo è un file OpenDocument (.ods). Aprilo, salvalo come .xlsx e scegli quel file.',
    numbers: 'Questo è un file di Numbers. In Numbers, esportalo in Excel e scegli quel file.',
    backup:
      'Questo è un backup, non un foglio di calcolo. Ripristinalo da Impostazioni, Backup e ripristino.',
    tooLarge: 'Questo file supera {{max}} MB. Dividilo in file più piccoli.',
    unpackedTooLarge:
      'Una volta decompressa, questa cartella di lavoro supera {{max}} MB. Dividila in file più piccoli.',
    tooManyCells:
      'Questa cartella di lavoro si estende su più di {{max}} celle. Elimina le celle isolate lontane dalle tabelle, oppure dividila.',
    tooManyRows: 'Questo file ha più di {{max}} righe. Dividilo in file più piccoli.',
  },
  row: {
    quoteInLine: 'Le virgolette (") mancano o sono fuori posto, quindi questa riga è illeggibile.',
    quoteInLines:
      'Le virgolette (") mancano o sono fuori posto, quindi le righe da {{first}} a {{last}} sono illeggibili.',
    extraCells:
      'Questa riga ha più valori che colonne. Metti tra virgolette i valori che contengono il separatore del file.',
    undecodable:
      'Alcune lettere di questa riga sono illeggibili. Scegli un’altra codifica del testo o riscrivile.',
    petLimit: 'Il piano gratuito include {{max}} animali. Abbonati per aggiungere “{{name}}”.',
    leftOut: 'Questa riga riguarda “{{name}}”, che non rientra nell’importazione.',
    unknownPet:
      'Non hai un animale di nome “{{name}}”, oppure non è lo stesso. Prima aggiungilo o importalo.',
    ambiguousPet:
      '{{total}} animali si chiamano “{{name}}”. Rinominane uno o scegli quello di questo file.',
    unknownTreatment: 'Questo animale non ha questa terapia: “{{name}}”. Prima importala.',
    ambiguousTreatment:
      'Questo animale ha {{total}} terapie chiamate “{{name}}” e la riga non indica quale sia.',
  },
  cell: {
    empty: 'Questa cella non può essere vuota.',
    tooLong: '“{{text}}” è troppo lungo per questa colonna.',
    notNumber: '“{{text}}” non è un numero.',
    notDate:
      '“{{text}}” non è una data. Controlla giorno, mese e anno, oppure scrivila come 2020-05-27.',
    serialDate:
      '“{{text}}” non è una data. Nel foglio di calcolo, formatta la colonna come data e salva di nuovo.',
    futureDate: 'Questa data non può essere nel futuro.',
    dueTooEarly: 'La prossima dose deve essere prevista dopo questa.',
    hasOffset: '“{{text}}” ha un fuso orario. Scrivi l’ora locale senza fuso.',
    notTime: '“{{text}}” non è un orario. Scrivilo come 8:30 o 20:30.',
    timeMissing: 'A questa data manca l’ora.',
    endBeforeStart: 'L’ora di fine non può precedere l’ora di inizio.',
    notDuration: '“{{text}}” non è una durata. Scrivila come 45 s, 30 min o 1 giorno.',
    notRepeat:
      'Usa Giornaliera, Settimanale, Mensile, Annuale o espressioni come “ogni 3 mesi”, non “{{text}}”.',
    timesMissing:
      'Indica ciascuno dei {{total}} orari in una colonna Ora, ad esempio 8:00, 14:00, 20:00.',
    notWeekdays: 'Indica giorni della settimana, come lun, mer, ven, non “{{text}}”.',
    notBoolean: 'Usa Sì o No al posto di “{{text}}”.',
    notSex: 'Usa Maschio, Femmina o Sconosciuto al posto di “{{text}}”.',
    notChoice: '“{{text}}” non è tra i valori ammessi in questa colonna.',
    notMassUnit: '“{{text}}” non è un’unità. Usa kg, g, lb o oz.',
    poundsAndOunces:
      '{{pounds}} lb e {{ounces}} oz non formano un peso. Usa libbre intere e meno di 16 once.',
    weightRange: 'Usa un peso maggiore di 0 e fino a {{max}} {{unit}}, non {{amount}} {{unit}}.',
    rounded:
      'Il foglio di calcolo ha abbreviato questo numero in “{{text}}”. Formatta la colonna come testo e inseriscilo di nuovo.',
  },
};
