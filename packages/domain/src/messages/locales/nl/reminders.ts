export default {
  title: 'Herinneringen',
  openAppNotice: 'In een browser komen herinneringen alleen als de app openstaat.',
  requestFailed: 'Dat is niet gelukt. Controleer de meldingen van deze app in je instellingen.',
  offset: {
    none: 'Geen',
    atTime: 'Op het moment zelf',
    minutes_one: '{{count}} minuut vooraf',
    minutes_other: '{{count}} minuten vooraf',
    hours_one: '{{count}} uur vooraf',
    hours_other: '{{count}} uur vooraf',
    days_one: '{{count}} dag vooraf',
    days_other: '{{count}} dagen vooraf',
    weeks_one: '{{count}} week vooraf',
    weeks_other: '{{count}} weken vooraf',
  },
  notification: {
    title: '{{pets}}: {{subject}}',
    sharedTitle_one: '{{count}} dosis: {{names}}',
    sharedTitle_other: '{{count}} doses: {{names}}',
    dayAtTime: '{{day}} om {{time}}',
    followUp: 'Nog niet ingevuld',
    tooSoon: 'Controleer voor het geven. {{lastGiven}}',
    tooSoonAt: 'Controleer voor het geven. {{lastGiven}}, om {{time}}',
    runOut: 'Je voorraad raakt {{when}} op ({{date}}).',
    capacityTitle: 'Er staat meer gepland voor je huisdieren',
    capacityBody:
      'Open de app om te zien wat er gepland staat en om herinneringen te blijven krijgen.',
    testTitle: 'Herinneringen werken',
    testBody: 'Zo zien de herinneringen voor je huisdieren eruit.',
  },
  channelDescription: 'Afspraken, medicatie en andere geplande zorg',
  action: { done: 'Gegeven', skipped: 'Overslaan', snooze: 'Later' },
  response: {
    snoozed_one: 'Over {{count}} minuut krijg je weer een herinnering',
    snoozed_other: 'Over {{count}} minuten krijg je weer een herinnering',
    notSnoozed: 'Geen nieuwe herinnering: dit staat niet meer open',
    alreadyMarked: 'Deze dosis was al ingevuld: {{state}}',
    removed: 'Niet ingevuld: deze dosis is verplaatst of verwijderd',
    changed:
      'Nog niet ingevuld: deze dosis is sinds de herinnering gewijzigd. Controleer wat er is gegeven.',
    interrupted: 'Nog niet ingevuld. De app werd onderbroken, dus controleer deze dosis.',
  },
  doses: {
    title: 'Herinnering',
    emptyTitle: 'Deze dosis staat niet meer gepland',
    emptyMessage: 'De behandeling is gewijzigd of verwijderd nadat de herinnering was verstuurd.',
    openUpcoming: 'Hele planning bekijken',
  },
  inApp: { title_one: 'Herinnering', title_other: 'Herinneringen', close: 'OK' },
  prompt: {
    title: 'Krijg herinneringen op tijd',
    message:
      'Android kan een herinnering tot een uur vertragen. Sta op het volgende scherm ‘Wekkers en herinneringen’ toe om dat te voorkomen.',
    confirm: 'Doorgaan',
  },
  problem: {
    prompt: 'Herinneringen bereiken je pas als je meldingen toestaat.',
    denied: 'Meldingen staan uit, dus herinneringen bereiken je niet.',
    blocked:
      'Meldingen zijn geblokkeerd. Sta ze toe in de site-instellingen van je browser om herinneringen te krijgen.',
    failed: 'Sommige herinneringen konden niet worden ingepland.',
    inexact:
      'Zolang je ‘Wekkers en herinneringen’ niet toestaat, kunnen herinneringen tot een uur te laat komen.',
    late: 'Een herinnering kwam te laat. Controleer of ‘Wekkers en herinneringen’ is toegestaan.',
    hibernation:
      'Een van je herinneringen komt pas over maanden, en Android annuleert de herinneringen van een app die niet wordt gebruikt. Zet ‘App-activiteit pauzeren indien niet gebruikt’ uit om de herinnering te behouden.',
  },
  remedy: {
    prompt: 'Meldingen toestaan',
    denied: 'Instellingen openen',
    blocked: 'Opnieuw controleren',
    failed: 'Opnieuw proberen',
    inexact: 'Exacte tijden toestaan',
    late: 'Instelling controleren',
    hibernation: 'App-instellingen openen',
  },
  status: {
    notifications: 'Meldingen',
    permission: {
      granted: 'Toegestaan',
      prompt: 'Nog niet toegestaan',
      denied: 'Uit',
      unsupported: 'In de app',
    },
    setting: { exactAlarms: 'Exacte tijden', hibernation: 'Herinneringen over enkele maanden' },
    settingHint: {
      exactAlarms:
        'Hiervoor moet ‘Wekkers en herinneringen’ zijn toegestaan. De app kan niet zien of dat zo is.',
      hibernation:
        'Hiervoor moet ‘App-activiteit pauzeren indien niet gebruikt’ uitstaan. De app kan niet zien of dat zo is.',
    },
    scheduled: 'Ingepland',
    upTo: 'Tot en met',
    truncated:
      'Latere herinneringen worden toegevoegd telkens als je de app opent. Je krijgt een melding als ze opraken.',
    empty: 'Kies een herinnering bij een afspraak of gezondheidsitem, dan verschijnt die hier.',
    sendTest: 'Testmelding sturen',
    testSent: 'Testmelding verstuurd',
    testNotSent: 'Niet verstuurd. Sta eerst meldingen toe.',
    next: 'Volgende herinneringen',
    snoozed: 'Uitgesteld',
  },
  usageDescription: {
    NSCameraUsageDescription: 'Maak foto’s van je huisdieren en hun documenten.',
    NSPhotoLibraryUsageDescription: 'Kies foto’s van je huisdieren en hun documenten.',
    NSPhotoLibraryAddUsageDescription:
      'Bewaar foto’s en rapporten van je huisdieren in je fotobibliotheek.',
  },
};
