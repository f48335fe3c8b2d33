import type { VerifyResponse } from '@pet-records/domain/api/auth';
import { ACCOUNT_DELETED_REASON, type ErrorCode } from '@pet-records/domain/api/errors';
import type { PullResponse, PushChange, PushResponse } from '@pet-records/domain/api/sync';
import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import type { MediaType } from '@pet-records/domain/media/media-types';
import type { Language } from '@pet-records/domain/messages/languages';

interface ApiErrorOptions extends ErrorOptions {
  status?: number;
  code?: string;
  reason?: string;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  /** The HTTP status, or `null` after a network failure, a timeout or a malformed response. */
  readonly status: number | null;
  readonly code: string | null;
  /** Refines `code`. */
  readonly reason: string | null;
  /** From the `Retry-After` header; 0 without one. */
  readonly retryAfterMs: number;

  constructor(
    message: string,
    { status, code, reason, retryAfterMs, cause }: ApiErrorOptions = {},
  ) {
    super(message, { cause });
    this.status = status ?? null;
    this.code = code ?? null;
    this.reason = reason ?? null;
    this.retryAfterMs = retryAfterMs ?? 0;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isAccountDeletedError(error: unknown): boolean {
  return hasStatus(error, 401) && error.reason === ACCOUNT_DELETED_REASON;
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || error.status === 429 || error.status >= 500;
}

interface SyncRequestOptions {
  /** The server answers `unknown_checkpoint` if it has lost this state of the account. */
  checkpoint?: string | null;
  signal?: AbortSignal;
}

export interface PullOptions extends SyncRequestOptions {
  /** How long the server may hold the request while it has no change. */
  waitSeconds?: number;
  /** Called before the body is read, if the response's headers announce another page. */
  onNextCursor?: (nextCursor: Instant) => void;
}

/** A failed request rejects with an `ApiError`. The token comes from `TokenStorage`. */
export interface ApiClient {
  /** Sets the language of the mails and pages that later requests lead to. */
  setLanguage: (language: Language) => void;
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<VerifyResponse>;
  /** Extends the lifetime of the stored token. */
  refreshSession: () => Promise<void>;
  revokeToken: (token: string) => Promise<void>;
  deleteAccount: () => Promise<void>;
  pullChanges: (cursor: Instant | null, options?: PullOptions) => Promise<PullResponse>;
  /** Takes at most `MAX_PUSH_CHANGE_COUNT` changes and returns their results in the same order. */
  pushChanges: (
    changes: readonly PushChange[],
    options?: SyncRequestOptions,
  ) => Promise<PushResponse>;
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
