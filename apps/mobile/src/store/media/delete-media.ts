import type { MediaTableRow } from '@pet-records/domain/tables/media-rows';

import type { AppThunk } from '../create-store';
import { type DeletedRecords, deleteRecords } from '../tables/delete-records';
import { retainFile } from './start-media-cleanup';

/** Longer than a toast offers Undo. */
export const UNDO_RETENTION_MS = 30_000;

/**
 * Deletes a row and its file. With `allowsUndo`, the file stays for `UNDO_RETENTION_MS`, and the
 * result can be passed to `restoreRecords`. The result is `null` if the file is gone.
 */
export function deleteMedia(
  { table, row: { id, petId } }: MediaTableRow,
  { allowsUndo = false } = {},
): AppThunk<Promise<DeletedRecords | null>> {
  return async (dispatch, _getState, { services }) => {
    const deleteRow = (): Promise<DeletedRecords> =>
      dispatch(deleteRecords([{ table, id, petId }]));
    const releaseFile = dispatch(retainFile(id));
    const deletedRecords = await deleteRow().catch((error: unknown) =>
      console.warn(`Writing the tombstone of ${table} row ${id} failed`, error),
    );
    if (deletedRecords && allowsUndo) {
      setTimeout(() => void releaseFile(), UNDO_RETENTION_MS);
      return deletedRecords;
    }
    await releaseFile();
    if (!deletedRecords) {
      // Full storage has room for the tombstone only once the file is gone.
      await services.mediaStorage.removeFile(id);
      await deleteRow();
    }
    return null;
  };
}
