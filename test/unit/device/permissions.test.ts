import { check, checkMultiple, request } from 'react-native-permissions';
import { createPermissions } from '../../../src/device/permissions';
import NativeSmsInbox from '../../../src/device/specs/NativeSmsInbox';

jest.mock('react-native-permissions', () => ({
  check: jest.fn(),
  checkMultiple: jest.fn(),
  request: jest.fn(),
}));
jest.mock('../../../src/device/specs/NativeSmsInbox', () => ({
  isPermissionDeclared: jest.fn(),
}));

const { isPermissionDeclared } = jest.mocked(NativeSmsInbox);

test.each(['checkPermission', 'requestPermission'] as const)(
  '%s reports SMS as unavailable in a build without it',
  async (method) => {
    isPermissionDeclared.mockResolvedValue(false);
    expect(await createPermissions()[method]('sms')).toBe('unavailable');
  }
);

test.each(['granted', 'denied'] as const)(
  'SMS is %s when READ_SMS is granted and RECEIVE_SMS has that status',
  async (status) => {
    isPermissionDeclared.mockResolvedValue(true);
    jest.mocked(checkMultiple as () => Promise<object>).mockResolvedValue({
      'android.permission.READ_SMS': 'granted',
      'android.permission.RECEIVE_SMS': status,
    });
    expect(await createPermissions().checkPermission('sms')).toBe(status);
  }
);

test.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
] as const)(
  "after a blocked request, Android's %s reads as %s",
  async (androidStatus, expected) => {
    const permissions = createPermissions();
    jest.mocked(request).mockResolvedValue('blocked');
    jest.mocked(check).mockResolvedValue(androidStatus);
    await permissions.requestPermission('camera');
    expect(await permissions.checkPermission('camera')).toBe(expected);
  }
);
