export default {
  title: 'Abonnements',
  petLimit:
    'La formule gratuite accepte {{limit}} animaux, archives comprises. Abonnez-vous pour en ajouter d’autres.',
  benefits: {
    heading: 'Chaque abonnement comprend',
    pets: 'Un nombre illimité d’animaux',
    devices: 'Vos données et photos sur tous vos appareils',
    cloudCopy: 'Une copie dans le cloud si vous perdez votre téléphone',
  },
  plan: { none: 'Gratuite', monthly: 'Mensuelle', sixMonthly: '6 mois', yearly: 'Annuelle' },
  planList: 'Formule',
  loadingPlans: 'Chargement des formules',
  monthlyPrice: '{{price}} par mois',
  saving: '−{{percent}}\u00A0%',
  terms: {
    monthly: '{{price}} par mois jusqu’à résiliation.',
    sixMonthly: '{{price}} tous les 6 mois jusqu’à résiliation.',
    yearly: '{{price}} par an jusqu’à résiliation.',
  },
  startsLater: 'La formule commence à la fin de la période déjà payée.',
  keepsPaidTime: 'Si vous résiliez, vous gardez la période déjà payée.',
  buy: 'Acheter',
  finishCheckout: 'Terminez sur la page de paiement, ou fermez-la pour annuler.',
  manage: 'Gérer l’abonnement',
  restore: 'Restaurer',
  yourPlan: 'Votre formule',
  badge: {
    active: 'Active',
    canceled: 'Résiliée',
    expired: 'Expirée',
    overdue: 'Paiement en retard',
    processing: 'Paiement en cours',
  },
  status: {
    free: 'Jusqu’à {{limit}} animaux, conservés sur cet appareil et dans ses sauvegardes.',
    renews: 'Renouvellement le {{date}}.',
    canceled: 'Reste active jusqu’au {{date}}.',
    awaitingRenewal: 'Payée jusqu’au {{date}}. Vérification du renouvellement en cours.',
    unverified:
      'Payée jusqu’au {{date}}. Si elle a été renouvelée, connectez-vous à Internet et choisissez «\u00A0Restaurer\u00A0».',
    overdue:
      'Payée jusqu’au {{date}}. Mettez à jour votre moyen de paiement dans «\u00A0Gérer l’abonnement\u00A0».',
    ended:
      'Votre abonnement a pris fin le {{date}}. Vous pouvez toujours consulter et modifier les dossiers de tous vos animaux.',
    renewalProcessing:
      'Votre banque traite le paiement. Votre abonnement reste actif en attendant.',
    purchaseProcessing:
      'Votre banque traite le paiement, ce qui peut prendre plusieurs jours. Les animaux illimités et la synchronisation s’activeront à sa réception.',
  },
  result: {
    purchased: 'Merci\u00A0! Les animaux illimités et la synchronisation sont activés.',
    notPurchased: 'L’achat n’a pas abouti, et votre formule n’a pas changé.',
    restored: 'Votre abonnement est restauré.',
    notRestored: 'Ce compte n’a pas d’abonnement actif.',
  },
  error: {
    alreadySubscribed:
      'Ce compte a déjà un abonnement ou un paiement en cours\u00A0: rien de plus n’a été débité.',
    pageBlocked:
      'Impossible d’ouvrir la page. Vérifiez que votre navigateur autorise les pop-up, puis réessayez.',
    signedOut: 'Votre session a pris fin. Connectez-vous et réessayez.',
    unreachable:
      'Les abonnements sont inaccessibles pour le moment. Vérifiez votre connexion et réessayez.',
  },
};
