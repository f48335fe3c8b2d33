/** A backup that cannot be written or restored. `message` is in the user's words. */
export class BackupError extends Error {
  override name = 'BackupError';
}

export function createDamageError(cause: string): BackupError {
  return new BackupError(`This backup is damaged. ${cause}`);
}

export function createForeignFileError(cause: string): BackupError {
  return new BackupError(`This isn’t a Pet Record Manager backup. ${cause}`);
}
