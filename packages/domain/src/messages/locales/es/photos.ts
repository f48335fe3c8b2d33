export default {
  add: 'Añadir fotos',
  adding: {
    progress: 'Foto {{number}} de {{total}}',
    stop: 'Detener',
    stopped: 'Las fotos de abajo aún no se han añadido.',
    title: 'Añadiendo fotos',
  },
  caption: 'Pie de foto',
  numberedCaption: 'Pie de foto {{number}}',
  dateTaken: 'Fecha de la foto',
  delete: {
    button: 'Eliminar foto',
    message: 'La foto y su texto se quitarán del álbum de {{name}}. No se puede deshacer.',
    profileMessage:
      'La foto y su texto se quitarán del álbum y del perfil de {{name}}. No se puede deshacer.',
    title: '¿Eliminar esta foto?',
  },
  edit: 'Editar foto',
  emptyAlbum: 'Añade fotos para empezar un álbum.',
  noneChosenMessage: 'Elige todas las que quieras. No se guarda dónde se tomaron.',
  noneChosenTitle: 'Ninguna foto elegida',
  picker: {
    cameraFailed: 'No se pudo tomar la foto. Vuelve a intentarlo o elige una de tu galería.',
    choosePhoto: 'Elegir foto',
    choosePhotos: 'Elegir fotos',
    libraryFailed: 'No se pudo obtener de tu galería. Revisa tu conexión y el espacio libre.',
    noCameraForAlbum:
      'Esta app no tiene permiso para usar la cámara. Aun así, puedes elegir fotos de tu galería.',
    noCameraForProfile:
      'Esta app no tiene permiso para usar la cámara. Aun así, puedes elegir una foto o un avatar.',
    openSettings: 'Abrir ajustes',
    takePhoto: 'Tomar foto',
  },
  profile: {
    cleared: 'Ya no es la foto de perfil',
    remove: 'Quitar foto',
    set: 'Ahora es la foto de perfil',
    use: 'Usar como foto de perfil',
  },
  removeNumbered: 'Quitar foto {{number}}',
  share: 'Compartir foto',
  unreadable_one:
    '{{count}} archivo no es una foto que este dispositivo pueda abrir. Elige un JPEG o un PNG.',
  unreadable_many:
    '{{count}} archivos no son fotos que este dispositivo pueda abrir. Elige un JPEG o un PNG.',
  unreadable_other:
    '{{count}} archivos no son fotos que este dispositivo pueda abrir. Elige un JPEG o un PNG.',
  unreadableNamed:
    '“{{name}}” no es una foto que este dispositivo pueda abrir. Elige un JPEG o un PNG.',
  viewer: {
    damaged: 'El archivo de esta foto está dañado',
    downloading: 'Descargando foto',
    empty: 'No hay fotos',
    missing: 'Esta foto aún no está en este dispositivo',
    next: 'Foto siguiente',
    notDownloaded: 'Se descargará cuando tengas conexión y hayas iniciado sesión.',
    notUploaded: 'Aparecerá cuando se sincronice el dispositivo que la añadió.',
    position: '{{number}} de {{total}}',
    previous: 'Foto anterior',
  },
};
