import * as v from 'valibot';

import { type Instant, MS_PER_DAY } from '../calendar/calendar-date';
import type { MessageKey } from '../messages/message-types';
import { instantSchema } from '../schemas/fields';
import type { FieldIssue } from '../schemas/issues';
import type { Row, TableName } from '../tables/tables';

export const MAX_PUSH_CHANGE_COUNT = 1000;
export const MAX_PUSH_BYTES = 8 * 1024 ** 2;
export const MAX_PULL_CHANGE_COUNT = 1000;
export const MAX_ROWS_PER_ACCOUNT = 1_000_000;
export const MAX_PULL_WAIT_SECONDS = 25;
/** Holds the `nextCursor` of a page that has more, for a client that has not read the body yet. */
export const NEXT_CURSOR_HEADER = 'next-cursor';
/** The server replaces a row's timestamp that is further ahead of its clock by the current time. */
export const MAX_CLOCK_SKEW_MS = MS_PER_DAY;

/** Version 1 did not send its number. */
export const schemaVersionSchema = v.optional(v.pipe(v.number(), v.integer(), v.minValue(1)), 1);

/** Names one state of an account on the server. Compared as strings, a later one is greater. */
export const checkpointSchema = v.optional(v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)));

/** Absent from the responses of a version 1 server. */
const serverStateFields = { serverTime: v.optional(instantSchema), checkpoint: checkpointSchema };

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
  schemaVersion: schemaVersionSchema,
  checkpoint: checkpointSchema,
  /** A `minimal` response omits the table and id of each `applied` result. */
  resultFormat: v.optional(v.picklist(['full', 'minimal']), 'full'),
  changes: v.array(
    v.object({
      table: v.string(),
      id: v.string(),
      row: v.optional(v.unknown()),
      baseUpdatedAt: v.optional(v.unknown()),
    }),
  ),
});
export type PushRequest = v.InferOutput<typeof pushRequestSchema>;
export type UnvalidatedChange = PushRequest['changes'][number];

const fieldIssueSchema: v.GenericSchema<FieldIssue> = v.object({
  path: v.nullable(v.string()),
  reason: v.object({
    key: v.custom<MessageKey>((key) => typeof key === 'string'),
    parameters: v.optional(v.record(v.string(), v.union([v.string(), v.number()]))),
  }),
});

const resultKeyFields = { table: v.string(), id: v.string() };

const pushResultSchema = v.variant('status', [
  // It also has `resultKeyFields` in the `full` format, which the app does not request.
  v.object({ status: v.literal('applied') }),
  // `row` is `null` once the response is full. A pull then delivers it.
  v.object({ ...resultKeyFields, status: v.literal('stale'), row: v.unknown() }),
  v.object({
    ...resultKeyFields,
    status: v.literal('invalid'),
    message: v.string(),
    issue: v.optional(fieldIssueSchema),
  }),
]);
export type PushResult = v.InferOutput<typeof pushResultSchema>;

/** Nearly every result is `applied`, and has nothing else that a client reads. */
function isPushResult(result: Partial<PushResult> | null): boolean {
  return result?.status === 'applied' || v.is(pushResultSchema, result);
}

/** `results` is in the order of the request's `changes`. */
export const pushResponseSchema = v.object({
  results: v.custom<PushResult[]>(
    (results) => Array.isArray(results) && results.every(isPushResult),
  ),
  /** The account's cursor before and after the push. Version 1 did not send it. */
  cursorRange: v.optional(v.tuple([instantSchema, instantSchema])),
  ...serverStateFields,
});
export type PushResponse = v.InferOutput<typeof pushResponseSchema>;

export interface PulledChange {
  table: string;
  id: string;
  row: unknown;
}

/** Without a JIT, an object schema takes about as long per change as `JSON.parse` does. */
function isPulledChange(change: Partial<PulledChange> | null): boolean {
  return typeof change?.table === 'string' && typeof change.id === 'string' && 'row' in change;
}

export const pullResponseSchema = v.object({
  changes: v.custom<PulledChange[]>(
    (changes) => Array.isArray(changes) && changes.every(isPulledChange),
  ),
  nextCursor: instantSchema,
  hasMore: v.boolean(),
  schemaVersion: schemaVersionSchema,
  ...serverStateFields,
});
export type PullResponse = v.InferOutput<typeof pullResponseSchema>;
