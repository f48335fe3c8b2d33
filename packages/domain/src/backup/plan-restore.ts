import { FREE_PET_LIMIT } from '../billing/entitlement';
import { createMessage, type Message } from '../messages/message';
import { EPOCH } from '../schemas/fields';
import { getDeletedTimestamp, isCascadeTombstone } from '../sync/cascade-tombstones';
import { mergeRows, reviveRow } from '../sync/row-versions';
import {
  getFieldValue,
  getTableDefinition,
  type Pet,
  type Row,
  TABLE_NAMES,
  type TableName,
  type TableRow,
} from '../tables/tables';
import { WRITE_ORDER } from '../tables/write-order';
import { type IncrementalTask, visitIncrementally } from '../utilities/incremental-task';
import { mapTables } from './format';
import type { Backup } from './read-backup';

/**
 * A record is hidden until its pet exists, so pets come last. A pet then appears whole or not at all,
 * and a repeated restore still finds it deleted.
 */
const RESTORE_ORDER = [...WRITE_ORDER.filter((table) => table !== 'pets'), 'pets'] as const;

/** Why a user without a subscription cannot restore `backupPets`, or `null` if they can. */
export function describePetLimitExcess(
  devicePets: readonly Pet[],
  backupPets: readonly Pet[],
): Message | null {
  const petCount = new Set([...devicePets, ...backupPets].map((pet) => pet.id)).size;
  if (petCount <= Math.max(FREE_PET_LIMIT, devicePets.length, backupPets.length)) return null;
  return createMessage('backup.restore.petLimit', { petCount, limit: FREE_PET_LIMIT });
}

/** Each field keeps its later value. A tie goes to the device, unless its value is a default. */
function mergeContent(backupRow: Row, deviceRow: Row | undefined): Row {
  if (!deviceRow || deviceRow.deleted) return backupRow;
  if (deviceRow.createdAt === EPOCH) return mergeRows(deviceRow, backupRow);
  const row = mergeRows(backupRow, deviceRow);
  // A record never changes its pet: rows are stored by pet, so it would exist twice.
  return 'petId' in deviceRow ? { ...row, petId: deviceRow.petId } : row;
}

function wasDeletedWithParent(tombstone: Row, parentRow: Row | undefined): boolean {
  return (
    isCascadeTombstone(tombstone) ||
    (parentRow?.deleted === true &&
      getDeletedTimestamp(tombstone) >= getDeletedTimestamp(parentRow))
  );
}

/**
 * The rows to store, in order. Content keeps its own field timestamps, and only `deleted` is stamped,
 * even if the device has no tombstone, since the server may hold one.
 *
 * A row with a parent is stamped at the backup's time, and so loses to its own later deletion.
 */
export function* planRestore(
  { tables, createdAt }: Omit<Backup, 'files'>,
  listDeviceRows: (table: TableName) => readonly { row: Row }[],
  nowMs: number,
): IncrementalTask<TableRow[]> {
  const backupMs = createdAt === null ? nowMs : Math.min(nowMs, Date.parse(createdAt));
  const deviceRows = mapTables(() => new Map<unknown, Row>());
  for (const table of TABLE_NAMES) {
    yield* visitIncrementally(listDeviceRows(table), ({ row }) =>
      deviceRows[table].set(row.id, row),
    );
  }

  function restoreRow(table: TableName, backupRow: Row, deviceRow: Row | undefined): Row {
    if (backupRow.deleted) return deviceRow ? mergeRows(backupRow, deviceRow) : backupRow;
    const content = mergeContent(backupRow, deviceRow);
    const { parent } = getTableDefinition(table);
    if (!parent) return reviveRow(content, deviceRow, nowMs);

    const parentRow = deviceRows[parent.table].get(getFieldValue(backupRow, parent.idField));
    if (deviceRow?.deleted && !wasDeletedWithParent(deviceRow, parentRow)) return deviceRow;
    return reviveRow(content, deviceRow, backupMs);
  }

  const rows: TableRow[] = [];
  for (const table of RESTORE_ORDER) {
    yield* visitIncrementally<Row>(tables[table], (backupRow) => {
      const deviceRow = deviceRows[table].get(backupRow.id);
      const row = restoreRow(table, backupRow, deviceRow);
      if (row !== deviceRow) rows.push({ table, row } as TableRow);
    });
  }
  return rows;
}
