import Hourglass from 'lucide-react-native/icons/hourglass';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useServices } from '../../../hooks/useServices';
import { listArrivedPayments } from '../../../services/upi/arrivedPayments';
import { useReviewItems } from '../../review/hooks/useReviewItems';
import { ReviewBanner } from '../../review/ReviewBanner';
import { TransactionCard } from '../../transactions/components/TransactionCard';
import { AppText, Card, ListRow, QueryStatus, Section } from '../../ui';

/** Lists the payments detected since it was mounted. */
export function ArrivedPayments() {
  const { t } = useTranslation();
  const services = useServices();
  const [startTime] = useState(() => services.device.clock.getTime());
  const query = useLiveQuery(
    useCallback(
      () => listArrivedPayments(services, startTime),
      [services, startTime]
    )
  );
  const hasNewReviewItem = useReviewItems().data?.some(
    ({ occurredAt }) => occurredAt >= startTime
  );

  if (!query.data) {
    return <QueryStatus query={query} />;
  }
  return (
    <>
      {hasNewReviewItem && <ReviewBanner />}
      {query.data.length === 0 ? (
        <Card>
          <ListRow
            icon={Hourglass}
            title={t('collect.waitingTitle')}
            description={t('collect.waitingHint')}
          />
        </Card>
      ) : (
        <Section title={t('collect.arrivedTitle')}>
          {query.data.map((row) => (
            <TransactionCard key={row.id} row={row} />
          ))}
        </Section>
      )}
      <AppText variant="small" color="muted" isCentered>
        {t('collect.arrivedHint')}
      </AppText>
    </>
  );
}
