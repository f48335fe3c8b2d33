import { BackupError } from '@pet-records/domain/backup/errors';
import { describePetLimitRefusal, restoreRow } from '@pet-records/domain/backup/plan-restore';
import { type Backup, readBackup } from '@pet-records/domain/backup/read-backup';
import {
  type IncrementalTask,
  visitIncrementally,
} from '@pet-records/domain/utilities/incremental-task';
import { RECORD_TABLE_NAMES, type TableRow } from '@pet-records/domain/tables/tables';

import type { PickedFile } from '../../services/file-exchange';
import type { AppThunk } from '../create-store';
import { selectIsSubscriber } from '../entitlement/entitlement-selectors';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { selectPets } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';
import { listStoredRows } from '../tables/row-selectors';
import { type TimeSlicer, runIncrementalTask, ignoreProgress } from '../tasks/time-slicer';
import { writeRowsInOrder } from '../tasks/write-rows-in-order';

/**
 * A row follows the rows to which it refers, except that pets are last: records are hidden until
 * their pet exists, so a new pet appears with all of its records or not at all.
 */
const WRITE_ORDER = ['lookupItems', ...RECORD_TABLE_NAMES, 'pets'] as const;

/** Verifies the whole file and changes nothing. `file` must stay readable until the restore ends. */
export function openBackup(
  file: PickedFile,
  reportProgressAndYield = ignoreProgress,
): Promise<Backup> {
  return readBackup(file, (fraction) =>
    reportProgressAndYield('backup.progress.checking', fraction),
  );
}

/** The reason, in the user's words, why the pet limit refuses `backup`, or `null`. */
export function selectRestoreRefusal(
  state: RootState,
  backup: Backup,
  nowMs?: number,
): string | null {
  if (selectIsSubscriber(state, nowMs)) return null;
  return describePetLimitRefusal(selectPets(state), backup.tables.pets);
}

function* mergeTables(
  { getState, nowMs }: Writer,
  { tables }: Backup,
  localPhotoIds: ReadonlySet<string>,
): IncrementalTask<TableRow[]> {
  const backupRows = WRITE_ORDER.flatMap((table) => {
    const deviceRows = new Map(listStoredRows(getState(), table).map(({ row }) => [row.id, row]));
    return tables[table].map((row) => ({ table, row, deviceRow: deviceRows.get(row.id) }));
  });
  const mergedRows: TableRow[] = [];
  yield* visitIncrementally(backupRows, ({ table, row, deviceRow }) => {
    const hasLocalFile = table === 'photos' && localPhotoIds.has(row.id);
    const mergedRow = restoreRow(row, deviceRow, hasLocalFile, nowMs);
    if (mergedRow !== deviceRow) mergedRows.push({ table, row: mergedRow } as TableRow);
  });
  return mergedRows;
}

async function writeRestore(
  writer: Writer,
  backup: Backup,
  reportProgressAndYield: TimeSlicer,
): Promise<void> {
  const refusal = selectRestoreRefusal(writer.getState(), backup, writer.nowMs);
  if (refusal) throw new BackupError(refusal);

  const { mediaStorage } = writer.services;
  const localPhotoIds = new Set(await mediaStorage.listIds());
  const newFiles = backup.photoFiles.filter(({ id }) => !localPhotoIds.has(id));
  try {
    for (const [index, { id, readBytes }] of newFiles.entries()) {
      await reportProgressAndYield('backup.progress.restoringFiles', index / newFiles.length);
      await mediaStorage.writeBytes(id, await readBytes());
      localPhotoIds.add(id);
    }
    const task = mergeTables(writer, backup, localPhotoIds);
    const rows = await runIncrementalTask(
      task,
      'backup.progress.comparing',
      reportProgressAndYield,
    );
    await writeRowsInOrder(
      writer,
      rows,
      'backup.progress.restoringRecords',
      reportProgressAndYield,
    );
  } catch (error) {
    // The usual cause is a full disk, on which files without a row would keep their space.
    const liveRows = listStoredRows(writer.getState(), 'photos').filter(({ row }) => !row.deleted);
    const liveIds = new Set(liveRows.map(({ row }) => row.id));
    const unusedFiles = newFiles.filter(({ id }) => localPhotoIds.has(id) && !liveIds.has(id));
    await Promise.allSettled(unusedFiles.map(({ id }) => mediaStorage.removeFile(id)));
    throw error;
  }
}

/** Merges `backup` into the store. Running it again completes an interrupted run. */
export function restoreBackup(
  backup: Backup,
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<void>> {
  return enqueueWrite((writer) => writeRestore(writer, backup, reportProgressAndYield));
}
