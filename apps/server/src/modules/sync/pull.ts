import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { SCHEMA_VERSION } from '@pet-records/domain/tables/tables';

import type { Queryable } from '../../database/database';
import type { Session } from '../auth/authentication';
import { LIST_CHANGES_SQL } from './sql';

/** Ends a page of rows with long notes early, so that a phone can download and parse it. */
const MAX_PAGE_BYTES = 8 * 1024 ** 2;

const LIST_CHANGES_STATEMENT = { name: 'list_changes', text: LIST_CHANGES_SQL };

/** Returns a `PullResponse` as UTF-8 JSON. */
export async function pullChanges(
  database: Queryable,
  { userId, syncCursorMs }: Session,
  sinceMs: number,
): Promise<Buffer> {
  const rows =
    sinceMs < syncCursorMs
      ? await database.query<{ cursorMs: number; changeJson: string }>(LIST_CHANGES_STATEMENT, [
          userId,
          sinceMs,
        ])
      : [];

  // Changes are encoded one by one. In a joined string, one emoji would make V8 use UTF-16 for the
  // whole page, which is several times slower to encode.
  const changes: Buffer[] = [];
  let nextCursorMs = sinceMs;
  let byteCount = 0;
  for (const { cursorMs, changeJson } of rows) {
    const change = Buffer.from(changes.length === 0 ? changeJson : `,${changeJson}`);
    byteCount += change.length;
    if (byteCount > MAX_PAGE_BYTES) break;
    changes.push(change);
    nextCursorMs = cursorMs;
  }
  const hasMore = changes.length > 0 && nextCursorMs < syncCursorMs;
  return Buffer.concat([
    Buffer.from('{"changes":['),
    ...changes,
    Buffer.from(
      `],"nextCursor":"${toInstant(nextCursorMs)}","hasMore":${hasMore},"schemaVersion":${SCHEMA_VERSION}}`,
    ),
  ]);
}
