import { Mutex } from 'async-mutex';
import type { Observable } from '../../types/observable';
import { createObservable } from '../../utils/observable';
import type { AccountService } from '../account/accountService';
import type { CoreServices } from '../coreServices';
import { getApiFailure, type ApiClient } from './apiClient';
import type { RestoreProgress } from './syncCursor';
import { restartSync, runSync, type UploadQuestion } from './syncRun';

export interface SyncStatus {
  isSyncing: boolean;
  hasFailed: boolean;
  restore: RestoreProgress | null;
  question: UploadQuestion | null;
}

export interface SyncClient extends Pick<ApiClient, 'isClockWrong'> {
  status: Observable<SyncStatus>;
  /** True when sync is on and the session is valid. */
  isEnabled(): boolean;
  /** Does nothing unless enabled. Never rejects: a failure shows in `status`, and the records stay queued. */
  syncNow(): Promise<void>;
  /** Answers `status.question` with yes, and syncs. */
  approveUpload(): Promise<void>;
  /** Runs `operation` while no sync is running. */
  runBetweenSyncs<Result>(operation: () => Promise<Result>): Promise<Result>;
}

const IDLE_STATUS: SyncStatus = {
  isSyncing: false,
  hasFailed: false,
  restore: null,
  question: null,
};

export function createSyncClient(
  core: CoreServices,
  apiClient: ApiClient,
  accounts: AccountService
): SyncClient {
  const { store, settings, device } = core;
  const status = createObservable(IDLE_STATUS);
  const mutex = new Mutex();
  let abortController = new AbortController();
  let queuedRun: Promise<void> | null = null;

  const isEnabled = () =>
    settings.getState().syncOn &&
    accounts.getState()?.isSessionExpired === false;
  const updateStatus = (changes: Partial<SyncStatus>) =>
    status.setState({ ...status.getState(), ...changes });

  // Turning sync off or signing out also stops the run in progress.
  for (const source of [settings, accounts]) {
    source.subscribe(() => {
      if (!isEnabled()) {
        abortController.abort();
        status.setState(IDLE_STATUS);
      }
    });
  }

  async function attemptSync(): Promise<void> {
    const account = accounts.getState();
    if (!account || !isEnabled()) {
      return;
    }
    abortController = new AbortController();
    const { signal } = abortController;
    updateStatus({ isSyncing: true });
    try {
      const question = await accounts.runWithToken((token) =>
        runSync(core, {
          api: apiClient.openSession(token, signal),
          userId: account.userId,
          signInEpoch: account.signInEpoch,
          reportProgress: (restore) => updateStatus({ restore }),
        })
      );
      if (question === null && !signal.aborted) {
        await settings.updateSettings({ lastSyncAt: device.clock.getTime() });
      }
      status.setState({
        ...IDLE_STATUS,
        question: signal.aborted ? null : question,
      });
    } catch (error) {
      if (getApiFailure(error) !== 'unreachable') {
        device.logError('sync.syncNow', error);
      }
      status.setState({ ...IDLE_STATUS, hasFailed: !signal.aborted });
    }
  }

  function syncNow(): Promise<void> {
    // Requests made during a run share the one run that follows it.
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return attemptSync();
    });
    return queuedRun;
  }

  return {
    status,
    isClockWrong: apiClient.isClockWrong,
    isEnabled,
    syncNow,
    async approveUpload() {
      const account = accounts.getState();
      if (account) {
        await mutex.runExclusive(() =>
          restartSync(store, { userId: account.userId })
        );
        updateStatus({ question: null });
        await syncNow();
      }
    },
    runBetweenSyncs: (operation) => mutex.runExclusive(operation),
  };
}
