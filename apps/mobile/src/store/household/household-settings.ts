import { createRow, type RowChanges } from '@pet-records/domain/sync/row-versions';
import { HOUSEHOLD_SETTINGS_ID } from '@pet-records/domain/tables/definitions/household-settings';
import type { Row } from '@pet-records/domain/tables/tables';

import type { Services } from '../../services/services';
import type { AppThunk } from '../create-store';
import type { RootState } from '../root-reducer';
import { selectRow } from '../tables/row-selectors';
import { updateRow } from '../tables/row-thunks';

type HouseholdSettings = Row<'householdSettings'>;

const REFERENCE = { id: HOUSEHOLD_SETTINGS_ID };

/** The device's values, versioned at the epoch so that they replace no household's own. */
export function createHouseholdSettings({ clock, device }: Services): HouseholdSettings {
  const fields = { timeZone: clock.getTimeZone(), currency: device.getDisplaySettings().currency };
  return createRow('householdSettings', HOUSEHOLD_SETTINGS_ID, fields, 0);
}

/** `undefined` until the store has loaded. */
export function selectHouseholdSettings(state: RootState): HouseholdSettings | undefined {
  return selectRow(state, 'householdSettings', REFERENCE);
}

/** The zone of every local time in the records. */
export function selectTimeZone(state: RootState): string {
  return selectHouseholdSettings(state)?.timeZone ?? state.environment.timeZone;
}

export function selectCurrency(state: RootState): string {
  return selectHouseholdSettings(state)?.currency ?? '';
}

export function updateHouseholdSettings(
  changes: RowChanges<HouseholdSettings>,
): AppThunk<Promise<void>> {
  return updateRow('householdSettings', REFERENCE, changes);
}
