export default {
  add: 'Add document',
  // A button in a record's editor.
  attach: 'Attach a document',
  // Below the name of the record, such as an appointment, that a document is attached to.
  attachedRecord: 'Attached to this record',
  chooseFile: 'Choose file',
  deleted: 'Document deleted',
  edit: 'Edit {{title}}',
  emptyMessage: 'Keep lab results, certificates and invoices here, as PDFs or pictures.',
  emptyTitle: 'No documents yet',
  limits: 'PDFs of up to {{maxMegabytes}} MB, and pictures.',
  noCamera: 'This app isn’t allowed to use the camera. You can still choose a file or a photo.',
  noneChosen: 'No file chosen',
  notDownloaded: 'This file isn’t on this device yet. Go online and sign in to download it.',
  notUploaded: 'This file isn’t here yet. It will arrive once the device that added it has synced.',
  openFailed: 'Couldn’t open this file. Check that this device has free storage, then try again.',
  oversizedFile: '“{{name}}” is larger than {{maxMegabytes}} MB. Split it or save a smaller copy.',
  pickFailed: 'Couldn’t get that file. Copy it to this device, then choose it again.',
  remove: 'Remove document {{number}}',
  share: 'Share {{title}}',
  shareFailed: 'Couldn’t share this file. Check that this device has free storage, then try again.',
  title: 'Document title',
  numberedTitle: 'Document title {{number}}',
  unreadableImage: '“{{name}}” isn’t a picture that this device can open. Choose a JPEG or PNG.',
  unsupportedFile: '“{{name}}” isn’t a PDF or a picture. Save it as a PDF, then choose it again.',
  viewerUnavailable:
    'No viewer opened for this file. Use Share to save it or open it in another app.',
} as const;
