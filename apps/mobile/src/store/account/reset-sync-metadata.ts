import { TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { editRow } from '@pet-records/domain/sync/row-versions';

import type { Writer } from '../persistence/write-queue';
import { listStoredRows } from '../tables/row-selectors';

/**
 * Forgets the cursor and every server version, so that the next cycle pulls all rows and pushes
 * those that the server lacks. It is safe to interrupt or repeat.
 */
export async function prepareFullMerge(writer: Writer): Promise<void> {
  await writer.writeDocument('account', { pullCursor: null });
  await writer.writeStoredRows(
    TABLE_NAMES.flatMap((table) =>
      listStoredRows(writer.getState(), table)
        .filter(({ serverUpdatedAt }) => serverUpdatedAt !== undefined)
        .map(({ serverUpdatedAt, ...storedRow }) => ({ table, storedRow })),
    ),
  );
}

/** Forgets the synced account. Photos with a local file will be uploaded to the next one. */
export async function detachSyncedAccount(writer: Writer): Promise<void> {
  const localIds = new Set(await writer.services.photoStorage.listIds());
  await writer.writeRows(
    listStoredRows(writer.getState(), 'photos')
      .filter(({ row }) => row.remoteKey !== null && localIds.has(row.id))
      .map(({ row }) => ({
        table: 'photos',
        row: editRow('photos', row, { remoteKey: null }, writer.nowMs),
      })),
  );
  await writer.writeDocument('account', { syncedUser: null, lastSyncedAt: null });
}
