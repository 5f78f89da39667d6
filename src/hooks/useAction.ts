import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDiskFullError } from '../services/store/storeErrors';
import { useServices } from './useServices';

export interface Action<Args extends unknown[]> {
  /** Ignored while a previous call is running, so a double tap acts once. Never rejects. */
  runAction(...args: Args): Promise<void>;
  isRunning: boolean;
  /** The translated message of the last failure. Show it with `ErrorText`. */
  errorMessage: string | null;
}

export function useAction<Args extends unknown[]>(
  operation: (...args: Args) => Promise<unknown>
): Action<Args> {
  const { t } = useTranslation();
  const { device } = useServices();
  // State alone is not enough: two taps can land before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await operation(...args);
    } catch (error) {
      device.logError('useAction', error);
      setErrorMessage(
        t(isDiskFullError(error) ? 'errors.diskFull' : 'errors.actionFailed')
      );
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, errorMessage };
}
