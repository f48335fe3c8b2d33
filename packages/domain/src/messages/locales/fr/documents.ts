export default {
  add: 'Ajouter un document',
  attach: 'Joindre un document',
  attachedRecord: 'Joint à cette entrée',
  chooseFile: 'Choisir un fichier',
  deleted: 'Document supprimé',
  edit: 'Modifier {{title}}',
  emptyMessage: 'Gardez ici résultats d’analyses, certificats et factures, en PDF ou en image.',
  emptyTitle: 'Aucun document',
  limits: 'PDF jusqu’à {{maxMegabytes}} Mo, et images.',
  noCamera:
    'L’app n’est pas autorisée à utiliser l’appareil photo. Vous pouvez toujours choisir un fichier ou une photo.',
  noneChosen: 'Aucun fichier choisi',
  notDownloaded:
    'Ce fichier n’est pas encore sur cet appareil. Connectez-vous à Internet et à votre compte pour le télécharger.',
  notUploaded:
    'Ce fichier n’est pas encore là. Il arrivera quand l’appareil qui l’a ajouté se sera synchronisé.',
  openFailed:
    'Impossible d’ouvrir ce fichier. Vérifiez qu’il reste de l’espace sur cet appareil, puis réessayez.',
  oversizedFile:
    '«\u00A0{{name}}\u00A0» dépasse {{maxMegabytes}} Mo. Divisez-le ou enregistrez une copie plus légère.',
  pickFailed:
    'Impossible d’obtenir ce fichier. Copiez-le sur cet appareil, puis choisissez-le à nouveau.',
  remove: 'Retirer le document {{number}}',
  share: 'Partager {{title}}',
  shareFailed:
    'Impossible de partager ce fichier. Vérifiez qu’il reste de l’espace sur cet appareil, puis réessayez.',
  title: 'Titre du document',
  numberedTitle: 'Titre du document {{number}}',
  unreadableImage:
    '«\u00A0{{name}}\u00A0» n’est pas une image que cet appareil peut ouvrir. Choisissez un JPEG ou un PNG.',
  unsupportedFile:
    '«\u00A0{{name}}\u00A0» n’est ni un PDF ni une image. Enregistrez-le en PDF, puis choisissez-le à nouveau.',
  viewerUnavailable:
    'Aucune app n’a ouvert ce fichier. Utilisez «\u00A0Partager\u00A0» pour l’enregistrer ou l’ouvrir ailleurs.',
};
