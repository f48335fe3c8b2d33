export default {
  validation: {
    email: 'Escribe una dirección de correo, como nombre@example.com.',
    code: 'Escribe el código de {{length}} dígitos del correo.',
    rowLimit: 'Tu cuenta está llena. Admite hasta {{max}} registros.',
    erasedRow:
      'Este registro se eliminó en otro dispositivo. Revisa su fecha y su tipo, o elimínalo.',
  },
  signInMail: {
    subject: 'Tu código para iniciar sesión en Pet Record Manager',
    code: 'Tu código para iniciar sesión es {{code}}',
    lifetime_one: 'Escríbelo en la app en un plazo de {{count}} minuto. Solo sirve una vez.',
    lifetime_many: 'Escríbelo en la app en un plazo de {{count}} minutos. Solo sirve una vez.',
    lifetime_other: 'Escríbelo en la app en un plazo de {{count}} minutos. Solo sirve una vez.',
    unrequested: 'Si no pediste un código, puedes ignorar este correo.',
  },
  pages: {
    close: 'Cierra esta página para volver a la app.',
    linkExpired: {
      title: 'Este enlace ya venció',
      message: 'Para obtener otro, elige Gestionar suscripción en la app.',
    },
    failure: {
      title: 'No funcionó',
      message:
        'No pudimos completar la operación. Revisa tu suscripción en la app y vuelve a intentarlo en unos minutos.',
    },
    checkoutComplete: {
      title: '¡Gracias!',
      message:
        'Las mascotas ilimitadas y la sincronización se activan en cuanto se confirma tu pago. Tarda segundos con tarjeta y varios días con cargo en cuenta bancaria.',
    },
    checkoutCanceled: {
      title: 'Compra cancelada',
      message: 'No se te cobró y no ha cambiado nada.',
    },
  },
  subscriptionPage: {
    title: 'Tu suscripción',
    noSubscription: '{{email}} aún no tiene suscripción. Puedes elegir un plan en la app.',
    plan: 'Plan',
    plans: { monthly: 'Mensual', sixMonthly: '6 meses', yearly: 'Anual' },
    status: 'Estado',
    paidUntil: 'Pagada hasta',
    changePaymentMethod: 'Cambiar método de pago',
    cancel: 'Cancelar suscripción',
    resume: 'Reanudar suscripción',
    states: {
      active: {
        label: 'Activa',
        explanation:
          'Se renueva automáticamente. Si cancelas, lo conservas todo hasta que termine el periodo pagado.',
      },
      renewing: { label: 'En renovación', explanation: 'Se está cobrando tu próximo pago.' },
      processing: {
        label: 'Pago en proceso',
        explanation:
          'Tu banco está procesando el pago, lo que puede tardar hasta tres semanas. Las mascotas ilimitadas y la sincronización siguen activas.',
      },
      awaitingPayment: {
        label: 'A la espera del pago',
        explanation:
          'Tu banco está procesando el pago. Las mascotas ilimitadas y la sincronización se activarán en cuanto se confirme.',
      },
      overdue: {
        label: 'Pago atrasado',
        explanation:
          'No hemos recibido el pago de tu renovación. Cambia tu método de pago para seguir con mascotas ilimitadas y sincronización.',
      },
      canceled: {
        label: 'Cancelada',
        explanation:
          'No se te volverá a cobrar. Las mascotas ilimitadas y la sincronización siguen activas hasta que termine el periodo pagado.',
      },
      expired: {
        label: 'Vencida',
        explanation:
          'Todas tus mascotas y sus registros siguen en la app, donde puedes volver a suscribirte.',
      },
    },
  },
};
