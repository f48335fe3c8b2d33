export const IMPORT_TABLE_NAMES = [
  'pets',
  'weights',
  'events',
  'appointments',
  'healthEntries',
  'trainingEntries',
] as const;
export type ImportTableName = (typeof IMPORT_TABLE_NAMES)[number];

/** The header that the export writes for each field, and the field's name in the preview. */
export const CSV_HEADERS = {
  name: 'Name',
  species: 'Species',
  breed: 'Breed',
  sex: 'Sex',
  neutered: 'Neutered',
  birthDate: 'Date of birth',
  birthDateEstimated: 'Date of birth estimated',
  microchip: 'Microchip',
  group: 'Group',
  notes: 'Notes',
  medicalAlerts: 'Medical alerts',
  vetContact: 'Vet contact',
  careInstructions: 'Care instructions',
  archivedOn: 'Archived on',
  pet: 'Pet',
  date: 'Date',
  time: 'Time',
  type: 'Type',
  details: 'Details',
  cost: 'Cost',
  weight: 'Weight',
  unit: 'Unit',
  ounces: 'Ounces',
  endTime: 'End time',
  durationMin: 'Duration (minutes)',
  location: 'Location',
  reminderOffsetMin: 'Reminder (minutes before)',
  repeat: 'Repeat',
  repeatInterval: 'Repeat interval',
  additionalTimes: 'Additional times',
  end: 'End date',
  recurrenceStart: 'Repeats from',
  rating: 'Rating',
  score: 'Score',
  comments: 'Comments',
} as const;
export type CsvField = keyof typeof CSV_HEADERS;

/** The fields of each table, in the order of the export's columns. */
export const CSV_FIELDS = {
  pets: [
    'name',
    'species',
    'breed',
    'sex',
    'neutered',
    'birthDate',
    'birthDateEstimated',
    'microchip',
    'group',
    'notes',
    'medicalAlerts',
    'vetContact',
    'careInstructions',
    'archivedOn',
  ],
  weights: ['pet', 'date', 'weight', 'unit'],
  events: ['pet', 'date', 'type', 'details', 'cost'],
  appointments: [
    'pet',
    'date',
    'time',
    'type',
    'details',
    'cost',
    'durationMin',
    'location',
    'reminderOffsetMin',
  ],
  healthEntries: [
    'pet',
    'date',
    'time',
    'type',
    'details',
    'cost',
    'repeat',
    'repeatInterval',
    'additionalTimes',
    'end',
    'recurrenceStart',
    'reminderOffsetMin',
  ],
  trainingEntries: ['pet', 'date', 'type', 'rating', 'score', 'comments', 'cost'],
} as const satisfies Record<ImportTableName, readonly CsvField[]>;

/** With the fields that other programs write, and the export does not. */
export const IMPORT_FIELDS: Record<ImportTableName, readonly CsvField[]> = {
  ...CSV_FIELDS,
  weights: [...CSV_FIELDS.weights, 'ounces'],
  appointments: [...CSV_FIELDS.appointments, 'endTime'],
};

/** The fields that must have a column. */
export const REQUIRED_CSV_FIELDS: Record<ImportTableName, readonly CsvField[]> = {
  pets: ['name'],
  weights: ['date', 'weight'],
  events: ['date'],
  appointments: ['date'],
  healthEntries: ['date'],
  trainingEntries: ['date', 'type'],
};
