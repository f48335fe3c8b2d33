import type { LookupKind } from '@pet-records/domain/schemas/table-fields';

/** What the user calls one item of each list. */
export const LOOKUP_NOUNS: Record<LookupKind, string> = {
  species: 'species',
  eventType: 'event type',
  apptType: 'appointment type',
  healthType: 'health type',
  group: 'group',
};
