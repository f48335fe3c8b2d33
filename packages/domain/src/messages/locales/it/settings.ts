export default {
  title: 'Impostazioni',
  sections: {
    device: 'Su questo dispositivo',
    household: 'Per la tua famiglia',
    lists: 'Elenchi',
    records: 'I tuoi dati',
  },
  links: {
    backup: 'Backup e ripristino',
    export: 'Esporta',
    import: 'Importa',
    reminders: 'Promemoria',
  },
  backup: { none: 'Ancora nessun backup', last: 'Ultimo backup: {{date}}' },
  plan: { free: 'Piano gratuito', subscribed: 'Abbonamento attivo' },
  reminders: {
    failed: 'Impossibile programmarne alcuni',
    none: 'Nessuno programmato',
    off: 'Notifiche disattivate',
    scheduled_one: '{{count}} programmato',
    scheduled_many: '{{count}} programmati',
    scheduled_other: '{{count}} programmati',
  },
  caregiverName: {
    title: 'Il tuo nome',
    label: 'Nome',
    hint: 'Viene salvato con ogni dose che registri su questo dispositivo, così gli altri vedono chi l’ha somministrata.',
  },
  language: {
    title: 'Lingua',
    device: 'Come il dispositivo ({{language}})',
    loadFailed: 'Impossibile caricare la lingua {{language}}. Controlla la connessione.',
  },
  clock: { title: 'Formato ora', '12h': '12 ore', '24h': '24 ore' },
  weightUnit: {
    title: 'Unità di peso',
    hint: 'Per la prima pesata di un animale. Poi ognuno mantiene la propria unità.',
  },
  currency: {
    title: 'Simbolo di valuta',
    label: 'Simbolo',
    hint: 'Cambia solo il simbolo, qui e sui dispositivi sincronizzati. Gli importi non vengono convertiti.',
  },
};
