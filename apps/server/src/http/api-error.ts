import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from '@pet-records/domain/api/errors';
import { formatEnglishMessage } from '@pet-records/domain/messages/catalogs';
import { formatIssue, getFirstIssue } from '@pet-records/domain/schemas/issues';
import * as v from 'valibot';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** The client receives `code` and `message`. `cause` goes only to the log. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** Parses a request's body, query or path parameters, or throws a 400 error. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success)
    throw new ApiError(
      'invalid_request',
      formatIssue(getFirstIssue(result.issues), formatEnglishMessage),
    );
  return result.output;
}
