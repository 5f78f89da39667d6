import { useEffect } from 'react';
import { MINUTE_MS } from '../utils/durations';

/** Calls `reload` every minute while `isEnabled` is true. For a result that expires without a commit. */
export function usePeriodicReload(
  reload: () => void,
  isEnabled: boolean
): void {
  useEffect(() => {
    if (isEnabled) {
      const timer = setInterval(reload, MINUTE_MS);
      return () => clearInterval(timer);
    }
    return undefined;
  }, [reload, isEnabled]);
}
