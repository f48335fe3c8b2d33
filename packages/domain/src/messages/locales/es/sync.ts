export default {
  heading: 'Sincronización',
  syncNow: 'Sincronizar ahora',
  summary: {
    signedOut: 'Sesión no iniciada',
    sessionExpired: 'Inicia sesión de nuevo para sincronizar',
    paymentOverdue: 'Pago atrasado',
    off: 'Sincronización desactivada',
    syncing: 'Sincronizando…',
    offline: 'Sin conexión',
    needsAttention: 'Requiere atención',
    aboutToSync: 'A punto de sincronizar',
    upToDate: 'Al día',
  },
  lastSynced: 'Última sincronización: {{time}}',
  neverSynced: 'Última sincronización: nunca',
  pending: {
    none: 'Por sincronizar: nada',
    changes_one: 'Por sincronizar: {{count}} cambio',
    changes_many: 'Por sincronizar: {{count}} cambios',
    changes_other: 'Por sincronizar: {{count}} cambios',
    files_one: 'Por subir: {{count}} archivo',
    files_many: 'Por subir: {{count}} archivos',
    files_other: 'Por subir: {{count}} archivos',
  },
  progress: {
    pull: 'Recibiendo cambios: {{completed}} hasta ahora',
    push: 'Enviando cambios: {{completed}} de {{total}}',
    upload: 'Subiendo archivos: {{completed}} de {{total}}',
  },
  needsSubscription:
    'La sincronización requiere una suscripción. Sin ella, este dispositivo no envía registros a tu cuenta.',
  seePlans: 'Ver planes',
  offline: 'No tienes conexión. Tus cambios se sincronizarán cuando vuelvas a conectarte.',
  failure: {
    unreachable:
      'No hay conexión con el servidor. Tus cambios están a salvo en este dispositivo y se reintentará la sincronización.',
    server:
      'El servidor tiene un problema. Tus cambios están a salvo en este dispositivo y se reintentará la sincronización.',
    storage:
      'La sincronización no pudo guardar datos en este dispositivo. Comprueba que tenga espacio libre.',
    denied:
      'El servidor desactivó la sincronización de esta cuenta. Tus cambios están a salvo en este dispositivo. Revisa tu suscripción y elige Sincronizar ahora.',
    appOutdated:
      'El servidor es más reciente que esta app, así que algunos registros de otros dispositivos podrían no aparecer. Actualiza la app para recibirlos.',
    serverOutdated:
      'El servidor es más antiguo que esta app y perdería parte de tus registros. Tus cambios se quedan en este dispositivo hasta que se actualice el servidor.',
  },
  rejected: {
    heading: 'Sin sincronizar',
    reason: {
      invalidRow: 'El servidor no lo aceptó.',
      invalidFile: 'El archivo está dañado o es demasiado grande.',
      quotaExceeded: 'El espacio de tu cuenta para fotos y documentos está lleno.',
    },
    withReason: 'El servidor no lo aceptó. {{reason}}',
    more_one: 'Y {{count}} más',
    more_many: 'Y {{count}} más',
    more_other: 'Y {{count}} más',
    hint: 'Se quedan en este dispositivo. Para reintentarlo, edita uno o elige Sincronizar ahora.',
  },
  conflict: {
    heading: 'Cambios en dos dispositivos',
    notice_one: '{{count}} registro se modificó en dos dispositivos. Ambas versiones siguen aquí.',
    notice_many:
      '{{count}} registros se modificaron en dos dispositivos. Ambas versiones siguen aquí.',
    notice_other:
      '{{count}} registros se modificaron en dos dispositivos. Ambas versiones siguen aquí.',
    review: 'Comparar versiones',
    title: {
      careInstructions: 'Las instrucciones de cuidado se modificaron en dos dispositivos',
      medicalAlerts: 'Las alertas médicas se modificaron en dos dispositivos',
      notes: 'Las notas se modificaron en dos dispositivos',
      text: 'Este texto se modificó en dos dispositivos',
      vetContact: 'Los datos del veterinario se modificaron en dos dispositivos',
    },
    savedText: 'Versión guardada',
    otherText: 'Otra versión',
    emptyText: '(Vacía)',
    keep: 'Conservar ambas',
    discard: 'Descartar la otra',
    tooLong:
      'Juntas, las dos versiones son demasiado largas. Copia lo que necesites y descarta la otra versión.',
  },
  outOfContactSince:
    'Última sincronización: {{time}}. Aquí faltan las dosis registradas desde entonces en otros dispositivos.',
  openDetails: 'Detalles de sincronización',
  openSubscription: 'Ver suscripción',
  notice: {
    accountDeleted: 'Tu cuenta se eliminó, así que este dispositivo ya no se sincroniza.',
    connecting: 'Aún se está sincronizando. Pueden faltar dosis registradas en otros dispositivos.',
    rejectedChanges:
      'Algunos cambios no se pudieron sincronizar, así que tus otros dispositivos no los tienen.',
    serverOutdated:
      'El servidor necesita una actualización. Hasta entonces, las dosis que registres aquí no aparecerán en tus otros dispositivos.',
    subscriptionEnded:
      'Tu suscripción terminó, así que la sincronización está desactivada. Las dosis registradas en otros dispositivos no aparecerán aquí.',
    appOutdated:
      'Actualiza esta app. Hasta entonces, las dosis y los registros de tus otros dispositivos podrían no estar al día aquí.',
    outOfContact: 'Aún sin sincronizar. Pueden faltar dosis registradas en otros dispositivos.',
    paymentOverdue:
      'El pago de tu suscripción está atrasado, así que la sincronización está desactivada. Las dosis registradas en otros dispositivos no aparecerán aquí.',
    sessionExpired:
      'Tu sesión se cerró, así que la sincronización está desactivada. Las dosis registradas en otros dispositivos no aparecerán aquí.',
  },
  erasing: 'Eliminando registros…',
  updatingRecords: 'Actualizando tus registros…',
};
