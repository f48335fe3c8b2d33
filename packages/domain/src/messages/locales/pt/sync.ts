export default {
  heading: 'Sincronização',
  syncNow: 'Sincronizar agora',
  summary: {
    signedOut: 'Sessão não iniciada',
    sessionExpired: 'Entre novamente para sincronizar',
    paymentOverdue: 'Pagamento atrasado',
    off: 'Sincronização desativada',
    syncing: 'Sincronizando…',
    offline: 'Sem conexão',
    needsAttention: 'Requer atenção',
    aboutToSync: 'Prestes a sincronizar',
    upToDate: 'Em dia',
  },
  lastSynced: 'Última sincronização: {{time}}',
  neverSynced: 'Última sincronização: nunca',
  pending: {
    none: 'A sincronizar: nada',
    changes_one: 'A sincronizar: {{count}} alteração',
    changes_many: 'A sincronizar: {{count}} alterações',
    changes_other: 'A sincronizar: {{count}} alterações',
    files_one: 'A enviar: {{count}} arquivo',
    files_many: 'A enviar: {{count}} arquivos',
    files_other: 'A enviar: {{count}} arquivos',
  },
  progress: {
    pull: 'Recebendo alterações: {{completed}} até agora',
    push: 'Enviando alterações: {{completed}} de {{total}}',
    upload: 'Enviando arquivos: {{completed}} de {{total}}',
  },
  needsSubscription:
    'A sincronização requer uma assinatura. Sem ela, este dispositivo não envia registros para sua conta.',
  seePlans: 'Ver planos',
  offline: 'Você está sem conexão. Suas alterações serão sincronizadas quando a conexão voltar.',
  failure: {
    unreachable:
      'Não foi possível acessar o servidor. Suas alterações estão seguras neste dispositivo, e o app tentará sincronizar de novo.',
    server:
      'O servidor está com um problema. Suas alterações estão seguras neste dispositivo, e o app tentará sincronizar de novo.',
    storage:
      'A sincronização não conseguiu salvar neste dispositivo. Verifique se há espaço livre.',
    denied:
      'O servidor desativou a sincronização desta conta. Suas alterações estão seguras neste dispositivo. Confira sua assinatura e escolha Sincronizar agora.',
    appOutdated:
      'O servidor é mais recente que este app, então alguns registros de outros dispositivos podem não aparecer. Atualize o app para recebê-los.',
    serverOutdated:
      'O servidor é mais antigo que este app e perderia parte dos seus registros. Suas alterações ficam neste dispositivo até o servidor ser atualizado.',
  },
  rejected: {
    heading: 'Não sincronizados',
    reason: {
      invalidRow: 'O servidor não aceitou este item.',
      invalidFile: 'O arquivo está danificado ou é grande demais.',
      quotaExceeded: 'O espaço da sua conta para fotos e documentos está cheio.',
    },
    withReason: 'O servidor não aceitou este item. {{reason}}',
    more_one: 'E mais {{count}}',
    more_many: 'E mais {{count}}',
    more_other: 'E mais {{count}}',
    hint: 'Eles ficam neste dispositivo. Para tentar novamente, edite um deles ou escolha Sincronizar agora.',
  },
  conflict: {
    heading: 'Alterações em dois dispositivos',
    notice_one:
      '{{count}} registro foi alterado em dois dispositivos. As duas versões continuam aqui.',
    notice_many:
      '{{count}} registros foram alterados em dois dispositivos. As duas versões continuam aqui.',
    notice_other:
      '{{count}} registros foram alterados em dois dispositivos. As duas versões continuam aqui.',
    review: 'Comparar versões',
    title: {
      careInstructions: 'As instruções de cuidados foram alteradas em dois dispositivos',
      medicalAlerts: 'Os alertas médicos foram alterados em dois dispositivos',
      notes: 'As notas foram alteradas em dois dispositivos',
      text: 'Este texto foi alterado em dois dispositivos',
      vetContact: 'Os dados do veterinário foram alterados em dois dispositivos',
    },
    savedText: 'Versão salva',
    otherText: 'Outra versão',
    emptyText: '(Vazia)',
    keep: 'Manter as duas',
    discard: 'Descartar a outra',
    tooLong:
      'Juntas, as duas versões ficam longas demais. Copie o que precisar e descarte a outra versão.',
  },
  outOfContactSince:
    'Última sincronização: {{time}}. Faltam aqui as doses registradas desde então em outros dispositivos.',
  openDetails: 'Detalhes da sincronização',
  openSubscription: 'Ver assinatura',
  notice: {
    accountDeleted: 'Sua conta foi excluída, então este dispositivo não sincroniza mais.',
    connecting: 'Ainda sincronizando. Podem faltar doses registradas em outros dispositivos.',
    rejectedChanges:
      'Algumas alterações não puderam ser sincronizadas, então não estão nos seus outros dispositivos.',
    serverOutdated:
      'O servidor precisa de uma atualização. Até lá, as doses que você registrar aqui não aparecerão nos seus outros dispositivos.',
    subscriptionEnded:
      'Sua assinatura terminou, então a sincronização está desativada. As doses registradas em outros dispositivos não aparecerão aqui.',
    appOutdated:
      'Atualize este app. Até lá, as doses e os registros dos seus outros dispositivos podem estar desatualizados aqui.',
    outOfContact: 'Ainda não sincronizado. Podem faltar doses registradas em outros dispositivos.',
    paymentOverdue:
      'O pagamento da sua assinatura está atrasado, então a sincronização está desativada. As doses registradas em outros dispositivos não aparecerão aqui.',
    sessionExpired:
      'Sua sessão foi encerrada, então a sincronização está desativada. As doses registradas em outros dispositivos não aparecerão aqui.',
  },
  erasing: 'Excluindo registros…',
  updatingRecords: 'Atualizando seus registros…',
};
