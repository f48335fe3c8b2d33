export default {
  validation: {
    email: 'Wpisz adres e-mail, np. imie@example.com.',
    code: 'Wpisz {{length}}-cyfrowy kod z wiadomości.',
    rowLimit: 'Twoje konto jest pełne. Limit wpisów to {{max}}.',
    erasedRow: 'Ten wpis usunięto na innym urządzeniu. Sprawdź jego datę i rodzaj albo go usuń.',
  },
  signInMail: {
    subject: 'Twój kod logowania do Pet Record Manager',
    code: 'Twój kod logowania to {{code}}',
    lifetime_one: 'Wpisz go w aplikacji w ciągu {{count}} minuty. Działa tylko raz.',
    lifetime_few: 'Wpisz go w aplikacji w ciągu {{count}} minut. Działa tylko raz.',
    lifetime_many: 'Wpisz go w aplikacji w ciągu {{count}} minut. Działa tylko raz.',
    lifetime_other: 'Wpisz go w aplikacji w ciągu {{count}} minuty. Działa tylko raz.',
    unrequested: 'Jeśli prośba o kod nie pochodzi od Ciebie, zignoruj tę wiadomość.',
  },
  pages: {
    close: 'Zamknij tę stronę, aby wrócić do aplikacji.',
    linkExpired: {
      title: 'Ten link wygasł',
      message: 'Aby otrzymać nowy, wybierz w aplikacji „Zarządzaj subskrypcją”.',
    },
    failure: {
      title: 'Nie udało się',
      message:
        'Nie udało się teraz tego dokończyć. Sprawdź subskrypcję w aplikacji i spróbuj ponownie za kilka minut.',
    },
    checkoutComplete: {
      title: 'Dziękujemy!',
      message:
        'Nielimitowana liczba zwierząt i synchronizacja będą dostępne zaraz po potwierdzeniu płatności. Przy karcie trwa to kilka sekund, a przy poleceniu zapłaty kilka dni.',
    },
    checkoutCanceled: {
      title: 'Anulowano zakup',
      message: 'Nie pobrano opłaty i nic się nie zmieniło.',
    },
  },
  subscriptionPage: {
    title: 'Twoja subskrypcja',
    noSubscription: 'Konto {{email}} nie ma jeszcze subskrypcji. Plan możesz wybrać w aplikacji.',
    plan: 'Plan',
    plans: { monthly: 'Miesięczny', sixMonthly: 'Półroczny', yearly: 'Roczny' },
    status: 'Status',
    paidUntil: 'Opłacona do',
    changePaymentMethod: 'Zmień metodę płatności',
    cancel: 'Anuluj subskrypcję',
    resume: 'Wznów subskrypcję',
    states: {
      active: {
        label: 'Aktywna',
        explanation:
          'Odnawia się automatycznie. Jeśli ją anulujesz, zachowasz wszystko do końca opłaconego okresu.',
      },
      renewing: { label: 'W trakcie odnawiania', explanation: 'Trwa pobieranie kolejnej opłaty.' },
      processing: {
        label: 'Płatność w toku',
        explanation:
          'Bank przetwarza płatność, co może potrwać do trzech tygodni. Nielimitowana liczba zwierząt i synchronizacja pozostają dostępne.',
      },
      awaitingPayment: {
        label: 'Oczekuje na płatność',
        explanation:
          'Bank przetwarza płatność. Nielimitowana liczba zwierząt i synchronizacja będą dostępne zaraz po jej potwierdzeniu.',
      },
      overdue: {
        label: 'Zaległa płatność',
        explanation:
          'Nie otrzymaliśmy opłaty za odnowienie. Zmień metodę płatności, aby zachować nielimitowaną liczbę zwierząt i synchronizację.',
      },
      canceled: {
        label: 'Anulowana',
        explanation:
          'Nie pobierzemy kolejnych opłat. Nielimitowana liczba zwierząt i synchronizacja pozostaną dostępne do końca opłaconego okresu.',
      },
      expired: {
        label: 'Wygasła',
        explanation:
          'Wszystkie Twoje zwierzęta i wpisy nadal są w aplikacji. Możesz w niej ponownie kupić subskrypcję.',
      },
    },
  },
};
