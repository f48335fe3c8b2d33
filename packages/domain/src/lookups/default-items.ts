import { deriveId } from '../derive-id';
import { LOOKUP_KINDS, type LookupKind } from '../schemas/table-fields';
import type { LookupItem } from '../schemas/tables';
import { SORT_INDEX_STEP } from '../sort-index';
import { createRow } from '../sync/row-versions';

/** Ids derive from these labels, so changing one adds a second item on existing devices. */
const DEFAULT_LABELS: Record<LookupKind, readonly string[]> = {
  species: ['Dog', 'Cat', 'Bird', 'Fish', 'Guinea pig', 'Hamster', 'Horse', 'Reptile'],
  eventType: ['Grooming', 'Food', 'Supplies', 'Boarding', 'Insurance', 'Milestone', 'Other'],
  apptType: ['Check-up', 'Vaccination', 'Grooming', 'Dental', 'Surgery', 'Emergency', 'Other'],
  healthType: [
    'Medication',
    'Vaccination',
    'Parasite control',
    'Supplement',
    'Symptom',
    'Surgery',
    'Other',
  ],
  group: [],
};

export function getDefaultItemId(kind: LookupKind, label: string): string {
  return deriveId('lookupItems', kind, label);
}

/** Versioned at the epoch, so that a new device neither duplicates them nor undoes an edit. */
export function createDefaultLookupItems(): LookupItem[] {
  return LOOKUP_KINDS.flatMap((kind) =>
    DEFAULT_LABELS[kind].map((label, index) => {
      const fields = { kind, label, sortIndex: (index + 1) * SORT_INDEX_STEP };
      return createRow('lookupItems', getDefaultItemId(kind, label), fields, 0);
    }),
  );
}
