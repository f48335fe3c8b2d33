export default {
  heading: 'Synchronisatie',
  syncNow: 'Nu synchroniseren',
  summary: {
    signedOut: 'Niet ingelogd',
    sessionExpired: 'Log opnieuw in om te synchroniseren',
    paymentOverdue: 'Betaling achterstallig',
    off: 'Synchronisatie staat uit',
    syncing: 'Synchroniseren…',
    offline: 'Offline',
    needsAttention: 'Vraagt aandacht',
    aboutToSync: 'Synchroniseert zo',
    upToDate: 'Bijgewerkt',
  },
  lastSynced: 'Laatst gesynchroniseerd: {{time}}',
  neverSynced: 'Laatst gesynchroniseerd: nooit',
  pending: {
    none: 'Nog te synchroniseren: niets',
    changes_one: 'Nog te synchroniseren: {{count}} wijziging',
    changes_other: 'Nog te synchroniseren: {{count}} wijzigingen',
    files_one: 'Nog te uploaden: {{count}} bestand',
    files_other: 'Nog te uploaden: {{count}} bestanden',
  },
  progress: {
    pull: 'Wijzigingen ontvangen: {{completed}} tot nu toe',
    push: 'Wijzigingen versturen: {{completed}} van {{total}}',
    upload: 'Bestanden uploaden: {{completed}} van {{total}}',
  },
  needsSubscription:
    'Voor synchronisatie heb je een abonnement nodig. Tot die tijd stuurt dit apparaat geen gegevens naar je account.',
  seePlans: 'Abonnementen bekijken',
  offline: 'Je bent offline. Je wijzigingen worden gesynchroniseerd zodra je weer online bent.',
  failure: {
    unreachable:
      'De server is niet bereikbaar. Je wijzigingen staan veilig op dit apparaat en de app probeert het later opnieuw.',
    server:
      'De server heeft een probleem. Je wijzigingen staan veilig op dit apparaat en de app probeert het later opnieuw.',
    storage:
      'Bij het synchroniseren lukte opslaan op dit apparaat niet. Controleer of er vrije opslagruimte is.',
    denied:
      'De server heeft synchronisatie voor dit account uitgezet. Je wijzigingen staan veilig op dit apparaat. Controleer je abonnement en kies daarna ‘Nu synchroniseren’.',
    appOutdated:
      'De server is nieuwer dan deze app, dus sommige gegevens van andere apparaten kunnen ontbreken. Werk de app bij om ze te zien.',
    serverOutdated:
      'De server is ouder dan deze app en zou een deel van je gegevens kwijtraken. Je wijzigingen blijven op dit apparaat tot de server is bijgewerkt.',
  },
  rejected: {
    heading: 'Niet gesynchroniseerd',
    reason: {
      invalidRow: 'De server heeft dit niet geaccepteerd.',
      invalidFile: 'Het bestand is beschadigd of te groot.',
      quotaExceeded: 'De opslag van je account voor foto’s en documenten is vol.',
    },
    withReason: 'De server heeft dit niet geaccepteerd. {{reason}}',
    more_one: 'En nog {{count}}',
    more_other: 'En nog {{count}}',
    hint: 'Deze blijven op dit apparaat. Bewerk er een of kies ‘Nu synchroniseren’ om het opnieuw te proberen.',
  },
  conflict: {
    heading: 'Op twee apparaten gewijzigd',
    notice_one: '{{count}} registratie is op twee apparaten gewijzigd. Beide versies zijn er nog.',
    notice_other:
      '{{count}} registraties zijn op twee apparaten gewijzigd. Beide versies zijn er nog.',
    review: 'Versies vergelijken',
    title: {
      careInstructions: 'De verzorgingsinstructies zijn op twee apparaten gewijzigd',
      medicalAlerts: 'De medische waarschuwingen zijn op twee apparaten gewijzigd',
      notes: 'De notities zijn op twee apparaten gewijzigd',
      text: 'Deze tekst is op twee apparaten gewijzigd',
      vetContact: 'De gegevens van de dierenarts zijn op twee apparaten gewijzigd',
    },
    savedText: 'Opgeslagen versie',
    otherText: 'Andere versie',
    emptyText: '(Leeg)',
    keep: 'Beide bewaren',
    discard: 'Andere weggooien',
    tooLong:
      'Samen zijn de twee versies te lang. Kopieer wat je nodig hebt en gooi daarna de andere versie weg.',
  },
  outOfContactSince:
    'Laatst gesynchroniseerd op {{time}}. Doses die daarna op andere apparaten zijn ingevuld, ontbreken hier.',
  openDetails: 'Synchronisatiedetails',
  openSubscription: 'Abonnement openen',
  notice: {
    accountDeleted: 'Je account is verwijderd, dus dit apparaat synchroniseert niet meer.',
    connecting:
      'Nog bezig met synchroniseren. Doses die op andere apparaten zijn ingevuld, kunnen ontbreken.',
    rejectedChanges:
      'Sommige wijzigingen konden niet worden gesynchroniseerd en ontbreken op je andere apparaten.',
    serverOutdated:
      'De server moet worden bijgewerkt. Tot die tijd zie je doses die je hier invult niet op je andere apparaten.',
    subscriptionEnded:
      'Je abonnement is afgelopen, dus synchronisatie staat uit. Doses die op andere apparaten worden ingevuld, zie je hier niet.',
    appOutdated:
      'Werk deze app bij. Tot die tijd kunnen doses en gegevens van je andere apparaten hier verouderd zijn.',
    outOfContact:
      'Nog niet gesynchroniseerd. Doses die op andere apparaten zijn ingevuld, kunnen ontbreken.',
    paymentOverdue:
      'De betaling van je abonnement is achterstallig, dus synchronisatie staat uit. Doses die op andere apparaten worden ingevuld, zie je hier niet.',
    sessionExpired:
      'Je bent uitgelogd, dus synchronisatie staat uit. Doses die op andere apparaten worden ingevuld, zie je hier niet.',
  },
  erasing: 'Gegevens verwijderen…',
  updatingRecords: 'Je gegevens worden bijgewerkt…',
};
