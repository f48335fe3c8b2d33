export default {
  validation: {
    email: 'Vul een e-mailadres in, zoals naam@example.com.',
    code: 'Vul de code van {{length}} cijfers uit de e-mail in.',
    rowLimit: 'Je account is vol. Er passen maximaal {{max}} registraties in.',
    erasedRow:
      'Deze registratie is op een ander apparaat verwijderd. Controleer de datum en de soort, of verwijder de registratie.',
  },
  signInMail: {
    subject: 'Je inlogcode voor Pet Record Manager',
    code: 'Je inlogcode is {{code}}',
    lifetime_one: 'Vul de code binnen {{count}} minuut in de app in. Hij werkt maar één keer.',
    lifetime_other: 'Vul de code binnen {{count}} minuten in de app in. Hij werkt maar één keer.',
    unrequested: 'Heb je geen code aangevraagd? Dan kun je deze e-mail negeren.',
  },
  pages: {
    close: 'Sluit deze pagina om terug te gaan naar de app.',
    linkExpired: {
      title: 'Deze link is verlopen',
      message: 'Kies ‘Abonnement beheren’ in de app voor een nieuwe.',
    },
    failure: {
      title: 'Dat is niet gelukt',
      message:
        'We konden dit nu niet afronden. Controleer je abonnement in de app en probeer het over een paar minuten opnieuw.',
    },
    checkoutComplete: {
      title: 'Bedankt!',
      message:
        'Zodra je betaling is bevestigd, kun je onbeperkt huisdieren toevoegen en synchroniseren. Met een kaart duurt dat enkele seconden, met een incasso enkele dagen.',
    },
    checkoutCanceled: {
      title: 'Aankoop geannuleerd',
      message: 'Er is niets afgeschreven en niets veranderd.',
    },
  },
  subscriptionPage: {
    title: 'Je abonnement',
    noSubscription: '{{email}} heeft nog geen abonnement. Je kunt er een kiezen in de app.',
    plan: 'Abonnement',
    plans: { monthly: 'Maandelijks', sixMonthly: '6 maanden', yearly: 'Jaarlijks' },
    status: 'Status',
    paidUntil: 'Betaald tot',
    changePaymentMethod: 'Betaalmethode wijzigen',
    cancel: 'Abonnement opzeggen',
    resume: 'Abonnement hervatten',
    states: {
      active: {
        label: 'Actief',
        explanation:
          'Wordt automatisch verlengd. Als je opzegt, houd je alles tot het einde van de betaalde periode.',
      },
      renewing: { label: 'Wordt verlengd', explanation: 'Je volgende betaling wordt geïnd.' },
      processing: {
        label: 'Betaling wordt verwerkt',
        explanation:
          'Je bank verwerkt je betaling. Dat kan tot drie weken duren. Je kunt onbeperkt huisdieren blijven toevoegen en blijven synchroniseren.',
      },
      awaitingPayment: {
        label: 'Wacht op betaling',
        explanation:
          'Je bank verwerkt je betaling. Zodra die is bevestigd, kun je onbeperkt huisdieren toevoegen en synchroniseren.',
      },
      overdue: {
        label: 'Betaling achterstallig',
        explanation:
          'We hebben de betaling voor je verlenging niet ontvangen. Wijzig je betaalmethode om synchronisatie en een onbeperkt aantal huisdieren te houden.',
      },
      canceled: {
        label: 'Opgezegd',
        explanation:
          'Er wordt niets meer afgeschreven. Tot het einde van de betaalde periode houd je synchronisatie en een onbeperkt aantal huisdieren.',
      },
      expired: {
        label: 'Verlopen',
        explanation:
          'Al je huisdieren en gegevens staan nog in de app. Daar kun je opnieuw een abonnement nemen.',
      },
    },
  },
};
