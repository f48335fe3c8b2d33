export default {
  title: 'Vaccinations',
  add: 'Add vaccination',
  // Records when the last dose was given.
  addDate: 'Add date',
  addDateFor: 'Add date: {{name}}',
  namePlaceholder: 'The vaccine, such as Rabies',
  print: 'Print vaccination record',
  share: 'Share vaccination record',
  emptyTitle: 'No vaccinations yet',
  emptyMessage:
    'Add each vaccine with its date and certificate, to have them at hand for a kennel or a vet.',
  givenOn: 'Given {{date}}',
  nextDue: 'Next due {{date}}',
  wasDue: 'Was due {{date}}',
  // A kennel reads these. Only `upToDate` may suggest that the pet is protected.
  status: {
    overdue: 'Overdue',
    upToDate: 'Up to date',
    unknown: 'Last dose not recorded',
    planned: 'Not given yet',
    // A dose was given, but the record does not say how long it lasts.
    given: 'No repeat set',
    // The booster's date has passed, and the owner no longer plans one.
    lapsed: 'Lapsed',
    notGiven: 'Not given',
  },
  // `name` and `names` are vaccines.
  summary: {
    overdue: '{{name}} overdue since {{date}}',
    severalOverdue: 'Overdue: {{names}}',
    unknown: 'Last dose not recorded: {{names}}',
    next: '{{name}} due {{date}}',
    nonePlanned: 'No booster planned',
  },
} as const;
