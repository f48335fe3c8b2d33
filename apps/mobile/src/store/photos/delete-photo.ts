import type { Photo } from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { selectPet } from '../pets/pet-selectors';
import { deleteRecords } from '../tables/delete-records';
import { updateRow } from '../tables/row-thunks';

/** A pet that had it as its profile photo returns to its avatar. The cleanup removes the files. */
export function deletePhoto(photo: Photo): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pet = selectPet(getState(), photo.petId);
    if (pet?.photoId === photo.id) await dispatch(updateRow('pets', pet, { photoId: null }));
    await dispatch(deleteRecords([{ table: 'photos', id: photo.id, petId: photo.petId }]));
  };
}
