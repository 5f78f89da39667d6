import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { ConfirmDialog, ErrorText, SwitchRow } from '../ui';
import { useAppLock } from './hooks/useAppLock';
import { useIsBiometricMissing } from './hooks/useIsBiometricMissing';

export function LockSwitchRow() {
  const { t } = useTranslation();
  const { externalApps } = useServices().device;
  const { lockOn } = useSettings();
  const lock = useAppLock();
  const isBiometricMissing = useIsBiometricMissing();
  const [isEnrollmentNeeded, setIsEnrollmentNeeded] = useState(false);
  const lockChange = useAction(async (isOn: boolean) => {
    setIsEnrollmentNeeded((await lock.setLockOn(isOn)) === 'notEnrolled');
  });

  async function openEnrollment(): Promise<void> {
    await externalApps.openSystemSettings('biometricEnrollment');
    setIsEnrollmentNeeded(false);
  }

  return (
    <>
      <SwitchRow
        icon={LockKeyhole}
        title={t('lock.switchTitle')}
        description={
          lockOn && isBiometricMissing
            ? t('lock.biometricRemovedHint')
            : t('lock.switchHint')
        }
        isOn={lockOn}
        onChange={lockChange.runAction}
      />
      <ErrorText message={lockChange.errorMessage} />
      {isEnrollmentNeeded && (
        <ConfirmDialog
          title={t('lock.notEnrolledTitle')}
          message={t('lock.notEnrolledMessage')}
          confirmLabel={t('common.openSettings')}
          confirmVariant="primary"
          onConfirm={openEnrollment}
          onCancel={() => setIsEnrollmentNeeded(false)}
        />
      )}
    </>
  );
}
