export default {
  add: 'Add photos',
  adding: {
    progress: 'Photo {{number}} of {{total}}',
    stop: 'Stop',
    stopped: 'The photos below haven’t been added yet.',
    title: 'Adding photos',
  },
  caption: 'Caption',
  numberedCaption: 'Caption {{number}}',
  dateTaken: 'Date taken',
  delete: {
    button: 'Delete photo',
    message:
      'The photo and its caption will be removed from {{name}}’s album. This can’t be undone.',
    profileMessage:
      'The photo and its caption will be removed from {{name}}’s album and profile. This can’t be undone.',
    title: 'Delete this photo?',
  },
  edit: 'Edit photo',
  emptyAlbum: 'Add photos to start an album.',
  noneChosenMessage: 'Choose as many as you like. Their location isn’t saved.',
  noneChosenTitle: 'No photos chosen',
  picker: {
    cameraFailed: 'Couldn’t take a photo. Try again, or choose one from your library.',
    choosePhoto: 'Choose photo',
    choosePhotos: 'Choose photos',
    libraryFailed: 'Couldn’t get that from your library. Check your connection and free storage.',
    noCameraForAlbum:
      'This app isn’t allowed to use the camera. You can still choose photos from your library.',
    noCameraForProfile:
      'This app isn’t allowed to use the camera. You can still choose a photo or pick an avatar.',
    // Opens the phone's settings.
    openSettings: 'Open settings',
    takePhoto: 'Take photo',
  },
  profile: {
    cleared: 'No longer the profile photo',
    remove: 'Remove photo',
    // Confirms that the photo is now the profile photo.
    set: 'Set as profile photo',
    use: 'Use as profile photo',
  },
  removeNumbered: 'Remove photo {{number}}',
  share: 'Share photo',
  unreadable_one: '{{count}} file isn’t a photo that this device can open. Choose a JPEG or PNG.',
  unreadable_other:
    '{{count}} files aren’t photos that this device can open. Choose a JPEG or PNG.',
  unreadableNamed: '“{{name}}” isn’t a photo that this device can open. Choose a JPEG or PNG.',
  viewer: {
    damaged: 'This photo’s file is damaged',
    downloading: 'Downloading photo',
    empty: 'No photos',
    missing: 'This photo isn’t on this device yet',
    next: 'Next photo',
    notDownloaded: 'It will download when you’re online and signed in.',
    notUploaded: 'It will appear once the device that added it has synced.',
    position: '{{number}} of {{total}}',
    previous: 'Previous photo',
  },
} as const;
