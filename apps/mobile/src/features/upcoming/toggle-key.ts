/** `keys` without `key` if it has it, and otherwise with it. */
export function toggleKey(keys: ReadonlySet<string>, key: string): ReadonlySet<string> {
  const nextKeys = new Set(keys);
  if (!nextKeys.delete(key)) nextKeys.add(key);
  return nextKeys;
}
