import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from '@pet-records/domain/api/errors';
import { formatEnglishMessage } from '@pet-records/domain/messages/catalogs';
import { getFirstIssue } from '@pet-records/domain/schemas/issues';
import * as v from 'valibot';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
  reason?: string;
}

/** An issue can quote the received value, which has any length. */
const MAX_DESCRIPTION_LENGTH = 400;

/** The client receives `code`, `message` and `reason`. `cause` goes only to the log. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;
  readonly reason: string | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
    this.reason = options.reason;
  }
}

/** Formats "path: description" in English, for the programmer of a client. */
export function describeIssue(issue: v.BaseIssue<unknown>): string {
  const { path, reason } = getFirstIssue([issue]);
  // Where a schema has no message of its own, valibot's names the expected and received values.
  const description =
    reason.key === 'validation.invalid' ? issue.message : formatEnglishMessage(reason);
  return (path === null ? description : `${path}: ${description}`).slice(0, MAX_DESCRIPTION_LENGTH);
}

/** Parses a request's body, query or path parameters, or throws a 400 error. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new ApiError('invalid_request', describeIssue(result.issues[0]));
  return result.output;
}
