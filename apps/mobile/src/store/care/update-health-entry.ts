import { mergeScheduleEdit } from '@pet-records/domain/care/recurrence-start';
import type { NewRowFields } from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import type { RowReference } from '../tables/partition';
import { selectStoredRow } from '../tables/row-selectors';
import { buildUpsert } from '../tables/row-thunks';

type EntryFields = Omit<NewRowFields<'healthEntries'>, 'petId'>;

/**
 * Saves an editor's `changedFields`, restoring the entry if it is deleted. `start`, `end` and
 * `recurrenceStart` are resolved against the current row, which a late dose or sync may have changed.
 */
export function updateHealthEntry(
  reference: RowReference,
  fields: EntryFields,
  changedFields: Partial<EntryFields>,
): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    const entry = selectStoredRow(writer.getState(), 'healthEntries', reference)?.row;
    if (!entry) throw new Error(`healthEntries has no row with id ${reference.id}`);
    const upsert = buildUpsert(writer, 'healthEntries', entry.id, {
      ...entry,
      ...changedFields,
      ...mergeScheduleEdit(entry, { end: null, ...fields }, changedFields),
    });
    if (upsert.row.updatedAt !== entry.updatedAt) await writer.writeRows([upsert]);
  });
}
