export default {
  title: 'Einstellungen',
  sections: {
    device: 'Auf diesem Gerät',
    household: 'Für deinen Haushalt',
    lists: 'Listen',
    records: 'Deine Daten',
  },
  links: { backup: 'Backup', export: 'Export', import: 'Import', reminders: 'Erinnerungen' },
  backup: { none: 'Noch kein Backup', last: 'Letztes Backup: {{date}}' },
  plan: { free: 'Gratistarif', subscribed: 'Abonniert' },
  reminders: {
    failed: 'Einige ließen sich nicht planen',
    none: 'Keine geplant',
    off: 'Benachrichtigungen sind aus',
    scheduled_one: '{{count}} geplant',
    scheduled_other: '{{count}} geplant',
  },
  caregiverName: {
    title: 'Dein Name',
    label: 'Name',
    hint: 'Wird mit jeder Gabe gespeichert, die du auf diesem Gerät einträgst. So sehen andere, wer sie gegeben hat.',
  },
  language: {
    title: 'Sprache',
    device: 'Wie das Gerät ({{language}})',
    loadFailed: 'Die Sprache {{language}} konnte nicht geladen werden. Prüfe deine Verbindung.',
  },
  clock: { title: 'Uhrzeit', '12h': '12 Std.', '24h': '24 Std.' },
  weightUnit: {
    title: 'Gewichtseinheit',
    hint: 'Für das erste Gewicht eines Tiers. Danach behält jedes Tier seine Einheit.',
  },
  currency: {
    title: 'Währungssymbol',
    label: 'Symbol',
    hint: 'Nur das Symbol ändert sich, hier und auf deinen synchronisierten Geräten. Beträge werden nicht umgerechnet.',
  },
};
