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
    readEntries: (keys = [...entries.keys()]) =>
      Promise.resolve(new Map(keys.map((key) => [key, entries.get(key) ?? null]))),
    removeEntries: (keys) => Promise.resolve(keys.forEach((key) => entries.delete(key))),
    writeEntry(key, value) {
      entries.set(key, value);
      return Promise.resolve();
    },
  };
}
