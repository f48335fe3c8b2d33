import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { PushRequest, PushResult, UnvalidatedChange } from '@pet-records/domain/api/sync';
import { createMessage } from '@pet-records/domain/messages/message';
import { instantSchema } from '@pet-records/domain/schemas/fields';
import { type FieldIssue, getFirstIssue } from '@pet-records/domain/schemas/issues';
import { isRevivedWithoutContent } from '@pet-records/domain/sync/blank-rows';
import { createRowSchema } from '@pet-records/domain/tables/row-schemas';
import { TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';
import { eraseIfDeleted } from '@pet-records/domain/tables/tombstones';
import { memoizeByValue } from '@pet-records/domain/utilities/memoize';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';
import * as v from 'valibot';

import { describeIssue } from '../../http/api-error';
import { listOmittedFields, type ValidChange } from './newer-fields';

type InvalidResult = Extract<PushResult, { status: 'invalid' }>;

/** About a millisecond of validation, after which other requests get their turn. */
const CHANGES_PER_SLICE = 100;

const changeSchema = v.object({
  table: v.picklist(TABLE_NAMES),
  baseUpdatedAt: v.nullish(instantSchema),
});

const getRowSchema = memoizeByValue((table: TableName) => createRowSchema(table, 'remove'));

export function rejectChange(
  { table, id }: UnvalidatedChange,
  message: string,
  issue: FieldIssue,
): InvalidResult {
  return { table, id, status: 'invalid', message, issue };
}

function rejectIssues(
  change: UnvalidatedChange,
  issues: Parameters<typeof getFirstIssue>[0],
): InvalidResult {
  return rejectChange(change, describeIssue(issues[0]), getFirstIssue(issues));
}

function parseChange(
  change: UnvalidatedChange,
  schemaVersion: number,
): ValidChange | InvalidResult {
  const changeResult = v.safeParse(changeSchema, change, { abortEarly: true });
  if (!changeResult.success) return rejectIssues(change, changeResult.issues);
  const { table, baseUpdatedAt } = changeResult.output;
  const rowResult = v.safeParse(getRowSchema(table), change.row, { abortEarly: true });
  if (!rowResult.success) return rejectIssues(change, rowResult.issues);
  const row = eraseIfDeleted(table, rowResult.output);
  if (row.id !== change.id) {
    const issue = { path: 'id', reason: createMessage('validation.invalid') };
    return rejectChange(change, 'id must equal row.id.', issue);
  }
  if (isRevivedWithoutContent(table, row)) {
    const issue = { path: null, reason: createMessage('server.validation.erasedRow') };
    return rejectChange(
      change,
      'row is not deleted, but has the blank values of a tombstone.',
      issue,
    );
  }
  const omittedFields = listOmittedFields(table, change.row as object, schemaVersion);
  return { table, id: row.id, row, baseUpdatedAt, omittedFields };
}

/** Validates each change on its own, and erases the content of tombstones. */
export async function parseChanges({
  changes,
  schemaVersion,
}: PushRequest): Promise<(ValidChange | InvalidResult)[]> {
  const parsedChanges: (ValidChange | InvalidResult)[] = [];
  for (const slice of splitIntoBatches(changes, CHANGES_PER_SLICE)) {
    if (parsedChanges.length > 0) await yieldToEventLoop();
    parsedChanges.push(...slice.map((change) => parseChange(change, schemaVersion)));
  }
  return parsedChanges;
}
