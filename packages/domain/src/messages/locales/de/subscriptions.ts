export default {
  title: 'Abos',
  petLimit:
    'Im Gratistarif sind {{limit}} Tiere möglich, archivierte eingeschlossen. Mit einem Abo kannst du weitere hinzufügen.',
  benefits: {
    heading: 'In jedem Abo enthalten',
    pets: 'Beliebig viele Tiere',
    devices: 'Einträge und Fotos auf jedem Gerät',
    cloudCopy: 'Eine Kopie in der Cloud, falls du dein Handy verlierst',
  },
  plan: { none: 'Gratis', monthly: 'Monatlich', sixMonthly: '6 Monate', yearly: 'Jährlich' },
  planList: 'Tarif',
  loadingPlans: 'Tarife werden geladen',
  monthlyPrice: '{{price}} pro Monat',
  saving: '{{percent}}\u00A0% sparen',
  terms: {
    monthly: '{{price}} jeden Monat, bis du kündigst.',
    sixMonthly: '{{price}} alle 6 Monate, bis du kündigst.',
    yearly: '{{price}} jedes Jahr, bis du kündigst.',
  },
  startsLater: 'Es beginnt, wenn der bezahlte Zeitraum endet.',
  keepsPaidTime: 'Wenn du kündigst, bleibt dir der bezahlte Zeitraum.',
  buy: 'Kaufen',
  finishCheckout: 'Bezahle auf der Zahlungsseite oder schließe sie, um abzubrechen.',
  manage: 'Abo verwalten',
  restore: 'Wiederherstellen',
  yourPlan: 'Dein Tarif',
  badge: {
    active: 'Aktiv',
    canceled: 'Gekündigt',
    expired: 'Abgelaufen',
    overdue: 'Zahlung überfällig',
    processing: 'Zahlung läuft',
  },
  status: {
    free: 'Bis zu {{limit}} Tiere, gespeichert auf diesem Gerät und in seinen Backups.',
    renews: 'Wird am {{date}} verlängert.',
    canceled: 'Bleibt bis {{date}} aktiv.',
    awaitingRenewal: 'Bis {{date}} bezahlt. Die Verlängerung wird geprüft.',
    unverified:
      'Bis {{date}} bezahlt. Falls das Abo verlängert wurde, geh online und wähle „Wiederherstellen“.',
    overdue: 'Bis {{date}} bezahlt. Aktualisiere deine Zahlungsmethode unter „Abo verwalten“.',
    ended:
      'Dein Abo ist am {{date}} abgelaufen. Du kannst weiterhin alle deine Tiere ansehen und bearbeiten.',
    renewalProcessing: 'Deine Bank bearbeitet die Zahlung. Dein Abo bleibt so lange aktiv.',
    purchaseProcessing:
      'Deine Bank bearbeitet die Zahlung. Das kann mehrere Tage dauern. Sobald sie eingeht, kannst du beliebig viele Tiere anlegen und synchronisieren.',
  },
  result: {
    purchased: 'Vielen Dank! Du kannst jetzt beliebig viele Tiere anlegen und synchronisieren.',
    notPurchased: 'Der Kauf wurde nicht abgeschlossen. Dein Tarif ist unverändert.',
    restored: 'Dein Abo ist wiederhergestellt.',
    notRestored: 'Dieses Konto hat kein aktives Abo.',
  },
  error: {
    alreadySubscribed:
      'Dieses Konto hat schon ein Abo oder eine laufende Zahlung. Es wurde deshalb nicht erneut abgebucht.',
    pageBlocked:
      'Die Seite ließ sich nicht öffnen. Prüfe, ob dein Browser Pop-ups erlaubt, und versuche es erneut.',
    signedOut: 'Du wurdest abgemeldet. Melde dich an und versuche es erneut.',
    unreachable:
      'Abos sind gerade nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
  },
};
