import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { AccountSection, DeleteDataSection } from '../account';
import { AppText, Screen } from '../ui';
import { AlertsSection } from './components/AlertsSection';
import { AppSection } from './components/AppSection';
import { DetectionSection } from './components/DetectionSection';
import { ShopSection } from './components/ShopSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices().device;
  return (
    <Screen title={t('tabs.settings')}>
      <ShopSection />
      <AlertsSection />
      <AppSection />
      <DetectionSection />
      <AccountSection />
      <DeleteDataSection />
      <AppText variant="small" color="muted" isCentered>
        {t('settings.privacy')}
      </AppText>
      <AppText variant="caption" color="muted" isCentered>
        {t('settings.version', { version: appVersion })}
      </AppText>
    </Screen>
  );
}
