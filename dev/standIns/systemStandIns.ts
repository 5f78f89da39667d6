import type {
  DeviceSecurity,
  ExternalApps,
  Permissions,
} from '../../src/types/device';
import type { PhoneModel } from './phoneModel';

export function createPermissions({
  getState,
  updateState,
}: PhoneModel): Permissions {
  return {
    checkPermission: async (name) => getState()[`${name}Permission`],
    async requestPermission(name) {
      const key = `${name}Permission` as const;
      if (getState()[key] === 'denied') {
        updateState({ [key]: getState().permissionAnswer });
      }
      return getState()[key];
    },
  };
}

export function createDeviceSecurity({
  getState,
  updateState,
  recordOutput,
}: PhoneModel): DeviceSecurity {
  return {
    isBiometricEnrolled: async () => getState().isBiometricEnrolled,
    async authenticateOwner({ title }) {
      const { authenticationResult } = getState();
      const output = { kind: 'biometricPrompt', text: title } as const;
      if (authenticationResult === 'prompt') {
        return new Promise((answerPrompt) =>
          recordOutput({ ...output, answerPrompt })
        );
      }
      recordOutput(output);
      return authenticationResult;
    },
    setRecentsPreviewHidden: async (isRecentsPreviewHidden) =>
      updateState({ isRecentsPreviewHidden }),
  };
}

export function createExternalApps({
  getState,
  recordOutput,
}: PhoneModel): ExternalApps {
  return {
    openShareSheet: async (request) => recordOutput({ kind: 'share', request }),
    async openUpiChooser(link) {
      if (!getState().hasUpiApp) {
        return 'noApp';
      }
      recordOutput({ kind: 'upiChooser', link });
      return 'opened';
    },
    openSystemSettings: async (page) =>
      recordOutput({ kind: 'systemSettings', page }),
    copyText: (text) => recordOutput({ kind: 'clipboard', text }),
  };
}
