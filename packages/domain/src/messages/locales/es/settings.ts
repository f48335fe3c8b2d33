export default {
  title: 'Ajustes',
  sections: {
    device: 'En este dispositivo',
    household: 'Para tu hogar',
    lists: 'Listas',
    records: 'Tus registros',
  },
  links: {
    backup: 'Copia de seguridad',
    export: 'Exportar',
    import: 'Importar',
    reminders: 'Recordatorios',
  },
  backup: { none: 'Aún no hay copias', last: 'Última copia: {{date}}' },
  plan: { free: 'Plan gratuito', subscribed: 'Con suscripción' },
  reminders: {
    failed: 'Algunos no se pudieron programar',
    none: 'Ninguno programado',
    off: 'Notificaciones desactivadas',
    scheduled_one: '{{count}} programado',
    scheduled_many: '{{count}} programados',
    scheduled_other: '{{count}} programados',
  },
  caregiverName: {
    title: 'Tu nombre',
    label: 'Nombre',
    hint: 'Se guarda con cada dosis que registras en este dispositivo, para que los demás vean quién la administró.',
  },
  language: {
    title: 'Idioma',
    device: 'El del dispositivo ({{language}})',
    loadFailed: 'No se pudo cargar el idioma {{language}}. Revisa tu conexión.',
  },
  clock: { title: 'Reloj', '12h': '12 horas', '24h': '24 horas' },
  weightUnit: {
    title: 'Unidad de peso',
    hint: 'Para el primer peso de una mascota. Después, cada una conserva su unidad.',
  },
  currency: {
    title: 'Símbolo de moneda',
    label: 'Símbolo',
    hint: 'Solo cambia el símbolo, aquí y en tus dispositivos sincronizados. Los importes no se convierten.',
  },
};
