export default {
  add: 'Dodaj zdjęcia',
  adding: {
    progress: 'Zdjęcie {{number}} z {{total}}',
    stop: 'Zatrzymaj',
    stopped: 'Poniższych zdjęć jeszcze nie dodano.',
    title: 'Dodawanie zdjęć',
  },
  caption: 'Podpis',
  numberedCaption: 'Podpis {{number}}',
  dateTaken: 'Data wykonania',
  delete: {
    button: 'Usuń zdjęcie',
    message: 'Zdjęcie i podpis znikną z albumu zwierzęcia {{name}}. Nie można tego cofnąć.',
    profileMessage:
      'Zdjęcie i podpis znikną z albumu i profilu zwierzęcia {{name}}. Nie można tego cofnąć.',
    title: 'Usunąć to zdjęcie?',
  },
  edit: 'Edytuj zdjęcie',
  emptyAlbum: 'Dodaj zdjęcia, aby założyć album.',
  noneChosenMessage: 'Wybierz, ile chcesz. Miejsce ich wykonania nie jest zapisywane.',
  noneChosenTitle: 'Nie wybrano zdjęć',
  picker: {
    cameraFailed: 'Nie udało się zrobić zdjęcia. Spróbuj ponownie albo wybierz je z galerii.',
    choosePhoto: 'Wybierz zdjęcie',
    choosePhotos: 'Wybierz zdjęcia',
    libraryFailed: 'Nie udało się wczytać pliku z galerii. Sprawdź połączenie i wolne miejsce.',
    noCameraForAlbum: 'Aplikacja nie ma dostępu do aparatu. Nadal możesz wybrać zdjęcia z galerii.',
    noCameraForProfile:
      'Aplikacja nie ma dostępu do aparatu. Nadal możesz wybrać zdjęcie lub awatar.',
    openSettings: 'Otwórz ustawienia',
    takePhoto: 'Zrób zdjęcie',
  },
  profile: {
    cleared: 'To już nie jest zdjęcie profilowe',
    remove: 'Usuń zdjęcie',
    set: 'Ustawiono jako profilowe',
    use: 'Ustaw jako profilowe',
  },
  removeNumbered: 'Usuń zdjęcie {{number}}',
  share: 'Udostępnij zdjęcie',
  unreadable_one:
    'To urządzenie nie może otworzyć {{count}} pliku jako zdjęcia. Wybierz format JPEG lub PNG.',
  unreadable_few:
    'To urządzenie nie może otworzyć {{count}} plików jako zdjęć. Wybierz format JPEG lub PNG.',
  unreadable_many:
    'To urządzenie nie może otworzyć {{count}} plików jako zdjęć. Wybierz format JPEG lub PNG.',
  unreadable_other:
    'To urządzenie nie może otworzyć {{count}} pliku jako zdjęć. Wybierz format JPEG lub PNG.',
  unreadableNamed:
    '„{{name}}” nie jest zdjęciem, które to urządzenie może otworzyć. Wybierz plik JPEG lub PNG.',
  viewer: {
    damaged: 'Plik tego zdjęcia jest uszkodzony',
    downloading: 'Pobieranie zdjęcia',
    empty: 'Brak zdjęć',
    missing: 'Tego zdjęcia nie ma jeszcze na urządzeniu',
    next: 'Następne zdjęcie',
    notDownloaded: 'Pobierze się po połączeniu z internetem i zalogowaniu.',
    notUploaded: 'Pojawi się po synchronizacji urządzenia, na którym je dodano.',
    position: '{{number}} z {{total}}',
    previous: 'Poprzednie zdjęcie',
  },
};
