import { Platform } from 'react-native';
import Biometrics from 'react-native-biometrics';
import type { DeviceSecurity } from '../types/device';
import NativeSecurity from './specs/NativeSecurity';
import { visibility } from './visibility';

type PromptResult = 'success' | 'rejected' | 'needsPasscode';

/** From Android 11, the biometric prompt offers the passcode itself. */
const PROMPT_WITH_PASSCODE_API_LEVEL = 30;

async function isBiometricEnrolled(): Promise<boolean> {
  return (await new Biometrics().isSensorAvailable()).available;
}

async function promptForBiometric(
  title: string,
  cancel: string
): Promise<PromptResult> {
  // A prompt requested from the background is never shown and never settles.
  if (visibility.getState() === 'background') {
    return 'rejected';
  }
  try {
    const { success } = await new Biometrics({
      allowDeviceCredentials: true,
    }).simplePrompt({ promptMessage: title, cancelButtonText: cancel });
    if (success) {
      return 'success';
    }
    return Number(Platform.Version) >= PROMPT_WITH_PASSCODE_API_LEVEL
      ? 'rejected'
      : 'needsPasscode';
  } catch {
    // The sensor failed or is locked out after repeated mismatches.
    return 'needsPasscode';
  }
}

export const security: DeviceSecurity = {
  isBiometricEnrolled,
  async authenticateOwner({ title, cancel }) {
    if (!(await NativeSecurity.hasPasscode())) {
      return 'noCredential';
    }
    const result = (await isBiometricEnrolled())
      ? await promptForBiometric(title, cancel)
      : 'needsPasscode';
    if (result !== 'needsPasscode') {
      return result;
    }
    return (await NativeSecurity.confirmPasscode(title))
      ? 'success'
      : 'rejected';
  },
  setRecentsPreviewHidden: (isHidden) =>
    NativeSecurity.setRecentsPreviewHidden(isHidden),
};
