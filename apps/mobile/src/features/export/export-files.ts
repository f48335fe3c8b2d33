import { exportCsvTable } from '@pet-records/domain/csv/export-table';
import type { Household } from '@pet-records/domain/records/household';
import { exportCalendar } from '@pet-records/domain/icalendar/export-calendar';
import type { TableName } from '@pet-records/domain/tables/tables';
import { createSelector } from '@reduxjs/toolkit';

import type { AppThunk } from '../../store/create-store';
import { selectToday } from '../../store/household/household-time';
import { selectFormatter, selectSettings } from '../../store/settings/settings';
import { selectHousehold } from '../../store/spreadsheets/household';

export const selectCalendarHousehold = createSelector(
  [selectHousehold],
  ({ pets, lookupIndex }): Household => ({
    pets: pets.filter(({ pet }) => pet.archivedOn === null),
    lookupIndex,
  }),
);

export function shareCsvTable(table: TableName): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const { locale, timeZone } = state.environment;
    const { weightUnit } = selectSettings(state);
    const baseName = selectFormatter(state)
      .formatMessage(`tables.${table}.title`)
      .toLowerCase()
      .replaceAll(' ', '-');
    await services.files.shareFile(
      { name: `${baseName}-${selectToday(state)}.csv`, mimeType: 'text/csv' },
      (writeChunk) =>
        writeChunk(exportCsvTable(table, selectHousehold(state), { locale, timeZone, weightUnit })),
    );
  };
}

export function shareCalendar(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    await services.files.shareFile(
      { name: `pet-calendar-${selectToday(getState())}.ics`, mimeType: 'text/calendar' },
      (writeChunk) => writeChunk(exportCalendar(selectCalendarHousehold(getState()))),
    );
  };
}
