export default {
  title: 'Konto i synchronizacja',
  heading: 'Konto',
  signedIn: 'Zalogowano',
  signIn: {
    title: 'Zaloguj się',
    introTitle: 'Twoje zwierzęta na każdym urządzeniu',
    intro:
      'Konto przechowuje subskrypcję i synchronizuje Twoje urządzenia. Niezależnie od tego, czy już je masz, wpisz adres e-mail, a wyślemy Ci kod.',
    email: 'E-mail',
    sendCode: 'Wyślij kod',
    emailRejected: 'Nie możemy wysłać wiadomości na ten adres. Sprawdź pisownię.',
    codeSentTitle: 'Sprawdź pocztę',
    codeSent:
      'Wysłaliśmy {{length}}-cyfrowy kod na adres {{email}}. Jest ważny przez {{minutes}} min.',
    code: 'Kod',
    wrongCode: 'Kod jest błędny lub wygasł. Sprawdź go albo wyślij nowy.',
    resendCode: 'Wyślij nowy kod',
    codeResent: 'Nowy kod jest w drodze.',
    useAnotherEmail: 'Użyj innego adresu',
    retryInMinutes_one: 'Zbyt wiele prób. Spróbuj ponownie za {{count}} minutę.',
    retryInMinutes_few: 'Zbyt wiele prób. Spróbuj ponownie za {{count}} minuty.',
    retryInMinutes_many: 'Zbyt wiele prób. Spróbuj ponownie za {{count}} minut.',
    retryInMinutes_other: 'Zbyt wiele prób. Spróbuj ponownie za {{count}} minuty.',
    retryInHours_one: 'Zbyt wiele prób. Spróbuj ponownie za {{count}} godzinę.',
    retryInHours_few: 'Zbyt wiele prób. Spróbuj ponownie za {{count}} godziny.',
    retryInHours_many: 'Zbyt wiele prób. Spróbuj ponownie za {{count}} godzin.',
    retryInHours_other: 'Zbyt wiele prób. Spróbuj ponownie za {{count}} godziny.',
    unavailable:
      'Nie można się teraz zalogować. Na tym urządzeniu wszystko nadal działa, więc spróbuj później.',
    done: 'Zalogowano jako {{email}}',
    sessionExpired:
      'Wylogowano Cię. Twoje wpisy nadal są na tym urządzeniu. Zaloguj się ponownie, aby je synchronizować.',
    accountDeleted:
      'To konto zostało usunięte. Wpisy na tym urządzeniu pozostają. Niepobranych zdjęć i dokumentów nie można już pobrać.',
    staySignedOut: 'Nie loguj się',
  },
  change: {
    title: 'Na tym urządzeniu są wpisy z innego konta',
    message: 'Należą do konta {{ownerEmail}}, a logujesz się jako {{email}}.',
    titleUnknownOwner: 'Czy wpisy na tym urządzeniu są Twoje?',
    messageUnknownOwner:
      'Ktoś był tu już zalogowany, a logujesz się jako {{email}}. Jeśli to Twoje wpisy, skopiuj je na swoje konto.',
    messageDeletedOwner: 'Należą do usuniętego konta, a logujesz się jako {{email}}.',
    remove: 'Użyj tylko wpisów z mojego konta',
    removeSynced:
      'Pozostałe wpisy zostaną usunięte z tego urządzenia. Zostaną zachowane na swoim koncie.',
    removeUnsynced:
      'Pozostałe wpisy zostaną usunięte z tego urządzenia. Niektóre są tylko tutaj, więc najpierw zapisz kopię zapasową.',
    copy: 'Skopiuj je na moje konto',
    copyDetail:
      'Wszystkie zwierzęta, wpisy i pliki z tego urządzenia trafią na Twoje konto. Inne konta się nie zmienią.',
    missingFiles_one:
      'Nie obejmie to {{count}} zdjęcia lub dokumentu, którego nie pobrano na to urządzenie.',
    missingFiles_few:
      'Nie obejmie to {{count}} zdjęć lub dokumentów, których nie pobrano na to urządzenie.',
    missingFiles_many:
      'Nie obejmie to {{count}} zdjęć lub dokumentów, których nie pobrano na to urządzenie.',
    missingFiles_other:
      'Nie obejmie to {{count}} zdjęcia lub dokumentu, którego nie pobrano na to urządzenie.',
  },
  removal: {
    title: 'Usunąć bez kopii zapasowej?',
    unsynced:
      'Niektóre wpisy lub pliki są tylko na tym urządzeniu. Bez kopii zapasowej przepadną na zawsze.',
    needsSubscription: 'Te wpisy są na Twoim koncie, ale ich odzyskanie wymaga subskrypcji.',
    makeBackup: 'Utwórz kopię zapasową',
    confirm: 'Usuń mimo to',
  },
  signOut: {
    action: 'Wyloguj się',
    title: 'Wylogować się?',
    message:
      'Do ponownego zalogowania nie będzie tu synchronizacji ani nielimitowanej liczby zwierząt. Konto i subskrypcja się nie zmienią.\n\nWpisy pozostawione na tym urządzeniu zobaczy każdy, kto go używa. Usunięcie ich stąd nie usuwa niczego z konta.',
    missingFiles_one:
      'Po wylogowaniu nie zobaczysz {{count}} zdjęcia lub dokumentu, którego nie pobrano na to urządzenie.',
    missingFiles_few:
      'Po wylogowaniu nie zobaczysz {{count}} zdjęć lub dokumentów, których nie pobrano na to urządzenie.',
    missingFiles_many:
      'Po wylogowaniu nie zobaczysz {{count}} zdjęć lub dokumentów, których nie pobrano na to urządzenie.',
    missingFiles_other:
      'Po wylogowaniu nie zobaczysz {{count}} zdjęcia lub dokumentu, którego nie pobrano na to urządzenie.',
    keepRecords: 'Wyloguj i zachowaj wpisy',
    removeRecords: 'Wyloguj i usuń wpisy',
  },
  deletion: {
    action: 'Usuń konto',
    title: 'Usunąć konto?',
    message:
      'Konto oraz zapisane na nim wpisy, zdjęcia i dokumenty zostaną trwale usunięte. Subskrypcja zakończy się od razu i nie zostanie odnowiona. Najpierw pobierzemy brakujące pliki. Zachowasz tylko to, co jest na Twoich urządzeniach.',
    confirm: 'Usuń trwale',
    incompleteTitle: 'Usunąć bez pełnej kopii?',
    unsynced:
      'Synchronizacja się nie udała, więc na tym urządzeniu może brakować zmian z innych urządzeń.',
    lostFiles_one:
      'Nie udało się pobrać {{count}} zdjęcia lub dokumentu. Ten plik przepadnie wraz z kontem.',
    lostFiles_few:
      'Nie udało się pobrać {{count}} zdjęć lub dokumentów. Te pliki przepadną wraz z kontem.',
    lostFiles_many:
      'Nie udało się pobrać {{count}} zdjęć lub dokumentów. Te pliki przepadną wraz z kontem.',
    lostFiles_other:
      'Nie udało się pobrać {{count}} zdjęcia lub dokumentu. Te pliki przepadną wraz z kontem.',
    confirmIncomplete: 'Usuń mimo to',
    done: 'Konto zostało usunięte. Twoje wpisy nadal są na tym urządzeniu.',
    unconfirmed: 'Serwer nie potwierdził usunięcia konta. Sprawdź połączenie i spróbuj ponownie.',
  },
  files: {
    download_one: 'Pobierz {{count}} plik',
    download_few: 'Pobierz {{count}} pliki',
    download_many: 'Pobierz {{count}} plików',
    download_other: 'Pobierz {{count}} pliku',
    downloadDetail: 'Zachowaj wszystkie zdjęcia i dokumenty na tym urządzeniu.',
    downloading: 'Pobieranie plików',
    downloaded: 'Wszystkie zdjęcia i dokumenty są na tym urządzeniu.',
    failed_one:
      'Nie udało się pobrać {{count}} pliku. Zsynchronizuj pozostałe urządzenia i spróbuj ponownie.',
    failed_few:
      'Nie udało się pobrać {{count}} plików. Zsynchronizuj pozostałe urządzenia i spróbuj ponownie.',
    failed_many:
      'Nie udało się pobrać {{count}} plików. Zsynchronizuj pozostałe urządzenia i spróbuj ponownie.',
    failed_other:
      'Nie udało się pobrać {{count}} pliku. Zsynchronizuj pozostałe urządzenia i spróbuj ponownie.',
  },
  unconfirmedDeletion: {
    message:
      'Zwierzę {{name}} usunięto z tego urządzenia, gdy synchronizacja nie działała, więc nadal jest na Twoim koncie.',
    review: 'Usuń lub zachowaj',
    title: 'Usunąć zwierzę {{name}} z konta?',
    detail:
      'Zwierzę wraz ze wszystkimi wpisami i plikami zostanie trwale usunięte z każdego urządzenia.',
    confirm: 'Usuń wszędzie',
    keep: 'Zachowaj: {{name}}',
  },
};
