import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { RestrictedSettingsHelp } from '../../health';
import { Card, ListRow } from '../../ui';

export function AccessExplanation() {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <ListRow
          icon={IndianRupee}
          iconColor="moneyIn"
          title={t('onboarding.access.appsTitle')}
          description={t('onboarding.access.appsDescription')}
        />
        <ListRow
          icon={ShieldCheck}
          iconColor="moneyIn"
          title={t('onboarding.access.privacy')}
        />
      </Card>
      <RestrictedSettingsHelp />
    </>
  );
}
