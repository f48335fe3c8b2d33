import { TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createBackup, sharePet } from '../../apps/mobile/src/store/backup/create-backup';
import { openBackup, restoreBackup } from '../../apps/mobile/src/store/backup/restore-backup';
import { listStoredRows, selectRow } from '../../apps/mobile/src/store/tables/row-selectors';
import { createPickedFile } from '../../dev/fakes/fake-file-exchange';
import { launchStore } from './store';

/** Starts a store that holds `rows` and the files in `photoFiles`, a map from row id to bytes. */
export async function launchDevice({ photoFiles = new Map(), rows } = {}) {
  const device = await launchStore({ rows });
  for (const [id, bytes] of photoFiles) await device.services.mediaStorage.writeBytes(id, bytes);
  return device;
}

export async function createBackupBytes({ store, services }) {
  await store.dispatch(createBackup());
  return services.files.sharedFiles.at(-1).bytes;
}

export async function createSharedPetBytes({ store, services }, pet, includesCosts = false) {
  await store.dispatch(sharePet(selectRow(store.getState(), 'pets', pet), { includesCosts }));
  return services.files.sharedFiles.at(-1).bytes;
}

export async function restoreBytes({ store }, bytes) {
  await store.dispatch(restoreBackup(await openBackup(createPickedFile('backup.zip', bytes))));
}

/** Every stored row as `{table, row}`, tombstones included. */
export function listTableRows({ store }) {
  return TABLE_NAMES.flatMap((table) =>
    listStoredRows(store.getState(), table).map(({ row }) => ({ table, row })),
  );
}

/** Without the household's settings, which each store creates for itself. */
export function listContentRows(device) {
  return listTableRows(device).filter(({ table }) => table !== 'householdSettings');
}

/** Zips a backup again after `editContents` has mutated its parsed document and its other entries. */
export function editBackup(bytes, editContents) {
  const { 'backup.json': documentBytes, ...entries } = unzipSync(bytes);
  const document = JSON.parse(strFromU8(documentBytes));
  editContents(document, entries);
  return zipSync({ 'backup.json': strToU8(JSON.stringify(document)), ...entries });
}
