import { useTranslation } from 'react-i18next';
import { useHealth } from '../../../hooks/useHealth';
import { AppText, Card } from '../../ui';
import { NumberedSteps } from './NumberedSteps';
import { SystemSettingsButton } from './SystemSettingsButton';

/** Renders only where Android restricts the permissions of an app that is not from a store. */
export function RestrictedSettingsHelp() {
  const { t } = useTranslation();
  const { health } = useHealth();
  if (!health?.listener.mayNeedRestrictedSettings) {
    return null;
  }
  return (
    <Card>
      <AppText variant="strong">{t('health.restricted.title')}</AppText>
      <NumberedSteps
        steps={[
          t('health.restricted.openMenu'),
          t('health.restricted.allow'),
          t('health.restricted.retry'),
        ]}
      />
      <SystemSettingsButton page="appDetails" label={t('health.openAppInfo')} />
    </Card>
  );
}
