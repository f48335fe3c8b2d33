import type { PullResponse } from '@pet-records/domain/api/sync';
import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import { createServerClock } from '@pet-records/domain/sync/clock-skew';
import {
  getTableDefinition,
  type Row,
  TABLE_NAMES,
  type TableName,
} from '@pet-records/domain/tables/tables';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';

import { selectAccount } from '../account/account-selectors';
import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import { getPartitionKey } from '../tables/partition';
import { selectStoredRow } from '../tables/row-selectors';
import { requestPage, toCompletedRequest } from './page-requests';
import { buildMergeWrite, parseRemoteRow, storeCheckpoint } from './remote-rows';
import type { ServerState } from './sync-runtime';
import { cycleProgressed } from './sync-slice';

/**
 * A page in cursor order can touch a shard of every pet and table, so storing each page on its own
 * would rewrite the same shards once per page.
 */
const MAX_BUFFERED_ROW_COUNT = 10_000;
/**
 * With this many rows per partition, a write repeats little of earlier ones. Such rows are stored at
 * once, while the server prepares the next page.
 */
const MIN_ROWS_PER_PARTITION = 40;

const TABLES_BY_NAME = new Map<string, TableName>(TABLE_NAMES.map((table) => [table, table]));

interface RemoteRow {
  table: TableName;
  row: Row;
}

/** The response to a pull of the changes after `cursor`. */
export interface FetchedPage {
  cursor: Instant;
  page: PullResponse;
}

function getServerState({ schemaVersion, serverTime, nextCursor }: PullResponse): ServerState {
  const clock = serverTime === undefined ? undefined : createServerClock(serverTime);
  return { schemaVersion, clock, cursor: nextCursor };
}

/** Adds the new versions in `page` to `remoteRows`, and returns whether all were valid. */
function collectRows(state: RootState, page: PullResponse, remoteRows: RemoteRow[]): boolean {
  let areAllValid = true;
  for (const change of page.changes) {
    const table = TABLES_BY_NAME.get(change.table);
    const { petId, updatedAt } = (change.row ?? {}) as Record<string, unknown>;
    const storedRow =
      table && selectStoredRow(state, table, { id: change.id, petId: String(petId) });
    // A pull returns the device's own pushes too.
    if (updatedAt !== undefined && storedRow?.serverUpdatedAt === updatedAt) continue;
    const row = table && parseRemoteRow(table, change.row, page.schemaVersion, storedRow?.row);
    if (row) remoteRows.push({ table, row });
    else areAllValid = false;
  }
  return areAllValid;
}

function shouldStoreRows(remoteRows: readonly RemoteRow[]): boolean {
  if (remoteRows.length >= MAX_BUFFERED_ROW_COUNT) return true;
  const maxPartitionCount = remoteRows.length / MIN_ROWS_PER_PARTITION;
  const partitionIds = new Set<string>();
  return remoteRows.every(
    ({ table, row }) =>
      partitionIds.add(table + getPartitionKey(table, row)).size <= maxPartitionCount,
  );
}

function storeRemoteRows(
  remoteRows: readonly RemoteRow[],
  lastPage: PullResponse,
  areAllValid: boolean,
): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    const { clock, cursor } = getServerState(lastPage);
    await storeCheckpoint(writer, lastPage.checkpoint);
    // The merge of a child's tombstone depends on the outcome for its parent's.
    const groups = groupByKey(
      remoteRows,
      ({ table, row }) => row.deleted && getTableDefinition(table).parent !== undefined,
    );
    for (const isChildTombstone of [false, true]) {
      const state = writer.getState();
      const rows = groups.get(isChildTombstone) ?? [];
      await writer.writeStoredRows(
        rows.map(({ table, row }) => buildMergeWrite(state, table, row, clock)),
      );
    }
    // After the rows, so that an interrupted pull is repeated.
    if (areAllValid && cursor !== selectAccount(writer.getState()).pullCursor) {
      await writer.writeDocument('account', { pullCursor: cursor });
    }
  });
}

/**
 * Merges every change after the stored cursor, or from `firstPage` on. The stored cursor never
 * passes an invalid row, so an updated app still receives it.
 */
export function pullChanges(
  signal: AbortSignal,
  firstPage?: FetchedPage,
): AppThunk<Promise<ServerState>> {
  return async (dispatch, getState) => {
    const { pullCursor } = selectAccount(getState());
    let request = firstPage
      ? toCompletedRequest(firstPage.page)
      : dispatch(requestPage(pullCursor, signal));
    let areAllValid = !firstPage || firstPage.cursor === pullCursor;
    let completedCount = 0;
    let page: PullResponse | undefined;
    const bufferedRows: RemoteRow[] = [];

    async function storeBufferedRows(): Promise<void> {
      if (page) await dispatch(storeRemoteRows(bufferedRows.splice(0), page, areAllValid));
    }

    for (;;) {
      // The server prepares the next page while this one is downloaded and parsed.
      const nextCursor = await request.nextCursor;
      const nextRequest = nextCursor && dispatch(requestPage(nextCursor, signal));
      page = await request.page.catch(async (error: unknown) => {
        await storeBufferedRows();
        throw error;
      });
      areAllValid = collectRows(getState(), page, bufferedRows) && areAllValid;
      if (!nextRequest) {
        await storeBufferedRows();
        return getServerState(page);
      }
      completedCount += page.changes.length;
      dispatch(cycleProgressed({ phase: 'pull', completedCount, totalCount: null }));
      if (shouldStoreRows(bufferedRows)) await storeBufferedRows();
      request = nextRequest;
    }
  };
}
