import * as v from 'valibot';

import type { Instant } from '../calendar/calendar-date';
import { instantSchema } from '../schemas/fields';
import type { Row, TableName } from '../tables/tables';

export const MAX_PUSH_CHANGE_COUNT = 1000;
export const MAX_PUSH_BYTES = 8 * 1024 ** 2;
export const MAX_PULL_CHANGE_COUNT = 1000;
export const MAX_ROWS_PER_ACCOUNT = 1_000_000;

// These schemas check the envelope only. Each receiver parses `row` with `rowSchemas[table]`, one
// row at a time, so that an invalid row does not fail its whole request or page.

export interface PushChange {
  table: TableName;
  id: string;
  row: Row;
  /** The last server version that the client saw, or `null` if it saw none. */
  baseUpdatedAt?: Instant | null;
}

export const pushRequestSchema = v.object({
  changes: v.array(
    v.object({
      table: v.string(),
      id: v.string(),
      row: v.optional(v.unknown()),
      baseUpdatedAt: v.optional(v.unknown()),
    }),
  ),
});
export type UnvalidatedChange = v.InferOutput<typeof pushRequestSchema>['changes'][number];

const resultKeyFields = { table: v.string(), id: v.string() };

const pushResultSchema = v.variant('status', [
  v.object({ ...resultKeyFields, status: v.literal('applied') }),
  v.object({ ...resultKeyFields, status: v.literal('stale'), row: v.unknown() }),
  v.object({ ...resultKeyFields, status: v.literal('invalid'), message: v.string() }),
]);
export type PushResult = v.InferOutput<typeof pushResultSchema>;

/** `results` is in the order of the request's `changes`. */
export const pushResponseSchema = v.object({ results: v.array(pushResultSchema) });
export type PushResponse = v.InferOutput<typeof pushResponseSchema>;

export const pullResponseSchema = v.object({
  changes: v.array(v.object({ table: v.string(), id: v.string(), row: v.unknown() })),
  nextCursor: instantSchema,
  hasMore: v.boolean(),
});
export type PullResponse = v.InferOutput<typeof pullResponseSchema>;
