import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { PrefetchedResult } from '../utils/prefetchCache';
import { useServices } from './useServices';

export interface LiveQuery<Data> {
  /** Undefined until the first result. Keeps the previous result while a new one loads. */
  data: Data | undefined;
  /** True while `data` is the result of a previous `runQuery`. */
  isStale: boolean;
  /** True until the first result or failure. */
  isPending: boolean;
  hasFailed: boolean;
  reload(): void;
}

interface QueryResult<Data> {
  data?: Data;
  hasFailed?: boolean;
  /** The `runQuery` that this is the result of. */
  source: unknown;
}

/**
 * Runs `runQuery`, which must be memoized, and runs it again after every commit. A screen without
 * focus catches up when it regains focus. `prefetched`, read on mount, replaces the first run.
 */
export function useLiveQuery<Data>(
  runQuery: () => Promise<Data>,
  prefetched?: PrefetchedResult<Data>
): LiveQuery<Data> {
  const { store, device } = useServices();
  const navigation = useNavigation();
  const [initialResult] = useState(
    () => prefetched && { ...prefetched, source: runQuery }
  );
  const [result, setResult] = useState<QueryResult<Data> | undefined>(
    initialResult
  );
  const reloadRef = useRef<() => void>(null);

  useEffect(() => {
    let isActive = true;
    let isRunning = false;
    let isOutdated = false;

    async function loadResult(): Promise<void> {
      isRunning = true;
      isOutdated = false;
      const outcome = await runQuery().then(
        (data) => ({ data }),
        (error) => {
          device.logError('useLiveQuery', error);
          return { hasFailed: true };
        }
      );
      isRunning = false;
      if (isActive) {
        setResult({ ...outcome, source: runQuery });
        reloadIfOutdated();
      }
    }

    // Commits that arrive during a run, or without focus, are coalesced into one more run.
    function reloadIfOutdated(): void {
      if (isOutdated && !isRunning && navigation.isFocused()) {
        void loadResult();
      }
    }

    function invalidateResult(): void {
      isOutdated = true;
      reloadIfOutdated();
    }

    reloadRef.current = invalidateResult;
    const unsubscribeFromStore = store.subscribe(invalidateResult);
    const unsubscribeFromFocus = navigation.addListener(
      'focus',
      reloadIfOutdated
    );
    if (initialResult?.source !== runQuery || !initialResult.isFresh()) {
      void loadResult();
    }
    return () => {
      isActive = false;
      reloadRef.current = null;
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }, [runQuery, initialResult, navigation, store, device]);

  const reload = useCallback(() => reloadRef.current?.(), []);
  return {
    data: result?.data,
    isStale: result?.source !== runQuery,
    isPending: result === undefined,
    hasFailed: result?.hasFailed ?? false,
    reload,
  };
}
