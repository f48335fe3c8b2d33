export default {
  // The first tab of a pet's page.
  title: 'Overview',
  // Names the tab strip for screen readers.
  tabs: 'Records',
  editPet: 'Edit pet',
  emptyTab: 'Nothing recorded yet',
  print: 'Print a report',
  archived: 'In your archive since {{date}}. Every record is kept, and reminders are off.',
  unarchive: 'Bring back',
  addTitle: 'Add a record',
  // For screen readers. `label` is, for example, "Glucose", "Weight" or a medicine.
  quickAdd: 'Add: {{label}}',
  recent: 'Recent',
  // How many times something, such as a seizure, was recorded.
  recentCount: '{{total}} in 12 weeks',
  recentCosts: '{{cost}} in the last 12 months',
  fileCount_one: '{{count}} file',
  fileCount_other: '{{count}} files',
  firstSteps: {
    title: 'First steps',
    medicine: 'Add a medicine',
    medicineHint: 'Get a reminder for each dose',
    vaccination: 'Add a vaccination',
    vaccinationHint: 'Keep its dates and certificate at hand',
    visit: 'Plan a vet visit',
    visitHint: 'Keep its time and place here',
  },
  profile: {
    open: 'Profile and care notes',
    title: 'About {{name}}',
    species: 'Species',
    sex: 'Sex',
    birthDate: 'Date of birth',
    estimatedDate: '{{date}} (estimated)',
    microchip: 'Microchip',
    group: 'Group',
    vetContact: 'Vet contact',
    careInstructions: 'Care instructions',
    notes: 'Notes',
  },
  // Buttons for the phone numbers and addresses in a pet's vet details.
  contact: {
    phone: 'Call {{text}}',
    email: 'Write to {{text}}',
    website: 'Open {{text}}',
    address: 'Show on map: {{text}}',
    failed: 'No app on this device can open this.',
  },
} as const;
