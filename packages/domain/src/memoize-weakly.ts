/** Caches `computeResult` by the identity of its argument, which must be immutable. */
export function memoizeWeakly<Key extends object, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  const cache = new WeakMap<Key, Result>();
  return (key) => {
    let result = cache.get(key);
    if (result === undefined) {
      result = computeResult(key);
      cache.set(key, result);
    }
    return result;
  };
}
