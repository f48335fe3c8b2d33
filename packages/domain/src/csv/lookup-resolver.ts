import { type LookupIndex, normalizeLabel } from '../lookups/labels';
import type { LookupKind } from '../tables/definitions/lookup-items';
import type { LookupItem } from '../tables/tables';
import { compareBySortIndex, getNextSortIndex, SORT_INDEX_STEP } from '../tables/sort-index';
import { createRow, reviveRow } from '../sync/row-versions';

export interface LookupResolver {
  /** The id of the item with `label`, which is created or restored if necessary. */
  resolveId: (kind: LookupKind, label: string) => string;
  /** The items that `resolveId` has created or restored. */
  changedItems: readonly LookupItem[];
}

export function createLookupResolver(
  lookupIndex: LookupIndex,
  generateId: () => string,
  nowMs: number,
): LookupResolver {
  const getKey = (kind: LookupKind, label: string): string => `${kind}/${normalizeLabel(label)}`;
  const items = [...lookupIndex.values()].sort(compareBySortIndex);
  const itemsByKey = new Map<string, LookupItem>();
  for (const item of items) {
    const key = getKey(item.kind, item.label);
    if (itemsByKey.get(key)?.deleted !== false) itemsByKey.set(key, item);
  }
  const firstSortIndex = getNextSortIndex(items);
  const changedItems: LookupItem[] = [];

  function resolveId(kind: LookupKind, label: string): string {
    const key = getKey(kind, label);
    const existingItem = itemsByKey.get(key);
    if (existingItem && !existingItem.deleted) return existingItem.id;
    const sortIndex = firstSortIndex + changedItems.length * SORT_INDEX_STEP;
    const item = existingItem
      ? reviveRow(existingItem, undefined, nowMs)
      : createRow('lookupItems', generateId(), { kind, label, sortIndex }, nowMs);
    itemsByKey.set(key, item);
    changedItems.push(item);
    return item.id;
  }

  return { resolveId, changedItems };
}
