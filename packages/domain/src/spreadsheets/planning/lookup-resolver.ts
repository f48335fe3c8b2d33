import { findDefaultItemName } from '../../lookups/default-items';
import { normalizeLabel } from '../../lookups/labels';
import { LOOKUP_KINDS, type LookupKind } from '../../tables/definitions/lookup-items';
import { compareBySortIndex, getNextSortIndex, SORT_INDEX_STEP } from '../../tables/sort-index';
import type { LookupItem, RowFields } from '../../tables/tables';
import { type IncrementalTask, mapIncrementally } from '../../utilities/incremental-task';
import { memoizeByValue } from '../../utilities/memoize';
import { findDefaultItem } from '../default-labels';
import type { Reference } from '../import-types';
import { addNewRow, type ImportPlan, type PlanOptions } from './import-plan';

/** Its id tells a default item that was renamed. */
export type FileItem = Pick<LookupItem, 'kind' | 'label'> & { id: string | null };

export interface LookupResolver {
  /** The id of the item that `reference` names. The item need not exist yet. */
  resolveId: (kind: LookupKind, reference: Reference) => string;
  /** Adds the item to the plan if it is missing or removed. */
  ensureItem: (id: string) => void;
  /** Takes an export's sheet of lists. A household without pets also takes its labels and order. */
  importItems: (items: readonly FileItem[]) => IncrementalTask<void>;
}

export function createLookupResolver(plan: ImportPlan, options: PlanOptions): LookupResolver {
  const { lookupIndex, storedLookupItems, vocabulary, generateId, pets } = options;
  const getLabelKey = memoizeByValue(normalizeLabel);
  const getKey = (kind: LookupKind, label: string): string => `${kind}/${getLabelKey(label)}`;
  const storedItems = new Map(storedLookupItems.map((item) => [item.id, item]));
  const missingItems = new Map<string, RowFields<'lookupItems'>>();
  for (const { id, kind, label, sortIndex, deleted } of storedLookupItems) {
    if (deleted) missingItems.set(id, { kind, label, sortIndex });
  }
  // Of the items with one label, the first that is not removed wins.
  const idsByKey = new Map(
    [...lookupIndex.values()]
      .sort(
        (first, second) => +second.deleted - +first.deleted || compareBySortIndex(second, first),
      )
      .map(({ id, kind, label }) => [getKey(kind, label), id]),
  );
  let nextSortIndex = getNextSortIndex(storedLookupItems);

  function findUnrenamedDefaultId(kind: LookupKind, label: string): string | undefined {
    const item = findDefaultItem(kind, label, vocabulary);
    return item && storedItems.get(item.id)?.label === item.label ? item.id : undefined;
  }

  function reserveId(kind: LookupKind, label: string): string {
    const id = generateId();
    missingItems.set(id, { kind, label, sortIndex: nextSortIndex });
    nextSortIndex += SORT_INDEX_STEP;
    return id;
  }

  function resolveId(kind: LookupKind, { id, label }: Reference): string {
    if (id !== null || label === null) return id ?? '';
    const key = getKey(kind, label);
    const itemId =
      idsByKey.get(key) ?? findUnrenamedDefaultId(kind, label) ?? reserveId(kind, label);
    idsByKey.set(key, itemId);
    return itemId;
  }

  function ensureItem(id: string): void {
    const fields = missingItems.get(id);
    if (!fields) return;
    missingItems.delete(id);
    addNewRow(plan, { table: 'lookupItems', id, fields });
  }

  function updateItem(savedRow: LookupItem, changes: Partial<LookupItem>): void {
    const update = plan.updates.find((candidate) => candidate.savedRow === savedRow);
    if (update) Object.assign(update.changes, changes);
    else plan.updates.push({ table: 'lookupItems', savedRow, changes });
  }

  /** Returns the saved item, or the fields of the new one. */
  function importItem({ kind, label, id: fileId }: FileItem): RowFields<'lookupItems'> | undefined {
    const savedRow = storedItems.get(fileId ?? '');
    if (savedRow?.kind === kind && !idsByKey.has(getKey(kind, label))) {
      const isRenamedDefault =
        findDefaultItemName(kind, savedRow.id) !== undefined &&
        findDefaultItem(kind, label, vocabulary)?.id !== savedRow.id;
      // Renaming the item of a household that has pets would relabel their records.
      if (!isRenamedDefault || pets.length === 0) {
        idsByKey.set(getKey(kind, label), savedRow.id);
        if (isRenamedDefault) updateItem(savedRow, { label });
      }
    }
    const id = resolveId(kind, { label, id: null });
    const item = storedItems.get(id) ?? missingItems.get(id);
    if (!storedItems.has(id)) ensureItem(id);
    return item;
  }

  /** Permutes the sort indexes of `items`, so that a list that is already in order is not written. */
  function applyOrder(items: readonly (LookupItem | RowFields<'lookupItems'>)[]): void {
    const sortIndexes = items
      .map(({ sortIndex }) => sortIndex)
      .sort((first, second) => first - second);
    for (const [index, item] of items.entries()) {
      const sortIndex = sortIndexes[index] ?? item.sortIndex;
      if (!('id' in item)) item.sortIndex = sortIndex;
      else if (sortIndex !== item.sortIndex) updateItem(item, { sortIndex });
    }
  }

  function* importItems(fileItems: readonly FileItem[]): IncrementalTask<void> {
    const items = [...new Set(yield* mapIncrementally(fileItems, importItem))];
    if (pets.length > 0) return;
    for (const kind of LOOKUP_KINDS)
      applyOrder(items.flatMap((item) => (item?.kind === kind ? item : [])));
  }

  return { resolveId, ensureItem, importItems };
}
