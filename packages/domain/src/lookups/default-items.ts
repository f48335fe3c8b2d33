import type lists from '../messages/locales/en/lists';
import { createRow } from '../sync/row-versions';
import { LOOKUP_KINDS, type LookupKind } from '../tables/definitions/lookup-items';
import { deriveId } from '../tables/derive-id';
import { SORT_INDEX_STEP } from '../tables/sort-index';
import type { LookupItem } from '../tables/tables';
import { memoizeByValue } from '../utilities/memoize';

/** Identifies a default item. It is also the item's stored label, and the key of its translation. */
export type DefaultItemName = keyof typeof lists.defaults;

/** Ids derive from these names, so changing one adds a second item on existing devices. */
const DEFAULT_ITEM_NAMES: Record<LookupKind, readonly DefaultItemName[]> = {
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
  observationType: [
    'Glucose',
    'Temperature',
    'Breathing rate',
    'Seizure',
    'Vomiting',
    'Diarrhea',
    'Cough',
  ],
  group: [],
};

const deriveItemId = memoizeByValue((path: string) => deriveId('lookupItems', path));

export function getDefaultItemId(kind: LookupKind, name: DefaultItemName): string {
  return deriveItemId(`${kind}/${name}`);
}

/** Which default item `id` is, however it has been renamed. `undefined` for an added item. */
export function findDefaultItemName(kind: LookupKind, id: string): DefaultItemName | undefined {
  return DEFAULT_ITEM_NAMES[kind].find((name) => getDefaultItemId(kind, name) === id);
}

/** Versioned at the epoch, so that a new device neither duplicates them nor undoes an edit. */
export function createDefaultLookupItems(
  kinds: readonly LookupKind[] = LOOKUP_KINDS,
): LookupItem[] {
  return kinds.flatMap((kind) =>
    DEFAULT_ITEM_NAMES[kind].map((label, index) => {
      const fields = { kind, label, sortIndex: (index + 1) * SORT_INDEX_STEP };
      return createRow('lookupItems', getDefaultItemId(kind, label), fields, 0);
    }),
  );
}
