export default {
  title: 'Subskrypcje',
  petLimit:
    'Limit zwierząt w planie bezpłatnym to {{limit}}, łącznie z archiwum. Kup subskrypcję, aby dodać więcej.',
  benefits: {
    heading: 'W każdej subskrypcji',
    pets: 'Nielimitowana liczba zwierząt',
    devices: 'Wpisy i zdjęcia na każdym urządzeniu',
    cloudCopy: 'Kopia w chmurze na wypadek utraty telefonu',
  },
  plan: { none: 'Bezpłatny', monthly: 'Miesięczny', sixMonthly: 'Półroczny', yearly: 'Roczny' },
  planList: 'Plan',
  loadingPlans: 'Wczytywanie planów',
  monthlyPrice: '{{price}} miesięcznie',
  saving: '{{percent}}% taniej',
  terms: {
    monthly: '{{price}} co miesiąc, dopóki nie anulujesz.',
    sixMonthly: '{{price}} co 6 miesięcy, dopóki nie anulujesz.',
    yearly: '{{price}} co roku, dopóki nie anulujesz.',
  },
  startsLater: 'Zacznie się po zakończeniu opłaconego okresu.',
  keepsPaidTime: 'Po anulowaniu zachowasz opłacony okres.',
  buy: 'Kup',
  finishCheckout: 'Dokończ zakup na stronie płatności albo zamknij ją, aby anulować.',
  manage: 'Zarządzaj subskrypcją',
  restore: 'Przywróć',
  yourPlan: 'Twój plan',
  badge: {
    active: 'Aktywna',
    canceled: 'Anulowana',
    expired: 'Wygasła',
    overdue: 'Zaległa płatność',
    processing: 'Płatność w toku',
  },
  status: {
    free: 'Do {{limit}} zwierząt, z danymi na tym urządzeniu i w jego kopiach zapasowych.',
    renews: 'Odnowi się {{date}}.',
    canceled: 'Pozostaje aktywna do {{date}}.',
    awaitingRenewal: 'Opłacona do {{date}}. Sprawdzamy odnowienie.',
    unverified:
      'Opłacona do {{date}}. Jeśli się odnowiła, połącz się z internetem i wybierz „Przywróć”.',
    overdue:
      'Opłacona do {{date}}. Wybierz „Zarządzaj subskrypcją” i zaktualizuj metodę płatności.',
    ended:
      'Subskrypcja zakończyła się {{date}}. Nadal możesz przeglądać i edytować dane wszystkich zwierząt.',
    renewalProcessing: 'Bank przetwarza płatność. W tym czasie subskrypcja pozostaje aktywna.',
    purchaseProcessing:
      'Bank przetwarza płatność, co może potrwać kilka dni. Gdy dotrze, zyskasz nielimitowaną liczbę zwierząt i synchronizację.',
  },
  result: {
    purchased: 'Dziękujemy! Masz już nielimitowaną liczbę zwierząt i synchronizację.',
    notPurchased: 'Zakup nie został dokończony, a Twój plan się nie zmienił.',
    restored: 'Przywrócono subskrypcję.',
    notRestored: 'To konto nie ma aktywnej subskrypcji.',
  },
  error: {
    alreadySubscribed:
      'To konto ma już subskrypcję lub płatność w toku, więc nie pobrano kolejnej opłaty.',
    pageBlocked:
      'Nie udało się otworzyć strony. Sprawdź, czy przeglądarka zezwala na wyskakujące okienka, i spróbuj ponownie.',
    signedOut: 'Wylogowano Cię. Zaloguj się i spróbuj ponownie.',
    unreachable: 'Subskrypcje są teraz niedostępne. Sprawdź połączenie i spróbuj ponownie.',
  },
};
