import { compareText } from '@pet-records/domain/formatting/text';
import { createSelector } from '@reduxjs/toolkit';

import { selectPets } from '../../store/pets/pet-selectors';
import type { Option } from '../../ui/option';
import type { ReportRequest } from './report-request';

/** By name, with archived pets last. */
export const selectPetOptions = createSelector([selectPets], (pets): Option<string>[] =>
  [...pets]
    .sort(
      (first, second) =>
        Number(first.archivedOn !== null) - Number(second.archivedOn !== null) ||
        compareText(first.name, second.name),
    )
    .map(({ id, name, archivedOn }) => ({
      value: id,
      label: archivedOn === null ? name : `${name} (archived)`,
    })),
);

/** The chosen pets that still exist, or else the first option. */
export function resolvePetIds(
  { section, petIds }: ReportRequest,
  petOptions: readonly Option<string>[],
): string[] {
  const allIds = petOptions.map(({ value }) => value);
  const chosenIds = allIds.filter((id) => petIds.includes(id));
  if (chosenIds.length === 0) return allIds.slice(0, 1);
  return section === 'sitterSheet' ? chosenIds : chosenIds.slice(0, 1);
}
