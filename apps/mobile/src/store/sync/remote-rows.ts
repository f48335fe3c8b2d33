import {
  getDeletedTimestamp,
  isCascadeTombstone,
} from '@pet-records/domain/sync/cascade-tombstones';
import type { ServerClock } from '@pet-records/domain/sync/clock-skew';
import { reviveRow } from '@pet-records/domain/sync/row-versions';
import { rowSchemas } from '@pet-records/domain/tables/row-schemas';
import {
  getFieldValue,
  getTableDefinition,
  type Row,
  SCHEMA_VERSION,
  type TableName,
} from '@pet-records/domain/tables/tables';
import { eraseIfDeleted } from '@pet-records/domain/tables/tombstones';
import * as v from 'valibot';

import { selectAccount } from '../account/account-selectors';
import type { Writer } from '../persistence/write-queue';
import type { StoredRowWrite } from '../persistence/write-stored-rows';
import type { RootState } from '../root-reducer';
import { isPendingRevival, type RowReference, type StoredRow } from '../tables/partition';
import { selectStoredRow } from '../tables/row-selectors';
import { applyRemoteRow, applyServerClock } from '../tables/stored-row-versions';

/** `null` if `input` is invalid, as a row from a newer version of the app can be. */
export function parseRemoteRow(
  table: TableName,
  input: unknown,
  schemaVersion: number,
  localRow: Row | undefined,
): Row | null {
  // Such a server has stored the output of the same schema.
  if (schemaVersion === SCHEMA_VERSION) return input as Row;
  // An older server omits the fields that it lacks, which keep their local values.
  const result = v.safeParse(rowSchemas[table], { ...localRow, ...(input as object) });
  return result.success ? eraseIfDeleted(table, result.output) : null;
}

/** Whether the device has restored `storedRow` without knowing the cascade that wrote `remoteRow`. */
function isRestoredOverCascade(
  state: RootState,
  table: TableName,
  storedRow: StoredRow,
  remoteRow: Row,
): boolean {
  const { parent } = getTableDefinition(table);
  const { row } = storedRow;
  if (!parent || !remoteRow.deleted || !isPendingRevival(storedRow)) return false;

  const { petId }: RowReference = row;
  const id = getFieldValue(row, parent.idField) as string;
  const storedParent = selectStoredRow(state, parent.table, { id, petId });
  if (!storedParent || storedParent.row.deleted) return false;
  return (
    isCascadeTombstone(remoteRow) || getDeletedTimestamp(remoteRow) === storedParent.serverDeletedAt
  );
}

export function buildMergeWrite(
  state: RootState,
  table: TableName,
  storedRow: StoredRow | undefined,
  remoteRow: Row,
  serverClock: ServerClock | undefined,
): StoredRowWrite {
  if (!storedRow)
    return { table, storedRow: { row: remoteRow, serverUpdatedAt: remoteRow.updatedAt } };
  const localRow = serverClock ? applyServerClock(storedRow, serverClock) : storedRow;
  const row = isRestoredOverCascade(state, table, localRow, remoteRow)
    ? reviveRow(localRow.row, remoteRow, 0)
    : localRow.row;
  return { table, storedRow: applyRemoteRow(table, { ...localRow, row }, remoteRow) };
}

/** Must precede the response's rows, or the device could rely on a state whose loss it cannot detect. */
export async function storeCheckpoint(
  writer: Writer,
  checkpoint: string | undefined,
): Promise<void> {
  if (
    checkpoint !== undefined &&
    checkpoint > (selectAccount(writer.getState()).checkpoint ?? '')
  ) {
    await writer.writeDocument('account', { checkpoint });
  }
}
