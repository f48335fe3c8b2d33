import * as v from 'valibot';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_code: 401,
  subscription_required: 402,
  not_found: 404,
  already_subscribed: 409,
  /** The row of an uploaded file is a tombstone, in any table that has files. */
  photo_deleted: 409,
  /** The `schemaVersion` of a push is above the server's. */
  unsupported_schema_version: 409,
  /** The server lacks changes that it has acknowledged, as after a restore from an older dump. */
  unknown_checkpoint: 409,
  payload_too_large: 413,
  /** The account's file storage is full. */
  quota_exceeded: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  billing_not_configured: 503,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** The `reason` of an `unauthorized` error for a token whose account no longer exists. */
export const ACCOUNT_DELETED_REASON = 'account_deleted';

/** `code` is any string, so that a client can read the errors of a newer server. */
export const errorResponseSchema = v.object({
  error: v.object({ code: v.string(), message: v.string(), reason: v.optional(v.string()) }),
});
export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;
