/**
 * Caches `compute(key)` by `key` for the life of the process. `compute` must
 * be pure, and must not return undefined.
 */
export function memoize(compute) {
  const cache = new Map();
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
