import { useTranslation } from 'react-i18next';
import { findPhoneBrand } from '../../../services/health/phoneBrand';
import { AppText, Card, Section } from '../../ui';
import { NumberedSteps } from './NumberedSteps';
import { SystemSettingsButton } from './SystemSettingsButton';

interface BatteryStepsProps {
  manufacturer: string;
}

/** Always shown on a brand with its own battery manager, whose state cannot be read. */
export function BatterySteps({ manufacturer }: BatteryStepsProps) {
  const { t } = useTranslation();
  const brand = findPhoneBrand(manufacturer);
  if (!brand) {
    return null;
  }
  return (
    <Section title={t(`health.battery.${brand}.title`)}>
      <Card>
        <AppText variant="small" color="secondary">
          {t('health.battery.reason')}
        </AppText>
        <NumberedSteps
          steps={[
            t(`health.battery.${brand}.backgroundStep`),
            t(`health.battery.${brand}.appInfoStep`),
            t('health.battery.recentsStep'),
          ]}
        />
        <SystemSettingsButton
          page="autostart"
          label={t('health.battery.openBackgroundSettings')}
        />
        <SystemSettingsButton
          page="appDetails"
          label={t('health.openAppInfo')}
        />
      </Card>
    </Section>
  );
}
