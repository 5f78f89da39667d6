import type {
  AudioStatus,
  ListenerStatus,
  PermissionStatus,
} from '../../types/device';
import {
  HEALTH_CHECKS,
  type HealthCheck,
  type HealthProblem,
  type HealthReport,
  type ProblemSeverity,
} from '../../types/health';
import type { Language, Settings } from '../../types/settings';
import type { DetectorFault } from '../detection/detector';

export interface DeviceStatus {
  listener: ListenerStatus;
  audio: AudioStatus;
  notificationsPermission: PermissionStatus;
  smsPermission: PermissionStatus;
}

interface HealthConditions extends DeviceStatus {
  settings: Settings;
  /** Null until the speech engine has answered. */
  installedVoices: Language[] | null;
  detectorFault: DetectorFault;
  /** True while the listener and the foreground service are given time to start. */
  isStarting: boolean;
}

/** `skipped`: the check does not apply, or its result is not known yet. */
type CheckResult = HealthProblem | 'passed' | 'skipped';

export const PROBLEM_SEVERITIES: Record<HealthProblem, ProblemSeverity> = {
  accessOff: 'critical',
  diskFull: 'critical',
  storeFailed: 'critical',
  listenerStopped: 'critical',
  alertsOff: 'warning',
  ringerOff: 'warning',
  volumeLow: 'warning',
  speechUnavailable: 'warning',
  serviceStopped: 'warning',
  batteryLimited: 'warning',
  voiceMissing: 'advice',
  notificationsOff: 'advice',
  smsOff: 'advice',
};

const SEVERITY_ORDER: ProblemSeverity[] = ['critical', 'warning', 'advice'];
const MIN_AUDIBLE_VOLUME = 0.25;

function checkStartedComponent(
  isRunning: boolean,
  problem: HealthProblem,
  { listener, isStarting }: HealthConditions
): CheckResult {
  if (!listener.hasAccess) {
    return 'skipped';
  }
  if (isRunning) {
    return 'passed';
  }
  return isStarting ? 'skipped' : problem;
}

function checkVoice({
  settings,
  installedVoices,
}: HealthConditions): CheckResult {
  if (!settings.voiceOn || installedVoices === null) {
    return 'skipped';
  }
  if (installedVoices.includes(settings.voiceLang)) {
    return 'passed';
  }
  return installedVoices.includes('en') ? 'voiceMissing' : 'speechUnavailable';
}

function checkSms({ smsPermission }: HealthConditions): CheckResult {
  if (smsPermission === 'unavailable') {
    return 'skipped';
  }
  return smsPermission === 'granted' ? 'passed' : 'smsOff';
}

const CHECKS: Record<
  HealthCheck,
  (conditions: HealthConditions) => CheckResult
> = {
  access: ({ listener }) => (listener.hasAccess ? 'passed' : 'accessOff'),
  storage: ({ detectorFault }) => detectorFault ?? 'passed',
  listener: (conditions) =>
    checkStartedComponent(
      conditions.listener.isConnected,
      'listenerStopped',
      conditions
    ),
  alerts: ({ settings }) =>
    settings.soundOn || settings.voiceOn ? 'passed' : 'alertsOff',
  ringer: ({ audio }) =>
    audio.ringerMode === 'normal' ? 'passed' : 'ringerOff',
  volume: ({ audio }) =>
    audio.volume >= MIN_AUDIBLE_VOLUME ? 'passed' : 'volumeLow',
  voice: checkVoice,
  service: (conditions) =>
    checkStartedComponent(
      conditions.listener.isForegroundServiceRunning,
      'serviceStopped',
      conditions
    ),
  battery: ({ listener }) =>
    listener.isBatteryOptimized ? 'batteryLimited' : 'passed',
  // Where the permission does not exist, posting needs none.
  notifications: ({ notificationsPermission }) =>
    ['granted', 'unavailable'].includes(notificationsPermission)
      ? 'passed'
      : 'notificationsOff',
  sms: checkSms,
};

export function isListeningStarted(listener: ListenerStatus): boolean {
  return listener.isConnected && listener.isForegroundServiceRunning;
}

function getOverallStatus(
  worstProblem: HealthProblem | undefined,
  listener: ListenerStatus
): HealthReport['status'] {
  const severity = worstProblem && PROBLEM_SEVERITIES[worstProblem];
  if (severity === 'critical' || severity === 'warning') {
    return severity;
  }
  return isListeningStarted(listener) ? 'ready' : 'starting';
}

/** Decides whether the next payment would be recorded and heard. */
export function evaluateHealth(conditions: HealthConditions): HealthReport {
  const foundProblems: HealthProblem[] = [];
  const passedChecks: HealthCheck[] = [];
  for (const check of HEALTH_CHECKS) {
    const result = CHECKS[check](conditions);
    if (result === 'passed') {
      passedChecks.push(check);
    } else if (result !== 'skipped') {
      foundProblems.push(result);
    }
  }
  const problems = SEVERITY_ORDER.flatMap((severity) =>
    foundProblems.filter((problem) => PROBLEM_SEVERITIES[problem] === severity)
  );
  return {
    status: getOverallStatus(problems[0], conditions.listener),
    problems,
    passedChecks,
  };
}
