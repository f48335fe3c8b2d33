import { getDefaultItemId } from '../lookups/default-items';
import {
  createLookupIndex,
  listEqualItems,
  type LookupIndex,
  normalizeLabel,
} from '../lookups/labels';
import { deriveId } from '../tables/derive-id';
import { getNextSortIndex } from '../tables/sort-index';
import { type LookupItem, type Pet, RECORD_TABLE_NAMES, type Row } from '../tables/tables';
import { type IncrementalTask, visitIncrementally } from '../utilities/incremental-task';
import { type BackupTables, mapTables } from './format';
import type { Backup } from './read-backup';

/** Under another id, a vaccination would leave the vaccination record, and a symptom would get doses. */
function hasFixedMeaning({ id }: LookupItem): boolean {
  return (
    id === getDefaultItemId('healthType', 'Vaccination') ||
    id === getDefaultItemId('healthType', 'Symptom')
  );
}

/** The id under which the recipient's device shows the label of `item`. It may lack that id. */
function chooseItemId(item: LookupItem, deviceIndex: LookupIndex): string {
  if (hasFixedMeaning(item)) return item.id;
  const equalIds = listEqualItems(deviceIndex, item.kind, item.label)
    .filter(({ deleted }) => !deleted || item.deleted)
    .map(({ id }) => id);
  if (equalIds.includes(item.id)) return item.id;
  const isIdTaken = deviceIndex.has(item.id);
  return equalIds[0] ?? (isIdTaken ? deriveId(item.id, normalizeLabel(item.label)) : item.id);
}

/**
 * Adapts a shared pet to the recipient's household. The result holds only lookup items that the
 * device lacks, and its rows refer to items with the labels that the sender saw.
 */
export function* adaptSharedPet(
  { tables: sharedTables, files }: Backup,
  deviceIndex: LookupIndex,
  devicePets: readonly Pet[],
): IncrementalTask<BackupTables> {
  const tables = mapTables((): Row[] => []);
  const itemIds = new Map<string, string>();
  const mapItemId = (id: string): string => itemIds.get(id) ?? id;
  const sortIndex = getNextSortIndex([...deviceIndex.values()]);
  // A default item gets a new id only as an ordinary item, whose label must be the translated one.
  for (const item of createLookupIndex(
    sharedTables.lookupItems,
    deviceIndex.formatMessage,
  ).values()) {
    const id = chooseItemId(item, deviceIndex);
    itemIds.set(item.id, id);
    if (!deviceIndex.has(id)) tables.lookupItems.push({ ...item, id, sortIndex });
  }

  tables.pets = sharedTables.pets.map((pet) => ({
    ...pet,
    speciesId: mapItemId(pet.speciesId),
    sortIndex: getNextSortIndex(devicePets),
  }));
  const fileIds = new Set(files.map(({ id }) => id));
  for (const table of RECORD_TABLE_NAMES) {
    yield* visitIncrementally<Row>(sharedTables[table], (row) => {
      // A file that the sender lacked can never reach the recipient.
      if ('remoteKey' in row && !fileIds.has(row.id)) return;
      tables[table].push('typeId' in row ? { ...row, typeId: mapItemId(row.typeId) } : row);
    });
  }
  return tables as BackupTables;
}
