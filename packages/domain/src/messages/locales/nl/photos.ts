export default {
  add: 'Foto’s toevoegen',
  adding: {
    progress: 'Foto {{number}} van {{total}}',
    stop: 'Stoppen',
    stopped: 'De foto’s hieronder zijn nog niet toegevoegd.',
    title: 'Foto’s worden toegevoegd',
  },
  caption: 'Bijschrift',
  numberedCaption: 'Bijschrift {{number}}',
  dateTaken: 'Gemaakt op',
  delete: {
    button: 'Foto verwijderen',
    message:
      'De foto en het bijschrift worden uit het album van {{name}} verwijderd. Dit kun je niet ongedaan maken.',
    profileMessage:
      'De foto en het bijschrift worden uit het album en het profiel van {{name}} verwijderd. Dit kun je niet ongedaan maken.',
    title: 'Deze foto verwijderen?',
  },
  edit: 'Foto bewerken',
  emptyAlbum: 'Voeg foto’s toe om een album te beginnen.',
  noneChosenMessage: 'Kies er zoveel als je wilt. Waar ze zijn gemaakt, wordt niet opgeslagen.',
  noneChosenTitle: 'Geen foto’s gekozen',
  picker: {
    cameraFailed:
      'Er kon geen foto worden gemaakt. Probeer het opnieuw of kies er een uit je bibliotheek.',
    choosePhoto: 'Foto kiezen',
    choosePhotos: 'Foto’s kiezen',
    libraryFailed:
      'Ophalen uit je bibliotheek is niet gelukt. Controleer je verbinding en je vrije opslagruimte.',
    noCameraForAlbum:
      'Deze app mag de camera niet gebruiken. Je kunt wel foto’s uit je bibliotheek kiezen.',
    noCameraForProfile:
      'Deze app mag de camera niet gebruiken. Je kunt wel een foto of een avatar kiezen.',
    openSettings: 'Instellingen openen',
    takePhoto: 'Foto maken',
  },
  profile: {
    cleared: 'Niet langer de profielfoto',
    remove: 'Foto verwijderen',
    set: 'Ingesteld als profielfoto',
    use: 'Als profielfoto gebruiken',
  },
  removeNumbered: 'Foto {{number}} verwijderen',
  share: 'Foto delen',
  unreadable_one:
    '{{count}} bestand is geen foto die dit apparaat kan openen. Kies een JPEG of PNG.',
  unreadable_other:
    '{{count}} bestanden zijn geen foto’s die dit apparaat kan openen. Kies een JPEG of PNG.',
  unreadableNamed: '‘{{name}}’ is geen foto die dit apparaat kan openen. Kies een JPEG of PNG.',
  viewer: {
    damaged: 'Het bestand van deze foto is beschadigd',
    downloading: 'Foto wordt gedownload',
    empty: 'Geen foto’s',
    missing: 'Deze foto staat nog niet op dit apparaat',
    next: 'Volgende foto',
    notDownloaded: 'De foto wordt gedownload zodra je online en ingelogd bent.',
    notUploaded:
      'De foto verschijnt zodra het apparaat waarop die is toegevoegd, is gesynchroniseerd.',
    position: '{{number}} van {{total}}',
    previous: 'Vorige foto',
  },
};
