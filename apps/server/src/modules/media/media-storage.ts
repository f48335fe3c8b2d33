import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { MS_PER_HOUR } from '@pet-records/domain/calendar/calendar-date';

/** A file that is flushed to disk under a temporary name. */
interface StagedUpload {
  /** Atomically and durably renames the file to `remoteKey`. */
  commit(remoteKey: string): Promise<void>;
  /** Does nothing after `commit`. */
  discard(): Promise<void>;
}

export interface MediaStorage {
  stageUpload(bytes: Buffer): Promise<StagedUpload>;
  readFile(remoteKey: string): Promise<Buffer | null>;
  deleteFile(remoteKey: string): Promise<void>;
  deleteUserDirectory(userId: string): Promise<void>;
  /** Deletes the temporary files of processes that ended during an upload. */
  deleteAbandonedUploads(): Promise<void>;
}

const FILE_MODE = 0o600;
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 } as const;

/** Both ids must be validated UUIDs: the key is a path in the media directory. */
export function getRemoteKey(userId: string, photoId: string): string {
  return `${userId}/${photoId}.jpg`;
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

  return {
    async stageUpload(bytes) {
      const temporaryPath = path.join(stagingDirectory, randomUUID());
      await fs.writeFile(temporaryPath, bytes, { mode: FILE_MODE, flush: true });
      return {
        async commit(remoteKey) {
          const filePath = path.join(mediaDirectory, remoteKey);
          const userDirectory = path.dirname(filePath);
          const createdDirectory = await fs.mkdir(userDirectory, DIRECTORY_OPTIONS);
          if (createdDirectory) await flushDirectory(mediaDirectory);
          await fs.rename(temporaryPath, filePath);
          await flushDirectory(userDirectory);
        },
        discard: () => fs.rm(temporaryPath, { force: true }),
      };
    },
    readFile: (remoteKey) =>
      fs.readFile(path.join(mediaDirectory, remoteKey)).catch(ignoreMissingFile),
    deleteFile: (remoteKey) => fs.rm(path.join(mediaDirectory, remoteKey), { force: true }),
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
