export default {
  tabs: { index: 'Pets', upcoming: 'Agenda', reports: 'Relatórios', settings: 'Ajustes' },
  controls: {
    clear: 'Limpar',
    clearField: 'Limpar {{label}}',
    clearSearch: 'Limpar busca',
    done: 'OK',
    loading: 'Carregando',
    stars_one: '{{count}} estrela',
    stars_many: '{{count}} estrelas',
    stars_other: '{{count}} estrelas',
    suggestions: 'Sugestões: {{label}}',
    zoomIn: 'Aumentar zoom',
    zoomOut: 'Diminuir zoom',
  },
  notFound: {
    header: 'Não encontrado',
    title: 'Não há nada aqui',
    message: 'O item pode ter sido excluído, ou o link pode estar errado.',
    action: 'Ir para seus pets',
  },
  recovery: {
    header: 'Algo deu errado',
    title: 'Seus registros salvos estão seguros',
    message:
      'Não foi possível mostrar esta tela. Tente novamente e, se continuar acontecendo, faça um backup.',
    details: 'Detalhes técnicos: {{details}}',
  },
  storage: {
    blocked: {
      title: 'Já aberto em outra aba',
      message: 'Seus registros abrem em uma aba por vez. Feche a outra aba para continuar aqui.',
    },
    newerFormat: {
      title: 'Atualize o app',
      message:
        'Seus registros foram salvos por uma versão mais recente. Eles estão seguros e abrirão depois que você atualizar.',
    },
    failed: {
      title: 'Não foi possível abrir seus registros',
      message:
        'Nada foi excluído. Verifique se há espaço livre neste dispositivo e tente novamente.',
    },
  },
};
