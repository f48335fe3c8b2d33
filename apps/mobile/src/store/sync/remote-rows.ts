import type { Row, TableName } from '@pet-records/domain/tables/tables';
import { rowSchemas } from '@pet-records/domain/tables/row-schemas';
import { mergeRows } from '@pet-records/domain/sync/row-versions';
import * as v from 'valibot';

import type { StoredRowWrite } from '../persistence/write-stored-rows';
import type { RootState } from '../root-reducer';
import { selectStoredRow } from '../tables/row-selectors';

/** `null` if `input` is invalid, as a row from a newer version of the app can be. */
export function parseRemoteRow(table: TableName, input: unknown): Row | null {
  const result = v.safeParse(rowSchemas[table], input);
  return result.success ? result.output : null;
}

/** Merges `remoteRow` into the local row. The result is pending if a local field wins. */
export function buildMergeWrite(
  state: RootState,
  table: TableName,
  remoteRow: Row,
): StoredRowWrite {
  const storedRow = selectStoredRow(state, table, remoteRow);
  const serverUpdatedAt = remoteRow.updatedAt;
  return {
    table,
    storedRow: storedRow
      ? { ...storedRow, row: mergeRows(storedRow.row, remoteRow), serverUpdatedAt }
      : { row: remoteRow, serverUpdatedAt },
  };
}
