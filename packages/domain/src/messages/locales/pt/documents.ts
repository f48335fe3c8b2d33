export default {
  add: 'Adicionar documento',
  attach: 'Anexar um documento',
  attachedRecord: 'Anexado a este registro',
  chooseFile: 'Escolher arquivo',
  deleted: 'Documento excluído',
  edit: 'Editar {{title}}',
  emptyMessage: 'Guarde aqui exames, certificados e notas fiscais, em PDF ou como imagens.',
  emptyTitle: 'Nenhum documento ainda',
  limits: 'PDFs de até {{maxMegabytes}} MB e imagens.',
  noCamera:
    'Este app não tem permissão para usar a câmera. Você ainda pode escolher um arquivo ou uma foto.',
  noneChosen: 'Nenhum arquivo escolhido',
  notDownloaded:
    'Este arquivo ainda não está neste dispositivo. Conecte-se e entre na conta para baixá-lo.',
  notUploaded:
    'Este arquivo ainda não está aqui. Ele chegará quando o dispositivo que o adicionou sincronizar.',
  openFailed:
    'Não foi possível abrir este arquivo. Verifique se há espaço livre neste dispositivo e tente novamente.',
  oversizedFile: '“{{name}}” tem mais de {{maxMegabytes}} MB. Divida-o ou salve uma cópia menor.',
  pickFailed:
    'Não foi possível obter esse arquivo. Copie-o para este dispositivo e escolha-o de novo.',
  remove: 'Remover documento {{number}}',
  share: 'Compartilhar {{title}}',
  shareFailed:
    'Não foi possível compartilhar este arquivo. Verifique se há espaço livre neste dispositivo e tente novamente.',
  title: 'Título do documento',
  numberedTitle: 'Título do documento {{number}}',
  unreadableImage:
    '“{{name}}” não é uma imagem que este dispositivo consiga abrir. Escolha um JPEG ou PNG.',
  unsupportedFile: '“{{name}}” não é um PDF nem uma imagem. Salve como PDF e escolha-o de novo.',
  viewerUnavailable:
    'Nenhum visualizador abriu este arquivo. Use Compartilhar para salvá-lo ou abri-lo em outro app.',
};
