import { MAX_MEDIA_BYTES_PER_ACCOUNT } from '@pet-records/domain/api/media';

import { queryRow } from '../../database/database';
import type { ServerContext } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { lockUser } from '../auth/users';
import { getRemoteKey } from './media-storage';

/** Returns the `remoteKey`. The photo's row may arrive before or after its file. */
export async function savePhotoFile(
  { database, mediaStorage }: ServerContext,
  userId: string,
  photoId: string,
  bytes: Buffer,
): Promise<string> {
  const remoteKey = getRemoteKey(userId, photoId);
  const upload = await mediaStorage.stageUpload(bytes);
  try {
    await database.runTransaction(async (transaction) => {
      await lockUser(transaction, userId);
      const { isDeleted, otherByteCount } = await queryRow<{
        isDeleted: boolean;
        otherByteCount: number;
      }>(
        transaction,
        `SELECT
           EXISTS (SELECT FROM photos WHERE user_id = $1 AND id = $2 AND deleted) AS "isDeleted",
           coalesce(sum(byte_count), 0)::float8 AS "otherByteCount"
         FROM media_files WHERE user_id = $1 AND photo_id <> $2`,
        [userId, photoId],
      );
      if (isDeleted) throw new ApiError('photo_deleted', `Photo ${photoId} is deleted.`);
      if (otherByteCount + bytes.length > MAX_MEDIA_BYTES_PER_ACCOUNT) {
        throw new ApiError(
          'quota_exceeded',
          `An account holds at most ${MAX_MEDIA_BYTES_PER_ACCOUNT} bytes of photos.`,
        );
      }
      await transaction.query(
        `INSERT INTO media_files (user_id, photo_id, byte_count) VALUES ($1, $2, $3)
         ON CONFLICT (user_id, photo_id) DO UPDATE SET byte_count = $3`,
        [userId, photoId, bytes.length],
      );
      await upload.commit(remoteKey);
    });
  } finally {
    await upload.discard();
  }
  return remoteKey;
}

/**
 * Deletes the files of those `photoIds` whose committed row is a tombstone. The check is under the
 * user's lock, so a photo that was restored and uploaded again in the meantime keeps its file.
 */
export async function deleteTombstonedPhotoFiles(
  { database, mediaStorage }: ServerContext,
  userId: string,
  photoIds: readonly string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  await database.runTransaction(async (transaction) => {
    await lockUser(transaction, userId);
    const tombstones = await transaction.query<{ id: string }>(
      'SELECT id FROM photos WHERE user_id = $1 AND id = ANY($2) AND deleted',
      [userId, photoIds],
    );
    const deletedIds = tombstones.map(({ id }) => id);
    await transaction.query('DELETE FROM media_files WHERE user_id = $1 AND photo_id = ANY($2)', [
      userId,
      deletedIds,
    ]);
    await Promise.all(deletedIds.map((id) => mediaStorage.deleteFile(getRemoteKey(userId, id))));
  });
}

/** Deletes the files that remain where a server stopped between a tombstone and their deletion. */
export async function deleteOrphanedPhotoFiles(context: ServerContext): Promise<void> {
  const owners = await context.database.query<{ userId: string; photoIds: string[] }>(
    `SELECT photos.user_id AS "userId", array_agg(photos.id) AS "photoIds"
     FROM photos JOIN media_files ON (media_files.user_id, photo_id) = (photos.user_id, photos.id)
     WHERE deleted GROUP BY photos.user_id`,
  );
  for (const { userId, photoIds } of owners) {
    await deleteTombstonedPhotoFiles(context, userId, photoIds);
  }
}
