import { createFormatter } from '@pet-records/domain/formatting/formatter';
import { createSelector } from '@reduxjs/toolkit';

import type { AppThunk } from '../create-store';
import { selectCurrency } from '../household/household-settings';
import { enqueueWrite } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import type { Settings } from './settings-schema';

export function selectSettings(state: RootState): Settings {
  return state.documents.settings;
}

export const selectFormatter = createSelector(
  [
    (state: RootState) => state.environment.locale,
    (state: RootState) => selectSettings(state).clock,
    (state: RootState) => selectSettings(state).weightUnit,
    selectCurrency,
    (state: RootState) => state.catalog,
    (state: RootState) => state.environment.firstWeekday,
  ],
  (locale, clock, weightUnit, currency, catalog, firstWeekday) =>
    createFormatter({ locale, clock, weightUnit, currency, catalog, firstWeekday }),
);

export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return enqueueWrite(({ writeDocument }) => writeDocument('settings', changes));
}
