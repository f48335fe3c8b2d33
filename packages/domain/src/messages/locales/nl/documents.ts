export default {
  add: 'Document toevoegen',
  attach: 'Document bijvoegen',
  attachedRecord: 'Bijlage bij deze registratie',
  chooseFile: 'Bestand kiezen',
  deleted: 'Document verwijderd',
  edit: '{{title}} bewerken',
  emptyMessage: 'Bewaar hier labuitslagen, certificaten en facturen, als pdf of afbeelding.',
  emptyTitle: 'Nog geen documenten',
  limits: 'Pdf’s tot {{maxMegabytes}} MB en afbeeldingen.',
  noCamera: 'Deze app mag de camera niet gebruiken. Je kunt wel een bestand of foto kiezen.',
  noneChosen: 'Geen bestand gekozen',
  notDownloaded:
    'Dit bestand staat nog niet op dit apparaat. Ga online en log in om het te downloaden.',
  notUploaded:
    'Dit bestand is er nog niet. Het komt zodra het apparaat waarop het is toegevoegd, is gesynchroniseerd.',
  openFailed:
    'Dit bestand kon niet worden geopend. Controleer of dit apparaat vrije opslagruimte heeft en probeer het opnieuw.',
  oversizedFile:
    '‘{{name}}’ is groter dan {{maxMegabytes}} MB. Splits het bestand of sla een kleinere kopie op.',
  pickFailed:
    'Dat bestand kon niet worden opgehaald. Kopieer het naar dit apparaat en kies het opnieuw.',
  remove: 'Document {{number}} verwijderen',
  share: '{{title}} delen',
  shareFailed:
    'Dit bestand kon niet worden gedeeld. Controleer of dit apparaat vrije opslagruimte heeft en probeer het opnieuw.',
  title: 'Documenttitel',
  numberedTitle: 'Documenttitel {{number}}',
  unreadableImage:
    '‘{{name}}’ is geen afbeelding die dit apparaat kan openen. Kies een JPEG of PNG.',
  unsupportedFile:
    '‘{{name}}’ is geen pdf of afbeelding. Sla het bestand op als pdf en kies het opnieuw.',
  viewerUnavailable:
    'Dit bestand kon niet worden getoond. Via ‘Delen’ kun je het opslaan of in een andere app openen.',
};
