import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { PermissionStatus } from '../../../types/device';

interface CameraPermission {
  /** Null until the first request is answered. */
  status: PermissionStatus | null;
  requestCamera(): void;
}

/** Requests the camera on mount, and rechecks it on each return to the app. */
export function useCameraPermission(): CameraPermission {
  const { device } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const requestCamera = useCallback(() => {
    device.permissions.requestPermission('camera').then(setStatus, (error) => {
      device.logError('requestCamera', error);
      setStatus('denied');
    });
  }, [device]);

  useEffect(requestCamera, [requestCamera]);

  useEffect(() => {
    async function recheckCamera(): Promise<void> {
      // Only a grant is news: a check never reports `blocked`, and Android ends the
      // process when a permission is revoked.
      if ((await device.permissions.checkPermission('camera')) === 'granted') {
        setStatus('granted');
      }
    }
    return device.visibility.subscribe(() => {
      if (device.visibility.getState() === 'foreground') {
        recheckCamera().catch((error) =>
          device.logError('recheckCamera', error)
        );
      }
    });
  }, [device]);

  return { status, requestCamera };
}
