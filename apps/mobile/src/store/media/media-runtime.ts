import pLimit, { type LimitFunction } from 'p-limit';

export const DOWNLOAD_CONCURRENCY = 4;

/** The result of comparing this device's rows with the files that the server holds. */
export interface ServerComparison {
  userId: string | undefined;
  comparedAtMs: number;
  /** The rows whose file the server lacked, and which have not been uploaded since. */
  missingIds: Set<string>;
}

export interface MediaRuntime {
  downloadQueue: LimitFunction;
  downloadsById: Map<string, Promise<boolean>>;
  /** Files that the cleanup keeps without a live row: the row is being added, or Undo is offered. */
  retentions: Set<{ id: string }>;
  serverComparison: ServerComparison | null;
}

export function createMediaRuntime(): MediaRuntime {
  return {
    downloadQueue: pLimit(DOWNLOAD_CONCURRENCY),
    downloadsById: new Map(),
    retentions: new Set(),
    serverComparison: null,
  };
}
