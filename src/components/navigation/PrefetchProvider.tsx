import { useEffect, useState, type ReactNode } from 'react';
import { PrefetchCacheContext } from '../../hooks/usePrefetch';
import { useServices } from '../../hooks/useServices';
import { createPrefetchCache } from '../../utils/prefetchCache';

interface PrefetchProviderProps {
  children: ReactNode;
}

/** Keeps a prefetched query result until the next commit. */
export function PrefetchProvider({ children }: PrefetchProviderProps) {
  const { store } = useServices();
  const [cache] = useState(createPrefetchCache);
  useEffect(() => store.subscribe(cache.clearResult), [store, cache]);
  return <PrefetchCacheContext value={cache}>{children}</PrefetchCacheContext>;
}
