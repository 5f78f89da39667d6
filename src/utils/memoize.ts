const MAX_CACHE_SIZE = 4096;

/** Caches a pure function's results. The cache is cleared when full, which bounds its memory. */
export function memoizeByString<Result extends object | string | number>(
  compute: (key: string) => Result
): (key: string) => Result {
  const cache = new Map<string, Result>();
  return (key) => {
    let result = cache.get(key);
    if (result === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) {
        cache.clear();
      }
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}
