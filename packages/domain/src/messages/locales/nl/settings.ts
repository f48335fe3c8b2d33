export default {
  title: 'Instellingen',
  sections: {
    device: 'Op dit apparaat',
    household: 'Voor je huishouden',
    lists: 'Lijsten',
    records: 'Je gegevens',
  },
  links: {
    backup: 'Back-up en herstel',
    export: 'Exporteren',
    import: 'Importeren',
    reminders: 'Herinneringen',
  },
  backup: { none: 'Nog geen back-up', last: 'Laatste back-up: {{date}}' },
  plan: { free: 'Gratis versie', subscribed: 'Geabonneerd' },
  reminders: {
    failed: 'Sommige konden niet worden ingepland',
    none: 'Geen ingepland',
    off: 'Meldingen staan uit',
    scheduled_one: '{{count}} ingepland',
    scheduled_other: '{{count}} ingepland',
  },
  caregiverName: {
    title: 'Je naam',
    label: 'Naam',
    hint: 'Wordt opgeslagen bij elke dosis die je op dit apparaat invult, zodat anderen zien wie die heeft gegeven.',
  },
  language: {
    title: 'Taal',
    device: 'Zoals apparaat ({{language}})',
    loadFailed: 'De taal {{language}} kon niet worden geladen. Controleer je verbinding.',
  },
  clock: { title: 'Klok', '12h': '12 uur', '24h': '24 uur' },
  weightUnit: {
    title: 'Gewichtseenheid',
    hint: 'Voor het eerste gewicht van een huisdier. Daarna houdt elk huisdier zijn eigen eenheid.',
  },
  currency: {
    title: 'Valutasymbool',
    label: 'Symbool',
    hint: 'Alleen het symbool verandert, hier en op je gesynchroniseerde apparaten. Bedragen worden niet omgerekend.',
  },
};
