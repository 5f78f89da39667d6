import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { isDiskFullError } from '../services/store/storeErrors';
import { useServices } from './useServices';

export interface Action<Args extends unknown[]> {
  /** Ignored while a previous call is running, so a double tap acts once. Never rejects. Memoized. */
  runAction(...args: Args): Promise<void>;
  isRunning: boolean;
  /** The translated message of the last failure. Show it with `ErrorText`. */
  errorMessage: string | null;
}

export function useAction<Args extends unknown[]>(
  operation: (...args: Args) => Promise<unknown>
): Action<Args> {
  const { device, i18n } = useServices();
  // State alone is not enough: two taps can land before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const operationRef = useRef(operation);
  useLayoutEffect(() => {
    operationRef.current = operation;
  });

  const runAction = useCallback(
    async (...args: Args) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      setErrorMessage(null);
      try {
        await operationRef.current(...args);
      } catch (error) {
        device.logError('useAction', error);
        setErrorMessage(
          i18n.t(
            isDiskFullError(error) ? 'errors.diskFull' : 'errors.actionFailed'
          )
        );
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [device, i18n]
  );

  return { runAction, isRunning, errorMessage };
}
