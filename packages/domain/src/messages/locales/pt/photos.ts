export default {
  add: 'Adicionar fotos',
  adding: {
    progress: 'Foto {{number}} de {{total}}',
    stop: 'Parar',
    stopped: 'As fotos abaixo ainda não foram adicionadas.',
    title: 'Adicionando fotos',
  },
  caption: 'Legenda',
  numberedCaption: 'Legenda {{number}}',
  dateTaken: 'Data da foto',
  delete: {
    button: 'Excluir foto',
    message: 'A foto e a legenda serão removidas do álbum de {{name}}. Não é possível desfazer.',
    profileMessage:
      'A foto e a legenda serão removidas do álbum e do perfil de {{name}}. Não é possível desfazer.',
    title: 'Excluir esta foto?',
  },
  edit: 'Editar foto',
  emptyAlbum: 'Adicione fotos para começar um álbum.',
  noneChosenMessage: 'Escolha quantas quiser. O local em que foram tiradas não é salvo.',
  noneChosenTitle: 'Nenhuma foto escolhida',
  picker: {
    cameraFailed: 'Não foi possível tirar a foto. Tente novamente ou escolha uma da galeria.',
    choosePhoto: 'Escolher foto',
    choosePhotos: 'Escolher fotos',
    libraryFailed:
      'Não foi possível obter esse item da galeria. Verifique sua conexão e o espaço livre.',
    noCameraForAlbum:
      'Este app não tem permissão para usar a câmera. Você ainda pode escolher fotos da galeria.',
    noCameraForProfile:
      'Este app não tem permissão para usar a câmera. Você ainda pode escolher uma foto ou um avatar.',
    openSettings: 'Abrir configurações',
    takePhoto: 'Tirar foto',
  },
  profile: {
    cleared: 'Não é mais a foto de perfil',
    remove: 'Remover foto',
    set: 'Definida como foto de perfil',
    use: 'Usar como foto de perfil',
  },
  removeNumbered: 'Remover foto {{number}}',
  share: 'Compartilhar foto',
  unreadable_one:
    '{{count}} arquivo não é uma foto que este dispositivo consiga abrir. Escolha um JPEG ou PNG.',
  unreadable_many:
    '{{count}} arquivos não são fotos que este dispositivo consiga abrir. Escolha um JPEG ou PNG.',
  unreadable_other:
    '{{count}} arquivos não são fotos que este dispositivo consiga abrir. Escolha um JPEG ou PNG.',
  unreadableNamed:
    '“{{name}}” não é uma foto que este dispositivo consiga abrir. Escolha um JPEG ou PNG.',
  viewer: {
    damaged: 'O arquivo desta foto está danificado',
    downloading: 'Baixando foto',
    empty: 'Nenhuma foto',
    missing: 'Esta foto ainda não está neste dispositivo',
    next: 'Próxima foto',
    notDownloaded: 'Ela será baixada quando você tiver conexão e entrar na conta.',
    notUploaded: 'Ela aparecerá quando o dispositivo que a adicionou sincronizar.',
    position: '{{number}} de {{total}}',
    previous: 'Foto anterior',
  },
};
