import { errorResponseSchema } from '@pet-records/domain/api/errors';
import * as v from 'valibot';

import type { TokenStorage } from '../../services/account-services';
import { ApiError } from '../../services/api-client';

const DEFAULT_TIMEOUT_MS = 20_000;
/** The slowest transfer that completes without a timeout: 10 kB/s. */
const MIN_BYTES_PER_MS = 10;
/** A compressed page of rows has no Content-Length, so a body gets this multiple of the timeout. */
const BODY_TIMEOUT_FACTOR = 10;

export interface HttpClientOptions {
  /** `null` if the build has no server, which fails every request as unreachable. */
  baseUrl: string | null;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  tokenStorage: TokenStorage;
  /** The time allowed until the response headers arrive, in addition to the upload time. */
  timeoutMs?: number;
}

interface RequestBody {
  contentType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

type ResponseReader<Result> = (response: Response) => Promise<Result>;

interface HttpRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: RequestBody;
  /** Defaults to the stored token. `null` sends none. */
  token?: string | null;
  signal?: AbortSignal;
  /** How long the server may hold the request. It extends the timeout. */
  waitMs?: number;
  readResponse: ResponseReader<Result>;
}

export type SendRequest = <Result>(request: HttpRequest<Result>) => Promise<Result>;

export function toJsonBody(value: unknown): RequestBody {
  return { contentType: 'application/json', content: JSON.stringify(value) };
}

export function createJsonReader<Result>(
  schema: v.GenericSchema<unknown, Result>,
): ResponseReader<Result> {
  return async (response) => v.parse(schema, await response.json());
}

export const ignoreResponse: ResponseReader<void> = () => Promise.resolve();

async function readError(response: Response): Promise<ApiError> {
  // A proxy in front of the server answers with a body of its own.
  const body: unknown = await response.json().catch(() => null);
  const error = v.is(errorResponseSchema, body) ? body.error : null;
  return new ApiError(error?.message ?? `The response has status ${response.status}`, {
    status: response.status,
    code: error?.code,
    reason: error?.reason,
    retryAfterMs: (Number(response.headers.get('retry-after')) || 0) * 1000,
  });
}

export function createHttpClient(
  { baseUrl, fetch, tokenStorage, timeoutMs = DEFAULT_TIMEOUT_MS }: HttpClientOptions,
  getLanguage: () => string,
): SendRequest {
  async function readStoredToken(): Promise<string> {
    const token = await tokenStorage.readToken();
    // A phone restored from a system backup has the account's details without its token.
    if (token === null) throw new ApiError('No session token is stored', { status: 401 });
    return token;
  }

  return async ({ method, path, body, token, signal, waitMs = 0, readResponse }) => {
    if (baseUrl === null) throw new ApiError('EXPO_PUBLIC_API_URL was not set at build time');
    const bearerToken = token === undefined ? await readStoredToken() : token;

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    const uploadTimeMs = (body?.content.length ?? 0) / MIN_BYTES_PER_MS;
    let timer = setTimeout(abortRequest, timeoutMs + uploadTimeMs + waitMs);
    try {
      const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
        method,
        headers: {
          'accept-language': getLanguage(),
          ...(bearerToken !== null && { authorization: `Bearer ${bearerToken}` }),
          ...(body && { 'content-type': body.contentType }),
        },
        body: body?.content,
        signal: controller.signal,
      });
      // On Android, Expo's `fetch` never settles a read of a complete body that follows an abort.
      if (controller.signal.aborted) throw new Error('The request was aborted');
      if (!response.ok) throw await readError(response);
      clearTimeout(timer);
      const downloadTimeMs = Number(response.headers.get('content-length')) / MIN_BYTES_PER_MS;
      timer = setTimeout(abortRequest, Math.max(timeoutMs * BODY_TIMEOUT_FACTOR, downloadTimeMs));
      return await readResponse(response);
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      throw new ApiError(`${method} ${path} received no valid response`, { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}
