import type { Photo } from '@pet-records/domain/schemas/tables';

import type { AppThunk } from '../create-store';
import { selectPet } from '../pets/pet-selectors';
import { updateRow } from '../tables/row-thunks';

/** A pet that had it as its profile photo returns to its avatar. The cleanup removes the files. */
export function deletePhoto(photo: Photo): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pet = selectPet(getState(), photo.petId);
    if (pet?.photoId === photo.id) await dispatch(updateRow('pets', pet, { photoId: null }));
    await dispatch(updateRow('photos', photo, { deleted: true }));
  };
}
