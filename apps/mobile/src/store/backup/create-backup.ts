import type { BackupTables } from '@pet-records/domain/backup/format';
import { type BackupOmissions, writeBackup } from '@pet-records/domain/backup/write-backup';
import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { RECORD_TABLE_NAMES, type Row } from '@pet-records/domain/tables/tables';
import { createSelector } from '@reduxjs/toolkit';

import type { AppThunk } from '../create-store';
import { selectToday } from '../household/household-time';
import { selectLookupIndex } from '../lookups/lookup-selectors';
import { selectAllPetRecords } from '../pets/pet-selectors';
import { updateSettings } from '../settings/settings';
import { downloadMissingPhotos } from '../media/download-media';
import { ignoreProgress } from '../tasks/time-slicer';

/** Deleted pets and records are excluded. Removed lookup items are kept: records refer to them. */
export const selectBackupTables = createSelector(
  [selectAllPetRecords, selectLookupIndex],
  (petRecords, lookupIndex) => {
    const recordEntries = RECORD_TABLE_NAMES.map((table) => [
      table,
      petRecords.flatMap((records): readonly Row[] => records[table]),
    ]);
    return {
      lookupItems: [...lookupIndex.values()],
      pets: petRecords.map(({ pet }) => pet),
      ...Object.fromEntries(recordEntries),
    } as BackupTables;
  },
);

/** Writes a backup, hands it to the share sheet and resolves to what it lacks. */
export function createBackup(
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<BackupOmissions>> {
  return async (dispatch, getState, { services: { clock, files, mediaStorage } }) => {
    await dispatch(
      downloadMissingPhotos((completedCount, totalCount) =>
        reportProgressAndYield('backup.progress.downloading', completedCount / totalCount),
      ),
    );

    const createdAt = toInstant(clock.getEpochMs());
    const tables = selectBackupTables(getState());
    const name = `pet-records-backup-${selectToday(getState())}.zip`;
    let omissions: BackupOmissions = { omittedPhotoIds: [], invalidRows: [] };
    await files.shareFile({ name, mimeType: 'application/zip' }, async (writeChunk) => {
      omissions = await writeBackup(
        { tables, createdAt, readPhoto: mediaStorage.readBytes },
        writeChunk,
        (fraction) => reportProgressAndYield('backup.progress.writing', fraction),
      );
    });

    // The backup exists whether or not its date can be stored.
    await dispatch(updateSettings({ lastBackupAt: createdAt })).catch((error: unknown) =>
      console.warn('Storing lastBackupAt failed', error),
    );
    return omissions;
  };
}
