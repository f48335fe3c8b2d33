import type { Services } from '../../services/services';
import type { TimeSlicer } from '../tasks/time-slicer';
import { migrateToVersion2 } from './migrate-to-version-2';

const FORMAT_VERSION_KEY = 'formatVersion';

/** Must be idempotent: the process can end before the new version is recorded. */
type Migration = (
  services: Services,
  entries: ReadonlyMap<string, string | null>,
  reportProgressAndYield: TimeSlicer,
) => Promise<void>;

/** The migration at index i upgrades format version i + 1 to i + 2. */
const MIGRATIONS: readonly Migration[] = [migrateToVersion2];

export class NewerFormatError extends Error {}

/** Upgrades `storage` to the current format and returns its entries. */
export async function readMigratedEntries(
  services: Services,
  reportProgressAndYield: TimeSlicer,
  migrations = MIGRATIONS,
): Promise<Map<string, string | null>> {
  const { storage } = services;
  const currentVersion = migrations.length + 1;
  const entries = await storage.readEntries();
  const versionText = entries.get(FORMAT_VERSION_KEY);
  if (versionText === undefined) {
    await storage.writeEntry(FORMAT_VERSION_KEY, String(currentVersion));
    return entries;
  }

  const storedVersion = Number(versionText);
  if (storedVersion === currentVersion) return entries;
  if (storedVersion > currentVersion) {
    throw new NewerFormatError(`formatVersion ${storedVersion} is newer than ${currentVersion}`);
  }
  const runMigration = migrations[storedVersion - 1];
  if (!runMigration)
    throw new Error(`formatVersion must be a positive integer, received ${versionText}`);
  await runMigration(services, entries, reportProgressAndYield);
  await storage.writeEntry(FORMAT_VERSION_KEY, String(storedVersion + 1));
  return readMigratedEntries(services, reportProgressAndYield, migrations);
}
