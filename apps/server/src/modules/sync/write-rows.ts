import type { PushChange } from '@pet-records/domain/api/sync';
import type { TableName } from '@pet-records/domain/tables/tables';

import { createAccountDeletedError } from '../auth/users';
import type { PushState } from './push-state';
import { getWriteStatement, listWriteParameters, type WriteResult } from './write-statement';

/**
 * Writes each row that is new and within the account's limit, or that is later than the stored one
 * and not based on another version. A stored version in the future, from a server whose clock was
 * wrong, counts as earlier. Returns the ids of the written rows. If there are any, the account gets
 * a new checkpoint, and the commit wakes its waiting pulls.
 *
 * It holds the user's lock until the commit, so cursors become visible in increasing order and a
 * client that keeps pulling misses none.
 */
export async function writeRows(
  state: PushState,
  table: TableName,
  changes: readonly PushChange[],
): Promise<string[]> {
  const [result] = await state.connection.query<WriteResult>(
    getWriteStatement(table),
    listWriteParameters(state, table, changes),
  );
  if (!result) throw createAccountDeletedError();
  state.startCursorMs ??= result.previousCursorMs;
  state.endCursorMs = result.cursorMs;
  state.checkpoint = result.checkpoint;
  return (result.writtenIndexes ?? []).map((index) => (changes[index] as PushChange).id);
}
