import { useTranslation } from 'react-i18next';
import { SystemSettingsButton } from '../../health';
import { Button } from '../../ui';

interface AccessActionsProps {
  skipLabel: string;
  onSkip(): void;
}

export function AccessActions({ skipLabel, onSkip }: AccessActionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SystemSettingsButton
        isMainAction
        page="notificationAccess"
        label={t('health.problems.accessOff.fix')}
      />
      <Button isCompact variant="link" label={skipLabel} onPress={onSkip} />
    </>
  );
}
