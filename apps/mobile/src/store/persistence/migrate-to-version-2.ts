import { currencySymbolSchema } from '@pet-records/domain/schemas/settings';
import { editRow } from '@pet-records/domain/sync/row-versions';
import { getTableDefinition, type Row, type TableName } from '@pet-records/domain/tables/tables';
import { eraseIfDeleted } from '@pet-records/domain/tables/tombstones';
import * as v from 'valibot';

import type { Services } from '../../services/services';
import { formatDocumentKey } from '../documents-slice';
import { createHouseholdSettings } from '../household/household-settings';
import { SHARED_PARTITION_KEY } from '../tables/partition';
import { formatShardKey, parseShard, parseShardKey, serializeShard } from './shard-format';

const currencySettingSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ currency: currencySymbolSchema }),
);

/** Every field that version 2 adds is optional, so its blank value is its default. */
function upgradeRow(table: TableName, row: Row): Row {
  const defaults = Object.entries(getTableDefinition(table).fields)
    .filter(([name]) => !(name in row))
    .map(([name, { blankValue }]) => [name, blankValue] as const);
  return eraseIfDeleted(table, { ...row, ...Object.fromEntries(defaults) });
}

/** Adds the new fields, erases the content of tombstones, and moves the currency to the household. */
export async function migrateToVersion2(
  services: Services,
  entries: ReadonlyMap<string, string | null>,
): Promise<void> {
  const { storage } = services;
  for (const [key, value] of entries) {
    const location = parseShardKey(key);
    const storedRows = location && parseShard(location, value);
    if (!storedRows) continue;
    const { table } = location;
    const rows = storedRows.map((stored) => ({ ...stored, row: upgradeRow(table, stored.row) }));
    await storage.writeEntry(key, serializeShard(table, rows));
  }

  // A currency that differs from the region's was chosen, and outranks another device's default.
  const setting = v.safeParse(currencySettingSchema, entries.get(formatDocumentKey('settings')));
  const changes = setting.success ? setting.output : {};
  const row = editRow('householdSettings', createHouseholdSettings(services), changes, 0);
  await storage.writeEntry(
    formatShardKey('householdSettings', SHARED_PARTITION_KEY, 0),
    serializeShard('householdSettings', [{ row }]),
  );
}
