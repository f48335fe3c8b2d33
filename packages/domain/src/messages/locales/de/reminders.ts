export default {
  title: 'Erinnerungen',
  openAppNotice: 'Im Browser kommen Erinnerungen nur, solange die App geöffnet ist.',
  requestFailed:
    'Das hat nicht geklappt. Prüfe in deinen Einstellungen die Benachrichtigungen dieser App.',
  offset: {
    none: 'Keine',
    atTime: 'Zum Zeitpunkt',
    minutes_one: '{{count}} Minute vorher',
    minutes_other: '{{count}} Minuten vorher',
    hours_one: '{{count}} Stunde vorher',
    hours_other: '{{count}} Stunden vorher',
    days_one: '{{count}} Tag vorher',
    days_other: '{{count}} Tage vorher',
    weeks_one: '{{count}} Woche vorher',
    weeks_other: '{{count}} Wochen vorher',
  },
  notification: {
    title: '{{pets}}: {{subject}}',
    sharedTitle_one: '{{count}} Gabe: {{names}}',
    sharedTitle_other: '{{count}} Gaben: {{names}}',
    dayAtTime: '{{day}} um {{time}}',
    followUp: 'Noch nicht eingetragen',
    tooSoon: 'Vor dem Geben prüfen. {{lastGiven}}',
    tooSoonAt: 'Vor dem Geben prüfen. {{lastGiven}}, um {{time}}',
    runOut: 'Dein Vorrat geht {{when}} zu Ende ({{date}}).',
    capacityTitle: 'Für deine Tiere steht noch mehr an',
    capacityBody:
      'Öffne die App, um zu sehen, was fällig ist, und weiter Erinnerungen zu bekommen.',
    testTitle: 'Erinnerungen funktionieren',
    testBody: 'So sehen die Erinnerungen für deine Tiere aus.',
  },
  channelDescription: 'Fällige Termine, Medikamente und sonstige Pflege',
  action: { done: 'Gegeben', skipped: 'Auslassen', snooze: 'Später' },
  response: {
    snoozed_one: 'Du wirst in {{count}} Minute erneut erinnert',
    snoozed_other: 'Du wirst in {{count}} Minuten erneut erinnert',
    notSnoozed: 'Keine weitere Erinnerung: Das ist nicht mehr fällig',
    alreadyMarked: 'Diese Gabe war schon eingetragen: {{state}}',
    removed: 'Nicht eingetragen: Diese Gabe wurde verschoben oder entfernt',
    changed:
      'Noch nicht eingetragen: Diese Gabe wurde seit der Erinnerung geändert. Prüfe, was gegeben wurde.',
    interrupted: 'Noch nicht eingetragen. Die App wurde unterbrochen. Prüfe deshalb diese Gabe.',
  },
  doses: {
    title: 'Erinnerung',
    emptyTitle: 'Diese Gabe ist nicht mehr geplant',
    emptyMessage: 'Die Behandlung wurde nach dem Senden der Erinnerung geändert oder entfernt.',
    openUpcoming: 'Alles Fällige ansehen',
  },
  inApp: { title_one: 'Erinnerung', title_other: 'Erinnerungen', close: 'OK' },
  prompt: {
    title: 'Pünktlich erinnert werden',
    message:
      'Android kann eine Erinnerung bis zu einer Stunde zurückhalten. Um das zu verhindern, erlaube auf der nächsten Seite „Wecker und Erinnerungen“.',
    confirm: 'Weiter',
  },
  problem: {
    prompt: 'Erinnerungen erreichen dich erst, wenn du Benachrichtigungen erlaubst.',
    denied: 'Benachrichtigungen sind aus. Erinnerungen erreichen dich deshalb nicht.',
    blocked:
      'Benachrichtigungen sind blockiert. Erlaube sie in den Website-Einstellungen deines Browsers, um Erinnerungen zu bekommen.',
    failed: 'Einige Erinnerungen konnten nicht geplant werden.',
    inexact:
      'Solange „Wecker und Erinnerungen“ nicht erlaubt ist, können Erinnerungen bis zu einer Stunde zu spät kommen.',
    late: 'Eine Erinnerung kam zu spät. Prüfe, ob „Wecker und Erinnerungen“ erlaubt ist.',
    hibernation:
      'Eine deiner Erinnerungen kommt erst in Monaten, und Android löscht die Erinnerungen ungenutzter Apps. Damit sie bleibt, schalte „App-Aktivität bei Nichtnutzung stoppen“ aus.',
  },
  remedy: {
    prompt: 'Benachrichtigungen erlauben',
    denied: 'Einstellungen öffnen',
    blocked: 'Erneut prüfen',
    failed: 'Erneut versuchen',
    inexact: 'Genaue Zeiten erlauben',
    late: 'Einstellung prüfen',
    hibernation: 'App-Einstellungen öffnen',
  },
  status: {
    notifications: 'Benachrichtigungen',
    permission: {
      granted: 'Erlaubt',
      prompt: 'Noch nicht erlaubt',
      denied: 'Aus',
      unsupported: 'In der App',
    },
    setting: { exactAlarms: 'Genaue Zeiten', hibernation: 'Erinnerungen in einigen Monaten' },
    settingHint: {
      exactAlarms:
        'Dafür muss „Wecker und Erinnerungen“ erlaubt sein. Die App kann das nicht prüfen.',
      hibernation:
        'Dafür muss „App-Aktivität bei Nichtnutzung stoppen“ aus sein. Die App kann das nicht prüfen.',
    },
    scheduled: 'Geplant',
    upTo: 'Bis',
    truncated:
      'Spätere Erinnerungen kommen bei jedem Öffnen der App hinzu. Falls sie ausgehen, wirst du benachrichtigt.',
    empty:
      'Wähle in einem Termin oder Gesundheitseintrag eine Erinnerung, dann erscheint sie hier.',
    sendTest: 'Testnachricht senden',
    testSent: 'Testnachricht gesendet',
    testNotSent: 'Nicht gesendet. Erlaube zuerst Benachrichtigungen.',
    next: 'Nächste Erinnerungen',
    snoozed: 'Zurückgestellt',
  },
  usageDescription: {
    NSCameraUsageDescription: 'Fotografiere deine Tiere und ihre Dokumente.',
    NSPhotoLibraryUsageDescription: 'Wähle Fotos deiner Tiere und ihrer Dokumente aus.',
    NSPhotoLibraryAddUsageDescription:
      'Sichere Fotos und Berichte deiner Tiere in deiner Fotomediathek.',
  },
};
