import { MAX_MEDIA_BYTES_PER_ACCOUNT } from '@pet-records/domain/api/media';
import { detectMediaType, SIGNATURE_BYTE_COUNT } from '@pet-records/domain/media/file-signatures';
import type { MediaType } from '@pet-records/domain/media/media-types';
import { MEDIA_TABLE_NAMES } from '@pet-records/domain/tables/tables';

import { queryRow } from '../../database/database';
import type { ServerContext } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { UnreadBody } from '../../http/request-body';
import { lockUser } from '../auth/users';
import { toSqlIdentifier } from '../sync/columns';
import type { StagedUpload } from './media-storage';

/** The `user_id` and `id` of each deleted row of a table that has files. */
const TOMBSTONES_SQL = `(${MEDIA_TABLE_NAMES.map(
  (table) => `SELECT user_id, id FROM ${toSqlIdentifier(table)} WHERE deleted`,
).join(' UNION ALL ')}) AS tombstones`;

/** Yields the body. Throws a 415 error if its leading bytes are not those of its `Content-Type`. */
export async function* verifySignature({
  contentType,
  chunks,
}: UnreadBody<MediaType>): AsyncGenerator<Buffer> {
  let leadingBytes = Buffer.alloc(0);
  let isVerified = false;
  for await (const chunk of chunks) {
    if (!isVerified) {
      leadingBytes = Buffer.concat([leadingBytes, chunk.subarray(0, SIGNATURE_BYTE_COUNT)]);
      isVerified = detectMediaType(leadingBytes) === contentType;
      if (!isVerified && leadingBytes.length >= SIGNATURE_BYTE_COUNT) break;
    }
    yield chunk;
  }
  if (isVerified) return;
  throw new ApiError(
    'unsupported_media_type',
    `The body must start with the signature of ${contentType}.`,
  );
}

/** Returns the `remoteKey`. A row may arrive before or after its file. */
export function commitUpload(
  { database }: ServerContext,
  userId: string,
  rowId: string,
  upload: StagedUpload,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    await lockUser(transaction, userId);
    const { isDeleted, otherByteCount } = await queryRow<{
      isDeleted: boolean;
      otherByteCount: number;
    }>(
      transaction,
      `SELECT EXISTS (SELECT FROM ${TOMBSTONES_SQL} WHERE user_id = $1 AND id = $2) AS "isDeleted",
         coalesce(sum(byte_count), 0)::float8 AS "otherByteCount"
       FROM media_files WHERE user_id = $1 AND row_id <> $2`,
      [userId, rowId],
    );
    if (isDeleted) throw new ApiError('photo_deleted', `Row ${rowId} is deleted.`);
    if (otherByteCount + upload.byteCount > MAX_MEDIA_BYTES_PER_ACCOUNT) {
      throw new ApiError(
        'quota_exceeded',
        `An account holds at most ${MAX_MEDIA_BYTES_PER_ACCOUNT} bytes of files.`,
      );
    }
    await transaction.query(
      `INSERT INTO media_files (user_id, row_id, byte_count) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, row_id) DO UPDATE SET byte_count = $3`,
      [userId, rowId, upload.byteCount],
    );
    return upload.commit(userId, rowId);
  });
}

/** A restore can leave a file without its record or the reverse. Neither is listed. */
export async function listStoredFileIds(
  { database, mediaStorage }: ServerContext,
  userId: string,
): Promise<string[]> {
  const records = await database.query<{ id: string }>(
    'SELECT row_id AS id FROM media_files WHERE user_id = $1',
    [userId],
  );
  const idsOnDisk = new Set(await mediaStorage.listRowIds(userId));
  return records.map(({ id }) => id).filter((id) => idsOnDisk.has(id));
}

/**
 * Deletes the files of those `rowIds` whose committed row is a tombstone. The check is under the
 * user's lock, so a row that was restored and uploaded again in the meantime keeps its file.
 */
export async function deleteTombstoneFiles(
  { database, mediaStorage }: ServerContext,
  userId: string,
  rowIds: readonly string[],
): Promise<void> {
  if (rowIds.length === 0) return;
  await database.runTransaction(async (transaction) => {
    await lockUser(transaction, userId);
    const tombstones = await transaction.query<{ id: string }>(
      `SELECT id FROM ${TOMBSTONES_SQL} WHERE user_id = $1 AND id = ANY($2)`,
      [userId, rowIds],
    );
    const deletedIds = tombstones.map(({ id }) => id);
    await transaction.query('DELETE FROM media_files WHERE user_id = $1 AND row_id = ANY($2)', [
      userId,
      deletedIds,
    ]);
    await Promise.all(deletedIds.map((id) => mediaStorage.deleteFile(userId, id)));
  });
}

/** Deletes the files that remain where a server stopped between a tombstone and their deletion. */
export async function deleteOrphanedFiles(context: ServerContext): Promise<void> {
  const owners = await context.database.query<{ userId: string; rowIds: string[] }>(
    `SELECT user_id AS "userId", array_agg(id) AS "rowIds" FROM ${TOMBSTONES_SQL}
     WHERE (user_id, id) IN (SELECT user_id, row_id FROM media_files) GROUP BY user_id`,
  );
  for (const { userId, rowIds } of owners) await deleteTombstoneFiles(context, userId, rowIds);
}
