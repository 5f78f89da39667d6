import type { Observable } from '../observable';

export interface Clock {
  /** Wall-clock time in epoch milliseconds. */
  getTime(): number;
  /** Monotonic milliseconds that include deep sleep and ignore clock changes. */
  getElapsedTime(): number;
}

/** `notifications` is the permission to post them, not notification access. */
export type PermissionName = 'camera' | 'sms' | 'notifications';

/** `blocked`: only system settings can grant it. `unavailable`: absent from this build or phone. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
}

export type SystemSettingsPage =
  | 'notificationAccess'
  | 'appDetails'
  | 'batteryOptimization'
  | 'autostart'
  | 'sound'
  | 'biometricEnrollment';

/** `noCredential`: the phone has neither a biometric nor a passcode. */
export type AuthenticationResult = 'success' | 'rejected' | 'noCredential';

export interface DeviceSecurity {
  isBiometricEnrolled(): Promise<boolean>;
  /** Prompts for a biometric, with the device passcode as fallback. */
  authenticateOwner(labels: {
    title: string;
    cancel: string;
  }): Promise<AuthenticationResult>;
  setRecentsPreviewHidden(isHidden: boolean): Promise<void>;
}

export interface Display {
  /** Suspends the screen timeout while the app is visible. */
  setKeptAwake(isKeptAwake: boolean): Promise<void>;
}

export interface ShareRequest {
  title: string;
  message?: string;
  file?: { path: string; mimeType: string };
}

/** Hand-overs to other apps. */
export interface ExternalApps {
  /** Resolves when the share sheet closes, also when it is cancelled. */
  openShareSheet(request: ShareRequest): Promise<void>;
  openUpiChooser(link: string, title: string): Promise<'opened' | 'noApp'>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
  copyText(text: string): void;
}

export type NetworkState = Observable<'online' | 'offline'>;
export type AppVisibility = Observable<'foreground' | 'background'>;
