import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { MS_PER_HOUR } from '@pet-records/domain/calendar/calendar-date';
import {
  FILE_EXTENSIONS,
  MEDIA_TYPES,
  type MediaType,
} from '@pet-records/domain/media/media-types';

/** A file that is flushed to disk under a temporary name. */
export interface StagedUpload {
  byteCount: number;
  /** Atomically and durably makes it the file of the row, and returns its `remoteKey`. */
  commit(userId: string, rowId: string): Promise<string>;
}

interface StoredFile {
  mediaType: MediaType;
  byteCount: number;
  stream: Readable;
}

/** Every id must be a validated UUID, since it becomes part of a path. */
export interface MediaStorage {
  /** Streams `chunks` to disk. The file is deleted at once if that fails or `callback` commits none. */
  stageUpload<Result>(
    mediaType: MediaType,
    chunks: AsyncIterable<Buffer>,
    callback: (upload: StagedUpload) => Promise<Result>,
  ): Promise<Result>;
  openFile(userId: string, rowId: string): Promise<StoredFile | null>;
  listRowIds(userId: string): Promise<string[]>;
  deleteFile(userId: string, rowId: string): Promise<void>;
  deleteUserDirectory(userId: string): Promise<void>;
  /** Deletes the temporary files of processes that ended during an upload. */
  deleteAbandonedUploads(): Promise<void>;
}

const FILE_MODE = 0o600;
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 } as const;

/** A file's path in the media directory. */
function getRemoteKey(userId: string, rowId: string, mediaType: MediaType): string {
  return `${userId}/${rowId}.${FILE_EXTENSIONS[mediaType]}`;
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** A new directory entry survives a power failure only once its directory is flushed. */
async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory.
  if (process.platform === 'win32') return;
  const handle = await fs.open(directory);
  await handle.sync().finally(() => handle.close());
}

export async function openMediaStorage(mediaDirectory: string): Promise<MediaStorage> {
  // A rename is atomic only within one file system.
  const stagingDirectory = path.join(mediaDirectory, '.staging');
  await fs.mkdir(stagingDirectory, DIRECTORY_OPTIONS);
  await fs.access(mediaDirectory, fs.constants.W_OK);

  const getFilePath = (userId: string, rowId: string, mediaType: MediaType): string =>
    path.join(mediaDirectory, getRemoteKey(userId, rowId, mediaType));

  async function deleteFile(userId: string, rowId: string, keptType?: MediaType): Promise<void> {
    for (const mediaType of MEDIA_TYPES) {
      if (mediaType !== keptType)
        await fs.rm(getFilePath(userId, rowId, mediaType), { force: true });
    }
  }

  async function moveFile(temporaryPath: string, filePath: string): Promise<void> {
    const userDirectory = path.dirname(filePath);
    const createdDirectory = await fs.mkdir(userDirectory, DIRECTORY_OPTIONS);
    if (createdDirectory) await flushDirectory(mediaDirectory);
    await fs.rename(temporaryPath, filePath);
    await flushDirectory(userDirectory);
  }

  return {
    async stageUpload(mediaType, chunks, callback) {
      const temporaryPath = path.join(stagingDirectory, randomUUID());
      try {
        await fs.writeFile(temporaryPath, chunks, { mode: FILE_MODE, flush: true });
        return await callback({
          byteCount: (await fs.stat(temporaryPath)).size,
          async commit(userId, rowId) {
            await moveFile(temporaryPath, getFilePath(userId, rowId, mediaType));
            await deleteFile(userId, rowId, mediaType);
            return getRemoteKey(userId, rowId, mediaType);
          },
        });
      } finally {
        await fs.rm(temporaryPath, { force: true });
      }
    },
    async openFile(userId, rowId) {
      for (const mediaType of MEDIA_TYPES) {
        // Size and content come from one handle, since an upload can replace the file meanwhile.
        const handle = await fs
          .open(getFilePath(userId, rowId, mediaType))
          .catch(ignoreMissingFile);
        if (!handle) continue;
        return {
          mediaType,
          byteCount: (await handle.stat()).size,
          stream: handle.createReadStream(),
        };
      }
      return null;
    },
    async listRowIds(userId) {
      const fileNames = await fs
        .readdir(path.join(mediaDirectory, userId))
        .catch(ignoreMissingFile);
      return (fileNames ?? []).map((fileName) => path.parse(fileName).name);
    },
    deleteFile,
    deleteUserDirectory: (userId) =>
      fs.rm(path.join(mediaDirectory, userId), { recursive: true, force: true }),
    async deleteAbandonedUploads() {
      for (const fileName of await fs.readdir(stagingDirectory)) {
        const filePath = path.join(stagingDirectory, fileName);
        const stats = await fs.stat(filePath).catch(ignoreMissingFile);
        // A newer file may belong to an upload in progress on another instance.
        if (stats && stats.mtimeMs < Date.now() - MS_PER_HOUR) {
          await fs.rm(filePath, { force: true });
        }
      }
    },
  };
}
