import {
  check,
  checkMultiple,
  checkNotifications,
  request,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as AndroidStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../types/device';
import NativeSmsInbox from './specs/NativeSmsInbox';

type StatusReaders = Record<PermissionName, () => Promise<AndroidStatus[]>>;

const CAMERA: Permission = 'android.permission.CAMERA';
const SMS: Permission[] = [
  'android.permission.READ_SMS',
  'android.permission.RECEIVE_SMS',
];

const CHECKS: StatusReaders = {
  camera: async () => [await check(CAMERA)],
  sms: async () => Object.values(await checkMultiple(SMS)),
  notifications: async () => [(await checkNotifications()).status],
};

const REQUESTS: StatusReaders = {
  camera: async () => [await request(CAMERA)],
  sms: async () => Object.values(await requestMultiple(SMS)),
  notifications: async () => [(await requestNotifications()).status],
};

const REFUSALS_BY_SEVERITY = ['unavailable', 'blocked', 'denied'] as const;

async function readStatus(
  readers: StatusReaders,
  name: PermissionName
): Promise<PermissionStatus> {
  if (name === 'sms' && !(await NativeSmsInbox.isPermissionDeclared())) {
    return 'unavailable';
  }
  const statuses = await readers[name]();
  return (
    REFUSALS_BY_SEVERITY.find((refusal) => statuses.includes(refusal)) ??
    'granted'
  );
}

export function createPermissions(): Permissions {
  // Android reports `blocked` only as the result of a request; a check says `denied`.
  const lastStatuses = new Map<PermissionName, PermissionStatus>();
  return {
    async checkPermission(name) {
      const status = await readStatus(CHECKS, name);
      if (status === 'denied' && lastStatuses.get(name) === 'blocked') {
        return 'blocked';
      }
      lastStatuses.set(name, status);
      return status;
    },
    async requestPermission(name) {
      const status = await readStatus(REQUESTS, name);
      lastStatuses.set(name, status);
      return status;
    },
  };
}
