import { RECORD_TABLE_NAMES, type TableRow } from '@pet-records/domain/tables/tables';
import { deleteRow } from '@pet-records/domain/sync/row-versions';

import type { AppThunk } from '../create-store';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import {
  listLiveRows,
  listStoredRows,
  selectPartition,
  selectStoredRow,
} from '../tables/row-selectors';

/**
 * Deletes the records of every pet flagged `cascadePending`, then clears the flag. A failure is not
 * reported: the records are already hidden, and the flag makes the next launch try again.
 */
export async function completePendingCascades(writer: Writer): Promise<void> {
  const flaggedPets = listStoredRows(writer.getState(), 'pets').filter(
    ({ cascadePending, row }) => cascadePending && row.deleted,
  );
  try {
    for (const { cascadePending, ...storedPet } of flaggedPets) {
      const tombstones = RECORD_TABLE_NAMES.flatMap((table) =>
        listLiveRows(selectPartition(writer.getState(), table, storedPet.row.id)).map(
          (row) => ({ table, row: deleteRow(table, row, writer.nowMs) }) as TableRow,
        ),
      );
      await writer.writeRows(tombstones);
      await writer.writeStoredRows([{ table: 'pets', storedRow: storedPet }]);
    }
  } catch (error) {
    console.warn('Completing a cascading delete failed', error);
  }
}

export function deletePet(petId: string): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    const storedPet = selectStoredRow(writer.getState(), 'pets', { id: petId });
    if (!storedPet) throw new Error(`pets has no row with id ${petId}`);
    const row = deleteRow('pets', storedPet.row, writer.nowMs);
    await writer.writeStoredRows([
      { table: 'pets', storedRow: { ...storedPet, row, cascadePending: true } },
    ]);
    await completePendingCascades(writer);
  });
}
