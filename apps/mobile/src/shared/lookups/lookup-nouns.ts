import type { LookupKind } from '@pet-records/domain/tables/definitions/lookup-items';

/** What the user calls one item of each list. */
export const LOOKUP_NOUNS: Record<LookupKind, string> = {
  species: 'species',
  eventType: 'event type',
  apptType: 'appointment type',
  healthType: 'health type',
  observationType: 'observation type',
  group: 'group',
};
