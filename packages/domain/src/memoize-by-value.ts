/** Caches `computeResult` by its primitive argument. Nothing is evicted, so the keys must be few. */
export function memoizeByValue<Key extends string | number | undefined, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  const cache = new Map<Key, Result>();
  return (key) => {
    let result = cache.get(key);
    if (result === undefined) {
      result = computeResult(key);
      cache.set(key, result);
    }
    return result;
  };
}
