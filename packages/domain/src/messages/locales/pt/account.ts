export default {
  title: 'Conta e sincronização',
  heading: 'Conta',
  signedIn: 'Sessão iniciada',
  signIn: {
    title: 'Entrar',
    introTitle: 'Seus pets em todos os dispositivos',
    intro:
      'Sua conta guarda sua assinatura e mantém seus dispositivos sincronizados. Tendo ou não uma conta, basta digitar seu e-mail e enviaremos um código.',
    email: 'E-mail',
    sendCode: 'Enviar código',
    emailRejected:
      'Não conseguimos enviar e-mails para este endereço. Confira se ele está correto.',
    codeSentTitle: 'Confira seu e-mail',
    codeSent:
      'Enviamos um código de {{length}} dígitos para {{email}}. Ele vale por {{minutes}} minutos.',
    code: 'Código',
    wrongCode: 'O código está errado ou expirou. Confira ou peça um novo.',
    resendCode: 'Enviar novo código',
    codeResent: 'Um novo código está a caminho.',
    useAnotherEmail: 'Usar outro e-mail',
    retryInMinutes_one: 'Muitas tentativas. Tente novamente em {{count}} minuto.',
    retryInMinutes_many: 'Muitas tentativas. Tente novamente em {{count}} minutos.',
    retryInMinutes_other: 'Muitas tentativas. Tente novamente em {{count}} minutos.',
    retryInHours_one: 'Muitas tentativas. Tente novamente em {{count}} hora.',
    retryInHours_many: 'Muitas tentativas. Tente novamente em {{count}} horas.',
    retryInHours_other: 'Muitas tentativas. Tente novamente em {{count}} horas.',
    unavailable:
      'Não é possível entrar agora. Tudo continua funcionando neste dispositivo; tente mais tarde.',
    done: 'Você entrou como {{email}}',
    sessionExpired:
      'Sua sessão foi encerrada. Seus registros continuam neste dispositivo. Entre novamente para continuar sincronizando.',
    accountDeleted:
      'Esta conta foi excluída. Os registros deste dispositivo ficam aqui. As fotos e os documentos que ele não tinha baixado não podem mais ser baixados.',
    staySignedOut: 'Continuar sem entrar',
  },
  change: {
    title: 'Este dispositivo tem registros de outra conta',
    message: 'Eles pertencem a {{ownerEmail}}, e você está entrando como {{email}}.',
    titleUnknownOwner: 'Os registros deste dispositivo são seus?',
    messageUnknownOwner:
      'Alguém já entrou aqui antes, e você está entrando como {{email}}. Se os registros forem seus, copie-os para a sua conta.',
    messageDeletedOwner:
      'Eles pertencem a uma conta excluída, e você está entrando como {{email}}.',
    remove: 'Usar só os da minha conta',
    removeSynced:
      'Os outros registros são removidos deste dispositivo. Eles continuam na conta a que pertencem.',
    removeUnsynced:
      'Os outros registros são removidos deste dispositivo. Alguns só existem aqui, então salve um backup antes.',
    copy: 'Copiar para a minha conta',
    copyDetail:
      'Todos os pets, registros e arquivos deste dispositivo são adicionados à sua conta. Nenhuma outra conta muda.',
    missingFiles_one: 'Fica de fora {{count}} foto ou documento que este dispositivo não baixou.',
    missingFiles_many:
      'Ficam de fora {{count}} fotos ou documentos que este dispositivo não baixou.',
    missingFiles_other:
      'Ficam de fora {{count}} fotos ou documentos que este dispositivo não baixou.',
  },
  removal: {
    title: 'Remover sem backup?',
    unsynced:
      'Alguns registros ou arquivos só existem neste dispositivo. Sem um backup, eles serão perdidos para sempre.',
    needsSubscription:
      'Estes registros estão na sua conta, mas é preciso ter uma assinatura para recuperá-los.',
    makeBackup: 'Fazer backup',
    confirm: 'Remover mesmo assim',
  },
  signOut: {
    action: 'Sair',
    title: 'Sair da conta?',
    message:
      'A sincronização e os pets ilimitados ficam desativados aqui até você entrar novamente. Sua conta e sua assinatura não mudam.\n\nQualquer pessoa que usar este dispositivo poderá ver os registros que você mantiver nele. Removê-los não exclui nada da sua conta.',
    missingFiles_one:
      'Fora da conta, você não verá {{count}} foto ou documento que este dispositivo não baixou.',
    missingFiles_many:
      'Fora da conta, você não verá {{count}} fotos ou documentos que este dispositivo não baixou.',
    missingFiles_other:
      'Fora da conta, você não verá {{count}} fotos ou documentos que este dispositivo não baixou.',
    keepRecords: 'Sair e manter registros',
    removeRecords: 'Sair e remover registros',
  },
  deletion: {
    action: 'Excluir conta',
    title: 'Excluir sua conta?',
    message:
      'Isso exclui para sempre sua conta e a cópia que ela tem dos seus registros, fotos e documentos. Se houver uma assinatura, ela termina agora e não será renovada. Os arquivos que faltam são baixados antes, e você fica só com o que estiver nos seus dispositivos.',
    confirm: 'Excluir para sempre',
    incompleteTitle: 'Excluir sem uma cópia completa?',
    unsynced:
      'Este dispositivo não conseguiu sincronizar agora, então podem faltar alterações que você fez em outros.',
    lostFiles_one:
      '{{count}} foto ou documento não pôde ser baixado neste dispositivo e seria perdido.',
    lostFiles_many:
      '{{count}} fotos ou documentos não puderam ser baixados neste dispositivo e seriam perdidos.',
    lostFiles_other:
      '{{count}} fotos ou documentos não puderam ser baixados neste dispositivo e seriam perdidos.',
    confirmIncomplete: 'Excluir mesmo assim',
    done: 'Sua conta foi excluída. Seus registros continuam neste dispositivo.',
    unconfirmed:
      'O servidor não confirmou a exclusão da sua conta. Verifique sua conexão e tente novamente.',
  },
  files: {
    download_one: 'Baixar {{count}} arquivo',
    download_many: 'Baixar {{count}} arquivos',
    download_other: 'Baixar {{count}} arquivos',
    downloadDetail: 'Mantenha todas as fotos e os documentos neste dispositivo.',
    downloading: 'Baixando arquivos',
    downloaded: 'Todas as fotos e os documentos estão neste dispositivo.',
    failed_one:
      'Não foi possível baixar {{count}} arquivo. Sincronize seus outros dispositivos e tente novamente.',
    failed_many:
      'Não foi possível baixar {{count}} arquivos. Sincronize seus outros dispositivos e tente novamente.',
    failed_other:
      'Não foi possível baixar {{count}} arquivos. Sincronize seus outros dispositivos e tente novamente.',
  },
  unconfirmedDeletion: {
    message:
      'O perfil de {{name}} foi excluído neste dispositivo enquanto ele não sincronizava e continua na sua conta.',
    review: 'Excluir ou manter',
    title: 'Excluir {{name}} da sua conta?',
    detail:
      'Isso exclui o pet para sempre de todos os dispositivos, com todos os registros e arquivos dele.',
    confirm: 'Excluir de todos os lugares',
    keep: 'Manter {{name}}',
  },
};
