import type { VerifyResponse } from '@pet-records/domain/api/auth';
import type { PullResponse, PushChange, PushResult } from '@pet-records/domain/api/sync';
import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import type { MediaType } from '@pet-records/domain/media/media-types';

interface ApiErrorOptions extends ErrorOptions {
  status?: number;
  code?: string;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  /** The HTTP status, or `null` after a network failure, a timeout or a malformed response. */
  readonly status: number | null;
  readonly code: string | null;
  /** From the `Retry-After` header; 0 without one. */
  readonly retryAfterMs: number;

  constructor(message: string, { status, code, retryAfterMs, cause }: ApiErrorOptions = {}) {
    super(message, { cause });
    this.status = status ?? null;
    this.code = code ?? null;
    this.retryAfterMs = retryAfterMs ?? 0;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || error.status === 429 || error.status >= 500;
}

/** A failed request rejects with an `ApiError`. The token comes from `TokenStorage`. */
export interface ApiClient {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<VerifyResponse>;
  /** Extends the lifetime of the stored token. */
  refreshSession: () => Promise<void>;
  revokeToken: (token: string) => Promise<void>;
  deleteAccount: () => Promise<void>;
  pullChanges: (cursor: Instant | null, signal: AbortSignal) => Promise<PullResponse>;
  /** Takes at most `MAX_PUSH_CHANGE_COUNT` changes and returns their results in the same order. */
  pushChanges: (changes: readonly PushChange[], signal: AbortSignal) => Promise<PushResult[]>;
  /** Resolves to the photo's `remoteKey`. */
  uploadPhoto: (
    photoId: string,
    jpegBytes: Uint8Array<ArrayBuffer>,
    signal: AbortSignal,
  ) => Promise<string>;
  downloadPhoto: (photoId: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves to the row's `remoteKey`. */
  uploadMedia: (
    rowId: string,
    bytes: Uint8Array<ArrayBuffer>,
    mediaType: MediaType,
    signal: AbortSignal,
  ) => Promise<string>;
  downloadMedia: (rowId: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** The ids of the rows whose file the server holds. */
  listMediaIds: (signal: AbortSignal) => Promise<string[]>;
}
