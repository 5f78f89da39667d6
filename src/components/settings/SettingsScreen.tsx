import { useTranslation } from 'react-i18next';
import { useIsDrawn } from '../../hooks/useIsDrawn';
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
  const isDrawn = useIsDrawn();
  return (
    <Screen title={t('tabs.settings')}>
      <ShopSection />
      <AlertsSection />
      <AppSection />
      {/* The sections above fill the first screen. */}
      {isDrawn && (
        <>
          <DetectionSection />
          <AccountSection />
          <DeleteDataSection />
          <AppText variant="small" color="muted" isCentered>
            {t('settings.privacy')}
          </AppText>
          <AppText variant="caption" color="muted" isCentered>
            {t('settings.version', { version: appVersion })}
          </AppText>
        </>
      )}
    </Screen>
  );
}
