import { Mutex } from 'async-mutex';
import type { Device } from '../../types/device';
import type { HealthReport } from '../../types/health';
import type { Observable, Unsubscribe } from '../../types/observable';
import type { Language } from '../../types/settings';
import { SECOND_MS } from '../../utils/durations';
import { createObservable } from '../../utils/observable';
import type { Services } from '../createServices';
import {
  evaluateHealth,
  isListeningStarted,
  type DeviceStatus,
} from './evaluateHealth';
import { startListening } from './startListening';

export interface HealthState {
  /** Null until the phone's status has been read, and after a failed read. */
  health: (HealthReport & DeviceStatus) | null;
  hasFailed: boolean;
}

export interface HealthMonitor extends Observable<HealthState> {
  /** Keeps the state current, and restarts listening on each foreground, until unsubscribed. */
  startMonitoring(): Unsubscribe;
  /** Reads the phone's status again. Never rejects. */
  refreshHealth(): Promise<void>;
  /** Starts the listener and the foreground service when access is granted. Never rejects. */
  restartListening(): Promise<void>;
}

/** How long the listener and the service may take to start before they count as stopped. */
export const START_TIMEOUT_MS = 5 * SECOND_MS;

async function readDeviceStatus(device: Device): Promise<DeviceStatus> {
  const [listener, audio, notificationsPermission, smsPermission] =
    await Promise.all([
      device.listener.getStatus(),
      device.audio.getStatus(),
      device.permissions.checkPermission('notifications'),
      device.permissions.checkPermission('sms'),
    ]);
  return { listener, audio, notificationsPermission, smsPermission };
}

export function createHealthMonitor(services: Services): HealthMonitor {
  const { device, settings, detector, voices } = services;
  const { getState, setState, subscribe } = createObservable<HealthState>({
    health: null,
    hasFailed: false,
  });
  // Serializes reads, so that an older status never replaces a newer one.
  const mutex = new Mutex();
  let installedVoices: Language[] | null = null;
  let isStartPending = false;
  let startTimer: ReturnType<typeof setTimeout> | null = null;

  const isInForeground = () => device.visibility.getState() === 'foreground';

  function clearStartTimer(): void {
    if (startTimer !== null) {
      clearTimeout(startTimer);
      startTimer = null;
    }
  }

  function resetStartTimer(): void {
    clearStartTimer();
    startTimer = setTimeout(() => {
      clearStartTimer();
      void refreshHealth();
    }, START_TIMEOUT_MS);
  }

  async function updateHealth(): Promise<void> {
    const status = await readDeviceStatus(device);
    if (!status.listener.hasAccess) {
      isStartPending = true;
    } else if (isStartPending && isInForeground()) {
      // Android lets only a visible app start a foreground service.
      isStartPending = false;
      resetStartTimer();
      void startListening(services, status.listener).then(refreshHealth);
    }
    if (isListeningStarted(status.listener)) {
      clearStartTimer();
    }
    const report = evaluateHealth({
      ...status,
      settings: settings.getState(),
      installedVoices,
      detectorFault: detector.fault.getState(),
      isStarting: isStartPending || startTimer !== null,
    });
    const state = { health: { ...status, ...report }, hasFailed: false };
    if (JSON.stringify(state) !== JSON.stringify(getState())) {
      setState(state);
    }
  }

  function refreshHealth(): Promise<void> {
    return mutex.runExclusive(updateHealth).catch((error) => {
      device.logError('healthMonitor.refreshHealth', error);
      setState({ health: null, hasFailed: true });
    });
  }

  function restartListening(): Promise<void> {
    isStartPending = true;
    return refreshHealth();
  }

  async function refreshVoices(): Promise<void> {
    installedVoices = await voices.refreshVoices().catch((error) => {
      device.logError('healthMonitor.refreshVoices', error);
      return [];
    });
    await refreshHealth();
  }

  function handleVisibilityChange(): void {
    // Also set on leaving, so that a disconnect in the background shows no warning before the rebind.
    isStartPending = true;
    if (isInForeground()) {
      void refreshHealth();
      // A cold speech engine takes seconds to answer, so the other checks do not wait for it.
      void refreshVoices();
    }
  }

  function startMonitoring(): Unsubscribe {
    let labelLanguage = settings.getState().language;
    function handleSettingsChange(): void {
      const { language } = settings.getState();
      isStartPending ||= language !== labelLanguage;
      labelLanguage = language;
      void refreshHealth();
    }

    const subscriptions = [
      device.visibility.subscribe(handleVisibilityChange),
      device.listener.subscribe(refreshHealth),
      detector.fault.subscribe(refreshHealth),
      settings.subscribe(handleSettingsChange),
    ];
    handleVisibilityChange();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearStartTimer();
    };
  }

  return {
    getState,
    subscribe,
    startMonitoring,
    refreshHealth,
    restartListening,
  };
}
