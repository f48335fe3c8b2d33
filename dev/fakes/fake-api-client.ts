import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { deriveId } from '@pet-records/domain/tables/derive-id';
import { EPOCH } from '@pet-records/domain/schemas/fields';
import { SCHEMA_VERSION } from '@pet-records/domain/tables/tables';

import { type ApiClient, ApiError } from '../../apps/mobile/src/services/api-client';

/** An account with one device: any code signs in, every push is applied, and no pull has changes. */
export function createFakeApiClient(getEpochMs: () => number): ApiClient {
  const mediaFiles = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    setLanguage: () => undefined,
    requestCode: () => Promise.resolve(),
    verifyCode: (email) =>
      Promise.resolve({ userId: deriveId('user', email), email, token: 'fake-token' }),
    refreshSession: () => Promise.resolve(),
    revokeToken: () => Promise.resolve(),
    deleteAccount: () => Promise.resolve(mediaFiles.clear()),
    pullChanges: (_cursor, { waitSeconds, signal } = {}) =>
      new Promise((resolve, reject) => {
        const serverTime = toInstant(getEpochMs());
        const page = { changes: [], nextCursor: EPOCH, hasMore: false };
        if (!waitSeconds) return resolve({ ...page, schemaVersion: SCHEMA_VERSION, serverTime });
        signal?.addEventListener('abort', () => reject(new ApiError('The pull was aborted')));
      }),
    pushChanges: (changes) =>
      Promise.resolve({
        results: changes.map(() => ({ status: 'applied' })),
      }),
    uploadMedia(rowId, bytes) {
      mediaFiles.set(rowId, bytes);
      return Promise.resolve(`fake/${rowId}`);
    },
    downloadMedia(rowId) {
      const bytes = mediaFiles.get(rowId);
      if (bytes) return Promise.resolve(bytes);
      return Promise.reject(new ApiError(`No file for rowId ${rowId}`, { status: 404 }));
    },
    listMediaIds: () => Promise.resolve([...mediaFiles.keys()]),
  };
}
