export default {
  title: 'Account en sync',
  heading: 'Account',
  signedIn: 'Ingelogd',
  signIn: {
    title: 'Inloggen',
    introTitle: 'Je huisdieren op elk apparaat',
    intro:
      'Je account bevat je abonnement en houdt je apparaten gesynchroniseerd. Nieuw of niet: vul je e-mailadres in en we sturen je een code.',
    email: 'E-mailadres',
    sendCode: 'Code sturen',
    emailRejected: 'We kunnen geen e-mail naar dit adres sturen. Controleer de spelling.',
    codeSentTitle: 'Kijk in je inbox',
    codeSent:
      'We hebben een code van {{length}} cijfers naar {{email}} gestuurd. Die is {{minutes}} minuten geldig.',
    code: 'Code',
    wrongCode: 'Deze code is onjuist of verlopen. Controleer hem of vraag een nieuwe aan.',
    resendCode: 'Nieuwe code sturen',
    codeResent: 'Er is een nieuwe code onderweg.',
    useAnotherEmail: 'Ander e-mailadres gebruiken',
    retryInMinutes_one: 'Te veel pogingen. Probeer het over {{count}} minuut opnieuw.',
    retryInMinutes_other: 'Te veel pogingen. Probeer het over {{count}} minuten opnieuw.',
    retryInHours_one: 'Te veel pogingen. Probeer het over {{count}} uur opnieuw.',
    retryInHours_other: 'Te veel pogingen. Probeer het over {{count}} uur opnieuw.',
    unavailable:
      'Inloggen lukt nu niet. Op dit apparaat blijft alles werken, dus probeer het later opnieuw.',
    done: 'Ingelogd als {{email}}',
    sessionExpired:
      'Je bent uitgelogd. Je gegevens staan nog op dit apparaat. Log opnieuw in om te blijven synchroniseren.',
    accountDeleted:
      'Dit account is verwijderd. De gegevens op dit apparaat blijven bewaard. Foto’s en documenten die nog niet waren gedownload, kun je niet meer downloaden.',
    staySignedOut: 'Uitgelogd blijven',
  },
  change: {
    title: 'Op dit apparaat staan gegevens van een ander account',
    message: 'Ze zijn van {{ownerEmail}} en je logt in als {{email}}.',
    titleUnknownOwner: 'Zijn de gegevens op dit apparaat van jou?',
    messageUnknownOwner:
      'Hier was eerder iemand ingelogd en je logt in als {{email}}. Zijn de gegevens van jou, kopieer ze dan naar je account.',
    messageDeletedOwner: 'Ze zijn van een verwijderd account en je logt in als {{email}}.',
    remove: 'Alleen gegevens van mijn account gebruiken',
    removeSynced:
      'De andere gegevens worden van dit apparaat verwijderd. In hun eigen account blijven ze bewaard.',
    removeUnsynced:
      'De andere gegevens worden van dit apparaat verwijderd. Sommige staan alleen hier, dus maak eerst een back-up.',
    copy: 'Naar mijn account kopiëren',
    copyDetail:
      'Alle huisdieren, gegevens en bestanden op dit apparaat worden aan je account toegevoegd. Andere accounts veranderen niet.',
    missingFiles_one:
      'Dat geldt niet voor {{count}} foto of document dat niet naar dit apparaat is gedownload.',
    missingFiles_other:
      'Dat geldt niet voor {{count}} foto’s of documenten die niet naar dit apparaat zijn gedownload.',
  },
  removal: {
    title: 'Verwijderen zonder back-up?',
    unsynced:
      'Sommige gegevens of bestanden staan alleen op dit apparaat. Zonder back-up ben je ze voorgoed kwijt.',
    needsSubscription:
      'Deze gegevens staan in je account, maar je hebt een abonnement nodig om ze terug te halen.',
    makeBackup: 'Back-up maken',
    confirm: 'Toch verwijderen',
  },
  signOut: {
    action: 'Uitloggen',
    title: 'Uitloggen?',
    message:
      'Tot je weer inlogt, wordt hier niet gesynchroniseerd en is het aantal huisdieren beperkt. Je account en abonnement veranderen niet.\n\nIedereen die dit apparaat gebruikt, kan de gegevens zien die je erop bewaart. Als je ze wist, verdwijnt er niets uit je account.',
    missingFiles_one:
      'Zolang je bent uitgelogd, ontbreekt {{count}} foto of document dat niet naar dit apparaat is gedownload.',
    missingFiles_other:
      'Zolang je bent uitgelogd, ontbreken {{count}} foto’s of documenten die niet naar dit apparaat zijn gedownload.',
    keepRecords: 'Uitloggen, gegevens bewaren',
    removeRecords: 'Uitloggen, gegevens wissen',
  },
  deletion: {
    action: 'Account verwijderen',
    title: 'Je account verwijderen?',
    message:
      'Je account en de kopie van je gegevens, foto’s en documenten daarin worden definitief verwijderd. Een eventueel abonnement stopt meteen en wordt niet verlengd. Ontbrekende bestanden worden eerst gedownload. Je houdt alleen wat op je apparaten staat.',
    confirm: 'Definitief verwijderen',
    incompleteTitle: 'Verwijderen zonder volledige kopie?',
    unsynced:
      'Dit apparaat kon zojuist niet synchroniseren, dus wijzigingen van je andere apparaten kunnen ontbreken.',
    lostFiles_one:
      '{{count}} foto of document kon niet naar dit apparaat worden gedownload en zou verloren gaan.',
    lostFiles_other:
      '{{count}} foto’s of documenten konden niet naar dit apparaat worden gedownload en zouden verloren gaan.',
    confirmIncomplete: 'Toch verwijderen',
    done: 'Je account is verwijderd. Je gegevens staan nog op dit apparaat.',
    unconfirmed:
      'De server heeft niet bevestigd dat je account is verwijderd. Controleer je verbinding en probeer het opnieuw.',
  },
  files: {
    download_one: '{{count}} bestand downloaden',
    download_other: '{{count}} bestanden downloaden',
    downloadDetail: 'Bewaar alle foto’s en documenten op dit apparaat.',
    downloading: 'Bestanden downloaden',
    downloaded: 'Alle foto’s en documenten staan op dit apparaat.',
    failed_one:
      '{{count}} bestand kon niet worden gedownload. Synchroniseer je andere apparaten en probeer het opnieuw.',
    failed_other:
      '{{count}} bestanden konden niet worden gedownload. Synchroniseer je andere apparaten en probeer het opnieuw.',
  },
  unconfirmedDeletion: {
    message:
      '{{name}} is op dit apparaat verwijderd terwijl het niet synchroniseerde, en staat nog in je account.',
    review: 'Verwijderen of bewaren',
    title: '{{name}} uit je account verwijderen?',
    detail:
      'Het huisdier wordt met alle gegevens en bestanden definitief van elk apparaat verwijderd.',
    confirm: 'Overal verwijderen',
    keep: '{{name}} bewaren',
  },
};
