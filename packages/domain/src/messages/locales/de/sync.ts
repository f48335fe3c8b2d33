export default {
  heading: 'Synchronisierung',
  syncNow: 'Jetzt synchronisieren',
  summary: {
    signedOut: 'Nicht angemeldet',
    sessionExpired: 'Zum Synchronisieren neu anmelden',
    paymentOverdue: 'Zahlung überfällig',
    off: 'Synchronisierung ist aus',
    syncing: 'Wird synchronisiert …',
    offline: 'Offline',
    needsAttention: 'Bitte prüfen',
    aboutToSync: 'Wird gleich synchronisiert',
    upToDate: 'Auf dem neuesten Stand',
  },
  lastSynced: 'Zuletzt synchronisiert: {{time}}',
  neverSynced: 'Zuletzt synchronisiert: noch nie',
  pending: {
    none: 'Noch zu synchronisieren: nichts',
    changes_one: 'Noch zu synchronisieren: {{count}} Änderung',
    changes_other: 'Noch zu synchronisieren: {{count}} Änderungen',
    files_one: 'Noch hochzuladen: {{count}} Datei',
    files_other: 'Noch hochzuladen: {{count}} Dateien',
  },
  progress: {
    pull: 'Änderungen werden empfangen: bisher {{completed}}',
    push: 'Änderungen werden gesendet: {{completed}} von {{total}}',
    upload: 'Dateien werden hochgeladen: {{completed}} von {{total}}',
  },
  needsSubscription:
    'Zum Synchronisieren brauchst du ein Abo. Bis dahin sendet dieses Gerät keine Einträge an dein Konto.',
  seePlans: 'Tarife ansehen',
  offline: 'Du bist offline. Deine Änderungen werden synchronisiert, sobald du wieder online bist.',
  failure: {
    unreachable:
      'Der Server ist nicht erreichbar. Deine Änderungen sind auf diesem Gerät sicher, und die App versucht es wieder.',
    server:
      'Der Server hat ein Problem. Deine Änderungen sind auf diesem Gerät sicher, und die App versucht es wieder.',
    storage:
      'Beim Synchronisieren konnte auf diesem Gerät nicht gespeichert werden. Prüfe den freien Speicher.',
    denied:
      'Der Server hat die Synchronisierung für dieses Konto abgeschaltet. Deine Änderungen sind auf diesem Gerät sicher. Prüfe dein Abo und wähle dann „Jetzt synchronisieren“.',
    appOutdated:
      'Der Server ist neuer als diese App. Manche Einträge von anderen Geräten können deshalb fehlen. Aktualisiere die App, um sie zu sehen.',
    serverOutdated:
      'Der Server ist älter als diese App und würde einen Teil deiner Einträge verlieren. Deine Änderungen bleiben auf diesem Gerät, bis er aktualisiert ist.',
  },
  rejected: {
    heading: 'Nicht synchronisiert',
    reason: {
      invalidRow: 'Vom Server nicht angenommen.',
      invalidFile: 'Die Datei ist beschädigt oder zu groß.',
      quotaExceeded: 'Der Speicher deines Kontos für Fotos und Dokumente ist voll.',
    },
    withReason: 'Vom Server nicht angenommen. {{reason}}',
    more_one: 'Und noch {{count}}',
    more_other: 'Und {{count}} weitere',
    hint: 'Diese Einträge bleiben auf dem Gerät. Bearbeite einen oder wähle „Jetzt synchronisieren“, um es erneut zu versuchen.',
  },
  conflict: {
    heading: 'Auf zwei Geräten geändert',
    notice_one: '{{count}} Eintrag wurde auf zwei Geräten geändert. Beide Versionen sind noch da.',
    notice_other:
      '{{count}} Einträge wurden auf zwei Geräten geändert. Beide Versionen sind noch da.',
    review: 'Versionen vergleichen',
    title: {
      careInstructions: 'Die Pflegehinweise wurden auf zwei Geräten geändert',
      medicalAlerts: 'Die medizinischen Hinweise wurden auf zwei Geräten geändert',
      notes: 'Die Notizen wurden auf zwei Geräten geändert',
      text: 'Dieser Text wurde auf zwei Geräten geändert',
      vetContact: 'Der Tierarztkontakt wurde auf zwei Geräten geändert',
    },
    savedText: 'Gespeicherte Version',
    otherText: 'Andere Version',
    emptyText: '(Leer)',
    keep: 'Beide behalten',
    discard: 'Andere verwerfen',
    tooLong:
      'Zusammen sind die beiden Versionen zu lang. Kopiere, was du brauchst, und verwirf dann die andere Version.',
  },
  outOfContactSince:
    'Zuletzt synchronisiert am {{time}}. Gaben, die seitdem auf anderen Geräten eingetragen wurden, fehlen hier.',
  openDetails: 'Sync-Details',
  openSubscription: 'Abo öffnen',
  notice: {
    accountDeleted: 'Dein Konto wurde gelöscht. Dieses Gerät synchronisiert deshalb nicht mehr.',
    connecting:
      'Die Synchronisierung läuft noch. Auf anderen Geräten eingetragene Gaben können fehlen.',
    rejectedChanges:
      'Einige Änderungen ließen sich nicht synchronisieren und fehlen auf deinen anderen Geräten.',
    serverOutdated:
      'Der Server braucht ein Update. Bis dahin erscheinen Gaben, die du hier einträgst, nicht auf deinen anderen Geräten.',
    subscriptionEnded:
      'Dein Abo ist abgelaufen, die Synchronisierung ist aus. Auf anderen Geräten eingetragene Gaben erscheinen hier nicht.',
    appOutdated:
      'Aktualisiere diese App. Bis dahin können Gaben und Einträge von deinen anderen Geräten hier veraltet sein.',
    outOfContact:
      'Noch nicht synchronisiert. Auf anderen Geräten eingetragene Gaben können fehlen.',
    paymentOverdue:
      'Die Zahlung für dein Abo ist überfällig, die Synchronisierung ist aus. Auf anderen Geräten eingetragene Gaben erscheinen hier nicht.',
    sessionExpired:
      'Du wurdest abgemeldet, die Synchronisierung ist aus. Auf anderen Geräten eingetragene Gaben erscheinen hier nicht.',
  },
  erasing: 'Einträge werden gelöscht …',
  updatingRecords: 'Deine Einträge werden aktualisiert …',
};
