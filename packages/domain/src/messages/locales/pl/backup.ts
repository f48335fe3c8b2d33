export default {
  title: 'Kopia zapasowa',
  records: 'Wpisy',
  create: {
    button: 'Utwórz kopię',
    description:
      'Wszystko mieści się w jednym pliku. Trzymaj go w chmurze lub na komputerze i użyj przy zmianie telefonu.',
    failed: 'Nie udało się utworzyć kopii. Sprawdź wolne miejsce na urządzeniu i spróbuj ponownie.',
    fileName: 'zwierzeta-kopia-zapasowa-{{date}}',
    heading: 'Tworzenie kopii',
    lastBackup: 'Ostatnia kopia: {{time}}',
    none: 'Nie ma jeszcze kopii',
    saved: 'Zapisano kopię. Przechowuj ją także poza tym urządzeniem.',
    savedAnswer: 'Tak, jest zapisany',
    savedQuestion: 'Czy plik został zapisany? Aplikacja nie widzi, dokąd trafił.',
    sendButton: 'Wyślij do innej aplikacji',
  },
  locations: {
    android:
      'Twoje wpisy są na tym telefonie. Kopia zapasowa Google, jeśli jest włączona, obejmuje je, dopóki zajmują mniej niż 25 MB, ale bez zdjęć i dokumentów.',
    heading: 'Gdzie są Twoje wpisy',
    ios: 'Twoje wpisy, zdjęcia i dokumenty są na tym urządzeniu oraz w jego backupie w iCloud lub na komputerze, jeśli jest włączony.',
    synced: 'Wszystko, co zsynchronizowano, jest też na Twoim koncie.',
    web: 'Twoje wpisy, zdjęcia i dokumenty są w tej przeglądarce. Wyczyszczenie danych witryn je usuwa.',
  },
  omissions: {
    files_one:
      'W pliku brakuje {{count}} zdjęcia lub dokumentu, którego nie ma na tym urządzeniu. Aby mieć komplet, zaloguj się, połącz z internetem i spróbuj ponownie.',
    files_few:
      'W pliku brakuje {{count}} zdjęć lub dokumentów, których nie ma na tym urządzeniu. Aby mieć komplet, zaloguj się, połącz z internetem i spróbuj ponownie.',
    files_many:
      'W pliku brakuje {{count}} zdjęć lub dokumentów, których nie ma na tym urządzeniu. Aby mieć komplet, zaloguj się, połącz z internetem i spróbuj ponownie.',
    files_other:
      'W pliku brakuje {{count}} zdjęcia lub dokumentu, którego nie ma na tym urządzeniu. Aby mieć komplet, zaloguj się, połącz z internetem i spróbuj ponownie.',
    rows_one: '{{count}} wpis jest uszkodzony na tym urządzeniu i nie da się go przywrócić.',
    rows_few: '{{count}} wpisy są uszkodzone na tym urządzeniu i nie da się ich przywrócić.',
    rows_many: '{{count}} wpisów jest uszkodzonych na tym urządzeniu i nie da się ich przywrócić.',
    rows_other: '{{count}} wpisu jest uszkodzone na tym urządzeniu i nie da się ich przywrócić.',
    shards:
      'Niektórych wpisów na tym urządzeniu nie można odczytać, więc brakuje ich w tej kopii. Zachowaj też wcześniejsze kopie.',
  },
  restore: {
    button: 'Przywróć',
    chooseFile: 'Wybierz plik kopii',
    createdAt: 'Utworzono {{time}}',
    description:
      'Przywróć zawartość kopii albo dodaj zwierzę, którego kartę przysłał Ci inny opiekun. Zanim cokolwiek się zmieni, zobaczysz, co jest w pliku.',
    done: 'Przywrócono kopię',
    effect:
      'Zwierzęta i wpisy usunięte po utworzeniu tej kopii wrócą. Wszystko, co dodano lub zmieniono, zostanie, a dawka z cofniętym oznaczeniem pozostanie nieoznaczona.',
    failed:
      'Nie udało się dokończyć przywracania. Nic nie przepadło. Sprawdź wolne miejsce na urządzeniu i spróbuj ponownie.',
    heading: 'Przywracanie',
    noPets: 'Brak zwierząt',
    omittedFiles_one:
      'W tym pliku brakuje {{count}} zdjęcia lub dokumentu. To, co jest na Twoim koncie, pobierze się po zalogowaniu.',
    omittedFiles_few:
      'W tym pliku brakuje {{count}} zdjęć lub dokumentów. To, co jest na Twoim koncie, pobierze się po zalogowaniu.',
    omittedFiles_many:
      'W tym pliku brakuje {{count}} zdjęć lub dokumentów. To, co jest na Twoim koncie, pobierze się po zalogowaniu.',
    omittedFiles_other:
      'W tym pliku brakuje {{count}} zdjęcia lub dokumentu. To, co jest na Twoim koncie, pobierze się po zalogowaniu.',
    petLimit:
      'Łączna liczba zwierząt w pliku i na urządzeniu to {{petCount}}, a limit planu bezpłatnego to {{limit}}. Kup subskrypcję, aby je połączyć, albo przywróć kopię na urządzeniu bez innych zwierząt.',
    petLimitTitle: 'Za dużo zwierząt do przywrócenia',
    seePlans: 'Zobacz plany',
    title: 'Przywrócić tę kopię?',
  },
  receive: {
    archived:
      'W chwili wysyłki zwierzę {{name}} było zarchiwizowane, więc znajdziesz je w archiwum.',
    button: 'Dodaj do moich zwierząt',
    createdAt: 'Udostępniono {{time}}',
    done: 'Dodano kartę: {{name}}',
    effect: 'Twoje zwierzęta, listy i ustawienia się nie zmienią.',
    omittedFiles_one:
      'W tym pliku brakuje {{count}} zdjęcia lub dokumentu. Poproś nadawcę o pełny plik.',
    omittedFiles_few:
      'W tym pliku brakuje {{count}} zdjęć lub dokumentów. Poproś nadawcę o pełny plik.',
    omittedFiles_many:
      'W tym pliku brakuje {{count}} zdjęć lub dokumentów. Poproś nadawcę o pełny plik.',
    omittedFiles_other:
      'W tym pliku brakuje {{count}} zdjęcia lub dokumentu. Poproś nadawcę o pełny plik.',
    title: 'Dodać kartę tego zwierzęcia?',
  },
  share: {
    button: 'Udostępnij plik',
    contents:
      'Plik zawiera profil, notatki, wpisy, zdjęcia i dokumenty oraz imiona osób, które podały dawki. Nie zawiera niczego o Twoich pozostałych zwierzętach.',
    costsInDocuments: 'Kwoty zapisane w notatkach lub dokumentach są dołączane zawsze.',
    failed: 'Nie udało się utworzyć pliku. Sprawdź wolne miejsce na urządzeniu i spróbuj ponownie.',
    fileName: '{{name}} karta {{date}}',
    includeCosts: 'Dołącz koszty i zwroty',
    instructions:
      'Nowy opiekun doda plik w swojej aplikacji: Ustawienia, Kopia zapasowa. Otrzyma kopię, więc nie zobaczy późniejszych zmian.',
    title: 'Udostępnij kartę zwierzęcia',
  },
  errors: {
    compression:
      'Aplikacja nie obsługuje kompresji tego pliku ZIP. Rozpakuj go i spakuj ponownie ze standardowymi ustawieniami.',
    corruptEntry: 'Ta kopia jest uszkodzona. Plik „{{name}}” zawiera błędy.',
    empty: 'Ta kopia jest uszkodzona. Plik jest pusty.',
    invalidDocument: 'Ta kopia jest uszkodzona. {{cause}}',
    invalidEncoding: 'Ta kopia jest uszkodzona. „{{name}}” nie jest tekstem UTF-8.',
    invalidFile: 'Ta kopia jest uszkodzona. „{{name}}” nie jest plikiem .{{extension}}.',
    invalidJson: 'Ta kopia jest uszkodzona. „{{name}}” nie jest poprawnym plikiem JSON. {{cause}}',
    invalidRow:
      'Ta kopia jest uszkodzona. Wiersz {{rowNumber}} tabeli „{{table}}” jest nieprawidłowy. {{cause}}',
    missingDocument:
      'To nie jest kopia z aplikacji Pet Record Manager. Nie zawiera pliku „{{name}}”.',
    missingEntry: 'Ta kopia jest uszkodzona. Brakuje pliku „{{name}}”.',
    newerVersion:
      'Tę kopię utworzyła nowsza wersja aplikacji. Zaktualizuj aplikację, aby przywrócić kopię.',
    notZip:
      'To nie jest kopia z aplikacji Pet Record Manager. Wybierz plik .zip. Jeśli został rozpakowany, spakuj jego folder ponownie.',
    otherApp: 'To nie jest kopia z aplikacji Pet Record Manager. Utworzyła ją inna aplikacja.',
    password: 'Ten plik ZIP jest chroniony hasłem. Rozpakuj go i spakuj ponownie bez hasła.',
    severalBackups: 'Ten plik ZIP zawiera kilka kopii. Spakuj osobno jedną z nich.',
    truncated:
      'Ta kopia jest uszkodzona. Brakuje końca pliku lub nie można go odczytać. Skopiuj lub pobierz plik ponownie.',
    unknownTable: 'Ta kopia jest uszkodzona. Nie ma tabeli o nazwie „{{table}}”.',
    unreadable: 'Nie udało się odczytać pliku. Skopiuj go na to urządzenie i wybierz ponownie.',
  },
  rowFaults: {
    duplicateId: 'Wcześniejszy wiersz ma ten sam identyfikator.',
    missingPet: 'W kopii nie ma zwierzęcia, którego dotyczy.',
  },
  limits: {
    documentBytes: 'Ta kopia jest za duża. Limit to 200 MB wpisów.',
    entryCount: 'Ta kopia jest za duża. Limit to 50\u00A0000 plików.',
    fileBytes: 'Ta kopia jest za duża. Limit to 32 MB na zdjęcie lub dokument.',
    fileCount: 'Ta kopia jest za duża. Limit to 20\u00A0000 zdjęć i dokumentów.',
    outlineLength: 'Ta kopia jest za duża. Limit to 4 MB tekstu poza wpisami.',
    rowLength: 'Ta kopia jest za duża. Limit to 500 kB na wpis.',
    rowContainerCount: 'Ta kopia jest za duża. Limit to 20 list lub obiektów na wpis.',
    unpackedBytes: 'Ta kopia jest za duża. Limit to 16 GB po rozpakowaniu.',
  },
  progress: {
    downloading: 'Pobieranie zdjęć i dokumentów',
    writing: 'Tworzenie pliku',
    checking: 'Sprawdzanie kopii',
    restoringFiles: 'Przywracanie zdjęć i dokumentów',
    comparing: 'Porównywanie wpisów',
    restoringRecords: 'Przywracanie wpisów',
  },
};
