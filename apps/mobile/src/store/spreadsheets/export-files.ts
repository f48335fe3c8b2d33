import { formatFileName } from '@pet-records/domain/media/file-names';
import { exportTable, exportTables } from '@pet-records/domain/spreadsheets/export/export-table';
import type { TableName } from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { selectTimeZone } from '../household/household-settings';
import { selectToday } from '../household/household-time';
import { selectFormatter } from '../settings/settings';
import { ignoreProgress, runIncrementalTask } from '../tasks/time-slicer';
import { selectHousehold } from './household';

const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function shareWorkbook(reportProgressAndYield = ignoreProgress): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const formatter = selectFormatter(state);
    const sheets = await runIncrementalTask(
      exportTables(selectHousehold(state), { formatter, timeZone: selectTimeZone(state) }),
      'spreadsheets.progress.collecting',
      reportProgressAndYield,
    );
    const { writeWorkbook } = await import('@pet-records/domain/spreadsheets/files/libraries');
    const bytes = await writeWorkbook(sheets, (task) =>
      runIncrementalTask(task, 'spreadsheets.progress.writing', reportProgressAndYield),
    );
    const date = selectToday(state);
    const baseName = formatter.formatMessage('spreadsheets.export.workbookName', { date });
    const file = { name: formatFileName(baseName, 'xlsx'), mimeType: WORKBOOK_MIME_TYPE };
    await services.files.shareFile(file, (writeChunk) => writeChunk(bytes));
  };
}

export function shareCsvTable(
  table: TableName,
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const formatter = selectFormatter(state);
    const sheet = await runIncrementalTask(
      exportTable(table, selectHousehold(state), { formatter, timeZone: selectTimeZone(state) }),
      'spreadsheets.progress.collecting',
      reportProgressAndYield,
    );
    const { writeCsv } = await import('@pet-records/domain/spreadsheets/files/libraries');
    const text = await runIncrementalTask(
      writeCsv(sheet, formatter),
      'spreadsheets.progress.writing',
      reportProgressAndYield,
    );
    const parameters = { table: sheet.name, date: selectToday(state) };
    const baseName = formatter.formatMessage('spreadsheets.export.csvName', parameters);
    const file = { name: formatFileName(baseName, 'csv'), mimeType: 'text/csv' };
    await services.files.shareFile(file, (writeChunk) => writeChunk(text));
  };
}
