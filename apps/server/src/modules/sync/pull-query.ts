import { checkpointSchema, MAX_PULL_WAIT_SECONDS } from '@pet-records/domain/api/sync';
import { getDatePart, isCalendarDate } from '@pet-records/domain/calendar/calendar-date';
import { EPOCH } from '@pet-records/domain/schemas/fields';
import * as v from 'valibot';

const CURSOR_MESSAGE = 'Expected the nextCursor of an earlier pull.';
const WAIT_MESSAGE = `Expected an integer in [0, ${MAX_PULL_WAIT_SECONDS}].`;

export const pullQuerySchema = v.object({
  /** Parsed to milliseconds since the Unix epoch. */
  since: v.optional(
    v.pipe(
      v.string(CURSOR_MESSAGE),
      v.isoTimestamp(CURSOR_MESSAGE),
      v.check((cursor) => isCalendarDate(getDatePart(cursor)), CURSOR_MESSAGE),
      v.transform(Date.parse),
      v.number(CURSOR_MESSAGE),
    ),
    EPOCH,
  ),
  /** In seconds. */
  wait: v.optional(
    v.pipe(
      v.string(WAIT_MESSAGE),
      v.digits(WAIT_MESSAGE),
      v.transform(Number),
      v.maxValue(MAX_PULL_WAIT_SECONDS, WAIT_MESSAGE),
    ),
    '0',
  ),
  checkpoint: checkpointSchema,
});
export type PullQuery = v.InferOutput<typeof pullQuerySchema>;
