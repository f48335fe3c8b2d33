import { findDefaultItemName } from '../../lookups/default-items';
import { normalizeLabel } from '../../lookups/labels';
import type { LookupKind } from '../../tables/definitions/lookup-items';
import { compareBySortIndex, getNextSortIndex, SORT_INDEX_STEP } from '../../tables/sort-index';
import type { RowFields } from '../../tables/tables';
import { memoizeByValue } from '../../utilities/memoize';
import { findDefaultItem } from '../default-labels';
import type { Reference } from '../import-types';
import { addNewRow, type ImportPlan, type PlanOptions } from './import-plan';

export interface LookupResolver {
  /** The id of the item that `reference` names. The item need not exist yet. */
  resolveId: (kind: LookupKind, reference: Reference) => string;
  /** Adds the item to the plan if it is missing or removed. */
  ensureItem: (id: string) => void;
  /** Takes a row of an export's sheet of lists, whose id tells a default item that was renamed. */
  importItem: (kind: LookupKind, label: string, id: string | null) => void;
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

  function importItem(kind: LookupKind, label: string, fileId: string | null): void {
    const savedRow = storedItems.get(fileId ?? '');
    if (savedRow?.kind === kind && !idsByKey.has(getKey(kind, label))) {
      const isRenamedDefault =
        findDefaultItemName(kind, savedRow.id) !== undefined &&
        findDefaultItem(kind, label, vocabulary)?.id !== savedRow.id;
      // Renaming the item of a household that has pets would relabel their records.
      if (!isRenamedDefault || pets.length === 0) {
        idsByKey.set(getKey(kind, label), savedRow.id);
        if (isRenamedDefault)
          plan.updates.push({ table: 'lookupItems', savedRow, changes: { label } });
      }
    }
    const id = resolveId(kind, { label, id: null });
    if (!storedItems.has(id)) ensureItem(id);
  }

  return { resolveId, ensureItem, importItem };
}
