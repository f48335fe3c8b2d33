import { describePetLimitExcess, planRestore } from '@pet-records/domain/backup/plan-restore';
import type { Backup } from '@pet-records/domain/backup/read-backup';
import { adaptSharedPet } from '@pet-records/domain/backup/receive-pet';
import { formatEnglishMessage } from '@pet-records/domain/messages/catalogs';
import { type Message, UserFacingError } from '@pet-records/domain/messages/message';
import type { TableRow } from '@pet-records/domain/tables/tables';
import type { IncrementalTask } from '@pet-records/domain/utilities/incremental-task';

import type { PickedFile } from '../../services/file-exchange';
import type { AppThunk } from '../create-store';
import { selectIsSubscriber } from '../entitlement/entitlement-selectors';
import { selectLookupIndex } from '../lookups/lookup-selectors';
import { removeUnusedFiles } from '../media/start-media-cleanup';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { selectPets } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';
import { listStoredRows } from '../tables/row-selectors';
import { ignoreProgress, runIncrementalTask, type TimeSlicer } from '../tasks/time-slicer';
import { writeRowsInOrder } from '../tasks/write-rows-in-order';

/** Verifies the whole file and changes nothing. `file` must stay readable until the restore ends. */
export async function openBackup(
  file: PickedFile,
  reportProgressAndYield = ignoreProgress,
  formatMessage = formatEnglishMessage,
): Promise<Backup> {
  const { readBackup } = await import('@pet-records/domain/zip-formats');
  return readBackup(file, formatMessage, (fraction) =>
    reportProgressAndYield('backup.progress.checking', fraction),
  );
}

/** Why the pet limit rejects `backup`, or `null`. */
export function selectPetLimitExcess(
  state: RootState,
  backup: Backup,
  nowMs?: number,
): Message | null {
  if (selectIsSubscriber(state, nowMs)) return null;
  return describePetLimitExcess(selectPets(state), backup.tables.pets);
}

function* planRows(state: RootState, backup: Backup, nowMs: number): IncrementalTask<TableRow[]> {
  const tables =
    backup.scope === 'pet'
      ? yield* adaptSharedPet(backup, selectLookupIndex(state), selectPets(state))
      : backup.tables;
  return yield* planRestore({ ...backup, tables }, (table) => listStoredRows(state, table), nowMs);
}

async function writeRestore(
  writer: Writer,
  backup: Backup,
  reportProgressAndYield: TimeSlicer,
): Promise<void> {
  const {
    getState,
    nowMs,
    services: { mediaStorage },
  } = writer;
  const petLimitExcess = selectPetLimitExcess(getState(), backup, nowMs);
  if (petLimitExcess) throw new UserFacingError(petLimitExcess);

  const localIds = new Set(await mediaStorage.listIds());
  const newFiles = backup.files.filter(({ id }) => !localIds.has(id));
  for (const [index, { id, readBytes }] of newFiles.entries()) {
    const bytes = await readBytes((fraction) =>
      reportProgressAndYield(
        'backup.progress.restoringFiles',
        (index + fraction) / newFiles.length,
      ),
    );
    await mediaStorage.writeBytes(id, bytes);
  }
  const task = planRows(getState(), backup, nowMs);
  const rows = await runIncrementalTask(task, 'backup.progress.comparing', reportProgressAndYield);
  await writeRowsInOrder(writer, rows, 'backup.progress.restoringRecords', reportProgressAndYield);
}

/** Merges `backup` into the store. Running it again completes an interrupted run. */
export function restoreBackup(
  backup: Backup,
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(
        enqueueWrite((writer) => writeRestore(writer, backup, reportProgressAndYield)),
      );
    } catch (error) {
      // The usual cause is a full disk, on which files without a row would keep their space.
      await dispatch(removeUnusedFiles(() => true));
      throw error;
    }
  };
}
