export default {
  heading: 'Synchronisation',
  syncNow: 'Synchroniser',
  summary: {
    signedOut: 'Aucun compte connecté',
    sessionExpired: 'Reconnectez-vous pour synchroniser',
    paymentOverdue: 'Paiement en retard',
    off: 'Synchro désactivée',
    syncing: 'Synchronisation…',
    offline: 'Hors ligne',
    needsAttention: 'À vérifier',
    aboutToSync: 'Synchro imminente',
    upToDate: 'À jour',
  },
  lastSynced: 'Dernière synchro\u00A0: {{time}}',
  neverSynced: 'Dernière synchro\u00A0: jamais',
  pending: {
    none: 'À synchroniser\u00A0: rien',
    changes_one: 'À synchroniser\u00A0: {{count}} modification',
    changes_many: 'À synchroniser\u00A0: {{count}} modifications',
    changes_other: 'À synchroniser\u00A0: {{count}} modifications',
    files_one: 'À envoyer\u00A0: {{count}} fichier',
    files_many: 'À envoyer\u00A0: {{count}} fichiers',
    files_other: 'À envoyer\u00A0: {{count}} fichiers',
  },
  progress: {
    pull: 'Réception des modifications\u00A0: {{completed}} jusqu’ici',
    push: 'Envoi des modifications\u00A0: {{completed}} sur {{total}}',
    upload: 'Envoi des fichiers\u00A0: {{completed}} sur {{total}}',
  },
  needsSubscription:
    'La synchronisation nécessite un abonnement. D’ici là, cet appareil n’envoie aucune entrée à votre compte.',
  seePlans: 'Voir les formules',
  offline:
    'Vous êtes hors ligne. Vos modifications seront synchronisées au retour de la connexion.',
  failure: {
    unreachable:
      'Le serveur est injoignable. Vos modifications sont conservées sur cet appareil, et la synchronisation sera relancée.',
    server:
      'Le serveur rencontre un problème. Vos modifications sont conservées sur cet appareil, et la synchronisation sera relancée.',
    storage:
      'La synchronisation n’a pas pu enregistrer sur cet appareil. Vérifiez qu’il y reste de l’espace.',
    denied:
      'Le serveur a désactivé la synchronisation de ce compte. Vos modifications sont conservées sur cet appareil. Vérifiez votre abonnement, puis choisissez «\u00A0Synchroniser\u00A0».',
    appOutdated:
      'Le serveur est plus récent que cette app\u00A0: des entrées d’autres appareils peuvent manquer. Mettez l’app à jour pour les recevoir.',
    serverOutdated:
      'Le serveur est plus ancien que cette app et perdrait une partie de vos données. Vos modifications restent sur cet appareil jusqu’à la mise à jour du serveur.',
  },
  rejected: {
    heading: 'Non synchronisé',
    reason: {
      invalidRow: 'Le serveur a refusé cette entrée.',
      invalidFile: 'Le fichier est endommagé ou trop volumineux.',
      quotaExceeded: 'L’espace de votre compte pour les photos et documents est plein.',
    },
    withReason: 'Le serveur a refusé cette entrée. {{reason}}',
    more_one: 'Et {{count}} autre',
    more_many: 'Et {{count}} autres',
    more_other: 'Et {{count}} autres',
    hint: 'Ces éléments restent sur cet appareil. Pour réessayer, modifiez-en un ou choisissez «\u00A0Synchroniser\u00A0».',
  },
  conflict: {
    heading: 'Modifié sur deux appareils',
    notice_one:
      '{{count}} entrée a été modifiée sur deux appareils. Les deux versions sont conservées.',
    notice_many:
      '{{count}} entrées ont été modifiées sur deux appareils. Les deux versions sont conservées.',
    notice_other:
      '{{count}} entrées ont été modifiées sur deux appareils. Les deux versions sont conservées.',
    review: 'Comparer les versions',
    title: {
      careInstructions: 'Les consignes de soins ont été modifiées sur deux appareils',
      medicalAlerts: 'Les alertes médicales ont été modifiées sur deux appareils',
      notes: 'Les notes ont été modifiées sur deux appareils',
      text: 'Ce texte a été modifié sur deux appareils',
      vetContact: 'Le contact du vétérinaire a été modifié sur deux appareils',
    },
    savedText: 'Version enregistrée',
    otherText: 'Autre version',
    emptyText: '(Vide)',
    keep: 'Garder les deux',
    discard: 'Supprimer l’autre',
    tooLong:
      'Ensemble, les deux versions sont trop longues. Copiez ce dont vous avez besoin, puis supprimez l’autre version.',
  },
  outOfContactSince:
    'Dernière synchro\u00A0: {{time}}. Les prises renseignées depuis sur d’autres appareils manquent ici.',
  openDetails: 'Détails de la synchro',
  openSubscription: 'Voir l’abonnement',
  notice: {
    accountDeleted: 'Votre compte a été supprimé\u00A0: cet appareil ne se synchronise plus.',
    connecting:
      'Synchronisation en cours. Les prises renseignées sur d’autres appareils peuvent manquer.',
    rejectedChanges:
      'Certaines modifications n’ont pas pu être synchronisées\u00A0: vos autres appareils ne les ont pas.',
    serverOutdated:
      'Le serveur doit être mis à jour. D’ici là, les prises renseignées ici n’apparaîtront pas sur vos autres appareils.',
    subscriptionEnded:
      'Votre abonnement a pris fin\u00A0: la synchronisation est désactivée. Les prises renseignées sur d’autres appareils n’apparaîtront pas ici.',
    appOutdated:
      'Mettez cette app à jour. D’ici là, les prises et entrées de vos autres appareils peuvent ne pas être à jour ici.',
    outOfContact:
      'Pas encore synchronisé. Les prises renseignées sur d’autres appareils peuvent manquer.',
    paymentOverdue:
      'Le paiement de votre abonnement est en retard\u00A0: la synchronisation est désactivée. Les prises renseignées sur d’autres appareils n’apparaîtront pas ici.',
    sessionExpired:
      'Votre session a pris fin\u00A0: la synchronisation est désactivée. Les prises renseignées sur d’autres appareils n’apparaîtront pas ici.',
  },
  erasing: 'Suppression des entrées…',
  updatingRecords: 'Mise à jour de vos données…',
};
