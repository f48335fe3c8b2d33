export default {
  title: 'Abonnementen',
  petLimit:
    'De gratis versie heeft plaats voor {{limit}} huisdieren, inclusief gearchiveerde. Neem een abonnement om er meer toe te voegen.',
  benefits: {
    heading: 'Bij elk abonnement',
    pets: 'Onbeperkt aantal huisdieren',
    devices: 'Gegevens en foto’s op elk apparaat',
    cloudCopy: 'Een kopie in de cloud als je je telefoon kwijtraakt',
  },
  plan: { none: 'Gratis', monthly: 'Maandelijks', sixMonthly: '6 maanden', yearly: 'Jaarlijks' },
  planList: 'Abonnement',
  loadingPlans: 'Abonnementen laden',
  monthlyPrice: '{{price}} per maand',
  saving: 'Bespaar {{percent}}%',
  terms: {
    monthly: '{{price}} per maand, tot je opzegt.',
    sixMonthly: '{{price}} per 6 maanden, tot je opzegt.',
    yearly: '{{price}} per jaar, tot je opzegt.',
  },
  startsLater: 'Het gaat in zodra de betaalde periode afloopt.',
  keepsPaidTime: 'Als je opzegt, houd je de periode waarvoor je hebt betaald.',
  buy: 'Kopen',
  finishCheckout: 'Rond de betaling af op de betaalpagina, of sluit die om te annuleren.',
  manage: 'Abonnement beheren',
  restore: 'Herstellen',
  yourPlan: 'Je abonnement',
  badge: {
    active: 'Actief',
    canceled: 'Opgezegd',
    expired: 'Verlopen',
    overdue: 'Betaling achterstallig',
    processing: 'Betaling loopt',
  },
  status: {
    free: 'Maximaal {{limit}} huisdieren, bewaard op dit apparaat en in de back-ups ervan.',
    renews: 'Wordt op {{date}} verlengd.',
    canceled: 'Blijft tot {{date}} actief.',
    awaitingRenewal: 'Betaald tot {{date}}. De verlenging wordt gecontroleerd.',
    unverified: 'Betaald tot {{date}}. Is het verlengd? Ga dan online en kies ‘Herstellen’.',
    overdue: 'Betaald tot {{date}}. Werk je betaalmethode bij via ‘Abonnement beheren’.',
    ended:
      'Je abonnement is op {{date}} afgelopen. Je kunt al je huisdieren nog bekijken en bewerken.',
    renewalProcessing: 'Je bank verwerkt de betaling. Je abonnement blijft intussen actief.',
    purchaseProcessing:
      'Je bank verwerkt de betaling. Dat kan enkele dagen duren. Zodra die binnen is, kun je onbeperkt huisdieren toevoegen en synchroniseren.',
  },
  result: {
    purchased: 'Bedankt! Je kunt nu onbeperkt huisdieren toevoegen en synchroniseren.',
    notPurchased: 'De aankoop is niet afgerond en je abonnement is niet veranderd.',
    restored: 'Je abonnement is hersteld.',
    notRestored: 'Dit account heeft geen actief abonnement.',
  },
  error: {
    alreadySubscribed:
      'Dit account heeft al een abonnement of een lopende betaling, dus er is niet opnieuw afgeschreven.',
    pageBlocked:
      'De pagina kon niet worden geopend. Controleer of je browser pop-ups toestaat en probeer het opnieuw.',
    signedOut: 'Je bent uitgelogd. Log in en probeer het opnieuw.',
    unreachable:
      'Abonnementen zijn nu niet bereikbaar. Controleer je verbinding en probeer het opnieuw.',
  },
};
