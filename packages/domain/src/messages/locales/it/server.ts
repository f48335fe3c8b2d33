export default {
  validation: {
    email: 'Inserisci un indirizzo email, ad esempio nome@example.com.',
    code: 'Inserisci il codice di {{length}} cifre ricevuto via email.',
    rowLimit: 'Il tuo account è pieno. Può contenere fino a {{max}} voci.',
    erasedRow:
      'Questa voce è stata eliminata su un altro dispositivo. Controllane la data e il tipo, oppure eliminala.',
  },
  signInMail: {
    subject: 'Il tuo codice di accesso a Pet Record Manager',
    code: 'Il tuo codice di accesso è {{code}}',
    lifetime_one: 'Inseriscilo nell’app entro {{count}} minuto. Funziona una sola volta.',
    lifetime_many: 'Inseriscilo nell’app entro {{count}} minuti. Funziona una sola volta.',
    lifetime_other: 'Inseriscilo nell’app entro {{count}} minuti. Funziona una sola volta.',
    unrequested: 'Se non hai richiesto un codice, puoi ignorare questa email.',
  },
  pages: {
    close: 'Chiudi questa pagina per tornare all’app.',
    linkExpired: {
      title: 'Questo link è scaduto',
      message: 'Per averne uno nuovo, scegli “Gestisci abbonamento” nell’app.',
    },
    failure: {
      title: 'Non ha funzionato',
      message:
        'Non siamo riusciti a completare l’operazione. Controlla l’abbonamento nell’app e riprova tra qualche minuto.',
    },
    checkoutComplete: {
      title: 'Grazie!',
      message:
        'Animali illimitati e sincronizzazione si attivano appena il pagamento è confermato. Bastano pochi secondi con la carta, mentre con l’addebito bancario servono alcuni giorni.',
    },
    checkoutCanceled: {
      title: 'Acquisto annullato',
      message: 'Non c’è stato alcun addebito e non è cambiato nulla.',
    },
  },
  subscriptionPage: {
    title: 'Il tuo abbonamento',
    noSubscription: '{{email}} non ha ancora un abbonamento. Puoi scegliere un piano nell’app.',
    plan: 'Piano',
    plans: { monthly: 'Mensile', sixMonthly: '6 mesi', yearly: 'Annuale' },
    status: 'Stato',
    paidUntil: 'Pagato fino al',
    changePaymentMethod: 'Cambia metodo di pagamento',
    cancel: 'Disdici abbonamento',
    resume: 'Riattiva abbonamento',
    states: {
      active: {
        label: 'Attivo',
        explanation:
          'Si rinnova automaticamente. Se disdici, mantieni tutto fino alla fine del periodo pagato.',
      },
      renewing: {
        label: 'In rinnovo',
        explanation: 'È in corso l’addebito del prossimo pagamento.',
      },
      processing: {
        label: 'Pagamento in corso',
        explanation:
          'La tua banca sta elaborando il pagamento: possono volerci fino a tre settimane. Animali illimitati e sincronizzazione restano attivi.',
      },
      awaitingPayment: {
        label: 'In attesa di pagamento',
        explanation:
          'La tua banca sta elaborando il pagamento. Animali illimitati e sincronizzazione si attivano appena è confermato.',
      },
      overdue: {
        label: 'Pagamento in ritardo',
        explanation:
          'Non abbiamo ricevuto il pagamento del rinnovo. Cambia metodo di pagamento per mantenere animali illimitati e sincronizzazione.',
      },
      canceled: {
        label: 'Disdetto',
        explanation:
          'Non ci saranno altri addebiti. Animali illimitati e sincronizzazione restano attivi fino alla fine del periodo pagato.',
      },
      expired: {
        label: 'Scaduto',
        explanation:
          'Tutti i tuoi animali e i tuoi dati sono ancora nell’app, dove puoi abbonarti di nuovo.',
      },
    },
  },
};
