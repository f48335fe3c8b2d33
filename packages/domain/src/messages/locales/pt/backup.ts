export default {
  title: 'Backup e restauração',
  records: 'Registros',
  create: {
    button: 'Fazer backup agora',
    description:
      'Tudo fica em um só arquivo. Guarde-o na nuvem ou em um computador e use-o ao trocar de celular.',
    failed:
      'Não foi possível fazer o backup. Verifique se há espaço livre neste dispositivo e tente novamente.',
    fileName: 'backup-registros-pets-{{date}}',
    heading: 'Fazer backup',
    lastBackup: 'Último backup: {{time}}',
    none: 'Nenhum backup ainda',
    saved: 'Backup salvo. Guarde uma cópia fora deste dispositivo.',
    savedAnswer: 'Sim, foi salvo',
    savedQuestion: 'O arquivo foi salvo? O app não consegue ver para onde ele foi.',
    sendButton: 'Enviar para outro app',
  },
  locations: {
    android:
      'Seus registros ficam neste celular. O backup do Google, se estiver ativado, os inclui enquanto somarem menos de 25 MB, mas não inclui fotos nem documentos.',
    heading: 'Onde ficam seus registros',
    ios: 'Seus registros, fotos e documentos ficam neste dispositivo e no backup dele no iCloud ou no computador, se estiver ativado.',
    synced: 'O que já foi sincronizado também fica na sua conta.',
    web: 'Seus registros, fotos e documentos ficam neste navegador. Eles são apagados se você limpar os dados do site.',
  },
  omissions: {
    files_one:
      'Falta no arquivo {{count}} foto ou documento que não está neste dispositivo. Para ter um arquivo completo, entre na conta, conecte-se e tente novamente.',
    files_many:
      'Faltam no arquivo {{count}} fotos ou documentos que não estão neste dispositivo. Para ter um arquivo completo, entre na conta, conecte-se e tente novamente.',
    files_other:
      'Faltam no arquivo {{count}} fotos ou documentos que não estão neste dispositivo. Para ter um arquivo completo, entre na conta, conecte-se e tente novamente.',
    rows_one: '{{count}} registro está danificado neste dispositivo e não será restaurado.',
    rows_many: '{{count}} registros estão danificados neste dispositivo e não serão restaurados.',
    rows_other: '{{count}} registros estão danificados neste dispositivo e não serão restaurados.',
    shards:
      'Alguns registros deste dispositivo não podem ser lidos, por isso faltam neste backup. Guarde também os backups anteriores.',
  },
  restore: {
    button: 'Restaurar',
    chooseFile: 'Escolher arquivo de backup',
    createdAt: 'Backup de {{time}}',
    description:
      'Recupere o conteúdo de um backup ou adicione um pet cujo histórico outro tutor enviou. Você verá o que há no arquivo antes de qualquer mudança.',
    done: 'Backup restaurado',
    effect:
      'Os pets e registros que você excluiu depois deste backup voltam. O que você adicionou ou alterou é mantido, e as doses cuja marcação você removeu continuam sem registro.',
    failed:
      'Não foi possível concluir a restauração. Nada foi perdido. Verifique se há espaço livre neste dispositivo e tente novamente.',
    heading: 'Restaurar',
    noPets: 'Nenhum pet',
    omittedFiles_one:
      '{{count}} foto ou documento não está neste arquivo. Se estiver na sua conta, será baixado quando você entrar.',
    omittedFiles_many:
      '{{count}} fotos ou documentos não estão neste arquivo. Os que estiverem na sua conta serão baixados quando você entrar.',
    omittedFiles_other:
      '{{count}} fotos ou documentos não estão neste arquivo. Os que estiverem na sua conta serão baixados quando você entrar.',
    petLimit:
      'Este arquivo e este dispositivo somam {{petCount}} pets, e o plano gratuito permite {{limit}}. Assine para juntá-los ou restaure em um dispositivo sem outros pets.',
    petLimitTitle: 'Pets demais para restaurar',
    seePlans: 'Ver planos',
    title: 'Restaurar este backup?',
  },
  receive: {
    archived:
      'O perfil de {{name}} estava arquivado quando foi enviado, então procure em Arquivados.',
    button: 'Adicionar aos meus pets',
    createdAt: 'Compartilhado em {{time}}',
    done: 'O histórico de {{name}} foi adicionado',
    effect: 'Seus pets, listas e ajustes ficam como estão.',
    omittedFiles_one:
      'Falta {{count}} foto ou documento neste arquivo. Peça um arquivo completo a quem o enviou.',
    omittedFiles_many:
      'Faltam {{count}} fotos ou documentos neste arquivo. Peça um arquivo completo a quem o enviou.',
    omittedFiles_other:
      'Faltam {{count}} fotos ou documentos neste arquivo. Peça um arquivo completo a quem o enviou.',
    title: 'Adicionar o histórico deste pet?',
  },
  share: {
    button: 'Compartilhar arquivo',
    contents:
      'O arquivo contém o perfil, as notas, os registros, as fotos e os documentos, com o nome de quem administrou cada dose. Não contém nada sobre seus outros pets.',
    costsInDocuments: 'Valores escritos em notas ou documentos são sempre incluídos.',
    failed:
      'Não foi possível criar o arquivo. Verifique se há espaço livre neste dispositivo e tente novamente.',
    fileName: 'Histórico de {{name}} {{date}}',
    includeCosts: 'Incluir gastos e reembolsos',
    instructions:
      'O novo tutor adiciona o arquivo ao app em Ajustes, Backup e restauração. Ele recebe uma cópia: alterações posteriores não são compartilhadas.',
    title: 'Compartilhar histórico',
  },
  errors: {
    compression:
      'Este arquivo ZIP usa uma compactação que o app não consegue ler. Descompacte-o e compacte de novo com as configurações padrão.',
    corruptEntry: 'Este backup está danificado. “{{name}}” está corrompido.',
    empty: 'Este backup está danificado. O arquivo está vazio.',
    invalidDocument: 'Este backup está danificado. {{cause}}',
    invalidEncoding: 'Este backup está danificado. “{{name}}” não é um texto UTF-8.',
    invalidFile: 'Este backup está danificado. “{{name}}” não é um arquivo .{{extension}}.',
    invalidJson: 'Este backup está danificado. “{{name}}” não é um JSON válido. {{cause}}',
    invalidRow:
      'Este backup está danificado. A linha {{rowNumber}} de “{{table}}” é inválida. {{cause}}',
    missingDocument: 'Isto não é um backup do Pet Record Manager. Não contém “{{name}}”.',
    missingEntry: 'Este backup está danificado. Falta “{{name}}”.',
    newerVersion:
      'Este backup foi feito por uma versão mais recente do app. Atualize o app para restaurá-lo.',
    notZip:
      'Isto não é um backup do Pet Record Manager. Escolha o arquivo .zip. Se ele foi descompactado, compacte a pasta de novo.',
    otherApp: 'Isto não é um backup do Pet Record Manager. Foi feito por outro app.',
    password: 'Este arquivo ZIP tem senha. Descompacte-o e compacte de novo sem senha.',
    severalBackups: 'Este arquivo ZIP contém vários backups. Compacte apenas um deles.',
    truncated:
      'Este backup está danificado. O final do arquivo está faltando ou ilegível. Copie ou baixe o arquivo de novo.',
    unknownTable: 'Este backup está danificado. Não existe uma tabela chamada “{{table}}”.',
    unreadable:
      'Não foi possível ler este arquivo. Copie-o para este dispositivo e escolha-o de novo.',
  },
  rowFaults: {
    duplicateId: 'Uma linha anterior tem o mesmo id.',
    missingPet: 'O pet dela não está no backup.',
  },
  limits: {
    documentBytes: 'Este backup é grande demais. O limite é de 200 MB de registros.',
    entryCount: 'Este backup é grande demais. O limite é de 50.000 arquivos.',
    fileBytes: 'Este backup é grande demais. O limite é de 32 MB por foto ou documento.',
    fileCount: 'Este backup é grande demais. O limite é de 20.000 fotos e documentos.',
    outlineLength: 'Este backup é grande demais. O limite é de 4 MB de texto fora dos registros.',
    rowLength: 'Este backup é grande demais. O limite é de 500 kB por registro.',
    rowContainerCount:
      'Este backup é grande demais. O limite é de 20 listas ou objetos por registro.',
    unpackedBytes: 'Este backup é grande demais. O limite é de 16 GB depois de descompactado.',
  },
  progress: {
    downloading: 'Baixando fotos e documentos',
    writing: 'Criando o arquivo',
    checking: 'Verificando o backup',
    restoringFiles: 'Restaurando fotos e documentos',
    comparing: 'Comparando registros',
    restoringRecords: 'Restaurando registros',
  },
};
