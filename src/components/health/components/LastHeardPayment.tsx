import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { usePrefetchCache } from '../../../hooks/usePrefetch';
import { useServices } from '../../../hooks/useServices';
import {
  findLastHeardPayment,
  LAST_HEARD_DAY_COUNT,
} from '../../../services/health/lastHeardPayment';
import { formatDateAndTime } from '../../../utils/dateFormat';
import { formatAmount } from '../../../utils/money';
import { AppText, Card, ListRow, QueryStatus, Section } from '../../ui';

export function LastHeardPayment() {
  const { t } = useTranslation();
  const services = useServices();
  const query = useLiveQuery(
    useCallback(() => findLastHeardPayment(services), [services]),
    usePrefetchCache().getResult(findLastHeardPayment, [services])
  );
  const payment = query.data;
  return (
    <Section title={t('health.lastHeardTitle')}>
      <Card>
        {payment === undefined && <QueryStatus query={query} />}
        {payment === null && (
          <AppText variant="small" color="secondary">
            {t('health.nothingHeard', { dayCount: LAST_HEARD_DAY_COUNT })}
          </AppText>
        )}
        {payment && (
          <ListRow
            title={payment.partyName || t('common.unknownPayer')}
            description={formatDateAndTime(t, payment.occurredAt)}
            trailing={
              <AppText variant="strong" color="moneyIn">
                {formatAmount(payment.amountPaise)}
              </AppText>
            }
          />
        )}
      </Card>
    </Section>
  );
}
