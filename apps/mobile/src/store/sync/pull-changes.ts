import type { PullResponse } from '@pet-records/domain/api/sync';
import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import { type Row, TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';

import { selectAccount } from '../account/account-selectors';
import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import { selectStoredRow } from '../tables/row-selectors';
import { buildMergeWrite, parseRemoteRow } from './remote-rows';
import { cycleProgressed } from './sync-slice';

/**
 * A page in cursor order can touch a shard of every pet and table, so storing each page on its own
 * would rewrite the same shards once per page.
 */
const MAX_BUFFERED_ROW_COUNT = 10_000;

interface RemoteRow {
  table: TableName;
  row: Row;
}

/** A pull returns the device's own pushes too. They need neither validation nor a write. */
function isKnownVersion(
  state: RootState,
  table: TableName,
  { id, row }: PullResponse['changes'][number],
): boolean {
  const { petId, updatedAt } = (row ?? {}) as Record<string, unknown>;
  const storedRow = selectStoredRow(state, table, { id, petId: String(petId) });
  return updatedAt !== undefined && storedRow?.serverUpdatedAt === updatedAt;
}

function storeRemoteRows(
  remoteRows: readonly RemoteRow[],
  pullCursor: Instant | null,
): AppThunk<Promise<void>> {
  return enqueueWrite(async ({ getState, writeStoredRows, writeDocument }) => {
    const state = getState();
    await writeStoredRows(remoteRows.map(({ table, row }) => buildMergeWrite(state, table, row)));
    // After the rows, so that an interrupted pull is repeated.
    if (pullCursor !== selectAccount(state).pullCursor) {
      await writeDocument('account', { pullCursor });
    }
  });
}

/**
 * Merges every change after the stored cursor, and resolves to whether all were valid. The stored
 * cursor never passes an invalid row, so an updated app still receives it.
 */
export function pullChanges(signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { api } }) => {
    let { pullCursor } = selectAccount(getState());
    let page = await api.pullChanges(pullCursor, signal);
    if (page.changes.length === 0) return true;

    const bufferedRows: RemoteRow[] = [];
    let areAllValid = true;
    let completedCount = 0;

    async function processPage({ changes, nextCursor, hasMore }: PullResponse): Promise<void> {
      if (hasMore) {
        completedCount += changes.length;
        dispatch(cycleProgressed({ phase: 'pull', completedCount, totalCount: null }));
        // Yields to the event loop, so that the next request is sent before validation blocks it.
        await new Promise((resolve) => setTimeout(resolve));
      }
      const state = getState();
      for (const change of changes) {
        const table = TABLE_NAMES.find((name) => name === change.table);
        if (table && isKnownVersion(state, table, change)) continue;
        const row = table && parseRemoteRow(table, change.row);
        if (row) bufferedRows.push({ table, row });
        else areAllValid = false;
      }
      if (areAllValid) pullCursor = nextCursor;
    }

    while (page.hasMore) {
      const [nextPage] = await Promise.all([
        api.pullChanges(page.nextCursor, signal).catch((error: unknown) => ({ error })),
        processPage(page),
      ]);
      if ('error' in nextPage || bufferedRows.length >= MAX_BUFFERED_ROW_COUNT) {
        await dispatch(storeRemoteRows(bufferedRows.splice(0), pullCursor));
      }
      if ('error' in nextPage) throw nextPage.error;
      page = nextPage;
    }
    await processPage(page);
    await dispatch(storeRemoteRows(bufferedRows, pullCursor));
    return areAllValid;
  };
}
