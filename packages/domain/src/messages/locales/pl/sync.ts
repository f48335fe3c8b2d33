export default {
  heading: 'Synchronizacja',
  syncNow: 'Synchronizuj',
  summary: {
    signedOut: 'Nie zalogowano',
    sessionExpired: 'Zaloguj się ponownie, aby synchronizować',
    paymentOverdue: 'Zaległa płatność',
    off: 'Synchronizacja wyłączona',
    syncing: 'Synchronizowanie…',
    offline: 'Offline',
    needsAttention: 'Wymaga uwagi',
    aboutToSync: 'Synchronizacja za chwilę',
    upToDate: 'Wszystko aktualne',
  },
  lastSynced: 'Ostatnia synchronizacja: {{time}}',
  neverSynced: 'Ostatnia synchronizacja: nigdy',
  pending: {
    none: 'Do synchronizacji: nic',
    changes_one: 'Do synchronizacji: {{count}} zmiana',
    changes_few: 'Do synchronizacji: {{count}} zmiany',
    changes_many: 'Do synchronizacji: {{count}} zmian',
    changes_other: 'Do synchronizacji: {{count}} zmiany',
    files_one: 'Do przesłania: {{count}} plik',
    files_few: 'Do przesłania: {{count}} pliki',
    files_many: 'Do przesłania: {{count}} plików',
    files_other: 'Do przesłania: {{count}} pliku',
  },
  progress: {
    pull: 'Odbieranie zmian: dotąd {{completed}}',
    push: 'Wysyłanie zmian: {{completed}} z {{total}}',
    upload: 'Przesyłanie plików: {{completed}} z {{total}}',
  },
  needsSubscription:
    'Synchronizacja wymaga subskrypcji. Bez niej to urządzenie nie wysyła wpisów na Twoje konto.',
  seePlans: 'Zobacz plany',
  offline: 'Jesteś offline. Zmiany zsynchronizują się po odzyskaniu połączenia.',
  failure: {
    unreachable:
      'Brak połączenia z serwerem. Zmiany są bezpieczne na tym urządzeniu, a synchronizacja zostanie ponowiona.',
    server:
      'Wystąpił problem z serwerem. Zmiany są bezpieczne na tym urządzeniu, a synchronizacja zostanie ponowiona.',
    storage: 'Nie udało się zapisać synchronizowanych danych. Sprawdź wolne miejsce na urządzeniu.',
    denied:
      'Serwer wyłączył synchronizację tego konta. Zmiany są bezpieczne na tym urządzeniu. Sprawdź subskrypcję i wybierz „Synchronizuj”.',
    appOutdated:
      'Serwer jest nowszy niż aplikacja, więc część wpisów z innych urządzeń może być niewidoczna. Zaktualizuj aplikację, aby je pobrać.',
    serverOutdated:
      'Serwer jest starszy niż aplikacja i utraciłby część Twoich danych. Zmiany pozostaną na tym urządzeniu do czasu aktualizacji serwera.',
  },
  rejected: {
    heading: 'Nie zsynchronizowano',
    reason: {
      invalidRow: 'Serwer nie przyjął tego wpisu.',
      invalidFile: 'Plik jest uszkodzony lub za duży.',
      quotaExceeded: 'Na koncie skończyło się miejsce na zdjęcia i dokumenty.',
    },
    withReason: 'Serwer nie przyjął tego wpisu. {{reason}}',
    more_one: 'I jeszcze {{count}}',
    more_few: 'I jeszcze {{count}}',
    more_many: 'I jeszcze {{count}}',
    more_other: 'I jeszcze {{count}}',
    hint: 'Te wpisy pozostają na urządzeniu. Aby spróbować ponownie, edytuj wpis albo wybierz „Synchronizuj”.',
  },
  conflict: {
    heading: 'Zmieniono na dwóch urządzeniach',
    notice_one: '{{count}} wpis zmieniono na dwóch urządzeniach. Obie wersje są zachowane.',
    notice_few: '{{count}} wpisy zmieniono na dwóch urządzeniach. Obie wersje są zachowane.',
    notice_many: '{{count}} wpisów zmieniono na dwóch urządzeniach. Obie wersje są zachowane.',
    notice_other: '{{count}} wpisu zmieniono na dwóch urządzeniach. Obie wersje są zachowane.',
    review: 'Porównaj wersje',
    title: {
      careInstructions: 'Instrukcje opieki zmieniono na dwóch urządzeniach',
      medicalAlerts: 'Ostrzeżenia medyczne zmieniono na dwóch urządzeniach',
      notes: 'Notatki zmieniono na dwóch urządzeniach',
      text: 'Ten tekst zmieniono na dwóch urządzeniach',
      vetContact: 'Dane weterynarza zmieniono na dwóch urządzeniach',
    },
    savedText: 'Zapisana wersja',
    otherText: 'Druga wersja',
    emptyText: '(Brak tekstu)',
    keep: 'Zachowaj obie',
    discard: 'Odrzuć drugą',
    tooLong:
      'Obie wersje razem są za długie. Skopiuj to, czego potrzebujesz, a potem odrzuć drugą wersję.',
  },
  outOfContactSince:
    'Ostatnia synchronizacja: {{time}}. Brakuje tu dawek oznaczonych od tego czasu na innych urządzeniach.',
  openDetails: 'Szczegóły synchronizacji',
  openSubscription: 'Otwórz subskrypcję',
  notice: {
    accountDeleted: 'Twoje konto zostało usunięte, więc to urządzenie już się nie synchronizuje.',
    connecting: 'Synchronizacja trwa. Może brakować dawek oznaczonych na innych urządzeniach.',
    rejectedChanges:
      'Niektórych zmian nie udało się zsynchronizować, więc nie ma ich na innych urządzeniach.',
    serverOutdated:
      'Serwer wymaga aktualizacji. Do tego czasu dawki oznaczone tutaj nie pojawią się na innych urządzeniach.',
    subscriptionEnded:
      'Subskrypcja się zakończyła, więc synchronizacja jest wyłączona. Dawki oznaczone na innych urządzeniach nie pojawią się tutaj.',
    appOutdated:
      'Zaktualizuj aplikację. Do tego czasu dawki i wpisy z innych urządzeń mogą być tu nieaktualne.',
    outOfContact:
      'Jeszcze nie zsynchronizowano. Może brakować dawek oznaczonych na innych urządzeniach.',
    paymentOverdue:
      'Płatność za subskrypcję jest zaległa, więc synchronizacja jest wyłączona. Dawki oznaczone na innych urządzeniach nie pojawią się tutaj.',
    sessionExpired:
      'Wylogowano Cię, więc synchronizacja jest wyłączona. Dawki oznaczone na innych urządzeniach nie pojawią się tutaj.',
  },
  erasing: 'Usuwanie wpisów…',
  updatingRecords: 'Aktualizowanie wpisów…',
};
