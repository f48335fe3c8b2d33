// `title` names a table, `noun` one of its rows, and `count` a number of them.
export default {
  appointments: {
    title: 'Appointments',
    noun: 'Appointment',
    count_one: '{{count}} appointment',
    count_other: '{{count}} appointments',
  },
  attachments: {
    title: 'Documents',
    noun: 'Document',
    count_one: '{{count}} document',
    count_other: '{{count}} documents',
  },
  events: {
    title: 'Events',
    noun: 'Event',
    count_one: '{{count}} event',
    count_other: '{{count}} events',
  },
  healthEntries: {
    title: 'Health',
    noun: 'Health entry',
    count_one: '{{count}} health entry',
    count_other: '{{count}} health entries',
  },
  healthLogs: {
    title: 'Doses',
    noun: 'Dose',
    count_one: '{{count}} dose',
    count_other: '{{count}} doses',
  },
  householdSettings: {
    title: 'Household',
    noun: 'Household setting',
    count_one: '{{count}} household setting',
    count_other: '{{count}} household settings',
  },
  lookupItems: {
    title: 'Lists',
    noun: 'List item',
    count_one: '{{count}} list item',
    count_other: '{{count}} list items',
  },
  observations: {
    title: 'Observations',
    noun: 'Observation',
    count_one: '{{count}} observation',
    count_other: '{{count}} observations',
  },
  pets: { title: 'Pets', noun: 'Pet', count_one: '{{count}} pet', count_other: '{{count}} pets' },
  photos: {
    title: 'Photos',
    noun: 'Photo',
    count_one: '{{count}} photo',
    count_other: '{{count}} photos',
  },
  schedulePhases: {
    title: 'Treatment changes',
    noun: 'Treatment change',
    count_one: '{{count}} treatment change',
    count_other: '{{count}} treatment changes',
  },
  trainingEntries: {
    title: 'Training',
    noun: 'Training',
    count_one: '{{count}} training entry',
    count_other: '{{count}} training entries',
  },
  weights: {
    title: 'Weights',
    noun: 'Weight',
    count_one: '{{count}} weight',
    count_other: '{{count}} weights',
  },
} as const;
