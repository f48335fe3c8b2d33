export default {
  validation: {
    email: 'Saisissez une adresse e-mail, par exemple nom@example.com.',
    code: 'Saisissez le code à {{length}} chiffres reçu par e-mail.',
    rowLimit: 'Votre compte est plein. Il accepte jusqu’à {{max}} entrées.',
    erasedRow:
      'Cette entrée a été supprimée sur un autre appareil. Vérifiez sa date et son type, ou supprimez-la.',
  },
  signInMail: {
    subject: 'Votre code de connexion Pet Record Manager',
    code: 'Votre code de connexion est {{code}}',
    lifetime_one: 'Saisissez-le dans l’app d’ici {{count}} minute. Il ne fonctionne qu’une fois.',
    lifetime_many: 'Saisissez-le dans l’app d’ici {{count}} minutes. Il ne fonctionne qu’une fois.',
    lifetime_other:
      'Saisissez-le dans l’app d’ici {{count}} minutes. Il ne fonctionne qu’une fois.',
    unrequested: 'Si vous n’avez pas demandé de code, vous pouvez ignorer cet e-mail.',
  },
  pages: {
    close: 'Fermez cette page pour revenir à l’app.',
    linkExpired: {
      title: 'Ce lien a expiré',
      message: 'Pour en obtenir un autre, choisissez «\u00A0Gérer l’abonnement\u00A0» dans l’app.',
    },
    failure: {
      title: 'Cela n’a pas fonctionné',
      message:
        'Nous n’avons pas pu terminer l’opération. Vérifiez votre abonnement dans l’app, et réessayez dans quelques minutes.',
    },
    checkoutComplete: {
      title: 'Merci\u00A0!',
      message:
        'Les animaux illimités et la synchronisation s’activent dès que votre paiement est confirmé. Cela prend quelques secondes par carte, et plusieurs jours par prélèvement.',
    },
    checkoutCanceled: {
      title: 'Achat annulé',
      message: 'Aucun montant n’a été débité, et rien n’a changé.',
    },
  },
  subscriptionPage: {
    title: 'Votre abonnement',
    noSubscription:
      '{{email}} n’a pas encore d’abonnement. Vous pouvez choisir une formule dans l’app.',
    plan: 'Formule',
    plans: { monthly: 'Mensuelle', sixMonthly: '6 mois', yearly: 'Annuelle' },
    status: 'Statut',
    paidUntil: 'Payé jusqu’au',
    changePaymentMethod: 'Changer de moyen de paiement',
    cancel: 'Résilier l’abonnement',
    resume: 'Reprendre l’abonnement',
    states: {
      active: {
        label: 'Actif',
        explanation:
          'Il se renouvelle automatiquement. Si vous résiliez, vous gardez tout jusqu’à la fin de la période payée.',
      },
      renewing: {
        label: 'En renouvellement',
        explanation: 'Votre prochain paiement est en cours d’encaissement.',
      },
      processing: {
        label: 'Paiement en cours',
        explanation:
          'Votre banque traite votre paiement, ce qui peut prendre jusqu’à trois semaines. Les animaux illimités et la synchronisation restent activés.',
      },
      awaitingPayment: {
        label: 'En attente de paiement',
        explanation:
          'Votre banque traite votre paiement. Les animaux illimités et la synchronisation s’activent dès qu’il est confirmé.',
      },
      overdue: {
        label: 'Paiement en retard',
        explanation:
          'Nous n’avons pas reçu le paiement du renouvellement. Changez de moyen de paiement pour garder les animaux illimités et la synchronisation.',
      },
      canceled: {
        label: 'Résilié',
        explanation:
          'Plus aucun montant ne sera débité. Les animaux illimités et la synchronisation restent activés jusqu’à la fin de la période payée.',
      },
      expired: {
        label: 'Expiré',
        explanation:
          'Tous vos animaux et toutes vos données sont toujours dans l’app, où vous pouvez vous réabonner.',
      },
    },
  },
};
