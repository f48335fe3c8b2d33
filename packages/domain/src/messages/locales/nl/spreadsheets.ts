export default {
  labeledText: '{{header}}: {{text}}',
  quotedText: '‘{{text}}’',
  unnamedColumn: 'Kolom {{number}}',
  progress: {
    comparing: 'Dubbele rijen zoeken',
    reading: 'Bestand lezen',
    checking: 'Rijen controleren',
    saving: 'Opslaan',
    undoing: 'Import ongedaan maken',
    collecting: 'Gegevens verzamelen',
    writing: 'Bestand schrijven',
  },
  export: {
    title: 'Exporteren',
    failed:
      'Exporteren is niet gelukt. Controleer of dit apparaat vrije opslagruimte heeft en probeer het opnieuw.',
    nothing: 'Nog niets te exporteren',
    workbookHeading: 'Alles in één bestand',
    workbook: 'Werkmap (.xlsx)',
    workbookContents: 'Een blad voor elke soort gegevens',
    workbookHint:
      'Voor je spreadsheetprogramma, of om in deze app te importeren. Foto’s en documenten worden alleen vermeld: de bestanden zelf zitten in een back-up.',
    calendarHeading: 'Agenda',
    calendar: 'Agendabestand (.ics)',
    calendarHint:
      'Voor je agenda-app, met herhalingen en herinneringen. Gearchiveerde huisdieren worden weggelaten.',
    calendarHintIos:
      'Op een iPhone of iPad staat Agenda niet bij de apps om mee te delen. Mail het bestand naar jezelf, open het in Mail en tik op ‘Voeg alles toe’.',
    csvHeading: 'Eén soort gegevens (.csv)',
    listsContents: 'Diersoorten, soorten en groepen',
    workbookName: 'huisdierdossiers-{{date}}',
    calendarName: 'huisdieragenda-{{date}}',
    csvName: '{{table}}-{{date}}',
  },
  import: {
    title: 'Importeren',
    introductionTitle: 'Importeer een spreadsheet',
    introduction:
      'Kies een Excel-werkmap (.xlsx) of CSV-bestand met huisdieren, gewichten, metingen, vaccinaties, afspraken of andere gegevens. Je ziet een voorbeeld voordat er iets wordt opgeslagen.',
    chooseFile: 'Bestand kiezen',
    change: 'Wijzigen',
    changeFile: 'Bestand wijzigen',
    rowCount_one: '{{count}} rij',
    rowCount_other: '{{count}} rijen',
    readFailed:
      'Dit bestand kon niet worden gelezen. Kopieer het naar dit apparaat en probeer het opnieuw.',
    saveFailed:
      'Niet alle rijen konden worden opgeslagen. Controleer of dit apparaat vrije opslagruimte heeft en probeer het opnieuw. Geen enkele rij wordt dubbel opgeslagen.',
    petDeleted: 'Dat huisdier is verwijderd. Kies een ander.',
    save: 'Importeren',
    saveRows_one: '{{count}} rij importeren',
    saveRows_other: '{{count}} rijen importeren',
    imported_one: '{{count}} rij geïmporteerd',
    imported_other: '{{count}} rijen geïmporteerd',
    done: 'Gereed',
    undo: 'Import ongedaan maken',
    undone: 'De import is ongedaan gemaakt.',
    anotherFile: 'Nog een bestand importeren',
    anotherSheet: 'Nog een blad importeren',
  },
  options: {
    sheet: 'Blad',
    allSheets: 'Alle bladen',
    table: 'Importeren als',
    fromFile: 'Zoals in het bestand',
    petWithSpecies: '{{name}} ({{species}})',
    noPets: 'Voeg eerst je huisdieren toe of importeer ze.',
    showDetails: 'Kolommen en notaties wijzigen',
    hideDetails: 'Kolommen en notaties verbergen',
    columnFor: 'Kolom voor ‘{{header}}’',
    columnExample: 'Zoals ‘{{text}}’',
    columnMissing: 'Kies een kolom of voeg er een toe aan het bestand.',
    automatic: 'Automatisch',
    dateOrder: 'Datumvolgorde',
    dateOrders: { dayFirst: 'Dag eerst', monthFirst: 'Maand eerst', yearFirst: 'Jaar eerst' },
    decimalSeparator: 'Decimaalteken',
    decimalPoint: 'Punt (4.25)',
    decimalComma: 'Komma (4,25)',
    unit: 'Gewichtseenheid',
    encoding: 'Tekencodering',
    encodingHint: 'Wijzig dit als letters er verkeerd uitzien.',
    encodings: {
      'utf-8': 'Unicode (UTF-8)',
      'utf-16le': 'Unicode (UTF-16)',
      'windows-1252': 'Westers (Windows)',
      macintosh: 'Westers (Mac)',
      'windows-1250': 'Midden-Europees',
      'windows-1251': 'Cyrillisch',
      'windows-1253': 'Grieks',
      'windows-1254': 'Turks',
      shift_jis: 'Japans',
      gb18030: 'Vereenvoudigd Chinees',
      big5: 'Traditioneel Chinees',
      'euc-kr': 'Koreaans',
    },
    differencePolicy: 'Als het bestand afwijkt',
    differencePolicies: {
      keep: 'Opgeslagen waarden houden',
      update: 'Waarden uit het bestand gebruiken',
      add: 'Beide bewaren',
    },
  },
  notices: {
    columnsDropped_one: 'Deze kolom wordt niet geïmporteerd: {{headers}}.',
    columnsDropped_other: 'Deze kolommen worden niet geïmporteerd: {{headers}}.',
    keepColumns: 'Als notities bewaren',
    columnsKept_one: 'Deze kolom wordt als notitie bewaard: {{headers}}.',
    columnsKept_other: 'Deze kolommen worden als notities bewaard: {{headers}}.',
    dropColumns: 'Weglaten',
    petMissing_one: 'In {{count}} rij staat geen huisdier.',
    petMissing_other: 'In {{count}} rijen staat geen huisdier.',
    fillPetDown: 'Huisdier van de rij erboven gebruiken',
    petFilled_one: '{{count}} rij krijgt het huisdier van de rij erboven.',
    petFilled_other: '{{count}} rijen krijgen het huisdier van de rij erboven.',
    omitRows: 'Zulke rijen weglaten',
    cellsMoved_one: '{{count}} cel is onleesbaar en wordt in de notities van de rij bewaard.',
    cellsMoved_other:
      '{{count}} cellen zijn onleesbaar en worden in de notities van hun rijen bewaard.',
    partialRowsOmitted: 'Rijen met een onleesbare cel worden weggelaten.',
    keepPartialRows: 'Importeren met de cel als notitie',
    sheetsSkipped_one:
      'Dit blad wordt weggelaten: {{names}}. Kies het bij ‘Blad’ om het te importeren.',
    sheetsSkipped_other:
      'Deze bladen worden weggelaten: {{names}}. Kies er een bij ‘Blad’ om het te importeren.',
    mediaOnly:
      'Een spreadsheet vermeldt foto’s en documenten zonder de bestanden, dus ze kunnen niet worden geïmporteerd. Herstel een back-up om ze terug te krijgen.',
    currencyAdopted: 'De valuta wordt {{currency}}, zoals in het bestand.',
    timeZoneAdopted: 'De tijden volgen dan de tijdzone van het bestand: {{timeZone}}.',
    overLimit_one:
      'De gratis versie heeft plaats voor {{max}} huisdieren, dus {{count}} huisdier wordt weggelaten.',
    overLimit_other:
      'De gratis versie heeft plaats voor {{max}} huisdieren, dus {{count}} huisdieren worden weggelaten.',
    seePlans: 'Abonnementen bekijken',
  },
  summary: {
    heading: 'Samenvatting',
    nothingNew: 'Niets nieuws',
    newItems: 'Nieuwe lijstitems',
    duplicates: 'Al opgeslagen, dus overgeslagen',
    differing: 'Opgeslagen met andere waarden',
    leftOut: 'Weggelaten',
    sampleHeading: 'Zo worden de eerste rijen gelezen',
    born: 'Geboren op {{date}}',
    bornAbout: 'Geboren rond {{date}}',
    nextDue: 'Volgende keer op {{date}}',
    paidBack: '{{amount}} vergoed',
    reviewHeading: 'Te controleren rijen',
    line: 'Regel {{number}}',
    sheetLine: '{{sheet}}, rij {{number}}',
    cellInNotes: 'In notities',
    differs: 'Wijkt af',
    difference: '{{header}}: {{saved}} is opgeslagen en in het bestand staat {{file}}.',
    addition: '{{header}}: er is niets opgeslagen en in het bestand staat {{file}}.',
  },
  questions: {
    table: 'Uit de koppen blijkt niet wat er op dit blad staat. Kies de soort gegevens.',
    mapping:
      'Er is geen kolom gevonden voor {{header}}. Kies er een of voeg die toe aan het bestand.',
    pet: 'In dit bestand staat geen huisdier. Kies het huisdier waar het bij hoort.',
    species:
      'Dit bestand heeft geen kolom ‘Diersoort’. Kies één diersoort voor alle huisdieren erin.',
    type: 'Dit bestand heeft geen kolom ‘Soort’. Kies één soort voor alle rijen.',
    dayOrMonthFirst: 'Kies of de dag of de maand vooraan staat in datums zoals ‘{{text}}’.',
    dayMonthOrYearFirst:
      'Kies of de dag, de maand of het jaar vooraan staat in datums zoals ‘{{text}}’.',
    decimalSeparator:
      '‘{{text}}’ kan {{integer}} zijn of een getal met decimalen. Kies het decimaalteken van dit bestand.',
    unit: 'Het gewicht {{amount}} heeft geen eenheid. Kies de eenheid van dit bestand.',
  },
  file: {
    empty: 'Dit bestand is leeg.',
    nullCharacter:
      'Dit bestand bevat een nulteken, dus het is beschadigd of geen CSV-bestand. Sla je spreadsheet opnieuw op als .xlsx of CSV en kies dat bestand.',
    unknownFormat:
      'Dit is geen CSV-bestand of Excel-werkmap. Sla je spreadsheet op als .xlsx of CSV en kies dat bestand.',
    damaged:
      'Deze Excel-werkmap is beschadigd of onvolledig. Open hem, sla hem opnieuw op en kies dat bestand.',
    encrypted:
      'Deze werkmap heeft een wachtwoord. Sla een kopie zonder wachtwoord op en kies dat bestand.',
    xls: 'Dit is een Excel-bestand in de indeling .xls of .xlsb. Open het, sla het op als .xlsx en kies dat bestand.',
    ods: 'Dit is een OpenDocument-bestand (.ods). Open het, sla het op als .xlsx en kies dat bestand.',
    numbers: 'Dit is een Numbers-bestand. Exporteer het in Numbers naar Excel en kies dat bestand.',
    backup:
      'Dit is een back-up, geen spreadsheet. Herstel hem via ‘Back-up en herstel’ in de instellingen.',
    tooLarge: 'Dit bestand is groter dan {{max}} MB. Splits het in kleinere bestanden.',
    unpackedTooLarge:
      'Deze werkmap is uitgepakt groter dan {{max}} MB. Splits hem in kleinere bestanden.',
    tooManyCells:
      'Deze werkmap beslaat meer dan {{max}} cellen. Verwijder losse cellen ver buiten de tabellen, of splits hem.',
    tooManyRows: 'Dit bestand heeft meer dan {{max}} rijen. Splits het in kleinere bestanden.',
  },
  row: {
    quoteInLine:
      'Een aanhalingsteken (") ontbreekt of staat verkeerd, dus deze regel is onleesbaar.',
    quoteInLines:
      'Een aanhalingsteken (") ontbreekt of staat verkeerd, dus de regels {{first}} t/m {{last}} zijn onleesbaar.',
    extraCells:
      'Deze rij heeft meer waarden dan er kolommen zijn. Zet een waarde waar het scheidingsteken van het bestand in staat tussen aanhalingstekens.',
    undecodable:
      'Sommige letters in deze rij zijn onleesbaar. Kies een andere tekencodering of typ ze opnieuw.',
    petLimit:
      'De gratis versie heeft plaats voor {{max}} huisdieren. Neem een abonnement om ‘{{name}}’ toe te voegen.',
    leftOut: 'Deze rij hoort bij ‘{{name}}’, en die wordt weggelaten.',
    unknownPet:
      'Je hebt geen huisdier dat ‘{{name}}’ heet, of het is een ander. Voeg het huisdier eerst toe of importeer het.',
    ambiguousPet:
      '{{total}} huisdieren heten ‘{{name}}’. Geef er een een andere naam, of kies het voor dit bestand.',
    unknownTreatment: 'Dit huisdier heeft de behandeling ‘{{name}}’ niet. Importeer die eerst.',
    ambiguousTreatment:
      'Dit huisdier heeft {{total}} behandelingen die ‘{{name}}’ heten, en uit de rij blijkt niet welke het is.',
  },
  cell: {
    empty: 'Dit mag niet leeg zijn.',
    tooLong: '‘{{text}}’ is te lang voor deze kolom.',
    notNumber: '‘{{text}}’ is geen getal.',
    notDate:
      '‘{{text}}’ is geen datum. Controleer de dag, de maand en het jaar, of schrijf het als 2020-05-27.',
    serialDate:
      '‘{{text}}’ is geen datum. Geef de kolom in je spreadsheet een datumnotatie en sla opnieuw op.',
    futureDate: 'Deze datum mag niet in de toekomst liggen.',
    dueTooEarly: 'De volgende dosis moet na deze gepland staan.',
    hasOffset: '‘{{text}}’ bevat een tijdzone. Schrijf de lokale tijd zonder tijdzone.',
    notTime: '‘{{text}}’ is geen tijd. Schrijf het als 8:30 of 20:30.',
    timeMissing: 'Bij deze datum is een tijd nodig.',
    endBeforeStart: 'De eindtijd mag niet vóór de begintijd liggen.',
    notDuration: '‘{{text}}’ is geen tijdsduur. Schrijf het als 45 s, 30 min of 1 dag.',
    notRepeat:
      'Gebruik ‘dagelijks’, ‘wekelijks’, ‘maandelijks’, ‘jaarlijks’ of iets als ‘elke 3 maanden’, niet ‘{{text}}’.',
    timesMissing: 'Zet alle {{total}} tijden in een kolom ‘Tijd’, zoals 8:00, 14:00, 20:00.',
    notWeekdays: 'Noem dagen van de week, zoals ma, wo, vr, niet ‘{{text}}’.',
    notBoolean: 'Gebruik ‘Ja’ of ‘Nee’, niet ‘{{text}}’.',
    notSex: 'Gebruik ‘mannetje’, ‘vrouwtje’ of ‘onbekend’, niet ‘{{text}}’.',
    notChoice: '‘{{text}}’ is geen geldige waarde voor deze kolom.',
    notMassUnit: '‘{{text}}’ is geen eenheid. Gebruik kg, g, lb of oz.',
    poundsAndOunces:
      '{{pounds}} lb en {{ounces}} oz vormen samen geen gewicht. Gebruik hele lb en minder dan 16 oz.',
    weightRange:
      'Gebruik een gewicht boven 0 en van maximaal {{max}} {{unit}}, niet {{amount}} {{unit}}.',
    rounded:
      'De spreadsheet heeft dit getal ingekort tot ‘{{text}}’. Maak de kolom op als tekst en vul het opnieuw in.',
  },
};
