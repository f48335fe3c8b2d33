import { compareByName } from '@pet-records/domain/pets/pet-order';
import type { Pet } from '@pet-records/domain/tables/tables';
import { createSelector } from '@reduxjs/toolkit';

import { selectPets } from '../../store/pets/pet-selectors';
import type { ReportRequest } from './report-request';

/** By name, with archived pets last. */
export const selectReportPets = createSelector([selectPets], (pets): Pet[] =>
  [...pets].sort(
    (first, second) =>
      Number(first.archivedOn !== null) - Number(second.archivedOn !== null) ||
      compareByName(first, second),
  ),
);

/**
 * The chosen pets that still exist. Without one, a sitter sheet covers every pet that is not
 * archived, and any other report the first pet.
 */
export function resolvePetIds({ section, petIds }: ReportRequest, pets: readonly Pet[]): string[] {
  const candidateLists = [
    pets.filter(({ id }) => petIds.includes(id)),
    pets.filter(({ archivedOn }) => archivedOn === null),
  ];
  const ids = (candidateLists.find((list) => list.length > 0) ?? pets).map(({ id }) => id);
  return section === 'sitterSheet' ? ids : ids.slice(0, 1);
}
