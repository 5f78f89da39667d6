import { useAction, type Action } from '../../../hooks/useAction';
import { useHealthMonitor } from '../../../hooks/useHealth';
import { useServices } from '../../../hooks/useServices';
import type { ImportProgress } from '../../../services/smsImport/smsImporter';

interface SmsImportCallbacks {
  onPermissionDenied(): Promise<void> | void;
  onImportEnded?(progress: ImportProgress): Promise<void>;
}

/** Asks for the SMS permission, then imports the inbox. */
export function useSmsImport({
  onPermissionDenied,
  onImportEnded,
}: SmsImportCallbacks): Action<[]> {
  const { device, smsImporter } = useServices();
  const monitor = useHealthMonitor();
  return useAction(async () => {
    const permission = await device.permissions.requestPermission('sms');
    void monitor.refreshHealth();
    if (permission === 'granted') {
      await smsImporter.importInbox();
      await onImportEnded?.(smsImporter.progress.getState());
    } else {
      await onPermissionDenied();
    }
  });
}
