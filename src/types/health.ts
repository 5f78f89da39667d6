/** Something that keeps a payment from being detected or heard, or weakens the backup. */
export type HealthProblem =
  | 'accessOff'
  | 'diskFull'
  | 'storeFailed'
  | 'listenerStopped'
  | 'alertsOff'
  | 'ringerOff'
  | 'volumeLow'
  | 'speechUnavailable'
  | 'serviceStopped'
  | 'batteryLimited'
  | 'voiceMissing'
  | 'notificationsOff'
  | 'smsOff';

/** `critical`: payments are not recorded. `warning`: they may not be heard. `advice`: they are heard. */
export type ProblemSeverity = 'critical' | 'warning' | 'advice';

export const HEALTH_CHECKS = [
  'access',
  'storage',
  'listener',
  'alerts',
  'ringer',
  'volume',
  'voice',
  'service',
  'battery',
  'notifications',
  'sms',
] as const;

export type HealthCheck = (typeof HEALTH_CHECKS)[number];

export interface HealthReport {
  status: 'critical' | 'warning' | 'starting' | 'ready';
  /** Worst first. */
  problems: HealthProblem[];
  passedChecks: HealthCheck[];
}
