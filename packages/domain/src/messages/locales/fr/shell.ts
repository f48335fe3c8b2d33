export default {
  tabs: { index: 'Animaux', upcoming: 'À venir', reports: 'Rapports', settings: 'Réglages' },
  controls: {
    clear: 'Effacer',
    clearField: 'Effacer\u00A0: {{label}}',
    clearSearch: 'Effacer la recherche',
    done: 'OK',
    loading: 'Chargement',
    stars_one: '{{count}} étoile',
    stars_many: '{{count}} étoiles',
    stars_other: '{{count}} étoiles',
    suggestions: 'Suggestions\u00A0: {{label}}',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
  },
  notFound: {
    header: 'Introuvable',
    title: 'Il n’y a rien ici',
    message: 'L’élément a peut-être été supprimé, ou le lien est incorrect.',
    action: 'Voir vos animaux',
  },
  recovery: {
    header: 'Un problème est survenu',
    title: 'Vos données enregistrées sont intactes',
    message:
      'Impossible d’afficher cet écran. Réessayez, et faites une sauvegarde si cela se reproduit.',
    details: 'Détails techniques\u00A0: {{details}}',
  },
  storage: {
    blocked: {
      title: 'Déjà ouvert dans un autre onglet',
      message:
        'Vos données s’ouvrent dans un seul onglet à la fois. Fermez l’autre onglet pour continuer ici.',
    },
    newerFormat: {
      title: 'Mettez l’app à jour',
      message:
        'Vos données ont été enregistrées par une version plus récente. Elles sont intactes et s’ouvriront après la mise à jour.',
    },
    failed: {
      title: 'Impossible d’ouvrir vos données',
      message:
        'Rien n’a été supprimé. Vérifiez qu’il reste de l’espace sur cet appareil, puis réessayez.',
    },
  },
};
