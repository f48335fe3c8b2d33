import type { AppThunk } from '../create-store';
import { updateRow } from '../tables/row-thunks';

export function unarchivePet(petId: string): AppThunk<Promise<void>> {
  return updateRow('pets', { id: petId }, { archivedOn: null });
}
