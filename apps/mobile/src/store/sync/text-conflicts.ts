import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import { MAX_NOTES_LENGTH } from '@pet-records/domain/schemas/fields';
import {
  appendKeptText,
  getFieldText,
  type TextConflict,
} from '@pet-records/domain/sync/text-conflicts';
import { TABLE_NAMES, type TableName, type TableRow } from '@pet-records/domain/tables/tables';
import { memoizeWeakly } from '@pet-records/domain/utilities/memoize';

import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import type { RowReference } from '../tables/partition';
import { createRowFilter, selectRow, selectStoredRow } from '../tables/row-selectors';
import { buildUpdate, DeletedRowError } from '../tables/row-thunks';
import type { TablesState } from '../tables/tables-reducer';

const selectRowsWithConflicts = createRowFilter(({ textConflicts }) => textConflicts !== undefined);

const listConflictedRows = memoizeWeakly((tables: TablesState) =>
  TABLE_NAMES.flatMap((table) =>
    selectRowsWithConflicts({ tables }, table).map(({ row }) => ({ table, row }) as TableRow),
  ),
);

/** The rows that have a text conflict. */
export function selectConflictedRows(state: RootState): readonly TableRow[] {
  return listConflictedRows(state.tables);
}

/** Appends the losing text to its field. Any write of a row ends the conflicts whose text it holds. */
export function keepConflictingText(
  table: TableName,
  reference: RowReference,
  { field, text }: TextConflict,
): AppThunk<Promise<void>> {
  return enqueueWrite((writer) => {
    const row = selectRow(writer.getState(), table, reference);
    if (!row) throw new DeletedRowError(table);
    const joinedText = appendKeptText(getFieldText(row, field), text);
    if (joinedText.length > MAX_NOTES_LENGTH) {
      throw new UserFacingError(createMessage('sync.conflict.tooLong'));
    }
    return writer.writeRows(buildUpdate(writer, table, row, { [field]: joinedText }));
  });
}

export function discardConflictingText(
  table: TableName,
  reference: RowReference,
  conflict: TextConflict,
): AppThunk<Promise<void>> {
  return enqueueWrite(async ({ getState, writeStoredRows }) => {
    const storedRow = selectStoredRow(getState(), table, reference);
    if (!storedRow?.textConflicts) return;
    const remainingConflicts = storedRow.textConflicts.filter((other) => other !== conflict);
    const textConflicts = remainingConflicts.length > 0 ? remainingConflicts : undefined;
    await writeStoredRows([{ table, storedRow: { ...storedRow, textConflicts } }]);
  });
}
