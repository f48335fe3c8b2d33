import type { Pet } from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { rewriteShards } from '../persistence/rewrite-shards';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import { listPendingRows } from '../sync/pending-rows';
import { hasParentAmong } from '../tables/child-rows';
import { selectStoredRow } from '../tables/row-selectors';
import { selectAccount } from './account-selectors';

// Whoever clears a signed-out device may not mean to delete from the account. So a sign-in forgets
// the unsent deletions of pets, the pull brings back those that the account holds, and the user decides.

export async function withdrawUnsentDeletions(writer: Writer): Promise<void> {
  const state = writer.getState();
  const petIds = new Set(
    listPendingRows(state, 'pets').flatMap(({ row }) => (row.deleted ? row.id : [])),
  );
  if (petIds.size === 0) return;
  const unconfirmedDeletionIds = [
    ...new Set([...selectAccount(state).unconfirmedDeletionIds, ...petIds]),
  ];
  await writer.writeDocument('account', { unconfirmedDeletionIds });
  await rewriteShards(writer, (storedRow, table) =>
    petIds.has(storedRow.row.id) || hasParentAmong(table, storedRow.row, petIds) ? null : storedRow,
  );
}

/** The pets, as the server holds them, that were deleted while signed out. Not memoized. */
export function listUnconfirmedDeletions(state: RootState): Pet[] {
  return selectAccount(state).unconfirmedDeletionIds.flatMap((id) => {
    const storedRow = selectStoredRow(state, 'pets', { id });
    return storedRow?.serverUpdatedAt === undefined || storedRow.row.deleted ? [] : storedRow.row;
  });
}

/** Forgets the pets that the account does not hold. It must follow a complete pull. */
export async function pruneUnconfirmedDeletions({
  getState,
  writeDocument,
}: Writer): Promise<void> {
  const ids = listUnconfirmedDeletions(getState()).map(({ id }) => id);
  if (ids.length < selectAccount(getState()).unconfirmedDeletionIds.length) {
    await writeDocument('account', { unconfirmedDeletionIds: ids });
  }
}

/** Keeps the pet. `deletePet` is the confirmation. */
export function cancelUnconfirmedDeletion(petId: string): AppThunk<Promise<void>> {
  return enqueueWrite(({ getState, writeDocument }) => {
    const ids = selectAccount(getState()).unconfirmedDeletionIds.filter((id) => id !== petId);
    return writeDocument('account', { unconfirmedDeletionIds: ids });
  });
}
