import type { Device, PermissionName } from '../../types/device';
import type { HealthProblem } from '../../types/health';
import type { Services } from '../createServices';
import type { HealthMonitor } from './healthMonitor';

type Fix = (services: Services, monitor: HealthMonitor) => Promise<void>;

async function requestPermissionOrOpenSettings(
  device: Device,
  name: PermissionName
): Promise<void> {
  if ((await device.permissions.requestPermission(name)) === 'blocked') {
    await device.externalApps.openSystemSettings('appDetails');
  }
}

async function retryQueuedEvents({ detector }: Services): Promise<void> {
  await detector.processQueue();
  const fault = detector.fault.getState();
  if (fault) {
    throw new Error(`Events are still queued (fault=${fault})`);
  }
}

const FIXES: Record<HealthProblem, Fix> = {
  accessOff: ({ device }) =>
    device.externalApps.openSystemSettings('notificationAccess'),
  diskFull: retryQueuedEvents,
  storeFailed: retryQueuedEvents,
  listenerStopped: (_services, monitor) => monitor.restartListening(),
  alertsOff: ({ settings }) =>
    settings.updateSettings({ soundOn: true, voiceOn: true }),
  ringerOff: ({ device }) => device.externalApps.openSystemSettings('sound'),
  volumeLow: ({ device }) => device.audio.raiseVolume(),
  speechUnavailable: ({ device }) => device.speech.openVoiceInstaller(),
  serviceStopped: (_services, monitor) => monitor.restartListening(),
  batteryLimited: ({ device }) =>
    device.externalApps.openSystemSettings('batteryOptimization'),
  voiceMissing: ({ device }) => device.speech.openVoiceInstaller(),
  async notificationsOff({ device }, monitor) {
    await requestPermissionOrOpenSettings(device, 'notifications');
    // The service's notification appears only when it is posted again.
    await monitor.restartListening();
  },
  smsOff: ({ device }) => requestPermissionOrOpenSettings(device, 'sms'),
};

/** Fixes `problem`, or opens the system setting where the owner can. */
export async function fixProblem(
  services: Services,
  monitor: HealthMonitor,
  problem: HealthProblem
): Promise<void> {
  await FIXES[problem](services, monitor);
  await monitor.refreshHealth();
}
