import { sessionResponseSchema, verifyResponseSchema } from '@pet-records/domain/api/auth';
import { mediaListResponseSchema, uploadResponseSchema } from '@pet-records/domain/api/media';
import {
  MAX_PUSH_BYTES,
  NEXT_CURSOR_HEADER,
  pullResponseSchema,
  pushResponseSchema,
} from '@pet-records/domain/api/sync';
import { MEDIA_TYPES } from '@pet-records/domain/media/media-types';
import { SCHEMA_VERSION } from '@pet-records/domain/tables/tables';

import type { ApiClient } from '../../services/api-client';
import { createJsonReader, ignoreResponse, type SendRequest, toJsonBody } from './http-client';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_PUSH_BODY_LENGTH = MAX_PUSH_BYTES / 3;

/** A captive portal answers 200 with a page, which must not be stored as the file. */
async function readMediaBytes(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  const contentType = response.headers.get('content-type');
  if (!MEDIA_TYPES.some((mediaType) => mediaType === contentType)) {
    throw new TypeError(
      `Content-Type must be ${MEDIA_TYPES.join(' or ')}, received ${contentType}`,
    );
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  // On Android, Expo's `fetch` resolves with the partial body if the connection breaks.
  const expectedByteCount = Number(response.headers.get('content-length'));
  if (bytes.length < expectedByteCount) {
    throw new RangeError(`The body must have ${expectedByteCount} bytes, received ${bytes.length}`);
  }
  return bytes;
}

export function createApiClient(sendRequest: SendRequest): Omit<ApiClient, 'setLanguage'> {
  const pushChanges: ApiClient['pushChanges'] = async (changes, options = {}) => {
    const { checkpoint, signal } = options;
    const body = toJsonBody({
      schemaVersion: SCHEMA_VERSION,
      checkpoint: checkpoint ?? undefined,
      resultFormat: 'minimal',
      changes,
    });
    if (body.content.length > MAX_PUSH_BODY_LENGTH && changes.length > 1) {
      const middleIndex = Math.ceil(changes.length / 2);
      const { results } = await pushChanges(changes.slice(0, middleIndex), options);
      const lastResponse = await pushChanges(changes.slice(middleIndex), options);
      return { ...lastResponse, results: results.concat(lastResponse.results) };
    }
    const readResponse = createJsonReader(pushResponseSchema);
    return sendRequest({ method: 'POST', path: '/sync/push', body, signal, readResponse });
  };

  return {
    requestCode: (email) =>
      sendRequest({
        method: 'POST',
        path: '/auth/request-code',
        token: null,
        body: toJsonBody({ email }),
        readResponse: ignoreResponse,
      }),
    verifyCode: (email, code) =>
      sendRequest({
        method: 'POST',
        path: '/auth/verify',
        token: null,
        body: toJsonBody({ email, code }),
        readResponse: createJsonReader(verifyResponseSchema),
      }),
    async refreshSession() {
      const readResponse = createJsonReader(sessionResponseSchema);
      await sendRequest({ method: 'GET', path: '/auth/session', readResponse });
    },
    revokeToken: (token) =>
      sendRequest({ method: 'POST', path: '/auth/signout', token, readResponse: ignoreResponse }),
    deleteAccount: () =>
      sendRequest({ method: 'DELETE', path: '/account', readResponse: ignoreResponse }),
    pullChanges(cursor, { checkpoint, waitSeconds = 0, signal, onNextCursor } = {}) {
      const query = new URLSearchParams({
        ...(cursor && { since: cursor }),
        ...(checkpoint && { checkpoint }),
        ...(waitSeconds > 0 && { wait: String(waitSeconds) }),
      }).toString();
      return sendRequest({
        method: 'GET',
        path: query === '' ? '/sync/pull' : `/sync/pull?${query}`,
        signal,
        waitMs: waitSeconds * 1000,
        readResponse(response) {
          const nextCursor = response.headers.get(NEXT_CURSOR_HEADER);
          if (nextCursor) onNextCursor?.(nextCursor);
          return createJsonReader(pullResponseSchema)(response);
        },
      });
    },
    pushChanges,
    async uploadMedia(rowId, bytes, mediaType, signal) {
      const { remoteKey } = await sendRequest({
        method: 'PUT',
        path: `/media/${rowId}`,
        body: { contentType: mediaType, content: bytes },
        signal,
        readResponse: createJsonReader(uploadResponseSchema),
      });
      return remoteKey;
    },
    downloadMedia: (rowId) =>
      sendRequest({ method: 'GET', path: `/media/${rowId}`, readResponse: readMediaBytes }),
    async listMediaIds(signal) {
      const readResponse = createJsonReader(mediaListResponseSchema);
      return (await sendRequest({ method: 'GET', path: '/media', signal, readResponse })).ids;
    },
  };
}
