export default {
  title: 'Ustawienia',
  sections: {
    device: 'Na tym urządzeniu',
    household: 'Dla całego domu',
    lists: 'Listy',
    records: 'Twoje wpisy',
  },
  links: {
    backup: 'Kopia zapasowa',
    export: 'Eksport',
    import: 'Import',
    reminders: 'Przypomnienia',
  },
  backup: { none: 'Nie ma jeszcze kopii', last: 'Ostatnia kopia: {{date}}' },
  plan: { free: 'Plan bezpłatny', subscribed: 'Subskrypcja aktywna' },
  reminders: {
    failed: 'Niektórych nie udało się zaplanować',
    none: 'Brak zaplanowanych',
    off: 'Powiadomienia są wyłączone',
    scheduled_one: '{{count}} zaplanowane',
    scheduled_few: '{{count}} zaplanowane',
    scheduled_many: '{{count}} zaplanowanych',
    scheduled_other: '{{count}} zaplanowanego',
  },
  caregiverName: {
    title: 'Twoje imię',
    label: 'Imię',
    hint: 'Zapisywane przy każdej dawce oznaczonej na tym urządzeniu, aby inni widzieli, kto ją podał.',
  },
  language: {
    title: 'Język',
    device: 'Jak na urządzeniu ({{language}})',
    loadFailed: 'Nie udało się wczytać języka: {{language}}. Sprawdź połączenie.',
  },
  clock: { title: 'Zegar', '12h': '12 godz.', '24h': '24 godz.' },
  weightUnit: {
    title: 'Jednostka wagi',
    hint: 'Do pierwszego ważenia. Potem każde zwierzę zachowuje własną.',
  },
  currency: {
    title: 'Symbol waluty',
    label: 'Symbol',
    hint: 'Zmienia się tylko symbol, tutaj i na synchronizowanych urządzeniach. Kwoty nie są przeliczane.',
  },
};
