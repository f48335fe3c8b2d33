import type { PullResponse } from '@pet-records/domain/api/sync';
import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { SCHEMA_VERSION } from '@pet-records/domain/tables/tables';

import type { Queryable } from '../../database/database';
import type { Session } from '../auth/authentication';
import { LIST_CHANGES_SQL } from './sql';

export interface StoredChange {
  cursorMs: number;
  changeJson: string;
  /** The size of this change and all earlier ones of the page, with one separator each. */
  endOffset: number;
}

const LIST_CHANGES_STATEMENT = { name: 'list_changes', text: LIST_CHANGES_SQL };
const PAGE_PREFIX = '{"changes":[';

/** `maxByteCount` must have space for the largest row. */
export function listChanges(
  database: Queryable,
  userId: string,
  sinceMs: number,
  maxByteCount: number,
): Promise<StoredChange[]> {
  return database.query<StoredChange>(LIST_CHANGES_STATEMENT, [userId, sinceMs, maxByteCount]);
}

type PageSummary = Omit<PullResponse, 'changes'>;

export function summarizePage(
  { syncCursorMs, checkpoint }: Session,
  sinceMs: number,
  changes: readonly StoredChange[],
  nowMs: number,
): PageSummary {
  const cursorMs = changes.at(-1)?.cursorMs ?? sinceMs;
  return {
    nextCursor: toInstant(cursorMs),
    hasMore: changes.length > 0 && cursorMs < syncCursorMs,
    schemaVersion: SCHEMA_VERSION,
    serverTime: toInstant(nowMs),
    checkpoint,
  };
}

/** Returns a `PullResponse` as UTF-8 JSON. */
export function encodePage(changes: readonly StoredChange[], summary: PageSummary): Buffer {
  const endOffset = changes.at(-1)?.endOffset ?? 0;
  const suffix = `],${JSON.stringify(summary).slice(1)}`;

  // Changes are encoded one by one. In a joined string, one emoji would make V8 use UTF-16 for the
  // whole page, which is several times slower to encode.
  const page = Buffer.allocUnsafe(PAGE_PREFIX.length + endOffset + suffix.length);
  let offset = page.write(PAGE_PREFIX);
  for (const [index, { changeJson }] of changes.entries()) {
    if (index > 0) offset += page.write(',', offset);
    offset += page.write(changeJson, offset);
  }
  offset += page.write(suffix, offset);
  return page.subarray(0, offset);
}
