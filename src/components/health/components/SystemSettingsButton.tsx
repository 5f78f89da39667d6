import ExternalLink from 'lucide-react-native/icons/external-link';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import type { SystemSettingsPage } from '../../../types/device';
import { ActionButton } from '../../ui';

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
  const opening = useAction(() => externalApps.openSystemSettings(page));
  return (
    <ActionButton
      isCompact={!isMainAction}
      variant={isMainAction ? 'primary' : 'secondary'}
      icon={ExternalLink}
      label={label}
      action={opening}
    />
  );
}
