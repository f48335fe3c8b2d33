import type { Photo } from '@pet-records/domain/tables/tables';

import { selectPets } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';
import { listLiveRows, selectPartition } from '../tables/row-selectors';

/** The photos that are not deleted, of the pets that are not deleted. */
export function listLivePhotos(state: RootState): Photo[] {
  return selectPets(state).flatMap((pet) => listLiveRows(selectPartition(state, 'photos', pet.id)));
}
