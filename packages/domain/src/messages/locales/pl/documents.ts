export default {
  add: 'Dodaj dokument',
  attach: 'Dołącz dokument',
  attachedRecord: 'Dołączony do tego wpisu',
  chooseFile: 'Wybierz plik',
  deleted: 'Usunięto dokument',
  edit: 'Edytuj: {{title}}',
  emptyMessage: 'Przechowuj tu wyniki badań, zaświadczenia i faktury jako pliki PDF lub zdjęcia.',
  emptyTitle: 'Nie ma jeszcze dokumentów',
  limits: 'Pliki PDF do {{maxMegabytes}} MB oraz zdjęcia.',
  noCamera: 'Aplikacja nie ma dostępu do aparatu. Nadal możesz wybrać plik lub zdjęcie.',
  noneChosen: 'Nie wybrano pliku',
  notDownloaded:
    'Tego pliku nie ma jeszcze na urządzeniu. Połącz się z internetem i zaloguj, aby go pobrać.',
  notUploaded:
    'Tego pliku jeszcze tu nie ma. Pojawi się po synchronizacji urządzenia, na którym go dodano.',
  openFailed:
    'Nie udało się otworzyć pliku. Sprawdź wolne miejsce na urządzeniu i spróbuj ponownie.',
  oversizedFile:
    'Plik „{{name}}” ma ponad {{maxMegabytes}} MB. Podziel go lub zapisz mniejszą kopię.',
  pickFailed: 'Nie udało się wczytać pliku. Skopiuj go na to urządzenie i wybierz ponownie.',
  remove: 'Usuń dokument {{number}}',
  share: 'Udostępnij: {{title}}',
  shareFailed:
    'Nie udało się udostępnić pliku. Sprawdź wolne miejsce na urządzeniu i spróbuj ponownie.',
  title: 'Tytuł dokumentu',
  numberedTitle: 'Tytuł dokumentu {{number}}',
  unreadableImage:
    '„{{name}}” nie jest obrazem, który to urządzenie może otworzyć. Wybierz plik JPEG lub PNG.',
  unsupportedFile:
    '„{{name}}” nie jest plikiem PDF ani obrazem. Zapisz go jako PDF i wybierz ponownie.',
  viewerUnavailable:
    'Nie udało się wyświetlić pliku. Wybierz „Udostępnij”, aby go zapisać lub otworzyć w innej aplikacji.',
};
