import type { Observable, Unsubscribe } from '../../types/observable';
import { MINUTE_MS } from '../../utils/durations';
import { createObservable } from '../../utils/observable';
import type { CoreServices } from '../coreServices';

const LOCK_TIMEOUT_MS = MINUTE_MS;

/**
 * `hidden`: in the background with the lock on. Android redraws the existing views on
 * resume before JavaScript is notified, so records are hidden as soon as the app leaves.
 */
export type LockStatus = 'unlocked' | 'hidden' | 'locked';

export interface AppLock extends Observable<LockStatus> {
  /** Subscribes to the app's visibility and to the `lockOn` setting. */
  startMonitoring(): Unsubscribe;
  requestUnlock(): Promise<void>;
  /** Changes the `lockOn` setting after the owner authenticates. */
  setLockOn(lockOn: boolean): Promise<'saved' | 'rejected' | 'notEnrolled'>;
}

/** Creates the lock for one launch of the screens. The background task has none. */
export function createAppLock({
  device,
  settings,
  i18n,
}: CoreServices): AppLock {
  const { clock, security, visibility } = device;
  const isLockOn = () => settings.getState().lockOn;
  const status = createObservable<LockStatus>(
    isLockOn() ? 'locked' : 'unlocked'
  );
  let hiddenAtElapsedMs = 0;
  let isPromptOpen = false;

  function showOrHideContent(): void {
    const isHidden = isLockOn() && visibility.getState() === 'background';
    hiddenAtElapsedMs = clock.getElapsedTime();
    status.setState(isHidden ? 'hidden' : 'unlocked');
  }

  function updateStatus(): void {
    if (!isLockOn() || status.getState() === 'unlocked') {
      showOrHideContent();
    } else if (
      status.getState() === 'hidden' &&
      visibility.getState() === 'foreground'
    ) {
      const backgroundMs = clock.getElapsedTime() - hiddenAtElapsedMs;
      status.setState(backgroundMs < LOCK_TIMEOUT_MS ? 'unlocked' : 'locked');
    }
  }

  function handleVisibilityChange(): void {
    // Android drops a prompt that is requested while the Activity stops, and reports no
    // result. That prompt must not block the next one.
    isPromptOpen = false;
    updateStatus();
  }

  function applySettings(): void {
    updateStatus();
    // Set in advance: a change on pause races the recents thumbnail.
    security
      .setRecentsPreviewHidden(isLockOn())
      .catch((error) => device.logError('setRecentsPreviewHidden', error));
  }

  /** Unlocks on success. A phone with no credential passes, or its owner would be locked out. */
  async function authenticateOwner(title: string): Promise<boolean> {
    if (isPromptOpen) {
      return false;
    }
    isPromptOpen = true;
    try {
      // On Android 10 and older, the prompt's cancel button opens the passcode screen.
      const labels = { title, cancel: i18n.t('lock.usePasscode') };
      if ((await security.authenticateOwner(labels)) === 'rejected') {
        return false;
      }
      showOrHideContent();
      return true;
    } finally {
      isPromptOpen = false;
    }
  }

  return {
    getState: status.getState,
    subscribe: status.subscribe,
    startMonitoring() {
      applySettings();
      const subscriptions = [
        visibility.subscribe(handleVisibilityChange),
        settings.subscribe(applySettings),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    async requestUnlock() {
      if (status.getState() === 'locked') {
        await authenticateOwner(i18n.t('lock.unlockPrompt'));
      }
    },
    async setLockOn(lockOn) {
      if (lockOn && !(await security.isBiometricEnrolled())) {
        return 'notEnrolled';
      }
      const title = i18n.t(lockOn ? 'lock.turnOnPrompt' : 'lock.turnOffPrompt');
      if (!(await authenticateOwner(title))) {
        return 'rejected';
      }
      await settings.updateSettings({ lockOn });
      return 'saved';
    },
  };
}
