export default {
  title: 'Abbonamenti',
  petLimit:
    'Il piano gratuito include {{limit}} animali, compresi quelli archiviati. Abbonati per aggiungerne altri.',
  benefits: {
    heading: 'Ogni abbonamento include',
    pets: 'Animali illimitati',
    devices: 'Dati e foto su ogni dispositivo',
    cloudCopy: 'Una copia nel cloud se perdi il telefono',
  },
  plan: { none: 'Gratuito', monthly: 'Mensile', sixMonthly: '6 mesi', yearly: 'Annuale' },
  planList: 'Piano',
  loadingPlans: 'Caricamento dei piani',
  monthlyPrice: '{{price}} al mese',
  saving: 'Sconto {{percent}}%',
  terms: {
    monthly: '{{price}} ogni mese fino alla disdetta.',
    sixMonthly: '{{price}} ogni 6 mesi fino alla disdetta.',
    yearly: '{{price}} ogni anno fino alla disdetta.',
  },
  startsLater: 'Inizia alla fine del periodo già pagato.',
  keepsPaidTime: 'Se disdici, mantieni il periodo già pagato.',
  buy: 'Acquista',
  finishCheckout: 'Completa l’acquisto nella pagina di pagamento, oppure chiudila per annullare.',
  manage: 'Gestisci abbonamento',
  restore: 'Ripristina',
  yourPlan: 'Il tuo piano',
  badge: {
    active: 'Attivo',
    canceled: 'Disdetto',
    expired: 'Scaduto',
    overdue: 'Pagamento in ritardo',
    processing: 'Pagamento in corso',
  },
  status: {
    free: 'Fino a {{limit}} animali, salvati su questo dispositivo e nei suoi backup.',
    renews: 'Si rinnova in data {{date}}.',
    canceled: 'Resta attivo fino al {{date}}.',
    awaitingRenewal: 'Pagato fino al {{date}}. Verifica del rinnovo in corso.',
    unverified:
      'Pagato fino al {{date}}. Se è stato rinnovato, connettiti a Internet e scegli “Ripristina”.',
    overdue: 'Pagato fino al {{date}}. Aggiorna il metodo di pagamento in “Gestisci abbonamento”.',
    ended:
      'L’abbonamento è terminato in data {{date}}. Puoi ancora vedere e modificare i dati di tutti i tuoi animali.',
    renewalProcessing:
      'La tua banca sta elaborando il pagamento. Nel frattempo l’abbonamento resta attivo.',
    purchaseProcessing:
      'La tua banca sta elaborando il pagamento: possono volerci alcuni giorni. Animali illimitati e sincronizzazione si attivano al suo arrivo.',
  },
  result: {
    purchased: 'Grazie! Animali illimitati e sincronizzazione sono attivi.',
    notPurchased: 'L’acquisto non è stato completato e il tuo piano non è cambiato.',
    restored: 'Abbonamento ripristinato.',
    notRestored: 'Questo account non ha un abbonamento attivo.',
  },
  error: {
    alreadySubscribed:
      'Questo account ha già un abbonamento o un pagamento in corso, quindi non c’è stato un nuovo addebito.',
    pageBlocked:
      'Impossibile aprire la pagina. Controlla che il browser consenta i popup e riprova.',
    signedOut: 'La sessione è terminata. Accedi e riprova.',
    unreachable:
      'Al momento gli abbonamenti non sono raggiungibili. Controlla la connessione e riprova.',
  },
};
