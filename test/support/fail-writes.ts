import { vi } from 'vitest';

/** Rejects the writes for which `shouldFail(key, index)` holds, until the spy is restored. */
export function failWrites({ services: { storage } }, shouldFail) {
  const { writeEntry } = storage;
  let writeCount = 0;
  return vi.spyOn(storage, 'writeEntry').mockImplementation(async (key, value) => {
    if (shouldFail(key, writeCount++)) throw new Error('Interrupted');
    await writeEntry(key, value);
  });
}
