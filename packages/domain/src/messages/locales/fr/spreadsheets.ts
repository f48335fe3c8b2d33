export default {
  labeledText: '{{header}}\u00A0: {{text}}',
  quotedText: '«\u00A0{{text}}\u00A0»',
  unnamedColumn: 'Colonne {{number}}',
  progress: {
    comparing: 'Recherche des doublons',
    reading: 'Lecture du fichier',
    checking: 'Vérification de chaque ligne',
    saving: 'Enregistrement',
    undoing: 'Annulation de l’import',
    collecting: 'Collecte des entrées',
    writing: 'Écriture du fichier',
  },
  export: {
    title: 'Exporter',
    failed: 'Export impossible. Vérifiez qu’il reste de l’espace sur cet appareil, puis réessayez.',
    nothing: 'Rien à exporter pour le moment',
    workbookHeading: 'Tout dans un seul fichier',
    workbook: 'Classeur (.xlsx)',
    workbookContents: 'Une feuille par catégorie',
    workbookHint:
      'Pour votre tableur, ou à importer dans cette app. Les photos et documents sont seulement listés\u00A0: leurs fichiers se trouvent dans une sauvegarde.',
    calendarHeading: 'Calendrier',
    calendar: 'Fichier de calendrier (.ics)',
    calendarHint:
      'Pour votre app de calendrier, avec répétitions et rappels. Les animaux archivés sont exclus.',
    calendarHintIos:
      'Sur iPhone ou iPad, Calendrier ne figure pas parmi les apps de partage. Envoyez-vous le fichier par e-mail, ouvrez-le dans Mail et touchez «\u00A0Tout ajouter\u00A0».',
    csvHeading: 'Une seule catégorie (.csv)',
    listsContents: 'Espèces, types et groupes',
    workbookName: 'dossiers-animaux-{{date}}',
    calendarName: 'calendrier-animaux-{{date}}',
    csvName: '{{table}}-{{date}}',
  },
  import: {
    title: 'Importer',
    introductionTitle: 'Importez une feuille de calcul',
    introduction:
      'Choisissez un classeur Excel (.xlsx) ou un fichier CSV d’animaux, de pesées, de mesures, de vaccinations, de visites ou d’autres entrées. Vous verrez un aperçu avant tout enregistrement.',
    chooseFile: 'Choisir un fichier',
    change: 'Changer',
    changeFile: 'Changer de fichier',
    rowCount_one: '{{count}} ligne',
    rowCount_many: '{{count}} lignes',
    rowCount_other: '{{count}} lignes',
    readFailed: 'Impossible de lire ce fichier. Copiez-le sur cet appareil, puis réessayez.',
    saveFailed:
      'Certaines lignes n’ont pas pu être enregistrées. Vérifiez qu’il reste de l’espace sur cet appareil, puis réessayez. Aucune ligne n’est enregistrée deux fois.',
    petDeleted: 'Cet animal a été supprimé. Choisissez-en un autre.',
    save: 'Importer',
    saveRows_one: 'Importer {{count}} ligne',
    saveRows_many: 'Importer {{count}} lignes',
    saveRows_other: 'Importer {{count}} lignes',
    imported_one: '{{count}} ligne importée',
    imported_many: '{{count}} lignes importées',
    imported_other: '{{count}} lignes importées',
    done: 'Terminé',
    undo: 'Annuler l’import',
    undone: 'L’import est annulé.',
    anotherFile: 'Importer un autre fichier',
    anotherSheet: 'Importer une autre feuille',
  },
  options: {
    sheet: 'Feuille',
    allSheets: 'Toutes les feuilles',
    table: 'Importer comme',
    fromFile: 'Comme dans le fichier',
    petWithSpecies: '{{name}} ({{species}})',
    noPets: 'Ajoutez ou importez d’abord vos animaux.',
    showDetails: 'Modifier colonnes et formats',
    hideDetails: 'Masquer colonnes et formats',
    columnFor: 'Colonne pour «\u00A0{{header}}\u00A0»',
    columnExample: 'Par exemple «\u00A0{{text}}\u00A0»',
    columnMissing: 'Choisissez une colonne, ou ajoutez-en une au fichier.',
    automatic: 'Automatique',
    dateOrder: 'Format de date',
    dateOrders: {
      dayFirst: 'Jour d’abord',
      monthFirst: 'Mois d’abord',
      yearFirst: 'Année d’abord',
    },
    decimalSeparator: 'Séparateur décimal',
    decimalPoint: 'Point (4.25)',
    decimalComma: 'Virgule (4,25)',
    unit: 'Unité de poids',
    encoding: 'Encodage du texte',
    encodingHint: 'Changez-le si des lettres s’affichent mal.',
    encodings: {
      'utf-8': 'Unicode (UTF-8)',
      'utf-16le': 'Unicode (UTF-16)',
      'windows-1252': 'Occidental (Windows)',
      macintosh: 'Occidental (Mac)',
      'windows-1250': 'Europe centrale',
      'windows-1251': 'Cyrillique',
      'windows-1253': 'Grec',
      'windows-1254': 'Turc',
      shift_jis: 'Japonais',
      gb18030: 'Chinois simplifié',
      big5: 'Chinois traditionnel',
      'euc-kr': 'Coréen',
    },
    differencePolicy: 'Si le fichier diffère',
    differencePolicies: {
      keep: 'Garder ce qui est enregistré',
      update: 'Utiliser les valeurs du fichier',
      add: 'Garder les deux',
    },
  },
  notices: {
    columnsDropped_one: 'Cette colonne ne sera pas importée\u00A0: {{headers}}.',
    columnsDropped_many: 'Ces colonnes ne seront pas importées\u00A0: {{headers}}.',
    columnsDropped_other: 'Ces colonnes ne seront pas importées\u00A0: {{headers}}.',
    keepColumns: 'Garder en notes',
    columnsKept_one: 'Cette colonne sera gardée en notes\u00A0: {{headers}}.',
    columnsKept_many: 'Ces colonnes seront gardées en notes\u00A0: {{headers}}.',
    columnsKept_other: 'Ces colonnes seront gardées en notes\u00A0: {{headers}}.',
    dropColumns: 'Exclure',
    petMissing_one: '{{count}} ligne n’indique pas son animal.',
    petMissing_many: '{{count}} lignes n’indiquent pas leur animal.',
    petMissing_other: '{{count}} lignes n’indiquent pas leur animal.',
    fillPetDown: 'Reprendre l’animal de la ligne précédente',
    petFilled_one: '{{count}} ligne reprend l’animal de la ligne précédente.',
    petFilled_many: '{{count}} lignes reprennent l’animal de la ligne précédente.',
    petFilled_other: '{{count}} lignes reprennent l’animal de la ligne précédente.',
    omitRows: 'Exclure ces lignes',
    cellsMoved_one:
      '{{count}} cellule est illisible\u00A0: elle sera gardée dans les notes de sa ligne.',
    cellsMoved_many:
      '{{count}} cellules sont illisibles\u00A0: elles seront gardées dans les notes de leur ligne.',
    cellsMoved_other:
      '{{count}} cellules sont illisibles\u00A0: elles seront gardées dans les notes de leur ligne.',
    partialRowsOmitted: 'Les lignes qui ont une cellule illisible seront exclues.',
    keepPartialRows: 'Les importer avec la cellule en notes',
    sheetsSkipped_one:
      'Cette feuille sera exclue\u00A0: {{names}}. Choisissez-la sous «\u00A0Feuille\u00A0» pour l’importer.',
    sheetsSkipped_many:
      'Ces feuilles seront exclues\u00A0: {{names}}. Choisissez-en une sous «\u00A0Feuille\u00A0» pour l’importer.',
    sheetsSkipped_other:
      'Ces feuilles seront exclues\u00A0: {{names}}. Choisissez-en une sous «\u00A0Feuille\u00A0» pour l’importer.',
    mediaOnly:
      'Une feuille de calcul liste les photos et documents sans leurs fichiers\u00A0: ils ne peuvent donc pas être importés. Restaurez une sauvegarde pour les récupérer.',
    currencyAdopted: 'La devise sera {{currency}}, comme dans le fichier.',
    timeZoneAdopted: 'Les heures suivront le fuseau horaire du fichier, {{timeZone}}.',
    overLimit_one:
      'La formule gratuite accepte {{max}} animaux\u00A0: {{count}} animal sera donc exclu.',
    overLimit_many:
      'La formule gratuite accepte {{max}} animaux\u00A0: {{count}} animaux seront donc exclus.',
    overLimit_other:
      'La formule gratuite accepte {{max}} animaux\u00A0: {{count}} animaux seront donc exclus.',
    seePlans: 'Voir les formules',
  },
  summary: {
    heading: 'Résumé',
    nothingNew: 'Rien de nouveau',
    newItems: 'Nouveaux éléments de liste',
    duplicates: 'Déjà enregistrées, donc ignorées',
    differing: 'Enregistrées avec d’autres valeurs',
    leftOut: 'Hors import',
    sampleHeading: 'Aperçu des premières lignes',
    born: 'Naissance le {{date}}',
    bornAbout: 'Naissance vers le {{date}}',
    nextDue: 'Prochaine échéance le {{date}}',
    paidBack: 'Remboursé\u00A0: {{amount}}',
    reviewHeading: 'Lignes à vérifier',
    line: 'Ligne {{number}}',
    sheetLine: '{{sheet}}, ligne {{number}}',
    cellInNotes: 'En notes',
    differs: 'Diffère',
    difference:
      '{{header}}\u00A0: la valeur enregistrée est {{saved}}, et le fichier indique {{file}}.',
    addition: '{{header}}\u00A0: rien n’est enregistré, et le fichier indique {{file}}.',
  },
  questions: {
    table: 'Les en-têtes n’indiquent pas ce que contient cette feuille. Choisissez sa catégorie.',
    mapping: 'Aucune colonne trouvée pour {{header}}. Choisissez-en une, ou ajoutez-la au fichier.',
    pet: 'Ce fichier n’indique aucun animal. Choisissez celui qu’il concerne.',
    species: 'Ce fichier n’a pas de colonne Espèce. Choisissez une espèce pour tous ses animaux.',
    type: 'Ce fichier n’a pas de colonne Type. Choisissez un type pour toutes ses lignes.',
    dayOrMonthFirst:
      'Indiquez si le jour ou le mois vient en premier dans les dates comme «\u00A0{{text}}\u00A0».',
    dayMonthOrYearFirst:
      'Indiquez si le jour, le mois ou l’année vient en premier dans les dates comme «\u00A0{{text}}\u00A0».',
    decimalSeparator:
      '«\u00A0{{text}}\u00A0» peut valoir {{integer}} ou être un nombre décimal. Choisissez le séparateur décimal de ce fichier.',
    unit: 'Le poids {{amount}} n’a pas d’unité. Choisissez l’unité de ce fichier.',
  },
  file: {
    empty: 'Ce fichier est vide.',
    nullCharacter:
      'Ce fichier contient un caractère nul, il est donc endommagé ou n’est pas un CSV. Enregistrez à nouveau votre feuille de calcul en .xlsx ou en CSV et choisissez ce fichier.',
    unknownFormat:
      'Ce n’est ni un fichier CSV ni un classeur Excel. Enregistrez votre feuille de calcul en .xlsx ou en CSV et choisissez ce fichier.',
    damaged:
      'Ce classeur Excel est endommagé ou incomplet. Ouvrez-le, réenregistrez-le et choisissez le nouveau fichier.',
    encrypted:
      'Ce classeur a un mot de passe. Enregistrez une copie sans mot de passe et choisissez-la.',
    xls: 'C’est un fichier Excel au format .xls ou .xlsb. Ouvrez-le, enregistrez-le en .xlsx et choisissez le nouveau fichier.',
    ods: 'C’est un fichier OpenDocument (.ods). Ouvrez-le, enregistrez-le en .xlsx et choisissez le nouveau fichier.',
    numbers:
      'C’est un fichier Numbers. Dans Numbers, exportez-le vers Excel et choisissez le nouveau fichier.',
    backup:
      'C’est une sauvegarde, pas une feuille de calcul. Restaurez-la dans Réglages, Sauvegardes.',
    tooLarge: 'Ce fichier dépasse {{max}} Mo. Divisez-le en fichiers plus petits.',
    unpackedTooLarge:
      'Ce classeur dépasse {{max}} Mo une fois décompressé. Divisez-le en fichiers plus petits.',
    tooManyCells:
      'Ce classeur s’étend sur plus de {{max}} cellules. Supprimez les cellules isolées loin de ses tableaux, ou divisez-le.',
    tooManyRows: 'Ce fichier a plus de {{max}} lignes. Divisez-le en fichiers plus petits.',
  },
  row: {
    quoteInLine: 'Un guillemet (") manque ou est mal placé\u00A0: cette ligne est illisible.',
    quoteInLines:
      'Un guillemet (") manque ou est mal placé\u00A0: les lignes {{first}} à {{last}} sont illisibles.',
    extraCells:
      'Cette ligne a plus de valeurs qu’il n’y a de colonnes. Mettez entre guillemets droits toute valeur qui contient le séparateur du fichier.',
    undecodable:
      'Certaines lettres de cette ligne sont illisibles. Choisissez un autre encodage, ou saisissez-les à nouveau.',
    petLimit:
      'La formule gratuite accepte {{max}} animaux. Abonnez-vous pour ajouter «\u00A0{{name}}\u00A0».',
    leftOut: 'Cette ligne concerne «\u00A0{{name}}\u00A0», qui ne fait pas partie de l’import.',
    unknownPet:
      'Vous n’avez pas d’animal nommé «\u00A0{{name}}\u00A0», ou ce n’est pas le même. Ajoutez-le ou importez-le d’abord.',
    ambiguousPet:
      '{{total}} animaux s’appellent «\u00A0{{name}}\u00A0». Renommez-en un, ou choisissez celui de ce fichier.',
    unknownTreatment:
      'Cet animal n’a pas ce traitement\u00A0: «\u00A0{{name}}\u00A0». Importez-le d’abord.',
    ambiguousTreatment:
      'Cet animal a {{total}} traitements nommés «\u00A0{{name}}\u00A0», et la ligne ne précise pas lequel.',
  },
  cell: {
    empty: 'Cette cellule ne peut pas être vide.',
    tooLong: '«\u00A0{{text}}\u00A0» est trop long pour cette colonne.',
    notNumber: '«\u00A0{{text}}\u00A0» n’est pas un nombre.',
    notDate:
      '«\u00A0{{text}}\u00A0» n’est pas une date. Vérifiez le jour, le mois et l’année, ou écrivez-la sous la forme 2020-05-27.',
    serialDate:
      '«\u00A0{{text}}\u00A0» n’est pas une date. Mettez la colonne au format date dans votre tableur et réenregistrez le fichier.',
    futureDate: 'Cette date ne peut pas être dans le futur.',
    dueTooEarly: 'La prochaine prise doit être prévue après celle-ci.',
    hasOffset:
      '«\u00A0{{text}}\u00A0» comporte un fuseau horaire. Écrivez l’heure locale sans fuseau.',
    notTime: '«\u00A0{{text}}\u00A0» n’est pas une heure. Écrivez-la sous la forme 8:30 ou 20:30.',
    timeMissing: 'Il manque l’heure à cette date.',
    endBeforeStart: 'L’heure de fin ne peut pas précéder l’heure de début.',
    notDuration:
      '«\u00A0{{text}}\u00A0» n’est pas une durée. Écrivez-la sous la forme 45 s, 30 min ou 1 jour.',
    notRepeat:
      'Utilisez Quotidien, Hebdomadaire, Mensuel, Annuel ou une formule comme «\u00A0tous les 3 mois\u00A0», et non «\u00A0{{text}}\u00A0».',
    timesMissing:
      'Indiquez les {{total}} horaires dans une colonne Heure, par exemple 8:00, 14:00, 20:00.',
    notWeekdays:
      'Indiquez des jours de la semaine, comme lun, mer, ven, et non «\u00A0{{text}}\u00A0».',
    notBoolean: 'Utilisez Oui ou Non à la place de «\u00A0{{text}}\u00A0».',
    notSex: 'Utilisez Mâle, Femelle ou Inconnu à la place de «\u00A0{{text}}\u00A0».',
    notChoice: '«\u00A0{{text}}\u00A0» ne fait pas partie des valeurs admises dans cette colonne.',
    notMassUnit: '«\u00A0{{text}}\u00A0» n’est pas une unité. Utilisez kg, g, lb ou oz.',
    poundsAndOunces:
      '{{pounds}} lb et {{ounces}} oz ne forment pas un poids. Utilisez des livres entières et moins de 16 onces.',
    weightRange:
      'Utilisez un poids supérieur à 0 et de {{max}} {{unit}} au plus, et non {{amount}} {{unit}}.',
    rounded:
      'Le tableur a raccourci ce nombre en «\u00A0{{text}}\u00A0». Mettez la colonne au format texte et saisissez-le à nouveau.',
  },
};
