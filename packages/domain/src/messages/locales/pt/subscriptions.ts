export default {
  title: 'Assinaturas',
  petLimit:
    'O plano gratuito permite {{limit}} pets, incluindo os arquivados. Assine para adicionar mais.',
  benefits: {
    heading: 'Toda assinatura inclui',
    pets: 'Pets ilimitados',
    devices: 'Registros e fotos em todos os dispositivos',
    cloudCopy: 'Uma cópia na nuvem, caso você perca o celular',
  },
  plan: { none: 'Gratuito', monthly: 'Mensal', sixMonthly: '6 meses', yearly: 'Anual' },
  planList: 'Plano',
  loadingPlans: 'Carregando planos',
  monthlyPrice: '{{price}} por mês',
  saving: 'Economize {{percent}}%',
  terms: {
    monthly: '{{price}} por mês até você cancelar.',
    sixMonthly: '{{price}} a cada 6 meses até você cancelar.',
    yearly: '{{price}} por ano até você cancelar.',
  },
  startsLater: 'Começa quando terminar o período que você já pagou.',
  keepsPaidTime: 'Se cancelar, você mantém o período que já pagou.',
  buy: 'Assinar',
  finishCheckout: 'Conclua a compra na página de pagamento ou feche-a para cancelar.',
  manage: 'Gerenciar assinatura',
  restore: 'Restaurar',
  yourPlan: 'Seu plano',
  badge: {
    active: 'Ativa',
    canceled: 'Cancelada',
    expired: 'Expirada',
    overdue: 'Pagamento atrasado',
    processing: 'Processando pagamento',
  },
  status: {
    free: 'Até {{limit}} pets, guardados neste dispositivo e nos backups dele.',
    renews: 'Será renovada em {{date}}.',
    canceled: 'Continua ativa até {{date}}.',
    awaitingRenewal: 'Paga até {{date}}. Verificando se foi renovada.',
    unverified: 'Paga até {{date}}. Se foi renovada, conecte-se e escolha Restaurar.',
    overdue: 'Paga até {{date}}. Atualize sua forma de pagamento em Gerenciar assinatura.',
    ended: 'Sua assinatura terminou em {{date}}. Você ainda pode ver e editar todos os seus pets.',
    renewalProcessing:
      'Seu banco está processando o pagamento. Enquanto isso, sua assinatura continua ativa.',
    purchaseProcessing:
      'Seu banco está processando o pagamento, o que pode levar vários dias. Os pets ilimitados e a sincronização serão ativados quando ele chegar.',
  },
  result: {
    purchased: 'Obrigado! Os pets ilimitados e a sincronização estão ativos.',
    notPurchased: 'A compra não foi concluída, e seu plano não mudou.',
    restored: 'Sua assinatura foi restaurada.',
    notRestored: 'Esta conta não tem assinatura ativa.',
  },
  error: {
    alreadySubscribed:
      'Esta conta já tem uma assinatura ou um pagamento em andamento, então não houve nova cobrança.',
    pageBlocked:
      'Não foi possível abrir a página. Verifique se o navegador permite pop-ups e tente novamente.',
    signedOut: 'Sua sessão foi encerrada. Entre e tente novamente.',
    unreachable:
      'Não é possível acessar as assinaturas agora. Verifique sua conexão e tente novamente.',
  },
};
