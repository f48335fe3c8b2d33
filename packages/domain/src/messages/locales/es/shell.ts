export default {
  tabs: { index: 'Mascotas', upcoming: 'Agenda', reports: 'Informes', settings: 'Ajustes' },
  controls: {
    clear: 'Borrar',
    clearField: 'Borrar {{label}}',
    clearSearch: 'Borrar búsqueda',
    done: 'Listo',
    loading: 'Cargando',
    stars_one: '{{count}} estrella',
    stars_many: '{{count}} estrellas',
    stars_other: '{{count}} estrellas',
    suggestions: 'Sugerencias: {{label}}',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
  },
  notFound: {
    header: 'No encontrado',
    title: 'Aquí no hay nada',
    message: 'Puede que se haya eliminado o que el enlace sea incorrecto.',
    action: 'Ir a tus mascotas',
  },
  recovery: {
    header: 'Algo salió mal',
    title: 'Tus registros guardados están a salvo',
    message:
      'No se pudo mostrar esta pantalla. Vuelve a intentarlo y, si sigue pasando, haz una copia de seguridad.',
    details: 'Detalles técnicos: {{details}}',
  },
  storage: {
    blocked: {
      title: 'Ya está abierta en otra pestaña',
      message:
        'Tus registros solo se abren en una pestaña a la vez. Cierra la otra para continuar aquí.',
    },
    newerFormat: {
      title: 'Actualiza la app',
      message:
        'Tus registros se guardaron con una versión más reciente. Están a salvo y se abrirán cuando actualices.',
    },
    failed: {
      title: 'No se pudieron abrir tus registros',
      message:
        'No se eliminó nada. Comprueba que este dispositivo tenga espacio libre y vuelve a intentarlo.',
    },
  },
};
