/** A backup that cannot be written or restored. `message` is in the user's words. */
export class BackupError extends Error {
  override name = 'BackupError';
}

export function createCorruptionError(cause: string): BackupError {
  return new BackupError(`This backup is damaged. ${cause}`);
}

export function createUnknownFormatError(cause: string): BackupError {
  return new BackupError(`This isn’t a Pet Record Manager backup. ${cause}`);
}
