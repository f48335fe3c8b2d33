export default {
  title: 'Settings',
  sections: {
    device: 'On this device',
    household: 'For your household',
    lists: 'Lists',
    records: 'Your records',
  },
  links: {
    backup: 'Backup & Restore',
    export: 'Export',
    import: 'Import',
    reminders: 'Reminders',
  },
  backup: { none: 'No backup yet', last: 'Last backup {{date}}' },
  plan: { free: 'Free plan', subscribed: 'Subscribed' },
  // Each is shown under the title "Reminders".
  reminders: {
    failed: 'Some couldn’t be scheduled',
    none: 'None scheduled',
    off: 'Notifications are off',
    scheduled_one: '{{count}} scheduled',
    scheduled_other: '{{count}} scheduled',
  },
  caregiverName: {
    title: 'Your name',
    label: 'Name',
    hint: 'Saved with each dose that you mark on this device, so that others can see who gave it.',
  },
  // `language` is the name of a language in that language, such as "Deutsch".
  language: {
    title: 'Language',
    device: 'Same as device ({{language}})',
    loadFailed: 'The language {{language}} couldn’t be loaded. Check your connection.',
  },
  clock: { title: 'Clock', '12h': '12-hour', '24h': '24-hour' },
  weightUnit: {
    title: 'Weight unit',
    hint: 'For a pet’s first weight. Each pet then keeps its own.',
  },
  currency: {
    title: 'Currency symbol',
    label: 'Symbol',
    hint: 'Only the symbol changes, here and on your synced devices. Amounts aren’t converted.',
  },
} as const;
