export default {
  title: 'Backup e ripristino',
  records: 'Voci',
  create: {
    button: 'Esegui backup',
    description:
      'Un solo file contiene tutto. Conservalo nel cloud o su un computer e usalo per passare a un nuovo telefono.',
    failed:
      'Impossibile creare il backup. Controlla che ci sia spazio libero su questo dispositivo e riprova.',
    fileName: 'backup-animali-{{date}}',
    heading: 'Backup',
    lastBackup: 'Ultimo backup: {{time}}',
    none: 'Ancora nessun backup',
    saved: 'Backup salvato. Conservane una copia fuori da questo dispositivo.',
    savedAnswer: 'Sì, è salvato',
    savedQuestion: 'Il file è stato salvato? L’app non può vedere dov’è finito.',
    sendButton: 'Invia a un’altra app',
  },
  locations: {
    android:
      'I tuoi dati sono conservati su questo telefono. Il suo backup Google, se attivo, li include finché restano sotto i 25 MB, ma senza foto né documenti.',
    heading: 'Dove sono i tuoi dati',
    ios: 'Dati, foto e documenti sono conservati su questo dispositivo e, se attivo, nel suo backup su iCloud o su computer.',
    synced: 'Ciò che è stato sincronizzato è conservato anche nel tuo account.',
    web: 'Dati, foto e documenti sono conservati in questo browser. Se cancelli i dati dei siti, vengono eliminati.',
  },
  omissions: {
    files_one:
      'Nel file manca {{count}} foto o documento che non è su questo dispositivo. Per un file completo, accedi, connettiti a Internet e riprova.',
    files_many:
      'Nel file mancano {{count}} foto o documenti che non sono su questo dispositivo. Per un file completo, accedi, connettiti a Internet e riprova.',
    files_other:
      'Nel file mancano {{count}} foto o documenti che non sono su questo dispositivo. Per un file completo, accedi, connettiti a Internet e riprova.',
    rows_one: '{{count}} voce è danneggiata su questo dispositivo e non sarà ripristinata.',
    rows_many: '{{count}} voci sono danneggiate su questo dispositivo e non saranno ripristinate.',
    rows_other: '{{count}} voci sono danneggiate su questo dispositivo e non saranno ripristinate.',
    shards:
      'Alcune voci su questo dispositivo sono illeggibili, quindi mancano da questo backup. Conserva anche i backup precedenti.',
  },
  restore: {
    button: 'Ripristina',
    chooseFile: 'Scegli il file di backup',
    createdAt: 'Data del backup: {{time}}',
    description:
      'Recupera il contenuto di un backup, oppure aggiungi un animale di cui un altro proprietario ti ha inviato la cartella. Vedrai cosa contiene il file prima di ogni modifica.',
    done: 'Backup ripristinato',
    effect:
      'Tornano gli animali e le voci che hai eliminato dopo questo backup. Ciò che hai aggiunto o modificato resta, e una dose di cui hai rimosso la registrazione resta non registrata.',
    failed:
      'Impossibile completare il ripristino. Nulla è andato perso. Controlla che ci sia spazio libero su questo dispositivo e riprova.',
    heading: 'Ripristino',
    noPets: 'Nessun animale',
    omittedFiles_one:
      'In questo file manca {{count}} foto o documento. Ciò che è nel tuo account verrà scaricato dopo l’accesso.',
    omittedFiles_many:
      'In questo file mancano {{count}} foto o documenti. Ciò che è nel tuo account verrà scaricato dopo l’accesso.',
    omittedFiles_other:
      'In questo file mancano {{count}} foto o documenti. Ciò che è nel tuo account verrà scaricato dopo l’accesso.',
    petLimit:
      'Tra questo file e questo dispositivo ci sono {{petCount}} animali, e il piano gratuito ne include {{limit}}. Abbonati per riunirli, oppure ripristina su un dispositivo senza altri animali.',
    petLimitTitle: 'Troppi animali da ripristinare',
    seePlans: 'Vedi i piani',
    title: 'Ripristinare questo backup?',
  },
  receive: {
    archived: '{{name}} era in archivio al momento dell’invio: guarda nel tuo Archivio.',
    button: 'Aggiungi ai miei animali',
    createdAt: 'Data di condivisione: {{time}}',
    done: 'Cartella di {{name}} aggiunta',
    effect: 'I tuoi animali, gli elenchi e le impostazioni non cambiano.',
    omittedFiles_one:
      'In questo file manca {{count}} foto o documento. Chiedi un file completo a chi l’ha inviato.',
    omittedFiles_many:
      'In questo file mancano {{count}} foto o documenti. Chiedi un file completo a chi l’ha inviato.',
    omittedFiles_other:
      'In questo file mancano {{count}} foto o documenti. Chiedi un file completo a chi l’ha inviato.',
    title: 'Aggiungere la cartella di questo animale?',
  },
  share: {
    button: 'Condividi file',
    contents:
      'Il file contiene profilo, note, voci, foto e documenti, con il nome di chi ha somministrato ogni dose. Non contiene nulla sugli altri tuoi animali.',
    costsInDocuments: 'Gli importi scritti nelle note o nei documenti sono sempre inclusi.',
    failed:
      'Impossibile creare il file. Controlla che ci sia spazio libero su questo dispositivo e riprova.',
    fileName: 'Cartella di {{name}} {{date}}',
    includeCosts: 'Includi spese e rimborsi',
    instructions:
      'Il nuovo proprietario lo aggiunge alla sua app da Impostazioni, Backup e ripristino. Riceve una copia: le modifiche successive non vengono condivise.',
    title: 'Condividi la cartella',
  },
  errors: {
    compression:
      'Questo file ZIP usa una compressione che l’app non può leggere. Decomprimilo e comprimilo di nuovo con le impostazioni standard.',
    corruptEntry: 'Questo backup è danneggiato. “{{name}}” è corrotto.',
    empty: 'Questo backup è danneggiato. Il file è vuoto.',
    invalidDocument: 'Questo backup è danneggiato. {{cause}}',
    invalidEncoding: 'Questo backup è danneggiato. “{{name}}” non è un testo UTF-8.',
    invalidFile: 'Questo backup è danneggiato. “{{name}}” non è un file .{{extension}}.',
    invalidJson: 'Questo backup è danneggiato. “{{name}}” non è un JSON valido. {{cause}}',
    invalidRow:
      'Questo backup è danneggiato. La riga {{rowNumber}} di “{{table}}” non è valida. {{cause}}',
    missingDocument: 'Questo non è un backup di Pet Record Manager. Manca “{{name}}”.',
    missingEntry: 'Questo backup è danneggiato. Manca “{{name}}”.',
    newerVersion:
      'Questo backup è stato creato da una versione più recente dell’app. Aggiorna l’app per ripristinarlo.',
    notZip:
      'Questo non è un backup di Pet Record Manager. Scegli il file .zip. Se è stato decompresso, comprimi di nuovo la sua cartella.',
    otherApp: 'Questo non è un backup di Pet Record Manager. L’ha creato un’altra app.',
    password: 'Questo file ZIP ha una password. Decomprimilo e comprimilo di nuovo senza password.',
    severalBackups: 'Questo file ZIP contiene più backup. Comprimine uno solo.',
    truncated:
      'Questo backup è danneggiato. La fine del file manca o è illeggibile. Copialo o scaricalo di nuovo.',
    unknownTable: 'Questo backup è danneggiato. Non esiste una tabella “{{table}}”.',
    unreadable:
      'Impossibile leggere questo file. Copialo su questo dispositivo e sceglilo di nuovo.',
  },
  rowFaults: {
    duplicateId: 'Una riga precedente ha lo stesso ID.',
    missingPet: 'Il suo animale non è nel backup.',
  },
  limits: {
    documentBytes: 'Questo backup è troppo grande. Il limite è di 200 MB di voci.',
    entryCount: 'Questo backup è troppo grande. Il limite è di 50.000 file.',
    fileBytes: 'Questo backup è troppo grande. Il limite è di 32 MB per foto o documento.',
    fileCount: 'Questo backup è troppo grande. Il limite è di 20.000 tra foto e documenti.',
    outlineLength:
      'Questo backup è troppo grande. Il limite è di 4 MB di testo al di fuori delle voci.',
    rowLength: 'Questo backup è troppo grande. Il limite è di 500 kB per voce.',
    rowContainerCount:
      'Questo backup è troppo grande. Il limite è di 20 elenchi o oggetti per voce.',
    unpackedBytes: 'Questo backup è troppo grande. Il limite è di 16 GB una volta decompresso.',
  },
  progress: {
    downloading: 'Download di foto e documenti',
    writing: 'Creazione del file',
    checking: 'Verifica del backup',
    restoringFiles: 'Ripristino di foto e documenti',
    comparing: 'Confronto dei dati',
    restoringRecords: 'Ripristino dei dati',
  },
};
