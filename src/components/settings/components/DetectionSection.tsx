import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useHealth } from '../../../hooks/useHealth';
import { useHealthLink } from '../../health';
import { useReviewLink } from '../../review';
import { SmsImportCard } from '../../smsImport';
import { Card, ListRow, Section } from '../../ui';

export function DetectionSection() {
  const { t } = useTranslation();
  const healthLink = useHealthLink();
  const reviewLink = useReviewLink();
  const status = useHealth().health?.status;
  return (
    <Section title={t('settings.detectionSection')}>
      <Card>
        <ListRow
          icon={HeartPulse}
          title={t('health.title')}
          description={status && t(`health.status.${status}`)}
          {...healthLink}
        />
        <ListRow
          icon={ListChecks}
          title={t('review.title')}
          description={t('settings.reviewHint')}
          {...reviewLink}
        />
      </Card>
      <SmsImportCard />
    </Section>
  );
}
