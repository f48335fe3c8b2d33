export default {
  title: 'Rappels',
  openAppNotice: 'Dans un navigateur, les rappels n’arrivent que si l’app est ouverte.',
  requestFailed:
    'Cela n’a pas fonctionné. Vérifiez les notifications de cette app dans vos réglages.',
  offset: {
    none: 'Aucun',
    atTime: 'À l’heure prévue',
    minutes_one: '{{count}} minute avant',
    minutes_many: '{{count}} minutes avant',
    minutes_other: '{{count}} minutes avant',
    hours_one: '{{count}} heure avant',
    hours_many: '{{count}} heures avant',
    hours_other: '{{count}} heures avant',
    days_one: '{{count}} jour avant',
    days_many: '{{count}} jours avant',
    days_other: '{{count}} jours avant',
    weeks_one: '{{count}} semaine avant',
    weeks_many: '{{count}} semaines avant',
    weeks_other: '{{count}} semaines avant',
  },
  notification: {
    title: '{{pets}}\u00A0: {{subject}}',
    sharedTitle_one: '{{count}} prise\u00A0: {{names}}',
    sharedTitle_many: '{{count}} prises\u00A0: {{names}}',
    sharedTitle_other: '{{count}} prises\u00A0: {{names}}',
    dayAtTime: '{{day}} à {{time}}',
    followUp: 'Prise toujours non renseignée',
    tooSoon: 'Vérifiez avant de donner. {{lastGiven}}',
    tooSoonAt: 'Vérifiez avant de donner. {{lastGiven}}, à {{time}}',
    runOut: 'Votre stock sera épuisé {{when}} ({{date}}).',
    capacityTitle: 'D’autres soins sont prévus pour vos animaux',
    capacityBody: 'Ouvrez l’app pour voir ce qui est prévu et continuer à recevoir vos rappels.',
    testTitle: 'Les rappels fonctionnent',
    testBody: 'Voici à quoi ressembleront les rappels pour vos animaux.',
  },
  channelDescription: 'Rendez-vous, médicaments et autres soins prévus',
  action: { done: 'Donnée', skipped: 'Sauter', snooze: 'Plus tard' },
  response: {
    snoozed_one: 'Nouveau rappel dans {{count}} minute',
    snoozed_many: 'Nouveau rappel dans {{count}} minutes',
    snoozed_other: 'Nouveau rappel dans {{count}} minutes',
    notSnoozed: 'Rappel non reporté\u00A0: ce n’est plus à faire',
    alreadyMarked: 'Cette prise était déjà renseignée\u00A0: {{state}}',
    removed: 'Non renseignée\u00A0: cette prise a été déplacée ou retirée',
    changed:
      'Pas encore renseignée\u00A0: cette prise a changé depuis le rappel. Vérifiez ce qui a été donné.',
    interrupted: 'Pas encore renseignée. L’app a été interrompue\u00A0: vérifiez cette prise.',
  },
  doses: {
    title: 'Rappel',
    emptyTitle: 'Cette prise n’est plus prévue',
    emptyMessage: 'Son traitement a été modifié ou supprimé après l’envoi du rappel.',
    openUpcoming: 'Voir tout ce qui est prévu',
  },
  inApp: { title_one: 'Rappel', title_many: 'Rappels', title_other: 'Rappels', close: 'OK' },
  prompt: {
    title: 'Recevez vos rappels à l’heure',
    message:
      'Android peut retarder un rappel, jusqu’à une heure. Pour l’éviter, autorisez «\u00A0Alarmes et rappels\u00A0» sur l’écran suivant.',
    confirm: 'Continuer',
  },
  problem: {
    prompt: 'Vous ne recevrez pas de rappels tant que les notifications ne sont pas autorisées.',
    denied: 'Les notifications sont désactivées\u00A0: vous ne recevez pas les rappels.',
    blocked:
      'Les notifications sont bloquées. Pour recevoir les rappels, autorisez-les dans les paramètres de site de votre navigateur.',
    failed: 'Certains rappels n’ont pas pu être programmés.',
    inexact:
      'Les rappels peuvent avoir jusqu’à une heure de retard tant que vous n’autorisez pas «\u00A0Alarmes et rappels\u00A0».',
    late: 'Un rappel est arrivé en retard. Vérifiez l’autorisation «\u00A0Alarmes et rappels\u00A0».',
    hibernation:
      'L’un de vos rappels est prévu dans plusieurs mois, et Android annule les rappels d’une app inutilisée. Pour le conserver, désactivez «\u00A0Suspendre l’activité si inutilisée\u00A0».',
  },
  remedy: {
    prompt: 'Autoriser les notifications',
    denied: 'Ouvrir les réglages',
    blocked: 'Vérifier à nouveau',
    failed: 'Réessayer',
    inexact: 'Autoriser l’heure exacte',
    late: 'Vérifier le paramètre',
    hibernation: 'Ouvrir les paramètres de l’app',
  },
  status: {
    notifications: 'Notifications',
    permission: {
      granted: 'Autorisées',
      prompt: 'Pas encore autorisées',
      denied: 'Désactivées',
      unsupported: 'Dans l’app',
    },
    setting: { exactAlarms: 'Heure exacte', hibernation: 'Rappels dans plusieurs mois' },
    settingHint: {
      exactAlarms:
        'Il faut autoriser «\u00A0Alarmes et rappels\u00A0». L’app ne peut pas le vérifier.',
      hibernation:
        'Il faut désactiver «\u00A0Suspendre l’activité si inutilisée\u00A0». L’app ne peut pas le vérifier.',
    },
    scheduled: 'Programmés',
    upTo: 'Jusqu’au',
    truncated:
      'Les rappels suivants sont ajoutés à chaque ouverture de l’app. Vous recevrez une notification s’il n’en reste plus.',
    empty: 'Choisissez un rappel dans un rendez-vous ou une fiche santé, et il apparaîtra ici.',
    sendTest: 'Envoyer une notification test',
    testSent: 'Notification test envoyée',
    testNotSent: 'Non envoyée. Autorisez d’abord les notifications.',
    next: 'Prochains rappels',
    snoozed: 'Reporté',
  },
  usageDescription: {
    NSCameraUsageDescription: 'Prenez des photos de vos animaux et de leurs documents.',
    NSPhotoLibraryUsageDescription: 'Choisissez des photos de vos animaux et de leurs documents.',
    NSPhotoLibraryAddUsageDescription:
      'Enregistrez les photos et les rapports de vos animaux dans votre photothèque.',
  },
};
