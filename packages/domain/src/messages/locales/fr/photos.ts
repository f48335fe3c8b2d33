export default {
  add: 'Ajouter des photos',
  adding: {
    progress: 'Photo {{number}} sur {{total}}',
    stop: 'Arrêter',
    stopped: 'Les photos ci-dessous n’ont pas encore été ajoutées.',
    title: 'Ajout des photos',
  },
  caption: 'Légende',
  numberedCaption: 'Légende {{number}}',
  dateTaken: 'Date de la photo',
  delete: {
    button: 'Supprimer la photo',
    message: '{{name}} n’aura plus cette photo ni sa légende dans son album. C’est irréversible.',
    profileMessage:
      '{{name}} n’aura plus cette photo ni sa légende dans son album et son profil. C’est irréversible.',
    title: 'Supprimer cette photo\u00A0?',
  },
  edit: 'Modifier la photo',
  emptyAlbum: 'Ajoutez des photos pour commencer un album.',
  noneChosenMessage:
    'Choisissez-en autant que vous voulez. Le lieu de la prise de vue n’est pas enregistré.',
  noneChosenTitle: 'Aucune photo choisie',
  picker: {
    cameraFailed:
      'Impossible de prendre une photo. Réessayez, ou choisissez-en une dans votre photothèque.',
    choosePhoto: 'Choisir une photo',
    choosePhotos: 'Choisir des photos',
    libraryFailed:
      'Impossible de récupérer cet élément de votre photothèque. Vérifiez votre connexion et l’espace disponible.',
    noCameraForAlbum:
      'L’app n’est pas autorisée à utiliser l’appareil photo. Vous pouvez toujours choisir des photos dans votre photothèque.',
    noCameraForProfile:
      'L’app n’est pas autorisée à utiliser l’appareil photo. Vous pouvez toujours choisir une photo ou un avatar.',
    openSettings: 'Ouvrir les réglages',
    takePhoto: 'Prendre une photo',
  },
  profile: {
    cleared: 'Ce n’est plus la photo de profil',
    remove: 'Retirer la photo',
    set: 'Photo de profil définie',
    use: 'Utiliser comme photo de profil',
  },
  removeNumbered: 'Retirer la photo {{number}}',
  share: 'Partager la photo',
  unreadable_one:
    '{{count}} fichier n’est pas une photo que cet appareil peut ouvrir. Choisissez un JPEG ou un PNG.',
  unreadable_many:
    '{{count}} fichiers ne sont pas des photos que cet appareil peut ouvrir. Choisissez un JPEG ou un PNG.',
  unreadable_other:
    '{{count}} fichiers ne sont pas des photos que cet appareil peut ouvrir. Choisissez un JPEG ou un PNG.',
  unreadableNamed:
    '«\u00A0{{name}}\u00A0» n’est pas une photo que cet appareil peut ouvrir. Choisissez un JPEG ou un PNG.',
  viewer: {
    damaged: 'Le fichier de cette photo est endommagé',
    downloading: 'Téléchargement de la photo',
    empty: 'Aucune photo',
    missing: 'Cette photo n’est pas encore sur cet appareil',
    next: 'Photo suivante',
    notDownloaded: 'Elle sera téléchargée dès votre connexion à Internet et à votre compte.',
    notUploaded: 'Elle apparaîtra quand l’appareil qui l’a ajoutée se sera synchronisé.',
    position: '{{number}} sur {{total}}',
    previous: 'Photo précédente',
  },
};
