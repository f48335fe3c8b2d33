export default {
  title: 'Cuenta y sincronización',
  heading: 'Cuenta',
  signedIn: 'Sesión iniciada',
  signIn: {
    title: 'Iniciar sesión',
    introTitle: 'Tus mascotas en todos tus dispositivos',
    intro:
      'Tu cuenta guarda tu suscripción y mantiene sincronizados tus dispositivos. Tengas cuenta o no, escribe tu correo y te enviaremos un código.',
    email: 'Correo electrónico',
    sendCode: 'Enviar código',
    emailRejected: 'No podemos enviar correos a esta dirección. Comprueba que esté bien escrita.',
    codeSentTitle: 'Revisa tu correo',
    codeSent:
      'Enviamos un código de {{length}} dígitos a {{email}}. Es válido durante {{minutes}} minutos.',
    code: 'Código',
    wrongCode: 'El código es incorrecto o ya venció. Revísalo o pide uno nuevo.',
    resendCode: 'Enviar otro código',
    codeResent: 'Va en camino un código nuevo.',
    useAnotherEmail: 'Usar otro correo',
    retryInMinutes_one: 'Demasiados intentos. Vuelve a intentarlo en {{count}} minuto.',
    retryInMinutes_many: 'Demasiados intentos. Vuelve a intentarlo en {{count}} minutos.',
    retryInMinutes_other: 'Demasiados intentos. Vuelve a intentarlo en {{count}} minutos.',
    retryInHours_one: 'Demasiados intentos. Vuelve a intentarlo en {{count}} hora.',
    retryInHours_many: 'Demasiados intentos. Vuelve a intentarlo en {{count}} horas.',
    retryInHours_other: 'Demasiados intentos. Vuelve a intentarlo en {{count}} horas.',
    unavailable:
      'Ahora no se puede iniciar sesión. Todo sigue funcionando en este dispositivo; inténtalo más tarde.',
    done: 'Sesión iniciada como {{email}}',
    sessionExpired:
      'Tu sesión se cerró. Tus registros siguen en este dispositivo. Vuelve a iniciar sesión para seguir sincronizando.',
    accountDeleted:
      'Esta cuenta se eliminó. Los registros de este dispositivo se quedan aquí. Las fotos y los documentos que no se habían descargado ya no se pueden descargar.',
    staySignedOut: 'Seguir sin iniciar sesión',
  },
  change: {
    title: 'Este dispositivo tiene registros de otra cuenta',
    message: 'Pertenecen a {{ownerEmail}} y estás iniciando sesión como {{email}}.',
    titleUnknownOwner: '¿Son tuyos los registros de este dispositivo?',
    messageUnknownOwner:
      'Alguien inició sesión aquí antes y estás iniciando sesión como {{email}}. Si los registros son tuyos, cópialos a tu cuenta.',
    messageDeletedOwner:
      'Pertenecen a una cuenta eliminada y estás iniciando sesión como {{email}}.',
    remove: 'Usar solo los de mi cuenta',
    removeSynced:
      'Los otros registros se quitan de este dispositivo. Se conservan en su propia cuenta.',
    removeUnsynced:
      'Los otros registros se quitan de este dispositivo. Algunos solo existen aquí, así que guarda antes una copia de seguridad.',
    copy: 'Copiarlos a mi cuenta',
    copyDetail:
      'Todas las mascotas, los registros y los archivos de este dispositivo se añaden a tu cuenta. No cambia ninguna otra cuenta.',
    missingFiles_one:
      'Queda fuera {{count}} foto o documento que este dispositivo no ha descargado.',
    missingFiles_many:
      'Quedan fuera {{count}} fotos o documentos que este dispositivo no ha descargado.',
    missingFiles_other:
      'Quedan fuera {{count}} fotos o documentos que este dispositivo no ha descargado.',
  },
  removal: {
    title: '¿Quitar sin copia de seguridad?',
    unsynced:
      'Algunos registros o archivos solo existen en este dispositivo. Sin una copia de seguridad, se perderán para siempre.',
    needsSubscription:
      'Estos registros están en tu cuenta, pero para recuperarlos necesitas una suscripción.',
    makeBackup: 'Hacer una copia',
    confirm: 'Quitar de todos modos',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Aquí no tendrás sincronización ni mascotas ilimitadas hasta que vuelvas a iniciar sesión. Tu cuenta y tu suscripción no cambian.\n\nCualquiera que use este dispositivo podrá ver los registros que conserves en él. Quitarlos no elimina nada de tu cuenta.',
    missingFiles_one:
      'Con la sesión cerrada, no verás {{count}} foto o documento que este dispositivo no ha descargado.',
    missingFiles_many:
      'Con la sesión cerrada, no verás {{count}} fotos o documentos que este dispositivo no ha descargado.',
    missingFiles_other:
      'Con la sesión cerrada, no verás {{count}} fotos o documentos que este dispositivo no ha descargado.',
    keepRecords: 'Salir y conservar registros',
    removeRecords: 'Salir y quitar registros',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Se eliminarán para siempre tu cuenta y su copia de tus registros, fotos y documentos. Si tienes una suscripción, termina ahora y no se renovará. Antes se descargan los archivos que faltan, y solo conservarás lo que esté en tus dispositivos.',
    confirm: 'Eliminar para siempre',
    incompleteTitle: '¿Eliminar sin una copia completa?',
    unsynced:
      'Este dispositivo no pudo sincronizarse ahora, así que podrían faltarle cambios que hiciste en otros.',
    lostFiles_one:
      'No se pudo descargar {{count}} foto o documento en este dispositivo y se perdería.',
    lostFiles_many:
      'No se pudieron descargar {{count}} fotos o documentos en este dispositivo y se perderían.',
    lostFiles_other:
      'No se pudieron descargar {{count}} fotos o documentos en este dispositivo y se perderían.',
    confirmIncomplete: 'Eliminar de todos modos',
    done: 'Tu cuenta se eliminó. Tus registros siguen en este dispositivo.',
    unconfirmed:
      'El servidor no confirmó que tu cuenta se haya eliminado. Revisa tu conexión y vuelve a intentarlo.',
  },
  files: {
    download_one: 'Descargar {{count}} archivo',
    download_many: 'Descargar {{count}} archivos',
    download_other: 'Descargar {{count}} archivos',
    downloadDetail: 'Guarda todas las fotos y los documentos en este dispositivo.',
    downloading: 'Descargando archivos',
    downloaded: 'Todas las fotos y los documentos están en este dispositivo.',
    failed_one:
      'No se pudo descargar {{count}} archivo. Sincroniza tus otros dispositivos y vuelve a intentarlo.',
    failed_many:
      'No se pudieron descargar {{count}} archivos. Sincroniza tus otros dispositivos y vuelve a intentarlo.',
    failed_other:
      'No se pudieron descargar {{count}} archivos. Sincroniza tus otros dispositivos y vuelve a intentarlo.',
  },
  unconfirmedDeletion: {
    message:
      'El perfil de {{name}} se eliminó en este dispositivo mientras no se sincronizaba y sigue en tu cuenta.',
    review: 'Eliminar o conservar',
    title: '¿Eliminar a {{name}} de tu cuenta?',
    detail:
      'La mascota se eliminará para siempre de todos los dispositivos, con todos sus registros y archivos.',
    confirm: 'Eliminar en todas partes',
    keep: 'Conservar a {{name}}',
  },
};
