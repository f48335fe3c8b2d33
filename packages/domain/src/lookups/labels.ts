import type { LookupKind } from '../schemas/table-fields';
import type { LookupItem } from '../schemas/tables';
import { compareBySortIndex } from '../sort-index';

/** All lookup items by id, including removed ones, to which records may still refer. */
export type LookupIndex = ReadonlyMap<string, LookupItem>;

export const LOOKUP_LIST_TITLES: Record<LookupKind, string> = {
  species: 'Species',
  eventType: 'Event types',
  apptType: 'Appointment types',
  healthType: 'Health types',
  group: 'Groups',
};

/** The comparison key of a label. Upper-casing first folds "ß" and "ss" together. */
export function normalizeLabel(label: string): string {
  return label.trim().toUpperCase().toLowerCase().normalize('NFC');
}

/** The label to show for `id`. Sync can deliver a record before the item to which it refers. */
export function getLookupLabel(lookupIndex: LookupIndex, id: string): string {
  const item = lookupIndex.get(id);
  if (!item) return 'Unknown';
  return item.deleted ? `${item.label} (removed)` : item.label;
}

/** The label without the "(removed)" suffix, so that an import finds the same item again. */
export function getPlainLabel(lookupIndex: LookupIndex, id: string): string {
  return lookupIndex.get(id)?.label ?? getLookupLabel(lookupIndex, id);
}

/** The items of `kind`, removed or not, whose label equals `label`. */
export function listEqualItems(
  lookupIndex: LookupIndex,
  kind: LookupKind,
  label: string,
): LookupItem[] {
  const key = normalizeLabel(label);
  return [...lookupIndex.values()]
    .filter((item) => item.kind === kind && normalizeLabel(item.label) === key)
    .sort(compareBySortIndex);
}

/** The items that a picker offers: not removed, in list order, one per distinct label. */
export function listLookupOptions(lookupIndex: LookupIndex, kind: LookupKind): LookupItem[] {
  const items = [...lookupIndex.values()].filter((item) => item.kind === kind && !item.deleted);
  const itemsByKey = new Map<string, LookupItem>();
  for (const item of items.sort(compareBySortIndex)) {
    const key = normalizeLabel(item.label);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** Whether the list of `kind` may lose an entry. Every pet needs a species, so one must remain. */
export function canRemoveLookupItem(lookupIndex: LookupIndex, kind: LookupKind): boolean {
  return kind !== 'species' || listLookupOptions(lookupIndex, kind).length > 1;
}
