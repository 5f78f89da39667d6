import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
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

/**
 * Runs `runQuery`, which must be memoized, and runs it again after every commit.
 * A screen without focus catches up when it regains focus.
 */
export function useLiveQuery<Data>(
  runQuery: () => Promise<Data>
): LiveQuery<Data> {
  const { store, device } = useServices();
  const [result, setResult] = useState<{
    data?: Data;
    hasFailed: boolean;
    source?: unknown;
  }>({ hasFailed: false });
  const reloadRef = useRef<() => void>(null);
  /** The `runQuery` whose result is in state, if no commit has followed it. */
  const freshQueryRef = useRef<unknown>(null);

  useEffect(
    () =>
      store.subscribe(() => {
        freshQueryRef.current = null;
      }),
    [store]
  );

  useFocusEffect(
    useCallback(() => {
      let isActive = true;
      let isRunning = false;
      let isRequested = false;

      // Commits that arrive during a run are coalesced into one more run.
      async function requestRun(): Promise<void> {
        freshQueryRef.current = null;
        isRequested = true;
        if (isRunning) {
          return;
        }
        isRunning = true;
        while (isActive && isRequested) {
          isRequested = false;
          const outcome = await runQuery().then(
            (data) => ({ data, hasFailed: false }),
            (error) => {
              device.logError('useLiveQuery', error);
              return { hasFailed: true };
            }
          );
          if (isActive) {
            freshQueryRef.current =
              outcome.hasFailed || isRequested ? null : runQuery;
            setResult({ ...outcome, source: runQuery });
          }
        }
        isRunning = false;
      }

      reloadRef.current = requestRun;
      const unsubscribe = store.subscribe(requestRun);
      if (freshQueryRef.current !== runQuery) {
        void requestRun();
      }
      return () => {
        isActive = false;
        unsubscribe();
      };
    }, [runQuery, store, device])
  );

  const reload = useCallback(() => reloadRef.current?.(), []);
  return {
    data: result.data,
    isStale: result.source !== runQuery,
    isPending: result.source === undefined,
    hasFailed: result.hasFailed,
    reload,
  };
}
