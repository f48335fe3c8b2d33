import type { MessageFormatter } from '../messages/message-formatter';
import type { LookupKind } from '../tables/definitions/lookup-items';
import { compareBySortIndex } from '../tables/sort-index';
import type { LookupItem } from '../tables/tables';
import { findDefaultItemName } from './default-items';

/** All lookup items by id, including removed ones, with their labels in the user's language. */
export type LookupIndex = ReadonlyMap<string, LookupItem> & { formatMessage: MessageFormatter };

/** Translates each default item that the user has not renamed. Its items must never be stored. */
export function createLookupIndex(
  storedItems: readonly LookupItem[],
  formatMessage: MessageFormatter,
): LookupIndex {
  const entries = storedItems.map((item): [string, LookupItem] => {
    const name = findDefaultItemName(item.kind, item.id);
    const isRenamed = name === undefined || name !== item.label;
    return [
      item.id,
      isRenamed ? item : { ...item, label: formatMessage(`lists.defaults.${name}`) },
    ];
  });
  return Object.assign(new Map(entries), { formatMessage });
}

/** The comparison key of a label. Upper-casing first folds "ß" and "ss" together. */
export function normalizeLabel(label: string): string {
  return label.trim().toUpperCase().toLowerCase().normalize('NFC');
}

/** The label to show for `id`. Sync can deliver a record before the item to which it refers. */
export function getLookupLabel(lookupIndex: LookupIndex, id: string): string {
  const item = lookupIndex.get(id);
  if (!item) return lookupIndex.formatMessage('common.unknown');
  return item.deleted
    ? lookupIndex.formatMessage('lists.removedItem', { label: item.label })
    : item.label;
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
