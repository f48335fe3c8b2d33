import * as v from 'valibot';

import { decodeMessage, type Message } from '../messages/message';
import type { MessageFormatter } from '../messages/message-formatter';

type Issues = readonly [v.BaseIssue<unknown>, ...v.BaseIssue<unknown>[]];

/** Why a value is invalid. `path` is `null` if the fault is in no single field. */
export interface FieldIssue {
  path: string | null;
  reason: Message;
}

export function getFirstIssue([issue]: Issues): FieldIssue {
  return { path: v.getDotPath(issue), reason: decodeMessage(issue.message) };
}

/** Formats "path: reason". */
export function formatIssue({ path, reason }: FieldIssue, formatMessage: MessageFormatter): string {
  return path === null ? formatMessage(reason) : `${path}: ${formatMessage(reason)}`;
}
