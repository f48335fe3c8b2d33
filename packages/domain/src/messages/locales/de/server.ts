export default {
  validation: {
    email: 'Gib eine E-Mail-Adresse ein, zum Beispiel name@example.com.',
    code: 'Gib den {{length}}-stelligen Code aus der E-Mail ein.',
    rowLimit: 'Dein Konto ist voll. Es fasst höchstens {{max}} Einträge.',
    erasedRow:
      'Dieser Eintrag wurde auf einem anderen Gerät gelöscht. Prüfe Datum und Art oder lösche ihn.',
  },
  signInMail: {
    subject: 'Dein Anmeldecode für Pet Record Manager',
    code: 'Dein Anmeldecode lautet {{code}}',
    lifetime_one: 'Gib ihn innerhalb von {{count}} Minute in der App ein. Er gilt nur einmal.',
    lifetime_other: 'Gib ihn innerhalb von {{count}} Minuten in der App ein. Er gilt nur einmal.',
    unrequested: 'Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  pages: {
    close: 'Schließe diese Seite, um zur App zurückzukehren.',
    linkExpired: {
      title: 'Dieser Link ist abgelaufen',
      message: 'Wähle in der App „Abo verwalten“, um einen neuen zu bekommen.',
    },
    failure: {
      title: 'Das hat nicht geklappt',
      message:
        'Wir konnten das gerade nicht abschließen. Prüfe dein Abo in der App und versuche es in ein paar Minuten erneut.',
    },
    checkoutComplete: {
      title: 'Vielen Dank!',
      message:
        'Sobald deine Zahlung bestätigt ist, kannst du beliebig viele Tiere anlegen und synchronisieren. Mit Karte dauert das Sekunden, per Lastschrift mehrere Tage.',
    },
    checkoutCanceled: {
      title: 'Kauf abgebrochen',
      message: 'Es wurde nichts abgebucht und nichts geändert.',
    },
  },
  subscriptionPage: {
    title: 'Dein Abo',
    noSubscription: '{{email}} hat noch kein Abo. In der App kannst du einen Tarif wählen.',
    plan: 'Tarif',
    plans: { monthly: 'Monatlich', sixMonthly: '6 Monate', yearly: 'Jährlich' },
    status: 'Status',
    paidUntil: 'Bezahlt bis',
    changePaymentMethod: 'Zahlungsmethode ändern',
    cancel: 'Abo kündigen',
    resume: 'Abo fortsetzen',
    states: {
      active: {
        label: 'Aktiv',
        explanation:
          'Verlängert sich automatisch. Wenn du kündigst, behältst du alles bis zum Ende des bezahlten Zeitraums.',
      },
      renewing: { label: 'Wird verlängert', explanation: 'Deine nächste Zahlung wird eingezogen.' },
      processing: {
        label: 'Zahlung in Bearbeitung',
        explanation:
          'Deine Bank bearbeitet die Zahlung. Das kann bis zu drei Wochen dauern. Du kannst weiter beliebig viele Tiere anlegen und synchronisieren.',
      },
      awaitingPayment: {
        label: 'Zahlung ausstehend',
        explanation:
          'Deine Bank bearbeitet die Zahlung. Sobald sie bestätigt ist, kannst du beliebig viele Tiere anlegen und synchronisieren.',
      },
      overdue: {
        label: 'Zahlung überfällig',
        explanation:
          'Die Zahlung für deine Verlängerung ist nicht eingegangen. Ändere deine Zahlungsmethode, um weiter beliebig viele Tiere anzulegen und zu synchronisieren.',
      },
      canceled: {
        label: 'Gekündigt',
        explanation:
          'Es wird nichts mehr abgebucht. Bis zum Ende des bezahlten Zeitraums kannst du beliebig viele Tiere anlegen und synchronisieren.',
      },
      expired: {
        label: 'Abgelaufen',
        explanation:
          'Alle deine Tiere und Einträge sind noch in der App. Dort kannst du wieder ein Abo abschließen.',
      },
    },
  },
};
