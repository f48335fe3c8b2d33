import { userSchema } from '@pet-records/domain/api/auth';
import { allowNull, EPOCH } from '@pet-records/domain/schemas/fields';
import { currencySymbolSchema } from '@pet-records/domain/schemas/settings';
import { isRevivedWithoutContent } from '@pet-records/domain/sync/blank-rows';
import { editRow } from '@pet-records/domain/sync/row-versions';
import { inferTextBases } from '@pet-records/domain/sync/text-conflicts';
import { getTableDefinition, type TableName } from '@pet-records/domain/tables/tables';
import { eraseIfDeleted } from '@pet-records/domain/tables/tombstones';
import { memoizeByValue } from '@pet-records/domain/utilities/memoize';
import * as v from 'valibot';

import type { Services } from '../../services/services';
import { formatDocumentKey } from '../documents-slice';
import { createHouseholdSettings } from '../household/household-settings';
import { PARENT_TABLE_NAMES } from '../tables/child-rows';
import { isPending, SHARED_PARTITION_KEY, type StoredRow } from '../tables/partition';
import type { TimeSlicer } from '../tasks/time-slicer';
import { formatShardKey, parseShard, parseShardKey, serializeShard } from './shard-format';

type Entries = ReadonlyMap<string, string | null>;

function readDocument<Output>(
  entries: Entries,
  name: string,
  schema: v.GenericSchema<unknown, Output>,
): Output | undefined {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    entries.get(formatDocumentKey(name)),
  );
  return result.success ? result.output : undefined;
}

/** Every field that version 2 adds is optional, so its blank value is its default. */
const getBlankFields = memoizeByValue((table: TableName) =>
  Object.fromEntries(
    Object.entries(getTableDefinition(table).fields).map(([name, field]) => [
      name,
      field.blankValue,
    ]),
  ),
);

function upgradeRow(table: TableName, storedRow: StoredRow, isSyncing: boolean): StoredRow {
  // In V8, a spread would give each row a hidden class of its own, which lengthens garbage collection.
  const row = eraseIfDeleted(table, Object.assign({}, getBlankFields(table), storedRow.row));
  getTableDefinition(table).fillDefaults?.(row);
  if (isRevivedWithoutContent(table, row)) {
    // Versioned at the epoch, so that the server's row replaces it.
    const tombstone = { ...row, deleted: true, updatedAt: EPOCH, fieldUpdatedAt: {} };
    return { ...storedRow, row: eraseIfDeleted(table, tombstone) };
  }
  // Version 1 kept the logs of a deleted entry. A device that syncs erases those of a synced deletion
  // after its next pull, which can restore the entry.
  const isUserDeletion = row.deleted && row.updatedAt !== EPOCH;
  const needsCascade =
    isUserDeletion && PARENT_TABLE_NAMES.includes(table) && (!isSyncing || isPending(storedRow));
  return {
    ...storedRow,
    row,
    cascadePending: needsCascade || storedRow.cascadePending,
    textBases: isPending(storedRow)
      ? inferTextBases(table, row, storedRow.serverUpdatedAt)
      : undefined,
  };
}

/** A currency that differs from the region's was chosen, and outranks another device's default. */
function moveCurrencyToHousehold(services: Services, entries: Entries): Promise<void> {
  const changes = readDocument(entries, 'settings', v.object({ currency: currencySymbolSchema }));
  const row = editRow('householdSettings', createHouseholdSettings(services), changes ?? {}, 0);
  return services.storage.writeEntry(
    formatShardKey('householdSettings', SHARED_PARTITION_KEY, 0),
    serializeShard('householdSettings', [{ row }]),
  );
}

const accountSchema = v.looseObject({
  session: allowNull(userSchema),
  syncedUser: allowNull(userSchema),
});

/** Version 1 wrote the document at the first sign-in, but kept a user only if they had synced. */
async function recordOwner({ storage }: Services, entries: Entries): Promise<void> {
  const account = readDocument(entries, 'account', accountSchema);
  if (!account) return;
  const { syncedUser, ...fields } = account;
  const owner = fields.session ?? syncedUser;
  const upgradedAccount = { owner, isOwnerUnknown: owner === null, ...fields };
  await storage.writeEntry(formatDocumentKey('account'), JSON.stringify(upgradedAccount));
}

/** Adds the new fields and metadata, and erases the content of tombstones. */
export async function migrateToVersion2(
  services: Services,
  entries: Entries,
  reportProgressAndYield: TimeSlicer,
): Promise<void> {
  const isSyncing =
    readDocument(entries, 'entitlement', v.object({ active: v.literal(true) })) !== undefined;
  for (const [index, [key, value]] of [...entries].entries()) {
    const location = parseShardKey(key);
    const storedRows = location && parseShard(location, value);
    if (!storedRows) continue;
    const rows = storedRows.map((storedRow) => upgradeRow(location.table, storedRow, isSyncing));
    await services.storage.writeEntry(key, serializeShard(location.table, rows));
    await reportProgressAndYield('sync.updatingRecords', index / entries.size);
  }
  await moveCurrencyToHousehold(services, entries);
  await recordOwner(services, entries);
}
