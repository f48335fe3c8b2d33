export default {
  add: 'Añadir documento',
  attach: 'Adjuntar un documento',
  attachedRecord: 'Adjunto a este registro',
  chooseFile: 'Elegir archivo',
  deleted: 'Documento eliminado',
  edit: 'Editar {{title}}',
  emptyMessage: 'Guarda aquí análisis, certificados y facturas, en PDF o como imágenes.',
  emptyTitle: 'Aún no hay documentos',
  limits: 'PDF de hasta {{maxMegabytes}} MB e imágenes.',
  noCamera:
    'Esta app no tiene permiso para usar la cámara. Aun así, puedes elegir un archivo o una foto.',
  noneChosen: 'Ningún archivo elegido',
  notDownloaded:
    'Este archivo aún no está en este dispositivo. Conéctate e inicia sesión para descargarlo.',
  notUploaded:
    'Este archivo aún no está aquí. Llegará cuando se sincronice el dispositivo que lo añadió.',
  openFailed:
    'No se pudo abrir este archivo. Comprueba que este dispositivo tenga espacio libre y vuelve a intentarlo.',
  oversizedFile:
    '“{{name}}” ocupa más de {{maxMegabytes}} MB. Divídelo o guarda una copia más pequeña.',
  pickFailed: 'No se pudo obtener ese archivo. Cópialo a este dispositivo y vuelve a elegirlo.',
  remove: 'Quitar documento {{number}}',
  share: 'Compartir {{title}}',
  shareFailed:
    'No se pudo compartir este archivo. Comprueba que este dispositivo tenga espacio libre y vuelve a intentarlo.',
  title: 'Título del documento',
  numberedTitle: 'Título del documento {{number}}',
  unreadableImage:
    '“{{name}}” no es una imagen que este dispositivo pueda abrir. Elige un JPEG o un PNG.',
  unsupportedFile: '“{{name}}” no es un PDF ni una imagen. Guárdalo como PDF y vuelve a elegirlo.',
  viewerUnavailable:
    'No se abrió ningún visor para este archivo. Usa Compartir para guardarlo o abrirlo en otra app.',
};
