import { useEffect, useState } from 'react';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';

/** Rechecks on each return to the app, because biometrics are changed in system settings. */
export function useIsBiometricMissing(): boolean {
  const { device } = useServices();
  const visibility = useObservable(device.visibility);
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    if (visibility === 'foreground') {
      device.security.isBiometricEnrolled().then(
        (isEnrolled) => setIsMissing(!isEnrolled),
        (error) => device.logError('isBiometricEnrolled', error)
      );
    }
  }, [device, visibility]);

  return isMissing;
}
