import type { ErrorCode, ErrorResponse } from '@pet-records/domain/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './api-error';

const ERROR_CODE_BY_FASTIFY_STATUS: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  return statusCode < 500
    ? new ApiError(ERROR_CODE_BY_FASTIFY_STATUS[statusCode] ?? 'invalid_request', message)
    : new ApiError('internal_error', 'The server failed to handle the request.', { cause: error });
}

/** Logs the cause of `error` and sets the status and headers of `reply`. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): ApiError {
  const apiError = toApiError(error);
  if (apiError.cause) reply.log.error({ err: apiError.cause }, apiError.message);
  if (apiError.retryAfterSeconds) reply.header('retry-after', apiError.retryAfterSeconds);
  // Fastify closes the connection after an oversized body. A client that is still sending would
  // then see a network error, which it retries, in place of the 413.
  reply.removeHeader('connection').code(apiError.statusCode);
  return apiError;
}

export function sendJsonError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, reason } = prepareErrorReply(error, reply);
  reply.type('application/json').send({ error: { code, message, reason } } satisfies ErrorResponse);
}
