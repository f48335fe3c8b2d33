export default {
  title: 'Suscripciones',
  petLimit:
    'El plan gratuito admite {{limit}} mascotas, incluidas las archivadas. Suscríbete para añadir más.',
  benefits: {
    heading: 'Todas las suscripciones incluyen',
    pets: 'Mascotas ilimitadas',
    devices: 'Registros y fotos en todos tus dispositivos',
    cloudCopy: 'Una copia en la nube por si pierdes el teléfono',
  },
  plan: { none: 'Gratuito', monthly: 'Mensual', sixMonthly: '6 meses', yearly: 'Anual' },
  planList: 'Plan',
  loadingPlans: 'Cargando planes',
  monthlyPrice: '{{price}} al mes',
  saving: 'Ahorra {{percent}}\u00A0%',
  terms: {
    monthly: '{{price}} cada mes hasta que canceles.',
    sixMonthly: '{{price}} cada 6 meses hasta que canceles.',
    yearly: '{{price}} cada año hasta que canceles.',
  },
  startsLater: 'Empieza cuando termine el periodo que ya pagaste.',
  keepsPaidTime: 'Si cancelas, conservas el periodo que ya pagaste.',
  buy: 'Comprar',
  finishCheckout: 'Termina la compra en la página de pago o ciérrala para cancelar.',
  manage: 'Gestionar suscripción',
  restore: 'Restaurar',
  yourPlan: 'Tu plan',
  badge: {
    active: 'Activa',
    canceled: 'Cancelada',
    expired: 'Vencida',
    overdue: 'Pago atrasado',
    processing: 'Pago en proceso',
  },
  status: {
    free: 'Hasta {{limit}} mascotas, guardadas en este dispositivo y en sus copias de seguridad.',
    renews: 'Se renueva el {{date}}.',
    canceled: 'Sigue activa hasta el {{date}}.',
    awaitingRenewal: 'Pagada hasta el {{date}}. Comprobando si se renovó.',
    unverified: 'Pagada hasta el {{date}}. Si se renovó, conéctate y elige Restaurar.',
    overdue: 'Pagada hasta el {{date}}. Actualiza tu método de pago en Gestionar suscripción.',
    ended: 'Tu suscripción terminó el {{date}}. Aún puedes ver y editar todas tus mascotas.',
    renewalProcessing:
      'Tu banco está procesando el pago. Mientras tanto, tu suscripción sigue activa.',
    purchaseProcessing:
      'Tu banco está procesando el pago, lo que puede tardar varios días. Las mascotas ilimitadas y la sincronización se activarán cuando llegue.',
  },
  result: {
    purchased: '¡Gracias! Ya tienes mascotas ilimitadas y sincronización.',
    notPurchased: 'La compra no se completó y tu plan no ha cambiado.',
    restored: 'Se restauró tu suscripción.',
    notRestored: 'Esta cuenta no tiene una suscripción activa.',
  },
  error: {
    alreadySubscribed:
      'Esta cuenta ya tiene una suscripción o un pago en proceso, así que no se te cobró de nuevo.',
    pageBlocked:
      'No se pudo abrir la página. Comprueba que tu navegador permita las ventanas emergentes y vuelve a intentarlo.',
    signedOut: 'Tu sesión se cerró. Inicia sesión y vuelve a intentarlo.',
    unreachable:
      'Ahora no se puede acceder a las suscripciones. Revisa tu conexión y vuelve a intentarlo.',
  },
};
