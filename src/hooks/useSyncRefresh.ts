import { useAction } from './useAction';
import { useServices } from './useServices';

/** Pull-to-refresh: takes in queued payments, then syncs when sync is on. */
export function useSyncRefresh(): { isRefreshing: boolean; refresh(): void } {
  const { detector, sync } = useServices();
  const { isRunning, runAction } = useAction(async () => {
    await detector.processQueue();
    await sync.syncNow();
  });
  return { isRefreshing: isRunning, refresh: runAction };
}
