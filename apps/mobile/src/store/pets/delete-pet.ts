import type { AppThunk } from '../create-store';
import { deleteWithChildren } from '../tables/cascade';
import type { TimeSlicer } from '../tasks/time-slicer';

/** The pet leaves the state first, and the promise resolves once its records are erased too. */
export function deletePet(
  petId: string,
  reportProgressAndYield?: TimeSlicer,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(deleteWithChildren([{ table: 'pets', id: petId }], reportProgressAndYield));
  };
}
