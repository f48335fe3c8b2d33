export default {
  title: 'Back-up en herstel',
  records: 'Registraties',
  create: {
    button: 'Nu back-up maken',
    description:
      'Alles zit in één bestand. Bewaar het in je cloudopslag of op een computer, en gebruik het om over te stappen naar een nieuwe telefoon.',
    failed:
      'De back-up is niet gelukt. Controleer of dit apparaat vrije opslagruimte heeft en probeer het opnieuw.',
    fileName: 'huisdierdossiers-back-up-{{date}}',
    heading: 'Back-up maken',
    lastBackup: 'Laatste back-up: {{time}}',
    none: 'Nog geen back-up',
    saved: 'Back-up opgeslagen. Bewaar een kopie buiten dit apparaat.',
    savedAnswer: 'Ja, opgeslagen',
    savedQuestion: 'Is het bestand opgeslagen? De app kan niet zien waar het is gebleven.',
    sendButton: 'Naar andere app sturen',
  },
  locations: {
    android:
      'Je gegevens staan op deze telefoon. Als de Google-back-up aanstaat, gaan ze daarin mee zolang ze samen kleiner zijn dan 25 MB, maar foto’s en documenten niet.',
    heading: 'Waar je gegevens staan',
    ios: 'Je gegevens, foto’s en documenten staan op dit apparaat, en in de reservekopie in iCloud of op je computer als die aanstaat.',
    synced: 'Wat is gesynchroniseerd, staat ook in je account.',
    web: 'Je gegevens, foto’s en documenten staan in deze browser. Als je de sitegegevens wist, ben je ze kwijt.',
  },
  omissions: {
    files_one:
      'In het bestand ontbreekt {{count}} foto of document dat niet op dit apparaat staat. Log in, ga online en probeer het opnieuw voor een volledig bestand.',
    files_other:
      'In het bestand ontbreken {{count}} foto’s of documenten die niet op dit apparaat staan. Log in, ga online en probeer het opnieuw voor een volledig bestand.',
    rows_one: '{{count}} registratie is op dit apparaat beschadigd en wordt niet hersteld.',
    rows_other: '{{count}} registraties zijn op dit apparaat beschadigd en worden niet hersteld.',
    shards:
      'Sommige gegevens op dit apparaat zijn onleesbaar en ontbreken in deze back-up. Bewaar ook je eerdere back-ups.',
  },
  restore: {
    button: 'Herstellen',
    chooseFile: 'Back-upbestand kiezen',
    createdAt: 'Back-up van {{time}}',
    description:
      'Haal de inhoud van een back-up terug, of voeg een huisdier toe waarvan een andere eigenaar je het dossier heeft gestuurd. Je ziet wat er in het bestand zit voordat er iets verandert.',
    done: 'Back-up hersteld',
    effect:
      'Huisdieren en gegevens die je sinds deze back-up hebt verwijderd, komen terug. Wat je hebt toegevoegd of gewijzigd, blijft. Een dosis waarvan je de status hebt gewist, wordt niet opnieuw ingevuld.',
    failed:
      'Het herstellen is niet voltooid. Er is niets verloren gegaan. Controleer of dit apparaat vrije opslagruimte heeft en probeer het opnieuw.',
    heading: 'Herstellen',
    noPets: 'Geen huisdieren',
    omittedFiles_one:
      '{{count}} foto of document zit niet in dit bestand. Als het in je account staat, wordt het gedownload zodra je inlogt.',
    omittedFiles_other:
      '{{count}} foto’s of documenten zitten niet in dit bestand. Wat daarvan in je account staat, wordt gedownload zodra je inlogt.',
    petLimit:
      'Dit bestand en dit apparaat bevatten samen {{petCount}} huisdieren, en de gratis versie heeft plaats voor {{limit}}. Neem een abonnement om ze samen te voegen, of herstel op een apparaat zonder andere huisdieren.',
    petLimitTitle: 'Te veel huisdieren om te herstellen',
    seePlans: 'Abonnementen bekijken',
    title: 'Deze back-up herstellen?',
  },
  receive: {
    archived: '{{name}} was bij het versturen gearchiveerd, dus kijk in je archief.',
    button: 'Aan mijn huisdieren toevoegen',
    createdAt: 'Gedeeld op {{time}}',
    done: 'Het dossier van {{name}} is toegevoegd',
    effect: 'Je eigen huisdieren, lijsten en instellingen blijven zoals ze zijn.',
    omittedFiles_one:
      'In dit bestand ontbreekt {{count}} foto of document. Vraag de afzender om een volledig bestand.',
    omittedFiles_other:
      'In dit bestand ontbreken {{count}} foto’s of documenten. Vraag de afzender om een volledig bestand.',
    title: 'Dossier van dit huisdier toevoegen?',
  },
  share: {
    button: 'Bestand delen',
    contents:
      'Het bestand bevat het profiel, de notities, registraties, foto’s en documenten, met bij elke dosis wie die heeft gegeven. Er staat niets in over je andere huisdieren.',
    costsInDocuments: 'Bedragen die in notities of documenten staan, gaan altijd mee.',
    failed:
      'Het bestand kon niet worden gemaakt. Controleer of dit apparaat vrije opslagruimte heeft en probeer het opnieuw.',
    fileName: '{{name}} dossier {{date}}',
    includeCosts: 'Met kosten en vergoedingen',
    instructions:
      'Een nieuwe eigenaar voegt het in de app toe via ‘Instellingen’, ‘Back-up en herstel’. Het is een kopie: latere wijzigingen worden niet gedeeld.',
    title: 'Dossier delen',
  },
  errors: {
    compression:
      'De app kan de compressie van dit zipbestand niet lezen. Pak het uit en zip het opnieuw met de standaardinstellingen.',
    corruptEntry: 'Deze back-up is beschadigd. ‘{{name}}’ bevat fouten.',
    empty: 'Deze back-up is beschadigd. Het bestand is leeg.',
    invalidDocument: 'Deze back-up is beschadigd. {{cause}}',
    invalidEncoding: 'Deze back-up is beschadigd. ‘{{name}}’ is geen UTF-8-tekst.',
    invalidFile: 'Deze back-up is beschadigd. ‘{{name}}’ is geen .{{extension}}-bestand.',
    invalidJson: 'Deze back-up is beschadigd. ‘{{name}}’ is geen geldige JSON. {{cause}}',
    invalidRow:
      'Deze back-up is beschadigd. Rij {{rowNumber}} van ‘{{table}}’ is ongeldig. {{cause}}',
    missingDocument: 'Dit is geen back-up van Pet Record Manager. ‘{{name}}’ zit er niet in.',
    missingEntry: 'Deze back-up is beschadigd. ‘{{name}}’ ontbreekt.',
    newerVersion:
      'Deze back-up is met een nieuwere versie van de app gemaakt. Werk de app bij om hem te herstellen.',
    notZip:
      'Dit is geen back-up van Pet Record Manager. Kies het .zip-bestand. Is dat uitgepakt, zip de map dan opnieuw.',
    otherApp: 'Dit is geen back-up van Pet Record Manager. Hij is door een andere app gemaakt.',
    password:
      'Dit zipbestand heeft een wachtwoord. Pak het uit en zip het opnieuw zonder wachtwoord.',
    severalBackups: 'Dit zipbestand bevat meerdere back-ups. Zip er één apart.',
    truncated:
      'Deze back-up is beschadigd. Het einde van het bestand ontbreekt of is onleesbaar. Kopieer of download het opnieuw.',
    unknownTable: 'Deze back-up is beschadigd. Er is geen tabel met de naam ‘{{table}}’.',
    unreadable:
      'Dit bestand kon niet worden gelezen. Kopieer het naar dit apparaat en kies het opnieuw.',
  },
  rowFaults: {
    duplicateId: 'Een eerdere rij heeft dezelfde ID.',
    missingPet: 'Het bijbehorende huisdier zit niet in de back-up.',
  },
  limits: {
    documentBytes: 'Deze back-up is te groot. De limiet is 200 MB aan registraties.',
    entryCount: 'Deze back-up is te groot. De limiet is 50.000 bestanden.',
    fileBytes: 'Deze back-up is te groot. De limiet is 32 MB per foto of document.',
    fileCount: 'Deze back-up is te groot. De limiet is 20.000 foto’s en documenten.',
    outlineLength: 'Deze back-up is te groot. De limiet is 4 MB aan tekst buiten de registraties.',
    rowLength: 'Deze back-up is te groot. De limiet is 500 kB per registratie.',
    rowContainerCount:
      'Deze back-up is te groot. De limiet is 20 lijsten of objecten per registratie.',
    unpackedBytes: 'Deze back-up is te groot. De limiet is 16 GB na het uitpakken.',
  },
  progress: {
    downloading: 'Foto’s en documenten downloaden',
    writing: 'Bestand maken',
    checking: 'Back-up controleren',
    restoringFiles: 'Foto’s en documenten herstellen',
    comparing: 'Gegevens vergelijken',
    restoringRecords: 'Gegevens herstellen',
  },
};
