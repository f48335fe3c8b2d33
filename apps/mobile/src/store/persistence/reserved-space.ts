import type { KeyValueStorage } from '../../services/key-value-storage';

// A deletion frees space only after its tombstone is stored, and an atomic write needs room for a
// second copy of its shard and for the journal. These entries hold that room on a full device.

const RESERVE_KEYS = ['reserve/0', 'reserve/1'];
const CHUNK_LENGTH = 8;
/** The size of the largest shard that a migrated store can hold. */
const RESERVE_BYTES_PER_KEY = 64_000;

/** A JSON string without repetition, since IndexedDB compresses its values. */
function createFiller(): string {
  const chunks = Array.from({ length: RESERVE_BYTES_PER_KEY / CHUNK_LENGTH - 1 }, (_value, index) =>
    Math.sin(index + 1)
      .toString(36)
      .slice(-CHUNK_LENGTH),
  );
  return JSON.stringify(chunks.join(''));
}

export function hasReserve(entries: ReadonlyMap<string, unknown>): boolean {
  return RESERVE_KEYS.every((key) => entries.has(key));
}

/** Never rejects: without room for the reserve, the next launch tries again. */
export async function writeReserve(storage: KeyValueStorage): Promise<void> {
  const filler = createFiller();
  await Promise.allSettled(RESERVE_KEYS.map((key) => storage.writeEntry(key, filler)));
}

/** If `writeEntries` fails, calls it once more with the reserve released. */
export async function retryWithReserve(
  storage: KeyValueStorage,
  writeEntries: () => Promise<void>,
): Promise<void> {
  try {
    await writeEntries();
  } catch {
    await storage.removeEntries(RESERVE_KEYS);
    await writeEntries().finally(() => writeReserve(storage));
  }
}
