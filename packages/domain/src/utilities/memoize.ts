interface ResultCache<Key, Result> {
  get(key: Key): Result | undefined;
  set(key: Key, result: Result): unknown;
}

function memoizeInCache<Key, Result>(
  cache: ResultCache<Key, Result>,
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  return (key) => {
    let result = cache.get(key);
    if (result === undefined) {
      result = computeResult(key);
      cache.set(key, result);
    }
    return result;
  };
}

/** Caches `computeResult` by the identity of its argument, which must be immutable. */
export function memoizeWeakly<Key extends object, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  return memoizeInCache(new WeakMap<Key, Result>(), computeResult);
}

/** Caches `computeResult` by its primitive argument. Nothing is evicted, so the keys must be few. */
export function memoizeByValue<Key extends string | number | undefined, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  return memoizeInCache(new Map<Key, Result>(), computeResult);
}
