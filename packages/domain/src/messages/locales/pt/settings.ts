export default {
  title: 'Ajustes',
  sections: {
    device: 'Neste dispositivo',
    household: 'Para sua casa',
    lists: 'Listas',
    records: 'Seus registros',
  },
  links: {
    backup: 'Backup e restauração',
    export: 'Exportar',
    import: 'Importar',
    reminders: 'Lembretes',
  },
  backup: { none: 'Nenhum backup ainda', last: 'Último backup: {{date}}' },
  plan: { free: 'Plano gratuito', subscribed: 'Assinante' },
  reminders: {
    failed: 'Alguns não puderam ser agendados',
    none: 'Nenhum agendado',
    off: 'Notificações desativadas',
    scheduled_one: '{{count}} agendado',
    scheduled_many: '{{count}} agendados',
    scheduled_other: '{{count}} agendados',
  },
  caregiverName: {
    title: 'Seu nome',
    label: 'Nome',
    hint: 'É salvo com cada dose que você registra neste dispositivo, para que os outros vejam quem a administrou.',
  },
  language: {
    title: 'Idioma',
    device: 'O do dispositivo ({{language}})',
    loadFailed: 'Não foi possível carregar o idioma {{language}}. Verifique sua conexão.',
  },
  clock: { title: 'Relógio', '12h': '12 horas', '24h': '24 horas' },
  weightUnit: {
    title: 'Unidade de peso',
    hint: 'Para a primeira pesagem de um pet. Depois, cada um mantém sua unidade.',
  },
  currency: {
    title: 'Símbolo da moeda',
    label: 'Símbolo',
    hint: 'Só o símbolo muda, aqui e nos seus dispositivos sincronizados. Os valores não são convertidos.',
  },
};
