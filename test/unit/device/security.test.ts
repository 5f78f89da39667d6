import { AppState, Platform } from 'react-native';
import { security } from '../../../src/device/security';
import NativeSecurity from '../../../src/device/specs/NativeSecurity';

const mockBiometrics = {
  isSensorAvailable: jest.fn(),
  simplePrompt: jest.fn(),
};

jest.mock('react-native', () => ({ AppState: {}, Platform: {} }));
jest.mock(
  'react-native-biometrics',
  () =>
    function Biometrics() {
      return mockBiometrics;
    }
);
jest.mock('../../../src/device/specs/NativeSecurity', () => ({
  hasPasscode: jest.fn(),
  confirmPasscode: jest.fn(),
}));

const { hasPasscode, confirmPasscode } = jest.mocked(NativeSecurity);
const ANDROID_10 = 29;
const ANDROID_11 = 30;

function authenticateOwner(apiLevel = ANDROID_11) {
  Object.assign(Platform, { Version: apiLevel });
  return security.authenticateOwner({ title: 'Unlock', cancel: 'Use PIN' });
}

beforeEach(() => {
  jest.resetAllMocks();
  AppState.currentState = 'active';
  hasPasscode.mockResolvedValue(true);
  confirmPasscode.mockResolvedValue(true);
  mockBiometrics.isSensorAvailable.mockResolvedValue({ available: true });
  mockBiometrics.simplePrompt.mockResolvedValue({ success: false });
});

test('a matching biometric needs no passcode', async () => {
  mockBiometrics.simplePrompt.mockResolvedValue({ success: true });
  expect(await authenticateOwner()).toBe('success');
  expect(confirmPasscode).not.toHaveBeenCalled();
});

test('a cancelled prompt is final on Android 11', async () => {
  expect(await authenticateOwner(ANDROID_11)).toBe('rejected');
});

test('a cancelled prompt leads to the passcode on Android 10', async () => {
  expect(await authenticateOwner(ANDROID_10)).toBe('success');
});

test('a cancelled passcode screen is a rejection', async () => {
  confirmPasscode.mockResolvedValue(false);
  expect(await authenticateOwner(ANDROID_10)).toBe('rejected');
});

test('a locked-out sensor leads to the passcode', async () => {
  mockBiometrics.simplePrompt.mockRejectedValue(new Error('Too many attempts'));
  await authenticateOwner();
  expect(confirmPasscode).toHaveBeenCalledWith('Unlock');
});

test('the passcode unlocks after the fingerprints are removed', async () => {
  mockBiometrics.isSensorAvailable.mockResolvedValue({ available: false });
  expect(await authenticateOwner()).toBe('success');
  expect(confirmPasscode).toHaveBeenCalled();
});

test('a phone without a passcode reports noCredential', async () => {
  hasPasscode.mockResolvedValue(false);
  expect(await authenticateOwner()).toBe('noCredential');
});

test('no prompt is requested from the background', async () => {
  AppState.currentState = 'background';
  expect(await authenticateOwner()).toBe('rejected');
  expect(mockBiometrics.simplePrompt).not.toHaveBeenCalled();
});
