import type { KeyValueStorage } from '../../apps/mobile/src/services/key-value-storage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
}

export function createMemoryStorage(
  initialEntries: Iterable<[string, string]> = [],
): MemoryStorage {
  const entries = new Map(initialEntries);
  return {
    entries,
    openStorage: () => Promise.resolve(),
    readEntries: () => Promise.resolve(new Map(entries)),
    removeEntries: (keys) => Promise.resolve(keys.forEach((key) => entries.delete(key))),
    writeEntry(key, value) {
      entries.set(key, value);
      return Promise.resolve();
    },
  };
}
