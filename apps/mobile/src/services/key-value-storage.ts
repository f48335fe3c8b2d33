/** Durable string storage. A write is atomic for its one key; nothing spans keys. */
export interface KeyValueStorage {
  /**
   * Resolves once this process is the only writer. Calls `onBlocked` if another process, such as a
   * second browser tab, holds the storage.
   */
  openStorage: (onBlocked: () => void) => Promise<void>;
  /** The entries of `keys`, by default all. A value that is absent or cannot be read is `null`. */
  readEntries: (keys?: string[]) => Promise<Map<string, string | null>>;
  writeEntry: (key: string, value: string) => Promise<void>;
  /** Ignores absent keys. */
  removeEntries: (keys: string[]) => Promise<void>;
}
