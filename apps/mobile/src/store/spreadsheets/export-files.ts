import { formatFileName } from '@pet-records/domain/media/file-names';
import { exportTable, exportTables } from '@pet-records/domain/spreadsheets/export/export-table';
import type { TableName } from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { selectTimeZone } from '../household/household-settings';
import { selectToday } from '../household/household-time';
import { selectFormatter } from '../settings/settings';
import { ignoreProgress, runIncrementalTask } from '../tasks/time-slicer';
import { selectHousehold } from './household';

export function shareWorkbook(reportProgressAndYield = ignoreProgress): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const { WORKBOOK_MEDIA_TYPE, writeWorkbook } = await import('@pet-records/domain/zip-formats');
    await reportProgressAndYield('spreadsheets.progress.collecting', 0);
    const state = getState();
    const formatter = selectFormatter(state);
    const sheets = await runIncrementalTask(
      exportTables(selectHousehold(state), { formatter, timeZone: selectTimeZone(state) }),
      'spreadsheets.progress.collecting',
      reportProgressAndYield,
    );
    const date = selectToday(state);
    const baseName = formatter.formatMessage('spreadsheets.export.workbookName', { date });
    const file = { name: formatFileName(baseName, 'xlsx'), mimeType: WORKBOOK_MEDIA_TYPE };
    await services.files.shareFile(file, (writeChunk) =>
      writeWorkbook(sheets, writeChunk, (fraction) =>
        reportProgressAndYield('spreadsheets.progress.writing', fraction),
      ),
    );
  };
}

export function shareCsvTable(
  table: TableName,
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const { writeCsv } = await import('@pet-records/domain/spreadsheets/files/csv-format');
    await reportProgressAndYield('spreadsheets.progress.collecting', 0);
    const state = getState();
    const formatter = selectFormatter(state);
    const sheet = await runIncrementalTask(
      exportTable(table, selectHousehold(state), { formatter, timeZone: selectTimeZone(state) }),
      'spreadsheets.progress.collecting',
      reportProgressAndYield,
    );
    const parameters = { table: sheet.name, date: selectToday(state) };
    const baseName = formatter.formatMessage('spreadsheets.export.csvName', parameters);
    const file = { name: formatFileName(baseName, 'csv'), mimeType: 'text/csv' };
    await services.files.shareFile(file, (writeChunk) =>
      runIncrementalTask(
        writeCsv(sheet, formatter, writeChunk),
        'spreadsheets.progress.writing',
        reportProgressAndYield,
      ),
    );
  };
}
