export default {
  title: 'Copia de seguridad',
  records: 'Registros',
  create: {
    button: 'Hacer copia ahora',
    description:
      'Todo queda en un solo archivo. Guárdalo en la nube o en otro equipo y úsalo al cambiar de teléfono.',
    failed:
      'No se pudo hacer la copia de seguridad. Comprueba que este dispositivo tenga espacio libre y vuelve a intentarlo.',
    fileName: 'copia-registros-mascotas-{{date}}',
    heading: 'Hacer una copia',
    lastBackup: 'Última copia: {{time}}',
    none: 'Aún no hay copias',
    saved: 'Copia de seguridad guardada. Consérvala también fuera de este dispositivo.',
    savedAnswer: 'Sí, se guardó',
    savedQuestion: '¿Se guardó el archivo? La app no puede ver adónde fue.',
    sendButton: 'Enviar a otra app',
  },
  locations: {
    android:
      'Tus registros se guardan en este teléfono. Su copia de seguridad de Google, si está activada, los incluye mientras ocupen menos de 25 MB, pero no incluye fotos ni documentos.',
    heading: 'Dónde se guardan tus registros',
    ios: 'Tus registros, fotos y documentos se guardan en este dispositivo y, si está activada, en su copia de seguridad en iCloud o en tu equipo.',
    synced: 'Lo que se ha sincronizado también se guarda en tu cuenta.',
    web: 'Tus registros, fotos y documentos se guardan en este navegador. Si borras los datos del sitio, se eliminan.',
  },
  omissions: {
    files_one:
      'En el archivo falta {{count}} foto o documento que no está en este dispositivo. Para obtenerlo completo, inicia sesión, conéctate y vuelve a intentarlo.',
    files_many:
      'En el archivo faltan {{count}} fotos o documentos que no están en este dispositivo. Para obtenerlo completo, inicia sesión, conéctate y vuelve a intentarlo.',
    files_other:
      'En el archivo faltan {{count}} fotos o documentos que no están en este dispositivo. Para obtenerlo completo, inicia sesión, conéctate y vuelve a intentarlo.',
    rows_one: '{{count}} registro está dañado en este dispositivo y no se restaurará.',
    rows_many: '{{count}} registros están dañados en este dispositivo y no se restaurarán.',
    rows_other: '{{count}} registros están dañados en este dispositivo y no se restaurarán.',
    shards:
      'Algunos registros de este dispositivo no se pueden leer, así que faltan en esta copia. Conserva también las copias anteriores.',
  },
  restore: {
    button: 'Restaurar',
    chooseFile: 'Elegir archivo de copia',
    createdAt: 'Copia del {{time}}',
    description:
      'Recupera el contenido de una copia de seguridad o añade una mascota cuyo historial te envió otra persona. Verás qué contiene el archivo antes de que cambie nada.',
    done: 'Copia de seguridad restaurada',
    effect:
      'Vuelven las mascotas y los registros que eliminaste después de esta copia. Lo que añadiste o cambiaste se conserva, y las dosis que desmarcaste siguen sin registrar.',
    failed:
      'No se pudo terminar de restaurar. No se perdió nada. Comprueba que este dispositivo tenga espacio libre y vuelve a intentarlo.',
    heading: 'Restaurar',
    noPets: 'Sin mascotas',
    omittedFiles_one:
      '{{count}} foto o documento no está en este archivo. Si está en tu cuenta, se descargará cuando inicies sesión.',
    omittedFiles_many:
      '{{count}} fotos o documentos no están en este archivo. Los que estén en tu cuenta se descargarán cuando inicies sesión.',
    omittedFiles_other:
      '{{count}} fotos o documentos no están en este archivo. Los que estén en tu cuenta se descargarán cuando inicies sesión.',
    petLimit:
      'Este archivo y este dispositivo suman {{petCount}} mascotas, y el plan gratuito admite {{limit}}. Suscríbete para combinarlas o restaura en un dispositivo sin otras mascotas.',
    petLimitTitle: 'Demasiadas mascotas para restaurar',
    seePlans: 'Ver planes',
    title: '¿Restaurar esta copia?',
  },
  receive: {
    archived:
      'El perfil de {{name}} estaba archivado cuando se envió, así que búscalo en Archivadas.',
    button: 'Añadir a mis mascotas',
    createdAt: 'Compartido el {{time}}',
    done: 'Se añadió el historial de {{name}}',
    effect: 'Tus mascotas, listas y ajustes se quedan como están.',
    omittedFiles_one:
      'En este archivo falta {{count}} foto o documento. Pide uno completo a quien te lo envió.',
    omittedFiles_many:
      'En este archivo faltan {{count}} fotos o documentos. Pide uno completo a quien te lo envió.',
    omittedFiles_other:
      'En este archivo faltan {{count}} fotos o documentos. Pide uno completo a quien te lo envió.',
    title: '¿Añadir el historial de esta mascota?',
  },
  share: {
    button: 'Compartir archivo',
    contents:
      'El archivo incluye el perfil, las notas, los registros, las fotos y los documentos, con el nombre de quien administró cada dosis. No incluye nada de tus otras mascotas.',
    costsInDocuments: 'Los importes escritos en notas o documentos se incluyen siempre.',
    failed:
      'No se pudo crear el archivo. Comprueba que este dispositivo tenga espacio libre y vuelve a intentarlo.',
    fileName: 'Historial de {{name}} {{date}}',
    includeCosts: 'Incluir gastos y reembolsos',
    instructions:
      'Su nueva familia lo añade a la app en Ajustes, Copia de seguridad. Recibe una copia: los cambios posteriores no se comparten.',
    title: 'Compartir su historial',
  },
  errors: {
    compression:
      'Este archivo ZIP usa una compresión que la app no puede leer. Descomprímelo y vuelve a comprimirlo con los ajustes estándar.',
    corruptEntry: 'Esta copia de seguridad está dañada. “{{name}}” tiene datos corruptos.',
    empty: 'Esta copia de seguridad está dañada. El archivo está vacío.',
    invalidDocument: 'Esta copia de seguridad está dañada. {{cause}}',
    invalidEncoding: 'Esta copia de seguridad está dañada. “{{name}}” no es texto UTF-8.',
    invalidFile: 'Esta copia de seguridad está dañada. “{{name}}” no es un archivo .{{extension}}.',
    invalidJson: 'Esta copia de seguridad está dañada. “{{name}}” no es JSON válido. {{cause}}',
    invalidRow:
      'Esta copia de seguridad está dañada. La fila {{rowNumber}} de “{{table}}” no es válida. {{cause}}',
    missingDocument:
      'Esto no es una copia de seguridad de Pet Record Manager. No contiene “{{name}}”.',
    missingEntry: 'Esta copia de seguridad está dañada. Falta “{{name}}”.',
    newerVersion:
      'Esta copia se hizo con una versión más reciente de la app. Actualiza la app para restaurarla.',
    notZip:
      'Esto no es una copia de seguridad de Pet Record Manager. Elige el archivo .zip. Si se descomprimió, vuelve a comprimir su carpeta.',
    otherApp: 'Esto no es una copia de seguridad de Pet Record Manager. La hizo otra app.',
    password: 'Este archivo ZIP tiene contraseña. Descomprímelo y vuelve a comprimirlo sin ella.',
    severalBackups:
      'Este archivo ZIP contiene varias copias de seguridad. Comprime solo una de ellas.',
    truncated:
      'Esta copia de seguridad está dañada. El final del archivo falta o no se puede leer. Vuelve a copiarlo o descargarlo.',
    unknownTable:
      'Esta copia de seguridad está dañada. No existe ninguna tabla llamada “{{table}}”.',
    unreadable: 'No se pudo leer este archivo. Cópialo a este dispositivo y vuelve a elegirlo.',
  },
  rowFaults: {
    duplicateId: 'Una fila anterior tiene el mismo id.',
    missingPet: 'Su mascota no está en la copia de seguridad.',
  },
  limits: {
    documentBytes:
      'Esta copia de seguridad es demasiado grande. El límite es de 200 MB de registros.',
    entryCount:
      'Esta copia de seguridad es demasiado grande. El límite es de 50\u00A0000 archivos.',
    fileBytes:
      'Esta copia de seguridad es demasiado grande. El límite es de 32 MB por foto o documento.',
    fileCount:
      'Esta copia de seguridad es demasiado grande. El límite es de 20\u00A0000 fotos y documentos.',
    outlineLength:
      'Esta copia de seguridad es demasiado grande. El límite es de 4 MB de texto fuera de sus registros.',
    rowLength: 'Esta copia de seguridad es demasiado grande. El límite es de 500 kB por registro.',
    rowContainerCount:
      'Esta copia de seguridad es demasiado grande. El límite es de 20 listas u objetos por registro.',
    unpackedBytes:
      'Esta copia de seguridad es demasiado grande. El límite es de 16 GB una vez descomprimida.',
  },
  progress: {
    downloading: 'Descargando fotos y documentos',
    writing: 'Creando el archivo',
    checking: 'Comprobando la copia',
    restoringFiles: 'Restaurando fotos y documentos',
    comparing: 'Comparando registros',
    restoringRecords: 'Restaurando registros',
  },
};
