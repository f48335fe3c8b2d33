import { toInstant } from '@pet-records/domain/calendar/time-zone';

import type { Queryable } from '../../database/database';
import type { Session } from '../auth/authentication';
import { LIST_CHANGES_SQL } from './sql';

/** Ends a page of rows with long notes early, so that a phone can download and parse it. */
const MAX_PAGE_CHARACTER_COUNT = 8 * 1024 ** 2;

const LIST_CHANGES_STATEMENT = { name: 'list_changes', text: LIST_CHANGES_SQL };

/** Returns the JSON text of a `PullResponse`. */
export async function pullChanges(
  database: Queryable,
  { userId, syncCursorMs }: Session,
  sinceMs: number,
): Promise<string> {
  const rows =
    sinceMs < syncCursorMs
      ? await database.query<{ cursorMs: number; changeJson: string }>(LIST_CHANGES_STATEMENT, [
          userId,
          sinceMs,
        ])
      : [];

  const changes: string[] = [];
  let nextCursorMs = sinceMs;
  let characterCount = 0;
  for (const { cursorMs, changeJson } of rows) {
    characterCount += changeJson.length;
    if (characterCount > MAX_PAGE_CHARACTER_COUNT) break;
    changes.push(changeJson);
    nextCursorMs = cursorMs;
  }
  const hasMore = changes.length > 0 && nextCursorMs < syncCursorMs;
  return `{"changes":[${changes.join(',')}],"nextCursor":"${toInstant(nextCursorMs)}","hasMore":${hasMore}}`;
}
