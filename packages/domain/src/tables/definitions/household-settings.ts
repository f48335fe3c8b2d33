import { makeNullable, optionalLineSchema } from '../../schemas/fields';
import { currencySymbolSchema } from '../../schemas/settings';
import { deriveId } from '../derive-id';
import type { TableDefinition } from '../table-definition';

/** The id of the table's only row. */
export const HOUSEHOLD_SETTINGS_ID = deriveId('householdSettings');

const householdSettingFields = {
  /** The IANA zone of every local time in the records. */
  timeZone: optionalLineSchema,
  currency: makeNullable(currencySymbolSchema),
};

export const householdSettings: TableDefinition<typeof householdSettingFields> = {
  scope: 'household',
  fields: householdSettingFields,
  textFields: [],
};
