export default {
  title: 'Sauvegardes',
  records: 'Entrées',
  create: {
    button: 'Sauvegarder',
    description:
      'Un seul fichier contient tout. Gardez-le dans votre cloud ou sur un ordinateur, et utilisez-le pour changer de téléphone.',
    failed:
      'Impossible de créer la sauvegarde. Vérifiez qu’il reste de l’espace sur cet appareil, puis réessayez.',
    fileName: 'sauvegarde-animaux-{{date}}',
    heading: 'Sauvegarde',
    lastBackup: 'Dernière sauvegarde\u00A0: {{time}}',
    none: 'Aucune sauvegarde',
    saved: 'Sauvegarde enregistrée. Gardez-en une copie ailleurs que sur cet appareil.',
    savedAnswer: 'Oui, il est enregistré',
    savedQuestion:
      'Le fichier a-t-il été enregistré\u00A0? L’app ne peut pas voir où il a été envoyé.',
    sendButton: 'Envoyer à une autre app',
  },
  locations: {
    android:
      'Vos données sont conservées sur ce téléphone. Sa sauvegarde Google, si elle est activée, les inclut tant qu’elles font moins de 25 Mo, mais sans les photos ni les documents.',
    heading: 'Où sont vos données',
    ios: 'Vos données, photos et documents sont conservés sur cet appareil, et dans sa sauvegarde iCloud ou sur ordinateur si elle est activée.',
    synced: 'Tout ce qui a été synchronisé est aussi conservé dans votre compte.',
    web: 'Vos données, photos et documents sont conservés dans ce navigateur. Effacer ses données de site les supprime.',
  },
  omissions: {
    files_one:
      'Il manque au fichier {{count}} photo ou document qui n’est pas sur cet appareil. Pour un fichier complet, connectez-vous à Internet et à votre compte, puis réessayez.',
    files_many:
      'Il manque au fichier {{count}} photos ou documents qui ne sont pas sur cet appareil. Pour un fichier complet, connectez-vous à Internet et à votre compte, puis réessayez.',
    files_other:
      'Il manque au fichier {{count}} photos ou documents qui ne sont pas sur cet appareil. Pour un fichier complet, connectez-vous à Internet et à votre compte, puis réessayez.',
    rows_one: '{{count}} entrée est endommagée sur cet appareil et ne sera pas restaurée.',
    rows_many: '{{count}} entrées sont endommagées sur cet appareil et ne seront pas restaurées.',
    rows_other: '{{count}} entrées sont endommagées sur cet appareil et ne seront pas restaurées.',
    shards:
      'Certaines entrées de cet appareil sont illisibles et manquent donc à cette sauvegarde. Gardez aussi vos sauvegardes précédentes.',
  },
  restore: {
    button: 'Restaurer',
    chooseFile: 'Choisir une sauvegarde',
    createdAt: 'Sauvegarde du {{time}}',
    description:
      'Récupérez le contenu d’une sauvegarde, ou ajoutez un animal dont un autre propriétaire vous a envoyé le dossier. Vous verrez le contenu du fichier avant tout changement.',
    done: 'Sauvegarde restaurée',
    effect:
      'Les animaux et les entrées supprimés depuis cette sauvegarde reviennent. Vos ajouts et modifications sont conservés, et une prise dont vous avez retiré le statut reste non renseignée.',
    failed:
      'Impossible de terminer la restauration. Rien n’a été perdu. Vérifiez qu’il reste de l’espace sur cet appareil, puis réessayez.',
    heading: 'Restauration',
    noPets: 'Aucun animal',
    omittedFiles_one:
      'Il manque {{count}} photo ou document dans ce fichier. Ce qui se trouve dans votre compte sera téléchargé dès votre connexion.',
    omittedFiles_many:
      'Il manque {{count}} photos ou documents dans ce fichier. Ce qui se trouve dans votre compte sera téléchargé dès votre connexion.',
    omittedFiles_other:
      'Il manque {{count}} photos ou documents dans ce fichier. Ce qui se trouve dans votre compte sera téléchargé dès votre connexion.',
    petLimit:
      'Ce fichier et cet appareil totalisent {{petCount}} animaux, et la formule gratuite en accepte {{limit}}. Abonnez-vous pour les réunir, ou restaurez sur un appareil sans autre animal.',
    petLimitTitle: 'Trop d’animaux à restaurer',
    seePlans: 'Voir les formules',
    title: 'Restaurer cette sauvegarde\u00A0?',
  },
  receive: {
    archived: '{{name}} était dans les archives lors de l’envoi\u00A0: regardez dans vos archives.',
    button: 'Ajouter à mes animaux',
    createdAt: 'Partagé le {{time}}',
    done: 'Dossier ajouté\u00A0: {{name}}',
    effect: 'Vos propres animaux, listes et réglages ne changent pas.',
    omittedFiles_one:
      'Il manque {{count}} photo ou document dans ce fichier. Demandez un fichier complet à l’expéditeur.',
    omittedFiles_many:
      'Il manque {{count}} photos ou documents dans ce fichier. Demandez un fichier complet à l’expéditeur.',
    omittedFiles_other:
      'Il manque {{count}} photos ou documents dans ce fichier. Demandez un fichier complet à l’expéditeur.',
    title: 'Ajouter le dossier de cet animal\u00A0?',
  },
  share: {
    button: 'Partager le fichier',
    contents:
      'Le fichier contient le profil, les notes, les entrées, les photos et les documents, avec le nom de qui a donné chaque prise. Il ne contient rien sur vos autres animaux.',
    costsInDocuments: 'Les montants écrits dans des notes ou des documents sont toujours inclus.',
    failed:
      'Impossible de créer le fichier. Vérifiez qu’il reste de l’espace sur cet appareil, puis réessayez.',
    fileName: 'Dossier {{name}} {{date}}',
    includeCosts: 'Inclure les frais et les remboursements',
    instructions:
      'Le nouveau propriétaire l’ajoute à son app dans Réglages, Sauvegardes. Il reçoit une copie\u00A0: les modifications ultérieures ne sont pas partagées.',
    title: 'Partager son dossier',
  },
  errors: {
    compression:
      'Ce fichier ZIP utilise une compression que l’app ne peut pas lire. Décompressez-le, puis recompressez-le avec les réglages standard.',
    corruptEntry: 'Cette sauvegarde est endommagée. «\u00A0{{name}}\u00A0» est corrompu.',
    empty: 'Cette sauvegarde est endommagée. Le fichier est vide.',
    invalidDocument: 'Cette sauvegarde est endommagée. {{cause}}',
    invalidEncoding:
      'Cette sauvegarde est endommagée. «\u00A0{{name}}\u00A0» n’est pas un texte UTF-8.',
    invalidFile:
      'Cette sauvegarde est endommagée. «\u00A0{{name}}\u00A0» n’est pas un fichier .{{extension}}.',
    invalidJson:
      'Cette sauvegarde est endommagée. «\u00A0{{name}}\u00A0» n’est pas un JSON valide. {{cause}}',
    invalidRow:
      'Cette sauvegarde est endommagée. La ligne {{rowNumber}} de «\u00A0{{table}}\u00A0» n’est pas valide. {{cause}}',
    missingDocument:
      'Ce n’est pas une sauvegarde de Pet Record Manager. Il y manque «\u00A0{{name}}\u00A0».',
    missingEntry: 'Cette sauvegarde est endommagée. Il y manque «\u00A0{{name}}\u00A0».',
    newerVersion:
      'Cette sauvegarde vient d’une version plus récente de l’app. Mettez l’app à jour pour la restaurer.',
    notZip:
      'Ce n’est pas une sauvegarde de Pet Record Manager. Choisissez le fichier .zip. S’il a été décompressé, recompressez son dossier.',
    otherApp: 'Ce n’est pas une sauvegarde de Pet Record Manager. Elle vient d’une autre app.',
    password:
      'Ce fichier ZIP a un mot de passe. Décompressez-le, puis recompressez-le sans mot de passe.',
    severalBackups: 'Ce fichier ZIP contient plusieurs sauvegardes. Compressez-en une seule.',
    truncated:
      'Cette sauvegarde est endommagée. La fin du fichier est absente ou illisible. Copiez-le ou téléchargez-le à nouveau.',
    unknownTable:
      'Cette sauvegarde est endommagée. Il n’existe pas de table «\u00A0{{table}}\u00A0».',
    unreadable:
      'Impossible de lire ce fichier. Copiez-le sur cet appareil, puis choisissez-le à nouveau.',
  },
  rowFaults: {
    duplicateId: 'Une ligne précédente a le même identifiant.',
    missingPet: 'Son animal n’est pas dans la sauvegarde.',
  },
  limits: {
    documentBytes: 'Cette sauvegarde est trop volumineuse. La limite est de 200 Mo d’entrées.',
    entryCount: 'Cette sauvegarde est trop volumineuse. La limite est de 50\u00A0000 fichiers.',
    fileBytes:
      'Cette sauvegarde est trop volumineuse. La limite est de 32 Mo par photo ou document.',
    fileCount:
      'Cette sauvegarde est trop volumineuse. La limite est de 20\u00A0000 photos et documents.',
    outlineLength:
      'Cette sauvegarde est trop volumineuse. La limite est de 4 Mo de texte en dehors des entrées.',
    rowLength: 'Cette sauvegarde est trop volumineuse. La limite est de 500 ko par entrée.',
    rowContainerCount:
      'Cette sauvegarde est trop volumineuse. La limite est de 20 listes ou objets par entrée.',
    unpackedBytes:
      'Cette sauvegarde est trop volumineuse. La limite est de 16 Go après décompression.',
  },
  progress: {
    downloading: 'Téléchargement des photos et documents',
    writing: 'Création du fichier',
    checking: 'Vérification de la sauvegarde',
    restoringFiles: 'Restauration des photos et documents',
    comparing: 'Comparaison des entrées',
    restoringRecords: 'Restauration des entrées',
  },
};
