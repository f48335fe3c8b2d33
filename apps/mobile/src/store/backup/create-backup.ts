import { type BackupScope, type BackupTables, mapTables } from '@pet-records/domain/backup/format';
import { extractSharedPet } from '@pet-records/domain/backup/share-pet';
import type { BackupOmissions } from '@pet-records/domain/backup/write-backup';
import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { formatFileName } from '@pet-records/domain/media/file-names';
import { isRecordTable, type Pet, type Row, TABLE_NAMES } from '@pet-records/domain/tables/tables';
import type { IncrementalTask } from '@pet-records/domain/utilities/incremental-task';

import type { FileExchange } from '../../services/file-exchange';
import type { AppThunk } from '../create-store';
import { selectToday } from '../household/household-time';
import { selectStoredLookupItems } from '../lookups/lookup-selectors';
import { downloadMissingMedia } from '../media/download-media';
import { selectPetRecords, selectPets } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';
import { selectFormatter, updateSettings } from '../settings/settings';
import { listLiveChunks, selectPartition } from '../tables/row-selectors';
import { ignoreProgress, runIncrementalTask, type TimeSlicer } from '../tasks/time-slicer';

/** `shareFile` or `saveFile`. */
type ExportFile = (...parameters: Parameters<FileExchange['shareFile']>) => Promise<unknown>;

export interface BackupResult extends BackupOmissions {
  createdAt: Instant;
}

interface BackupRequest {
  scope: BackupScope;
  petId?: string;
  baseName: string;
  collectTables: (state: RootState) => IncrementalTask<BackupTables>;
  exportFile?: ExportFile;
}

/** Deleted pets and records are excluded. Removed lookup items are kept: records refer to them. */
function* collectHousehold(state: RootState): IncrementalTask<BackupTables> {
  const tables = mapTables((): Row[] => []);
  for (const table of TABLE_NAMES) {
    const partitions = isRecordTable(table)
      ? selectPets(state).map(({ id }) => selectPartition(state, table, id))
      : [selectPartition(state, table)];
    for (const partition of partitions) {
      yield 0;
      for (const rows of listLiveChunks(partition)) tables[table].push(...rows);
    }
  }
  return { ...(tables as BackupTables), lookupItems: selectStoredLookupItems(state) };
}

function exportBackup(
  { scope, petId, baseName, collectTables, exportFile }: BackupRequest,
  reportProgressAndYield: TimeSlicer,
): AppThunk<Promise<BackupResult | null>> {
  return async (dispatch, getState, { services: { clock, files, mediaStorage } }) => {
    const onProgress = (fraction: number): Promise<void> =>
      reportProgressAndYield('backup.progress.writing', fraction);
    const onDownloadProgress = (completedCount: number, totalCount: number): Promise<void> =>
      reportProgressAndYield('backup.progress.downloading', completedCount / totalCount);

    let result: BackupResult | null = null;
    const file = { name: formatFileName(baseName, 'zip'), mimeType: 'application/zip' };
    await (exportFile ?? files.shareFile)(file, async (writeChunk) => {
      const { writeBackup } = await import('@pet-records/domain/zip-formats');
      await onProgress(0);
      await dispatch(downloadMissingMedia(onDownloadProgress, petId));
      const createdAt = toInstant(clock.getEpochMs());
      const task = collectTables(getState());
      const tables = await runIncrementalTask(task, 'backup.progress.writing', () => onProgress(0));
      const source = { scope, tables, createdAt, readFile: mediaStorage.readBytes };
      result = { ...(await writeBackup(source, writeChunk, onProgress)), createdAt };
    });
    return result;
  };
}

/**
 * Writes a backup of the household through `exportFile`, by default to the share sheet. Resolves to
 * `null` if the user canceled before it was written.
 */
export function createBackup(
  reportProgressAndYield = ignoreProgress,
  exportFile?: ExportFile,
): AppThunk<Promise<BackupResult | null>> {
  return (dispatch, getState) => {
    const { formatMessage } = selectFormatter(getState());
    const baseName = formatMessage('backup.create.fileName', { date: selectToday(getState()) });
    const request = {
      scope: 'household',
      baseName,
      collectTables: collectHousehold,
      exportFile,
    } as const;
    return dispatch(exportBackup(request, reportProgressAndYield));
  };
}

/** Records a backup that is known to be saved outside the app. */
export function recordSavedBackup({ createdAt }: BackupResult): AppThunk<Promise<void>> {
  // The backup exists whether or not its date can be stored.
  return (dispatch) =>
    dispatch(updateSettings({ lastBackupAt: createdAt })).catch((error: unknown) =>
      console.warn('Storing lastBackupAt failed', error),
    );
}

/** Hands one pet's record, in the backup format, to the share sheet. */
export function sharePet(
  pet: Pet,
  { includesCosts }: { includesCosts: boolean },
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<BackupResult | null>> {
  return (dispatch, getState) => {
    const parameters = { name: pet.name, date: selectToday(getState()) };
    const request: BackupRequest = {
      scope: 'pet',
      petId: pet.id,
      baseName: selectFormatter(getState()).formatMessage('backup.share.fileName', parameters),
      collectTables: (state) =>
        extractSharedPet(
          selectPetRecords(state, pet),
          selectStoredLookupItems(state),
          includesCosts,
        ),
    };
    return dispatch(exportBackup(request, reportProgressAndYield));
  };
}
