import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ListedRow } from '../../../services/books/rowList';
import { formatDateAndTime } from '../../../utils/dateFormat';
import { AppText, SplitRow } from '../../ui';

interface FactProps {
  label: string;
  value: string | null;
}

interface RowFactsProps {
  row: ListedRow;
}

function Fact({ label, value }: FactProps) {
  const { t } = useTranslation();
  return (
    <SplitRow>
      <AppText color="muted">{label}</AppText>
      <AppText selectable color={value ? 'text' : 'muted'} style={styles.value}>
        {value || t('transactionDetail.noValue')}
      </AppText>
    </SplitRow>
  );
}

export function RowFacts({ row }: RowFactsProps) {
  const { t } = useTranslation();
  return (
    <>
      {row.direction === 'received' && (
        <Fact
          label={t('transactionDetail.app')}
          value={t(`apps.${row.upiApp}`)}
        />
      )}
      <Fact
        label={t('transactionDetail.time')}
        value={formatDateAndTime(t, row.occurredAt)}
      />
      {row.source !== 'manual' && (
        <Fact label={t('transactionDetail.reference')} value={row.upiRef} />
      )}
      <Fact
        label={t('transactionDetail.source')}
        value={t(`transactionDetail.sources.${row.source}`)}
      />
      <Fact label={t('transactionDetail.note')} value={row.note} />
    </>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '100%' },
});
