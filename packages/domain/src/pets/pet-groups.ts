import { getLookupLabel, type LookupIndex, normalizeLabel } from '../lookups/labels';
import { compareBySortIndex } from '../tables/sort-index';
import type { Pet } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';

export interface PetSection {
  id: string;
  /** `null` for the only section of an ungrouped list. */
  label: string | null;
  pets: Pet[];
}

/** The lookup items with one label. `id` is that of the item which pickers offer. */
export interface PetGroup extends PetSection {
  label: string;
  itemIds: string[];
  isRemoved: boolean;
}

/** Every group in list order, then the removed groups that still have pets. Pets keep their order. */
export function listPetGroups(pets: readonly Pet[], lookupIndex: LookupIndex): PetGroup[] {
  const items = [...lookupIndex.values()]
    .filter((item) => item.kind === 'group')
    .sort(
      (first, second) =>
        Number(first.deleted) - Number(second.deleted) || compareBySortIndex(first, second),
    );
  const keysById = new Map<string | null, string>(
    items.map((item) => [item.id, normalizeLabel(item.label)]),
  );
  const petsByKey = groupByKey(pets, (pet) => keysById.get(pet.groupId));
  return [...groupByKey(items, (item) => keysById.get(item.id))]
    .map(([key, equalItems]) => ({
      id: equalItems[0].id,
      label: getLookupLabel(lookupIndex, equalItems[0].id),
      itemIds: equalItems.map((item) => item.id),
      isRemoved: equalItems[0].deleted,
      pets: petsByKey.get(key) ?? [],
    }))
    .filter((group) => !group.isRemoved || group.pets.length > 0);
}

/** The non-empty `groups` of `pets`, then the remaining pets under `ungroupedLabel`. */
export function listGroupSections(
  pets: readonly Pet[],
  groups: readonly PetGroup[],
  ungroupedLabel: string,
): PetSection[] {
  const groupedPets = new Set(groups.flatMap((group) => group.pets));
  const ungroupedPets = pets.filter((pet) => !groupedPets.has(pet));
  return [...groups, { id: 'ungrouped', label: ungroupedLabel, pets: ungroupedPets }].filter(
    (section) => section.pets.length > 0,
  );
}
