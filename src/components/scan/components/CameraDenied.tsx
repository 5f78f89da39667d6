import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { ActionButton, Button, EmptyState } from '../../ui';

interface CameraDeniedProps {
  /** False once Android no longer shows its permission prompt. */
  canRequestAgain: boolean;
  onRequest(): void;
}

export function CameraDenied({
  canRequestAgain,
  onRequest,
}: CameraDeniedProps) {
  const { t } = useTranslation();
  const { externalApps } = useServices().device;
  const openingSettings = useAction(() =>
    externalApps.openSystemSettings('appDetails')
  );
  return (
    <EmptyState
      icon={CameraOff}
      title={t('scan.deniedTitle')}
      hint={t('scan.deniedHint')}
    >
      {canRequestAgain && (
        <Button
          icon={Camera}
          label={t('scan.allowCamera')}
          onPress={onRequest}
        />
      )}
      <ActionButton
        variant={canRequestAgain ? 'secondary' : 'primary'}
        icon={Settings}
        label={t('common.openSettings')}
        action={openingSettings}
      />
    </EmptyState>
  );
}
