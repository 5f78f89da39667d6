import ExternalLink from 'lucide-react-native/icons/external-link';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import type { SystemSettingsPage } from '../../../types/device';
import { Button, ErrorText } from '../../ui';

interface SystemSettingsButtonProps {
  page: SystemSettingsPage;
  label: string;
  isMainAction?: boolean;
}

export function SystemSettingsButton({
  page,
  label,
  isMainAction = false,
}: SystemSettingsButtonProps) {
  const { externalApps } = useServices().device;
  const { runAction, errorMessage } = useAction(() =>
    externalApps.openSystemSettings(page)
  );
  return (
    <>
      <Button
        isCompact={!isMainAction}
        variant={isMainAction ? 'primary' : 'secondary'}
        icon={ExternalLink}
        label={label}
        onPress={runAction}
      />
      <ErrorText message={errorMessage} />
    </>
  );
}
