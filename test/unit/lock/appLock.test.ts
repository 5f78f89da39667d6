import { startNodePhone } from '../../../dev/node/nodePhone';
import { createAppLock } from '../../../src/services/lock/appLock';
import type { AuthenticationResult } from '../../../src/types/device';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/durations';

/** Launches the lock on a phone whose monotonic clock moves only with `advanceTime`. */
async function launchApp({ lockOn }: { lockOn: boolean }) {
  const phone = await startNodePhone();
  const { settings, device } = phone.services;
  device.clock.getElapsedTime = () => phone.getState().elapsedOffsetMs;
  await settings.updateSettings({ lockOn });
  const lock = createAppLock(phone.services);
  lock.startMonitoring();

  function runInBackground(durationMs: number): void {
    phone.updateState({ isInForeground: false });
    phone.advanceTime(durationMs);
    phone.updateState({ isInForeground: true });
  }

  /** Keeps the next prompt open, and returns the function that answers it. */
  function deferNextPrompt(): (result: AuthenticationResult) => void {
    let resolvePrompt: (result: AuthenticationResult) => void;
    jest
      .spyOn(device.security, 'authenticateOwner')
      .mockReturnValueOnce(new Promise((resolve) => (resolvePrompt = resolve)));
    return (result) => resolvePrompt(result);
  }

  return { phone, settings, lock, runInBackground, deferNextPrompt };
}

async function launchAndUnlock() {
  const app = await launchApp({ lockOn: true });
  await app.lock.requestUnlock();
  return app;
}

describe('unlocking', () => {
  test('the app launches locked', async () => {
    const { lock } = await launchApp({ lockOn: true });
    expect(lock.getState()).toBe('locked');
  });

  test.each([
    ['success', 'unlocked'],
    ['noCredential', 'unlocked'],
    ['rejected', 'locked'],
  ] as const)('the result %s leaves it %s', async (result, expected) => {
    const { phone, lock } = await launchApp({ lockOn: true });
    phone.updateState({ authenticationResult: result });
    await lock.requestUnlock();
    expect(lock.getState()).toBe(expected);
  });

  test('the passcode unlocks after the fingerprints are removed', async () => {
    const { phone, lock } = await launchApp({ lockOn: true });
    phone.updateState({ isBiometricEnrolled: false });
    await lock.requestUnlock();
    expect(lock.getState()).toBe('unlocked');
  });

  test('a prompt that throws leaves it locked', async () => {
    const { phone, lock } = await launchApp({ lockOn: true });
    jest
      .spyOn(phone.services.device.security, 'authenticateOwner')
      .mockRejectedValueOnce(new Error('Sensor unavailable'));
    await expect(lock.requestUnlock()).rejects.toThrow('Sensor unavailable');
    expect(lock.getState()).toBe('locked');
  });

  test('a double tap opens one prompt', async () => {
    const { phone, lock } = await launchApp({ lockOn: true });
    await Promise.all([lock.requestUnlock(), lock.requestUnlock()]);
    expect(
      phone.outputs.filter(({ kind }) => kind === 'biometricPrompt')
    ).toHaveLength(1);
  });

  test('a prompt that never reports does not block the next one', async () => {
    const app = await launchApp({ lockOn: true });
    app.deferNextPrompt();
    void app.lock.requestUnlock();
    app.runInBackground(1);
    await app.lock.requestUnlock();
    expect(app.lock.getState()).toBe('unlocked');
  });

  test('a slow passcode unlocks when its result follows the resume', async () => {
    const app = await launchApp({ lockOn: true });
    const answerPrompt = app.deferNextPrompt();
    const unlocking = app.lock.requestUnlock();
    app.runInBackground(2 * MINUTE_MS);
    answerPrompt('success');
    await unlocking;
    expect(app.lock.getState()).toBe('unlocked');
  });

  test('a slow passcode unlocks when its result precedes the resume', async () => {
    const { phone, lock, deferNextPrompt } = await launchApp({ lockOn: true });
    const answerPrompt = deferNextPrompt();
    const unlocking = lock.requestUnlock();
    phone.updateState({ isInForeground: false });
    phone.advanceTime(2 * MINUTE_MS);
    answerPrompt('success');
    await unlocking;
    phone.updateState({ isInForeground: true });
    expect(lock.getState()).toBe('unlocked');
  });
});

describe('background', () => {
  test('records are hidden as soon as the app leaves', async () => {
    const { phone, lock } = await launchAndUnlock();
    phone.updateState({ isInForeground: false });
    expect(lock.getState()).toBe('hidden');
  });

  test.each([
    [MINUTE_MS - 1, ['hidden', 'unlocked']],
    [MINUTE_MS, ['hidden', 'locked']],
  ])('%d ms passes through only %j', async (durationMs, expected) => {
    const { lock, runInBackground } = await launchAndUnlock();
    const statuses: string[] = [];
    lock.subscribe(() => statuses.push(lock.getState()));
    runInBackground(durationMs);
    expect(statuses).toEqual(expected);
  });

  test('separate absences do not add up', async () => {
    const { lock, runInBackground } = await launchAndUnlock();
    runInBackground(MINUTE_MS - 1);
    runInBackground(MINUTE_MS - 1);
    expect(lock.getState()).toBe('unlocked');
  });

  test.each([
    [{ clockOffsetMs: -DAY_MS, elapsedOffsetMs: MINUTE_MS }, 'locked'],
    [{ clockOffsetMs: DAY_MS, elapsedOffsetMs: 1 }, 'unlocked'],
  ])('the wall clock is ignored: %j is %s', async (offsets, expected) => {
    const { phone, lock } = await launchAndUnlock();
    phone.updateState({ isInForeground: false });
    phone.updateState({ ...offsets, isInForeground: true });
    expect(lock.getState()).toBe(expected);
  });

  test('a settings change does not restart the timeout', async () => {
    const { phone, settings, lock } = await launchAndUnlock();
    phone.updateState({ isInForeground: false });
    phone.advanceTime(MINUTE_MS);
    await settings.updateSettings({ lastSyncAt: phone.getTime() });
    phone.updateState({ isInForeground: true });
    expect(lock.getState()).toBe('locked');
  });

  test('a brief absence does not unlock a locked app', async () => {
    const { lock, runInBackground } = await launchApp({ lockOn: true });
    runInBackground(1);
    expect(lock.getState()).toBe('locked');
  });

  test('nothing locks while the lock is off', async () => {
    const { lock, runInBackground } = await launchApp({ lockOn: false });
    runInBackground(DAY_MS);
    expect(lock.getState()).toBe('unlocked');
  });
});

describe('the lockOn setting', () => {
  test('cannot be turned on with no biometric enrolled', async () => {
    const { phone, settings, lock } = await launchApp({ lockOn: false });
    phone.updateState({ isBiometricEnrolled: false });
    expect(await lock.setLockOn(true)).toBe('notEnrolled');
    expect(settings.getState().lockOn).toBe(false);
  });

  test('stays on when the prompt is rejected', async () => {
    const { phone, settings, lock } = await launchAndUnlock();
    phone.updateState({ authenticationResult: 'rejected' });
    await lock.setLockOn(false);
    expect(settings.getState().lockOn).toBe(true);
  });

  test('can be turned off after every credential is removed', async () => {
    const { phone, settings, lock } = await launchAndUnlock();
    phone.updateState({
      isBiometricEnrolled: false,
      authenticationResult: 'noCredential',
    });
    await lock.setLockOn(false);
    expect(settings.getState().lockOn).toBe(false);
  });

  test('hides the recents thumbnail from launch', async () => {
    const { phone } = await launchApp({ lockOn: true });
    expect(phone.getState().isRecentsPreviewHidden).toBe(true);
  });

  test.each([true, false])(
    'a change to %s is applied to the recents thumbnail',
    async (lockOn) => {
      const { phone, lock } = await launchApp({ lockOn: !lockOn });
      await lock.setLockOn(lockOn);
      expect(phone.getState().isRecentsPreviewHidden).toBe(lockOn);
    }
  );
});
