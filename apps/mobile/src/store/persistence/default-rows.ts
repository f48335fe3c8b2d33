import { createDefaultLookupItems } from '@pet-records/domain/lookups/default-items';
import { LOOKUP_KINDS } from '@pet-records/domain/tables/definitions/lookup-items';
import type { TableRow } from '@pet-records/domain/tables/tables';

import { createHouseholdSettings, selectHouseholdSettings } from '../household/household-settings';
import { selectStoredLookupItems } from '../lookups/lookup-selectors';
import type { Writer } from './write-queue';

export function writeMissingDefaults({ getState, services, writeRows }: Writer): Promise<void> {
  const state = getState();
  const storedKinds = new Set(selectStoredLookupItems(state).map(({ kind }) => kind));
  const items = createDefaultLookupItems(LOOKUP_KINDS.filter((kind) => !storedKinds.has(kind)));
  const rows = items.map((row): TableRow => ({ table: 'lookupItems', row }));
  if (!selectHouseholdSettings(state))
    rows.push({ table: 'householdSettings', row: createHouseholdSettings(services) });
  return writeRows(rows);
}
