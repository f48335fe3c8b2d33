import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { EPOCH } from '@pet-records/domain/schemas/fields';
import {
  getFieldValue,
  getTableDefinition,
  isRecordTable,
  TABLE_NAMES,
} from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { removeAllMedia } from '../media/start-media-cleanup';
import { listMediaToUpload } from '../media/upload-media';
import { writeMissingDefaults } from '../persistence/default-rows';
import { rewriteShards } from '../persistence/rewrite-shards';
import { formatShardKey } from '../persistence/shard-format';
import { unreadableShardsFound } from '../persistence/storage-slice';
import type { Writer } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import { selectSettings } from '../settings/settings';
import { listPendingRows } from '../sync/pending-rows';
import { selectConflictedRows } from '../sync/text-conflicts';
import { hasParentAmong, PARENT_TABLE_NAMES } from '../tables/child-rows';
import type { StoredRow } from '../tables/partition';
import { listStoredRows } from '../tables/row-selectors';
import { createEmptyTables, tablesLoaded } from '../tables/tables-reducer';
import { NO_ACCOUNT } from './account-schema';
import { selectAccount } from './account-selectors';

const RECENT_BACKUP_MS = 15 * MS_PER_MINUTE;

/** The default rows are versioned at the epoch. */
function isUserContent({ row }: StoredRow): boolean {
  return !row.deleted && row.updatedAt !== EPOCH;
}

export function hasRecords(state: RootState): boolean {
  return (
    state.storage.unreadableKeys.length > 0 ||
    TABLE_NAMES.some((table) => listStoredRows(state, table).some(isUserContent))
  );
}

/** Whether a backup follows the last edit. It must be recent too: a restore adds rows with old times. */
export function isBackupCurrent(state: RootState): boolean {
  const { lastBackupAt } = selectSettings(state);
  return (
    lastBackupAt !== null &&
    state.environment.nowMs - Date.parse(lastBackupAt) < RECENT_BACKUP_MS &&
    TABLE_NAMES.every((table) =>
      listStoredRows(state, table).every(({ row }) => row.updatedAt <= lastBackupAt),
    )
  );
}

/** Resolves to whether the device holds a row, a text or a file that the owner's account lacks. */
export function checkForUnsyncedRecords(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const state = getState();
    const { isOwnerDeleted, isOwnerUnknown } = selectAccount(state);
    if (isOwnerDeleted || isOwnerUnknown) return hasRecords(state);
    if (TABLE_NAMES.some((table) => listPendingRows(state, table).some(isUserContent))) return true;
    if (selectConflictedRows(state).length > 0) return true;
    return (await dispatch(listMediaToUpload())).length > 0;
  };
}

function listShardKeys(state: RootState): string[] {
  const readableKeys = TABLE_NAMES.flatMap((table) =>
    Object.entries(state.tables[table]).flatMap(([partitionKey, partition]) =>
      partition.map(({ index }) => formatShardKey(table, partitionKey, index)),
    ),
  );
  return [...readableKeys, ...Object.keys(selectAccount(state).shardRecovery)];
}

/** Removes every row and file, without tombstones, and leaves the device with no owner. */
export async function removeDeviceRecords(writer: Writer): Promise<void> {
  const { dispatch, getState, services, writeDocument } = writer;
  await writeDocument('account', { isRemovalPending: true });
  // Another app may not have read the backup yet that the user has just sent to it.
  services.files.removeCachedFiles?.(isBackupCurrent(getState()) ? RECENT_BACKUP_MS : 0);
  await services.storage.removeEntries(listShardKeys(getState()));
  dispatch(unreadableShardsFound([]));
  dispatch(tablesLoaded(createEmptyTables()));
  await dispatch(removeAllMedia());
  await writeDocument('settings', {
    caregiverName: null,
    groupFilterId: null,
    lastBackupAt: null,
    observationTimers: [],
  });
  await writeDocument('calendar', { exportedStarts: {} });
  await writeDocument('account', NO_ACCOUNT);
  await writeMissingDefaults(writer);
}

function getReferencedIds(state: RootState): Set<unknown> {
  const ids = new Set<unknown>();
  for (const table of TABLE_NAMES) {
    const idFields = Object.entries(getTableDefinition(table).fields).filter(
      ([, { fieldKind }]) => fieldKind === 'id',
    );
    for (const { row } of listStoredRows(state, table)) {
      for (const [name] of idFields) ids.add(getFieldValue(row, name));
    }
  }
  return ids;
}

/**
 * Prepares the rows to enter another account, in which they must delete or replace nothing. It drops
 * the tombstones, except that a removed list item returns if a record still shows its label. List
 * items and settings can have the same id in every account, so they are versioned at the epoch.
 */
export function prepareRecordsForCopy(writer: Writer): Promise<void> {
  const state = writer.getState();
  const referencedIds = getReferencedIds(state);
  const parentRows = PARENT_TABLE_NAMES.flatMap((table) => listStoredRows(state, table));
  const deletedParentIds = new Set(parentRows.flatMap(({ row }) => (row.deleted ? row.id : [])));

  return rewriteShards(writer, (storedRow, table) => {
    const { row } = storedRow;
    if (table === 'pets' || isRecordTable(table)) {
      return row.deleted || hasParentAmong(table, row, deletedParentIds) ? null : storedRow;
    }
    if (row.deleted && !referencedIds.has(row.id)) return null;
    return { row: { ...row, deleted: false, updatedAt: EPOCH, fieldUpdatedAt: {} } };
  });
}
