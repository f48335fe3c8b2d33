export default {
  title: 'Compte et synchro',
  heading: 'Compte',
  signedIn: 'Session ouverte',
  signIn: {
    title: 'Se connecter',
    introTitle: 'Vos animaux sur tous vos appareils',
    intro:
      'Votre compte conserve votre abonnement et synchronise vos appareils. Que vous en ayez déjà un ou non, saisissez votre e-mail et nous vous enverrons un code.',
    email: 'E-mail',
    sendCode: 'Envoyer le code',
    emailRejected: 'Impossible d’écrire à cette adresse. Vérifiez son orthographe.',
    codeSentTitle: 'Consultez vos e-mails',
    codeSent:
      'Nous avons envoyé un code à {{length}} chiffres à {{email}}. Il est valable {{minutes}} minutes.',
    code: 'Code',
    wrongCode: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
    resendCode: 'Envoyer un nouveau code',
    codeResent: 'Un nouveau code a été envoyé.',
    useAnotherEmail: 'Utiliser une autre adresse',
    retryInMinutes_one: 'Trop de tentatives. Réessayez dans {{count}} minute.',
    retryInMinutes_many: 'Trop de tentatives. Réessayez dans {{count}} minutes.',
    retryInMinutes_other: 'Trop de tentatives. Réessayez dans {{count}} minutes.',
    retryInHours_one: 'Trop de tentatives. Réessayez dans {{count}} heure.',
    retryInHours_many: 'Trop de tentatives. Réessayez dans {{count}} heures.',
    retryInHours_other: 'Trop de tentatives. Réessayez dans {{count}} heures.',
    unavailable:
      'Connexion impossible pour le moment. Tout continue de fonctionner sur cet appareil. Réessayez plus tard.',
    done: 'Session ouverte avec {{email}}',
    sessionExpired:
      'Votre session a pris fin. Vos données sont toujours sur cet appareil. Reconnectez-vous pour continuer à synchroniser.',
    accountDeleted:
      'Ce compte a été supprimé. Les données de cet appareil y restent. Les photos et documents qu’il n’avait pas téléchargés ne peuvent plus l’être.',
    staySignedOut: 'Ne pas se reconnecter',
  },
  change: {
    title: 'Cet appareil contient les données d’un autre compte',
    message: 'Elles appartiennent à {{ownerEmail}}, et vous vous connectez avec {{email}}.',
    titleUnknownOwner: 'Les données de cet appareil sont-elles les vôtres ?',
    messageUnknownOwner:
      'Une personne s’est déjà connectée ici, et vous vous connectez avec {{email}}. Si ces données sont les vôtres, copiez-les dans votre compte.',
    messageDeletedOwner:
      'Elles appartiennent à un compte supprimé, et vous vous connectez avec {{email}}.',
    remove: 'Garder seulement celles de mon compte',
    removeSynced:
      'Les autres données sont retirées de cet appareil. Elles restent dans leur propre compte.',
    removeUnsynced:
      'Les autres données sont retirées de cet appareil. Certaines n’existent qu’ici\u00A0: faites d’abord une sauvegarde.',
    copy: 'Les copier dans mon compte',
    copyDetail:
      'Tous les animaux, entrées et fichiers de cet appareil sont ajoutés à votre compte. Aucun autre compte n’est modifié.',
    missingFiles_one:
      'Il manquera {{count}} photo ou document que cet appareil n’a pas téléchargé.',
    missingFiles_many:
      'Il manquera {{count}} photos ou documents que cet appareil n’a pas téléchargés.',
    missingFiles_other:
      'Il manquera {{count}} photos ou documents que cet appareil n’a pas téléchargés.',
  },
  removal: {
    title: 'Retirer sans sauvegarde\u00A0?',
    unsynced:
      'Des entrées ou des fichiers n’existent que sur cet appareil. Sans sauvegarde, ils seront perdus définitivement.',
    needsSubscription:
      'Votre compte contient ces données, mais il faut un abonnement pour les récupérer.',
    makeBackup: 'Faire une sauvegarde',
    confirm: 'Retirer quand même',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter\u00A0?',
    message:
      'La synchronisation et les animaux illimités sont désactivés ici jusqu’à votre prochaine connexion. Votre compte et votre abonnement ne changent pas.\n\nToute personne qui utilise cet appareil peut voir les données que vous y gardez. Les retirer ne supprime rien de votre compte.',
    missingFiles_one:
      'Après la déconnexion, vous n’aurez pas accès à {{count}} photo ou document que cet appareil n’a pas téléchargé.',
    missingFiles_many:
      'Après la déconnexion, vous n’aurez pas accès à {{count}} photos ou documents que cet appareil n’a pas téléchargés.',
    missingFiles_other:
      'Après la déconnexion, vous n’aurez pas accès à {{count}} photos ou documents que cet appareil n’a pas téléchargés.',
    keepRecords: 'Se déconnecter et garder les données',
    removeRecords: 'Se déconnecter et retirer les données',
  },
  deletion: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte\u00A0?',
    message:
      'Votre compte et sa copie de vos données, photos et documents seront supprimés définitivement. Tout abonnement prend fin immédiatement, sans renouvellement. Les fichiers manquants sont d’abord téléchargés, et vous ne gardez que ce qui se trouve sur vos appareils.',
    confirm: 'Supprimer définitivement',
    incompleteTitle: 'Supprimer sans copie complète\u00A0?',
    unsynced:
      'Cet appareil n’a pas pu se synchroniser. Il lui manque peut-être des modifications faites sur d’autres appareils.',
    lostFiles_one:
      '{{count}} photo ou document n’a pas pu être téléchargé sur cet appareil et serait perdu.',
    lostFiles_many:
      '{{count}} photos ou documents n’ont pas pu être téléchargés sur cet appareil et seraient perdus.',
    lostFiles_other:
      '{{count}} photos ou documents n’ont pas pu être téléchargés sur cet appareil et seraient perdus.',
    confirmIncomplete: 'Supprimer quand même',
    done: 'Votre compte est supprimé. Vos données sont toujours sur cet appareil.',
    unconfirmed:
      'Le serveur n’a pas confirmé la suppression de votre compte. Vérifiez votre connexion et réessayez.',
  },
  files: {
    download_one: 'Télécharger {{count}} fichier',
    download_many: 'Télécharger {{count}} fichiers',
    download_other: 'Télécharger {{count}} fichiers',
    downloadDetail: 'Gardez toutes les photos et tous les documents sur cet appareil.',
    downloading: 'Téléchargement des fichiers',
    downloaded: 'Toutes les photos et tous les documents sont sur cet appareil.',
    failed_one:
      'Impossible de télécharger {{count}} fichier. Synchronisez vos autres appareils, puis réessayez.',
    failed_many:
      'Impossible de télécharger {{count}} fichiers. Synchronisez vos autres appareils, puis réessayez.',
    failed_other:
      'Impossible de télécharger {{count}} fichiers. Synchronisez vos autres appareils, puis réessayez.',
  },
  unconfirmedDeletion: {
    message:
      '{{name}}\u00A0: son dossier a été supprimé de cet appareil hors synchronisation, et figure encore dans votre compte.',
    review: 'Supprimer ou garder',
    title: 'Supprimer {{name}} de votre compte\u00A0?',
    detail:
      'L’animal sera supprimé définitivement de tous les appareils, avec toutes ses données et tous ses fichiers.',
    confirm: 'Supprimer partout',
    keep: 'Garder {{name}}',
  },
};
