import type { SmsEvent } from '../../src/types/detection';
import type {
  AuthenticationResult,
  PermissionStatus,
  QueuedEvent,
  RingerMode,
} from '../../src/types/device';
import { LANGUAGES, type Language } from '../../src/types/settings';

/** The simulated phone's conditions, set by the dev panel and by tests. */
export interface PhoneState {
  hasNotificationAccess: boolean;
  isListenerAlive: boolean;
  /** False simulates a battery manager that defeats `requestRebind`. */
  canRebindListener: boolean;
  listenerConnectedAt: number | null;
  isForegroundServiceRunning: boolean;
  isBatteryOptimized: boolean;
  mayNeedRestrictedSettings: boolean;
  manufacturer: string;
  cameraPermission: PermissionStatus;
  smsPermission: PermissionStatus;
  notificationsPermission: PermissionStatus;
  /** The owner's answer to the next permission prompt. */
  permissionAnswer: PermissionStatus;
  ringerMode: RingerMode;
  volume: number;
  installedVoices: Language[];
  isBiometricEnrolled: boolean;
  /** `prompt` leaves the answer to the panel's Fingerprint and Cancel buttons. */
  authenticationResult: AuthenticationResult | 'prompt';
  isRecentsPreviewHidden: boolean;
  isKeptAwake: boolean;
  hasUpiApp: boolean;
  isAirplaneMode: boolean;
  isInForeground: boolean;
  /** Added to the wall clock. */
  clockOffsetMs: number;
  /** Added to the monotonic clock. */
  elapsedOffsetMs: number;
  /** Stops the wall clock at this time. */
  fixedTime: number | null;
  storageFault: 'none' | 'diskFull' | 'unreadable';
  /** The inbox fails once this many more pages have been read. */
  inboxPagesBeforeFailure: number | null;
  inbox: SmsEvent[];
  queuedEvents: QueuedEvent[];
  /** The image in front of the camera, as a URL. */
  cameraImage: string | null;
}

export const DEFAULT_PHONE_STATE: PhoneState = {
  hasNotificationAccess: true,
  isListenerAlive: true,
  canRebindListener: true,
  listenerConnectedAt: 1,
  isForegroundServiceRunning: true,
  isBatteryOptimized: false,
  mayNeedRestrictedSettings: false,
  manufacturer: 'google',
  cameraPermission: 'denied',
  smsPermission: 'granted',
  notificationsPermission: 'granted',
  permissionAnswer: 'granted',
  ringerMode: 'normal',
  volume: 0.8,
  installedVoices: [...LANGUAGES],
  isBiometricEnrolled: true,
  authenticationResult: 'success',
  isRecentsPreviewHidden: false,
  isKeptAwake: false,
  hasUpiApp: true,
  isAirplaneMode: false,
  isInForeground: true,
  clockOffsetMs: 0,
  elapsedOffsetMs: 0,
  fixedTime: null,
  storageFault: 'none',
  inboxPagesBeforeFailure: null,
  inbox: [],
  queuedEvents: [],
  cameraImage: null,
};
