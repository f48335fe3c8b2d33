export default {
  title: 'Réglages',
  sections: {
    device: 'Sur cet appareil',
    household: 'Pour votre foyer',
    lists: 'Listes',
    records: 'Vos données',
  },
  links: { backup: 'Sauvegardes', export: 'Exporter', import: 'Importer', reminders: 'Rappels' },
  backup: { none: 'Aucune sauvegarde', last: 'Dernière le {{date}}' },
  plan: { free: 'Formule gratuite', subscribed: 'Abonnement actif' },
  reminders: {
    failed: 'Certains n’ont pas pu être programmés',
    none: 'Aucun programmé',
    off: 'Notifications désactivées',
    scheduled_one: '{{count}} programmé',
    scheduled_many: '{{count}} programmés',
    scheduled_other: '{{count}} programmés',
  },
  caregiverName: {
    title: 'Votre nom',
    label: 'Nom',
    hint: 'Enregistré avec chaque prise renseignée sur cet appareil, pour que les autres voient qui l’a donnée.',
  },
  language: {
    title: 'Langue',
    device: 'Celle de l’appareil ({{language}})',
    loadFailed: 'Impossible de charger la langue {{language}}. Vérifiez votre connexion.',
  },
  clock: { title: 'Format de l’heure', '12h': '12 h', '24h': '24 h' },
  weightUnit: {
    title: 'Unité de poids',
    hint: 'Pour la première pesée d’un animal. Chacun garde ensuite son unité.',
  },
  currency: {
    title: 'Symbole monétaire',
    label: 'Symbole',
    hint: 'Seul le symbole change, ici et sur vos appareils synchronisés. Les montants ne sont pas convertis.',
  },
};
