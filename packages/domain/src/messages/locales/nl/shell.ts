export default {
  tabs: {
    index: 'Huisdieren',
    upcoming: 'Planning',
    reports: 'Rapporten',
    settings: 'Instellingen',
  },
  controls: {
    clear: 'Wissen',
    clearField: '{{label}} wissen',
    clearSearch: 'Zoekopdracht wissen',
    done: 'Gereed',
    loading: 'Laden',
    stars_one: '{{count}} ster',
    stars_other: '{{count}} sterren',
    suggestions: 'Suggesties: {{label}}',
    zoomIn: 'Inzoomen',
    zoomOut: 'Uitzoomen',
  },
  notFound: {
    header: 'Niet gevonden',
    title: 'Hier staat niets',
    message: 'Misschien is het verwijderd of klopt de link niet.',
    action: 'Naar je huisdieren',
  },
  recovery: {
    header: 'Er ging iets mis',
    title: 'Je opgeslagen gegevens zijn veilig',
    message:
      'Dit scherm kon niet worden getoond. Probeer het opnieuw en maak een back-up als het blijft gebeuren.',
    details: 'Technische details: {{details}}',
  },
  storage: {
    blocked: {
      title: 'Al geopend in een ander tabblad',
      message:
        'Je gegevens kunnen maar in één tabblad tegelijk open zijn. Sluit het andere tabblad om hier verder te gaan.',
    },
    newerFormat: {
      title: 'Werk de app bij',
      message:
        'Je gegevens zijn door een nieuwere versie opgeslagen. Ze zijn veilig en gaan open nadat je de app hebt bijgewerkt.',
    },
    failed: {
      title: 'Je gegevens konden niet worden geopend',
      message:
        'Er is niets verwijderd. Controleer of dit apparaat vrije opslagruimte heeft en probeer het opnieuw.',
    },
  },
};
