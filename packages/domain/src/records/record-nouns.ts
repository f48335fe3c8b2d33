import type { CostTableName } from './record-mappers';

/** What the user calls one record of each table. */
export const RECORD_NOUNS: Record<CostTableName, string> = {
  events: 'Event',
  appointments: 'Appointment',
  healthEntries: 'Health entry',
  healthLogs: 'Dose',
  trainingEntries: 'Training',
};
