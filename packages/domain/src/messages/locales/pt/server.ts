export default {
  validation: {
    email: 'Digite um endereço de e-mail, como nome@example.com.',
    code: 'Digite o código de {{length}} dígitos do e-mail.',
    rowLimit: 'Sua conta está cheia. Ela comporta até {{max}} registros.',
    erasedRow:
      'Este registro foi excluído em outro dispositivo. Confira a data e o tipo ou exclua-o.',
  },
  signInMail: {
    subject: 'Seu código de acesso ao Pet Record Manager',
    code: 'Seu código de acesso é {{code}}',
    lifetime_one: 'Digite-o no app em até {{count}} minuto. Ele só funciona uma vez.',
    lifetime_many: 'Digite-o no app em até {{count}} minutos. Ele só funciona uma vez.',
    lifetime_other: 'Digite-o no app em até {{count}} minutos. Ele só funciona uma vez.',
    unrequested: 'Se você não pediu um código, pode ignorar este e-mail.',
  },
  pages: {
    close: 'Feche esta página para voltar ao app.',
    linkExpired: {
      title: 'Este link expirou',
      message: 'Para obter um novo, escolha Gerenciar assinatura no app.',
    },
    failure: {
      title: 'Não deu certo',
      message:
        'Não conseguimos concluir agora. Confira sua assinatura no app e tente novamente em alguns minutos.',
    },
    checkoutComplete: {
      title: 'Obrigado!',
      message:
        'Os pets ilimitados e a sincronização são ativados assim que o pagamento é confirmado. Isso leva segundos no cartão e vários dias no débito em conta.',
    },
    checkoutCanceled: { title: 'Compra cancelada', message: 'Não houve cobrança, e nada mudou.' },
  },
  subscriptionPage: {
    title: 'Sua assinatura',
    noSubscription: '{{email}} ainda não tem assinatura. Você pode escolher um plano no app.',
    plan: 'Plano',
    plans: { monthly: 'Mensal', sixMonthly: '6 meses', yearly: 'Anual' },
    status: 'Situação',
    paidUntil: 'Paga até',
    changePaymentMethod: 'Alterar forma de pagamento',
    cancel: 'Cancelar assinatura',
    resume: 'Retomar assinatura',
    states: {
      active: {
        label: 'Ativa',
        explanation:
          'É renovada automaticamente. Se cancelar, você mantém tudo até o fim do período pago.',
      },
      renewing: { label: 'Em renovação', explanation: 'Seu próximo pagamento está sendo cobrado.' },
      processing: {
        label: 'Processando pagamento',
        explanation:
          'Seu banco está processando o pagamento, o que pode levar até três semanas. Os pets ilimitados e a sincronização continuam ativos.',
      },
      awaitingPayment: {
        label: 'Aguardando pagamento',
        explanation:
          'Seu banco está processando o pagamento. Os pets ilimitados e a sincronização serão ativados assim que ele for confirmado.',
      },
      overdue: {
        label: 'Pagamento atrasado',
        explanation:
          'Não recebemos o pagamento da renovação. Altere sua forma de pagamento para continuar com pets ilimitados e sincronização.',
      },
      canceled: {
        label: 'Cancelada',
        explanation:
          'Não haverá novas cobranças. Os pets ilimitados e a sincronização continuam ativos até o fim do período pago.',
      },
      expired: {
        label: 'Expirada',
        explanation:
          'Todos os seus pets e registros continuam no app, onde você pode assinar de novo.',
      },
    },
  },
};
