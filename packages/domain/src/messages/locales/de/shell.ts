export default {
  tabs: { index: 'Tiere', upcoming: 'Anstehend', reports: 'Berichte', settings: 'Einstellungen' },
  controls: {
    clear: 'Leeren',
    clearField: '{{label}} leeren',
    clearSearch: 'Suche leeren',
    done: 'Fertig',
    loading: 'Wird geladen',
    stars_one: '{{count}} Stern',
    stars_other: '{{count}} Sterne',
    suggestions: 'Vorschläge: {{label}}',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
  },
  notFound: {
    header: 'Nicht gefunden',
    title: 'Hier ist nichts',
    message: 'Vielleicht wurde es gelöscht, oder der Link ist falsch.',
    action: 'Zu deinen Tieren',
  },
  recovery: {
    header: 'Etwas ist schiefgelaufen',
    title: 'Deine gespeicherten Einträge sind sicher',
    message:
      'Diese Seite konnte nicht angezeigt werden. Versuche es erneut und erstelle ein Backup, wenn es wieder passiert.',
    details: 'Technische Details: {{details}}',
  },
  storage: {
    blocked: {
      title: 'Schon in einem anderen Tab geöffnet',
      message:
        'Deine Einträge lassen sich nur in einem Tab zugleich öffnen. Schließe den anderen Tab, um hier weiterzumachen.',
    },
    newerFormat: {
      title: 'Aktualisiere die App',
      message:
        'Deine Einträge wurden mit einer neueren Version gespeichert. Sie sind sicher und öffnen sich nach dem Update.',
    },
    failed: {
      title: 'Deine Einträge ließen sich nicht öffnen',
      message:
        'Es wurde nichts gelöscht. Prüfe den freien Speicher dieses Geräts und versuche es erneut.',
    },
  },
};
