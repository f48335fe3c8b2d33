import * as v from 'valibot';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_code: 401,
  subscription_required: 402,
  not_found: 404,
  already_subscribed: 409,
  photo_deleted: 409,
  payload_too_large: 413,
  /** The account's photo storage is full. */
  quota_exceeded: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  billing_not_configured: 503,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** `code` is any string, so that a client can read the errors of a newer server. */
export const errorResponseSchema = v.object({
  error: v.object({ code: v.string(), message: v.string() }),
});
export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;
