export type Loader<Args extends unknown[], Data> = (
  ...args: Args
) => Promise<Data>;

export interface PrefetchedResult<Data> {
  data: Data;
  /** False once `data` has left the cache. */
  isFresh(): boolean;
}

/** Holds the result of one call, keyed by the identity of its function and arguments. */
export interface PrefetchCache {
  /** Makes the call unless it is cached or running. Never rejects. */
  prefetchResult<Args extends unknown[]>(
    load: Loader<Args, unknown>,
    args: Args
  ): Promise<void>;
  getResult<Args extends unknown[], Data>(
    load: Loader<Args, Data>,
    args: Args
  ): PrefetchedResult<Data> | undefined;
  clearResult(): void;
}

interface CacheEntry {
  key: unknown[];
  completion?: Promise<void>;
  result?: PrefetchedResult<unknown>;
}

export function createPrefetchCache(): PrefetchCache {
  let cachedEntry: CacheEntry | undefined;

  function findEntry(key: unknown[]): CacheEntry | undefined {
    const isMatch =
      cachedEntry?.key.length === key.length &&
      cachedEntry.key.every((part, index) => part === key[index]);
    return isMatch ? cachedEntry : undefined;
  }

  return {
    prefetchResult(load, args) {
      const key = [load, ...args];
      const entry = findEntry(key) ?? { key };
      cachedEntry = entry;
      entry.completion ??= load(...args).then(
        (data) => {
          entry.result = { data, isFresh: () => cachedEntry === entry };
        },
        // Without a result, the reader repeats the call and reports its failure.
        () => undefined
      );
      return entry.completion;
    },
    getResult: <Args extends unknown[], Data>(
      load: Loader<Args, Data>,
      args: Args
    ) =>
      findEntry([load, ...args])?.result as PrefetchedResult<Data> | undefined,
    clearResult() {
      cachedEntry = undefined;
    },
  };
}
