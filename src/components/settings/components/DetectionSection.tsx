import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useHealth } from '../../../hooks/useHealth';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { SmsImportCard } from '../../smsImport';
import { Card, ListRow, Section } from '../../ui';

export function DetectionSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const status = useHealth().health?.status;
  return (
    <Section title={t('settings.detectionSection')}>
      <Card>
        <ListRow
          icon={HeartPulse}
          title={t('health.title')}
          description={status && t(`health.status.${status}`)}
          onPress={() => navigation.navigate('Health')}
        />
        <ListRow
          icon={ListChecks}
          title={t('review.title')}
          description={t('settings.reviewHint')}
          onPress={() => navigation.navigate('Review')}
        />
      </Card>
      <SmsImportCard />
    </Section>
  );
}
