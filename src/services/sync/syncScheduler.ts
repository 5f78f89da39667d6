import { MINUTE_MS, SECOND_MS } from '../../utils/durations';
import type { CoreServices } from '../coreServices';
import type { SyncClient } from './syncClient';

export interface SyncScheduler {
  /** Resolves after the sync that follows the latest change, or at once when none is due. */
  waitForScheduledSync(): Promise<void>;
}

export const DEBOUNCE_MS = 5 * SECOND_MS;
export const POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** Syncs on open, after each change, when the network returns, and periodically in the foreground. */
export function startSyncScheduler(
  { store, device }: CoreServices,
  sync: Pick<SyncClient, 'isEnabled' | 'syncNow' | 'status'>
): SyncScheduler {
  const { visibility, network } = device;
  let debounceTimer: ReturnType<typeof setTimeout> | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | null = null;
  let waiters: (() => void)[] = [];
  let latestRun = Promise.resolve();

  function startSync(): void {
    if (debounceTimer !== null) {
      clearTimeout(debounceTimer);
      debounceTimer = null;
    }
    const runWaiters = waiters;
    waiters = [];
    latestRun = sync
      .syncNow()
      .then(() => runWaiters.forEach((resolve) => resolve()));
  }

  store.subscribe((origin) => {
    if (origin === 'local' && sync.isEnabled()) {
      if (debounceTimer !== null) {
        clearTimeout(debounceTimer);
      }
      debounceTimer = setTimeout(startSync, DEBOUNCE_MS);
    }
  });

  function restartPollTimer(): void {
    if (pollTimer !== null) {
      clearTimeout(pollTimer);
    }
    const shouldPoll =
      visibility.getState() === 'foreground' && sync.isEnabled();
    pollTimer = shouldPoll ? setTimeout(startSync, POLL_INTERVAL_MS) : null;
  }
  sync.status.subscribe(restartPollTimer);

  function handleVisibility(): void {
    restartPollTimer();
    // Timers stop in the background, so a change that is waiting goes up on leaving.
    if (visibility.getState() === 'foreground' || debounceTimer !== null) {
      startSync();
    }
  }
  visibility.subscribe(handleVisibility);
  handleVisibility();

  network.subscribe(() => {
    if (network.getState() === 'online') {
      startSync();
    }
  });

  return {
    waitForScheduledSync: () =>
      debounceTimer === null
        ? latestRun
        : new Promise((resolve) => waiters.push(resolve)),
  };
}
