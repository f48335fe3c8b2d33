import type { PulledChange, PullResponse } from '@pet-records/domain/api/sync';
import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import { createServerClock } from '@pet-records/domain/sync/clock-skew';
import { getTableDefinition, TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';

import { selectAccount } from '../account/account-selectors';
import type { AppThunk } from '../create-store';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import type { StoredRowWrite } from '../persistence/write-stored-rows';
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

/** What can be read of a row before it is validated. */
type UnvalidatedRow = Record<string, unknown> | null;

/** The response to a pull of the changes after `cursor`. */
export interface FetchedPage {
  cursor: Instant;
  page: PullResponse;
}

function getServerState({ schemaVersion, serverTime, nextCursor }: PullResponse): ServerState {
  const clock = serverTime === undefined ? undefined : createServerClock(serverTime);
  return { schemaVersion, clock, cursor: nextCursor };
}

function shouldStoreChanges(changes: readonly PulledChange[]): boolean {
  if (changes.length >= MAX_BUFFERED_ROW_COUNT) return true;
  const maxPartitionCount = changes.length / MIN_ROWS_PER_PARTITION;
  const partitionIds = new Set<string>();
  return changes.every(
    ({ table, row }) =>
      partitionIds.add(table + String((row as UnvalidatedRow)?.petId)).size <= maxPartitionCount,
  );
}

function isChildTombstone(change: PulledChange): boolean {
  const table =
    (change.row as UnvalidatedRow)?.deleted === true && TABLES_BY_NAME.get(change.table);
  return table ? getTableDefinition(table).parent !== undefined : false;
}

/** Merges the new versions among `changes`, and resolves to whether all were valid. */
async function mergeChanges(
  writer: Writer,
  changes: readonly PulledChange[],
  { schemaVersion, clock }: ServerState,
): Promise<boolean> {
  const state = writer.getState();
  const rowWrites: StoredRowWrite[] = [];
  let areAllValid = true;
  for (const change of changes) {
    const table = TABLES_BY_NAME.get(change.table);
    const { petId, updatedAt } = (change.row as UnvalidatedRow) ?? {};
    const storedRow =
      table && selectStoredRow(state, table, { id: change.id, petId: String(petId) });
    // A pull returns the device's own pushes too.
    if (updatedAt !== undefined && storedRow?.serverUpdatedAt === updatedAt) continue;
    const row = table && parseRemoteRow(table, change.row, schemaVersion, storedRow?.row);
    if (row) rowWrites.push(buildMergeWrite(state, table, storedRow, row, clock));
    else areAllValid = false;
  }
  await writer.writeStoredRows(rowWrites);
  return areAllValid;
}

/** Resolves to whether `changes` and all earlier ones were valid. */
function storeChanges(
  changes: readonly PulledChange[],
  lastPage: PullResponse,
  wereAllValid: boolean,
): AppThunk<Promise<boolean>> {
  return enqueueWrite(async (writer) => {
    const serverState = getServerState(lastPage);
    await storeCheckpoint(writer, lastPage.checkpoint);
    let areAllValid = wereAllValid;
    // The merge of a child's tombstone depends on the outcome for its parent's.
    const groups = groupByKey(changes, isChildTombstone);
    for (const group of [groups.get(false), groups.get(true)]) {
      if (group && !(await mergeChanges(writer, group, serverState))) areAllValid = false;
    }
    // After the rows, so that an interrupted pull is repeated.
    if (areAllValid && serverState.cursor !== selectAccount(writer.getState()).pullCursor) {
      await writer.writeDocument('account', { pullCursor: serverState.cursor });
    }
    return areAllValid;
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
    const bufferedChanges: PulledChange[] = [];

    async function storeBufferedChanges(): Promise<void> {
      if (!page) return;
      areAllValid = await dispatch(storeChanges(bufferedChanges.splice(0), page, areAllValid));
    }

    for (;;) {
      // The server prepares the next page while this one is downloaded and parsed.
      const nextCursor = await request.nextCursor;
      const nextRequest = nextCursor && dispatch(requestPage(nextCursor, signal));
      page = await request.page.catch(async (error: unknown) => {
        await storeBufferedChanges();
        throw error;
      });
      bufferedChanges.push(...page.changes);
      if (!nextRequest) {
        await storeBufferedChanges();
        return getServerState(page);
      }
      completedCount += page.changes.length;
      dispatch(cycleProgressed({ phase: 'pull', completedCount, totalCount: null }));
      if (shouldStoreChanges(bufferedChanges)) await storeBufferedChanges();
      request = nextRequest;
    }
  };
}
